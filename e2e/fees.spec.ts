import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { groupsApi } from '#models/groups.api';
import { invoicesApi } from '#models/invoices.api';
import { cardsApi, paymentsApi } from '#models/payments.api';
import { pdfText } from '../server/providers/pdf/read-pdf.testing';
import { demoTest, test } from './support/fixtures';
import { PHONE, signIn } from './support/screens';

async function bill(admin, student, label = 'Field trip', amount = 12_550) {
  const items = [{ label, amount }];
  const { id } = await admin.api.call(invoicesApi.create, { studentId: student.id, items, dueDate: '2099-01-01' });
  return admin.api.call(invoicesApi.issue, { id });
}

async function payWith(page: Page, number: string) {
  await page.getByRole('textbox', { name: 'Card number' }).fill(number);
  await page.getByRole('button', { name: /^Pay .*125\.50/ }).click();
}

async function downloaded(page: Page, button: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: button, exact: true }).click();
  return readFile(await (await download).path());
}

async function pickStudent(page: Page, name: string, field = page.getByRole('combobox', { name: /^Student/ })) {
  await field.fill(name);
  await page.getByRole('option', { name: new RegExp(name) }).click();
}

demoTest('acceptance 7: a declined card leaves the invoice issued, and a good one pays it', async ({ page, demo }) => {
  const { id, number } = await bill(demo.admin, demo.student);
  await page.setViewportSize(PHONE);
  await signIn(page, demo.student, `/invoices/${id}`);
  await page.getByRole('button', { name: 'Pay', exact: true }).click();
  await payWith(page, '4000 0000 0000 0002');
  await expect(page.getByRole('alert')).toHaveText('Your card was declined.');
  await expect(page.locator('app-fee-stamp').first()).toHaveText('Unpaid');

  await payWith(page, '4242 4242 4242 4242');
  await expect(page.locator('app-fee-stamp').first()).toHaveText('Paid');
  const receipt = await pdfText(await downloaded(page, 'Receipt'));
  for (const part of [number, 'RCT-', '$125.50']) expect(receipt).toContain(part);
});

demoTest('a pay link takes a 3-D Secure card with nobody signed in', async ({ page, demo }) => {
  const { id } = await bill(demo.admin, demo.student);
  await page.goto((await demo.student.api.call(cardsApi.link, { id })).url);
  await payWith(page, '4000 0000 0000 3220');
  await page.getByRole('button', { name: 'Fail' }).click();
  await expect(page.getByRole('alert')).toContainText('unable to authenticate');
  await payWith(page, '4000 0000 0000 3220');
  await page.getByRole('button', { name: 'Complete' }).click();
  await expect(page.getByText('Your receipt is in the app.')).toBeVisible();
  expect((await demo.admin.api.call(invoicesApi.read, { id })).status).toBe('paid');
});

demoTest(
  'a payment that is being confirmed disables Pay, and Pay says when Stripe or the network is away',
  async ({ page, demo, consoleErrors }) => {
    const confirming = await bill(demo.admin, demo.student, 'Lab coat');
    await bill(demo.admin, demo.student, 'Locker hire');
    await demo.student.api.call(cardsApi.intent, { id: confirming.id, confirming: true });
    await signIn(page, demo.student, `/invoices/${confirming.id}`);
    await expect(page.getByText('Confirming payment')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Pay', exact: true })).toBeDisabled();

    await expect(page.locator('app-shell')).toHaveAttribute('data-offline-ready', 'true');
    await page.route('**/api/**', (route) => route.abort());
    await page.getByRole('link', { name: 'Invoices' }).click();
    await page.getByRole('link', { name: 'Locker hire' }).click();
    await page.getByRole('button', { name: 'Pay', exact: true }).click();
    await expect(page.getByRole('alert')).toHaveText('Connect to continue.');

    consoleErrors.allow(/502/);
    await page.unrouteAll();
    const json = { code: 'stripe_unreachable', message: 'The card service cannot be reached.' };
    await page.route('**/payment-intent', (route) => route.fulfill({ status: 502, json }));
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByRole('alert')).toHaveText(json.message);
    await expect(page.getByText('Offline – showing saved data')).toBeHidden();
  },
);

test('an invoice is drafted, issued, paid at the desk and refunded, and the refund is reversed', async ({
  page,
  newPage,
  campus,
}) => {
  const student = await campus.person('student', { name: 'Zoe Quill' });
  await signIn(page, campus.admin, '/fees');
  const dialog = page.locator('ion-modal.show-modal');
  await page.getByRole('button', { name: 'Payment instructions' }).click();
  await dialog.getByLabel('How to pay').fill('Pay at the bursary.');
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog).toBeHidden();
  await page.getByRole('button', { name: 'New invoice' }).first().click();
  await pickStudent(page, 'Zoe Quill', dialog.getByRole('combobox', { name: 'Student' }));
  await page.getByLabel('line 1: description').fill('Tuition');
  await page.getByLabel('line 1: amount').fill('1,200.50');
  await page.getByRole('button', { name: 'Save draft' }).click();
  await page.getByRole('button', { name: 'Issue', exact: true }).click();
  await dialog.getByRole('button', { name: 'Issue' }).click();
  await expect(page.getByText('Issued as INV-000001')).toBeVisible();

  const phone = await newPage({ viewport: PHONE });
  await signIn(phone, student, page.url());
  await phone.getByRole('button', { name: 'Pay', exact: true }).click();
  await expect(phone.getByText('Pay at the bursary.')).toBeVisible();

  await page.getByRole('link', { name: 'Cash desk' }).click();
  await pickStudent(page, 'Zoe Quill');
  await page.getByRole('button', { name: 'Cheque' }).click();
  await page.getByRole('button', { name: /^Record .*1,200\.50/ }).click();
  await expect(page.getByRole('article', { name: 'Receipt' })).toContainText('RCT-000001');
  await expect(phone.getByText('Thank you.')).toBeVisible();
  await page.getByRole('tab', { name: 'Daily total' }).click();
  await expect(page.getByRole('row', { name: /^Cheque,/ })).toContainText('$1,200.50');

  await page.getByRole('link', { name: 'Zoe Quill' }).click();
  await page.getByRole('button', { name: 'Actions for RCT-000001' }).click();
  await page.getByRole('menuitem', { name: 'Refund' }).click();
  await dialog.getByLabel('Amount').fill('200');
  await dialog.getByLabel('Reason').fill('Dropped a course');
  await dialog.getByRole('button', { name: /^Refund .*200\.00/ }).click();
  await expect(phone.getByText('Dropped a course')).toBeVisible();
  expect((await campus.admin.api.call(paymentsApi.list, {})).items).toMatchObject([
    { method: 'cheque', refunded: 20_000 },
  ]);

  await page.getByRole('button', { name: /^Actions for the refund/ }).click();
  await page.getByRole('menuitem', { name: 'Recorded by mistake' }).click();
  await dialog.getByLabel('Reason').fill('Meant for another student');
  await dialog.getByRole('button', { name: 'Reverse' }).click();
  await expect(phone.getByText('Meant for another student', { exact: true })).toBeVisible();
  await expect(phone.locator('app-fee-stamp').last()).toHaveText('Reversed');
});

test('a cohort is billed in instalments, then its newcomer, the report leads to the invoices, and the run is voided', async ({
  page,
  campus,
}) => {
  const cohort = await campus.admin.api.call(groupsApi.create, { kind: 'cohorts', name: 'Physics' });
  const join = async (name: string) => {
    const { id } = await campus.person('student', { name });
    await campus.admin.api.call(groupsApi.addMembers, { kind: 'cohorts', id: cohort.id, userIds: [id] });
  };
  await join('Ann First');
  await join('Ben Scholar');
  await signIn(page, campus.admin, '/fee-runs/new');
  await page.getByLabel('Cohort').selectOption({ label: 'Physics' });
  await page.getByLabel('Name', { exact: true }).fill('Spring');
  await page.getByLabel('line 1: description').fill('Tuition');
  await page.getByLabel('line 1: amount').fill('100');
  await page.getByLabel('Paid in').selectOption({ label: '3 instalments' });
  for (const part of [1, 2, 3]) await page.getByLabel(`Instalment ${part} due`).fill(`2099-0${part}-01`);
  await page.getByRole('button', { name: 'Add a discount' }).click();
  await page.getByRole('textbox', { name: 'Discount' }).fill('Award');
  await page.getByLabel('Amount off').fill('40');
  await pickStudent(page, 'Ben Scholar');
  await page.getByLabel('Amount off').click();
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByRole('cell', { name: '$33.34' })).toBeVisible();
  await page.getByRole('button', { name: 'Issue 6 invoices' }).click();
  await expect(page.getByRole('row', { name: /Spring/ })).toContainText('$160.00');

  await join('Cy Late');
  await page.getByRole('button', { name: 'Bill 1 newcomer' }).click();
  await page.getByRole('button', { name: 'Issue 3 invoices' }).click();
  await expect(page.getByText('All billed')).toBeVisible();

  await page.goto('/reports/fees');
  expect((await downloaded(page, 'Cohorts CSV')).toString()).toContain('Physics,260.00,0.00,0.00,260.00,USD');
  await page
    .getByRole('row', { name: /^Physics/ })
    .getByRole('link')
    .last()
    .click();
  await expect(page.getByText('The invoices behind “Outstanding”.')).toBeVisible();
  await expect(page.getByRole('tabpanel').getByText('9 invoices')).toBeVisible();

  await page.getByRole('link', { name: 'Fee runs' }).click();
  await page.getByRole('button', { name: 'Actions for Spring, Physics' }).click();
  await page.getByRole('menuitem', { name: 'Void this run' }).click();
  await page.getByLabel('Reason').fill('Wrong amount');
  await page.getByRole('button', { name: 'Void', exact: true }).click();
  await expect(page.getByText('Voided 9 invoices')).toBeVisible();
});
