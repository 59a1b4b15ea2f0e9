import { expect, type Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import PDFDocument from 'pdfkit';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { materialsApi } from '#models/coursework/materials.api';
import { filesApi } from '#models/files/files.api';
import { pictureMarkup } from '#models/files/formatted-text';
import { dayFromToday } from './support/campus';
import { downloaded } from './support/files';
import { test } from './support/fixtures';
import { card, DOT, MOODLE_XML } from './support/quizzes';
import { field, PHONE, press, pressLast, signIn, waitForPrecache } from './support/screens';
import { answer, chooseFromMenu, fill, follow, sees } from './whole-term/gestures';

/** 2400 by 1600, with its top left quarter dark. */
const HEIC = readFileSync('e2e/support/photograph.heic');

async function choose(page: Page, button: string, files: Record<string, string | Buffer>) {
  const chooser = page.waitForEvent('filechooser');
  await pressLast(page, button);
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();
const select = (page: Page, name: string, label: string) =>
  page.getByRole('combobox', { name, exact: true }).selectOption({ label });

test('a course of two sections is taught through the screens, from its groups to a quiz across a cut and the result', async ({
  page,
  newPage,
  device,
  campus,
  server,
  consoleErrors,
}) => {
  test.setTimeout(360_000);
  consoleErrors.allow(/events|ERR_/);
  const lecturer = await campus.person('faculty');
  const ana = await campus.person('student', { name: 'Ana', studentNo: 'PH009' });
  const others = [
    await campus.newcomer('student', { name: 'Zed', studentNo: 'PH007' }),
    await campus.newcomer('student', { name: 'Ben', studentNo: 'PH010' }),
    await campus.newcomer('student', { name: 'Cy', studentNo: 'PH011' }),
  ];
  const { id } = await campus.course({ title: 'Optics', faculty: [lecturer], students: [ana, ...others] });
  await signIn(page, lecturer, `/courses/${id}?tab=groups`);

  await test.step('the lecturer makes two sections, and takes the register of one by its absentees', async () => {
    await press(page, 'Make groups');
    await sees(page, 'PH007 to PH009');
    await answer(page, 'Save groups');
    await expect(page.getByRole('button', { name: /Move Ben: Section B/ })).toBeVisible();
    await tab(page, 'Classes');
    await press(page, 'Add one class');
    await select(page, 'For', 'Section A');
    await answer(page, 'Add class', { Starts: '23:00', Ends: '23:50' });
    await follow(page, /Section A/);
    await expect(page.locator('app-register-row')).toHaveText([/Ana/, /Zed/]);
    await press(page, 'By number');
    await expect(page.locator('app-register-row')).toHaveText([/Zed/, /Ana/]);
    await press(page, 'Type absentees');
    await field(page, 'Student numbers').fill('7 10');
    await sees(page, 'Not on this register: 10.');
    await answer(page, 'Mark 1 absent', { 'Student numbers': '7' });
    await press(page, 'Save');
    await expect(page.getByRole('button', { name: '1 Absent' })).toBeVisible();
    await sees(page, 'Register saved');
    await page.goto(`/courses/${id}`);
  });

  await test.step('and fills a unit with dropped files, a page with maths and an assignment', async () => {
    await press(page, 'Add a unit');
    await answer(page, 'Add unit', { Title: 'Lenses' });
    const dataTransfer = await page.evaluateHandle(() => {
      const dropped = new DataTransfer();
      for (const name of ['Slides.txt', 'Problem_set.txt']) dropped.items.add(new File([name], name));
      return dropped;
    });
    await page.getByRole('region', { name: 'Lenses' }).dispatchEvent('drop', { dataTransfer });
    await answer(page, 'Add to course');
    await chooseFromMenu(page, 'Problem set', 'Edit');
    await answer(page, 'Save', { Appears: `${dayFromToday(7)}T09:00` });
    await chooseFromMenu(page, 'Lenses', 'Add a page');
    await answer(page, 'Add page', {
      Title: 'Thin lenses',
      Text: String.raw`**Remember** \(\frac{1}{f}\) ![A lens](https://pictures.example/a.png)`,
    });
    await chooseFromMenu(page, 'Lenses', 'Set an assignment');
    await page.getByText('Give a group a later due time').click();
    await press(page, 'Add a criterion');
    await field(page, 'Criterion 1').fill('Method');
    await field(page, 'Criterion 1: marks').fill('20');
    await page.getByRole('checkbox', { name: /^Hold the grades/ }).check();
    await answer(page, 'Set assignment', {
      Title: 'Report',
      Due: `${dayFromToday(3)}T12:00`,
      'Out of': '20',
      'Section B': `${dayFromToday(5)}T12:00`,
    });
  });

  let phone = await newPage();
  await test.step('a student reads it, asks offline, and hands in photographs', async () => {
    await phone.setViewportSize(PHONE);
    await signIn(phone, ana, `/courses/${id}`);
    await expect(phone.getByRole('region', { name: 'Lenses' })).toHaveText(/Slides.*Thin lenses.*Report/);
    await expect(phone.getByText('Problem set')).toBeHidden();
    await follow(phone, /^Thin lenses/);
    await expect(phone.locator('math mfrac')).toBeVisible();
    await expect(phone.getByRole('link', { name: 'Picture: A lens' })).toBeVisible();
    await phone.goBack();
    await follow(phone.getByRole('region', { name: 'Due' }), /^Report/);

    await choose(phone, 'Add photos', { 'page-1.heic': HEIC });
    await sees(phone, 'page-1.jpg');
    await choose(phone, 'Choose files', { 'page-2.heic': HEIC });
    await expect(phone.getByText('· Uploaded')).toHaveCount(2);
    await press(phone, 'Submit');
    await sees(phone, 'Version 1');

    await phone.route('**/api/**', (route) => route.abort());
    await press(phone, 'Ask a question');
    await select(phone, 'Who can read it', 'Only the lecturers');
    await answer(phone, 'Post', { Subject: 'Units', 'Your question': 'Metres or millimetres?' });
    await sees(phone, 'Not sent yet');
    await phone.unroute('**/api/**');
    await phone.reload();
  });

  await test.step('the lecturer answers, grades by the rubric, and releases the grades together', async () => {
    await tab(page, 'Questions');
    await follow(page, /Units/);
    await fill(page, { 'Your reply': 'Metres.' });
    await press(page, 'Send reply');
    await chooseFromMenu(page, `the post by ${lecturer.name}`, 'Mark as the answer');
    await sees(phone, 'Answered');

    await page.goto(`/courses/${id}`);
    await follow(page, /^Report/);
    await chooseFromMenu(page, 'Cy', 'Excuse');
    await answer(page, 'Excuse');
    await follow(page, 'Start grading');
    for (const name of ['page-1.jpg', 'page-2.heic'])
      await expect(page.getByRole('img', { name })).toHaveJSProperty('naturalWidth', 2000);
    await fill(page, { 'Method, out of 20': '17' });
    await press(page, 'Save');
    await follow(page, /^Zed/);
    await sees(page, 'Nothing was handed in');
    await fill(page, { 'Marks out of 20': '0' });
    await press(page, 'Save and next');
    await expect(page.getByRole('heading', { name: 'Ben', exact: true })).toBeVisible();
    await page.goBack();

    await expect(phone.getByRole('heading', { name: 'Feedback' })).toBeHidden();
    await press(page, 'Release grades');
    await sees(page, 'Release 2 grades?');
    await pressLast(page, 'Release');
    await sees(phone, '17 / 20');
    expect(Object.keys(unzipSync(await downloaded(page, 'Download all work')))).toEqual([
      'PH009 Ana/page-1.jpg',
      'PH009 Ana/page-2.heic',
    ]);
  });

  await test.step('the lecturer imports a bank, adds a question and sets the quiz', async () => {
    await page.goto(`/courses/${id}?tab=assignments`);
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
    await fill(page, { Title: 'Lens quiz', Closes: `${dayFromToday(1)}T12:00`, 'Time limit in minutes': '30' });
    await press(page, 'Set quiz');
    await sees(page, 'of 4 students');
  });
  const address = new URL(page.url()).pathname;

  await test.step('the student answers before, during and after the cut', async () => {
    await phone.close();
    phone = await device.open();
    await phone.setViewportSize(PHONE);
    await signIn(phone, ana, address);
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

  await test.step('the office publishes, and the result holds the report and the quiz', async () => {
    const components = [{ name: 'Coursework', weight: 100, source: 'coursework' }];
    await campus.admin.api.send('PUT', `/courses/${id}/plan`, { components });
    for (const work of (await lecturer.api.call(assignmentsApi.list, {})).items)
      await lecturer.api.call(assignmentsApi.update, {
        id: work.id,
        dueAt: new Date().toISOString(),
        groupDueTimes: [],
      });

    await page.goto(`/courses/${id}/gradebook`);
    await expect(page.getByRole('textbox', { name: 'Ana, Lens quiz' })).toHaveValue('4.5');
    await select(page, 'Group', 'Section B');
    await expect(page.locator('app-gradebook-row')).toHaveText([/Ben/, /Cy/]);

    const office = await newPage();
    await signIn(office, campus.admin, `/courses/${id}/publish`);
    await sees(office, 'missed, and will count as 0');
    await press(office, 'Publish');
    await answer(office, 'Publish');
    await sees(office, 'Results published');
    // 17 of 20 and 4.5 of 5.
    expect(await ana.api.send('GET', '/transcript')).toMatchObject({ results: [{ percent: 86 }] });
    await phone.goto('/results');
    await follow(phone, /Optics/);
    await sees(phone, /\b86(\.0+)?\s?%/);
  });
});

test("a kept course opens its pages' pictures and its briefs' files with no connection", async ({ page, campus }) => {
  const student = await campus.person('student');
  const { id } = await campus.course({ students: [student] });
  const { api } = campus.admin;
  const picture = await api.call(filesApi.upload, {}, { name: 'lens.png', content: Buffer.from(DOT, 'base64') });
  const task = await api.call(filesApi.upload, {}, { name: 'task.txt', content: Buffer.from('Measure the focus.') });
  await api.call(materialsApi.addPage, { id, title: 'Thin lenses', body: pictureMarkup(picture.id, 'A lens') });
  const report = { id, title: 'Report', brief: '', dueAt: `${dayFromToday(3)}T12:00:00Z`, maxMarks: 10 };
  const work = await api.call(assignmentsApi.create, { ...report, fileIds: [task.id] });
  await signIn(page, student, `/courses/${id}`);
  const fetched = [picture, task].map((file) => page.waitForResponse(`**/api/files/${file.id}*`));
  await page.getByRole('switch', { name: 'Keep all offline' }).check();
  await Promise.all(fetched);
  await page.goto('/settings');
  await sees(page, /^2 files/);

  await page.route('**/api/**', (route) => route.abort());
  await page.goto(`/courses/${id}`);
  await follow(page, /^Thin lenses/);
  await expect(page.getByRole('img', { name: 'A lens' })).toHaveJSProperty('naturalWidth', 1);
  await page.goto(`/assignments/${work.id}`);
  await press(page, 'task.txt');
  await sees(page, 'Measure the focus.');

  await page.unroute('**/api/**');
  await api.call(assignmentsApi.update, { id: work.id, fileIds: [] });
  await page.goto('/settings');
  await sees(page, /^1 file,/);
});

test('an upload that is cut goes on from there after a restart', async ({ page, campus }) => {
  const student = await campus.person('student');
  const course = await campus.course({ students: [student] });
  const { id } = await campus.admin.api.call(assignmentsApi.create, {
    id: course.id,
    title: 'Film',
    brief: '',
    dueAt: `${dayFromToday(3)}T12:00:00Z`,
    maxMarks: 10,
  });
  const offsets: string[] = [];
  let isCut = true;
  await page.route('**/api/uploads/*/parts?*', (route) => {
    const offset = new URL(route.request().url()).searchParams.get('offset');
    if (isCut && offset === '1048576') return route.abort('connectionreset');
    offsets.push(offset);
    return route.continue();
  });
  await signIn(page, student, `/assignments/${id}`);
  await choose(page, 'Choose files', { 'notes.txt': 'Notes', 'film.bin': randomBytes(1_800_000) });
  await expect.poll(() => offsets).toHaveLength(2);
  await press(page, 'Submit');
  await sees(page, 'Not sent yet');
  isCut = false;
  await page.reload();
  await sees(page, 'Version 1');
  expect(offsets).toEqual(['0', '524288', '1048576', '1572864']);
  expect((await student.api.call(assignmentsApi.read, { id })).versions).toMatchObject([
    { files: [{ name: 'notes.txt' }, { sizeBytes: 1_800_000 }] },
  ]);
});

test("a PDF's links lead to the web and to its other pages, and never to a script", async ({ page, campus }) => {
  const student = await campus.person('student');
  const { id } = await campus.course({ students: [student] });
  const pdf = new PDFDocument();
  pdf
    .text('Web', { link: 'https://college.example/a' })
    .text('Script', { link: 'javascript:alert(1)' })
    .text('End', { goTo: 'end' });
  pdf.addPage().addPage().addPage().text('The end', { destination: 'end' }).end();
  const file = await campus.admin.api.call(filesApi.upload, {}, { name: 'notes.pdf', content: await buffer(pdf) });
  await campus.admin.api.call(materialsApi.add, { id, title: 'Notes', fileId: file.id });
  await signIn(page, student, `/courses/${id}`);
  await press(page, /^Notes/);
  await expect(page.getByRole('group', { name: 'Page 1' }).getByRole('link')).toHaveAttribute(
    'href',
    'https://college.example/a',
  );
  await press(page, 'Go to another page');
  await expect(page.getByText('The end')).toBeInViewport();
});
