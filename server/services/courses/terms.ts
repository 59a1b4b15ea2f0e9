import { found, invalid } from '#models/base/refusal';
import { ROLES } from '#models/access/roles';
import { termsApi } from '#models/courses/terms.api';
import { lockRow } from '../../data/query/locks';
import { liveCourseIds } from '../../data/exams/papers';
import { deleteTerm, findTerm, findTermNamed, insertTerm, listTerms, updateTerm } from '../../data/courses/terms';
import { audit } from '../engine/audit';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { tell } from '../engine/transaction';
import { followTerm } from '../timetable/weekly-classes';
import { mergeEdit } from '../engine/merge-edit';

async function checkNameIsFree({ db }: Tx, name: string, ownId?: string): Promise<void> {
  const other = await findTermNamed(db, name);
  if (other && other.id !== ownId) throw invalid({ name: `There is already a term named ${other.name}.` }, 'duplicate');
}

export const termsHandlers: Handlers<typeof termsApi> = {
  list: ({ db }, paging) => listTerms(db, paging),

  async create(tx, term) {
    await checkNameIsFree(tx, term.name);
    const added = await insertTerm(tx.db, term);
    await audit(tx, {
      action: 'term.create',
      recordId: added.id,
      summary: `Added the term ${term.name}`,
      details: term,
    });
    return added;
  },

  async update(tx, edit) {
    await lockRow(tx.db, 'terms', edit.id);
    const before = found(await findTerm(tx.db, edit.id), 'term');
    const term = mergeEdit(tx, termsApi.update, edit, before);
    await checkNameIsFree(tx, term.name, term.id);
    await updateTerm(tx.db, term);
    await followTerm(tx, await liveCourseIds(tx.db, term.id), before, term);
    const summary = `Edited the term ${term.name}`;
    await audit(tx, { action: 'term.update', recordId: term.id, summary, details: { from: before, to: term } });
    tell(tx, { roles: ROLES });
    return term;
  },

  async remove(tx, { id }) {
    const { name, start, end } = found(await findTerm(tx.db, id), 'term');
    await deleteTerm(tx.db, id);
    await audit(tx, {
      action: 'term.delete',
      recordId: id,
      summary: `Deleted the term ${name}`,
      details: { start, end },
    });
    return {};
  },
};
