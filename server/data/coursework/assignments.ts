import { sql, type Expression, type Insertable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Assignment, AssignmentSummary } from '#models/coursework/assignment';
import type { assignmentsApi } from '#models/coursework/assignments.api';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import { idsOf } from '#models/base/ids';
import { hundredths } from '#models/results/mark';
import { fold } from '#models/base/search';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { assignmentIsFor, excusedFrom, inGroup } from '../courses/group-scopes';
import { withMaxMarks } from '../results/max-marks';
import { matches, paged } from '../query/paging';
import { inOwnCourse, stillEnrolled, type Viewer } from '../query/scopes';
import { awaitsUnit } from './awaited-work';
import type { Reader } from './materials';

export type AssignmentFilter = Parsed<typeof assignmentsApi.list>;
/** An assignment without its files and its groups' due times. */
export type AssignmentRow = Omit<Assignment, 'fileIds' | 'files'>;
type Details = Pick<Assignment, 'title' | 'brief' | 'dueAt' | 'maxMarks'> &
  Partial<Pick<Assignment, 'formatted' | 'unitId' | 'groupId' | 'isQuiz' | 'practice' | 'gradesHeld' | 'rubric'>>;
type Counts = NonNullable<AssignmentSummary['counts']>;

export const ASSIGNMENT_COLUMNS = [
  'assignments.id',
  'assignments.courseId',
  'courses.code as courseCode',
  'courses.title as courseTitle',
  'assignments.title',
  'assignments.dueAt',
  'assignments.maxMarks',
  'assignments.groupId',
  'assignments.isQuiz',
  'assignments.practice',
  'assignments.gradesHeld',
  sql<string | null>`(select name from "courseGroups" where "courseGroups".id = assignments."groupId")`.as('groupName'),
] as const;

/** What a course's screen shows of each. */
export const OUTLINE_COLUMNS = [
  'assignments.id',
  'assignments.courseId',
  'assignments.title',
  'assignments.dueAt',
  'assignments.maxMarks',
  'assignments.unitId',
  'assignments.groupId',
  'assignments.isQuiz',
] as const;

/** For a query on `assignments`: it is in the viewer's course and, for a student, set for them and not hidden. */
export function isOwnAssignment(viewer: Reader): Expression<SqlBool> {
  const inCourse = inOwnCourse(viewer, 'assignments.courseId');
  if (viewer.user.role !== 'student') return inCourse;
  return sql`(${inCourse} and ${assignmentIsFor(viewer.user.id)} and not ${awaitsUnit(viewer.now)})`;
}

function ownAssignments(viewer: Reader): SelectQueryBuilder<Tables, 'assignments' | 'courses', object> {
  return viewer.db
    .selectFrom('assignments')
    .innerJoin('courses', 'courses.id', 'assignments.courseId')
    .where(isOwnAssignment(viewer));
}

/** The row check behind every route on an assignment. Its `dueAt` is the class's, whoever asks. */
export async function findAssignment(viewer: Reader, id: string): Promise<AssignmentRow | undefined> {
  const query = ownAssignments(viewer)
    .select([...ASSIGNMENT_COLUMNS, 'unitId', 'brief', 'formatted', 'rubric'])
    .where('assignments.id', '=', id);
  const row = await query.executeTakeFirst();
  return row && { ...withMaxMarks(row), rubric: JSON.parse(row.rubric ?? '[]') as Assignment['rubric'] };
}

const AWAITS_MARKS = sql<SqlBool>`(newest = true and marks is null and not ${excusedFrom(sql.ref('submissions.studentId'))})`;
const HAS_WORK_TO_GRADE = sql<SqlBool>`exists (select 1 from submissions
  where submissions."assignmentId" = assignments.id and ${AWAITS_MARKS})`;

/** For staff. An archived course's assignments are listed only when it is asked for by id. */
export async function listSetAssignments(viewer: Reader, filter: AssignmentFilter): Promise<Page<AssignmentSummary>> {
  const { courseId, status, q } = filter;
  const isAhead = sql<SqlBool>`assignments."dueAt" >= ${viewer.now}`;
  const statuses = {
    due: isAhead,
    submitted: HAS_WORK_TO_GRADE,
    graded: sql<SqlBool>`not (${isAhead} or ${HAS_WORK_TO_GRADE})`,
  };
  const assignments = ownAssignments(viewer)
    .select(ASSIGNMENT_COLUMNS)
    .where((eb) => (courseId ? eb('assignments.courseId', '=', courseId) : eb('archived', '=', false)))
    .where((eb) => eb.and(status ? [statuses[status]] : []))
    .where(matches(q, 'assignments.search', 'courses.search'))
    // The order of `byUrgency`: every past one ties on the first key, after all that are ahead.
    .orderBy(sql`case when ${isAhead} then assignments."dueAt" else '9' end`)
    .orderBy('assignments.dueAt', 'desc')
    .orderBy('assignments.id');
  const { items, total } = await paged(assignments, filter);
  const counts = await countWork(viewer, idsOf(items));
  return { items: items.map((row) => ({ ...withMaxMarks(row), counts: counts.get(row.id) })), total };
}

async function countWork({ db, today }: Viewer, ids: string[]): Promise<Map<string, Counts>> {
  const newest = sql`from submissions where submissions."assignmentId" = assignments.id and newest = true`;
  const student = sql.ref('enrolments.studentId');
  const rows = await db
    .selectFrom('assignments')
    .select([
      'id',
      sql<number>`(select count(*) ${newest})`.as('submitted'),
      sql<number>`(select count(*) ${newest} and ${AWAITS_MARKS})`.as('toGrade'),
      sql<number>`(select count(*) from enrolments
        where enrolments."courseId" = assignments."courseId" and ${stillEnrolled(today)}
        and (select active from users where users.id = enrolments."studentId")
        and ${inGroup('assignments.groupId', student, sql.ref('assignments.dueAt'))} and not ${excusedFrom(student)}
        and not exists (select 1 from submissions
          where submissions."assignmentId" = assignments.id and submissions."studentId" = enrolments."studentId"))`.as(
        'missing',
      ),
    ])
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map(({ id, ...counts }) => [id, counts]));
}

/** The sum of `toGrade` over the viewer's list of assignments. */
export async function countAwaitingGrading(viewer: Reader): Promise<number> {
  const { count } = await ownAssignments(viewer)
    .innerJoin('submissions', 'submissions.assignmentId', 'assignments.id')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('archived', '=', false)
    .where(AWAITS_MARKS)
    .executeTakeFirstOrThrow();
  return count;
}

/** The class's own due times, from this instant on. */
export async function setAssignmentsDueFrom(viewer: Reader, from: string): Promise<AssignmentSummary[]> {
  const ahead = ownAssignments(viewer)
    .select(ASSIGNMENT_COLUMNS)
    .where('archived', '=', false)
    .where('dueAt', '>=', from);
  return (await ahead.orderBy('dueAt').orderBy('assignments.id').execute()).map(withMaxMarks);
}

function stored(details: Details): Omit<Insertable<Tables['assignments']>, 'courseId' | 'createdAt'> {
  const { title, brief, formatted, dueAt, maxMarks, unitId, groupId, isQuiz, practice, gradesHeld, rubric } = details;
  return {
    ...{ title, brief, formatted, dueAt, unitId, groupId, isQuiz, practice, gradesHeld },
    maxMarks: hundredths(maxMarks),
    rubric: rubric?.length ? JSON.stringify(rubric) : null,
    search: fold(title),
  };
}

export async function insertAssignment(db: Db, courseId: string, details: Details, createdAt: string): Promise<string> {
  const row = db.insertInto('assignments').values({ ...stored(details), courseId, createdAt });
  return (await row.returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateAssignment(db: Db, id: string, details: Details): Promise<void> {
  await db.updateTable('assignments').set(stored(details)).where('id', '=', id).execute();
}

/** Its questions stay, as questions on the course. Those of one group's assignment would then be read by all, so they go. */
export async function deleteAssignment(db: Db, { id, groupId }: Pick<Assignment, 'id' | 'groupId'>): Promise<void> {
  if (groupId) await db.deleteFrom('threads').where('assignmentId', '=', id).where('studentId', 'is', null).execute();
  await db.updateTable('threads').set({ assignmentId: null }).where('assignmentId', '=', id).execute();
  await db.deleteFrom('assignments').where('id', '=', id).execute();
}

export async function setExcused(
  db: Db,
  assignmentId: string,
  studentId: string,
  excusal?: { reason: string | null },
): Promise<void> {
  await db
    .deleteFrom('excusedWork')
    .where('assignmentId', '=', assignmentId)
    .where('studentId', '=', studentId)
    .execute();
  if (excusal)
    await db
      .insertInto('excusedWork')
      .values({ assignmentId, studentId, ...excusal })
      .execute();
}
