import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { encode } from 'uqr';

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

  protected readonly code = computed(() => {
    const { data, size } = encode(this.value(), { ecc: 'M', border: 4 });
    const path = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
    return { path, viewBox: `0 0 ${size} ${size}` };
  });
}
