import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { CourseDetail } from '#models/courses.api';
import { Empty } from '../shared/empty';
import { FORMAT_PIPES } from '../shared/format-pipes';

@Component({
  selector: 'app-classes-tab',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty, FORMAT_PIPES],
  host: { class: 'stack' },
  template: `
    <div class="sheet rows">
      @for (item of course().sessions; track item.id) {
        <div class="row">
          <span class="grow strong">{{ item.start | dateTime: 'weekday' }}</span
          ><span class="soft">{{ item.room }}</span>
        </div>
      } @empty {
        <app-empty heading="No classes yet" />
      }
    </div>
  `,
})
export class ClassesTab {
  readonly course = input.required<CourseDetail>();
}
