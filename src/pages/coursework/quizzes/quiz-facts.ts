import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Assignment } from '#models/coursework/assignment';
import { COUNTING_LABELS, SHOWING_LABELS } from '#models/coursework/quizzes/quiz';
import type { Quiz } from '#models/coursework/quizzes/quizzes.api';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Brief } from '../assignments/brief';

/** A quiz's instructions and rules; for a student, with their own allowance. */
@Component({
  selector: 'app-quiz-facts',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Brief, FORMAT_PIPES],
  host: { class: 'stack' },
  template: `
    @let it = quiz();
    @if (assignment().brief) {
      <app-brief [assignment]="assignment()" />
    }
    <dl class="facts">
      <dt>Questions</dt>
      <dd>{{ it.questionCount | decimal }}</dd>
      @if (it.opensAt) {
        <dt>Opens</dt>
        <dd>{{ it.opensAt | dateTime }}</dd>
      }
      @if (assignment().practice) {
        <dt>Practice</dt>
        <dd>It counts for nothing, has no limits, and works without a connection.</dd>
      } @else {
        <dt>Time limit</dt>
        <dd>{{ it.minutes ? (it.minutes | counted: 'minute') : 'Until it closes' }}</dd>
        @if (it.own?.extraMinutes; as extra) {
          <dt>Your extra time</dt>
          <dd>{{ extra | counted: 'minute' }}</dd>
        }
        @let attempts = it.attempts + (it.own?.extraAttempts ?? 0);
        <dt>Attempts</dt>
        <dd>{{ attempts }}</dd>
        @if (attempts > 1) {
          <dt>Which counts</dt>
          <dd>{{ counting[it.counts] }}</dd>
        }
        <dt>Answers show</dt>
        <dd>{{ showing[it.showAnswers] }}</dd>
      }
    </dl>
  `,
})
export class QuizFacts {
  readonly quiz = input.required<Quiz>();
  readonly assignment = input.required<Assignment>();

  protected readonly counting = COUNTING_LABELS;
  protected readonly showing = SHOWING_LABELS;
}
