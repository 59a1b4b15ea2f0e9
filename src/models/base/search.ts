/** Letters that Unicode does not split into a base and a mark. */
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe', ı: 'i', '’': "'" };

/** Text as it is searched and sorted: lower case, single spaces, no accents. */
export function fold(...parts: (string | null | undefined)[]): string {
  return parts
    .join(' ')
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđßæœı’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

export function searchWords(query: string | undefined): string[] {
  return fold(query).split(' ').filter(Boolean);
}

/** O'Brien and Smith-Jones are often typed without their marks, and sometimes stored so. */
export function withoutNameMarks(folded: string): string {
  return folded.replace(/['-]/g, '');
}

/** Whether every word of the query occurs in text that has been folded. */
export function matchesWords(folded: string, words: readonly string[]): boolean {
  return words.every(
    (word) => folded.includes(word) || withoutNameMarks(folded).includes(withoutNameMarks(word) || word),
  );
}

/** Tells whether an item's texts, taken together, hold every word of the query. */
export function searchFor(query: string | undefined): (...parts: (string | null | undefined)[]) => boolean {
  const words = searchWords(query);
  return (...parts) => words.length === 0 || matchesWords(fold(...parts), words);
}
