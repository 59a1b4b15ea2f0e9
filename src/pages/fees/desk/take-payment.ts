import { ChangeDetectionStrategy, Component, computed, linkedSignal, untracked } from '@angular/core';
import { invoicesApi } from '#models/fees/invoices.api';
import { DESK_METHODS, METHOD_LABELS, type DeskMethod, type ListedPayment } from '#models/fees/payment';
import { paymentsApi } from '#models/fees/payments.api';
import { query } from '../../../data/query';
import { Empty } from '../../shared/feedback/empty';
import { Field } from '../../shared/forms/field';
import { RouteFormView } from '../../shared/forms/form';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Notice } from '../../shared/feedback/notice';
import { Picker } from '../../shared/forms/picker';
import { STUDENTS } from '../../shared/forms/picker-sources';
import { routeForm, type RouteForm } from '../../shared/forms/route-form';
import { State } from '../../shared/feedback/state';
import { injectUrlParams } from '../../shared/lists/url-params';
import { ReceiptSlip } from './receipt-slip';
import { FeeStamp } from '../stamps';

@Component({
  selector: 'app-take-payment',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Picker, State, Empty, Notice, RouteFormView, Field, FeeStamp, ReceiptSlip, FORMAT_PIPES],
  host: { class: 'stack narrow' },
  templateUrl: './take-payment.html',
})
export class TakePayment {
  protected readonly params = injectUrlParams();
  /** Someone who has left may still come in to settle a debt. */
  protected readonly students = { ...STUDENTS, where: { role: 'student' } };
  protected readonly methods = DESK_METHODS;
  protected readonly labels = METHOD_LABELS;
  protected readonly studentId = computed(() => this.params.get('studentId'));
  protected readonly receipt = linkedSignal({
    source: this.studentId,
    computation: (): ListedPayment | undefined => undefined,
  });
  protected readonly unpaid = query(invoicesApi.list, () => {
    const studentId = this.studentId();
    return studentId ? { studentId, status: 'unpaid' as const } : undefined;
  });

  /** The one that was asked for, or else the one due first. It never moves to another by itself, under the cashier's hand. */
  protected readonly chosenId = linkedSignal({
    source: computed(() =>
      [this.studentId(), this.params.get('invoiceId'), this.receipt()?.id, !this.unpaid.data()].join(),
    ),
    computation: () => untracked(() => this.params.get('invoiceId') ?? this.unpaid.data()?.items[0]?.id),
  });
  protected readonly chosen = computed(() => this.unpaid.data()?.items.find(({ id }) => id === this.chosenId()));

  protected readonly form: RouteForm<typeof paymentsApi.record, { method: DeskMethod; reference: string }> = routeForm(
    paymentsApi.record,
    {
      fields: { method: 'cash' as DeskMethod, reference: '' },
      input: (value) => ({ ...value, id: this.chosenId() }),
      askBeforeLeaving: false,
      after: (payment) => {
        this.receipt.set(payment);
        this.params.set({ invoiceId: null });
        this.form.reset();
      },
    },
  );

  protected serve(studentId: string | null): void {
    this.form.reset();
    this.params.set({ studentId, invoiceId: null });
  }
}
