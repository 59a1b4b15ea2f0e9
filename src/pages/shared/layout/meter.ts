import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { toneColour, type Tone } from '../feedback/tone';

/** How much of a whole. With a null value it shows work of unknown length. */
@Component({
  selector: 'app-meter',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: {
    role: 'progressbar',
    'aria-valuemin': '0',
    '[attr.aria-label]': 'label()',
    '[attr.aria-valuemax]': 'max()',
    '[attr.aria-valuenow]': 'value()',
  },
  template: `
    <i
      [class.unknown]="value() === null"
      [style.inline-size.%]="share(value() ?? max() / 3)"
      [style.background]="colour()"
    ></i>
    @if (mark(); as mark) {
      <b [style.inset-inline-start.%]="share(mark)"></b>
    }
  `,
  styles: `
    :host {
      position: relative;
      display: block;
      flex: none;
      min-inline-size: 3rem;
      block-size: 6px;
      border-radius: 3px;
      background: var(--rule);
      print-color-adjust: exact;
    }
    i {
      display: block;
      block-size: 100%;
      border-radius: inherit;
    }
    b {
      position: absolute;
      inset-block: -3px;
      inline-size: 2px;
      background: var(--ink);
    }
    .unknown {
      animation: sweep 1s ease-in-out infinite alternate;
    }
    @keyframes sweep {
      to {
        margin-inline-start: 66.7%;
      }
    }
  `,
})
export class Meter {
  readonly label = input.required<string>();
  readonly value = input.required<number | null>();
  readonly max = input(100);
  /** A threshold, drawn as a tick. */
  readonly mark = input<number>();
  readonly tone = input<Tone>('neutral');

  protected readonly colour = computed(() => (this.tone() === 'neutral' ? 'var(--accent)' : toneColour(this.tone())));

  protected share(part: number): number {
    return this.max() > 0 ? Math.min(100, Math.max(0, (100 * part) / this.max())) : 0;
  }
}
