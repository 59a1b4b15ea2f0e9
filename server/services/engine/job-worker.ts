import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { deleteJob, insertJobs, type JobRow, leaseJob, pullBackJobs, updateLeasedJob } from '../../data/engine/jobs';
import { CLOCK_SLACK_SECONDS, DAY } from '../../config/lifetimes';
import { systemContext } from './context';
import type { Job } from './jobs';
import type { Runtime } from './runtime';
import { addSeconds } from './time';

const LEASE_SECONDS = 20;
const POLL_MS = 1000;
/** Each kind has lanes of its own, so that a hanging mail server holds up nothing else. */
const LANES_PER_KIND = 2;
const DEFAULT_TRIES = 8;
const LONGEST_RETRY_SECONDS = DAY;

const defaultRetry = (attempt: number): number | undefined =>
  attempt < DEFAULT_TRIES ? 5 * 3 ** (attempt - 1) * (1 + Math.random()) : undefined;

export class JobWorker {
  private readonly stopping = new AbortController();
  private readonly running = new Map<Promise<void>, string>();
  private filling: Promise<unknown> = Promise.resolve();
  private poll: NodeJS.Timeout | undefined;
  private wakeQueued = false;
  private lastSeen = '';

  constructor(
    private readonly runtime: Runtime,
    private readonly jobs: readonly Job<never>[],
  ) {}

  async start(): Promise<void> {
    await this.scheduleRecurring();
    this.runtime.wake.on('job', this.wake);
    this.poll = setInterval(this.wake, POLL_MS);
    this.wake();
  }

  /** Runs what is due until nothing is, for callers that do not start the worker. */
  async drain(): Promise<void> {
    await this.scheduleRecurring();
    // Jobs may all end while the lanes are still being filled, so an empty lane does not mean an empty queue.
    while ((await this.fillLanes()) > 0 || this.running.size > 0) await Promise.all(this.running.keys());
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    clearInterval(this.poll);
    await this.filling;
    await Promise.all(this.running.keys());
  }

  private readonly wake = (): void => {
    if (this.wakeQueued) return;
    this.wakeQueued = true;
    this.filling = this.filling
      .then(() => yieldToRequests())
      .then(() => {
        this.wakeQueued = false;
        return this.fillLanes();
      })
      .catch((err: unknown) => this.runtime.log.warn({ err }, 'The job queue could not be read'));
  };

  private async scheduleRecurring(): Promise<void> {
    const now = this.runtime.clock();
    const rows = this.jobs
      .filter((job) => job.everySeconds)
      .map(({ kind }) => ({ kind, payload: 'null', onceKey: kind, runAt: now, attempts: 0, createdAt: now }));
    await insertJobs(this.runtime.database, rows);
    await this.undoWrongClock(now);
  }

  /** A clock that was once set ahead would otherwise hold off reminders, mail and daily copies until that date. */
  private async undoWrongClock(now: string): Promise<void> {
    await pullBackJobs(this.runtime.database, now, {
      queuedAfter: addSeconds(now, CLOCK_SLACK_SECONDS),
      retriedAfter: addSeconds(now, LONGEST_RETRY_SECONDS),
    });
  }

  private canStart(job: Job<never>, hasLeapt: boolean): boolean {
    const running = [...this.running.values()].filter((kind) => kind === job.kind).length;
    if (running >= (job.lanes ?? LANES_PER_KIND) || (hasLeapt && job.everySeconds)) return false;
    return job.isReady?.(this.runtime) ?? true;
  }

  /** Gives how many jobs it started. */
  private async fillLanes(): Promise<number> {
    let started = 0;
    while (!this.stopping.signal.aborted) {
      const now = this.runtime.clock();
      if (addSeconds(now, CLOCK_SLACK_SECONDS) < this.lastSeen) await this.undoWrongClock(now);
      this.lastSeen = now;
      const hasLeapt = this.runtime.clockHasLeapt();
      const free = this.jobs.filter((job) => this.canStart(job, hasLeapt));
      const kinds = free.map((job) => job.kind);
      const row = await leaseJob(this.runtime.database, kinds, now, addSeconds(now, LEASE_SECONDS));
      const job = free.find(({ kind }) => kind === row?.kind);
      if (!row || !job) break;
      const run: Promise<void> = this.run(job, row)
        .catch((err: unknown) => this.runtime.log.warn({ err, job: row.kind }, 'The outcome of a job was not recorded'))
        .finally(() => {
          this.running.delete(run);
          if (this.poll) this.wake();
        });
      this.running.set(run, row.kind);
      started++;
    }
    return started;
  }

  private async run(job: Job<never>, row: JobRow): Promise<void> {
    const { database, clock, log } = this.runtime;
    const after = (seconds: number): string => addSeconds(clock(), seconds);
    let renewal: Promise<unknown> = Promise.resolve();
    const heartbeat = setInterval(
      () => {
        // A missed renewal at worst lets the job run twice, which every job allows.
        renewal = updateLeasedJob(database, row, { runAt: after(LEASE_SECONDS) }).catch(() => undefined);
      },
      (LEASE_SECONDS * 1000) / 4,
    );

    let failure: { error: unknown } | undefined;
    try {
      const system = await systemContext(this.runtime);
      const settledNow = row.createdAt < system.now ? row.createdAt : system.now;
      const context = { ...system, settledNow, attempt: row.attempts, stopping: this.stopping.signal };
      await job.run(context, JSON.parse(row.payload) as never);
    } catch (error) {
      failure = { error };
    }
    clearInterval(heartbeat);
    await renewal;

    if (!failure) {
      if (!job.everySeconds) return deleteJob(database, row.id);
      return updateLeasedJob(database, row, {
        runAt: after(job.everySeconds),
        createdAt: clock(),
        attempts: 0,
        lastError: null,
      });
    }
    if (this.stopping.signal.aborted)
      return updateLeasedJob(database, row, { runAt: clock(), attempts: row.attempts - 1 });

    const { error } = failure;
    log.warn({ err: error, job: row.kind, attempt: row.attempts }, 'A job failed');
    const retry = job.retryAfter ? job.retryAfter(row.attempts, error) : defaultRetry(row.attempts);
    const delay = job.everySeconds ? Math.min(retry ?? Infinity, job.everySeconds) : retry;
    const lastError = (error instanceof Error ? error.message : String(error)).replaceAll('\0', '').slice(0, 500);
    return updateLeasedJob(
      database,
      row,
      delay === undefined ? { runAt: null, onceKey: null, lastError } : { runAt: after(delay), lastError },
    );
  }
}
