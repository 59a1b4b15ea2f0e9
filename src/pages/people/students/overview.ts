import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { groupBy } from '#models/base/group-by';
import { listed } from '#models/base/plural';
import { coursesApi } from '#models/courses/courses.api';
import { TARGET_LABELS } from '#models/fees/holds/holds';
import { trackApi } from '#models/insights/track.api';
import { query } from '../../../data/query';
import { Session } from '../../../services/accounts/session';
import { Notice } from '../../shared/feedback/notice';
import { State } from '../../shared/feedback/state';
import { CourseTrack } from '../../shared/insights/course-track';
import { TrackFigures } from '../../shared/insights/track-figures';

/** How a student is doing, as far as the viewer's duties cover it. */
@Component({
  selector: 'app-student-overview',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CourseTrack, Notice, State, TrackFigures],
  host: { class: 'stack' },
  template: `
    <app-state [of]="track" />
    @if (track.data(); as track) {
      @for (hold of holds(); track hold.message) {
        <app-notice tone="bad" [heading]="'On hold: ' + hold.what">{{ hold.message }}</app-notice>
      }
      @if (track.attendance || track.results || track.fees) {
        <app-track-figures [track]="track" />
      }
      @if (track.courses.length > 0) {
        <section class="sheet rows" aria-label="Course by course">
          <div class="sheet-head"><h2>Course by course</h2></div>
          @for (course of track.courses; track course.id) {
            <app-course-track
              [course]="course"
              [threshold]="track.attendance?.threshold"
              [link]="opensCourses ? '/courses/' + course.id : undefined"
            />
          }
        </section>
      }
    }
  `,
})
export class StudentOverview {
  readonly studentId = input.required<string>();

  protected readonly opensCourses = inject(Session).oversees(coursesApi.read);
  protected readonly track = query(trackApi.read, () => ({ id: this.studentId() }));
  protected readonly holds = computed(() =>
    Array.from(
      groupBy(this.track.data()?.holds ?? [], ({ message }) => message),
      ([message, holds]) => ({ message, what: listed(holds.map(({ on }) => TARGET_LABELS[on].toLowerCase())) }),
    ),
  );
}
