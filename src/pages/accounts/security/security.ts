import { ChangeDetectionStrategy, Component } from '@angular/core';
import { securityApi } from '#models/accounts/security.api';
import { query } from '../../../data/query';
import { Page } from '../../shared/layout/page';
import { State } from '../../shared/feedback/state';
import { DevicesSection } from './devices-section';
import { PasskeysSection } from './passkeys-section';
import { TwoStepSection } from './two-step-section';
import { WaysInSection } from './ways-in-section';

@Component({
  selector: 'app-security',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DevicesSection, Page, PasskeysSection, State, TwoStepSection, WaysInSection],
  template: `
    <app-page heading="Security">
      <app-state [of]="security" />
      @if (security.data(); as security) {
        <div class="columns">
          <div class="stack">
            <app-two-step-section [security]="security" />
            <app-ways-in-section [security]="security" />
            @if (security.passkeys; as passkeys) {
              <app-passkeys-section [passkeys]="passkeys" [hasPassword]="security.hasPassword" />
            }
          </div>
          <app-devices-section [devices]="security.devices" />
        </div>
      }
    </app-page>
  `,
})
export class SecurityPage {
  protected readonly security = query(securityApi.own, () => ({}));
}
