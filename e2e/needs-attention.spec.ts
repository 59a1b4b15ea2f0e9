import { expect, type Page } from '@playwright/test';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { coursesApi } from '#models/courses/courses.api';
import { openingsApi } from '#models/hr/recruitment.api';
import { dayFromToday } from './support/campus';
import { chooseFile, pdfWith } from './support/files';
import { test } from './support/fixtures';
import { pressLast, signIn } from './support/screens';

const cutOff = (page: Page) => page.route('**/api/**', (request) => request.abort());

async function reconnectAndEdit(page: Page, reason: RegExp) {
  await page.unroute('**/api/**');
  await page.goto('/outbox');
  await expect(page.getByText(reason)).toBeVisible();
  await page.getByRole('link', { name: 'Edit' }).click();
}

async function expectNothingLeft(page: Page) {
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goto('/outbox');
  await expect(page.getByText('Everything is sent')).toBeVisible();
}

test('a refused edit comes back as an edit of the same record', async ({ page, campus }) => {
  const { id } = await campus.course();
  await signIn(page, campus.admin, `/courses/${id}`);
  await pressLast(page, 'Edit course');
  await page.getByLabel('Code', { exact: true }).fill('PH200');
  await page.getByLabel('Title').fill('Waves');
  await cutOff(page);
  await pressLast(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await campus.course({ code: 'PH200' });

  await reconnectAndEdit(page, /already has this code/);
  await expect(page.getByLabel('Title')).toHaveValue('Waves');
  await page.getByLabel('Code', { exact: true }).fill('PH201');
  await pressLast(page, 'Save');
  await expectNothingLeft(page);
  expect(await campus.admin.api.call(coursesApi.read, { id })).toMatchObject({ code: 'PH201', title: 'Waves' });
});

test('a refused application comes back with its file', async ({ page, campus }) => {
  const lecturer = await campus.person('faculty');
  const { id } = await campus.admin.api.call(openingsApi.create, { title: 'Dean', closesAt: dayFromToday(9) });
  await signIn(page, lecturer, `/openings/${id}`);
  await pressLast(page, 'Apply');
  await cutOff(page);
  await chooseFile(page, 'cv.pdf', await pdfWith('My career'));
  await expect(page.getByRole('progressbar')).toBeHidden();
  await pressLast(page, 'Send application');
  await expect(page.getByRole('dialog')).toBeHidden();
  await campus.admin.api.call(openingsApi.update, { id, status: 'closed' });

  await reconnectAndEdit(page, /has closed/);
  await campus.admin.api.call(openingsApi.update, { id, status: 'open' });
  await expect(page.getByText('cv.pdf')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await pressLast(page, 'Send application');
  await expectNothingLeft(page);
  expect((await lecturer.api.call(openingsApi.read, { id })).application).toMatchObject({ cv: { name: 'cv.pdf' } });
});

test('an answer and its file can still be had when its assignment has been deleted', async ({ page, campus }) => {
  const student = await campus.person('student');
  const course = await campus.course({ students: [student] });
  const essay = { id: course.id, title: 'Essay', brief: '', dueAt: `${dayFromToday(3)}T12:00:00Z`, maxMarks: 10 };
  const { id } = await campus.admin.api.call(assignmentsApi.create, essay);
  await signIn(page, student, `/assignments/${id}`);
  await page.getByRole('textbox', { name: 'Your answer' }).fill('Light is a wave.');
  await cutOff(page);
  await chooseFile(page, 'essay.pdf', await pdfWith('Light'));
  await expect(page.getByRole('progressbar')).toBeHidden();
  await pressLast(page, 'Submit');
  await expect(page.getByText('Not sent yet').first()).toBeVisible();
  await campus.admin.api.call(assignmentsApi.remove, { id });

  await page.unroute('**/api/**');
  await page.goto('/outbox');
  await page.getByText('What you entered').click();
  await expect(page.getByText('Light is a wave.')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), pressLast(page, 'Save the file')]);
  expect(download.suggestedFilename()).toBe('essay.pdf');
});
