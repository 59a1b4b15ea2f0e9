import { ChangeDetectionStrategy, Component } from '@angular/core';
import { patternsApi } from '#models/timetable.api';
import type { Action } from '../shared/action';
import { DownloadButton } from '../shared/download-button';
import { ImportPanel } from '../shared/import-panel/import-panel';
import { Page } from '../shared/page';

@Component({
  selector: 'app-timetable-import',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DownloadButton, ImportPanel, Page],
  template: `
    <app-page heading="Import the timetable" back="/timetable">
      <app-import-panel noun="weekly class" [route]="api.import" [next]="next">
        <app-download-button
          importTemplate
          label="Download your courses to fill in"
          [route]="api.template"
          [input]="{}"
        />
        <p>
          One row for each weekly class, with the columns <strong>course</strong>, <strong>day</strong>,
          <strong>start</strong> and <strong>end</strong>, and optionally room, term, first day and last day. The
          preview lists any clashes.
        </p>
      </app-import-panel>
    </app-page>
  `,
})
export class TimetableImportPage {
  protected readonly api = patternsApi;
  protected readonly next: Action[] = [{ label: 'Open the timetable', primary: true, link: '/timetable' }];
}
