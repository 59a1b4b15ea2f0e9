let isOn = false;

/** For tests: turns on the checks of `prepared` and `rows.ts` that cost time, or that would fail a harmless query. */
export function checkQueriesStrictly(): void {
  isOn = true;
}

export function isStrict(): boolean {
  return isOn;
}
