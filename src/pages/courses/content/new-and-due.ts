import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { CourseDetail } from '#models/courses/courses.api';
import { newAndDue } from '#models/courses/outline';
import { Clock } from '../../../data/clock';
import { Session } from '../../../services/accounts/session';
import type { FileViewer } from '../../shared/files/file-viewer';
import { MaterialRow } from './material-row';
import { WorkRow } from './work-row';

/** What a course opens on. */
@Component({
  selector: 'app-new-and-due',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [MaterialRow, WorkRow],
  host: { class: 'columns', '[hidden]': 'due().length + fresh().length === 0' },
  template: `
    @if (due().length > 0) {
      <section class="sheet rows" aria-label="Due">
        <div class="sheet-head"><h2>Due</h2></div>
        @for (work of due(); track work.id) {
          <app-work-row [course]="course()" [work]="work" />
        }
      </section>
    }
    @if (fresh().length > 0) {
      <section class="sheet rows" aria-label="New this week">
        <div class="sheet-head"><h2>New this week</h2></div>
        @for (item of fresh(); track item.id) {
          <app-material-row [course]="course()" [item]="item" [viewer]="viewer()" />
        }
      </section>
    }
  `,
})
export class NewAndDue {
  readonly course = input.required<CourseDetail>();
  readonly viewer = input.required<FileViewer>();

  private readonly clock = inject(Clock);
  private readonly isStudent = inject(Session).role() === 'student';
  private readonly news = computed(() => newAndDue(this.course(), this.clock.now()));
  protected readonly due = computed(() => this.news().due);
  /** Staff know what they added, and where everything is new there is nothing to point out. */
  protected readonly fresh = computed(() => {
    const { materials, readings } = this.course();
    const { fresh } = this.news();
    return this.isStudent && fresh.length < materials.length + readings.length ? fresh : [];
  });
}
