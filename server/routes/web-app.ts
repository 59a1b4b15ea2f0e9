import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '#models/base/refusal';
import type { Settings } from '../config/settings';

/** The build puts a hash of the content in these names, so they never change. */
const FINGERPRINTED = /^(chunk|main|styles|media\/.+)-[\w-]{8}\.\w+$/;

const STRIPE_JS = ['https://js.stripe.com', 'https://*.js.stripe.com'];
const FIREBASE = ['https://firebaseinstallations.googleapis.com', 'https://fcmregistrations.googleapis.com'];

/**
 * The same whatever is set up: the service worker keeps the page with its headers, so a browser that has visited
 * would never hear of a change. The demo alone adds its stand-in for Stripe, whose port differs at each start.
 */
function contentSecurityPolicy({ demo }: Pick<Settings, 'demo'>): Record<string, string[]> {
  const scripts = ["'self'", ...STRIPE_JS, ...(demo ? ['http://127.0.0.1:*'] : [])];
  return {
    'default-src': ["'self'"],
    'script-src': scripts,
    // Ionic and Angular add their components' styles at run time.
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': ["'self'", 'data:', 'blob:'],
    'font-src': ["'self'", 'data:'],
    // The service worker fetches the page's scripts for it, and its own policy counts that as connecting.
    'connect-src': [...scripts, 'https://api.stripe.com', ...FIREBASE],
    'frame-src': [...STRIPE_JS, 'https://hooks.stripe.com'],
    'object-src': ["'none'"],
    'base-uri': ["'self'"],
    'form-action': ["'self'"],
    'frame-ancestors': ["'none'"],
  };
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
