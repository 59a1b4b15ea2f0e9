import { marksProblem, type Submission } from '#models/coursework/assignment';
import { submissionsApi } from '#models/coursework/assignments.api';
import { LIMITS } from '#models/base/limits';
import { conflict, found, invalid } from '#models/base/refusal';
import { findAssignment } from '../../data/coursework/assignments';
import { lockName, lockRow } from '../../data/query/locks';
import { classWork } from '../../data/insights/student-work';
import { findSubmission, insertVersion, listSubmissions, setGrade } from '../../data/coursework/submissions';
import { mergeEdit } from '../engine/merge-edit';
import { notifyOf } from './assignment-notices';
import { audit } from '../engine/audit';
import type { Tx } from '../engine/context';
import { ownUpload } from '../files/files';
import type { Handlers } from '../engine/handlers';
import { tell } from '../engine/transaction';

const MOST_VERSIONS = 100;

/** Orders a resubmission and a grade that arrive together, without making the rest of the class wait. */
function lockWork({ db }: Tx, assignmentId: string, studentId: string): Promise<void> {
  return lockName(db, `work ${assignmentId} ${studentId}`);
}

async function changeGrade(
  tx: Tx,
  id: string,
  gradeAfter: (before: Submission) => Pick<Submission, 'marks' | 'feedback'>,
): Promise<Submission> {
  const { assignmentId, studentId } = found(await findSubmission(tx.db, id), 'submission');
  await lockRow(tx.db, 'assignments', assignmentId);
  const assignment = found(await findAssignment(tx, assignmentId), 'submission');
  await lockWork(tx, assignmentId, studentId);
  const before = found(await findSubmission(tx.db, id), 'submission');
  if (!before.newest) throw conflict('superseded', `${before.studentName} has sent a newer version. Grade that one.`);
  const grade = gradeAfter(before);
  const problem = marksProblem(grade.marks ?? 0, assignment.maxMarks);
  if (problem) throw invalid({ marks: problem });
  if (grade.marks === before.marks && grade.feedback === before.feedback) return before;

  await setGrade(tx.db, id, grade, tx.now);
  const [verb, news, body] =
    grade.marks === null
      ? ['Removed the grade of', 'Grade removed', 'You can submit again.']
      : ['Graded', before.marks === null ? 'Graded' : 'Grade updated', 'Open it to see your marks and feedback.'];
  await audit(tx, {
    action: 'submission.grade',
    recordId: id,
    personId: studentId,
    summary: `${verb} ${assignment.title} for ${before.studentName}`,
    details: { before: { marks: before.marks, feedback: before.feedback }, after: grade },
  });
  await notifyOf(tx, assignment, news, { userIds: [studentId] }, { body });
  tell(tx, { courseId: assignment.courseId, only: 'faculty' });
  return { ...before, ...grade, status: grade.marks === null ? 'submitted' : 'graded' };
}

export const submissionsHandlers: Handlers<typeof submissionsApi> = {
  async submit(tx, { id: assignmentId, text, fileId = null, deviceTime = null }) {
    const studentId = tx.user.id;
    const { courseId } = found(await findAssignment(tx, assignmentId), 'assignment');
    await lockWork(tx, assignmentId, studentId);
    const earlier = (await classWork(tx, assignmentId, studentId))[0]?.submission;
    if (earlier?.status === 'graded')
      throw conflict('graded', 'This has been graded, so it cannot be submitted again.');
    const version = (earlier?.version ?? 0) + 1;
    if (version > MOST_VERSIONS)
      throw conflict('too_many_versions', `An assignment takes at most ${MOST_VERSIONS} versions.`);
    if (fileId) await ownUpload(tx, fileId);

    const id = await insertVersion(tx.db, {
      assignmentId,
      studentId,
      version,
      text: text || null,
      fileId,
      submittedAt: tx.now,
      deviceTime,
    });
    tell(tx, { courseId, only: 'faculty' });
    return found(await findSubmission(tx.db, id), 'submission');
  },

  async list(context, { id: assignmentId, ...paging }) {
    found(await findAssignment(context, assignmentId), 'assignment');
    const studentId = context.user.role === 'student' ? context.user.id : undefined;
    return listSubmissions(context.db, { assignmentId, studentId, newest: true }, paging);
  },

  async versions(context, { id: assignmentId, studentId }) {
    found(await findAssignment(context, assignmentId), 'assignment');
    return listSubmissions(context.db, { assignmentId, studentId }, { limit: LIMITS.pageRows, offset: 0 });
  },

  grade: (tx, edit) =>
    changeGrade(tx, edit.id, (before) => {
      const { marks, feedback } = mergeEdit(tx, submissionsApi.grade, edit, before);
      return { marks, feedback: feedback || null };
    }),

  removeGrade: (tx, { id }) => changeGrade(tx, id, () => ({ marks: null, feedback: null })),
};
