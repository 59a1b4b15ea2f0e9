import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formWindow, overlappingPairs } from './exam';
import { crowdingOf, proximityOf, slotsOf } from './exam-plan';

test('the form window includes both ends, and only while the exam is scheduled', () => {
  const exam = {
    status: 'scheduled',
    formOpen: '2027-03-01T09:00:00.000Z',
    formClose: '2027-03-05T17:00:00.000Z',
  } as const;
  const instants = ['2027-03-01T08:59:59.999Z', exam.formOpen, exam.formClose, '2027-03-05T17:00:00.001Z'];
  expect(instants.map((now) => formWindow(exam, now))).toEqual(['not-yet', 'open', 'open', 'closed']);
  expect(formWindow({ ...exam, status: 'draft' }, exam.formOpen)).toBe('not-yet');
  expect(formWindow({ ...exam, status: 'evaluating' }, exam.formOpen)).toBe('closed');
});

test('two papers overlap exactly when they share a minute, and both ways of counting agree', () => {
  const paper = fc.record({ start: fc.nat(60), length: fc.integer({ min: 1, max: 20 }) });
  fc.assert(
    fc.property(fc.array(paper, { maxLength: 7 }), (spans) => {
      const minutes = spans.map(({ start, length }) => Array.from({ length }, (_, minute) => start + minute));
      const sharing = minutes.flatMap((own, a) =>
        minutes.slice(a + 1).filter((other) => other.some((minute) => own.includes(minute))),
      );
      const papers = spans.map(({ start, length }) => ({
        date: new Date(start * 60_000).toISOString(),
        durationMinutes: length,
      }));
      expect(overlappingPairs([...papers, { date: null, durationMinutes: 60 }])).toHaveLength(sharing.length);
      const periods = spans.map(({ start, length }) => ({ start, end: start + length, day: 0 }));
      expect(crowdingOf([[...spans.keys()]], periods).atOnce).toBe(Math.min(1, sharing.length));
    }),
    { seed: 4 },
  );
});

test('crowding counts each student once for each kind', () => {
  const at = (day: number, hour: number) => ({ day, start: (day * 24 + hour) * 60, end: (day * 24 + hour + 2) * 60 });
  const periods = [at(0, 9), at(0, 13), at(0, 17), at(1, 9), undefined];
  expect(
    crowdingOf(
      [
        [0, 1, 2],
        [0, 2],
        [2, 3],
        [3, 4],
      ],
      periods,
    ),
  ).toEqual({ atOnce: 0, backToBack: 1, oneDay: 2, nextDay: 1 });
});

test('a weekend between two slots makes them cost less than a night does', () => {
  const [thursday, friday] = proximityOf(
    slotsOf({ days: ['2027-03-04', '2027-03-05', '2027-03-08'], sittings: [{ time: '09:00', seats: null }] }),
  );
  expect(friday[2]).toBeLessThan(thursday[1]);
});
