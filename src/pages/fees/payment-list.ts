import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import type { Input } from '#models/base/contract';
import { METHOD_LABELS, type ListedPayment, type Method } from '#models/fees/payment';
import { paymentsApi } from '#models/fees/payments.api';
import { Session } from '../../services/accounts/session';
import { optionsOf } from '../shared/forms/field-types';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { LIST } from '../shared/lists/list';
import { FeeStamp } from './stamps';

@Component({
  selector: 'app-payment-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [LIST, FeeStamp, FORMAT_PIPES],
  template: `
    <app-list
      #list
      noun="payment"
      [route]="route"
      [input]="where()"
      [searchable]="isAdmin"
      [filters]="isAdmin && !where().only ? filters : []"
      [link]="link"
      [emptyHeading]="emptyHeading()"
      [emptyText]="emptyText()"
    >
      @if (isAdmin) {
        <ng-template appColumn="Student" [of]="list" let-payment>{{ payment.studentName }}</ng-template>
      }
      <ng-template appColumn="For" [kind]="isAdmin ? 'desk' : 'detail'" [of]="list" let-payment>{{
        payment.title
      }}</ng-template>
      <ng-template appColumn="Receipt" kind="desk" [of]="list" let-payment
        ><span class="nowrap">{{ payment.receiptNumber }}</span></ng-template
      >
      <ng-template appColumn="Received" [of]="list" let-payment
        ><span class="nowrap">{{ payment.receivedAt | day }}</span></ng-template
      >
      <ng-template appColumn="Method" [of]="list" let-payment>{{ methodOf(payment) }}</ng-template>
      <ng-template appColumn="Amount" kind="number" [of]="list" let-payment>{{ payment.amount | money }}</ng-template>
      <ng-template appColumn="Status" kind="end" [of]="list" let-payment><app-fee-stamp [of]="payment" /></ng-template>
    </app-list>
  `,
})
export class PaymentList {
  readonly where = input<Input<typeof paymentsApi.list>>({});
  readonly emptyHeading = input<string>();
  readonly emptyText = input('Each payment appears here with its receipt.');

  protected readonly isAdmin = inject(Session).can(['desk']);
  protected readonly route = paymentsApi.list;
  protected readonly filters = [{ name: 'method', label: 'Method', options: optionsOf(METHOD_LABELS) }];
  protected readonly link = ({ invoiceId }: ListedPayment): string => `/invoices/${invoiceId}`;
  protected readonly methodOf = ({ method }: { method: Method }): string => METHOD_LABELS[method];
}
