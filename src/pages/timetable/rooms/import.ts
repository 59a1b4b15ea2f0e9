import { ChangeDetectionStrategy, Component } from '@angular/core';
import { roomsApi } from '#models/timetable/rooms.api';
import { DownloadButton } from '../../shared/files/download-button';
import { ImportGuide, type ImportPart } from '../../shared/imports/import-guide';
import { ImportPanel } from '../../shared/imports/import-panel';
import type { Action } from '../../shared/layout/action';
import { Page } from '../../shared/layout/page';

const COLUMNS: ImportPart[] = [
  { name: 'name', holds: 'As the timetable names the room' },
  { name: 'seats', holds: 'How many a class can have' },
  { name: 'examSeats', holds: 'How many can sit a paper there, if fewer. 0 keeps exams out', optional: true },
];

@Component({
  selector: 'app-rooms-import',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DownloadButton, ImportGuide, ImportPanel, Page],
  template: `
    <app-page heading="Import rooms" back="/rooms">
      <app-import-panel noun="room" [route]="api.import" [next]="next">
        <app-download-button
          importTemplate
          label="Download the rooms in use, to fill in"
          [route]="api.template"
          [input]="{}"
        />
        <app-import-guide [parts]="columns"
          >One row for each room. A known name changes that room, and nothing is removed.</app-import-guide
        >
      </app-import-panel>
    </app-page>
  `,
})
export class RoomsImportPage {
  protected readonly api = roomsApi;
  protected readonly columns = COLUMNS;
  protected readonly next: Action[] = [{ label: 'Open the rooms', primary: true, link: '/rooms' }];
}
