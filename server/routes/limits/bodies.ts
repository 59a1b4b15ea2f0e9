import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LIMITS } from '#models/base/limits';
import { busy } from '#models/base/refusal';
import { REQUESTS } from '../../config/requests';

/** A body of unstated length may be as long as is allowed. */
function statedBytes({ headers }: FastifyRequest): number {
  return headers['transfer-encoding'] ? LIMITS.jsonBytes : Number(headers['content-length'] ?? 0);
}

function isMultipart({ headers }: FastifyRequest): boolean {
  return headers['content-type']?.toLowerCase().startsWith('multipart/form-data') ?? false;
}

/** Hangs up on a body that does not arrive. Someone who is signed in has longer, and Node.js itself times an upload. */
export function setBodyDeadlines(app: FastifyInstance): void {
  function watch(request: FastifyRequest, seconds: number): void {
    const { raw } = request;
    const timer = setTimeout(() => {
      if (raw.complete !== false || (request.caller && isMultipart(request))) return;
      if (request.caller && seconds === REQUESTS.smallBodySeconds) watch(request, REQUESTS.jsonBodySeconds - seconds);
      else raw.socket.destroy();
    }, seconds * 1000).unref();
    raw.once('close', () => clearTimeout(timer));
  }
  app.addHook('onRequest', (request, _, done) => {
    if (statedBytes(request) > 0) watch(request, REQUESTS.smallBodySeconds);
    done();
  });
}

/** Silence closes a connection, unless it is the server's own: a long import sends nothing until it is done. */
export function allowSlowAnswers(app: FastifyInstance): void {
  app.addHook('onRequest', ({ raw: request }, { raw: response }, done) => {
    response.on('timeout', () => {
      if (!request.complete || response.headersSent) request.socket.destroy();
    });
    done();
  });
}

/** Sets memory aside for a signed-in caller's JSON until it has been answered, or refuses for the moment. */
export function bodyAllowance(): (userId: string, request: FastifyRequest, reply: FastifyReply) => void {
  const byUser = new Map<string, number>();
  let inAll = 0;
  const add = (userId: string, bytes: number): void => {
    const own = (byUser.get(userId) ?? 0) + bytes;
    inAll += bytes;
    if (own > 0) byUser.set(userId, own);
    else byUser.delete(userId);
  };
  return (userId, request, reply) => {
    const bytes = statedBytes(request);
    // One that is too large is refused unread.
    if (bytes <= LIMITS.publicJsonBytes || bytes > LIMITS.jsonBytes || isMultipart(request)) return;
    if (reply.raw.destroyed) return;
    if ((byUser.get(userId) ?? 0) + bytes > REQUESTS.arrivingBytesEach || inAll + bytes > REQUESTS.arrivingBytesInAll)
      throw busy('The server is receiving a lot just now. Try again in a few seconds.', 3);
    add(userId, bytes);
    reply.raw.once('close', () => add(userId, -bytes));
  };
}
