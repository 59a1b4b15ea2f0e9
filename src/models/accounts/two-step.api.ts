import * as z from 'zod/mini';
import { confirmation, oneTimeCode } from './auth.api';
import type { Api } from '../base/contract';
import { asOpened, byId, nothing } from '../base/fields';
import { ROLES } from '../access/roles';
import { ACCOUNT_KEEPERS, EVERYONE } from '../access/who';

const own = { method: 'POST', who: EVERYONE, offline: 'online', tags: ['security'] } as const;
const key = z.string().check(z.regex(/^[A-Z2-7]{32}$/, 'Reload this page to get a new key.'));
const recoveryCodes = z.object({ recoveryCodes: z.array(z.string()) });
const roles = z.array(z.enum(ROLES)).check(z.maxLength(ROLES.length));

export const twoStepApi = {
  newKey: {
    ...own,
    method: 'GET',
    path: '/security/two-step/new-key',
    summary: 'A fresh key for an authenticator app; nothing is stored until two-step is turned on with it',
    tags: [],
    whileRestricted: 'two-step',
    input: nothing,
    reply: z.object({ key, uri: z.string(), hasPassword: z.boolean() }),
  },
  turnOn: {
    ...own,
    path: '/security/two-step',
    summary: 'Turn two-step codes on, or move them to a new key, and end all other sign-ins',
    whileRestricted: 'two-step',
    input: z.object({ key, code: oneTimeCode, ...confirmation }),
    reply: recoveryCodes,
  },
  turnOff: {
    ...own,
    path: '/security/two-step/off',
    summary: 'Turn two-step codes off',
    input: z.object(confirmation),
    reply: nothing,
  },
  renewRecoveryCodes: {
    ...own,
    path: '/security/two-step/recovery-codes',
    summary: 'Replace the recovery codes',
    input: z.object(confirmation),
    reply: recoveryCodes,
  },
  reset: {
    ...own,
    method: 'DELETE',
    path: '/users/:id/two-step',
    summary: "Turn off someone else's two-step codes, and end their sign-ins",
    who: ACCOUNT_KEEPERS,
    input: byId,
    reply: nothing,
  },
  policy: {
    ...own,
    method: 'GET',
    path: '/institution/two-step',
    summary: 'For each role, whether two-step codes are required and how many active people use them',
    who: ['system'],
    tags: ['security', 'people', 'institution'],
    input: nothing,
    reply: z.object({
      roles: z.array(z.object({ role: z.enum(ROLES), required: z.boolean(), people: z.number(), using: z.number() })),
    }),
  },
  setPolicy: {
    ...own,
    method: 'PUT',
    path: '/institution/two-step',
    summary: 'Choose the roles that must use two-step codes. With `opened`, only the differences from it are applied',
    who: ['system'],
    tags: ['institution'],
    input: z.object({ roles, ...asOpened({ roles }) }),
    reply: z.object({ roles }),
  },
} satisfies Api;
