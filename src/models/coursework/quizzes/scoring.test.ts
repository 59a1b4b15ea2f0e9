import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Random } from '../../exams/timetabler/random';
import { figuresOf } from './analysis';
import { asWritten, layOut, reviewOf, suits } from './paper';
import { readQuantity } from './quantity';
import { question, questionProblems } from './question';
import { countedMarks } from './quiz';
import { score, totalMarks } from './scoring';

const asked = (kind, answers: [string, number, number?][], more = {}) => ({
  ...question.parse({
    kind,
    name: 'Q',
    text: 'Q',
    answers: answers.map(([text, percent, tolerance]) => ({ text, percent, tolerance })),
    ...more,
  }),
  ...{ id: '1', part: 0, draw: 1 },
});
const typed = (of, ...texts: string[]) => texts.map((text) => score(of, { picks: [], text }).share);
const picked = (of, ...all: number[][]) => all.map((picks) => score(of, { picks, text: '' }).share);

test('a single choice may cost marks, and several choices stay between none and all', () => {
  expect(
    picked(
      asked('single', [
        ['a', 100],
        ['b', -25],
      ]),
      [0],
      [1],
      [],
    ),
  ).toEqual([1, -0.25, 0]);
  const several = asked('multiple', [
    ['a', 60],
    ['b', 60],
    ['c', -100],
  ]);
  expect(picked(several, [0], [0, 0], [0, 1], [0, 2])).toEqual([0.6, 0.6, 1, 0]);
});

test('the first short answer that fits the whole response decides', () => {
  const word = asked('short', [
    ['café au lait', 100],
    ['caf*', 50],
    ['2\\*3', 100],
    ['a*b*a', 25],
    ['(x+.', 100],
  ]);
  expect(
    typed(word, ' CAFE\u0301 AU LAIT ', 'cafe au lait', 'café  au lait', 'decaf', '2*3', '2x3', 'aba', 'ab', '(x+.'),
  ).toEqual([1, 0.5, 0.5, 0, 1, 0, 0.25, 0, 1]);
  expect(typed(asked('short', [['pH', 100]], { caseSensitive: true }), 'pH', 'ph')).toEqual([1, 0]);
});

test('a wildcard fits just what the same regular expression would', () => {
  const over = (...units: string[]) => fc.string({ unit: fc.constantFrom(...units), minLength: 1, maxLength: 7 });
  fc.assert(
    fc.property(over('a', 'b', '*'), over('a', 'b'), (pattern, text) => {
      expect(typed(asked('short', [[pattern, 100]]), text)[0] === 1).toBe(
        new RegExp(`^${pattern.replaceAll('*', '.*')}$`).test(text),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a number is right up to both ends of its tolerance', () => {
  expect(typed(asked('numerical', [['3.1415', 100, 0.0005]]), '3.141', '3.142', '3.1421', 'pi')).toEqual([1, 1, 0, 0]);
  expect(
    typed(
      asked('numerical', [
        ['1822', 100],
        ['1822', 50, 2],
        ['*', 10],
      ]),
      '1822',
      '1820',
      '7',
      'none',
    ),
  ).toEqual([1, 0.5, 0.1, 0]);
});

test('a unit converts the number, and a wrong one costs what the question says', () => {
  const units = [
    { name: 'm', multiplier: 1 },
    { name: 'cm', multiplier: 100 },
  ];
  const length = (more) =>
    asked(
      'numerical',
      [
        ['1.5', 100],
        ['2', 50],
      ],
      { units, ...more },
    );
  const given = ['150 cm', '1.5m', '1.5', '1.5 cm', '2 kg', '150'];
  expect(typed(length({}), ...given)).toEqual([1, 1, 1, 1, 0.5, 0]);
  expect(typed(length({ unitPenalty: 60 }), ...given)).toEqual([1, 1, 0.4, 0.4, 0.2, 0]);
  expect(typed(length({ unitPenalty: 60, unitPenaltyOf: 'question' }), ...given)).toEqual([1, 1, 0.4, 0.4, 0, 0]);
});

test('numbers are read as people type them', () => {
  const values = (...texts: string[]) => texts.map((text) => readQuantity(text)?.value);
  expect(
    values('−1,5', '.5', '1 200', '1,200', '0,200', '1.200', '1.200,5', '12,34,567.5', '3E8', '3 × 10^-2', '$40'),
  ).toEqual([-1.5, 0.5, 1200, 1200, 0.2, 1.2, 1200.5, 1234567.5, 3e8, 0.03, 40]);
  expect(values('1/2', '1-5', '1.2.3', '', '-', '1e999')).toEqual(Array(6).fill(undefined));
  expect(readQuantity('3,142 m/s2', true)).toEqual({ value: 3.142, unit: 'm/s2' });
});

test('totals round half up, never go below 0, and wait for essays', () => {
  expect(
    totalMarks([
      { share: 0.9999999, outOf: 3 },
      { share: 0.5, outOf: 2.01 },
    ]),
  ).toBe(4);
  expect(totalMarks([{ share: 0.5, outOf: 2.01 }])).toBe(1.01);
  expect(
    totalMarks([
      { share: -1, outOf: 3 },
      { share: 1, outOf: 1 },
    ]),
  ).toBe(0);
  expect(totalMarks([{ share: null, outOf: 1 }])).toBeNull();
  expect((['highest', 'latest', 'first', 'average'] as const).map((counts) => countedMarks(counts, [2, 5, 1]))).toEqual(
    [5, 1, 2, 2.67],
  );
  expect([countedMarks('highest', [2, null]), countedMarks('first', [2, null])]).toEqual([null, 2]);
});

test('a question whose full marks nobody can earn is refused', () => {
  const flawed = [
    asked('single', [
      ['a', 0],
      ['b', 50],
    ]),
    asked('multiple', [
      ['a', 30],
      ['b', 30],
    ]),
    asked('numerical', [['ten', 100]]),
    asked('matching', [
      ['a', 0],
      ['b', 0],
    ]),
  ];
  expect(flawed.map((each) => Object.keys(questionProblems(each)))).toEqual([
    ['answers'],
    ['answers'],
    ['answers.0.text'],
    ['stems'],
  ]);
});

test('under any shuffle, what the review calls right earns full marks', () => {
  const questions = [
    asked('single', [
      ['a', 0],
      ['b', 100],
      ['c', -50],
    ]),
    asked('multiple', [
      ['a', 50],
      ['b', -50],
      ['c', 50],
    ]),
    asked(
      'matching',
      [
        ['a', 0],
        ['b', 0],
        ['c', 0],
      ],
      { stems: [2, 0, 0, 1].map((answer) => ({ text: 's', answer })) },
    ),
  ].map((each, part) => ({ ...each, id: String(part), part }));
  for (let seed = 0; seed < 200; seed++) {
    const random = new Random(seed);
    const slots = layOut(questions, { shuffleQuestions: true, shuffleChoices: true }, () => random.fraction());
    expect(slots).toHaveLength(3);
    for (const slot of slots) {
      const of = questions[Number(slot.questionId)];
      const right = { text: '', picks: reviewOf(of, slot, { picks: [], text: '' }).rightPicks };
      expect([suits(of, slot, right), score(of, asWritten(slot, right)).share]).toEqual([true, 1]);
    }
  }
});

test('a question that only the weaker students get right discriminates below 0', () => {
  const outcomes = Array.from({ length: 10 }, (_, rest) => ({
    rest,
    share: rest < 5 ? 1 : 0,
    given: { picks: [rest < 5 ? 0 : 1], text: '' },
  }));
  const of = asked('single', [
    ['a', 100],
    ['b', 0],
  ]);
  expect(figuresOf(of, outcomes)).toMatchObject({ facility: 50, discrimination: -0.87 });
  expect(figuresOf(of, outcomes.slice(1)).discrimination).toBeNull();
});
