import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { LIMITS } from '#models/base/limits';
import { notFound } from '#models/base/refusal';
import { REQUESTS } from '../config/requests';
import { readCertificate } from '../config/tls';
import type { Runtime } from '../services/engine/runtime';
import { health } from '../services/operations/health';
import { AREAS } from './areas';
import { sendError } from './errors';
import { mountEventStream } from './event-stream';
import { createGate } from './gate';
import { allowSlowAnswers, setBodyDeadlines } from './limits/bodies';
import { mountEndpoint } from './mount';
import { openApiDocument } from './openapi';
import { mountWebApp } from './web-app';
import { mountManyReads } from './many-reads';

/** The origins of the iOS and Android apps. The web app is served from here, and needs none. */
const PHONE_ORIGINS = ['capacitor://localhost', 'https://localhost'];

export async function createApp(runtime: Runtime, webAppFolder?: string): Promise<FastifyInstance> {
  const { settings } = runtime;
  const app = Fastify({
    loggerInstance: runtime.log as FastifyBaseLogger,
    // A line per request would hold addresses, and so tokens and searches. Refusals and failures are logged instead.
    logController: new LogController({ disableRequestLogging: true }),
    // A route that needs a sign-in allows more.
    bodyLimit: LIMITS.publicJsonBytes,
    requestTimeout: REQUESTS.uploadSeconds * 1000,
    connectionTimeout: REQUESTS.silenceSeconds * 1000,
    trustProxy: settings.trustProxy,
    frameworkErrors: (error, request, reply) => void sendError(error, request, reply),
    https: settings.tls ? readCertificate(settings.tls) : null,
  }) as FastifyInstance;

  setBodyDeadlines(app);
  allowSlowAnswers(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('address'), request, reply));
  await app.register((api) => mountApi(api, runtime), { prefix: '/api' });
  if (webAppFolder) await app.register((web) => mountWebApp(web, settings, webAppFolder));
  return app;
}

async function mountApi(api: FastifyInstance, runtime: Runtime): Promise<void> {
  await api.register(cors, {
    origin: PHONE_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    allowedHeaders: ['authorization', 'content-type', 'idempotency-key', 'ngsw-bypass'],
    exposedHeaders: ['content-disposition', 'date', 'retry-after'],
    maxAge: 7200,
  });
  await api.register(cookie, { hook: false });
  await api.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 10, fieldSize: 1000 },
  });
  acceptEmptyJsonBodies(api);
  api.addHook('onRequest', (_, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });

  const gate = createGate(api, runtime);
  const endpoints = AREAS.flatMap((area) => area.endpoints);
  for (const endpoint of endpoints) mountEndpoint(api, runtime, gate, endpoint);
  for (const area of AREAS) await api.register(async (own) => area.mount?.(own, runtime));
  const routes = endpoints.map(({ route }) => route);
  mountManyReads(api, runtime, gate, endpoints);
  mountEventStream(api, runtime, gate, routes);

  api.get('/health', () => health(runtime));
  let document: string | undefined;
  api.get('/openapi.json', (_, reply) => {
    document ??= JSON.stringify(openApiDocument(routes));
    return reply.type('application/json; charset=utf-8').send(document);
  });
}

/** Many clients send the JSON content type on every request, with or without a body. */
function acceptEmptyJsonBodies(api: FastifyInstance): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeContentTypeParser(['application/json', 'text/plain']);
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') done(null, {});
    else void parse(request, text, done);
  });
}
