import fc from 'fast-check';
import { expect, test } from 'vitest';
import { payErrors, payOf } from './payslip';

const lines = fc
  .array(fc.nat(10_000_000), { minLength: 1, maxLength: 6 })
  .map((amounts) => amounts.map((amount, index) => ({ label: `Line ${index}`, amount })));

test('net is gross less deductions, and is refused exactly when it is negative', () => {
  fc.assert(
    fc.property(lines, lines, (earningLines, deductionLines) => {
      const [gross, deductions] = [earningLines, deductionLines].map((side) =>
        side.reduce((sum, { amount }) => sum + amount, 0),
      );
      expect(payOf({ earningLines, deductionLines })).toMatchObject({ gross, deductions, net: gross - deductions });
      expect(payErrors({ earningLines, deductionLines }) !== undefined).toBe(deductions > gross);
      expect(payErrors({ earningLines, deductionLines, gross: gross + 1 })).toHaveProperty('gross');
    }),
    { seed: 6 },
  );
});
