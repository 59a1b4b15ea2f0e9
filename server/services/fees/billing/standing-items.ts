import { found, invalid } from '#models/base/refusal';
import { fold } from '#models/base/search';
import type { Parsed } from '#models/base/contract';
import type { standingApi } from '#models/fees/setup.api';
import { standingErrors, standingKey } from '#models/fees/standing';
import { readFieldValue } from '#models/people/student-fields';
import { findPayer } from '../../../data/fees/accounts';
import { listHeads } from '../../../data/fees/fee-heads';
import {
  allItems,
  deleteItems,
  findItem,
  insertItem,
  itemsAimedLike,
  listItems,
  type NewItem,
  updateItem,
} from '../../../data/fees/standing-items';
import { listFields } from '../../../data/people/student-fields';
import { lockName } from '../../../data/query/locks';
import { audit, changedFields } from '../../engine/audit';
import type { Tx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { importStanding, STANDING_LOCK } from './standing-import';

type Given = Parsed<typeof standingApi.create>;

async function aimOf(
  { db }: Tx,
  { studentId, fieldId, fieldValue }: Given,
): Promise<Pick<NewItem, 'studentId' | 'fieldId' | 'fieldValue'>> {
  if (!fieldId) {
    if (!studentId || !(await findPayer(db, studentId))) throw invalid({ studentId: 'Choose a student.' });
    return { studentId, fieldId: null, fieldValue: null };
  }
  const field = (await listFields(db)).find(({ id }) => id === fieldId);
  if (!field || studentId) throw invalid({ fieldId: 'Choose either one student or one of the college’s fields.' });
  const read = readFieldValue(field, fieldValue ?? '');
  if ('problem' in read) throw invalid({ fieldValue: read.problem });
  return { studentId: null, fieldId, fieldValue: read.value };
}

async function checked(tx: Tx, given: Given, id?: string): Promise<NewItem> {
  await lockName(tx.db, STANDING_LOCK);
  const errors = standingErrors(given);
  if (errors) throw invalid(errors);
  const heads = (await listHeads(tx.db)).map((head) => head.id);
  if (given.headIds.some((headId) => !heads.includes(headId)))
    throw invalid({ headIds: 'Choose fee heads from the list.' });
  const item = { ...given, ...(await aimOf(tx, given)) };
  const isTwin = (other: NewItem & { id: string }): boolean =>
    other.id !== id && standingKey(other) === standingKey(item) && fold(other.fieldValue) === fold(item.fieldValue);
  if ((await itemsAimedLike(tx.db, item)).some(isTwin))
    throw invalid({ label: 'They already have one of that name.' }, 'duplicate');
  return item;
}

export const standingHandlers: Handlers<typeof standingApi> = {
  list: ({ db }, filters) => listItems(db, filters),

  async create(tx, given) {
    const item = await insertItem(tx.db, await checked(tx, given));
    const about = { recordId: item.id, personId: item.studentId ?? undefined };
    await audit(tx, {
      ...about,
      action: 'fees.standing',
      summary: `Added the standing item ${item.label}`,
      details: given,
    });
    return item;
  },

  async update(tx, { id, ...given }) {
    const before = found(await findItem(tx.db, id), 'standing item');
    const item = { ...(await checked(tx, given, id)), id };
    await updateItem(tx.db, item);
    const about = { recordId: id, personId: item.studentId ?? undefined, details: changedFields(before, item) };
    await audit(tx, { ...about, action: 'fees.standing', summary: `Changed the standing item ${item.label}` });
    return item;
  },

  async remove(tx, { ids }) {
    const wanted = new Set(ids);
    const items = (await allItems(tx.db)).filter(({ id }) => wanted.has(id));
    await deleteItems(tx.db, ids);
    await audit(
      tx,
      items.map((item) => ({
        action: 'fees.standing',
        recordId: item.id,
        personId: item.studentId ?? undefined,
        summary: `Ended the standing item ${item.label}`,
        details: item,
      })),
    );
    return { removed: items.length };
  },

  import: importStanding,
};
