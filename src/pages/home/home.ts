import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { dashboardApi } from '#models/dashboard.api';
import { timetableApi } from '#models/timetable.api';
import { query } from '../../data/query';
import { Formats } from '../../services/formats';
import { UserPreferences } from '../../services/preferences';
import { Session } from '../../services/session';
import { Empty } from '../shared/empty';
import { Page } from '../shared/page';
import { State } from '../shared/state';
import { FirstSteps } from './first-steps';
import { TileView } from './tile-view';

@Component({
  selector: 'app-home',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty, FirstSteps, Page, RouterLink, State, TileView],
  template: `
    <app-page heading="Home" [subheading]="subheading()">
      <app-state [of]="dashboard" />
      @if (data(); as data) {
        @if (data.setup; as done) {
          <app-first-steps [done]="done" />
        }
        @if (preferences.loaded()) {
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
    .tiles {
      display: grid;
      grid-template-columns: repeat(auto-fill, minmax(min(100%, 18rem), 1fr));
      gap: 16px;
    }
  `,
})
export class HomePage {
  private readonly formats = inject(Formats);
  private readonly session = inject(Session);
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

  protected readonly subheading = computed(() => {
    const day = this.isOutdated() ? undefined : this.dashboard.data()?.today;
    return `${this.session.user()?.name ?? ''} · ${this.formats.day(day ?? this.formats.today(), 'long')}`;
  });
}
