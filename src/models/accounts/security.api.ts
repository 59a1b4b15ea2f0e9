import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { byId, id, nothing } from '../base/fields';
import { ACCOUNT_KEEPERS, EVERYONE } from '../access/who';

const device = z.object({
  id,
  name: z.string(),
  handheld: z.boolean(),
  current: z.boolean(),
  signedInAt: z.string(),
  /** To within the life of an access token. */
  activeAt: z.string(),
});
export type SignedInDevice = z.output<typeof device>;

const passkey = z.object({ id, name: z.string(), createdAt: z.string(), usedAt: z.nullable(z.string()) });
export type Passkey = z.output<typeof passkey>;

const accountSecurity = z.object({
  hasPassword: z.boolean(),
  twoStep: z.object({ since: z.nullable(z.string()), required: z.boolean(), recoveryCodesLeft: z.number() }),
  /** Null where the server has no provider. */
  signOn: z.nullable(z.object({ provider: z.string(), linkedAs: z.nullable(z.string()) })),
  /** Null where the server's address cannot have them. */
  passkeys: z.nullable(z.array(passkey)),
  devices: z.array(device),
});
export type AccountSecurity = z.output<typeof accountSecurity>;

const common = { who: EVERYONE, offline: 'online', tags: ['security'] } as const;
const read = { ...common, method: 'GET', tags: ['security', 'people', 'institution'], reply: accountSecurity } as const;
const end = { ...common, method: 'DELETE', reply: nothing } as const;

export const securityApi = {
  own: { ...read, path: '/security', summary: "The caller's ways of signing in, and their devices", input: nothing },
  endDevice: { ...end, path: '/security/sign-ins/:id', summary: 'Sign one of your devices out', input: byId },
  endOtherDevices: { ...end, path: '/security/sign-ins', summary: 'Sign your other devices out', input: nothing },
  ofPerson: {
    ...read,
    path: '/users/:id/security',
    summary: "Someone's ways of signing in, and their devices",
    who: ACCOUNT_KEEPERS,
    input: byId,
  },
  endDevicesOf: {
    ...end,
    path: '/users/:id/sign-ins',
    summary: 'Sign someone out everywhere',
    who: ACCOUNT_KEEPERS,
    input: byId,
  },
} satisfies Api;
