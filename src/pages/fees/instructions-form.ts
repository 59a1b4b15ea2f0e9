import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { waysToPayApi } from '#models/fees/payments.api';
import { query } from '../../data/query';
import { Feedback } from '../shared/feedback/feedback';
import { Field } from '../shared/forms/field';
import { FormDialog } from '../shared/forms/form-dialog';
import { Notice } from '../shared/feedback/notice';
import { routeForm } from '../shared/forms/route-form';

@Component({
  selector: 'app-instructions-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FormDialog, Field, Notice],
  template: `
    <app-form-dialog heading="Payment instructions" [form]="form">
      <app-notice>
        @if (ways.data()?.card) {
          Students can pay by card. These are their other ways to pay.
        } @else {
          Card payments are not set up, so this is what students see when they choose Pay.
        }
      </app-notice>
      <app-field
        name="instructions"
        label="How to pay"
        type="multiline"
        [rows]="7"
        hint="Such as the desk’s hours and your bank account. It is also printed on unpaid invoices."
      />
    </app-form-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class InstructionsForm {
  private readonly feedback = inject(Feedback);
  protected readonly ways = query(waysToPayApi.read, () => ({}));
  protected readonly form = routeForm(waysToPayApi.update, {
    fields: { instructions: '' },
    done: 'Instructions saved',
  });

  async open(): Promise<void> {
    if (!this.ways.data()) await this.ways.reload();
    const current = this.ways.data();
    if (current) this.form.open(current);
    else await this.feedback.toast(this.ways.error()?.message ?? 'Connect to continue.', 'bad');
  }
}
