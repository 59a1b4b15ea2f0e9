import { expect, type Page } from '@playwright/test';
import { invoicesApi } from '#models/fees/invoices.api';
import { cardsApi } from '#models/fees/cards.api';
import { pdfText } from '../../server/providers/pdf/read-pdf.testing';
import { downloaded } from '../support/files';
import { demoTest } from '../support/fixtures';
import { PHONE, signIn } from '../support/screens';

async function bill(admin, student, label = 'Field trip', amount = 12_550) {
  const items = [{ label, amount }];
  const { id } = await admin.api.call(invoicesApi.create, { studentId: student.id, items, dueDate: '2099-01-01' });
  return admin.api.call(invoicesApi.issue, { id });
}

async function payWith(page: Page, number: string) {
  await page.getByRole('textbox', { name: 'Card number' }).fill(number);
  await page.getByRole('button', { name: /^Pay .*125\.50/ }).click();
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
