import { found, invalid } from '#models/base/refusal';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { findAssignment, setExcused, type AssignmentRow } from '../../data/coursework/assignments';
import { deleteExtension, saveExtension } from '../../data/coursework/due-times';
import { classWork } from '../../data/insights/student-work';
import { audit } from '../engine/audit';
import type { Context, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { tell } from '../engine/transaction';
import { notifyOf } from './assignment-notices';
import { lockWork } from './grading';
import { mergeEdit } from '../engine/merge-edit';
import { lockRow } from '../../data/query/locks';

type Student = Awaited<ReturnType<typeof classWork>>[number];

export async function studentOn(context: Context, id: string, studentId: string): Promise<[AssignmentRow, Student]> {
  const assignment = found(await findAssignment(context, id), 'assignment');
  return [assignment, found((await classWork(context, id, studentId))[0], 'student')];
}

/** Audits and announces it, if one student's due time has moved. */
async function recordDeadline(tx: Tx, assignment: AssignmentRow, before: Student): Promise<void> {
  const [, { studentId, name, dueAt, extended }] = await studentOn(tx, assignment.id, before.studentId);
  if (dueAt === before.dueAt) return;
  await audit(tx, {
    action: 'assignment.extension',
    recordId: assignment.id,
    personId: studentId,
    summary: extended
      ? `Extended ${assignment.title} for ${name}`
      : `Removed the extension of ${assignment.title} for ${name}`,
    details: { before: before.dueAt, after: dueAt },
  });
  await notifyOf(tx, { ...assignment, dueAt }, extended ? 'Extension' : 'Extension removed', { userIds: [studentId] });
  tell(tx, { courseId: assignment.courseId, only: 'faculty' });
}

async function changeExcusal(
  tx: Tx,
  id: string,
  studentId: string,
  excusal?: { reason: string | null },
): Promise<Record<string, never>> {
  await lockWork(tx, id, studentId);
  const [assignment, { name, excused, dueAt }] = await studentOn(tx, id, studentId);
  await setExcused(tx.db, id, studentId, excusal);
  if (excused === !!excusal) return {};
  await audit(tx, {
    action: 'assignment.excusal',
    recordId: id,
    personId: studentId,
    summary: excusal ? `Excused ${name} from ${assignment.title}` : `Asked ${assignment.title} of ${name} again`,
    details: excusal,
  });
  const to = { userIds: [studentId] };
  if (excusal) await notifyOf(tx, assignment, 'Excused', to, { body: 'You need not do it, and it does not count.' });
  else await notifyOf(tx, { ...assignment, dueAt }, 'No longer excused', to);
  tell(tx, { courseId: assignment.courseId, only: 'faculty' });
  return {};
}

export const studentExceptions: Handlers<
  Pick<typeof assignmentsApi, 'extend' | 'removeExtension' | 'excuse' | 'removeExcusal'>
> = {
  async extend(tx, edit) {
    await lockRow(tx.db, 'assignments', edit.id);
    const [assignment, student] = await studentOn(tx, edit.id, edit.studentId);
    const { id, studentId, dueAt } = mergeEdit(tx, assignmentsApi.extend, edit, student);
    if (dueAt <= (student.extended ? assignment.dueAt : student.dueAt))
      throw invalid({ dueAt: "Choose a time after the assignment's own due time." });
    await saveExtension(tx.db, { assignmentId: id, studentId, dueAt });
    await recordDeadline(tx, assignment, student);
    return {};
  },

  async removeExtension(tx, { id, studentId }) {
    const [assignment, student] = await studentOn(tx, id, studentId);
    await deleteExtension(tx.db, id, studentId);
    await recordDeadline(tx, assignment, student);
    return {};
  },

  excuse: (tx, { id, studentId, reason }) => changeExcusal(tx, id, studentId, { reason: reason || null }),

  removeExcusal: (tx, { id, studentId }) => changeExcusal(tx, id, studentId),
};
