import { expect } from '@playwright/test';
import { preferencesApi } from '#models/accounts/preferences.api';
import { test } from './support/fixtures';
import { openScreen, PHONE, press, signIn, waitForPrecache } from './support/screens';

test('the web app can be installed, and its update loses neither queued work nor typed text', async ({
  device,
  campus,
}) => {
  const page = await device.open();
  const context = page.context();
  await page.addInitScript('navigator.storage.persist = async () => (sessionStorage.askedToPersist = true)');
  await signIn(page, campus.admin, '/settings');
  await waitForPrecache(page);
  const browser = await context.newCDPSession(page);
  expect(await browser.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  expect(await page.evaluate('sessionStorage.askedToPersist')).toBe('true');
  // Chromium makes no offer of its own without a window.
  await page.evaluate(() => {
    const prompt = async () => (sessionStorage.askedToInstall = true);
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await press(page, 'Install');
  await expect(page.getByText('Install the app')).toBeHidden();
  expect(await page.evaluate('sessionStorage.askedToInstall')).toBe('true');

  await context.route('**/api/preferences', (route) => route.abort());
  await page.getByRole('button', { name: 'Dark', exact: true }).click();
  await expect(page.getByRole('link', { name: '1 unsent' })).toBeVisible();
  await openScreen(page, 'Institution');
  const name = page.getByRole('textbox', { name: /name/i }).first();
  await name.fill('Harbour University');

  await context.route('**/ngsw.json*', async (route) => {
    await route.fulfill({ json: { ...(await (await route.fetch()).json()), appData: { release: 'next' } } });
  });
  await page.evaluate(async () => {
    for (const hidden of [true, false]) {
      Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
      // The app's effects have run by the next frame.
      await new Promise(requestAnimationFrame);
    }
  });
  const update = page.getByRole('button', { name: 'Update now' });
  await update.click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(name).toHaveValue('Harbour University');

  await name.fill('Harbour College');
  await Promise.all([page.waitForEvent('load'), update.click()]);
  await expect(page.getByRole('link', { name: '1 unsent' })).toBeVisible();
  await expect(update).toBeHidden();
  await context.unroute('**/api/preferences');
  await expect
    .poll(() => campus.admin.api.call(preferencesApi.read, {}), { timeout: 30_000 })
    .toMatchObject({ theme: 'dark' });
});

test('pulling a page down with a finger refreshes it', async ({ newPage, campus }) => {
  const page = await newPage({ viewport: PHONE, hasTouch: true, isMobile: true });
  await page.route('**/api/events', (route) => route.fulfill({ status: 429 }));
  await signIn(page, campus.admin, '/courses');
  await expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
  await expect(page.locator('app-empty')).toBeVisible();
  await campus.course({ title: 'Optics' });
  await expect(page.getByText('Optics')).toBeHidden();

  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 100, y: 180 }] });
  for (let y = 200; y < 660; y += 20)
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 100, y }] });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(page.getByText('Optics')).toBeVisible({ timeout: 5000 });
});

test('a text size that arrives after sign-in also changes the layout', async ({ page, campus }) => {
  await campus.admin.api.call(preferencesApi.save, { textScale: 1.5 });
  await page.setViewportSize(PHONE);
  await page.goto('/sign-in?next=/more');
  await signIn(page, campus.admin);
  await expect(page.locator('html')).toHaveCSS('font-size', '24px');
  await page.getByRole('link', { name: 'Settings' }).click();
  await expect(page.locator('app-tiles-section label').first()).toHaveCSS('flex-basis', '100%');
});

test('a tall dialog keeps clear of the status bar and the home bar', async ({ page, campus }) => {
  await page.setViewportSize(PHONE);
  await signIn(page, campus.admin, '/people');
  await page.evaluate(() => {
    for (const side of ['top', 'bottom'])
      document.documentElement.style.setProperty(`--safe-area-inset-${side}`, '48px');
  });
  await press(page, 'Add a person');
  await expect(page.getByLabel('Full name')).toBeFocused();
  const [close, add] = await Promise.all(
    ['Close', 'Add person'].map((name) => page.getByRole('button', { name, exact: true }).boundingBox()),
  );
  expect(close.y).toBeGreaterThanOrEqual(48);
  expect(add.y + add.height).toBeLessThanOrEqual(PHONE.height - 48);
});

test('on a phone, a toast stands clear of Back, the offline banner, the footer and the tabs', async ({
  page,
  campus,
}) => {
  const [lecturer, student] = await Promise.all([campus.person('faculty'), campus.person('student')]);
  const course = await campus.course({ faculty: [lecturer], students: [student] });
  const hour = { start: new Date(Date.now() - 3_600_000).toISOString(), end: new Date().toISOString() };
  const session = await campus.admin.api.send('POST', `/courses/${course.id}/sessions`, hour);
  await page.setViewportSize(PHONE);
  await signIn(page, lecturer, `/sessions/${session.id}/register`);
  await expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
  await page.route('**/api/**', (request) => request.abort());
  await press(page, /^All present/);
  await press(page, /^Save/);

  await expect(page.getByText('Offline – showing saved data')).toBeVisible();
  await expect(async () => {
    const [header, foot] = await Promise.all(
      ['Toolbar', 'Page actions'].map((name) => page.getByRole('region', { name }).boundingBox()),
    );
    const toast = await page.locator('ion-toast .toast-wrapper').boundingBox();
    expect(toast.y).toBeGreaterThan(header.y + header.height);
    expect(toast.y + toast.height).toBeLessThanOrEqual(foot.y);
  }).toPass();
});
