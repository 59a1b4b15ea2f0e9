import { ChangeDetectionStrategy, Component, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { standingIn, type Book, type BookStudent, type ClassTime } from '#models/attendance/attendance-book';
import type { Standing } from '#models/attendance/attendance';
import type { Source } from '#models/attendance/attendance-marks';
import { attendanceBookApi } from '#models/attendance/attendance.api';
import { query } from '../../data/query';
import { Dialog } from '../shared/layout/dialog';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { State } from '../shared/feedback/state';
import { StatusStamp } from './status-stamp';
import { injectThreshold } from '../shared/attendance/threshold';

const HOW: Record<Source, string> = {
  register: 'Marked by',
  'check-in': 'Checked in by',
  closing: 'Check-in closed by',
};

/** Who gave one student which mark in one class, and when. */
@Component({
  selector: 'app-mark-history',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Dialog, FORMAT_PIPES, RouterLink, State, StatusStamp],
  styles: ':host { display: contents; }',
  template: `
    <app-dialog [heading]="subject()?.student?.name ?? ''" [(open)]="isOpen">
      @if (subject(); as subject) {
        <p>
          Attended {{ subject.standing.attended }} of {{ subject.standing.held | counted: 'class' }}:
          <span class="strong" [class.bad]="subject.standing.flagged">{{ subject.standing.percent | percentage }}</span>
        </p>
        <h3>Marks for {{ subject.session.start | dateTime }}</h3>
        <app-state [of]="history" />
        @if (history.data(); as history) {
          <ol class="sheet rows">
            @for (mark of history.items; track $index) {
              <li class="row">
                <span class="grow">
                  {{ mark.status ? how[mark.source] : 'Cleared by' }} {{ mark.markerName }}<br />
                  <span class="soft small">{{ mark.markedAt | dateTime }} · {{ $first ? 'stands' : 'replaced' }}</span>
                </span>
                <app-status-stamp [status]="mark.status" />
              </li>
            } @empty {
              <li class="row soft">No mark has been saved for this class.</li>
            }
          </ol>
        }
      }
      <ng-container dialogActions>
        @if (subject()?.link; as link) {
          <a
            class="button"
            [routerLink]="link"
            [queryParams]="{ q: subject()?.student?.studentNo ?? subject()?.student?.name }"
          >
            Change it in the register
          </a>
        }
      </ng-container>
    </app-dialog>
  `,
})
export class MarkHistory {
  private readonly threshold = injectThreshold();
  protected readonly how = HOW;
  protected readonly isOpen = signal(false);
  protected readonly subject = signal<
    { student: BookStudent; session: ClassTime; standing: Standing; link?: string } | undefined
  >(undefined);

  protected readonly history = query(attendanceBookApi.history, () => {
    const subject = this.subject();
    return subject && this.isOpen() ? { id: subject.session.id, studentId: subject.student.id } : undefined;
  });

  show(book: Book, session: ClassTime, student: BookStudent, link?: string): void {
    const index = book.students.findIndex(({ id }) => id === student.id);
    this.subject.set({ student, session, standing: standingIn(book, index, this.threshold()), link });
    this.isOpen.set(true);
  }
}
