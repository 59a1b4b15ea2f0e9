import { ChangeDetectionStrategy, Component, computed, signal } from '@angular/core';
import { payslipsApi } from '#models/hr/payroll.api';
import { givenPay, payErrors, payOf, type Payslip } from '#models/hr/payslip';
import { AmountLines, type DraftLine } from '../../shared/forms/amount-lines';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Picker } from '../../shared/forms/picker';
import { EMPLOYEES } from '../../shared/forms/picker-sources';
import { routeForm } from '../../shared/forms/route-form';

@Component({
  selector: 'app-payslip-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AmountLines, Field, FormDialog, FORMAT_PIPES, Picker],
  template: `
    <app-form-dialog
      action="Save payslip"
      [heading]="'Payslip for ' + (month() | month)"
      [editHeading]="editHeading()"
      [form]="form"
    >
      @if (!editing()) {
        <app-picker name="userId" label="Member of staff" [source]="employees" />
      }
      <app-amount-lines
        name="earningLines"
        label="Earnings"
        addLabel="Add an earning"
        totalLabel="Gross pay"
        withOneOffs
      />
      <app-amount-lines
        name="deductionLines"
        label="Deductions"
        addLabel="Add a deduction"
        totalLabel="Total deductions"
        withOneOffs
      />
      @if (editing()?.releasedAt) {
        <app-field
          name="reason"
          label="Reason for the correction"
          hint="They are notified, and see it on the payslip."
        />
      }
      <p formActions class="grow strong" role="status" [class.bad]="net() < 0">Net pay {{ net() | money }}</p>
    </app-form-dialog>
  `,
  styles: ':host { display: contents; } [formActions] { align-self: center; }',
})
export class PayslipForm {
  protected readonly employees = EMPLOYEES;
  protected readonly month = signal<string | undefined>(undefined);
  protected readonly editing = signal<Payslip | undefined>(undefined);
  protected readonly editHeading = computed(
    () => `${this.editing()?.releasedAt ? 'Correct' : 'Edit'} the payslip of ${this.editing()?.userName}`,
  );

  protected readonly form = routeForm(payslipsApi.create, {
    update: payslipsApi.update,
    fields: {
      userId: null as string | null,
      earningLines: [{ label: 'Basic pay', amount: null }] as DraftLine[],
      deductionLines: [] as DraftLine[],
      reason: '',
    },
    check(value) {
      const { data } = givenPay.safeParse(value);
      return data && payErrors(data);
    },
    done: 'Payslip saved',
  });

  protected readonly net = computed(() => {
    const typed = (lines: DraftLine[]): Payslip['earningLines'] =>
      lines.map(({ label, amount }) => ({ label, amount: amount ?? 0 }));
    const { earningLines, deductionLines } = this.form.value();
    return payOf({ earningLines: typed(earningLines), deductionLines: typed(deductionLines) }).net;
  });

  add(month: string): void {
    this.month.set(month);
    this.editing.set(undefined);
    this.form.open({}, { month });
  }

  edit(slip: Payslip): void {
    this.editing.set(slip);
    this.form.edit(slip);
  }
}
