import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { methodLabel, type Receipt } from '#models/fees/payment';
import { paymentsApi } from '#models/fees/payments.api';
import { DeviceShare } from '../../../providers/share';
import { Session } from '../../../services/accounts/session';
import { DownloadButton } from '../../shared/files/download-button';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { FeeStamp } from '../stamps';

/** At a desk it prints at once. A phone's web view cannot print, so there the PDF goes to the share sheet, which can. */
@Component({
  selector: 'app-receipt-slip',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DownloadButton, FeeStamp, FORMAT_PIPES],
  host: { class: 'stack' },
  template: `
    @let paid = payment();
    <article class="sheet stack snug" aria-label="Receipt">
      <div class="cluster between">
        <h3 class="serif">{{ institution()?.name }}</h3>
        <app-fee-stamp [of]="paid" />
      </div>
      <dl class="facts">
        <dt>Receipt</dt>
        <dd>{{ paid.receiptNumber }}</dd>
        <dt>Student</dt>
        <dd>{{ paid.studentName }} {{ paid.studentNo }}</dd>
        <dt>Paid by</dt>
        <dd>{{ methodLabel(paid) }} {{ paid.reference }}</dd>
        <dt>Received</dt>
        <dd>{{ paid.receivedOn | day }}</dd>
        <dt>Recorded</dt>
        <dd>{{ paid.receivedAt | dateTime }}, by {{ paid.cashierName }}</dd>
      </dl>
      @for (part of paid.settles; track part.invoiceId) {
        <p class="cluster between">
          <span class="grow">{{ part.number }}, {{ part.title }}</span
          ><span class="number">{{ part.amount | money }}</span>
        </p>
      }
      @if (paid.unspent > 0) {
        <p class="cluster between">
          <span>On account, as credit</span><span class="number">{{ paid.unspent | money }}</span>
        </p>
      }
      <p class="total">
        <span>Total received</span><span>{{ paid.amount | money }}</span>
      </p>
      <p class="cluster between soft">
        <span>Still to pay</span><span class="number">{{ paid.balance | money }}</span>
      </p>
    </article>
    <div class="cluster no-print">
      @if (!shares) {
        <button type="button" class="button primary" (click)="print()">Print receipt</button>
      }
      <app-download-button
        [label]="shares ? 'Print or share' : 'PDF'"
        [primary]="shares"
        [route]="route"
        [input]="{ id: paid.id }"
      />
      <ng-content />
    </div>
  `,
})
export class ReceiptSlip {
  readonly payment = input.required<Receipt>();

  protected readonly institution = inject(Session).institution;
  protected readonly shares = inject(DeviceShare).hasSheet;
  protected readonly methodLabel = methodLabel;
  protected readonly route = paymentsApi.receipt;

  protected print(): void {
    window.print();
  }
}
