import type { FastifyReply, FastifyRequest } from 'fastify';
import { busy, conflict, Refusal, tooLarge } from '#models/base/refusal';
import { UnmatchedColumns } from '#models/sheets/unmatched-columns';
import { storageFailure } from '../storage/engines/failures';

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, code, message, fields, retryAfterSeconds } = refusalFor(error, request);
  // The route's pattern, since an address can hold a token or a search for a name.
  const facts = {
    method: request.method,
    route: request.routeOptions.url,
    userId: request.caller?.signIn.user.id,
    status,
    code,
  };
  if (status >= 500) request.log.error({ ...facts, err: error }, 'A request failed');
  else if (status === 403 || code === 'too_many_requests' || code === 'wrong_credentials')
    request.log.info(facts, 'A request was refused');

  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.removeHeader('content-disposition').removeHeader('content-length');
  const outline = error instanceof UnmatchedColumns ? error.outline : undefined;
  return reply.code(status).type('application/json; charset=utf-8').send({ code, message, fields, outline });
}

function refusalFor(error: unknown, { method, routeOptions }: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;

  // Services check these first and name the field. The constraints catch what happens at the same moment.
  switch (storageFailure(error)) {
    case 'duplicate':
      return new Refusal(422, 'duplicate', 'That already exists.');
    case 'reference':
      return method === 'DELETE'
        ? conflict('has_history', 'Other records depend on this one, so it cannot be deleted.')
        : new Refusal(422, 'invalid', 'This refers to a record that no longer exists.');
    case 'contended':
      return busy('Someone else changed the same records at that moment, so nothing was saved. Try again.', 1);
    case 'full':
      return new Refusal(
        507,
        'storage_full',
        'The server is out of space, so nothing was saved. Tell an administrator.',
      );
    case 'unavailable':
      return new Refusal(
        503,
        'unavailable',
        'The server cannot reach its storage just now. Try again shortly.',
        undefined,
        2,
      );
    case undefined:
  }

  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode === 413) {
    const kB = routeOptions.bodyLimit / 1024;
    return tooLarge(`That request is larger than ${kB < 1024 ? `${kB} kB` : `${kB / 1024} MB`}.`);
  }
  if (statusCode === 415) return new Refusal(415, 'unsupported_type', 'Send the body as application/json.');
  if (statusCode >= 400 && statusCode < 500) {
    return new Refusal(422, 'malformed', 'The request could not be read. Check its address and its JSON.');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');
}
