import { found } from '#models/base/refusal';
import type { Tag } from '#models/base/tags';
import { TIMETABLER } from '../../../config/timetabler';
import { findExam } from '../../../data/exams/exams';
import { findRun, updateRun, type RunChanges, type StoredRun } from '../../../data/exams/timetabler-runs';
import type { Job, JobContext } from '../../engine/jobs';
import { tell, transact } from '../../engine/transaction';
import { describeObstacles } from './blockage';
import { runSearch, type SearchProgress } from './run-search';
import { crowdingAt, problemOf, readSituation, type Situation } from './situation';

/** False once the run has been stopped or replaced, by this process or another. */
function report(context: JobContext, run: StoredRun, changes: RunChanges): Promise<boolean> {
  const tags: Tag[] = changes.state ? ['timetabler', 'papers'] : ['timetabler'];
  return transact(context, (tx) => {
    tell(tx, 'overseers', tags);
    return updateRun(tx.db, run, changes);
  });
}

function proposal(situation: Situation, slots: number[]): RunChanges {
  const { papers } = situation;
  return {
    placements: Object.fromEntries(papers.map(({ id }, place) => [id, slots[place] as number])),
    crowding: crowdingAt(
      situation,
      slots.map((slot) => situation.slots[slot]?.start),
    ),
  };
}

async function search(context: JobContext, run: StoredRun): Promise<RunChanges> {
  const situation = await readSituation(context, found(await findExam(context.db, run.examId), 'exam'), run.plan);
  const halted = new AbortController();
  let reported: SearchProgress['best'] = null;
  let reporting: Promise<void> | undefined;
  const save = async ({ fraction, best }: SearchProgress): Promise<void> => {
    const better = best && best !== reported ? proposal(situation, best.slots) : {};
    if (!(await report(context, run, { progress: fraction, ...better }))) halted.abort();
    reported = best;
  };

  const result = await runSearch(await problemOf(context, run.examId, situation, run.plan), {
    seconds: run.plan.seconds,
    threads: TIMETABLER.threads,
    seed: Number(run.id),
    signal: AbortSignal.any([halted.signal, context.stopping]),
    onProgress(progress) {
      reporting ??= save(progress)
        .catch((err: unknown) => context.runtime.log.warn({ err }, "The timetabler's progress was not saved"))
        .finally(() => (reporting = undefined));
    },
  });
  await reporting;
  context.stopping.throwIfAborted();

  if (result.kind === 'stopped') return { state: 'stopped' };
  if (result.kind === 'found') return { state: 'found', ...proposal(situation, result.timetable.slots) };
  const blockage = await describeObstacles(context.db, situation, result.obstacles);
  return { state: 'blocked', blockage, ...proposal(situation, result.obstacles.closest) };
}

/** All that it knows is in the database, so any process can show it, stop it, or start it again after a shutdown. */
export const timetableSearch: Job<{ runId: string }> = {
  kind: 'timetable-search',
  retryAfter: () => undefined,
  async run(context, { runId }) {
    const run = await findRun(context.db, { id: runId });
    if (run?.state !== 'searching') return;
    try {
      await report(context, run, { ...(await search(context, run)), progress: 1 });
    } catch (error) {
      if (!context.stopping.aborted) await report(context, run, { state: 'failed', placements: null });
      throw error;
    }
  },
};
