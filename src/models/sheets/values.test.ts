import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellText, Unreadable } from './cells';
import { readDate, readTime, readWeekdays } from './dates';
import { decimalMarkOf, readDecimal, scaled } from './decimals';

const UNDECIDED = { proven: new Set<never>(), commaSeparated: false };

test.each([
  '2027-01-31',
  '2027/1/31',
  '31/01/2027',
  '1/31/27',
  '31.01.2027',
  '31-Jan-27',
  'Sunday, January 31st, 2027',
  '20270131',
  '46418',
  '2027-01-31T09:00:00Z',
  '1/31/2027 12:00:00 AM',
])('%s is 31 January 2027', (text) => expect(readDate(text, new Set())).toBe('2027-01-31'));

test.each(['31/02/2027', '03/04/2027', '27-03-04', '2027', 'soon', '3 Foo 2027'])('%s is no certain date', (text) =>
  expect(readDate(text, new Set())).toBeInstanceOf(Unreadable),
);

test('a sheet that mixes both date orders decides nothing', () => {
  expect(readDate('03/04/2027', new Set(['day first', 'month first']))).toBeInstanceOf(Unreadable);
});

test.each([
  ['9:30', '09:30'],
  ['0930', '09:30'],
  ['9.30', '09:30'],
  ['14h', '14:00'],
  ['2 PM', '14:00'],
  ['12:15 a.m.', '00:15'],
  ['2:00 am', '02:00'],
  ['6:30', '06:30'],
  ['14:00:00', '14:00'],
  ['0.5', '12:00'],
])('%s is the time %s', (text, time) => expect(readTime(text, false)).toBe(time));

test.each(['25:00', '9:75', '2', '2:00', '02:00', '3.30', '0.125', '14 pm', 'noonish'])(
  '%s is no certain time',
  (text) => expect(readTime(text, false)).toBeInstanceOf(Unreadable),
);

test.each([
  ['(1,234.50)', '-1234.5'],
  ['₹ 12,34,567', '1234567'],
  ["CHF 1'234.05", '1234.05'],
  ['1.2345E+03', '1234.5'],
  ['１２', '12'],
  ['.5', '0.5'],
  ['-0,00', '0'],
])('%s is the number %s', (text, value) => expect(readDecimal(text, 2, UNDECIDED)).toBe(value));

test.each(['1,234', '12.3456', '1,2,3', '12 5', 'NaN', '75%', '45/50', '--1', 'about 3'])(
  '%s is no certain number',
  (text) => expect(readDecimal(text, 2, UNDECIDED)).toBeInstanceOf(Unreadable),
);

test('an amount comes back exactly, however its locale writes it', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'en-IN', 'de-CH', 'sv-SE', 'pt-BR');
  const exact = fc.property(fc.integer({ min: -1e12, max: 1e12 }), locales, (cents, locale) => {
    const text = cellText((cents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' }));
    const value = readDecimal(text, 2, { proven: new Set([decimalMarkOf(text)]), commaSeparated: false });
    expect(scaled(value as string, 2)).toBe(cents);
  });
  fc.assert(exact, { seed: 1, numRuns: 300 });
});

test.each([
  ['Tuesday', [2]],
  ['THURS.', [4]],
  ['Weds', [3]],
  ['Mondays and Fridays', [1, 5]],
  ['Mo/We, Su', [1, 3, 7]],
  ...['T', 'Mon-Fri', 'Funday', '/'].map((text) => [
    text,
    { message: expect.stringContaining('not a day of the week') },
  ]),
])('reads the weekdays in %s', (text, days) => expect(readWeekdays(text)).toEqual(days));
