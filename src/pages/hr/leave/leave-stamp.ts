import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { LEAVE_STATUS_LABELS, type LeaveStatus } from '#models/hr/leave-request';
import { Stamp } from '../../shared/feedback/stamp';
import type { Tone } from '../../shared/feedback/tone';

@Component({
  selector: 'app-leave-stamp',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Stamp],
  template: '<app-stamp [tone]="tones[status()]">{{ labels[status()] }}</app-stamp>',
})
export class LeaveStamp {
  readonly status = input.required<LeaveStatus>();

  protected readonly labels = LEAVE_STATUS_LABELS;
  protected readonly tones: Record<LeaveStatus, Tone> = {
    pending: 'warn',
    approved: 'good',
    rejected: 'bad',
    cancelled: 'neutral',
  };
}
