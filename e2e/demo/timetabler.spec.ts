import { expect } from '@playwright/test';
import { examsApi } from '#models/exams/exams.api';
import { demoTest } from '../support/fixtures';
import { pressLast, signIn } from '../support/screens';

demoTest(
  "the timetabler explains too few slots, then spreads the demo's exam and applies it",
  async ({ page, demo }) => {
    const [{ id }] = (await demo.admin.api.call(examsApi.list, { status: 'scheduled' })).items;
    const daysOfStudent = async () =>
      new Set(
        (await demo.student.api.call(examsApi.schedule, {})).items.map(({ date }) => new Date(date).toDateString()),
      ).size;
    expect(await daysOfStudent()).toBe(3);

    await signIn(page, demo.admin, `/exams/${id}/timetabler`);
    await pressLast(page, 'Choose days and slots');
    const [firstDay, lastDay] = [
      await page.getByLabel('First day').inputValue(),
      await page.getByLabel('Last day').inputValue(),
    ];
    const holiday = page.getByRole('group', { name: 'Days with papers' }).getByRole('button').last();
    await holiday.click();
    for (const day of ['', lastDay]) await page.getByLabel('Last day').fill(day);
    await expect(holiday).toHaveAttribute('aria-pressed', 'false');
    await page.getByLabel('Last day').fill(firstDay);
    await pressLast(page, 'Find a timetable');
    await expect(page.getByRole('alert')).toContainText(
      /No clash-free timetable.*\d slots would do.*more papers than the 2 slots/s,
      {
        timeout: 20_000,
      },
    );

    await pressLast(page, 'Search again');
    await page.getByLabel('Last day').fill(lastDay);
    await page.getByLabel('Seats in slot 1').fill('60');
    await page.getByLabel('Pin a paper').selectOption({ label: 'CS202 Databases' });
    await page.getByLabel('Search for').selectOption({ label: 'Up to 10 seconds' });
    await pressLast(page, 'Find a timetable');
    await expect(page.getByText('No clashes for any of 72 students')).toBeVisible({ timeout: 20_000 });
    await expect(page.getByRole('row', { name: /on one day/ }).getByRole('cell')).toHaveText([/one day/, /[1-9]/, '0']);
    await expect(page.getByRole('button', { name: /CS202 Databases Pinned/ })).toBeVisible();

    const moveEthics = async (slot: string | RegExp) => {
      await pressLast(page, /^CS205/);
      await pressLast(page, slot);
    };
    const slotOfEthics = await page
      .getByRole('group')
      .filter({ hasText: 'CS205' })
      .evaluate((slot) => [...document.querySelectorAll('.slot')].indexOf(slot));
    await moveEthics(/Clash for 3\d students/);
    await expect(page.getByRole('list', { name: 'Clashes' })).toContainText('CS205 Professional Ethics');
    await pressLast(page, /^CS205/);
    await page.locator('ion-modal button.row').nth(slotOfEthics).click();
    await expect(page.getByText('No clashes for any of 72 students')).toBeVisible();

    await pressLast(page, 'Apply');
    await expect(page.getByText(/Give \d+ papers a new time/)).toBeVisible();
    await pressLast(page, 'Apply');
    await expect(page.getByText("This is the exam's timetable")).toBeVisible();
    expect(await daysOfStudent()).toBe(5);
  },
);
