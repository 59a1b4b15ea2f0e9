import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { CourseDetail } from '#models/courses/courses.api';
import type { Work } from '#models/courses/outline';
import { screenOf } from '#models/coursework/assignment';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { WorkStamps } from '../../shared/coursework/work-stamps';
import { injectAsEdited } from '../../shared/coursework/as-edited';

/** An assignment or a quiz in a course's content. */
@Component({
  selector: 'app-work-row',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, RouterLink, WorkStamps],
  template: `
    @let it = asEdited(work());
    <a class="row" [routerLink]="link()">
      <span class="grow stack tight">
        <span class="strong" dir="auto">{{ it.title }}</span>
        <span class="soft small">
          {{ it.isQuiz ? 'Quiz' : 'Assignment' }} · due {{ it.own?.dueAt ?? it.dueAt | dateTime: 'weekday' }}
          @if (group(); as group) {
            · {{ group.name }}
          }
        </span>
      </span>
      @if (it.own; as own) {
        <app-work-stamps [work]="own" />
      }
    </a>
  `,
  styles: ':host { display: block; overflow-wrap: anywhere; }',
})
export class WorkRow {
  readonly course = input.required<CourseDetail>();
  readonly work = input.required<Work>();

  protected readonly asEdited = injectAsEdited();
  protected readonly link = computed(() => screenOf(this.work()));
  protected readonly group = computed(() => this.course().groups.find(({ id }) => id === this.work().groupId));
}
