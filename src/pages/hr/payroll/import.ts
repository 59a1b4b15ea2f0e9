import { ChangeDetectionStrategy, Component, computed } from '@angular/core';
import { payrollApi } from '#models/hr/payroll.api';
import type { Action } from '../../shared/layout/action';
import { DownloadButton } from '../../shared/files/download-button';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { ImportPanel } from '../../shared/imports/import-panel';
import { monthParam } from '../../shared/lists/month-param';
import { Page } from '../../shared/layout/page';

@Component({
  selector: 'app-payroll-import',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DownloadButton, FORMAT_PIPES, ImportPanel, Page],
  template: `
    <app-page back="/payroll" [heading]="'Import payroll for ' + (month() | month)">
      <app-import-panel noun="payslip" [route]="api.import" [input]="{ month: month() }" [next]="next()">
        <app-download-button
          importTemplate
          label="Download your staff to fill in"
          [route]="api.template"
          [input]="{ month: month() }"
        />
        <p>
          One row for each person, with their <strong>e-mail</strong>, and either <strong>gross</strong> and
          <strong>deductions</strong> or a column for each line, headed like <strong>Earning: Basic pay</strong> and
          <strong>Deduction: Pension</strong>. The payslips stay drafts until you release them.
        </p>
      </app-import-panel>
    </app-page>
  `,
})
export class PayrollImportPage {
  protected readonly api = payrollApi;
  protected readonly month = monthParam();
  protected readonly next = computed<Action[]>(() => [
    { label: 'Review the month', primary: true, link: '/payroll', queryParams: { month: this.month() } },
  ]);
}
