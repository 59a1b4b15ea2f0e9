import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, datesIn, weekdayOf } from '../base/days';
import { barOfWindow, judgeRegistration, slotsClash } from './registration-rules';

const monday = (startTime, endTime) => ({ weekday: 1, startTime, endTime, from: '2027-03-01', to: '2027-06-30' });
const course = (id, more = {}) => ({
  id,
  subjectId: id,
  code: `C${id}`,
  title: 'Course',
  credits: 4,
  slots: [],
  prerequisites: [],
  ...more,
});
const student = (more = {}) => ({ studying: true, holds: [], passedIds: [], awaitedIds: [], taking: [], ...more });

test('every reason is given at once', () => {
  const wanted = course('2', { slots: [monday('09:30', '10:30')], prerequisites: [{ id: '7', code: 'MA101' }] });
  const { bars } = judgeRegistration(
    wanted,
    student({ holds: ['Pay first.'], taking: [course('1', { slots: [monday('09:00', '10:00')] })] }),
    6,
  );
  expect(bars.map(({ message }) => message)).toEqual([
    'Pay first.',
    'MA101 must be passed first.',
    'It clashes with C1 on Monday at 09:00.',
    'It would make 8 credits this term, and the limit is 6.',
  ]);
});

test('a prerequisite in progress admits provisionally, and the limit and back-to-back classes are allowed', () => {
  const wanted = course('2', { slots: [monday('10:00', '11:00')], prerequisites: [{ id: '7', code: 'MA101' }] });
  const taking = [course('1', { slots: [monday('09:00', '10:00')] })];
  expect(judgeRegistration(wanted, student({ awaitedIds: ['7'], taking }), 8)).toEqual({
    bars: [],
    provisionalOn: ['MA101'],
  });
});

test('the window includes both ends', () => {
  const window = { opens: '2027-03-01T00:00:00.000Z', closes: '2027-03-08T00:00:00.000Z', creditLimit: null };
  expect([window.opens, window.closes, '2027-03-08T00:00:00.001Z'].map((now) => !barOfWindow(window, now))).toEqual([
    true,
    true,
    false,
  ]);
});

test('two slots clash exactly when they share an hour of some day', () => {
  const slot = fc
    .tuple(
      fc.integer({ min: 1, max: 2 }),
      fc.integer({ min: 10, max: 13 }),
      fc.integer({ min: 1, max: 3 }),
      fc.nat(14),
      fc.nat(14),
    )
    .map(([weekday, hour, hours, first, days]) => ({
      weekday,
      startTime: `${hour}:00`,
      endTime: `${hour + hours}:00`,
      from: addDays('2027-03-01', first),
      to: addDays('2027-03-01', first + days),
    }));
  const hoursOf = (one) =>
    datesIn(one)
      .filter((day) => weekdayOf(day) === one.weekday)
      .flatMap((day) =>
        [10, 11, 12, 13, 14, 15]
          .filter((hour) => `${hour}:00` >= one.startTime && `${hour}:00` < one.endTime)
          .map((hour) => `${day} ${hour}`),
      );
  fc.assert(
    fc.property(
      slot,
      slot,
      (one, other) => slotsClash(one, other) === hoursOf(one).some((hour) => hoursOf(other).includes(hour)),
    ),
    { seed: 21, numRuns: 500 },
  );
});
