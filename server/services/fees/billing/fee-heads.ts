import { conflict, found, invalid } from '#models/base/refusal';
import { fold } from '#models/base/search';
import { type FeeHead, type FeeLine, isBuiltIn } from '#models/fees/heads';
import type { feeHeadsApi } from '#models/fees/setup.api';
import { lockAllAccounts } from '../../../data/fees/accounts';
import { deleteHead, isHeadInUse, listHeads, saveHead } from '../../../data/fees/fee-heads';
import { wholeList } from '../../../data/query/paging';
import type { Db } from '../../../storage/database';
import { audit } from '../../engine/audit';
import type { Tx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';

const MOST_HEADS = 60;

export async function checkHeads(db: Db, lines: readonly FeeLine[]): Promise<void> {
  if (!lines.some(({ headId }) => headId)) return;
  const known = (await listHeads(db)).map(({ id }) => id);
  const stray = lines.findIndex(({ headId }) => headId && !known.includes(headId));
  if (stray >= 0) throw invalid({ [`items.${stray}.headId`]: 'Choose a fee head from the list.' });
}

async function save(tx: Tx, head: Omit<FeeHead, 'id'> & { id?: string }): Promise<FeeHead> {
  const heads = await listHeads(tx.db);
  const from = head.id
    ? found(
        heads.find(({ id }) => id === head.id),
        'fee head',
      )
    : undefined;
  if (heads.some(({ id, name }) => id !== head.id && fold(name) === fold(head.name)))
    throw invalid({ name: 'There is already a fee head of that name.' }, 'duplicate');
  if (!from && heads.length >= MOST_HEADS) throw invalid({ name: `A college has at most ${MOST_HEADS} fee heads.` });
  const to = await saveHead(tx.db, head);
  await audit(tx, {
    action: 'fees.head',
    recordId: to.id,
    summary: `Saved the fee head ${to.name}`,
    details: { from, to },
  });
  return to;
}

export const feeHeadsHandlers: Handlers<typeof feeHeadsApi> = {
  list: async ({ db }) => wholeList(await listHeads(db)),
  create: (tx, { name, code }) => save(tx, { name, code: code ?? null }),
  update: (tx, { id, name, code }) => save(tx, { id, name, code: code ?? null }),

  async remove(tx, { id }) {
    await lockAllAccounts(tx.db);
    const { name } = found(
      (await listHeads(tx.db)).find((head) => head.id === id),
      'fee head',
    );
    if (isBuiltIn(id)) throw conflict('built_in', `${name} is built in. It can be renamed, but not deleted.`);
    if (await isHeadInUse(tx.db, id)) throw conflict('has_history', `${name} is in use, so it cannot be deleted.`);
    await deleteHead(tx.db, id);
    await audit(tx, { action: 'fees.head', recordId: id, summary: `Deleted the fee head ${name}` });
    return {};
  },
};
