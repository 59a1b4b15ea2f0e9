import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { STATUS_LABELS, type Status } from '#models/attendance/attendance';
import { Stamp } from '../shared/feedback/stamp';
import type { Tone } from '../shared/feedback/tone';

export const STATUS_TONES: Record<Status, Tone> = { present: 'good', late: 'warn', absent: 'bad' };

@Component({
  selector: 'app-status-stamp',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Stamp],
  template: `
    @if (status(); as status) {
      <app-stamp [tone]="tones[status]">{{ labels[status] }}</app-stamp>
    } @else {
      <app-stamp>Not marked</app-stamp>
    }
  `,
})
export class StatusStamp {
  readonly status = input.required<Status | null>();

  protected readonly tones = STATUS_TONES;
  protected readonly labels = STATUS_LABELS;
}
