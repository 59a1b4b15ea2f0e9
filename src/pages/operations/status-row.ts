import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { Stamp } from '../shared/feedback/stamp';
import type { Tone } from '../shared/feedback/tone';

@Component({
  selector: 'app-status-row',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Stamp],
  host: { class: 'row', role: 'group', '[attr.aria-label]': 'name()' },
  template: `
    <div class="stack tight grow">
      <div class="cluster between">
        <span class="strong">{{ name() }}</span>
        <app-stamp [tone]="tone()">{{ state() }}</app-stamp>
      </div>
      <p class="soft small"><ng-content /></p>
      <ng-content select="[rowAction]" />
    </div>
  `,
})
export class StatusRow {
  readonly name = input.required<string>();
  readonly state = input.required<string>();
  readonly tone = input<Tone>('neutral');
}
