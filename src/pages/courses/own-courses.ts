import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { groupBy } from '#models/base/group-by';
import type { Course } from '#models/courses/course';
import { Session } from '../../services/accounts/session';
import { Formats } from '../../services/formats';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';

/** Someone's own courses: this term's, with the other terms folded beneath. */
@Component({
  selector: 'app-own-courses',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, NgTemplateOutlet, RouterLink],
  host: { class: 'stack' },
  template: `
    <ng-template #rows let-courses>
      @for (course of courses; track course.id) {
        <a class="row" [routerLink]="['/courses', course.id]">
          <span class="grow stack tight">
            <span class="strong">{{ course.title }}</span>
            <span class="soft small">{{ factsOf(course) }}</span>
          </span>
          @if (!isStudent) {
            <span class="soft small">{{ course.studentCount | counted: 'student' }}</span>
          }
        </a>
      }
    </ng-template>
    @for (term of terms(); track term.id) {
      @if (term.isOpen) {
        <section class="sheet rows" [attr.aria-label]="term.name">
          <div class="sheet-head">
            <h2>{{ term.name }}</h2>
          </div>
          <ng-container *ngTemplateOutlet="rows; context: { $implicit: term.courses }" />
        </section>
      } @else {
        <details class="sheet flush">
          <summary>
            {{ term.name }} <span class="soft small">{{ term.courses.length | counted: 'course' }}</span>
          </summary>
          <div class="rows"><ng-container *ngTemplateOutlet="rows; context: { $implicit: term.courses }" /></div>
        </details>
      }
    }
  `,
  styles: `
    summary {
      padding-inline: 16px;
      outline-offset: -2px;
    }
    summary span {
      font-weight: 400;
    }
    details .rows {
      border-block-start: var(--hairline);
    }
  `,
})
export class OwnCourses {
  /** The latest term first. */
  readonly courses = input.required<Course[]>();

  private readonly today = inject(Formats).today;
  protected readonly isStudent = inject(Session).role() === 'student';

  /** Between terms, the next one stands in for the current one; failing that, the last. */
  protected readonly terms = computed(() => {
    const all = Array.from(
      groupBy(this.courses(), ({ termId }) => termId),
      ([id, courses]) => ({ id, courses, name: courses[0].termName }),
    );
    const unfinished = all.filter(({ courses }) => courses[0].termEnd >= this.today());
    const running = unfinished.filter(({ courses }) => courses[0].termStart <= this.today());
    const open = running.length > 0 ? running : [unfinished.at(-1) ?? all[0]];
    return all
      .map((term) => ({ ...term, isOpen: open.includes(term) }))
      .sort((a, b) => Number(b.isOpen) - Number(a.isOpen));
  });

  protected factsOf({ code, faculty }: Course): string {
    return [code, ...(this.isStudent ? faculty.map(({ name }) => name) : [])].join(' · ');
  }
}
