import { ChangeDetectionStrategy, Component, DestroyRef, inject, input } from '@angular/core';
import type { Query } from '../../../data/query';
import { Notice } from '../../shared/feedback/notice';

const REFRESH_MS = 4000;

/** Shown until the server has Stripe's word. It keeps asking, since a pay link has no event stream. */
@Component({
  selector: 'app-confirming',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Notice],
  template: `
    <app-notice tone="warn" heading="Confirming payment">
      We are waiting for the card service. There is no need to pay again or to stay on this page.
    </app-notice>
  `,
})
export class Confirming {
  readonly of = input.required<Query<unknown>>();

  constructor() {
    const timer = setInterval(() => void this.of().reload(), REFRESH_MS);
    inject(DestroyRef).onDestroy(() => clearInterval(timer));
  }
}
