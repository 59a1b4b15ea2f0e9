import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { counted, listedFew } from '#models/base/plural';
import { sumOf } from '#models/base/sum';
import { KIND_LABELS } from '#models/coursework/quizzes/question';
import type { QuestionSummary } from '#models/coursework/quizzes/questions.api';
import { marksOfParts } from '#models/coursework/quizzes/quiz';
import type { Part } from '#models/coursework/quizzes/quizzes.api';
import { Field } from '../../../shared/forms/field';
import type { Action } from '../../../shared/layout/action';
import { ActionMenu } from '../../../shared/layout/action-menu';
import { FORMAT_PIPES } from '../../../shared/layout/format-pipes';
import { RowsField } from '../../../shared/forms/rows-field';

/** A quiz's questions and random draws, in order, with their marks. Its content goes under the list. */
@Component({
  selector: 'app-parts-field',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionMenu, Field, FORMAT_PIPES],
  host: { class: 'stack snug' },
  template: `
    @for (row of rows(); track $index; let index = $index) {
      <div class="line" role="group" [attr.aria-label]="row.title">
        <div class="cells">
          <div class="stack tight">
            <span class="strong" dir="auto">{{ row.title }}</span>
            <span class="soft small">{{ row.detail }}</span>
          </div>
          @if (row.isDraw) {
            <app-field
              class="figure"
              type="number"
              label="Ask"
              [disabled]="isStarted()"
              [value]="row.part.draw"
              [error]="errorAt(index, 'draw')"
              (valueChange)="change(index, { draw: $event })"
            />
          }
          <app-field
            class="figure"
            type="number"
            [label]="row.isDraw ? 'Marks each' : 'Marks'"
            [value]="row.part.marks"
            [error]="errorAt(index, 'marks')"
            (valueChange)="change(index, { marks: $event })"
          />
        </div>
        @if (!isStarted()) {
          <app-action-menu [label]="'Actions for ' + row.title" [actions]="row.actions" />
        }
      </div>
    }
    @if (errorAt(); as message) {
      <p class="field-error form-problem" tabindex="-1">{{ message }}</p>
    }
    @if (value().length > 0) {
      <p class="strong" role="status">{{ asked() | counted: 'question' }}, {{ total() | counted: 'mark' }}</p>
    }
    <ng-content />
  `,
  styleUrl: './rows-field.scss',
  styles:
    '.line { padding-block-end: 8px; border-block-end: var(--hairline); } .cells > .figure { flex-grow: 0; flex-basis: 6rem; } .cells > .stack { flex-basis: 7rem; }',
})
export class PartsField extends RowsField<Part> {
  /** By the ids in `keptIds`, and by those in `bankIds`. */
  readonly kept = input.required<ReadonlyMap<string, QuestionSummary>>();
  readonly chosen = input.required<ReadonlyMap<string, QuestionSummary>>();
  readonly isStarted = input(false);

  protected readonly asked = computed(() => sumOf(this.value(), ({ draw }) => draw));
  protected readonly total = computed(() => marksOfParts(this.value()));

  protected readonly rows = computed(() =>
    this.value().map((part, index) => {
      const questions = [
        ...part.keptIds.map((id) => this.kept().get(id)),
        ...part.bankIds.map((id) => this.chosen().get(id)),
      ];
      const [first] = questions;
      const isDraw = questions.length > 1;
      const move = (step: number) => (): void =>
        this.enter(
          this.value()
            .toSpliced(index, 1)
            .toSpliced(index + step, 0, part),
        );
      const actions: Action[] = [
        { label: 'Move up', hidden: index === 0, run: move(-1) },
        { label: 'Move down', hidden: index === this.value().length - 1, run: move(1) },
        { label: 'Remove', danger: true, run: () => this.remove(index) },
      ];
      const title = isDraw ? `At random from ${counted(questions.length, 'question')}` : (first?.name ?? 'Question');
      const detail = isDraw ? listedFew(questions.map((each) => each?.name ?? '')) : first && KIND_LABELS[first.kind];
      return { part, isDraw, title, detail, actions };
    }),
  );
}
