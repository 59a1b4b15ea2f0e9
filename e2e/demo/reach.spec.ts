import { expect, type Page } from '@playwright/test';
import { notificationsApi } from '#models/messages/notifications.api';
import { addressesFor } from '../support/demo-addresses';
import { demoTest } from '../support/fixtures';
import { PHONE, signIn } from '../support/screens';
import { Walker } from '../support/walker';

const EVERYONE = ['/home', '/courses', '/courses/:id', '/timetable', '/attendance', '/attendance/:id', '/assignments'];
const NEWS = ['/exams', '/exams/:id', '/announcements', '/announcements/:id', '/notifications'];
const SAVED = {
  student: [
    ...EVERYONE,
    ...NEWS,
    '/exams/:id/ticket',
    '/results',
    '/transcript',
    '/on-track',
    '/degree',
    '/fees',
    '/invoices/:id',
  ],
  faculty: [...EVERYONE, ...NEWS, '/sessions/:id/register', '/marks', '/papers/:id/marks', '/leave', '/development'],
};

const deadEnds = (page: Page) =>
  page
    .locator('app-state app-empty, app-not-found')
    .or(page.locator('app-empty', { hasText: /Connect to continue|Not found|could not be loaded/ }))
    .filter({ visible: true })
    .allInnerTexts();

demoTest.use({ viewport: PHONE });

for (const who of ['student', 'faculty'] as const) {
  demoTest(`with no connection, ${who} screens that were never visited open`, async ({ page, demo }) => {
    const known = await addressesFor(who, demo);
    const walker = new Walker(page);
    await signIn(page, demo[who]);
    await expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
    await page.route('**/api/**', (request) => request.abort());
    await page.reload();
    await expect(page.getByText('Offline – showing saved data')).toBeVisible();

    for (const address of SAVED[who].flatMap((route) => known[route] ?? route)) {
      await walker.go(address);
      expect.soft(await deadEnds(page), address).toEqual([]);
      for (const tab of (await page.getByRole('tab').all()).slice(1)) {
        await tab.click();
        await walker.settled();
        expect.soft(await deadEnds(page), page.url()).toEqual([]);
      }
    }
  });
}

for (const who of ['student', 'faculty', 'admin'] as const) {
  demoTest(`each kind of ${who} notification opens its subject`, async ({ page, demo }) => {
    const { items } = await demo[who].api.call(notificationsApi.list, { limit: 500 });
    const links = new Map(items.map(({ link }) => [link.replace(/\d+/g, '0'), link]));
    expect(links.size).toBeGreaterThan(2);
    const walker = new Walker(page);
    await signIn(page, demo[who]);
    for (const link of links.values()) {
      await walker.go(link);
      expect.soft(await deadEnds(page), link).toEqual([]);
    }
  });
}
