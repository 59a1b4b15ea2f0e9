import { ChangeDetectionStrategy, Component } from '@angular/core';
import { feeRulesApi, standingApi } from '#models/fees/setup.api';
import { ImportGuide, type ImportPart } from '../../shared/imports/import-guide';
import { ImportPanel } from '../../shared/imports/import-panel';
import { Page } from '../../shared/layout/page';
import { Tabs } from '../../shared/layout/tabs';
import { HeadList } from './head-list';
import { LateFeeForm } from './late-fee-form';
import { StandingList } from './standing-list';

const STUDENT: ImportPart = { name: 'student', holds: 'A student number or an e-mail address' };

@Component({
  selector: 'app-fee-setup',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Page, Tabs, StandingList, HeadList, LateFeeForm, ImportPanel, ImportGuide],
  template: `
    <app-page heading="Fee set-up">
      <app-tabs #tabs [tabs]="sections">
        @switch (tabs.current()) {
          @case ('import') {
            <app-import-panel noun="standing item" [route]="importStanding">
              <app-import-guide [parts]="standingParts"
                >Each row gives one student a charge or a concession, or changes theirs of that name.</app-import-guide
              >
            </app-import-panel>
          }
          @case ('heads') {
            <app-head-list />
          }
          @case ('late') {
            <app-late-fee-form />
          }
          @case ('opening') {
            <app-import-panel noun="balance" [route]="importOpening">
              <app-import-guide [parts]="openingParts">
                What each student owed in your earlier system. A debt becomes an invoice, and the student is told. It is
                brought forward only once.
              </app-import-guide>
            </app-import-panel>
          }
          @default {
            <app-standing-list />
          }
        }
      </app-tabs>
    </app-page>
  `,
})
export class FeeSetupPage {
  protected readonly importStanding = standingApi.import;
  protected readonly importOpening = feeRulesApi.importOpening;
  protected readonly sections = [
    { id: 'standing', label: 'Charges and concessions' },
    { id: 'import', label: 'Import them' },
    { id: 'heads', label: 'Fee heads' },
    { id: 'late', label: 'Late fee' },
    { id: 'opening', label: 'Opening balances' },
  ];
  protected readonly standingParts: ImportPart[] = [
    STUDENT,
    { name: 'kind', holds: 'Charge or concession' },
    { name: 'label', holds: 'Its name on the invoice, such as Hostel' },
    { name: 'amount', holds: 'For each term' },
    { name: 'percent', holds: 'For a concession, in place of an amount', optional: true },
    { name: 'heads', holds: 'Fee heads by name, with commas between', optional: true },
    { name: 'until', holds: 'Its last day', optional: true },
  ];
  protected readonly openingParts: ImportPart[] = [
    STUDENT,
    { name: 'balance', holds: 'What they owe. A minus sign means credit' },
    { name: 'credit', holds: 'Credit, if it has a column of its own', optional: true },
    { name: 'due date', holds: 'Otherwise, a debt is due in 14 days', optional: true },
  ];
}
