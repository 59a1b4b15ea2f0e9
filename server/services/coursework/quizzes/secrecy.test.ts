import { expect, test } from 'vitest';
import { pathFields, requestFor } from '#models/base/contract';
import { READS_PATH } from '#models/base/reads';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { minutesAfter } from '#models/coursework/quizzes/quiz';
import { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import { useCampus } from '../../../campus.testing';
import { AREAS } from '../../../routes/areas';
import { CAPITAL, classWithQuiz, EVERY_KIND, SECRET, sit, SOUNDS } from './quizzes.testing';

const campus = useCampus();
const ROUTES = AREAS.flatMap(({ endpoints }) => endpoints.map(({ route }) => route));
const GIVEAWAY = new RegExp(`${SECRET}(word| )|7654|rightPicks|"tolerance"|base64,FEED`);
const PICTURED = {
  ...CAPITAL,
  text: 'Where? ![](picture:1)',
  feedback: 'Here: ![](picture:2)',
  pictures: ['ASKS', 'FEED'].map((data, index) => ({ number: index + 1, data: `data:image/png;base64,${data}` })),
};

/** The addresses at which a student finds an answer: every read with each of these ids, alone and in a batch. */
async function leaks(student, ids: string[]) {
  const reads = ROUTES.filter(({ method, who }) => method === 'GET' && who !== 'public').flatMap((route) =>
    [...new Set(pathFields(route).length > 0 ? ids : ids.slice(0, 1))].map((id) => ({
      route,
      input: Object.fromEntries(pathFields(route).map((field) => [field, id])),
    })),
  );
  const found = new Set<string>();
  const batch = { method: 'POST', path: READS_PATH } as never;
  for (const { route, input } of reads) {
    const alone = await student.send(route, input);
    if (GIVEAWAY.test(alone.bytes.toString())) found.add(route.path);
    if (!/quiz|question/.test(route.path)) continue;
    const batched = await student.send(batch, { reads: [requestFor(route, input).url] });
    expect(batched.status).toBe(200);
    if (GIVEAWAY.test(batched.bytes.toString())) found.add(`batched ${route.path}`);
  }
  return [...found];
}

test('no read gives an answer away until the last student’s time has run out', async () => {
  const { id, course, student, classmate, lecturer, details } = await classWithQuiz(campus, [...EVERY_KIND, PICTURED]);
  const attempt = await sit(campus, student, id);
  const ids = [id, course.id, attempt.id];
  expect(attempt.questions.at(-1).text).toBe('Where? ![](data:image/png;base64,ASKS)');
  await attempt.answer(CAPITAL, 'Lima');
  expect(await leaks(student, ids)).toEqual([]);

  await attempt.finish();
  await lecturer.call(assignmentsApi.extend, { id, studentId: classmate.id, dueAt: minutesAfter(details.dueAt, 60) });
  await lecturer.call(quizzesApi.allow, { id, studentId: classmate.id, extraMinutes: 15 });
  campus.clock.set(minutesAfter(details.dueAt, 75));
  expect(await leaks(student, ids)).toEqual([]);
  expect((await lecturer.send(assignmentsApi.update, { id, practice: true })).status).toBe(422);

  campus.later(1);
  expect(await leaks(student, ids)).toEqual(['/quiz-attempts/:id', 'batched /quiz-attempts/:id']);
  const [capital] = (await attempt.read()).questions;
  expect(capital.review).toMatchObject({
    marks: 1,
    rightPicks: [capital.choices.indexOf('Lima')],
    feedback: ['Zq Lima', 'Zq feedback'],
  });
  expect(JSON.stringify(await attempt.read())).not.toContain('guide');
});

test('held grades hide marks and answers, and "never" means never', async () => {
  const { id, student, lecturer, edit, gradeOf } = await classWithQuiz(campus, [CAPITAL], {
    showAnswers: 'finish',
    gradesHeld: true,
  });
  const attempt = await sit(campus, student, id);
  await attempt.answer(CAPITAL, 'Lima');
  await attempt.finish();
  const seen = async () => {
    const { marks, questions } = await attempt.read();
    return [
      marks,
      (await student.call(quizzesApi.read, { id })).own.attempts[0].marks,
      (await gradeOf(student)).marks,
      !!questions[0].review,
    ];
  };
  expect(await seen()).toEqual([null, null, null, false]);
  await lecturer.call(assignmentsApi.update, { id, gradesHeld: false });
  expect(await seen()).toEqual([1, 1, 1, true]);
  await edit({ gradesHeld: false, showAnswers: 'never' });
  campus.later(86_400);
  expect(await seen()).toEqual([1, 1, 1, false]);
});

test('the order of the matches says nothing, even where shuffling is off', async () => {
  const { id, student } = await classWithQuiz(campus, [SOUNDS], { shuffleChoices: false, attempts: 20 });
  const orders = new Set();
  for (let round = 0; round < 20; round++) {
    const attempt = await sit(campus, student, id);
    expect(attempt.questions[0].stems).toEqual(['Dog', 'Cow']);
    orders.add(attempt.questions[0].choices.join());
    await attempt.finish();
  }
  expect(orders.size).toBeGreaterThan(1);
});
