import type { ConsequencesTable, QueueTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'PATCH /students/:id/record': 'audited',
  'PUT /contact': 'audited',
  'PUT /students/:id/photo': 'audited',
  'POST /student-photos': 'audited',
  'POST /student-statuses/preview': 'silent',
  'POST /student-statuses': 'audited, tells student',
  'POST /student-fields': 'audited',
  'PUT /student-fields/:id': 'audited',
  'DELETE /student-fields/:id': 'audited',
  'PUT /student-numbering': 'audited',
};

export const queue: QueueTable = {
  'PATCH /students/:id/record': ['admin /people/:id', 'read'],
  'PUT /contact': ['student /my-record', 'read'],
};
