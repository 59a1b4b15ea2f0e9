import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { fileTrayOutline } from 'ionicons/icons';

/** Says why there is nothing here. Its content is the button that puts that right. */
@Component({
  selector: 'app-empty',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IonIcon],
  template: `
    <ion-icon [icon]="icon()" aria-hidden="true" />
    <p class="serif">{{ heading() }}</p>
    @if (text()) {
      <p class="soft">{{ text() }}</p>
    }
    <div class="cluster"><ng-content /></div>
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      align-items: center;
      gap: 4px;
      padding: 32px 16px;
      text-align: center;
    }
    ion-icon {
      margin-block-end: 4px;
      color: var(--edge);
      font-size: 32px;
      --ionicon-stroke-width: 22px;
    }
    .serif {
      font-size: var(--text-large);
    }
    p {
      max-inline-size: min(44ch, 100%);
    }
    .cluster {
      justify-content: center;
      margin-block-start: 12px;
    }
    .cluster:empty {
      display: none;
    }
  `,
})
export class Empty {
  readonly heading = input.required<string>();
  readonly text = input<string>();
  readonly icon = input(fileTrayOutline);
}
