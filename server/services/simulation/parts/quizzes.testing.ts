import { expect } from 'vitest';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { attemptsApi } from '#models/coursework/quizzes/attempts.api';
import { questionsApi } from '#models/coursework/quizzes/questions.api';
import { minutesAfter } from '#models/coursework/quizzes/quiz';
import { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import type { Person } from '../../stage/stage';
import type { Part } from '../college.testing';

const CHOICES = ['red', 'green', 'blue'];
const QUESTIONS = 3;
const WINDOW_MINUTES = 3 * 1440;

interface Given {
  word: string;
  givenAt: string;
}
interface Sitting {
  id: string;
  student: Person;
  quiz: { id: string; dueAt: string; questionIds: string[]; keys: string[] };
  choices: string[][];
  isHandedIn: boolean;
  counted: Given[];
  late: Given[];
}

export const part: Part = async (college) => {
  const { campus } = college;
  const [lecturer, students] = [await campus.person('faculty'), await campus.people('student', 3)];
  const course = await campus.course({ faculty: [lecturer], students });
  const keyed = (key: string) => ({
    kind: 'single' as const,
    name: 'Colour',
    text: 'Which?',
    answers: CHOICES.map((text) => ({ text, percent: text === key ? 100 : 0 })),
  });
  const sittings: Sitting[] = [];
  let quiz: Sitting['quiz'] | undefined;
  let taps = 0;

  async function setQuiz() {
    const keys = Array.from({ length: QUESTIONS }, () => college.pick(CHOICES));
    const parts = [];
    for (const key of keys)
      parts.push({
        marks: 1,
        bankIds: [(await lecturer.call(questionsApi.create, { ...keyed(key), id: course.id })).id],
      });
    const dueAt = minutesAfter(college.now(), WINDOW_MINUTES);
    const { id, design } = await lecturer.call(quizzesApi.create, { id: course.id, title: 'Colours', dueAt, parts });
    return { id, dueAt, keys, questionIds: design.questions.map((each) => each.id) };
  }

  async function start() {
    if (!quiz || college.now() >= quiz.dueAt) quiz = await setQuiz();
    const student = college.pick(students);
    const earlier = sittings.find((each) => each.student === student && each.quiz === quiz);
    const started = await college.attempt(student, attemptsApi.start, { id: quiz.id });
    if (earlier) return expect(started?.id).toBe(earlier.isHandedIn ? undefined : earlier.id);
    const choices = (await student.call(attemptsApi.read, started)).questions.map((each) => each.choices);
    sittings.push({ id: started.id, student, quiz, choices, isHandedIn: false, counted: [], late: [] });
  }

  const recent = async () => college.pick(sittings.slice(-3)) ?? void (await start());
  const isNewer = (given: Given | undefined, than: Given | undefined) =>
    !!given && given.givenAt > (than?.givenAt ?? '');

  return {
    commands: {
      start,
      async answer() {
        const sitting = await recent();
        for (let left = sitting ? 3 : 0; left > 0; left--) {
          const [position, word] = [college.between(0, QUESTIONS - 1), college.pick(CHOICES)];
          const given = { word, givenAt: new Date(Date.parse(college.now()) + ++taps).toISOString() };
          const input = {
            id: sitting.id,
            position,
            picks: [sitting.choices[position].indexOf(word)],
            givenAt: given.givenAt,
          };
          const arrived = (reply) => {
            expect(reply?.late, 'whether it is late').toBe(sitting.isHandedIn || college.now() > sitting.quiz.dueAt);
            const kept = reply.late ? sitting.late : sitting.counted;
            if (isNewer(given, kept[position])) kept[position] = given;
          };
          if (college.chance(0.5)) college.queue(sitting.student, attemptsApi.answer, input, arrived);
          else arrived(await college.attempt(sitting.student, attemptsApi.answer, input));
        }
      },
      async handIn() {
        const sitting = await recent();
        if (sitting)
          college.queue(sitting.student, attemptsApi.finish, { id: sitting.id }, () => (sitting.isHandedIn = true));
      },
      async mendKey() {
        const mended = (await recent())?.quiz;
        const [position, key] = [college.between(0, QUESTIONS - 1), college.pick(CHOICES)];
        if (mended)
          college.queue(
            lecturer,
            quizzesApi.mend,
            { ...keyed(key), id: mended.id, questionId: mended.questionIds[position] },
            () => (mended.keys[position] = key),
          );
      },
      async acceptLate() {
        const sitting = college.pick(sittings.filter(({ late }) => late.length > 0));
        if (!sitting) return;
        await college.attempt(lecturer, attemptsApi.decideLate, {
          id: sitting.quiz.id,
          attemptIds: [sitting.id],
          accepted: true,
          upTo: college.now(),
        });
        sitting.late
          .splice(0)
          .forEach(
            (given, position) => isNewer(given, sitting.counted[position]) && (sitting.counted[position] = given),
          );
      },
    },
    invariants: {
      async 'no acknowledged answer is lost, no key is seen early, and the grade follows the key'() {
        for (const { id, student, quiz, choices, counted, late, isHandedIn } of college.sample(sittings)) {
          const { questions, finishedAt } = await student.call(attemptsApi.read, { id });
          if (college.now() <= quiz.dueAt) expect(!!finishedAt).toBe(isHandedIn);
          for (const [position, { answer, lateAnswer, review }] of questions.entries()) {
            const words = [answer, lateAnswer].map((given) => choices[position][given?.picks[0]]);
            expect(words).toEqual([
              counted[position]?.word,
              isNewer(late[position], counted[position]) ? late[position].word : undefined,
            ]);
            expect(!!review, 'whether the key shows').toBe(!!finishedAt && college.now() > quiz.dueAt);
          }
          const marks = finishedAt
            ? quiz.keys.filter((key, position) => counted[position]?.word === key).length
            : undefined;
          expect((await student.call(assignmentsApi.read, { id: quiz.id })).submission?.marks).toBe(marks);
        }
      },
    },
  };
};
