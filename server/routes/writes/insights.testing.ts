import type { ConsequencesTable, QueueTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /courses/:id/messages': 'audited, tells student',
};

export const queue: QueueTable = {
  'POST /courses/:id/messages': ['faculty /early-warning', 'read'],
};
