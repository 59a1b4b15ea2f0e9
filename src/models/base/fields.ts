import * as z from 'zod/mini';
import { LIMITS } from './limits';

// Plain words for the rules that name no message of their own.
z.config({
  customError(issue) {
    if (issue.input === undefined || issue.input === null || issue.input === '') return 'This is required.';
    switch (issue.code) {
      case 'invalid_type':
        return `Enter ${{ number: 'a number', int: 'a whole number', string: 'text' }[issue.expected as string] ?? 'a valid value'}.`;
      case 'invalid_value':
        return `Choose one of: ${issue.values.join(', ')}.`;
      case 'too_big':
        if (issue.origin === 'string') return `Use at most ${issue.maximum} characters.`;
        if (issue.origin === 'array') return `Give at most ${issue.maximum} at a time.`;
        return issue.inclusive ? `Enter ${issue.maximum} or less.` : `Enter less than ${issue.maximum}.`;
      case 'too_small':
        if (issue.origin === 'string') return `Use at least ${issue.minimum} characters.`;
        if (issue.origin === 'array') return `Give at least ${issue.minimum}.`;
        return issue.inclusive ? `Enter ${issue.minimum} or more.` : `Enter more than ${issue.minimum}.`;
      default:
        return 'This is not valid.';
    }
  },
});

export const id = z.string().check(z.regex(/^[1-9]\d{0,14}$/, 'Choose one from the list.'));

/** A list of ids, each once. */
export function ids(most: number = LIMITS.batchRows): z.ZodMiniArray<typeof id> {
  return z.array(id).check(
    z.maxLength(most),
    z.overwrite((list) => [...new Set(list)]),
  );
}

/** Text that may be empty and may span lines. PostgreSQL cannot store NUL or half a surrogate pair, so both engines refuse them. */
export function paragraph(most: number): z.ZodMiniString<string> {
  return z.string().check(
    z.trim(),
    z.maxLength(most),
    z.refine((value) => !value.includes('\0'), 'Remove the invisible NUL character.'),
    z.refine((value) => !/\p{Cs}/u.test(value), 'This holds a broken character. Type it again.'),
  );
}

/** One required line of text, such as a name or a title. */
export function text(most = 200): z.ZodMiniString<string> {
  return paragraph(most).check(
    z.minLength(1),
    z.refine((value) => !/[\r\n]/.test(value), 'Keep this to one line.'),
  );
}

export const email = z
  .string()
  .check(
    z.trim(),
    z.toLowerCase(),
    z.maxLength(254),
    z.regex(
      /^[^\s\p{C}@,;:<>()[\]\\"]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u,
      'Enter an e-mail address, like name@college.edu.',
    ),
  );

const inLivingYears = z.refine<string>((value) => value >= '1900' && value < '2200', 'Check the year.');

/** A calendar date, `YYYY-MM-DD`, in no time zone. */
export const date = z.iso.date('Enter a valid date.').check(inLivingYears);

export const month = z.string().check(z.regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Choose a month.'), inLivingYears);

export const wallClockTime = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time, like 09:30.'));

/** A moment in time. Always rewritten as UTC with milliseconds, so that instants compare and sort as text. */
export const instant = z.iso.datetime({ offset: true, error: 'Enter a valid date and time.' }).check(
  inLivingYears,
  z.overwrite((value) => (Number.isNaN(Date.parse(value)) ? value : new Date(value).toISOString())),
);

/** An unguessable value from a link or a sign-in. */
export const token = z.string().check(z.maxLength(1000), z.regex(/^[\x20-\x7e]+$/, 'This link is incomplete.'));

export const byId = z.object({ id });

/** The input or reply of a route that has none. */
export const nothing = z.object({});

type Opened<Shape> = { [Name in keyof Shape]: z.ZodMiniOptional<Extract<Shape[Name], z.core.$ZodType>> };

/**
 * Spread into the input of a route that edits a record: these fields as they were when the form was opened. One that is
 * left out is saved whatever has become of it, so none takes a default.
 */
export function asOpened<Shape extends Record<string, z.ZodMiniType>>(
  fields: Shape,
): { opened: z.ZodMiniOptional<z.ZodMiniObject<Opened<Shape>>> } {
  const rules = Object.entries(fields).map(([name, rule]) => [
    name,
    z.optional(rule instanceof z.ZodMiniDefault ? rule.def.innerType : rule),
  ]);
  return { opened: z.optional(z.object(Object.fromEntries(rules) as Opened<Shape>)) };
}

/** Spread into the input of every list. */
export const paging = {
  limit: z._default(z.int().check(z.gte(1), z.lte(LIMITS.pageRows)), 50),
  offset: z._default(z.int().check(z.gte(0)), 0),
  q: z.optional(paragraph(200)),
};

export interface Paging {
  limit: number;
  offset: number;
  q?: string;
}

export interface Page<Item> {
  items: Item[];
  total: number;
}

export function pageOf<Item extends z.ZodMiniType>(
  item: Item,
): z.ZodMiniObject<{ items: z.ZodMiniArray<Item>; total: z.ZodMiniNumber<number> }> {
  return z.object({ items: z.array(item), total: z.number() });
}
