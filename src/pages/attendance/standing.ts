import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { describeForecast, forecastOf } from '#models/attendance/attendance';
import type { attendanceApi } from '#models/attendance/attendance.api';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import type { ItemOf } from '../shared/lists/list';
import { Meter } from '../shared/layout/meter';
import { Stamp } from '../shared/feedback/stamp';
import { injectThreshold } from '../shared/attendance/threshold';

/** A student's percentage in one course, against the threshold, and what the coming classes can do to it. */
@Component({
  selector: 'app-standing',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, Meter, Stamp],
  host: { class: 'stack snug' },
  template: `
    @let own = course();
    <div class="cluster between">
      <div class="name grow">
        <ng-content />
        <p class="soft small">
          @if (own.held > 0) {
            Attended {{ own.attended }} of {{ own.held | counted: 'class' }}
          } @else {
            No classes held yet
          }
          @if (own.excused > 0) {
            · {{ own.excused }} excused (raw figure {{ own.rawPercent | percentage }})
          }
        </p>
      </div>
      <div class="end">
        <span class="percent serif" [class.bad]="own.flagged">{{ own.percent | percentage }}</span>
        @if (own.flagged) {
          <app-stamp tone="bad">Below {{ threshold() }}%</app-stamp>
        }
      </div>
    </div>
    @if (own.percent !== null) {
      <app-meter [label]="own.code" [tone]="own.flagged ? 'bad' : 'good'" [value]="own.percent" [mark]="threshold()" />
    }
    @if (forecast()) {
      <p [class.strong]="own.flagged">{{ forecast() }}</p>
    }
  `,
  styles: `
    .cluster {
      align-items: start;
    }
    .name {
      flex-basis: 8rem;
    }
    .end {
      display: grid;
      justify-items: end;
    }
    .percent {
      font-size: var(--text-title);
      font-variant-numeric: lining-nums tabular-nums;
    }
  `,
})
export class StandingView {
  readonly course = input.required<ItemOf<typeof attendanceApi.summary>>();

  protected readonly threshold = injectThreshold();
  protected readonly forecast = computed(() => {
    const { attended, held, remaining } = this.course();
    const forecast = forecastOf(attended, held, remaining, this.threshold());
    return forecast && describeForecast(forecast, remaining, this.threshold());
  });
}
