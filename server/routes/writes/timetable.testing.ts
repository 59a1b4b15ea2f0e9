import type { ConsequencesTable, QueueTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /courses/:id/sessions': 'silent',
  'PUT /sessions/:id': 'audited, tells student faculty',
  'POST /sessions/:id/cancel': 'audited, tells student faculty',
  'DELETE /sessions/:id': 'silent',
  'POST /courses/:id/patterns': 'silent',
  'PUT /patterns/:id': 'tells student',
  'DELETE /patterns/:id': 'tells student',
  'POST /timetable/import': 'audited, tells student',
  'POST /holidays': 'tells student faculty',
  'DELETE /holidays/:id': 'tells student faculty',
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
