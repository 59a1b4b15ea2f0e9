import { ChangeDetectionStrategy, Component, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import type { Action } from './action';

/** An action as a button, which is busy for as long as the action runs. */
@Component({
  selector: 'app-action-button',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IonIcon, RouterLink],
  template: `
    @let it = action();
    @if (it.link && !it.disabled) {
      <a class="button" [class.primary]="it.primary" [routerLink]="it.link" [queryParams]="it.queryParams">
        @if (it.icon) {
          <ion-icon [icon]="it.icon" aria-hidden="true" />
        }
        {{ it.label }}
      </a>
    } @else {
      <button
        type="button"
        class="button"
        [class.primary]="it.primary"
        [class.danger]="it.danger"
        [disabled]="it.disabled"
        [attr.aria-busy]="busy()"
        (click)="run()"
      >
        @if (it.icon && !busy()) {
          <ion-icon [icon]="it.icon" aria-hidden="true" />
        }
        {{ it.label }}
      </button>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class ActionButton {
  readonly action = input.required<Action>();

  protected readonly busy = signal(false);

  protected async run(): Promise<void> {
    if (this.busy()) return;
    this.busy.set(true);
    try {
      await this.action().run?.();
    } finally {
      this.busy.set(false);
    }
  }
}
