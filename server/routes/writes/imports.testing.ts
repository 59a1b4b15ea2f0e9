import type { ConsequencesTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /imports/:kind': 'audited',
};
