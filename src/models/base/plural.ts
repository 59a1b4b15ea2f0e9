const IRREGULAR: Record<string, string> = { person: 'people' };
const grouped = new Intl.NumberFormat('en');

export function pluralOf(noun: string): string {
  if (/[^aeiou]y$/.test(noun)) return `${noun.slice(0, -1)}ies`;
  return IRREGULAR[noun] ?? (/(s|x|ch|sh)$/.test(noun) ? `${noun}es` : `${noun}s`);
}

/** "1 class", "1,204 results". */
export function counted(count: number, noun: string, plural = pluralOf(noun)): string {
  return `${grouped.format(count)} ${count === 1 ? noun : plural}`;
}

/** "A, B and C". */
export function listed(words: readonly string[]): string {
  return new Intl.ListFormat('en-GB').format(words);
}

/** "A, B, C and 58 more". `total` is for when the words are only the first of many. */
export function listedFew(words: readonly string[], total = words.length): string {
  const first = words.slice(0, 3);
  return listed(total > first.length ? [...first, `${grouped.format(total - first.length)} more`] : first);
}
