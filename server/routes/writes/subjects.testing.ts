import type { ConsequencesTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /subjects': 'audited',
  'PATCH /subjects/:id': 'audited',
  'DELETE /subjects/:id': 'audited',
};
