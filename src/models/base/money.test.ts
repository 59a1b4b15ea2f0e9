import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CURRENCIES } from './currency';
import { MOST_AMOUNT, formatMoney, moneyText, parseMoney, sumAmounts } from './money';

const amounts = fc.integer({ min: -MOST_AMOUNT, max: MOST_AMOUNT });

test.each([
  ['19.99', 'USD', 1999],
  ['1.005', 'KWD', 1005],
  ['1,234.5', 'USD', 123450],
  ['1.234,5', 'EUR', 123450],
  ['1 234,50', 'EUR', 123450],
  ['12,34,567', 'INR', 123456700],
  ['1,500', 'JPY', 1500],
  ['1500', 'HUF', 150000],
  [' $12. ', 'USD', 1200],
  ['−0.07', 'USD', -7],
  ['-0', 'USD', 0],
])('%s in %s is %i minor units', (text, currency, amount) => {
  expect(parseMoney(text, currency, '.')).toEqual({ amount });
});

test.each([
  ['12.345', 'USD', 'Use at most 2 decimals.'],
  ['12.5', 'JPY', 'JPY has no decimals.'],
  ['1,2,3', 'USD', 'Enter a number, in digits.'],
  ['twelve', 'USD', 'Enter a number, in digits.'],
  ['', 'USD', 'Enter a number, in digits.'],
  ['10000000000', 'USD', 'That amount is too large.'],
])('%s in %s is refused, never rounded', (text, currency, problem) => {
  expect(parseMoney(text, currency, '.')).toEqual({ problem });
});

test('a lone separator before three digits is read by the decimal mark, and not guessed without one', () => {
  expect(parseMoney('1.250', 'EUR', ',')).toEqual({ amount: 125000 });
  expect(parseMoney('1.250', 'EUR', '.')).toEqual({ amount: 125 });
  expect(parseMoney('1.250', 'EUR')).toEqual({ problem: expect.stringContaining('thousands or decimals') });
});

test('every amount survives being written and read, with either decimal mark', () => {
  const property = fc.property(
    amounts,
    fc.constantFrom(...CURRENCIES),
    fc.constantFrom('.', ','),
    (amount, currency, mark) => {
      expect(parseMoney(moneyText(amount, currency).replace('.', mark), currency, mark)).toEqual({ amount });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('amounts are shown by the ISO exponent, where Intl has another', () => {
  expect(formatMoney(150050, 'HUF')).toMatch(/^HUF\s1,500\.50$/);
  expect(formatMoney(1500, 'JPY')).toBe('¥1,500');
  expect(formatMoney(-7, 'USD')).toBe('-$0.07');
});

test('a sum is exact or throws', () => {
  expect(sumAmounts([100045, 200042])).toBe(300087);
  expect(() => sumAmounts([0.5])).toThrow(RangeError);
  expect(() => sumAmounts([Number.MAX_SAFE_INTEGER, 1])).toThrow(RangeError);
});
