import { expect, type Page } from '@playwright/test';
import { encode } from 'uqr';
import { examFormsApi } from '#models/exams/exam-forms.api';
import { examsApi, papersApi } from '#models/exams/exams.api';
import { marksApi } from '#models/results/marks.api';
import { test } from './support/fixtures';
import { PHONE, press, pressLast, signIn } from './support/screens';

/** A camera that is looking at this code. Everything after the lens is real. */
function holdUpTo(page: Page, link: string) {
  return page.evaluate(
    (squares) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
      const pen = canvas.getContext('2d')!;
      setInterval(() => {
        pen.fillStyle = '#ddd';
        pen.fillRect(0, 0, 640, 480);
        pen.fillStyle = '#222';
        squares.forEach((row, y) => row.forEach((dark, x) => dark && pen.fillRect(180 + 7 * x, 90 + 7 * y, 7, 7)));
      }, 50);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    encode(link, { ecc: 'M' }).data,
  );
}

test('an exam day, from seating to absentees', async ({ page, newPage, campus }) => {
  const { api } = campus.admin;
  const lecturer = await campus.person('faculty', { name: 'Lise Meitner' });
  const student = await campus.person('student', { name: 'Ines Duarte' });
  const others = [
    await campus.newcomer('student', { name: 'Omar Haddad' }),
    await campus.newcomer('student', { name: 'Wen Li' }),
  ];
  const course = await campus.course({ faculty: [lecturer], students: [student, ...others], title: 'Optics' });
  const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();
  const { id } = await api.call(examsApi.create, {
    name: 'Finals',
    termId: course.termId,
    formOpen: inHours(-48),
    formClose: inHours(-24),
  });
  const paper = await api.call(papersApi.create, { id, courseId: course.id, date: inHours(1), maxMarks: 100 });
  await api.call(examsApi.setStatus, { id, status: 'scheduled' });
  await api.call(examFormsApi.registerEnrolled, { id });

  await signIn(page, campus.admin, '/rooms');
  await pressLast(page, 'Add a room');
  await page.getByLabel('Name').fill('Great Hall');
  await page.getByLabel('Seats', { exact: true }).fill('6');
  await press(page, 'Add room');
  await expect(page.getByRole('row', { name: /Great Hall/ })).toBeVisible();
  await page.goto(`/exams/${id}/seating`);
  await press(page, 'Seat candidates');
  await press(page, 'Seat them');
  await expect(page.getByRole('row', { name: /Great Hall.*Lise Meitner/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Print' }).click();
  const tickets = page.getByRole('region', { name: 'Hall tickets' });
  await press(tickets, 'Make PDF');
  const download = page.waitForEvent('download');
  await press(tickets, 'Download PDF');
  expect((await download).suggestedFilename()).toBe('Hall tickets 1-3.pdf');

  const ticket = await student.api.call(examFormsApi.ticket, { id });
  const phone = await newPage({ viewport: PHONE });
  await signIn(phone, lecturer, `/timetable?day=${paper.date!.slice(0, 10)}`);
  await phone.getByRole('link', { name: /Finals.*Invigilation · Great Hall/ }).click();
  await phone.locator('app-shell[data-offline-ready=true]').waitFor({ state: 'attached' });
  await holdUpTo(phone, ticket.link);
  await press(phone, 'Scan tickets');
  await expect(phone.locator('ion-modal.show-modal')).toContainText(/Ines Duarte\s*Seat 1/);
  await phone.context().setOffline(true);
  await press(phone, 'Done');
  await press(phone.getByRole('listitem', { name: 'Omar Haddad' }), 'Present');
  await press(phone, 'Rest absent');
  await press(phone, 'Save');
  await expect(phone.getByText('3 marks pending')).toBeVisible();
  await api.call(examsApi.setStatus, { id, status: 'evaluating' });
  await phone.context().setOffline(false);

  const marks = async () => (await lecturer.api.call(marksApi.grid, { id: paper.id })).items.map(({ code }) => code);
  await expect.poll(marks).toEqual([null, null, 'AB']);
  await page.goto(`/papers/${paper.id}/marks`);
  await expect(page.locator(`input[data-student="${others[1].id}"]`)).toHaveValue('AB');
});
