import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  effect,
  inject,
  input,
  linkedSignal,
  output,
  signal,
  untracked,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Input } from '#models/base/contract';
import { sumOf } from '#models/base/sum';
import { type AccountView, accountsApi } from '#models/fees/accounts.api';
import { DESK_METHODS, type DeskMethod, METHOD_LABELS, type Receipt } from '#models/fees/payment';
import { paymentsApi } from '#models/fees/payments.api';
import { dueOf, isCoveredBy, settledBy, toPayFor } from '#models/fees/settlement';
import { Api } from '../../../data/api';
import { Connection } from '../../../data/connection';
import { Offline } from '../../../data/offline';
import { Formats } from '../../../services/formats';
import { Notice } from '../../shared/feedback/notice';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { RouteFormView } from '../../shared/forms/form';
import { routeForm } from '../../shared/forms/route-form';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { AccountFigures } from '../account/account-figures';
import { InvoiceTicks } from '../invoice-ticks';

const ASK_AGAIN_MS = 3000;

@Component({
  selector: 'app-payment-entry',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [RouterLink, AccountFigures, InvoiceTicks, Notice, RouteFormView, Field, FORMAT_PIPES],
  host: { class: 'stack' },
  template: `
    @let it = account();
    @let entered = form.value();
    @if (unanswered(); as sent) {
      <app-notice tone="warn" heading="No answer yet">
        {{ sent.amount | money }} may already be recorded, so do not enter it again. This keeps asking, and shows the
        receipt as soon as the server answers.
      </app-notice>
    }
    <div class="columns" [attr.inert]="unanswered() ? '' : null">
      <form class="sheet" [appForm]="form" [action]="entered.amount ? 'Record ' + (entered.amount | money) : 'Record'">
        <div class="cluster between">
          <h2>2. Record the payment</h2>
          <a class="button plain" [routerLink]="['/accounts', it.student.id]">Open the account</a>
        </div>
        @if (it.confirming) {
          <app-notice tone="warn" heading="A card payment is being confirmed"
            >If you take money now, they may have paid twice.</app-notice
          >
        }
        @if (takenToday(); as earlier) {
          <app-notice
            >{{ -earlier.amount | money }} was already received from them today, on {{ earlier.number }}.</app-notice
          >
        }
        <app-field name="amount" label="Amount" type="money" [hint]="outcome()" (input)="isTyped.set(true)" />
        <div class="segments" role="group" aria-label="Paid by">
          @for (choice of methods; track choice) {
            <button
              type="button"
              class="button"
              [attr.aria-pressed]="choice === entered.method"
              (click)="form.patch({ method: choice })"
            >
              {{ labels[choice] }}
            </button>
          }
        </div>
        <div class="columns fields">
          <app-field name="reference" optional [label]="entered.method === 'cheque' ? 'Cheque number' : 'Reference'" />
          <app-field name="receivedOn" label="Received on" type="date" [max]="today()" />
        </div>
        @if (isCovered()) {
          <button formActions type="button" class="button" (click)="useCredit()">Pay these from credit</button>
        }
      </form>
      <div class="stack">
        <app-account-figures [account]="it" />
        @if (it.unpaid.length > 0) {
          <p class="soft">The earliest due is paid first. Tick an invoice to put it ahead.</p>
          <app-invoice-ticks [invoices]="it.unpaid" [(chosen)]="tickedIds" />
        }
      </div>
    </div>
  `,
  styles: '.columns { --least: 22rem; align-items: start; }',
})
export class PaymentEntry {
  readonly account = input.required<AccountView>();
  readonly invoiceId = input<string>();
  readonly taken = output<Receipt>();

  private readonly api = inject(Api);
  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  private readonly online = inject(Connection).online;
  private readonly life = inject(DestroyRef);
  protected readonly today = computed(() => this.formats.today());
  protected readonly methods = DESK_METHODS;
  protected readonly labels = METHOD_LABELS;
  protected readonly tickedIds = linkedSignal(() => [this.invoiceId() ?? []].flat());
  /** Once the cashier has typed a sum, nothing changes it under their hand. */
  protected readonly isTyped = signal(false);
  protected readonly unanswered = signal<Input<typeof paymentsApi.take> | undefined>(undefined);
  private readonly credit = computed(() => this.account().credit - this.account().toRefund);
  private readonly ticked = computed(() => this.account().unpaid.filter(({ id }) => this.tickedIds().includes(id)));
  private readonly chosenIds = computed(() => this.ticked().map(({ id }) => id));
  private readonly asked = computed(() => (this.ticked().length > 0 ? toPayFor(this.ticked()) : this.account().toPay));
  protected readonly isCovered = computed(() => isCoveredBy(this.credit(), this.ticked()));
  protected readonly takenToday = computed(() => {
    const today = this.account().entries.filter(({ day, method }) => day === this.today() && method !== 'opening');
    const reversed = today.filter(({ kind }) => kind === 'reversal').map(({ paymentId }) => paymentId);
    return today.find(({ kind, paymentId }) => kind === 'payment' && !reversed.includes(paymentId));
  });

  protected readonly form = routeForm(paymentsApi.take, {
    fields: { amount: null as number | null, method: 'cash' as DeskMethod, reference: '', receivedOn: this.today() },
    input: (value): object => ({ ...value, id: this.account().student.id, invoiceIds: this.chosenIds() }),
    askBeforeLeaving: false,
    send: async (payment) => {
      this.isTyped.set(true);
      // With no connection to begin with, nothing is left to go through later by itself.
      const receipt = await (this.online()
        ? this.sendUntilAnswered(payment)
        : this.api.call(paymentsApi.take, payment));
      if (!this.life.destroyed) this.taken.emit(receipt);
    },
  });

  protected readonly outcome = computed(() => {
    const money = (this.form.value().amount ?? 0) + this.credit();
    if (!this.form.value().amount) return 'Any sum. What pays no whole invoice stays as credit.';
    const settled = settledBy(money, this.account().unpaid, this.chosenIds());
    const left = money - sumOf(settled, dueOf);
    const pays =
      settled.length > 0 ? `Pays ${settled.map(({ number }) => number).join(', ')}.` : 'Pays no whole invoice yet.';
    return left > 0 ? `${pays} ${this.formats.money(left)} stays as credit.` : pays;
  });

  constructor() {
    effect(() => {
      const amount = this.asked() || null;
      untracked(() => this.isTyped() || this.form.busy() || this.form.patch({ amount }));
    });
  }

  protected useCredit(): Promise<unknown> {
    const input = { id: this.account().student.id, invoiceIds: this.chosenIds() };
    return this.writer.write(accountsApi.useCredit, input, { done: 'Paid from credit' });
  }

  /** A repeat carries the same key, so the server answers it with the first receipt if it made one. */
  private async sendUntilAnswered(payment: Input<typeof paymentsApi.take>): Promise<Receipt> {
    try {
      return await this.api.call(paymentsApi.take, payment);
    } catch (error) {
      if (!(error instanceof Offline) || this.life.destroyed) throw error;
      this.unanswered.set(payment);
      await new Promise((resolve) => setTimeout(resolve, ASK_AGAIN_MS));
      if (this.life.destroyed) throw error;
      return await this.sendUntilAnswered(payment);
    } finally {
      this.unanswered.set(undefined);
    }
  }
}
