import { fold } from '../../base/search';
import { groupBy } from '../../base/group-by';
import type { BankCredit } from './bank';

/** Banks drop hyphens or turn them into spaces, and people type in any case. */
const INVOICE_NUMBER = /(?<![\p{L}\p{N}])INV[-–\s]?(?:(R[0-9A-Z]{6})[-–\s]?)?(\d{6,})(?![\p{L}\p{N}])/giu;
const MOST_SUGGESTIONS = 3;
/** A word that so many names share suggests nobody. */
const COMMON_NAME = 200;

type Words = Pick<BankCredit, 'payer' | 'text'>;

export function wordsOf(text: string): string[] {
  return fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** What makes two lines of two statements the same line, where the bank gives no id. */
export function contentOf({ date, amount, payer, text }: Omit<BankCredit, 'row' | 'bankRef'>): string {
  return [date, amount, ...wordsOf(`${payer} ${text}`)].join(' ');
}

export function invoiceNumbersIn({ payer, text }: Words): string[] {
  const numbers = Array.from(`${payer} ${text}`.matchAll(INVOICE_NUMBER), ([, series, serial]) =>
    ['INV', series?.toUpperCase(), serial].filter(Boolean).join('-'),
  );
  return [...new Set(numbers)];
}

export function quotes({ payer, text }: Words, reference: string): boolean {
  const words = wordsOf(reference).join(' ');
  return words !== '' && ` ${wordsOf(`${payer} ${text}`).join(' ')} `.includes(` ${words} `);
}

interface Student {
  id: string;
  name: string;
  studentNo: string | null;
}

/** Finds the students whom a line names, by whole words only: 731 is not in 7310, and is not 00731. */
export class StudentIndex {
  private readonly byNumber: Map<string, Student[]>;
  private readonly byNameWord = new Map<string, { id: string; words: number }[]>();
  private readonly longestNumber: number;

  constructor(students: readonly Student[]) {
    this.byNumber = groupBy(students, ({ studentNo }) => wordsOf(studentNo ?? '').join(' '));
    this.longestNumber = [...this.byNumber.keys()].reduce(
      (most, number) => Math.max(most, number.split(' ').length),
      1,
    );
    for (const { id, name } of students) {
      const words = new Set(wordsOf(name).filter((word) => word.length > 1));
      for (const word of words) {
        const bearers = this.byNameWord.get(word) ?? [];
        this.byNameWord.set(word, bearers);
        bearers.push({ id, words: words.size });
      }
    }
  }

  numbered({ payer, text }: Words): string[] {
    const words = wordsOf(`${payer} ${text}`.replace(INVOICE_NUMBER, ' '));
    const ids = new Set<string>();
    for (let start = 0; start < words.length; start++) {
      for (let end = start + 1; end <= Math.min(words.length, start + this.longestNumber); end++)
        for (const { id } of this.byNumber.get(words.slice(start, end).join(' ')) ?? []) ids.add(id);
    }
    return [...ids];
  }

  /** `likely` come first, and then those with most of their name in the line. A parent often shares only the surname. */
  suggest({ payer, text }: Words, likely: readonly string[]): string[] {
    const shares = new Map<string, number>();
    for (const word of new Set(wordsOf(`${payer} ${text}`))) {
      const bearers = this.byNameWord.get(word) ?? [];
      if (bearers.length > COMMON_NAME) continue;
      for (const { id, words } of bearers) shares.set(id, (shares.get(id) ?? 0) + 1 / words + 1 / bearers.length / 10);
    }
    const named = [...shares].sort(([, a], [, b]) => b - a).map(([id]) => id);
    return [...new Set([...likely, ...named.slice(0, MOST_SUGGESTIONS)])].slice(0, MOST_SUGGESTIONS);
  }
}
