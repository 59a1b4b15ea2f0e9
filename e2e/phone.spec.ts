import { expect, type Page } from '@playwright/test';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { pdfText } from '../server/providers/pdf/read-pdf.testing';
import { dayFromToday } from './support/campus';
import { test as base } from './support/fixtures';
import { APP, COLLEGE, PhoneApp } from './support/phone-app';
import { signIn } from './support/screens';

const test = base.extend<{ app: PhoneApp }>({
  app: async ({ newPage, server }, use) => {
    const app = new PhoneApp(newPage, server);
    await use(app);
    app.dispose();
  },
});

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const heading = (page: Page, name: string) => expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

test('a phone finds its college, signs in, and keeps work done offline through a restart', async ({ app, campus }) => {
  const student = await campus.person('student');
  const course = await campus.course({ students: [student] });
  const details = { title: 'Essay', brief: 'On light.', dueAt: `${dayFromToday(3)}T12:00:00Z`, maxMarks: 20 };
  const { id } = await campus.admin.api.call(assignmentsApi.create, { id: course.id, ...details });
  await app.install();
  let page = await app.start();
  const tryAddress = async (address: string) => {
    await page.getByRole('textbox', { name: 'Portal address' }).fill(address);
    await press(page, 'Continue');
  };
  await tryAddress('http://portal.college.test');
  await expect(page.getByText('The app needs a secure address')).toBeVisible();
  await tryAddress('portal.colege.test');
  await expect(page.getByText('No portal answered there.')).toBeVisible();
  await tryAddress('Portal.College.test');
  await expect(page.getByRole('link', { name: 'Change college' })).toBeVisible();
  await signIn(page, student);
  await expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
  const [{ data: refreshToken }] = app.phone.keychain.values();
  expect([...app.phone.disk.values()].join() + (await page.evaluate('JSON.stringify(localStorage)'))).not.toContain(
    refreshToken,
  );

  await app.setConnected(page, false);
  const tap = { notification: { data: { id: '1', link: `/assignments/${id}` } } };
  page = await app.start(['FirebaseMessaging.notificationActionPerformed', tap]);
  await page.getByRole('textbox', { name: 'Your answer' }).fill('See the file.');
  app.phone.picks = { name: 'essay.txt', text: 'Light is a wave.' };
  await press(page, 'Choose files');
  await expect(page.getByText('Not uploaded yet.')).toBeVisible();
  await press(page, 'Submit');
  await expect(page.getByText('Not sent yet', { exact: true }).first()).toBeVisible();

  page = await app.start();
  await expect(page.getByRole('link', { name: /\d unsent/ })).toBeVisible();
  await app.setConnected(page, true);
  await expect
    .poll(async () => (await student.api.call(assignmentsApi.read, { id })).versions)
    .toMatchObject([{ text: 'See the file.', file: { name: 'essay.txt', sizeBytes: 16 } }]);
  expect(await page.evaluate('indexedDB.databases()')).toEqual([]);

  await expect.poll(() => [...app.phone.disk.keys()].filter((uri) => uri.includes('.outbox/'))).toEqual([]);
  await page.goto(`${APP}/settings`);
  await press(page, 'Sign out');
  await expect.poll(() => app.phone.keychain.size).toBe(0);
  page = await app.start();
  await heading(page, 'Sign in');
  expect([...app.phone.disk.values()].join()).not.toContain('Essay');
});

test('Back closes dialogs, asks about typed text, goes up, then Home, and then leaves', async ({ app, campus }) => {
  await campus.newcomer('student', { name: 'Asha Verma' });
  await app.install(COLLEGE);
  const page = await app.start();
  const back = () => app.says(page, 'App.backButton', { canGoBack: true });
  await heading(page, 'Sign in');
  await expect(page.getByRole('link', { name: 'Change college' })).toBeHidden();
  await signIn(page, campus.admin);
  await page.getByRole('link', { name: /^More/ }).click();
  await page.getByRole('link', { name: 'People', exact: true }).click();
  await press(page, 'Add a person');
  await page.getByRole('textbox', { name: /name/i }).fill('Ben');
  await back();
  await heading(page, 'Discard what you typed?');
  await back();
  await expect(page.getByText('Discard what you typed?')).toBeHidden();
  await expect(page.getByRole('textbox', { name: /name/i })).toHaveValue('Ben');
  await back();
  await press(page, 'Discard');
  await expect(page.locator('ion-modal.show-modal')).toHaveCount(0);

  await press(page, 'Actions for Asha Verma');
  await expect(page.getByRole('menu')).toBeVisible();
  await back();
  await expect(page.getByRole('menu')).toBeHidden();
  await page.getByRole('link', { name: /Asha Verma/ }).click();
  await heading(page, 'Asha Verma');
  for (const [path, title] of [
    ['/people', 'People'],
    ['/more', 'More'],
  ]) {
    await back();
    await expect(page).toHaveURL(APP + path);
    await heading(page, title);
  }
  await back();
  await expect(page).toHaveURL(`${APP}/home`);
  expect(app.phone.callsTo('App.minimizeApp')).toHaveLength(0);
  await back();
  await expect.poll(() => app.phone.callsTo('App.minimizeApp')).toHaveLength(1);
});

test('invitation slips go to the share sheet as a PDF', async ({ app, campus }) => {
  await campus.admin.api.send('POST', '/users', {
    name: 'Zoë Adler',
    email: 'z@college.test',
    role: 'faculty',
    invite: true,
  });
  await app.install(COLLEGE);
  const page = await app.start();
  await heading(page, 'Sign in');
  await signIn(page, campus.admin, `${APP}/people?invite=1`);
  await page.getByRole('button', { name: /^Print/ }).click();
  await press(page, 'Print or share');
  await expect.poll(() => app.phone.callsTo('Share.share')).toHaveLength(1);
  const pdf = app.phone.disk.get(app.phone.callsTo('Share.share')[0].files[0])!;
  expect(await pdfText(pdf)).toMatch(/Zoë Adler[^]*set-password/);
});
