import { computed, signal } from '@angular/core';

/** The ticked rows of a list. They stay ticked from page to page. */
export class Selection<Item> {
  private readonly byKey = signal<ReadonlyMap<unknown, Item>>(new Map());

  readonly items = computed(() => [...this.byKey().values()]);

  constructor(private readonly keyOf: (item: Item) => unknown) {}

  has(item: Item): boolean {
    return this.byKey().has(this.keyOf(item));
  }

  set(items: readonly Item[], selected: boolean): void {
    const next = new Map(this.byKey());
    for (const item of items) {
      if (selected) next.set(this.keyOf(item), item);
      else next.delete(this.keyOf(item));
    }
    this.byKey.set(next);
  }

  clear(): void {
    this.byKey.set(new Map());
  }
}
