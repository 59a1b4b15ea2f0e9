import type { Insertable } from 'kysely';
import { deadlineOf, isLate, type Submission, type SubmissionSummary } from '#models/coursework/assignment';
import type { Page, Paging } from '#models/base/fields';
import { hundredths } from '#models/results/mark';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { inChunks } from '../query/bulk';
import { filesById, fileUrlOf } from '../files/files';
import { matches, paged } from '../query/paging';

export type NewSubmission = Insertable<Tables['submissions']>;

export function standingOf(
  { submittedAt, marks }: { submittedAt: string; marks: number | null },
  dueAt: string,
): Pick<SubmissionSummary, 'late' | 'status' | 'marks'> {
  const late = isLate(submittedAt, dueAt);
  return marks === null ? { late, status: 'submitted', marks } : { late, status: 'graded', marks: marks / 100 };
}

interface Where {
  id?: string;
  assignmentId?: string;
  studentId?: string;
  newest?: true;
}

/** By student, and each student's newest first. Callers check access to the assignment. */
export async function listSubmissions(
  db: Db,
  where: Where,
  paging: Paging,
): Promise<Page<Submission & { newest: boolean; studentName: string }>> {
  const submissions = db
    .selectFrom('submissions')
    .innerJoin('assignments', 'assignments.id', 'submissions.assignmentId')
    .innerJoin('users', 'users.id', 'submissions.studentId')
    .leftJoin('extensions', (join) =>
      join.onRef('extensions.assignmentId', '=', 'assignments.id').onRef('extensions.studentId', '=', 'users.id'),
    )
    .selectAll('submissions')
    .select(['assignments.dueAt', 'extensions.dueAt as extendedTo', 'users.name as studentName'])
    .where((eb) =>
      eb.and({
        'submissions.id': where.id,
        'submissions.assignmentId': where.assignmentId,
        'submissions.studentId': where.studentId,
        newest: where.newest,
      }),
    )
    .where(matches(paging.q, 'users.search'))
    .orderBy('users.search')
    .orderBy('submissions.id', 'desc');
  const { items, total } = await paged(submissions, paging);
  const files = await filesById(
    db,
    items.map(({ fileId }) => fileId),
  );
  const whole = items.map((row) => ({
    ...row,
    ...standingOf(row, deadlineOf(row.dueAt, row.extendedTo).dueAt),
    file: files.get(row.fileId),
    fileUrl: row.fileId && fileUrlOf(row.fileId),
  }));
  return { items: whole, total };
}

export async function findSubmission(
  db: Db,
  id: string,
): Promise<(Submission & { newest: boolean; studentName: string }) | undefined> {
  return (await listSubmissions(db, { id }, { limit: 2, offset: 0 })).items[0];
}

/** Supersedes the student's earlier versions. */
export async function insertVersion(
  db: Db,
  version: Pick<
    Submission,
    'assignmentId' | 'studentId' | 'version' | 'text' | 'fileId' | 'submittedAt' | 'deviceTime'
  >,
): Promise<string> {
  if (version.version > 1) {
    const earlier = db
      .updateTable('submissions')
      .where('assignmentId', '=', version.assignmentId)
      .where('studentId', '=', version.studentId);
    await earlier.set({ newest: false }).execute();
  }
  return (
    await db
      .insertInto('submissions')
      .values({ ...version, newest: true })
      .returning('id')
      .executeTakeFirstOrThrow()
  ).id;
}

export function insertSubmissions(db: Db, rows: NewSubmission[]): Promise<void> {
  return inChunks(rows, (chunk) => db.insertInto('submissions').values(chunk).execute());
}

export async function setGrade(
  db: Db,
  id: string,
  { marks, feedback }: Pick<Submission, 'marks' | 'feedback'>,
  now: string,
): Promise<void> {
  const grade = marks === null ? { marks, gradedAt: null } : { marks: hundredths(marks), gradedAt: now };
  await db
    .updateTable('submissions')
    .set({ ...grade, feedback })
    .where('id', '=', id)
    .execute();
}

/** `highestMarks` is 0 until something is graded. */
export async function workReceived(db: Db, assignmentId: string): Promise<{ versions: number; highestMarks: number }> {
  const { versions, highest } = await db
    .selectFrom('submissions')
    .select((eb) => [eb.fn.countAll<number>().as('versions'), eb.fn.max('marks').as('highest')])
    .where('assignmentId', '=', assignmentId)
    .executeTakeFirstOrThrow();
  return { versions, highestMarks: (highest ?? 0) / 100 };
}

export async function feedbackByStudent(db: Db, assignmentId: string): Promise<Map<string, string | null>> {
  const newest = db
    .selectFrom('submissions')
    .select(['studentId', 'feedback'])
    .where('assignmentId', '=', assignmentId)
    .where('newest', '=', true);
  return new Map((await newest.execute()).map(({ studentId, feedback }) => [studentId, feedback]));
}
