import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  ElementRef,
  inject,
  Injector,
  linkedSignal,
  untracked,
} from '@angular/core';
import { accountsApi } from '#models/fees/accounts.api';
import type { Receipt } from '#models/fees/payment';
import { query } from '../../../data/query';
import { State } from '../../shared/feedback/state';
import { Picker } from '../../shared/forms/picker';
import { injectUrlParams } from '../../shared/lists/url-params';
import { PAYERS } from '../../shared/fees/payers';
import { PaymentEntry } from './payment-entry';
import { ReceiptSlip } from './receipt-slip';

/** Find, type the sum, print. The focus moves on by itself, so Enter three times serves a student. */
@Component({
  selector: 'app-take-payment',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Picker, State, PaymentEntry, ReceiptSlip],
  host: { class: 'stack' },
  template: `
    @if (receipt(); as payment) {
      <h2 class="no-print">3. Hand over the receipt</h2>
      <app-receipt-slip class="narrow" [payment]="payment">
        <button type="button" class="button" (click)="serve(null)">Next student</button>
      </app-receipt-slip>
    } @else {
      <section class="sheet stack snug">
        <h2>1. Find the student</h2>
        <app-picker
          label="Student"
          hideLabel
          [source]="payers"
          [value]="studentId() ?? null"
          (valueChange)="serve($event)"
        />
      </section>
      @for (it of served(); track it.student.id) {
        <app-payment-entry [account]="it" [invoiceId]="params.get('invoiceId')" (taken)="receipt.set($event)" />
      } @empty {
        @if (studentId()) {
          <app-state [of]="account" />
        } @else {
          <div class="sheet rows soft">
            <h2 class="row">2. Record the payment</h2>
            <h2 class="row">3. Hand over the receipt</h2>
          </div>
        }
      }
    }
  `,
})
export class TakePayment {
  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly injector = inject(Injector);
  protected readonly params = injectUrlParams();
  protected readonly payers = PAYERS;
  protected readonly studentId = computed(() => this.params.get('studentId'));
  protected readonly receipt = linkedSignal({
    source: this.studentId,
    computation: (): Receipt | undefined => undefined,
  });
  protected readonly account = query(accountsApi.read, () => {
    const id = this.studentId();
    return id ? { id } : undefined;
  });
  /** A list of at most one, so that each student gets a form of their own. */
  protected readonly served = computed(() =>
    [this.account.data() ?? []].flat().filter(({ student }) => student.id === this.studentId()),
  );

  constructor() {
    const step = computed(() => {
      if (this.receipt()) return 'app-receipt-slip .primary';
      return this.served().length > 0
        ? 'app-payment-entry input[inputmode=decimal]'
        : this.studentId()
          ? ''
          : '[role=combobox]';
    });
    effect(() => {
      const selector = step();
      if (selector) untracked(() => afterNextRender(() => this.focus(selector), { injector: this.injector }));
    });
  }

  protected serve(studentId: string | null): void {
    this.params.set({ studentId, invoiceId: null });
  }

  private focus(selector: string): void {
    const control = this.element.querySelector<HTMLElement>(selector);
    control?.focus();
    if (control instanceof HTMLInputElement) control.select();
  }
}
