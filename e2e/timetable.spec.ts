import { expect } from '@playwright/test';
import { addDays, mondayOf, weekdayOf, WEEKDAYS } from '#models/base/days';
import { roomsApi } from '#models/timetable/rooms.api';
import { timetableApi } from '#models/timetable/timetable.api';
import { dayFromToday } from './support/campus';
import { test } from './support/fixtures';
import { PHONE, press, signIn } from './support/screens';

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
    await page.getByLabel('Room', { exact: true }).fill('Hall A');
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
  await page.getByRole('button', { name: /^Optics/ }).click();
  await page.getByRole('button', { name: 'Cancel this class' }).click();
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
  await page.getByRole('button', { name: /^Optics/ }).click();
  await page.getByText('Move or change room').click();
  const dialog = page.locator('ion-modal.show-modal');
  await dialog.getByLabel('Room', { exact: true }).fill('Hall B');
  await api.call(timetableApi.moveSession, { id, ...times('14:00', '15:00') });
  await dialog.getByLabel('Room', { exact: true }).press('Enter');
  await expect(dialog).toBeHidden();
  await expect
    .poll(async () => (await api.call(timetableApi.list, { courseId: course.id })).items)
    .toMatchObject([{ room: 'Hall B', ...times('14:00', '15:00') }]);
});

test('a class is moved on the grid by drag and by keys, past the places that are taken', async ({ page, campus }) => {
  const { api } = campus.admin;
  const day = addDays(mondayOf(dayFromToday(7)), 1);
  const times = (start: string, end: string) => ({ start: `${day}T${start}:00.000Z`, end: `${day}T${end}:00.000Z` });
  for (const name of ['Hall A', 'Hall B']) await api.call(roomsApi.create, { name, seats: 30 });
  const [optics, algebra] = [await campus.course({ title: 'Optics' }), await campus.course({ title: 'Algebra' })];
  await api.call(timetableApi.createSession, { id: optics.id, ...times('09:00', '10:00'), room: 'Hall A' });
  await api.call(timetableApi.createSession, { id: algebra.id, ...times('11:00', '12:00'), room: 'Hall A' });
  const stored = async () => (await api.call(timetableApi.list, { courseId: optics.id })).items;

  await signIn(page, campus.admin, `/timetable?day=${day}`);
  const block = (title: string) => page.getByRole('button', { name: new RegExp(`^${title}`) });
  const [from, other] = [(await block('Optics').boundingBox())!, (await block('Algebra').boundingBox())!];
  expect(other.y - from.y).toBeCloseTo(2 * from.height, 0);
  await page.mouse.move(from.x + 20, from.y + 10);
  await page.mouse.down();
  await page.mouse.move(other.x + 20, other.y + 10, { steps: 3 });
  await expect(page.getByText(/11:00.*: not free/)).toBeVisible();
  await page.mouse.move(other.x + 20, other.y + from.height + 10, { steps: 3 });
  await expect(page.getByText(/12:00.*: free/)).toBeVisible();
  await page.mouse.up();
  await press(page, 'Save');
  await expect.poll(stored).toMatchObject([times('12:00', '13:00')]);

  await press(page, 'By room');
  await block('Optics').focus();
  for (const key of ['m', 'ArrowDown', 'ArrowLeft', 'ArrowLeft']) await page.keyboard.press(key);
  await expect(page.getByText(/11:30.*Hall B: free/)).toBeVisible();
  await page.keyboard.press('Enter');
  await press(page, 'Save');
  await expect.poll(stored).toMatchObject([{ room: 'Hall B', ...times('11:30', '12:30') }]);
});
