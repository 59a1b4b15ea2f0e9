import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { toneColour, type Tone } from './tone';

/** A status, as a word. */
@Component({
  selector: 'app-stamp',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[style.color]': 'colour()' },
  template: '<ng-content />',
  styles: `
    :host {
      display: inline-block;
      inline-size: max-content;
      max-inline-size: 100%;
      padding: 1px 6px;
      border: 1px solid color-mix(in srgb, currentcolor 45%, transparent);
      border-radius: 3px;
      background: color-mix(in srgb, currentcolor 7%, var(--sheet));
      font: 600 var(--text-small) / 1.35 var(--sans);
      overflow-wrap: normal;
    }
    :host::first-letter {
      text-transform: uppercase;
    }
  `,
})
export class Stamp {
  readonly tone = input<Tone>('neutral');

  protected readonly colour = computed(() => toneColour(this.tone()));
}
