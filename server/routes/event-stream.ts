import type { OutgoingHttpHeaders } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { EVERYONE, reachOf, type Standing } from '#models/access/who';
import type { Tag } from '#models/base/tags';
import type { Route } from '#models/base/contract';
import type { Runtime } from '../services/engine/runtime';
import { signInEnded } from '../services/accounts/sign-ins';
import type { Gate } from './gate';

/** Keeps proxies from closing a quiet stream. */
const HEARTBEAT_MS = 25_000;

/** The kinds of data that this person reads beyond their own, and so hears of whoever changes them. */
function tagsOverseenBy(person: Standing, routes: Route[]): Set<Tag> {
  const overseen = routes.filter(
    ({ method, who }) => method === 'GET' && who !== 'public' && (reachOf(person, who) ?? 'own') !== 'own',
  );
  return new Set(overseen.flatMap(({ tags }) => tags));
}

export function mountEventStream(app: FastifyInstance, runtime: Runtime, gate: Gate, routes: Route[]): void {
  app.get('/events', { onRequest: gate({ who: EVERYONE }) }, (request, reply) => {
    if (!request.caller) throw signInEnded();
    const { user } = request.caller.signIn;
    const stream = reply.hijack().raw;
    if (request.raw.socket.destroyed) return;
    const headers = reply.getHeaders() as OutgoingHttpHeaders;
    stream.writeHead(200, { ...headers, 'content-type': 'text/event-stream', 'x-accel-buffering': 'no' });

    const write = (text: string): void => {
      // A reader that has stopped reading must not make the server hold its backlog.
      if (!stream.writableEnded && !stream.write(`${text}\n\n`)) stream.destroy();
    };
    const end = (): void => void stream.end();
    write(': connected');
    const heartbeat = setInterval(write, HEARTBEAT_MS, ':');
    const expiry = setTimeout(end, request.caller.expiresInMs);
    const stopListening = runtime.live.listen({
      user,
      oversees: user.role === 'student' ? new Set() : tagsOverseenBy(user, routes),
      send: (tags) => write(`data: ${JSON.stringify({ tags })}`),
      end,
    });
    stream.once('close', () => {
      clearInterval(heartbeat);
      clearTimeout(expiry);
      stopListening();
    });
  });
  app.addHook('preClose', async () => runtime.live.endStreams());
}
