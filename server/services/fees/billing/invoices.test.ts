import { expect, test } from 'vitest';
import { institutionApi } from '#models/people/institution.api';
import { collectionApi, invoicesApi } from '#models/fees/invoices.api';
import { cardsApi } from '#models/fees/cards.api';
import { paymentsApi, refundsApi, waysToPayApi } from '#models/fees/payments.api';
import { startCampus, useCampus } from '../../../campus.testing';
import { overdueFees } from '../../../data/fees/balances';
import { pdfText } from '../../../providers/pdf/read-pdf.testing';
import { bill, wait } from '../fees.testing';

const campus = useCampus({ now: '2027-03-01T10:00:00Z' });
const lines = (...amounts: number[]) => amounts.map((amount, index) => ({ label: `Line ${index + 1}`, amount }));
const draft = (studentId: string, ...amounts: number[]) => ({
  studentId,
  items: lines(...amounts),
  dueDate: '2027-04-01',
});

test('a draft is hidden and editable; issuing numbers it and freezes it', async () => {
  const student = await campus.person('student');
  const { id } = await campus.admin.call(invoicesApi.create, draft(student.id, 1000));
  const discarded = await campus.admin.call(invoicesApi.create, draft(student.id, 5));
  await campus.admin.call(invoicesApi.void, { id: discarded.id });
  expect((await student.call(invoicesApi.list, {})).total).toBe(0);
  expect((await student.call(invoicesApi.list, { status: 'void' })).total).toBe(0);
  expect((await student.send(invoicesApi.read, { id })).status).toBe(404);

  await campus.admin.call(invoicesApi.update, { id, ...draft(student.id, 1000, 250, -100) });
  expect(await campus.admin.call(invoicesApi.issue, { id })).toMatchObject({
    number: 'INV-000001',
    total: 1150,
    status: 'issued',
  });
  expect((await campus.admin.send(invoicesApi.update, { id, ...draft(student.id, 1) })).status).toBe(409);
  expect((await campus.admin.send(invoicesApi.issue, { id })).status).toBe(409);
  expect(await student.call(invoicesApi.balance, {})).toMatchObject({
    balance: 1150,
    overdue: 0,
    nextDueDate: '2027-04-01',
  });
});

test('a total is never negative, zero is paid on issue, and only students are billed', async () => {
  const student = await campus.person('student');
  for (const bad of [
    draft(student.id, 100, -101),
    draft(student.id),
    draft(student.id, 1.5),
    draft(campus.admin.id, 1),
  ]) {
    expect((await campus.admin.send(invoicesApi.create, bad)).status).toBe(422);
  }
  expect(await bill(campus, student, 0)).toMatchObject({ status: 'paid', payments: [] });
});

test('a student’s filters never reach another’s records', async () => {
  const [student, other] = await campus.people('student', 2);
  const { id } = await bill(campus, other, 700);
  await bill(campus, other, 900);
  const payment = await campus.admin.call(paymentsApi.record, { id, method: 'cash' });
  await campus.admin.call(refundsApi.create, { id: payment.id, amount: 1, method: 'cash', reason: 'Test' });
  expect((await student.call(invoicesApi.list, { studentId: other.id })).total).toBe(0);
  expect((await student.call(invoicesApi.balance, { studentId: other.id })).balance).toBe(0);
  expect((await student.call(paymentsApi.list, {})).total).toBe(0);
  expect((await student.call(refundsApi.list, { studentId: other.id })).total).toBe(0);
});

test('overdue starts the day after the due date in the institution’s zone, and an extension ends it', async () => {
  const india = await startCampus({ now: '2027-03-10T18:29:00Z', institution: { timeZone: 'Asia/Kolkata' } });
  const student = await india.person('student');
  const { id, status } = await bill(india, student, 900, '2027-03-10');
  expect(status).toBe('issued');
  india.clock.set('2027-03-10T18:30:00Z');
  expect((await student.call(invoicesApi.list, { status: 'issued' })).total).toBe(0);
  expect((await student.call(invoicesApi.list, { status: 'overdue' })).items).toMatchObject([
    { id, status: 'overdue' },
  ]);
  expect(await overdueFees(india.db, [student.id], '2027-03-11')).toEqual(new Map([[student.id, 900]]));
  expect((await india.admin.send(invoicesApi.void, { id })).status).toBe(409);
  await india.admin.call(invoicesApi.extend, { id, dueDate: '2027-03-20', reason: 'Hardship' });
  expect((await india.admin.call(invoicesApi.void, { id })).status).toBe('void');
});

test('each reminder is sent once, and not for a paid invoice', async () => {
  const own = await startCampus({ now: '2027-03-01T10:00:00Z' });
  const student = await own.person('student');
  await bill(own, student, 900, '2027-03-10');
  await own.admin.call(paymentsApi.record, { id: (await bill(own, student, 900, '2027-03-08')).id, method: 'cash' });
  for (let day = 0; day < 14; day++) await wait(own, 86_400);
  const notices = await own.db
    .selectFrom('notices')
    .selectAll()
    .where('title', 'like', 'Fees%')
    .orderBy('id')
    .execute();
  expect(notices.map(({ title, createdAt }) => [title, createdAt.slice(0, 10)])).toEqual([
    ['Fees are due soon', '2027-03-07'],
    ['Fees are overdue', '2027-03-11'],
  ]);
});

test('two cashiers at once take one payment; refunds are capped; a bounced cheque reopens the invoice', async () => {
  const { id } = await bill(campus, await campus.person('student'), 1000);
  const both = await Promise.all([1, 2].map(() => campus.admin.send(paymentsApi.record, { id, method: 'cheque' })));
  expect(both.map(({ status }) => status).sort()).toEqual([201, 409]);
  const [payment] = (await campus.admin.call(invoicesApi.read, { id })).payments;

  const refund = (amount: number, method = 'cash') =>
    campus.admin.send(refundsApi.create, { id: payment.id, amount, method, reason: 'Agreed' });
  expect((await refund(100, 'card')).status).toBe(422);
  expect((await Promise.all([refund(600), refund(600)])).map(({ status }) => status).sort()).toEqual([201, 422]);
  expect(await campus.admin.call(invoicesApi.read, { id })).toMatchObject({
    status: 'paid',
    payments: [{ refunded: 600 }],
  });

  await campus.admin.call(paymentsApi.reverse, { id: payment.id, reason: 'Bounced', kind: 'bounced' });
  expect(await campus.admin.call(invoicesApi.read, { id })).toMatchObject({
    status: 'issued',
    paidAt: null,
    payments: [{ status: 'failed' }],
  });
  expect((await campus.admin.send(invoicesApi.receipt, { id })).status).toBe(409);
});

test.each(['Ġanna Ŵyn', 'طالب تجريبي', 'परीक्षा छात्र'])('a receipt is numbered and names %s', async (name) => {
  const student = await campus.person('student', { name });
  const { id, number } = await bill(campus, student, 120_050);
  const { receiptNumber } = await campus.admin.call(paymentsApi.record, { id, method: 'transfer', reference: 'T-77' });
  const text = await pdfText((await student.send(invoicesApi.receipt, { id })).bytes);
  for (const part of [receiptNumber, number, '$1,200.50', 'T-77', ...name.split(' ')]) expect(text).toContain(part);
});

test('without keys, the instructions say how to pay', async () => {
  const student = await campus.person('student');
  const { id } = await bill(campus, student);
  await campus.admin.call(waysToPayApi.update, { instructions: 'Pay at the bursary.' });
  expect(await student.call(waysToPayApi.read, {})).toEqual({ instructions: 'Pay at the bursary.', card: null });
  expect((await student.send(cardsApi.intent, { id })).body).toMatchObject({ code: 'cards_not_set_up' });
  expect(await pdfText((await student.send(invoicesApi.pdf, { id })).bytes)).toContain('Pay at the bursary.');
  expect((await campus.app.inject({ method: 'POST', url: '/api/webhooks/stripe', payload: {} })).statusCode).toBe(400);
});

test('the currency is fixed once there are invoices', async () => {
  await bill(campus, await campus.person('student'));
  const answer = await campus.admin.send(institutionApi.update, {
    name: 'Test College',
    timeZone: 'UTC',
    currency: 'JPY',
  });
  expect(answer).toMatchObject({ status: 422, body: { fields: { currency: expect.stringContaining('USD') } } });
});

test('the report counts money by the day it moved, and each figure leads to its invoices', async () => {
  const { admin, ...own } = await startCampus({ now: '2027-01-15T10:00:00Z' });
  const student = await own.person('student');
  const paid = await bill({ admin, ...own }, student, 100_045, '2027-02-01');
  const late = await bill({ admin, ...own }, student, 200_042, '2027-03-01');
  const voided = await admin.call(invoicesApi.void, { id: (await bill({ admin, ...own }, student, 7)).id });
  own.clock.set('2027-03-31T23:59:00Z');
  const { id } = await admin.call(paymentsApi.record, { id: paid.id, method: 'cash' });
  expect((await admin.call(collectionApi.report, {})).ageing[1]).toEqual({ age: '1-30', amount: 200_042, count: 1 });
  own.clock.set('2027-04-01T00:00:00Z');
  await admin.call(refundsApi.create, { id, amount: 45, method: 'cash', reason: 'Rounding' });

  expect((await admin.send(collectionApi.report, { format: 'csv' })).bytes.toString().trim().split('\r\n')).toEqual([
    'Month,Billed,Collected,Refunded,Outstanding,Currency,Credit notes,Reversed',
    '2027-01,3000.87,0.00,0.00,2000.42,USD,0.00,0.00',
    '2027-02,0.00,0.00,0.00,0.00,USD,0.00,0.00',
    '2027-03,0.00,1000.45,0.00,0.00,USD,0.00,0.00',
    '2027-04,0.00,0.00,0.45,0.00,USD,0.45,0.00',
  ]);
  const behind = async (filters) => (await admin.call(invoicesApi.list, filters)).items.map((invoice) => invoice.id);
  expect(await behind({ figure: 'billed', from: '2027-01', to: '2027-01', cohortId: 'none' })).toEqual([
    voided.id,
    late.id,
    paid.id,
  ]);
  expect(await behind({ figure: 'credited', from: '2027-04', to: '2027-04' })).toEqual([paid.id]);
  expect(await behind({ figure: 'credited', to: '2027-03' })).toEqual([]);
  expect([await behind({ age: '1-30' }), await behind({ age: '31-60' })]).toEqual([[], [late.id]]);
  expect((await admin.call(paymentsApi.dayTotals, { day: '2027-03-31' })).items).toMatchObject([
    { method: 'cash', cashierName: 'Ada Admin', count: 1, collected: 100_045, refunded: 0 },
  ]);
});
