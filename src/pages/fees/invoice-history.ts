import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import type { CreditNote } from '#models/fees/entry';
import type { InvoiceDetail } from '#models/fees/invoice';
import { creditNotesApi } from '#models/fees/invoices.api';
import { methodLabel } from '#models/fees/payment';
import { Session } from '../../services/accounts/session';
import { Feedback } from '../shared/feedback/feedback';
import { Stamp } from '../shared/feedback/stamp';
import { Writer } from '../shared/feedback/writer';
import { injectDownload } from '../shared/files/download-button';
import type { Action } from '../shared/layout/action';
import { ActionMenu } from '../shared/layout/action-menu';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { PaymentActions } from './account/payment-actions';
import { FeeStamp } from './stamps';

/** An invoice's credit notes and payments. */
@Component({
  selector: 'app-invoice-history',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionMenu, FeeStamp, Stamp, PaymentActions, FORMAT_PIPES],
  template: `
    @let bill = invoice();
    <app-payment-actions #actions />
    @if (bill.creditNotes.length > 0) {
      <section class="sheet rows">
        <div class="sheet-head"><h2>Credit notes</h2></div>
        @for (note of bill.creditNotes; track note.id) {
          <div class="row">
            <div class="grow">
              <p class="cluster between">
                <span class="strong">{{ note.amount | money }}</span>
                @if (note.cancelledOn) {
                  <app-stamp>Cancelled</app-stamp>
                }
              </p>
              <p>{{ note.reason }}</p>
              <p class="soft small">{{ note.issuedOn | day }} · {{ note.number }}</p>
            </div>
            <app-action-menu [label]="'Actions for ' + note.number" [actions]="noteActions(note)" />
          </div>
        }
      </section>
    }
    @if (bill.payments.length > 0) {
      <section class="sheet rows">
        <div class="sheet-head"><h2>Payments</h2></div>
        @for (payment of bill.payments; track payment.id) {
          <div class="row">
            <div class="grow">
              <p class="cluster between">
                <span class="strong">{{ payment.amount | money }} · {{ methodLabel(payment) }}</span
                ><app-fee-stamp [of]="payment" />
              </p>
              <p class="soft small">{{ payment.receivedAt ?? payment.createdAt | dateTime }}</p>
              <p class="soft small">
                {{ payment.receiptNumber }} {{ payment.reference ?? (isBursar ? payment.processorRef : '') }}
              </p>
              @if (isBursar && (payment.dispute === 'open' || payment.dispute === 'inquiry')) {
                <p class="bad small">
                  Answer it in Stripe’s dashboard. If a dispute is lost, the invoice becomes unpaid.
                </p>
              }
              @if (payment.failure) {
                <p class="bad small">{{ payment.failure }}</p>
              }
            </div>
            @if (payment.receiptNumber) {
              <app-action-menu
                [label]="'Actions for ' + payment.receiptNumber"
                [actions]="actions.of(payment, bill.studentName)"
              />
            }
          </div>
        }
      </section>
    }
  `,
  styles: ':host { display: contents; }',
})
export class InvoiceHistory {
  readonly invoice = input.required<InvoiceDetail>();

  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly download = injectDownload();
  protected readonly isBursar = inject(Session).can(creditNotesApi.cancel);
  protected readonly methodLabel = methodLabel;

  protected noteActions(note: CreditNote): Action[] {
    const mayCancel = this.isBursar && !note.cancelledOn && this.invoice().status !== 'void';
    return [
      { label: 'Credit note PDF', run: () => this.download(creditNotesApi.pdf, { id: note.id }) },
      { label: 'Made by mistake', danger: true, hidden: !mayCancel, run: () => this.cancel(note) },
    ];
  }

  private async cancel({ id, number }: CreditNote): Promise<void> {
    const message = 'Its amount is owed again, and the student is told the reason.';
    const reason = await this.feedback.askReason({
      title: `Cancel ${number}?`,
      message,
      action: 'Cancel the note',
      danger: true,
    });
    if (reason) await this.writer.write(creditNotesApi.cancel, { id, reason }, { done: 'Credit note cancelled' });
  }
}
