import { ChangeDetectionStrategy, Component, computed, viewChild } from '@angular/core';
import { add } from 'ionicons/icons';
import { invoicesApi } from '#models/fees/invoices.api';
import { query } from '../../data/query';
import type { Action } from '../shared/layout/action';
import { Figure } from '../shared/layout/figure';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Page } from '../shared/layout/page';
import { Tabs } from '../shared/layout/tabs';
import { injectUrlParams } from '../shared/lists/url-params';
import { DueFigure } from './due-figure';
import { InstructionsForm } from './instructions-form';
import { InvoiceForm } from './invoice-form';
import { InvoiceList, LINKED } from './invoice-list';
import { PaymentList } from './payment-list';
import { TestMoneyNotice } from './test-money-notice';

@Component({
  selector: 'app-fees',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Page,
    Figure,
    DueFigure,
    Tabs,
    InvoiceList,
    PaymentList,
    InvoiceForm,
    InstructionsForm,
    TestMoneyNotice,
    FORMAT_PIPES,
  ],
  template: `
    <app-page heading="Fees" [actions]="actions">
      <app-test-money-notice />
      @let owed = balance.data();
      <div class="sheet figures compact" [hidden]="followsLink()">
        <app-figure [label]="balanceLabel()" [value]="owed?.balance | money">
          @if (owed?.unpaidCount === 0) {
            Nothing to pay
          } @else if (owed) {
            {{ owed.unpaidCount | counted: 'unpaid invoice' }}
          }
        </app-figure>
        @if (owed?.overdue) {
          <app-figure label="Overdue" tone="bad" [value]="owed?.overdue | money">
            {{ owed?.overdueCount | counted: 'invoice' }}
          </app-figure>
        } @else if (owed?.nextDueDate; as due) {
          <app-due-figure label="Next due" [date]="due" />
        }
      </div>
      <app-tabs #tabs [tabs]="sections">
        @if (tabs.current() === 'payments') {
          <app-payment-list />
        } @else {
          <app-invoice-list (create)="create()" />
        }
      </app-tabs>
      <app-invoice-form />
      <app-instructions-form />
    </app-page>
  `,
})
export class FeesPage {
  private readonly invoiceForm = viewChild(InvoiceForm);
  private readonly instructionsForm = viewChild(InstructionsForm);
  private readonly params = injectUrlParams();
  private readonly studentId = computed(() => this.params.get('studentId'));

  /** The balance would be mistaken for the figure that led here. */
  protected readonly followsLink = computed(() => LINKED.some((name) => this.params.get(name)));
  protected readonly balance = query(invoicesApi.balance, () => ({ studentId: this.studentId() }));
  protected readonly balanceLabel = computed(() => {
    return this.studentId() ? 'This student owes' : 'All students owe';
  });
  protected readonly sections = [
    { id: 'invoices', label: 'Invoices' },
    { id: 'payments', label: 'Payments' },
  ];
  protected readonly actions: Action[] = [
    { label: 'New invoice', icon: add, primary: true, run: () => this.create() },
    { label: 'New fee run', link: '/fee-runs/new' },
    { label: 'Payment instructions', run: () => this.instructionsForm()?.open() },
  ];

  protected create(): void {
    this.invoiceForm()?.open(this.studentId());
  }
}
