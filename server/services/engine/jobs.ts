import { insertJobs } from '../../data/engine/jobs';
import type { SystemContext, SystemTx } from './context';
import type { Runtime } from './runtime';
import { addSeconds } from './time';

export interface JobContext extends SystemContext {
  /** Counted from 1. */
  attempt: number;
  /**
   * What to judge age by before deleting anything: now, but no later than when the job was queued or last ran. So a
   * clock that is set ahead purges nothing unless it stays so from one run to the next.
   */
  settledNow: string;
  /** Aborted when the server is shutting down. A job that then throws is run again later. */
  stopping: AbortSignal;
}

/** Background work. It runs outside any transaction and at least once, so repeating it must be harmless. */
export interface Job<Payload = void> {
  /** Stored with queued jobs, so it never changes. */
  kind: string;
  run(context: JobContext, payload: Payload): Promise<void>;
  /** Makes it recur, with no payload: when the server first starts, and then this long after each run. */
  everySeconds?: number;
  /** How many may run at once in each process; two unless given. */
  lanes?: number;
  /** While this is false, such jobs wait and lose no try. */
  isReady?(runtime: Runtime): boolean;
  /** Seconds until the next try, or undefined to give up. By default eight tries over about four hours. */
  retryAfter?(attempt: number, error: unknown): number | undefined;
}

/** Queues one job for each payload, to run once the transaction commits. */
export async function enqueue<Payload>(
  tx: SystemTx,
  job: Pick<Job<Payload>, 'kind'> & Partial<Pick<Job<Payload>, 'run'>>,
  payloads: NoInfer<Payload>[],
  { delaySeconds = 0, onceKey }: { delaySeconds?: number; onceKey?: (payload: Payload) => string } = {},
): Promise<void> {
  const runAt = addSeconds(tx.now, delaySeconds);
  const rows = payloads.map((payload) => ({
    kind: job.kind,
    payload: JSON.stringify(payload ?? null),
    onceKey: onceKey ? `${job.kind}:${onceKey(payload)}` : null,
    runAt,
    attempts: 0,
    createdAt: tx.now,
  }));
  await insertJobs(tx.db, rows);
  tx.afterCommit(() => tx.runtime.wake.emit('job'));
}
