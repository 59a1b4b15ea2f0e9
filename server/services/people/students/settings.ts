import { counted } from '#models/base/plural';
import { conflict, found, invalid } from '#models/base/refusal';
import { fold } from '#models/base/search';
import { MOST_FIELDS, readFieldValue, type StudentField } from '#models/people/student-fields';
import type { studentSettingsApi } from '#models/people/students.api';
import { valuesAimedAt } from '../../../data/fees/standing-items';
import { deleteField, holdersOf, listFields, saveField, storedValues } from '../../../data/people/student-fields';
import { findNumbering, saveNumbering, saveRecords, unnumberedStudents } from '../../../data/people/students';
import { updateUser } from '../../../data/people/users';
import { inChunks } from '../../../data/query/bulk';
import { lockName } from '../../../data/query/locks';
import { wholeList } from '../../../data/query/paging';
import { audit } from '../../engine/audit';
import type { Tx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { comingNumbers, takeNumbers } from './numbers';

/** Whatever writes a value holds this lock, so that no value outlives its field or its choice. */
export async function lockedFields({ db }: Tx): Promise<StudentField[]> {
  await lockName(db, 'student fields');
  return listFields(db);
}

async function store(
  tx: Tx,
  others: StudentField[],
  given: Omit<StudentField, 'id'> & { id?: string },
): Promise<StudentField> {
  const twin = others.find(({ id, name }) => id !== given.id && fold(name) === fold(given.name));
  if (twin) throw invalid({ name: `There is already a field named ${twin.name}.` }, 'duplicate');
  const distinct = new Map(given.choices.map((choice) => [fold(choice), choice]));
  const field = { ...given, choices: given.kind === 'choice' ? [...distinct.values()] : [] };
  if (field.kind === 'choice' && field.choices.length === 0) throw invalid({ choices: 'Give at least one choice.' });
  const id = await saveField(tx.db, field);
  const summary = given.id ? `Edited the student field ${field.name}` : `Added the student field ${field.name}`;
  await audit(tx, { action: 'student.field', recordId: id, summary });
  return { ...field, id };
}

export const studentSettingsHandlers: Handlers<typeof studentSettingsApi> = {
  fields: async ({ db }) => wholeList(await listFields(db)),

  async addField(tx, field) {
    const fields = await lockedFields(tx);
    if (fields.length >= MOST_FIELDS)
      throw invalid({ name: `There can be at most ${MOST_FIELDS} fields. Delete one first.` });
    return store(tx, fields, field);
  },

  async editField(tx, changes) {
    const fields = await lockedFields(tx);
    const field = await store(tx, fields, {
      ...found(
        fields.find(({ id }) => id === changes.id),
        'field',
      ),
      ...changes,
    });
    if (field.kind !== 'choice') return field;
    const billed = (await valuesAimedAt(tx.db, field.id)).find((value) => 'problem' in readFieldValue(field, value));
    if (billed)
      throw invalid({ choices: `A charge or a concession goes by ${billed}. Ask the fees office to change it first.` });
    const rows = (await holdersOf(tx.db, field.id)).map(({ studentId, values }) => {
      const read = readFieldValue(field, values[field.id] ?? '');
      if ('problem' in read)
        throw invalid({ choices: `Some students have ${values[field.id]}. Change their records first.` });
      return { studentId, ...storedValues({ ...values, [field.id]: read.value }) };
    });
    await saveRecords(tx.db, rows);
    return field;
  },

  async removeField(tx, { id }) {
    const { name } = found(
      (await lockedFields(tx)).find((field) => field.id === id),
      'field',
    );
    if ((await valuesAimedAt(tx.db, id)).length > 0)
      throw conflict('in_use', `A charge or a concession goes by ${name}. Ask the fees office to end it first.`);
    const holders = await holdersOf(tx.db, id);
    await saveRecords(
      tx.db,
      holders.map(({ studentId, values }) => ({ studentId, ...storedValues({ ...values, [id]: '' }) })),
    );
    await deleteField(tx.db, id);
    await audit(tx, {
      action: 'student.field',
      recordId: id,
      summary: `Deleted the student field ${name}, with ${counted(holders.length, 'value')}`,
    });
    return {};
  },

  async numbering(context) {
    const [next = null] = await comingNumbers(context, 1);
    return {
      numbering: (await findNumbering(context.db)) ?? null,
      next,
      unnumbered: (await unnumberedStudents(context.db)).length,
    };
  },

  async setNumbering(tx, { numbering }) {
    await lockName(tx.db, 'student numbers');
    await saveNumbering(tx.db, numbering && { ...numbering, last: (await findNumbering(tx.db))?.last ?? null });
    const students = numbering ? await unnumberedStudents(tx.db) : [];
    const numbers = await takeNumbers(tx, students.length);
    await inChunks([...students.entries()], async (chunk) => {
      for (const [index, student] of chunk) await updateUser(tx.db, student, { studentNo: numbers[index] });
    });
    const summary = numbering
      ? `Set how student numbers are generated, and numbered ${counted(students.length, 'student')}`
      : 'Stopped generating student numbers';
    await audit(tx, { action: 'student.numbering', summary, details: numbering ?? undefined });
    return { numbered: students.length };
  },
};
