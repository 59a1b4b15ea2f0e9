import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { sumFigures } from '#models/fees/books/collection';
import { groupBy } from '#models/base/group-by';
import { methodLabel, netOf } from '#models/fees/payment';
import { paymentsApi } from '#models/fees/payments.api';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import { Field } from '../../shared/forms/field';
import { Figure } from '../../shared/layout/figure';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { State } from '../../shared/feedback/state';
import { urlParam } from '../../shared/lists/url-params';
import { PaymentList } from '../payment-list';

@Component({
  selector: 'app-day-totals',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, Figure, State, PaymentList, FORMAT_PIPES],
  host: { class: 'stack' },
  template: `
    <div class="cluster">
      <app-field label="Day" type="date" [value]="day()" (valueChange)="chosenDay.set($event)" />
    </div>
    <app-state [of]="totals" />
    @if (totals.data()?.items; as rows) {
      <div class="sheet figures compact">
        <app-figure label="In all" [value]="netOf(sum()) | money">after refunds and reversals</app-figure>
        @for (method of byMethod(); track method.label) {
          <app-figure [label]="method.label" [value]="method.net | money" />
        }
      </div>
      @if (rows.length > 0) {
        <div class="sheet flush scroll-x" tabindex="0" role="group" aria-label="By method and cashier">
          <table class="table">
            <thead>
              <tr>
                <th scope="col">Method and cashier</th>
                <th scope="col" class="number">Taken</th>
                <th scope="col" class="number">Refunded</th>
                <th scope="col" class="number">Reversed</th>
              </tr>
            </thead>
            <tbody>
              @for (row of rows; track $index) {
                <tr>
                  <td>
                    {{ methodLabel(row) }}, {{ row.cashierName ?? 'online' }}<br /><span class="soft small">{{
                      row.count ? (row.count | counted: 'payment') : ''
                    }}</span>
                  </td>
                  <td class="number">{{ row.collected || null | money }}</td>
                  <td class="number">{{ row.refunded || null | money }}</td>
                  <td class="number">{{ row.reversed || null | money }}</td>
                </tr>
              }
            </tbody>
            <tfoot>
              <tr>
                <th scope="row">Total</th>
                <td class="number">{{ sum().collected | money }}</td>
                <td class="number">{{ sum().refunded | money }}</td>
                <td class="number">{{ sum().reversed | money }}</td>
              </tr>
            </tfoot>
          </table>
        </div>
      }
      <app-payment-list emptyHeading="No payments on this day" [where]="{ day: day() }" />
    }
  `,
})
export class DayTotals {
  private readonly formats = inject(Formats);
  protected readonly methodLabel = methodLabel;
  protected readonly netOf = netOf;
  protected readonly chosenDay = urlParam('day');
  protected readonly day = computed(() => this.chosenDay() ?? this.formats.today());
  protected readonly totals = query(paymentsApi.dayTotals, () => ({ day: this.day() }));
  private readonly rows = computed(() => this.totals.data()?.items ?? []);
  protected readonly sum = computed(() => sumFigures(this.rows()));
  protected readonly byMethod = computed(() =>
    Array.from(groupBy(this.rows(), methodLabel), ([label, rows]) => ({ label, net: netOf(sumFigures(rows)) })),
  );
}
