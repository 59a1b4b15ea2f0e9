import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';

export function randomToken(): string {
  return randomBytes(24).toString('base64url');
}

/** What is stored in place of a token. Tokens are random, so a fast hash is enough. */
export function digest(value: string): string {
  return hash('sha256', value, 'base64url');
}

export function sameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(digest(given)), Buffer.from(digest(expected)));
}

export interface AccessClaims {
  sub: string;
  /** Shows which sign-in the token belongs to. The database holds only its hash. */
  proof: string;
  /** In seconds since 1970. The caller judges it, by the server's clock. */
  exp: number;
}

export interface Signer {
  /** A keyed hash. `purpose` keeps one kind of token from passing for another. */
  mac(purpose: string, value: string): string;
  signAccess(claims: AccessClaims): string;
  verifyAccess(token: string): AccessClaims | undefined;
}

export function createTokenSigner(key: string): Signer {
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  return {
    mac: (purpose, value) => createHmac('sha256', key).update(`${purpose}\n${value}`).digest('base64url'),
    signAccess: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
    verifyAccess(token) {
      try {
        return verify(token) as AccessClaims;
      } catch {
        return undefined;
      }
    },
  };
}
