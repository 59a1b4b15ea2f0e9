import type { ConsequencesTable, QueueTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /setup': 'audited',
  'POST /auth/login': 'audited',
  'POST /auth/refresh': 'silent',
  'POST /auth/change-password': 'audited',
  'POST /auth/reset': 'silent',
  'POST /auth/set-password': 'audited',
  'POST /auth/logout': 'silent',
  'PUT /preferences': 'silent',
};

export const queue: QueueTable = {
  'PUT /preferences': [null, 'read'],
};
