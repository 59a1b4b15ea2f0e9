import { CdkDrag, CdkDragHandle, CdkDropList, moveItemInArray } from '@angular/cdk/drag-drop';
import { afterNextRender, Component, computed, inject, Injector, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { arrowDown, arrowUp, reorderTwoOutline } from 'ionicons/icons';
import { TILES, tilesFor, type Tile } from '#models/insights/tiles';
import { UserPreferences } from '../../../services/accounts/preferences';
import { Session } from '../../../services/accounts/session';
import { Feedback } from '../../shared/feedback/feedback';

@Component({
  selector: 'app-tiles-section',
  imports: [CdkDrag, CdkDragHandle, CdkDropList, IonIcon],
  template: `
    <section class="sheet flush" (mousedown)="keepFromPage($event)" (touchstart)="keepFromPage($event)">
      <div class="sheet-head">
        <h2 id="tiles-heading">Home tiles</h2>
        <span class="soft small">Tick to show; drag or use the arrows to order</span>
      </div>
      <ol
        class="rows"
        aria-labelledby="tiles-heading"
        cdkDropList
        cdkDropListLockAxis="y"
        (cdkDropListDropped)="move($event.previousIndex, $event.currentIndex)"
      >
        @for (tile of all(); track tile) {
          @let isShown = $index < shown().length;
          <li class="row" cdkDrag [cdkDragDisabled]="!isShown">
            <label class="check grow" [class.soft]="!isShown">
              <input #box type="checkbox" [checked]="isShown" (change)="toggle(tile); keepFocus(box)" />
              {{ details[tile].label }}
            </label>
            @if (isShown) {
              <button
                #up
                type="button"
                class="button icon"
                [attr.aria-label]="'Move ' + details[tile].label + ' up'"
                [attr.aria-disabled]="$first"
                (click)="move($index, $index - 1); keepFocus(up)"
              >
                <ion-icon [icon]="icons.arrowUp" aria-hidden="true" />
              </button>
              <button
                #down
                type="button"
                class="button icon"
                [attr.aria-label]="'Move ' + details[tile].label + ' down'"
                [attr.aria-disabled]="$index === shown().length - 1"
                (click)="move($index, $index + 1); keepFocus(down)"
              >
                <ion-icon [icon]="icons.arrowDown" aria-hidden="true" />
              </button>
              <span class="button icon handle" cdkDragHandle aria-hidden="true"
                ><ion-icon [icon]="icons.reorderTwoOutline"
              /></span>
            }
          </li>
        }
      </ol>
      <p class="visually-hidden" aria-live="polite">{{ announcement() }}</p>
    </section>
  `,
  styles: `
    .row {
      justify-content: flex-end;
      gap: 0;
      padding-block: 4px;
      padding-inline-end: 4px;
      background: var(--sheet);
    }
    @container screen (max-width: 19rem) {
      .row > label {
        flex-basis: 100%;
      }
    }
    .handle {
      cursor: grab;
    }
    .cdk-drag-preview {
      box-shadow: var(--float);
    }
    .cdk-drag-placeholder {
      opacity: 0.3;
    }
  `,
})
export class TilesSection {
  private readonly preferences = inject(UserPreferences);
  private readonly session = inject(Session);
  private readonly feedback = inject(Feedback);
  private readonly injector = inject(Injector);

  protected readonly details = TILES;
  protected readonly icons = { arrowDown, arrowUp, reorderTwoOutline };
  protected readonly announcement = signal('');
  protected readonly shown = this.preferences.tiles;
  protected readonly all = computed(() => [...new Set([...this.shown(), ...tilesFor(this.session.user())])]);

  protected move(from: number, to: number): void {
    const tiles = [...this.shown()];
    const tile = tiles[from];
    moveItemInArray(tiles, from, to);
    if (!tile || tiles[from] === tile) return;
    this.announcement.set(`${TILES[tile].label} is now ${tiles.indexOf(tile) + 1} of ${tiles.length}.`);
    this.save(tiles);
  }

  protected toggle(tile: Tile): void {
    this.save(this.shown().includes(tile) ? this.shown().filter((other) => other !== tile) : [...this.shown(), tile]);
  }

  /** The page would take a drag downwards for a pull to refresh. */
  protected keepFromPage(event: Event): void {
    if ((event.target as Element).closest('.handle')) event.stopPropagation();
  }

  /** A row loses the keyboard's focus when it is moved in the document. */
  protected keepFocus(control: HTMLElement): void {
    afterNextRender(() => control.focus({ preventScroll: true }), { injector: this.injector });
  }

  private save(tiles: Tile[]): void {
    void this.feedback.run(() => this.preferences.change({ tiles }));
  }
}
