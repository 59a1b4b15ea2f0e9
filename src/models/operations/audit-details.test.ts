import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeDetails, referencesIn } from './audit-details';

const words = {
  nameOf: (_, id) => ({ 7: 'Zoë', 8: 'Li' })[id],
  date: () => 'a day',
  instant: () => 'a moment',
  money: (cents) => `$${cents / 100}`,
};

test.each([
  [{ reason: 'Twice', facultyIds: ['7', '9'] }, ['Reason: Twice', 'Faculty: Zoë, Record 9']],
  [{ from: '2027-01-01', to: null, reason: 'Ill' }, ['Changed: a day > None', 'Reason: Ill']],
  [{ before: { maxMarks: 50, room: 'A' }, after: { maxMarks: 60, room: 'A' } }, ['Max marks: 50 > 60']],
  [{ from: null, to: { net: 250, lines: [{ label: 'Pay', amount: 300 }] } }, ['Net: $2.5', 'Lines: Pay $3']],
  [{ active: { from: true, to: false } }, ['Active: Yes > No']],
  [{ changes: [{ studentId: '8', from: 1, to: 'AB' }] }, ['Li: 1 > AB']],
])('details read as lines (%#)', (details, lines) => {
  const described = describeDetails(details, words);
  expect(described.map(({ label, before, value }) => `${label}: ${before ? `${before} > ` : ''}${value}`)).toEqual(
    lines,
  );
});

test('an id on either side of a change is looked up under the field that changed', () => {
  expect([...referencesIn({ cohortId: { from: '1', to: '2' } })]).toEqual([
    ['cohortId', '1'],
    ['cohortId', '2'],
  ]);
});

test('whatever was recorded can be described', () => {
  const isText = (details) => describeDetails(details, words).every(({ value }) => typeof value === 'string');
  fc.assert(fc.property(fc.jsonValue(), isText), { seed: 1 });
});
