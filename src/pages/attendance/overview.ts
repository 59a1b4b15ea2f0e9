import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { attendanceApi, attendanceBookApi } from '#models/attendance/attendance.api';
import { termsApi } from '#models/courses/terms.api';
import { query } from '../../data/query';
import { Formats } from '../../services/formats';
import { Session } from '../../services/accounts/session';
import { Empty } from '../shared/feedback/empty';
import { namedOptions } from '../shared/forms/field-types';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { LIST, type Filter, type ItemOf } from '../shared/lists/list';
import { Meter } from '../shared/layout/meter';
import { Page } from '../shared/layout/page';
import { State } from '../shared/feedback/state';
import { Tabs, type Tab } from '../shared/layout/tabs';
import { ClassRows } from './class-rows';
import { injectThreshold } from '../shared/attendance/threshold';

type Shortfall = ItemOf<typeof attendanceApi.below>;

const NEARBY_CLASSES = 5;

@Component({
  selector: 'app-attendance-overview',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ClassRows, Empty, FORMAT_PIPES, LIST, Meter, Page, RouterLink, State, Tabs],
  templateUrl: './overview.html',
})
export class OverviewPage {
  private readonly formats = inject(Formats);
  private readonly session = inject(Session);
  private readonly terms = query(termsApi.list, () => ({}));
  protected readonly api = attendanceApi;
  protected readonly threshold = injectThreshold();
  protected readonly classes = query(attendanceBookApi.classes, () => ({}));

  protected readonly sections = computed((): Tab[] => {
    const [courses, below] = [
      { id: 'courses', label: 'Courses' },
      { id: 'below', label: `Below ${this.threshold()}%` },
    ];
    const registers = { id: 'registers', label: 'Registers' };
    if (!this.session.can(['records'])) return [registers, courses, below];
    return [courses, below, { ...registers, hidden: !this.classes.data()?.total }];
  });

  protected readonly filters = computed((): Filter[] => [
    { name: 'termId', label: 'Term', all: 'Current term', options: namedOptions(this.terms.data()?.items ?? []) },
  ]);

  protected readonly groups = computed(() => {
    const today = this.formats.today();
    const all = this.classes.data()?.items.filter(({ cancelled }) => !cancelled) ?? [];
    const earlier = all.filter(({ day }) => day < today).reverse();
    return {
      today: all.filter(({ day }) => day === today),
      untaken: earlier.filter(({ marked }) => marked === 0),
      taken: earlier.filter(({ marked }) => marked > 0).slice(0, NEARBY_CLASSES),
      coming: all.filter(({ day }) => day > today).slice(0, NEARBY_CLASSES),
    };
  });

  protected readonly courseKey = ({ courseId }: { courseId: string }): string => courseId;
  protected readonly courseLink = ({ courseId }: { courseId: string }): string => `/attendance/${courseId}`;
  protected readonly shortfallKey = ({ courseId, studentId }: Shortfall): string => `${courseId} ${studentId}`;
  protected readonly shortfallLink = ({ courseId, studentNo, name }: Shortfall): string =>
    `/attendance/${courseId}?q=${encodeURIComponent(studentNo ?? name)}`;
}
