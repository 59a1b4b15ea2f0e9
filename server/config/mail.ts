import { unescape } from 'node:querystring';
import * as z from 'zod/mini';
import { address, allOrNone, isLoopback, readVariables, wholeNumber, type Environment } from './environment';
import { OperatorError } from './operator-error';

export interface MailOAuth {
  tokenUrl: string;
  /** The form that is exchanged for an access token. */
  grant: Record<string, string>;
}

export interface MailSettings {
  host: string;
  port: number;
  /** Off this machine, nothing is sent until the connection is encrypted and the certificate checked. */
  tls: 'from the start' | 'required' | 'if offered';
  login: { user: string; password: string } | { user: string; oauth: MailOAuth } | undefined;
  from: string;
  perMinute: number;
}

const optionalText = z.optional(z.string());
/** What Microsoft 365 takes from one mailbox. */
const USUAL_PER_MINUTE = 30;

function readOAuth(environment: Environment): MailOAuth | undefined {
  const { SMTP_OAUTH_CLIENT_ID, SMTP_OAUTH_CLIENT_SECRET, ...given } = readVariables(environment, {
    SMTP_OAUTH_CLIENT_ID: optionalText,
    SMTP_OAUTH_CLIENT_SECRET: optionalText,
    SMTP_OAUTH_TENANT: z.optional(z.string().check(z.regex(/^[\w.-]+$/, "must be the tenant's id or domain."))),
    SMTP_OAUTH_REFRESH_TOKEN: optionalText,
    SMTP_OAUTH_TOKEN_URL: z.optional(address('https', 'http')),
  });
  const { SMTP_OAUTH_TENANT: tenant, SMTP_OAUTH_REFRESH_TOKEN: refreshToken, SMTP_OAUTH_TOKEN_URL: ownUrl } = given;
  const client = allOrNone({ SMTP_OAUTH_CLIENT_ID, SMTP_OAUTH_CLIENT_SECRET });
  if (!client && !tenant && !refreshToken) return undefined;
  if (!client || Boolean(tenant) === Boolean(refreshToken)) {
    throw new OperatorError(
      'Set SMTP_OAUTH_CLIENT_ID and SMTP_OAUTH_CLIENT_SECRET, with either SMTP_OAUTH_TENANT (Microsoft) or SMTP_OAUTH_REFRESH_TOKEN (Google).',
    );
  }
  if (ownUrl?.startsWith('http:') && !isLoopback(new URL(ownUrl).hostname))
    throw new OperatorError('SMTP_OAUTH_TOKEN_URL must start with https://.');
  const app = { client_id: client.SMTP_OAUTH_CLIENT_ID, client_secret: client.SMTP_OAUTH_CLIENT_SECRET };
  return refreshToken
    ? {
        tokenUrl: ownUrl ?? 'https://oauth2.googleapis.com/token',
        grant: { ...app, grant_type: 'refresh_token', refresh_token: refreshToken },
      }
    : {
        tokenUrl: ownUrl ?? `https://login.microsoftonline.com/${tenant}/oauth2/v2.0/token`,
        grant: { ...app, grant_type: 'client_credentials', scope: 'https://outlook.office365.com/.default' },
      };
}

export function readMailSettings(environment: Environment): MailSettings | undefined {
  const { SMTP_URL, MAIL_FROM, MAIL_PER_MINUTE } = readVariables(environment, {
    SMTP_URL: z.optional(address('smtp', 'smtps')),
    MAIL_FROM: optionalText,
    MAIL_PER_MINUTE: z._default(wholeNumber(2, 100_000), USUAL_PER_MINUTE),
  });
  const given = SMTP_URL && allOrNone({ SMTP_URL, MAIL_FROM });
  if (!given) return undefined;
  const url = new URL(given.SMTP_URL);
  const [user = '', password = ''] = [url.username, url.password].map((part) => unescape(part));
  const oauth = readOAuth(environment);
  if (oauth && !user)
    throw new OperatorError('With OAuth, SMTP_URL must name the mailbox: smtp://portal%40college.edu@host.');
  const isSecure = url.protocol === 'smtps:';
  return {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || (isSecure ? 465 : 587),
    tls: isSecure ? 'from the start' : isLoopback(url.hostname) ? 'if offered' : 'required',
    login: oauth ? { user, oauth } : user ? { user, password } : undefined,
    from: given.MAIL_FROM,
    perMinute: MAIL_PER_MINUTE,
  };
}
