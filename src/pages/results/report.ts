import { ChangeDetectionStrategy, Component, computed, viewChild } from '@angular/core';
import { RouterLink, type Params } from '@angular/router';
import { downloadOutline } from 'ionicons/icons';
import { bandsOf } from '#models/results/distribution';
import { MARK_CODE_LABELS } from '#models/results/mark';
import { resultsApi, type PaperFigures } from '#models/results/results.api';
import type { Action } from '../shared/layout/action';
import { groupOptions, termOptions } from '../shared/forms/choices';
import { injectDownload } from '../shared/files/download-button';
import { Figure } from '../shared/layout/figure';
import { CountedPipe, DecimalPipe, PercentagePipe } from '../shared/layout/format-pipes';
import { LIST, List, type Filter } from '../shared/lists/list';
import { Page } from '../shared/layout/page';
import { urlParam } from '../shared/lists/url-params';
import { examOptions } from './exam-options';
import { GradeBar } from './grade-bar';
import { GradeChart } from './grade-chart';
import { PaperLabelPipe } from './result-pipes';

@Component({
  selector: 'app-results-report',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    CountedPipe,
    DecimalPipe,
    Figure,
    GradeBar,
    GradeChart,
    LIST,
    Page,
    PaperLabelPipe,
    PercentagePipe,
    RouterLink,
  ],
  templateUrl: './report.html',
  styles: `
    .bands {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(max(5rem, 30%), 1fr));
    }
    .bands a {
      flex-direction: column;
      gap: 0;
      padding-inline: 4px;
      box-shadow:
        -1px 0 var(--rule),
        0 -1px var(--rule);
    }
    .bands .number {
      color: var(--accent);
      font-weight: 600;
    }
  `,
})
export class ResultsReportPage {
  private readonly download = injectDownload();
  private readonly list = viewChild<List<typeof resultsApi.report>>(List);
  private readonly terms = termOptions();
  private readonly exams = examOptions('published');
  private readonly cohorts = groupOptions('cohorts');
  protected readonly api = resultsApi;
  protected readonly bandsOf = bandsOf;
  protected readonly labels: Partial<Record<string, string>> = MARK_CODE_LABELS;

  protected readonly filters = computed<Filter[]>(() => [
    { name: 'termId', label: 'Term', options: this.terms() },
    { name: 'examId', label: 'Exam', options: this.exams() },
    { name: 'cohortId', label: 'Cohort', options: this.cohorts() },
  ]);

  private readonly examId = urlParam('examId');
  protected readonly actions = computed<Action[]>(() => [
    { label: 'Results sheet', hidden: !this.examId(), link: `/exams/${this.examId()}/board` },
    {
      label: 'Export CSV',
      icon: downloadOutline,
      primary: true,
      run: () => this.download(resultsApi.report, { ...this.list()?.matching(), format: 'csv' }),
    },
  ]);

  protected readonly keyOf = ({ paperId }: PaperFigures): string => paperId;

  protected readonly link = ({ paperId }: PaperFigures): string => {
    const cohortId = this.list()?.matching().cohortId;
    return `/results?paperId=${paperId}${cohortId ? `&cohortId=${cohortId}` : ''}`;
  };

  /** The list of the students behind one band, under the same filters. */
  protected studentsIn(band: string): Params {
    const { q: papers, ...filters } = this.list()?.matching() ?? {};
    return { ...filters, papers, band };
  }
}
