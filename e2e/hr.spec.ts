import { expect } from '@playwright/test';
import { leaveApi } from '#models/hr/leave.api';
import { payslipsApi } from '#models/hr/payroll.api';
import { openingsApi } from '#models/hr/recruitment.api';
import { dayFromToday } from './support/campus';
import { chooseFile } from './support/files';
import { test } from './support/fixtures';
import { PHONE, signIn } from './support/screens';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

async function fillLeave(page, from, to) {
  await page.getByLabel('First day').fill(`2031-06-0${from}`);
  await page.getByLabel('Last day').fill(`2031-06-0${to}`);
}

test('acceptance 8: leave that overlaps a pending request is rejected', async ({ page, newPage, campus }) => {
  const lecturer = await campus.person('faculty');
  await lecturer.api.call(leaveApi.create, { type: 'casual', from: '2031-06-03', to: '2031-06-05' });
  await signIn(page, lecturer, '/leave');
  await button(page, 'Request leave').click();
  for (const from of [4, 5]) {
    await fillLeave(page, from, 6);
    await button(page, 'Send request').click();
    await expect(
      page.getByText('These dates overlap your pending casual leave of 3 Jun 2031 to 5 Jun 2031.'),
    ).toBeVisible();
  }
  // The form stops it before it is sent, so the server is asked directly.
  const overlapping = lecturer.api.call(leaveApi.create, { type: 'casual', from: '2031-06-04', to: '2031-06-06' });
  await expect(overlapping).rejects.toThrow(/422.*overlap/);
  expect((await lecturer.api.call(leaveApi.list, {})).total).toBe(1);
  await fillLeave(page, 6, 7);
  await expect(page.getByText('Casual leave with this request: 5 days in 2031')).toBeVisible();
  await button(page, 'Send request').click();
  await expect(page.getByRole('row', { name: /Pending/ })).toHaveCount(2);

  const desk = await newPage();
  await signIn(desk, campus.admin, '/leave/approvals');
  await desk.getByRole('columnheader').getByRole('checkbox').check();
  await button(desk, 'Approve').click();
  await desk.locator('ion-modal.show-modal').getByRole('button', { name: 'Approve' }).click();
  await expect(desk.getByText('Nothing is waiting')).toBeVisible();
  await expect(page.getByRole('row', { name: /Approved/ })).toHaveCount(2);
});

test('leave asked for offline and refused later comes back editable', async ({ newPage, campus }) => {
  const lecturer = await campus.person('faculty');
  const page = await newPage({ viewport: PHONE });
  await signIn(page, lecturer, '/leave');
  await expect(page.getByText('No leave requests yet')).toBeVisible();
  await button(page, 'Request leave').first().click();
  await fillLeave(page, 4, 6);
  await page.getByLabel('Reason').fill('A wedding');
  await page.route('**/api/**', (request) => request.abort());
  await button(page, 'Send request').click();
  await expect(page.getByRole('status').filter({ hasText: /Not sent yet.*Casual leave/ })).toBeVisible();
  await lecturer.api.call(leaveApi.create, { type: 'sick', from: '2031-06-03', to: '2031-06-05' });
  await page.unroute('**/api/**');

  await page.goto('/outbox');
  await expect(page.getByText(/overlap your pending sick leave/)).toBeVisible();
  await page.getByRole('link', { name: 'Edit' }).click();
  await expect(page.getByLabel('Reason')).toHaveValue('A wedding');
  await page.getByLabel('First day').fill('2031-06-08');
  await expect(page.getByLabel('Last day')).toHaveValue('2031-06-08');
  await button(page, 'Send request').click();
  await expect(page.getByText('Casual, 1 day')).toBeVisible();
  await button(page, /^Actions for .*8/).click();
  await page.getByRole('menuitem', { name: 'Cancel request' }).click();
  await expect(button(page, 'Keep it')).toBeVisible();
  await button(page, 'Cancel request').click();
  await expect(page.locator('app-leave-stamp').first()).toHaveText('Cancelled');
  await page.goto('/outbox');
  await expect(page.getByText('Everything is sent')).toBeVisible();
});

test('acceptance 9: a payslip with deductions above its gross is refused', async ({ page, newPage, campus }) => {
  const [lecturer, colleague] = [await campus.person('faculty'), await campus.person('faculty')];
  await signIn(page, campus.admin, '/payroll?month=2031-01');
  await button(page, 'Add a payslip').click();
  await page.getByRole('combobox', { name: 'Member of staff' }).fill(lecturer.email);
  await page.getByRole('option', { name: lecturer.email }).click();
  await page.getByLabel('Earnings, line 1: amount').fill('50000');
  await button(page, 'Add a deduction').click();
  await page.getByLabel('Deductions, line 1: description').fill('Loan');
  await page.getByLabel('Deductions, line 1: amount').fill('60000');
  await button(page, 'Save payslip').click();
  await expect(page.getByText('Net pay cannot be below zero')).toBeVisible();
  // The form stops it before it is sent, so the server is asked directly.
  const pay = { userId: lecturer.id, month: '2031-01', gross: 50_000, deductions: 60_000 };
  await expect(campus.admin.api.call(payslipsApi.create, pay)).rejects.toThrow(/422.*below zero/);
  expect((await campus.admin.api.call(payslipsApi.list, {})).total).toBe(0);

  await page.getByLabel('Deductions, line 1: amount').fill('48999.55');
  await button(page, 'Save payslip').click();
  await expect(page.getByRole('row', { name: /Draft/ })).toHaveCount(1);
  await page.goto('/payroll/import?month=2031-01');
  await chooseFile(page, 'pay.csv', `email;gross\n${colleague.email};2.000,42`);
  await button(page, 'Import 1 payslip').click();
  await page.getByRole('link', { name: 'Review the month' }).click();
  await expect(page.locator('app-figure', { hasText: 'Net pay' })).toContainText('$3,000.87');

  const phone = await newPage({ viewport: PHONE });
  await signIn(phone, lecturer, '/payslips');
  await expect(phone.getByText('No payslips yet')).toBeVisible();
  await button(page, 'Release 2 payslips').click();
  await button(page, 'Release').click();
  await expect(phone.locator('app-payslip-view .total')).toContainText('$1,000.45');

  await page
    .getByRole('row', { name: /1,000\.45/ })
    .getByRole('button')
    .first()
    .click();
  await button(page, 'Correct').click();
  await page.getByLabel('Earnings, line 1: amount').fill('50100');
  await page.getByLabel('Reason for the correction').fill('Back pay');
  await button(page, 'Save').click();
  await expect(phone.locator('app-payslip-view')).toContainText(/Back pay[^]*\$1,100\.45/);
});

test('a lecturer applies and logs a course; an administrator hires an outsider', async ({ page, newPage, campus }) => {
  const lecturer = await campus.person('faculty');
  const { id } = await campus.admin.api.call(openingsApi.create, { title: 'Reader', closesAt: dayFromToday(5) });
  const phone = await newPage({ viewport: PHONE });
  await signIn(phone, lecturer, `/openings/${id}`);
  await button(phone, 'Apply').click();
  await chooseFile(phone, 'cv.txt', 'My life');
  await expect(phone.getByRole('button', { name: /^Remove/ })).toBeVisible();
  await button(phone, 'Send application').click();

  await signIn(page, campus.admin, `/openings/${id}`);
  await button(page, /^Move .* to Shortlisted/).click();
  await expect(phone.locator('[aria-current=step]')).toHaveText('Shortlisted');
  await button(page, 'Add an applicant').click();
  await page.getByLabel('Full name').fill('Nia Cole');
  await page.getByLabel('E-mail').fill('nia@mail.example');
  await button(page, 'Add applicant').click();
  await button(page, /^Nia Cole/).click();
  await page.getByLabel('Private notes').fill('Excellent talk');
  await button(page, 'Save').click();
  await button(page, /^Nia Cole Excellent talk/).hover();
  await page.mouse.down();
  const { x, y } = await page.getByRole('region', { name: 'Hired' }).boundingBox();
  await page.mouse.move(x + 60, y + 80, { steps: 8 });
  await page.mouse.up();
  await button(page, 'Create account').click();
  await page.locator('ion-modal.show-modal').getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText('Sign-in for Nia Cole')).toBeVisible();

  await phone.goto('/development');
  await button(phone, 'Log an entry').first().click();
  await phone.getByLabel('Title').fill('First aid');
  await phone.getByLabel('Hours').fill('7.5');
  await button(phone, 'Save entry').click();
  await expect(phone.locator('app-figure')).toContainText('7.5');
});
