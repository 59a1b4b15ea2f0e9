import { sharesADay } from '#models/days';
import { fold } from '#models/search';
import { describeWeekly, type Clash, type Pattern, type ScheduledClass } from '#models/timetable';
import { inChunks } from '../../data/bulk';
import { listClassesDuring } from '../../data/sessions';
import { peopleByCourse, type CoursePeople } from '../../data/shared-people';
import type { SystemContext } from '../context';
import { describeInstant } from '../time';

export type Meeting = Pick<ScheduledClass, 'start' | 'end' | 'day' | 'room'>;

/** The meetings that a course would have, and the stored class or pattern that they stand for. */
export interface Plan {
  courseId: string;
  meetings: Meeting[];
  sessionId?: string;
  patternId?: string;
}

/** Another course's class at the same time. */
interface Rival {
  courseId: string;
  room: string | null;
  /** Ends a sentence, such as "CS201 on Mondays at 09:00." Most rivals clash in nothing, and are never asked. */
  when(): string;
}

/** A warning for every class on the timetable that wants the plan's room, a lecturer or students at the same time. */
export async function findClashes(
  context: SystemContext,
  { courseId, meetings, sessionId, patternId }: Plan,
): Promise<Clash[]> {
  const overlapping = new Map<string, { first: ScheduledClass; more: number }>();
  for (const other of await listClassesDuring(context.db, meetings)) {
    if (other.id === sessionId || other.patternId === patternId) continue;
    const key = `${other.courseId} ${other.room ?? ''}`;
    const seen = overlapping.get(key);
    overlapping.set(key, seen ? { ...seen, more: seen.more + 1 } : { first: other, more: 0 });
  }
  const rivals = [...overlapping.values()].map(({ first, more }) => ({
    courseId: first.courseId,
    room: first.room,
    when: () =>
      `${first.code} on ${describeInstant(context.institution.timeZone, first.start)}${more > 0 ? ` and ${more} more` : ''}.`,
  }));
  const courseIds = [courseId, ...rivals.map((rival) => rival.courseId)];
  const people = await peopleByCourse(context.db, courseIds, context.today, courseId);
  return rivals.flatMap((rival) => clashesWith({ courseId, room: meetings[0]?.room ?? null }, rival, people));
}

/** Classes that all overlap would give millions. */
const ENOUGH_WEEKLY_CLASHES = 10_000;

/** The same warnings for many weekly classes, none of them stored yet: for each of `wanted` against `all`, until there are enough. */
export async function findWeeklyClashes(
  { db, today }: SystemContext,
  wanted: Omit<Pattern, 'id'>[],
  all: Omit<Pattern, 'id'>[],
  codes: Map<string, string>,
): Promise<Clash[][]> {
  const people = await peopleByCourse(
    db,
    wanted.length > 0 ? [...new Set(all.map(({ courseId }) => courseId))] : [],
    today,
  );
  const clashes: Clash[][] = [];
  let found = 0;
  await inChunks(wanted, async (chunk) => {
    for (const own of chunk) {
      if (found >= ENOUGH_WEEKLY_CLASHES) return;
      const rivals = all.filter(
        (other) =>
          other !== own &&
          other.weekday === own.weekday &&
          other.startTime < own.endTime &&
          own.startTime < other.endTime &&
          sharesADay(own, other),
      );
      const when = (rival: Omit<Pattern, 'id'>): string =>
        `${codes.get(rival.courseId) ?? ''} on ${describeWeekly({ ...rival, room: null })}.`;
      const warnings = rivals.flatMap((rival) =>
        clashesWith(own, { courseId: rival.courseId, room: rival.room, when: () => when(rival) }, people),
      );
      clashes.push(warnings);
      found += warnings.length;
    }
  });
  return clashes;
}

function clashesWith(
  { courseId, room }: Omit<Rival, 'when'>,
  rival: Rival,
  people: Map<string, CoursePeople>,
): Clash[] {
  const sameRoom = room !== null && rival.room !== null && fold(room) === fold(rival.room);
  const forRoom: Clash[] = sameRoom ? [{ kind: 'room', message: `${room} is taken by ${rival.when()}` }] : [];
  return [...forRoom, ...peopleClashes(people.get(courseId), people.get(rival.courseId), rival)];
}

function peopleClashes(own: CoursePeople | undefined, other: CoursePeople | undefined, rival: Rival): Clash[] {
  if (!own || !other) return [];
  const clashes = [...own.lecturers]
    .filter(([id]) => other.lecturers.has(id))
    .map(([, name]): Clash => ({ kind: 'lecturer', message: `${name} teaches ${rival.when()}` }));
  let shared = 0;
  for (const id of own.students) if (other.students.has(id)) shared++;
  if (shared > 0)
    clashes.push({
      kind: 'students',
      message: `${shared} ${shared > 1 ? 'students have' : 'student has'} ${rival.when()}`,
    });
  return clashes;
}
