import * as z from 'zod/mini';

/** Absent, withheld and excused. Each differs from a blank, and from zero. */
export const MARK_CODES = ['AB', 'WH', 'EX'] as const;
export type MarkCode = (typeof MARK_CODES)[number];

export const MARK_CODE_LABELS: Record<MarkCode, string> = { AB: 'Absent', WH: 'Withheld', EX: 'Excused' };

/** How people write each code. A lone "A" is left out, because in a sheet it is as likely to be a grade. */
export const MARK_CODE_WORDS: Record<MarkCode, readonly string[]> = {
  AB: ['abs', 'absent'],
  WH: ['withheld', 'with-held'],
  EX: ['excused'],
};

/** Null is a blank. */
export type Mark = number | MarkCode | null;

export const givenMark = z.union([z.number(), z.enum(MARK_CODES)], 'Enter a number, AB for absent or WH for withheld.');

/** A mark as replies carry it: a number, or a code in its place. */
export const markFields = { marks: z.nullable(z.number()), code: z.nullable(z.enum(MARK_CODES)) };

export interface MarkFields {
  marks: number | null;
  code: MarkCode | null;
}

export function markOf({ marks, code }: MarkFields): Mark {
  return code ?? marks;
}

export function fieldsOf(mark: Mark): MarkFields {
  return typeof mark === 'string' ? { marks: null, code: mark } : { marks: mark, code: null };
}

/** Marks and credits have at most two decimals, so sums and comparisons are exact in hundredths. */
export function hundredths(value: number): number {
  return Math.round(value * 100);
}

export function describeMark(mark: Mark): string {
  return String(mark ?? 'blank');
}

export function markProblem(mark: Mark, maxMarks: number): string | undefined {
  if (typeof mark !== 'number') return undefined;
  if (mark < 0 || mark > maxMarks) return `Enter a mark from 0 to ${maxMarks}.`;
  return hundredths(mark) / 100 === mark ? undefined : 'Use at most two decimals.';
}

export type TypedMark = { mark: Mark; problem?: undefined } | { problem: string };

/** What someone typed or pasted into one cell. */
export function readMark(text: string, maxMarks: number, takesCodes = true): TypedMark {
  const typed = text.normalize('NFKC').trim().toLowerCase();
  if (!typed) return { mark: null };
  const code = MARK_CODES.find((each) => [each.toLowerCase(), ...MARK_CODE_WORDS[each]].includes(typed));
  if (code && takesCodes) return { mark: code };
  if (!/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(typed))
    return { problem: takesCodes ? 'Enter a number, AB or WH.' : 'Enter a number.' };
  // "1,000" could be one or a thousand.
  if (/[.,]\d{3}/.test(typed)) return { problem: 'Use at most two decimals.' };
  const mark = Number(typed.replace(',', '.')) + 0;
  const problem = markProblem(mark, maxMarks);
  return problem ? { problem } : { mark };
}

/** A mark once moderation has added to it. */
export function moderated(marks: number, added: number, maxMarks: number): number {
  return Math.min(hundredths(maxMarks), hundredths(marks) + hundredths(added)) / 100;
}
