import { groupBy } from '#models/base/group-by';
import { overlaps, type Interval } from '#models/base/intervals';
import { hoursOf } from '#models/hr/leave-days';
import { dutiesDuring } from '../../data/exams/seating/invigilators';
import { approvedLeaveIn } from '../../data/hr/leave';
import { daysAround } from '../../data/timetable/bookings';
import { classesTakenDuring } from '../../data/timetable/taught-classes';
import type { SystemContext } from '../engine/context';
import { instantAt } from '../engine/time';

export interface Commitment extends Interval {
  kind: 'class' | 'leave' | 'hall';
  id: string;
  userId: string;
}

export function leaveInterval({ institution }: SystemContext, leave: Parameters<typeof hoursOf>[0]): Interval {
  const { start, end } = hoursOf(leave);
  const { timeZone } = institution;
  return { start: instantAt(timeZone, start.day, start.time), end: instantAt(timeZone, end.day, end.time) };
}

/** What keeps each member of staff from doing something else during an interval: classes, leave and invigilation. */
export async function commitmentsDuring(
  context: SystemContext,
  time: Interval,
  userIds?: readonly string[],
): Promise<Map<string, Commitment[]>> {
  const { db } = context;
  const leave = (await approvedLeaveIn(db, daysAround(time), userIds))
    .map((each) => ({ ...each, ...leaveInterval(context, each) }))
    .filter((each) => overlaps(each, time));
  const all: Commitment[] = [
    ...(await classesTakenDuring(db, time, userIds)).map((each) => ({ ...each, kind: 'class' as const })),
    ...leave.map((each) => ({ ...each, kind: 'leave' as const })),
    ...(await dutiesDuring(db, time, userIds)).map((each) => ({ ...each, kind: 'hall' as const })),
  ];
  return groupBy(all, ({ userId }) => userId);
}

const REASONS = { class: 'has a class', leave: 'is on leave', hall: 'is invigilating' } as const;

/** Why someone with these commitments is not free then, as a sentence. */
export function whyNotFree(name: string, commitments: readonly Commitment[], time: Interval): string | undefined {
  const clash = commitments.find((each) => overlaps(each, time));
  return clash && `${name} ${REASONS[clash.kind]} at that time.`;
}
