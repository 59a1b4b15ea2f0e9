import { ChangeDetectionStrategy, Component, computed, effect, input, signal, untracked } from '@angular/core';
import { marksProblem } from '#models/coursework/assignment';
import { attemptsApi, type Attempt, type AttemptQuestion } from '#models/coursework/quizzes/attempts.api';
import { Notice } from '../../../shared/feedback/notice';
import { Field } from '../../../shared/forms/field';
import { RouteFormView } from '../../../shared/forms/form';
import { routeForm } from '../../../shared/forms/route-form';
import { FormattedText } from '../../../shared/text/formatted-text';

/** A lecturer's marks and comment for one answer. An essay shows the form at once. */
@Component({
  selector: 'app-answer-mark',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormattedText, Notice, RouteFormView],
  host: { class: 'stack snug' },
  template: `
    @let it = question();
    @if (it.guide) {
      <app-notice heading="Marking guide"><app-formatted-text [text]="it.guide" [format]="it.format" /></app-notice>
    }
    @if (it.kind === 'essay' || it.markedByHand || it.comment || isWanted()) {
      <form [appForm]="form">
        <app-field
          name="marks"
          type="number"
          [label]="'Marks out of ' + it.outOf"
          [hint]="it.kind === 'essay' ? undefined : 'Leave it empty to go by the key.'"
        />
        <app-field name="comment" label="Comment" type="multiline" optional [rows]="2" />
        <div><button class="button" [attr.aria-busy]="form.busy()">Save marks</button></div>
      </form>
    } @else {
      <div>
        <button type="button" class="button plain" (click)="isWanted.set(true)">Change the marks or comment</button>
      </div>
    }
  `,
})
export class AnswerMark {
  readonly attempt = input.required<Attempt>();
  readonly position = input.required<number>();
  readonly question = input.required<AttemptQuestion>();

  protected readonly isWanted = signal(false);
  protected readonly form = routeForm(attemptsApi.mark, {
    fields: { marks: null as number | null, comment: '' },
    check: ({ marks }) => {
      const problem = marksProblem(marks ?? 0, this.question().outOf);
      return problem ? { marks: problem } : undefined;
    },
    queue: () => ({
      label: `Question ${this.position() + 1} of ${this.attempt().title} for ${this.attempt().studentName}`,
    }),
    done: 'Marks saved',
  });

  private readonly saved = computed(
    () => {
      const { markedByHand, review, comment } = this.question();
      return { id: this.attempt().id, marks: markedByHand ? review?.marks : null, comment };
    },
    { equal: (a, b) => JSON.stringify(a) === JSON.stringify(b) },
  );

  constructor() {
    effect(() => {
      const { id, ...values } = this.saved();
      untracked(() => this.form.dirty() || this.form.reset(values, { id, position: this.position() }));
    });
  }
}
