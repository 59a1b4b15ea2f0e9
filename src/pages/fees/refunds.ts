import { ChangeDetectionStrategy, Component } from '@angular/core';
import type { Action } from '../shared/layout/action';
import { Page } from '../shared/layout/page';
import { Tabs } from '../shared/layout/tabs';
import { RefundList } from './account/refund-list';
import { PaymentList } from './payment-list';

@Component({
  selector: 'app-refunds',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Page, Tabs, PaymentList, RefundList],
  template: `
    <app-page heading="Refunds" subheading="Any payment can be refunded from its menu." [actions]="actions">
      <app-tabs #tabs [tabs]="sections">
        @switch (tabs.current()) {
          @case ('made') {
            <app-refund-list />
          }
          @case ('disputes') {
            <app-payment-list
              emptyHeading="No disputes"
              emptyText="A card payment that its holder disputes appears here. You answer it in Stripe."
              [where]="{ only: 'disputed' }"
            />
          }
          @default {
            <app-payment-list
              emptyHeading="Nothing to refund"
              emptyText="A card refund that fails waits here. So does card money for an invoice that was already paid or void."
              [where]="{ only: 'to-refund' }"
            />
          }
        }
      </app-tabs>
    </app-page>
  `,
})
export class RefundsPage {
  protected readonly actions: Action[] = [{ label: 'Find a payment', link: '/fees', queryParams: { tab: 'payments' } }];
  protected readonly sections = [
    { id: 'owed', label: 'To refund' },
    { id: 'made', label: 'Refunded' },
    { id: 'disputes', label: 'Disputes' },
  ];
}
