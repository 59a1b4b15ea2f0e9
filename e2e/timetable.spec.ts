import { expect } from '@playwright/test';
import { addDays, weekdayOf, WEEKDAYS } from '#models/base/days';
import { timetableApi } from '#models/timetable/timetable.api';
import { dayFromToday } from './support/campus';
import { test } from './support/fixtures';
import { PHONE, signIn } from './support/screens';

test('a lecturer timetables a course and cancels a class; the student sees it, offline too', async ({
  page,
  newPage,
  campus,
}) => {
  const [lecturer, student] = [await campus.person('faculty'), await campus.person('student')];
  const course = await campus.course({ faculty: [lecturer], students: [student], title: 'Optics' });
  const day = dayFromToday(2);

  await signIn(page, lecturer, `/courses/${course.id}?tab=classes`);
  for (const [starts, ends] of [
    ['09:00', '10:00'],
    ['09:30', '11:00'],
  ]) {
    await page.getByRole('button', { name: 'Add a weekly class' }).click();
    await page.getByLabel('Day', { exact: true }).selectOption({ label: WEEKDAYS[weekdayOf(day) - 1] });
    await page.getByLabel('Starts').fill(starts);
    await page.getByLabel('Ends').fill(ends);
    await page.getByLabel('Room').fill('Hall A');
    if (starts === '09:30') break;
    await page.getByRole('button', { name: 'Add to the timetable' }).click();
    await expect(page.getByLabel('Starts')).toBeHidden();
  }
  await expect(page.getByText(`Hall A is taken by ${course.code}`)).toBeVisible();

  const phone = await newPage({ viewport: PHONE });
  await signIn(phone, student, `/timetable?day=${day}`);
  await expect(phone.getByRole('link', { name: /Optics.*Hall A/ })).toBeVisible();

  page.on('dialog', (question) => question.accept());
  await page.goto(`/timetable?day=${day}`);
  await page.getByRole('button', { name: /^Change Optics/ }).click();
  await page.getByText('Cancel this class').click();
  await page.getByLabel('Note to students').fill('Snow');
  await page.getByRole('button', { name: 'Cancel the class' }).click();
  await expect(phone.getByRole('link', { name: /Optics.*Cancelled.*Snow/ })).toBeVisible();

  await phone.context().setOffline(true);
  await phone.getByRole('button', { name: 'Next week' }).click();
  await expect(phone).toHaveURL(new RegExp(addDays(day, 7)));
  await expect(phone.getByRole('link', { name: /Optics.*Hall A$/ })).toBeVisible();
});

test('a new room leaves alone the time that a colleague set while its form was open', async ({ page, campus }) => {
  const lecturer = await campus.person('faculty');
  const course = await campus.course({ faculty: [lecturer], title: 'Optics' });
  const [{ api }, day] = [campus.admin, dayFromToday(2)];
  const times = (start: string, end: string) => ({ start: `${day}T${start}:00.000Z`, end: `${day}T${end}:00.000Z` });
  const { id } = await api.call(timetableApi.createSession, { id: course.id, ...times('09:00', '10:00') });

  await signIn(page, lecturer, `/timetable?day=${day}`);
  await page.getByRole('button', { name: /^Change Optics/ }).click();
  await page.getByText('Move or change room').click();
  const dialog = page.locator('ion-modal.show-modal');
  await dialog.getByLabel('Room').fill('Hall B');
  await api.call(timetableApi.moveSession, { id, ...times('14:00', '15:00') });
  await dialog.getByLabel('Room').press('Enter');
  await expect(dialog).toBeHidden();
  await expect
    .poll(async () => (await api.call(timetableApi.list, { courseId: course.id })).items)
    .toMatchObject([{ room: 'Hall B', ...times('14:00', '15:00') }]);
});
