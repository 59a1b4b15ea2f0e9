import fc from 'fast-check';
import { expect, test } from 'vitest';
import { classAverageOf, distributionOf } from './distribution';
import { describeGpa, gpaOf, gradedMark } from './grades';
import { FOUR_POINT_SCALE, scaleProblem, TEN_POINT_SCALE } from './scale';
import { fieldsOf, readMark, type Mark } from './mark';
import { strengthsSentence, type Result } from './result';

const paper = (mark: Mark, maxMarks = 100, weight: number | null = null) => ({ ...fieldsOf(mark), maxMarks, weight });

function sat(examId: number, courseCode: string, credits: number, mark: Mark, details = {}) {
  const date = `2027-0${examId}-01T09:00:00.000Z`;
  const names = { examName: `Exam ${examId}`, termName: `Term ${examId}`, courseTitle: courseCode, name: '' };
  return {
    examId: String(examId),
    ...names,
    courseId: courseCode,
    courseCode,
    credits,
    date,
    retake: false,
    ...paper(mark),
    ...details,
  } as Result;
}

test.each([
  [39.6, 100, 'F'],
  [45, 50, 'A+'],
  [89.99, 100, 'A'],
  [269.99, 300, 'A'],
  [0.28, 0.7, 'D'],
  [0, 100, 'F'],
  ['AB', 100, 'F'],
  ['WH', 100, null],
  [null, 100, null],
])('%s of %s is %s', (mark, maxMarks, grade) => {
  expect(gradedMark(fieldsOf(mark as Mark), maxMarks, TEN_POINT_SCALE).grade).toBe(grade);
});

const markAndMost = fc.integer({ min: 1, max: 1_000_000 }).chain((most) => fc.tuple(fc.nat(most), fc.constant(most)));

test('a grade follows the exact fraction', () => {
  fc.assert(
    fc.property(markAndMost, ([marks, most]) => {
      const exact = TEN_POINT_SCALE.find(({ from }) => marks * 100 >= from * most).grade;
      const one = paper(marks / 100, most / 100);
      expect(gradedMark(one, one.maxMarks, TEN_POINT_SCALE).grade).toBe(exact);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a GPA rounds half up and drops one trailing zero', () => {
  const gpa = (...courses: [number, number | null][]) =>
    describeGpa(gpaOf(courses.map(([credits, gradePoint]) => ({ credits, gradePoint }))));
  expect(gpa([4, 10], [2, 7])).toBe('9.0');
  expect(gpa([1, 9], [1, 8])).toBe('8.5');
  expect(gpa([2, 9], [1, 8])).toBe('8.67');
  expect(gpa([1.99, 8], [0.01, 9])).toBe('8.01');
  expect(gpa([3, 3.7], [1, 3.3])).toBe('3.6');
  expect(gpa([3, 0], [3, 10])).toBe('5.0');
  expect(gpa([3, null], [3, 10])).toBe('–');
  expect(gpa([0, 10])).toBe('–');
});

test('the class average leaves out absentees and needs five marks', () => {
  const counts = (sitters: number) => [
    { ...fieldsOf(0), count: 1 },
    { ...fieldsOf(50), count: sitters - 1 },
    ...(['AB', 'WH', null] as const).map((mark) => ({ ...fieldsOf(mark), count: 2 })),
  ];
  expect(distributionOf(counts(5), 100, TEN_POINT_SCALE)).toMatchObject({
    candidates: 11,
    blank: 2,
    passRate: 80,
    bands: { F: 1, AB: 2 },
  });
  expect(classAverageOf(distributionOf(counts(5), 100, TEN_POINT_SCALE))).toBe(40);
  expect(classAverageOf(distributionOf(counts(4), 100, TEN_POINT_SCALE))).toBeNull();
});

test('typed marks are read as people write them', () => {
  const typed = [' 45,5 ', '45.50', '.5', '0', '', 'ab', 'Absent', 'WH', '４５'];
  expect(typed.map((text) => readMark(text, 50))).toEqual(
    [45.5, 45.5, 0.5, 0, null, 'AB', 'AB', 'WH', 45].map((mark) => ({ mark })),
  );
  for (const text of ['50.01', '-1', '1,000', '4 5', '1e1', 'A', '45%'])
    expect(readMark(text, 50).problem).toBeTruthy();
});

test('the strongest and weakest papers are judged by percentage', () => {
  const results = [sat(1, 'Optics', 3, 45, { maxMarks: 50 }), sat(1, 'Logic', 3, 60), sat(1, 'Ethics', 3, 'AB')];
  expect(strengthsSentence(results)).toBe('Your strongest was Optics (90%), and your weakest was Logic (60%).');
  expect(strengthsSentence(results.slice(1))).toBeUndefined();
});

test('a scale runs downwards to F, with no grade named twice', () => {
  expect([TEN_POINT_SCALE, FOUR_POINT_SCALE].map(scaleProblem)).toEqual([undefined, undefined]);
  const [best, next, ...rest] = TEN_POINT_SCALE;
  for (const wrong of [
    [best, next],
    [next, best, ...rest],
    [best, { ...next, grade: 'a+' }, ...rest],
    [{ ...best, grade: 'AB' }, ...rest],
  ])
    expect(scaleProblem(wrong)).toBeTruthy();
});
