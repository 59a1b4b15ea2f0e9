import type { SignOnRules } from '../../config/sign-on';

export interface OutsideAccount {
  /** Never changes, and is never given to someone else. */
  subject: string;
  label: string;
  /** Set only where the provider's word is enough to say whose portal account this is. */
  provenEmail?: string;
}

const textOf = (claim: unknown): string | undefined =>
  typeof claim === 'string' && /^\P{Cc}{1,320}$/u.test(claim) ? claim : undefined;

/** Undefined for an account from outside the college. */
export function accountFromClaims(rules: SignOnRules, claims: Record<string, unknown>): OutsideAccount | undefined {
  const subject = textOf(claims[rules.kind === 'entra' ? 'oid' : 'sub']);
  if (!subject) return undefined;
  const email = textOf(claims['email']);
  const account = {
    subject,
    label: email ?? textOf(claims['preferred_username']) ?? textOf(claims['name']) ?? subject,
  };
  // Only A to Z: full case folding turns some other letters, such as the Kelvin sign, into these.
  const verified = claims['email_verified'] === true ? email?.replace(/[A-Z]/g, (c) => c.toLowerCase()) : undefined;

  switch (rules.kind) {
    case 'google':
      // A private Google account can carry a verified college address. Only `hd` shows that the college runs it.
      return verified && rules.domains.some((domain) => domain === claims['hd'])
        ? { ...account, provenEmail: verified }
        : undefined;
    case 'entra':
      // Entra's addresses are unverified and can be edited, so they prove nothing.
      return claims['tid'] === rules.tenant ? account : undefined;
    case 'other':
      return rules.domains.some((domain) => verified?.endsWith(`@${domain}`))
        ? { ...account, provenEmail: verified }
        : account;
  }
}
