import type { ConsequencesTable, QueueTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /absences': 'audited, tells admin faculty',
  'POST /absences/:id/cancel': 'audited, tells admin faculty',
  'POST /absences/:id/decide': 'audited, tells student faculty admin?',
  'POST /absences/:id/withdraw': 'audited, tells student faculty admin?',
  'POST /team-absences': 'audited, tells student faculty admin?',
};

export const queue: QueueTable = {
  'POST /absences': ['student /absences', 'read'],
  'POST /absences/:id/cancel': ['student /absences', 'retry'],
};
