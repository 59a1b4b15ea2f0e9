import { signal } from '@angular/core';

/**
 * The file chosen in a `FileField` of a queued form. If it could not be uploaded, `unsent()` gives it to the outbox:
 * `queue: () => ({ label, attach: this.attachment.unsent() })`.
 */
export class Attachment {
  readonly file = signal<File | undefined>(undefined);
  readonly uploaded = signal(false);

  constructor(private readonly field = 'fileId') {}

  /** Also restores the file of a refused outbox entry, once the form has been filled. */
  choose(file: File | undefined): void {
    this.uploaded.set(false);
    this.file.set(file);
  }

  unsent<Field extends string = 'fileId'>(): { file: File; field: Field } | undefined {
    const file = this.file();
    return file && !this.uploaded() ? { file, field: this.field as Field } : undefined;
  }
}
