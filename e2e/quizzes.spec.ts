import { expect, type Page } from '@playwright/test';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { questionsApi } from '#models/coursework/quizzes/questions.api';
import { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import { dayFromToday } from './support/campus';
import { test } from './support/fixtures';
import { field, PHONE, press, pressLast, signIn, waitForPrecache } from './support/screens';
import { answer, fill, follow, sees } from './whole-term/gestures';

const DOT = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
const question = (type: string, name: string, text: string, rest: string, file = '') =>
  `<question type="${type}"><name><text>${name}</text></name><questiontext format="html"><text><![CDATA[${text}]]></text>${file}</questiontext>${rest}</question>`;
const choice = (text: string, fraction: number) => `<answer fraction="${fraction}"><text>${text}</text></answer>`;
const MOODLE_XML = `<?xml version="1.0" encoding="UTF-8"?><quiz>${[
  question(
    'multichoice',
    'Lens',
    '<p>Which lens is this?</p><img src="@@PLUGINFILE@@/a%20lens.png" alt="A lens">',
    choice('Convex', 100) + choice('Concave', 0),
    `<file name="a lens.png" path="/" encoding="base64">${DOT}</file>`,
  ),
  question('numerical', 'Power', String.raw`What is \(\frac{1}{f}\) for 0.4 m?`, choice('2.5', 100)),
  question('essay', 'Rainbow', 'Explain a rainbow.', '<defaultgrade>2</defaultgrade>'),
  question('ddwtos', 'Rays', 'Drag the words.', ''),
].join('\n')}</quiz>`;

const card = (page: Page, number: number) =>
  page.getByRole('group', { name: `Question ${number}`, exact: true }).filter({ visible: true });

test('a quiz from Moodle XML is finished across a cut connection and a restart, and reaches the course result', async ({
  page,
  device,
  campus,
  server,
  consoleErrors,
}) => {
  test.slow();
  consoleErrors.allow(/events|ERR_/);
  const [lecturer, student] = [await campus.person('faculty'), await campus.person('student', { name: 'Ana' })];
  const course = await campus.course({ title: 'Optics', faculty: [lecturer], students: [student] });

  await test.step('the lecturer imports a bank, adds a question and sets the quiz', async () => {
    await signIn(page, lecturer, `/courses/${course.id}?tab=assignments`);
    await follow(page, 'Set a quiz');
    await press(page, 'Import into the bank');
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Choose a file');
    await (await chooser).setFiles({ name: 'optics.xml', mimeType: 'text/xml', buffer: Buffer.from(MOODLE_XML) });
    await sees(page, /“Rays” is of the kind “ddwtos”/);
    await press(page, 'Import 3 questions');
    await answer(page, 'Done');
    await press(page, 'Choose from the bank');
    for (const name of ['Lens', 'Power', 'Rainbow']) await page.getByRole('checkbox', { name }).check();
    await answer(page, 'Add each');

    await press(page, 'Write a question');
    await page.getByRole('combobox', { name: 'Kind' }).selectOption('Short answer');
    await answer(page, 'Add question', { Question: 'Light bends by what?', 'Answer 1': 'refraction' });
    await sees(page, '4 questions, 5 marks');
    await fill(page, { Title: 'Lenses', Closes: `${dayFromToday(1)}T12:00`, 'Time limit in minutes': '30' });
    await press(page, 'Set quiz');
    await sees(page, 'of 1 student');
  });
  const address = new URL(page.url()).pathname;

  await test.step('the student answers before, during and after the cut', async () => {
    let phone = await device.open();
    await phone.setViewportSize(PHONE);
    await signIn(phone, student, address);
    await waitForPrecache(phone);
    await press(phone, 'Start');
    await press(phone, 'Start now');
    await expect(phone.getByRole('img', { name: 'A lens' })).toHaveJSProperty('naturalWidth', 1);
    await expect(phone.locator('math mfrac')).toBeVisible();
    await phone.getByRole('radio', { name: 'Convex' }).check();
    await sees(phone, '1 of 4 answered · All sent');

    await server.stop();
    await field(phone, 'Answer to question 2').fill('2,5');
    await field(phone, 'Answer to question 3').fill('Each drop splits the light.');
    await sees(phone, '3 of 4 answered · 2 not sent yet');
    // The battery dies a moment later, before the essay has entered the outbox.
    await phone.waitForTimeout(500);
    const attempt = phone.url();
    phone = await device.open();
    await phone.goto(attempt);
    await expect(phone.getByRole('radio', { name: 'Convex' })).toBeChecked();
    await expect(field(phone, 'Answer to question 2')).toHaveValue('2,5');
    await expect(field(phone, 'Answer to question 3')).toHaveValue('Each drop splits the light.');
    await expect(phone.getByRole('timer')).toHaveText(/2\d:\d\d left/);
    await field(phone, 'Answer to question 4').fill('bending');
    await press(phone, 'Hand in');
    await press(phone, 'Hand in now');
    await sees(phone, 'Your answers are safe on this device');

    await server.start();
    await expect(phone.getByText('Your lecturer will give them')).toBeVisible({ timeout: 60_000 });
    await expect(phone.getByText(/Right answer|Late answer/)).toHaveCount(0);
  });

  await test.step('the lecturer marks the essay and mends a key', async () => {
    await page.goto(address);
    await follow(page, 'Mark essays');
    await expect(card(page, 3)).toContainText('Each drop splits the light.');
    await fill(card(page, 3), { 'Marks out of 2': '1.5' });
    await press(page, 'Save marks');
    await sees(page, '3.5');
    await page.goto(`${address}/questions`);
    await press(page.getByRole('group', { name: 'Light bends by what?' }), 'Mend');
    await press(page, 'Add an answer');
    await answer(page, 'Save', { 'Answer 2': 'bend*' });
    await sees(page, 'This changed 1 grade');
  });

  await campus.admin.api.send('PUT', `/courses/${course.id}/plan`, {
    components: [{ name: 'Quizzes', weight: 100, source: 'coursework' }],
  });
  const [quiz] = (await lecturer.api.call(assignmentsApi.list, {})).items;
  await lecturer.api.call(assignmentsApi.update, { id: quiz?.id ?? '', dueAt: new Date().toISOString() });
  await campus.admin.api.send('POST', `/courses/${course.id}/publish`, {});
  expect(await student.api.send('GET', '/transcript')).toMatchObject({ results: [{ percent: 90, grade: 'A+' }] });
});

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
