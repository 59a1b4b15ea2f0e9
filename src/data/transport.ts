import { HttpClient, HttpErrorResponse, HttpEventType, HttpResponse, type HttpEvent } from '@angular/common/http';
import { inject, Injectable } from '@angular/core';
import { filter, firstValueFrom, fromEvent, NEVER, takeUntil, tap, timeout, timer } from 'rxjs';
import { Refusal, type FieldErrors } from '#models/base/refusal';
import type { SheetOutline } from '#models/sheets/matching';
import { UnmatchedColumns } from '#models/sheets/unmatched-columns';
import { apiUrl } from '../config/server';
import { TIMING } from '../config/timing';
import { Clock } from './clock';
import { Connection } from './connection';
import { Offline } from './offline';

export interface Transfer {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects with the signal's reason. */
  signal?: AbortSignal;
  /** For work that the server takes longer than usual to answer, such as a large import. */
  silenceMs?: number;
}

export interface Request extends Transfer {
  method: string;
  /** Below `/api`. */
  url: string;
  body?: object;
  idempotencyKey?: string;
  wantsFile?: boolean;
}

/** One HTTP exchange, which ends in a reply, a `Refusal` or `Offline`. */
@Injectable({ providedIn: 'root' })
export class Transport {
  private readonly http = inject(HttpClient);
  private readonly clock = inject(Clock);
  private readonly connection = inject(Connection);

  /** A server that is `busy` has done nothing, and has said when to come back. */
  async exchange(request: Request): Promise<HttpResponse<unknown>> {
    for (let waitedMs = 0; ;) {
      try {
        return await this.exchangeOnce(request);
      } catch (error) {
        if (!(error instanceof Refusal) || error.code !== 'busy' || waitedMs > TIMING.busyMs) throw error;
        for (let left = error.retryAfterSeconds ?? 2; left > 0 && !request.signal?.aborted; left--, waitedMs += 1000) {
          this.connection.waitSeconds.set(left);
          await firstValueFrom(timer(1000));
        }
        this.connection.waitSeconds.set(null);
      }
    }
  }

  private async exchangeOnce(request: Request): Promise<HttpResponse<unknown>> {
    request.signal?.throwIfAborted();
    const askedAtMs = Date.now();
    try {
      const response = await this.send(request);
      if (!isOurs(response, request)) throw new Offline();
      this.connection.online.set(true);
      // A file may come from the browser's cache, with the date of its first download.
      if (!request.wantsFile) this.clock.setBy(response.headers.get('Date'), askedAtMs);
      return response;
    } catch (error) {
      request.signal?.throwIfAborted();
      const refusal = await refusalIn(error);
      this.connection.online.set(refusal !== undefined);
      throw refusal ?? new Offline();
    }
  }

  private send({
    method,
    url,
    body,
    idempotencyKey,
    wantsFile,
    onProgress,
    signal,
    silenceMs = TIMING.silenceMs,
  }: Request): Promise<HttpResponse<unknown>> {
    const watched = wantsFile ? HttpEventType.DownloadProgress : HttpEventType.UploadProgress;
    const report = (event: HttpEvent<unknown>): void => {
      if (event.type === watched && event.total) onProgress?.(event.loaded / event.total);
    };
    const events = this.http.request(method, apiUrl(url), {
      body,
      // Without the bypass, the service worker answers a failed call with a 504 of its own.
      headers: { 'ngsw-bypass': 'true', ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }) },
      observe: 'events',
      reportProgress: true,
      responseType: wantsFile ? 'blob' : 'json',
    });
    return firstValueFrom(
      events.pipe(
        timeout({ each: silenceMs }),
        takeUntil(signal ? fromEvent(signal, 'abort') : NEVER),
        tap(report),
        filter((event) => event instanceof HttpResponse),
      ),
    );
  }
}

function isOurs({ status, headers }: HttpResponse<unknown>, { wantsFile }: Request): boolean {
  const isJson = headers.get('Content-Type')?.startsWith('application/json') ?? false;
  return wantsFile ? headers.has('Content-Disposition') : isJson || status === 204;
}

async function refusalIn(error: unknown): Promise<Refusal | undefined> {
  if (!(error instanceof HttpErrorResponse) || error.status < 400) return undefined;
  const body: unknown =
    error.error instanceof Blob ? await new Response(error.error).json().catch(() => null) : error.error;
  const { code, message, fields, outline } = (body ?? {}) as {
    code?: unknown;
    message?: unknown;
    fields?: FieldErrors;
    outline?: SheetOutline;
  };
  if (typeof code !== 'string' || typeof message !== 'string') return undefined;
  if (outline) return new UnmatchedColumns(message, outline);
  // Our server saying that its disk is full, or that another service is down, is proof that we are online.
  if (error.status >= 500 && code !== 'storage_full' && !code.endsWith('_unreachable')) return undefined;
  return new Refusal(error.status, code, message, fields, Number(error.headers.get('Retry-After')) || undefined);
}
