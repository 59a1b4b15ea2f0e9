import { timetablerApi } from '#models/exams/timetabler.api';
import { timetableSearch } from '../../services/exams/timetabler/search-job';
import { timetablerHandlers } from '../../services/exams/timetabler/timetabler';
import { serve, type Area } from '../area';

export const timetabler: Area = { endpoints: serve(timetablerApi, timetablerHandlers), jobs: [timetableSearch] };
