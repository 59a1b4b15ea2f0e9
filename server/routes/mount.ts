import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { pathFields, type Route } from '#models/base/contract';
import { nothing } from '#models/base/fields';
import { LIMITS } from '#models/base/limits';
import { findStoredReply } from '../data/engine/idempotency';
import { contextAt, systemContext, type Context, type PublicContext } from '../services/engine/context';
import { Download } from '../services/engine/handlers';
import { perRuntime, type Runtime } from '../services/engine/runtime';
import { AlreadyDone, commit } from '../services/engine/transaction';
import type { Endpoint } from './area';
import { HttpExchange } from './exchange';
import type { Gate } from './gate';
import { earlierReply, idempotencyOf } from './idempotency';
import { inputReader } from './input';
import { DocumentTurns } from './limits/document-turns';
import { replyWriter, sendDownload, sendJson } from './output';
import { heldByDependants } from '../services/engine/dependants';
import { storageFailure } from '../storage/engines/failures';

const documentTurnsOf = perRuntime(() => new DocumentTurns());

export function mountEndpoint(app: FastifyInstance, runtime: Runtime, gate: Gate, endpoint: Endpoint): void {
  const { route } = endpoint;
  const readInput = inputReader(route);
  const writeReply = replyWriter(route);
  const status = route.status ?? 200;
  const turns = documentTurnsOf(runtime);
  const isLinked = route.who === 'public' && route.method === 'GET' && pathFields(route).length > 0;

  function inTurn(request: FastifyRequest, context: Context, input: object): Promise<unknown> {
    if (isLinked || (route.download && (route.reply === nothing || 'format' in input))) {
      const caller = request.caller?.signIn.user.id ?? JSON.stringify(request.params);
      return turns.take(caller, () => run(endpoint, context, input));
    }
    turns.noteOtherRequest();
    return run(endpoint, context, input);
  }

  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.who === 'public' ? LIMITS.publicJsonBytes : LIMITS.jsonBytes,
    onRequest: gate(route),
    async handler(request, reply) {
      const context = await contextFor(runtime, route, request, reply);
      context.idempotency = idempotencyOf(route, request, writeReply);
      try {
        const answer = await inTurn(request, context as Context, readInput(request));
        return await (answer instanceof Download
          ? sendDownload(reply, answer)
          : sendJson(reply, status, writeReply(answer)));
      } catch (error) {
        if (error instanceof AlreadyDone) return sendJson(reply, status, error.reply);
        // A repeat gets its first success, even where the same input would now be refused.
        const stored = context.idempotency && (await findStoredReply(context.db, context.idempotency.key));
        if (stored !== undefined) return sendJson(reply, status, stored);
        const isHeld = route.method === 'DELETE' && storageFailure(error) === 'reference';
        throw (isHeld && (await heldByDependants(context.db, request.url))) || error;
      }
    },
  });
}

async function run({ route, handler }: Endpoint, context: Context, input: object): Promise<unknown> {
  if (typeof handler === 'function') {
    return route.method === 'GET' ? handler(context, input) : commit(context, (tx) => handler(tx, input));
  }
  // What a staged handler does before its commit must not happen twice either.
  const stored = await earlierReply(route, context);
  if (stored !== undefined) throw new AlreadyDone(stored);
  return handler.staged(context, input);
}

export async function contextFor(
  runtime: Runtime,
  { tags }: Pick<Route, 'tags'>,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<PublicContext | Context> {
  const http = new HttpExchange(request, reply, runtime.settings.publicUrl.startsWith('https:'));
  if (!request.caller) return { ...(await systemContext(runtime)), tags, http };
  const { id: signInId, user, institution } = request.caller.signIn;
  return Object.assign(contextAt(runtime, institution), { user, reach: request.caller.reach, signInId, tags, http });
}
