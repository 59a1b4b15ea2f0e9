import { expect, type Locator, type Page } from '@playwright/test';

export const PHONE = { width: 360, height: 740 };
export const DESK = { width: 1280, height: 800 };

/** While one screen replaces another both are in the page, and a click would hold on to the one that is leaving. */
export function arrived(within: Page | Locator): Promise<void> {
  const page = 'page' in within ? within.page() : within;
  return expect(page.locator('ion-router-outlet > .ion-page:not(.ion-page-hidden)').nth(1)).toBeHidden();
}

export async function press(within: Page | Locator, name: string | RegExp): Promise<void> {
  await arrived(within);
  await within.getByRole('button', { name, exact: true }).click();
}

/** Where a dialog or a toolbar repeats a button of the page, this is the later one. */
export const pressLast = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Signs in through the screen, and goes on to `address` if one is given. */
export async function signIn(page: Page, person: { email: string; password: string }, address = ''): Promise<void> {
  const next = address.replace(/^https?:\/\/[^/]+/, '');
  // As when following a link, so that the app is loaded once.
  if (next) await page.goto(`${address.slice(0, -next.length)}/sign-in?next=${encodeURIComponent(next)}`);
  else if (!page.url().includes('/sign-in')) await page.goto('/sign-in');
  await page.getByRole('textbox', { name: /^e-?mail/i }).fill(person.email);
  await page.getByRole('textbox', { name: /^password/i }).fill(person.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL((url) => url.pathname !== '/sign-in');
  await expect(page.locator('app-sign-in')).toBeHidden();
}

/** Waits until the service worker controls the page and holds every file of the app. Needs the production build. */
export async function waitForPrecache(page: Page): Promise<void> {
  const workerState = () => page.evaluate(async () => (await navigator.serviceWorker.getRegistration())?.active?.state);
  await expect.poll(workerState, { timeout: 60_000, intervals: [250] }).toBe('activated');
  // A worker claims open pages once, and misses one that is loading at that moment.
  if (!(await page.evaluate(() => !!navigator.serviceWorker.controller))) await page.reload();

  const missing = () =>
    page.evaluate(async () => {
      const manifest = await (await fetch('/ngsw.json?ngsw-bypass')).json();
      const urls: string[] = manifest.assetGroups
        .filter((group) => group.installMode === 'prefetch')
        .flatMap((group) => group.urls);
      const saved = await Promise.all(urls.map((url) => caches.match(url, { ignoreVary: true })));
      return urls.filter((_, index) => !saved[index]);
    });
  await expect.poll(missing, { timeout: 60_000, intervals: [250] }).toEqual([]);
}

/** Opens a screen from the side menu, unfolding its section if need be. */
export async function openScreen(page: Page, name: string): Promise<void> {
  const menu = page.getByRole('navigation', { name: 'Main' });
  const link = menu.getByRole('link', { name, exact: true });
  await expect(menu).toBeVisible();
  for (const section of await menu.locator('button[aria-expanded]').all()) {
    if (await link.isVisible()) break;
    await section.click();
    await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
  }
  await link.click();
}
