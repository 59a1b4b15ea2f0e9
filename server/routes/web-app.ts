import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '#models/base/refusal';
import type { Settings } from '../config/settings';
import { AREAS } from './areas';

/** The build puts a hash of the content in these names, so they never change. */
const FINGERPRINTED = /^(chunk|main|styles|media\/.+)-[\w-]{8}\.\w+$/;

function contentSecurityPolicy(settings: Settings): Record<string, string[]> {
  const directives: Record<string, string[]> = {
    'default-src': ["'self'"],
    'script-src': ["'self'"],
    // Ionic and Angular add their components' styles at run time.
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': ["'self'", 'data:', 'blob:'],
    'font-src': ["'self'", 'data:'],
    'connect-src': ["'self'"],
    'frame-src': [],
    'object-src': [],
    'base-uri': ["'self'"],
    'form-action': ["'self'"],
    'frame-ancestors': [],
  };
  for (const area of AREAS) {
    for (const [name, sources] of Object.entries(area.contentSources?.(settings) ?? {}))
      (directives[name] ??= []).push(...sources);
  }
  return Object.fromEntries(
    Object.entries(directives).map(([name, sources]) => [name, sources.length > 0 ? sources : ["'none'"]]),
  );
}

/** Serves the built app. Any address without a file extension is one of its screens. */
export async function mountWebApp(app: FastifyInstance, settings: Settings, root: string): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: contentSecurityPolicy(settings) },
    strictTransportSecurity: settings.publicUrl.startsWith('https:') && { includeSubDomains: false },
    // Stripe checks the origin of the page that loads it.
    referrerPolicy: { policy: 'strict-origin' },
  });
  await app.register(staticFiles, { root, preCompressed: true, serve: false, cacheControl: false });
  app.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const path = request.params['*'];
    if (path.startsWith('api/')) throw notFound('address');
    const file = /\.\w+$/.test(path) ? path : 'index.html';
    return reply
      .header('cache-control', FINGERPRINTED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
      .sendFile(file);
  });
}
