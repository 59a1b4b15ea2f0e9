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
