import * as z from 'zod/mini';
import { address, allOrNone, isLoopback, readVariables, type Environment } from './environment';
import { OperatorError } from './operator-error';

/** Google and Entra each have their own rules for which claims can be believed. */
export type SignOnRules =
  { kind: 'google'; domains: string[] } | { kind: 'entra'; tenant: string } | { kind: 'other'; domains: string[] };

export interface SignOnSettings {
  issuer: string;
  clientId: string;
  clientSecret: string;
  /** What people call the provider, as in "Sign in with Google". */
  name: string;
  rules: SignOnRules;
}

const DOMAINS = /^[a-z\d-]+(\.[a-z\d-]+)+(\s*,\s*[a-z\d-]+(\.[a-z\d-]+)+)*$/;
const ENTRA_HOST = /^login\.(microsoftonline\.(com|us)|partner\.microsoftonline\.cn)$|^sts\.windows\.net$/;
const ENTRA_PATH = /^\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/v2\.0$/;
const USUAL_NAMES = { google: 'Google', entra: 'Microsoft', other: 'your college account' };

export function readSignOnSettings(environment: Environment): SignOnSettings | undefined {
  const { OIDC_NAME, OIDC_DOMAIN, ...required } = readVariables(environment, {
    OIDC_ISSUER: z.optional(address('https', 'http')),
    OIDC_CLIENT_ID: z.optional(z.string()),
    OIDC_CLIENT_SECRET: z.optional(z.string()),
    OIDC_NAME: z.optional(z.string()),
    OIDC_DOMAIN: z.optional(
      z.string().check(z.toLowerCase(), z.regex(DOMAINS, 'must be domains, like college.edu,students.college.edu.')),
    ),
  });
  const { OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET } = required;
  const given = allOrNone({ OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET });
  if (!given) return undefined;
  const issuer = new URL(given.OIDC_ISSUER);
  if (issuer.protocol !== 'https:' && !isLoopback(issuer.hostname))
    throw new OperatorError('OIDC_ISSUER must start with https://.');
  if (issuer.pathname.includes('/.well-known/'))
    throw new OperatorError('OIDC_ISSUER must be the issuer itself, without /.well-known/ and what follows.');
  const rules = rulesFor(issuer, OIDC_DOMAIN?.split(/\s*,\s*/) ?? []);
  return {
    issuer: issuer.href,
    clientId: given.OIDC_CLIENT_ID,
    clientSecret: given.OIDC_CLIENT_SECRET,
    name: OIDC_NAME ?? USUAL_NAMES[rules.kind],
    rules,
  };
}

function rulesFor({ hostname, pathname }: URL, domains: string[]): SignOnRules {
  if (hostname === 'accounts.google.com') {
    if (domains.length === 0)
      throw new OperatorError("With Google, set OIDC_DOMAIN to the college's Workspace domains.");
    return { kind: 'google', domains };
  }
  if (!ENTRA_HOST.test(hostname)) return { kind: 'other', domains };
  const tenant = ENTRA_PATH.exec(pathname)?.[1];
  if (!tenant)
    throw new OperatorError('With Entra, OIDC_ISSUER must be https://login.microsoftonline.com/<tenant id>/v2.0.');
  return { kind: 'entra', tenant };
}
