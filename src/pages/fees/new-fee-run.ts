import { ChangeDetectionStrategy, Component, inject, signal, viewChild } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { groupsApi } from '#models/groups.api';
import { feeRunsApi } from '#models/invoices.api';
import { Api } from '../../data/api';
import { query } from '../../data/query';
import { AmountLines, type DraftLine } from '../shared/amount-lines';
import { groupOptions } from '../shared/choices';
import { Field } from '../shared/field';
import { RouteFormView } from '../shared/form';
import { Notice } from '../shared/notice';
import { Page } from '../shared/page';
import { routeForm } from '../shared/route-form';
import { UnsavedWork } from '../shared/unsaved-work';
import { Discounts, type DraftDiscount } from './discounts';
import { DueDates } from './due-dates';
import { RunPreview } from './run-preview';

@Component({
  selector: 'app-new-fee-run',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Page, Notice, RouterLink, RouteFormView, Field, AmountLines, DueDates, Discounts, RunPreview],
  template: `
    <app-page
      heading="Bill a cohort"
      subheading="Nothing is sent until you have seen the preview."
      back="/fee-runs"
      narrow
    >
      @if (firstCohort.data()?.total === 0) {
        <app-notice heading="There are no cohorts yet">
          A cohort is a group of students, such as a year's intake. Make one, or import your people again with a cohort
          column.
          <a noticeAction class="button" routerLink="/cohorts">Open cohorts</a>
        </app-notice>
      }
      <form class="sheet" action="Preview" [appForm]="form">
        <div class="columns fields">
          <app-field name="cohortId" label="Cohort" type="select" [options]="cohorts()" />
          <app-field name="name" label="Name" placeholder="Spring fees" />
        </div>
        <app-amount-lines name="items" label="Items" totalLabel="Each student" signed />
        <app-due-dates name="dueDates" />
        <app-discounts name="discounts" [cohortId]="form.value().cohortId" />
      </form>
      <app-run-preview (billed)="finish()" />
    </app-page>
  `,
})
export class NewFeeRunPage {
  private readonly api = inject(Api);
  private readonly router = inject(Router);
  private readonly preview = viewChild.required(RunPreview);
  /** The form counts a preview as saved, and it is not. */
  private readonly isOnlyPreviewed = signal(false);
  protected readonly cohorts = groupOptions('cohorts');
  protected readonly firstCohort = query(groupsApi.list, () => ({ kind: 'cohorts' as const, limit: 1 }));

  protected readonly form = routeForm(feeRunsApi.preview, {
    fields: {
      cohortId: null as string | null,
      name: '',
      items: [{ label: '', amount: null }] as DraftLine[],
      dueDates: [''],
      discounts: [] as DraftDiscount[],
    },
    send: async (plan) => {
      this.preview().show(plan, await this.api.call(feeRunsApi.preview, plan));
      this.isOnlyPreviewed.set(true);
    },
  });

  constructor() {
    inject(UnsavedWork).watch({ dirty: this.isOnlyPreviewed, discard: () => this.clear() });
  }

  protected finish(): void {
    this.clear();
    void this.router.navigateByUrl('/fee-runs', { replaceUrl: true });
  }

  private clear(): void {
    this.isOnlyPreviewed.set(false);
    this.form.reset();
  }
}
