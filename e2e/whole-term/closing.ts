import { expect, test, type Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { mkdir, rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { dayFromToday, PASSWORD } from '../support/campus';
import { openScreen, press, pressLast, signIn } from '../support/screens';
import type { College } from './college';
import { testClockEnvironment } from '../../scripts/test-clock.mjs';
import { answer, follow, openTab, sees } from './gestures';

async function command(dataDir: string, ...args: string[]) {
  const options = { env: { ...testClockEnvironment(), DATA_DIR: dataDir } };
  return (await promisify(execFile)(process.execPath, ['dist/server/main.js', ...args], options)).stdout;
}

/** A restore signs everyone out. */
async function signInAgain(page: Page, email: string) {
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in', exact: true })).toBeVisible();
  await signIn(page, { email, password: PASSWORD });
}

export async function backUpAndRestore({ server, registrar, student }: College) {
  const archive = test.info().outputPath('campus.tar.gz');
  expect(await command(server.dataDir, 'backup', archive)).toMatch(/Backed up Harbour College .*1 upload/);

  await server.stop();
  await rm(server.dataDir, { recursive: true });
  await mkdir(server.dataDir);
  expect(await command(server.dataDir, 'restore', archive)).toContain('Restored Harbour College');
  await server.start();
  await signInAgain(registrar, 'amara@college.test');
  await signInAgain(student, 'zoe@college.test');

  // A screen that has not been opened yet, so that what it shows cannot come from the device.
  await openScreen(registrar, 'Records');
  await follow(registrar, 'Zoë Mensah');
  await expect(registrar.locator('app-figure', { hasText: 'Cumulative GPA' })).toContainText('9.33');
}

export async function openNextTerm({ registrar, student }: College) {
  await openScreen(registrar, 'Terms');
  await press(registrar, 'Add a term');
  await answer(registrar, 'Add term', {
    Name: 'Second term',
    'First day': dayFromToday(80),
    'Last day': dayFromToday(160),
  });
  await follow(registrar, 'Second term');
  await follow(registrar, 'Copy courses');
  await registrar.getByRole('checkbox', { name: 'Select this page' }).check();
  await press(registrar, 'Copy');
  await answer(registrar, 'Copy');

  await sees(registrar, '2 courses copied');
  await expect(registrar.getByRole('row', { name: /Second term/ })).toHaveCount(2);
  await follow(registrar, 'Optics');
  await registrar.getByRole('tab', { name: 'Roster' }).click();
  await pressLast(registrar, 'Enrol students');
  await registrar.getByLabel('A whole cohort').selectOption('Year one');
  await answer(registrar, 'Enrol');

  await student.reload();
  await openTab(student, 'Academics', 'Courses');
  const nextTerm = student.getByRole('group').filter({ hasText: 'Second term' });
  await nextTerm.getByText('Second term').click();
  await follow(nextTerm, 'Optics');
  await student.getByText('Week 1 notes', { exact: true }).filter({ visible: true }).click();
  await sees(student, 'Light bends at a boundary.');

  await openScreen(registrar, 'Schedule');
  await press(registrar, 'Add an exam');
  await expect(registrar.locator('ion-modal').getByLabel('Term').locator(':checked')).toHaveText('First term');
}
