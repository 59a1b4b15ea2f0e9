import { join, resolve } from 'node:path';
import * as z from 'zod/mini';
import { address, allOrNone, readVariables, wholeNumber, type Environment } from './environment';
import { readMailSettings, type MailSettings } from './mail';
import { OperatorError } from './operator-error';
import { readS3Settings, type S3Settings } from './s3';
import { readSignOnSettings, type SignOnSettings } from './sign-on';
import { readStripeSettings, type StripeSettings } from './stripe';
import { readPushSettings, type PushSettings } from './push';
import type { TlsSettings } from './tls';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

export interface Settings {
  host: string;
  port: number;
  /** An origin, with no slash at the end. */
  publicUrl: string;
  dataDir: string;
  databaseUrl: string | undefined;
  tls: TlsSettings | undefined;
  /** The addresses of the proxies whose forwarded headers are believed. */
  trustProxy: string | false;
  setupToken: string | undefined;
  requestsPerMinute: number;
  /** What each student may keep in uploads, unless the office has given them another figure. */
  studentMegabytes: number;
  logLevel: (typeof LOG_LEVELS)[number];
  fontsDir: string;
  /** Holds the uploads, in place of the data folder. */
  s3: S3Settings | undefined;
  mail: MailSettings | undefined;
  stripe: StripeSettings | undefined;
  push: PushSettings | undefined;
  signOn: SignOnSettings | undefined;
  /** Only the demo command sets this; no variable does. */
  demo: boolean;
}

const optionalText = z.optional(z.string());
const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .check(z.refine((range) => !range.endsWith('/0')));

export function readSettings(environment: Environment): Settings {
  const given = readVariables(environment, {
    HOST: z._default(z.string(), '127.0.0.1'),
    PORT: z._default(wholeNumber(1, 65_535), 8080),
    PUBLIC_URL: z.optional(address('https', 'http')),
    DATA_DIR: z._default(z.string(), './campus-data'),
    DATABASE_URL: z.optional(address('postgres', 'postgresql')),
    TLS_CERT: optionalText,
    TLS_KEY: optionalText,
    TRUST_PROXY: optionalText,
    SETUP_TOKEN: optionalText,
    RATE_LIMIT: z._default(wholeNumber(1, 1e12), 1200),
    STUDENT_STORAGE_MB: z._default(wholeNumber(1, 1_000_000), 1024),
    LOG_LEVEL: z._default(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}.`), 'info'),
    FONTS_DIR: optionalText,
  });
  const tls = allOrNone({ TLS_CERT: given.TLS_CERT, TLS_KEY: given.TLS_KEY });
  return {
    host: given.HOST,
    port: given.PORT,
    publicUrl: originOf(given.PUBLIC_URL ?? `${tls ? 'https' : 'http'}://${reachableHost(given.HOST)}:${given.PORT}`),
    dataDir: resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    tls: tls && { certFile: tls.TLS_CERT, keyFile: tls.TLS_KEY },
    trustProxy: proxiesFrom(given.TRUST_PROXY),
    setupToken: given.SETUP_TOKEN,
    requestsPerMinute: given.RATE_LIMIT,
    studentMegabytes: given.STUDENT_STORAGE_MB,
    logLevel: given.LOG_LEVEL,
    fontsDir: resolve(given.FONTS_DIR ?? join(given.DATA_DIR, 'fonts')),
    s3: readS3Settings(environment),
    mail: readMailSettings(environment),
    stripe: readStripeSettings(environment),
    push: readPushSettings(environment),
    signOn: readSignOnSettings(environment),
    demo: false,
  };
}

function reachableHost(host: string): string {
  if (host === '0.0.0.0' || host === '::') return 'localhost';
  return host.includes(':') ? `[${host}]` : host;
}

function originOf(url: string): string {
  if (!URL.canParse(url)) throw new OperatorError('HOST must be a host name or an IP address.');
  const { origin, pathname } = new URL(url);
  if (pathname !== '/') throw new OperatorError('PUBLIC_URL must have no path: the portal needs a host of its own.');
  return origin;
}

/** `true` means a proxy on this machine or its private network. Trusting anyone would let a client name its own address. */
function proxiesFrom(value: string | undefined): Settings['trustProxy'] {
  if (value === undefined || value === 'false' || value === '0') return false;
  if (value === 'true' || value === '1') return 'loopback,uniquelocal';
  if (value.split(',').every((proxy) => proxyAddress.safeParse(proxy.trim()).success)) return value;
  throw new OperatorError('TRUST_PROXY must be true, or addresses and ranges such as 10.0.0.5,192.168.0.0/24.');
}
