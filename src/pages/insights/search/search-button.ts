import { ChangeDetectionStrategy, Component, inject, Injectable, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { searchOutline } from 'ionicons/icons';

/** Every page has a button, and the shell has the one dialog. */
@Injectable({ providedIn: 'root' })
export class Search {
  readonly isOpen = signal(false);
}

@Component({
  selector: 'app-search-button',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IonIcon],
  template: `
    <button
      type="button"
      class="button icon"
      aria-label="Search everything"
      aria-haspopup="dialog"
      aria-keyshortcuts="Control+K Meta+K"
      (click)="search.isOpen.set(true)"
    >
      <ion-icon [icon]="icon" aria-hidden="true" />
      <span class="desk-only small" aria-hidden="true"
        >Search<kbd>{{ shortcut }}</kbd></span
      >
    </button>
  `,
  styles: `
    button {
      gap: 0;
      inline-size: auto;
    }
    span {
      padding-inline-end: 8px;
      font-weight: 400;
      white-space: nowrap;
    }
    ion-icon {
      margin-inline: 8px;
    }
    kbd {
      margin-inline-start: 8px;
      padding: 2px 6px;
      border: var(--hairline);
      border-radius: 3px;
      font: inherit;
    }
  `,
})
export class SearchButton {
  protected readonly search = inject(Search);
  protected readonly icon = searchOutline;
  protected readonly shortcut = navigator.userAgent.includes('Mac') ? '⌘ K' : 'Ctrl K';
}
