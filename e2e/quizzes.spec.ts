import { expect } from '@playwright/test';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { questionsApi } from '#models/coursework/quizzes/questions.api';
import { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import { dayFromToday } from './support/campus';
import { test } from './support/fixtures';
import { card } from './support/quizzes';
import { pressLast, signIn, waitForPrecache } from './support/screens';
import { follow, sees } from './whole-term/gestures';

test('a practice quiz that was never opened works with no server, and its best round is sent later', async ({
  device,
  campus,
  server,
  consoleErrors,
}) => {
  consoleErrors.allow(/events|ERR_/);
  const [lecturer, student] = [await campus.person('faculty'), await campus.person('student')];
  const course = await campus.course({ faculty: [lecturer], students: [student] });
  const answers = [
    { text: 'Lima', percent: 100 },
    { text: 'Cusco', feedback: 'It was the Inca capital.' },
  ];
  const capital = await lecturer.api.call(questionsApi.create, {
    id: course.id,
    kind: 'single',
    name: 'Peru',
    text: 'The capital?',
    answers,
  });
  const { id } = await lecturer.api.call(quizzesApi.create, {
    id: course.id,
    title: 'Warm-up',
    practice: true,
    dueAt: `${dayFromToday(7)}T12:00:00Z`,
    parts: [{ marks: 2, bankIds: [capital.id] }],
  });

  const phone = await device.open();
  await signIn(phone, student, '/home');
  await waitForPrecache(phone);
  await expect(phone.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
  await server.stop();
  await phone.goto(`/quizzes/${id}`);
  await follow(phone, 'Practise');
  await phone.getByRole('radio', { name: 'Cusco' }).check();
  await pressLast(phone, 'Check my answers');
  await sees(phone, 'It was the Inca capital.');
  await pressLast(phone, 'Practise again');
  await phone.getByRole('radio', { name: 'Lima' }).check();
  await pressLast(phone, 'Check my answers');
  await expect(card(phone, 1)).toContainText('2 / 2');

  await server.start();
  await expect
    .poll(async () => (await student.api.call(assignmentsApi.read, { id })).submission?.marks, { timeout: 60_000 })
    .toBe(2);
});
