import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { qrDrawing } from '../../../providers/qr';

/** Always black on white, which every scanner reads. Set `--qr-size` to resize it. */
@Component({
  selector: 'app-qr-code',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <svg role="img" shape-rendering="crispEdges" [attr.aria-label]="label()" [attr.viewBox]="code().viewBox">
      <rect width="100%" height="100%" fill="#fff" />
      <path fill="#000" [attr.d]="code().path" />
    </svg>
  `,
  styles: `
    :host {
      display: block;
      flex: none;
      inline-size: var(--qr-size, 176px);
      max-inline-size: 100%;
    }
    svg {
      display: block;
      border-radius: var(--radius);
    }
  `,
})
export class QrCode {
  readonly value = input.required<string>();
  readonly label = input('QR code');

  protected readonly code = computed(() => qrDrawing(this.value()));
}
