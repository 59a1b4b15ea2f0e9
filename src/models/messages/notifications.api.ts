import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { id, instant, nothing, pageOf, paging, token } from '../base/fields';
import { TOPICS } from './topics';
import { EVERYONE } from '../access/who';

const PLATFORMS = ['web', 'android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** The Android channel that pushes are posted to. The app creates it, and its manifest names it as the default.
 * A channel cannot be made louder once it exists, so a change to its settings needs a new id. */
export const PUSH_CHANNEL = 'campus-alerts';

export const notification = z.object({
  id,
  topic: z.enum(TOPICS),
  title: z.string(),
  body: z.string(),
  /** The screen that it is about. */
  link: z.string(),
  createdAt: instant,
  readAt: z.nullable(instant),
});
export type Notification = z.output<typeof notification>;

/** The link of a private message that 1.0.0 stored, which has no thread. */
export const MESSAGE_LINK = '/notifications';

export function isMessage({ link }: Notification): boolean {
  return link === MESSAGE_LINK;
}

/** Whether this address shows what the notification is about. Home and the list itself are about nothing in particular. */
export function leadsTo({ link }: Pick<Notification, 'link'>, url: string): boolean {
  const [[path, query], [openPath, openQuery = '']] = [link.split('?'), url.split('?')];
  const isSubject = link !== MESSAGE_LINK && link !== '/home';
  return (
    isSubject && path === openPath && (query?.split('&') ?? []).every((part) => openQuery.split('&').includes(part))
  );
}

/** Firebase's public settings for a web app. */
export const webPush = z.object({
  apiKey: z.string(),
  appId: z.string(),
  projectId: z.string(),
  messagingSenderId: z.string(),
  vapidKey: z.string(),
});
export type WebPush = z.output<typeof webPush>;

export const notificationsApi = {
  list: {
    method: 'GET',
    path: '/notifications',
    summary: "The caller's notifications, the latest first",
    who: EVERYONE,
    offline: 'cache',
    tags: ['notifications'],
    input: z.object({ ...paging, unread: z.optional(z.boolean()), topic: z.optional(z.enum(TOPICS)) }),
    reply: z.extend(pageOf(notification), { unread: z.number() }),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark one notification as read, or with `andEarlier` all up to it',
    who: EVERYONE,
    offline: 'queue',
    tags: ['notifications'],
    input: z.object({ id, andEarlier: z.optional(z.boolean()) }),
    reply: nothing,
  },
  pushSettings: {
    method: 'GET',
    path: '/push',
    summary: 'Whether the server sends push, and what a browser needs to receive it',
    who: EVERYONE,
    offline: 'cache',
    tags: [],
    input: nothing,
    reply: z.object({ enabled: z.boolean(), web: z.nullable(webPush) }),
  },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    summary: 'Bind a push token to this sign-in, taking it from any other',
    who: EVERYONE,
    offline: 'online',
    tags: [],
    status: 201,
    input: z.object({ token, platform: z.enum(PLATFORMS) }),
    reply: nothing,
  },
} satisfies Api;
