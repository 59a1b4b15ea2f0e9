export interface Quantity {
  value: number;
  /** Whatever stood before or after the number. */
  unit: string;
}

const QUANTITY = /^([^\d.,+-]*)([+-]?)([\d.,]+)(?:(?:e|[x×*]10(?:\^|\*\*))([+-]?\d+))?(.*)$/i;
const GROUPED = { ',': /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/, '.': /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/ };

/** One point is always a decimal point. Only "1,234" could be either, and the writer's own habit decides it. */
function plainDigits(digits: string, writesDecimalComma: boolean): string {
  const marks = digits.replace(/\d/g, '');
  if (GROUPED[','].test(digits) && !(marks === ',' && writesDecimalComma)) return digits.replaceAll(',', '');
  return (marks.length > 1 && GROUPED['.'].test(digits) ? digits.replaceAll('.', '') : digits).replace(',', '.');
}

/** Reads a number as people type it: "-1.5", "1,5 m", "1 200", "$40", "3e8", "3 x 10^8". */
export function readQuantity(typed: string, writesDecimalComma = false): Quantity | undefined {
  const compact = typed.replace(/\s/g, '').replace(/[−–]/g, '-');
  const [, before = '', sign = '', digits = '', exponent = '0', after = ''] = QUANTITY.exec(compact) ?? [];
  const value = Number(`${sign}${plainDigits(digits, writesDecimalComma)}e${exponent}`);
  // A fraction or a range is not the number that it begins with.
  if (!Number.isFinite(value) || (before && after) || /^[^\p{L}]+\d/u.test(after)) return undefined;
  return { value, unit: before || after };
}
