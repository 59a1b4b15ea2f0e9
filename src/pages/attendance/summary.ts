import { ChangeDetectionStrategy, Component, computed } from '@angular/core';
import { RouterLink } from '@angular/router';
import { qrCodeOutline } from 'ionicons/icons';
import { attendanceApi } from '#models/attendance/attendance.api';
import { query } from '../../data/query';
import type { Action } from '../shared/layout/action';
import { Empty } from '../shared/feedback/empty';
import { Figure } from '../shared/layout/figure';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Page } from '../shared/layout/page';
import { State } from '../shared/feedback/state';
import { StandingView } from './standing';
import { injectThreshold } from '../shared/attendance/threshold';

@Component({
  selector: 'app-attendance-summary',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty, Figure, FORMAT_PIPES, Page, RouterLink, StandingView, State],
  template: `
    <app-page heading="Attendance" [actions]="actions">
      <app-state [of]="summary" />
      @if (summary.data(); as all) {
        @if (all.total === 0) {
          <app-empty class="sheet" heading="No courses yet" text="Your attendance shows here once you are enrolled." />
        } @else {
          <div class="sheet figures">
            <app-figure label="All courses" [value]="all.overall.percent | percentage">
              {{ all.overall.attended }} of {{ all.overall.held | counted: 'class' }}
            </app-figure>
            <app-figure
              [label]="'Below ' + threshold() + '%'"
              [tone]="all.overall.flagged ? 'bad' : 'neutral'"
              [value]="flagged().length ? (flagged().length | counted: 'course') : 'None'"
            >
              {{ flagged().join(', ') }}
            </app-figure>
          </div>
        }
        @for (group of groups(); track group.name) {
          <section class="stack snug">
            <h2>{{ group.name }}</h2>
            <div class="sheet rows">
              @for (course of group.courses; track course.courseId) {
                <a class="row" [routerLink]="['/attendance', course.courseId]">
                  <app-standing class="grow" [course]="course">
                    <p>
                      <span class="strong">{{ course.title }}</span>&ngsp;<span class="soft nowrap">{{
                        course.code
                      }}</span>
                    </p>
                  </app-standing>
                </a>
              }
            </div>
          </section>
        }
      }
    </app-page>
  `,
})
export class SummaryPage {
  protected readonly threshold = injectThreshold();
  protected readonly summary = query(attendanceApi.summary, () => ({}));
  protected readonly actions: Action[] = [
    { label: 'Check in', icon: qrCodeOutline, link: '/check-in', primary: true },
    { label: 'Excuse an absence', link: '/absences' },
  ];

  private readonly courses = computed(() => this.summary.data()?.items ?? []);
  protected readonly flagged = computed(() =>
    this.courses().flatMap(({ current, flagged, code }) => (current && flagged ? [code] : [])),
  );

  /** By term. A finished course with no marks has nothing to show. */
  protected readonly groups = computed(() => {
    const shown = this.courses().filter(({ current, held }) => current || held > 0);
    const terms = new Set(shown.map(({ termName }) => termName));
    return [...terms].map((name) => ({ name, courses: shown.filter(({ termName }) => termName === name) }));
  });
}
