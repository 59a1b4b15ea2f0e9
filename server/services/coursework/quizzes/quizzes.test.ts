import { expect, test } from 'vitest';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { attemptsApi } from '#models/coursework/quizzes/attempts.api';
import { questionsApi } from '#models/coursework/quizzes/questions.api';
import { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import { useCampus } from '../../../campus.testing';
import { CAPITAL, classWithQuiz, ESSAY, PRIMES, ROUND, sit, WORD } from './quizzes.testing';

const campus = useCampus();
const CUSCO = {
  ...CAPITAL,
  answers: CAPITAL['answers'].map((each) => ({ ...each, percent: each.text === 'Cusco' ? 100 : 0 })),
};

test('mending a key marks every attempt again, tells those whose grade moved, and mends the bank', async () => {
  const { id, design, course, student, classmate, lecturer, bankIds, gradeOf } = await classWithQuiz(campus, [
    CAPITAL,
    WORD,
  ]);
  const [done, running] = [await sit(campus, student, id), await sit(campus, classmate, id)];
  await done.answer(CAPITAL, 'Cusco');
  await done.answer(WORD, 'term');
  await done.finish();
  await running.answer(CAPITAL, 'Cusco');
  const [capital, word] = design.questions.map((each) => ({ id, questionId: each.id }));

  expect(await lecturer.call(quizzesApi.mend, { ...CUSCO, ...capital })).toEqual({ changedGrades: 1 });
  await lecturer.call(quizzesApi.mend, {
    ...WORD,
    ...word,
    answers: [...WORD['answers'], { text: 'term', percent: 50 }],
  });
  await running.finish();
  expect([(await gradeOf(student)).marks, (await gradeOf(classmate)).marks]).toEqual([1.5, 1]);
  expect((await campus.noticesOf(student, 'assignments')).at(-1)).toMatch(/^Grade updated/);
  expect(await lecturer.call(questionsApi.read, { id: course.id, questionId: bankIds[0] })).toMatchObject({
    answers: CUSCO.answers,
  });
  expect((await lecturer.send(quizzesApi.mend, { ...CUSCO, ...capital, answers: CUSCO.answers.slice(1) })).status).toBe(
    409,
  );
});

test('the bank reaches a quiz only until it is started, and deleting from it harms none', async () => {
  const { id, course, student, lecturer, bankIds, gradeOf } = await classWithQuiz(campus, [CAPITAL]);
  const inBank = { id: course.id, questionId: bankIds[0] };
  await lecturer.call(questionsApi.update, { ...CUSCO, ...inBank });
  const attempt = await sit(campus, student, id);
  await lecturer.call(questionsApi.update, { ...CAPITAL, ...inBank });
  await lecturer.call(questionsApi.remove, { id: course.id, questionIds: bankIds });
  await attempt.answer(CAPITAL, 'Cusco');
  await attempt.finish();
  expect(await gradeOf(student)).toMatchObject({ marks: 1 });
  expect((await lecturer.call(questionsApi.list, { id: course.id })).total).toBe(0);
});

test('a started quiz keeps its questions, and new marks or another way of counting reach the grades', async () => {
  const { id, design, student, lecturer, edit, gradeOf } = await classWithQuiz(campus, [CAPITAL, ESSAY], {
    attempts: 2,
  });
  const first = await sit(campus, student, id);
  await expect(edit({ parts: design.parts.slice(1) })).rejects.toMatchObject({ status: 422 });
  expect((await lecturer.send(assignmentsApi.remove, { id })).status).toBe(409);
  await first.answer(CAPITAL, 'Lima');
  await first.answer(ESSAY, 'Well.');
  await first.finish();
  await lecturer.call(attemptsApi.mark, { id: first.id, position: 1, marks: 3 });
  await (await sit(campus, student, id)).finish();

  await edit({
    parts: [
      { ...design.parts[0], marks: 0 },
      { ...design.parts[1], marks: 2 },
    ],
  });
  expect(await student.call(assignmentsApi.read, { id })).toMatchObject({ maxMarks: 2, submission: { marks: 1.5 } });
  await edit({ counts: 'average' });
  expect(await gradeOf(student)).toMatchObject({ marks: 0.75 });
  expect((await lecturer.send(assignmentsApi.update, { id, maxMarks: 50 })).status).toBe(422);
});

test('a part draws at random, each question once, and only from this subject', async () => {
  const { id, student, lecturer, design, edit, bankIds } = await classWithQuiz(campus, [CAPITAL, PRIMES, ROUND], {
    attempts: 15,
  });
  const keptIds = design.questions.map((each) => each.id);
  const foreign = (await classWithQuiz(campus, [WORD])).bankIds;
  for (const part of [{ draw: 4, keptIds }, { keptIds, bankIds }, { bankIds: foreign }, { keptIds, marks: 0 }])
    await expect(edit({ parts: [{ marks: 1, ...part }] })).rejects.toMatchObject({ status: 422 });
  await edit({ parts: [{ draw: 2, marks: 2.5, keptIds }] });
  expect(await lecturer.call(assignmentsApi.read, { id })).toMatchObject({ maxMarks: 5 });
  const seen = new Set();
  for (let round = 0; round < 15; round++) {
    const attempt = await sit(campus, student, id);
    expect(new Set(attempt.questions.map(({ text }) => seen.add(text) && text)).size).toBe(2);
    await attempt.finish();
  }
  expect(seen.size).toBe(3);
});

test('the lecturer sees how each question did, and which practice quiz gives it away', async () => {
  const { id, course, student, classmate, lecturer, details } = await classWithQuiz(campus, [CAPITAL, WORD]);
  for (const [person, capital] of [
    [student, 'Lima'],
    [classmate, 'Cusco'],
  ] as const) {
    const attempt = await sit(campus, person, id);
    await attempt.answer(CAPITAL, capital);
    if (person === student) await attempt.answer(WORD, 'term');
    await attempt.finish();
  }
  expect((await lecturer.call(quizzesApi.analysis, { id })).items).toMatchObject([
    {
      asked: 2,
      blank: 0,
      facility: 50,
      tallies: [{ text: 'Lima', count: 1 }, { text: 'Cusco', count: 1 }, { count: 0 }],
    },
    { asked: 2, blank: 1, facility: 0, tallies: [{ text: 'term', count: 1, percent: 0 }] },
  ]);
  const warmUp = { ...details, id: course.id, title: 'Warm-up', practice: true };
  expect((await lecturer.send(quizzesApi.create, warmUp)).body).toMatchObject({ code: 'needs_confirming' });
  expect((await lecturer.call(quizzesApi.read, { id })).design.sharedWith).toEqual([]);
  await lecturer.call(quizzesApi.create, { ...warmUp, confirmed: true });
  expect((await lecturer.call(quizzesApi.read, { id })).design.sharedWith).toEqual(['Warm-up']);
});

test('an import previews, changes nothing when repeated, and brings a changed key', async () => {
  const { course, lecturer } = await classWithQuiz(campus, [CAPITAL]);
  const send = (text: string, apply: boolean) =>
    lecturer.call(questionsApi.import, { id: course.id, apply }, { file: new File([text], 'Week 2.txt') });
  const gift = 'Pick. {=a ~b}\n\nPick. {=c ~d}\n\nJust a remark.';
  expect(await send(gift, false)).toMatchObject({
    created: 2,
    problems: [{ row: 5, message: expect.stringContaining('description') }],
  });
  expect(await send(gift, true)).toMatchObject({ applied: true, created: 2 });
  expect(await send(gift, true)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  expect(await send('Pick. {~c =d}\n\nPick. {=e ~f}', true)).toMatchObject({ created: 1, updated: 1 });
  expect(await lecturer.call(questionsApi.list, { id: course.id, category: 'Week 2', q: 'pick' })).toMatchObject({
    total: 3,
    categories: ['Week 2'],
  });
});
