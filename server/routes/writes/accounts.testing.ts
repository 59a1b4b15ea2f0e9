import type { ConsequencesTable, QueueTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /setup': 'audited',
  'POST /auth/login': 'audited',
  'POST /auth/refresh': 'silent',
  'POST /auth/change-password': 'audited, tells author',
  'POST /auth/reset': 'silent',
  'POST /auth/check-link': 'silent',
  'POST /auth/set-password': 'audited, tells student faculty? admin?',
  'POST /auth/logout': 'silent',
  'PUT /preferences': 'silent',
};

export const queue: QueueTable = {
  'PUT /preferences': [null, 'read'],
};
