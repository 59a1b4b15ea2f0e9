import * as z from 'zod/mini';
import { daysBetween } from '../base/days';
import { date, id, ids, wallClockTime } from '../base/fields';

export const PLAN_LIMITS = { days: 60, sittings: 4, seconds: 600 } as const;

/** Papers with no more than this between them are back to back. */
export const BACK_TO_BACK_MINUTES = 120;

const inOrder = z.overwrite<string[]>((days) => [...new Set(days)].sort());

/** A slot is one day's sitting. Slots are numbered from 0, in order of time. */
export const examPlan = z.object({
  days: z
    .array(date)
    .check(
      z.minLength(1, 'Choose at least one day.'),
      z.maxLength(PLAN_LIMITS.days, `Choose at most ${PLAN_LIMITS.days} days.`),
      inOrder,
    ),
  sittings: z
    .array(
      z.object({ time: wallClockTime, seats: z._default(z.nullable(z.int().check(z.gte(1), z.lte(1_000_000))), null) }),
    )
    .check(
      z.minLength(1),
      z.maxLength(PLAN_LIMITS.sittings),
      z.refine(
        (sittings) => new Set(sittings.map(({ time }) => time)).size === sittings.length,
        'Give each slot its own time.',
      ),
      z.overwrite((sittings) => [...sittings].sort((a, b) => a.time.localeCompare(b.time))),
    ),
  /** A slot has the exam seats that these have free then. None sets no limit; left out, the server chooses. */
  roomIds: z.optional(ids()),
  pins: z._default(z.array(z.object({ paperId: id, day: date, time: wallClockTime })).check(z.maxLength(5_000)), []),
  seconds: z._default(z.int().check(z.gte(1), z.lte(PLAN_LIMITS.seconds)), 60),
});
export type ExamPlan = z.output<typeof examPlan>;

export interface Slot {
  day: string;
  time: string;
  seats: number | null;
}

export function slotsOf({ days, sittings }: Pick<ExamPlan, 'days' | 'sittings'>): Slot[] {
  return days.flatMap((day) => sittings.map((sitting) => ({ day, ...sitting })));
}

const COST_NEXT_SITTING = 100;
const COST_BY_DAYS_APART = [60, 16, 6, 2, 1];

/** How hard it is on a student to have papers in both of two slots. A weekend between them counts as rest. */
export function proximityOf(slots: readonly Slot[]): number[][] {
  return slots.map((slot, a) =>
    slots.map((other, b) => {
      const daysApart = Math.abs(daysBetween(slot.day, other.day));
      return daysApart === 0 && Math.abs(a - b) === 1 ? COST_NEXT_SITTING : (COST_BY_DAYS_APART[daysApart] ?? 0);
    }),
  );
}

/** Numbers of students. Each is counted once in a figure, and may be in several. */
export const crowding = z.object({
  atOnce: z.number(),
  backToBack: z.number(),
  oneDay: z.number(),
  nextDay: z.number(),
});
export type Crowding = z.output<typeof crowding>;

/** In minutes and in days, both from any fixed origin. */
export interface Period {
  start: number;
  end: number;
  day: number;
}

/** `students` lists each one's papers, by their place in `periods`. A paper with no period is passed over. */
export function crowdingOf(
  students: readonly (readonly number[])[],
  periods: readonly (Period | undefined)[],
): Crowding {
  const counts: Crowding = { atOnce: 0, backToBack: 0, oneDay: 0, nextDay: 0 };
  for (const papers of students) {
    let [atOnce, backToBack, oneDay, nextDay] = [false, false, false, false];
    for (const paper of papers) {
      for (const other of papers) {
        const a = periods[paper];
        const b = periods[other];
        if (paper >= other || !a || !b) continue;
        const rest = Math.max(a.start, b.start) - Math.min(a.end, b.end);
        atOnce ||= rest < 0;
        backToBack ||= rest >= 0 && rest <= BACK_TO_BACK_MINUTES;
        oneDay ||= a.day === b.day;
        nextDay ||= Math.abs(a.day - b.day) === 1;
      }
    }
    counts.atOnce += Number(atOnce);
    counts.backToBack += Number(backToBack);
    counts.oneDay += Number(oneDay);
    counts.nextDay += Number(nextDay);
  }
  return counts;
}
