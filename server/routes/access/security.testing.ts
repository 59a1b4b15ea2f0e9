import { passkeysApi } from '#models/accounts/passkeys.api';
import { securityApi } from '#models/accounts/security.api';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /security': 'student staff',
    'DELETE /security/sign-ins': 'student staff',
    'DELETE /security/sign-ins/:id': 'student staff',
    'GET /users/:id/security': 'records hr system',
    'DELETE /users/:id/sign-ins': 'records hr system',
    'GET /security/two-step/new-key': 'student staff',
    'POST /security/two-step': 'student staff',
    'POST /security/two-step/off': 'student staff',
    'POST /security/two-step/recovery-codes': 'student staff',
    'DELETE /users/:id/two-step': 'records hr system',
    'GET /institution/two-step': 'system',
    'PUT /institution/two-step': 'system',
    'POST /auth/passkey/challenge': 'anyone',
    'POST /auth/passkey': 'anyone',
    'POST /security/passkeys/start': 'student staff',
    'POST /security/passkeys': 'student staff',
    'DELETE /security/passkeys/:id': 'student staff',
    'POST /auth/sign-on/start': 'anyone',
    'POST /auth/sign-on/verify': 'anyone',
    'POST /auth/sign-on': 'anyone',
    'POST /security/sign-on/start': 'student staff',
    'POST /security/sign-on': 'student staff',
    'POST /security/sign-on/unlink': 'student staff',
    'DELETE /users/:id/sign-on': 'records hr system',
  },
  async strangers(campus) {
    const [owner, stranger] = await campus.people('student', 2);
    const [{ id }] = (await owner.call(securityApi.own, {})).devices;
    const key = { credentialKey: 'key', publicKey: '', counter: 0, name: 'Phone', createdAt: campus.clock.now() };
    const passkey = await campus.db
      .insertInto('passkeys')
      .values({ ...key, userId: owner.id })
      .returning('id')
      .executeTakeFirstOrThrow();
    return [
      [stranger, securityApi.endDevice, { id }],
      [stranger, passkeysApi.remove, passkey],
    ];
  },
};
