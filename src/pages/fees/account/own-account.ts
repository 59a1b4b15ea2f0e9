import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { accountsApi } from '#models/fees/accounts.api';
import { query } from '../../../data/query';
import { Session } from '../../../services/accounts/session';
import { HoldNotice } from '../../shared/fees/hold-notice';
import type { Action } from '../../shared/layout/action';
import { Page } from '../../shared/layout/page';
import { Tabs } from '../../shared/layout/tabs';
import { InvoiceList } from '../invoice-list';
import { PayAccount } from '../paying/pay-account';
import { Confirming } from '../paying/confirming';
import { PaymentList } from '../payment-list';
import { AccountFigures } from './account-figures';
import { Statement } from './statement';

@Component({
  selector: 'app-own-account',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Page, Tabs, AccountFigures, HoldNotice, Confirming, PayAccount, InvoiceList, PaymentList, Statement],
  template: `
    <app-page heading="Fees" [actions]="actions()">
      @if (account.data(); as it) {
        <app-account-figures [account]="it" />
        @if (isPaying()) {
          <app-pay-account class="narrow" [account]="it" (closed)="isPaying.set(false)" />
        } @else if (it.confirming) {
          <app-confirming [of]="account" />
        }
      }
      <app-hold-notice />
      <app-tabs #tabs [tabs]="sections">
        @switch (tabs.current()) {
          @case ('statement') {
            <app-statement [studentId]="id" />
          }
          @case ('payments') {
            <app-payment-list />
          }
          @default {
            <app-invoice-list />
          }
        }
      </app-tabs>
    </app-page>
  `,
})
export class OwnAccountPage {
  protected readonly id = inject(Session).user()?.id ?? '';
  protected readonly account = query(accountsApi.read, () => ({ id: this.id }));
  protected readonly isPaying = signal(false);
  protected readonly sections = [
    { id: 'invoices', label: 'Invoices' },
    { id: 'statement', label: 'Statement' },
    { id: 'payments', label: 'Receipts' },
  ];
  protected readonly actions = computed((): Action[] => {
    const account = this.account.data();
    const owes = !!account?.toPay;
    return [
      {
        label: owes ? 'Pay fees' : 'Pay in advance',
        primary: owes,
        minor: !owes,
        hidden: !account || this.isPaying(),
        disabled: account?.confirming,
        run: () => this.isPaying.set(true),
      },
    ];
  });
}
