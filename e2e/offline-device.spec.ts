import { expect, type Page } from '@playwright/test';
import { preferencesApi } from '#models/accounts/preferences.api';
import { test } from './support/fixtures';
import { press, pressLast, signIn, waitForPrecache } from './support/screens';

const tiles = (page: Page) => page.getByRole('list', { name: 'Home tiles' }).getByRole('listitem');
const BANNER = 'Offline – showing saved data';

/** How many values a person has in one of the device's storage areas. */
function storedCount(page: Page, userId: string, area: string) {
  return page.evaluate(async (suffix) => {
    const name = (await indexedDB.databases()).find((each) => each.name?.endsWith(suffix))?.name;
    if (!name) return 0;
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open(name));
    const count = await result(database.transaction('_ionickv').objectStore('_ionickv').count());
    database.close();
    return count;
  }, `.${userId}.${area}`);
}

test('acceptance 11: the dark theme and tile order survive a restart, offline too, and follow the user', async ({
  device,
  campus,
  server,
  newPage,
}) => {
  const student = await campus.person('student');
  let page = await device.open();
  await signIn(page, student, '/settings');
  await waitForPrecache(page);
  await server.stop();
  await press(page, 'Dark');
  await press(page, 'Move Attendance up');
  await press(page, 'Move Attendance up');
  await page.getByRole('checkbox', { name: 'Next exam' }).uncheck();
  await expect(page.getByRole('link', { name: '4 unsent' })).toBeVisible();

  const expectSettings = async (shown: Page) => {
    await expect(shown.locator('html')).toHaveClass(/\bdark\b/);
    await expect(tiles(shown).first()).toHaveText('Attendance');
    await expect(shown.getByRole('checkbox', { name: 'Next exam' })).not.toBeChecked();
  };
  page = await device.open();
  await page.goto('/settings');
  await expect(page.getByText(BANNER)).toBeVisible();
  await expectSettings(page);

  await server.start();
  await expect(page.getByRole('link', { name: /\d unsent/ })).toBeHidden({ timeout: 30_000 });
  await expect(page.getByText(BANNER)).toBeHidden();
  await expectSettings(page);
  const laptop = await newPage();
  await signIn(laptop, student, '/settings');
  await expectSettings(laptop);
});

test('after a sign-out, Back shows only the sign-in page, in every tab, online and offline', async ({
  page,
  context,
  campus,
}) => {
  const student = await campus.person('student', { name: 'Asha Verma' });
  await signIn(page, student);
  await page.getByRole('link', { name: 'Unsent work' }).click();
  await page.getByRole('link', { name: 'Security' }).click();
  await page.getByRole('link', { name: 'Settings', exact: true }).click();
  const otherTab = await context.newPage();
  await otherTab.goto('/settings');
  await expect(otherTab.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
  await expect.poll(() => storedCount(page, student.id, 'answers')).toBeGreaterThan(0);

  await press(page, 'Sign out');
  await expect(otherTab).toHaveURL('/sign-in');
  for (const offline of [false, true]) {
    await context.setOffline(offline);
    await page.goBack();
    await expect(page).toHaveURL('/sign-in');
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    expect(await page.content()).not.toContain('Asha');
  }
  await expect.poll(() => storedCount(page, student.id, 'answers')).toBe(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Asha|college\.test/);
});

test('a sign-out made offline warns of unsent work, is revoked on reconnecting, and leaves the work to its owner', async ({
  page,
  context,
  campus,
  server,
}) => {
  const [first, second] = await Promise.all([campus.person('student'), campus.person('student')]);
  await signIn(page, first, '/settings');
  await expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
  const [cookie] = await context.cookies();
  await server.stop();
  await press(page, 'Dark');
  await expect(page.getByRole('link', { name: '1 unsent' })).toBeVisible();
  await press(page, 'Sign out');
  await expect(page.getByText('Sign out with 1 unsent change?')).toBeVisible();
  await page.locator('ion-modal').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');

  await server.start();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => context.cookies()).toEqual([]);
  await expect(first.api.send('POST', '/auth/refresh', { refreshToken: cookie.value })).rejects.toThrow('401');

  await signIn(page, second);
  await page.getByRole('link', { name: 'Unsent work' }).click();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await page.getByRole('link', { name: 'Settings', exact: true }).click();
  await press(page, 'Sign out');
  await expect(page).toHaveURL('/sign-in');
  expect(await second.api.call(preferencesApi.read, {})).toMatchObject({ theme: 'system' });

  await signIn(page, first);
  await expect.poll(() => first.api.call(preferencesApi.read, {})).toMatchObject({ theme: 'dark' });
});

test('a device that claims to have no network still syncs with a server that answers', async ({ page, campus }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await signIn(page, campus.admin, '/courses');
  await expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
  await campus.course({ title: 'Optics' });
  await expect(page.getByText('Optics')).toBeVisible();
  await expect(page.getByText(BANNER)).toBeHidden();
});

test('a queued write that is refused after a restart needs attention until it is discarded', async ({
  page,
  campus,
}) => {
  await signIn(page, campus.admin, '/settings');
  let refuses = false;
  await page.route('**/api/preferences', (route) => {
    if (route.request().method() !== 'PUT') return route.fallback();
    return refuses
      ? route.fulfill({ status: 422, json: { code: 'invalid', message: 'That theme is retired.' } })
      : route.abort();
  });
  await press(page, 'Dark');
  await expect(page.getByRole('link', { name: '1 unsent' })).toBeVisible();
  await page.reload();
  refuses = true;

  await page.getByRole('link', { name: '1 needs attention' }).click();
  await expect(page.locator('html')).not.toHaveClass(/\bdark\b/);
  await expect(page.getByRole('article', { name: 'Change of settings' })).toContainText('That theme is retired.');
  await press(page, 'Discard');
  await expect(page.getByText('Discard this change?')).toBeVisible();
  await page.goBack();
  await expect(page.getByText('Discard this change?')).toBeHidden();
  await page.goForward();
  await press(page, 'Discard');
  await page.locator('ion-modal').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Everything is sent')).toBeVisible();
});

test('a record edited twice offline opens on the first edit, and both edits are saved', async ({ page, campus }) => {
  const { id } = await campus.course({ title: 'Optics', credits: 3 });
  await signIn(page, campus.admin, `/courses/${id}`);
  const address = `**/api/courses/${id}`;
  await page.route(address, (route) => (route.request().method() === 'PATCH' ? route.abort() : route.fallback()));
  const title = page.getByRole('textbox', { name: 'Title' });
  for (const [was, next] of [
    ['Optics', 'Lihgt'],
    ['Lihgt', 'Light'],
  ]) {
    await pressLast(page, 'Edit course');
    await expect(title).toHaveValue(was);
    await title.fill(next);
    await title.press('Enter');
    await expect(title).toBeHidden();
  }
  await expect(page.getByRole('link', { name: '2 unsent' })).toBeVisible();

  await page.unroute(address);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Light' })).toBeVisible();
});
