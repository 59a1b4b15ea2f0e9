import { expect } from '@playwright/test';
import { dayFromToday } from '../support/campus';
import { openScreen, press } from '../support/screens';
import type { College } from './college';
import { answer, chooseFromMenu, fill, follow, openTab, sees, tile } from './gestures';

export async function billCohort({ registrar, student }: College) {
  await openScreen(registrar, 'Fee runs');
  await follow(registrar, 'New fee run');
  await registrar.getByRole('combobox', { name: 'Whom to bill' }).selectOption({ label: 'A cohort' });
  await registrar.getByRole('combobox', { name: 'Cohort' }).selectOption({ label: 'Year one' });
  await fill(registrar, {
    Name: 'First term fees',
    'line 1: description': 'Tuition',
    'line 1: amount': '1,200',
    'Due date': dayFromToday(14),
  });
  await press(registrar, 'Preview');
  await answer(registrar, 'Issue 3 invoices');
  await expect(tile(student, 'Unpaid balance')).toContainText('$1,200.00');
}

export async function payAtTheDesk({ registrar, student }: College) {
  await openTab(student, 'Fees');
  await follow(student, 'First term fees');
  await press(student, 'Pay');
  await sees(student, 'Pay at your college’s fees office.');
  const quoted = await student
    .getByText(/^INV-\d+$/)
    .filter({ visible: true })
    .first()
    .innerText();

  await openScreen(registrar, 'Cash desk');
  await registrar.getByRole('combobox', { name: 'Student' }).fill(quoted);
  await registrar.getByRole('option', { name: /Zoë Mensah/ }).click();
  await press(registrar, /^Record .*1,200\.00/);
  await expect(registrar.getByRole('article', { name: 'Receipt' })).toContainText(quoted);
  await sees(student, 'Thank you.');
}

export async function refund({ registrar, student }: College) {
  await openScreen(registrar, 'Refunds');
  await follow(registrar, 'Find a payment');
  await chooseFromMenu(registrar, 'RCT-000001', 'Refund');
  await answer(registrar, /^Refund .*200\.00/, { Amount: '200', Reason: 'Hardship award' });
  await sees(student, 'Hardship award');

  await openScreen(registrar, 'Home');
  await expect(tile(registrar, 'Fee collection')).toContainText(/Outstanding\s*\S*2,400\.00/);
}
