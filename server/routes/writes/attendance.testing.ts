import type { ConsequencesTable, QueueTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /sync/attendance': 'audited, tells student',
  'PUT /sessions/:id/check-in': 'silent',
  'POST /sessions/:id/check-in/close': 'audited, tells student?',
  'POST /check-in': 'audited',
};

export const queue: QueueTable = {
  'POST /sync/attendance': ['faculty /attendance', 'read'],
};
