import { expect, test } from 'vitest';
import { nextSteps, verdictOf } from './next-steps';

const words = { money: (amount) => (amount / 100).toLocaleString('en'), day: (day) => day.slice(0, 10) };
const needs = [
  { grade: 'D', least: 6, percent: 6, isPass: true },
  { grade: 'B', least: 46, percent: 46, isPass: false },
  { grade: 'A', least: 86, percent: 86, isPass: false },
];
const course = (attendance, marks) => ({ id: '1', code: 'PH1', title: 'Optics', attendance, marks });
const outlook = { piece: { name: 'the final', maxMarks: 100 }, secured: 'F', needs };
const student = (more) => ({
  name: 'Asha',
  status: 'studying',
  courses: [],
  attendance: { threshold: 75 },
  holds: [],
  toRegister: [],
  ...more,
});

function answer(track) {
  const steps = nextSteps(track, words);
  return [verdictOf(track, steps).answer, ...steps.map(({ text }) => text)];
}

test('it answers with the next steps, the most pressing first', () => {
  const track = student({
    courses: [course({ attended: 7, held: 10, percent: 70, flagged: true, remaining: 10 }, { percent: 64, outlook })],
    fees: { overdue: 500_000 },
    holds: [{ on: 'hall-ticket', cause: 'dues' }],
    degree: { name: 'BSc', creditsRemaining: 8 },
  });
  expect(answer(track)).toEqual([
    'Not yet.',
    'Pay 5,000 to release your hall ticket',
    'Attend the next 2 classes of Optics',
    'You need 46 of 100 in the final for grade B in Optics',
    '8 credits remain',
  ]);
});

test('it says yes only when something has been recorded, and nothing presses', () => {
  const fine = course({ attended: 10, held: 10, percent: 100, flagged: false, remaining: 10 });
  expect(answer(student({ courses: [course({ held: 0, percent: null })] }))).toEqual(['So far, so good.']);
  expect(answer(student({ courses: [fine], fees: { next: { amount: 100, dueDate: '2027-03-01' } } }))).toEqual([
    'Yes.',
    'Pay 1 by 2027-03-01',
  ]);
});

test('what can no longer be reached is said so', () => {
  const lost = course(
    { attended: 2, held: 10, percent: 20, flagged: true, remaining: 2 },
    { percent: 5, outlook: { ...outlook, needs: [] } },
  );
  expect(answer(student({ courses: [lost] }))).toEqual([
    'Not yet.',
    'Talk to your lecturer about Optics',
    'Ask about a resit of Optics',
  ]);
  expect(answer(student({ courses: [course(undefined, { percent: 5, outlook })] }))).toEqual([
    'Nearly.',
    'You need 6 of 100 in the final to pass Optics',
  ]);
});
