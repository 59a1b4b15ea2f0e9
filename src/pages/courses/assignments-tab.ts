import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { CourseDetail } from '#models/courses.api';
import { Empty } from '../shared/empty';
import { FORMAT_PIPES } from '../shared/format-pipes';

@Component({
  selector: 'app-assignments-tab',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty, FORMAT_PIPES],
  host: { class: 'stack' },
  template: `
    <div class="sheet rows">
      @for (item of course().assignments; track item.id) {
        <div class="row">
          <span class="grow strong">{{ item.title }}</span
          ><span class="soft">{{ item.dueAt | dateTime }}</span>
        </div>
      } @empty {
        <app-empty heading="No assignments yet" />
      }
    </div>
  `,
})
export class AssignmentsTab {
  readonly course = input.required<CourseDetail>();
}
