import { CURRENCIES } from '../base/currency';
import { type DecimalMark, plainDecimal } from '../base/money';
import { quoted, type Reading, Unreadable } from './cells';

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

interface Amount {
  negative: boolean;
  /** With their separators. */
  digits: string;
  exponent: number;
}

/** Takes off what a spreadsheet puts around the digits: a currency, brackets or a sign on either side, an exponent. */
function amountIn(text: string): Amount | undefined {
  if (text.length > LONGEST_NUMBER) return undefined;
  const plain = text.normalize('NFKC').replace(/[−–]/g, '-').replaceAll('’', "'");
  const [, sign, innerSign, digits, exponent, lastSign] = AMOUNT.exec(plain.replace(/^\((.+)\)$/, '-$1')) ?? [];
  const signs = `${sign}${innerSign}${lastSign}`;
  return digits && signs.length <= 1 ? { negative: signs === '-', digits, exponent: Number(exponent ?? 0) } : undefined;
}

const NAMED_CURRENCY = new RegExp(CURRENCY, 'u');
const RUPEES = ['INR', 'LKR', 'MUR', 'NPR', 'PKR', 'SCR'];
const signs = new Map<string, string>();

function signOf(currency: string): string {
  if (!signs.has(currency)) {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' });
    signs.set(currency, format.formatToParts(0).find(({ type }) => type === 'currency')?.value ?? currency);
  }
  return signs.get(currency) ?? currency;
}

/** Refuses an amount whose code or sign cannot be this currency's: `€3000` or `CA$3000` where it is USD. */
export function otherCurrencyIn(text: string, currency: string): Unreadable | undefined {
  const named = amountIn(text) && NAMED_CURRENCY.exec(text.normalize('NFKC'))?.[0].replace(/\.$/, '');
  if (!named) return undefined;
  const sign = signOf(currency);
  const spellings = [currency, sign, ...[0, 1, 2].map((letters) => currency.slice(0, letters) + sign.slice(-1))];
  if (spellings.includes(named) || (named === 'Rs' && RUPEES.includes(currency))) return undefined;
  return new Unreadable(`${quoted(text)} is not in ${currency}.`);
}

function valueOf(amount: Amount | undefined, mark: DecimalMark): string | undefined {
  const read = amount && plainDecimal(amount.digits, mark);
  if (!read || 'problem' in read) return undefined;
  const [whole = '', fraction = ''] = read.decimal.split('.');
  return decimalText(amount.negative, whole, fraction, amount.exponent);
}

/** The decimal mark that this one number proves, as 12,5 and 1,234,567 do. */
export function decimalMarkOf(text: string): DecimalMark | undefined {
  const digits = amountIn(text)?.digits ?? '';
  const lastMark = digits.match(/[.,]/g)?.at(-1);
  const read = lastMark && plainDecimal(digits);
  if (!read || 'problem' in read) return undefined;
  return read.decimal.includes('.') === (lastMark === '.') ? '.' : ',';
}

export function readDecimal(text: string, places: number, { proven, commaSeparated }: NumberStyle): Reading {
  const amount = amountIn(text);
  const [withPoint, withComma] = [valueOf(amount, '.'), valueOf(amount, ',')];
  let value = withPoint;
  if (withPoint !== withComma) {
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
