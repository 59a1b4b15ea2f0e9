import type { Insertable } from 'kysely';
import { deadlineOf, isLate, type Submission, type SubmissionSummary } from '#models/coursework/assignment';
import type { Page, Paging } from '#models/base/fields';
import { idsOf } from '#models/base/ids';
import { MOST_PEOPLE } from '#models/people/user';
import { hundredths } from '#models/results/mark';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { attachedFiles, type AttachedFile } from '../files/attached';
import { inChunks } from '../query/bulk';
import { filesById, fileUrlOf } from '../files/files';
import { matches, paged } from '../query/paging';

export type NewSubmission = Insertable<Tables['submissions']>;
export type SubmissionRow = Omit<Submission, 'files'> & {
  files: AttachedFile[];
  newest: boolean;
  studentName: string;
  quizMarks: number | null;
};

export function standingOf(
  { submittedAt, marks, direct }: Pick<SubmissionSummary, 'submittedAt' | 'marks' | 'direct'>,
  dueAt: string,
): Pick<SubmissionSummary, 'late' | 'status' | 'marks'> {
  const late = !direct && isLate(submittedAt, dueAt);
  return marks === null ? { late, status: 'submitted', marks } : { late, status: 'graded', marks: marks / 100 };
}

interface Where {
  id?: string;
  assignmentId?: string;
  studentId?: string;
  newest?: true;
}

/** By student, and each student's newest first. Callers check access to the assignment. */
export async function listSubmissions(db: Db, where: Where, paging: Paging): Promise<Page<SubmissionRow>> {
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
  const attached = await attachedFiles(db, 'submissionFiles', idsOf(items));
  const feedbackFiles = await filesById(
    db,
    items.map(({ feedbackFileId }) => feedbackFileId),
  );
  const whole = items.map((row) => {
    const files = attached.get(row.id) ?? [];
    const [file] = files;
    return {
      ...row,
      ...standingOf(row, deadlineOf(row.dueAt, row.extendedTo).dueAt),
      ...{ files, fileIds: idsOf(files), file, fileId: file?.id ?? null, fileUrl: file ? fileUrlOf(file.id) : null },
      receivedAt: row.receivedAt ?? row.submittedAt,
      feedbackFile: feedbackFiles.get(row.feedbackFileId),
      rubric: JSON.parse(row.rubric ?? '[]') as Submission['rubric'],
    };
  });
  return { items: whole, total };
}

/** The first that fits. */
export async function findSubmission(db: Db, where: Where): Promise<SubmissionRow | undefined> {
  return (await listSubmissions(db, where, { limit: 2, offset: 0 })).items[0];
}

/** Supersedes the student's earlier versions. */
export async function insertVersion(db: Db, version: Omit<NewSubmission, 'newest'>): Promise<string> {
  if (version.version > 1) {
    const earlier = db
      .updateTable('submissions')
      .where('assignmentId', '=', version.assignmentId)
      .where('studentId', '=', version.studentId);
    await earlier.set({ newest: false }).execute();
  }
  const row = db.insertInto('submissions').values({ ...version, newest: true });
  return (await row.returning('id').executeTakeFirstOrThrow()).id;
}

export function insertSubmissions(db: Db, rows: NewSubmission[]): Promise<void> {
  return inChunks(rows, (chunk) => db.insertInto('submissions').values(chunk).execute());
}

export async function deleteSubmission(db: Db, id: string): Promise<void> {
  await db.deleteFrom('submissions').where('id', '=', id).execute();
}

export type Grade = Pick<Submission, 'marks' | 'feedback' | 'feedbackFileId' | 'rubric'>;

export async function setGrade(
  db: Db,
  id: string,
  { marks, feedback, feedbackFileId, rubric }: Grade,
  now: string,
): Promise<void> {
  const grade = marks === null ? { marks, gradedAt: null } : { marks: hundredths(marks), gradedAt: now };
  await db
    .updateTable('submissions')
    .set({ ...grade, feedback, feedbackFileId, rubric: rubric.length > 0 ? JSON.stringify(rubric) : null })
    .where('id', '=', id)
    .execute();
}

export async function setSubmissionTimes(
  db: Db,
  id: string,
  times: { submittedAt: string; receivedAt: string | null },
): Promise<void> {
  await db.updateTable('submissions').set(times).where('id', '=', id).execute();
}

/** Every student's newest version. */
export async function newestSubmissions(db: Db, assignmentId: string): Promise<SubmissionRow[]> {
  return (await listSubmissions(db, { assignmentId, newest: true }, { limit: MOST_PEOPLE, offset: 0 })).items;
}

export async function hasSubmissions(db: Db, assignmentId: string): Promise<boolean> {
  return !!(await db
    .selectFrom('submissions')
    .select('id')
    .where('assignmentId', '=', assignmentId)
    .limit(1)
    .executeTakeFirst());
}
