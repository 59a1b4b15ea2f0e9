import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { accountsApi } from '#models/fees/accounts.api';
import { invoicesApi } from '#models/fees/invoices.api';
import { query } from '../../../data/query';
import { Session } from '../../../services/accounts/session';
import { State } from '../../shared/feedback/state';
import { HoldNotice } from '../../shared/fees/hold-notice';
import type { Action } from '../../shared/layout/action';
import { Page } from '../../shared/layout/page';
import { Tabs } from '../../shared/layout/tabs';
import { InvoiceForm } from '../invoice-form';
import { InvoiceList } from '../invoice-list';
import { PaymentList } from '../payment-list';
import { StandingList } from '../setup/standing-list';
import { AccountFigures } from './account-figures';
import { RefundList } from './refund-list';
import { Statement } from './statement';

/** One student's account, as the office sees it. */
@Component({
  selector: 'app-account',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Page,
    State,
    Tabs,
    AccountFigures,
    HoldNotice,
    Statement,
    InvoiceList,
    PaymentList,
    RefundList,
    StandingList,
    InvoiceForm,
  ],
  template: `
    @let it = account.data();
    <app-page
      back="/cashier"
      name="Account"
      [heading]="it ? it.student.name : account.loading() ? undefined : 'Account'"
      [subheading]="it?.student?.studentNo ?? it?.student?.email"
      [actions]="actions()"
    >
      <app-state [of]="account" />
      @if (it) {
        <app-account-figures [account]="it" />
        <app-hold-notice [studentId]="id()" />
        <app-tabs #tabs [tabs]="sections">
          @switch (tabs.current()) {
            @case ('invoices') {
              <app-invoice-list [studentId]="id()" (create)="form()?.open(id())" />
            }
            @case ('payments') {
              <app-payment-list [where]="{ studentId: id() }" />
            }
            @case ('refunds') {
              <app-refund-list [studentId]="id()" />
            }
            @case ('standing') {
              <app-standing-list [studentId]="id()" />
            }
            @default {
              <app-statement [studentId]="id()" />
            }
          }
        </app-tabs>
      }
      @if (isBursar) {
        <app-invoice-form />
      }
    </app-page>
  `,
})
export class AccountPage {
  readonly id = input.required<string>();

  protected readonly isBursar = inject(Session).can(invoicesApi.create);
  protected readonly form = viewChild(InvoiceForm);
  protected readonly account = query(accountsApi.read, () => ({ id: this.id() }));
  protected readonly sections = [
    { id: 'statement', label: 'Statement' },
    { id: 'invoices', label: 'Invoices' },
    { id: 'payments', label: 'Payments' },
    ...(this.isBursar
      ? [
          { id: 'refunds', label: 'Refunds' },
          { id: 'standing', label: 'Every term' },
        ]
      : []),
  ];
  protected readonly actions = computed((): Action[] => [
    { label: 'Take a payment', primary: true, link: '/cashier', queryParams: { studentId: this.id() } },
    { label: 'New invoice', hidden: !this.isBursar, run: () => this.form()?.open(this.id()) },
  ]);
}
