import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { STUDY_STATUS_LABELS, type StudyStatus } from '#models/people/student';
import { Stamp } from '../../shared/feedback/stamp';
import type { Tone } from '../../shared/feedback/tone';

const TONES: Record<StudyStatus, Tone> = { studying: 'good', 'on-leave': 'warn', left: 'neutral', graduated: 'info' };

@Component({
  selector: 'app-study-stamp',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Stamp],
  template: `<app-stamp [tone]="tones[status()]">{{ labels[status()] }}</app-stamp>`,
})
export class StudyStamp {
  readonly status = input.required<StudyStatus>();

  protected readonly tones = TONES;
  protected readonly labels = STUDY_STATUS_LABELS;
}
