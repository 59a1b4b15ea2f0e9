import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { Figure } from '../shared/layout/figure';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import type { Tone } from '../shared/feedback/tone';

/** A due date, and how far off it is once it is near. */
@Component({
  selector: 'app-due-figure',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Figure, FORMAT_PIPES],
  template: `
    @let day = date() | day;
    @let distance = date() | relative;
    <app-figure [label]="label()" [tone]="tone()" [value]="day">{{ distance === day ? '' : distance }}</app-figure>
  `,
})
export class DueFigure {
  readonly label = input.required<string>();
  readonly date = input.required<string>();
  readonly tone = input<Tone>('neutral');
}
