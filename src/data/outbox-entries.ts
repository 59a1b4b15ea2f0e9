import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { Tabs } from '../providers/tabs';
import { OutboxStore, type Entry } from '../storage/outbox-store';
import { Identity } from './identity';

/** The signed-in person's stored entries as a signal, kept alike in every tab. */
@Injectable({ providedIn: 'root' })
export class OutboxEntries {
  private readonly store = inject(OutboxStore);
  private readonly identity = inject(Identity);
  private readonly tabs = inject(Tabs);
  private readonly held = signal<{ owner: string | null; entries: Entry[] }>({ owner: null, entries: [] });
  private edits = 0;

  readonly loaded = computed(() => this.held().owner === this.identity.owner());
  readonly all = computed(() => (this.loaded() ? this.held().entries : []));

  constructor() {
    effect(() => void this.load(this.identity.owner()));
    this.tabs.whenTold('outbox', () => void this.load(this.identity.owner()));
  }

  async load(owner: string | null): Promise<Entry[]> {
    const edits = this.edits;
    const entries = owner ? await this.store.list(owner) : [];
    // A list that was read while an entry changed may be from before the change.
    if (edits !== this.edits) return this.load(owner);
    if (owner === this.identity.owner()) this.held.set({ owner, entries });
    return entries;
  }

  async add(owner: string, entry: Entry, file?: File, list?: (File | undefined)[]): Promise<void> {
    await this.store.put(owner, entry, file, list);
    this.show(owner, entry.id, entry);
    this.tabs.tellOthers('outbox');
  }

  /** Does not bring back an entry that was discarded in the meantime. */
  async update(owner: string, entry: Entry): Promise<void> {
    if (await this.store.has(owner, entry.id)) await this.add(owner, entry);
  }

  async remove(owner: string, id: string): Promise<void> {
    // Hidden first, so that it leaves the screen in the same frame as the answer that replaces it arrives.
    this.show(owner, id, undefined);
    await this.store.remove(owner, id);
    this.show(owner, id, undefined);
    this.tabs.tellOthers('outbox');
  }

  private show(owner: string, id: string, entry: Entry | undefined): void {
    this.edits++;
    if (owner !== this.held().owner) return;
    const others = this.held().entries.filter((other) => other.id !== id);
    this.held.set({ owner, entries: entry ? [...others, entry].sort((a, b) => a.order - b.order) : others });
  }
}
