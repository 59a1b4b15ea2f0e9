import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { gradebookApi } from '#models/results/gradebook.api';
import { workingOf } from '#models/results/rule/course-result';
import { forecastOf, type Forecast, type Need } from '#models/results/rule/forecast';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import { Empty } from '../../shared/feedback/empty';
import { Stamp } from '../../shared/feedback/stamp';
import { State } from '../../shared/feedback/state';
import { DecimalPipe } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { WorkingView } from '../working-view';

/** Worked out on the device from saved marks, so it needs no connection. */
@Component({
  selector: 'app-standings',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DecimalPipe, Empty, Page, Stamp, State, WorkingView],
  template: `
    <app-page heading="What do I need?">
      <app-state [of]="standings" />
      @if (standings.data()?.total === 0) {
        <app-empty
          class="sheet"
          heading="Nothing to work out yet"
          text="A course appears here once it has an assessment plan or an exam paper, until its result is published."
        />
      } @else if (standings.data()) {
        <div class="columns courses">
          @for (course of courses(); track course.courseId) {
            <section class="sheet flush" [attr.aria-label]="course.courseTitle">
              <div class="sheet-head">
                <h2>{{ course.courseTitle }}</h2>
                <span class="soft small">{{
                  course.percent === null ? 'No marks yet' : (course.percent | decimal) + '% so far'
                }}</span>
              </div>
              <ul class="rows">
                @if (course.forecast; as forecast) {
                  @if (forecast.secured !== 'F') {
                    <li class="row need">
                      <span class="grade serif">{{ forecast.secured }}</span><span class="grow"
                        >Yours already, as long as you sit every final paper</span
                      >
                    </li>
                  }
                  @for (need of forecast.needs; track need.grade) {
                    <li class="row need">
                      <span class="grade serif">{{ need.grade }}</span>
                      <span class="grow">{{ describe(need, forecast) }}</span>
                      @if (need.isPass) {
                        <app-stamp tone="good">Pass</app-stamp>
                      }
                    </li>
                  }
                  @if (forecast.secured === 'F' && forecast.needs.length === 0) {
                    <li class="row">
                      Full marks in the rest would not reach a pass. Talk to your lecturer about missed work or a resit.
                    </li>
                  }
                } @else {
                  <li class="row soft">
                    {{
                      course.isForeseeable
                        ? 'Nothing that is still to be marked can change this.'
                        : 'The weight of the rest is not set yet.'
                    }}
                  </li>
                }
              </ul>
              <details>
                <summary>Marks and weights</summary>
                <app-working [scheme]="course.scheme" [entries]="course.entries" />
              </details>
            </section>
          }
        </div>
        <p class="soft small">From the marks that have been released to you, and the work that has been set so far.</p>
      }
    </app-page>
  `,
  styles: `
    .courses {
      --least: 22rem;

      align-items: start;
    }
    .need {
      flex-wrap: nowrap;
      min-block-size: 36px;
      padding-block: 4px;
    }
    .grade {
      flex: none;
      min-inline-size: 1.75em;
      font-size: var(--text-large);
    }
    summary {
      padding: 12px 16px;
      border-block-start: var(--hairline);
      color: var(--accent);
      cursor: pointer;
    }
  `,
})
export class StandingsPage {
  private readonly formats = inject(Formats);
  protected readonly standings = query(gradebookApi.standings, () => ({}));
  protected readonly courses = computed(() =>
    (this.standings.data()?.items ?? []).map((course) => ({
      ...course,
      percent: workingOf(course.scheme, course.entries).percent,
      forecast: course.isForeseeable ? forecastOf(course.scheme, course.entries) : undefined,
    })),
  );

  protected describe({ marks: [marks = 0], percent }: Need, { remaining }: Forecast): string {
    const [only] = remaining;
    if (!only || remaining.length > 1) return `${this.formats.decimal(percent)}% in all that is to come`;
    return `${this.formats.decimal(marks)} of ${this.formats.decimal(only.maxMarks)} in ${only.title}`;
  }
}
