import type { ConsequencesTable, QueueTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /announcements': 'audited, tells student faculty admin',
  'PATCH /announcements/:id': 'audited',
  'POST /announcements/:id/withdraw': 'audited',
  'POST /notifications/read': 'silent',
  'POST /devices': 'silent',
};

export const queue: QueueTable = {
  'POST /announcements': ['faculty /announcements', 'read'],
  'PATCH /announcements/:id': ['faculty /announcements/:id', 'read'],
  'POST /announcements/:id/withdraw': ['faculty /announcements', 'retry'],
  'POST /notifications/read': [null, 'retry'],
};
