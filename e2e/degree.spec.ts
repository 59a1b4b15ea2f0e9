import { expect, type Page } from '@playwright/test';
import { authApi } from '#models/accounts/auth.api';
import { dayFromToday, logIn, PASSWORD, type Campus } from './support/campus';
import { test } from './support/fixtures';
import { field, PHONE, press, pressLast, signIn } from './support/screens';

const at = (days: number) => `${dayFromToday(days)}T09:00:00Z`;

/** Marks and publishes a final for these courses, each with its marks by student id. */
async function examine({ admin: { api } }: Campus, termId: string, marks: Record<string, Record<string, number>>) {
  const exam = await api.send('POST', '/exams', {
    name: 'Finals',
    termId,
    formOpen: at(-9),
    formClose: at(-5),
    kind: 'final',
  });
  const papers = [];
  for (const courseId of Object.keys(marks))
    papers.push(
      await api.send('POST', `/exams/${exam.id}/papers`, { courseId, date: at(-2 - papers.length), maxMarks: 100 }),
    );
  await api.send('POST', `/exams/${exam.id}/status`, { status: 'scheduled' });
  await api.send('POST', `/exams/${exam.id}/register-enrolled`, {});
  await api.send('POST', `/exams/${exam.id}/status`, { status: 'evaluating' });
  for (const { id, courseId } of papers)
    await api.send('PUT', `/papers/${id}/marks`, {
      marks: Object.entries(marks[courseId]).map(([studentId, mark]) => ({ studentId, marks: mark, was: null })),
    });
  await api.send('POST', `/exams/${exam.id}/status`, { status: 'published' });
}

async function choose(page: Page, course: string, button: string) {
  await page.getByRole('button', { name: new RegExp(`^${course}`) }).click();
  await pressLast(page, button);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a student goes from an imported sheet to a verified degree certificate', async ({
  page,
  newPage,
  campus,
  server,
  consoleErrors,
}) => {
  test.slow();
  consoleErrors.allow(/422/);
  const { api } = campus.admin;
  const [autumn, spring] = [
    await campus.term({ start: dayFromToday(-60), end: dayFromToday(-1) }),
    await campus.term({ start: dayFromToday(0), end: dayFromToday(60) }),
  ];
  const algebra = await campus.course({ code: 'MA101', title: 'Algebra', termId: autumn.id });
  const topology = await campus.course({ code: 'MA201', title: 'Topology', termId: spring.id, seats: 1 });
  await api.send('PATCH', `/subjects/${topology.subjectId}`, { prerequisiteIds: [algebra.subjectId] });
  const baskets = [{ name: 'Electives', credits: 4, subjectIds: [topology.subjectId] }];
  await api.send('POST', '/programmes', {
    name: 'BSc Mathematics',
    credits: 8,
    minimumGpa: 5,
    subjectIds: [algebra.subjectId],
    baskets,
  });
  await api.send('PUT', `/terms/${spring.id}/registration`, { opens: at(-1), closes: at(7) });
  await api.send('POST', '/groups/cohorts', { name: 'Year 2' });

  await test.step('the office imports a class list that has no role', async () => {
    await signIn(page, campus.admin, '/import');
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Choose a file');
    const sheet = [
      'Roll No,Student Name,Email,Batch,Program',
      '007,Asha Rao,asha@college.test,Year 1,BSc Mathematics',
      '008,Ben Cole,ben@college.test,Year 1,BSc Mathematics',
    ];
    await (await chooser).setFiles({ name: 'class.csv', mimeType: 'text/csv', buffer: Buffer.from(sheet.join('\n')) });
    await page.getByLabel('Role', { exact: true }).selectOption({ label: 'One value for all rows…' });
    await page.getByLabel('Role in every row').selectOption({ label: 'student' });
    await press(page, 'Preview with these columns');
    await expect(page.getByRole('region', { name: 'What will be added' })).toContainText('Asha Rao');
    await press(page, 'Import 2 people');
    await expect(page.getByRole('heading', { name: 'Imported 2 people' })).toBeVisible();
  });

  const people = [];
  for (const { id, email } of (await api.send('GET', '/students')).items) {
    const { temporaryPassword } = await api.send('POST', `/users/${id}/temporary-password`, {});
    await (
      await logIn(server, email, temporaryPassword)
    ).api.call(authApi.changePassword, { currentPassword: temporaryPassword, newPassword: PASSWORD });
    people.push(await logIn(server, email, PASSWORD));
  }
  const [asha, ben] = people;
  await api.send('POST', `/courses/${algebra.id}/enrolments`, { studentIds: [asha.id, ben.id] });
  await ben.api.send('POST', `/courses/${topology.id}/registration`, {});
  const phone = await newPage();
  await phone.setViewportSize(PHONE);

  await test.step('she waits for an elective, and gets the seat of someone who fails its prerequisite', async () => {
    await signIn(phone, asha, '/registration');
    await expect(phone.getByRole('region', { name: 'Your programme needs' })).toContainText(
      'Provisional until you pass MA101',
    );
    await choose(phone, 'Topology', 'Join the waiting list');
    await expect(phone.getByText('Waiting, no. 1')).toBeVisible();

    await examine(campus, autumn.id, { [algebra.id]: { [asha.id]: 82, [ben.id]: 20 } });
    await page.goto(`/registration?termId=${spring.id}&tab=unmet`);
    await expect(page.getByRole('row', { name: /Ben Cole/ })).toContainText('Failed');
    await page
      .getByRole('row', { name: /Ben Cole/ })
      .getByRole('button')
      .click();
    await page.getByRole('menuitem', { name: 'Withdraw from MA201' }).click();
    await pressLast(page, 'Withdraw');
    await expect(phone.getByRole('region', { name: 'Your courses' })).toContainText('Registered');
  });

  await test.step('promotion holds him back and moves her on', async () => {
    const [first] = (await api.send('GET', '/groups/cohorts')).items;
    await page.goto(`/cohorts/${first.id}/promotion`);
    await expect(page.getByRole('row', { name: /Ben Cole/ })).toContainText('Has yet to pass MA101.');
    await page.getByLabel('Move them to').selectOption({ label: 'Year 2' });
    await press(page, 'Promote 1 student');
    await expect(page.getByText('1 student promoted, 1 held back')).toBeVisible();
  });

  await test.step('she sees what remains, passes it, and graduates', async () => {
    await phone.goto('/on-track');
    await phone.getByRole('link', { name: /4 credits remain/ }).click();
    await phone.getByRole('checkbox', { name: /Topology/ }).check();
    await expect(phone.getByText('With these passed, every requirement is met.')).toBeVisible();

    await examine(campus, spring.id, { [topology.id]: { [asha.id]: 74 } });
    await page.goto('/graduation');
    await page.getByRole('link', { name: 'Asha Rao' }).click();
    await press(page, 'Graduate');
    await expect(page.getByLabel('Date of the degree')).toBeVisible();
    await pressLast(page, 'Graduate');
    await expect(phone.getByText('Conferred on')).toBeVisible();
  });

  await test.step('her certificate is issued, and a stranger finds it genuine', async () => {
    await phone.goto('/certificates');
    await pressLast(phone, 'Ask for one');
    await phone.getByLabel('Document').selectOption({ label: 'Degree certificate' });
    await field(phone, 'What it is for').fill('A job');
    await press(phone, 'Ask');
    await page.goto('/certificates');
    await page.getByRole('link', { name: 'Asha Rao' }).click();
    await press(page, 'Issue');
    await expect(page.getByRole('button', { name: 'Download' })).toBeVisible();

    const { document } = await asha.api.send('GET', new URL(page.url()).pathname);
    const stranger = await newPage();
    await stranger.goto(document.link);
    await expect(stranger.getByText('Genuine and current')).toBeVisible();
    await expect(stranger.getByText('BSc Mathematics')).toBeVisible();
  });
});
