import type { Readable } from 'node:stream';
import type { Api, Parsed, Reply, Route } from '#models/base/contract';
import type { Context, PublicContext, Tx } from './context';

/** A file as the answer of a route that declares `download`. */
export class Download {
  constructor(
    readonly name: string,
    readonly mimeType: string,
    readonly body: string | Uint8Array | Readable,
    /** Lets the app show progress for a stream. */
    readonly sizeBytes?: number,
  ) {}
}

/** `name` is given without its ending. */
export function csvDownload(name: string, csv: Download['body']): Download {
  return new Download(`${name}.csv`, 'text/csv; charset=utf-8', csv);
}

type ContextFor<R extends Route> = R['who'] extends 'public' ? PublicContext : Context;
type Answer<R extends Route> = Promise<R extends { download: string } ? Reply<R> | Download : Reply<R>>;

/**
 * A read is a function. A write is a function that is handed one transaction, or, when it must first wait for
 * something slow (an upload, a password hash, another service), `{ staged }`, which ends by calling `commit` itself.
 */
export type Handler<R extends Route> = R['method'] extends 'GET'
  ? (context: ContextFor<R>, input: Parsed<R>) => Answer<R>
  : | ((tx: Tx<ContextFor<R>>, input: Parsed<R>) => Answer<R>)
    | { staged: (context: ContextFor<R>, input: Parsed<R>) => Answer<R> };

export type Handlers<A extends Api> = { [Name in keyof A]: Handler<A[Name]> };
