import type { ConsequencesTable, QueueTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /courses/:id/sessions': 'tells student faculty',
  'PUT /sessions/:id': 'audited, tells student faculty',
  'POST /sessions/:id/cancel': 'audited, tells student faculty',
  'DELETE /sessions/:id': 'audited, tells student faculty',
  'POST /courses/:id/patterns': 'tells student faculty',
  'PUT /patterns/:id': 'audited, tells student faculty',
  'DELETE /patterns/:id': 'audited, tells student faculty',
  'POST /timetable/import': 'audited, tells student faculty',
  'POST /holidays': 'audited, tells student faculty',
  'DELETE /holidays/:id': 'audited, tells student faculty',
  'POST /calendar-feed': 'silent',
  'DELETE /calendar-feed': 'silent',
  'POST /terms/:id/copied-courses': 'audited',
};

export const queue: QueueTable = {
  'POST /courses/:id/sessions': ['faculty /timetable', 'read'],
  'PUT /sessions/:id': ['faculty /timetable', 'read'],
  'POST /sessions/:id/cancel': ['faculty /timetable', 'read'],
  'DELETE /sessions/:id': ['faculty /timetable', 'retry'],
  'POST /courses/:id/patterns': ['faculty /timetable', 'read'],
  'PUT /patterns/:id': ['faculty /timetable', 'read'],
  'DELETE /patterns/:id': ['faculty /timetable', 'retry'],
  'POST /holidays': ['admin /timetable/holidays', 'read'],
  'DELETE /holidays/:id': ['admin /timetable/holidays', 'retry'],
};
