import { ChangeDetectionStrategy, Component, computed } from '@angular/core';
import { LIMITS } from '#models/base/limits';
import { payslipsApi } from '#models/hr/payroll.api';
import { query } from '../../../data/query';
import { DownloadButton } from '../../shared/files/download-button';
import { Empty } from '../../shared/feedback/empty';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { Stamp } from '../../shared/feedback/stamp';
import { State } from '../../shared/feedback/state';
import { urlParam } from '../../shared/lists/url-params';
import { PayslipView } from './payslip-view';

@Component({
  selector: 'app-payslips',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DownloadButton, Empty, FORMAT_PIPES, Page, PayslipView, Stamp, State],
  template: `
    <app-page heading="Payslips">
      <app-state [of]="slips" />
      @if (chosen(); as slip) {
        <div class="split aside">
          <div #top class="stack">
            <section class="sheet stack">
              <div class="cluster between">
                <h2>{{ slip.month | month }}</h2>
                <app-download-button label="Download PDF" primary [route]="api.pdf" [input]="{ id: slip.id }" />
              </div>
              <app-payslip-view [slip]="slip" />
            </section>
            <app-state [of]="detail" />
            @if (detail.data()?.yearToDate; as year) {
              <section class="sheet rows">
                <div class="sheet-head">
                  <h2>Year to date</h2>
                  <span class="soft small">Up to {{ slip.month | month }}</span>
                </div>
                @for (total of totals; track total.field) {
                  <p class="row">
                    <span class="grow">{{ total.label }}</span><span class="number strong">{{
                      year[total.field] | money: slip.currency
                    }}</span>
                  </p>
                }
              </section>
            }
          </div>
          <section class="sheet rows">
            <div class="sheet-head">
              <h2>All payslips</h2>
              <span class="soft small">Net pay</span>
            </div>
            @for (other of slips.data()?.items; track other.id) {
              <button
                type="button"
                class="row"
                [attr.aria-current]="other.id === slip.id || null"
                (click)="show(other.id, top)"
              >
                <span class="grow">{{ other.month | month }}</span>
                @if (other.revision > 0) {
                  <app-stamp tone="info">Corrected</app-stamp>
                }
                <span class="number strong">{{ other.net | money: other.currency }}</span>
              </button>
            }
          </section>
        </div>
      } @else if (slips.data()) {
        <app-empty heading="No payslips yet" text="You are notified when one is released to you." />
      }
    </app-page>
  `,
})
export class PayslipsPage {
  private readonly chosenId = urlParam('slip');
  protected readonly api = payslipsApi;
  protected readonly totals = [
    { field: 'gross', label: 'Gross pay' },
    { field: 'deductions', label: 'Deductions' },
    { field: 'net', label: 'Net pay' },
  ] as const;
  protected readonly slips = query(payslipsApi.list, () => ({ mine: true, limit: LIMITS.pageRows }));
  protected readonly chosen = computed(() => {
    const items = this.slips.data()?.items ?? [];
    return items.find(({ id }) => id === this.chosenId()) ?? items.at(0);
  });
  protected readonly detail = query(payslipsApi.read, () => {
    const id = this.chosen()?.id;
    return id ? { id } : undefined;
  });

  protected show(id: string, top: HTMLElement): void {
    this.chosenId.set(id);
    top.firstElementChild?.scrollIntoView({ block: 'nearest' });
  }
}
