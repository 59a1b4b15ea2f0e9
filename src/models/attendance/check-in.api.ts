import * as z from 'zod/mini';
import { STATUSES } from './attendance';
import type { Api } from '../base/contract';
import { byId, id, instant } from '../base/fields';

export const CODE_DIGITS = 6;
/** A code is shown this long, and accepted for as long again, which leaves time to type it. */
export const CODE_SECONDS = 15;

const marksAs = z.enum(['present', 'late']);

/** `open` is null while there is no check-in. */
const checkIn = z.object({
  open: z.nullable(z.object({ code: z.string(), link: z.string(), secondsLeft: z.number(), marksAs })),
});

const ofSession = {
  path: '/sessions/:id/check-in',
  who: ['teacher', 'records'],
  offline: 'online',
  tags: ['attendance'],
} as const;

export const checkInApi = {
  show: { ...ofSession, method: 'GET', summary: "A class's check-in code at this moment", input: byId, reply: checkIn },
  open: {
    ...ofSession,
    method: 'PUT',
    summary: 'Open check-in for a class, or change what arrivals are marked as',
    input: z.object({ id, marksAs: z._default(marksAs, 'present') }),
    reply: checkIn,
  },
  close: {
    ...ofSession,
    method: 'POST',
    path: '/sessions/:id/check-in/close',
    summary: 'Close check-in, and mark the rest absent unless told not to',
    input: z.object({ id, markAbsent: z._default(z.boolean(), true) }),
    reply: z.object({ markedAbsent: z.number() }),
  },
  enter: {
    method: 'POST',
    path: '/check-in',
    summary: 'Check in to a class with the code on show; a mark already given stays',
    who: ['student'],
    offline: 'online',
    tags: ['attendance'],
    input: z.object({
      code: z.string().check(
        z.maxLength(40),
        z.overwrite((typed) => typed.replace(/[\s-]/g, '')),
        z.regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Enter the ${CODE_DIGITS} digits on the lecturer's screen.`),
      ),
    }),
    reply: z.object({
      courseId: id,
      code: z.string(),
      title: z.string(),
      start: instant,
      status: z.enum(STATUSES),
      alreadyMarked: z.boolean(),
    }),
  },
} satisfies Api;
