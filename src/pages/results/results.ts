import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { ribbonOutline } from 'ionicons/icons';
import { groupBy } from '#models/base/group-by';
import {
  countingAttempts,
  gpaAmong,
  inOrderSat,
  type AcademicRecord,
  type Attempt,
} from '#models/results/academic-record';
import { paperLabel } from '#models/exams/exam';
import type { ExamResult, Result } from '#models/results/result';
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

type SeenExam = ExamResult & { courses: Attempt[] };

const labelOf = ({ name, termName }: ExamResult): string => `${name}, ${termName}`;

/** Each exam that gave a mark or a result, the earliest first. Courses with no final are gathered by term. */
function examsIn(papers: Result[], record: AcademicRecord | undefined): SeenExam[] {
  const attempts = (record?.terms ?? []).flatMap((term) => term.attempts).filter(({ courseId }) => courseId);
  const all = [...papers, ...attempts].sort(inOrderSat);
  const idOf = (each: Result | Attempt): string => each.examId ?? `term-${(each as Attempt).termId}`;
  return Array.from(groupBy(all, idOf), ([id, [{ examName, termName }]]) => {
    const courses = attempts.filter((attempt) => idOf(attempt) === id);
    return {
      id,
      name: examName ?? 'Courses with no final',
      termName: termName ?? '',
      courses,
      gpa: gpaAmong(countingAttempts(courses)),
    };
  });
}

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

  protected readonly record = query(resultsApi.transcript, () => ({}));

  protected readonly exams = computed(() => examsIn(this.results.data()?.items ?? [], this.record.data()));
  protected readonly asked = computed(() => this.exams().find(({ id }) => id === this.examId()));
  protected readonly exam = computed(() => this.asked() ?? this.exams().at(-1));
  protected readonly options = computed(() =>
    this.exams()
      .map((exam) => ({ value: exam.id, label: labelOf(exam) }))
      .reverse(),
  );
  protected readonly graded = computed(() => this.exams().filter(({ gpa }) => gpa !== null));
  protected readonly labels = computed(() => this.graded().map(labelOf));
  protected readonly trend = computed(() => [{ label: 'GPA', values: this.graded().map(({ gpa }) => gpa) }]);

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
