import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { ImportReport } from '#models/imports/import-report';
import { Figure } from '../layout/figure';
import { DecimalPipe } from '../layout/format-pipes';
import { ImportRows } from './import-rows';

/** What an import would do, or has done. */
@Component({
  selector: 'app-import-findings',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DecimalPipe, Figure, ImportRows],
  host: { class: 'stack' },
  templateUrl: './import-findings.html',
  styles: `
    .figures > * {
      flex-basis: 8rem;
    }
    ul {
      margin: 0;
      padding-inline-start: 20px;
      overflow-wrap: anywhere;
    }
  `,
})
export class ImportFindings {
  readonly report = input.required<ImportReport>();
  readonly hasFigures = input(true);
}
