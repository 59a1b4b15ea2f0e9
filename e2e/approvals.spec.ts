import { expect } from '@playwright/test';
import { attendanceBookApi } from '#models/attendance/attendance.api';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { timetableApi } from '#models/timetable/timetable.api';
import { dayFromToday, type Campus } from './support/campus';
import { test } from './support/fixtures';
import { PHONE, press, pressLast, signIn } from './support/screens';

async function addClass(campus: Campus, courseId: string, daysAhead: number) {
  const day = dayFromToday(daysAhead);
  const times = { start: `${day}T14:00:00Z`, end: `${day}T15:00:00Z` };
  return (await campus.admin.api.call(timetableApi.createSession, { id: courseId, ...times })).id;
}

test('an illness, from the request on a phone to the corrected figures', async ({ page, newPage, campus }) => {
  const [lecturer, student] = [await campus.person('faculty'), await campus.person('student', { name: 'Ines Duarte' })];
  const { id } = await campus.course({ faculty: [lecturer], students: [student], title: 'Optics' });
  const markedAt = new Date().toISOString();
  const records = [];
  for (const daysAhead of [-9, -8, -3, -2])
    records.push({
      sessionId: await addClass(campus, id, daysAhead),
      studentId: student.id,
      status: daysAhead < -5 ? 'present' : 'absent',
      markedAt,
    });
  await lecturer.api.call(attendanceBookApi.sync, { sentAt: markedAt, records });
  await lecturer.api.call(assignmentsApi.create, {
    id,
    title: 'Lens report',
    brief: 'Two pages.',
    dueAt: `${dayFromToday(-1)}T12:00:00Z`,
    maxMarks: 10,
  });

  const phone = await newPage({ viewport: PHONE });
  await signIn(phone, student, `/attendance/${id}`);
  await expect(phone.getByText('Below 75%')).toBeVisible();
  await phone.getByRole('link', { name: 'Excuse an absence' }).click();
  await pressLast(phone, 'Ask to be excused');
  await phone.getByLabel('First day').fill(dayFromToday(-3));
  await phone.getByLabel('Reason').fill('Tonsillitis');
  const chooser = phone.waitForEvent('filechooser');
  await phone.locator('app-file-field button').first().click();
  await (await chooser).setFiles({ name: 'note.txt', mimeType: 'text/plain', buffer: Buffer.from('Unfit for study') });
  await expect(phone.locator('app-file-field').getByText('note.txt')).toBeVisible();
  await expect(phone.locator('app-file-field').getByRole('progressbar')).toBeHidden();
  await press(phone, 'Send request');
  await expect(phone.getByText('Pending')).toBeVisible();

  await signIn(page, campus.admin, '/absences');
  await press(page, 'Ines Duarte');
  const dialog = page.locator('ion-modal.show-modal');
  await expect(dialog).toContainText(/No longer below 75%.*50.0% → 100.0%.*Lens report/);
  await expect(dialog.getByText('note.txt')).toBeVisible();
  await press(dialog, 'Approve');
  await expect(phone.getByText('Approved')).toBeVisible();
  await phone.goBack();
  await expect(phone.getByText('2 excused (raw figure 50.0%)')).toBeVisible();
  await expect(phone.getByText('Below 75%')).toBeHidden();
  await page.goto('/reports/attendance');
  await expect(page.getByRole('row', { name: /Optics.*50.0%.*100.0%/ })).toBeVisible();

  await page.goto('/absences');
  await press(page, 'Excuse a team');
  await dialog.getByRole('combobox').fill('Ines');
  await page.getByRole('option', { name: /Ines/ }).click();
  for (const label of ['First day', 'Last day']) await dialog.getByLabel(label).fill(dayFromToday(3));
  await dialog.getByLabel('Reason').fill('Chess final');
  await press(dialog, 'Preview');
  await expect(dialog).toContainText('Lens report');
  await press(dialog, 'Excuse them');
  await expect(page.getByRole('row', { name: /Chess final.*Approved/ })).toBeVisible();
});

test("a leave, from the request to the substitute's register", async ({ page, newPage, campus }) => {
  const asker = await campus.person('faculty', { name: 'Lise Meitner' });
  const [colleague, student] = [
    await campus.person('faculty', { name: 'Otto Frisch' }),
    await campus.person('student'),
  ];
  const { id } = await campus.course({ faculty: [asker], students: [student], title: 'Optics' });
  const [today] = [await addClass(campus, id, 0), await addClass(campus, id, 1)];

  const phone = await newPage({ viewport: PHONE });
  await signIn(phone, asker, '/leave');
  await pressLast(phone, 'Request leave');
  await phone.getByLabel('First day').fill(dayFromToday(0));
  await phone.getByLabel('Last day').fill(dayFromToday(1));
  await expect(phone.getByText('weekends and holidays too')).toBeVisible();
  await press(phone, 'Send request');

  await signIn(page, campus.admin, '/leave/approvals');
  await press(page, 'Lise Meitner');
  const dialog = page.locator('ion-modal.show-modal');
  await dialog.getByRole('combobox').first().selectOption({ label: 'Otto Frisch' });
  await dialog.getByRole('combobox').last().selectOption({ label: 'Cancel the class' });
  await press(dialog, 'Approve');
  await expect(phone.getByRole('listitem').filter({ hasText: 'Approved' })).toBeVisible();
  expect((await student.api.call(timetableApi.list, {})).items).toMatchObject([
    { substituteName: 'Otto Frisch' },
    { cancelled: true },
  ]);

  const standIn = await newPage({ viewport: PHONE });
  await signIn(standIn, colleague, `/sessions/${today}/register`);
  await standIn.locator('app-shell[data-offline-ready=true]').waitFor({ state: 'attached' });
  await standIn.context().setOffline(true);
  await press(standIn, 'All present');
  await press(standIn, 'Save');
  await expect(standIn.getByText('1 mark pending')).toBeVisible();
  await standIn.context().setOffline(false);
  await expect
    .poll(async () => (await asker.api.call(attendanceBookApi.read, { id: today })).items)
    .toMatchObject([{ status: 'present', markedBy: colleague.id }]);
});
