import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  output,
  signal,
  untracked,
} from '@angular/core';
import { type AccountView, accountsApi } from '#models/fees/accounts.api';
import { MOST_CHOSEN } from '#models/fees/payments.api';
import { isCoveredBy, toPayFor } from '#models/fees/settlement';
import type { OwnPayable } from '../../../services/fees/card-payment';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { MoneyPipe } from '../../shared/layout/format-pipes';
import { InvoiceTicks } from '../invoice-ticks';
import { PayPanel } from './pay-panel';

/** Chooses several invoices, or a sum on account, and then pays for them at once. */
@Component({
  selector: 'app-pay-account',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, InvoiceTicks, PayPanel, MoneyPipe],
  template: `
    @if (decided(); as it) {
      <app-pay-panel [payable]="it.payable" [amount]="it.amount" [quote]="it.quote" (closed)="closed.emit()" />
    } @else {
      <section class="sheet stack">
        <div class="cluster between">
          <h2>What to pay</h2>
          <button type="button" class="button plain" (click)="closed.emit()">Close</button>
        </div>
        @if (account().unpaid.length > 0) {
          <div class="segments" role="group" aria-label="What to pay">
            <button type="button" class="button" [attr.aria-pressed]="!isSum()" (click)="isSum.set(false)">
              Invoices
            </button>
            <button type="button" class="button" [attr.aria-pressed]="isSum()" (click)="isSum.set(true)">
              Another sum
            </button>
          </div>
        }
        @if (isSum()) {
          <app-field
            type="money"
            label="Amount"
            hint="It pays the earliest invoices that it covers. The rest stays as credit."
            [(value)]="sum"
          />
        } @else {
          <app-invoice-ticks [invoices]="account().unpaid" [(chosen)]="chosenIds" />
        }
        <button type="button" class="button primary" [disabled]="amount() <= 0" (click)="decide()">
          Continue with {{ amount() | money }}
        </button>
        @if (isCovered()) {
          <button type="button" class="button" (click)="useCredit()">Pay from my credit instead</button>
        }
      </section>
    }
  `,
  styles: ':host { display: block; }',
})
export class PayAccount {
  readonly account = input.required<AccountView>();
  readonly closed = output();

  private readonly writer = inject(Writer);
  protected readonly isSum = linkedSignal(() => untracked(this.account).unpaid.length === 0);
  protected readonly sum = signal<number | null>(null);
  protected readonly chosenIds = linkedSignal(() =>
    untracked(this.account)
      .unpaid.slice(0, MOST_CHOSEN)
      .map(({ id }) => id),
  );
  protected readonly chosen = computed(() => this.account().unpaid.filter(({ id }) => this.chosenIds().includes(id)));
  protected readonly amount = computed(() => (this.isSum() ? (this.sum() ?? 0) : toPayFor(this.chosen())));
  protected readonly isCovered = computed(
    () => !this.isSum() && isCoveredBy(this.account().credit - this.account().toRefund, this.chosen()),
  );
  protected readonly decided = signal<{ payable: OwnPayable; amount: number; quote: string } | undefined>(undefined);

  protected decide(): void {
    const [{ student, unpaid }, amount] = [this.account(), this.amount()];
    const what = this.isSum() ? { amount } : { invoiceIds: this.chosen().map(({ id }) => id) };
    const numbers = (this.isSum() ? unpaid.slice(0, 1) : this.chosen()).map(({ number }) => number).join(', ');
    this.decided.set({
      payable: { id: student.id, ...what },
      amount,
      quote: numbers || (student.studentNo ?? student.name),
    });
  }

  protected async useCredit(): Promise<void> {
    const input = { id: this.account().student.id, invoiceIds: this.chosen().map(({ id }) => id) };
    if (await this.writer.write(accountsApi.useCredit, input, { done: 'Paid from your credit' })) this.closed.emit();
  }
}
