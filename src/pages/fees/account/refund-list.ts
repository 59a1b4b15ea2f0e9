import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { type ListedRefund, methodLabel } from '#models/fees/payment';
import { refundsApi } from '#models/fees/payments.api';
import { barToReversingRefund } from '#models/fees/taking-back';
import { Feedback } from '../../shared/feedback/feedback';
import { Writer } from '../../shared/feedback/writer';
import type { Action } from '../../shared/layout/action';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LIST } from '../../shared/lists/list';
import { FeeStamp } from '../stamps';

@Component({
  selector: 'app-refund-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [LIST, FeeStamp, FORMAT_PIPES],
  template: `
    <app-list
      #list
      noun="refund"
      emptyText="Refunds by card and by hand are listed here."
      [route]="route"
      [input]="{ studentId: studentId() }"
      [searchable]="!studentId()"
      [link]="studentId() ? undefined : link"
      [actions]="actions"
      [nameOf]="nameOf"
    >
      @if (!studentId()) {
        <ng-template appColumn="Student" [of]="list" let-refund>{{ refund.studentName }}</ng-template>
      }
      <ng-template appColumn="Reason" [of]="list" let-refund>{{ refund.reason }}</ng-template>
      <ng-template appColumn="Receipt" kind="desk" [of]="list" let-refund>{{ refund.receiptNumber }}</ng-template>
      <ng-template appColumn="Date" [of]="list" let-refund>{{ refund.refundedOn | day }}</ng-template>
      <ng-template appColumn="Method" [of]="list" let-refund>{{ methodLabel(refund) }}</ng-template>
      <ng-template appColumn="Amount" kind="number" [of]="list" let-refund>{{ refund.amount | money }}</ng-template>
      <ng-template appColumn="Status" kind="end" [of]="list" let-refund><app-fee-stamp [of]="refund" /></ng-template>
    </app-list>
  `,
})
export class RefundList {
  readonly studentId = input<string>();

  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  protected readonly route = refundsApi.list;
  protected readonly methodLabel = methodLabel;
  protected readonly link = ({ studentId }: ListedRefund): string => `/accounts/${studentId}`;
  protected readonly nameOf = ({ receiptNumber }: ListedRefund): string => `the refund of ${receiptNumber ?? 'credit'}`;
  protected readonly actions = (refund: ListedRefund): Action[] => [
    {
      label: 'Recorded by mistake',
      danger: true,
      hidden: !!barToReversingRefund(refund),
      run: () => this.reverse(refund),
    },
  ];

  private async reverse({ id }: ListedRefund): Promise<void> {
    const reason = await this.feedback.askReason({
      title: 'Reverse this refund?',
      message:
        'For a refund that was never paid out. Any credit note that it made is cancelled, and the student is told the reason.',
      action: 'Reverse',
      danger: true,
    });
    if (reason) await this.writer.write(refundsApi.reverse, { id, reason }, { done: 'Refund reversed' });
  }
}
