import { signal } from '@angular/core';
import type { StoredFile } from '#models/files/files.api';

/** Ids from here up satisfy a form's check while their files are still on the device. No real id is this high. */
const FIRST_ID_TO_COME = 999_999_999_000_000;

/** The files behind a `FilesField`'s ids. A queued form hands them to the outbox: `attachAll: { field, files: list.of(ids) }`. */
export class ChosenFiles {
  private readonly files = signal<ReadonlyMap<string, File | StoredFile>>(new Map());
  private made = 0;

  /** Gives the id that stands for it in the form. */
  add(file: File | StoredFile): string {
    const id = 'id' in file ? file.id : String(FIRST_ID_TO_COME + this.made++);
    this.files.update((all) => new Map(all).set(id, file));
    return id;
  }

  get(id: string): File | StoredFile | undefined {
    return this.files().get(id);
  }

  of(ids: readonly string[]): (File | StoredFile)[] {
    return ids.flatMap((id) => this.get(id) ?? []);
  }
}
