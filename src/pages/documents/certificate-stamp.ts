import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { CERTIFICATE_STATUS_LABELS, type CertificateStatus } from '#models/documents/certificates.api';
import { Stamp } from '../shared/feedback/stamp';
import type { Tone } from '../shared/feedback/tone';

const TONES: Record<CertificateStatus, Tone> = {
  requested: 'info',
  issued: 'good',
  refused: 'bad',
  revoked: 'neutral',
};

@Component({
  selector: 'app-certificate-stamp',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Stamp],
  template: `<app-stamp [tone]="tones[status()]">{{ labels[status()] }}</app-stamp>`,
})
export class CertificateStamp {
  readonly status = input.required<CertificateStatus>();

  protected readonly tones = TONES;
  protected readonly labels = CERTIFICATE_STATUS_LABELS;
}
