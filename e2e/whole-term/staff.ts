import { expect } from '@playwright/test';
import { dayFromToday } from '../support/campus';
import { openScreen, press, pressLast } from '../support/screens';
import type { College } from './college';
import { answer, follow, openTab, pick, sees, tile } from './gestures';

export async function takeLeave({ registrar, lecturer }: College) {
  await openTab(lecturer, 'HR', 'Leave');
  await pressLast(lecturer, 'Request leave');
  await answer(lecturer, 'Send request', {
    'First day': dayFromToday(7),
    'Last day': dayFromToday(8),
    Reason: 'A conference',
  });

  await openScreen(registrar, 'Home');
  await follow(tile(registrar, 'Pending approvals'), 'Leave requests');
  await sees(registrar, '2 classes');
  await press(registrar, 'Lise Meitner');
  await answer(registrar, 'Approve');
  await expect(lecturer.getByRole('listitem').filter({ hasText: 'A conference' })).toContainText('Approved');
}

export async function runPayroll({ registrar, lecturer }: College) {
  await openScreen(registrar, 'Payroll');
  await pressLast(registrar, 'Add a payslip');
  await pick(registrar, 'Member of staff', 'Lise Meitner');
  await press(registrar, 'Add a deduction');
  await expect(registrar.getByRole('textbox', { name: 'Deductions, line 1: description' })).toBeFocused();
  await answer(registrar, 'Save payslip', {
    'Earnings, line 1: amount': '4,000',
    'Deductions, line 1: description': 'Income tax',
    'Deductions, line 1: amount': '850.50',
  });
  await openTab(lecturer, 'HR', 'Payslips');
  await sees(lecturer, 'No payslips yet');

  await press(registrar, 'Release 1 payslip');
  await answer(registrar, 'Release');
  await sees(lecturer, '$3,149.50');
}

export async function hire({ registrar }: College) {
  await openScreen(registrar, 'Openings');
  await pressLast(registrar, 'Post an opening');
  await answer(registrar, 'Post opening', { Title: 'Lecturer in Acoustics', 'Closing date': dayFromToday(20) });
  await press(registrar, 'Add an applicant');
  await answer(registrar, 'Add applicant', { 'Full name': 'Nia Cole', 'E-mail': 'nia@mail.example' });
  for (const stage of ['Shortlisted', 'Interview', 'Offered', 'Hired'])
    await press(registrar, `Move Nia Cole to ${stage}`);

  await press(registrar, 'Create account');
  await press(registrar.locator('ion-modal.show-modal'), 'Create account');
  await sees(registrar, 'Sign-in for Nia Cole');
  await answer(registrar, 'Done');
}
