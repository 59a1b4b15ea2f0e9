import { ChangeDetectionStrategy, Component } from '@angular/core';
import { Page } from '../../shared/layout/page';
import { Tabs } from '../../shared/layout/tabs';
import { DayTotals } from './day-totals';
import { TakePayment } from './take-payment';

@Component({
  selector: 'app-cashier',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Page, Tabs, TakePayment, DayTotals],
  template: `
    <app-page heading="Cash desk">
      <app-tabs #tabs [tabs]="sections">
        @if (tabs.current() === 'totals') {
          <app-day-totals />
        } @else {
          <app-take-payment />
        }
      </app-tabs>
    </app-page>
  `,
})
export class CashierPage {
  protected readonly sections = [
    { id: 'take', label: 'Take a payment' },
    { id: 'totals', label: 'Daily total' },
  ];
}
