import { expect, test } from 'vitest';
import { paymentsApi, refundsApi } from '#models/fees/payments.api';
import { startCampus } from '../../../campus.testing';
import { bill } from '../fees.testing';

test('a day’s total stands, and a later reversal is on its own day', async () => {
  const campus = await startCampus({ now: '2027-03-01T10:00:00Z' });
  const { admin } = campus;
  const student = await campus.person('student');
  const take = async (amount, method) =>
    admin.call(paymentsApi.record, { id: (await bill(campus, student, amount)).id, method });
  const totals = async (day) => (await admin.call(paymentsApi.dayTotals, { day })).items;
  const [cash, cheque, slip] = [await take(5000, 'cash'), await take(700, 'cheque'), await take(30, 'cash')];
  const give = (amount) => admin.call(refundsApi.create, { id: cash.id, amount, method: 'cash', reason: 'Agreed' });
  const [refund, slipOfRefund] = [await give(200), await give(9)];
  await admin.call(paymentsApi.reverse, { id: slip.id, reason: 'Wrong student' });
  await admin.call(refundsApi.reverse, { id: slipOfRefund.id, reason: 'Wrong amount' });
  const row = { cashierName: 'Ada Admin', count: 1, mode: null, reversed: 0 };
  const signed = [
    { ...row, method: 'cash', count: 2, collected: 5030, reversed: 30, refunded: 200 },
    { ...row, method: 'cheque', collected: 700, refunded: 0 },
  ];
  expect(await totals('2027-03-01')).toEqual(signed);

  campus.clock.set('2027-03-04T10:00:00Z');
  await admin.call(paymentsApi.reverse, { id: cheque.id, reason: 'Bounced' });
  await admin.call(refundsApi.reverse, { id: refund.id, reason: 'Never collected' });
  expect(await totals('2027-03-01')).toEqual(signed);
  expect(await totals('2027-03-04')).toMatchObject([
    { method: 'cash', refunded: -200 },
    { method: 'cheque', reversed: 700 },
  ]);
});
