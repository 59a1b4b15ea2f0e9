import fc from 'fast-check';
import { expect, test } from 'vitest';
import { attemptsOf, recordOf, replacementSentences } from './academic-record';
import { classAverageOf, distributionOf } from './distribution';
import { combinedPercent, describeGpa, gpaOf, GRADE_TABLE, gradedAt, gradedMark, GRADES } from './grades';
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
  expect(gradedMark(fieldsOf(mark as Mark), maxMarks).grade).toBe(grade);
});

const markAndMost = fc.integer({ min: 1, max: 1_000_000 }).chain((most) => fc.tuple(fc.nat(most), fc.constant(most)));

test('a grade follows the exact fraction, alone or among equal papers', () => {
  fc.assert(
    fc.property(markAndMost, fc.integer({ min: 1, max: 999 }), ([marks, most], weight) => {
      const exact = GRADES.find((grade) => marks * 100 >= GRADE_TABLE[grade].from * most);
      const one = paper(marks / 100, most / 100);
      expect(gradedMark(one, one.maxMarks).grade).toBe(exact);
      expect(gradedAt(combinedPercent([one, { ...one, weight }, one])).grade).toBe(exact);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('papers combine by weight, which is their maximum unless given', () => {
  expect(combinedPercent([paper(80, 100), paper(10, 50)])).toBe(60);
  expect(combinedPercent([paper(80, 100, 1), paper(10, 50, 1)])).toBe(50);
  expect(combinedPercent([paper(1, 3, 1), paper(2, 3, 1)])).toBe(50);
  expect(combinedPercent([paper(80), paper('AB')])).toBe(40);
  expect(combinedPercent([paper(80), paper('WH')])).toBeNull();
});

test('a GPA rounds half up and drops one trailing zero', () => {
  const gpa = (...courses: [number, number | null][]) =>
    describeGpa(gpaOf(courses.map(([credits, gradePoint]) => ({ credits, gradePoint }))));
  expect(gpa([4, 10], [2, 7])).toBe('9.0');
  expect(gpa([1, 9], [1, 8])).toBe('8.5');
  expect(gpa([2, 9], [1, 8])).toBe('8.67');
  expect(gpa([1.99, 8], [0.01, 9])).toBe('8.01');
  expect(gpa([3, 0], [3, 10])).toBe('5.0');
  expect(gpa([3, null], [3, 10])).toBe('–');
  expect(gpa([0, 10])).toBe('–');
});

test('the latest attempt that was sat counts, in whatever order results come', () => {
  const results = [sat(1, 'MA1', 4, 30), sat(1, 'CS1', 2, 95), sat(2, 'ma 1', 4, 65), sat(3, 'MA1', 4, 'AB')];
  fc.assert(
    fc.property(fc.shuffledSubarray(results, { minLength: results.length }), (shuffled) => {
      const { terms, ...totals } = recordOf(shuffled);
      expect(totals).toEqual({ cumulativeGpa: 8, creditsAttempted: 6, creditsEarned: 6 });
      expect(terms.map(({ gpa }) => gpa)).toEqual([3.33, 7, 0]);
      expect(terms[1].attempts).toMatchObject([{ retake: true, counts: true }]);
    }),
    { seed: 1, numRuns: 24 },
  );
  expect(recordOf([sat(1, 'MA1', 4, 90), sat(2, 'MA1', 4, 45)]).cumulativeGpa).toBe(5);
  expect(recordOf([sat(1, 'MA1', 4, 'AB')]).cumulativeGpa).toBe(0);
  expect(recordOf([sat(1, 'MA1', 4, 90), sat(1, 'CS1', 4, 'WH')]).cumulativeGpa).toBeNull();
});

test('a student is told which result counts in place of which', () => {
  const [midTerm, finals] = ['Mid-terms', 'Finals'].map((examName) => ({ examName, termName: 'Spring' }));
  const attempts = attemptsOf([
    ...['CS1', 'MA1', 'PH1'].map((code) => sat(1, code, 4, 90, midTerm)),
    ...[sat(2, 'CS1', 4, 45, finals), sat(2, 'MA1', 4, 30, finals), sat(2, 'PH1', 4, 'AB', finals)],
    sat(3, 'EN1', 2, 70),
  ]);
  expect(replacementSentences(attempts, '2')).toEqual([
    'For CS1 and MA1, your result in Finals counts in place of Mid-terms.',
    'For PH1, your result in Mid-terms counts in place of Finals.',
  ]);
  expect(replacementSentences(attempts, '3')).toEqual([]);
});

test('the class average leaves out absentees and needs five marks', () => {
  const counts = (sitters: number) => [
    { ...fieldsOf(0), count: 1 },
    { ...fieldsOf(50), count: sitters - 1 },
    ...(['AB', 'WH', null] as const).map((mark) => ({ ...fieldsOf(mark), count: 2 })),
  ];
  expect(distributionOf(counts(5), 100)).toMatchObject({
    candidates: 11,
    blank: 2,
    passRate: 80,
    bands: { F: 1, AB: 2 },
  });
  expect(classAverageOf(distributionOf(counts(5), 100))).toBe(40);
  expect(classAverageOf(distributionOf(counts(4), 100))).toBeNull();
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
