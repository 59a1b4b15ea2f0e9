import { availableParallelism } from 'node:os';
import { checkProblem, type Timetable, type TimetableProblem } from '#models/exams/timetabler/problem';
import type { Solution } from '#models/exams/timetabler/solve';
import { startWorker } from '../../../providers/worker-threads';
import type { SearchMessage, SearchOrder } from './messages';

export interface SearchOptions {
  /** The longest that it runs. A small problem finishes sooner. */
  seconds: number;
  /** Two by default, or one on a machine with one core. */
  threads?: number;
  seed?: number;
  /** Stops the search at once, with the best timetable so far. */
  signal?: AbortSignal;
  /** Called twice a second, and as soon as there is a first timetable. */
  onProgress?: (progress: SearchProgress) => void;
}

export interface SearchProgress {
  /** The share of the time that has passed, from 0 to 1. */
  fraction: number;
  best: Timetable | null;
}

/** `stopped` means stopped before there was any timetable; a later stop gives `found`. */
export type SearchResult = Solution | { kind: 'stopped' };

const PROGRESS_EVERY_MS = 500;
/** Left for the last round and the final cooling. */
const SHARE_TO_FINISH = 0.01;

/** Runs the solver in worker threads that trade their best work. The threads have ended by the time it settles. */
export async function runSearch(problem: TimetableProblem, options: SearchOptions): Promise<SearchResult> {
  const { seconds, threads = Math.min(2, availableParallelism()), seed = 1, signal, onProgress } = options;
  checkProblem(problem);
  if (!(seconds > 0 && seconds < Infinity)) throw new RangeError('The search needs a positive number of seconds.');
  if (!Number.isInteger(threads) || threads < 1) throw new RangeError('The search needs at least one thread.');
  if (signal?.aborted) return { kind: 'stopped' };

  const now = (): number => performance.timeOrigin + performance.now();
  const startedAt = now();
  const endsAt = startedAt + seconds * 1000 * (1 - SHARE_TO_FINISH);
  const workers = Array.from({ length: threads }, (_, index) => {
    const workerData: SearchOrder = { problem, seed: seed * threads + index, startedAt, endsAt };
    return startWorker('timetable-search', { workerData });
  });

  let best: Timetable | null = null;
  let ticker: NodeJS.Timeout | undefined;
  const settled = new AbortController();
  try {
    return await new Promise<SearchResult>((resolve, reject) => {
      const solutions: Solution[] = [];
      const finish = (): void =>
        resolve(best ? { kind: 'found', timetable: best } : (solutions[0] ?? { kind: 'stopped' }));
      const report = (): void => {
        try {
          onProgress?.({ fraction: Math.min(1, (now() - startedAt) / (endsAt - startedAt)), best });
        } catch (error) {
          reject(error);
        }
      };
      ticker = setInterval(report, PROGRESS_EVERY_MS);
      signal?.addEventListener('abort', finish, { signal: settled.signal });
      for (const worker of workers) {
        worker.on('error', reject);
        worker.on('message', (message: SearchMessage) => {
          if (settled.signal.aborted) return;
          if (message.kind === 'offer') {
            for (const other of workers) if (other !== worker) other.postMessage(message.replica);
          } else if (message.kind === 'done') {
            if (solutions.push(message.solution) === threads) finish();
          } else if (!best) {
            best = message.timetable;
            report();
          } else if (message.timetable.cost < best.cost) {
            best = message.timetable;
          }
        });
      }
    });
  } finally {
    settled.abort();
    clearInterval(ticker);
    await Promise.all(workers.map((worker) => worker.terminate()));
  }
}
