import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { Router } from '@angular/router';
import type { StoredFile } from '#models/files/files.api';
import { Dialog } from '../layout/dialog';
import { FileView } from './file-view';

/** Opens a file over the page: `<app-file-viewer #viewer />`, then `viewer.open(file, title)`. */
@Component({
  selector: 'app-file-viewer',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Dialog, FileView],
  host: { '(window:popstate)': 'isOpen.set(false)' },
  template: `
    @if (shown(); as shown) {
      <app-dialog wide [heading]="shown.title" [open]="isOpen()" (openChange)="close()">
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
  private readonly router = inject(Router);
  protected readonly shown = signal<{ file: StoredFile; title: string } | undefined>(undefined);
  protected readonly isOpen = signal(false);

  open(file: StoredFile, title = file.name): void {
    this.shown.set({ file, title });
    // An open file looks like a page of its own, so it gets a step in the history for Back to undo.
    if (!this.isOpen()) history.pushState({ ...history.state, showsFile: true }, '');
    this.isOpen.set(true);
  }

  protected close(): void {
    if (this.isOpen() && history.state?.showsFile && !this.router.currentNavigation()) history.back();
    this.isOpen.set(false);
  }
}
