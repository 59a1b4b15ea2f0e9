import { ChangeDetectionStrategy, Component, computed, inject, input, linkedSignal, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { shareOutline } from 'ionicons/icons';
import { sumOf } from '#models/base/sum';
import { dueOf } from '#models/fees/settlement';
import { allows, INVOICE_LABELS, type InvoiceDetail } from '#models/fees/invoice';
import { creditNotesApi, invoicesApi } from '#models/fees/invoices.api';
import { Outbox } from '../../data/outbox';
import { query } from '../../data/query';
import { Formats } from '../../services/formats';
import { Session } from '../../services/accounts/session';
import type { Action } from '../shared/layout/action';
import { injectDownload } from '../shared/files/download-button';
import { Feedback } from '../shared/feedback/feedback';
import { Writer } from '../shared/feedback/writer';
import { Field } from '../shared/forms/field';
import { Figure } from '../shared/layout/figure';
import { FormDialog } from '../shared/forms/form-dialog';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Notice } from '../shared/feedback/notice';
import { Page } from '../shared/layout/page';
import { routeForm } from '../shared/forms/route-form';
import { State } from '../shared/feedback/state';
import { Confirming } from './paying/confirming';
import { DueFigure } from './due-figure';
import { InvoiceForm } from './invoice-form';
import { PayPanel } from './paying/pay-panel';
import { headOptions } from './head-options';
import { InvoiceHistory } from './invoice-history';
import { FeeStamp } from './stamps';

@Component({
  selector: 'app-invoice',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Page,
    State,
    Notice,
    FormDialog,
    Field,
    Figure,
    DueFigure,
    RouterLink,
    FeeStamp,
    Confirming,
    PayPanel,
    InvoiceHistory,
    InvoiceForm,
    FORMAT_PIPES,
  ],
  templateUrl: './invoice.html',
  styles:
    'tfoot .less > * { border-block-start: 0; font-weight: normal; } tr > :first-child { overflow-wrap: anywhere; }',
})
export class InvoicePage {
  readonly id = input.required<string>();

  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  private readonly download = injectDownload();
  private readonly draftForm = viewChild(InvoiceForm);
  private readonly edits = inject(Outbox).pending(invoicesApi.update);

  protected readonly isAdmin = inject(Session).can(['fees']);
  protected readonly isDesk = inject(Session).can(['desk']);
  protected readonly invoice = query(invoicesApi.read, () => ({ id: this.id() }));
  protected readonly statusLabels = { ...INVOICE_LABELS, issued: 'Unpaid' };
  protected readonly payable = computed(() => ({ id: this.invoice.data()?.studentId ?? '', invoiceIds: [this.id()] }));
  protected readonly wholeFee = computed(() => sumOf(this.invoice.data()?.schedule ?? [], ({ total }) => total));
  private readonly due = computed(() => dueOf(this.invoice.data() ?? { total: 0, credited: 0 }));
  protected readonly creditUsed = computed(() =>
    this.isPayable() ? this.due() - (this.invoice.data()?.outstanding ?? 0) : 0,
  );
  private readonly heads = headOptions(() => this.isAdmin);
  protected readonly ownHeads = computed(() =>
    this.heads().filter(({ value }) => this.invoice.data()?.heads[String(value)]),
  );
  protected readonly creditHint = computed(() => {
    const most = `At most ${this.formats.money(this.due())}.`;
    return this.isPayable() ? most : `${most} The invoice is paid, so this becomes credit on the account.`;
  });
  protected readonly creditNote = routeForm(creditNotesApi.create, {
    fields: { amount: null as number | null, headId: null as string | null, reason: '' },
    done: ({ number }) => `Credited by ${number}`,
  });
  protected readonly isPayable = computed(() => allows(this.invoice.data()?.status ?? 'draft', 'pay'));
  protected readonly isPaying = linkedSignal({ source: this.isPayable, computation: () => false });
  protected readonly unsentEdit = computed(
    () =>
      this.edits()
        .filter(({ input }) => input.id === this.id())
        .at(-1)?.input,
  );
  protected readonly extension = routeForm(invoicesApi.extend, {
    fields: { dueDate: '', reason: '' },
    done: 'Due date extended',
  });

  protected readonly actions = computed((): Action[] => {
    const invoice = this.invoice.data();
    if (!invoice) return [];
    const { id, status } = invoice;
    return [
      {
        label: 'Receipt',
        icon: shareOutline,
        primary: true,
        hidden: status !== 'paid',
        run: () => this.download(invoicesApi.receipt, { id }),
      },
      ...(this.isDesk ? this.officeActions(invoice) : [this.payAction(invoice)]),
      { label: 'Invoice PDF', minor: true, run: () => this.download(invoicesApi.pdf, { id }) },
    ];
  });

  private payAction({ confirming }: InvoiceDetail): Action {
    const hidden = !this.isPayable() || this.isPaying();
    return { label: 'Pay', primary: true, hidden, disabled: confirming, run: () => this.isPaying.set(true) };
  }

  private officeActions(invoice: InvoiceDetail): Action[] {
    const { id, status, studentId, dueDate, kind } = invoice;
    const take = {
      label: 'Record a payment',
      primary: true,
      hidden: !this.isPayable(),
      link: '/cashier',
      queryParams: { studentId, invoiceId: id },
    };
    if (!this.isAdmin) return [take];
    return [
      {
        label: 'Issue',
        primary: true,
        hidden: !allows(status, 'issue'),
        disabled: !!this.unsentEdit(),
        run: () => this.issue(invoice),
      },
      {
        label: 'Edit',
        hidden: !allows(status, 'edit'),
        run: () => this.draftForm()?.form.edit(this.unsentEdit() ?? invoice),
      },
      take,
      {
        label: 'Credit note',
        hidden: !allows(status, 'credit') || this.due() === 0,
        run: () => this.creditNote.open({}, { id }),
      },
      {
        label: 'Extend due date',
        hidden: !allows(status, 'extend'),
        run: () => this.extension.open({ dueDate }, { id }),
      },
      {
        label: 'Void',
        danger: true,
        hidden: !allows(status, 'void') || kind === 'repayment',
        run: () => this.cancel(invoice),
      },
    ];
  }

  private issue({ id, total, currency, studentName, dueDate }: InvoiceDetail): Promise<unknown> {
    const title = `Issue ${this.formats.money(total, currency)} to ${studentName}?`;
    const late = dueDate < this.formats.today() ? ' Its due date has passed, so it will be overdue at once.' : '';
    const confirm = {
      title,
      message: `They will be told, and its lines can no longer change.${late}`,
      action: 'Issue',
    };
    return this.writer.write(invoicesApi.issue, { id }, { confirm, done: ({ number }) => `Issued as ${number}` });
  }

  private async cancel({ id, number }: InvoiceDetail): Promise<void> {
    const question = {
      title: `Void ${number ?? 'this draft'}?`,
      message: 'This cannot be undone.',
      action: 'Void',
      danger: true,
    };
    const reason = number ? await this.feedback.askReason(question) : '';
    if (reason === undefined) return;
    await this.writer.write(
      invoicesApi.void,
      { id, reason },
      { confirm: number ? undefined : question, done: 'Invoice voided' },
    );
  }
}
