import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Assignment, AssignmentSummary } from '#models/coursework/assignment';
import type { assignmentsApi } from '#models/coursework/assignments.api';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import { idsOf } from '#models/base/ids';
import { hundredths } from '#models/results/mark';
import { fold } from '#models/base/search';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { withMaxMarks } from '../results/max-marks';
import { matches, paged } from '../query/paging';
import { inOwnCourse, stillEnrolled, type Viewer } from '../query/scopes';

export type AssignmentFilter = Parsed<typeof assignmentsApi.list>;
type Details = Pick<Assignment, 'title' | 'brief' | 'dueAt' | 'maxMarks'>;
type Counts = NonNullable<AssignmentSummary['counts']>;

export const ASSIGNMENT_COLUMNS = [
  'assignments.id',
  'assignments.courseId',
  'courses.code as courseCode',
  'courses.title as courseTitle',
  'assignments.title',
  'assignments.dueAt',
  'assignments.maxMarks',
] as const;

function ownAssignments(viewer: Viewer): SelectQueryBuilder<Tables, 'assignments' | 'courses', object> {
  return viewer.db
    .selectFrom('assignments')
    .innerJoin('courses', 'courses.id', 'assignments.courseId')
    .where(inOwnCourse(viewer, 'assignments.courseId'));
}

/** The row check behind every route on an assignment. Its `dueAt` is the class's, whoever asks. */
export async function findAssignment(viewer: Viewer, id: string): Promise<Assignment | undefined> {
  const query = ownAssignments(viewer)
    .select([...ASSIGNMENT_COLUMNS, 'brief'])
    .where('assignments.id', '=', id);
  const row = await query.executeTakeFirst();
  return row && withMaxMarks(row);
}

const HAS_WORK_TO_GRADE = sql<SqlBool>`exists (select 1 from submissions
  where submissions."assignmentId" = assignments.id and newest = true and marks is null)`;

/** For staff. An archived course's assignments are listed only when it is asked for by id. */
export async function listSetAssignments(
  viewer: Viewer & { now: string },
  filter: AssignmentFilter,
): Promise<Page<AssignmentSummary>> {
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
  const rows = await db
    .selectFrom('assignments')
    .select([
      'id',
      sql<number>`(select count(*) ${newest})`.as('submitted'),
      sql<number>`(select count(*) ${newest} and marks is null)`.as('toGrade'),
      sql<number>`(select count(*) from enrolments
        where enrolments."courseId" = assignments."courseId" and ${stillEnrolled(today)}
        and (select active from users where users.id = enrolments."studentId")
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
export async function countAwaitingGrading(viewer: Viewer): Promise<number> {
  const { count } = await ownAssignments(viewer)
    .innerJoin('submissions', 'submissions.assignmentId', 'assignments.id')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('archived', '=', false)
    .where('newest', '=', true)
    .where('marks', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

/** The class's own due times, from this instant on. */
export async function setAssignmentsDueFrom(viewer: Viewer, from: string): Promise<AssignmentSummary[]> {
  const ahead = ownAssignments(viewer)
    .select(ASSIGNMENT_COLUMNS)
    .where('archived', '=', false)
    .where('dueAt', '>=', from);
  return (await ahead.orderBy('dueAt').orderBy('assignments.id').execute()).map(withMaxMarks);
}

function stored({ title, brief, dueAt, maxMarks }: Details): Details & { search: string } {
  return { title, brief, dueAt, maxMarks: hundredths(maxMarks), search: fold(title) };
}

export async function insertAssignment(db: Db, courseId: string, details: Details, createdAt: string): Promise<string> {
  const row = db.insertInto('assignments').values({ ...stored(details), courseId, createdAt });
  return (await row.returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateAssignment(db: Db, id: string, details: Details): Promise<void> {
  await db.updateTable('assignments').set(stored(details)).where('id', '=', id).execute();
}

export async function deleteAssignment(db: Db, id: string): Promise<void> {
  await db.deleteFrom('assignments').where('id', '=', id).execute();
}

export async function saveExtension(db: Db, extension: Tables['extensions']): Promise<void> {
  await db
    .insertInto('extensions')
    .values(extension)
    .onConflict((conflict) => conflict.columns(['assignmentId', 'studentId']).doUpdateSet({ dueAt: extension.dueAt }))
    .execute();
}

export async function deleteExtension(db: Db, assignmentId: string, studentId: string): Promise<void> {
  await db
    .deleteFrom('extensions')
    .where('assignmentId', '=', assignmentId)
    .where('studentId', '=', studentId)
    .execute();
}
