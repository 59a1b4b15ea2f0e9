import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import type { Input } from '#models/base/contract';
import { METHOD_LABELS, type ListedPayment, methodLabel } from '#models/fees/payment';
import { paymentsApi } from '#models/fees/payments.api';
import { Session } from '../../services/accounts/session';
import { optionsOf } from '../shared/forms/field-types';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { LIST } from '../shared/lists/list';
import type { Action } from '../shared/layout/action';
import { PaymentActions } from './account/payment-actions';
import { FeeStamp } from './stamps';

@Component({
  selector: 'app-payment-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [LIST, PaymentActions, FeeStamp, FORMAT_PIPES],
  template: `
    <app-payment-actions />
    <app-list
      #list
      noun="payment"
      [route]="route"
      [input]="where()"
      [searchable]="isOfMany()"
      [filters]="isOfMany() && !where().only ? filters : []"
      [link]="isOfMany() ? link : undefined"
      [actions]="actions"
      [nameOf]="nameOf"
      [emptyHeading]="emptyHeading()"
      [emptyText]="emptyText()"
    >
      @if (isOfMany()) {
        <ng-template appColumn="Student" [of]="list" let-payment>{{ payment.studentName }}</ng-template>
      }
      <ng-template appColumn="Receipt" [of]="list" let-payment
        ><span class="nowrap">{{ nameOf(payment) }}</span></ng-template
      >
      <ng-template appColumn="Received" [of]="list" let-payment
        ><span class="nowrap">{{ payment.receivedOn | day }}</span></ng-template
      >
      <ng-template appColumn="Method" [of]="list" let-payment>{{ methodOf(payment) }}</ng-template>
      @if (where().only === 'to-refund') {
        <ng-template appColumn="Owed back" kind="number" [of]="list" let-payment>{{
          payment.held | money
        }}</ng-template>
      } @else {
        <ng-template appColumn="Amount" kind="number" [of]="list" let-payment>{{ payment.amount | money }}</ng-template>
      }
      <ng-template appColumn="Status" kind="end" [of]="list" let-payment><app-fee-stamp [of]="payment" /></ng-template>
    </app-list>
  `,
})
export class PaymentList {
  readonly where = input<Input<typeof paymentsApi.list>>({});
  readonly emptyHeading = input<string>();
  readonly emptyText = input('Each payment appears here with its receipt.');

  private readonly isOffice = inject(Session).can(['desk']);
  private readonly payments = viewChild.required(PaymentActions);
  protected readonly isOfMany = computed(() => this.isOffice && !this.where().studentId);
  protected readonly route = paymentsApi.list;
  protected readonly filters = [{ name: 'method', label: 'Method', options: optionsOf(METHOD_LABELS) }];
  protected readonly link = ({ studentId }: ListedPayment): string => `/accounts/${studentId}`;
  protected readonly nameOf = ({ receiptNumber }: ListedPayment): string => receiptNumber ?? 'Credit';
  protected readonly actions = (payment: ListedPayment): Action[] => this.payments().of(payment, payment.studentName);
  protected readonly methodOf = methodLabel;
}
