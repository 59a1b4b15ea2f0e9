import { ChangeDetectionStrategy, Component, input } from '@angular/core';

/** A column of a sheet, or a file of a set. */
export interface ImportPart {
  name: string;
  holds: string;
  optional?: true;
}

/** What a file must hold. Its content says what the import does. */
@Component({
  selector: 'app-import-guide',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <section class="sheet stack snug">
      <h2>{{ heading() }}</h2>
      <p class="soft"><ng-content /></p>
      <dl class="facts">
        @for (part of parts(); track part.name) {
          <dt class="mono">{{ part.name }}</dt>
          <dd>
            {{ part.holds }}
            @if (part.optional) {
              <span class="soft"> (optional)</span>
            }
          </dd>
        }
      </dl>
    </section>
  `,
  styles: '@container screen (max-width: 19rem) { dt.mono { overflow-wrap: anywhere; } }',
})
export class ImportGuide {
  readonly heading = input('Columns');
  readonly parts = input.required<readonly ImportPart[]>();
}
