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
  'POST /students/:id/merge': 'audited, tells student admin?',
  'POST /students/:id/erase': 'audited?',
  'POST /guardian-links': 'audited',
  'DELETE /guardian-links/:id': 'audited',
  'POST /guardian/view': 'silent',
  'POST /guardian/pay': 'silent',
  'POST /certificates': 'tells admin',
  'POST /certificates/approvals': 'audited, tells student',
  'POST /certificates/refusals': 'audited, tells student',
  'POST /certificates/issues': 'audited, tells student',
  'POST /id-cards': 'audited, tells student',
};

export const queue: QueueTable = {
  'PATCH /students/:id/record': ['admin /people/:id', 'read'],
  'POST /certificates': ['student /certificates', 'read'],
  'PUT /contact': ['student /my-record', 'read'],
};
