import { ChangeDetectionStrategy, Component, input, model } from '@angular/core';
import type { Invoice } from '#models/fees/invoice';
import { dueOf } from '#models/fees/settlement';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { FeeStamp } from './stamps';

/** Unpaid invoices, of which any can be chosen. */
@Component({
  selector: 'app-invoice-ticks',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FeeStamp, FORMAT_PIPES],
  host: { class: 'sheet rows', role: 'group', 'aria-label': 'Unpaid invoices' },
  template: `
    @for (invoice of invoices(); track invoice.id) {
      <label class="row check">
        <input type="checkbox" [checked]="chosen().includes(invoice.id)" (change)="toggle(invoice.id)" />
        <span class="grow stack tight">
          <span>{{ invoice.title }}</span>
          <span class="soft small">{{ invoice.number }} · due {{ invoice.dueDate | day }}</span>
        </span>
        @if (invoice.status === 'overdue') {
          <app-fee-stamp [of]="invoice" />
        }
        <span class="number strong">{{ dueOf(invoice) | money }}</span>
      </label>
    }
  `,
})
export class InvoiceTicks {
  readonly invoices = input.required<readonly Invoice[]>();
  readonly chosen = model.required<string[]>();

  protected readonly dueOf = dueOf;

  protected toggle(id: string): void {
    this.chosen.update((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  }
}
