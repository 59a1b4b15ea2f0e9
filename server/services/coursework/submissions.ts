import { LIMITS } from '#models/base/limits';
import { conflict, found, invalid } from '#models/base/refusal';
import { MOST_FILES, withoutGrade, type Submission } from '#models/coursework/assignment';
import { submissionsApi } from '#models/coursework/assignments.api';
import { findAssignment, type AssignmentRow } from '../../data/coursework/assignments';
import {
  findSubmission,
  insertVersion,
  listSubmissions,
  setSubmissionTimes,
  type Grade,
} from '../../data/coursework/submissions';
import { setAttachedFiles } from '../../data/files/attached';
import { classWork } from '../../data/insights/student-work';
import { pageFrom } from '../../data/query/paging';
import { audit } from '../engine/audit';
import type { Context, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { tell } from '../engine/transaction';
import { ownUploads } from '../files/files';
import { notifyOf } from './assignment-notices';
import { editedGrade, gradeWork, lockAssignment, lockWork } from './grading';

const MOST_VERSIONS = 100;
const EVERY_VERSION = { limit: LIMITS.pageRows, offset: 0 };

/** The caller's own versions, the newest first, without what is held. */
export async function ownVersions({ db, user }: Context, { id, gradesHeld }: AssignmentRow): Promise<Submission[]> {
  const { items } = await listSubmissions(db, { assignmentId: id, studentId: user.id }, EVERY_VERSION);
  return gradesHeld ? items.flatMap((version) => withoutGrade(version) ?? []) : items;
}

async function gradeVersion(
  tx: Tx,
  id: string,
  change: (before: Grade, assignment: AssignmentRow) => Partial<Grade>,
): Promise<Submission> {
  const { assignmentId, studentId, studentName } = found(await findSubmission(tx.db, { id }), 'submission');
  const assignment = await lockAssignment(tx, assignmentId, 'submission');
  const graded = await gradeWork(tx, assignment, studentId, (newest) => {
    if (newest.id !== id) throw conflict('superseded', `${studentName} has sent a newer version. Grade that one.`);
    return change(newest, assignment);
  });
  return found(graded, 'submission');
}

export const submissionsHandlers: Handlers<typeof submissionsApi> = {
  async submit(tx, { id: assignmentId, text, fileId, fileIds = [], deviceTime }) {
    const studentId = tx.user.id;
    const { courseId, isQuiz, gradesHeld } = found(await findAssignment(tx, assignmentId), 'assignment');
    if (isQuiz) throw conflict('is_quiz', 'This is a quiz. Open it to answer its questions.');
    await lockWork(tx, assignmentId, studentId);
    const earlier = (await classWork(tx, assignmentId, studentId))[0]?.submission;
    if (earlier?.status === 'graded')
      throw conflict(
        'graded',
        gradesHeld
          ? 'Grading has begun, so this takes no more versions.'
          : 'This has been graded, so it cannot be submitted again.',
      );
    const version = (earlier?.version ?? 0) + 1;
    if (version > MOST_VERSIONS)
      throw conflict('too_many_versions', `An assignment takes at most ${MOST_VERSIONS} versions.`);
    const files = [...new Set(fileId ? [fileId, ...fileIds] : fileIds)];
    if (files.length > MOST_FILES) throw invalid({ fileIds: `Attach at most ${MOST_FILES} files.` });
    await ownUploads(tx, files, fileIds.length > 0 ? 'fileIds' : 'fileId');

    const id = await insertVersion(tx.db, {
      assignmentId,
      studentId,
      version,
      text: text || null,
      submittedAt: tx.now,
      deviceTime,
    });
    if (files.length > 0) await setAttachedFiles(tx.db, 'submissionFiles', id, files);
    tell(tx, { courseId, only: 'faculty' });
    return found(await findSubmission(tx.db, { id }), 'submission');
  },

  async list(context, { id: assignmentId, ...paging }) {
    const assignment = found(await findAssignment(context, assignmentId), 'assignment');
    if (context.user.role === 'student') return pageFrom((await ownVersions(context, assignment)).slice(0, 1), paging);
    return listSubmissions(context.db, { assignmentId, newest: true }, paging);
  },

  async versions(context, { id: assignmentId, studentId }) {
    found(await findAssignment(context, assignmentId), 'assignment');
    return listSubmissions(context.db, { assignmentId, studentId }, EVERY_VERSION);
  },

  grade: (tx, edit) =>
    gradeVersion(tx, edit.id, (before, assignment) => editedGrade(tx, submissionsApi.grade, edit, assignment, before)),

  async gradeStudent(tx, edit) {
    const assignment = await lockAssignment(tx, edit.id);
    const change = (before: Grade): Partial<Grade> =>
      editedGrade(tx, submissionsApi.gradeStudent, edit, assignment, before);
    return found(await gradeWork(tx, assignment, edit.studentId, change), 'submission');
  },

  removeGrade: (tx, { id }) => gradeVersion(tx, id, () => ({ marks: null })),

  async acceptDeviceTime(tx, { id, accepted }) {
    const before = found(await findSubmission(tx.db, { id }), 'submission');
    const assignment = found(await findAssignment(tx, before.assignmentId), 'submission');
    const { deviceTime, receivedAt, studentId, studentName } = before;
    if (!deviceTime || deviceTime >= receivedAt)
      throw conflict('no_device_time', 'This work did not wait on its device.');
    const submittedAt = accepted ? deviceTime : receivedAt;
    if (submittedAt === before.submittedAt) return before;

    await setSubmissionTimes(tx.db, id, { submittedAt, receivedAt: accepted ? receivedAt : null });
    await audit(tx, {
      action: 'submission.time',
      recordId: id,
      personId: studentId,
      summary: accepted
        ? `Accepted the device's time of ${assignment.title} for ${studentName}`
        : `Went back to the time of receipt of ${assignment.title} for ${studentName}`,
      details: { before: before.submittedAt, after: submittedAt },
    });
    const after = found(await findSubmission(tx.db, { id }), 'submission');
    const body = accepted ? 'It counts from when you pressed Submit.' : 'It counts from when it arrived.';
    if (after.late !== before.late)
      await notifyOf(tx, assignment, after.late ? 'Marked late' : 'On time', { userIds: [studentId] }, { body });
    tell(tx, { courseId: assignment.courseId, only: 'faculty' });
    tell(tx, { userIds: [studentId] });
    return after;
  },
};
