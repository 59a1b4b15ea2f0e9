import { expect, type Page } from '@playwright/test';
import { groupsApi } from '#models/people/groups.api';
import { paymentsApi } from '#models/fees/payments.api';
import { downloaded } from './support/files';
import { test } from './support/fixtures';
import { PHONE, signIn } from './support/screens';

async function pickStudent(page: Page, name: string, field = page.getByRole('combobox', { name: /^Student/ })) {
  await field.fill(name);
  await page.getByRole('option', { name: new RegExp(name) }).click();
}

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

  await page.getByRole('button', { name: 'Actions for RCT-000001' }).click();
  await page.getByRole('menuitem', { name: 'Refund' }).click();
  await dialog.getByLabel('Amount').fill('200');
  await dialog.getByLabel('Reason').fill('Dropped a course');
  await dialog.getByRole('button', { name: /^Refund .*200\.00/ }).click();
  await expect(phone.getByText('Dropped a course')).toBeVisible();
  expect((await campus.admin.api.call(paymentsApi.list, {})).items).toMatchObject([
    { method: 'cheque', refunded: 20_000 },
  ]);

  await page.goto(`/accounts/${student.id}?tab=refunds`);
  await page.getByRole('button', { name: /^Actions for the refund/ }).click();
  await page.getByRole('menuitem', { name: 'Recorded by mistake' }).click();
  await dialog.getByLabel('Reason').fill('Meant for another student');
  await dialog.getByRole('button', { name: 'Reverse' }).click();
  await expect(phone.getByText('Cancelled', { exact: true })).toBeVisible();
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
  await page.getByLabel('Whom to bill').selectOption({ label: 'A cohort' });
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
