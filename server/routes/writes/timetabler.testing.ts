import type { ConsequencesTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /exams/:id/timetabler': 'silent',
  'POST /exams/:id/timetabler/:runId/stop': 'silent',
  'PUT /exams/:id/timetabler/:runId/papers/:paperId': 'silent',
  'POST /exams/:id/timetabler/:runId/apply': 'audited, tells student faculty?',
};
