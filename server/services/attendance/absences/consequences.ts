import { consequencesOf, type Consequences } from '#models/attendance/absence';
import type { AbsencePreview } from '#models/attendance/absences.api';
import { thresholdOf } from '#models/attendance/attendance';
import { addDays, type DateSpan } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import { counted, listed } from '#models/base/plural';
import {
  approvedInCourse,
  classesOfStudents,
  coursesOfStudents,
  insertMovedDeadline,
  lecturersOf,
  takeMovedDeadlines,
  workMovedPast,
  workOwedBy,
  type OwedWork,
} from '../../../data/attendance/absences';
import { approvedAbsencesOf } from '../../../data/attendance/excused';
import { deleteExtension, saveExtension } from '../../../data/coursework/due-times';
import { lockCourses } from '../../../data/query/locks';
import type { SystemContext, SystemTx } from '../../engine/context';
import { notify } from '../../engine/notify';
import { dateIn, describeDate, instantAt, wallClockIn } from '../../engine/time';
import { tell } from '../../engine/transaction';
import { recountStudents } from '../attendance-alerts';

export interface Student {
  studentId: string;
  name: string;
}

export type Outlook = Student & Pick<Consequences, 'courses'> & { deadlines: (OwedWork & { movedTo: string })[] };

const NAMES_LISTED = 20;

export function describeDates({ from, to }: DateSpan): string {
  return from === to ? describeDate(from) : `${describeDate(from)} to ${describeDate(to)}`;
}

/** What excusing these students on these dates would do, beside their other approvals. */
export async function outlookFor(
  { db, institution }: SystemContext,
  students: Student[],
  span: DateSpan & { id?: string },
): Promise<Outlook[]> {
  const { timeZone } = institution;
  const studentIds = students.map(({ studentId }) => studentId);
  const byStudent = <Row extends { studentId: string }>(rows: Row[]): Map<string, Row[]> =>
    groupBy(rows, (row) => row.studentId);
  const time = { start: instantAt(timeZone, span.from), end: instantAt(timeZone, addDays(span.to, 1)) };
  const approved = byStudent((await approvedAbsencesOf(db, { studentIds })).filter(({ id }) => id !== span.id));
  const courses = byStudent(await coursesOfStudents(db, studentIds));
  const classes = byStudent(await classesOfStudents(db, studentIds, span));
  const owed = byStudent(await workOwedBy(db, studentIds, time));

  return students.map(({ studentId, name }) => {
    const work = (owed.get(studentId) ?? []).map((each) => ({ ...each, due: wallClockIn(timeZone, each.dueAt) }));
    const term = {
      approved: approved.get(studentId) ?? [],
      courses: courses.get(studentId) ?? [],
      classes: classes.get(studentId) ?? [],
      work,
    };
    const consequences = consequencesOf(span, term, thresholdOf(institution));
    const deadlines = consequences.deadlines.map(({ movedTo, ...each }) => ({
      ...each,
      movedTo: instantAt(timeZone, movedTo.slice(0, 10), movedTo.slice(11)),
    }));
    return { studentId, name, courses: consequences.courses, deadlines };
  });
}

const courseIdsIn = (outlooks: Pick<Outlook, 'courses'>[]): string[] => [
  ...new Set(outlooks.flatMap(({ courses }) => courses.map(({ courseId }) => courseId))),
];

export async function previewOf({ db }: SystemContext, students: Outlook[]): Promise<AbsencePreview> {
  const lecturers = new Map((await lecturersOf(db, courseIdsIn(students))).map(({ userId, name }) => [userId, name]));
  return { students, lecturers: [...lecturers.values()] };
}

/** Keeps marks from arriving in these students' courses while their tallies are counted afresh. */
export async function lockCoursesOfStudents({ db }: SystemTx, studentIds: string[]): Promise<void> {
  await lockCourses(db, [...new Set((await coursesOfStudents(db, studentIds)).map(({ courseId }) => courseId))]);
}

/** One notice for each lecturer, with the dates and never the reason. */
async function tellLecturers(
  tx: SystemTx,
  students: (Student & { courseIds: string[] })[],
  words: (names: string[]) => { title: string; body: string },
): Promise<void> {
  const lecturers = await lecturersOf(
    tx.db,
    students.flatMap(({ courseIds }) => courseIds),
  );
  for (const [userId, taught] of groupBy(lecturers, (each) => each.userId)) {
    const theirs = students.filter(({ courseIds }) => taught.some(({ courseId }) => courseIds.includes(courseId)));
    const link = `/attendance/${taught[0].courseId}`;
    await notify(tx, { to: { userIds: [userId] }, topic: 'classes', link, ...words(theirs.map(({ name }) => name)) });
  }
}

/** An absence moves a deadline once. If it is back in those days, a lecturer has put it there. */
async function moveDeadlines({ db }: SystemTx, absenceId: string, deadlines: Outlook['deadlines']): Promise<void> {
  for (const { assignmentId, studentId, ownDueAt, movedTo: dueAt } of deadlines) {
    if (await insertMovedDeadline(db, { absenceId, assignmentId, formerDueAt: ownDueAt, dueAt }))
      await saveExtension(db, { assignmentId, studentId, dueAt });
  }
}

type Approval = DateSpan & { id: string; studentId: string };

/** Moves the chosen work out of absences that have been approved already. */
async function moveOutOf(tx: SystemTx, approvals: Approval[], isChosen: (work: OwedWork) => boolean): Promise<void> {
  for (const approval of approvals) {
    const [outlook] = await outlookFor(tx, [{ ...approval, name: '' }], approval);
    await moveDeadlines(tx, approval.id, outlook?.deadlines.filter(isChosen) ?? []);
    tell(tx, { userIds: [approval.studentId] });
  }
}

/**
 * A deadline may have been carried through several absences, so it goes back to where it began, and those that remain
 * move it afresh. An extension that a lecturer has changed since is theirs, and stays. Gives the courses concerned.
 */
async function putDeadlinesBack(tx: SystemTx, withdrawn: Approval): Promise<string[]> {
  const { db, institution } = tx;
  const { studentId, from, to } = withdrawn;
  const assignmentIds = await workMovedPast(db, studentId, instantAt(institution.timeZone, from), to);
  if (assignmentIds.length === 0) return [];
  const others = await approvedAbsencesOf(db, { studentIds: [studentId] });
  const restored = new Map<string, string>();
  for (const absence of [withdrawn, ...others]) {
    const moves = await takeMovedDeadlines(db, absence, assignmentIds);
    for (const { assignmentId, courseId, formerDueAt } of moves.filter(({ ownDueAt, dueAt }) => ownDueAt === dueAt)) {
      if (formerDueAt) await saveExtension(db, { assignmentId, studentId, dueAt: formerDueAt });
      else await deleteExtension(db, assignmentId, studentId);
      restored.set(assignmentId, courseId);
    }
  }
  await moveOutOf(tx, others, ({ assignmentId }) => restored.has(assignmentId));
  return [...restored.values()];
}

/** Call it once the approvals are stored, with the outlook that was worked out just before. */
export async function carryOut(tx: SystemTx, span: DateSpan, granted: (Outlook & { id: string })[]): Promise<void> {
  for (const { id, deadlines } of granted) await moveDeadlines(tx, id, deadlines);
  await recountStudents(
    tx,
    granted.flatMap(({ studentId, courses }) => courses.map((course) => ({ ...course, studentId }))),
  );
  const dates = describeDates(span);
  await tellLecturers(
    tx,
    granted.map((each) => ({ ...each, courseIds: courseIdsIn([each]) })),
    (names) => {
      const shown =
        names.length > NAMES_LISTED ? [...names.slice(0, NAMES_LISTED), `${names.length - NAMES_LISTED} more`] : names;
      const effect = 'The classes that they miss then do not count, and their deadlines then have moved.';
      return names.length === 1
        ? { title: `${names[0]} is excused for ${dates}`, body: effect }
        : {
            title: `${counted(names.length, 'student')} are excused for ${dates}`,
            body: `${listed(shown)}. ${effect}`,
          };
    },
  );
  const userIds = granted.map(({ studentId }) => studentId);
  const body = 'The classes that you miss then do not count. Check your assignments for their new due times.';
  await notify(tx, {
    to: { userIds },
    topic: 'classes',
    title: `You are excused for ${dates}`,
    body,
    link: '/absences',
  });
}

/** Call it once the approval has been withdrawn. */
export async function takeBack(tx: SystemTx, absence: Student & Approval): Promise<void> {
  const { studentId } = absence;
  const classes = await classesOfStudents(tx.db, [studentId], absence);
  const courseIds = [...classes.map(({ courseId }) => courseId), ...(await putDeadlinesBack(tx, absence))];
  await recountStudents(
    tx,
    (await coursesOfStudents(tx.db, [studentId])).filter(({ courseId }) => courseIds.includes(courseId)),
  );
  const title = `${absence.name} is no longer excused for ${describeDates(absence)}`;
  await tellLecturers(tx, [{ ...absence, courseIds }], () => ({
    title,
    body: 'Their marks and deadlines count as before.',
  }));
}

/** For work that is set, or moved, into dates for which some of its students are excused already. */
export async function followAbsences(
  tx: SystemTx,
  { id, courseId, dueAt }: { id: string; courseId: string; dueAt: string },
): Promise<void> {
  const approvals = await approvedInCourse(tx.db, courseId, dateIn(tx.institution.timeZone, dueAt));
  await moveOutOf(tx, approvals, ({ assignmentId }) => assignmentId === id);
}

/** For students who have joined a course or one of its groups, whose work may fall due while they are excused. */
export async function followAbsencesOf(tx: SystemTx, courseId: string, studentIds: string[]): Promise<void> {
  const joined = new Set(studentIds);
  const approvals = (await approvedInCourse(tx.db, courseId, tx.today)).filter(({ studentId }) =>
    joined.has(studentId),
  );
  await moveOutOf(tx, approvals, (work) => work.courseId === courseId);
}
