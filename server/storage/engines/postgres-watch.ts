import pg from 'pg';
import { hangUp } from './postgres-address';

const TICK_MS = 1000;
const SILENT_TICKS = 2;
const PROBE_MS = 4000;

/**
 * Notices a database that has stopped answering without closing its connections. A time limit on queries could not
 * tell that from a long report, so after some silence this asks on a connection of its own.
 */
export class PostgresWatch {
  isFrozen = false;
  private waiting = 0;
  private silentTicks = 0;
  private isProbing = false;
  private readonly timer = setInterval(() => void this.tick(), TICK_MS).unref();

  /** @param dropConnections Fails all that is waiting. */
  constructor(
    private readonly config: pg.ClientConfig,
    private readonly dropConnections: () => void,
  ) {}

  /** Fails at once while the database is known to be frozen. */
  async over<Answer>(ask: () => Promise<Answer>): Promise<Answer> {
    if (this.isFrozen) throw Object.assign(new Error('The database is not answering.'), { code: 'ETIMEDOUT' });
    this.waiting++;
    try {
      const answer = await ask();
      this.silentTicks = 0;
      return answer;
    } finally {
      this.waiting--;
    }
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private async tick(): Promise<void> {
    this.silentTicks = this.waiting > 0 ? this.silentTicks + 1 : 0;
    if (this.isProbing || (!this.isFrozen && this.silentTicks < SILENT_TICKS)) return;
    this.isProbing = true;
    const ticksBefore = this.silentTicks;
    const answered = await this.probe();
    // Any answer that came meanwhile shows that it is only busy.
    this.isFrozen = !answered && (this.isFrozen || this.silentTicks >= ticksBefore + SILENT_TICKS);
    if (this.isFrozen) this.dropConnections();
    this.isProbing = false;
    this.silentTicks = 0;
  }

  /** A refusal, such as "too many clients", is an answer too. */
  private async probe(): Promise<boolean> {
    const client = new pg.Client({ ...this.config, connectionTimeoutMillis: PROBE_MS }).on('error', () => undefined);
    try {
      await client.connect();
      return true;
    } catch (error) {
      return !/timeout/i.test((error as Error).message);
    } finally {
      hangUp(client);
    }
  }
}
