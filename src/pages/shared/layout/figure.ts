import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { toneColour, type Tone } from '../feedback/tone';

/** A key figure under its label. Its content is a note below it. */
@Component({
  selector: 'app-figure',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <span class="eyebrow">{{ label() }}</span>
    <span class="value serif" [class.long]="isLong()" [style.color]="colour()">{{ value() ?? '–' }}</span>
    <span class="note soft small"><ng-content /></span>
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      max-inline-size: 100%;
    }
    .value {
      font-size: min(var(--text-figure), 11vw);
      font-variant-numeric: lining-nums tabular-nums;
    }
    .long {
      font-size: min(var(--text-title), var(--text-figure), 8vw);
      line-height: calc(1.25 * min(var(--text-figure), 11vw));
    }
    .note:empty {
      display: none;
    }
  `,
})
export class Figure {
  readonly label = input.required<string>();
  readonly value = input.required<string | number | null | undefined>();
  readonly tone = input<Tone>('neutral');

  protected readonly isLong = computed(() => String(this.value()).length > 11);
  protected readonly colour = computed(() => (this.tone() === 'neutral' ? null : toneColour(this.tone())));
}
