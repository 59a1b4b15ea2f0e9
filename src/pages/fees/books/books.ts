import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { monthOf } from '#models/base/days';
import { booksApi, type DayBookLine, type Defaulter } from '#models/fees/books/books.api';
import { entryLabel } from '#models/fees/entry';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import { Empty } from '../../shared/feedback/empty';
import { State } from '../../shared/feedback/state';
import { injectExports } from '../../shared/files/download-button';
import { groupOptions } from '../../shared/forms/choices';
import { Field } from '../../shared/forms/field';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { Tabs } from '../../shared/layout/tabs';
import { LIST } from '../../shared/lists/list';
import { urlParam } from '../../shared/lists/url-params';
import { TestMoneyNotice } from '../test-money-notice';

@Component({
  selector: 'app-books',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Page, Tabs, Field, State, Empty, LIST, TestMoneyNotice, FORMAT_PIPES],
  templateUrl: './books.html',
})
export class BooksPage {
  private readonly formats = inject(Formats);
  private readonly exportsOf = injectExports();
  private readonly cohorts = groupOptions('cohorts');
  private readonly tab = urlParam('tab');
  protected readonly api = booksApi;
  protected readonly from = urlParam('from');
  protected readonly to = urlParam('to');
  protected readonly cohortId = urlParam('cohortId');
  protected readonly period = computed(() => ({
    from: this.from() ?? `${monthOf(this.formats.today())}-01`,
    to: this.to() ?? this.formats.today(),
  }));
  protected readonly journal = query(booksApi.journal, () => (this.tab() === 'journal' ? this.period() : undefined));
  protected readonly filters = computed(() => [{ name: 'cohortId', label: 'Cohort', options: this.cohorts() }]);
  protected readonly sections = [
    { id: 'day-book', label: 'Day book' },
    { id: 'journal', label: 'Journal' },
    { id: 'defaulters', label: 'Defaulters' },
  ];
  protected readonly actions = computed(() => {
    if (this.tab() === 'defaulters') return [];
    if (this.tab() === 'journal') return this.exportsOf(booksApi.journal, () => this.period());
    return this.exportsOf(booksApi.dayBook, () => ({ ...this.period(), cohortId: this.cohortId() }));
  });
  protected readonly labelOf = entryLabel;
  protected readonly link = ({ studentId }: DayBookLine | Defaulter): string => `/accounts/${studentId}`;
}
