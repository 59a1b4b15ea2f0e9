import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';
import { test } from './support/fixtures';
import { signIn } from './support/screens';

async function choose(page: Page, name: string, content: string | Uint8Array) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test('an administrator mends a sheet of people, then imports courses and enrolments', async ({
  page,
  campus,
  consoleErrors,
}) => {
  consoleErrors.allow(/422/);
  await signIn(page, campus.admin, '/import');
  await choose(page, 'names.csv', 'name,role\nZoë,student');
  await expect(page.getByRole('alert')).toContainText('There is no e-mail column');

  const people =
    '\ufeffEmail;Name;Role;Roll No\r\nzoe@x.edu;"Test, Zoë";student;00731\r\nnoor.haddad@;Noor;teacher;\r\n';
  await choose(page, 'people.csv', people);
  await expect(page.getByRole('region', { name: 'Problems' })).toContainText(/Row 3 · Email.*noor\.haddad@/);
  expect(await campus.admin.api.send('GET', '/users?role=student')).toMatchObject({ total: 0 });
  await page.getByRole('button', { name: 'Import 1 person' }).click();
  await expect(heading(page, 'Imported 1 person')).toBeVisible();

  await choose(page, 'people.csv', people.replace('haddad@', 'haddad@example.edu'));
  await page.getByRole('button', { name: 'Import 1 person' }).click();
  await page.getByRole('link', { name: 'Invite people' }).click();
  await expect(page.getByRole('dialog', { name: 'Invite people' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).first().click();
  await expect(page).toHaveURL(/people$/);
  await page.goBack();
  await page.getByRole('link', { name: 'Import courses' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('tab', { name: 'Courses', selected: true }).waitFor();
  await page.getByRole('button', { name: 'Download the template' }).click();
  await choose(page, 'courses.csv', readFileSync(await (await download).path()));
  await page.getByRole('button', { name: 'Import 2 courses' }).click();
  await page.getByRole('link', { name: 'Import enrolments' }).click();

  const dataTransfer = await page.evaluateHandle(() => {
    const dropped = new DataTransfer();
    dropped.items.add(new File(['student,course,term\n00731,PHY101,Example term'], 'enrolments.csv'));
    return dropped;
  });
  await page.getByText('who takes what').dispatchEvent('drop', { dataTransfer });
  await page.getByRole('button', { name: 'Import 1 enrolment' }).click();
  await page.getByRole('link', { name: 'Open the courses' }).click();
  await page.getByRole('link', { name: /Mechanics/ }).waitFor();
  expect(await campus.admin.api.send('GET', '/courses?q=mechanics')).toMatchObject({ items: [{ studentCount: 1 }] });
});

test('a OneRoster class with an unknown term goes into the chosen one, after an outage', async ({
  page,
  campus,
  server,
  consoleErrors,
}) => {
  consoleErrors.allow(/ERR_/);
  await campus.term({ name: 'Autumn' });
  await signIn(page, campus.admin, '/import?tab=oneroster');
  const classes = strToU8('sourcedId,title,classCode,termSourcedIds\nc1,Algebra,ALG,lost');
  await choose(page, 'set.zip', zipSync({ 'classes.csv': classes }));
  await expect(page.getByRole('region', { name: 'Problems' })).toContainText('classes.csv, row 2');
  await page.getByLabel('Term for classes without one').selectOption({ label: 'Autumn' });
  const apply = page.getByRole('button', { name: 'Import 1 record' });
  await expect(apply).toBeVisible();

  await server.stop();
  await apply.click();
  await expect(page.getByRole('alert')).toContainText('Connect to continue.');
  await server.start();
  await page.getByRole('alert').getByRole('button', { name: 'Try again' }).click();
  await expect(heading(page, 'Imported 1 record')).toBeVisible();
  expect(await campus.admin.api.send('GET', '/courses')).toMatchObject({
    items: [{ code: 'ALG', termName: 'Autumn' }],
  });
});
