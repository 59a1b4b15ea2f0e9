import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { examsApi } from '#models/exams/exams.api';
import { counted } from '#models/base/plural';
import { publishingApi, type PaperFigures } from '#models/results/results.api';
import { query } from '../../data/query';
import type { Action } from '../shared/layout/action';
import { Dialog } from '../shared/layout/dialog';
import { Writer } from '../shared/feedback/writer';
import { optionsOf } from '../shared/forms/field-types';
import { Figure } from '../shared/layout/figure';
import { CountedPipe, DateTimePipe, DecimalPipe, PercentagePipe } from '../shared/layout/format-pipes';
import { LIST, type Filter, type ItemOf } from '../shared/lists/list';
import { Notice } from '../shared/feedback/notice';
import { Page } from '../shared/layout/page';
import { SecondExamNotice } from '../shared/exams/second-exam-notice';
import { Stamp } from '../shared/feedback/stamp';
import { State } from '../shared/feedback/state';
import { Tabs, type Tab } from '../shared/layout/tabs';
import { ExamResultView } from './exam-result';
import { GradeBar } from './grade-bar';
import { GradeChart } from './grade-chart';
import { MarkPipe, PaperLabelPipe } from './result-pipes';

type Candidate = ItemOf<typeof publishingApi.candidates>;

@Component({
  selector: 'app-publish',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    CountedPipe,
    DateTimePipe,
    DecimalPipe,
    Dialog,
    ExamResultView,
    Figure,
    GradeBar,
    GradeChart,
    LIST,
    MarkPipe,
    Notice,
    Page,
    PaperLabelPipe,
    PercentagePipe,
    RouterLink,
    SecondExamNotice,
    Stamp,
    State,
    Tabs,
  ],
  templateUrl: './publish.html',
})
export class PublishPage {
  readonly id = input.required<string>();

  private readonly writer = inject(Writer);
  protected readonly api = publishingApi;
  protected readonly readiness = query(publishingApi.readiness, () => ({ id: this.id() }));
  protected readonly previewed = signal<Candidate | undefined>(undefined);
  protected readonly previewing = signal(false);
  protected readonly preview = query(publishingApi.preview, () => {
    const studentId = this.previewed()?.studentId;
    return studentId ? { id: this.id(), studentId } : undefined;
  });

  protected readonly tabs: Tab[] = [
    { id: 'papers', label: 'Papers' },
    { id: 'students', label: 'Students' },
    { id: 'grades', label: 'Grades' },
  ];
  protected readonly filters: Filter[] = [
    { name: 'only', label: 'Mark', options: optionsOf({ blank: 'Blank', AB: 'Absent', WH: 'Withheld' }) },
  ];

  protected readonly actions = computed<Action[]>(() => {
    const { exam, overall } = this.readiness.data() ?? {};
    return [
      {
        label: 'Publish',
        primary: true,
        hidden: exam?.status !== 'evaluating',
        disabled: !overall?.candidates || overall.blank > 0,
        run: () => this.publish(),
      },
      {
        label: 'Open the report',
        hidden: exam?.status !== 'published',
        link: '/reports/results',
        queryParams: { examId: this.id() },
      },
    ];
  });

  protected readonly paperKey = ({ paperId }: PaperFigures): string => paperId;
  protected readonly paperLink = ({ paperId }: PaperFigures): string => `/papers/${paperId}/marks`;
  protected readonly candidateKey = ({ paperId, studentId }: Candidate): string => `${paperId} ${studentId}`;
  protected readonly openPreview = (candidate: Candidate): void => {
    this.previewed.set(candidate);
    this.previewing.set(true);
  };

  private publish(): Promise<unknown> {
    const { overall, studentCount = 0 } = this.readiness.data() ?? {};
    const confirm = {
      title: `Publish ${counted(overall?.candidates ?? 0, 'result')} to ${counted(studentCount, 'student')}?`,
      message: 'Each is notified at once. This cannot be undone, and a mark can then change only by a revision.',
      action: 'Publish',
    };
    return this.writer.write(
      examsApi.setStatus,
      { id: this.id(), status: 'published' },
      { confirm, done: 'Results published' },
    );
  }
}
