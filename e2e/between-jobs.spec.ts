import { expect, type Page } from '@playwright/test';
import { attendanceBookApi } from '#models/attendance/attendance.api';
import { checkInApi } from '#models/attendance/check-in.api';
import { HOUR_MS } from '#models/base/days';
import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import { examFormsApi } from '#models/exams/exam-forms.api';
import { examsApi, papersApi } from '#models/exams/exams.api';
import { announcementsApi } from '#models/messages/announcements.api';
import { peopleApi } from '#models/people/people.api';
import { timetableApi } from '#models/timetable/timetable.api';
import { type Campus, dayFromToday } from './support/campus';
import { chooseFile } from './support/files';
import { test } from './support/fixtures';
import { field, press, pressLast, signIn } from './support/screens';

const cutOff = (page: Page) => page.route('**/api/**', (request) => request.abort());
const inHours = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString();
const offlineReady = (page: Page) => expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');

async function optics(campus: Campus) {
  const lecturer = await campus.person('faculty');
  const [ada, ben] = [await campus.person('student', { name: 'Ada Byron' }), await campus.newcomer('student')];
  const course = await campus.course({ code: 'PH1', faculty: [lecturer], students: [ada, ben] });
  const when = { start: inHours(-0.1), end: inHours(1) };
  const { id } = await lecturer.api.call(timetableApi.createSession, { id: course.id, ...when });
  return { lecturer, ada, course, id, when };
}

test('an unsaved register is listed after a restart, and "All absent" leaves a later check-in', async ({
  page,
  campus,
}) => {
  const { lecturer, ada, id } = await optics(campus);
  await signIn(page, lecturer, `/sessions/${id}/register`);
  await press(page, 'All absent');
  const { open } = await lecturer.api.call(checkInApi.open, { id });
  await ada.api.call(checkInApi.enter, { code: open!.code });
  await expect(page.getByText('1 change to save.')).toBeVisible();

  page.on('dialog', (dialog) => dialog.accept());
  await page.goto('/outbox');
  await page
    .getByRole('article', { name: /Register for PH1/ })
    .getByRole('link', { name: 'Open' })
    .click();
  await press(page, 'Save');
  await expect(page.getByText('Register saved')).toBeVisible();
  const { items } = await lecturer.api.call(attendanceBookApi.read, { id });
  expect(items.map(({ status }) => status)).toEqual(['present', 'absent']);
  await page.goto('/home');
  await expect(page.getByText('Open register')).toBeVisible();
  await page.goto('/outbox');
  await expect(page.getByText('Everything is sent')).toBeVisible();
});

test('classes that are added and changed offline show at once, and a note outlives a new room', async ({
  page,
  campus,
}) => {
  const { lecturer, course, id, when } = await optics(campus);
  await lecturer.api.call(timetableApi.moveSession, { id, ...when, note: 'Bring a prism' });
  await signIn(page, lecturer, `/courses/${course.id}?tab=classes`);
  await offlineReady(page);
  await cutOff(page);
  await press(page, /^Change .* at/);
  await page.getByText('Move or change room').click();
  await page.getByLabel(/^Room/).fill('Lab');
  await pressLast(page, 'Save');
  await expect(page.locator('app-class-row')).toHaveText([/Lab.*Not sent yet.*Bring a prism/]);

  await press(page, 'Add one class');
  await page.getByLabel('Date', { exact: true }).fill(dayFromToday(2));
  await page.getByLabel('Starts').fill('22:00');
  await page.getByLabel('Ends').fill('00:00');
  await pressLast(page, 'Add class');
  await expect(page.locator('app-class-row').filter({ hasText: 'Not sent yet' })).toHaveCount(2);

  await page.unrouteAll();
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(page.getByText('Not sent yet').locator('visible=true')).toHaveCount(0);
  await expect(page.locator('app-class-row')).toHaveText([/Lab.*Bring a prism/, /22:00 to 00:00/]);
});

test('a post that is opened from Home is read, and a missing record is not "Loading"', async ({ page, campus }) => {
  const student = await campus.person('student');
  await campus.admin.api.call(announcementsApi.create, { title: 'Snow', body: 'Closed', audience: { type: 'all' } });
  await signIn(page, student);
  await expect(page.getByRole('link', { name: 'Notifications, 1 unread' })).toBeVisible();
  await page.getByRole('link', { name: /^Snow/ }).click();
  await expect(page.getByRole('link', { name: 'Notifications', exact: true })).toBeVisible();

  await page.goto('/courses/987654');
  await expect(page.getByText('Not found', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Course');
});

test("the office's Home asks again when the day turns", async ({ page, campus }) => {
  let asked = 0;
  await page.route('**/api/dashboard', async (route) => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: ++asked === 1 ? { ...json, today: dayFromToday(-1) } : json });
  });
  await signIn(page, campus.admin);
  await expect.poll(() => asked).toBeGreaterThan(1);
});

test('a hall ticket is saved once it is called ready, and goes with a rejected form', async ({ page, campus }) => {
  const [{ ada, course }, { api }] = [await optics(campus), campus.admin];
  const exam = { name: 'Finals', termId: course.termId, formOpen: inHours(-1), formClose: inHours(48) };
  const { id } = await api.call(examsApi.create, exam);
  await api.call(papersApi.create, { id, courseId: course.id, date: inHours(96), maxMarks: 100 });
  await api.call(examsApi.setStatus, { id, status: 'scheduled' });
  await signIn(page, ada, `/exams/${id}`);
  await offlineReady(page);
  await api.call(examFormsApi.registerEnrolled, { id });
  await expect(page.getByText('Your hall ticket is ready')).toBeVisible();
  await cutOff(page);
  await page.goto(`/exams/${id}/ticket`);
  await expect(page.getByRole('img', { name: /confirms this hall ticket/ })).toBeVisible();

  await page.unrouteAll();
  await page.goto('/home');
  const forms = await api.call(examFormsApi.list, { id, q: 'Ada' });
  await api.call(examFormsApi.decide, { id, formIds: [forms.items[0].id], status: 'rejected', reason: 'Unpaid' });
  await page.reload();
  await offlineReady(page);
  await cutOff(page);
  await page.goto(`/exams/${id}/ticket`);
  await expect(page.getByText('This is not saved on your device.')).toBeVisible();
});

test('a link that has been replaced says so before any password is typed', async ({ page, campus }) => {
  const { id } = await campus.admin.api.call(peopleApi.create, {
    name: 'Zoë Adler',
    email: 'zoe@college.example',
    role: 'student',
    invite: true,
  });
  const invite = async () =>
    (await campus.admin.api.call(peopleApi.invite, { by: 'link', userIds: [id] })).links[0].link!;
  const [first] = [await invite(), await invite()];
  await page.goto(first.replace(/^.*\/set-password/, '/set-password'));
  await expect(page.getByText('This link has expired or has been used.')).toBeVisible();
  await expect(field(page, 'New password')).toBeHidden();
});

test('a payroll sheet has its columns matched once, and asks what an unknown column of amounts is', async ({
  page,
  campus,
}) => {
  const { email } = await campus.person('faculty');
  await signIn(page, campus.admin, '/payroll/import');
  await chooseFile(page, 'pay.csv', Buffer.from(`Postfach,Basic pay,Loan\n${email},3000,200`));
  await page.getByRole('combobox', { name: 'E-mail' }).selectOption({ label: `Postfach (${email})` });
  await press(page, 'Preview with these columns');
  await page.getByRole('combobox', { name: 'What is “Loan”?' }).selectOption('deduction');
  await press(page, 'Preview with these columns');
  await expect(page.getByText(/Net .2,800\.00/)).toBeVisible();
  await press(page, 'Import 1 payslip');
  await page.getByRole('link', { name: 'Review the month' }).click();
  await expect(page.locator('app-figure', { hasText: 'Net pay' })).toContainText('2,800.00');

  await page.goto('/payroll/import?month=2031-01');
  await chooseFile(page, 'next.csv', Buffer.from(`Postfach,Basic pay,Loan\n${email},3100,200`));
  await expect(page.getByText(/Net .2,900\.00/)).toBeVisible();
});

test('coursework loses nothing offline or on a restart, and shows as it stands', async ({ page, newPage, campus }) => {
  const { lecturer, ada, course } = await optics(campus);
  const essay = { id: course.id, title: 'Essay', brief: '', dueAt: inHours(48), maxMarks: 10 };
  const { id } = await lecturer.api.call(assignmentsApi.create, essay);
  await ada.api.call(submissionsApi.submit, { id, text: 'First' });

  await test.step('a new version starts from the one that is not sent yet', async () => {
    await signIn(page, ada, `/assignments/${id}`);
    await offlineReady(page);
    await cutOff(page);
    await press(page, 'Submit a new version');
    await field(page, 'Your answer').fill('Second');
    await press(page, 'Submit');
    await press(page, 'Submit a new version');
    await expect(field(page, 'Your answer')).toHaveValue('Second');
    await page.unrouteAll();
    await page.goto('/outbox');
    await expect(page.getByText('Everything is sent')).toBeVisible();
  });

  const desk = await newPage();
  await test.step('typed feedback outlasts the app', async () => {
    desk.on('dialog', (dialog) => dialog.accept());
    await signIn(desk, lecturer, `/assignments/${id}/grade?student=${ada.id}`);
    await desk.getByLabel('Marks out of 10').fill('8');
    await desk.getByRole('textbox', { name: /^Feedback/ }).fill('Well argued');
    const outbox = await desk.context().newPage();
    await expect(async () => {
      await outbox.goto('/outbox');
      await expect(outbox.getByRole('article', { name: /Marks for Ada Byron/ })).toBeVisible({ timeout: 3000 });
    }).toPass();
    await outbox.close();
    await desk.reload();
    await expect(desk.getByRole('textbox', { name: /^Feedback/ })).toHaveValue('Well argued');
    await press(desk, 'Save');
    await expect(desk.getByText('Saved for Ada Byron')).toBeVisible();
  });

  await test.step('graded work is graded offline too', async () => {
    await page.reload();
    await offlineReady(page);
    await cutOff(page);
    await page.goto(`/assignments/${id}`);
    await expect(page.getByText('Well argued')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Submit a new version' })).toBeHidden();
  });

  await test.step('a due time that is changed offline shows', async () => {
    await desk.goto(`/assignments/${id}`);
    await pressLast(desk, 'Edit');
    await desk.getByLabel('Due', { exact: true }).fill(`${dayFromToday(20)}T12:00`);
    await cutOff(desk);
    await pressLast(desk, 'Save');
    await expect(desk.locator('app-figure').first()).toContainText('in 20 days');
  });
});
