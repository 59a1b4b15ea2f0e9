import { ChangeDetectionStrategy, Component, computed, ElementRef, inject, input } from '@angular/core';
import { listedFew } from '#models/base/plural';
import { attemptsApi } from '#models/coursework/quizzes/attempts.api';
import { isBlank } from '#models/coursework/quizzes/scoring';
import { Connection } from '../../../../data/connection';
import { query } from '../../../../data/query';
import { QuizSitting } from '../../../../services/coursework/quiz-sitting';
import { Feedback } from '../../../shared/feedback/feedback';
import { Notice } from '../../../shared/feedback/notice';
import { problemText } from '../../../shared/feedback/problem-text';
import { State } from '../../../shared/feedback/state';
import type { Action } from '../../../shared/layout/action';
import { ActionButton } from '../../../shared/layout/action-button';
import { Figure } from '../../../shared/layout/figure';
import { FORMAT_PIPES } from '../../../shared/layout/format-pipes';
import { Page } from '../../../shared/layout/page';
import { LateAnswer } from '../late-answer';
import { QuestionCard } from '../question-card';

/** Further from the end than this, a date says more than a countdown. */
const COUNTDOWN_SECONDS = 6 * 3600;

/** A student's attempt: to answer while it runs, and to look back on afterwards. */
@Component({
  selector: 'app-own-attempt',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton, Figure, FORMAT_PIPES, LateAnswer, Notice, Page, QuestionCard, State],
  templateUrl: './own-attempt.html',
  styles: '.time { font-variant-numeric: tabular-nums; } .progress { flex: 1 1 8rem; gap: 0; }',
})
export class OwnAttemptPage {
  readonly id = input.required<string>();

  private readonly feedback = inject(Feedback);
  private readonly element = inject<ElementRef<Element>>(ElementRef).nativeElement;
  protected readonly online = inject(Connection).online;
  protected readonly attempt = query(attemptsApi.read, () => ({ id: this.id() }));
  protected readonly sitting = new QuizSitting(this.id, this.attempt.data);
  protected readonly problemText = problemText;
  protected readonly handIn: Action = { label: 'Hand in', primary: true, run: () => this.confirmHandIn() };

  /** Their numbers. */
  protected readonly unanswered = computed(() =>
    this.sitting.answers().flatMap((answer, position) => (answer && !isBlank(answer) ? [] : String(position + 1))),
  );
  protected readonly hasLateAnswers = computed(() =>
    this.attempt.data()?.questions.some(({ lateAnswer }) => lateAnswer?.declined === false),
  );

  protected readonly countdown = computed(() => {
    const seconds = this.sitting.secondsLeft();
    return seconds > COUNTDOWN_SECONDS
      ? undefined
      : new Date(seconds * 1000)
          .toISOString()
          .slice(11, 19)
          .replace(/^00:0?|^0/, '');
  });

  /** For a screen reader, which must not be told every second. */
  protected readonly warning = computed(() => {
    const seconds = this.sitting.secondsLeft();
    return seconds <= 60 ? 'Less than a minute is left.' : seconds <= 300 ? 'Less than five minutes are left.' : '';
  });

  private async confirmHandIn(): Promise<void> {
    const left = this.unanswered();
    const message =
      left.length > 0
        ? `Not answered: ${listedFew(left)}. You cannot change your answers afterwards.`
        : 'You cannot change your answers afterwards.';
    await this.feedback.run(() => this.sitting.handIn(), {
      confirm: { title: 'Hand in your answers?', message, action: 'Hand in now' },
    });
    if (this.sitting.isHandedIn()) await this.element.querySelector('ion-content')?.scrollToTop();
  }
}
