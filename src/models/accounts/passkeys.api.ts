import * as z from 'zod/mini';
import { EVERYONE } from '../access/who';
import type { Api } from '../base/contract';
import { byId, nothing, paragraph } from '../base/fields';
import { confirmation, delivery, signedIn } from './auth.api';

const open = { method: 'POST', who: 'public', offline: 'online', tags: [] } as const;
const own = { ...open, who: EVERYONE, tags: ['security'] } as const;
/** WebAuthn's own JSON, as text: the options for the browser, and then what the browser gave. */
const options = z.object({ options: z.string() });
const credential = paragraph(12_000);

export const passkeysApi = {
  challenge: {
    ...open,
    path: '/auth/passkey/challenge',
    summary: 'Begin signing in with a passkey',
    input: nothing,
    reply: options,
  },
  signIn: {
    ...open,
    path: '/auth/passkey',
    summary: 'Sign in with a passkey, which needs no two-step code',
    input: z.object({ credential, ...delivery }),
    reply: signedIn,
  },
  startAdding: {
    ...own,
    path: '/security/passkeys/start',
    summary: 'Begin adding a passkey',
    tags: [],
    input: z.object(confirmation),
    reply: options,
  },
  add: {
    ...own,
    path: '/security/passkeys',
    summary: 'Finish adding a passkey',
    input: z.object({ credential }),
    reply: nothing,
  },
  remove: {
    ...own,
    method: 'DELETE',
    path: '/security/passkeys/:id',
    summary: 'Remove one of your passkeys',
    input: byId,
    reply: nothing,
  },
} satisfies Api;
