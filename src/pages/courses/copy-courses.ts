import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { Router } from '@angular/router';
import type { Course } from '#models/course';
import { coursesApi } from '#models/courses.api';
import { idsOf } from '#models/ids';
import { newTermApi } from '#models/new-term.api';
import { counted } from '#models/plural';
import { termOptions } from '../shared/choices';
import { Feedback } from '../shared/feedback';
import { Field } from '../shared/field';
import { LIST, type Filter } from '../shared/list';
import { Page } from '../shared/page';

@Component({
  selector: 'app-copy-courses',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, LIST, Page],
  template: `
    <app-page
      back="/terms"
      [heading]="'Copy courses into ' + termName()"
      subheading="Tick the courses to run again. Materials and weekly classes come with them; students, marks and assignments do not."
    >
      <app-field type="checkbox" label="Keep the same teaching staff" [(value)]="keepFaculty" />
      <app-list
        #list
        noun="course"
        emptyText="There are no earlier courses to copy."
        [route]="route"
        [filters]="filters()"
        [bulk]="bulk"
      >
        <ng-template appColumn="Course" [of]="list" let-course>{{ course.title }}</ng-template>
        <ng-template appColumn="Code" [of]="list" let-course>{{ course.code }}</ng-template>
        <ng-template appColumn="Term" [of]="list" let-course>{{ course.termName }}</ng-template>
      </app-list>
    </app-page>
  `,
})
export class CopyCoursesPage {
  readonly id = input.required<string>();
  private readonly feedback = inject(Feedback);
  private readonly router = inject(Router);
  private readonly terms = termOptions();
  protected readonly route = coursesApi.list;
  protected readonly keepFaculty = signal<unknown>(true);
  protected readonly termName = computed(
    () => this.terms().find(({ value }) => value === this.id())?.label ?? 'this term',
  );
  protected readonly filters = computed<Filter[]>(() => [
    {
      name: 'termId',
      label: 'Copy from',
      all: 'From any term',
      options: this.terms().filter(({ value }) => value !== this.id()),
    },
  ]);
  protected readonly bulk = [{ label: 'Copy', run: (courses: Course[]): Promise<unknown> => this.copy(courses) }];

  private async copy(courses: Course[]): Promise<unknown> {
    const outcome = await this.feedback.write(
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
