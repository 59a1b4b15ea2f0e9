import { ChangeDetectionStrategy, Component, signal } from '@angular/core';
import type { StoredFile } from '#models/files.api';
import { Dialog } from './dialog';
import { FileView } from './file-view';

/** Opens a file over the page: `<app-file-viewer #viewer />`, then `viewer.open(file, title)`. */
@Component({
  selector: 'app-file-viewer',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Dialog, FileView],
  template: `
    @if (shown(); as shown) {
      <app-dialog wide [heading]="shown.title" [(open)]="isOpen">
        @if (isOpen()) {
          <app-file-view [file]="shown.file" />
        }
      </app-dialog>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    app-file-view {
      --view-height: calc(var(--dialog-height) - 72px - var(--inset-bottom));

      flex: none;
      margin: -20px;
      border: 0;
      border-radius: 0;
    }
  `,
})
export class FileViewer {
  protected readonly shown = signal<{ file: StoredFile; title: string } | undefined>(undefined);
  protected readonly isOpen = signal(false);

  open(file: StoredFile, title = file.name): void {
    this.shown.set({ file, title });
    this.isOpen.set(true);
  }
}
