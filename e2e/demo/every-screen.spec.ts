import type { Role } from '#models/access/roles';
import { can, fullStandingOf } from '#models/access/who';
import { expect } from '@playwright/test';
import { appRoutes } from '../support/app-routes';
import { type Addresses, addressesFor, publicAddresses } from '../support/demo-addresses';
import { demoTest } from '../support/fixtures';
import { accessFaults, emptyStates, overflows } from '../support/screen-checks';
import { DESK, PHONE, signIn } from '../support/screens';
import { type View, Walker } from '../support/walker';

// SCREENSHOTS=folder walks every role in every view, opens each screen's dialog too, and saves a picture of each.
const FOLDER = process.env['SCREENSHOTS'];

const SMALL = { ...PHONE, textScale: 1 };
const WIDE = { ...DESK, textScale: 1 };
const CRAMPED = { width: 320, height: 640, textScale: 1.5 };

const EVERY_VIEW = (['ios', 'md'] as const).flatMap((mode) =>
  (['light', 'dark'] as const).flatMap((theme) => [SMALL, WIDE, CRAMPED].map((size) => ({ mode, theme, ...size }))),
);
const USUAL_VIEW: Record<Role | 'visitor', View> = {
  student: { mode: 'ios', theme: 'light', ...SMALL },
  faculty: { mode: 'md', theme: 'dark', ...SMALL },
  admin: { mode: 'md', theme: 'light', ...WIDE },
  visitor: { mode: 'ios', theme: 'dark', ...WIDE },
};

/** These are rightly empty until somebody acts. */
const MAY_BE_EMPTY = [
  '/accounts/:id',
  '/**',
  '/outbox',
  '/invigilation',
  '/status',
  '/people/invitations',
  '/exams/:id/timetabler',
];
/** Parts of a screen that are empty when all is well. */
const NOTHING_AMISS = ['No questions yet', 'Nobody to name', 'Nothing to review'];
/** Only a phone is asked for its college; a browser is led on to sign in. */
const REDIRECTS = ['/college'];
/** Outside the shell, yet only for someone who is signed in. */
const AFTER_SIGN_IN = ['/change-password', '/two-step'];

const OPENS_A_DIALOG = /^\s*(Add|New|Request|Log|Edit|Record a|Write|Post|Set an|Check-in|Pay\s*$)/;

async function inspect(walker: Walker, view: View, route: string, name: string): Promise<void> {
  const { page } = walker;
  const faults: string[] = [];
  // Resizing is slow, so each screen starts at the size that the last one ended on.
  const sizes = FOLDER ? [view] : page.viewportSize()?.width === view.width ? [view, CRAMPED] : [CRAMPED, view];
  for (const size of sizes) {
    await walker.resize(size);
    faults.push(...(await overflows(page)));
    if (size === view) faults.push(...(await accessFaults(page)));
  }
  const empty = MAY_BE_EMPTY.includes(route) ? [] : await emptyStates(page);
  faults.push(...empty.filter((text) => !NOTHING_AMISS.includes(text)).map((text) => `empty: ${text}`));
  if (FOLDER) {
    await page.mouse.move(0, 0);
    await page.screenshot({ path: `${FOLDER}/${demoTest.info().title.replace(/\W+/g, '-')}/${name}.png` });
  }
  expect.soft(faults, name).toEqual([]);
}

async function inspectDialog(walker: Walker, view: View, name: string): Promise<void> {
  const { page } = walker;
  const opener = page.locator('app-page button:not(.plain):enabled', { hasText: OPENS_A_DIALOG });
  if (!FOLDER || (await opener.filter({ visible: true }).count()) === 0) return;
  await opener.filter({ visible: true }).first().click();
  await walker.settled();
  if (!(await page.getByRole('dialog').isVisible())) return;
  await inspect(walker, view, '/**', `${name}-dialog`);
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function walk(walker: Walker, view: View, routes: string[], known: Addresses): Promise<void> {
  for (const route of routes) {
    const addresses = known[route] ?? [route];
    expect(addresses[0], `an address for ${route} in demo-addresses.ts`).not.toContain(':');
    for (const [index, address] of addresses.entries()) {
      const name = `${route.replace(/\W+/g, '-').replace(/^-|-$/g, '') || 'not-found'}${index || ''}`;
      await walker.go(address);
      if (!REDIRECTS.includes(route)) expect(new URL(walker.page.url()).pathname).toBe(address.replace(/[?#].*/, ''));
      await inspect(walker, view, route, name);
      await inspectDialog(walker, view, name);
      for (const [position, tab] of [...(await walker.page.getByRole('tab').all()).entries()].slice(1)) {
        await tab.click();
        await walker.settled();
        await inspect(walker, view, route, `${name}-tab${position + 1}`);
      }
    }
  }
}

demoTest.describe.configure({ timeout: 600_000 });

for (const who of ['student', 'faculty', 'admin', 'visitor'] as const) {
  for (const view of FOLDER ? EVERY_VIEW : [USUAL_VIEW[who]]) {
    demoTest(`${who} ${view.mode} ${view.theme} ${view.width}`, async ({ page, demo }) => {
      const walker = new Walker(page);
      await walker.start(view);
      const paths = appRoutes()
        .filter((route) =>
          who === 'visitor' ? route.who.length === 0 : can({ id: '', ...fullStandingOf(who) }, route.who),
        )
        .map(({ path }) => path);
      if (who === 'visitor') {
        const signedOut = paths.filter((path) => !AFTER_SIGN_IN.includes(path));
        await walk(walker, view, signedOut, await publicAddresses(demo));
        await walker.go('/sign-in');
        await signIn(page, demo.student);
        await walk(walker, view, AFTER_SIGN_IN, {});
      } else {
        await signIn(page, demo[who]);
        await walk(walker, view, paths, await addressesFor(who, demo));
      }
    });
  }
}
