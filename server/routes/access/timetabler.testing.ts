import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /exams/:id/timetabler': 'exams',
    'POST /exams/:id/timetabler': 'exams',
    'GET /exams/:id/timetabler/:runId': 'exams',
    'POST /exams/:id/timetabler/:runId/stop': 'exams',
    'POST /exams/:id/timetabler/:runId/apply': 'exams',
    'GET /exams/:id/timetabler/:runId/papers/:paperId': 'exams',
    'PUT /exams/:id/timetabler/:runId/papers/:paperId': 'exams',
  },
};
