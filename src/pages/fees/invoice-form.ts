import { booleanAttribute, ChangeDetectionStrategy, Component, effect, inject, input, untracked } from '@angular/core';
import { Router } from '@angular/router';
import { addDays } from '#models/days';
import { invoicesApi } from '#models/invoices.api';
import { Outbox } from '../../data/outbox';
import { Formats } from '../../services/formats';
import { AmountLines, type DraftLine } from '../shared/amount-lines';
import { Field } from '../shared/field';
import { FormDialog } from '../shared/form-dialog';
import { Picker } from '../shared/picker';
import { STUDENTS } from '../shared/picker-sources';
import { routeForm } from '../shared/route-form';
import { urlParam } from '../shared/url-params';

const USUAL_DAYS_TO_PAY = 30;

@Component({
  selector: 'app-invoice-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FormDialog, Field, Picker, AmountLines],
  template: `
    <app-form-dialog heading="New invoice" editHeading="Edit draft" action="Save draft" [form]="form">
      <app-picker name="studentId" label="Student" [source]="students" />
      <app-amount-lines name="items" label="Items" hint="For a discount, add a line with a minus amount." signed />
      <app-field name="dueDate" label="Due date" type="date" />
    </app-form-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class InvoiceForm {
  /** Opens by itself on a draft that the server refused after it was queued. */
  readonly correctsUnsent = input(false, { transform: booleanAttribute });

  private readonly router = inject(Router);
  private readonly formats = inject(Formats);
  private readonly outbox = inject(Outbox);
  private readonly entry = urlParam('entry');
  protected readonly students = STUDENTS;

  readonly form = routeForm(invoicesApi.create, {
    update: invoicesApi.update,
    fields: { studentId: null as string | null, items: [{ label: '', amount: null }] as DraftLine[], dueDate: '' },
    queue: ({ items }) => ({ label: `Draft invoice: ${items[0]?.label}`, editLink: '/fees', replaces: this.entry() }),
    done: 'Draft saved',
    after: ({ id }) => this.router.navigate(['/invoices', id]),
  });

  constructor() {
    effect(() => {
      if (!this.correctsUnsent()) return;
      const refused =
        this.outbox.refused(invoicesApi.create, this.entry()) ?? this.outbox.refused(invoicesApi.update, this.entry());
      // As a new draft: an edit is refused because its invoice has since been issued.
      if (refused) untracked(() => this.form.open(refused.input));
    });
  }

  open(studentId: string | undefined): void {
    this.form.open({ studentId, dueDate: addDays(this.formats.today(), USUAL_DAYS_TO_PAY) });
  }
}
