import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import type { Review, ShownQuestion } from '#models/coursework/quizzes/paper';
import { readQuantity } from '#models/coursework/quizzes/quantity';
import { BLANK, isBlank, LONGEST_ESSAY, LONGEST_LINE, type Response } from '#models/coursework/quizzes/scoring';
import { Formats } from '../../../services/formats';
import { Stamp } from '../../shared/feedback/stamp';
import type { Tone } from '../../shared/feedback/tone';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { FormattedText } from '../../shared/text/formatted-text';

/** One question with its answer, to give or to look back on. Its content goes at the foot. */
@Component({
  selector: 'app-question-card',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, FormattedText, Stamp],
  host: {
    class: 'sheet stack snug',
    role: 'group',
    '[attr.aria-label]': '"Question " + number()',
    // With nothing to fill in, a keyboard still needs a way down the page.
    '[attr.tabindex]': 'locked() ? 0 : null',
  },
  templateUrl: './question-card.html',
  styles: `
    h2 {
      font-size: var(--text-large);
    }
    .choice {
      padding: 8px 12px;
      border: var(--hairline);
      border-radius: var(--radius);
    }
    .choice:has(:checked) {
      border-color: var(--accent);
      background: var(--accent-tint);
    }
    .choice.wrong:has(:checked) {
      border-color: var(--bad);
      background: none;
    }
    .choice:has(:disabled) {
      cursor: default;
    }
    .choice input {
      flex: none;
    }
    .choice .cluster > app-formatted-text {
      flex: 1 1 6rem;
    }
    .pair > * {
      flex: 1 1 12rem;
      min-inline-size: 0;
    }
    .given,
    .feedback {
      padding: 8px 12px;
      border-radius: var(--radius);
      background: var(--wash);
      overflow-wrap: anywhere;
    }
    .clear {
      align-self: flex-start;
    }
  `,
})
export class QuestionCard {
  private static count = 0;

  readonly question = input.required<ShownQuestion>();
  readonly number = input.required<number>();
  readonly response = input<Response>();
  readonly review = input<Review>();
  readonly locked = input(false);
  readonly unsent = input(false);
  readonly given = output<Response>();

  private readonly formats = inject(Formats);
  protected readonly id = `question-${++QuestionCard.count}`;
  protected readonly longest = { essay: LONGEST_ESSAY, line: LONGEST_LINE };
  protected readonly answer = computed(() => this.response() ?? BLANK);
  protected readonly isBlank = computed(() => isBlank(this.answer()));

  /** "1,500" is not the same number to everyone, so the student is shown how theirs was understood. */
  protected readonly reading = computed(() => {
    const { text, decimalComma } = this.answer();
    if (this.question().kind !== 'numerical' || !text.trim()) return undefined;
    const quantity = readQuantity(text, decimalComma);
    if (!quantity) return 'This is not a number yet. Use decimals, not a fraction.';
    return `Read as ${`${String(quantity.value).replace('.', this.formats.decimalMark)} ${quantity.unit}`.trim()}.`;
  });

  protected readonly verdict = computed((): { tone: Tone; label: string } | undefined => {
    const marks = this.review()?.marks;
    if (marks === undefined) return undefined;
    if (marks === null) return { tone: 'info', label: 'Not marked' };
    if (this.isBlank()) return { tone: 'neutral', label: 'Not answered' };
    if (this.question().kind === 'essay' || this.question().outOf === 0) return undefined;
    if (marks <= 0) return { tone: 'bad', label: 'Wrong' };
    return marks < this.question().outOf ? { tone: 'warn', label: 'Partly right' } : { tone: 'good', label: 'Right' };
  });

  protected pick(place: number, isChosen: boolean): void {
    const others = this.question().kind === 'multiple' ? this.answer().picks.filter((other) => other !== place) : [];
    this.given.emit({ text: '', picks: isChosen ? [...others, place] : others });
  }

  protected match(stem: number, place: string): void {
    const picks = this.question().stems.map((_, each) =>
      each === stem ? Number(place) : (this.answer().picks[each] ?? -1),
    );
    this.given.emit({ text: '', picks });
  }

  protected type(text: string): void {
    this.given.emit({ picks: [], text, decimalComma: this.formats.decimalMark === ',' || undefined });
  }
}
