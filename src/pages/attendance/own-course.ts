import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { attendanceApi } from '#models/attendance/attendance.api';
import { Clock } from '../../data/clock';
import { query } from '../../data/query';
import { Empty } from '../shared/feedback/empty';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Page } from '../shared/layout/page';
import { Stamp } from '../shared/feedback/stamp';
import { State } from '../shared/feedback/state';
import { StandingView } from './standing';
import { StatusStamp } from './status-stamp';

@Component({
  selector: 'app-own-course',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty, FORMAT_PIPES, Page, RouterLink, Stamp, StandingView, State, StatusStamp],
  template: `
    <app-page back="/attendance" narrow [heading]="course()?.title ?? 'Attendance'" [subheading]="course()?.code">
      @if (course(); as course) {
        <app-standing class="sheet" [course]="course">
          <p class="strong">{{ course.present }} present, {{ course.late }} late, {{ course.absent }} absent</p>
        </app-standing>
      }
      <app-state [of]="classes" />
      @if (classes.data()?.total === 0) {
        <app-empty class="sheet" heading="No classes yet" text="They show here once they are on the timetable." />
      }
      @for (group of groups(); track group.name) {
        <section class="sheet rows">
          <div class="sheet-head">
            <h2>{{ group.name }}</h2>
          </div>
          @for (session of group.sessions; track session.id) {
            <div class="row">
              <span class="grow">
                {{ session.start | day: 'weekday' }}
                <span class="soft nowrap">{{ session.start | time }}</span>
              </span>
              @if (session.cancelled) {
                <app-stamp>Cancelled</app-stamp>
              } @else if (session.excused) {
                <app-stamp tone="info">Excused</app-stamp>
              } @else if (group.isPast) {
                <app-status-stamp [status]="session.status" />
              } @else {
                <span class="soft">{{ session.room }}</span>
              }
            </div>
          }
        </section>
      }
      @if (groups().length > 0) {
        <p class="soft small">Late counts as attended. Cancelled, excused and unmarked classes do not count.</p>
      }
      @if (course()) {
        <div class="cluster">
          <a class="button" [routerLink]="['/courses', id()]">Open the course</a>
          <a class="button" routerLink="/absences">Excuse an absence</a>
        </div>
      }
    </app-page>
  `,
})
export class OwnCoursePage {
  readonly id = input.required<string>();

  private readonly clock = inject(Clock);
  private readonly summary = query(attendanceApi.summary, () => ({}));
  protected readonly classes = query(attendanceApi.own, () => ({ id: this.id() }));
  protected readonly course = computed(() => this.summary.data()?.items.find(({ courseId }) => courseId === this.id()));

  protected readonly groups = computed(() => {
    const all = this.classes.data()?.items ?? [];
    const now = this.clock.now();
    const coming = all.filter(({ end, status }) => end > now && !status);
    return [
      { name: 'So far', isPast: true, sessions: all.filter((session) => !coming.includes(session)).reverse() },
      { name: 'Still to come', isPast: false, sessions: coming },
    ].filter(({ sessions }) => sessions.length > 0);
  });
}
