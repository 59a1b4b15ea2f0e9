import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Payslip } from '#models/hr/payslip';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Notice } from '../../shared/feedback/notice';

@Component({
  selector: 'app-payslip-view',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, Notice],
  host: { class: 'stack' },
  template: `
    @let pay = slip();
    @if (pay.revision > 0) {
      <app-notice tone="info" [heading]="'Corrected: revision ' + pay.revision">{{ pay.revisionReason }}</app-notice>
    }
    @for (side of sides; track side.total) {
      <section class="stack snug">
        <h3 class="eyebrow">{{ side.heading }}</h3>
        @for (line of pay[side.lines]; track line.label) {
          <p class="line">
            <span>{{ line.label }}</span><span class="number">{{ line.amount | money: pay.currency }}</span>
          </p>
        }
        <p class="line strong subtotal">
          <span>{{ side.totalLabel }}</span><span class="number">{{ pay[side.total] | money: pay.currency }}</span>
        </p>
      </section>
    }
    <p class="total">
      <span>Net pay</span><span>{{ pay.net | money: pay.currency }}</span>
    </p>
  `,
  styles: `
    .line {
      display: flex;
      flex-wrap: wrap;
      gap: 0 12px;
      overflow-wrap: anywhere;
    }
    .line > :first-child {
      flex: 1 1 6rem;
    }
    .number {
      margin-inline-start: auto;
    }
    .subtotal {
      padding-block-start: 8px;
      border-block-start: var(--hairline);
    }
  `,
})
export class PayslipView {
  readonly slip = input.required<Payslip>();

  protected readonly sides = [
    { heading: 'Earnings', lines: 'earningLines', total: 'gross', totalLabel: 'Gross pay' },
    { heading: 'Deductions', lines: 'deductionLines', total: 'deductions', totalLabel: 'Total deductions' },
  ] as const;
}
