// Remakes the README's pictures in docs/screenshots from the demo campus.
import { type Browser, chromium, type Page } from '@playwright/test';
import { enterDemo } from './support/demo-campus';
import type { Person } from './support/campus';
import { signIn } from './support/screens';
import { Walker } from './support/walker';
import { buildAll } from '../scripts/build-steps';
import { chromiumOptions } from '../scripts/chromium';
import { ServerProcess } from '../scripts/server-process';

const FOLDER = 'docs/screenshots';
const PHONE = { width: 375, height: 760 };
const DESK = { width: 1280, height: 800 };

async function visit(
  browser: Browser,
  baseURL: string,
  person: Person,
  viewport: typeof DESK,
  colorScheme: 'light' | 'dark' = 'light',
): Promise<Walker> {
  const page = await browser.newPage({
    baseURL,
    viewport,
    colorScheme,
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  const walker = new Walker(page);
  await signIn(page, person);
  await walker.settled();
  await page.mouse.move(0, 0);
  return walker;
}

async function picture(walker: Walker, address: string, name?: string): Promise<Buffer> {
  await walker.go(address);
  return walker.page.screenshot({ path: name && `${FOLDER}/${name}.png`, animations: 'disabled' });
}

async function saveStrip(page: Page, pictures: Buffer[], name: string): Promise<void> {
  const images = pictures.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`);
  await page.setContent(
    `<style>div { display: inline-flex; gap: 24px } img { border: 1px solid #85887c; border-radius: 16px }</style><div>${images.join('')}</div>`,
  );
  await page.locator('div').screenshot({ path: `${FOLDER}/${name}.png`, omitBackground: true });
}

async function saveRegister(walker: Walker): Promise<void> {
  const { page } = walker;
  await page.getByRole('region', { name: "Today's classes" }).getByRole('link').nth(1).click();
  await page.getByRole('button', { name: 'Present', exact: true }).first().focus();
  await page.keyboard.type('pplpap');
  await page.mouse.move(0, 0);
  await walker.settled();
  await page.screenshot({ path: `${FOLDER}/register.png` });
}

await buildAll('production');
const server = await ServerProcess.launch({ demo: true });
const browser = await chromium.launch(chromiumOptions());
try {
  const { student, faculty, admin } = await enterDemo(server);
  const phone = await visit(browser, server.url, student, PHONE);
  const screens: Buffer[] = [];
  for (const address of ['/home', '/attendance', '/results']) screens.push(await picture(phone, address));
  await saveStrip(await browser.newPage({ viewport: DESK }), screens, 'student-phone');

  await saveRegister(await visit(browser, server.url, faculty, DESK));
  await picture(await visit(browser, server.url, admin, DESK), '/reports/fees', 'fee-collection');
  await picture(await visit(browser, server.url, student, DESK, 'dark'), '/timetable', 'timetable-dark');
} finally {
  await browser.close();
  await server.dispose();
}
