import {
  ChangeDetectionStrategy,
  Component,
  booleanAttribute,
  computed,
  effect,
  inject,
  input,
  linkedSignal,
  model,
  output,
  signal,
  untracked,
} from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { attachOutline, documentOutline } from 'ionicons/icons';
import type { StoredFile } from '#models/files/files.api';
import { Offline } from '../../../data/offline';
import { Uploads } from '../../../data/uploads';
import { DeviceFilePicker } from '../../../providers/file-picker';
import { Attachment } from './attachment';
import { bindToForm } from '../forms/form-binding';
import { BytesPipe } from '../layout/format-pipes';
import { Meter } from '../layout/meter';
import { problemText } from '../feedback/problem-text';

/** Satisfies the form's check while the file is still on the device. The outbox sends the real id in its place. */
const ID_TO_COME = '999999999999999';

/** Picks a file and uploads it at once, with progress. Its value is the file's id. */
@Component({
  selector: 'app-file-field',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [BytesPipe, IonIcon, Meter],
  host: { class: 'field', '[attr.name]': 'null' },
  templateUrl: './file-field.html',
  styles: `
    .row {
      padding-block: 4px;
      padding-inline: 12px 4px;
      overflow-wrap: anywhere;
    }
    app-meter {
      margin-inline-end: 8px;
    }
    .choose {
      border-style: dashed;
    }
    .choose[aria-invalid='true'] {
      border-color: var(--bad);
    }
  `,
})
export class FileField {
  readonly label = input.required<string>();
  readonly name = input<string>();
  readonly value = model<string | null | undefined>(null);
  readonly optional = input(false, { transform: booleanAttribute });
  readonly hint = input('Up to 25 MB.');
  /** The file of the record being edited, shown for as long as the value is its id. */
  readonly current = input<StoredFile | null>();
  /** For a queued form. Without it, a file that cannot be uploaded stops the form. */
  readonly attachment = input<Attachment>();
  readonly picked = output<File>();

  private readonly uploads = inject(Uploads);
  private readonly picker = inject(DeviceFilePicker);
  private readonly own = new Attachment();
  private readonly chosen = computed(() => this.attachment() ?? this.own);
  private readonly attempts = signal(0);

  protected readonly binding = bindToForm(this.name, this.value);
  protected readonly icons = { attachOutline, documentOutline };
  protected readonly progress = signal<number | undefined>(undefined);
  protected readonly problem = linkedSignal({ source: this.binding.resets, computation: () => '' });
  protected readonly isUploaded = computed(() => this.chosen().uploaded() || !this.chosen().file());
  protected readonly shown = computed(() => {
    const file = this.chosen().file();
    if (file) return { name: file.name, sizeBytes: file.size };
    return this.value() && this.value() === this.current()?.id ? this.current() : undefined;
  });

  constructor() {
    effect((onCleanup) => {
      this.binding.resets();
      const chosen = this.chosen();
      onCleanup(() => chosen.choose(undefined));
    });
    effect((onCleanup) => {
      this.attempts();
      const file = this.chosen().file();
      const stop = new AbortController();
      onCleanup(() => stop.abort());
      untracked(() => (file ? void this.upload(file, stop.signal) : this.progress.set(undefined)));
    });
  }

  protected async pick(): Promise<void> {
    try {
      const file = await this.picker.pick();
      if (!file) return;
      this.chosen().choose(file);
      this.picked.emit(file);
    } catch (error) {
      this.problem.set(problemText(error));
    }
  }

  protected remove(): void {
    this.chosen().choose(undefined);
    this.problem.set('');
    this.binding.enter(null);
  }

  protected retry(): void {
    this.attempts.update((count) => count + 1);
  }

  private async upload(file: File, signal: AbortSignal): Promise<void> {
    this.problem.set('');
    this.progress.set(0);
    this.binding.enter(ID_TO_COME, 'Wait for the upload to finish, or cancel it.');
    try {
      const onProgress = (fraction: number): void => this.progress.set(fraction);
      const { id } = await this.uploads.send(file, { signal, onProgress });
      this.chosen().uploaded.set(true);
      this.binding.enter(id);
    } catch (error) {
      if (signal.aborted) return;
      const isOffline = error instanceof Offline;
      if (!isOffline || !this.attachment())
        this.problem.set(isOffline ? 'The upload was interrupted. Connect and try again.' : problemText(error));
      this.binding.enter(ID_TO_COME, this.problem() || undefined);
    }
    this.progress.set(undefined);
  }
}
