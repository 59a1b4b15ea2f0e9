import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { attachOutline } from 'ionicons/icons';
import type { StoredFile } from '#models/files/files.api';
import { FileViewer } from './file-viewer';

/** A record's file, which opens in the viewer. */
@Component({
  selector: 'app-file-link',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FileViewer, IonIcon],
  template: `
    <button type="button" class="button plain" (click)="$event.stopPropagation(); viewer.open(file())">
      <ion-icon [icon]="icon" aria-hidden="true" />
      <bdi>{{ label() ?? file().name }}</bdi>
    </button>
    <app-file-viewer #viewer />
  `,
  styles: `
    button {
      position: relative;
      max-inline-size: calc(100% + 10px);
      margin-inline-start: -10px;
      text-align: start;
      overflow-wrap: anywhere;
    }
    ion-icon {
      flex: none;
    }
  `,
})
export class FileLink {
  readonly file = input.required<StoredFile>();
  /** In place of the file's name. */
  readonly label = input<string>();

  protected readonly icon = attachOutline;
}
