import { expect, test } from 'vitest';
import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import { attemptsApi } from '#models/coursework/quizzes/attempts.api';
import { minutesAfter } from '#models/coursework/quizzes/quiz';
import { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import { useCampus } from '../../../campus.testing';
import { CAPITAL, classWithQuiz, ESSAY, EVERY_KIND, LENGTH, PRIMES, ROUND, sit, SOUNDS, WORD } from './quizzes.testing';

const campus = useCampus();
const inMinutes = (minutes: number) => minutesAfter(campus.clock.now(), minutes);
const refusal = async (person, id) => (await person.send(attemptsApi.start, { id })).body.code;

test('all seven kinds are marked through a shuffle, and the grade waits for the essay', async () => {
  const { id, student, lecturer, gradeOf } = await classWithQuiz(campus, EVERY_KIND, { shuffleQuestions: true });
  const attempt = await sit(campus, student, id);
  await attempt.answer(CAPITAL, 'Lima');
  await attempt.answer(PRIMES, ['Three']);
  await attempt.answer(ROUND, 'True');
  await attempt.answer(WORD, ' zQWORD ');
  await attempt.answer(LENGTH, '7,654');
  await attempt.answer(SOUNDS, { Dog: 'Bark', Cow: 'Quack' });
  await attempt.answer(ESSAY, 'It depends.');
  const mark = { id: attempt.id, position: attempt.inputFor(ESSAY, '').position, comment: 'On what?' };
  expect((await lecturer.send(attemptsApi.mark, { ...mark, marks: 1 })).status).toBe(409);
  await attempt.finish();
  expect(await gradeOf(student)).toMatchObject({ status: 'submitted', marks: null, late: false });

  expect((await lecturer.send(attemptsApi.mark, { ...mark, marks: 4.5 })).status).toBe(422);
  await lecturer.call(attemptsApi.mark, { ...mark, marks: 2.5 });
  expect(await gradeOf(student)).toMatchObject({ status: 'graded', marks: 7.5 });
  expect(await attempt.read()).toMatchObject({ marks: 7.5, outOf: 10 });
  expect((await attempt.read()).questions[mark.position].comment).toBe('On what?');
  expect(await campus.noticesOf(student, 'assignments')).toEqual([
    expect.stringMatching(/^New quiz/),
    expect.stringMatching(/^Graded/),
  ]);
});

test('a total is never below 0, and a blank essay needs no marking', async () => {
  const { id, student, gradeOf } = await classWithQuiz(campus, [CAPITAL, ESSAY]);
  const attempt = await sit(campus, student, id);
  await attempt.answer(CAPITAL, 'Quito');
  await attempt.finish();
  expect(await gradeOf(student)).toMatchObject({ status: 'graded', marks: 0 });
});

test('it starts only in its window and within its attempts, and a second start resumes', async () => {
  const { id, student, classmate, lecturer, details, gradeOf } = await classWithQuiz(campus, [CAPITAL], {
    opensAt: inMinutes(10),
    attempts: 2,
  });
  expect(await refusal(student, id)).toBe('not_open');
  campus.later(660);
  const [first, again] = await Promise.all([sit(campus, student, id), sit(campus, student, id)]);
  expect(again.id).toBe(first.id);
  await first.answer(CAPITAL, 'Lima');
  await Promise.all([first.finish(), first.finish()]);
  await (await sit(campus, student, id)).finish();
  expect(await refusal(student, id)).toBe('no_attempts_left');
  expect(await gradeOf(student)).toMatchObject({ marks: 1 });
  await lecturer.call(quizzesApi.allow, { id, studentId: student.id, extraAttempts: 1 });
  expect((await (await sit(campus, student, id)).read()).number).toBe(3);

  campus.clock.set(details.dueAt);
  expect(await refusal(classmate, id)).toBe('closed');
  await lecturer.call(assignmentsApi.extend, { id, studentId: classmate.id, dueAt: inMinutes(30) });
  expect((await (await sit(campus, classmate, id)).read()).endsAt).toBe(inMinutes(30));
});

test('the answer given last stands, in whatever order they arrive, and one that does not fit is refused', async () => {
  const { id, student, gradeOf } = await classWithQuiz(campus, [CAPITAL]);
  const attempt = await sit(campus, student, id);
  await attempt.answer(CAPITAL, 'Lima', inMinutes(2));
  await attempt.answer(CAPITAL, 'Cusco', inMinutes(1));
  for (const picks of [[0, 1, 2], [3]])
    expect(
      (await student.send(attemptsApi.answer, { ...attempt.inputFor(CAPITAL, 'Lima', inMinutes(3)), picks })).status,
    ).toBe(422);
  await attempt.finish();
  expect(await gradeOf(student)).toMatchObject({ marks: 1 });
});

test('time runs out by the server, extra time runs past the close, and a silent device is still marked', async () => {
  const { id, student, classmate, lecturer, gradeOf } = await classWithQuiz(campus, [CAPITAL, ROUND], { minutes: 120 });
  const [plain, longer] = [await sit(campus, student, id), await sit(campus, classmate, id)];
  await lecturer.call(quizzesApi.allow, { id, studentId: classmate.id, extraMinutes: 30 });
  campus.later(7200);
  expect(await plain.answer(CAPITAL, 'Lima')).toMatchObject({ late: false });
  campus.later(1);
  expect(await plain.answer(ROUND, 'True', inMinutes(-60))).toMatchObject({ late: true });
  await campus.runJobs();
  expect(await gradeOf(student)).toMatchObject({ marks: 1, late: false });
  expect(await longer.answer(ROUND, 'True')).toMatchObject({ late: false });
  await longer.finish();
  expect(await gradeOf(classmate)).toMatchObject({ marks: 1, late: false });
});

test('late answers are kept, and count only as far as the lecturer has seen and accepted them', async () => {
  const { id, student, lecturer, gradeOf } = await classWithQuiz(campus, [CAPITAL, ROUND, WORD], { minutes: 5 });
  const attempt = await sit(campus, student, id);
  await attempt.answer(CAPITAL, 'Cusco');
  await attempt.answer(WORD, 'Zqword');
  campus.later(600);
  await attempt.answer(CAPITAL, 'Lima', inMinutes(-7));
  await attempt.answer(WORD, 'An earlier try', inMinutes(-11));
  await attempt.finish();
  expect(await gradeOf(student)).toMatchObject({ marks: 1 });
  expect(await campus.noticesOf(lecturer, 'assignments')).toEqual([expect.stringMatching(/^Late answers: Week 1/)]);
  const waiting = async () => (await lecturer.call(attemptsApi.list, { id })).items[0];
  const seen = await waiting();
  expect(seen.lateAnswers).toBe(1);

  const decision = { id, attemptIds: [attempt.id], upTo: seen.lastLateAt };
  await lecturer.call(attemptsApi.decideLate, { ...decision, accepted: false });
  expect(await waiting()).toMatchObject({ lateAnswers: 0, marks: 1 });
  expect((await attempt.read()).questions[0].lateAnswer).toMatchObject({ declined: true });
  campus.later(1);
  await attempt.answer(ROUND, 'True');
  await lecturer.call(attemptsApi.decideLate, { ...decision, accepted: true });
  expect(await waiting()).toMatchObject({ lateAnswers: 1, marks: 2 });
  expect(await gradeOf(student)).toMatchObject({ marks: 2 });
});

test('an answer that races the hand-in is either marked or kept as late', async () => {
  const { id, student, gradeOf } = await classWithQuiz(campus, [CAPITAL], { attempts: 10, counts: 'latest' });
  for (let round = 0; round < 10; round++) {
    const attempt = await sit(campus, student, id);
    const [, { late }] = await Promise.all([attempt.finish(), attempt.answer(CAPITAL, 'Lima')]);
    expect((await gradeOf(student)).marks).toBe(late ? 0 : 1);
  }
});

test('a grade given by hand outlasts later attempts, until it is taken back', async () => {
  const { id, student, classmate, lecturer, gradeOf } = await classWithQuiz(campus, [CAPITAL, ROUND], { attempts: 2 });
  await (await sit(campus, student, id)).finish();
  const byHand = await lecturer.call(submissionsApi.gradeStudent, { id, studentId: student.id, marks: 1.5 });
  const second = await sit(campus, student, id);
  await second.answer(ROUND, 'True');
  await second.finish();
  expect(await gradeOf(student)).toMatchObject({ marks: 1.5 });
  expect(await lecturer.call(submissionsApi.removeGrade, { id: byHand.id })).toMatchObject({ marks: 1 });

  await lecturer.call(submissionsApi.gradeStudent, { id, studentId: classmate.id, marks: 2 });
  expect(await refusal(classmate, id)).toBe('graded');
});

test('a practice quiz carries its answers once it opens, and keeps the best round', async () => {
  const { id, student, lecturer, gradeOf } = await classWithQuiz(campus, [CAPITAL, ESSAY], {
    practice: true,
    opensAt: inMinutes(5),
  });
  expect(await student.call(quizzesApi.practice, { id })).toEqual({ questions: [] });
  campus.later(360);
  const { questions } = await student.call(quizzesApi.practice, { id });
  expect(questions).toMatchObject([{ answers: CAPITAL['answers'] }, { guide: '' }]);
  for (const marks of [0, 1, 0.5]) await student.call(quizzesApi.practised, { id, marks });
  expect(await gradeOf(student)).toMatchObject({ marks: 1 });
  expect(await refusal(student, id)).toBe('is_practice');
  expect((await lecturer.send(assignmentsApi.update, { id, practice: false })).status).toBe(422);
});
