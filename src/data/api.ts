import type { HttpResponse } from '@angular/common/http';
import { inject, Injectable } from '@angular/core';
import { requestFor, type Input, type Reply, type Route } from '#models/base/contract';
import { TIMING } from '../config/timing';
import { Changes } from './changes';
import { Credentials } from './credentials';
import { fileIn, formWith } from './files';
import { Identity } from './identity';
import { Offline } from './offline';
import { Transport, type Request, type Transfer } from './transport';

/** The typed client for calls that need a connection. Each method throws a `Refusal` or `Offline`. */
@Injectable({ providedIn: 'root' })
export class Api {
  private readonly transport = inject(Transport);
  private readonly credentials = inject(Credentials);
  private readonly identity = inject(Identity);
  private readonly changes = inject(Changes);
  /** By address, the last write whose reply never came. The server may have applied it. */
  private readonly unanswered = new Map<string, { content: string; key: string; until: number }>();

  async call<R extends Route>(route: R, input: Input<R>, transfer: Transfer = {}): Promise<Reply<R>> {
    const request = { method: route.method, ...requestFor(route, input), ...transfer };
    return (await this.perform(route, request, JSON.stringify(request.body ?? null))).body as Reply<R>;
  }

  async upload<R extends Route>(route: R, input: Input<R>, file: File, transfer: Transfer = {}): Promise<Reply<R>> {
    const request = { method: route.method, url: requestFor(route, input).url, body: formWith(file), ...transfer };
    return (await this.perform(route, request, `${file.name} ${file.size} ${file.lastModified}`)).body as Reply<R>;
  }

  async download<R extends Route>(route: R, input: Input<R>, transfer: Transfer = {}): Promise<File> {
    const request = { method: route.method, ...requestFor(route, input), wantsFile: true, ...transfer };
    return fileIn(await this.perform(route, request, JSON.stringify(request.body ?? null)));
  }

  private async perform(route: Route, request: Request, content: string): Promise<HttpResponse<unknown>> {
    let response: HttpResponse<unknown>;
    if (route.who === 'public') response = await this.transport.exchange(request);
    else if (route.method === 'GET') response = await this.credentials.exchangeAs(this.identity.owner(), request);
    else response = await this.writeOnce(request, content);
    if (route.method !== 'GET' && route.tags.length > 0) this.changes.announce({ tags: route.tags, own: true });
    return response;
  }

  private async writeOnce(request: Request, content: string): Promise<HttpResponse<unknown>> {
    const owner = this.identity.owner();
    const address = `${owner} ${request.method} ${request.url}`;
    const earlier = this.unanswered.get(address);
    const key = earlier?.content === content && Date.now() < earlier.until ? earlier.key : crypto.randomUUID();
    this.unanswered.delete(address);
    try {
      return await this.credentials.exchangeAs(owner, { ...request, idempotencyKey: key });
    } catch (error) {
      if (error instanceof Offline)
        this.unanswered.set(address, { content, key, until: Date.now() + TIMING.retryWindowMs });
      throw error;
    }
  }
}
