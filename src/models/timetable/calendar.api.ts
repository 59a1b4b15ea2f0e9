import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { instant, nothing, token } from '../base/fields';
import { EVERYONE } from '../access/who';

const ownFeed = {
  path: '/calendar-feed',
  who: EVERYONE,
  offline: 'online',
  tags: ['security'],
  input: nothing,
} as const;

export const calendarApi = {
  status: {
    ...ownFeed,
    method: 'GET',
    summary: 'When the caller made their calendar link, if they have one',
    reply: z.object({ createdAt: z.nullable(instant) }),
  },
  create: {
    ...ownFeed,
    method: 'POST',
    summary: 'Make a private calendar link, shown once; any earlier one stops working',
    status: 201,
    secrets: ['url'],
    reply: z.object({ url: z.optional(z.string()) }),
  },
  revoke: { ...ownFeed, method: 'DELETE', summary: 'Turn the calendar link off', reply: nothing },
  feed: {
    method: 'GET',
    tags: ['timetable'],
    path: '/calendar/:token/campus.ics',
    summary: 'Classes, due dates and exam papers, as iCalendar',
    who: 'public',
    offline: 'online',
    download: 'text/calendar',
    input: z.object({ token }),
    reply: nothing,
  },
} satisfies Api;
