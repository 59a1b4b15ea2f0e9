import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { attendanceApi, attendanceBookApi } from '#models/attendance/attendance.api';
import { enrolmentsApi } from '#models/courses/courses.api';
import { timetableApi } from '#models/timetable/timetable.api';
import type { Campus } from './support/campus';
import { test } from './support/fixtures';
import { PHONE, press, signIn, waitForPrecache } from './support/screens';

const HOUR_MS = 3_600_000;
const NAMES = ['Ada Byron', 'Ben Okri', 'Chloé Zhao'];

test.use({ viewport: PHONE });

async function optics(campus: Campus) {
  const lecturer = await campus.person('faculty', { name: 'Lise Meitner' });
  const student = await campus.person('student', { name: NAMES[0] });
  const others = await Promise.all(NAMES.slice(1).map((name) => campus.newcomer('student', { name })));
  const course = await campus.course({ title: 'Optics', faculty: [lecturer], students: [student, ...others] });
  const addClass = async (daysAhead = 0) => {
    const start = Date.now() + daysAhead * 24 * HOUR_MS;
    const when = { start: new Date(start).toISOString(), end: new Date(start + HOUR_MS).toISOString() };
    return (await campus.admin.api.call(timetableApi.createSession, { id: course.id, ...when })).id;
  };
  const markStudent = (sessionId, status, by = lecturer) => {
    const now = new Date().toISOString();
    const records = [{ sessionId, studentId: student.id, status, markedAt: now }];
    return by.api.call(attendanceBookApi.sync, { sentAt: now, records });
  };
  const statuses = async (id) =>
    (await campus.admin.api.call(attendanceBookApi.read, { id })).items.map(({ status }) => status);
  return { lecturer, student, others, course, addClass, markStudent, statuses };
}

const row = (page: Page, name: string) => page.getByRole('group', { name });
const choice = (page: Page, name: string, status: string) =>
  row(page, name).getByRole('button', { name: status, exact: true });
const pending = (page: Page) => page.getByRole('group').getByText('Pending');
const reconnect = (page: Page) => page.evaluate(() => dispatchEvent(new Event('online')));

test('acceptance 2: marks made offline, from a cold start, are pending and then sync', async ({
  page,
  device,
  campus,
  server,
}) => {
  const { lecturer, student, addClass, statuses } = await optics(campus);
  const id = await addClass();
  let phone = await device.open();
  await signIn(phone, lecturer);
  await expect(phone.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
  await waitForPrecache(phone);
  await signIn(page, student, '/attendance');
  await expect(page.getByText('No classes held yet')).toBeVisible();

  await server.stop();
  phone = await device.open();
  await phone.goto('/attendance');
  await phone.getByRole('link', { name: /Optics/ }).click();
  for (const name of NAMES) await choice(phone, name, 'Present').click();
  await press(phone, 'Save');
  await expect(pending(phone)).toHaveCount(3);
  await phone.reload();
  await expect(pending(phone)).toHaveCount(3);

  await server.start();
  await Promise.all([reconnect(phone), reconnect(page)]);
  await expect(pending(phone)).toHaveCount(0);
  expect(await statuses(id)).toEqual(['present', 'present', 'present']);
  await expect(page.getByRole('link', { name: /Optics/ })).toContainText('100.0%');
});

test('acceptance 3: 3 present, 1 late and 4 absent shows 50.0%, flagged', async ({ page, campus }) => {
  const { student, addClass, markStudent } = await optics(campus);
  for (const [index, status] of [...Array(3).fill('present'), 'late', ...Array(4).fill('absent')].entries())
    await markStudent(await addClass(-1 - index), status);
  for (let day = 1; day <= 9; day++) await addClass(day);

  await signIn(page, student);
  const tile = page.getByRole('region', { name: 'Attendance' });
  await expect(tile).toContainText(/50\.0%.*is below 75%/);
  await tile.click();
  const course = page.getByRole('link', { name: /Optics/ });
  await expect(course).toContainText('50.0%');
  await expect(course).toContainText('Below 75%');
  await expect(course).toContainText('Attend the next 8 to reach 75%');
  await course.click();
  await expect(page.getByText('Absent', { exact: true })).toHaveCount(4);
  await expect(page.getByText('Late', { exact: true })).toHaveCount(1);
});

test('pending marks outlast the sign-in, and only their owner sees or sends them', async ({
  page,
  campus,
  context,
}) => {
  const { lecturer, addClass, statuses } = await optics(campus);
  const id = await addClass();
  await signIn(page, lecturer, `/sessions/${id}/register`);
  await press(page, 'All present');
  await page.route('**/api/sync/attendance', (route) => route.abort());
  await press(page, 'Save');
  await expect(pending(page)).toHaveCount(3);

  await context.clearCookies();
  await page.reload();
  await expect(page).toHaveURL(/sign-in/);
  await page.unrouteAll();
  await signIn(page, campus.admin, `/sessions/${id}/register`);
  await expect(page.getByRole('button', { name: '3 Unmarked' })).toBeVisible();
  await expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
  expect(await statuses(id)).toEqual([null, null, null]);

  await context.clearCookies();
  await page.reload();
  await expect(page).toHaveURL(/sign-in/);
  await signIn(page, lecturer);
  await expect.poll(() => statuses(id)).toEqual(['present', 'present', 'present']);
});

test('after a lost reply the lecturer is told of the mark that lost and the one refused', async ({ page, campus }) => {
  const { lecturer, student, others, course, addClass, markStudent, statuses } = await optics(campus);
  const id = await addClass();
  await signIn(page, lecturer, `/sessions/${id}/register`);
  await press(page, 'All present');
  await choice(page, NAMES[0], 'Absent').click();
  await page.route('**/api/**', (route) => route.abort());
  await press(page, 'Save');
  await expect(pending(page)).toHaveCount(3);

  await campus.admin.api.call(enrolmentsApi.withdraw, { id: course.id, studentIds: [others[0].id] });
  await markStudent(id, 'late', campus.admin);
  let attempts = 0;
  await page.route('**/api/sync/attendance', async (route) => {
    const response = await route.fetch();
    await (++attempts === 1 ? route.abort() : route.fulfill({ response }));
  });
  await page.unroute('**/api/**');
  await reconnect(page);

  await expect(page.getByText('Ada Byron: A later mark, Late, was kept.')).toBeVisible();
  await expect(page.getByText('Ben Okri: Withdrew from the course before this class.')).toBeVisible();
  await expect(pending(page)).toHaveCount(0);
  expect(await statuses(id)).toEqual(['late', 'present']);
  await page.unrouteAll();
  await press(page, 'Mark again');
  await press(page, 'Save');
  await expect.poll(async () => (await student.api.call(attendanceApi.summary, {})).overall.percent).toBe(0);
});

test('a register is searched, typed, kept through a reload, and shown in the grid', async ({ page, campus }) => {
  const { lecturer, course, addClass, markStudent, statuses } = await optics(campus);
  const id = await addClass();
  await markStudent(id, 'absent', campus.admin);
  await signIn(page, lecturer, `/sessions/${id}/register`);
  await choice(page, NAMES[0], 'Late').focus();
  await page.keyboard.type('lp');
  await page.getByRole('searchbox').pressSequentially('chloe', { delay: 100 });
  await expect(row(page, NAMES[0])).toBeHidden();
  await expect(row(page, NAMES[2])).toBeVisible();

  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  await expect(page.getByText('2 changes to save')).toBeVisible();
  await press(page, 'Rest absent');
  await press(page, 'Save');
  await expect(page.getByText('Register saved')).toBeVisible();
  expect(await statuses(id)).toEqual(['late', 'present', 'absent']);

  await page.goto(`/attendance/${course.id}`);
  const download = page.waitForEvent('download');
  await press(page, 'More actions');
  await page.getByText('Export CSV').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('Chloé Zhao,0,1,0.0,Absent');
  await page.getByRole('row', { name: NAMES[0] }).getByRole('button', { name: 'Late' }).click();
  await expect(page.locator('ion-modal').getByRole('listitem')).toHaveText([/Lise Meitner.*Late/, /Amara.*Absent/]);
});

test('a student checks in, the register fills, and closing marks the rest absent', async ({
  page,
  newPage,
  campus,
}) => {
  const { lecturer, student, addClass, statuses } = await optics(campus);
  const id = await addClass();
  const phone = await newPage();
  await signIn(page, lecturer, `/sessions/${id}/register`);
  await press(page, 'Check-in');
  const code = await page.getByRole('timer', { name: 'Check-in code' }).innerText();

  await phone.goto(`/check-in?code=${code.replace(/\D/g, '')}`);
  await expect(phone).toHaveURL(/sign-in/);
  await signIn(phone, student);
  await expect(phone.getByText('You are checked in')).toBeVisible();
  await expect(page.getByText('1 of 3 here')).toBeVisible();

  await press(page, 'Close, mark the rest absent');
  await expect(page.getByText('Close check-in and mark 2 students absent?')).toBeVisible();
  await press(page, 'Mark absent');
  await expect(choice(page, NAMES[1], 'Absent')).toHaveAttribute('aria-pressed', 'true');
  expect(await statuses(id)).toEqual(['present', 'absent', 'absent']);

  await press(phone, 'Enter another code');
  await phone.getByRole('textbox', { name: 'Code' }).fill(code);
  await press(phone, 'Check in');
  await expect(phone.getByText(/That code is wrong or has changed/)).toBeVisible();
});
