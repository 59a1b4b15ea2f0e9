import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import { PHONE, signIn } from './support/screens';

const box = (page: Page) => page.getByRole('combobox', { name: 'Search for' });
const results = (page: Page) => page.getByRole('listbox', { name: 'Results' }).getByRole('option');

async function type(page: Page, text: string) {
  await page.keyboard.press('Control+k');
  await page.keyboard.type(text);
}

test('an administrator reaches a person, a course and a screen by keyboard alone', async ({ page, campus }) => {
  const zoe = await campus.newcomer('student', { name: 'Zoë Adler' });
  const course = await campus.course({ code: 'PH201', title: 'Optics' });
  await signIn(page, campus.admin);
  await expect(page.getByRole('button', { name: 'Search everything' })).toBeVisible();
  for (const [text, path] of [
    ['adler zoe\n', `/people/${zoe.id}`],
    ['ph2\n', `/courses/${course.id}`],
  ]) {
    await type(page, text);
    await expect(page).toHaveURL(path);
    await expect(box(page)).toBeHidden();
  }
  await type(page, 'attendance');
  await expect(results(page)).toHaveText([/^Attendance/, /^Attendance report/]);
  await expect(box(page)).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/reports/attendance');
  await expect(box(page)).toBeHidden();
  await type(page, 'xyzzy');
  await expect(page.getByText('Nothing matches.')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(box(page)).toBeHidden();
});

test('a lecturer finds only their own students, and screens and saved courses offline', async ({
  page,
  context,
  campus,
}) => {
  const lecturer = await campus.person('faculty');
  const own = await campus.newcomer('student', { name: 'Asha Verma' });
  await campus.newcomer('student', { name: 'Asha Khan' });
  await campus.course({ title: 'Optics', faculty: [lecturer], students: [own] });
  await page.setViewportSize(PHONE);
  await signIn(page, lecturer);
  await expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
  const open = () => page.getByRole('button', { name: 'Search everything' }).click();
  await open();
  await box(page).fill('asha');
  await expect(results(page)).toHaveText([/Asha Verma/]);
  await results(page).click();
  await expect(page.locator('app-roster-tab').getByText('Asha Verma')).toBeVisible();

  await context.setOffline(true);
  await open();
  await box(page).fill('op');
  await expect(results(page)).toHaveText([/Openings/, /Optics/]);
  await expect(page.getByText('only screens and saved courses were searched')).toBeVisible();
});
