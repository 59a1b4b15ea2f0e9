import { ChangeDetectionStrategy, Component } from '@angular/core';
import { METHOD_LABELS, owedBackOf, type Method } from '#models/fees/payment';
import { paymentsApi, refundsApi } from '#models/fees/payments.api';
import type { Action } from '../shared/layout/action';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { LIST } from '../shared/lists/list';
import { Page } from '../shared/layout/page';
import { Tabs } from '../shared/layout/tabs';
import { PaymentList } from './payment-list';
import { RefundForm } from './refund-form';
import { FeeStamp } from './stamps';

@Component({
  selector: 'app-refunds',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Page, Tabs, LIST, PaymentList, RefundForm, FeeStamp, FORMAT_PIPES],
  template: `
    <app-page heading="Refunds" subheading="To refund any other payment, open its invoice." [actions]="actions">
      <app-tabs #tabs [tabs]="sections">
        @switch (tabs.current()) {
          @case ('made') {
            <app-list
              #made
              noun="refund"
              emptyText="Refunds by card and by hand are listed here."
              [route]="refunds"
              [link]="link"
            >
              <ng-template appColumn="Student" [of]="made" let-refund>{{ refund.studentName }}</ng-template>
              <ng-template appColumn="Invoice" kind="desk" [of]="made" let-refund>{{
                refund.invoiceNumber
              }}</ng-template>
              <ng-template appColumn="Date" [of]="made" let-refund>{{ refund.refundedOn | day }}</ng-template>
              <ng-template appColumn="Method" [of]="made" let-refund>{{ methodOf(refund) }}</ng-template>
              <ng-template appColumn="Reason" kind="desk" [of]="made" let-refund>{{ refund.reason }}</ng-template>
              <ng-template appColumn="Amount" kind="number" [of]="made" let-refund>{{
                refund.amount | money
              }}</ng-template>
              <ng-template appColumn="Status" kind="end" [of]="made" let-refund
                ><app-fee-stamp [of]="refund"
              /></ng-template>
            </app-list>
          }
          @case ('disputes') {
            <app-payment-list
              emptyHeading="No disputes"
              emptyText="A card payment that its holder disputes appears here. You answer it in Stripe."
              [where]="{ only: 'disputed' }"
            />
          }
          @default {
            <app-list
              #owed
              noun="payment"
              emptyHeading="Nothing to refund"
              emptyText="A card refund that fails waits here. So does money that arrives for an invoice that is already paid or void."
              [route]="payments"
              [input]="{ only: 'to-refund' }"
              [link]="link"
            >
              <ng-template appColumn="Student" [of]="owed" let-payment>{{ payment.studentName }}</ng-template>
              <ng-template appColumn="For" [of]="owed" let-payment>{{ payment.title }}</ng-template>
              <ng-template appColumn="Received" [of]="owed" let-payment>{{ payment.receivedAt | day }}</ng-template>
              <ng-template appColumn="Method" kind="desk" [of]="owed" let-payment>{{ methodOf(payment) }}</ng-template>
              <ng-template appColumn="Owed back" kind="number" [of]="owed" let-payment>{{
                owedBackOf(payment) | money
              }}</ng-template>
              <ng-template appColumn="Action" kind="end" [of]="owed" let-payment>
                <button type="button" class="button" (click)="form.open(payment, payment.studentName)">Refund</button>
              </ng-template>
            </app-list>
          }
        }
      </app-tabs>
      <app-refund-form #form />
    </app-page>
  `,
})
export class RefundsPage {
  protected readonly payments = paymentsApi.list;
  protected readonly refunds = refundsApi.list;
  protected readonly owedBackOf = owedBackOf;
  protected readonly link = ({ invoiceId }: { invoiceId: string }): string => `/invoices/${invoiceId}`;
  protected readonly methodOf = ({ method }: { method: Method }): string => METHOD_LABELS[method];
  protected readonly actions: Action[] = [{ label: 'Find a payment', link: '/fees', queryParams: { tab: 'payments' } }];
  protected readonly sections = [
    { id: 'owed', label: 'To refund' },
    { id: 'made', label: 'Refunded' },
    { id: 'disputes', label: 'Disputes' },
  ];
}
