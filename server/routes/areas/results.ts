import { subjectMergeApi } from '#models/courses/subjects.api';
import { subjectMergeHandlers } from '../../services/courses/subject-merge';
import { letterheadApi } from '#models/documents/letterhead.api';
import { courseResultsApi, outlookApi } from '#models/results/course-results.api';
import { gradebookApi } from '#models/results/gradebook.api';
import { plansApi } from '#models/results/plans.api';
import { gradebookHandlers } from '../../services/results/gradebook/handlers';
import { plansHandlers } from '../../services/results/plans';
import { marksApi } from '#models/results/marks.api';
import { publishingApi, resultsApi, revisionsApi } from '#models/results/results.api';
import { scalesApi } from '#models/results/scales.api';
import { scalesHandlers } from '../../services/results/scales';
import { letterheadHandlers } from '../../services/documents/letterhead';
import { board } from '../../services/results/course/board';
import { courseResultsHandlers } from '../../services/results/course/course-results';
import { officeDecisions } from '../../services/results/course/decisions';
import { outlookReads } from '../../services/results/course/outlook';
import { publishCourse } from '../../services/results/course/publish';
import { marksHandlers } from '../../services/results/marks';
import { publishingHandlers } from '../../services/results/publishing';
import { resultsHandlers } from '../../services/results/results';
import { revisionsHandlers } from '../../services/results/revisions';
import { serve, type Area } from '../area';

export const results: Area = {
  endpoints: [
    ...serve(marksApi, marksHandlers),
    ...serve(publishingApi, publishingHandlers),
    ...serve(outlookApi, { ...outlookReads, ...officeDecisions, publishCourse, board }),
    ...serve(courseResultsApi, courseResultsHandlers),
    ...serve(resultsApi, resultsHandlers),
    ...serve(revisionsApi, revisionsHandlers),
    ...serve(gradebookApi, gradebookHandlers),
    ...serve(plansApi, plansHandlers),
    ...serve(scalesApi, scalesHandlers),
    ...serve(subjectMergeApi, subjectMergeHandlers),
    ...serve(letterheadApi, letterheadHandlers),
  ],
};
