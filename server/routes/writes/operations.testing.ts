import type { ConsequencesTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /status/test-mail': 'silent',
  'POST /failed-jobs/retry': 'audited',
  'POST /failed-jobs/discard': 'audited',
};
