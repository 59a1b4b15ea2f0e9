import type { OutgoingHttpHeaders } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { ROLES } from '#models/access/roles';
import type { Runtime } from '../services/engine/runtime';
import { signInEnded } from '../services/accounts/sign-ins';
import type { Gate } from './gate';

/** Keeps proxies from closing a quiet stream. */
const HEARTBEAT_MS = 25_000;

export function mountEventStream(app: FastifyInstance, runtime: Runtime, gate: Gate): void {
  app.get('/events', { onRequest: gate({ roles: ROLES }) }, (request, reply) => {
    if (!request.caller) throw signInEnded();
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
      user: request.caller.signIn.user,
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
