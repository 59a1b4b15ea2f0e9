import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronForward } from 'ionicons/icons';
import { TILES, type Tile } from '#models/insights/tiles';

/** A tile's frame. The whole of it opens the module, apart from any row with a link of its own. */
@Component({
  selector: 'app-tile',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IonIcon, RouterLink],
  host: { class: 'sheet flush', role: 'region', '[attr.aria-label]': 'label()' },
  template: `
    <h2>
      <a [routerLink]="link()" [queryParams]="params()">{{ label() }}<ion-icon [icon]="icon" aria-hidden="true" /></a>
    </h2>
    <ng-content />
  `,
  styles: `
    :host {
      position: relative;
      display: flex;
      flex-direction: column;
      overflow: hidden;
    }
    a {
      display: flex;
      align-items: center;
      justify-content: space-between;
      min-block-size: 48px;
      padding-block: 8px;
      padding-inline: 16px 12px;
      color: inherit;
      text-decoration: none;
      outline-offset: -2px;
    }
    a::after {
      content: '';
      position: absolute;
      inset: 0;
    }
    :host:has(h2 a:is(:hover, :active)) {
      background: var(--wash);
    }
    ion-icon {
      flex: none;
      color: var(--accent);
      font-size: 1rem;
    }
  `,
})
export class TileFrame {
  readonly tile = input.required<Tile>();
  readonly link = input.required<string>();
  readonly params = input<Record<string, string>>();
  protected readonly label = computed(() => TILES[this.tile()].label);
  protected readonly icon = chevronForward;
}
