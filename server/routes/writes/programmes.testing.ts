import type { ConsequencesTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /programmes': 'audited',
  'PUT /programmes/:id': 'audited',
  'DELETE /programmes/:id': 'audited',
  'POST /programmes/:id/students': 'audited',
  'POST /students/:id/exceptions': 'audited, tells student',
  'DELETE /students/:id/exceptions/:exceptionId': 'audited, tells student',
  'POST /students/:id/transfer-credits': 'audited, tells student',
  'DELETE /students/:id/transfer-credits/:creditId': 'audited, tells student',
  'POST /graduations': 'audited, tells student',
  'POST /cohorts/:id/promotion': 'audited, tells student',
  'POST /courses/:id/registration': 'audited, tells student?',
  'DELETE /courses/:id/registration': 'audited, tells student',
  'PUT /terms/:id/registration': 'audited, tells student',
  'POST /cohorts/:id/required-courses': 'audited, tells student',
};
