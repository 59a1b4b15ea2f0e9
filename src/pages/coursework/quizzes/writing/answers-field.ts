import { ChangeDetectionStrategy, Component, computed, input, linkedSignal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { isChoice, type Answer, type Kind, type Question } from '#models/coursework/quizzes/question';
import { Field } from '../../../shared/forms/field';
import { RowsField } from '../../../shared/forms/rows-field';

const answerOf = (percent: number, text = ''): Answer => ({ text, percent, tolerance: 0, feedback: '' });

export function startingAnswers(kind: Kind): Answer[] {
  if (kind === 'truefalse') return [answerOf(0, 'True'), answerOf(0, 'False')];
  if (kind === 'short' || kind === 'numerical') return [answerOf(100)];
  return kind === 'essay' ? [] : [answerOf(0), answerOf(0)];
}

const HINTS: Partial<Record<Kind, string>> = {
  single: 'Mark the right one.',
  truefalse: 'Mark the right one.',
  multiple: 'Tick the right ones. Wrong ones cost marks, so ticking all earns nothing.',
  short: 'The first that fits decides. * stands for any characters.',
  numerical: 'The first that fits decides. * stands for any number.',
  matching: 'Those that match nothing make it harder to guess.',
};

/** The right ones share the marks, and the wrong ones share as large a loss. */
function evenlyWeighted(answers: readonly Answer[]): Answer[] {
  const right = answers.filter(({ percent }) => percent > 0).length;
  const shareOf = (whole: number, among: number): number => Number((whole / among).toFixed(5));
  return answers.map((each) => ({
    ...each,
    percent: each.percent > 0 ? shareOf(100, right) : shareOf(-100, answers.length - right),
  }));
}

/** A question's choices or accepted answers, with what each earns. */
@Component({
  selector: 'app-answers-field',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, IonIcon],
  templateUrl: './answers-field.html',
  styleUrl: './rows-field.scss',
})
export class AnswersField extends RowsField<Answer> {
  readonly kind = input.required<Kind>();

  protected readonly hint = computed(() => HINTS[this.kind()]);
  protected readonly isChoice = computed(() => isChoice({ kind: this.kind() }));
  protected readonly best = computed(() => Math.max(...this.value().map(({ percent }) => percent)));
  protected readonly showsDetail = linkedSignal({ source: this.binding.resets, computation: () => false });

  protected markRight(index: number, isRight: boolean): void {
    const isSeveral = this.kind() === 'multiple';
    const lowest = Math.min(0, ...this.value().map(({ percent }) => percent));
    const marked = this.value().map((each, at) => {
      if (at === index) return { ...each, percent: isRight ? 100 : 0 };
      return !isSeveral && each.percent === 100 ? { ...each, percent: lowest } : each;
    });
    this.enter(isSeveral ? evenlyWeighted(marked) : marked);
  }

  protected add(): void {
    const answers = [...this.value(), answerOf(this.isChoice() || this.kind() === 'matching' ? 0 : 100)];
    this.enter(this.kind() === 'multiple' && !this.showsDetail() ? evenlyWeighted(answers) : answers);
  }

  protected override remove(index: number): void {
    super.remove(index);
    if (this.kind() === 'multiple' && !this.showsDetail()) this.enter(evenlyWeighted(this.value()));
    // Stems name their matches by place.
    const form = this.host.form();
    const stems = (form.value() as Question).stems.filter(({ answer }) => answer !== index);
    form.enter(
      'stems',
      stems.map((stem) => (stem.answer > index ? { ...stem, answer: stem.answer - 1 } : stem)),
    );
  }
}
