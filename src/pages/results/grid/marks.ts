import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { cloudUploadOutline, downloadOutline, searchOutline } from 'ionicons/icons';
import { paperLabel } from '#models/exams/exam';
import { describeMark } from '#models/results/mark';
import { marksApi, type GridRow } from '#models/results/marks.api';
import { fold, matchesWords, searchWords } from '#models/base/search';
import { Session } from '../../../services/accounts/session';
import type { Action } from '../../shared/layout/action';
import { Dialog } from '../../shared/layout/dialog';
import { DownloadButton, injectDownload } from '../../shared/files/download-button';
import { Empty } from '../../shared/feedback/empty';
import { CountedPipe, DecimalPipe } from '../../shared/layout/format-pipes';
import { ImportPanel } from '../../shared/imports/import-panel';
import { Notice } from '../../shared/feedback/notice';
import { Page } from '../../shared/layout/page';
import { SearchBox } from '../../shared/lists/search-box';
import { State } from '../../shared/feedback/state';
import { MarkBook } from './mark-book';
import { MarkGrid } from './mark-grid';

const DISPUTES_SHOWN = 3;

@Component({
  selector: 'app-marks',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    CountedPipe,
    DecimalPipe,
    Dialog,
    DownloadButton,
    Empty,
    ImportPanel,
    MarkGrid,
    Notice,
    Page,
    SearchBox,
    State,
  ],
  providers: [MarkBook],
  templateUrl: './marks.html',
  styleUrl: './marks.scss',
})
export class MarksPage {
  readonly id = input.required<string>();

  private readonly session = inject(Session);
  private readonly download = injectDownload();
  protected readonly api = marksApi;
  protected readonly book = inject(MarkBook);
  protected readonly grid = viewChild(MarkGrid);
  protected readonly search = signal('');
  protected readonly importing = signal(false);
  protected readonly searchIcon = searchOutline;
  protected readonly describe = describeMark;
  protected readonly afterImport: Action[] = [{ label: 'Done', primary: true, run: () => this.importing.set(false) }];

  protected readonly heading = computed(() => {
    const paper = this.book.paper();
    return paper ? paperLabel(paper) : this.book.grid.loading() ? undefined : 'Marks';
  });

  protected readonly rows = computed(() => {
    const words = searchWords(this.search());
    const rows = this.book.rows();
    return words.length > 0 ? rows.filter((row) => matchesWords(fold(row.studentName, row.studentNo), words)) : rows;
  });

  protected readonly firstDisputes = computed(() => [...this.book.disputes().values()].slice(0, DISPUTES_SHOWN));

  protected readonly firstInvalid = computed(() => {
    const row = this.book.invalidCount() > 0 ? this.book.rows().find((each) => this.isInvalid(each)) : undefined;
    return row && { name: row.studentName, problem: this.book.cell(row).problem };
  });

  protected readonly actions = computed<Action[]>(() => {
    const paper = this.book.paper();
    if (!paper) return [];
    const [id, isOpen] = [paper.paperId, this.book.isOpen()];
    return [
      {
        label: 'Import a sheet',
        minor: true,
        icon: cloudUploadOutline,
        hidden: !isOpen,
        run: () => this.importing.set(true),
      },
      {
        label: this.session.can(['exams']) ? 'Results and revisions' : 'Results',
        hidden: paper.status !== 'published',
        link: '/results',
        queryParams: { paperId: id },
      },
      { label: 'Download sheet', minor: true, icon: downloadOutline, run: () => this.download(marksApi.sheet, { id }) },
    ];
  });

  constructor() {
    effect(() => {
      const id = this.id();
      untracked(() => this.book.paperId.set(id));
    });
  }

  protected readonly isInvalid = (row: GridRow): boolean => this.book.cell(row).state === 'invalid';
  protected readonly isBlank = (row: GridRow): boolean => this.book.markOf(row) === null;

  /** The next such row after the current one, going round to the top. */
  protected goTo(wanted: (row: GridRow) => boolean): void {
    const rows = this.book.rows();
    const from = rows.findIndex((row) => row === this.grid()?.current());
    const later = rows.findIndex((row, index) => index > from && wanted(row));
    this.search.set('');
    requestAnimationFrame(() => this.grid()?.focus(later < 0 ? rows.findIndex(wanted) : later));
  }
}
