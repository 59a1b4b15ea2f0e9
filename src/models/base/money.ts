import * as z from 'zod/mini';
import { exponentOf } from './currency';

/** In minor units. Far below 2^53, so that thousands of the largest amounts still sum exactly. */
export const MOST_AMOUNT = 999_999_999_999;

/** Minor units of either sign, such as an invoice line that may be a discount. */
export const signedAmount = z
  .int()
  .check(z.gte(-MOST_AMOUNT, 'That amount is too large.'), z.lte(MOST_AMOUNT, 'That amount is too large.'));
export const amount = signedAmount.check(z.gte(0, 'Enter zero or more.'));
export const positiveAmount = signedAmount.check(z.gt(0, 'Enter more than zero.'));

export interface AmountLine {
  label: string;
  amount: number;
}

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((sum, next) => {
    if (!Number.isSafeInteger(next) || !Number.isSafeInteger(sum + next)) {
      throw new RangeError('Amounts must be whole minor units with an exact sum');
    }
    return sum + next;
  }, 0);
}

export function totalOf(lines: readonly AmountLine[]): number {
  return sumAmounts(lines.map((line) => line.amount));
}

export type DecimalMark = '.' | ',';

const PLAIN_OR_GROUPED = /^(\d*|[1-9]\d{0,2}([.,' ])(\d{2,3}\2)*\d{3})$/;
const LONE_MARK_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Rewrites a number as people type it (`1,234.5`, `1.234,5`, `1 234,5`, `1,23,456`) as plain `1234.5`.
 * Only `1,234` and `1.234` can be read in two ways: `decimalMark` decides those, and without it they are a problem.
 */
export function plainDecimal(typed: string, decimalMark?: DecimalMark): { decimal: string } | { problem: string } {
  const tidy = typed.normalize('NFKC').trim().replace(/’/g, "'");
  const sign = /^[-−]/.test(tidy) ? '-' : '';
  const digits = tidy.replace(/^[-−+]\s*/, '');

  const [, before = digits, mark = '', after = ''] = /^(.*)([.,])(\d*)$/.exec(digits) ?? [];
  const twoReadings = LONE_MARK_BEFORE_THREE_DIGITS.test(digits);
  if (twoReadings && !decimalMark) {
    return { problem: `“${tidy}” could mean thousands or decimals. Leave out the thousands separator.` };
  }
  const marksDecimals = mark !== '' && (twoReadings ? mark === decimalMark : !before.includes(mark));
  const [whole, fraction] = marksDecimals ? [before, after] : [digits, ''];
  if (!PLAIN_OR_GROUPED.test(whole) || whole + fraction === '') return { problem: 'Enter a number, in digits.' };
  return { decimal: `${sign}${whole.replace(/\D/g, '') || '0'}${fraction && '.'}${fraction}` };
}

/** Text to minor units, digit by digit: nothing is rounded, and no float is involved. */
export function parseMoney(
  typed: string,
  currency: string,
  decimalMark?: DecimalMark,
): { amount: number } | { problem: string } {
  const read = plainDecimal(typed.replace(/^(\s*[-−]?)\p{Sc}|\p{Sc}\s*$/u, '$1'), decimalMark);
  if ('problem' in read) return read;

  const exponent = exponentOf(currency);
  const [whole = '', fraction = ''] = read.decimal.split('.');
  if (/[1-9]/.test(fraction.slice(exponent))) {
    return { problem: exponent ? `Use at most ${exponent} decimals.` : `${currency} has no decimals.` };
  }
  const minorUnits = Number(whole + fraction.slice(0, exponent).padEnd(exponent, '0'));
  if (Math.abs(minorUnits) > MOST_AMOUNT) return { problem: 'That amount is too large.' };
  return { amount: minorUnits === 0 ? 0 : minorUnits };
}

/** Minor units as plain `1234.50`, for fields and spreadsheets. */
export function moneyText(minorUnits: number, currency: string): `${number}` {
  const exponent = exponentOf(currency);
  const digits = String(Math.abs(minorUnits)).padStart(exponent + 1, '0');
  const unsigned = exponent ? `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}` : digits;
  return `${minorUnits < 0 ? '-' : ''}${unsigned}` as `${number}`;
}

const formats = new Map<string, Intl.NumberFormat>();

export function formatMoney(minorUnits: number, currency: string, locale = 'en'): string {
  const key = `${locale} ${currency}`;
  let format = formats.get(key);
  if (!format) {
    const decimals = exponentOf(currency);
    format = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    formats.set(key, format);
  }
  return format.format(moneyText(minorUnits, currency));
}
