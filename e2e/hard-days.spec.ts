import { expect, type Page } from '@playwright/test';
import decodeQR from 'qr/decode.js';
import { filesApi } from '#models/files/files.api';
import { peopleApi } from '#models/people/people.api';
import { materialsApi } from '#models/coursework/materials.api';
import { dayFromToday, PASSWORD } from './support/campus';
import { inkOn, pdfWith } from './support/files';
import { test } from './support/fixtures';
import { field, PHONE, press, pressLast, signIn } from './support/screens';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, level: 1 });

/** Reads the pixels, with another library than the one that drew the code. */
async function scan(page: Page, png: Buffer): Promise<string> {
  const { width, height, grey } = await page.evaluate(async (bytes) => {
    const picture = await createImageBitmap(new Blob([Uint8Array.from(atob(bytes), (byte) => byte.charCodeAt(0))]));
    const canvas = new OffscreenCanvas(picture.width, picture.height).getContext('2d');
    canvas.drawImage(picture, 0, 0);
    const { width, height, data } = canvas.getImageData(0, 0, picture.width, picture.height);
    return { width, height, grey: data.filter((_, index) => index % 4 === 1).join() };
  }, png.toString('base64'));
  return decodeQR({
    width,
    height,
    data: Uint8Array.from(grey.split(',').flatMap((shade) => [+shade, +shade, +shade, 255])),
  });
}

async function openAsMaterial(page: Page, campus, content: Buffer) {
  const student = await campus.person('student');
  const { id } = await campus.course({ students: [student] });
  const file = await campus.admin.api.call(filesApi.upload, {}, { name: 'paper.pdf', content });
  await campus.admin.api.call(materialsApi.add, { id, title: 'Paper', fileId: file.id });
  await signIn(page, student, `/courses/${id}`);
  await page.getByRole('button', { name: /^Paper/ }).click();
  return page.getByRole('group', { name: 'Page 1' });
}

test.describe('at a host name', () => {
  test.use({ serverEnv: { HOST: 'localhost' } });

  test('a passkey is added, signs in by itself, and is removed', async ({ page, campus }) => {
    const student = await campus.person('student');
    const browser = await page.context().newCDPSession(page);
    await browser.send('WebAuthn.enable');
    await browser.send('WebAuthn.addVirtualAuthenticator', {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });
    const origin = `http://localhost:${campus.server.port}`;
    await signIn(page, student, `${origin}/security`);
    await press(page, 'Add a passkey');
    await field(page, 'Password').fill(student.password);
    await pressLast(page, 'Continue');
    await expect(page.getByText('Passkey added')).toBeVisible();

    await page.context().clearCookies();
    await page.reload();
    await press(page, 'Sign in with a passkey');
    await expect(page.getByText(/Last used/)).toBeVisible();
    await press(page, /^Remove the passkey/);
    await pressLast(page, 'Remove');
    await expect(page.getByText('Passkey removed')).toBeVisible();
  });
});

test('a shared computer keeps nothing outside the tab, and says so of unsent work', async ({
  page,
  campus,
  context,
}) => {
  const lecturer = await campus.person('faculty', { name: 'Zoë Mensah' });
  await page.goto('/sign-in');
  await page.getByRole('checkbox', { name: 'This is a shared computer' }).check();
  await signIn(page, lecturer);
  await page.goto('/leave');
  await expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
  await context.setOffline(true);
  await queueLeave(page);
  await expect(page.getByText('Keep this tab open')).toBeVisible();

  const kept = await page.evaluate(async () => ({
    notes: Object.keys(localStorage).filter((key) => key !== 'campus.look'),
    databases: (await indexedDB.databases()).filter(({ name }) => name.startsWith('campus')),
  }));
  expect(kept).toEqual({ notes: [], databases: [] });
  expect((await context.cookies()).map(({ expires }) => expires)).toEqual([-1]);
  await context.setOffline(false);
  await expect(page.getByText('Keep this tab open')).toBeHidden();
  await expect.poll(() => lecturer.api.send('GET', '/leave')).toMatchObject({ total: 1 });

  await page.close();
  const next = await context.newPage();
  await next.goto('/home');
  await expect(heading(next, 'Sign in')).toBeVisible();
});

async function queueLeave(page: Page) {
  await page.getByRole('button', { name: 'Request leave' }).first().click();
  for (const label of ['First day', 'Last day']) await page.getByLabel(label).fill(dayFromToday(8));
  await press(page, 'Send request');
}

test('Safari, which may clear unsent work, says so', async ({ page, campus, context }) => {
  await page.addInitScript(() =>
    Object.defineProperties(navigator, { vendor: { value: 'Apple Computer, Inc.' }, storage: { value: undefined } }),
  );
  await signIn(page, await campus.person('faculty'), '/leave');
  await expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
  await context.setOffline(true);
  await queueLeave(page);
  await expect(page.getByText('Safari deletes unsent work after 7 days')).toBeVisible();
});

test('a first sign-in waits its turn, and gets in though the reply to its new password is lost', async ({
  page,
  campus,
}) => {
  const { email, temporaryPassword } = await campus.newcomer('student');
  await page.setViewportSize(PHONE);
  const busy = { status: 429, headers: { 'retry-after': '2' }, json: { code: 'busy', message: 'Busy' } };
  await page.route('**/api/auth/login', (route) => route.fulfill(busy), { times: 1 });
  await page.route('**/api/auth/change-password', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await Promise.all([
    signIn(page, { email, password: temporaryPassword }),
    expect(page.getByText('it will try again by itself')).toBeVisible(),
  ]);
  await field(page, 'Temporary password').fill(temporaryPassword);
  await field(page, 'New password').fill(PASSWORD);
  await press(page, 'Change password');
  await expect(page).toHaveURL(/\/home$/);
  await expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
});

test('the PDF viewer does without what iOS 16.4 lacks', async ({ page, campus, context }) => {
  const lacking = `delete Promise.withResolvers; delete ArrayBuffer.prototype.transferToFixedLength;
    delete ReadableStream.prototype[Symbol.asyncIterator];`;
  // It is the first script of both the page's pdf.js and its worker's.
  await context.route('**/pdfjs/missing-features.mjs', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ contentType: 'text/javascript', body: lacking + (await response.text()) });
  });
  const shown = await openAsMaterial(page, campus, await pdfWith('Light bends'));
  await expect(shown).toContainText('Light bends');
  expect(await inkOn(shown.locator('canvas'))).toBeGreaterThan(500);
});

test('a browser that is too old is told so', async ({ page, server, consoleErrors }) => {
  consoleErrors.allow(/toSorted/);
  await page.addInitScript(() => delete Array.prototype.toSorted);
  await page.goto(server.url, { waitUntil: 'commit' });
  await expect(heading(page, 'This device needs an update')).toBeVisible();
});

test('the QR codes of a PDF and of a screen can be scanned', async ({ page, campus }) => {
  const newcomer = await campus.admin.api.send('POST', '/users', {
    name: '李明',
    email: 'li@college.test',
    role: 'student',
    invite: true,
  });
  const { links } = await campus.admin.api.call(peopleApi.invite, { by: 'link', userIds: [newcomer.id] });
  const shown = await openAsMaterial(page, campus, await campus.admin.api.download(peopleApi.slips, { slips: links }));
  await expect(shown).toContainText('李明');
  const drawn = await shown.locator('canvas').evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL().split(',')[1]);
  expect(await scan(page, Buffer.from(drawn, 'base64'))).toBe(links[0].link);

  await page.goto('/two-step');
  const key = await page.getByRole('group', { name: 'Or type this key' }).locator('code').innerText();
  const uri = new URL(await scan(page, await page.getByRole('img', { name: /QR code/ }).screenshot()));
  expect([uri.protocol, uri.searchParams.get('secret')]).toEqual(['otpauth:', key.replaceAll(' ', '')]);
});
