import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { LIMITS } from '#models/base/limits';
import { counted } from '#models/base/plural';
import { gradebookApi } from '#models/results/gradebook.api';
import { plansApi } from '#models/results/plans.api';
import { query } from '../../../data/query';
import { Session } from '../../../services/accounts/session';
import { Notice } from '../../shared/feedback/notice';
import { Stamp } from '../../shared/feedback/stamp';
import { termOptions } from '../../shared/forms/choices';
import { Field } from '../../shared/forms/field';
import { namedOptions, optionsOf } from '../../shared/forms/field-types';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import type { Action } from '../../shared/layout/action';
import { CountedPipe } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { LIST, type Filter, type ItemOf } from '../../shared/lists/list';
import { describePlan } from '../plans/components-editor';

type Listed = ItemOf<typeof gradebookApi.list>;

const STATES = {
  'no-plan': 'No plan',
  'to-sign': 'To be signed off',
  'to-publish': 'No final: to publish',
  published: 'Published',
};

@Component({
  selector: 'app-gradebooks',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CountedPipe, Field, FormDialog, LIST, Notice, Page, RouterLink, Stamp],
  template: `
    <app-page heading="Gradebooks" [actions]="actions">
      <app-list
        #list
        noun="course"
        emptyText="Each course has a gradebook."
        [route]="api.list"
        [filters]="filters()"
        [keyOf]="keyOf"
        [nameOf]="nameOf"
        [link]="link"
        [bulk]="bulk"
      >
        <ng-template appColumn="Course" [of]="list" let-course>{{ nameOf(course) }}</ng-template>
        <ng-template appColumn="Term" [of]="list" let-course>{{ course.termName }}</ng-template>
        <ng-template appColumn="Plan" [of]="list" let-course>{{
          describe(course.weights) || 'Papers alone'
        }}</ng-template>
        <ng-template appColumn="Status" kind="end" [of]="list" let-course>
          @if (course.isPublished) {
            <app-stamp>Published</app-stamp>
          } @else if (course.signedAt) {
            <app-stamp tone="good">Signed off</app-stamp>
          }
        </ng-template>
      </app-list>
      <app-form-dialog
        [heading]="'Give a plan to ' + (chosen().length | counted: 'course')"
        action="Give plan"
        [form]="form"
      >
        @if (plans().length === 0) {
          <app-notice tone="warn"
            >There is no saved plan yet.<a
              noticeAction
              class="button"
              routerLink="/grading"
              (click)="form.isOpen.set(false)"
              >Add one</a
            ></app-notice
          >
        }
        <app-field name="id" label="Plan" type="select" [options]="plans()" />
        @if (replaced(); as count) {
          <p>It replaces the plan of {{ count | counted: 'course' }}.</p>
        }
      </app-form-dialog>
    </app-page>
  `,
})
export class GradebooksPage {
  private readonly isOffice = inject(Session).can(['exams']);
  private readonly terms = termOptions();
  private readonly saved = query(plansApi.saved, () => (this.isOffice ? { limit: LIMITS.pageRows } : undefined));
  protected readonly api = gradebookApi;
  protected readonly describe = describePlan;
  protected readonly plans = computed(() => namedOptions(this.saved.data()?.items));
  protected readonly chosen = signal<Listed[]>([]);
  protected readonly replaced = computed(
    () => this.chosen().filter(({ weights, isPublished }) => weights.length > 0 && !isPublished).length,
  );
  protected readonly filters = computed<Filter[]>(() => [
    { name: 'termId', label: 'Term', options: this.terms() },
    { name: 'state', label: 'Status', options: optionsOf(STATES) },
  ]);
  protected readonly actions: Action[] = [{ label: 'Plans and grade scale', hidden: !this.isOffice, link: '/grading' }];
  protected readonly bulk = this.isOffice
    ? [{ label: 'Give a plan', run: (courses: Listed[]) => this.choosePlan(courses) }]
    : [];
  protected readonly keyOf = ({ courseId }: Listed): string => courseId;
  protected readonly nameOf = ({ courseCode, courseTitle }: Listed): string => `${courseCode} ${courseTitle}`;
  protected readonly link = ({ courseId }: Listed): string => `/courses/${courseId}/gradebook`;

  protected readonly form = routeForm(plansApi.give, {
    fields: { id: null as string | null },
    done: ({ given, leftPublished }) =>
      leftPublished > 0
        ? `Plan given to ${counted(given, 'course')}. ${counted(leftPublished, 'published course is', 'published courses are')} unchanged`
        : `Plan given to ${counted(given, 'course')}`,
  });

  private choosePlan(courses: Listed[]): boolean {
    this.chosen.set(courses);
    this.form.open(
      { id: this.plans().length === 1 ? this.plans()[0]?.value : null },
      { courseIds: courses.map(this.keyOf) },
    );
    return true;
  }
}
