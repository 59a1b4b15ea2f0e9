import { ChangeDetectionStrategy, Component, computed, input, linkedSignal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { STATUS_LABELS, type Standing } from '#models/attendance/attendance';
import { isExcusedOn, statusIn, takenIn, type Book, type BookStudent } from '#models/attendance/attendance-book';
import { Empty } from '../shared/feedback/empty';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { SearchBox } from '../shared/lists/search-box';
import { injectUrlParams, urlParam } from '../shared/lists/url-params';
import { MarkHistory } from './mark-history';
import { STATUS_TONES } from './status-stamp';
import { studentsMatching } from './student-search';
import { injectThreshold } from '../shared/attendance/threshold';

export interface GridStudent extends Standing {
  student: BookStudent;
  /** Their place in the book. */
  index: number;
  hasLeft: boolean;
  excused: number;
  rawPercent: number | null;
}

const PAGE_ROWS = 25;

/** Students by the classes whose register was taken, the latest first. */
@Component({
  selector: 'app-attendance-grid',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty, FORMAT_PIPES, MarkHistory, RouterLink, SearchBox],
  host: { class: 'stack snug' },
  templateUrl: './grid.html',
  styleUrl: './grid.scss',
})
export class Grid {
  readonly book = input.required<Book>();
  readonly students = input.required<readonly GridStudent[]>();

  protected readonly params = injectUrlParams();
  protected readonly search = urlParam('q');
  protected readonly onlyBelow = urlParam('below');
  protected readonly threshold = injectThreshold();
  protected readonly pageRows = PAGE_ROWS;
  protected readonly offset = linkedSignal({
    source: () => `${this.search()} ${this.onlyBelow()}`,
    computation: () => 0,
  });

  protected readonly sessions = computed(() => takenIn(this.book()).reverse());

  protected readonly matching = computed(() => {
    const matches = studentsMatching(this.search());
    return this.students().filter(
      (row) => matches(row.student) && (!this.onlyBelow() || (row.flagged && !row.hasLeft)),
    );
  });

  protected readonly rows = computed(() =>
    this.matching()
      .slice(this.offset(), this.offset() + PAGE_ROWS)
      .map((row) => ({
        ...row,
        cells: this.sessions().map((session) => {
          const status = statusIn(session, row.index);
          if (isExcusedOn(row.student, session.day, status))
            return { session, label: 'Excused', letter: 'E', tone: 'info' };
          return status
            ? { session, label: STATUS_LABELS[status], letter: STATUS_LABELS[status][0], tone: STATUS_TONES[status] }
            : { session, label: 'Not marked', letter: '–', tone: 'soft' };
        }),
      })),
  );
}
