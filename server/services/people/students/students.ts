import { found, invalid } from '#models/base/refusal';
import { DETAIL_LABELS, type Student, type StudentDetails } from '#models/people/student';
import { readFieldValue, type FieldValues, type StudentField } from '#models/people/student-fields';
import { studentsApi, type StudentRecord } from '#models/people/students.api';
import { statusesOf } from '../../../data/people/statuses';
import { listFields, storedValues } from '../../../data/people/student-fields';
import { findStudent, listStudents, saveRecords } from '../../../data/people/students';
import { lockRow } from '../../../data/query/locks';
import { audit, changedFields } from '../../engine/audit';
import type { Context, Tx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { mergeEdit } from '../../engine/merge-edit';
import { tell } from '../../engine/transaction';
import { importPhotos, setPhoto } from './photos';
import { lockedFields } from './settings';
import { previewStatus, setStatus } from './status';

async function readRecord(context: Context, id: string): Promise<StudentRecord> {
  const student = found(await findStudent(context, id), 'student');
  const statuses = await statusesOf(context.db, id);
  // A reason is the office's own note.
  return {
    ...student,
    statuses: context.reach === 'own' ? statuses.map((spell) => ({ ...spell, reason: null })) : statuses,
  };
}

function checkedValues(fields: StudentField[], given: FieldValues): FieldValues {
  const values = Object.entries(given).map(([id, text]): [string, string] => {
    const field = fields.find((each) => each.id === id);
    const read = !field
      ? { problem: 'That field no longer exists.' }
      : text === ''
        ? { value: '' }
        : readFieldValue(field, text);
    if ('problem' in read) throw invalid({ [`fields.${id}`]: read.problem });
    return [id, read.value];
  });
  return Object.fromEntries(values);
}

/** The log can never be erased, so it names what changed and not the values. */
async function saveDetails(
  tx: Tx,
  before: Student,
  details: Partial<StudentDetails>,
  given: FieldValues = {},
): Promise<void> {
  const { id, name } = before;
  if (details.birthDate && details.birthDate > tx.today)
    throw invalid({ birthDate: 'A birth date cannot be in the future.' });
  const fields = Object.keys(given).length > 0 ? await lockedFields(tx) : [];
  const values = { ...before.fields, ...checkedValues(fields, given) };
  const changed = [
    ...Object.keys(changedFields(before, details)).map((detail) => DETAIL_LABELS[detail as keyof StudentDetails]),
    ...fields
      .filter((field) => (values[field.id] ?? '') !== (before.fields[field.id] ?? ''))
      .map((field) => field.name),
  ];
  if (changed.length === 0) return;
  await saveRecords(tx.db, [{ studentId: id, ...details, ...storedValues(values) }]);
  await audit(tx, {
    action: 'student.update',
    recordId: id,
    personId: id,
    summary: `Edited the record of ${name}`,
    details: { changed },
  });
  tell(tx, { userIds: [id] });
}

async function lockStudent(tx: Tx, id: string): Promise<Student> {
  await lockRow(tx.db, 'users', id);
  return found(await findStudent(tx, id), 'student');
}

export const studentsHandlers: Handlers<typeof studentsApi> = {
  list: async (context, filter) => ({ ...(await listStudents(context, filter)), fields: await listFields(context.db) }),

  read: (context, { id }) => readRecord(context, id),

  async update(tx, edit) {
    const before = await lockStudent(tx, edit.id);
    const { id, fields, ...details } = mergeEdit(tx, studentsApi.update, edit, before);
    await saveDetails(tx, before, details, fields);
    return readRecord(tx, id);
  },

  async updateContact(tx, edit) {
    const before = await lockStudent(tx, tx.user.id);
    const contact = mergeEdit(tx, studentsApi.updateContact, edit, before);
    await saveDetails(tx, before, contact);
    return contact;
  },

  setPhoto,
  importPhotos: { staged: importPhotos },
  previewStatus: { staged: previewStatus },
  setStatus,
};
