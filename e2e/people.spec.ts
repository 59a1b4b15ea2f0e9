import { expect, type Page } from '@playwright/test';
import { groupsApi } from '#models/people/groups.api';
import { PASSWORD, dayFromToday } from './support/campus';
import { peopleApi } from '#models/people/people.api';
import { test } from './support/fixtures';
import { openScreen, PHONE, signIn } from './support/screens';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const fill = (page: Page, label: string, text: string) => page.getByLabel(label, { exact: true }).fill(text);

test('acceptance 1: a new student is enrolled, must change password, and sees the course', async ({
  page,
  campus,
  newPage,
}) => {
  await signIn(page, campus.admin);

  await openScreen(page, 'Terms');
  await press(page, 'Add the first term');
  await fill(page, 'Name', 'Spring');
  await fill(page, 'First day', dayFromToday(-10));
  await fill(page, 'Last day', dayFromToday(90));
  await press(page, 'Add term');
  await expect(page.getByRole('row', { name: /Spring.*Current/ })).toBeVisible();

  await openScreen(page, 'People');
  await press(page, 'Add a person');
  await fill(page, 'Full name', 'Zoë Mensah');
  await fill(page, 'E-mail', 'Zoe@college.test');
  await fill(page, 'Student number', '00731');
  await press(page, 'Add person');
  const temporary = await page.getByRole('group', { name: 'Temporary password' }).locator('code').innerText();
  await press(page, 'Done');

  await openScreen(page, 'Courses');
  await press(page, 'Add a course');
  await fill(page, 'Title', 'Marine Biology');
  await fill(page, 'Code', 'BI210');
  await fill(page, 'Credits', '4');
  await press(page, 'Add course');
  await press(page, 'Enrol students');
  await page.getByRole('combobox', { name: 'Students' }).fill('zoe');
  await page.getByRole('option', { name: 'Zoë Mensah 00731' }).click();
  await press(page, 'Enrol');
  await expect(page.getByRole('row', { name: /Zoë Mensah/ })).toBeVisible();

  const phone = await newPage({ viewport: PHONE });
  await signIn(phone, { email: 'zoe@college.test', password: temporary }, '/courses');
  await expect(phone.getByRole('heading', { name: 'Choose your own password' })).toBeVisible();
  await fill(phone, 'Temporary password', temporary);
  await fill(phone, 'New password', PASSWORD);
  await press(phone, 'Change password');
  await phone.getByRole('link', { name: 'Marine Biology' }).click();
  await expect(phone.getByText('BI210 · Spring · 4 credits')).toBeVisible();
  await expect(phone.getByRole('tab')).toHaveText(['Content', 'Assignments', 'Questions', 'Classes']);
});

test('a form shows each error at its field, and asks before losing what was typed', async ({ page, campus }) => {
  await signIn(page, campus.admin);
  await openScreen(page, 'People');
  await press(page, 'Add a person');
  await fill(page, 'E-mail', campus.admin.email.toUpperCase());
  await press(page, 'Add person');
  await expect(page.getByLabel('Full name')).toBeFocused();
  await expect(page.getByLabel('Full name')).toHaveAccessibleDescription('This is required.');

  await fill(page, 'Full name', 'Second Amara');
  await press(page, 'Add person');
  await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription(/Amara Okafor already has/);

  await page.keyboard.press('Escape');
  await press(page, 'Keep editing');
  await expect(page.getByLabel('Full name')).toHaveValue('Second Amara');
  await expect(page.getByText('Discard what you typed?')).toBeHidden();
  await page.goBack();
  await press(page, 'Keep editing');
  await expect(page).toHaveURL(/\/people/);
  await page.goBack();
  await press(page, 'Discard');
  await expect(page).toHaveURL(/\/home/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a list keeps its search in the address, and a bulk action reaches every page', async ({
  page,
  campus,
  newPage,
}) => {
  for (let number = 10; number < 65; number++) {
    const student = { name: `Student ${number}`, email: `s${number}@college.test`, role: 'student', invite: true };
    await campus.admin.api.send('POST', '/users', student);
  }
  await signIn(page, campus.admin);
  await openScreen(page, 'People');
  await page.getByRole('searchbox', { name: 'Search people' }).fill('nobody');
  await press(page, 'Clear search and filters');
  await page.getByRole('combobox', { name: 'Role' }).selectOption('Student');
  await expect(page.getByText('1–50 of 55 people')).toBeVisible();
  await press(page, 'Next');
  await page.getByRole('link', { name: 'Student 64' }).click();
  await page.getByRole('button', { name: 'back' }).click();
  await expect(page).toHaveURL(/role=student&page=2/);
  await page.reload();
  await expect(page.getByText('51–55 of 55 people')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Select this page' }).check();
  await press(page, 'Select all 55');
  await expect(page.getByText('55 selected')).toBeVisible();
  await press(page, 'Print invitations');
  await expect(page.getByRole('img', { name: /^Invitation for/ })).toHaveCount(55);

  await page.goto('/people?q=s2&invite=1');
  await press(page, 'Print slips');
  await expect(page.getByText('10 slips')).toBeVisible();

  const phone = await newPage({ viewport: PHONE });
  await phone.goto(await page.locator('code').first().innerText());
  await fill(phone, 'New password', PASSWORD);
  await press(phone, 'Save and sign in');
  await expect(phone).toHaveURL(/\/home/);
});

test('a cohort is filled and enrolled, a student is withdrawn, and the accent is changed', async ({ page, campus }) => {
  const course = await campus.course();
  for (const name of ['Ines Brandt', 'Idris Nowak']) await campus.newcomer('student', { name });
  await signIn(page, campus.admin);

  await openScreen(page, 'Cohorts');
  await press(page, 'Add the first cohort');
  await fill(page, 'Name', 'Year one');
  await page.keyboard.press('Enter');
  await press(page, 'Add members');
  for (const name of ['Ines', 'Idris']) {
    await page.getByRole('combobox', { name: 'Students' }).fill(name);
    await page.getByRole('option', { name }).click();
  }
  await press(page, 'Add');
  await expect(page.getByRole('list', { name: 'cohorts' })).toContainText('2 members');

  await page.goto(`/courses/${course.id}?tab=roster`);
  await press(page, 'Enrol students');
  await page.getByLabel('A whole cohort').selectOption('Year one');
  await press(page, 'Enrol');
  await press(page, 'Actions for Ines Brandt');
  await page.getByRole('menuitem', { name: 'Withdraw' }).click();
  await press(page, 'Withdraw');
  await expect(page.getByRole('table').getByRole('link')).toHaveText(['Idris Nowak']);

  await openScreen(page, 'Institution');
  await page.getByRole('radio', { name: 'plum' }).check();
  await press(page, 'Save');
  await expect(page.locator('html')).toHaveAttribute('data-accent', 'plum');
});

test('ticked people are moved and deactivated, staff aside, and their cohort joins two courses at once', async ({
  page,
  campus,
}) => {
  for (const title of ['Optics', 'Mechanics']) await campus.course({ title });
  for (const name of ['Ines Brandt', 'Idris Nowak']) await campus.newcomer('student', { name });
  await campus.admin.api.call(groupsApi.create, { kind: 'cohorts', name: 'Year one' });
  const tickAll = () => page.getByRole('checkbox', { name: 'Select this page' }).check();
  await signIn(page, campus.admin, '/people');

  await tickAll();
  await press(page, 'Move to a cohort');
  await page.locator('ion-modal').getByLabel('Cohort').selectOption('Year one');
  await press(page, 'Move');
  await expect(page.getByText('2 people moved')).toBeVisible();

  await openScreen(page, 'Cohorts');
  await press(page, 'Enrol in courses');
  for (const name of ['Optics', 'Mechanics']) {
    await page.getByRole('combobox', { name: 'Courses' }).fill(name);
    await page.getByRole('option', { name }).click();
  }
  await press(page, 'Enrol');
  await expect(page.getByText('4 enrolments added')).toBeVisible();

  await page.goto('/people');
  await tickAll();
  await press(page, 'Deactivate');
  await page.locator('ion-modal').getByRole('button', { name: 'Deactivate' }).click();
  await expect(page.getByRole('row', { name: /Deactivated/ })).toHaveCount(2);
});

test('a term added offline is shown as waiting, and is sent on reconnecting', async ({ page, context, campus }) => {
  await signIn(page, campus.admin);
  await openScreen(page, 'Terms');
  await press(page, 'Add the first term');
  await fill(page, 'Name', 'Summer');
  await fill(page, 'First day', dayFromToday(100));
  await fill(page, 'Last day', dayFromToday(160));
  await context.setOffline(true);
  await press(page, 'Add term');
  await expect(page.getByRole('status').filter({ hasText: 'Not sent yet' })).toContainText('Term Summer');
  await context.setOffline(false);
  await expect(page.getByRole('row', { name: /Summer.*Upcoming/ })).toBeVisible();
});

test('an edit leaves alone what a colleague changed while its form was open', async ({ page, campus }) => {
  const { id } = await campus.newcomer('admin', { name: 'Noor Hadad' });
  await signIn(page, campus.admin, `/people/${id}`);
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  const dialog = page.locator('ion-modal.show-modal');
  await dialog.getByLabel(/^(Full name|Name)/).fill('Noor Haddad');
  await campus.admin.api.call(peopleApi.update, { id, role: 'faculty' });
  await dialog.getByRole('button', { name: /^Save/ }).click();
  await expect(dialog).toBeHidden();
  expect(await campus.admin.api.call(peopleApi.read, { id })).toMatchObject({ name: 'Noor Haddad', role: 'faculty' });
});
