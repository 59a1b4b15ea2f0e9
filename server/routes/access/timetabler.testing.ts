import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /exams/:id/timetabler': 'admin',
    'POST /exams/:id/timetabler': 'admin',
    'GET /exams/:id/timetabler/:runId': 'admin',
    'POST /exams/:id/timetabler/:runId/stop': 'admin',
    'POST /exams/:id/timetabler/:runId/apply': 'admin',
    'GET /exams/:id/timetabler/:runId/papers/:paperId': 'admin',
    'PUT /exams/:id/timetabler/:runId/papers/:paperId': 'admin',
  },
};
