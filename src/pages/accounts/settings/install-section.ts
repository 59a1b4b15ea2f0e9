import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Installer } from '../../../providers/installer';

@Component({
  selector: 'app-install-section',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[hidden]': '!installer.isOffered() && !installer.isByHand' },
  template: `
    <section class="sheet rows">
      <div class="sheet-head"><h2>Install the app</h2></div>
      <div class="row">
        <p class="grow soft">Open the portal from its own icon, with or without a connection.</p>
        @if (installer.isOffered()) {
          <button type="button" class="button" (click)="installer.install()">Install</button>
        }
      </div>
      @if (installer.isByHand) {
        <p class="row">Tap Share in the browser's bar, then Add to Home Screen.</p>
      }
    </section>
  `,
})
export class InstallSection {
  protected readonly installer = inject(Installer);
}
