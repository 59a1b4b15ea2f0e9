import { ChangeDetectionStrategy, Component, computed, signal } from '@angular/core';
import { allows } from '#models/fees/invoice';
import { payLinkApi } from '#models/fees/cards.api';
import { query } from '../../../data/query';
import { Figure } from '../../shared/layout/figure';
import { MoneyPipe } from '../../shared/layout/format-pipes';
import { linkToken } from '../../shared/layout/link-token';
import { Notice } from '../../shared/feedback/notice';
import { PublicPage } from '../../shared/layout/public-page';
import { State } from '../../shared/feedback/state';
import { CardForm } from './card-form';
import { Confirming } from './confirming';

/** Opened in a phone's own browser, where nobody is signed in. */
@Component({
  selector: 'app-pay-link',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [PublicPage, State, Figure, Notice, CardForm, Confirming, MoneyPipe],
  template: `
    <app-public-page heading="Pay fees">
      <app-state [of]="invoice" />
      @if (invoice.data(); as bill) {
        @let amount = (bill.status === 'paid' ? bill.total : bill.toPay) | money: bill.currency;
        <app-figure [label]="bill.number ?? ''" [value]="amount">{{ bill.title }}</app-figure>
        @if (bill.status === 'paid') {
          <app-notice tone="good" heading="Paid">Close this page. Your receipt is in the app.</app-notice>
        } @else if (!bill.card || !allows(bill.status, 'pay')) {
          <app-notice tone="warn">This cannot be paid here. Go back to the app.</app-notice>
        } @else if (bill.confirming && !isPayingHere()) {
          <app-confirming [of]="invoice" />
        } @else {
          <app-card-form
            [setup]="bill.card"
            [payable]="link()"
            [currency]="bill.currency"
            (submit)="isPayingHere.set(true)"
            (sent)="isPayingHere.set(false)"
          />
        }
      }
    </app-public-page>
  `,
})
export class PayLinkPage {
  private readonly token = linkToken();
  protected readonly link = computed(() => ({ token: this.token() ?? 'missing' }));
  protected readonly invoice = query(payLinkApi.read, this.link);
  /** Keeps the form while its own attempt is being confirmed. */
  protected readonly isPayingHere = signal(false);
  protected readonly allows = allows;
}
