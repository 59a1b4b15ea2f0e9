import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { accountCardsApi } from '#models/fees/cards.api';
import { waysToPayApi } from '#models/fees/payments.api';
import { Api } from '../../../data/api';
import { query } from '../../../data/query';
import { SystemBrowser } from '../../../providers/system-browser';
import type { OwnPayable } from '../../../services/fees/card-payment';
import type { Action } from '../../shared/layout/action';
import { ActionButton } from '../../shared/layout/action-button';
import { Feedback } from '../../shared/feedback/feedback';
import { MoneyPipe } from '../../shared/layout/format-pipes';
import { LinkedText } from '../../shared/layout/linked-text';
import { State } from '../../shared/feedback/state';
import { CardForm } from './card-form';

@Component({
  selector: 'app-pay-panel',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton, CardForm, LinkedText, State, MoneyPipe],
  host: { class: 'sheet stack' },
  template: `
    <div class="cluster between">
      <h2>{{ ways.data()?.card ? 'Pay by card' : 'How to pay' }}</h2>
      <button type="button" class="button plain" (click)="closed.emit()">Close</button>
    </div>
    <app-state [of]="ways" />
    @if (ways.data(); as ways) {
      @if (ways.card; as card) {
        <app-card-form [setup]="card" [payable]="payable()" (sent)="closed.emit()" />
        @if (browser.isOffered) {
          <app-action-button [action]="inBrowser" />
        }
        @if (ways.instructions) {
          <div class="stack tight small soft">
            <h3 class="eyebrow">Other ways to pay</h3>
            <app-linked-text [text]="ways.instructions" />
          </div>
        }
      } @else {
        <app-linked-text
          [text]="ways.instructions || 'Pay at your college’s fees office. Card payments are not taken here.'"
        />
        <p>
          Quote <strong>{{ quote() }}</strong> and pay <strong>{{ amount() | money }}</strong>.
        </p>
      }
    }
  `,
})
export class PayPanel {
  readonly payable = input.required<OwnPayable>();
  readonly amount = input.required<number>();
  /** What a transfer should quote. */
  readonly quote = input.required<string>();
  readonly closed = output();

  private readonly api = inject(Api);
  private readonly feedback = inject(Feedback);
  protected readonly browser = inject(SystemBrowser);
  protected readonly ways = query(waysToPayApi.read, () => ({}));

  protected readonly inBrowser: Action = {
    label: 'Pay in the browser instead',
    run: () =>
      this.feedback.run(async () => {
        const { url = '' } = await this.api.call(accountCardsApi.link, this.payable());
        await this.browser.open(url);
        this.closed.emit();
      }),
  };
}
