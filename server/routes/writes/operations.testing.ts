import type { ConsequencesTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /status/test-mail': 'silent',
  'POST /storage/free': 'audited',
  'PUT /students/:id/storage': 'audited, tells student',
  'POST /failed-jobs/retry': 'audited',
  'POST /failed-jobs/discard': 'audited',
};
