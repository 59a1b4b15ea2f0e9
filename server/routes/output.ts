import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import contentDisposition from 'content-disposition';
import buildSerializer, { type Schema } from 'fast-json-stringify';
import type { FastifyReply } from 'fastify';
import type { Route } from '#models/base/contract';
import type { Download } from '../services/engine/handlers';
import { jsonSchemaOf } from './json-schema';

/** Below this, compressing costs the server more than it saves the network. */
const COMPRESS_FROM_BYTES = 16_384;
const compress = promisify(gzip);

/** Writes only the fields that the contract names. It is compiled at first use, so that the server starts quickly. */
export function replyWriter(route: Route): (reply: unknown) => string {
  let write: ((reply: unknown) => string) | undefined;
  return (reply) => (write ??= buildSerializer(jsonSchemaOf(route.reply, 'output') as Schema))(reply);
}

export async function sendJson(reply: FastifyReply, status: number, json: string): Promise<FastifyReply> {
  reply.code(status).type('application/json; charset=utf-8');
  if (json.length < COMPRESS_FROM_BYTES || !reply.request.headers['accept-encoding']?.includes('gzip'))
    return reply.send(json);
  return reply.header('content-encoding', 'gzip').send(await compress(json, { level: 1 }));
}

/** Always an attachment in a sandbox: an uploaded page must never run in the portal's origin. */
export function sendDownload(reply: FastifyReply, { name, mimeType, body, sizeBytes }: Download): FastifyReply {
  if (sizeBytes !== undefined) reply.header('content-length', sizeBytes);
  const safeName = name.replace(/[\p{C}/\\]/gu, '_');
  return reply
    .type(mimeType)
    .header('content-disposition', contentDisposition(safeName, { fallback: safeName.replace(/[^\x20-\x7e]/g, '_') }))
    .header('content-security-policy', "sandbox; default-src 'none'")
    .send(body);
}
