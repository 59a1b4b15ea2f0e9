import { inject, Injectable } from '@angular/core';
import { requestFor, type Route } from '#models/base/contract';
import { invalid, Refusal } from '#models/base/refusal';
import { backOffMs } from '../config/timing';
import { Tabs } from '../providers/tabs';
import { OutboxStore, type Entry } from '../storage/outbox-store';
import { Answers } from './answers';
import { unsavedPart } from './batch-rows';
import { Changes } from './changes';
import { Credentials } from './credentials';
import { Identity } from './identity';
import { Offline } from './offline';
import { OutboxEntries } from './outbox-entries';
import type { Transfer } from './transport';
import { Uploads } from './uploads';

export type Outcome<Answer> =
  /** `attentionId` names the entry that holds a batch's unsaved rows. */
  { state: 'sent'; reply: Answer; attentionId?: string } | { state: 'queued' };

/** A caller that is still waiting to hear what became of its entry. */
export interface Waiter extends Pick<Transfer, 'onProgress'> {
  settle(outcome: Outcome<unknown> | Refusal): void;
}

const LONGEST_PAUSE_MS = 60_000;

/** Refusals of the sign-in or the moment, which say nothing about the write itself. */
function isWorthRetrying({ status, code }: Refusal): boolean {
  return [401, 408, 429].includes(status) || status >= 500 || (status === 403 && /^(inactive$|must_)/.test(code));
}

/** Delivers the outbox: in order for each record, one tab at a time, and only as the person who made it. */
@Injectable({ providedIn: 'root' })
export class OutboxSender {
  private readonly entries = inject(OutboxEntries);
  private readonly store = inject(OutboxStore);
  private readonly credentials = inject(Credentials);
  private readonly identity = inject(Identity);
  private readonly answers = inject(Answers);
  private readonly changes = inject(Changes);
  private readonly tabs = inject(Tabs);
  private readonly uploads = inject(Uploads);
  private failedRounds = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private nextRound: Promise<void> | undefined;

  readonly waiters = new Map<string, Waiter>();

  /** Tries every waiting entry once. Calls made during a round share the one that follows it. */
  flush(): Promise<void> {
    return (this.nextRound ??= this.tabs.alone('outbox', () => this.round()));
  }

  private async round(): Promise<void> {
    const owner = this.identity.owner();
    const entries = await this.entries.load(owner).finally(() => (this.nextRound = undefined));
    clearTimeout(this.timer);
    if (!owner) return;

    const heldUp = new Set<string>();
    const showing: Promise<boolean>[] = [];
    for (const entry of entries) {
      if (entry.state === 'refused' || !(await this.store.has(owner, entry.id))) continue;
      const state =
        entry.state === 'queued' && !heldUp.has(entry.record) ? await this.deliver(owner, entry) : entry.state;
      if (state === 'sent') showing.push(this.retire(owner, entry));
      if (state !== 'queued') continue;
      heldUp.add(entry.record);
      this.waiters.get(entry.id)?.settle({ state: 'queued' });
    }

    const isDone = (await Promise.all(showing)).every(Boolean) && heldUp.size === 0;
    this.failedRounds = isDone ? 0 : this.failedRounds + 1;
    if (!isDone) this.timer = setTimeout(() => void this.flush(), backOffMs(this.failedRounds, LONGEST_PAUSE_MS));
  }

  private async deliver(owner: string, entry: Entry): Promise<Entry['state']> {
    try {
      const input = await this.withUploads(owner, entry);
      const reply = await this.post(owner, entry, input);
      const unsaved = unsavedPart(entry, reply);
      // Its id is derived, so that a repeat after a crash reports the same rows once.
      const leftOver = unsaved && { ...entry, ...unsaved, id: `${entry.id}-rows`, state: 'refused' as const };
      if (leftOver) await this.entries.add(owner, leftOver);
      await this.entries.update(owner, { ...entry, input, state: 'sent' });
      this.changes.announce({ tags: entry.route.tags, own: true });
      this.waiters.get(entry.id)?.settle({ state: 'sent', reply, attentionId: leftOver?.id });
      return 'sent';
    } catch (error) {
      if (!(error instanceof Refusal) || isWorthRetrying(error)) return 'queued';
      await this.refuse(owner, entry, error);
      return 'refused';
    }
  }

  /** Each id is stored as it comes, so that no file is sent twice. */
  private async withUploads(owner: string, entry: Entry): Promise<Entry['input']> {
    const { id, file, files } = entry;
    let { input } = entry;
    const onProgress = (fraction: number): void => this.waiters.get(id)?.onProgress?.(fraction);
    const upload = async (bytes: File | undefined, name: string, field: string, key: string): Promise<string> => {
      if (!bytes) throw invalid({ [field]: `${name} is no longer on this device. Attach it again.` });
      return (await this.uploads.send(bytes, { owner, idempotencyKey: `${id}-${key}`, onProgress })).id;
    };
    const keep = (field: string, value: unknown): Promise<void> => {
      input = { ...input, [field]: value };
      return this.entries.update(owner, { ...entry, input });
    };

    if (file && !input[file.field])
      await keep(file.field, await upload(await this.store.fileOf(owner, entry), file.name, file.field, 'file'));
    if (!files) return input;
    for (const [index, { name }] of files.list.entries()) {
      const ids = input[files.field] as (string | null)[];
      if (ids[index]) continue;
      const bytes = await this.store.listedFile(owner, entry, index);
      await keep(files.field, ids.with(index, await upload(bytes, name, files.field, `file${index}`)));
    }
    return input;
  }

  private async post(owner: string, { id, route, restamp }: Entry, input: Entry['input']): Promise<unknown> {
    // Renewing the token can take seconds, which would make the stamp old before it left.
    await this.credentials.tokenFor(owner);
    const stamped = restamp ? { ...input, [restamp]: new Date().toISOString() } : input;
    const request = { method: route.method, ...requestFor(route as Route, stamped), idempotencyKey: id };
    return (await this.credentials.exchangeAs(owner, request)).body;
  }

  private async refuse(owner: string, entry: Entry, refusal: Refusal): Promise<void> {
    const reasons = [...new Set([refusal.message, ...Object.values(refusal.fields ?? {})])];
    const waiter = this.waiters.get(entry.id);
    if (!waiter) return this.entries.update(owner, { ...entry, state: 'refused', reasons });
    // The form is still open with what was typed, so it shows the refusal and nothing needs keeping.
    waiter.settle(refusal);
    await this.entries.remove(owner, entry.id);
  }

  /** Drops a sent entry once the saved answers include it. Until then, screens would show the write as undone. */
  private async retire(owner: string, entry: Entry): Promise<boolean> {
    if (owner !== this.identity.owner()) return false;
    const reads = [...entry.shownIn, ...this.answers.onScreen(entry.route.tags)];
    const results = await Promise.allSettled(reads.map((read) => this.answers.refresh(read)));
    if (results.some((result) => result.status === 'rejected' && result.reason instanceof Offline)) return false;
    await this.entries.remove(owner, entry.id);
    return true;
  }
}
