import { expect } from '@playwright/test';
import { preferencesApi } from '#models/preferences.api';
import { test } from './support/fixtures';
import { openScreen, PHONE, signIn, waitForPrecache } from './support/screens';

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

  await context.route('**/api/preferences', (route) => route.abort());
  await page.getByRole('button', { name: 'Dark', exact: true }).click();
  await expect(page.getByRole('link', { name: '1 unsent' })).toBeVisible();
  await openScreen(page, 'Institution');
  const name = page.getByRole('textbox', { name: /name/i }).first();
  await name.fill('Harbour University');

  await context.route('**/ngsw.json*', async (route) => {
    await route.fulfill({ json: { ...(await (await route.fetch()).json()), appData: { release: 'next' } } });
  });
  await page.evaluate(() => {
    for (const hidden of [true, false]) {
      setTimeout(
        () => {
          Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        hidden ? 0 : 200,
      );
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
