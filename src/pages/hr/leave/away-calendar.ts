import { ChangeDetectionStrategy, Component, computed, inject, linkedSignal } from '@angular/core';
import { covers, datesIn, weekdayOf, WEEKDAYS } from '#models/base/days';
import { monthSpan } from '#models/hr/leave';
import { leaveApi } from '#models/hr/leave.api';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import { Session } from '../../../services/accounts/session';
import { groupOptions } from '../../shared/forms/choices';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { monthParam } from '../../shared/lists/month-param';
import { State } from '../../shared/feedback/state';
import { Stepper } from '../../shared/forms/stepper';
import { urlParam } from '../../shared/lists/url-params';
import { LeaveStamp } from './leave-stamp';
import { SpanPipe } from './wording';

@Component({
  selector: 'app-away-calendar',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, LeaveStamp, SpanPipe, State, Stepper],
  host: { class: 'stack' },
  templateUrl: './away-calendar.html',
  styleUrl: './away-calendar.scss',
})
export class AwayCalendar {
  protected readonly isAdmin = inject(Session).can(['hr']);
  protected readonly today = inject(Formats).today;
  protected readonly month = monthParam();
  protected readonly departmentId = urlParam('departmentId');
  protected readonly departments = groupOptions('departments', () => this.isAdmin);
  protected readonly away = query(leaveApi.calendar, () => ({
    month: this.month(),
    departmentId: this.departmentId(),
  }));
  protected readonly weekdays = WEEKDAYS.map((name) => name.slice(0, 3));
  protected readonly namesShown = 3;
  protected readonly chosenDay = linkedSignal<string, string | undefined>({
    source: this.month,
    computation: () => undefined,
  });

  protected readonly days = computed(() =>
    datesIn(monthSpan(this.month())).map((date) => ({
      date,
      weekday: weekdayOf(date),
      away: this.away.data()?.items.filter((absence) => covers(absence, date)) ?? [],
    })),
  );
  protected readonly listed = computed(
    () => this.days().find(({ date }) => date === this.chosenDay())?.away ?? this.away.data()?.items,
  );
}
