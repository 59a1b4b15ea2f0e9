import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { screenOf } from '#models/coursework/assignment';
import { describeForecast, forecastOf } from '#models/attendance/attendance';
import type { Dashboard } from '#models/insights/dashboard.api';
import type { Tile } from '#models/insights/tiles';
import { Clock } from '../../../data/clock';
import { Session } from '../../../services/accounts/session';
import { ClassRow } from '../../shared/timetable/class-row';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Meter } from '../../shared/layout/meter';
import { Stamp } from '../../shared/feedback/stamp';
import { TileFrame } from './tile';
import { injectThreshold } from '../../shared/attendance/threshold';
import { FindPayer } from '../../shared/fees/find-payer';

@Component({
  selector: 'app-tile-view',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FindPayer, ClassRow, FORMAT_PIPES, Meter, RouterLink, Stamp, TileFrame],
  templateUrl: './tile-view.html',
  styleUrl: './tile-view.scss',
})
export class TileView {
  readonly tile = input.required<Tile>();
  readonly data = input.required<Dashboard>();
  private readonly clock = inject(Clock);
  protected readonly screenOf = screenOf;
  protected readonly isStudent = inject(Session).role() === 'student';
  protected readonly threshold = injectThreshold();

  protected readonly forecast = computed(() => {
    const course = this.data().attendance?.weakest;
    const forecast = course && forecastOf(course.attended, course.held, course.remaining, this.threshold());
    return forecast && describeForecast(forecast, course.remaining, this.threshold());
  });

  protected readonly approvals = computed(() => {
    const { leave = 0, absences = 0, reEvaluations = 0, forms = [] } = this.data().approvals ?? {};
    const queues: { label: string; count: number; link: string; params: Record<string, string> }[] = [
      { label: 'Leave requests', count: leave, link: '/leave/approvals', params: {} },
      { label: 'Absences to excuse', count: absences, link: '/absences', params: { status: 'pending' } },
      ...forms.map(({ examId, examName, count }) => ({
        label: `Forms for ${examName}`,
        count,
        link: `/exams/${examId}`,
        params: { tab: 'forms', status: 'submitted' },
      })),
      { label: 'Re-evaluations', count: reEvaluations, link: '/re-evaluations', params: {} },
    ];
    return queues.filter(({ count }) => count > 0);
  });

  protected readonly results = computed(() => {
    const { exams = [], toSign = 0, toPublish = 0, toReview = 0 } = this.data().results ?? {};
    const queues = [
      ...exams.map(({ examId, examName, papersToMark }) => ({
        label: papersToMark > 0 ? `Papers to mark in ${examName}` : examName,
        figure: papersToMark || 'To publish',
        link: `/exams/${examId}/publish`,
        params: { tab: papersToMark > 0 ? 'papers' : undefined },
      })),
      { label: 'Gradebooks to be signed off', figure: toSign, link: '/gradebooks', params: { state: 'to-sign' } },
      {
        label: 'Courses with no final to publish',
        figure: toPublish,
        link: '/gradebooks',
        params: { state: 'to-publish' },
      },
      { label: 'Results from before the upgrade to review', figure: toReview, link: '/result-reviews', params: {} },
    ];
    return queues.filter(({ figure }) => figure);
  });

  protected isPast(instant: string): boolean {
    return instant <= this.clock.now();
  }
}
