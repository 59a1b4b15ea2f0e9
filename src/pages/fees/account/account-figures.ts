import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { AccountView } from '#models/fees/accounts.api';
import { Figure } from '../../shared/layout/figure';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { DueFigure } from '../due-figure';

@Component({
  selector: 'app-account-figures',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Figure, DueFigure, FORMAT_PIPES],
  host: { class: 'sheet figures compact' },
  template: `
    @let it = account();
    <app-figure label="To pay" [value]="it.toPay | money">
      @if (it.unpaid.length === 0) {
        Nothing to pay
      } @else if (freeCredit() > 0) {
        after {{ freeCredit() | money }} of credit
      } @else {
        {{ it.unpaid.length | counted: 'unpaid invoice' }}
      }
    </app-figure>
    @if (it.overdue > 0) {
      <app-figure label="Overdue" tone="bad" [value]="it.overdue | money" />
    } @else if (it.unpaid[0]; as next) {
      <app-due-figure label="Next due" [date]="next.dueDate" />
    } @else if (freeCredit() > 0) {
      <app-figure label="In credit" tone="good" [value]="freeCredit() | money"
        >Counts towards the next invoice</app-figure
      >
    }
    @if (it.toRefund > 0) {
      <app-figure label="To be refunded" tone="warn" [value]="it.toRefund | money" />
    }
  `,
})
export class AccountFigures {
  readonly account = input.required<AccountView>();

  protected readonly freeCredit = computed(() => this.account().credit - this.account().toRefund);
}
