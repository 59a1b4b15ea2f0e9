import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, covers, weekdayOf } from '../base/days';
import { meetingDays } from './timetable';

const span = fc.tuple(fc.nat(400), fc.nat(120)).map(([start, length]) => ({
  from: addDays('2027-01-01', start),
  to: addDays('2027-01-01', start + length),
}));

test('a weekly class meets on exactly its weekdays that are no holiday', () => {
  const property = fc.property(
    span,
    fc.integer({ min: 1, max: 7 }),
    fc.array(span, { maxLength: 3 }),
    (term, weekday, holidays) => {
      const everyDay = Array.from({ length: 521 }, (_, offset) => addDays('2027-01-01', offset));
      const expected = everyDay.filter(
        (day) => covers(term, day) && weekdayOf(day) === weekday && !holidays.some((holiday) => covers(holiday, day)),
      );
      expect(meetingDays({ ...term, weekday }, holidays)).toEqual(expected);
    },
  );
  fc.assert(property, { seed: 1 });
});
