import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { STAGE_LABELS, type Stage } from '#models/hr/recruitment';
import { Stamp } from '../../shared/feedback/stamp';
import type { Tone } from '../../shared/feedback/tone';

@Component({
  selector: 'app-stage-stamp',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Stamp],
  template: `<app-stamp [tone]="tones[stage()] ?? 'info'">{{ labels[stage()] }}</app-stamp>`,
})
export class StageStamp {
  readonly stage = input.required<Stage>();

  protected readonly labels = STAGE_LABELS;
  protected readonly tones: Partial<Record<Stage, Tone>> = { offered: 'good', hired: 'good', rejected: 'neutral' };
}
