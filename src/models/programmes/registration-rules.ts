import * as z from 'zod/mini';
import { addDays, WEEKDAYS, weekdayOf } from '../base/days';
import { date, id, instant } from '../base/fields';
import { listed } from '../base/plural';
import { sumOf } from '../base/sum';
import { inHundredths } from './programme';

/** A weekly class, or a single one whose first day is its last. Times are on the institution's clock. */
export const slot = z.object({ weekday: z.number(), startTime: z.string(), endTime: z.string(), from: date, to: date });
export type Slot = z.output<typeof slot>;

export const plannedCourse = z.object({
  id,
  subjectId: id,
  code: z.string(),
  title: z.string(),
  credits: z.number(),
  slots: z.array(slot),
});
export type PlannedCourse = z.output<typeof plannedCourse>;

export const prerequisite = z.object({ id, code: z.string() });
export type Prerequisite = z.output<typeof prerequisite>;

export const registrationWindow = z.object({
  opens: instant,
  closes: instant,
  /** The most credits that one student may take in the term. */
  creditLimit: z.nullable(z.number()),
});
export type RegistrationWindow = z.output<typeof registrationWindow>;

/** All that the rules ask about a student, for one term. */
export const registrant = z.object({
  studying: z.boolean(),
  /** Why registration is held, and how to lift it. */
  holds: z.array(z.string()),
  passedIds: z.array(id),
  /** Subjects of earlier terms whose result is still to come. */
  awaitedIds: z.array(id),
  taking: z.array(plannedCourse),
});
export type Registrant = z.output<typeof registrant>;

export interface Bar {
  code: 'registration_closed' | 'not_studying' | 'on_hold' | 'same_subject' | 'prerequisite' | 'clash' | 'credit_limit';
  message: string;
}

export interface Verdict {
  bars: Bar[];
  /** The codes of prerequisites that are in progress. They admit for now. */
  provisionalOn: string[];
}

/** Both ends are included. */
export function barOfWindow({ opens, closes }: RegistrationWindow, now: string): Bar | undefined {
  if (now < opens) return { code: 'registration_closed', message: 'Registration has not opened yet.' };
  return now > closes ? { code: 'registration_closed', message: 'Registration has closed.' } : undefined;
}

/** Two classes whose dates overlap need not meet in the overlap: it may hold no such weekday. */
export function slotsClash(one: Slot, other: Slot): boolean {
  if (one.weekday !== other.weekday || one.startTime >= other.endTime || other.startTime >= one.endTime) return false;
  const from = one.from > other.from ? one.from : other.from;
  const firstMeeting = addDays(from, (one.weekday - weekdayOf(from) + 7) % 7);
  return firstMeeting <= one.to && firstMeeting <= other.to;
}

export function creditsOf(courses: readonly { credits: number }[]): number {
  return sumOf(courses, ({ credits }) => inHundredths(credits)) / 100;
}

function barsOfWeek(course: PlannedCourse, taking: PlannedCourse[]): Bar[] {
  return taking.flatMap((other): Bar[] => {
    if (other.subjectId === course.subjectId)
      return [{ code: 'same_subject', message: `${other.code} is the same subject, and is already taken this term.` }];
    const clash = other.slots.find((theirs) => course.slots.some((own) => slotsClash(own, theirs)));
    if (!clash) return [];
    return [
      {
        code: 'clash',
        message: `It clashes with ${other.code} on ${WEEKDAYS[clash.weekday - 1]} at ${clash.startTime}.`,
      },
    ];
  });
}

/** Everything but the window and the seats, so that it also says who on a waiting list still qualifies. */
export function judgeRegistration(
  course: PlannedCourse & { prerequisites: Prerequisite[] },
  student: Registrant,
  creditLimit: number | null,
): Verdict {
  const others = student.taking.filter((other) => other.id !== course.id);
  const unpassed = course.prerequisites.filter((subject) => !student.passedIds.includes(subject.id));
  const codesOf = (awaited: boolean): string[] =>
    unpassed.filter((subject) => student.awaitedIds.includes(subject.id) === awaited).map(({ code }) => code);
  const [lacking, credits] = [codesOf(false), creditsOf([...others, course])];

  const bars: Bar[] = student.studying
    ? []
    : [{ code: 'not_studying', message: 'Only a student who is studying can register.' }];
  bars.push(...student.holds.map((message): Bar => ({ code: 'on_hold', message })));
  if (lacking.length > 0) bars.push({ code: 'prerequisite', message: `${listed(lacking)} must be passed first.` });
  bars.push(...barsOfWeek(course, others));
  if (creditLimit !== null && credits > creditLimit)
    bars.push({
      code: 'credit_limit',
      message: `It would make ${credits} credits this term, and the limit is ${creditLimit}.`,
    });
  return { bars, provisionalOn: codesOf(true) };
}
