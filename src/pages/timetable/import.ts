import { ChangeDetectionStrategy, Component } from '@angular/core';
import { patternsApi } from '#models/timetable/timetable.api';
import type { Action } from '../shared/layout/action';
import { DownloadButton } from '../shared/files/download-button';
import { ImportGuide, type ImportPart } from '../shared/imports/import-guide';
import { ImportPanel } from '../shared/imports/import-panel';
import { Page } from '../shared/layout/page';

const COLUMNS: ImportPart[] = [
  { name: 'course', holds: 'The course’s code' },
  { name: 'day', holds: 'Such as Tuesday, or Mon/Wed for two' },
  { name: 'start, end', holds: 'Such as 14:00 or 2:00 pm' },
  { name: 'room', holds: 'Spell each room one way, so that clashes are found', optional: true },
  { name: 'term', holds: 'Needed when the code runs in two terms that have not ended', optional: true },
  { name: 'firstDay, lastDay', holds: 'For a class that runs for part of the term', optional: true },
];

@Component({
  selector: 'app-timetable-import',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DownloadButton, ImportGuide, ImportPanel, Page],
  template: `
    <app-page heading="Import the timetable" back="/timetable">
      <app-import-panel noun="weekly class" [route]="api.import" [next]="next">
        <app-download-button
          importTemplate
          label="Download your courses to fill in"
          [route]="api.template"
          [input]="{}"
        />
        <app-import-guide [parts]="columns">
          One row for each weekly class. A row with a known course, day and start changes that class from now on.
          Nothing is removed, and the preview lists any clashes.
        </app-import-guide>
      </app-import-panel>
    </app-page>
  `,
})
export class TimetableImportPage {
  protected readonly api = patternsApi;
  protected readonly columns = COLUMNS;
  protected readonly next: Action[] = [{ label: 'Open the timetable', primary: true, link: '/timetable' }];
}
