import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import type { Course } from '#models/courses/course';
import { coursesApi } from '#models/courses/courses.api';
import { idsOf } from '#models/base/ids';
import { newTermApi } from '#models/timetable/new-term.api';
import { counted } from '#models/base/plural';
import { allTerms } from '../shared/forms/choices';
import { Empty } from '../shared/feedback/empty';
import { Writer } from '../shared/feedback/writer';
import { Field } from '../shared/forms/field';
import { namedOptions } from '../shared/forms/field-types';
import { LIST, type Filter } from '../shared/lists/list';
import { Page } from '../shared/layout/page';

@Component({
  selector: 'app-copy-courses',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty, Field, LIST, Page, RouterLink],
  template: `
    <app-page
      back="/terms"
      [heading]="'Copy courses into ' + termName()"
      subheading="Tick the courses to run again. Their content, assignments, groups and weekly classes come with them, moved to the same weeks of term. Students and marks do not."
    >
      @if (sources().length > 0) {
        <app-field type="checkbox" label="Keep the same teaching staff" [(value)]="keepFaculty" />
        <app-list
          #list
          noun="course"
          emptyHeading="Every course of that term is archived"
          emptyText="Choose Archived above to copy from them."
          [route]="route"
          [filters]="filters()"
          [bulk]="bulk"
        >
          <ng-template appColumn="Course" [of]="list" let-course>{{ course.title }}</ng-template>
          <ng-template appColumn="Code" [of]="list" let-course>{{ course.code }}</ng-template>
          <ng-template appColumn="Term" [of]="list" let-course>{{ course.termName }}</ng-template>
        </app-list>
      } @else if (term()) {
        <app-empty class="sheet" heading="Nothing to copy" text="No other term has any courses.">
          <a class="button" routerLink="/courses" [queryParams]="{ termId: id() }">Open this term's courses</a>
        </app-empty>
      }
    </app-page>
  `,
})
export class CopyCoursesPage {
  readonly id = input.required<string>();
  private readonly writer = inject(Writer);
  private readonly router = inject(Router);
  private readonly terms = allTerms();
  protected readonly route = coursesApi.list;
  protected readonly keepFaculty = signal<unknown>(true);
  protected readonly term = computed(() => this.terms().find(({ id }) => id === this.id()));
  protected readonly termName = computed(() => this.term()?.name ?? 'this term');
  protected readonly sources = computed(() =>
    this.terms().filter(({ id, courseCount }) => id !== this.id() && courseCount > 0),
  );
  protected readonly filters = computed<Filter[]>(() => {
    const previous = this.sources().find(({ start }) => start < (this.term()?.start ?? '')) ?? this.sources()[0];
    return [
      { name: 'termId', label: 'Copy from', all: false, initial: previous?.id, options: namedOptions(this.sources()) },
      { name: 'archived', label: 'Archived', all: 'Not archived', options: [{ value: true, label: 'Archived' }] },
    ];
  });
  protected readonly bulk = [{ label: 'Copy', run: (courses: Course[]): Promise<unknown> => this.copy(courses) }];

  private async copy(courses: Course[]): Promise<unknown> {
    const outcome = await this.writer.write(
      newTermApi.copyCourses,
      { id: this.id(), courseIds: idsOf(courses), keepFaculty: this.keepFaculty() === true },
      {
        confirm: { title: `Copy ${counted(courses.length, 'course')} into ${this.termName()}?`, action: 'Copy' },
        done: ({ copied, alreadyThere }) =>
          `${counted(copied, 'course')} copied${alreadyThere.length > 0 ? `; ${alreadyThere.length} already there` : ''}`,
      },
    );
    if (outcome) await this.router.navigate(['/courses'], { queryParams: { termId: this.id() } });
    return outcome;
  }
}
