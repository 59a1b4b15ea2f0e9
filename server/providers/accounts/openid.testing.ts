import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import Provider from 'oidc-provider';

const LOGIN_PAGE = `<!doctype html><html lang="en"><title>Provider</title><link rel="icon" href="data:,">
  <form method="post"><label>Account <input name="account"></label><button>Allow</button></form>`;

const newKey = () => ({
  ...generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' }),
  kid: 'only',
});

/** `oidc-provider` on loopback, with a one-field login page. `accounts` holds each subject's claims. */
export async function startOpenIdProvider() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const accounts: Record<string, object> = {};
  const faults = { down: false, wrongKey: false };
  const environment = {
    OIDC_ISSUER: issuer,
    OIDC_CLIENT_ID: 'portal',
    OIDC_CLIENT_SECRET: 'portal-secret',
    OIDC_NAME: 'College ID',
  };

  /** Registers the portal, once its address is known. */
  function admit(portalUrl: string) {
    const provider = new Provider(issuer, {
      clients: [{ client_id: 'portal', client_secret: 'portal-secret', redirect_uris: [`${portalUrl}/sign-on`] }],
      claims: { email: ['email', 'email_verified'], profile: ['name'] },
      cookies: { keys: ['cookie-key'] },
      features: { devInteractions: { enabled: false } },
      findAccount: (_, sub) => ({ accountId: sub, claims: () => ({ sub, ...accounts[sub] }) }),
      jwks: { keys: [newKey()] },
      pkce: { required: () => true },
      ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
    });
    const serve = provider.callback();
    server.on('request', async (request, response) => {
      if (faults.down) return request.socket.destroy();
      if (faults.wrongKey && request.url === '/jwks') {
        const { kty, n, e, kid } = newKey();
        return response
          .setHeader('content-type', 'application/json')
          .end(JSON.stringify({ keys: [{ kty, n, e, kid }] }));
      }
      if (!request.url.startsWith('/interaction/')) return serve(request, response);
      if (request.method === 'GET') return response.setHeader('content-type', 'text/html').end(LOGIN_PAGE);
      const accountId = new URLSearchParams(await text(request)).get('account');
      if (!accountId) return provider.interactionFinished(request, response, { error: 'access_denied' });
      const grant = new provider.Grant({ accountId, clientId: 'portal' });
      grant.addOIDCScope('openid email profile');
      const result = { login: { accountId }, consent: { grantId: await grant.save() } };
      return provider.interactionFinished(request, response, result);
    });
  }

  /** Signs in there as a new browser would, and gives the query that comes back. No account means declining. */
  async function visit(url: string, account: string) {
    const cookies = new Map<string, string>();
    let next = new URL(url);
    while (next.origin === issuer) {
      const login = next.pathname.startsWith('/interaction/') && {
        method: 'POST',
        body: new URLSearchParams({ account }),
      };
      const reply = await fetch(next, {
        redirect: 'manual',
        headers: { cookie: [...cookies.values()].join('; ') },
        ...login,
      });
      for (const cookie of reply.headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
      const body = await reply.text();
      if (!reply.headers.has('location')) throw new Error(`The provider answered ${reply.status}: ${body}`);
      next = new URL(reply.headers.get('location'), issuer);
    }
    return next.search.slice(1);
  }

  async function close() {
    server.closeAllConnections();
    await once(server.close(), 'close');
  }

  return { accounts, faults, environment, admit, visit, close };
}
