import { Directive, TemplateRef, booleanAttribute, inject, input, type Signal } from '@angular/core';

/**
 * Where a column goes when the list is too narrow for a table. The first column is always the row's title.
 * `detail` joins the line under it, `end` and `number` go to the row's end, and the `desk` kinds are left out.
 */
export type ColumnKind = 'detail' | 'end' | 'number' | 'desk' | 'desk-number';

@Directive({ selector: 'ng-template[appColumn]' })
export class Column<Item> {
  readonly heading = input.required<string>({ alias: 'appColumn' });
  /** The list, which gives the cell's variable its type. */
  readonly of = input.required<{ items: Signal<readonly Item[]> }>();
  readonly kind = input<ColumnKind>('detail');
  /** In a narrow list, the heading is shown before the value. */
  readonly labelled = input(false, { transform: booleanAttribute });

  readonly template = inject<TemplateRef<{ $implicit: Item }>>(TemplateRef);

  static ngTemplateContextGuard<Item>(_column: Column<Item>, context: unknown): context is { $implicit: Item } {
    return context !== undefined;
  }
}
