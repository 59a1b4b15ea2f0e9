import { expect } from '@playwright/test';
import { demoTest } from '../support/fixtures';
import { signIn } from '../support/screens';

demoTest('a tile opens its module, filtered', async ({ page, demo }) => {
  await signIn(page, demo.admin);
  const tile = page.getByRole('region', { name: 'Low attendance' });
  const count = await tile.locator('.figure').innerText();
  await tile.click();
  await expect(page.getByText(`${count} students below 75%`)).toBeVisible();

  await page.goto('/reports/attendance');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  expect((await download).suggestedFilename()).toMatch(/^attendance-.*\.csv$/);
});

demoTest('a lecturer writes to the student most at risk', async ({ page, demo }) => {
  await signIn(page, demo.faculty, '/early-warning');
  const first = page.getByRole('row').nth(1);
  await expect(first).toContainText(/missed|attendance/);
  await first.getByRole('button').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Shall we talk after class?');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(first).toContainText('Messaged just now');
});
