import { inject, Injectable } from '@angular/core';
import type { KeyValue } from './key-value';
import { Stores } from './stores';

interface Saved {
  savedAt: number;
  format?: number;
  data: unknown;
}

/** Raise it in a release whose screens need fields that the last release's replies lacked. 1.0.0 stored none. */
const FORMAT = 2;

const MOST_ANSWERS = 1000;
const WRITES_BETWEEN_TRIMS = 100;

/** The last reply to each read, on the device. It is only a copy, so a full or failing disk is not an error. */
@Injectable({ providedIn: 'root' })
export class SavedAnswers {
  private readonly stores = inject(Stores);
  private writes = 0;

  /** An answer that an earlier release saved is given only if it `stillFits`. */
  async get(owner: string, key: string, stillFits: (data: unknown) => boolean = () => false): Promise<unknown> {
    const saved = await this.use(owner, (store) => store.get<Saved>(key));
    return saved && (saved.format === FORMAT || stillFits(saved.data)) ? saved.data : undefined;
  }

  async set(owner: string, key: string, data: unknown): Promise<void> {
    await this.use(owner, async (store) => {
      await store.set(key, { savedAt: Date.now(), format: FORMAT, data } satisfies Saved);
      if (this.writes++ % WRITES_BETWEEN_TRIMS === 0) await dropOldest(store);
    });
  }

  async remove(owner: string, key: string): Promise<void> {
    await this.use(owner, (store) => store.remove(key));
  }

  async clear(owner: string): Promise<void> {
    await this.use(owner, (store) => store.clear());
  }

  private use<T>(owner: string, work: (store: KeyValue) => Promise<T>): Promise<T | undefined> {
    return this.stores
      .open(owner, 'answers')
      .then(work)
      .catch(() => undefined);
  }
}

async function dropOldest(store: KeyValue): Promise<void> {
  const keys = await store.keys();
  if (keys.length <= MOST_ANSWERS) return;
  const ages = await Promise.all(keys.map(async (key) => ({ key, at: (await store.get<Saved>(key))?.savedAt ?? 0 })));
  const surplus = ages.sort((a, b) => b.at - a.at).slice(MOST_ANSWERS - WRITES_BETWEEN_TRIMS);
  await Promise.all(surplus.map(({ key }) => store.remove(key)));
}
