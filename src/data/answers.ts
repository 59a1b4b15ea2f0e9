import { inject, Injectable } from '@angular/core';
import { Subject } from 'rxjs';
import { requestFor, type Route } from '#models/base/contract';
import { Refusal } from '#models/base/refusal';
import type { Tag } from '#models/base/tags';
import type { Read } from '../storage/outbox-store';
import { SavedAnswers } from '../storage/saved-answers';
import { Changes, touches } from './changes';
import { Credentials } from './credentials';
import { Identity } from './identity';
import { Offline } from './offline';
import { Transport } from './transport';
import { ReadBatches } from './read-batches';

export interface Gathered {
  held: unknown;
}

const MOST_IN_MEMORY = 200;

/** Kept beside each read, since a read itself must be storable. */
const routes = new WeakMap<Read, Route>();

export function readOf(route: Route, input: object): Read {
  // With its defaults filled in, a prefetch of `{}` and a screen's `{ limit: 50 }` share one saved answer.
  const key = requestFor(route, route.input.safeParse(input).data ?? input).url;
  // Each keystroke of a search is a read, and would crowd out what is needed offline.
  const keep = route.offline !== 'cache' ? 'nowhere' : /[?&](q|sort)=/.test(key) ? 'memory' : 'device';
  const read: Read = { key, url: requestFor(route, input).url, isPublic: route.who === 'public', keep };
  routes.set(read, route);
  return read;
}

export function withdrawsAccess(error: unknown): boolean {
  return error instanceof Refusal && (error.status === 403 || error.status === 404);
}

/** The one path for reads: it fetches an answer, keeps it, and hands it to every screen that shows it. */
@Injectable({ providedIn: 'root' })
export class Answers {
  private readonly transport = inject(Transport);
  private readonly credentials = inject(Credentials);
  private readonly identity = inject(Identity);
  private readonly changes = inject(Changes);
  private readonly saved = inject(SavedAnswers);
  private readonly batches = inject(ReadBatches);
  private readonly memory = new Map<string, unknown>();
  private readonly underWay = new Map<string, { changeCount: number; answer: Promise<unknown> }>();
  /** For reads with a request still out: which of its requests was the latest to be answered, and with what. */
  private readonly races = new Map<string, { started: number; running: number; settled: number; data?: unknown }>();
  private readonly fresh = new Subject<{ key: string; data: unknown }>();

  readonly arrivals = this.fresh.asObservable();
  /** Each open query, which gives its read while it is on screen. */
  readonly watchers = new Set<{ tags: readonly Tag[]; showing: () => Read | undefined }>();

  constructor() {
    this.identity.ended.subscribe(() => this.memory.clear());
    this.identity.accessChanged.subscribe((owner) => void this.startAfresh(owner));
  }

  /** What was saved under the old role may be more than the new one is allowed to see. */
  private async startAfresh(owner: string): Promise<void> {
    this.memory.clear();
    await this.saved.clear(owner);
    this.changes.announce({ tags: 'all', own: true });
  }

  onScreen(tags: readonly Tag[]): Read[] {
    return [...this.watchers].flatMap((watcher) => (touches({ tags }, watcher.tags) && watcher.showing()) || []);
  }

  inMemory(read: Read): unknown {
    return this.memory.get(this.slotOf(read));
  }

  async onDevice(read: Read): Promise<unknown> {
    const owner = this.identity.owner();
    const stillFits = (data: unknown): boolean => !!routes.get(read)?.reply.safeParse(data).success;
    return owner && read.keep === 'device' ? this.saved.get(owner, read.key, stillFits) : undefined;
  }

  /** For an answer that is known to be no longer true, such as a hall ticket that was taken back. */
  async forget(read: Read): Promise<void> {
    const owner = this.identity.owner();
    this.memory.delete(this.slotOf(read));
    if (owner) await this.saved.remove(owner, read.key);
  }

  async held(read: Read): Promise<unknown> {
    return this.inMemory(read) ?? this.onDevice(read);
  }

  /**
   * Joins a request that is under way, unless something has changed since it began. A `gathered` read shares its request
   * with others, and gives the `held` answer itself if that is still right.
   */
  refresh(read: Read, gathered?: Gathered): Promise<unknown> {
    const slot = this.slotOf(read);
    const earlier = this.underWay.get(slot);
    if (earlier?.changeCount === this.changes.count) return earlier.answer;
    const answer: Promise<unknown> = this.fetch(read, slot, gathered).finally(() => {
      if (this.underWay.get(slot)?.answer === answer) this.underWay.delete(slot);
    });
    this.underWay.set(slot, { changeCount: this.changes.count, answer });
    return answer;
  }

  private async fetch(read: Read, slot: string, gathered?: Gathered): Promise<unknown> {
    const owner = this.identity.owner();
    const race = this.races.get(slot) ?? { started: 0, running: 0, settled: 0 };
    this.races.set(slot, race);
    const turn = ++race.started;
    race.running++;
    const stillCounts = (): boolean => turn > race.settled && owner === this.identity.owner();
    try {
      const body = await (gathered ? this.batches.read(owner, read.url, gathered.held) : this.fetchAlone(owner, read));
      // Its owner has signed out, or a later request has found that they may no longer read it.
      if (owner !== this.identity.owner() || (!stillCounts() && race.data === undefined)) throw new Offline();
      if (!stillCounts()) return race.data;
      Object.assign(race, { settled: turn, data: body });
      // What is held need not be written again, unless another answer has been kept meanwhile.
      const isSaved = body === gathered?.held && (this.inMemory(read) ?? body) === body;
      this.keep(owner, read, body, isSaved);
      return body;
    } catch (error) {
      if (withdrawsAccess(error) && stillCounts()) {
        Object.assign(race, { settled: turn, data: undefined });
        void this.forget(read);
      }
      throw error;
    } finally {
      if (--race.running === 0) this.races.delete(slot);
    }
  }

  private async fetchAlone(owner: string | null, { url, isPublic }: Read): Promise<unknown> {
    const request = { method: 'GET', url };
    return (await (isPublic ? this.transport.exchange(request) : this.credentials.exchangeAs(owner, request))).body;
  }

  private keep(owner: string | null, read: Read, data: unknown, isSaved: boolean): void {
    if (read.keep !== 'nowhere') {
      const slot = this.slotOf(read);
      this.memory.delete(slot);
      this.memory.set(slot, data);
      const [oldest] = this.memory.keys();
      if (oldest && this.memory.size > MOST_IN_MEMORY) this.memory.delete(oldest);
    }
    if (owner && read.keep === 'device' && !isSaved) void this.saved.set(owner, read.key, data);
    this.fresh.next({ key: read.key, data });
  }

  private slotOf(read: Read): string {
    return `${this.identity.owner()} ${read.key}`;
  }
}
