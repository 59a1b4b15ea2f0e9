import { computed, inject, Injectable, type Signal } from '@angular/core';
import type { Observable } from 'rxjs';
import { requestFor, type Input, type Reply, type Route } from '#models/base/contract';
import { checkFileSize } from '#models/files/file-rules';
import type { StoredFile } from '#models/files/files.api';
import { fieldErrors, invalid, Refusal } from '#models/base/refusal';
import { TIMING } from '../config/timing';
import { OutboxStore, type BatchRows, type Entry } from '../storage/outbox-store';
import { Answers } from './answers';
import { Connection } from './connection';
import { Identity } from './identity';
import { OutboxEntries } from './outbox-entries';
import { OutboxSender, type Outcome } from './outbox-sender';

/** A write that the saved answers do not show yet. Its `state` is `queued` until the server has it. */
export type Pending<R extends Route> = Entry<Input<R>>;

export interface SendOptions<R extends Route> {
  /** Names the write under "Needs attention", such as "Register for CS101, 5 January". */
  label: string;
  /** Writes to one record are sent in order. By default, those to one address. */
  record?: string;
  /** The form that can edit it. It is opened with `?entry=<id>`. */
  editLink?: string;
  /** What the form held, kept for that occasion. */
  draft?: object;
  /** The refused entry that this one corrects. */
  replaces?: string;
  /** A field that is set to the device's time on every attempt. */
  restamp?: keyof Input<R> & string;
  rows?: BatchRows;
  /** Ends the wait early, for a caller that can no longer show a refusal. It then goes to "Needs attention". */
  waitUntil?: Observable<unknown>;
  /** Stored with the entry and uploaded first; its id goes in `field`. */
  attach?: { file: File; field: keyof Input<R> & string; onProgress?: (fraction: number) => void };
  /** The same for a list of ids. Those that are still on the device are stored, and uploaded first. */
  attachAll?: { files: (File | StoredFile)[]; field: keyof Input<R> & string };
}

function isOf(route: Route, entry: Entry): boolean {
  return entry.route.method === route.method && entry.route.path === route.path;
}

/** Writes that work without a connection. */
@Injectable({ providedIn: 'root' })
export class Outbox {
  private readonly entries = inject(OutboxEntries);
  private readonly sender = inject(OutboxSender);
  private readonly store = inject(OutboxStore);
  private readonly identity = inject(Identity);
  private readonly answers = inject(Answers);
  private readonly connection = inject(Connection);
  private lastOrder = 0;

  readonly loaded = this.entries.loaded;
  readonly unsent = computed(() => this.entries.all().filter(({ state }) => state === 'queued'));
  readonly needsAttention = computed(() => this.entries.all().filter(({ state }) => state === 'refused'));

  /** Stores the write, then tries it. A refusal is thrown if it comes while the caller waits, and kept if later. */
  async send<R extends Route>(route: R, input: Input<R>, options: SendOptions<R>): Promise<Outcome<Reply<R>>> {
    if (route.offline !== 'queue') throw new TypeError(`${route.method} ${route.path} is not a queued route`);
    const owner = this.owner();
    const entry = this.entryFor(route, input, options);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const result = new Promise<Outcome<unknown> | Refusal>((resolve) => {
      const settle = (outcome: Outcome<unknown> | Refusal): void => {
        this.sender.waiters.delete(entry.id);
        resolve(outcome);
      };
      const waitAgain = (): void => {
        clearTimeout(timer);
        timer = setTimeout(
          () => settle({ state: 'queued' }),
          this.connection.online() ? TIMING.formWaitMs : TIMING.offlineFormWaitMs,
        );
      };
      const onProgress = (fraction: number): void => {
        waitAgain();
        options.attach?.onProgress?.(fraction);
      };
      this.sender.waiters.set(entry.id, { settle, onProgress });
      waitAgain();
    });
    const leaving = options.waitUntil?.subscribe(() => this.sender.waiters.get(entry.id)?.settle({ state: 'queued' }));

    try {
      const unsent = options.attachAll?.files.map((file) => ('id' in file ? undefined : file));
      await this.entries.add(owner, entry, options.attach?.file, unsent).catch(() => {
        throw new Refusal(507, 'device_full', 'This could not be saved on your device. Free some space and try again.');
      });
      void this.sender.flush();
      const outcome = await result;
      if (outcome instanceof Refusal) throw outcome;
      if (options.replaces) await this.entries.remove(owner, options.replaces);
      return outcome as Outcome<Reply<R>>;
    } finally {
      leaving?.unsubscribe();
      clearTimeout(timer);
      this.sender.waiters.delete(entry.id);
    }
  }

  /** This route's writes to lay over the saved answer, oldest first. */
  pending<R extends Route>(route: R): Signal<Pending<R>[]> {
    return computed(
      () => this.entries.all().filter((entry) => entry.state !== 'refused' && isOf(route, entry)) as Pending<R>[],
    );
  }

  /** The refused entry that a form was opened to correct. It reads a signal, so use it in a `computed` or `effect`. */
  refused<R extends Route>(route: R, id: string | undefined): Pending<R> | undefined {
    return this.needsAttention().find((entry) => entry.id === id && isOf(route, entry)) as Pending<R> | undefined;
  }

  fileOf(entry: Entry<unknown>): Promise<File | undefined> {
    return this.store.fileOf(this.owner(), entry);
  }

  /** What `attachAll` was given, less any file that the device has lost. */
  async filesOf(entry: Entry<object>): Promise<(File | StoredFile)[]> {
    if (!entry.files) return [];
    const ids = (entry.input as Entry['input'])[entry.files.field] as (string | null)[];
    const files = entry.files.list.map(async (file, index) => {
      const id = ids[index];
      return (await this.store.listedFile(this.owner(), entry, index)) ?? (id ? { ...file, id } : []);
    });
    return (await Promise.all(files)).flat();
  }

  /** Sends a refused entry again as it is, once whatever stood in its way has been put right. */
  async retry(entry: Entry): Promise<void> {
    await this.entries.update(this.owner(), { ...entry, state: 'queued', reasons: [] });
    await this.sender.flush();
  }

  discard(id: string): Promise<void> {
    return this.entries.remove(this.owner(), id);
  }

  private entryFor<R extends Route>(route: R, input: Input<R>, options: SendOptions<R>): Entry {
    const { label, record, editLink, draft, restamp, rows, attach, attachAll } = options;
    // Checked now, so that offline the mistake shows in the form and not hours later.
    const { error } = route.input.safeParse(attach ? { ...input, [attach.field]: '1' } : input);
    if (error) throw invalid(fieldErrors(error));
    if (attach) checkFileSize(attach.file);
    const listed = attachAll?.files.map((file) =>
      'id' in file ? file : { id: null, name: file.name, mimeType: file.type, sizeBytes: file.size },
    );
    const ids = attachAll && { [attachAll.field]: listed?.map(({ id }) => id) };
    this.lastOrder = Math.max(Date.now(), this.lastOrder + 1, (this.entries.all().at(-1)?.order ?? 0) + 1);
    return {
      id: crypto.randomUUID(),
      order: this.lastOrder,
      queuedAt: new Date().toISOString(),
      state: 'queued',
      route: { method: route.method, path: route.path, tags: route.tags },
      input: structuredClone({ ...input, ...ids, ...(attach && { [attach.field]: undefined }) }) as Entry['input'],
      label,
      record: record ?? requestFor(route, input).url,
      editLink,
      draft,
      restamp,
      rows,
      file: attach && { field: attach.field, name: attach.file.name, type: attach.file.type },
      files: attachAll && listed && { field: attachAll.field, list: listed.map(({ id: _, ...file }) => file) },
      shownIn: this.answers.onScreen(route.tags).filter(({ keep }) => keep === 'device'),
      reasons: [],
    };
  }

  private owner(): string {
    const owner = this.identity.owner();
    if (!owner) throw new Refusal(401, 'signed_out', 'Sign in to continue.');
    return owner;
  }
}
