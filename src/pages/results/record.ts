import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { documentTextOutline, downloadOutline } from 'ionicons/icons';
import { RouterLink } from '@angular/router';
import { countedInstead, type ListedAttempt } from '#models/results/academic-record';
import { resultsApi } from '#models/results/results.api';
import { query } from '../../data/query';
import type { Action } from '../shared/layout/action';
import { injectDownload } from '../shared/files/download-button';
import { Empty } from '../shared/feedback/empty';
import { Figure } from '../shared/layout/figure';
import { CountedPipe, DecimalPipe } from '../shared/layout/format-pipes';
import { IssuedDocuments } from '../shared/documents/issued-documents';
import { Page } from '../shared/layout/page';
import { Stamp } from '../shared/feedback/stamp';
import { State } from '../shared/feedback/state';
import { AttemptRow } from './attempt-row';
import { GpaPipe } from './result-pipes';
import { HoldNotice } from '../shared/fees/hold-notice';

@Component({
  selector: 'app-record',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    HoldNotice,
    AttemptRow,
    RouterLink,
    CountedPipe,
    DecimalPipe,
    Empty,
    Figure,
    GpaPipe,
    IssuedDocuments,
    Page,
    Stamp,
    State,
  ],
  templateUrl: './record.html',
})
export class RecordPage {
  /** The student, when an administrator is looking. */
  readonly id = input<string>();

  private readonly download = injectDownload();
  protected readonly record = query(resultsApi.transcript, () => ({ studentId: this.id() }));
  private readonly attempts = computed(() => (this.record.data()?.terms ?? []).flatMap(({ attempts }) => attempts));
  protected readonly icon = documentTextOutline;

  protected readonly actions = computed<Action[]>(() => {
    const [studentId, hidden] = [this.id(), !this.record.data()?.terms.length];
    return [
      {
        label: 'Download transcript',
        icon: downloadOutline,
        primary: true,
        hidden,
        run: () => this.download(resultsApi.transcriptPdf, { studentId }),
      },
      { label: 'Revise a mark', hidden: hidden || !studentId, link: '/results', queryParams: { studentId } },
    ];
  });

  /** The exam whose result counts in place of this one. */
  protected instead(attempt: ListedAttempt): string | undefined {
    const other = countedInstead(this.attempts(), attempt);
    return other && [other.examName ?? other.courseCode, other.termName ?? other.source].join(', ');
  }
}
