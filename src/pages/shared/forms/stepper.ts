import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronBack, chevronForward } from 'ionicons/icons';

/** Names the period on show, between buttons for the one before and the one after. */
@Component({
  selector: 'app-stepper',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IonIcon],
  host: { class: 'cluster' },
  template: `
    <button type="button" class="button icon" [attr.aria-label]="'Previous ' + unit()" (click)="step.emit(-1)">
      <ion-icon [icon]="icons.chevronBack" aria-hidden="true" />
    </button>
    <h2 aria-live="polite">{{ label() }}</h2>
    <button type="button" class="button icon" [attr.aria-label]="'Next ' + unit()" (click)="step.emit(1)">
      <ion-icon [icon]="icons.chevronForward" aria-hidden="true" />
    </button>
  `,
  styles: `
    :host {
      flex-wrap: nowrap;
    }
    h2 {
      inline-size: 8.5em;
      text-align: center;
    }
  `,
})
export class Stepper {
  readonly unit = input.required<'month' | 'year'>();
  readonly label = input.required<string>();
  readonly step = output<1 | -1>();

  protected readonly icons = { chevronBack, chevronForward };
}
