import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { bankApi, type BankLine, type StatementReport } from '#models/fees/bank/bank.api';
import type { ImportReport } from '#models/imports/import-report';
import { Writer } from '../../shared/feedback/writer';
import { ImportPanel, SHEET_EXTENSIONS } from '../../shared/imports/import-panel';
import type { Action } from '../../shared/layout/action';
import { Figure } from '../../shared/layout/figure';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { Tabs } from '../../shared/layout/tabs';
import { LIST, type Filter } from '../../shared/lists/list';
import { urlParam } from '../../shared/lists/url-params';
import { BankQueue } from './bank-queue';

@Component({
  selector: 'app-bank',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Page, Tabs, ImportPanel, Figure, BankQueue, LIST, FORMAT_PIPES],
  template: `
    <app-page heading="Bank statements">
      <app-tabs #tabs [tabs]="sections">
        @switch (tabs.current()) {
          @case ('import') {
            <app-import-panel
              noun="line"
              prompt="A statement in camt.053, OFX, CSV or Excel"
              ownFigures
              [route]="api.import"
              [extensions]="extensions"
              [next]="next"
              (previewed)="show($event)"
              (imported)="show($event)"
            >
              <p class="soft">
                A credit that quotes an invoice number is posted to that student. One with a student number is posted if
                its amount fits. The rest wait for you. Statements may overlap: no line is posted twice.
              </p>
              @if (report(); as it) {
                <div importChoice class="sheet figures compact">
                  <app-figure label="Credits" [value]="it.total | money" />
                  <app-figure label="Matched" [value]="it.matched | decimal" />
                  <app-figure
                    label="To settle by hand"
                    [tone]="it.waiting > 0 ? 'warn' : 'neutral'"
                    [value]="it.waiting | decimal"
                  />
                  <app-figure label="Already recorded" [value]="it.known | decimal" />
                </div>
              }
            </app-import-panel>
          }
          @case ('settled') {
            <app-list
              #list
              noun="line"
              emptyText="Lines are listed here once they are settled."
              [route]="api.lines"
              [filters]="filters"
              [actions]="actions"
              [nameOf]="nameOf"
            >
              <ng-template appColumn="Line" [of]="list" let-line>{{ nameOf(line) }}</ng-template>
              <ng-template appColumn="Date" [of]="list" let-line
                ><span class="nowrap">{{ line.date | day }}</span></ng-template
              >
              <ng-template appColumn="Student" [of]="list" let-line>{{ line.studentName }}</ng-template>
              <ng-template appColumn="Receipt" kind="desk" [of]="list" let-line
                ><span class="nowrap">{{ line.receiptNumber }}</span></ng-template
              >
              <ng-template appColumn="Amount" kind="number" [of]="list" let-line>{{ line.amount | money }}</ng-template>
            </app-list>
          }
          @default {
            <app-bank-queue (wantsImport)="tab.set('import')" />
          }
        }
      </app-tabs>
    </app-page>
  `,
})
export class BankPage {
  private readonly writer = inject(Writer);
  protected readonly api = bankApi;
  protected readonly tab = urlParam('tab');
  protected readonly report = signal<StatementReport | undefined>(undefined);
  protected readonly extensions = ['.xml', '.ofx', '.qfx', ...SHEET_EXTENSIONS];
  protected readonly next: Action[] = [{ label: 'Settle the rest', primary: true, run: () => this.tab.set('queue') }];
  protected readonly sections = [
    { id: 'queue', label: 'To settle' },
    { id: 'import', label: 'Import' },
    { id: 'settled', label: 'All lines' },
  ];
  protected readonly filters: Filter[] = [
    {
      name: 'status',
      label: 'Status',
      all: 'Waiting',
      initial: 'posted',
      options: [
        { value: 'posted', label: 'Posted' },
        { value: 'recorded', label: 'Entered at the desk' },
        { value: 'ignored', label: 'Not a fee' },
      ],
    },
  ];
  protected readonly nameOf = ({ payer, text }: BankLine): string =>
    [payer, text].filter(Boolean).join(': ') || 'No text';
  protected readonly actions = ({ id, status, studentId }: BankLine): Action[] => [
    { label: 'Open the account', hidden: !studentId, link: `/accounts/${studentId}` },
    {
      label: 'Back to the queue',
      hidden: status !== 'ignored' && status !== 'recorded',
      run: () => this.writer.write(bankApi.reopen, { id }, { done: 'It waits again' }),
    },
  ];

  protected show(report: ImportReport): void {
    this.report.set(report as StatementReport);
  }
}
