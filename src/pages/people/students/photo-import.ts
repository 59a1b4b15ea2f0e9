import { ChangeDetectionStrategy, Component } from '@angular/core';
import { studentsApi } from '#models/people/students.api';
import { ImportGuide, type ImportPart } from '../../shared/imports/import-guide';
import { ImportPanel } from '../../shared/imports/import-panel';
import { Page } from '../../shared/layout/page';

@Component({
  selector: 'app-photo-import',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ImportGuide, ImportPanel, Page],
  template: `
    <app-page heading="Import photos" back="/students">
      <app-import-panel
        noun="photo"
        prompt="A ZIP of photos, each named by a student number"
        [route]="route"
        [extensions]="['.zip']"
        [next]="[{ label: 'Open the students', link: '/students' }]"
      >
        <app-import-guide heading="What is read" [parts]="parts"
          >A student who has a photo gets the new one. Split a ZIP that is larger than 25 MB.</app-import-guide
        >
      </app-import-panel>
    </app-page>
  `,
})
export class PhotoImportPage {
  protected readonly route = studentsApi.importPhotos;
  protected readonly parts: ImportPart[] = [
    { name: '00731.jpg', holds: 'A JPEG or PNG of at most 2 MB, in any folder' },
    { name: '21-CS-007.png', holds: 'The photo of 21/CS/007: punctuation and letter case do not matter' },
  ];
}
