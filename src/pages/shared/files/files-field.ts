import {
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  booleanAttribute,
  computed,
  effect,
  inject,
  input,
  linkedSignal,
  model,
  signal,
  untracked,
} from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { attachOutline, cameraOutline, close, imagesOutline } from 'ionicons/icons';
import type { StoredFile } from '#models/files/files.api';
import { Connection } from '../../../data/connection';
import { Offline } from '../../../data/offline';
import { Uploads } from '../../../data/uploads';
import { DeviceFilePicker } from '../../../providers/file-picker';
import { problemText } from '../feedback/problem-text';
import { bindToForm } from '../forms/form-binding';
import { BytesPipe } from '../layout/format-pipes';
import { Meter } from '../layout/meter';
import { FileDrop } from './file-drop';
import { ChosenFiles } from './chosen-files';

/** Picks or takes several files, and uploads them in turn. Its value is their ids, in order. */
@Component({
  selector: 'app-files-field',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [BytesPipe, FileDrop, IonIcon, Meter],
  host: { class: 'field', '[attr.name]': 'null' },
  templateUrl: './files-field.html',
  styles: `
    .row {
      flex-wrap: nowrap;
      padding-block: 4px;
      padding-inline: 12px 4px;
      overflow-wrap: anywhere;
    }
    .choose {
      flex: 1 1 auto;
      border-style: dashed;
    }
  `,
})
export class FilesField {
  readonly label = input.required<string>();
  readonly name = input<string>();
  readonly value = model<readonly string[]>([]);
  readonly most = input.required<number>();
  readonly optional = input(false, { transform: booleanAttribute });
  /** Also offers the camera and the photo library. */
  readonly photos = input(false, { transform: booleanAttribute });
  /** The files of the record being edited. */
  readonly current = input<readonly StoredFile[]>();
  /** For a form that hands its files to the outbox. Without it, a file that is not uploaded stops the form. */
  readonly list = input<ChosenFiles>();

  private readonly uploads = inject(Uploads);
  private readonly online = inject(Connection).online;
  private readonly own = new ChosenFiles();
  private readonly files = computed(() => this.list() ?? this.own);
  private running: { id: string; stop: AbortController } | undefined;

  protected readonly picker = inject(DeviceFilePicker);
  protected readonly binding = bindToForm(this.name, this.value);
  protected readonly icons = { attachOutline, cameraOutline, close, imagesOutline };
  protected readonly isReading = signal(false);
  protected readonly progress = signal<{ id: string; fraction: number } | undefined>(undefined);
  protected readonly problem = linkedSignal({ source: this.binding.resets, computation: () => '' });
  /** By id: the server's refusal, or '' where there was no connection. */
  private readonly failures = signal<ReadonlyMap<string, string>>(new Map());

  protected readonly rows = computed(() =>
    this.value().map((id) => {
      const file = this.files().get(id) ?? this.current()?.find((each) => each.id === id);
      const unsent = file && !('id' in file) ? file : undefined;
      const sizeBytes = file && ('id' in file ? file.sizeBytes : file.size);
      return { id, name: file?.name ?? 'File', sizeBytes, unsent, failure: this.failures().get(id) };
    }),
  );

  constructor() {
    effect(() => {
      const rows = this.rows();
      untracked(() => {
        if (this.running && !rows.some(({ id }) => id === this.running?.id)) this.running.stop.abort();
        this.binding.unreadable.set(this.obstacle());
        this.sendNext();
      });
    });
    effect(
      () => this.online() && untracked(() => this.failures.update((all) => new Map([...all].filter(([, why]) => why)))),
    );
    inject(DestroyRef).onDestroy(() => this.running?.stop.abort());
  }

  protected async choose(choice: Promise<File[]>): Promise<void> {
    this.isReading.set(true);
    await choice.then(
      (files) => this.add(files),
      (error: unknown) => this.problem.set(problemText(error)),
    );
    this.isReading.set(false);
  }

  protected add(files: File[]): void {
    const room = this.most() - this.value().length;
    const leftOut = files.slice(room).map(({ name }) => name);
    this.problem.set(leftOut.length > 0 ? `Attach at most ${this.most()} files. Left out: ${leftOut.join(', ')}.` : '');
    this.binding.enter([...this.value(), ...files.slice(0, room).map((file) => this.files().add(file))]);
  }

  protected remove(id: string): void {
    this.problem.set('');
    this.binding.enter(this.value().filter((other) => other !== id));
  }

  protected retry(): void {
    this.failures.set(new Map());
  }

  private obstacle(): string | undefined {
    const unsent = this.rows().filter((row) => row.unsent);
    const refusal = unsent.find(({ failure }) => failure)?.failure;
    return (
      refusal ?? (unsent.length > 0 && !this.list() ? 'Wait for the uploads to finish, or remove them.' : undefined)
    );
  }

  private sendNext(): void {
    const next = this.rows().find(({ unsent, failure }) => unsent && failure === undefined);
    if (next?.unsent && !this.running) void this.send(next.id, next.unsent);
  }

  private async send(id: string, file: File): Promise<void> {
    const stop = new AbortController();
    this.running = { id, stop };
    const onProgress = (fraction: number): void => this.progress.set({ id, fraction });
    onProgress(0);
    try {
      const storedId = this.files().add(await this.uploads.send(file, { signal: stop.signal, onProgress }));
      this.binding.enter(this.value().map((other) => (other === id ? storedId : other)));
    } catch (error) {
      const why = stop.signal.aborted || error instanceof Offline ? '' : problemText(error);
      this.failures.update((all) => new Map(all).set(id, why));
    }
    this.running = undefined;
    this.progress.set(undefined);
  }
}
