import { inject, Injectable } from '@angular/core';
import type { KeyValue } from '../storage/key-value';
import { Stores } from '../storage/stores';
import { Identity } from './identity';

/** Writing a large draft takes a slow phone a few frames, which must not come between a tap and its answer. */
const AFTER_PAINT_MS = 80;

/** Keeps half-done work beside its owner's outbox, since a phone may close the app during a call. */
@Injectable({ providedIn: 'root' })
export class Drafts {
  private readonly stores = inject(Stores);
  private readonly identity = inject(Identity);
  private readonly latest = new Map<string, unknown>();

  async read<Draft>(key: string): Promise<Draft | undefined> {
    const json = await (await this.open())?.get<string>(key);
    return json ? (JSON.parse(json) as Draft) : undefined;
  }

  /** Undefined removes it. */
  async keep(key: string, draft: unknown): Promise<void> {
    const opening = this.open();
    this.latest.set(key, draft);
    await new Promise((resolve) => setTimeout(resolve, AFTER_PAINT_MS));
    const store = await opening;
    if (!this.latest.has(key) || this.latest.get(key) !== draft) return;
    this.latest.delete(key);
    // A full device loses nothing here: the work stays on screen, and saving it reports that.
    await (draft === undefined ? store?.remove(key) : store?.set(key, JSON.stringify(draft)))?.catch(() => undefined);
  }

  private async open(): Promise<KeyValue | undefined> {
    const owner = this.identity.owner();
    return owner ? this.stores.open(owner, 'outbox') : undefined;
  }
}
