export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}

export function sum(values: readonly number[]): number {
  return sumOf(values, (value) => value);
}
