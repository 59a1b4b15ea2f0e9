import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import Sqlite from 'better-sqlite3';
import { strFromU8, unzipSync } from 'fflate';
import { test } from './support/fixtures';
import { signIn } from './support/screens';

test("an administrator exports a person's data, and reads what was done to their account", async ({ page, campus }) => {
  const { id } = await campus.newcomer('student', { name: 'Zoe Mensa' });
  await campus.newcomer('student', { name: 'Li Wei' });
  await campus.admin.api.send('PATCH', `/users/${id}`, { name: 'Zoë Mensah' });
  await signIn(page, campus.admin, `/people/${id}`);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export their data' }).click();
  const zip = unzipSync(readFileSync(await (await download).path()));
  expect(JSON.parse(strFromU8(zip['data.json'])).account).toMatchObject([{ name: 'Zoë Mensah' }]);

  await page.getByRole('navigation', { name: 'Their records' }).getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByText('3 entries')).toBeVisible();
  await page.getByRole('button', { name: /^(Edited|Changed|Updated) Zoe Mensa/ }).click();
  await expect(page.getByText(/Zoe Mensa →\s*became\s*Zoë Mensah/)).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByLabel('To', { exact: true }).fill('2020-01-01');
  await page.getByRole('button', { name: 'Clear search and filters' }).click();
  await page.getByRole('searchbox', { name: 'Search entries' }).fill('wei');
  await expect(page.getByText('1 entry')).toBeVisible();
});

test('the status page warns that there is no backup, and a failed job is retried', async ({ page, campus, server }) => {
  new Sqlite(join(server.dataDir, 'campus.sqlite'))
    .exec(
      `insert into jobs (kind, payload, attempts, lastError, createdAt)
       values ('files.remove', '"gone"', 8, 'The disk was busy', '2027-01-01T00:00:00.000Z')`,
    )
    .close();
  await signIn(page, campus.admin, '/status');
  await expect(page.getByRole('group', { name: 'Backup' })).toContainText('Never taken');
  await expect(page.getByRole('group', { name: 'Mail' })).toContainText('Off');
  await page
    .getByRole('row', { name: /The disk was busy/ })
    .getByRole('checkbox')
    .check();
  await page.getByRole('button', { name: 'Retry now' }).click();
  await expect(page.getByText('Nothing has failed')).toBeVisible();
});
