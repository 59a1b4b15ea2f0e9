import { roomKey } from '#models/timetable/rooms';
import type { Clash, ScheduledClass, Whose } from '#models/timetable/timetable';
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
  ];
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
