import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { alertCircleOutline, cloudOfflineOutline } from 'ionicons/icons';
import type { Query } from '../../../data/query';
import { Empty } from './empty';

/** Stands in for a query's data while there is none: loading, failed or offline. */
@Component({
  selector: 'app-state',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty],
  host: { '[hidden]': 'of().data() !== undefined' },
  template: `
    @if (of().error(); as refusal) {
      <app-empty
        role="alert"
        [heading]="refusal.status === 404 ? 'Not found' : 'This could not be loaded'"
        [text]="refusal.message"
        [icon]="icons.failed"
      >
        <button type="button" class="button" (click)="of().reload()">Try again</button>
      </app-empty>
    } @else if (of().offline()) {
      <app-empty
        role="status"
        heading="Connect to continue."
        text="This is not saved on your device."
        [icon]="icons.offline"
      >
        <button type="button" class="button" (click)="of().reload()">Try again</button>
      </app-empty>
    } @else {
      <div class="skeleton" role="status" aria-label="Loading"><i></i><i></i><i></i><i></i></div>
    }
  `,
  styles: `
    :host {
      display: block;
    }
    /* Held back for a moment, so that a quick answer does not flicker. */
    .skeleton {
      display: grid;
      gap: 20px;
      padding: 20px 16px;
      animation: appear 0s 0.15s backwards;
    }
    i {
      block-size: 1rem;
      inline-size: 70%;
      border-radius: 3px;
      background: var(--wash);
    }
    i:nth-child(even) {
      inline-size: 45%;
    }
    @keyframes appear {
      from {
        opacity: 0;
      }
    }
  `,
})
export class State {
  readonly of = input.required<Query<unknown>>();

  protected readonly icons = { failed: alertCircleOutline, offline: cloudOfflineOutline };
}
