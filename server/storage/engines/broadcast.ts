import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Db } from '../database';

/** Carries short messages to the other processes on the same database. Delivery is not guaranteed. */
export interface Broadcast {
  /** The message must stay under 8,000 bytes as JSON. */
  send(message: unknown): Promise<void>;
  close(): void;
}

export interface BroadcastListener {
  onMessage(message: unknown): void;
  /** The connection broke, so messages may have been missed. */
  onGap(): void;
}

const RECONNECT_MS = 1000;
/** A connection that only listens cannot tell silence from being cut off, so it asks something this often. */
const HEARTBEAT_MS = 10_000;

export async function openPostgresBroadcast(
  db: Db,
  connectionString: string,
  channel: string,
  listener: BroadcastListener,
  heartbeatMs = HEARTBEAT_MS,
): Promise<Broadcast> {
  const { default: pg } = await import('pg');
  const { hangUp, wayToConnect } = await import('./postgres-address');
  const config = { ...(await wayToConnect(connectionString)), query_timeout: heartbeatMs };
  const self = randomUUID();
  const closing = new AbortController();

  async function listen(): Promise<{ ended: Promise<void> }> {
    const client = new pg.Client(config);
    const end = (): void => hangUp(client);
    const ended = new Promise<void>((resolve) => client.once('end', resolve));
    closing.signal.addEventListener('abort', end);
    void ended.then(() => closing.signal.removeEventListener('abort', end));
    client.on('error', end).on('notification', ({ payload }) => {
      const { sender, message } = JSON.parse(payload ?? '{}') as { sender: string; message: unknown };
      if (sender !== self) listener.onMessage(message);
    });
    try {
      await client.connect();
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
    } catch (error) {
      end();
      throw error;
    }
    const heartbeat = setInterval(() => void client.query('select 1').catch(end), heartbeatMs).unref();
    void ended.then(() => clearInterval(heartbeat));
    return { ended };
  }

  async function keepListening(first: { ended: Promise<void> }): Promise<void> {
    let connection: { ended: Promise<void> } | undefined = first;
    for (;;) {
      await connection?.ended;
      await sleep(RECONNECT_MS, undefined, { ref: false });
      if (closing.signal.aborted) return;
      connection = await listen().catch(() => undefined);
      if (connection) listener.onGap();
    }
  }

  void keepListening(await listen());
  return {
    async send(message) {
      await sql`select pg_notify(${channel}, ${JSON.stringify({ sender: self, message })})`.execute(db);
    },
    close: () => closing.abort(),
  };
}
