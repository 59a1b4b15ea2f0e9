import { ChangeDetectionStrategy, Component, computed, inject, input, signal, viewChild } from '@angular/core';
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
import { outlookApi } from '#models/results/course-results.api';
import { CourseOutlooks, NamedCases } from './publishing/outlook-lists';
import { isClear, OutlookNotices } from './publishing/outlook-notices';
import { PaperDecisions } from './publishing/paper-decisions';
import { KindRevision } from './revising/kind-revision';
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
    CourseOutlooks,
    KindRevision,
    NamedCases,
    OutlookNotices,
    PaperDecisions,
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
  private readonly decisions = viewChild.required(PaperDecisions);
  private readonly kindRevision = viewChild(KindRevision);
  private readonly isOpen = computed(() => this.readiness.data()?.exam.status === 'evaluating');
  protected readonly outlookApi = outlookApi;
  protected readonly outlook = query(outlookApi.ofExam, () => (this.isOpen() ? { id: this.id() } : undefined));
  /** Nothing stands in the way, and nobody needs naming. */
  protected readonly isBeyondDoubt = computed(() => {
    const outlook = this.outlook.data();
    return (
      !!outlook && isClear(outlook) && outlook.noGradeCount === 0 && this.readiness.data()?.emptyPapers.length === 0
    );
  });
  protected readonly previewed = signal<Candidate | undefined>(undefined);
  protected readonly previewing = signal(false);
  protected readonly preview = query(publishingApi.preview, () => {
    const studentId = this.previewed()?.studentId;
    return studentId ? { id: this.id(), studentId } : undefined;
  });

  protected readonly tabs = computed<Tab[]>(() => {
    const isInterim = this.readiness.data()?.exam.kind === 'interim' && !this.outlook.data()?.resultCount;
    return [
      { id: 'courses', label: 'Courses', hidden: isInterim },
      { id: 'papers', label: 'Papers' },
      { id: 'students', label: 'Students' },
      { id: 'cases', label: 'No grade, and zeros', hidden: isInterim },
      { id: 'grades', label: 'Grades' },
    ];
  });
  protected readonly filters: Filter[] = [
    {
      name: 'only',
      label: 'Mark',
      options: optionsOf({ blank: 'Blank', AB: 'Absent', WH: 'Withheld', EX: 'Excused' }),
    },
  ];

  protected readonly actions = computed<Action[]>(() => {
    const { exam, overall } = this.readiness.data() ?? {};
    const outlook = this.outlook.data();
    return [
      {
        label: 'Publish',
        primary: true,
        hidden: exam?.status !== 'evaluating',
        disabled: !overall?.candidates || overall.blank > 0 || !outlook || !isClear(outlook),
        run: () => this.publish(),
      },
      {
        label: 'Open the report',
        hidden: exam?.status !== 'published',
        link: '/reports/results',
        queryParams: { examId: this.id() },
      },
      { label: 'Results sheet', hidden: exam?.kind !== 'final', link: `/exams/${this.id()}/board` },
      {
        label: 'Correct its kind',
        minor: true,
        hidden: exam?.status !== 'published',
        run: () => this.kindRevision()?.form.open(),
      },
    ];
  });

  protected readonly paperKey = ({ paperId }: PaperFigures): string => paperId;
  protected readonly paperLink = ({ paperId }: PaperFigures): string => `/papers/${paperId}/marks`;
  protected readonly paperName = ({ courseCode }: PaperFigures): string => courseCode;
  protected readonly paperActions = (paper: PaperFigures): Action[] => [
    { label: 'Moderate', run: () => this.decisions().moderate(paper) },
    { label: 'Excuse a student', run: () => this.decisions().excuse(paper) },
  ];
  protected readonly candidateKey = ({ paperId, studentId }: Candidate): string => `${paperId} ${studentId}`;
  protected readonly openPreview = (candidate: Candidate): void => {
    this.previewed.set(candidate);
    this.previewing.set(true);
  };

  private publish(): Promise<unknown> {
    const { overall, studentCount = 0 } = this.readiness.data() ?? {};
    const { resultCount = 0, noGradeCount = 0, studentCount: withResults = 0 } = this.outlook.data() ?? {};
    const [what, students] = [
      resultCount > 0 ? counted(resultCount, 'result') : counted(overall?.candidates ?? 0, 'mark'),
      Math.max(studentCount, withResults),
    ];
    const ungraded = noGradeCount > 0 ? `${counted(noGradeCount, 'result')} will have no grade. ` : '';
    const confirm = {
      title: `Publish ${what} to ${counted(students, 'student')}?`,
      message: `${ungraded}Each student is notified at once. This cannot be undone, and a mark can then change only by a revision.`,
      action: 'Publish',
    };
    return this.writer.write(
      examsApi.setStatus,
      { id: this.id(), status: 'published' },
      { confirm, done: 'Results published' },
    );
  }
}
