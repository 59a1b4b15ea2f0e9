import { ChangeDetectionStrategy, Component, inject, signal, viewChild } from '@angular/core';
import { Router } from '@angular/router';
import { feeRunsApi } from '#models/invoices.api';
import { Api } from '../../data/api';
import { AmountLines, type DraftLine } from '../shared/amount-lines';
import { groupOptions } from '../shared/choices';
import { Field } from '../shared/field';
import { RouteFormView } from '../shared/form';
import { Page } from '../shared/page';
import { routeForm } from '../shared/route-form';
import { UnsavedWork } from '../shared/unsaved-work';
import { Discounts, type DraftDiscount } from './discounts';
import { DueDates } from './due-dates';
import { RunPreview } from './run-preview';

@Component({
  selector: 'app-new-fee-run',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Page, RouteFormView, Field, AmountLines, DueDates, Discounts, RunPreview],
  template: `
    <app-page
      heading="Bill a cohort"
      subheading="Nothing is sent until you have seen the preview."
      back="/fee-runs"
      narrow
    >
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
