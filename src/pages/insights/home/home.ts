import { ChangeDetectionStrategy, Component, computed, effect, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { dashboardApi } from '#models/insights/dashboard.api';
import { timetableApi } from '#models/timetable/timetable.api';
import { Clock } from '../../../data/clock';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import { UserPreferences } from '../../../services/accounts/preferences';
import { Session } from '../../../services/accounts/session';
import { Empty } from '../../shared/feedback/empty';
import { FormsToSend } from '../../shared/exams/forms-to-send';
import { Page } from '../../shared/layout/page';
import { State } from '../../shared/feedback/state';
import { FirstSteps } from './first-steps';
import { PapersToMark } from './papers-to-mark';
import { TileView } from './tile-view';
import { UpNext } from './up-next';

@Component({
  selector: 'app-home',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty, FirstSteps, FormsToSend, Page, PapersToMark, RouterLink, State, TileView, UpNext],
  template: `
    <app-page name="Home" [heading]="greeting()" [subheading]="subheading()">
      <app-state [of]="dashboard" />
      @if (data(); as data) {
        @if (data.setup; as done) {
          <app-first-steps [done]="done" />
        }
        @if (preferences.loaded()) {
          <app-up-next [classes]="preferences.tiles().includes('classes') ? data.classes : undefined" />
          @if (session.role() === 'student') {
            <app-forms-to-send />
          } @else if (session.can(['teacher']) && !session.can(['exams'])) {
            <app-papers-to-mark />
          }
          <div class="tiles">
            @for (tile of preferences.tiles(); track tile) {
              <app-tile-view [tile]="tile" [data]="data" />
            } @empty {
              <app-empty class="sheet" heading="All tiles are hidden" />
            }
          </div>
          <div><a class="button plain" routerLink="/settings">Choose and order tiles</a></div>
        }
      }
    </app-page>
  `,
  styles: `
    /* Columns rather than a grid, so that a short tile beside a tall one leaves no hole. */
    .tiles {
      columns: 22rem 2;
      column-gap: 16px;
      margin-block-end: -16px;
    }
    app-tile-view {
      padding-block-end: 16px;
      break-inside: avoid;
    }
  `,
})
export class HomePage {
  private readonly clock = inject(Clock);
  private readonly formats = inject(Formats);
  protected readonly session = inject(Session);
  protected readonly preferences = inject(UserPreferences);
  protected readonly dashboard = query(dashboardApi.read, () => ({}));

  /** A dashboard saved on an earlier day has that day's classes. Today's are in the saved timetable. */
  private readonly timetable = query(timetableApi.list, () => (this.isOutdated() ? {} : undefined));
  private readonly isOutdated = computed(() => {
    const { today = '', classes } = this.dashboard.data() ?? {};
    return classes !== undefined && today < this.formats.today();
  });

  protected readonly data = computed(() => {
    const saved = this.dashboard.data();
    if (!saved || !this.isOutdated()) return saved;
    return { ...saved, classes: this.timetable.data()?.items.filter(({ day }) => day === this.formats.today()) };
  });

  /** By the device's time zone, since that is where the person is. */
  protected readonly greeting = computed(() => {
    const hour = new Date(this.clock.now()).getHours();
    return hour < 12 ? 'Good morning' : hour < 18 ? 'Good afternoon' : 'Good evening';
  });

  protected readonly subheading = computed(
    () => `${this.session.user()?.name ?? ''} · ${this.formats.day(this.formats.today(), 'long')}`,
  );

  constructor() {
    // Midnight changes what is due and this month's totals, and no write announces it.
    const isFromAnEarlierDay = computed(() => (this.dashboard.data()?.today ?? '9999') < this.formats.today());
    effect(() => {
      if (isFromAnEarlierDay()) void this.dashboard.reload();
    });
  }
}
