import { ChangeDetectionStrategy, Component, computed, inject, signal, viewChild } from '@angular/core';
import { Router } from '@angular/router';
import { feeRunsApi } from '#models/fees/invoices.api';
import type { FieldErrors } from '#models/base/refusal';
import { termsApi } from '#models/courses/terms.api';
import { Api } from '../../../data/api';
import { query } from '../../../data/query';
import { namedOptions } from '../../shared/forms/field-types';
import { headOptions } from '../head-options';
import { AmountLines, type DraftLine } from '../../shared/forms/amount-lines';
import { groupOptions } from '../../shared/forms/choices';
import { Field } from '../../shared/forms/field';
import { RouteFormView } from '../../shared/forms/form';
import { Page } from '../../shared/layout/page';
import { routeForm } from '../../shared/forms/route-form';
import { UnsavedWork } from '../../shared/forms/unsaved-work';
import { Discounts, type DraftDiscount } from './discounts';
import { DueDates } from './due-dates';
import { RunPreview } from './run-preview';

interface Whom {
  whom: 'cohort' | 'department' | 'everyone' | null;
  cohortId: string | null;
  departmentId: string | null;
}

/** Leaves out a cohort or department that was chosen and is now hidden. */
function audienceOf({ whom, cohortId, departmentId }: Whom): object {
  return {
    cohortId: whom === 'cohort' ? cohortId : null,
    departmentId: whom === 'department' ? departmentId : null,
  };
}

@Component({
  selector: 'app-new-fee-run',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Page, RouteFormView, Field, AmountLines, DueDates, Discounts, RunPreview],
  template: `
    <app-page
      heading="New fee run"
      subheading="Nothing is sent until you have seen the preview."
      back="/fee-runs"
      narrow
    >
      <form class="sheet" action="Preview" [appForm]="form">
        <div class="columns fields">
          <app-field name="whom" label="Whom to bill" type="select" [options]="audiences()" />
          @if (form.value().whom === 'cohort') {
            <app-field name="cohortId" label="Cohort" type="select" [options]="cohorts()" />
          } @else if (form.value().whom === 'department') {
            <app-field name="departmentId" label="Department" type="select" [options]="departments()" />
          }
        </div>
        <div class="columns fields">
          <app-field name="name" label="Name" placeholder="Spring fees" />
          <app-field
            name="termId"
            label="Term"
            type="select"
            placeholder="That of the first due date"
            [options]="termOptions()"
          />
        </div>
        <app-amount-lines
          name="items"
          label="Items"
          totalLabel="Each student"
          signed
          [heads]="heads()"
          hint="Each student’s standing charges and concessions are added."
        />
        <app-due-dates name="dueDates" />
        <app-discounts name="discounts" [among]="audienceOf(form.value())" />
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
  protected readonly departments = groupOptions('departments');
  protected readonly heads = headOptions();
  private readonly terms = query(termsApi.list, () => ({}));
  protected readonly termOptions = computed(() => namedOptions(this.terms.data()?.items));
  protected readonly audiences = computed(() => [
    ...(this.cohorts().length > 0 ? [{ value: 'cohort', label: 'A cohort' }] : []),
    ...(this.departments().length > 0 ? [{ value: 'department', label: 'A department' }] : []),
    { value: 'everyone', label: 'All students' },
  ]);
  protected readonly audienceOf = audienceOf;

  protected readonly form = routeForm(feeRunsApi.preview, {
    fields: {
      whom: null as Whom['whom'],
      cohortId: null as string | null,
      departmentId: null as string | null,
      name: '',
      termId: null as string | null,
      items: [{ label: '', amount: null }] as DraftLine[],
      dueDates: [''],
      discounts: [] as DraftDiscount[],
    },
    input: (value): object => ({ ...value, ...audienceOf(value), everyone: value.whom === 'everyone' }),
    check: ({ whom, cohortId, departmentId }): FieldErrors | undefined => {
      if (!whom) return { whom: 'Choose whom to bill.' };
      if (whom === 'cohort' && !cohortId) return { cohortId: 'Choose a cohort.' };
      return whom === 'department' && !departmentId ? { departmentId: 'Choose a department.' } : undefined;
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
