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
      We are asking the card service whether it went through. If it did not, you will get a notice and can try again.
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
