import { inject, Injectable } from '@angular/core';
import type { Status } from '#models/attendance';
import { Stores, type KeyValue } from '../storage/key-value';
import { Identity } from './identity';

/** By student, the marks that were tapped and not yet saved. */
export type RegisterDraft = ReadonlyMap<string, { status: Status | null; markedAt: string }>;

/** Writing a large register takes a slow phone a few frames, which must not come between a tap and its answer. */
const AFTER_PAINT_MS = 80;

/** Keeps a half-taken register beside the outbox, since a phone may close the app during a call. */
@Injectable({ providedIn: 'root' })
export class RegisterDrafts {
  private readonly stores = inject(Stores);
  private readonly identity = inject(Identity);
  private readonly latest = new Map<string, RegisterDraft>();

  async read(sessionId: string): Promise<RegisterDraft> {
    const store = await this.open();
    return new Map(JSON.parse((await store?.get<string>(`register.${sessionId}`)) ?? '[]'));
  }

  async keep(sessionId: string, draft: RegisterDraft): Promise<void> {
    const [opening, key] = [this.open(), `register.${sessionId}`];
    this.latest.set(key, draft);
    await new Promise((resolve) => setTimeout(resolve, AFTER_PAINT_MS));
    const store = await opening;
    if (this.latest.get(key) !== draft) return;
    this.latest.delete(key);
    // A full device loses nothing here: the marks stay on screen, and saving them reports it.
    await (draft.size > 0 ? store?.set(key, JSON.stringify([...draft])) : store?.remove(key))?.catch(() => undefined);
  }

  private async open(): Promise<KeyValue | undefined> {
    const owner = this.identity.owner();
    return owner ? this.stores.open(owner, 'outbox') : undefined;
  }
}
