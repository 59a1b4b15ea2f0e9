import type * as z from 'zod/mini';
import type { Tag } from './tags';
import type { Who } from '../access/who';
import type { ListTable } from '../sheets/list-table';

/**
 * What the app does without a connection: `cache` shows the last saved answer, `queue` keeps the write in the
 * outbox, and `online` says "Connect to continue." and saves nothing on the device.
 */
export type Offline = 'cache' | 'queue' | 'online';

/** What an account can be made to do before anything else: replace a temporary password, or set up two-step codes. */
export type Restriction = 'password' | 'two-step';

/** One HTTP route. It drives validation, the gate, reply filtering, the OpenAPI document and the typed client. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`. Each `:name` is a field of `input`. */
  path: string;
  summary: string;
  /** Who may call it, which also decides whose rows they reach. */
  who: Who | 'public';
  offline: Offline;
  /** What a read depends on, or what a write changes. */
  tags: readonly Tag[];
  /** One object: the path's fields, and the rest from the query (GET, DELETE, uploads) or the JSON body. */
  input: z.ZodMiniType<object, object>;
  reply: z.ZodMiniType;
  /** 200 unless given. */
  status?: 201 | 202;
  /** The request is multipart, with one part named `file`. */
  upload?: true;
  /** The media type of the file that the route can answer with in place of `reply`. */
  download?: string;
  /** Set by `officeList`. */
  table?: ListTable;
  /** Reply fields that are left out of the copy kept for a repeated `Idempotency-Key`. */
  secrets?: readonly string[];
  /** Open to someone who can do nothing else until they have met this demand. */
  whileRestricted?: Restriction;
}

export type Api = Record<string, Route>;

/** What a caller sends. */
export type Input<R extends Route> = z.input<R['input']>;
/** What a handler receives, after trimming and defaults. */
export type Parsed<R extends Route> = z.output<R['input']>;
export type Reply<R extends Route> = z.output<R['reply']>;

const PATH_FIELD = /:(\w+)/g;

export function pathFields(route: Route): string[] {
  return Array.from(route.path.matchAll(PATH_FIELD), ([field]) => field.slice(1));
}

export function takesJsonBody(route: Route): boolean {
  return route.method !== 'GET' && route.method !== 'DELETE' && !route.upload;
}

/** Spreads an input over the path, the query and the body. */
export function requestFor(route: Route, input: object): { url: string; body: object | undefined } {
  const values: Record<string, unknown> = { ...input };
  const inPath = pathFields(route);
  const path = route.path.replace(PATH_FIELD, (_, field: string) => encodeURIComponent(String(values[field])));
  const rest = Object.entries(values).filter(([field, value]) => !inPath.includes(field) && value !== undefined);
  if (takesJsonBody(route)) return { url: path, body: Object.fromEntries(rest) };

  // Sorted, so that equal inputs give one address and share one saved answer.
  const query = rest
    .filter(([, value]) => value !== null && value !== '')
    .map(([field, value]) => `${field}=${encodeURIComponent(String(value))}`)
    .sort()
    .join('&');
  return { url: query ? `${path}?${query}` : path, body: undefined };
}
