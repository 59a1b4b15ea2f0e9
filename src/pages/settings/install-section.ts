import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Installer } from '../../providers/installer';

@Component({
  selector: 'app-install-section',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[hidden]': '!installer.isOffered()' },
  template: `
    @if (installer.isOffered()) {
      <section class="sheet cluster between">
        <div class="stack tight">
          <h2>Install the app</h2>
          <p class="soft">Open the portal from its own icon, with or without a connection.</p>
        </div>
        <button type="button" class="button" (click)="installer.install()">Install</button>
      </section>
    }
  `,
})
export class InstallSection {
  protected readonly installer = inject(Installer);
}
