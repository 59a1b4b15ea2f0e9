import type { Institution } from '#models/people/institution';
import type { Tag } from '#models/base/tags';
import type { User, SignedInUser } from '#models/people/user';
import type { Reach } from '#models/access/who';
import { findCampus } from '../../data/people/institution';
import type { RepeatKey } from '../../data/engine/idempotency';
import type { Db } from '../../storage/database';
import type { Change } from './live-events';
import type { Runtime } from './runtime';
import { dateIn } from './time';

/** What any piece of work has: a request, a webhook or a job. */
export interface SystemContext {
  runtime: Runtime;
  db: Db;
  now: string;
  /** The date in the institution's zone. */
  today: string;
  institution: Institution;
  user: User | null;
  /** Whose rows scoped queries give: it follows from the `who` of the route being served. */
  reach: Reach;
  /** What `tell` announces by default: the tags of the route being served. */
  tags: readonly Tag[];
}

export interface Upload {
  name: string;
  mimeType: string;
  /** Fails with a 413 refusal once the file passes the size limit. */
  stream: AsyncIterable<Buffer>;
}

/** The little that a handler may know of HTTP. */
export interface Exchange {
  /** The caller's network address, which a whole campus may share. */
  readonly address: string;
  /** True once the caller has hung up, and so cannot learn the outcome. */
  readonly isAbandoned: boolean;
  header(name: string): string | undefined;
  cookie(name: string): string | undefined;
  /** An HttpOnly cookie for this site alone. No value removes it; with no age, it goes when the browser closes. */
  setCookie(name: string, value: string | undefined, maxAgeSeconds?: number): void;
  upload(): Promise<Upload>;
}

export interface PublicContext extends SystemContext {
  http: Exchange;
  /** Present when the request carries an `Idempotency-Key`. */
  idempotency?: { key: RepeatKey; serialize(reply: unknown): string };
}

/** A signed-in request. */
export interface Context extends PublicContext {
  user: SignedInUser;
  signInId: string;
}

/** A context whose `db` is an open transaction. */
export type Tx<Outer extends SystemContext = Context> = Outer & {
  /** Runs once the transaction has committed. */
  afterCommit(action: () => void): void;
  changes: Change[];
};

/** For code that serves requests and jobs alike. */
export type SystemTx = Tx<SystemContext>;

const BEFORE_SETUP: Institution = { name: 'Campus Portal', timeZone: 'UTC', currency: 'USD', accent: 'forest' };

export async function systemContext(runtime: Runtime): Promise<SystemContext> {
  return contextAt(runtime, (await findCampus(runtime.database))?.institution ?? BEFORE_SETUP);
}

export function contextAt(runtime: Runtime, institution: Institution): SystemContext {
  const now = runtime.clock();
  return {
    runtime,
    db: runtime.database,
    now,
    today: dateIn(institution.timeZone, now),
    institution,
    user: null,
    reach: 'own',
    tags: [],
  };
}
