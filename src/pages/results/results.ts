import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { ribbonOutline } from 'ionicons/icons';
import { attemptsOf, replacementSentences } from '#models/results/academic-record';
import { paperLabel } from '#models/exams/exam';
import type { Result } from '#models/results/result';
import { resultsApi, revisionsApi } from '#models/results/results.api';
import { Outbox } from '../../data/outbox';
import { query } from '../../data/query';
import type { Action } from '../shared/layout/action';
import { Chart } from '../shared/layout/chart';
import { Empty } from '../shared/feedback/empty';
import { Writer } from '../shared/feedback/writer';
import { Field } from '../shared/forms/field';
import { FormDialog } from '../shared/forms/form-dialog';
import { Notice } from '../shared/feedback/notice';
import { Page } from '../shared/layout/page';
import { routeForm } from '../shared/forms/route-form';
import { State } from '../shared/feedback/state';
import { urlParam } from '../shared/lists/url-params';
import { ExamResultView } from './exam-result';
import { GpaPipe, MarkPipe, PaperLabelPipe } from './result-pipes';

@Component({
  selector: 'app-results',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Chart,
    Empty,
    ExamResultView,
    Field,
    FormDialog,
    GpaPipe,
    MarkPipe,
    Notice,
    Page,
    PaperLabelPipe,
    RouterLink,
    State,
  ],
  templateUrl: './results.html',
})
export class ResultsPage {
  private readonly writer = inject(Writer);
  private readonly outbox = inject(Outbox);
  private readonly requests = this.outbox.pending(revisionsApi.request);
  private readonly withdrawals = this.outbox.pending(revisionsApi.withdraw);
  protected readonly examId = urlParam('examId');
  protected readonly results = query(resultsApi.list, () => ({}));
  protected readonly icon = ribbonOutline;
  protected readonly disputed = signal<Result | undefined>(undefined);

  protected readonly exams = computed(() => this.results.data()?.exams ?? []);
  protected readonly asked = computed(() => this.exams().find(({ id }) => id === this.examId()));
  protected readonly exam = computed(() => this.asked() ?? this.exams().at(-1));
  protected readonly labels = computed(() => this.exams().map(({ name, termName }) => `${name}, ${termName}`));
  protected readonly options = computed(() =>
    this.exams()
      .map(({ id }, index) => ({ value: id, label: this.labels()[index] ?? '' }))
      .reverse(),
  );
  protected readonly trend = computed(() => [{ label: 'GPA', values: this.exams().map(({ gpa }) => gpa) }]);

  protected readonly replacements = computed(() =>
    replacementSentences(attemptsOf(this.results.data()?.items ?? []), this.exam()?.id ?? ''),
  );

  protected readonly shown = computed(() =>
    (this.results.data()?.items ?? [])
      .filter(({ examId }) => examId === this.exam()?.id)
      .map((result) => this.withUnsent(result)),
  );

  protected readonly form = routeForm(revisionsApi.request, {
    fields: { reason: '' },
    done: 'Your request has been sent',
    queue: () => {
      const result = this.disputed();
      return { label: `Re-evaluation of ${result && paperLabel(result)}` };
    },
    about: [this.disputed],
  });

  protected readonly actions = (result: Result): Action[] => [
    result.reEvaluation === 'pending'
      ? { label: 'Withdraw the request', run: () => this.withdraw(result) }
      : {
          label: 'Ask for re-evaluation',
          disabled: result.reEvaluation !== null || result.code === 'WH',
          run: () => this.ask(result),
        },
  ];

  private withUnsent(result: Result): Result {
    const latest = (entries: { input: { id: string }; order: number }[]): number =>
      entries.findLast(({ input: { id } }) => id === result.paperId)?.order ?? 0;
    const [asked, withdrawn] = [latest(this.requests()), latest(this.withdrawals())];
    return asked === withdrawn ? result : { ...result, reEvaluation: asked > withdrawn ? 'pending' : null };
  }

  private ask(result: Result): void {
    this.disputed.set(result);
    this.form.open({}, { id: result.paperId });
  }

  private withdraw(result: Result): Promise<unknown> {
    return this.writer.write(
      revisionsApi.withdraw,
      { id: result.paperId },
      {
        confirm: { title: `Withdraw your request for ${paperLabel(result)}?`, action: 'Withdraw' },
        done: 'Request withdrawn',
      },
    );
  }
}
