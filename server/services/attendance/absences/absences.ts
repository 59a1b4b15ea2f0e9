import type { AbsenceRequest, AbsenceStatus } from '#models/attendance/absence';
import type { absencesApi } from '#models/attendance/absences.api';
import type { DateSpan } from '#models/base/days';
import { conflict, found, invalid } from '#models/base/refusal';
import {
  findAbsence,
  findOverlappingRequest,
  insertAbsences,
  listAbsences,
  moveAbsence,
  studentsAmong,
} from '../../../data/attendance/absences';
import { recipientIds } from '../../../data/messages/recipients';
import { headIdsOver } from '../../../data/people/duties';
import { lockRow } from '../../../data/query/locks';
import { audit, type AuditEntry } from '../../engine/audit';
import type { Context, Tx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { notify } from '../../engine/notify';
import { ownUpload } from '../../files/files';
import {
  carryOut,
  describeDates,
  lockCoursesOfStudents,
  outlookFor,
  previewOf,
  takeBack,
  type Student,
} from './consequences';

async function oneAbsence(context: Context, id: string): Promise<AbsenceRequest> {
  return found(await findAbsence(context, id), 'request');
}

/** The reason may be medical, so it stays out of the log. */
function entryFor(
  action: string,
  verb: string,
  absence: Student & DateSpan & { id: string },
  details?: object,
): AuditEntry {
  const summary = `${verb} the absence of ${absence.name}, ${describeDates(absence)}`;
  return { action: `absence.${action}`, recordId: absence.id, personId: absence.studentId, summary, details };
}

async function tellDeciders(tx: Tx, absence: AbsenceRequest, title: string): Promise<void> {
  const userIds = [
    ...(await recipientIds(tx.db, { duty: 'records' }, tx.today)),
    ...(await headIdsOver(tx.db, absence.studentId)),
  ];
  await notify(tx, { to: { userIds }, topic: 'classes', title, body: `${describeDates(absence)}.`, link: '/absences' });
}

async function settle(
  tx: Tx,
  { id }: AbsenceRequest,
  was: AbsenceStatus,
  status: AbsenceStatus,
  note?: string,
): Promise<void> {
  const decidedBy = note === undefined ? undefined : tx.user.id;
  if (await moveAbsence(tx.db, id, was, { status, note, decidedBy })) return;
  throw conflict(`not_${was}`, `This request is ${(await oneAbsence(tx, id)).status}, not ${was}.`);
}

function tellStudent(tx: Tx, { studentId }: AbsenceRequest, title: string, body: string): Promise<void> {
  return notify(tx, { to: { userIds: [studentId] }, topic: 'classes', title, body, link: '/absences' });
}

export const absencesHandlers: Handlers<typeof absencesApi> = {
  list: (context, filter) => listAbsences(context, filter),

  async preview(context, { id }) {
    const absence = await oneAbsence(context, id);
    return previewOf(context, absence.status === 'pending' ? await outlookFor(context, [absence], absence) : []);
  },

  async create(tx, details) {
    const studentId = tx.user.id;
    await lockRow(tx.db, 'users', studentId);
    if (details.fileId) await ownUpload(tx, details.fileId);
    const other = await findOverlappingRequest(tx.db, studentId, details);
    if (other) throw invalid({ from: `These dates overlap your absence of ${describeDates(other)}.` }, 'overlap');
    const row = { ...details, studentId, byOffice: false, status: 'pending' as const, note: '', createdAt: tx.now };
    const [{ id = '' } = {}] = await insertAbsences(tx.db, [row]);
    const absence = await oneAbsence(tx, id);
    await audit(tx, entryFor('request', 'Asked to excuse', absence));
    await tellDeciders(tx, absence, `${absence.name} asks for an absence to be excused`);
    return absence;
  },

  async cancel(tx, { id }) {
    const absence = await oneAbsence(tx, id);
    await settle(tx, absence, 'pending', 'cancelled');
    await audit(tx, entryFor('cancel', 'Cancelled the request about', absence));
    await tellDeciders(tx, absence, `${absence.name} has cancelled their absence request`);
    return { ...absence, status: 'cancelled' };
  },

  async decide(tx, { id, status, note }) {
    const absence = await oneAbsence(tx, id);
    await lockCoursesOfStudents(tx, [absence.studentId]);
    await settle(tx, absence, 'pending', status, note);
    if (status === 'approved') {
      const granted = (await outlookFor(tx, [absence], absence)).map((outlook) => ({ ...outlook, id }));
      await carryOut(tx, absence, granted);
      await audit(tx, entryFor('approve', 'Excused', absence));
    } else {
      await tellStudent(tx, absence, `You are not excused for ${describeDates(absence)}`, note);
      await audit(tx, entryFor('reject', 'Did not excuse', absence));
    }
    return oneAbsence(tx, id);
  },

  async withdraw(tx, { id, reason }) {
    const absence = await oneAbsence(tx, id);
    await lockCoursesOfStudents(tx, [absence.studentId]);
    await settle(tx, absence, 'approved', 'withdrawn', reason);
    await takeBack(tx, absence);
    await tellStudent(tx, absence, `You are no longer excused for ${describeDates(absence)}`, reason);
    await audit(tx, entryFor('withdraw', 'Withdrew the approval of', absence));
    return oneAbsence(tx, id);
  },

  async grant(tx, { studentIds, apply, ...details }) {
    const students = await studentsAmong(tx.db, studentIds);
    if (students.length < studentIds.length) throw invalid({ studentIds: 'Choose students from the list.' });
    if (details.fileId) await ownUpload(tx, details.fileId);
    if (apply) await lockCoursesOfStudents(tx, studentIds);
    const outlooks = await outlookFor(tx, students, details);
    if (apply) {
      const decided = {
        byOffice: true,
        status: 'approved' as const,
        note: '',
        decidedBy: tx.user.id,
        createdAt: tx.now,
      };
      const stored = await insertAbsences(
        tx.db,
        studentIds.map((studentId) => ({ ...details, ...decided, studentId })),
      );
      const ids = new Map(stored.map(({ id, studentId }) => [studentId, id]));
      const granted = outlooks.map((outlook) => ({ ...outlook, id: ids.get(outlook.studentId) ?? '' }));
      await carryOut(tx, details, granted);
      await audit(
        tx,
        granted.map((each) => entryFor('approve', 'Excused', { ...details, ...each })),
      );
    }
    return previewOf(tx, outlooks);
  },
};
