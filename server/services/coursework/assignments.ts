import type { Assignment, StudentWork } from '#models/coursework/assignment';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { LIMITS } from '#models/base/limits';
import type { Recipients } from '#models/messages/recipients';
import { conflict, found, invalid } from '#models/base/refusal';
import {
  deleteAssignment,
  deleteExtension,
  findAssignment,
  insertAssignment,
  saveExtension,
  updateAssignment,
} from '../../data/coursework/assignments';
import { findOwnCourse } from '../../data/courses/courses';
import { lockRow } from '../../data/query/locks';
import { wholeList } from '../../data/query/paging';
import { classWork } from '../../data/insights/student-work';
import { listSubmissions, workReceived } from '../../data/coursework/submissions';
import { mergeEdit } from '../engine/merge-edit';
import { listAssignments } from './assignment-lists';
import { exportMarks } from './assignment-marks-csv';
import { notifyOf } from './assignment-notices';
import { audit } from '../engine/audit';
import type { Context, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { withdrawNotices } from '../engine/notify';
import { tell } from '../engine/transaction';

async function studentOn(context: Context, id: string, studentId: string): Promise<[Assignment, StudentWork]> {
  const assignment = found(await findAssignment(context, id), 'assignment');
  return [assignment, found((await classWork(context, id, studentId))[0], 'student')];
}

function studentsOf({ courseId }: Assignment): Recipients {
  return { courseId, only: 'student' };
}

/** Audits and announces that one student's due time has moved. */
async function recordDeadline(tx: Tx, assignment: Assignment, student: StudentWork, dueAt: string): Promise<void> {
  if (dueAt === student.dueAt) return;
  const isExtended = dueAt > assignment.dueAt;
  await audit(tx, {
    action: 'assignment.extension',
    recordId: assignment.id,
    personId: student.studentId,
    summary: `${isExtended ? 'Extended' : 'Removed the extension of'} ${assignment.title} for ${student.name}`,
    details: { before: student.dueAt, after: dueAt },
  });
  await notifyOf(tx, { ...assignment, dueAt }, isExtended ? 'Extension' : 'Extension removed', {
    userIds: [student.studentId],
  });
  tell(tx, { courseId: assignment.courseId, only: 'faculty' });
}

export const assignmentsHandlers: Handlers<typeof assignmentsApi> = {
  list: listAssignments,

  async read(context, { id }) {
    const { db, user } = context;
    if (user.role !== 'student') return found(await findAssignment(context, id), 'assignment');
    const [assignment, { dueAt, extended, submission }] = await studentOn(context, id, user.id);
    const own =
      submission &&
      (await listSubmissions(db, { assignmentId: id, studentId: user.id }, { limit: LIMITS.pageRows, offset: 0 }));
    return { ...assignment, dueAt, extended, submission, versions: own?.items ?? [] };
  },

  async create(tx, { id: courseId, ...details }) {
    const course = found(await findOwnCourse(tx, courseId), 'course');
    const id = await insertAssignment(tx.db, courseId, details, tx.now);
    const assignment = { ...details, id, courseId, courseCode: course.code, courseTitle: course.title };
    await notifyOf(tx, assignment, 'New assignment', studentsOf(assignment));
    tell(tx, { courseId, only: 'faculty' });
    return assignment;
  },

  async update(tx, edit) {
    await lockRow(tx.db, 'assignments', edit.id);
    const before = found(await findAssignment(tx, edit.id), 'assignment');
    const { id, ...changes } = mergeEdit(tx, assignmentsApi.update, edit, before);
    const assignment = { ...before, ...changes };
    const { highestMarks } = await workReceived(tx.db, id);
    if (highestMarks > assignment.maxMarks)
      throw invalid({ maxMarks: `A student has already been given ${highestMarks}. Change that grade first.` });
    await updateAssignment(tx.db, id, assignment);

    const [was, is] = [before, assignment].map(({ dueAt, maxMarks }) => ({ dueAt, maxMarks }));
    const summary = `Edited the assignment ${assignment.title}`;
    await audit(tx, { action: 'assignment.update', recordId: id, summary, details: { before: was, after: is } });
    if (assignment.dueAt !== before.dueAt) {
      const moved = (await classWork(tx, id)).filter(({ extended, withdrawn }) => !extended && !withdrawn);
      await notifyOf(tx, assignment, 'New due time', { userIds: moved.map(({ studentId }) => studentId) });
    }
    tell(tx, { courseId: assignment.courseId });
    return assignment;
  },

  async remove(tx, { id }) {
    const { courseId, title } = found(await findAssignment(tx, id), 'assignment');
    if ((await workReceived(tx.db, id)).versions > 0)
      throw conflict('has_history', 'Students have submitted work for this assignment, so it cannot be deleted.');
    await deleteAssignment(tx.db, id);
    await audit(tx, { action: 'assignment.delete', recordId: id, summary: `Deleted the assignment ${title}` });
    await withdrawNotices(tx, `/assignments/${id}`, { courseId });
    return {};
  },

  async students(context, { id }) {
    found(await findAssignment(context, id), 'assignment');
    const items = await classWork(context, id);
    return wholeList(items);
  },

  async extend(tx, { id, studentId, dueAt }) {
    const [assignment, student] = await studentOn(tx, id, studentId);
    if (dueAt <= assignment.dueAt) throw invalid({ dueAt: "Choose a time after the assignment's own due time." });
    await saveExtension(tx.db, { assignmentId: id, studentId, dueAt });
    await recordDeadline(tx, assignment, student, dueAt);
    return {};
  },

  async removeExtension(tx, { id, studentId }) {
    const [assignment, student] = await studentOn(tx, id, studentId);
    await deleteExtension(tx.db, id, studentId);
    await recordDeadline(tx, assignment, student, assignment.dueAt);
    return {};
  },

  exportMarks,
};
