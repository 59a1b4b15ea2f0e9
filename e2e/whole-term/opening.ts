import { expect, type Page } from '@playwright/test';
import { dayFromToday, PASSWORD } from '../support/campus';
import { chooseFile } from '../support/files';
import { openScreen, press } from '../support/screens';
import { type College, COURSES, ENROLMENTS, PEOPLE, TIMETABLE } from './college';
import { answer, fill, follow, sees, tile } from './gestures';

async function followChecklist(registrar: Page, step: string) {
  await openScreen(registrar, 'Home');
  await follow(registrar, new RegExp(`${step}.*Next$`));
}

async function importSheet(registrar: Page, sheet: string, rows: string) {
  await chooseFile(registrar, 'sheet.csv', sheet);
  await press(registrar, `Import ${rows}`);
  await sees(registrar, `Imported ${rows}`);
}

export async function setUp({ server, registrar }: College) {
  await expect.poll(() => server.output).toContain('/setup#token=');
  await registrar.goto(server.output.match(/\/setup#token=\S+/)[0]);
  await fill(registrar, {
    'Institution name': 'Harbour College',
    'Your name': 'Amara Okafor',
    'E-mail': 'amara@college.test',
    Password: PASSWORD,
  });
  await registrar.getByLabel('Currency').selectOption({ label: 'USD – US Dollar' });
  await press(registrar, 'Create campus');

  await followChecklist(registrar, 'Add a term');
  await press(registrar, 'Add the first term');
  await answer(registrar, 'Add term', {
    Name: 'First term',
    'First day': dayFromToday(-7),
    'Last day': dayFromToday(60),
  });
}

export async function importRoster({ registrar }: College) {
  await followChecklist(registrar, 'Bring in your people');
  await importSheet(registrar, PEOPLE, '4 people');

  await followChecklist(registrar, 'Add courses');
  await sees(registrar, 'No courses yet');
  await follow(registrar.getByRole('main'), /^Import$/);
  await expect(registrar.getByRole('tab', { selected: true })).toHaveText('Courses');
  await importSheet(registrar, COURSES, '2 courses');
  await follow(registrar, 'Import enrolments');
  await sees(registrar, 'who takes what');
  await importSheet(registrar, ENROLMENTS, '6 enrolments');
}

export async function fillTimetable({ registrar }: College) {
  await follow(registrar, 'Import the timetable');
  await sees(registrar, 'One row for each weekly class');
  await importSheet(registrar, TIMETABLE, '7 weekly classes');
  await follow(registrar, 'Open the timetable');
  await expect(registrar.getByRole('button', { name: /Optics.*Hall A/ })).toHaveCount(7);
}

export async function invitePeople({ registrar, lecturer, student }: College) {
  await followChecklist(registrar, 'Invite people');
  await sees(registrar, 'This server has no mail set up.');
  await expect(registrar.getByRole('button', { name: 'Send by e-mail' })).toBeHidden();
  await press(registrar, 'Print slips');

  for (const [name, phone] of Object.entries({ 'Lise Meitner': lecturer, 'Zoë Mensah': student })) {
    await phone.goto(await registrar.locator('.slips > *', { hasText: name }).locator('code').innerText());
    await fill(phone, { 'New password': PASSWORD });
    await press(phone, 'Save and sign in');
    await expect(tile(phone, "Today's classes")).toContainText('Optics');
    await sees(phone, name);
  }
  await openScreen(registrar, 'Home');
  await expect(tile(registrar, 'Fee collection')).toBeVisible();
  await expect(tile(registrar, 'Get your college started')).toBeHidden();
}
