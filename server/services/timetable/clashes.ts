import { extentOf, overlaps } from '#models/base/intervals';
import { roomKey } from '#models/timetable/rooms';
import type { Clash, ScheduledClass, Whose } from '#models/timetable/timetable';
import { dutiesDuring } from '../../data/exams/seating/invigilators';
import { listClassesDuring } from '../../data/timetable/classes';
import { peopleByClass, type CoursePeople } from '../../data/people/shared-people';
import type { SystemContext } from '../engine/context';
import { describeInstant } from '../engine/time';
import { classRoomClashes } from './rooms/room-clashes';

export type Meeting = Pick<ScheduledClass, 'start' | 'end' | 'day' | 'room'>;

/** The meetings that a course would have, and the stored class or pattern that they stand for. */
export interface Plan extends Whose {
  courseId: string;
  meetings: Meeting[];
  sessionId?: string;
  patternId?: string;
}

/** Another class at the same time. */
interface Rival {
  first: ScheduledClass;
  /** Ends a sentence, such as "CS201 on Mondays at 09:00." Most rivals clash in nothing, and are never asked. */
  when(): string;
}

/** A warning for every class on the timetable that wants the plan's room, a lecturer or students at the same time. */
export async function findClashes(context: SystemContext, plan: Plan): Promise<Clash[]> {
  const { courseId, groupId, meetings, sessionId, patternId } = plan;
  const overlapping = new Map<string, { first: ScheduledClass; more: number }>();
  const during = await listClassesDuring(context.db, meetings);
  const others = during.filter((other) => other.id !== sessionId && other.patternId !== patternId);
  for (const other of others) {
    const key = `${other.courseId} ${other.groupId} ${other.teacherId}`;
    const seen = overlapping.get(key);
    overlapping.set(key, seen ? { ...seen, more: seen.more + 1 } : { first: other, more: 0 });
  }
  const rivals = [...overlapping.values()].map(({ first, more }) => ({
    first,
    when: () =>
      `${[first.code, first.groupName].filter(Boolean).join(' ')} on ${describeInstant(context.institution.timeZone, first.start)}${more > 0 ? ` and ${more} more` : ''}.`,
  }));
  const peopleOf = await peopleByClass(
    context.db,
    [plan, ...rivals.map(({ first }) => first)],
    context.today,
    courseId,
  );
  const own = peopleOf(plan);
  return [
    ...(await classRoomClashes(context, { courseId, groupId, meetings }, others)),
    ...rivals.flatMap((rival) => clashesWith(rival, sharedPeople(own, peopleOf(rival.first)))),
    ...(own
      ? await dutyClashes(
          context,
          own.lecturers,
          meetings,
          others.filter((other) => other.courseId !== courseId),
        )
      : []),
  ];
}

/** What the lecturers have taken on outside their own courses: a colleague's class, or a hall. */
async function dutyClashes(
  { db, institution }: SystemContext,
  lecturers: CoursePeople['lecturers'],
  meetings: Meeting[],
  classes: ScheduledClass[],
): Promise<Clash[]> {
  const time = extentOf(meetings);
  if (!time || lecturers.size === 0) return [];
  const duties = await dutiesDuring(db, time, [...lecturers.keys()]);
  const when = ({ start }: { start: string }): string => describeInstant(institution.timeZone, start);
  return [...lecturers].flatMap(([id, name]) => {
    const covered = classes.find(({ substituteId }) => substituteId === id);
    const hall = duties.find((duty) => duty.userId === id && meetings.some((meeting) => overlaps(meeting, duty)));
    const messages = [
      ...(covered ? [`${name} covers ${covered.code} on ${when(covered)}.`] : []),
      ...(hall ? [`${name} invigilates on ${when(hall)}.`] : []),
    ];
    return messages.map((message): Clash => ({ kind: 'lecturer', message }));
  });
}

export function isSameRoom(a: string | null, b: string | null): boolean {
  return a !== null && b !== null && roomKey(a) === roomKey(b);
}

/** The names of the lecturers whom two courses share, and the number of students. */
export function sharedPeople(own?: CoursePeople, other?: CoursePeople): { lecturers: string[]; students: number } {
  if (!own || !other) return { lecturers: [], students: 0 };
  let students = 0;
  for (const id of own.students) if (other.students.has(id)) students++;
  return { lecturers: [...own.lecturers].filter(([id]) => other.lecturers.has(id)).map(([, name]) => name), students };
}

function clashesWith(rival: Rival, { lecturers, students }: ReturnType<typeof sharedPeople>): Clash[] {
  const clashes: Clash[] = [];
  for (const name of lecturers) clashes.push({ kind: 'lecturer', message: `${name} teaches ${rival.when()}` });
  if (students > 0)
    clashes.push({
      kind: 'students',
      message: `${students} ${students > 1 ? 'students have' : 'student has'} ${rival.when()}`,
    });
  return clashes;
}
