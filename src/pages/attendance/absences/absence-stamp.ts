import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { ABSENCE_STATUS_LABELS, type AbsenceStatus } from '#models/attendance/absence';
import { Stamp } from '../../shared/feedback/stamp';
import type { Tone } from '../../shared/feedback/tone';

@Component({
  selector: 'app-absence-stamp',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Stamp],
  template: '<app-stamp [tone]="tones[status()] ?? \'neutral\'">{{ labels[status()] }}</app-stamp>',
})
export class AbsenceStamp {
  readonly status = input.required<AbsenceStatus>();

  protected readonly labels = ABSENCE_STATUS_LABELS;
  protected readonly tones: Partial<Record<AbsenceStatus, Tone>> = {
    pending: 'warn',
    approved: 'good',
    rejected: 'bad',
  };
}
