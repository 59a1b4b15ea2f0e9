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
import { marksApi } from '#models/results/marks.api';
import { fold, matchesWords, searchWords } from '#models/base/search';
import { Session } from '../../../services/accounts/session';
import type { Action } from '../../shared/layout/action';
import { Dialog } from '../../shared/layout/dialog';
import { DownloadButton, injectDownload } from '../../shared/files/download-button';
import { Empty } from '../../shared/feedback/empty';
import { DecimalPipe } from '../../shared/layout/format-pipes';
import { ImportPanel } from '../../shared/imports/import-panel';
import { Notice } from '../../shared/feedback/notice';
import { Page } from '../../shared/layout/page';
import { SearchBox } from '../../shared/lists/search-box';
import { State } from '../../shared/feedback/state';
import { Disputes } from './disputes';
import { MarkBook, type Place } from './mark-book';
import { MarkRow } from './mark-row';
import { PaperBook } from './paper-book';
import { MarkGrid } from './mark-grid';

@Component({
  selector: 'app-marks',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Disputes,
    MarkRow,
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
  providers: [PaperBook, { provide: MarkBook, useExisting: PaperBook }],
  templateUrl: './marks.html',
  styleUrl: './marks.scss',
})
export class MarksPage {
  readonly id = input.required<string>();

  private readonly session = inject(Session);
  private readonly download = injectDownload();
  protected readonly api = marksApi;
  protected readonly book = inject(PaperBook);
  protected readonly grid = viewChild(MarkGrid);
  protected readonly search = signal('');
  protected readonly importing = signal(false);
  protected readonly searchIcon = searchOutline;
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

  /** The next after the current row, going round to the top. */
  protected nextBlank(): void {
    const [rows, [column]] = [this.book.rows(), this.book.columns()];
    const from = rows.findIndex(({ studentId }) => studentId === this.grid()?.current()?.row.studentId);
    const row =
      column && [...rows.slice(from + 1), ...rows].find((each) => this.book.markOf({ row: each, column }) === null);
    if (row) this.goTo({ row, column });
  }

  protected goTo(place: Place): void {
    this.search.set('');
    requestAnimationFrame(() => this.grid()?.goTo(place));
  }
}
