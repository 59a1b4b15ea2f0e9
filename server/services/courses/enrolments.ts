import type { Parsed } from '#models/base/contract';
import type { enrolmentsApi } from '#models/courses/courses.api';
import { addDays } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import { idsOf, mapById } from '#models/base/ids';
import { found, invalid } from '#models/base/refusal';
import { STUDENT } from '#models/access/roles';
import { findCourse, findOwnCourse } from '../../data/courses/courses';
import {
  cohortNewcomers,
  enrol,
  listEnrolments,
  searchOwnStudents,
  withdraw,
  type Seat,
} from '../../data/courses/enrolments';
import { listTermCourses, type TermCourse } from '../../data/courses/term-courses';
import { idsWithRole } from '../../data/people/users';
import { followAbsencesOf } from '../attendance/absences/consequences';
import { audit } from '../engine/audit';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { tell } from '../engine/transaction';
import { firstNotStudying } from '../../data/programmes/seats';
import { lockCourses } from '../../data/query/locks';
import { settleSeats } from '../programmes/seats';
import { notify } from '../engine/notify';
import { checkNearTerm, outsideTerm, type TermDates } from './term-dates';
import { fillSeats } from '../programmes/registration/waiting-lists';
import { keepTodaysSitters } from '../exams/entering';

type Joiners = Omit<Parsed<typeof enrolmentsApi.add>, 'id'>;

export async function enrolStudents(
  tx: Tx,
  courseIds: string[],
  { studentIds = [], cohortId, from, reason }: Joiners,
): Promise<Seat[]> {
  const { db, today } = tx;
  await lockCourses(db, courseIds);
  const students = new Set(await idsWithRole(db, studentIds, STUDENT));
  if (students.size < studentIds.length) throw invalid({ studentIds: 'Only students can be enrolled.' });
  const away = await firstNotStudying(db, studentIds, courseIds, today);
  if (away)
    throw invalid({ studentIds: `${away.name} is not studying then. Change their status first.` }, 'not_studying');
  const named = courseIds.flatMap((courseId) => Array.from(students, (studentId) => ({ courseId, studentId })));
  const cohort = cohortId ? await cohortNewcomers(tx, cohortId, courseIds) : [];
  const added = await enrol(
    db,
    [...named, ...cohort.filter(({ studentId }) => !students.has(studentId))],
    from ?? null,
  );
  await settleSeats(tx, [...new Set(added.map(({ courseId }) => courseId))], reason);
  return added;
}

export async function chosenCourses({ db }: Tx, courseIds: string[]): Promise<TermCourse[]> {
  const courses = await listTermCourses(db, { ids: courseIds });
  if (courses.length < courseIds.length) throw invalid({ courseIds: 'One of these courses no longer exists.' });
  return courses;
}

/** Starting today is never a slip, however far off the term is. Starting after it would be no enrolment at all. */
function checkFirstDay(term: TermDates, from: string | null | undefined, today: string): void {
  const tooLate = from && from > term.termEnd && outsideTerm(term, from);
  if (tooLate) throw invalid({ from: tooLate }, 'outside_term');
  if (from !== today) checkNearTerm(term, { from });
}

export async function admit(
  tx: Tx,
  courses: (TermDates & { id: string; code: string })[],
  joiners: Joiners,
): Promise<{ enrolled: number }> {
  if (!joiners.cohortId && !joiners.studentIds?.length) throw invalid({ studentIds: 'Choose students or a cohort.' });
  for (const course of courses) checkFirstDay(course, joiners.from, tx.today);
  const added = await enrolStudents(tx, idsOf(courses), joiners);
  const byId = mapById(courses);
  await audit(
    tx,
    added.map(({ courseId, studentId }) => ({
      action: 'enrolment.add' as const,
      recordId: courseId,
      personId: studentId,
      summary: `Enrolled in ${byId.get(courseId)?.code}`,
      details: joiners.reason ? { reason: joiners.reason } : undefined,
    })),
  );
  for (const { id } of courses) tell(tx, { courseId: id, only: 'faculty' });
  for (const [courseId, seats] of groupBy(added, (seat) => seat.courseId)) {
    const to = { userIds: seats.map(({ studentId }) => studentId) };
    await followAbsencesOf(tx, courseId, to.userIds);
    const title = `You were enrolled in ${byId.get(courseId)?.code}`;
    await notify(tx, { to, topic: 'classes', title, link: `/courses/${courseId}` });
  }
  return { enrolled: added.length };
}

export const enrolmentsHandlers: Handlers<typeof enrolmentsApi> = {
  async list(context, { id, ...filter }) {
    found(await findOwnCourse(context, id), 'course');
    return listEnrolments(context, id, filter);
  },

  search: searchOwnStudents,

  add: async (tx, { id, ...joiners }) => admit(tx, [found(await findCourse(tx, id), 'course')], joiners),

  addToCourses: async (tx, { courseIds, ...joiners }) => admit(tx, await chosenCourses(tx, courseIds), joiners),

  async withdraw(tx, { id, studentIds, to }) {
    const { code, ...course } = found(await findCourse(tx, id), 'course');
    const yesterday = addDays(tx.today, -1);
    const lastDay = to ?? yesterday;
    if (lastDay !== yesterday && lastDay !== tx.today) checkNearTerm(course, { to });
    await lockCourses(tx.db, [id]);
    const gone = await withdraw(tx, id, studentIds, lastDay);
    await keepTodaysSitters(tx, id, gone);
    const entry = {
      action: 'enrolment.withdraw',
      recordId: id,
      summary: `Withdrawn from ${code}`,
      details: { lastDay },
    } as const;
    await audit(
      tx,
      gone.map((personId) => ({ ...entry, personId })),
    );
    tell(tx, { courseId: id, only: 'faculty' });
    await notify(tx, {
      to: { userIds: gone },
      topic: 'classes',
      title: `You were withdrawn from ${code}`,
      link: '/courses',
    });
    await fillSeats(tx, [id]);
    return { withdrawn: gone.length };
  },
};
