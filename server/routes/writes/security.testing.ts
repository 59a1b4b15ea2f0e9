import type { ConsequencesTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'DELETE /security/sign-ins/:id': 'audited',
  'DELETE /security/sign-ins': 'audited',
  'DELETE /users/:id/sign-ins': 'audited',
  'POST /security/two-step': 'audited, tells author',
  'POST /security/two-step/off': 'audited, tells author',
  'POST /security/two-step/recovery-codes': 'audited, tells author',
  'DELETE /users/:id/two-step': 'audited, tells student? faculty admin?',
  'PUT /institution/two-step': 'audited',
  'POST /auth/passkey/challenge': 'silent',
  'POST /auth/passkey': 'silent',
  'POST /security/passkeys/start': 'silent',
  'POST /security/passkeys': 'audited, tells author',
  'DELETE /security/passkeys/:id': 'audited, tells author',
  'POST /auth/sign-on/start': 'silent',
  'POST /auth/sign-on/verify': 'audited',
  'POST /auth/sign-on': 'audited?',
  'POST /security/sign-on/start': 'silent',
  'POST /security/sign-on': 'audited, tells author',
  'POST /security/sign-on/unlink': 'audited, tells author',
  'DELETE /users/:id/sign-on': 'audited, tells student faculty? admin?',
};
