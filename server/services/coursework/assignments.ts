import type { Parsed } from '#models/base/contract';
import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import { conflict, found, invalid } from '#models/base/refusal';
import { screenOf, withoutGrade, type Assignment } from '#models/coursework/assignment';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { rubricProblem } from '#models/coursework/rubric';
import { findOwnCourse } from '../../data/courses/courses';
import { groupIdsByStudent } from '../../data/courses/groups';
import {
  deleteAssignment,
  findAssignment,
  insertAssignment,
  updateAssignment,
  type AssignmentRow,
} from '../../data/coursework/assignments';
import { isAwaited } from '../../data/coursework/awaited-work';
import { applyGroupDueTimes, groupDueTimesOf, setGroupDueTimes } from '../../data/coursework/due-times';
import { hasSubmissions } from '../../data/coursework/submissions';
import { attachedFiles, setAttachedFiles } from '../../data/files/attached';
import { classWork } from '../../data/insights/student-work';
import { lockRow } from '../../data/query/locks';
import { wholeList } from '../../data/query/paging';
import { followAbsences } from '../attendance/absences/consequences';
import { checkGroups } from '../courses/groups';
import { audit } from '../engine/audit';
import type { Context, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { mergeEdit } from '../engine/merge-edit';
import { withdrawNotices } from '../engine/notify';
import { tell } from '../engine/transaction';
import { ownUploads } from '../files/files';
import { listAssignments } from './assignment-lists';
import { exportMarks } from './assignment-marks-csv';
import { dueTimes, newsOf, notifyOf } from './assignment-notices';
import { exportWork } from './assignment-zip';
import { announceGrades, fitGrades, lockAssignment } from './grading';
import { studentExceptions, studentOn } from './student-exceptions';
import { ownVersions } from './submissions';
import { checkUnit } from './units';

type Settings = Pick<Assignment, 'dueAt' | 'maxMarks'> &
  Partial<Pick<Assignment, 'unitId' | 'groupId' | 'groupDueTimes' | 'rubric' | 'fileIds'>>;

async function withParts({ db, user }: Context, assignment: AssignmentRow): Promise<Assignment> {
  const files = (await attachedFiles(db, 'assignmentFiles', [assignment.id])).get(assignment.id) ?? [];
  const groupDueTimes = user.role === 'student' ? undefined : await groupDueTimesOf(db, assignment.id);
  return { ...assignment, files, fileIds: idsOf(files), groupDueTimes };
}

async function checkSettings(tx: Tx, courseId: string, settings: Settings, heldFileIds?: string[]): Promise<void> {
  const { unitId, groupId, groupDueTimes = [], rubric = [], fileIds = [] } = settings;
  const timed = groupDueTimes.map((time) => time.groupId);
  await checkUnit(tx, courseId, unitId);
  await checkGroups(tx, courseId, groupId ? [groupId] : [], 'groupId');
  await checkGroups(tx, courseId, timed, 'groupDueTimes');
  if (new Set(timed).size < timed.length) throw invalid({ groupDueTimes: 'Give each group one due time.' });
  if (groupDueTimes.some(({ dueAt }) => dueAt < settings.dueAt))
    throw invalid({ groupDueTimes: "A group's due time cannot be before the assignment's own." });
  const problem = rubricProblem(rubric, settings.maxMarks);
  if (problem) throw invalid({ rubric: problem });
  await ownUploads(tx, fileIds, 'fileIds', heldFileIds);
}

async function saveParts(
  tx: Tx,
  courseId: string,
  id: string,
  { dueAt, fileIds = [], groupDueTimes = [] }: Settings,
): Promise<void> {
  const { db } = tx;
  await setAttachedFiles(db, 'assignmentFiles', id, fileIds);
  await setGroupDueTimes(db, id, groupDueTimes);
  await applyGroupDueTimes(db, courseId);
  for (const time of new Set([dueAt, ...groupDueTimes.map((each) => each.dueAt)]))
    await followAbsences(tx, { id, courseId, dueAt: time });
}

/** Tells those for whom it is new, and those whose due time has moved, each of their own time. */
async function announceDueTimes(tx: Tx, assignment: AssignmentRow, before = new Map<string, string>()): Promise<void> {
  const changed = [...(await dueTimes(tx, assignment.id))].filter(
    ([studentId, dueAt]) => before.get(studentId) !== dueAt,
  );
  for (const alike of groupBy(changed, ([studentId, dueAt]) => `${before.has(studentId)} ${dueAt}`).values()) {
    const [[first, dueAt]] = alike;
    const news = before.has(first) ? 'New due time' : newsOf(assignment);
    await notifyOf(tx, { ...assignment, dueAt }, news, { userIds: alike.map(([studentId]) => studentId) });
  }
}

export async function createAssignment(
  tx: Tx,
  { id: courseId, ...details }: Parsed<typeof assignmentsApi.create> & { isQuiz?: true },
): Promise<Assignment> {
  // The course's lock orders this with a change of its groups.
  await lockRow(tx.db, 'courses', courseId);
  found(await findOwnCourse(tx, courseId), 'course');
  await checkSettings(tx, courseId, details);
  const id = await insertAssignment(tx.db, courseId, details, tx.now);
  await saveParts(tx, courseId, id, details);
  const assignment = found(await findAssignment(tx, id), 'assignment');
  await announceDueTimes(tx, assignment);
  tell(tx, { courseId, only: 'faculty' });
  return withParts(tx, assignment);
}

export async function editAssignment(tx: Tx, edit: Parsed<typeof assignmentsApi.update>): Promise<Assignment> {
  const { courseId } = found(await findAssignment(tx, edit.id), 'assignment');
  await lockRow(tx.db, 'courses', courseId);
  const before = await withParts(tx, await lockAssignment(tx, edit.id));
  const { id, rescale = false, ...changes } = mergeEdit(tx, assignmentsApi.update, edit, before);
  const edited = { ...before, ...changes };
  await checkSettings(tx, courseId, edited, before.fileIds);
  const dueBefore = (await isAwaited(tx.db, tx.now, id)) ? undefined : await dueTimes(tx, id);
  await updateAssignment(tx.db, id, edited);
  await saveParts(tx, courseId, id, edited);
  // Marks that are rescaled as they are released are announced once.
  const whileHeld = { ...edited, gradesHeld: before.gradesHeld || edited.gradesHeld };
  if (edited.maxMarks !== before.maxMarks) await fitGrades(tx, whileHeld, before.maxMarks, rescale);

  const isRelease = before.gradesHeld && !edited.gradesHeld;
  const [was, is] = [before, edited].map(({ dueAt, maxMarks, groupId, practice, gradesHeld }) => ({
    dueAt,
    maxMarks,
    groupId,
    practice,
    gradesHeld,
  }));
  const summary = isRelease ? `Released the grades of ${edited.title}` : `Edited the assignment ${edited.title}`;
  await audit(tx, { action: 'assignment.update', recordId: id, summary, details: { before: was, after: is } });
  await announceDueTimes(tx, edited, dueBefore);
  if (isRelease) await announceGrades(tx, edited);
  tell(tx, { courseId });
  return withParts(tx, found(await findAssignment(tx, id), 'assignment'));
}

export const assignmentsHandlers: Handlers<typeof assignmentsApi> = {
  list: listAssignments,

  async read(context, { id }) {
    if (context.user.role !== 'student')
      return withParts(context, found(await findAssignment(context, id), 'assignment'));
    const [assignment, { dueAt, extended, excused, submission: stored }] = await studentOn(
      context,
      id,
      context.user.id,
    );
    const submission = assignment.gradesHeld ? withoutGrade(stored) : stored;
    const versions = submission ? await ownVersions(context, assignment) : [];
    return { ...(await withParts(context, assignment)), dueAt, extended, excused, submission, versions };
  },

  create: createAssignment,

  async update(tx, edit) {
    const { isQuiz, maxMarks, practice } = found(await findAssignment(tx, edit.id), 'assignment');
    if (isQuiz && ((edit.maxMarks ?? maxMarks) !== maxMarks || edit.rubric?.length))
      throw invalid({ maxMarks: "A quiz's marks are those of its questions." });
    // The answers of a practice quiz are already on its students' devices, and those of another must not get there.
    if (isQuiz && (edit.practice ?? practice) !== practice)
      throw invalid({ practice: 'A quiz cannot change between practice and counted. Set a new one.' });
    return editAssignment(tx, edit);
  },

  async remove(tx, { id }) {
    const assignment = await lockAssignment(tx, id);
    if (await hasSubmissions(tx.db, id))
      throw conflict('has_history', 'Students have work or marks in this assignment, so it cannot be deleted.');
    await deleteAssignment(tx.db, assignment);
    await audit(tx, {
      action: 'assignment.delete',
      recordId: id,
      summary: `Deleted the assignment ${assignment.title}`,
    });
    await withdrawNotices(tx, screenOf(assignment), { courseId: assignment.courseId });
    return {};
  },

  async students(context, { id }) {
    const { courseId } = found(await findAssignment(context, id), 'assignment');
    const groups = await groupIdsByStudent(context.db, courseId);
    return wholeList(
      (await classWork(context, id)).map((work) => ({ ...work, groupIds: groups.get(work.studentId) ?? [] })),
    );
  },

  ...studentExceptions,
  exportMarks,
  exportWork,
};
