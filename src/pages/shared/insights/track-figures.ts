import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Track } from '#models/insights/track';
import { shownGpa } from '#models/programmes/degree-audit';
import { Figure } from '../layout/figure';
import { FORMAT_PIPES } from '../layout/format-pipes';

/** A student's key figures, as far as the reader may see them. */
@Component({
  selector: 'app-track-figures',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Figure, FORMAT_PIPES],
  host: { class: 'sheet figures' },
  template: `
    @if (track().attendance; as attendance) {
      <app-figure
        label="Attendance"
        [tone]="attendance.flagged ? 'bad' : 'neutral'"
        [value]="attendance.percent | percentage: 1"
      >
        {{ lowCount() ? (lowCount() | counted: 'course') + ' below' : 'The least is' }} {{ attendance.threshold }}%
      </app-figure>
    }
    @if (track().results; as results) {
      <app-figure label="GPA" [tone]="track().degree?.gpaNeeded ? 'bad' : 'neutral'" [value]="gpa()"
        >{{ results.creditsEarned | counted: 'credit' }} earned</app-figure
      >
    }
    @if (track().fees; as fees) {
      <app-figure label="To pay" [tone]="fees.overdue ? 'bad' : 'neutral'" [value]="fees.toPay | money: currency()">
        @if (fees.overdue) {
          {{ fees.overdue | money: currency() }} overdue
        } @else if (fees.next) {
          Next due {{ fees.next.dueDate | day }}
        } @else if (fees.credit) {
          {{ fees.credit | money: currency() }} in credit
        } @else {
          Nothing is owed
        }
      </app-figure>
    }
    @if (track().degree; as degree) {
      <app-figure
        [label]="degree.isUnsettled ? 'Credits to go, at most' : 'Credits to go'"
        [tone]="degree.eligible ? 'good' : 'neutral'"
        [value]="degree.creditsRemaining | decimal"
        >{{ degree.eligible ? 'Can graduate' : degree.name }}</app-figure
      >
    }
  `,
})
export class TrackFigures {
  readonly track = input.required<Omit<Track, 'status'>>();
  readonly currency = input<string>();

  protected readonly lowCount = computed(
    () => this.track().courses.filter(({ attendance }) => attendance?.flagged).length,
  );
  protected readonly gpa = computed(() => {
    const gpa = this.track().results?.gpa;
    return typeof gpa === 'number' ? shownGpa(gpa) : null;
  });
}
