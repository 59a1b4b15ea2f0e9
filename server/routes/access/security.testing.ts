import { securityApi } from '#models/accounts/security.api';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /security': 'student faculty admin',
    'DELETE /security/sign-ins': 'student faculty admin',
    'DELETE /security/sign-ins/:id': 'student faculty admin',
    'GET /users/:id/security': 'admin',
    'DELETE /users/:id/sign-ins': 'admin',
    'GET /security/two-step/new-key': 'student faculty admin',
    'POST /security/two-step': 'student faculty admin',
    'POST /security/two-step/off': 'student faculty admin',
    'POST /security/two-step/recovery-codes': 'student faculty admin',
    'DELETE /users/:id/two-step': 'admin',
    'GET /institution/two-step': 'admin',
    'PUT /institution/two-step': 'admin',
    'POST /auth/sign-on/start': 'anyone',
    'POST /auth/sign-on/verify': 'anyone',
    'POST /auth/sign-on': 'anyone',
    'POST /security/sign-on/start': 'student faculty admin',
    'POST /security/sign-on': 'student faculty admin',
    'POST /security/sign-on/unlink': 'student faculty admin',
    'DELETE /users/:id/sign-on': 'admin',
  },
  async strangers(campus) {
    const [owner, stranger] = await campus.people('student', 2);
    const [{ id }] = (await owner.call(securityApi.own, {})).devices;
    return [[stranger, securityApi.endDevice, { id }]];
  },
};
