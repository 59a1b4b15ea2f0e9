import { expect, type Page } from '@playwright/test';
import { examFormsApi } from '#models/exams/exam-forms.api';
import { examsApi, papersApi } from '#models/exams/exams.api';
import { markOf, type Mark } from '#models/results/mark';
import { marksApi } from '#models/results/marks.api';
import { resultsApi, revisionsApi } from '#models/results/results.api';
import { dayFromToday, type Campus } from './support/campus';
import { test } from './support/fixtures';
import { PHONE, press, signIn, waitForPrecache } from './support/screens';

/** An exam that is being marked, with a paper out of 100 for each course. */
async function examOf({ admin: { api } }: Campus, courses: { id: string; termId: string }[]) {
  const at = (days: number) => `${dayFromToday(days)}T09:00:00Z`;
  const { id } = await api.call(examsApi.create, {
    name: 'Finals',
    termId: courses[0].termId,
    formOpen: at(-9),
    formClose: at(-5),
  });
  const paperIds: string[] = [];
  for (const [index, course] of courses.entries())
    paperIds.push(
      (await api.call(papersApi.create, { id, courseId: course.id, date: at(index - 3), maxMarks: 100 })).id,
    );
  await api.call(examsApi.setStatus, { id, status: 'scheduled' });
  await api.call(examFormsApi.registerEnrolled, { id });
  await api.call(examsApi.setStatus, { id, status: 'evaluating' });
  return { id, paperIds };
}

async function oneCandidate(campus: Campus) {
  const student = await campus.person('student', { name: 'Asha Rao' });
  const optics = await campus.course({ title: 'Optics', credits: 4, students: [student] });
  const logic = await campus.course({ title: 'Logic', credits: 2, students: [student] });
  const exam = await examOf(campus, [optics, logic]);
  for (const [index, marks] of [95, 65].entries())
    await campus.admin.api.call(marksApi.save, { id: exam.paperIds[index], marks: [{ studentId: student.id, marks }] });
  return { student, exam };
}

async function marking(campus: Campus, page: Page, from: 'grid' | 'home' = 'grid') {
  const lecturer = await campus.person('faculty');
  const students = [];
  for (const name of ['Cara', 'Abel', 'Bina', 'Dev']) students.push(await campus.newcomer('student', { name }));
  const [id] = (await examOf(campus, [await campus.course({ faculty: [lecturer], students })])).paperIds;
  await signIn(page, lecturer, from === 'grid' ? `/papers/${id}/marks` : undefined);
  return {
    students,
    cell: (name: string) => page.getByRole('textbox', { name }),
    row: (name: string) => page.getByRole('listitem').filter({ hasText: name }),
    stored: async () => (await campus.admin.api.call(marksApi.grid, { id })).items.map(markOf),
    saveElsewhere: (marks: Mark, was: Mark) =>
      campus.admin.api.call(marksApi.save, { id, marks: [{ studentId: students[0].id, marks, was }] }),
  };
}

test('acceptance 5: published marks of 95 and 65 show as A+ and B with GPA 9.0, with a notification', async ({
  page,
  newPage,
  campus,
}) => {
  const { student, exam } = await oneCandidate(campus);
  await signIn(page, student, '/results');
  await expect(page.getByText('No results yet')).toBeVisible();

  const office = await newPage();
  await signIn(office, campus.admin, `/exams/${exam.id}/publish?tab=students`);
  await office.getByRole('button', { name: 'Asha Rao' }).first().click();
  await expect(office.locator('app-figure', { hasText: 'GPA' })).toContainText('9.0');
  await office.getByRole('button', { name: 'Close' }).click();
  await office.getByRole('button', { name: 'Publish' }).click();
  await office
    .locator('ion-modal', { hasText: 'Publish 2 results to 1 student?' })
    .getByRole('button', { name: 'Publish' })
    .click();

  await expect(page.getByRole('listitem').filter({ hasText: 'Optics' })).toContainText(/95\s\/\s100\s*A\+/);
  await expect(page.getByRole('listitem').filter({ hasText: 'Logic' })).toContainText(/65\s\/\s100\s*B(?!\+)/);
  await expect(page.locator('app-figure', { hasText: 'GPA' })).toContainText('9.0');
  await page.goto('/notifications');
  await expect(page.getByText('Your results for Finals are out')).toHaveCount(1);
});

test('acceptance 6: an exam that is being evaluated shows a student no marks', async ({ page, campus }) => {
  const { student, exam } = await oneCandidate(campus);
  await signIn(page, student, `/results?examId=${exam.id}`);
  await expect(page.getByText('No results yet')).toBeVisible();
  await expect(page.locator('app-results')).not.toContainText(/95|65|A\+|GPA/);
  await page.goto('/transcript');
  await expect(page.getByText('Nothing on record yet')).toBeVisible();
});

test('after a sign-out, Back does not show the results that were open, online or offline', async ({
  page,
  context,
  campus,
}) => {
  const { student, exam } = await oneCandidate(campus);
  await campus.admin.api.call(examsApi.setStatus, { id: exam.id, status: 'published' });
  await signIn(page, student, '/results');
  await expect(page.getByRole('listitem').filter({ hasText: 'Optics' })).toContainText('A+');
  await page.getByRole('link', { name: 'Academic record' }).first().click();
  await expect(page).toHaveURL('/transcript');
  await page.getByRole('link', { name: 'Settings', exact: true }).click();
  await press(page, 'Sign out');
  await expect(page).toHaveURL('/sign-in');
  for (const offline of [false, true]) {
    await context.setOffline(offline);
    await page.goBack();
    await expect(page).toHaveURL('/sign-in');
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    expect(await page.content()).not.toMatch(/Asha|Optics/);
  }
});

test('marks typed on a slow connection survive a reload, each on the right student', async ({ page, campus }) => {
  const { cell, row, stored } = await marking(campus, page);
  await page.route('**/api/papers/*/marks', async (route) => {
    if (route.request().method() === 'PUT') await new Promise((resolve) => setTimeout(resolve, 3000));
    await route.continue().catch(() => undefined);
  });
  await cell('Cara').click();
  await page.keyboard.type('71\n64\n58\n');
  await expect(row('Bina')).toContainText('Pending');
  await page.reload();
  await page.unrouteAll();
  for (const [name, mark] of Object.entries({ Cara: '71', Abel: '64', Bina: '58' }))
    await expect(cell(name)).toHaveValue(mark);
  await expect.poll(stored, { timeout: 15_000 }).toEqual([71, 64, 58, null]);
});

test('a stale edit shows both marks, and the lecturer chooses', async ({ page, campus }) => {
  const { cell, row, stored, saveElsewhere } = await marking(campus, page);
  await saveElsewhere(50, null);
  await expect(cell('Cara')).toHaveValue('50');
  await cell('Cara').fill('55');
  await saveElsewhere(62, 50);
  await cell('Cara').press('Enter');
  await expect(page.getByText('Cara: 62 is saved, and you entered 55.')).toBeVisible();
  await expect(cell('Cara')).toHaveValue('62');
  expect((await stored())[0]).toBe(62);
  await page.getByRole('button', { name: 'Use mine' }).click();
  await expect(row('Cara')).toContainText('Saved');
  expect((await stored())[0]).toBe(55);
});

test('Home leads to the blanks; a column is pasted, a bad mark stays in its cell, and a sheet is imported', async ({
  page,
  campus,
}) => {
  const { cell, row, stored, students } = await marking(campus, page, 'home');
  await page.locator('app-notice', { hasText: '4 exam marks to enter' }).getByRole('link').click();
  await cell('Cara').click();
  await cell('Cara').evaluate((box) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', '39,6\r\n\r\n0\r\n101\r\n');
    box.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
  });
  await expect(row('Cara')).toContainText(/F\s*Saved/);
  await expect(page.getByText('Dev: Enter a mark from 0 to 100.')).toBeVisible();
  expect(await stored()).toEqual([39.6, null, 0, null]);
  await page.keyboard.press('Escape');
  await expect(cell('Dev')).toHaveValue('');

  await page.getByRole('button', { name: 'Import a sheet' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const buffer = Buffer.from(`Roll No;Mark\n${students[1].studentNo};45,5\n${students[3].studentNo};absent`);
  await (await chooser).setFiles({ name: 'marks.csv', mimeType: 'text/csv', buffer });
  await page.getByRole('button', { name: 'Import 2 marks' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(cell('Abel')).toHaveValue('45.5');
  await expect(row('Dev')).toContainText('Absent');
});

test('marks are entered on a phone without a connection, and sent later', async ({
  page,
  campus,
  context,
  consoleErrors,
}) => {
  consoleErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  await page.setViewportSize(PHONE);
  const { cell, row, stored } = await marking(campus, page);
  await cell('Cara').click();
  await context.setOffline(true);
  await page.keyboard.type('80');
  for (const name of ['Next', 'Absent', 'Withheld']) await page.getByRole('button', { name, exact: true }).click();
  await expect(page.getByText('3 waiting to be sent')).toBeVisible();
  expect(await stored()).toEqual([null, null, null, null]);
  await context.setOffline(false);
  await expect(row('Bina')).toContainText('Saved');
  expect(await stored()).toEqual([80, 'AB', 'WH', null]);
});

test('a re-evaluation leads to a revision, which the record and the report show', async ({ page, newPage, campus }) => {
  const { student, exam } = await oneCandidate(campus);
  await campus.admin.api.call(examsApi.setStatus, { id: exam.id, status: 'published' });
  await signIn(page, student, '/results');
  await page.getByRole('button', { name: 'Actions for Logic' }).click();
  await page.getByRole('menuitem', { name: 'Ask for re-evaluation' }).click();
  await page.getByLabel('What should be looked at again?').fill('Page 4 was not marked.');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Re-evaluation requested')).toBeVisible();

  const office = await newPage();
  await signIn(office, campus.admin, '/re-evaluations');
  await office.getByRole('button', { name: /^Asha Rao/ }).click();
  await office.getByLabel('New mark').fill('72');
  await office.getByLabel('Reason').fill('Page 4 adds seven.');
  await office.getByRole('button', { name: 'Record revision' }).click();
  await expect(page.getByText('Revised from 65', { exact: true })).toBeVisible();

  await office.goto('/reports/results');
  await office.getByRole('link', { name: /^B\+\s*1$/ }).click();
  await expect(office.getByRole('row', { name: /Asha Rao/ })).toContainText('Logic');

  await page.getByRole('link', { name: /Cumulative GPA/ }).click();
  await expect(page.locator('app-figure', { hasText: 'Cumulative GPA' })).toContainText('9.33');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download transcript' }).click();
  expect((await download).suggestedFilename()).toBe('Transcript, Asha Rao.pdf');
});

test('a request is answered by keeping the mark', async ({ page, campus }) => {
  const { student, exam } = await oneCandidate(campus);
  await campus.admin.api.call(examsApi.setStatus, { id: exam.id, status: 'published' });
  await student.api.call(revisionsApi.request, { id: exam.paperIds[1], reason: 'Please add it up again.' });
  await signIn(page, campus.admin, '/re-evaluations');
  await page.getByRole('button', { name: /^Asha Rao/ }).click();
  const [mark, reason] = [page.getByLabel('New mark'), page.getByLabel('Reason')];
  const keep = page.getByRole('button', { name: 'Keep the mark' });
  await mark.fill('72');
  await expect(keep).toBeDisabled();
  await mark.fill('65');
  await reason.fill('x'.repeat(1001));
  await keep.click();
  await expect(page.getByText(/at most 1,?000/)).toBeVisible();
  await expect(reason).toHaveValue(/^x+$/);
  await reason.fill('The total is right.');
  await keep.click();
  await expect(page.getByText('No requests are waiting')).toBeVisible();
  const { items } = await student.api.call(resultsApi.list, {});
  expect(items[1]).toMatchObject({ marks: 65, reEvaluationAnswer: 'The total is right.' });
});

test.describe('with the server stopped', () => {
  test.use({ serviceWorkers: 'allow' });

  test('results and the record open without having been visited', async ({ page, campus, server, consoleErrors }) => {
    consoleErrors.allow(/Failed to load resource|net::ERR_/);
    const { student, exam } = await oneCandidate(campus);
    await campus.admin.api.call(examsApi.setStatus, { id: exam.id, status: 'published' });
    await signIn(page, student);
    await expect(page.locator('app-shell[data-offline-ready=true]')).toBeAttached();
    await waitForPrecache(page);
    await server.stop();
    for (const path of [`/results?examId=${exam.id}`, '/transcript']) {
      await page.goto(path);
      await expect(page.locator('app-figure', { hasText: 'GPA' })).toContainText('9.0');
    }
  });
});
