import { ChangeDetectionStrategy, Component, computed, input, signal } from '@angular/core';
import { importsApi, type RosterReport } from '#models/imports/imports.api';
import { DownloadButton } from '../shared/files/download-button';
import { Field } from '../shared/forms/field';
import type { Option } from '../shared/forms/field-types';
import { ImportGuide } from '../shared/imports/import-guide';
import { ImportPanel, SHEET_EXTENSIONS } from '../shared/imports/import-panel';
import type { Guide } from './guides';

/** One kind of roster import, with its guide. */
@Component({
  selector: 'app-roster-import',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DownloadButton, Field, ImportGuide, ImportPanel],
  template: `
    @let it = guide();
    <app-import-panel
      [route]="api.importRoster"
      [input]="{ kind: it.id, term: term() || undefined }"
      [noun]="it.noun"
      [prompt]="it.prompt"
      [extensions]="it.id === 'oneroster' ? ['.zip'] : sheetExtensions"
      [next]="it.next"
      (chosen)="forgetTerms()"
      (previewed)="offerTerms($event)"
      (imported)="forgetTerms()"
    >
      @if (it.id !== 'oneroster') {
        <app-download-button
          importTemplate
          label="Download the template"
          [route]="api.importTemplate"
          [input]="{ kind: it.id }"
        />
      }
      <app-import-guide [heading]="it.id === 'oneroster' ? 'What is read' : 'Columns'" [parts]="it.parts">{{
        it.about
      }}</app-import-guide>
      @if (termOptions().length > 0) {
        <div importChoice class="sheet">
          <app-field
            class="narrow"
            type="select"
            label="Term for classes without one"
            hint="Some classes name a term that is not in the set. They are left out unless you choose one."
            [options]="termOptions()"
            [(value)]="term"
          />
        </div>
      }
    </app-import-panel>
  `,
})
export class RosterImport {
  readonly guide = input.required<Guide>();

  protected readonly api = importsApi;
  protected readonly sheetExtensions = SHEET_EXTENSIONS;
  protected readonly term = signal('');
  private readonly termChoices = signal<string[]>([]);
  protected readonly termOptions = computed((): Option[] =>
    this.termChoices().map((name) => ({ value: name, label: name })),
  );

  /** Once a term is chosen the preview asks for none, and the choice must stay open. */
  protected offerTerms({ termChoices }: RosterReport): void {
    if (termChoices) this.termChoices.set(termChoices);
  }

  protected forgetTerms(): void {
    this.termChoices.set([]);
    this.term.set('');
  }
}
