import { expect, type Page } from '@playwright/test';
import { dayFromToday } from '../support/campus';
import { openScreen, press } from '../support/screens';
import type { College } from './college';
import { answer, chooseFromMenu, follow, openTab, sees, tile } from './gestures';

const MARKS = { Optics: '95\n48\n71\n', Waves: '65\nAB\n80\n' };

async function openNotification(phone: Page, title: string) {
  await openTab(phone, 'Home');
  await follow(phone, /^Notifications/);
  await phone.getByRole('list', { name: 'notifications' }).getByText(title).click();
}

function gpa(student: Page) {
  return student.locator('app-figure', { hasText: 'GPA' }).filter({ visible: true });
}

export async function scheduleExam({ registrar }: College) {
  await openScreen(registrar, 'Schedule');
  await press(registrar, 'Add the first exam');
  await registrar.getByLabel('Kind').selectOption({ label: 'Final, or resits' });
  await answer(registrar, 'Add exam', {
    Name: 'Finals',
    'Forms open': `${dayFromToday(-1)}T09:00`,
    'Forms close': `${dayFromToday(5)}T17:00`,
  });
  await press(registrar, 'Add all courses');
  await answer(registrar, 'Add papers');

  await follow(registrar, 'Open the timetabler');
  await press(registrar, 'Choose days and slots');
  await answer(registrar, 'Find a timetable');
  await sees(registrar, 'No clashes for any of 3 students');
  await press(registrar, 'Apply');
  await answer(registrar, 'Apply');
  await sees(registrar, "This is the exam's timetable");

  await follow(registrar, 'Go to the exam');
  await press(registrar, 'Schedule');
  await answer(registrar, 'Schedule');
}

export async function registerCandidates({ registrar, student }: College) {
  await openNotification(student, 'Exams scheduled: Finals');
  await follow(student, 'Fill in the form');
  await press(student, 'Submit form for 2 papers');

  await openScreen(registrar, 'Home');
  await follow(tile(registrar, 'Pending approvals'), /form/i);
  await press(registrar, 'Accept all without warnings');
  await answer(registrar, 'Accept');
  await follow(student, 'Hall ticket');
  await expect(student.getByRole('img', { name: /confirms this hall ticket/ })).toBeVisible();

  await press(registrar, 'Register everyone enrolled');
  await answer(registrar, 'Register');
  await sees(registrar, '3 accepted');
}

export async function enterMarks({ registrar, lecturer }: College) {
  await press(registrar, 'Start marking');
  await answer(registrar, 'Start marking');

  for (const [paper, marks] of Object.entries(MARKS)) {
    await openTab(lecturer, 'Exams', 'Marks');
    await follow(lecturer, new RegExp(`PH10. ${paper}`));
    await lecturer.getByRole('textbox', { name: 'Zoë Mensah' }).click();
    await lecturer.keyboard.type(marks);
    await expect(lecturer.getByRole('listitem').filter({ hasText: 'Saved' })).toHaveCount(3);
  }
}

export async function publish({ registrar, student }: College) {
  await openTab(student, 'Exams', 'Results');
  await sees(student, 'No results yet');

  await follow(registrar, 'Review and publish');
  await sees(registrar, 'Ready to publish');
  await press(registrar, 'Publish');
  await answer(registrar, 'Publish');

  await openNotification(student, 'Your results for Finals are out');
  await expect(gpa(student)).toContainText('9.0');
}

export async function reEvaluate({ registrar, student }: College) {
  await chooseFromMenu(student, 'Waves', 'Ask for re-evaluation');
  await answer(student, 'Send request', { 'What should be looked at again?': 'Page 4 was not marked.' });

  await openScreen(registrar, 'Home');
  await follow(tile(registrar, 'Pending approvals'), /re-evaluation/i);
  await press(registrar, /^Zoë Mensah/);
  await answer(registrar, 'Record revision', { 'New mark': '72', Reason: 'Page 4 adds seven.' });
  await sees(student, 'Revised from 65');
  await expect(gpa(student)).toContainText('9.33');
}
