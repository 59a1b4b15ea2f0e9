import { covers, weekdayOf } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import { judgeRegistration, type Registrant, type Slot, type Verdict } from '#models/programmes/registration-rules';
import { statusOf } from '../../../data/people/statuses';
import {
  coursesInTerm,
  prerequisitesAmong,
  singleClassesOf,
  weeklyClassesOf,
  type OfferRow,
} from '../../../data/programmes/registration';
import type { SystemContext } from '../../engine/context';
import { wallClockIn } from '../../engine/time';
import { readinessOf, studiesOf, type Studies } from '../histories';
import { holdsOf } from '../../fees/holds/holds';

/** The classes still to come in each of these courses, as this student would have them. */
export async function slotsOf(
  { db, now, today, institution }: SystemContext,
  studentId: string,
  ids: string[],
): Promise<(courseId: string) => Slot[]> {
  const weekly = await weeklyClassesOf(db, { ids, studentId, today });
  const single = (await singleClassesOf(db, { ids, studentId, now })).map(({ courseId, start, end }) => {
    const [day = '', startTime = ''] = wallClockIn(institution.timeZone, start).split('T');
    const [lastDay, endTime = ''] = wallClockIn(institution.timeZone, end).split('T');
    return {
      courseId,
      weekday: weekdayOf(day),
      startTime,
      endTime: lastDay === day ? endTime : '24:00',
      from: day,
      to: day,
    };
  });
  const slots = groupBy([...weekly, ...single], ({ courseId }) => courseId);
  return (courseId) => slots.get(courseId) ?? [];
}

interface Term {
  termId: string;
  start: string;
  end: string;
}

export function isRunning({ start, end }: Omit<Term, 'termId'>, today: string): boolean {
  return covers({ from: start, to: end }, today);
}

/** Without `studies` nothing counts as passed, which serves a course that has no prerequisites. */
export async function registrantFor(
  context: SystemContext,
  studentId: string,
  term: Term,
  { studies, alsoIds }: { studies: Studies | undefined; alsoIds: string[] },
): Promise<{ student: Registrant; slotsIn: (courseId: string) => Slot[] }> {
  const { db, today } = context;
  const taking = await coursesInTerm(db, { studentId, termId: term.termId, today });
  const slotsIn = await slotsOf(context, studentId, [...idsOf(taking), ...alsoIds]);
  const student = {
    studying: (await statusOf(db, studentId, term.start > today ? term.start : today)) === 'studying',
    holds: (await holdsOf(context, studentId, { on: 'registration' })).map(({ message }) => message),
    ...(studies ? readinessOf(studies, term.start) : { passedIds: [], awaitedIds: [] }),
    taking: taking.map((course) => ({ ...course, slots: slotsIn(course.id) })),
  };
  return { student, slotsIn };
}

export async function verdictOn(
  context: SystemContext,
  studentId: string,
  course: OfferRow,
): Promise<Verdict & { isEnrolled: boolean }> {
  const prerequisites = await prerequisitesAmong(context.db, { subjectIds: [course.subjectId] });
  const studies = prerequisites.length > 0 ? (await studiesOf(context, [studentId]))(studentId) : undefined;
  const { student, slotsIn } = await registrantFor(context, studentId, course, { studies, alsoIds: [course.id] });
  const verdict = judgeRegistration(
    { ...course, prerequisites, slots: slotsIn(course.id) },
    student,
    course.creditLimit,
  );
  return { ...verdict, isEnrolled: student.taking.some(({ id }) => id === course.id) };
}
