import '@angular/compiler';
import { expect, test } from 'vitest';
import * as z from 'zod/mini';
import { asOpened, date, paragraph, text } from '#models/base/fields';
import { withBlanksSettled, withOpened, withoutUnedited } from './form-values';

test('an empty field is sent as whatever its rule takes', () => {
  const rules = z.object({
    day: z.nullish(date),
    note: paragraph(9),
    room: z.optional(text()),
    inner: z.object({ to: z.optional(date) }),
  });
  const settled = withBlanksSettled(rules, { day: '', note: null, room: ' ', inner: { to: '' } });
  expect(rules.parse(settled)).toEqual({ day: null, note: '', inner: {} });
});

test('clearing a required field of a partial update is an error, not a silent no-change', () => {
  const rules = z.object({ name: z.optional(text()), room: z.optional(text()) });
  const result = rules.safeParse(withBlanksSettled(rules, { name: '', room: '' }, { name: 'Ada', room: '' }));
  expect(result.error?.issues).toMatchObject([{ path: ['name'], message: 'This is required.' }]);
});

test('a partial update holds what was edited, what is required, and what is no field of the form', () => {
  const rules = z.object({
    title: text(),
    room: z.optional(text()),
    staff: z.optional(z.array(text())),
    status: z.optional(text()),
  });
  const before = { title: 'Optics', room: 'A', staff: ['1'] };
  const after = { ...before, room: 'B', staff: ['1'] };
  expect(withoutUnedited(rules, { ...after, status: 'open' }, before, after)).toEqual({
    title: 'Optics',
    room: 'B',
    status: 'open',
  });
});

test('a route that asks is sent the values that the form opened with, read as its input is', () => {
  const fields = { name: text(), day: z.nullable(date) };
  const [input, opened] = [{ name: 'Viva', day: null }, () => ({ name: 'Oral', day: '', other: 1 })];
  expect(withOpened(z.object(fields), input, opened)).toEqual(input);
  expect(withOpened(z.object({ ...fields, ...asOpened(fields) }), input, opened)).toEqual({
    ...input,
    opened: { name: 'Oral', day: null },
  });
});
