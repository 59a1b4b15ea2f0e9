import type { ConsequencesTable, QueueTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /exams': 'silent',
  'PUT /exams/:id': 'audited',
  'DELETE /exams/:id': 'audited, tells student faculty',
  'POST /exams/:id/status': 'audited, tells student faculty admin',
  'POST /exams/:id/papers': 'tells student faculty?',
  'POST /exams/:id/term-papers': 'tells student? faculty?',
  'PUT /papers/:id': 'audited, tells student faculty? admin?',
  'DELETE /papers/:id': 'audited, tells student faculty',
  'POST /exams/:id/forms': 'silent',
  'POST /exams/:id/form-decisions': 'audited, tells student faculty? admin?',
  'POST /exams/:id/accept-clear': 'audited, tells student faculty? admin?',
  'POST /exams/:id/register-enrolled': 'audited, tells student faculty? admin?',
  'POST /documents/:id/revoke': 'audited',
};

export const queue: QueueTable = {
  'POST /exams': ['admin /exams', 'read'],
  'PUT /exams/:id': ['admin /exams/:id', 'read'],
  'DELETE /exams/:id': ['admin /exams', 'retry'],
  'POST /exams/:id/papers': ['admin /exams/:id', 'read'],
  'PUT /papers/:id': ['admin /exams/:id', 'read'],
  'DELETE /papers/:id': ['admin /exams/:id', 'retry'],
  'POST /documents/:id/revoke': ['admin /records/:id', 'read'],
};
