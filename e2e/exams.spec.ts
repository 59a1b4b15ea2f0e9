import { expect, type Page } from '@playwright/test';
import { examFormsApi } from '#models/exams/exam-forms.api';
import { examsApi, papersApi } from '#models/exams/exams.api';
import { dayFromToday } from './support/campus';
import { test } from './support/fixtures';
import { PHONE, pressLast, signIn, waitForPrecache } from './support/screens';

const agree = (page: Page, name: string) => page.locator('app-question-dialog').getByRole('button', { name }).click();

test('an exam goes from a draft, through a rejected and an accepted form, to a hall ticket that a stranger checks', async ({
  page,
  campus,
  newPage,
}) => {
  const student = await campus.person('student', { name: 'Zoë Müller' });
  await campus.course({ code: 'PH1', title: 'Optics', students: [student] });
  await campus.course({ code: 'PH2', title: 'Waves', students: [student] });
  await signIn(page, campus.admin, '/exams');
  await pressLast(page, 'Add the first exam');
  await page.getByLabel('Name').fill('Finals');
  await page.getByLabel('Forms open').fill(`${dayFromToday(-1)}T09:00`);
  await page.getByLabel('Forms close').fill(`${dayFromToday(5)}T17:00`);
  await page.getByLabel('Kind').selectOption({ label: 'Final, or resits' });
  await pressLast(page, 'Add exam');
  await pressLast(page, 'Add all courses');
  await pressLast(page, 'Add papers');
  for (const paper of ['PH1 Optics', 'PH2 Waves']) {
    await pressLast(page, paper);
    await page.getByLabel('Starts').fill(`${dayFromToday(20)}T09:30`);
    await pressLast(page, 'Save');
    await expect(page.getByLabel('Length in minutes')).toBeHidden();
  }
  await page.getByRole('link', { name: 'See who' }).click();
  await expect(page.getByRole('list', { name: 'Clashes' })).toContainText('Zoë Müller');
  await pressLast(page, 'Schedule');
  await pressLast(page, 'Schedule with clashes');

  const phone = await newPage();
  await phone.setViewportSize(PHONE);
  await signIn(phone, student);
  await phone.getByRole('link', { name: 'Fill in the form' }).click();
  await pressLast(phone, 'Submit form for 2 papers');
  await expect(phone.getByText('Your form has been submitted').last()).toBeVisible();

  await page.getByRole('tab', { name: /Forms/ }).click();
  await page.getByRole('checkbox', { name: /Zoë Müller/ }).check();
  await pressLast(page, 'Reject');
  await page.getByLabel('Reason').fill('Choose one of the two.');
  await pressLast(page, 'Reject');
  await expect(phone.getByText('Choose one of the two.').last()).toBeVisible();
  await phone.getByRole('link', { name: 'Change form' }).click();
  await phone.getByRole('checkbox', { name: /Waves/ }).uncheck();
  await pressLast(phone, 'Submit form for 1 paper');

  await pressLast(page, 'Accept all without warnings');
  await agree(page, 'Accept');
  await phone.getByRole('link', { name: 'Hall ticket' }).last().click();
  await expect(phone.getByRole('img', { name: /confirms this hall ticket/ })).toBeVisible();
  const [download] = await Promise.all([phone.waitForEvent('download'), pressLast(phone, 'Download PDF')]);
  expect(download.suggestedFilename()).toBe('Hall ticket.pdf');

  const [{ id }] = (await student.api.call(examsApi.list, {})).items;
  const stranger = await newPage();
  await stranger.goto(new URL((await student.api.call(examFormsApi.ticket, { id })).link).pathname);
  await expect(stranger.getByRole('main')).toContainText(/Genuine and current.*Zoë Müller.*PH1 Optics/s);
  await expect(stranger.getByRole('main')).not.toContainText('Waves');
  const [{ id: paperId }] = (await student.api.call(examsApi.read, { id })).papers;
  await campus.admin.api.call(papersApi.update, { id: paperId, maxMarks: 100, room: 'Annexe' });
  await stranger.reload();
  await expect(stranger.getByText('Superseded')).toBeVisible();

  await page.goto(`/records/${student.id}`);
  await page
    .getByRole('row', { name: /Superseded/ })
    .getByRole('button')
    .click();
  await page.getByRole('menuitem', { name: 'Revoke' }).click();
  await page.getByLabel('Reason').fill('Handed to someone else.');
  await agree(page, 'Revoke');
  await expect(page.getByRole('row', { name: /Revoked/ })).toBeVisible();
  await stranger.reload();
  await expect(stranger.getByText('Do not accept it.')).toBeVisible();
  await expect(stranger.getByRole('main')).not.toContainText('Zoë Müller');
});

test('with the server gone, an unvisited hall ticket opens and the form asks for a connection', async ({
  device,
  campus,
  server,
}) => {
  const student = await campus.person('student');
  const course = await campus.course({ title: 'Optics', students: [student] });
  const { api } = campus.admin;
  const window = { formOpen: `${dayFromToday(-1)}T09:00:00Z`, formClose: `${dayFromToday(5)}T09:00:00Z` };
  const { id } = await api.call(examsApi.create, { name: 'Finals', termId: course.termId, ...window });
  await api.call(papersApi.create, { id, courseId: course.id, date: `${dayFromToday(9)}T09:00:00Z`, maxMarks: 100 });
  await api.call(examsApi.setStatus, { id, status: 'scheduled' });
  await api.call(examFormsApi.registerEnrolled, { id });

  const page = await device.open();
  await signIn(page, student);
  await waitForPrecache(page);
  await expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
  await server.stop();
  await page.goto(`/exams/${id}/ticket`);
  await expect(page.getByRole('img', { name: /confirms this hall ticket/ })).toBeVisible();
  await expect(page.getByText(`${course.code} Optics`)).toBeVisible();
  await page.goto(`/exams/${id}/form`);
  await expect(page.getByText('Connect to continue.').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Submit form/ })).toBeDisabled();
});
