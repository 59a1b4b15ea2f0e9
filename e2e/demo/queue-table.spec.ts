import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { ROLES } from '#models/access/roles';
import { pathFields, type Route } from '#models/base/contract';
import { groupBy } from '#models/base/group-by';
import type { QueueTable } from '../../server/routes/writes.testing';
import { addressesFor } from '../support/demo-addresses';
import { demoTest } from '../support/fixtures';
import { DESK, signIn } from '../support/screens';
import { Walker } from '../support/walker';

/** As many as a page's notice names. */
const AT_A_TIME = 3;

const ADDED_BY_THE_APP = /^(id|opened|was|sentAt|deviceTime|confirmed|notesWere)$|Ids?$/;
/** Names no record, and has the fields that screens read before they know that. */
const QUIET_INPUT = {
  id: '0',
  records: [],
  marks: [],
  from: '2020-01-01',
  to: '2020-01-01',
  start: '2020-01-01T00:00:00Z',
};

async function exportsIn(folder: string, ending: string) {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) => file.endsWith(ending));
  return Promise.all(files.map((file) => import(resolve(folder, file))));
}

async function queueRows() {
  const apis = (await exportsIn('src/models', '.api.ts')).flatMap((exported) =>
    Object.entries(exported).filter(([name]) => name.endsWith('Api')),
  );
  const routes = apis.flatMap(([, api]) => Object.values(api) as Route[]);
  const tables: QueueTable[] = (await exportsIn('server/routes/writes', '.ts')).map(({ queue = {} }) => queue);
  return tables.flatMap(Object.entries).map(([name, [shownOn, ifRefused]]) => {
    const [role, screen] = shownOn?.split(' ') ?? [];
    return { name, role, screen, ifRefused, route: routes.find(({ method, path }) => `${method} ${path}` === name)! };
  });
}

type Row = Awaited<ReturnType<typeof queueRows>>[number];

function entryFor({ name, route }: Row, state: string, input = {}) {
  const { method, path, tags } = route;
  const made = { id: name, label: name, record: name, order: 1, queuedAt: '2020-01-01T00:00:00.000Z' };
  return { ...made, state, route: { method, path, tags }, input, shownIn: [], reasons: ['Refused'] };
}

/** Puts these in the outbox in place of what it held, as another tab would. */
function holdInOutbox(page: Page, entries: { id: string }[]) {
  return page.evaluate(async (all) => {
    const { name } = (await indexedDB.databases()).find((database) => database.name!.endsWith('.outbox'))!;
    const opening = indexedDB.open(name!);
    await new Promise((opened) => (opening.onsuccess = opened));
    const writing = opening.result.transaction('_ionickv', 'readwrite');
    writing.objectStore('_ionickv').clear();
    for (const entry of all) writing.objectStore('_ionickv').put(entry, `entry.${entry.id}`);
    await new Promise((written) => (writing.oncomplete = written));
    opening.result.close();
    new BroadcastChannel('campus').postMessage('outbox');
  }, entries);
}

for (const role of ROLES) {
  demoTest(`the queue table holds for ${role}`, async ({ page, demo }) => {
    demoTest.slow();
    const rows = (await queueRows()).filter((row) => row.role === role);
    const [addresses, walker] = [await addressesFor(role, demo), new Walker(page)];
    await page.setViewportSize(DESK);
    await signIn(page, demo[role]);
    await page.route('**/api/**', (route) =>
      route.request().headers()['idempotency-key'] ? route.abort() : route.fallback(),
    );

    for (const [screen, shown] of groupBy(rows, (row) => row.screen)) {
      await holdInOutbox(page, []);
      await walker.go(screen.replace(/^[^?]+/, (path) => addresses[path]?.[0] ?? path));
      for (let first = 0; first < shown.length; first += AT_A_TIME) {
        const some = shown.slice(first, first + AT_A_TIME);
        await holdInOutbox(
          page,
          some.map((row) => entryFor(row, 'queued', QUIET_INPUT)),
        );
        const notice = page.getByRole('status').filter({ hasText: 'Not sent yet' });
        for (const { name } of some)
          await expect.soft(notice, `${name} on ${screen}`).toContainText(name, { timeout: 3000 });
      }
    }

    const typedIn = ({ route, ifRefused }: Row) =>
      Object.keys((route.input as { shape?: object }).shape ?? {}).filter(
        (field) => ifRefused === 'read' && !pathFields(route).includes(field) && !ADDED_BY_THE_APP.test(field),
      );
    const inputOf = (row: Row) => Object.fromEntries(typedIn(row).map((field) => [field, `typed ${field}`]));
    await holdInOutbox(page, []);
    await walker.go('/outbox');
    await holdInOutbox(
      page,
      rows.map((row) => entryFor(row, 'refused', inputOf(row))),
    );
    for (const row of rows) {
      const entry = page.getByRole('article', { name: row.name, exact: true });
      for (const words of ['Try again', ...Object.values(inputOf(row))]) await expect(entry).toContainText(words);
    }
  });
}
