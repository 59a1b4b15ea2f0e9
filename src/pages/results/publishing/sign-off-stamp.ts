import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { SignOffState } from '#models/results/course-results.api';
import { Stamp } from '../../shared/feedback/stamp';
import type { Tone } from '../../shared/feedback/tone';

@Component({
  selector: 'app-sign-off-stamp',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Stamp],
  template: '<app-stamp [tone]="stamps[state()].tone">{{ stamps[state()].label }}</app-stamp>',
})
export class SignOffStamp {
  readonly state = input.required<SignOffState>();

  protected readonly stamps: Record<SignOffState, { label: string; tone: Tone }> = {
    none: { label: 'Not signed off', tone: 'neutral' },
    signed: { label: 'Signed off', tone: 'good' },
    changed: { label: 'Changed since sign-off', tone: 'warn' },
  };
}
