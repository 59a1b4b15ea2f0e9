import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { AGE_BANDS, FIGURE_LABELS, FIGURES, NO_COHORT, type CollectionScope } from '#models/fees/books/collection';
import { collectionApi } from '#models/fees/invoices.api';
import { query } from '../../data/query';
import type { Series } from '../../providers/charts';
import { Formats } from '../../services/formats';
import { Chart } from '../shared/layout/chart';
import { groupOptions } from '../shared/forms/choices';
import { DownloadButton, injectExports } from '../shared/files/download-button';
import { Empty } from '../shared/feedback/empty';
import { Field } from '../shared/forms/field';
import { Figure } from '../shared/layout/figure';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Meter } from '../shared/layout/meter';
import { Page } from '../shared/layout/page';
import { State } from '../shared/feedback/state';
import { urlParam } from '../shared/lists/url-params';
import { FiguresTable, type FiguresRow } from './figures-table';
import { TestMoneyNotice } from './test-money-notice';

const COLOURS = { billed: 'edge', collected: 'accent', refunded: 'info', outstanding: 'warn' } as const;

function seriesOf(rows: FiguresRow[], ...figures: (keyof typeof COLOURS)[]): Series[] {
  return figures.map((figure) => ({
    label: FIGURE_LABELS[figure],
    values: rows.map((row) => row[figure]),
    colour: COLOURS[figure],
  }));
}

@Component({
  selector: 'app-collection',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Page,
    State,
    Empty,
    Field,
    Figure,
    Chart,
    Meter,
    DownloadButton,
    FiguresTable,
    RouterLink,
    TestMoneyNotice,
    FORMAT_PIPES,
  ],
  templateUrl: './collection.html',
  styles: '@media (min-width: 768px) { .figures > .third { flex-basis: 30%; } }',
})
export class CollectionPage {
  private readonly formats = inject(Formats);
  private readonly cohortOptions = groupOptions('cohorts');
  protected readonly route = collectionApi.report;
  protected readonly figures = FIGURES;
  protected readonly labels = FIGURE_LABELS;
  protected readonly from = urlParam('from');
  protected readonly to = urlParam('to');
  protected readonly cohortId = urlParam('cohortId');
  protected readonly cohortChoices = computed(() => [
    { value: '', label: 'Any cohort' },
    ...this.cohortOptions(),
    { value: NO_COHORT, label: 'No cohort' },
  ]);
  protected readonly scope = computed((): CollectionScope => ({
    from: this.from(),
    to: this.to(),
    cohortId: this.cohortId(),
  }));
  protected readonly actions = injectExports()(collectionApi.report, () => this.scope());
  protected readonly isFiltered = computed(() => Object.values(this.scope()).some(Boolean));
  protected readonly report = query(collectionApi.report, this.scope);
  private readonly everything = query(collectionApi.report, () => ({}));
  protected readonly monthChoices = computed(() => {
    const months = (this.everything.data()?.months ?? []).map(({ month }) => ({
      value: month,
      label: this.formats.day(month, 'shortMonth'),
    }));
    return {
      from: [{ value: '', label: 'The start' }, ...months.filter(({ value }) => value <= (this.to() ?? value))],
      to: [{ value: '', label: 'Today' }, ...months.filter(({ value }) => value >= (this.from() ?? value))],
    };
  });

  protected readonly months = computed((): FiguresRow[] =>
    (this.report.data()?.months ?? []).map(({ month, ...figures }) => ({
      ...figures,
      name: this.formats.day(month, 'shortMonth'),
      scope: { ...this.scope(), from: month, to: month },
    })),
  );
  protected readonly cohorts = computed((): FiguresRow[] =>
    (this.report.data()?.cohorts ?? []).map(({ cohortId, ...row }) => ({
      ...row,
      scope: { ...this.scope(), cohortId },
    })),
  );
  protected readonly ageing = computed(() => {
    const { ageing = [], totals } = this.report.data() ?? {};
    return ageing.map((band) => ({
      ...band,
      label: AGE_BANDS[band.age].label,
      share: totals?.outstanding ? (100 * band.amount) / totals.outstanding : 0,
      behind: { ...this.scope(), age: band.age },
    }));
  });
  protected readonly charts = computed(() => ({
    months: {
      labels: this.months().map(({ name }) => name),
      series: seriesOf(this.months(), 'billed', 'collected', 'refunded'),
    },
    cohorts: {
      labels: this.cohorts().map(({ name }) => name),
      series: seriesOf(this.cohorts(), 'collected', 'outstanding'),
    },
  }));

  protected csvBy<By extends 'month' | 'cohort' | 'age'>(by: By): CollectionScope & { format: 'csv'; by: By } {
    return { ...this.scope(), format: 'csv', by };
  }
}
