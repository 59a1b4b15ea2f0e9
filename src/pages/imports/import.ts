import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Page } from '../shared/layout/page';
import { Tabs } from '../shared/layout/tabs';
import { GUIDES } from './guides';
import { RosterImport } from './roster-import';
import { Session } from '../../services/accounts/session';

@Component({
  selector: 'app-import',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Page, RosterImport, Tabs],
  template: `
    <app-page heading="Import" subheading="People first, then courses, then enrolments">
      <app-tabs #tabs label="What to import" [tabs]="guides">
        <!-- All stay alive, so that a look at another tab does not lose a preview. -->
        @for (guide of guides; track guide.id) {
          <app-roster-import [guide]="guide" [hidden]="guide.id !== tabs.current()" />
        }
      </app-tabs>
    </app-page>
  `,
})
export class ImportPage {
  protected readonly guides = inject(Session).can(['records']) ? GUIDES : GUIDES.filter(({ id }) => id === 'people');
}
