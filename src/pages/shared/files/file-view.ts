import {
  ChangeDetectionStrategy,
  Component,
  Injector,
  afterNextRender,
  computed,
  effect,
  inject,
  input,
  linkedSignal,
  resource,
  signal,
} from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { add, downloadOutline, remove, shareOutline } from 'ionicons/icons';
import { previewOf } from '#models/files/file-rules';
import type { StoredFile } from '#models/files/files.api';
import { Offline } from '../../../data/offline';
import { asSmallJpeg, isHeic } from '../../../providers/photos';
import { DeviceShare } from '../../../providers/share';
import { Downloads } from '../../../services/files/downloads';
import { Feedback } from '../feedback/feedback';
import { BytesPipe } from '../layout/format-pipes';
import { Meter } from '../layout/meter';
import { PdfView } from './pdf-view';
import { problemText } from '../feedback/problem-text';

/** More than this makes a phone's layout crawl. */
const SHOWN_TEXT_BYTES = 300_000;
const ZOOM = { least: 1, most: 3, step: 0.5 };

/** Shows a PDF, a picture or text in place, and shares or saves any file. Nothing in a file is ever run or framed. */
@Component({
  selector: 'app-file-view',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [BytesPipe, IonIcon, Meter, PdfView],
  templateUrl: './file-view.html',
  styleUrl: './file-view.scss',
})
export class FileView {
  readonly file = input.required<StoredFile>();

  private readonly downloads = inject(Downloads);
  private readonly feedback = inject(Feedback);
  private readonly injector = inject(Injector);
  private readonly stable = computed(() => this.file(), { equal: (a, b) => a.id === b.id });

  protected readonly device = inject(DeviceShare);
  protected readonly icons = {
    add,
    remove,
    keep: downloadOutline,
    save: this.device.hasSheet ? shareOutline : downloadOutline,
  };
  protected readonly zoomRange = ZOOM;
  protected readonly zoom = linkedSignal({ source: this.stable, computation: () => ZOOM.least });
  protected readonly progress = signal<number | null>(null);
  protected readonly preview = linkedSignal(() => previewOf(this.stable().mimeType));
  protected readonly address = signal('');

  protected readonly content = resource({
    params: this.stable,
    loader: async ({ params: file, abortSignal: signal }) => {
      this.progress.set(null);
      const bytes = await this.downloads.open(file, { signal, onProgress: (fraction) => this.progress.set(fraction) });
      const text = previewOf(file.mimeType) === 'text' ? await bytes.slice(0, SHOWN_TEXT_BYTES).text() : '';
      const picture = isHeic(bytes) ? await asSmallJpeg(bytes).catch(() => bytes) : bytes;
      return { bytes, picture, text, isCut: text !== '' && bytes.size > SHOWN_TEXT_BYTES };
    },
  });
  protected readonly loaded = computed(() => (this.content.hasValue() ? this.content.value() : undefined));
  protected readonly problem = computed(() => {
    const error = this.content.error();
    if (!error) return undefined;
    return error instanceof Offline
      ? { heading: 'Not available offline.', text: 'This file is not saved on this device. Connect to open it.' }
      : { heading: 'This file could not be opened', text: problemText(error) };
  });

  constructor() {
    effect((onCleanup) => {
      const picture = this.preview() === 'image' && this.loaded()?.picture;
      const address = picture ? URL.createObjectURL(picture) : '';
      this.address.set(address);
      onCleanup(() => URL.revokeObjectURL(address));
    });
  }

  /** Keeps the reader's place: the page at the top stays there. */
  protected zoomBy(step: number, stage: HTMLElement): void {
    const place = stage.scrollTop / stage.scrollHeight;
    this.zoom.update((zoom) => zoom + step);
    afterNextRender(() => (stage.scrollTop = place * stage.scrollHeight), { injector: this.injector });
  }

  protected openElsewhere(bytes: File): void {
    void this.feedback.run(() => this.device.open(bytes));
  }

  protected saveToDocuments(bytes: File): void {
    void this.feedback.run(() => this.device.saveToDocuments(bytes), { done: (place) => `Saved as ${place}` });
  }

  protected save(bytes: File): void {
    void this.feedback.run(() => this.device.share(bytes));
  }
}
