import fc from 'fast-check';
import { expect, test } from 'vitest';
import { recordOf } from '../academic-record';
import { FOUR_POINT_SCALE, TEN_POINT_SCALE } from '../scale';
import { resultOf } from './course-result';
import { forecastOf } from './forecast';
import { schemeOf } from './plan';
import { resitOf } from './resit';
import { SOURCES } from './scheme';

const part = (source, weight, more = {}) => ({ name: source, source, weight, dropLowest: 0, minimum: null, ...more });
const piece = (source, maxMarks, key = `${source}${maxMarks}`, weight = maxMarks) => ({
  key,
  title: key,
  source,
  maxMarks,
  weight,
});
const planned = (components, pieces, scale = TEN_POINT_SCALE) =>
  schemeOf({ components, placements: {} }, pieces, scale);
const USUAL = planned(
  [part('coursework', 20), part('interim', 30), part('final', 50)],
  [piece('coursework', 20), piece('interim', 40), piece('final', 100)],
);

test.each([
  [[18, 24, 68], false, { outcome: 'graded', percent: 70, grade: 'B+' }],
  [['missing', 'AB', 80], false, { outcome: 'graded', percent: 40, grade: 'D' }],
  [['EX', 24, 68], false, { percent: 65 }],
  [[null, null, 68], false, { percent: 68 }],
  [[20, 40, 'AB'], true, { outcome: 'absent', grade: 'F', gradePoint: 0 }],
  [[20, 'WH', 'AB'], false, { outcome: 'withheld', grade: null }],
  [[18, 24, 68], true, { outcome: 'graded', grade: 'B+' }],
  [[18, 24, 'unentered'], true, { outcome: 'withdrawn', grade: null }],
  [[18, 24, 'unentered'], false, { outcome: 'incomplete', reason: 'no-form' }],
  [[18, 24, 'EX'], false, { outcome: 'incomplete', reason: 'excused' }],
])('20/30/50 with %j, having left: %s', (entries, hasLeft, result) => {
  expect(resultOf(USUAL, entries, hasLeft)).toMatchObject(result);
});

test('the piece that is dropped is the one whose removal helps most', () => {
  const scheme = planned(
    [part('coursework', 100, { dropLowest: 1 })],
    [100, 10, 10].map((most, key) => piece('coursework', most, `a${key}`)),
  );
  expect([39, 41].map((first) => resultOf(scheme, [first, 4, 10]).percent)).toEqual([70, 70]);
});

test('with no plan, papers combine by weight and coursework does not count', () => {
  const percent = (pieces, entries) => resultOf(schemeOf(undefined, pieces, TEN_POINT_SCALE), entries).percent;
  expect(percent([piece('coursework', 10), piece('interim', 50), piece('final', 100)], [0, 10, 80])).toBe(60);
  expect(percent([piece('final', 3, 'a', 1), piece('final', 3, 'b', 1)], [1, 2])).toBe(50);
});

test('a minimum gives F, and moderation lifts only those just short', () => {
  const hurdle = { ...USUAL, components: USUAL.components.with(2, part('final', 50, { minimum: 40 })), liftWithin: 1 };
  expect(resultOf(hurdle, [20, 40, 39.99])).toMatchObject({ grade: 'F', gradePoint: 0, reason: 'below-minimum' });
  expect(resultOf(hurdle, [0, 0, 78])).toMatchObject({ percent: 40, grade: 'D', reason: 'lifted' });
  expect(resultOf(hurdle, [0, 0, 77.99])).toMatchObject({ percent: 38.99, grade: 'F' });
});

test('a resit takes the place and weight of what it names, and a second keeps the first', () => {
  const first = resitOf(USUAL, [{ ...piece('final', 50, 'r1'), replaces: [] }], 0);
  const entries = first.entriesAfter([18, 24, 'AB'], [34]);
  expect(resultOf(first.scheme, entries)).toMatchObject({ percent: 70 });
  expect(resultOf(first.scheme, entries.with(3, 'EX'))).toMatchObject({ outcome: 'incomplete' });
  const second = resitOf(first.scheme, [{ ...piece('final', 10, 'r2'), replaces: ['interim40'] }], 0);
  expect(resultOf(second.scheme, second.entriesAfter(entries, [10]))).toMatchObject({ percent: 82 });
});

test('the forecast names the mark for each grade, and skips those that a minimum jumps over', () => {
  expect(forecastOf(USUAL, [20, 22.67, 'open']).needs.map(({ grade, marks }) => [grade, ...marks])).toEqual([
    ['D', 6],
    ['C', 26],
    ['B', 46],
    ['B+', 66],
    ['A', 86],
  ]);
  const hurdle = { ...USUAL, components: USUAL.components.with(2, part('final', 50, { minimum: 50 })) };
  expect(forecastOf(hurdle, [20, 22.67, 'open']).needs[0]).toMatchObject({ grade: 'B', marks: [50], isPass: true });
});

/** A course with a mark in every piece. All figures are whole hundredths. */
const marked = fc
  .integer({ min: 1, max: 20_000 })
  .chain((most) => fc.record({ most: fc.constant(most), marks: fc.nat(most) }));
const courses = fc
  .record({
    cuts: fc.uniqueArray(fc.integer({ min: 1, max: 9999 }), { minLength: 2, maxLength: 2 }),
    parts: fc.array(
      fc.record({
        drop: fc.nat(3),
        minimum: fc.option(fc.nat(60), { freq: 2 }),
        pieces: fc.array(marked, { minLength: 1, maxLength: 5 }),
      }),
      { minLength: 3, maxLength: 3 },
    ),
    scale: fc.constantFrom(TEN_POINT_SCALE, FOUR_POINT_SCALE),
  })
  .map(({ cuts, parts, scale }) => {
    const [low, high] = cuts.toSorted((a, b) => a - b);
    const weights = [low, high - low, 10_000 - high];
    const components = parts.map(({ drop, minimum }, index) =>
      part(SOURCES[index], weights[index] / 100, { dropLowest: drop, minimum }),
    );
    const pieces = parts.flatMap((each, index) =>
      each.pieces.map(({ most }, key) => piece(SOURCES[index], most / 100, `${index} ${key}`)),
    );
    const entries = parts.flatMap((each) => each.pieces.map(({ marks }) => marks / 100));
    return { parts, weights, entries, scheme: planned(components, pieces, scale) };
  });
const holds = (...property) => fc.assert(fc.property(...property), { seed: 18, numRuns: 300 });

test('the result equals the best of every choice of dropped pieces, in exact fractions', () => {
  const subsets = (items, size) =>
    size === 0
      ? [[]]
      : items.flatMap((item, at) => subsets(items.slice(at + 1), size - 1).map((rest) => [item, ...rest]));
  const total = (pieces, field) => BigInt(pieces.reduce((sum, each) => sum + each[field], 0));
  holds(courses, ({ parts, weights, scheme, entries }) => {
    const best = parts.map(({ pieces, drop }) =>
      subsets(pieces, Math.max(1, pieces.length - drop))
        .map((kept) => [total(kept, 'marks'), total(kept, 'most')])
        .reduce((a, b) => (a[0] * b[1] >= b[0] * a[1] ? a : b)),
    );
    const [top, bottom] = best.reduce(
      ([n, d], [marks, most], at) => [n * most + BigInt(weights[at]) * marks * d, d * most],
      [0n, 1n],
    );
    const missesMinimum = best.some(([marks, most], at) => marks * 100n < BigInt(parts[at].minimum ?? 0) * most);
    const grade = missesMinimum ? 'F' : scheme.scale.find(({ from }) => top >= BigInt(from * 100) * bottom).grade;
    expect(resultOf(scheme, entries)).toMatchObject({ grade, percent: Number(top / bottom) / 100 });
  });
});

test('the order of entry never matters', () => {
  holds(courses, fc.infiniteStream(fc.nat()), ({ scheme, entries }, keys) => {
    const order = entries
      .map((_, at) => [keys.next().value, at])
      .sort(([a], [b]) => a - b)
      .map(([, at]) => at);
    const shuffled = { ...scheme, pieces: order.map((at) => scheme.pieces[at]) };
    expect(
      resultOf(
        shuffled,
        order.map((at) => entries[at]),
      ),
    ).toEqual(resultOf(scheme, entries));
  });
});

test('raising a mark never lowers a result, and absence never beats sitting', () => {
  holds(courses, fc.nat(), fc.nat(20_000), ({ scheme, entries }, which, rise) => {
    const at = which % entries.length;
    const withEntry = (entry) => resultOf(scheme, entries.with(at, entry));
    const raised = Math.min(scheme.pieces[at].maxMarks, (Math.round(entries[at] * 100) + rise) / 100);
    const ladder = [withEntry('AB'), withEntry(0), withEntry(entries[at]), withEntry(raised)];
    for (const field of ['gradePoint', 'percent']) {
      const values = ladder.map((result) => result[field] ?? 0);
      expect(values).toEqual(values.toSorted((a, b) => a - b));
    }
  });
});

test('the forecast, entered as marks, gives exactly the promised grade, and a hundredth less does not', () => {
  holds(courses, fc.integer({ min: 1, max: 3 }), ({ scheme, entries }, open) => {
    const known = entries.slice(0, -open);
    const { needs, secured } = forecastOf(scheme, [...known, ...Array(open).fill('open')]);
    expect(resultOf(scheme, [...known, ...Array(open).fill(0)]).grade).toBe(secured);
    for (const { grade, marks } of needs) {
      expect(resultOf(scheme, [...known, ...marks]).grade).toBe(grade);
      if (open === 1)
        expect(resultOf(scheme, [...known, (Math.round(marks[0] * 100) - 1) / 100]).grade).not.toBe(grade);
    }
  });
});

test('each subject counts once, and a term GPA follows from its rows that count', () => {
  const sat = (month, subjectId, credits, gradePoint, more = {}) => ({
    ...{
      subjectId,
      credits,
      gradePoint,
      grade: gradePoint ? 'P' : 'F',
      outcome: 'graded',
      resit: false,
      carriedOver: false,
    },
    ...{ examId: `${month}`, termId: `${month}`, date: `2027-0${month}`, termStart: `2027-0${month}`, ...more },
  });
  const missed = sat(3, '1', 4, 0, { outcome: 'absent', resit: true });
  const attempts = [sat(1, '1', 4, 0), sat(1, '2', 2, 10), sat(2, '1', 4, 7, { resit: true }), missed];
  holds(fc.shuffledSubarray(attempts, { minLength: 4 }), (shuffled) => {
    const { terms, ...totals } = recordOf(shuffled);
    expect(totals).toMatchObject({ cumulativeGpa: 8, creditsAttempted: 6, creditsEarned: 6 });
    expect(terms.map(({ gpa }) => gpa)).toEqual([10, 7, null]);
  });
  expect(recordOf([sat(1, '1', 4, 10), sat(2, '1', 4, 5)]).cumulativeGpa).toBe(5);
  expect(recordOf([sat(1, '1', 4, null, { outcome: 'incomplete', grade: null }), missed]).cumulativeGpa).toBeNull();
  const transfer = sat(2, '3', 5, null, { outcome: 'transfer', grade: null, termId: null });
  expect(recordOf([sat(1, '1', 4, 9), transfer])).toMatchObject({ cumulativeGpa: 9, creditsEarned: 9 });
});
