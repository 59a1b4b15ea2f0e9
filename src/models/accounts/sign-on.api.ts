import * as z from 'zod/mini';
import { confirmation, delivery, oneTimeCode, signedIn } from './auth.api';
import type { Api } from '../base/contract';
import { byId, nothing, paragraph, token } from '../base/fields';
import { ACCOUNT_KEEPERS, EVERYONE } from '../access/who';

/** The screen that the provider sends people back to. */
export const SIGN_ON_RETURN_PATH = '/sign-on';
/** Begins the `state` of a visit that the phone app started, so that the browser hands the answer back to it. */
export const PHONE_STATE_PREFIX = 'phone.';

const open = { method: 'POST', who: 'public', offline: 'online', tags: [] } as const;
const own = { ...open, who: EVERYONE, tags: ['security'] } as const;
const fromPhone = { phone: z.optional(z.boolean()) };
/** The app keeps `flow` and opens `url`. The provider's answer is worthless without `flow`. */
const departure = z.object({ url: z.string(), flow: z.string() });
/** `response` is the query that the provider added to the return address. */
const arrival = z.object({ flow: token, response: paragraph(8000) });

export const signOnApi = {
  start: {
    ...open,
    path: '/auth/sign-on/start',
    summary: 'Begin a single sign-on',
    input: z.object(fromPhone),
    reply: departure,
  },
  verify: {
    ...open,
    path: '/auth/sign-on/verify',
    summary: "Exchange the provider's answer for a single-use ticket",
    input: arrival,
    reply: z.object({ ticket: z.string() }),
  },
  enter: {
    ...open,
    path: '/auth/sign-on',
    summary: 'Sign in with a ticket; answers 401 code_required if a two-step code is needed',
    input: z.object({ ticket: token, code: z.optional(oneTimeCode), ...delivery }),
    reply: signedIn,
  },
  startLink: {
    ...own,
    path: '/security/sign-on/start',
    summary: "Begin linking the caller's account at the provider",
    tags: [],
    input: z.object({ ...confirmation, ...fromPhone }),
    reply: departure,
  },
  link: { ...own, path: '/security/sign-on', summary: 'Finish linking', input: arrival, reply: nothing },
  unlink: {
    ...own,
    path: '/security/sign-on/unlink',
    summary: "Unlink the caller's account at the provider",
    input: z.object(confirmation),
    reply: nothing,
  },
  unlinkPerson: {
    ...own,
    method: 'DELETE',
    path: '/users/:id/sign-on',
    summary: "Unlink someone's account at the provider",
    who: ACCOUNT_KEEPERS,
    input: byId,
    reply: nothing,
  },
} satisfies Api;
