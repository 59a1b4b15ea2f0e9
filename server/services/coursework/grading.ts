import { isDeepStrictEqual } from 'node:util';
import type { Parsed } from '#models/base/contract';
import { found, invalid } from '#models/base/refusal';
import { marksProblem } from '#models/coursework/assignment';
import type { submissionsApi } from '#models/coursework/assignments.api';
import { rescaled, scoresProblem } from '#models/coursework/rubric';
import { findAssignment, type AssignmentRow } from '../../data/coursework/assignments';
import {
  deleteSubmission,
  findSubmission,
  insertVersion,
  newestSubmissions,
  setGrade,
  type Grade,
  type SubmissionRow,
} from '../../data/coursework/submissions';
import { classWork } from '../../data/insights/student-work';
import { lockName, lockRow } from '../../data/query/locks';
import { audit } from '../engine/audit';
import type { Tx } from '../engine/context';
import { mergeEdit } from '../engine/merge-edit';
import { tell } from '../engine/transaction';
import { ownUpload } from '../files/files';
import { notifyOf } from './assignment-notices';

const NO_GRADE: Grade = { marks: null, feedback: null, feedbackFileId: null, rubric: [] };
const SEE_MARKS = { body: 'Open it to see your marks and feedback.' };

/** Orders a resubmission and a grade that arrive together, without making the rest of the class wait. */
export function lockWork({ db }: Pick<Tx, 'db'>, assignmentId: string, studentId: string): Promise<void> {
  return lockName(db, `work ${assignmentId} ${studentId}`);
}

/** Keeps its maximum, its rubric and the holding of its grades as they are until the transaction ends. */
export async function lockAssignment(tx: Tx, id: string, noun = 'assignment'): Promise<AssignmentRow> {
  await lockRow(tx.db, 'assignments', id);
  return found(await findAssignment(tx, id), noun);
}

function gradeOf({ marks, feedback, feedbackFileId, rubric }: Grade): Grade {
  return { marks, feedback, feedbackFileId, rubric };
}

/**
 * Changes the grade of a student's newest version, or gives one where nothing was handed in. `change` is shown what
 * stands, under the student's lock, and may refuse. Null marks take the whole grade back. Lock the assignment first.
 */
export async function gradeWork(
  tx: Tx,
  assignment: AssignmentRow,
  studentId: string,
  change: (before: Grade & { id?: string }) => Partial<Grade>,
): Promise<SubmissionRow | undefined> {
  const { db, now } = tx;
  const assignmentId = assignment.id;
  await lockWork(tx, assignmentId, studentId);
  const work = await findSubmission(db, { assignmentId, studentId, newest: true });
  const name = work?.studentName ?? found((await classWork(tx, assignmentId, studentId))[0], 'student').name;
  const before = gradeOf(work ?? NO_GRADE);
  const changes = change({ ...before, id: work?.id });
  // The criteria's marks no longer explain a total that was changed by itself.
  const rubric = (changes.marks ?? before.marks) === before.marks ? before.rubric : [];
  // A quiz goes back to what its attempts earned.
  const earned = work?.quizMarks ?? null;
  const after =
    changes.marks === null ? { ...NO_GRADE, marks: earned && earned / 100 } : { ...before, rubric, ...changes };
  const problem = marksProblem(after.marks ?? 0, assignment.maxMarks);
  if (problem) throw invalid({ marks: problem });
  if (isDeepStrictEqual(after, before)) return work;
  if (after.feedbackFileId && after.feedbackFileId !== before.feedbackFileId)
    await ownUpload(tx, after.feedbackFileId, 'feedbackFileId');

  const id =
    work?.id ?? (await insertVersion(db, { assignmentId, studentId, version: 1, direct: true, submittedAt: now }));
  await setGrade(db, id, after, now);
  const graded = await findSubmission(db, { id });
  if (after.marks === null && work?.direct) await deleteSubmission(db, id);

  const shown = ({ marks, feedback }: Grade): object => ({ marks, feedback });
  await audit(tx, {
    action: 'submission.grade',
    recordId: id,
    personId: studentId,
    summary:
      after.marks === null
        ? `Removed the grade of ${assignment.title} for ${name}`
        : `Graded ${assignment.title} for ${name}`,
    details: { before: shown(before), after: shown(after) },
  });
  tell(tx, { courseId: assignment.courseId, only: 'faculty' });
  if (assignment.gradesHeld) return graded;
  const to = { userIds: [studentId] };
  if (after.marks === null) await notifyOf(tx, assignment, 'Grade removed', to, { body: 'You can submit again.' });
  else await notifyOf(tx, assignment, before.marks === null ? 'Graded' : 'Grade updated', to, SEE_MARKS);
  return graded;
}

type GradeRoute = typeof submissionsApi.grade | typeof submissionsApi.gradeStudent;

/** What a grading form changes. A feedback file that it does not mention stays. */
export function editedGrade(
  tx: Tx,
  route: GradeRoute,
  edit: Parsed<GradeRoute>,
  { rubric }: AssignmentRow,
  before: Grade,
): Partial<Grade> {
  const { marks, feedback, feedbackFileId = before.feedbackFileId } = mergeEdit(tx, route, edit, before);
  const grade = { marks, feedback: feedback || null, feedbackFileId };
  const scores = edit.rubricMarks;
  if (!scores?.length || marks !== edit.marks) return grade;
  const problem = scoresProblem(rubric, scores, marks);
  if (problem) throw invalid({ rubricMarks: problem });
  return { ...grade, rubric: rubric.map(({ name, outOf }, index) => ({ name, outOf, marks: scores[index] ?? 0 })) };
}

/** After the maximum has changed: the marks given keep their share of it, or else must fit within it. */
export async function fitGrades(tx: Tx, assignment: AssignmentRow, formerMax: number, rescale: boolean): Promise<void> {
  const graded = (await newestSubmissions(tx.db, assignment.id)).filter(({ marks }) => marks !== null);
  if (!rescale) {
    const highest = graded.reduce((most, { marks }) => Math.max(most, marks ?? 0), 0);
    if (highest <= assignment.maxMarks) return;
    throw invalid({
      maxMarks: `A student has already been given ${highest}. Rescale the marks, or change that grade first.`,
    });
  }
  for (const { studentId } of graded)
    await gradeWork(tx, assignment, studentId, ({ marks, rubric }) => ({
      marks: marks && rescaled(marks, formerMax, assignment.maxMarks),
      rubric,
    }));
}

export async function announceGrades(tx: Tx, assignment: AssignmentRow): Promise<void> {
  const graded = (await classWork(tx, assignment.id)).filter(
    ({ submission, withdrawn }) => submission?.status === 'graded' && !withdrawn,
  );
  await notifyOf(tx, assignment, 'Graded', { userIds: graded.map(({ studentId }) => studentId) }, SEE_MARKS);
}
