import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';
import { isBeingPlanned, takesForms, type ExamStatus } from '#models/exams/exam';
import { examsApi, type ExamDetail } from '#models/exams/exams.api';
import { counted } from '#models/base/plural';
import { sum } from '#models/base/sum';
import { Clock } from '../../data/clock';
import { query } from '../../data/query';
import { Formats } from '../../services/formats';
import type { Action } from '../shared/layout/action';
import { ClashList } from './clash-list';
import { Empty } from '../shared/feedback/empty';
import { Writer } from '../shared/feedback/writer';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Notice } from '../shared/feedback/notice';
import { Page } from '../shared/layout/page';
import type { Question } from '../shared/feedback/question';
import { Stamp } from '../shared/feedback/stamp';
import { State } from '../shared/feedback/state';
import { Tabs, type Tab } from '../shared/layout/tabs';
import { ExamEditor } from './exam-editor';
import { FormsTab } from './forms-tab';
import { markingQuestion, scheduleQuestion } from './next-step';
import { PapersTab } from './papers-tab';
import { EXAM_STAMPS } from './stamps';

/** An exam as an administrator runs it. */
@Component({
  selector: 'app-exam-office',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    ClashList,
    Empty,
    ExamEditor,
    FORMAT_PIPES,
    FormsTab,
    Notice,
    Page,
    PapersTab,
    RouterLink,
    Stamp,
    State,
    Tabs,
  ],
  templateUrl: './exam-office.html',
})
export class ExamOfficePage {
  readonly id = input.required<string>();

  private readonly clock = inject(Clock);
  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  private readonly navigation = inject(NavController);
  private readonly editor = viewChild.required(ExamEditor);
  protected readonly stamps = EXAM_STAMPS;
  protected readonly exam = query(examsApi.read, () => ({ id: this.id() }));

  private readonly isPlanned = computed(() => isBeingPlanned(this.exam.data() ?? { status: 'published' }));
  protected readonly clashes = query(examsApi.clashes, () => (this.isPlanned() ? { id: this.id() } : undefined));
  protected readonly studentsWithClashes = computed(() => (this.isPlanned() && this.clashes.data()?.studentCount) || 0);
  protected readonly roomClashes = computed(() => (this.isPlanned() && this.clashes.data()?.rooms) || []);
  protected readonly undated = computed(() => this.exam.data()?.papers.filter(({ date }) => !date).length);

  protected readonly facts = computed(() => {
    const exam = this.exam.data();
    if (exam && !takesForms(exam)) return `${exam.termName} · Interim, with no forms`;
    return (
      exam &&
      `${exam.termName} · ${exam.kind === 'final' ? 'Final' : 'Interim'} · Forms from ${this.formats.dateTime(exam.formOpen, 'short')} to ${this.formats.dateTime(exam.formClose, 'short')}`
    );
  });

  protected readonly tabs = computed<Tab[]>(() => {
    const exam = this.exam.data();
    return [
      { id: 'papers', label: 'Papers', count: exam?.papers.length },
      {
        id: 'forms',
        label: 'Forms',
        count: sum(Object.values(exam?.formCounts ?? {})),
      },
      {
        id: 'clashes',
        label: 'Clashes',
        count: this.clashes.data() && (this.clashes.data()?.total ?? 0) + this.roomClashes().length,
        hidden: !this.isPlanned(),
      },
    ];
  });

  protected readonly actions = computed<Action[]>(() => {
    const exam = this.exam.data();
    if (!exam) return [];
    const { id, status, papers } = exam;
    const hasBegun = papers.some(({ date }) => date && date <= this.clock.now());
    const steps: Record<ExamStatus, Action> = {
      draft: {
        label: 'Schedule',
        run: () => this.moveTo('scheduled', scheduleQuestion(exam, this.studentsWithClashes())),
      },
      scheduled: {
        label: 'Start marking',
        run: () => this.moveTo('evaluating', markingQuestion(exam, this.clock.now())),
      },
      evaluating: { label: 'Review and publish', link: `/exams/${id}/publish` },
      published: { label: 'See results', link: `/exams/${id}/publish` },
    };
    return [
      { label: 'Timetabler', hidden: !isBeingPlanned(exam) || papers.length === 0, link: `/exams/${id}/timetabler` },
      {
        ...steps[status],
        primary: status !== 'scheduled' || hasBegun,
        hidden: papers.length === 0 && isBeingPlanned(exam),
      },
      { label: 'Seating', hidden: papers.length === 0, link: `/exams/${id}/seating` },
      { label: 'Edit exam', hidden: status === 'published', run: () => this.editor().edit(exam) },
      {
        label: 'Delete',
        danger: true,
        hidden: status === 'published' || (takesForms(exam) && Object.values(exam.formCounts ?? {}).some(Boolean)),
        run: () => this.remove(exam),
      },
    ];
  });

  private moveTo(status: ExamStatus, confirm: Question): Promise<unknown> {
    const done = status === 'scheduled' ? 'Exam scheduled' : 'Marking has started';
    return this.writer.write(examsApi.setStatus, { id: this.id(), status }, { confirm, done });
  }

  private async remove({ id, name, papers }: ExamDetail): Promise<void> {
    const confirm = {
      title: `Delete ${name} and its ${counted(papers.length, 'paper')}?`,
      action: 'Delete',
      danger: true,
    };
    const options = { confirm, queue: { label: `Delete ${name}` }, done: 'Exam deleted' };
    if (await this.writer.write(examsApi.remove, { id }, options)) await this.navigation.navigateBack('/exams');
  }
}
