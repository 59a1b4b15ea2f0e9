import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { documentTextOutline, downloadOutline } from 'ionicons/icons';
import { countedInstead, examBeside, inOrderSat, type Attempt } from '#models/results/academic-record';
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
import { GpaPipe } from './result-pipes';

@Component({
  selector: 'app-record',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CountedPipe, DecimalPipe, Empty, Figure, GpaPipe, IssuedDocuments, Page, Stamp, State],
  templateUrl: './record.html',
  styles: `
    .grade {
      min-inline-size: 1.75em;
      font-size: var(--text-large);
      text-align: end;
    }
    .grow {
      overflow-wrap: anywhere;
    }
  `,
})
export class RecordPage {
  /** The student, when an administrator is looking. */
  readonly id = input<string>();

  private readonly download = injectDownload();
  protected readonly record = query(resultsApi.transcript, () => ({ studentId: this.id() }));
  /** Terms can overlap, as when a retake is held after the next has begun. */
  private readonly attempts = computed(() =>
    (this.record.data()?.terms ?? []).flatMap(({ attempts }) => attempts).sort(inOrderSat),
  );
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
  protected instead(attempt: Attempt): string | undefined {
    const other = countedInstead(this.attempts(), attempt);
    return other && examBeside(other, attempt);
  }
}
