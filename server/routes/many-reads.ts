import { setImmediate } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import createRouter from 'find-my-way';
import { EVERYONE, reachOf } from '#models/access/who';
import { fingerprintOf, manyReads, READS_PATH } from '#models/base/reads';
import { fieldErrors, forbidden, invalid, notFound, Refusal } from '#models/base/refusal';
import type { Context } from '../services/engine/context';
import { Download } from '../services/engine/handlers';
import type { Runtime } from '../services/engine/runtime';
import type { Endpoint } from './area';
import type { Gate } from './gate';
import { inputReader } from './input';
import { contextFor } from './mount';
import { replyWriter, sendJson } from './output';

type Reader = (context: Context, params: object, query: Record<string, string>) => Promise<string>;

/** A batch counts against the rate limit as one request, and one more for each so many reads. */
const READS_A_REQUEST = 10;

function readerFor({ route, handler }: Endpoint): Reader | undefined {
  const { who, tags } = route;
  if (route.method !== 'GET' || who === 'public' || typeof handler !== 'function') return undefined;
  const [readInput, writeReply] = [inputReader(route), replyWriter(route)];
  return async (context, params, query) => {
    const reach = reachOf(context.user, who);
    if (!reach) throw forbidden();
    // Exports and sorted lists read whole tables, and so must each pay for a request of their own.
    if ('format' in query || 'sort' in query || (route.download && route.offline !== 'cache')) throw onlyAlone();
    const answer = await handler({ ...context, reach, tags }, readInput({ params, query }));
    if (answer instanceof Download) throw onlyAlone();
    return writeReply(answer);
  };
}

function onlyAlone(): Refusal {
  return invalid({ reads: 'Ask for a file or a sorted list by itself.' });
}

/** Each read passes the same check of `who`, the same handler and the same reply filter as its own route. */
export function mountManyReads(app: FastifyInstance, runtime: Runtime, gate: Gate, endpoints: Endpoint[]): void {
  const router = createRouter();
  for (const endpoint of endpoints) {
    const reader = readerFor(endpoint);
    if (reader) router.on('GET', endpoint.route.path, () => undefined, reader);
  }

  async function outcomeOf(context: Context, read: string, at: number): Promise<string | undefined> {
    const [url = '', held] = read.split(' ');
    try {
      const match = router.find('GET', url);
      if (typeof match?.store !== 'function') throw notFound('route');
      const json = await (match.store as Reader)(context, match.params, match.searchParams);
      return fingerprintOf(json) === held ? undefined : `{"at":${at},"body":${json}}`;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, code, message, fields } = error;
      return JSON.stringify({ at, status, code, message, fields });
    }
  }

  const admit = gate({ who: EVERYONE });
  app.post(READS_PATH, { onRequest: admit }, async (request, reply) => {
    const { data, error } = manyReads.safeParse(request.body);
    if (!data) throw invalid(fieldErrors(error));
    const context = (await contextFor(runtime, { tags: [] }, request, reply)) as Context;
    const outcomes: string[] = [];
    for (const [at, read] of data.reads.entries()) {
      if (at % READS_A_REQUEST === READS_A_REQUEST - 1) await admit(request, reply);
      const outcome = await outcomeOf(context, read, at);
      if (outcome) outcomes.push(outcome);
      // Awaiting SQLite never yields, and others are waiting.
      await setImmediate();
    }
    return sendJson(reply, 200, `{"outcomes":[${outcomes.join()}]}`);
  });
}
