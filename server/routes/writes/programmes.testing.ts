import type { ConsequencesTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /programmes': 'audited',
  'PUT /programmes/:id': 'audited',
  'DELETE /programmes/:id': 'audited',
  'POST /programmes/:id/students': 'audited',
};
