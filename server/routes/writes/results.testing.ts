import type { ConsequencesTable, QueueTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'PUT /papers/:id/marks': 'audited',
  'POST /papers/:id/sheet': 'audited',
  'POST /papers/:id/re-evaluation': 'tells faculty admin',
  'DELETE /papers/:id/re-evaluation': 'silent',
  'POST /re-evaluations/:id/uphold': 'audited, tells student faculty',
  'POST /papers/:id/revisions': 'audited, tells student faculty',
  'POST /courses/:id/publish': 'audited, tells student faculty',
  'POST /exams/:id/paper-roles': 'audited',
  'POST /subjects/:id/distinct': 'audited',
  'PUT /papers/:id/moderation': 'audited, tells faculty',
  'PUT /papers/:id/excusals/:studentId': 'audited, tells student',
  'POST /result-reviews/keep': 'audited',
  'POST /courses/:id/revisions': 'audited, tells student faculty',
  'POST /exams/:id/kind': 'audited, tells student faculty',
  'POST /courses/:id/students/:studentId/fail': 'audited, tells student faculty',
  'PUT /grade-scales': 'audited',
  'POST /subjects/:id/merge': 'audited, tells student',
  'PUT /letterhead': 'audited',
};

export const queue: QueueTable = {
  'PUT /papers/:id/marks': ['faculty /marks', 'read'],
  'POST /papers/:id/re-evaluation': ['student /results', 'read'],
  'DELETE /papers/:id/re-evaluation': ['student /results', 'retry'],
  'POST /re-evaluations/:id/uphold': ['admin /re-evaluations', 'read'],
  'POST /papers/:id/revisions': ['admin /re-evaluations', 'read'],
};
