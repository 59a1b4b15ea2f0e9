import { sql, type Insertable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { AbsenceRequest, AbsenceStatus, StudentTerm } from '#models/attendance/absence';
import type { absencesApi } from '#models/attendance/absences.api';
import type { Parsed } from '#models/base/contract';
import type { DateSpan } from '#models/base/days';
import type { Page } from '#models/base/fields';
import type { Interval } from '#models/base/intervals';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { assignmentIsFor, classIsFor, excusedFrom } from '../courses/group-scopes';
import { filesById } from '../files/files';
import { matches, paged } from '../query/paging';
import { enrolledOn, ownedBy, type Viewer } from '../query/scopes';
import { enrolmentTallies } from './attendance-tallies';

type Row = Omit<AbsenceRequest, 'file'> & { fileId: string | null };
type OfStudent<Item> = Item & { studentId: string };

function visibleAbsences(viewer: Viewer): SelectQueryBuilder<Tables, 'absences' | 'users', Row> {
  return viewer.db
    .selectFrom('absences')
    .innerJoin('users', 'users.id', 'absences.studentId')
    .selectAll('absences')
    .select(['name', 'studentNo'])
    .select(sql<string | null>`(select name from users as decider where decider.id = "decidedBy")`.as('deciderName'))
    .where(ownedBy(viewer, 'absences.studentId'));
}

/** The office's document may name a whole team, so it is not for each of them. */
async function withFiles({ db, reach }: Viewer, rows: Row[]): Promise<AbsenceRequest[]> {
  const shownId = ({ fileId, byOffice }: Row): string | null => (byOffice && reach === 'own' ? null : fileId);
  const files = await filesById(db, rows.map(shownId));
  return rows.map((row) => ({ ...row, file: files.get(shownId(row)) ?? null }));
}

export async function findAbsence(viewer: Viewer, id: string): Promise<AbsenceRequest | undefined> {
  return (await withFiles(viewer, await visibleAbsences(viewer).where('absences.id', '=', id).execute()))[0];
}

export async function listAbsences(
  viewer: Viewer,
  { status, studentId, ...paging }: Parsed<typeof absencesApi.list>,
): Promise<Page<AbsenceRequest>> {
  const absences = visibleAbsences(viewer)
    .where((eb) => eb.and({ 'absences.status': status, studentId }))
    .where(matches(paging.q, 'users.search'));
  const { items, total } = await paged(absences.orderBy('absences.id', 'desc'), paging);
  return { items: await withFiles(viewer, items), total };
}

export async function countPendingAbsences(viewer: Viewer): Promise<number> {
  const pending = viewer.db.selectFrom('absences').where('status', '=', 'pending').where(ownedBy(viewer, 'studentId'));
  return (await pending.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow()).count;
}

export function findOverlappingRequest(
  db: Db,
  studentId: string,
  { from, to }: DateSpan,
): Promise<DateSpan | undefined> {
  return db
    .selectFrom('absences')
    .select(['from', 'to'])
    .where('studentId', '=', studentId)
    .where('status', 'in', ['pending', 'approved'])
    .where('from', '<=', to)
    .where('to', '>=', from)
    .executeTakeFirst();
}

export function insertAbsences(
  db: Db,
  rows: Insertable<Tables['absences']>[],
): Promise<{ id: string; studentId: string }[]> {
  return db.insertInto('absences').values(rows).returning(['id', 'studentId']).execute();
}

/** False if it was no longer in the state `was`. */
export async function moveAbsence(
  db: Db,
  id: string,
  was: AbsenceStatus,
  change: Updateable<Tables['absences']>,
): Promise<boolean> {
  const update = db.updateTable('absences').set(change).where('id', '=', id).where('status', '=', was);
  return (await update.returning('id').execute()).length > 0;
}

/** The approved absences of a course's students that end on or after a day. */
export function approvedInCourse(
  db: Db,
  courseId: string,
  day: string,
): Promise<OfStudent<DateSpan & { id: string }>[]> {
  return db
    .selectFrom('absences')
    .select(['id', 'studentId', 'from', 'to'])
    .where('status', '=', 'approved')
    .where('to', '>=', day)
    .where('studentId', 'in', db.selectFrom('enrolments').select('studentId').where('courseId', '=', courseId))
    .orderBy('from')
    .execute();
}

/** Every course that they were ever on, since its marks stay. */
export function coursesOfStudents(db: Db, studentIds: string[]): Promise<OfStudent<StudentTerm['courses'][number]>[]> {
  return enrolmentTallies(db, '')
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .select('code')
    .where('enrolments.studentId', 'in', studentIds)
    .orderBy('codeKey')
    .orderBy('courses.id')
    .execute();
}

export function classesOfStudents(
  db: Db,
  studentIds: string[],
  { from, to }: DateSpan,
): Promise<OfStudent<StudentTerm['classes'][number]>[]> {
  return db
    .selectFrom('enrolments')
    .innerJoin('sessions', 'sessions.courseId', 'enrolments.courseId')
    .leftJoin('attendance', (join) =>
      join.onRef('sessionId', '=', 'sessions.id').onRef('attendance.studentId', '=', 'enrolments.studentId'),
    )
    .select(['enrolments.studentId', 'enrolments.courseId', 'day', 'status'])
    .where('enrolments.studentId', 'in', studentIds)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .where('cancelled', '=', false)
    .where((eb) =>
      eb('status', 'is not', null).or(
        eb.and([enrolledOn(sql.ref('sessions.day')), classIsFor(sql.ref('enrolments.studentId'))]),
      ),
    )
    .execute();
}

export interface OwedWork {
  studentId: string;
  assignmentId: string;
  courseId: string;
  title: string;
  dueAt: string;
  /** The extension that a lecturer, or another absence, gave them. */
  ownDueAt: string | null;
}

/** Work that falls due for these students in an interval, and that they had not handed in by then. */
export function workOwedBy(db: Db, studentIds: string[], { start, end }: Interval): Promise<OwedWork[]> {
  const student = sql.ref('enrolments.studentId');
  const due = sql<string>`case when extensions."dueAt" > assignments."dueAt" then extensions."dueAt" else assignments."dueAt" end`;
  return db
    .selectFrom('enrolments')
    .innerJoin('assignments', 'assignments.courseId', 'enrolments.courseId')
    .leftJoin('extensions', (join) =>
      join.onRef('assignmentId', '=', 'assignments.id').onRef('extensions.studentId', '=', 'enrolments.studentId'),
    )
    .select(['enrolments.studentId', 'assignments.id as assignmentId', 'assignments.courseId', 'title', 'ownDueAt'])
    .select(due.as('dueAt'))
    .where('enrolments.studentId', 'in', studentIds)
    .where(due, '>=', start)
    .where(due, '<', end)
    .where('practice', '=', false)
    .where(enrolledOn(sql`substr(${due}, 1, 10)`))
    .where(assignmentIsFor(student))
    .where((eb) => eb.not(excusedFrom(student)))
    .where(
      sql<boolean>`not exists (select 1 from submissions where submissions."assignmentId" = assignments.id
        and submissions."studentId" = ${student} and not direct and "submittedAt" <= ${due})`,
    )
    .orderBy(due)
    .orderBy('assignments.id')
    .execute();
}

/** False if that absence has moved that deadline before. */
export async function insertMovedDeadline(db: Db, move: Tables['movedDeadlines']): Promise<boolean> {
  const insert = db
    .insertInto('movedDeadlines')
    .values(move)
    .onConflict((conflict) => conflict.columns(['absenceId', 'assignmentId']).doNothing());
  return (await insert.returning('absenceId').execute()).length > 0;
}

/** The work whose deadline any absence of the student has moved out of an absence's days, or past them. */
export async function workMovedPast(db: Db, studentId: string, start: string, lastDay: string): Promise<string[]> {
  const rows = await db
    .selectFrom('movedDeadlines')
    .innerJoin('absences', 'absences.id', 'movedDeadlines.absenceId')
    .select('assignmentId')
    .distinct()
    .where('studentId', '=', studentId)
    .where('from', '<=', lastDay)
    .where('dueAt', '>=', start)
    .execute();
  return rows.map(({ assignmentId }) => assignmentId);
}

/**
 * Forgets an absence's moves of this work, and gives them with the extension that each has now. A later absence that
 * moved one further takes over what there was before, so that withdrawing both leaves nothing behind.
 */
export async function takeMovedDeadlines(
  db: Db,
  { id, studentId }: { id: string; studentId: string },
  assignmentIds: string[],
): Promise<(Tables['movedDeadlines'] & { courseId: string; ownDueAt: string | null })[]> {
  const moves = await db
    .selectFrom('movedDeadlines')
    .innerJoin('assignments', 'assignments.id', 'movedDeadlines.assignmentId')
    .leftJoin('extensions', (join) =>
      join.onRef('extensions.assignmentId', '=', 'assignments.id').on('studentId', '=', studentId),
    )
    .selectAll('movedDeadlines')
    .select(['courseId', 'ownDueAt'])
    .where('absenceId', '=', id)
    .where('assignments.id', 'in', assignmentIds)
    .execute();
  await db
    .deleteFrom('movedDeadlines')
    .where('absenceId', '=', id)
    .where('assignmentId', 'in', assignmentIds)
    .execute();
  for (const { assignmentId, dueAt, formerDueAt } of moves) {
    await db
      .updateTable('movedDeadlines')
      .set({ formerDueAt })
      .where((eb) => eb.and({ assignmentId, formerDueAt: dueAt }))
      .where('absenceId', 'in', db.selectFrom('absences').select('id').where('studentId', '=', studentId))
      .execute();
  }
  return moves;
}

/** The active lecturers of these courses, by name. */
export function lecturersOf(
  db: Db,
  courseIds: string[],
): Promise<{ courseId: string; userId: string; name: string }[]> {
  return db
    .selectFrom('courseFaculty')
    .innerJoin('users', 'users.id', 'userId')
    .select(['courseId', 'userId', 'name'])
    .where('courseId', 'in', courseIds)
    .where('active', '=', true)
    .orderBy('users.search')
    .orderBy('courseId')
    .execute();
}

export function studentsAmong(db: Db, ids: string[]): Promise<{ studentId: string; name: string }[]> {
  const students = db.selectFrom('users').select(['id as studentId', 'name']).where('role', '=', 'student');
  return students.where('id', 'in', ids).orderBy('search').execute();
}
