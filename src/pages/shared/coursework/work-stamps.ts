import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { stateOf, WORK_STATE_LABELS, type Standing, type WorkState } from '#models/coursework/assignment';
import { Clock } from '../../../data/clock';
import { Stamp } from '../feedback/stamp';
import type { Tone } from '../feedback/tone';

const TONES: Record<WorkState, Tone> = {
  due: 'neutral',
  missing: 'bad',
  submitted: 'info',
  graded: 'good',
  excused: 'neutral',
};

/** Where one student stands on one assignment. */
@Component({
  selector: 'app-work-stamps',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Stamp],
  template: `
    @if (unsent()) {
      <app-stamp tone="warn">Not sent yet</app-stamp>
    } @else {
      <app-stamp [tone]="tones[state()]">{{ labels[state()] }}</app-stamp>
    }
    @if (work().submission?.late) {
      <app-stamp tone="warn">Late</app-stamp>
    }
  `,
  styles: ':host { display: inline-flex; flex-wrap: wrap; gap: 4px; }',
})
export class WorkStamps {
  readonly work = input.required<Standing>();
  /** A submission or a grade is waiting in the outbox. */
  readonly unsent = input(false);

  private readonly clock = inject(Clock);
  protected readonly tones = TONES;
  protected readonly labels = WORK_STATE_LABELS;
  protected readonly state = computed(() => stateOf(this.work(), this.clock.now()));
}
