import { CURRENCIES } from '../currency';
import { quoted, type Reading, Unreadable } from './cells';

export type DecimalMark = '.' | ',';

export interface NumberStyle {
  /** Every decimal mark that the sheet's other numbers prove. */
  proven: ReadonlySet<DecimalMark>;
  /** Where the comma is the decimal mark, spreadsheets separate fields with something else. */
  commaSeparated: boolean;
}

const CURRENCY = `(?:[A-Z]{0,2}\\p{Sc}|Rs\\.?|kr\\.?|zł|Kč|Ft|${CURRENCIES.join('|')})`;
const AMOUNT = new RegExp(
  `^([+-]?) ?(?:${CURRENCY} ?)?(-?)([\\d.,' ]*\\d)(?:[eE]([+-]?\\d\\d?))?(?: ?${CURRENCY})?(-?)$`,
  'u',
);
// Groups of two are Indian: 12,34,567.
const WITH_MARK: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?$/,
};
const LONGEST_NUMBER = 60;

/** Exact decimal text without needless zeros. Digits are moved, never multiplied. */
function decimalText(negative: boolean, whole: string, fraction: string, exponent: number): string {
  const padding = '0'.repeat(Math.abs(exponent));
  const digits = padding + whole + fraction + padding;
  const point = padding.length + whole.length + exponent;
  const before = digits.slice(0, point).replace(/^0+/, '') || '0';
  const after = digits.slice(point).replace(/0+$/, '');
  const size = after ? `${before}.${after}` : before;
  return negative && size !== '0' ? `-${size}` : size;
}

/** What the text means with each decimal mark, where it means anything. */
function meanings(text: string): Partial<Record<DecimalMark, string>> {
  if (text.length > LONGEST_NUMBER) return {};
  const plain = text.normalize('NFKC').replace(/[−–]/g, '-').replaceAll('’', "'");
  const match = AMOUNT.exec(plain.replace(/^\((.+)\)$/, '-$1'));
  if (!match) return {};
  const [, sign, innerSign, digits = '', exponent, lastSign] = match;
  const signs = `${sign}${innerSign}${lastSign}`;
  if (signs.length > 1) return {};
  const meaning = (mark: DecimalMark): string | undefined => {
    const [, whole, fraction = ''] = WITH_MARK[mark].exec(digits) ?? [];
    if (whole === undefined || (exponent && /\D/.test(whole))) return undefined;
    return decimalText(signs === '-', whole.replace(/\D/g, ''), fraction, Number(exponent ?? 0));
  };
  return { '.': meaning('.'), ',': meaning(',') };
}

/** The decimal mark that this one number proves, as 12,5 and 1,234.50 do. */
export function decimalMarkOf(text: string): DecimalMark | undefined {
  const { '.': withPoint, ',': withComma } = meanings(text);
  if (!withPoint === !withComma) return undefined;
  return withPoint ? '.' : ',';
}

export function readDecimal(text: string, places: number, { proven, commaSeparated }: NumberStyle): Reading {
  const { '.': withPoint, ',': withComma } = meanings(text);
  let value = withPoint ?? withComma;
  if (withPoint && withComma && withPoint !== withComma) {
    // 45,000 in a column of two places and 1.250 in a column of three each have only one likely meaning.
    const likelyPoint = commaSeparated && proven.size === 0 && text.includes(places < 3 ? ',' : '.');
    if (proven.size !== 1 && !likelyPoint) {
      return new Unreadable(
        `${quoted(text)} is ambiguous: it could be ${withPoint} or ${withComma}. Write it without a thousands separator.`,
      );
    }
    value = proven.has(',') ? withComma : withPoint;
  }
  if (!value) return new Unreadable(`${quoted(text)} is not a number.`);
  if ((value.split('.')[1]?.length ?? 0) <= places) return value;
  const fault = places === 0 ? 'is not a whole number' : `has more than ${places} decimal places`;
  return new Unreadable(`${quoted(text)} ${fault}. Round it in the sheet.`);
}

/** A `decimal` cell as a whole number of hundredths, minor units or the like: ('12.5', 2) gives 1250. */
export function scaled(decimal: string, places: number): number {
  const [whole, fraction = ''] = decimal.split('.');
  return Number(whole + fraction.padEnd(places, '0'));
}
