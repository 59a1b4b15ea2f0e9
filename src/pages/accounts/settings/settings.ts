import { Component } from '@angular/core';
import { Page } from '../../shared/layout/page';
import { AccountSection } from './account';
import { AppearanceSection } from './appearance';
import { DownloadsSection } from './downloads';
import { InstallSection } from './install-section';
import { NotificationsSection } from './notifications';
import { TilesSection } from './tiles';

@Component({
  selector: 'app-settings',
  imports: [
    AccountSection,
    AppearanceSection,
    DownloadsSection,
    InstallSection,
    NotificationsSection,
    Page,
    TilesSection,
  ],
  template: `
    <app-page heading="Settings">
      <div class="columns">
        <div class="stack">
          <app-appearance-section />
          <app-account-section />
          <app-tiles-section />
        </div>
        <div class="stack">
          <app-notifications-section />
          <app-downloads-section />
          <app-install-section />
        </div>
      </div>
    </app-page>
  `,
})
export class SettingsPage {}
