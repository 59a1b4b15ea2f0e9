import { expect, type Page } from '@playwright/test';
import { feeRunsApi } from '#models/fees/invoices.api';
import { feeHeadsApi } from '#models/fees/setup.api';
import { pdfText } from '../server/providers/pdf/read-pdf.testing';
import { TEST_CARDS } from '../server/providers/stand-ins/stripe/account';
import { startStripeStandIn, type StripeStandIn } from '../server/providers/stand-ins/stripe/server';
import { dayFromToday } from './support/campus';
import { chooseFile, downloaded } from './support/files';
import { test as base } from './support/fixtures';
import { openScreen, PHONE, press, signIn } from './support/screens';
import { answer, chooseFromMenu, follow, sees } from './whole-term/gestures';

const test = base.extend<{ stripe: StripeStandIn }>({
  stripe: async ({}, use) => {
    const stripe = await startStripeStandIn();
    stripe.account.livemode = true;
    await use(stripe);
    await stripe.close();
  },
  serverEnv: ({ stripe }, use) => use(stripe.environment),
});

/** The app takes a `Stripe` that is already on the page in place of loading Stripe's script. */
async function giveGoodCard(page: Page, stripe: StripeStandIn) {
  await page.exposeFunction('confirmCard', (secret: string) =>
    stripe.account.confirm(secret, TEST_CARDS.succeeds.number),
  );
  await page.addInitScript(`window.Stripe = () => ({
    elements: ({ clientSecret }) => ({
      clientSecret,
      submit: async () => ({}),
      create: () => ({ on: (name, listener) => name === 'ready' && listener(), mount() {}, destroy() {} }),
    }),
    confirmPayment: async ({ elements }) => ({ paymentIntent: await confirmCard(elements.clientSecret) }),
  })`);
}

async function findAtDesk(page: Page, text: string) {
  await expect(page.getByRole('combobox', { name: 'Student' })).toBeFocused();
  await page.keyboard.type(text);
  await expect(page.getByRole('listbox').getByRole('option')).toHaveCount(1);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();
}

const columnSum = (csv: Buffer, heading: string, only = /./) => {
  const [headings, ...rows] = csv.toString().trim().split('\r\n');
  const column = headings.split(',').indexOf(heading);
  return rows
    .filter((row) => only.test(row))
    .reduce((sum, row) => sum + Math.round(100 * Number(row.split(',')[column])), 0);
};

test('a term’s money goes from billing to the journal, and every book agrees', async ({
  page,
  newPage,
  campus,
  stripe,
  consoleErrors,
}) => {
  test.slow();
  const [ann, ben] = [
    await campus.person('student', { name: 'Ann Ames' }),
    await campus.person('student', { name: 'Ben Bell' }),
  ];
  const cy = await campus.newcomer('student', { name: 'Cy Cole' });
  const { id: headId } = await campus.admin.api.call(feeHeadsApi.create, { name: 'Tuition' });
  const items = [{ label: 'Tuition', amount: 90_000, headId }];
  await campus.admin.api.call(feeRunsApi.run, {
    name: 'Spring',
    everyone: true,
    items,
    dueDates: [10, 40, 70].map(dayFromToday),
  });
  const receipt = page.getByRole('article', { name: 'Receipt' });

  await test.step('three invoices in cash, by keyboard alone, though the reply is lost', async () => {
    await signIn(page, campus.admin, '/cashier');
    await findAtDesk(page, 'Ann A');
    consoleErrors.allow(/ERR_FAILED/);
    await page.route('**/students/*/payments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await page.keyboard.press('Enter');
    await sees(page, 'No answer yet');
    await expect(receipt).toContainText(/RCT-000001.*INV-000001.*INV-000002.*INV-000003.*900\.00/s);
    await expect(page.getByRole('button', { name: 'Print receipt' })).toBeFocused();
  });

  await test.step('a part sum, and a cheque that bounces', async () => {
    await press(page, 'Next student');
    await findAtDesk(page, 'Ben B');
    await page.keyboard.type('120.50');
    await page.keyboard.press('Enter');
    await expect(receipt).toContainText(/Still to pay\s*\S*779\.50/);
    await press(page, 'Next student');
    await findAtDesk(page, 'INV-000007');
    await page.keyboard.type('300');
    await press(page, 'Cheque');
    await press(page, /^Record .*300\.00/);
    await expect(receipt).toContainText('RCT-000003');
    await page.goto(`/accounts/${cy.id}?tab=payments`);
    await chooseFromMenu(page, 'RCT-000003', 'Bounced');
    await answer(page, 'Reverse', { Reason: 'No funds' });
  });

  const phone = await newPage({ viewport: PHONE });
  await test.step('two invoices with one card payment', async () => {
    await giveGoodCard(phone, stripe);
    await signIn(phone, ben, '/fees');
    await press(phone, 'Pay fees');
    await phone.getByRole('checkbox', { name: /instalment 3/ }).uncheck();
    await press(phone, /^Continue with .*479\.50/);
    await press(phone, /^Pay .*479\.50/);
    await expect(phone.locator('app-account-figures')).toContainText('300.00');
  });

  await test.step('a bank statement, whose unsure line is settled with one key', async () => {
    await openScreen(page, 'Bank statements');
    await press(page, 'Import a statement');
    const today = dayFromToday(0);
    await chooseFile(
      page,
      'bank.csv',
      `Tag;Wer;Wofür;Wert\n${today};Sponsor;inv 000007;300,00\n${today};M Cole;school;50,25\n`,
    );
    for (const [field, label] of [
      ['Date', 'Tag'],
      ['Payer', 'Wer'],
      ['Description', 'Wofür'],
      ['Amount, in or out', 'Wert'],
    ]) {
      const select = page.getByRole('combobox', { name: field, exact: true });
      await select.selectOption({ label: await select.getByRole('option', { name: label + ' (' }).innerText() });
    }
    await press(page, 'Preview with these columns');
    await press(page, 'Import 2 lines');
    await press(page, 'Settle the rest');
    await expect(page.getByRole('region', { name: 'Bank line' })).toBeFocused();
    await page.keyboard.press('1');
    await sees(page, 'Nothing waits');
    await press(page, 'Import a statement');
    await chooseFile(page, 'again.csv', `Tag;Wer;Wofür;Wert\n${today};M Cole;school;50,25\n`);
    await sees(page, 'Everything here is already in');
  });

  await test.step('a scholarship after payment, and its refund', async () => {
    await page.goto(`/accounts/${ann.id}`);
    await follow(page, 'INV-000003');
    await press(page, 'Credit note');
    await answer(page, 'Lower the invoice', { Amount: '200', Reason: 'Merit scholarship' });
    await chooseFromMenu(page, 'RCT-000001', 'Refund');
    await answer(page, /^Refund .*150\.00/, { Amount: '150' });
  });

  await test.step('the statements, the day book, the report and the journal', async () => {
    const net = 90_000 + 12_050 + 47_950 + 30_000 + 5025 - 15_000;
    const balances = {
      [ann.id]: ['In credit', '50.00'],
      [ben.id]: ['To pay', '300.00'],
      [cy.id]: ['To pay', '549.75'],
    };
    expect(270_000 - 20_000 - net).toBe(-5000 + 30_000 + 54_975);
    for (const [id, [label, amount]] of Object.entries(balances)) {
      await page.goto(`/accounts/${id}`);
      await expect(page.locator('app-account-figures')).toContainText(amount);
      expect(await pdfText(await downloaded(page, 'Statement PDF'))).toMatch(new RegExp(`${label}\\s*\\$${amount}`));
    }
    await page.goto('/books');
    const dayBook = await downloaded(page, 'Export CSV');
    expect(['Amount', 'Tuition', 'On account'].map((heading) => columnSum(dayBook, heading))).toEqual([
      net,
      160_000,
      10_025,
    ]);

    await page.getByRole('tab', { name: 'Journal' }).click();
    await sees(page, 'Students’ accounts');
    const journal = await downloaded(page, 'Export CSV');
    const movementOf = (accounts: RegExp) =>
      columnSum(journal, 'Debit', accounts) - columnSum(journal, 'Credit', accounts);
    expect([/./, /,(Cash|Cheques|Bank|Card service),/, /Students’ accounts/].map(movementOf)).toEqual([0, net, 79_975]);

    await page.goto('/reports/fees');
    const report = await downloaded(page, 'Export CSV');
    const figures = ['Billed', 'Credit notes', 'Collected', 'Refunded', 'Reversed', 'Outstanding'];
    expect(figures.map((heading) => columnSum(report, heading))).toEqual([
      270_000,
      20_000,
      net + 45_000,
      15_000,
      30_000,
      84_975,
    ]);
  });
});
