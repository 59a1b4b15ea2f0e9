import type { ClientAuth, Configuration } from 'openid-client';
import type { SignOnSettings } from '../../config/sign-on';

/** The three values that tie the provider's answer to the visit that asked for it. */
export interface VisitChecks {
  state: string;
  nonce: string;
  verifier: string;
}

/** The provider gave no usable answer, as opposed to an answer that was wrong. */
export class ProviderDown extends Error {}

/** For each of up to four requests. A slow provider is then reported before the app gives up on the server. */
const TIMEOUT_SECONDS = 5;
const NO_ANSWER = ['OAUTH_TIMEOUT', 'OAUTH_ABORT', 'OAUTH_RESPONSE_IS_NOT_CONFORM', 'OAUTH_RESPONSE_IS_NOT_JSON'];

/** The authorization code flow with PKCE, against one OpenID Connect provider. */
export class OpenIdProvider {
  private discovered: Promise<Configuration> | undefined;

  constructor(
    readonly settings: SignOnSettings,
    private readonly returnUrl: string,
  ) {}

  async addressFor({ state, nonce, verifier }: VisitChecks): Promise<string> {
    const client = await import('openid-client');
    const { rules } = this.settings;
    return client.buildAuthorizationUrl(await this.configuration(), {
      redirect_uri: this.returnUrl,
      scope: 'openid email profile',
      state,
      nonce,
      code_challenge: await client.calculatePKCECodeChallenge(verifier),
      code_challenge_method: 'S256',
      // Many people hold a private account there too.
      ...(rules.kind !== 'other' && { prompt: 'select_account' }),
      ...(rules.kind === 'google' && { hd: rules.domains.length > 1 ? '*' : rules.domains.join() }),
    }).href;
  }

  /** Redeems the code, and checks the state and the ID token's signature, issuer, audience, expiry and nonce. */
  async claimsFrom(response: string, { state, nonce, verifier }: VisitChecks): Promise<Record<string, unknown>> {
    const client = await import('openid-client');
    const configuration = await this.configuration();
    try {
      const url = Object.assign(new URL(this.returnUrl), { search: response });
      const checks = { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: verifier, idTokenExpected: true };
      const tokens = await client.authorizationCodeGrant(configuration, url, checks);
      const claims = tokens.claims();
      const asksAgain = this.settings.rules.kind === 'other' && configuration.serverMetadata().userinfo_endpoint;
      if (!claims || 'email' in claims || !asksAgain) return claims ?? {};
      // The standard lets a provider keep the address out of the ID token.
      return await client.fetchUserInfo(configuration, tokens.access_token, claims.sub);
    } catch (error) {
      const isDown =
        error instanceof client.ClientError ? NO_ANSWER.includes(error.code ?? '') : error instanceof TypeError;
      throw isDown ? new ProviderDown(String(error)) : error;
    }
  }

  /** Not at start, so that the portal serves while its provider is down. */
  private configuration(): Promise<Configuration> {
    return (this.discovered ??= this.discover().catch((error: unknown) => {
      this.discovered = undefined;
      throw new ProviderDown(String(error));
    }));
  }

  private async discover(): Promise<Configuration> {
    const client = await import('openid-client');
    const { issuer, clientId, clientSecret } = this.settings;
    const authenticate: ClientAuth = (server, ...request) => {
      const takesPost = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
      return (takesPost ? client.ClientSecretPost : client.ClientSecretBasic)(clientSecret)(server, ...request);
    };
    // The settings allow plain HTTP only on this machine.
    const plain = issuer.startsWith('http:') ? [client.allowInsecureRequests] : [];
    return client.discovery(new URL(issuer), clientId, undefined, authenticate, {
      execute: [client.enableNonRepudiationChecks, ...plain],
      timeout: TIMEOUT_SECONDS,
    });
  }
}
