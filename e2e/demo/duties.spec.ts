import { expect } from '@playwright/test';
import { demoTest } from '../support/fixtures';
import { overflows } from '../support/screen-checks';
import { DESK, PHONE, signIn } from '../support/screens';
import { Walker } from '../support/walker';

const FOLDER = process.env['SCREENSHOTS'];
const POSTS = {
  cashier: { has: ['/cashier'], lacks: ['/fee-runs', '/payroll', '/marks', '/courses', '/audit'] },
  examOfficer: { has: ['/exams', '/marks', '/records'], lacks: ['/cashier', '/payroll', '/attendance', '/status'] },
  head: {
    has: ['/leave/approvals', '/reports/attendance', '/reports/results'],
    lacks: ['/payroll', '/fees', '/people'],
  },
};

for (const [post, { has, lacks }] of Object.entries(POSTS)) {
  demoTest(`the ${post} is offered their own job, and nothing that would be refused`, async ({ page, demo }) => {
    const refused: string[] = [];
    page.on('response', (response) => {
      if ([403, 404].includes(response.status())) refused.push(`${response.url()} from ${page.url()}`);
    });
    const walker = new Walker(page);
    await page.setViewportSize(DESK);
    await signIn(page, demo[post]);
    await expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');

    const addressesIn = (selector: string) =>
      page.locator(selector).evaluateAll((links) => links.map((link) => link.getAttribute('href')!));
    await page.setViewportSize(PHONE);
    await walker.go('/more');
    const offered = new Set([...(await addressesIn('app-tab-bar a')), ...(await addressesIn('app-page a[href^="/"]'))]);
    const visited = new Set<string>();
    const kindOf = (address: string) => address.replace(/\d+/g, ':id').replace(/\?.*/, '');

    // One address of each kind that any screen links to, so that a link to a refusal is found too.
    for (const address of offered) {
      if (visited.has(kindOf(address))) continue;
      visited.add(kindOf(address));
      await walker.go(address);
      expect.soft(await page.locator('app-not-found').filter({ visible: true }).count(), address).toBe(0);
      expect.soft(await overflows(page), address).toEqual([]);
      for (const link of await addressesIn('app-page a[href^="/"]:visible')) offered.add(link);
      for (const size of FOLDER ? [DESK, PHONE] : []) {
        await walker.resize({ ...size, textScale: 1 });
        await page.screenshot({ path: `${FOLDER}/${post}/${kindOf(address).replace(/\W+/g, '-')}-${size.width}.png` });
      }
    }
    expect(has.filter((path) => !visited.has(path))).toEqual([]);
    expect(lacks.filter((path) => visited.has(path))).toEqual([]);
    expect(refused).toEqual([]);
  });
}
