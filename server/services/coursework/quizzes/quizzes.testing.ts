import { assignmentsApi } from '#models/coursework/assignments.api';
import { attemptsApi } from '#models/coursework/quizzes/attempts.api';
import { questionsApi } from '#models/coursework/quizzes/questions.api';
import { minutesAfter } from '#models/coursework/quizzes/quiz';
import { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import type { Campus } from '../../../campus.testing';
import type { Person } from '../../stage/stage';

/** It is in everything that gives an answer away. */
export const SECRET = 'Zq';

const asked = (kind, text: string, more = {}) => ({
  kind,
  text,
  name: `${SECRET} ${kind}`,
  feedback: `${SECRET} feedback`,
  ...more,
});
const answers = (percents: Record<string, number>) =>
  Object.entries(percents).map(([text, percent]) => ({ text, percent, feedback: `${SECRET} ${text}` }));

export const CAPITAL = asked('single', 'The capital of Peru?', {
  answers: answers({ Lima: 100, Cusco: 0, Quito: -50 }),
});
export const PRIMES = asked('multiple', 'Which are prime?', { answers: answers({ Two: 50, Three: 50, Four: -100 }) });
export const ROUND = asked('truefalse', 'The Earth is round.', { answers: answers({ True: 100, False: 0 }) });
export const WORD = asked('short', 'The word?', { answers: answers({ [`${SECRET}word`]: 100 }) });
export const LENGTH = asked('numerical', 'How long?', { answers: [{ text: '7654.25', tolerance: 0.5, percent: 100 }] });
export const SOUNDS = asked('matching', 'Match the sounds.', {
  answers: [{ text: 'Bark' }, { text: 'Moo' }, { text: 'Quack' }],
  stems: [
    { text: 'Dog', answer: 0 },
    { text: 'Cow', answer: 1 },
  ],
});
export const ESSAY = asked('essay', 'Discuss.', { guide: `${SECRET} guide`, marks: 4 });
export const EVERY_KIND = [CAPITAL, PRIMES, ROUND, WORD, LENGTH, SOUNDS, ESSAY];

/** A course of two students, and a quiz of these questions that closes in two hours. It holds the clock. */
export async function classWithQuiz(campus: Campus, questions: object[], settings = {}) {
  campus.clock.set(campus.clock.now());
  const lecturer = await campus.person('faculty');
  const [student, classmate] = await campus.people('student', 2);
  const course = await campus.course({ faculty: [lecturer], students: [student, classmate] });
  const bank = [];
  for (const question of questions)
    bank.push(await lecturer.call(questionsApi.create, { ...question, id: course.id } as never));
  const parts = bank.map(({ id, marks }) => ({ marks, bankIds: [id] }));
  const details = { title: 'Week 1', dueAt: minutesAfter(campus.clock.now(), 120), parts, ...settings };
  const { id, design } = await lecturer.call(quizzesApi.create, { ...details, id: course.id });
  const edit = async (changes: object) =>
    lecturer.call(quizzesApi.update, {
      ...details,
      id,
      parts: (await lecturer.call(quizzesApi.read, { id })).design.parts,
      ...changes,
    });
  const gradeOf = async (person: Person) => (await person.call(assignmentsApi.read, { id })).submission;
  return {
    id,
    design,
    course,
    lecturer,
    student,
    classmate,
    details,
    edit,
    gradeOf,
    bankIds: bank.map((each) => each.id),
  };
}

/** Starts an attempt. Its answers name choices by their words, as a student would. */
export async function sit(campus: Campus, student: Person, quizId: string) {
  const { id } = await student.call(attemptsApi.start, { id: quizId });
  const read = (reader = student) => reader.call(attemptsApi.read, { id });
  const { questions } = await read();
  const inputFor = (
    { text }: { text: string },
    given: string | string[] | Record<string, string>,
    givenAt = campus.clock.now(),
  ) => {
    const position = questions.findIndex((question) => question.text === text);
    const { choices, stems } = questions[position];
    if (choices.length === 0) return { id, position, givenAt, text: given as string };
    const words = stems.length > 0 ? stems.map((stem) => given[stem]) : [given].flat();
    return { id, position, givenAt, picks: words.map((word) => choices.indexOf(word)) };
  };
  const answer = (...given: Parameters<typeof inputFor>) => student.call(attemptsApi.answer, inputFor(...given));
  return { id, questions, read, inputFor, answer, finish: () => student.call(attemptsApi.finish, { id }) };
}
