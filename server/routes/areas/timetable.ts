import { calendarApi } from '#models/calendar.api';
import { newTermApi } from '#models/new-term.api';
import { holidaysApi, patternsApi, timetableApi } from '#models/timetable.api';
import { calendarHandlers } from '../../services/calendar-feed';
import { holidaysHandlers } from '../../services/holidays';
import { newTermHandlers } from '../../services/new-term';
import { patternsHandlers } from '../../services/patterns';
import { timetableHandlers } from '../../services/timetable';
import { serve, type Area } from '../area';

export const timetable: Area = {
  endpoints: [
    ...serve(timetableApi, timetableHandlers),
    ...serve(patternsApi, patternsHandlers),
    ...serve(holidaysApi, holidaysHandlers),
    ...serve(calendarApi, calendarHandlers),
    ...serve(newTermApi, newTermHandlers),
  ],
};
