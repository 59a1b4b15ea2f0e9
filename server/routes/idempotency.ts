import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import type { Route } from '#models/base/contract';
import { findStoredReply, hasStoredReply, type RepeatKey } from '../data/engine/idempotency';
import { digest } from '../providers/accounts/tokens';
import type { Context, Exchange } from '../services/engine/context';

/** A repeat is restamped and may list its fields in another order. Nothing is kept from which a secret could be guessed. */
function lastingPart(field: string, value: unknown): unknown {
  if (/^sentAt$|password$|token$/i.test(field)) return undefined;
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

export function idempotencyOf(
  route: Route,
  request: FastifyRequest,
  writeReply: (reply: unknown) => string,
): Context['idempotency'] {
  const key = request.headers['idempotency-key'];
  if (!key || !request.caller || route.method === 'GET') return undefined;
  const { secrets } = route;
  return {
    key: {
      userId: request.caller.signIn.user.id,
      requestHash: digest(`${route.method} ${request.url} ${String(key)}`),
      bodyHash: digest(JSON.stringify(request.body ?? {}, lastingPart)),
    },
    serialize(reply) {
      const json = writeReply(reply);
      if (!secrets) return json;
      return JSON.stringify(JSON.parse(json), (field, value: unknown) => (secrets.includes(field) ? undefined : value));
    },
  };
}

/** An upload's body is its file, which is known only once it has been read. */
function hashAsItIsRead(http: Exchange, key: RepeatKey): void {
  const receive = http.upload.bind(http);
  async function* hashed(stream: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    const hash = createHash('sha256');
    for await (const chunk of stream) {
      hash.update(chunk);
      yield chunk;
    }
    key.bodyHash = hash.digest('base64url');
  }
  http.upload = async () => {
    const upload = await receive();
    return { ...upload, stream: hashed(upload.stream) };
  };
}

/** The first answer, if this request is a repeat. Call it before a staged handler starts. */
export async function earlierReply(route: Route, { db, http, idempotency }: Context): Promise<string | undefined> {
  if (!idempotency) return undefined;
  if (route.upload) {
    hashAsItIsRead(http, idempotency.key);
    if (!(await hasStoredReply(db, idempotency.key))) return undefined;
    await finished(Readable.from((await http.upload()).stream).resume());
  }
  return findStoredReply(db, idempotency.key);
}
