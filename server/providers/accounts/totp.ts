import { Secret, TOTP } from 'otpauth';

const STEP_MS = 30_000;

export function newTotpKey(issuer: string, label: string): { key: string; uri: string } {
  const secret = new Secret({ size: 20 });
  // Apps split the name from the account at a colon.
  return { key: secret.base32, uri: new TOTP({ issuer: issuer.replaceAll(':', ' '), label, secret }).toString() };
}

/** The half-minute that a code belongs to, if it is this one or, for a phone whose clock is off, a neighbour. */
export function stepOfCode(key: string, code: string, now: string): number | undefined {
  if (!/^\d{6}$/.test(code)) return undefined;
  const timestamp = Date.parse(now);
  const drift = TOTP.validate({ token: code, secret: Secret.fromBase32(key), timestamp, window: 1 });
  return drift === null ? undefined : Math.floor(timestamp / STEP_MS) + drift;
}
