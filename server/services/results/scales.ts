import type { Reply } from '#models/base/contract';
import { invalid } from '#models/base/refusal';
import { highestPointOf, scaleProblem } from '#models/results/scale';
import type { scalesApi } from '#models/results/scales.api';
import { findTerm } from '../../data/courses/terms';
import { wholeList } from '../../data/query/paging';
import { lastTermWithResults, listScales, setScale } from '../../data/results/scales';
import type { Db } from '../../storage/database';
import { audit } from '../engine/audit';
import type { Handlers } from '../engine/handlers';
import { tell } from '../engine/transaction';
import { lockResults } from './course/changes';

async function scalesOf(db: Db): Promise<Reply<typeof scalesApi.list>> {
  return { ...wholeList(await listScales(db)), lastTermWithResults: (await lastTermWithResults(db)) ?? null };
}

export const scalesHandlers: Handlers<typeof scalesApi> = {
  list: ({ db }) => scalesOf(db),

  async set(tx, { termId, bands }) {
    await lockResults(tx);
    const problem = scaleProblem(bands);
    if (problem) throw invalid({ bands: problem });
    const term = termId ? await findTerm(tx.db, termId) : undefined;
    if (termId && !term) throw invalid({ termId: 'Choose a term from the list.' });
    const { items, lastTermWithResults: last } = await scalesOf(tx.db);
    if (last && (!term || term.start <= last.start))
      throw invalid({ termId: `${last.name} has published results. Start the new scale with a later term.` });
    const highest = highestPointOf(items[0]?.bands ?? []);
    // Points of two ranges would meet in one cumulative GPA.
    if (term && highestPointOf(bands) !== highest)
      throw invalid({
        bands: last
          ? `Results are published out of ${highest}, so the best grade must keep ${highest} points.`
          : `Earlier terms are out of ${highest}. Give the best grade ${highest} points, or set this scale for every term.`,
      });
    await setScale(tx.db, term, bands);
    const summary = term ? `Set the grade scale from ${term.name} on` : 'Set the grade scale for every term';
    await audit(tx, { action: 'grade-scale.set', summary, details: { bands } });
    tell(tx, { roles: ['faculty', 'student'] });
    return scalesOf(tx.db);
  },
};
