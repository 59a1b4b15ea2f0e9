import { ChangeDetectionStrategy, Component, input, model } from '@angular/core';
import type { Invoice } from '#models/fees/invoice';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';

/** Unpaid invoices, of which any can be chosen. */
@Component({
  selector: 'app-invoice-ticks',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES],
  host: { class: 'sheet rows', role: 'group', 'aria-label': 'Unpaid invoices' },
  template: `
    @for (invoice of invoices(); track invoice.id) {
      <label class="row check">
        <input type="checkbox" [checked]="chosen().includes(invoice.id)" (change)="toggle(invoice.id)" />
        <span class="grow stack tight">
          <span class="cluster between"
            ><span class="title">{{ invoice.title }}</span
            ><span class="number strong">{{ invoice.outstanding | money }}</span></span
          >
          <span class="soft small"
            >{{ invoice.number }} ·
            <span [class.bad]="invoice.status === 'overdue'"
              >{{ invoice.status === 'overdue' ? 'Overdue since' : 'Due' }} {{ invoice.dueDate | day }}</span
            ></span
          >
        </span>
      </label>
    }
  `,
  styles:
    '.row { flex-wrap: nowrap; } .grow { min-inline-size: 0; } .cluster { row-gap: 0; } .title { flex: 1 1 8rem; }',
})
export class InvoiceTicks {
  readonly invoices = input.required<readonly Invoice[]>();
  readonly chosen = model.required<string[]>();

  protected toggle(id: string): void {
    this.chosen.update((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  }
}
