import { expect } from '@playwright/test';
import { announcementsApi } from '#models/messages/announcements.api';
import { earlyWarningApi } from '#models/insights/early-warning.api';
import { preferencesApi } from '#models/accounts/preferences.api';
import { test } from './support/fixtures';
import { PHONE, signIn } from './support/screens';

test('an announcement reaches an open phone, is read there, and can be withdrawn; a private message can be answered', async ({
  page,
  newPage,
  campus,
}) => {
  const [lecturer, student] = [await campus.person('faculty'), await campus.person('student')];
  const { id } = await campus.course({ faculty: [lecturer], students: [student], title: 'Optics' });
  const phone = await newPage({ viewport: PHONE });
  await signIn(phone, student, '/notifications');
  await expect(phone.getByText('No notifications yet')).toBeVisible();

  await signIn(page, lecturer, '/announcements');
  await page.getByRole('button', { name: 'Write', exact: true }).click();
  await page.getByLabel('Title').fill('Lab <b>moved</b>');
  await page.getByLabel('Message').fill('See https://college.example/lab for the map.');
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByText('Choose a course.')).toBeVisible();
  await page.getByRole('combobox', { name: 'Course' }).fill('opt');
  await page.getByRole('option', { name: /Optics/ }).click();
  await page.getByRole('button', { name: 'Post to 2 people' }).click();

  await expect(phone.getByRole('link', { name: 'Notifications, 1 unread' })).toBeVisible();
  await phone.getByRole('button', { name: 'Lab <b>moved</b>' }).click();
  await expect(phone.getByRole('link', { name: 'https://college.example/lab' })).toBeVisible();
  await expect(phone.getByRole('link', { name: 'Notifications', exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.locator('ion-modal').getByRole('button', { name: 'Withdraw' }).click();
  await expect(phone.getByRole('link', { name: 'https://college.example/lab' })).toBeHidden();

  const body = 'Shall we talk?\nBook at https://college.example/book';
  await lecturer.api.call(earlyWarningApi.message, { id, studentId: student.id, body });
  await phone.getByRole('link', { name: 'Notifications, 1 unread' }).click();
  await phone.getByText(/^A message from/).click();
  await expect(phone.locator('app-thread').getByRole('link', { name: 'https://college.example/book' })).toBeVisible();
  await phone.getByRole('textbox', { name: 'Your reply' }).fill('Yes, please.');
  await phone.getByRole('button', { name: 'Send reply' }).click();
  await expect(phone.getByRole('article').last()).toContainText('Yes, please.');
});

test('with notifications blocked, Settings says so, and topics are still saved', async ({ page, campus }) => {
  const student = await campus.person('student');
  await campus.admin.api.call(announcementsApi.create, { title: 'Hello', body: 'Text', audience: { type: 'all' } });
  await page.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' }));
  await signIn(page, student, '/settings');
  await expect(page.getByText('Notifications are blocked on this device')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Notifications, 1 unread' }).first()).toBeVisible();

  await page.getByRole('group', { name: 'Notifications' }).getByLabel('Announcements').uncheck();
  await expect
    .poll(async () => (await student.api.call(preferencesApi.read, {})).topics)
    .not.toContain('announcements');
});
