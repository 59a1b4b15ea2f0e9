import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronBack, chevronForward } from 'ionicons/icons';
import { addDays, covers, mondayOf } from '#models/base/days';
import { date } from '#models/base/fields';
import { RECENT_DAYS, type ScheduledClass } from '#models/timetable/timetable';
import { timetableApi } from '#models/timetable/timetable.api';
import { coursesApi } from '#models/courses/courses.api';
import { prefetched } from '../../data/prefetched';
import { Clock } from '../../data/clock';
import { query } from '../../data/query';
import { Formats } from '../../services/formats';
import { Session } from '../../services/accounts/session';
import type { Action } from '../shared/layout/action';
import { ClassEditor } from '../shared/timetable/class-editor';
import { ClassRow } from '../shared/timetable/class-row';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Page } from '../shared/layout/page';
import { Picker } from '../shared/forms/picker';
import { PEOPLE } from '../shared/forms/picker-sources';
import { SearchBox } from '../shared/lists/search-box';
import { State } from '../shared/feedback/state';
import { urlParam } from '../shared/lists/url-params';
import { CalendarLink } from './calendar-link';
import { injectUnsentClasses } from '../shared/timetable/unsent-classes';

/** A whole campus can have hundreds of classes a day. */
const MOST_IN_A_WEEK_COLUMN = 12;
const MOST_IN_A_DAY = 200;

@Component({
  selector: 'app-timetable',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CalendarLink, ClassEditor, ClassRow, FORMAT_PIPES, IonIcon, Page, Picker, RouterLink, SearchBox, State],
  templateUrl: './timetable.html',
  styleUrl: './timetable.scss',
})
export class TimetablePage {
  private readonly clock = inject(Clock);
  private readonly role = inject(Session).role();
  private readonly withUnsent = injectUnsentClasses();
  private readonly courses = prefetched(coursesApi.list, {});
  private readonly dayParam = urlParam('day');
  protected readonly formats = inject(Formats);
  protected readonly viewParam = urlParam('view');
  protected readonly personId = urlParam('personId');
  protected readonly search = urlParam('q');
  protected readonly isAdmin = inject(Session).can(['records']);
  protected readonly isStaff = this.role !== 'student';
  protected readonly icons = { chevronBack, chevronForward };
  protected readonly people = PEOPLE;
  protected readonly calendarOpen = signal(false);

  protected readonly today = this.formats.today;
  protected readonly day = computed(() => date.safeParse(this.dayParam()).data ?? this.today());
  protected readonly isWeek = computed(() => this.viewParam() !== 'day');
  private readonly week = computed(() => ({ from: mondayOf(this.day()), to: addDays(mondayOf(this.day()), 6) }));

  // One answer holds a person's whole timetable, so that any week of it opens offline.
  protected readonly timetable = query(timetableApi.list, () => {
    if (this.isAdmin) return { ...this.week(), personId: this.personId(), q: this.search() };
    return this.week().from < addDays(this.today(), -RECENT_DAYS) ? this.week() : {};
  });

  protected readonly title = computed(() =>
    this.isWeek() ? this.formats.dayRange(this.week().from, this.week().to) : this.formats.day(this.day(), 'long'),
  );

  protected readonly days = computed(() => {
    const { items: saved = [], holidays = [] } = this.timetable.data() ?? {};
    const items = this.withUnsent(saved, (id) => this.courses()?.items.find((course) => course.id === id));
    const most = this.isWeek() ? MOST_IN_A_WEEK_COLUMN : MOST_IN_A_DAY;
    const dates = this.isWeek()
      ? [0, 1, 2, 3, 4, 5, 6].map((offset) => addDays(this.week().from, offset))
      : [this.day()];
    return dates
      .map((day) => {
        const classes = items.filter((item) => item.day === day);
        return {
          day,
          classes: classes.slice(0, most),
          more: classes.length - most,
          holiday: holidays.find((holiday) => covers(holiday, day)),
        };
      })
      .filter(({ classes }, index) => index < 5 || classes.length > 0);
  });

  protected readonly actions: Action[] = [
    { label: 'Add to my calendar', hidden: this.isAdmin, run: () => this.calendarOpen.set(true) },
    { label: 'Holidays', hidden: !this.isAdmin, link: '/timetable/holidays' },
    { label: 'Import', hidden: !this.isAdmin, link: '/timetable/import' },
  ];

  protected step(direction: number): void {
    this.show(addDays(this.day(), direction * (this.isWeek() ? 7 : 1)));
  }

  protected show(day: string): void {
    // A date that is still being typed passes through years such as 0020.
    if (date.safeParse(day).success) this.dayParam.set(day === this.today() ? null : day);
  }

  protected linkTo({ id, courseId, cancelled }: ScheduledClass): string {
    return this.isStaff && !cancelled ? `/sessions/${id}/register` : `/courses/${courseId}`;
  }

  protected isRunning({ start, end }: ScheduledClass): boolean {
    const now = this.clock.now();
    return start <= now && now < end;
  }
}
