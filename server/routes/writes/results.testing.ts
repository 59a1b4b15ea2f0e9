import type { ConsequencesTable, QueueTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'PUT /papers/:id/marks': 'audited',
  'POST /papers/:id/sheet': 'audited',
  'POST /papers/:id/re-evaluation': 'tells admin',
  'DELETE /papers/:id/re-evaluation': 'silent',
  'POST /re-evaluations/:id/uphold': 'audited, tells student',
  'POST /papers/:id/revisions': 'audited, tells student',
};

export const queue: QueueTable = {
  'PUT /papers/:id/marks': ['faculty /marks', 'read'],
  'POST /papers/:id/re-evaluation': ['student /results', 'read'],
  'DELETE /papers/:id/re-evaluation': ['student /results', 'retry'],
  'POST /re-evaluations/:id/uphold': ['admin /re-evaluations', 'read'],
  'POST /papers/:id/revisions': ['admin /re-evaluations', 'read'],
};
