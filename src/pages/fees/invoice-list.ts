import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { AGE_BANDS, FIGURE_LABELS, NO_COHORT } from '#models/fees/books/collection';
import type { Parsed } from '#models/base/contract';
import { INVOICE_LABELS, type Invoice } from '#models/fees/invoice';
import { invoicesApi } from '#models/fees/invoices.api';
import { Formats } from '../../services/formats';
import { Session } from '../../services/accounts/session';
import { groupOptions } from '../shared/forms/choices';
import { optionsOf } from '../shared/forms/field-types';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { LIST, type Filter } from '../shared/lists/list';
import { Notice } from '../shared/feedback/notice';
import { Picker } from '../shared/forms/picker';
import { STUDENTS } from '../shared/forms/picker-sources';
import { injectUrlParams } from '../shared/lists/url-params';
import { FeeStamp } from './stamps';

/** Set by links from other screens. */
export const LINKED = ['figure', 'from', 'to', 'age', 'runId'] as const;

@Component({
  selector: 'app-invoice-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [LIST, Notice, Picker, FeeStamp, FORMAT_PIPES],
  template: `
    <app-list
      #list
      noun="invoice"
      [route]="api.list"
      [input]="fixed()"
      [filters]="filters()"
      [searchable]="isCampusWide()"
      [link]="link"
      [emptyHeading]="isNarrowed() ? 'No invoices here' : undefined"
      [emptyText]="
        isAdmin
          ? 'Invoice one student, or bill many at once with a fee run.'
          : 'Invoices from your college will appear here.'
      "
      [createLabel]="isAdmin ? 'New invoice' : undefined"
      (create)="create.emit()"
    >
      @if (isCampusWide()) {
        <app-picker
          listTools
          label="Student"
          placeholder="Any student"
          hideLabel
          [source]="students"
          [value]="fixed().studentId ?? null"
          (valueChange)="choose($event)"
        />
      }
      @if (linkedText(); as text) {
        <app-notice
          >{{ text
          }}<button noticeAction type="button" class="button plain" (click)="showAll()">Show all</button></app-notice
        >
      }
      @if (isCampusWide()) {
        <ng-template appColumn="Student" [of]="list" let-invoice>{{ invoice.studentName }}</ng-template>
      }
      <ng-template appColumn="For" [of]="list" let-invoice>{{ invoice.title }}</ng-template>
      <ng-template appColumn="Number" kind="desk" [of]="list" let-invoice
        ><span class="nowrap">{{ invoice.number ?? '–' }}</span></ng-template
      >
      <ng-template appColumn="Due" labelled [of]="list" let-invoice
        ><span class="nowrap">{{ invoice.dueDate | day }}</span></ng-template
      >
      <ng-template appColumn="Total" kind="number" [of]="list" let-invoice
        >{{ invoice.total | money: invoice.currency }}
        @if (invoice.outstanding && invoice.outstanding !== invoice.total) {
          <div class="phone-only soft small">{{ invoice.outstanding | money }} to pay</div>
        }
      </ng-template>
      <ng-template appColumn="To pay" kind="desk-number" [of]="list" let-invoice>{{
        invoice.outstanding || null | money
      }}</ng-template>
      <ng-template appColumn="Status" kind="end" [of]="list" let-invoice><app-fee-stamp [of]="invoice" /></ng-template>
    </app-list>
  `,
  styles: 'app-picker { flex: 1 1 13rem; }',
})
export class InvoiceList {
  /** On an account's own page. */
  readonly studentId = input<string>();
  readonly create = output();

  private readonly params = injectUrlParams();
  private readonly formats = inject(Formats);
  protected readonly isAdmin = inject(Session).can(['fees']);
  protected readonly isCampusWide = computed(() => this.isAdmin && !this.studentId());
  private readonly cohorts = groupOptions('cohorts', () => this.isAdmin);
  protected readonly students = { ...STUDENTS, where: { role: 'student' } };
  protected readonly api = invoicesApi;
  protected readonly link = ({ id }: Invoice): string => `/invoices/${id}`;

  protected readonly fixed = computed((): Partial<Parsed<typeof invoicesApi.list>> => ({
    ...Object.fromEntries(LINKED.map((name) => [name, this.params.get(name)])),
    studentId: this.studentId() ?? this.params.get('studentId'),
  }));
  protected readonly isNarrowed = computed(() => Object.values(this.fixed()).some(Boolean));

  protected readonly filters = computed((): Filter[] => {
    const statuses = optionsOf({ unpaid: 'Unpaid', ...INVOICE_LABELS });
    const status = {
      name: 'status',
      label: 'Status',
      options: statuses.filter(({ value }) => this.isAdmin || (value !== 'draft' && value !== 'issued')),
    };
    const cohort = {
      name: 'cohortId',
      label: 'Cohort',
      options: [...this.cohorts(), { value: NO_COHORT, label: 'No cohort' }],
    };
    return this.isCampusWide() ? [status, cohort] : [status];
  });

  protected readonly linkedText = computed(() => {
    const { figure, age, from, to, runId } = this.fixed();
    if (runId) return 'The invoices of one fee run.';
    const name = age ? AGE_BANDS[age]?.label : figure && FIGURE_LABELS[figure];
    const [first, last] = [from, to].map((month) =>
      Date.parse(month ?? '') ? this.formats.day(month ?? '', 'month') : '',
    );
    const months = first && first === last ? ` in ${first}` : `${first && ` from ${first}`}${last && ` up to ${last}`}`;
    return name && `The invoices behind “${name}”${months}.`;
  });

  protected choose(studentId: string | null): void {
    this.params.set({ studentId, page: null });
  }

  protected showAll(): void {
    this.params.set({}, 'replace');
  }
}
