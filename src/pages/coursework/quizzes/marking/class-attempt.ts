import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { attemptsApi } from '#models/coursework/quizzes/attempts.api';
import { query } from '../../../../data/query';
import { Notice } from '../../../shared/feedback/notice';
import { State } from '../../../shared/feedback/state';
import type { Action } from '../../../shared/layout/action';
import { Figure } from '../../../shared/layout/figure';
import { FORMAT_PIPES } from '../../../shared/layout/format-pipes';
import { Page } from '../../../shared/layout/page';
import { urlParam } from '../../../shared/lists/url-params';
import { LateAnswer } from '../late-answer';
import { QuestionCard } from '../question-card';
import { AnswerMark } from './answer-mark';
import { injectLateDecision } from './late-decision';

/** One student's attempt, for marking its essays and deciding on its late answers. */
@Component({
  selector: 'app-class-attempt',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AnswerMark, Figure, FORMAT_PIPES, LateAnswer, Notice, Page, QuestionCard, RouterLink, State],
  templateUrl: './class-attempt.html',
})
export class ClassAttemptPage {
  readonly id = input.required<string>();

  private readonly decideLate = injectLateDecision();
  protected readonly only = urlParam('only');
  protected readonly attempt = query(attemptsApi.read, () => ({ id: this.id() }));
  private readonly listed = query(attemptsApi.list, () => {
    const id = this.attempt.data()?.quizId;
    return id ? { id } : undefined;
  });
  private readonly others = computed(() => (this.listed.data()?.items ?? []).filter(({ id }) => id !== this.id()));
  protected readonly siblings = computed(() =>
    this.others().filter(({ studentId }) => studentId === this.attempt.data()?.studentId),
  );
  protected readonly hasEssays = computed(() => this.attempt.data()?.questions.some(({ kind }) => kind === 'essay'));
  private readonly lateAnswers = computed(
    () => this.attempt.data()?.questions.flatMap(({ lateAnswer }) => lateAnswer ?? []) ?? [],
  );

  protected readonly late = computed(() => {
    const lastLateAt = this.lateAnswers()
      .map(({ receivedAt }) => receivedAt)
      .sort()
      .at(-1);
    if (!lastLateAt) return undefined;
    const shownAt = this.attempt.data()?.answersShownAt;
    const isWaiting = this.lateAnswers().some(({ declined }) => !declined);
    return {
      id: this.id(),
      lateAnswers: this.lateAnswers().length,
      lastLateAt,
      isWaiting,
      followsKey: !!shownAt && lastLateAt > shownAt,
    };
  });

  protected readonly actions = computed<Action[]>(() => {
    const waiting = this.others().filter(({ finishedAt, marks }) => finishedAt && marks === null);
    const link = `/quiz-attempts/${waiting[0]?.id}`;
    return [
      {
        label: `Next to mark (${waiting.length})`,
        hidden: waiting.length === 0,
        link,
        queryParams: { only: 'essays' },
      },
    ];
  });

  protected decide(accepted: boolean): void {
    const [quizId, late] = [this.attempt.data()?.quizId, this.late()];
    if (quizId && late) void this.decideLate(quizId, [late], accepted);
  }
}
