import { ChangeDetectionStrategy, Component, computed, inject, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { add } from 'ionicons/icons';
import type { Course } from '#models/courses/course';
import { coursesApi, coursesOpenTo } from '#models/courses/courses.api';
import { query } from '../../data/query';
import { Session } from '../../services/accounts/session';
import type { Action } from '../shared/layout/action';
import { allTerms } from '../shared/forms/choices';
import { namedOptions } from '../shared/forms/field-types';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { LIST, type Filter } from '../shared/lists/list';
import { Page } from '../shared/layout/page';
import { urlParam } from '../shared/lists/url-params';
import { CourseForm } from './course-form';
import { OwnCourses } from './own-courses';

const EMPTY_TEXT = {
  student: 'Your courses appear here once the college has enrolled you.',
  faculty: 'A course appears here once an administrator adds you to its teaching staff.',
  admin: 'Add one here, or import them all from a spreadsheet.',
};

/** Few enough to take in at a glance, without search or filters. */
const A_HANDFUL = 8;

@Component({
  selector: 'app-courses',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CourseForm, FORMAT_PIPES, LIST, OwnCourses, Page, RouterLink],
  template: `
    <app-page [heading]="archived() ? 'Archived courses' : 'Courses'" [actions]="actions()">
      @if (byTerm(); as courses) {
        <app-own-courses [courses]="courses" />
      } @else {
        <app-list
          #list
          [noun]="archived() ? 'archived course' : 'course'"
          [route]="api.list"
          [input]="{ archived: archived(), personId }"
          [filters]="hasTools() ? filters() : []"
          [searchable]="hasTools()"
          [link]="link"
          [nothingToFilter]="!!emptyTerm()"
          [emptyHeading]="emptyTerm() && emptyTerm()?.name + ' has no courses yet'"
          [emptyText]="emptyText()"
          [createLabel]="isAdmin && !archived() ? 'Add the first course' : undefined"
          (create)="add()"
        >
          @if (canCopy()) {
            <a listEmpty class="button" [routerLink]="['/terms', emptyTerm()?.id, 'copy']">Copy courses</a>
          }
          <ng-template appColumn="Course" [of]="list" let-course>{{ course.title }}</ng-template>
          <ng-template appColumn="Code" [of]="list" let-course
            ><span class="nowrap">{{ course.code }}</span></ng-template
          >
          <ng-template appColumn="Term" [of]="list" let-course>{{ course.termName }}</ng-template>
          <ng-template appColumn="Taught by" [kind]="role === 'student' ? 'detail' : 'desk'" [of]="list" let-course>{{
            teachers(course)
          }}</ng-template>
          @if (role === 'student') {
            <ng-template appColumn="Credits" kind="desk" [of]="list" let-course>{{
              course.credits | decimal
            }}</ng-template>
          } @else {
            <ng-template appColumn="Students" kind="number" labelled [of]="list" let-course>{{
              course.studentCount | decimal
            }}</ng-template>
          }
        </app-list>
      }
      <div>
        <button type="button" class="button plain" (click)="archivedParam.set(archived() ? null : 'true')">
          {{ archived() ? 'Show current courses' : 'Show archived courses' }}
        </button>
      </div>
      @if (isAdmin) {
        <app-course-form />
      }
    </app-page>
  `,
})
export class CoursesPage {
  private readonly editor = viewChild(CourseForm);
  private readonly terms = allTerms();
  private readonly termId = urlParam('termId');
  private readonly search = urlParam('q');
  protected readonly role = inject(Session).role() ?? 'student';
  protected readonly personId = coursesOpenTo(inject(Session).user())?.personId;
  protected readonly isAdmin = inject(Session).can(['records']);
  protected readonly api = coursesApi;
  protected readonly archivedParam = urlParam('archived');
  protected readonly archived = computed(() => this.archivedParam() === 'true');
  protected readonly filters = computed<Filter[]>(() => [
    { name: 'termId', label: 'Term', options: namedOptions(this.terms()) },
  ]);
  private readonly own = query(coursesApi.list, () =>
    this.isAdmin ? undefined : { archived: this.archived(), personId: this.personId },
  );

  /** Someone with more courses than one page holds gets the list, with its search. */
  protected readonly byTerm = computed(() => {
    const { items = [], total = 0 } = this.own.data() ?? {};
    return total > 0 && items.length === total && !this.termId() && !this.search() ? items : undefined;
  });

  protected readonly emptyTerm = computed(() =>
    this.isAdmin && !this.archived()
      ? this.terms().find(({ id, courseCount }) => id === this.termId() && courseCount === 0)
      : undefined,
  );
  protected readonly canCopy = computed(
    () => !!this.emptyTerm() && this.terms().some(({ courseCount }) => courseCount > 0),
  );
  protected readonly emptyText = computed(() => {
    if (this.archived()) return 'A finished course is kept here, with its records.';
    return this.canCopy()
      ? 'Copy them from another term, with their content and weekly classes, or add new ones.'
      : EMPTY_TEXT[this.role];
  });

  protected readonly hasTools = computed(
    () => this.isAdmin || !!this.termId() || !!this.search() || (this.own.data()?.total ?? 0) > A_HANDFUL,
  );

  protected readonly actions = computed<Action[]>(() => [
    { label: 'Import', link: '/import', queryParams: { tab: 'courses' }, hidden: !this.isAdmin },
    { label: 'Add a course', icon: add, primary: true, run: () => this.add(), hidden: !this.isAdmin },
  ]);

  protected readonly link = ({ id }: Course): string => `/courses/${id}`;

  protected teachers({ faculty }: Course): string {
    return faculty.map(({ name }) => name).join(', ');
  }

  protected add(): void {
    this.editor()?.add(this.termId());
  }
}
