import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Worker } from 'node:worker_threads';
import { DummyDriver, Kysely, type CompiledQuery, type DatabaseConnection, type QueryResult } from 'kysely';
import pLimit from 'p-limit';
import type { Db } from '../database';
import { sqliteDialect } from './sqlite-dialect';

export type Question = Pick<CompiledQuery, 'sql' | 'parameters'>;
/** Rows travel as JSON, which is quicker to read than a structured clone. */
export type Answer = { json: string } | { failure: { message: string; code: string | undefined } };

/** The thread holds tens of megabytes, so it is let go between reports. */
const IDLE_MS = 20_000;

/** While requests keep the serving thread this busy, a report rests after each query, since its rows are handled there too. */
const GIVE_WAY = { utilization: 0.9, forMs: 2, ms: 30 };

class WorkerDriver extends DummyDriver {
  private readonly oneAtATime = pLimit(1);
  private worker: Worker | undefined;
  private idle: NodeJS.Timeout | undefined;

  constructor(private readonly startWorker: () => Worker) {
    super();
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return {
      executeQuery: (query) => this.oneAtATime(() => this.ask(query)),
      streamQuery: () => {
        throw new Error('Read long results a page at a time.');
      },
    };
  }

  override async destroy(): Promise<void> {
    const { worker } = this;
    clearTimeout(this.idle);
    this.worker = undefined;
    await worker?.terminate();
  }

  private async ask<Row>({ sql, parameters }: Question): Promise<QueryResult<Row>> {
    clearTimeout(this.idle);
    const worker = (this.worker ??= this.startWorker());
    const asked = performance.eventLoopUtilization();
    worker.postMessage({ sql, parameters });
    const [answer] = (await once(worker, 'message').catch(async (error: unknown) => {
      await this.destroy();
      throw error;
    })) as [Answer];
    const { utilization, active } = performance.eventLoopUtilization(asked);
    if (utilization > GIVE_WAY.utilization && active > GIVE_WAY.forMs) await sleep(GIVE_WAY.ms);
    this.idle = setTimeout(() => void this.destroy(), IDLE_MS).unref();
    if ('failure' in answer) throw Object.assign(new Error(), answer.failure);
    return { rows: JSON.parse(answer.json) as Row[] };
  }
}

/** A read-only connection to the embedded database in a thread of its own, where a long query holds up no request. */
export function openReportConnection(file: string, startWorker: () => Worker): Db {
  return new Kysely({ dialect: { ...sqliteDialect(file, true), createDriver: () => new WorkerDriver(startWorker) } });
}
