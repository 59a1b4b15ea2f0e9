import { ChangeDetectionStrategy, Component, computed, input, linkedSignal, output } from '@angular/core';
import { type ColumnMatch, matchOf, type SheetOutline, type Source } from '#models/sheets/matching';
import { Field } from '../forms/field';
import type { Option } from '../forms/field-types';

/** No heading is blank, so this cannot be taken for one. */
const ONE_VALUE = ' ';

/** Asks which column of a file holds each field of an import, or which one value all rows share. */
@Component({
  selector: 'app-column-matcher',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field],
  template: `
    <section class="sheet stack" aria-label="Match the columns">
      <div class="stack tight">
        <h3>Match the columns</h3>
        <p class="soft">
          Say where each field is in your file. Files with the same headings will be read in the same way.
        </p>
      </div>
      <div class="columns fields">
        @for (field of fields(); track field.key) {
          @let source = match()[field.key];
          <div class="stack snug">
            @if (!field.isColumn) {
              <app-field
                type="select"
                placeholder="Not in this file"
                [label]="field.label"
                [options]="options()"
                [error]="
                  field.missing && !source?.heading && source?.value === undefined
                    ? 'Choose its column, or one value.'
                    : undefined
                "
                [value]="source?.value === undefined ? (source?.heading ?? null) : oneValue"
                (valueChange)="choose(field.key, $event)"
              />
            }
            @if (field.isColumn || source?.value !== undefined) {
              <app-field
                [placeholder]="field.choices ? 'Choose' : 'Type it'"
                [label]="field.isColumn ? 'What is “' + field.label + '”?' : field.label + ' in every row'"
                [type]="field.choices ? 'select' : 'text'"
                [options]="choices()[field.key] ?? []"
                [error]="field.isColumn && !source?.value ? 'Say what this column holds.' : undefined"
                [value]="source?.value"
                (valueChange)="set(field.key, { value: $event ?? '' })"
              />
            }
          </div>
        }
      </div>
      <div class="cluster end">
        <button type="button" class="button primary" (click)="matched.emit(match())">Preview with these columns</button>
      </div>
    </section>
  `,
  styles: '.columns { align-items: start; }',
})
export class ColumnMatcher {
  readonly outline = input.required<SheetOutline>();
  readonly matched = output<ColumnMatch>();

  protected readonly oneValue = ONE_VALUE;
  protected readonly match = linkedSignal(() => matchOf(this.outline()));
  /** Nothing is left to ask about a column that has been chosen for a field. */
  protected readonly fields = computed(() => {
    const chosen = Object.values(this.match()).map(({ heading }) => heading);
    return this.outline().fields.filter(({ key, isColumn }) => !isColumn || !chosen.includes(key));
  });
  protected readonly options = computed((): Option[] => [
    ...this.outline().columns.map(({ heading, example }) => ({
      value: heading,
      label: example ? `${heading} (${example})` : heading,
    })),
    { value: ONE_VALUE, label: 'One value for all rows…' },
  ]);
  protected readonly choices = computed((): Record<string, Option[] | undefined> =>
    Object.fromEntries(
      this.outline().fields.map(({ key, choices }) => [key, choices?.map((value) => ({ value, label: value }))]),
    ),
  );

  /** A column feeds one field, so choosing it takes it from any other. */
  protected choose(key: string, heading: string | null): void {
    for (const [other, source] of Object.entries(this.match())) if (source.heading === heading) this.set(other, {});
    this.set(key, heading === ONE_VALUE ? { value: '' } : { heading: heading ?? undefined });
  }

  protected set(key: string, source: Source): void {
    this.match.update((match) => ({ ...match, [key]: source }));
  }
}
