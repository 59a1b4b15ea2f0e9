import { brotliCompressSync } from 'node:zlib';
import { expect } from '@playwright/test';
import { type MailStandIn, startMailStandIn } from '../server/providers/stand-ins/mail';
import { PASSWORD } from './support/campus';
import { test } from './support/fixtures';
import { field, PHONE, press, signIn } from './support/screens';

test('the set-up link creates the campus and signs its administrator in, once', async ({ page, server }) => {
  await page.goto('/');
  await expect(page.getByText('This portal is not set up yet')).toBeVisible();
  await page.goto(`/setup#token=${server.setupToken}`);
  await field(page, 'Institution name').fill('Harbour College');
  await page.getByLabel('Currency').selectOption({ label: 'EUR – Euro' });
  await field(page, 'Your name').fill('Amara Okafor');
  await field(page, 'E-mail').fill('admin@college.test');
  await field(page, 'Password').fill('short');
  await press(page, 'Create campus');
  await expect(page.getByText('Use at least 12 characters')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Create campus');
  await expect(page.getByRole('navigation', { name: 'Main' })).toContainText('Harbour College');

  await page.goto(`/setup#token=${server.setupToken}`);
  await expect(page.getByText('This campus is already set up.')).toBeVisible();
});

test('a newcomer replaces the temporary password, reaches the link they followed, and is kept to their role', async ({
  page,
  campus,
}) => {
  const { email, temporaryPassword } = await campus.newcomer('student');
  await page.setViewportSize(PHONE);
  await page.goto('/settings');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill('not the password');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await signIn(page, { email, password: temporaryPassword });
  await field(page, 'Temporary password').fill(temporaryPassword);
  await field(page, 'New password').fill(PASSWORD);
  await press(page, 'Change password');
  await expect(page.getByRole('heading', { name: 'Settings', level: 1 })).toBeVisible();
  await expect(page.getByRole('navigation', { name: 'Main' }).getByRole('link')).toContainText([
    'Home',
    'Academics',
    'Exams',
    'Fees',
    'More',
  ]);

  await page.goto('/people');
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
});

test('changing a password signs other devices out and keeps their unsent work', async ({ page, newPage, campus }) => {
  const phone = await newPage();
  await signIn(phone, campus.admin, '/settings');
  await expect(phone.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
  await phone.context().setOffline(true);
  await press(phone, 'Dark');
  await expect(phone.getByRole('link', { name: '1 unsent' })).toBeVisible();

  const password = 'meadow compass teapot';
  await signIn(page, campus.admin, '/change-password');
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill(password);
  await press(page, 'Change password');
  await expect(page.getByRole('heading', { name: 'Settings', level: 1 })).toBeVisible();

  await phone.context().setOffline(false);
  await expect(phone.getByText('Your sign-in has ended')).toBeVisible();
  await expect(page.locator('html')).not.toHaveClass(/\bdark\b/);
  await signIn(phone, { email: campus.admin.email, password });
  await expect(page.locator('html')).toHaveClass(/\bdark\b/);
});

test('a deactivated person is signed out and told why', async ({ page, campus }) => {
  const student = await campus.person('student');
  await signIn(page, student, '/settings');
  await expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
  await campus.admin.api.send('PATCH', `/users/${student.id}`, { active: false });
  await expect(page.getByText('Your account was deactivated')).toBeVisible();
});

test('without mail, a forgotten password points to an administrator', async ({ page, campus }) => {
  await page.goto(`${campus.server.url}/sign-in`);
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await expect(page.getByText('Ask an administrator')).toBeVisible();
});

const mailTest = test.extend<{ mail: MailStandIn }>({
  mail: async ({}, use) => {
    const mail = await startMailStandIn();
    await use(mail);
    await mail.close();
  },
  serverEnv: ({ mail }, use) => use(mail.environment),
});

mailTest('a mailed link resets a forgotten password, once', async ({ page, campus, mail }) => {
  await page.goto('/reset');
  await field(page, 'E-mail').fill(campus.admin.email);
  await press(page, 'Send link');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await expect.poll(() => mail.received.length).toBe(1);
  const link = /\/set-password#\S+/.exec(mail.received[0].text)![0];
  await page.goto(link);
  await field(page, 'New password').fill('meadow compass teapot');
  await press(page, 'Save and sign in');
  await expect(page).toHaveURL('/home');
  await page.goto(link);
  await expect(page.getByRole('link', { name: 'Ask for a new link' })).toBeVisible();
});

test('the sign-in screen loads at most 220 kB of compressed script', async ({ page, campus }) => {
  const scripts: Promise<Buffer>[] = [];
  page.on('response', (response) => response.request().resourceType() === 'script' && scripts.push(response.body()));
  await page.goto(campus.server.url, { waitUntil: 'networkidle' });
  await expect(page.getByText('Harbour College')).toBeVisible();
  test.skip(await page.evaluate(() => 'ng' in window), 'A development build is not minified.');
  const bytes = (await Promise.all(scripts)).reduce((sum, body) => sum + brotliCompressSync(body).length, 0);
  expect(bytes).toBeLessThanOrEqual(220_000);
});

test('a plain HTTP address gets one page that says how to secure it', async ({ page, server, consoleErrors }) => {
  consoleErrors.allow(/Cross-Origin-Opener-Policy header has been ignored/);
  await page.route('http://college.test/**', async (route) => {
    const response = await route.fetch({ url: server.url + new URL(route.request().url()).pathname });
    await route.fulfill({ response });
  });
  await page.goto('http://college.test/');
  await expect(page.getByRole('heading', { name: 'This address is not secure' })).toBeVisible();
});
