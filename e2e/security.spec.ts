import { expect, type Page } from '@playwright/test';
import { TOTP } from 'otpauth';
import { signOnApi } from '#models/accounts/sign-on.api';
import { twoStepApi } from '#models/accounts/two-step.api';
import { startOpenIdProvider } from '../server/providers/accounts/openid.testing';
import { test } from './support/fixtures';
import { field, PHONE, press, signIn } from './support/screens';

const confirm = (page: Page, name: string) =>
  page.locator('ion-modal').getByRole('button', { name, exact: true }).click();
const heading = (page: Page, name: string) => page.getByRole('heading', { name, level: 1 });
const codeFor = (key: string, stepsAhead = 0) =>
  new TOTP({ secret: key }).generate({ timestamp: Date.now() + stepsAhead * 30_000 });

async function givePassword(page: Page, { email, password }) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

test('a college requires two-step codes; a lecturer sets them up, recovers, and is reset', async ({
  page,
  newPage,
  campus,
}) => {
  const lecturer = await campus.person('faculty');
  const phone = await newPage({ viewport: PHONE });
  await signIn(phone, lecturer, '/settings');
  await signIn(page, campus.admin, '/institution');
  await press(page, 'Require for Faculty');
  await confirm(page, 'Require');

  await expect(heading(phone, 'Set up two-step codes')).toBeVisible();
  await phone.goto('/security');
  await expect(phone.getByRole('img', { name: /QR code/ })).toBeVisible();
  const key = await phone.getByRole('group', { name: 'Or type this key' }).locator('code').innerText();
  await field(phone, 'Code').fill(codeFor(key.replaceAll(' ', '')));
  await press(phone, 'Turn on');
  await expect(phone.getByText('Enter your password.')).toBeVisible();
  await field(phone, 'Password').fill(lecturer.password);
  await press(phone, 'Turn on');
  const recoveryCode = await phone
    .getByRole('list', { name: 'Recovery codes' })
    .getByRole('listitem')
    .first()
    .innerText();
  await press(phone, 'I have saved them');
  await expect(phone.getByText('Your role requires two-step codes')).toBeVisible();

  const laptop = await newPage();
  await laptop.goto('/security');
  await givePassword(laptop, lecturer);
  await expect(field(laptop, 'Code')).toBeFocused();
  await field(laptop, 'Code').fill('12345');
  await press(laptop, 'Sign in');
  await expect(laptop.getByText('That code is not right')).toBeVisible();
  await press(laptop, 'Use a recovery code');
  await field(laptop, 'Recovery code').fill(recoveryCode);
  await press(laptop, 'Sign in');
  await expect(laptop.getByText('9 left')).toBeVisible();
  await press(laptop, 'New codes');
  await field(laptop, 'Password').fill(lecturer.password);
  await press(laptop, 'Make codes');
  await expect(laptop.getByRole('list', { name: 'Recovery codes' }).getByRole('listitem')).toHaveCount(10);
  await press(laptop, 'I have saved them');

  await laptop.getByRole('button', { name: /^Sign out Chrom/ }).click();
  await confirm(laptop, 'Sign out');
  await expect(phone.getByText('Your sign-in has ended')).toBeVisible();

  await page.goto(`/people/${lecturer.id}`);
  await press(page, 'Reset codes');
  await confirm(page, 'Reset');
  await expect(page.getByText('Required, and not set up yet')).toBeVisible();
  await expect(laptop.getByText('Your sign-in has ended')).toBeVisible();
});

const withProvider = test.extend<{ provider: Awaited<ReturnType<typeof startOpenIdProvider>> }>({
  provider: async ({}, use) => {
    const provider = await startOpenIdProvider();
    await use(provider);
    await provider.close();
  },
  serverEnv: ({ provider }, use) => use(provider.environment),
});

withProvider(
  'a student links single sign-on, then signs in with it and their code',
  async ({ page, newPage, campus, provider }) => {
    provider.admit(campus.server.url);
    provider.accounts['s1'] = { email: 's1@id.college.test' };
    const student = await campus.person('student');
    const allow = async (browser: Page) => {
      await field(browser, 'Account').fill('s1');
      await press(browser, 'Allow');
    };
    const laptop = await newPage();
    await laptop.goto('/sign-in');
    await press(laptop, 'Sign in with College ID');
    await allow(laptop);
    await expect(laptop.getByRole('alert')).toContainText('s1@id.college.test is not linked');

    await signIn(page, student, '/security');
    await press(page, 'Link');
    await field(page, 'Password').fill(student.password);
    await press(page, 'Continue');
    await allow(page);
    await expect(page.getByText('Linked to s1@id.college.test')).toBeVisible();

    const { key } = await student.api.call(twoStepApi.newKey, {});
    await student.api.call(twoStepApi.turnOn, { key, code: codeFor(key), password: student.password });
    await laptop.goto('/security');
    await press(laptop, 'Sign in with College ID');
    await field(laptop, 'Code').fill(codeFor(key, 1));
    await expect(laptop).toHaveURL('/sign-on');
    await press(laptop, 'Sign in');
    await expect(heading(laptop, 'Security')).toBeVisible();
    await press(laptop, 'Turn off');
    await field(laptop, 'Password').fill(student.password);
    await confirm(laptop, 'Turn off');
    await expect(laptop.getByRole('link', { name: 'Set up' })).toBeVisible();

    // The browser that a phone opens only hands the provider's answer back.
    const { url } = await student.api.call(signOnApi.start, { phone: true });
    await page.goto(`/sign-on?${await provider.visit(url, 's1')}`, { waitUntil: 'commit' });
    await expect(page.getByRole('link', { name: 'Open the app' })).toHaveAttribute(
      'href',
      /^campusportal:\/\/sign-on\?code=[^&]+&state=phone\.[^&]+&iss=[^&]+$/,
    );
  },
);
