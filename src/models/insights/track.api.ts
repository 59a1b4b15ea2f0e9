import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { byId, date, id, instant, nothing, pageOf, text, token } from '../base/fields';
import { GUARDIAN_PARTS, track } from './track';

export const MOST_GUARDIAN_LINKS = 5;
export const LONGEST_LINK_DAYS = 365;

export const trackApi = {
  read: {
    method: 'GET',
    path: '/students/:id/track',
    summary:
      "How a student is doing: attendance, marks, fees, holds and degree, as far as the caller's duties cover them",
    who: ['student', 'records', 'exams', 'desk'],
    offline: 'cache',
    tags: ['attendance', 'assignments', 'results', 'fees', 'programmes', 'registration', 'courses', 'people'],
    input: byId,
    reply: track,
  },
} satisfies Api;

const parts = z.array(z.enum(GUARDIAN_PARTS)).check(
  z.minLength(1, 'Choose at least one part.'),
  z.overwrite((chosen) => GUARDIAN_PARTS.filter((part) => chosen.includes(part))),
);
const guardianLink = z.object({
  id,
  label: z.string(),
  parts: z.array(z.enum(GUARDIAN_PARTS)),
  lastDay: date,
  openedAt: z.nullable(instant),
});
export type GuardianLink = z.output<typeof guardianLink>;

const own = { path: '/guardian-links', who: ['student'], offline: 'online', tags: ['security'] } as const;
/** The token travels in the body, so that it reaches no log. */
const visit = { method: 'POST', who: 'public', offline: 'online', tags: [], input: z.object({ token }) } as const;

export const guardianApi = {
  list: {
    ...own,
    method: 'GET',
    summary: 'The links that the student has given out, and that still work',
    offline: 'cache',
    input: nothing,
    reply: pageOf(guardianLink),
  },
  create: {
    ...own,
    method: 'POST',
    summary: 'Make a link to chosen parts, for a year at most. It is shown once',
    status: 201,
    secrets: ['link'],
    input: z.object({ label: text(80), parts, lastDay: z.nullish(date) }),
    reply: z.extend(guardianLink, { link: z.optional(z.string()) }),
  },
  revoke: {
    ...own,
    method: 'DELETE',
    path: '/guardian-links/:id',
    summary: 'End a link at once',
    input: byId,
    reply: nothing,
  },
  view: {
    ...visit,
    path: '/guardian/view',
    summary: 'The parts that a link shows',
    reply: z.extend(z.omit(track, { status: true }), { currency: z.string(), lastDay: date }),
  },
  pay: {
    ...visit,
    path: '/guardian/pay',
    summary: 'The address at which to pay what falls due first',
    reply: z.object({ url: z.string() }),
  },
} satisfies Api;
