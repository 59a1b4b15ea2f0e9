import { computed, effect, inject, Injectable, signal } from '@angular/core';
import type { Tag } from '#models/base/tags';
import type { KeyValue } from '../storage/key-value';
import { Stores } from '../storage/stores';
import { Identity } from './identity';

/** Writing a large draft takes a slow phone a few frames, which must not come between a tap and its answer. */
const AFTER_PAINT_MS = 80;
const ABOUT = 'about.';

/** How a draft is listed under "Unsent work". */
export interface AboutDraft {
  label: string;
  /** The screen that takes it up again. */
  link: string;
  /** What saving it would change. */
  tags: readonly Tag[];
}

export type ListedDraft = AboutDraft & { key: string };

/** Keeps half-done work beside its owner's outbox, since a phone may close the app during a call. */
@Injectable({ providedIn: 'root' })
export class Drafts {
  private readonly stores = inject(Stores);
  private readonly identity = inject(Identity);
  private readonly latest = new Map<string, unknown>();
  private readonly held = signal<{ owner: string | null; drafts: ListedDraft[] }>({ owner: null, drafts: [] });

  readonly listed = computed(() => (this.held().owner === this.identity.owner() ? this.held().drafts : []));

  constructor() {
    effect(() => void this.list(this.identity.owner()).catch(() => undefined));
  }

  async read<Draft>(key: string): Promise<Draft | undefined> {
    const json = await (await this.open(this.identity.owner()))?.get<string>(key);
    return json ? (JSON.parse(json) as Draft) : undefined;
  }

  /** Undefined removes it. */
  async keep(key: string, draft: unknown, about?: AboutDraft): Promise<void> {
    const owner = this.identity.owner();
    const opening = this.open(owner);
    this.latest.set(key, draft);
    if (draft !== undefined) await new Promise((resolve) => setTimeout(resolve, AFTER_PAINT_MS));
    const store = await opening;
    if (!store || !this.latest.has(key) || this.latest.get(key) !== draft) return;
    this.latest.delete(key);
    const isListed = this.listed().some((other) => other.key === key);
    const writes = [draft === undefined ? store.remove(key) : store.set(key, JSON.stringify(draft))];
    if (draft === undefined) writes.push(store.remove(ABOUT + key));
    else if (about && !isListed) writes.push(store.set(ABOUT + key, { ...about, key }));
    // A full device loses nothing here: the work stays on screen, and saving it reports that.
    await Promise.allSettled(writes);
    if (draft === undefined ? isListed : about && !isListed) await this.list(owner).catch(() => undefined);
  }

  private async list(owner: string | null): Promise<void> {
    const store = await this.open(owner);
    const keys = (await store?.keys())?.filter((key) => key.startsWith(ABOUT)) ?? [];
    const drafts = await Promise.all(keys.map(async (key) => (await store?.get<ListedDraft>(key)) ?? []));
    this.held.set({ owner, drafts: drafts.flat() });
  }

  private async open(owner: string | null): Promise<KeyValue | undefined> {
    return owner ? this.stores.open(owner, 'outbox') : undefined;
  }
}
