import { moneyText, parseMoney, plainDecimal, type DecimalMark } from '#models/base/money';
import { instantOfWallClock, wallClockAt } from '#models/base/wall-clock';

export interface Option {
  value: string | number | boolean | null;
  label: string;
}

/** Options from a map of values to their labels. */
export function optionsOf(labels: Record<string, string>): Option[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

/** Options from records with names, such as terms or departments. */
export function namedOptions(records: readonly { id: string; name: string }[] = []): Option[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

export interface FieldContext {
  timeZone: string;
  currency: string;
  decimalMark: DecimalMark;
}

export type Reading = { value: string | number | null; problem?: string };

interface InputKind {
  type: string;
  keypad?: string;
  /** For a field whose value is not its text. Neither is called for an empty one. */
  read?: (text: string, context: FieldContext) => Reading;
  write?: (value: string | number, context: FieldContext) => string;
}

const KINDS = {
  text: { type: 'text' },
  email: { type: 'email', keypad: 'email' },
  url: { type: 'url', keypad: 'url' },
  password: { type: 'password' },
  /** Digits that stay text, such as a one-time code. */
  digits: { type: 'text', keypad: 'numeric' },
  date: { type: 'date' },
  month: { type: 'month' },
  time: { type: 'time' },
  number: {
    type: 'text',
    keypad: 'decimal',
    read(text, { decimalMark }): Reading {
      const read = plainDecimal(text, decimalMark);
      return 'problem' in read ? { value: null, ...read } : { value: Number(read.decimal) };
    },
    write: (value, { decimalMark }): string => String(value).replace('.', decimalMark),
  },
  money: {
    type: 'text',
    keypad: 'decimal',
    read(text, { currency, decimalMark }): Reading {
      const read = parseMoney(text, currency, decimalMark);
      return 'problem' in read ? { value: null, ...read } : { value: read.amount };
    },
    write: (value, { currency, decimalMark }): string => moneyText(Number(value), currency).replace('.', decimalMark),
  },
  instant: {
    type: 'datetime-local',
    read(text, { timeZone }): Reading {
      if (!/^(19|2[01])\d\d-/.test(text)) return { value: null, problem: 'Check the year.' };
      const value = instantOfWallClock(text.slice(0, 16), timeZone);
      return value ? { value } : { value: null, problem: 'The clocks skip that time. Choose another.' };
    },
    write: (value, { timeZone }): string => wallClockAt(value, timeZone),
  },
} satisfies Record<string, InputKind>;

export type FieldType = keyof typeof KINDS | 'multiline' | 'select' | 'checkbox';

export function inputKind(type: FieldType): InputKind {
  return type in KINDS ? KINDS[type as keyof typeof KINDS] : KINDS.text;
}

export function readField(type: FieldType, text: string, context: FieldContext): Reading {
  const { read } = inputKind(type);
  if (!read) return { value: text };
  return text.trim() ? read(text, context) : { value: null };
}

export function writeField(type: FieldType, value: unknown, context: FieldContext): string {
  if (value === '' || (typeof value !== 'string' && typeof value !== 'number')) return '';
  return inputKind(type).write?.(value, context) ?? String(value);
}
