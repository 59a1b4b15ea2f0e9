import { ChangeDetectionStrategy, Component, computed, input, signal } from '@angular/core';
import { groupBy } from '#models/base/group-by';
import { counted, listed } from '#models/base/plural';
import { sum } from '#models/base/sum';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { attemptsApi } from '#models/coursework/quizzes/attempts.api';
import { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import { query } from '../../../../data/query';
import { ThreadList } from '../../../shared/coursework/thread-list';
import { Notice } from '../../../shared/feedback/notice';
import { State } from '../../../shared/feedback/state';
import { injectDownload } from '../../../shared/files/download-button';
import { Field } from '../../../shared/forms/field';
import { FormDialog } from '../../../shared/forms/form-dialog';
import { routeForm } from '../../../shared/forms/route-form';
import type { Action } from '../../../shared/layout/action';
import { Figure } from '../../../shared/layout/figure';
import { FORMAT_PIPES } from '../../../shared/layout/format-pipes';
import { Page } from '../../../shared/layout/page';
import { injectAssignmentActions } from '../../assignments/assignment-actions';
import { ClassList, type RowExtras } from '../../assignments/class-list';
import { classWork, type ShownWork } from '../../assignments/class-work';
import { GroupFilter } from '../../assignments/group-filter';
import { QuizFacts } from '../quiz-facts';
import { injectLateDecision } from './late-decision';

/** A quiz as staff see it: how the class stands. */
@Component({
  selector: 'app-class-quiz',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    ClassList,
    Field,
    Figure,
    FORMAT_PIPES,
    FormDialog,
    GroupFilter,
    Notice,
    Page,
    QuizFacts,
    State,
    ThreadList,
  ],
  templateUrl: './class-quiz.html',
  styles: 'details.sheet { padding-block: 0; } details[open] { padding-block-end: 16px; }',
})
export class ClassQuizPage {
  readonly id = input.required<string>();

  private readonly download = injectDownload();
  protected readonly common = injectAssignmentActions();
  protected readonly decideLate = injectLateDecision();
  protected readonly assignment = query(assignmentsApi.read, () => ({ id: this.id() }));
  protected readonly quiz = query(quizzesApi.read, () => ({ id: this.id() }));
  protected readonly work = classWork(this.id);
  private readonly listed = query(attemptsApi.list, () => ({ id: this.id() }));
  private readonly attempts = computed(() => this.listed.data()?.items ?? []);
  protected readonly everyone = computed(() => this.work.query.data()?.items ?? []);
  protected readonly late = computed(() => this.attempts().filter(({ lateAnswers }) => lateAnswers > 0));
  protected readonly sharedWith = computed(() => listed(this.quiz.data()?.design?.sharedWith ?? []));
  protected readonly student = signal<ShownWork | undefined>(undefined);

  protected readonly tally = computed(() => {
    const marks = this.work.rows().flatMap(({ submission }) => submission?.marks ?? []);
    return {
      finished: this.work.rows().filter(({ submission }) => submission).length,
      running: this.attempts().filter(({ finishedAt }) => !finishedAt).length,
      average: marks.length > 0 ? sum(marks) / marks.length : null,
    };
  });

  protected readonly allowance = routeForm(quizzesApi.allow, {
    fields: { extraMinutes: 0 as number | null, extraAttempts: 0 as number | null },
    queue: () => ({ label: `Extra time or attempts for ${this.student()?.name}` }),
    about: [this.student],
    done: 'Saved',
  });

  protected readonly actions = computed<Action[]>(() => {
    const assignment = this.assignment.data();
    if (!assignment) return [];
    const { id } = assignment;
    const next = this.attempts().find(({ finishedAt, marks }) => finishedAt && marks === null);
    const isTaken = this.attempts().length > 0 || this.everyone().some(({ submission }) => submission);
    return [
      {
        label: 'Mark essays',
        primary: true,
        hidden: !next,
        link: `/quiz-attempts/${next?.id}`,
        queryParams: { only: 'essays' },
      },
      { label: 'Questions and keys', link: `/quizzes/${id}/questions` },
      { label: 'Edit', link: `/quizzes/${id}/edit` },
      { label: 'Try it', link: `/quizzes/${id}/practice` },
      { label: 'Export marks', run: () => this.download(assignmentsApi.exportMarks, { id }) },
      { label: 'Delete', danger: true, hidden: isTaken, run: () => this.common.remove(assignment) },
    ];
  });

  protected readonly extras = computed(() => {
    const [id, isPractice] = [this.id(), this.assignment.data()?.practice];
    const byStudent = groupBy(this.attempts(), ({ studentId }) => studentId);
    const allowances = new Map(this.quiz.data()?.design?.allowances.map((each) => [each.studentId, each]));
    return (row: ShownWork): RowExtras => {
      const { studentId } = row;
      const [own = [], extra] = [byStudent.get(studentId), allowances.get(studentId)];
      const late = own.find(({ lateAnswers }) => lateAnswers > 0);
      const shown = late ?? own.at(-1);
      const allow = (): void => {
        this.student.set(row);
        this.allowance.open(extra, { id, studentId });
      };
      const notes = [
        own.some(({ finishedAt }) => !finishedAt) && 'Under way',
        own.length > 1 && counted(own.length, 'attempt'),
        late && counted(late.lateAnswers, 'late answer'),
        extra?.extraMinutes && counted(extra.extraMinutes, 'extra minute'),
        extra?.extraAttempts && counted(extra.extraAttempts, 'extra attempt'),
      ];
      return {
        link: shown && `/quiz-attempts/${shown.id}`,
        note: notes.filter(Boolean).join(' · '),
        actions: [
          { label: 'Extra time or attempts', hidden: isPractice, run: allow },
          {
            label: 'Grade by hand',
            hidden: isPractice,
            link: `/assignments/${id}/grade`,
            queryParams: { student: studentId },
          },
        ],
      };
    };
  });
}
