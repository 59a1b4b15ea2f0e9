import * as z from 'zod/mini';
import { announcement, audience, audienceFields, namesItsAudience } from './announcement';
import type { Api } from '../base/contract';
import { asOpened, byId, id, nothing, pageOf, paging } from '../base/fields';
import { EVERYONE } from '../access/who';

const wording = z.object({
  title: announcement.shape.title,
  body: announcement.shape.body,
  pinned: z.optional(z.boolean()),
  fileId: z.nullish(id),
});
const read = { method: 'GET', who: EVERYONE, offline: 'cache', tags: ['announcements', 'courses'] } as const;
const write = { who: ['staff', 'office'], offline: 'queue', tags: ['announcements'] } as const;

export const announcementsApi = {
  list: {
    ...read,
    path: '/announcements',
    summary: 'Announcements for the caller: pinned ones, then the latest',
    who: ['student', 'staff', 'office'],
    input: z.object(paging),
    reply: pageOf(announcement),
  },
  read: {
    ...read,
    path: '/announcements/:id',
    summary: 'One announcement',
    who: ['student', 'staff', 'office'],
    input: byId,
    reply: announcement,
  },
  countRecipients: {
    ...read,
    path: '/announcements/recipients',
    summary: 'How many people an audience holds',
    who: ['staff', 'office'],
    offline: 'online',
    input: z.object(audienceFields).check(namesItsAudience),
    reply: z.object({ count: z.number() }),
  },
  create: {
    ...write,
    method: 'POST',
    path: '/announcements',
    summary: 'Post an announcement, and notify its audience',
    status: 201,
    input: z.extend(wording, { audience }),
    reply: announcement,
  },
  update: {
    ...write,
    method: 'PATCH',
    path: '/announcements/:id',
    summary: 'Edit or pin an announcement; nobody is notified again',
    input: z.extend(z.partial(wording), { id, ...asOpened(wording.shape) }),
    reply: announcement,
  },
  withdraw: {
    ...write,
    method: 'POST',
    path: '/announcements/:id/withdraw',
    summary: "Take an announcement down, and out of people's notifications",
    input: byId,
    reply: nothing,
  },
} satisfies Api;
