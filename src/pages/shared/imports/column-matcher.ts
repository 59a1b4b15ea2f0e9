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
          {{ asksMeanings() ? 'Say what each of these columns holds.' : 'Say where each field is in your file.' }}
          Files with the same headings will be read in the same way.
        </p>
      </div>
      <div class="columns fields">
        @for (field of outline().fields; track field.key) {
          @let source = match()[field.key];
          <div class="stack snug">
            @if (!asksMeanings()) {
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
            @if (asksMeanings() || source?.value !== undefined) {
              <app-field
                [placeholder]="field.choices ? 'Choose' : 'Type it'"
                [label]="asksMeanings() ? field.label : field.label + ' in every row'"
                [type]="field.choices ? 'select' : 'text'"
                [options]="choices()[field.key] ?? []"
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
  /** With no columns to choose from, each field is itself a column, and its value says what it holds. */
  protected readonly asksMeanings = computed(() => this.outline().columns.length === 0);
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
