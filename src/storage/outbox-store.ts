import { inject, Injectable } from '@angular/core';
import type { Route } from '#models/base/contract';
import { Stores } from './stores';

/** One read, in a form that can be stored and repeated. */
export interface Read {
  /** Equal for inputs that mean the same. */
  key: string;
  url: string;
  isPublic: boolean;
  /** Where its answer is kept. */
  keep: 'device' | 'memory' | 'nowhere';
}

/** How to tell the rows of a batch apart: `input[field]` lists them, and `names` words each by its `key` field. */
export interface BatchRows {
  field: string;
  key: string;
  names: Record<string, string>;
}

export interface Entry<Sent = Record<string, unknown>> {
  /** Also its `Idempotency-Key`. */
  id: string;
  /** Rises with each entry, even if the device's clock is set back. */
  order: number;
  queuedAt: string;
  /** `sent` has reached the server, and stays until the saved answers show it. */
  state: 'queued' | 'sent' | 'refused';
  route: Pick<Route, 'method' | 'path' | 'tags'>;
  input: Sent;
  label: string;
  record: string;
  editLink?: string;
  /** What its form held, to fill that form again. */
  draft?: object;
  restamp?: string;
  rows?: BatchRows;
  file?: { field: string; name: string; type: string };
  /** A list of files. `input[field]` has their ids in the same order, and null for each that is not uploaded yet. */
  files?: { field: string; list: { name: string; mimeType: string; sizeBytes: number }[] };
  /** The saved answers that were on screen when it was made, and that it changes. */
  shownIn: Read[];
  /** Why it was refused: a line for the whole, or for each row of a batch. */
  reasons: string[];
}

const ENTRY = 'entry.';
const FILE = 'file.';

/** One key for each entry, so that two tabs never overwrite each other's work. */
@Injectable({ providedIn: 'root' })
export class OutboxStore {
  private readonly stores = inject(Stores);

  async list(owner: string): Promise<Entry[]> {
    const store = await this.stores.open(owner, 'outbox');
    const keys = (await store.keys()).filter((key) => key.startsWith(ENTRY));
    const entries = await Promise.all(keys.map((key) => store.get<Entry>(key)));
    return entries.filter((entry) => entry !== null).sort((a, b) => a.order - b.order);
  }

  async has(owner: string, id: string): Promise<boolean> {
    return (await (await this.stores.open(owner, 'outbox')).get(ENTRY + id)) !== null;
  }

  async put(owner: string, entry: Entry, file?: File, list: (File | undefined)[] = []): Promise<void> {
    const store = await this.stores.open(owner, 'outbox');
    // The bytes are copied, because a picked file is only a pointer to something that may be moved or edited.
    if (file) await store.set(FILE + entry.id, await file.arrayBuffer());
    try {
      for (const [index, each] of list.entries())
        if (each) await store.set(`${FILE}${entry.id}.${index}`, await each.arrayBuffer());
    } catch (error) {
      await this.removeList(owner, entry.id, list.length);
      throw error;
    }
    await store.set(ENTRY + entry.id, entry);
  }

  /** The bytes of one of an entry's `files`. */
  async listedFile(owner: string, { id, files }: Entry<unknown>, index: number): Promise<File | undefined> {
    const bytes = await (await this.stores.open(owner, 'outbox')).get<ArrayBuffer>(`${FILE}${id}.${index}`);
    const file = files?.list[index];
    return file && bytes ? new File([bytes], file.name, { type: file.mimeType }) : undefined;
  }

  async fileOf(owner: string, { id, file }: Entry<unknown>): Promise<File | undefined> {
    const bytes = await (await this.stores.open(owner, 'outbox')).get<ArrayBuffer>(FILE + id);
    return file && bytes ? new File([bytes], file.name, { type: file.type }) : undefined;
  }

  async remove(owner: string, id: string): Promise<void> {
    const store = await this.stores.open(owner, 'outbox');
    const entry = await store.get<Entry>(ENTRY + id);
    await store.remove(ENTRY + id);
    await store.remove(FILE + id);
    await this.removeList(owner, id, entry?.files?.list.length ?? 0);
  }

  private async removeList(owner: string, id: string, length: number): Promise<void> {
    const store = await this.stores.open(owner, 'outbox');
    for (let index = 0; index < length; index++) await store.remove(`${FILE}${id}.${index}`);
  }
}
