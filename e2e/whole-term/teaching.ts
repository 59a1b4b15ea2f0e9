import { expect } from '@playwright/test';
import { dayFromToday } from '../support/campus';
import { chooseFile } from '../support/files';
import { press, pressLast, waitForPrecache } from '../support/screens';
import type { College } from './college';
import { answer, fill, follow, openTab, sees, tile } from './gestures';

export async function shareMaterial({ lecturer, student }: College) {
  await openTab(lecturer, 'Academics', 'Courses');
  await follow(lecturer, /^Optics/);
  await pressLast(lecturer, 'Add files');
  await chooseFile(lecturer, 'Week 1 notes.txt', 'Light bends at a boundary.');
  await expect(lecturer.getByRole('button', { name: /^Remove/ })).toBeVisible();
  await answer(lecturer, 'Add to course');

  await openTab(student, 'Academics', 'Courses');
  await follow(student, /^Optics/);
  await student.getByText('Week 1 notes', { exact: true }).click();
  await sees(student, 'Light bends at a boundary.');
  await student.goBack();
}

export async function teachOffline({ lecturer, student }: College) {
  await openTab(lecturer, 'Home');
  await expect(lecturer.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
  await waitForPrecache(lecturer);
  await lecturer.context().setOffline(true);

  await follow(tile(lecturer, "Today's classes"), 'Optics');
  await press(lecturer, 'All present');
  await press(lecturer.getByRole('group', { name: 'Ben Okri' }), 'Absent');
  await press(lecturer, 'Save');
  const pending = lecturer.getByRole('group').getByText('Pending');
  await expect(pending).toHaveCount(3);

  await lecturer.context().setOffline(false);
  await expect(pending).toHaveCount(0);
  await openTab(student, 'Home');
  await expect(tile(student, 'Attendance')).toContainText('100.0%');
}

export async function submitAndGrade({ lecturer, student }: College) {
  await openTab(lecturer, 'Academics', 'Courses');
  await follow(lecturer, /^Optics/);
  await lecturer.getByRole('tab', { name: 'Assignments' }).click();
  await pressLast(lecturer, 'Set an assignment');
  await answer(lecturer, 'Set assignment', { Title: 'Lens essay', Due: `${dayFromToday(3)}T17:00`, 'Out of': '20' });

  await follow(tile(student, 'Assignments due'), 'Lens essay');
  await fill(student, { 'Your answer': 'A lens is two boundaries.' });
  await press(student, 'Submit');
  await sees(student, 'Version 1');

  await openTab(lecturer, 'Home');
  await follow(lecturer, 'Awaiting grading');
  await follow(lecturer, 'Lens essay');
  await follow(lecturer, 'Start grading');
  await sees(lecturer, 'A lens is two boundaries.');
  await fill(lecturer, { 'Marks out of 20': '17', Feedback: 'Short, and right.' });
  await press(lecturer, 'Save');
  await sees(student, 'Short, and right.');
}
