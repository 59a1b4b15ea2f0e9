import type { ConsequencesTable, QueueTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /rooms': 'audited',
  'PUT /rooms/:id': 'audited',
  'DELETE /rooms/:id': 'audited',
  'POST /rooms/import': 'audited',
  'POST /exams/:id/seating': 'audited, tells student faculty admin?',
  'PUT /papers/:id/seats/:studentId': 'audited, tells student faculty? admin?',
  'PUT /exam-arrangements/:studentId': 'audited, tells student faculty? admin?',
  'PUT /halls/:id/invigilators': 'audited, tells faculty admin?',
  'POST /halls/:id/attendance': 'audited',
  'POST /exams/:id/prints': 'silent',
};

export const queue: QueueTable = {
  'POST /rooms': ['admin /rooms', 'read'],
  'PUT /rooms/:id': ['admin /rooms', 'read'],
  'DELETE /rooms/:id': ['admin /rooms', 'retry'],
  'POST /halls/:id/attendance': ['faculty /halls/:id', 'read'],
};
