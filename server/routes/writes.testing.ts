import { appendFileSync } from 'node:fs';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { inject } from 'vitest';
import type { Server } from '../serve';

/**
 * What each write leaves behind, written by hand: `'silent'`, `'audited'`, `'tells student faculty'` or
 * `'audited, tells admin'`. Those told are named by role; `author` is the caller, who is told only of what another
 * party did, such as Stripe. Some test must show each word to be true, unless it ends in `?` as a rare case.
 */
export type ConsequencesTable = Record<string, string>;

/**
 * For each write that can wait offline: a role and a screen that shows it as "Not sent yet" (null for a setting that
 * simply takes effect, or a write without tags), and what is left if it is refused. `read` keeps what was entered; `retry` had nothing typed.
 */
export type QueueTable = Record<string, [shownOn: `${string} /${string}` | null, ifRefused: 'read' | 'retry']>;

export const WRITE_TABLES = Object.entries(
  import.meta.glob<{ consequences: ConsequencesTable; queue?: QueueTable }>('./writes/*.testing.ts', { eager: true }),
).map(([file, tables]) => ({ area: /(\w[\w-]*)\.testing/.exec(file)![1], ...tables }));

export const effectsIn = (row: string): string[] => row.match(/\b(?!tells|silent)\w+/g) ?? [];

const listed = new Map(WRITE_TABLES.flatMap(({ consequences }) => Object.entries(consequences)));

/**
 * Holds every write that any test makes to the consequences table, by the rows that it really added. Gives a function
 * that throws what was found. What is listed and never seen is caught over a whole run, by `scripts/vitest/consequences.ts`.
 */
export function watchConsequences({ app, runtime: { database: db } }: Server): () => void {
  const [seen, faults] = [new Set<string>(), new Set<string>()];
  // Rows cannot be told apart by request while writes overlap, so only a write that ran alone is judged.
  let alone: { request: FastifyRequest; auditId: string; noticeId: string } | undefined;
  const running = new Set<FastifyRequest>();
  const selectLatest = sql<{ auditId: string; noticeId: string }>`select
    (select max(id) from "auditLog") as "auditId", (select max(id) from notices) as "noticeId"`.compile(db);
  const latestIds = async () => (await db.executeQuery(selectLatest)).rows[0];

  async function judge(name: string, { request, auditId, noticeId }: NonNullable<typeof alone>) {
    const latest = await latestIds();
    const readers = db.selectFrom('inbox').innerJoin('users', 'users.id', 'userId').select(['users.id', 'role']);
    const told = latest.noticeId === noticeId ? [] : await readers.where('noticeId', '>', noticeId ?? '0').execute();
    if (alone?.request !== request) return;
    const parties = told.map(({ id, role }) => (id === request.caller?.signIn.user.id ? 'author' : role));
    for (const effect of [...(latest.auditId === auditId ? [] : ['audited']), ...parties]) {
      seen.add(`${name}: ${effect}`);
      if (!effectsIn(listed.get(name)!).includes(effect)) faults.add(`${name} is not listed with "${effect}"`);
    }
  }

  app.addHook('preHandler', async (request) => {
    if (request.method === 'GET') return;
    alone = undefined;
    if (running.add(request).size > 1) return;
    // Some tests take the database away on purpose.
    const before = await latestIds().catch(() => undefined);
    if (before && running.size === 1) alone = { request, ...before };
  });
  app.addHook('onSend', async (request, reply) => {
    const name = `${request.method} ${request.routeOptions.url?.slice('/api'.length)}`;
    if (alone?.request === request && reply.statusCode < 300 && listed.has(name)) await judge(name, alone);
    running.delete(request);
  });

  return () => {
    appendFileSync(inject('consequencesSeen'), [...seen, ''].join('\n'));
    if (faults.size > 0) throw new Error(`The tables in server/routes/writes differ:\n${[...faults].join('\n')}`);
  };
}
