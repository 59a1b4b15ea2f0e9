import { ChangeDetectionStrategy, Component, computed, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { forecastOf } from '#models/attendance/attendance';
import { aimOf, describeNeed, isAtRisk } from '#models/insights/next-steps';
import type { TrackedCourse } from '#models/insights/track';
import { FORMAT_PIPES } from '../layout/format-pipes';
import { Meter } from '../layout/meter';

/** Where a student stands in one course, and what each grade would take. It is worded for any reader. */
@Component({
  selector: 'app-course-track',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, Meter, RouterLink],
  templateUrl: './course-track.html',
  styles: `
    :host {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
      align-items: start;
      gap: 12px 32px;
      padding: 14px 16px 16px;
    }
    h3 a {
      color: inherit;
      text-decoration-color: var(--rule);
    }
    .code {
      display: block;
      font-family: var(--sans);
      font-weight: 400;
    }
    app-meter {
      margin-block: 2px;
    }
    .grades {
      display: flex;
      flex-wrap: wrap;
    }
    button {
      flex: 1 1 0;
      min-inline-size: var(--target);
      min-block-size: var(--target);
      border: 0;
      border-block-end: 2px solid var(--rule);
      background: none;
      color: var(--ink-soft);
      font: inherit;
      font-weight: 600;
      cursor: pointer;
    }
    button:active {
      background: var(--wash);
    }
    button[aria-pressed='true'] {
      border-color: var(--accent);
      background: var(--accent-tint);
      color: var(--accent);
    }
  `,
})
export class CourseTrack {
  readonly course = input.required<TrackedCourse>();
  readonly threshold = input<number>();
  readonly link = input<string>();
  /** Lets the student pick the grade to aim for. */
  readonly choosesGrade = input(false);

  protected readonly describeNeed = describeNeed;
  protected readonly chosen = signal<string | undefined>(undefined);
  protected readonly aim = computed(() => {
    const { marks } = this.course();
    return marks?.outlook?.needs.find(({ grade }) => grade === this.chosen()) ?? (marks && aimOf(marks));
  });
  protected readonly isAtRisk = computed(() => {
    const { marks } = this.course();
    return !!marks && isAtRisk(marks);
  });

  protected readonly attendanceNote = computed(() => {
    const { attended = 0, held = 0, remaining = 0 } = this.course().attendance ?? {};
    if (held === 0) return 'No class has been recorded yet';
    const [forecast, tally] = [forecastOf(attended, held, remaining, this.threshold() ?? 0), `${attended} of ${held}`];
    if (forecast?.kind === 'attend')
      return `${tally}. Attending the next ${forecast.classes} reaches ${this.threshold()}%`;
    if (forecast?.kind === 'spare') return `${tally}. Can miss ${forecast.classes || 'none'} of the ${remaining} left`;
    return forecast ? `${tally}. The best still possible is ${forecast.bestPercent.toFixed(1)}%` : tally;
  });
}
