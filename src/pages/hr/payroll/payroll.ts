import { ChangeDetectionStrategy, Component, computed, inject, signal, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { payrollApi, payslipsApi, type RunSummary } from '#models/hr/payroll.api';
import type { Payslip } from '#models/hr/payslip';
import { counted } from '#models/base/plural';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import type { Action } from '../../shared/layout/action';
import { ActionButton } from '../../shared/layout/action-button';
import { groupOptions } from '../../shared/forms/choices';
import { Dialog } from '../../shared/layout/dialog';
import { DownloadButton, injectDownload } from '../../shared/files/download-button';
import { Writer } from '../../shared/feedback/writer';
import { optionsOf } from '../../shared/forms/field-types';
import { Figure } from '../../shared/layout/figure';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LIST, type Filter } from '../../shared/lists/list';
import { monthParam } from '../../shared/lists/month-param';
import { Notice } from '../../shared/feedback/notice';
import { Page } from '../../shared/layout/page';
import { Stamp } from '../../shared/feedback/stamp';
import { Stepper } from '../../shared/forms/stepper';
import { PayslipForm } from './payslip-form';
import { PayslipView } from './payslip-view';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';

const NAMES_SHOWN = 5;

@Component({
  selector: 'app-payroll',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    ActionButton,
    Dialog,
    DownloadButton,
    Field,
    Figure,
    FormDialog,
    FORMAT_PIPES,
    LIST,
    Notice,
    Page,
    PayslipForm,
    PayslipView,
    RouterLink,
    Stamp,
    Stepper,
  ],
  templateUrl: './payroll.html',
})
export class PayrollPage {
  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  private readonly download = injectDownload();
  private readonly departments = groupOptions('departments');
  protected readonly form = viewChild.required(PayslipForm);
  protected readonly review = payrollApi.review;
  protected readonly pdf = payslipsApi.pdf;
  protected readonly month = monthParam();
  protected readonly summary = query(payrollApi.summary, () => ({ month: this.month() }));
  protected readonly shown = signal<Payslip | undefined>(undefined);
  protected readonly isOpen = signal(false);
  protected readonly filters = computed<Filter[]>(() => [
    {
      name: 'show',
      label: 'Show',
      all: 'Any payslip',
      options: optionsOf({ changed: 'Changed or new', draft: 'Drafts', released: 'Released' }),
    },
    { name: 'departmentId', label: 'Department', options: this.departments() },
  ]);

  protected readonly copyForm = routeForm(payrollApi.copy, {
    fields: { from: '' },
    done: ({ count, leftOut }) =>
      leftOut.length > 0
        ? `${counted(count, 'payslip')} copied. Add these by hand: ${leftOut.join(', ')}`
        : `${counted(count, 'payslip')} copied, as drafts`,
  });

  protected readonly copy = computed<Action>(() => {
    const { previous, missing = [] } = this.summary.data() ?? {};
    return {
      label: 'Copy an earlier month',
      hidden: !missing.some(({ active }) => active),
      run: () => this.copyForm.open({ from: previous?.month }, { month: this.month() }),
    };
  });

  protected readonly actions = computed<Action[]>(() => {
    const month = this.month();
    const { count = 0, drafts = { count: 0, net: 0 } } = this.summary.data() ?? {};
    return [
      { label: 'Add a payslip', primary: drafts.count === 0, run: () => this.form().add(month) },
      { label: 'Import a sheet', link: '/payroll/import', queryParams: { month } },
      { label: 'Export CSV', hidden: count === 0, run: () => this.download(payrollApi.export, { month }) },
      {
        label: `Release ${counted(drafts.count, 'payslip')}`,
        primary: true,
        hidden: drafts.count === 0,
        run: () => this.release(month, drafts),
      },
      {
        label: 'Delete all drafts',
        danger: true,
        hidden: drafts.count === 0,
        run: () => this.discard(month, drafts.count),
      },
    ];
  });

  protected readonly nameOf = ({ userName }: Payslip): string => userName;

  protected readonly open = (slip: Payslip): void => {
    if (!slip.releasedAt) return this.form().edit(slip);
    this.shown.set(slip);
    this.isOpen.set(true);
  };

  protected readonly actionsFor = (slip: Payslip): Action[] => [
    { label: slip.releasedAt ? 'Correct' : 'Edit', run: () => this.form().edit(slip) },
    { label: 'Download PDF', run: () => this.download(payslipsApi.pdf, { id: slip.id }) },
    { label: 'Delete', danger: true, hidden: !!slip.releasedAt, run: () => this.remove(slip) },
  ];

  protected change(difference: number): string {
    return difference === 0 ? 'No change' : `${difference > 0 ? '+' : ''}${this.formats.money(difference)}`;
  }

  protected namesOf(missing: RunSummary['missing']): string {
    const names = missing
      .slice(0, NAMES_SHOWN)
      .map(({ userName, active }) => (active ? userName : `${userName} (left)`));
    return names.join(', ') + (missing.length > NAMES_SHOWN ? ` and ${missing.length - NAMES_SHOWN} more` : '');
  }

  private release(month: string, reviewed: RunSummary['drafts']): Promise<unknown> {
    const slips = counted(reviewed.count, 'payslip');
    const title = `Release ${slips} for ${this.formats.day(month, 'month')}?`;
    const message = `Net pay comes to ${this.formats.money(reviewed.net)}. Each person is notified, and any later change is a recorded correction.`;
    return this.writer.write(
      payslipsApi.release,
      { month, reviewed },
      { confirm: { title, message, action: 'Release' }, done: `${slips} released` },
    );
  }

  private discard(month: string, count: number): Promise<unknown> {
    const confirm = {
      title: `Delete ${counted(count, 'draft')}?`,
      message: 'Released payslips stay.',
      action: 'Delete',
      danger: true,
    };
    return this.writer.write(payrollApi.discard, { month }, { confirm, done: 'Drafts deleted' });
  }

  private remove({ id, userName }: Payslip): Promise<unknown> {
    const confirm = { title: `Delete the draft of ${userName}?`, action: 'Delete', danger: true };
    return this.writer.write(payslipsApi.remove, { id }, { confirm, done: 'Draft deleted' });
  }
}
