import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Router } from '@angular/router';
import { addDays } from '#models/base/days';
import { invoicesApi } from '#models/fees/invoices.api';
import { Formats } from '../../services/formats';
import { AmountLines, type DraftLine } from '../shared/forms/amount-lines';
import { Field } from '../shared/forms/field';
import { FormDialog } from '../shared/forms/form-dialog';
import { Picker } from '../shared/forms/picker';
import { STUDENTS } from '../shared/forms/picker-sources';
import { routeForm } from '../shared/forms/route-form';
import { headOptions } from './head-options';

const USUAL_DAYS_TO_PAY = 30;

@Component({
  selector: 'app-invoice-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FormDialog, Field, Picker, AmountLines],
  template: `
    <app-form-dialog heading="New invoice" editHeading="Edit draft" action="Save draft" [form]="form">
      <app-picker name="studentId" label="Student" [source]="students" />
      <app-amount-lines
        name="items"
        label="Items"
        hint="For a discount, add a line with a minus amount."
        signed
        [heads]="heads()"
      />
      <app-field name="dueDate" label="Due date" type="date" />
    </app-form-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class InvoiceForm {
  private readonly router = inject(Router);
  private readonly formats = inject(Formats);
  protected readonly heads = headOptions();
  protected readonly students = STUDENTS;

  readonly form = routeForm(invoicesApi.create, {
    update: invoicesApi.update,
    fields: { studentId: null as string | null, items: [{ label: '', amount: null }] as DraftLine[], dueDate: '' },
    queue: ({ items }) => ({ label: `Draft invoice: ${items[0]?.label}` }),
    done: 'Draft saved',
    after: ({ id }) => this.router.navigate(['/invoices', id]),
  });

  open(studentId: string | undefined): void {
    this.form.open({ studentId, dueDate: addDays(this.formats.today(), USUAL_DAYS_TO_PAY) });
  }
}
