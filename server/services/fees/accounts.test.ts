import { expect, test } from 'vitest';
import { accountsApi } from '#models/fees/accounts.api';
import { booksApi } from '#models/fees/books/books.api';
import { collectionApi, creditNotesApi, invoicesApi } from '#models/fees/invoices.api';
import { paymentsApi, refundsApi } from '#models/fees/payments.api';
import { dashboardApi } from '#models/insights/dashboard.api';
import { startCampus, useCampus } from '../../campus.testing';
import { startNewSeries } from '../../data/fees/fee-numbers';
import { pdfText } from '../../providers/pdf/read-pdf.testing';
import { accountOf, bill, take } from './fees.testing';

const campus = useCampus({ now: '2027-03-01T10:00:00Z' });
const statuses = (...invoices) =>
  Promise.all(invoices.map(async ({ id }) => (await campus.admin.call(invoicesApi.read, { id })).status));
const refund = (id, amount) => campus.admin.call(refundsApi.create, { id, amount, method: 'cash', reason: 'Agreed' });

test('10000 billed, 2500 received and a scholarship of 2000 leave 5500 to pay, everywhere', async () => {
  const { admin } = campus;
  const student = await campus.person('student', { name: 'Sol Five' });
  const { id } = await bill(campus, student, 10_000, '2027-02-01');
  await take(campus, student, 2500);
  await admin.call(creditNotesApi.create, { id, amount: 2000, reason: 'Scholarship' });
  expect(await accountOf(campus, student.id)).toMatchObject({ owed: 8000, credit: 2500, toPay: 5500, overdue: 5500 });
  expect(await student.call(invoicesApi.read, { id })).toMatchObject({
    status: 'overdue',
    outstanding: 5500,
  });
  expect((await student.call(dashboardApi.read, {})).balance).toMatchObject({ balance: 5500, overdue: 5500 });
  expect((await admin.call(collectionApi.report, {})).totals.outstanding).toBe(5500);
  expect((await admin.send(booksApi.defaulters, { format: 'csv' })).bytes.toString()).toMatch(/Sol Five.*,55\.00/);
  for (const [route, input] of [
    [invoicesApi.pdf, { id }],
    [accountsApi.statement, { id: student.id }],
  ])
    expect(await pdfText((await student.send(route, input)).bytes)).toMatch(/To pay\s*\$55\.00/);
  expect(await admin.call(paymentsApi.record, { id, method: 'cash' })).toMatchObject({ amount: 5500, balance: 0 });
});

test('a sum settles the earliest due, stops at the first that it cannot cover, and the rest settles later', async () => {
  const student = await campus.person('student');
  const [third, first, second] = [
    await bill(campus, student, 10, '2027-06-01'),
    await bill(campus, student, 100, '2027-04-01'),
    await bill(campus, student, 200, '2027-05-01'),
  ];
  expect(await take(campus, student, 150)).toMatchObject({
    settles: [{ invoiceId: first.id }],
    unspent: 50,
    balance: 160,
  });
  expect(await statuses(first, second, third)).toEqual(['paid', 'issued', 'issued']);
  expect((await student.send(accountsApi.useCredit, { id: student.id, invoiceIds: [second.id] })).status).toBe(409);
  await student.call(accountsApi.useCredit, { id: student.id, invoiceIds: [third.id] });
  await take(campus, student, 500);
  expect((await bill(campus, student, 300)).status).toBe('paid');
  expect(await accountOf(campus, student.id)).toMatchObject({ owed: 0, credit: 40 });
});

test('a later invoice has one figure in the list, its PDF and its payment, and leaves the credit where it was', async () => {
  const student = await campus.person('student');
  await bill(campus, student, 10_000, '2027-04-01');
  const { id } = await bill(campus, student, 8000, '2027-05-01');
  await take(campus, student, 2500);
  expect((await student.call(invoicesApi.list, {})).items).toMatchObject([
    { outstanding: 7500 },
    { outstanding: 8000 },
  ]);
  expect(await pdfText((await student.send(invoicesApi.pdf, { id })).bytes)).not.toMatch(/55\.00/);
  expect(await campus.admin.call(paymentsApi.record, { id, method: 'cash' })).toMatchObject({
    amount: 8000,
    settles: [{ invoiceId: id, amount: 8000 }],
    balance: 7500,
  });
});

test('chosen invoices go first; another’s, a paid one and a future date are refused', async () => {
  const [student, other] = await campus.people('student', 2);
  const [early, late] = [
    await bill(campus, student, 100, '2027-04-01'),
    await bill(campus, student, 100, '2027-05-01'),
  ];
  await take(campus, student, 100, { invoiceIds: [late.id] });
  expect(await statuses(early, late)).toEqual(['issued', 'paid']);
  await expect(take(campus, other, 100, { invoiceIds: [early.id] })).rejects.toMatchObject({ status: 422 });
  await expect(take(campus, student, 100, { invoiceIds: [late.id] })).rejects.toMatchObject({ status: 409 });
  await expect(take(campus, student, 100, { receivedOn: '2027-03-02' })).rejects.toMatchObject({ status: 422 });
});

test('notes never exceed their invoice; on a paid one they give credit, which a refund pays out', async () => {
  const student = await campus.person('student');
  const { id } = await bill(campus, student, 1000);
  const payment = await take(campus, student, 1000);
  const credit = (amount) => campus.admin.send(creditNotesApi.create, { id, amount, reason: 'Scholarship' });
  expect((await Promise.all([credit(600), credit(600)])).map(({ status }) => status).sort()).toEqual([201, 422]);
  await refund(payment.id, 700);
  expect(await accountOf(campus, student.id)).toMatchObject({ owed: 0, credit: 0 });
  const { creditNotes } = await student.call(invoicesApi.read, { id });
  expect(creditNotes.map(({ amount }) => amount)).toEqual([600, 100]);
  expect((await campus.admin.send(creditNotesApi.cancel, { id: creditNotes[1].id, reason: 'No' })).status).toBe(409);
  await campus.admin.call(creditNotesApi.cancel, { id: creditNotes[0].id, reason: 'Wrong student' });
  expect(await accountOf(campus, student.id)).toMatchObject({ owed: 900, credit: 300, toPay: 600 });
});

test('refunded cash cannot be reversed too, and a refunded cheque that bounces is owed back', async () => {
  const student = await campus.person('student');
  await bill(campus, student, 2000);
  const [cash, cheque] = [await take(campus, student, 1000), await take(campus, student, 1000, { method: 'cheque' })];
  await refund(cash.id, 1000);
  for (const kind of ['mistaken', 'bounced'])
    expect((await campus.admin.send(paymentsApi.reverse, { id: cash.id, reason: 'Oops', kind })).status).toBe(409);
  await refund(cheque.id, 600);
  await campus.admin.call(paymentsApi.reverse, { id: cheque.id, reason: 'No funds', kind: 'bounced' });
  const { unpaid, owed } = await accountOf(campus, student.id);
  expect([owed, unpaid[0].kind, unpaid[0].total]).toEqual([1000, 'repayment', 600]);
  expect((await campus.admin.send(invoicesApi.void, { id: unpaid[0].id })).status).toBe(409);
});

test('a January cheque that bounces in February is shown in February, and entries cannot be edited', async () => {
  const own = await startCampus({ now: '2027-01-20T10:00:00Z' });
  const student = await own.person('student');
  await bill(own, student, 900);
  const { id } = await take(own, student, 900, { method: 'cheque' });
  const january = () => own.admin.call(booksApi.dayBook, { from: '2027-01-01', to: '2027-01-31' });
  const before = await january();
  own.clock.set('2027-02-03T10:00:00Z');
  await own.admin.call(paymentsApi.reverse, { id, reason: 'No funds', kind: 'bounced' });
  expect(await january()).toEqual(before);
  expect((await own.admin.call(collectionApi.report, {})).months).toMatchObject([
    { collected: 900, reversed: 0 },
    { collected: 0, reversed: 900 },
  ]);
  await expect(own.db.updateTable('accountEntries').set({ amount: 1 }).execute()).rejects.toThrow('never edited');
});

test('the desk sees one student at a time, and only its own takings', async () => {
  const [desk, student] = [await campus.clerk('desk'), await campus.person('student')];
  const { number } = await bill(campus, student, 900);
  await take(campus, student, 100);
  expect((await desk.call(accountsApi.find, { q: number.toLowerCase() })).items).toMatchObject([{ id: student.id }]);
  await desk.call(paymentsApi.take, { id: student.id, amount: 300, method: 'cash' });
  for (const route of [invoicesApi.list, invoicesApi.balance]) expect((await desk.send(route, {})).status).toBe(422);
  expect((await desk.call(paymentsApi.list, {})).items).toMatchObject([{ amount: 300 }]);
  expect((await desk.call(paymentsApi.dayTotals, { day: '2027-03-01' })).items).toMatchObject([{ collected: 300 }]);
  expect((await desk.call(dashboardApi.read, {})).takings).toEqual({ payments: 1, net: 300 });
});

test('each new series has numbers of its own', async () => {
  const student = await campus.person('student');
  const numbers = [];
  for (const now of ['2027-03-01T10:00:00Z', '2027-03-01T10:00:01Z']) {
    const prefix = await startNewSeries(campus.db, now);
    numbers.push((await bill(campus, student)).number);
    expect((await take(campus, student, 1)).receiptNumber).toBe(`RCT-${prefix}-000001`);
  }
  expect(numbers[0]).toMatch(/^INV-R\w{6}-000001$/);
  expect(numbers[1]).not.toBe(numbers[0]);
});
