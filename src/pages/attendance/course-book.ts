import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { downloadOutline } from 'ionicons/icons';
import { pooledStanding } from '#models/attendance/attendance';
import { standingIn, takenIn, UNMARKED } from '#models/attendance/attendance-book';
import { attendanceBookApi } from '#models/attendance/attendance.api';
import { query } from '../../data/query';
import { Formats } from '../../services/formats';
import type { Action } from '../shared/layout/action';
import { injectDownload } from '../shared/files/download-button';
import { Empty } from '../shared/feedback/empty';
import { Figure } from '../shared/layout/figure';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Page } from '../shared/layout/page';
import { State } from '../shared/feedback/state';
import { Tabs, type Tab } from '../shared/layout/tabs';
import { ClassRows } from './class-rows';
import { Grid, type GridStudent } from './grid';
import { injectThreshold } from '../shared/attendance/threshold';

@Component({
  selector: 'app-course-book',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ClassRows, Empty, Figure, FORMAT_PIPES, Grid, Page, RouterLink, State, Tabs],
  template: `
    <app-page
      back="/attendance"
      [heading]="book.data()?.title ?? 'Attendance'"
      [subheading]="book.data()?.code"
      [actions]="actions()"
    >
      <app-state [of]="book" />
      @if (book.data(); as book) {
        @if (book.isReadOnly && taken() === 0) {
          <app-empty class="sheet" heading="No register yet" text="Attendance shows here once a register is taken." />
        } @else if (book.sessions.length === 0) {
          <app-empty class="sheet" heading="No classes yet" text="Add the course's classes, and each has a register.">
            <a class="button" [routerLink]="['/courses', id()]" [queryParams]="{ tab: 'classes' }">Open the course</a>
          </app-empty>
        } @else {
          <div class="sheet figures">
            <app-figure label="Attendance" [value]="percent() | percentage"
              >{{ taken() | counted: 'register' }} taken</app-figure
            >
            <app-figure
              [label]="'Below ' + threshold() + '%'"
              [tone]="below() ? 'bad' : 'neutral'"
              [value]="below() | decimal"
            >
              of {{ staying().length | counted: 'student' }}
            </app-figure>
          </div>
          <app-tabs #tabs [tabs]="sections()">
            @if (tabs.current() === 'students') {
              <app-attendance-grid [book]="book" [students]="students()" />
            } @else {
              <div class="columns">
                <app-class-rows heading="So far" [classes]="classes().past" />
                <app-class-rows heading="Still to come" [classes]="classes().coming" />
              </div>
            }
          </app-tabs>
        }
      }
    </app-page>
  `,
})
export class CourseBookPage {
  readonly id = input.required<string>();

  private readonly formats = inject(Formats);
  private readonly download = injectDownload();
  protected readonly threshold = injectThreshold();
  protected readonly book = query(attendanceBookApi.book, () => ({ id: this.id() }));

  protected readonly students = computed((): GridStudent[] => {
    const [book, today] = [this.book.data(), this.formats.today()];
    const all = book?.students.map((student, index) => {
      const hasLeft = !student.active || (student.to !== null && student.to < today);
      return { student, index, hasLeft, ...standingIn(book, index, this.threshold()) };
    });
    return all?.filter(({ hasLeft, held }) => !hasLeft || held > 0) ?? [];
  });
  protected readonly staying = computed(() => this.students().filter(({ hasLeft }) => !hasLeft));
  protected readonly below = computed(() => this.staying().filter(({ flagged }) => flagged).length);
  protected readonly percent = computed(() => pooledStanding(this.students()).percent);

  protected readonly classes = computed(() => {
    const today = this.formats.today();
    const all = (this.book.data()?.sessions ?? []).map((session) => ({
      ...session,
      marked: session.marks.replaceAll(UNMARKED, '').length,
    }));
    return { past: all.filter(({ day }) => day <= today).reverse(), coming: all.filter(({ day }) => day > today) };
  });
  protected readonly taken = computed(() => {
    const book = this.book.data();
    return book ? takenIn(book).length : 0;
  });

  protected readonly sections = computed((): Tab[] => [
    { id: 'students', label: 'Students', hidden: this.taken() === 0 },
    { id: 'registers', label: 'Registers', hidden: this.book.data()?.isReadOnly },
  ]);

  protected readonly actions = computed((): Action[] => [
    {
      label: 'Export CSV',
      minor: true,
      icon: downloadOutline,
      hidden: this.taken() === 0,
      run: () => this.download(attendanceBookApi.export, { id: this.id() }),
    },
  ]);
}
