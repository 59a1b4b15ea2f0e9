import { expect } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import { filesApi } from '#models/files/files.api';
import { dayFromToday, type Campus } from './support/campus';
import { chooseFile, limitStorage, pdfWith } from './support/files';
import { test } from './support/fixtures';
import { PHONE, signIn } from './support/screens';

async function setEssay(campus: Campus, days: number, people: Parameters<Campus['course']>[0]) {
  const course = await campus.course(people);
  const details = { title: 'Essay', brief: 'On light.', dueAt: `${dayFromToday(days)}T12:00:00Z`, maxMarks: 20 };
  return (await campus.admin.api.call(assignmentsApi.create, { id: course.id, ...details })).id;
}

test('acceptance 4: work for an assignment due yesterday is saved with a Late label', async ({ page, campus }) => {
  const student = await campus.person('student');
  const id = await setEssay(campus, -1, { students: [student] });
  await page.setViewportSize(PHONE);
  await signIn(page, student, '/assignments');
  await page.getByRole('link', { name: /Essay/ }).click();
  await page.getByRole('button', { name: 'Submit', exact: true }).click();
  await expect(page.getByText('Write your answer or attach a file.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Your answer' }).fill('Light is a wave.');
  await page.getByRole('button', { name: 'Submit', exact: true }).click();
  await expect(page.locator('app-own-assignment').getByText('Late', { exact: true })).toBeVisible();
  expect((await student.api.call(submissionsApi.list, { id })).items).toMatchObject([
    { late: true, text: 'Light is a wave.' },
  ]);
});

test('work submitted with no server outlasts a full device and a reload, and is sent once', async ({
  page,
  campus,
  server,
}) => {
  const student = await campus.person('student');
  const id = await setEssay(campus, 3, { students: [student] });
  const submit = () => page.getByRole('button', { name: 'Submit', exact: true }).click();
  await page.goto('/sign-in');
  const freeSpace = await limitStorage(page, 1_000_000);
  await signIn(page, student, `/assignments/${id}`);
  await page.getByRole('textbox', { name: 'Your answer' }).fill('See the file.');
  await page.route('**/api/uploads/**', (route) => route.abort('connectionreset'));
  await server.stop();

  await chooseFile(page, 'essay.docx', randomBytes(2_000_000));
  await expect(page.getByText('Not uploaded yet.')).toBeVisible();
  await submit();
  await expect(page.getByText('This could not be saved on your device.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Your answer' })).toHaveValue('See the file.');
  await freeSpace();
  await submit();
  await expect(page.getByText('Not sent yet', { exact: true }).first()).toBeVisible();

  await server.start();
  await page.reload();
  await expect(page.getByText('Not sent yet', { exact: true }).first()).toBeVisible();
  await page.unroute('**/api/uploads/**');
  await page.reload();
  await expect(page.getByText('Version 1')).toBeVisible();
  expect((await student.api.call(assignmentsApi.read, { id })).versions).toMatchObject([
    { text: 'See the file.', late: false, file: { name: 'essay.docx', sizeBytes: 2_000_000 } },
  ]);

  await test.step('saved lists can be searched with no server, and the balance tile’s list opens', async () => {
    await expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
    await page.route('**/api/**', (route) => route.abort());
    await page.goto('/assignments?q=sonnet');
    await expect(page.getByText('No assignments match')).toBeVisible();
    await page.getByRole('searchbox').fill('ESSAY');
    await expect(page.getByRole('link', { name: /Essay/ })).toBeVisible();
    await page.goto('/fees?status=unpaid');
    await expect(page.getByText('No invoices match')).toBeVisible();
  });
});

test('a lecturer sets an assignment, gives an extension, grades by keyboard and exports', async ({ page, campus }) => {
  const lecturer = await campus.person('faculty');
  const [ana, ben] = [await campus.person('student', { name: 'Ana' }), await campus.person('student', { name: 'Ben' })];
  const course = await campus.course({
    faculty: [lecturer],
    students: [ana, ben, await campus.newcomer('student', { name: 'Cy' })],
  });
  await signIn(page, lecturer, `/courses/${course.id}?tab=assignments`);
  await page.getByRole('button', { name: 'Set an assignment' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Essay');
  await page.getByRole('textbox', { name: 'Due' }).fill(`${dayFromToday(2)}T23:59`);
  await page.getByRole('textbox', { name: 'Out of' }).fill('20');
  await page.getByRole('button', { name: 'Set assignment' }).click();
  await page.getByRole('link', { name: /Essay/ }).click();

  await page.getByRole('button', { name: 'Actions for Cy' }).click();
  await page.getByRole('menuitem', { name: 'Give an extension' }).click();
  await page.getByRole('textbox', { name: 'Their due time' }).fill(`${dayFromToday(9)}T17:00`);
  await page.getByRole('button', { name: 'Save extension' }).click();
  await expect(page.getByText('Extended to')).toBeVisible();

  const [{ id }] = (await lecturer.api.call(assignmentsApi.list, {})).items;
  const file = await ana.api.call(filesApi.upload, {}, { name: 'ana.pdf', content: await pdfWith('Rays of light') });
  await ana.api.call(submissionsApi.submit, { id, fileId: file.id });
  await ben.api.call(submissionsApi.submit, { id, text: 'A first try' });
  await expect(page.getByRole('tab', { name: 'To grade 2' })).toBeVisible();
  await page.getByRole('link', { name: 'Start grading' }).click();

  const marks = page.getByRole('textbox', { name: 'Marks out of 20' });
  await expect(page.getByText('Rays of light')).toBeVisible();
  await expect(marks).toBeFocused();
  await page.keyboard.type('21\n');
  await expect(page.getByText('Enter 20 or less.')).toBeVisible();
  await marks.fill('17.5');
  await page.keyboard.press('Tab');
  await page.keyboard.type('Well argued');
  await page.keyboard.press('Control+Enter');

  await expect(page.getByText('A first try')).toBeVisible();
  await expect(marks).toBeFocused();
  await page.keyboard.type('9');
  const better = await ben.api.call(submissionsApi.submit, { id, text: 'A better try' });
  await expect(page.getByText('This version has been replaced.')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByText('Open the newest version to grade it.')).toBeVisible();
  await page.getByRole('button', { name: 'Open version 2' }).click();
  await expect(page.getByText('A better try')).toBeVisible();
  await marks.fill('14');
  await campus.admin.api.call(submissionsApi.grade, { id: better.id, marks: 11 });
  await expect(page.getByRole('button', { name: 'Remove grade' })).toBeVisible();
  await marks.press('Enter');
  await expect(page.getByText('someone changed the marks to 11.')).toBeVisible();
  await page.getByRole('button', { name: 'Replace' }).click();

  await expect(page.getByRole('tab', { name: 'To grade 0' })).toBeVisible();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export marks' }).click();
  const [, ...rows] = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(rows.map((row) => row.split(',').slice(-4).join())).toEqual(['1,17.5,20,Well argued', '2,14,20,', ',,20,']);
});
