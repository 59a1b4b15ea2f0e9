import { expect, test } from 'vitest';
import { collectionApi, feeRunsApi, invoicesApi } from '#models/fees/invoices.api';
import { paymentsApi, refundsApi } from '#models/fees/payments.api';
import { startCampus } from '../../campus.testing';
import { take } from './fees.testing';

test('invoices, payments, refunds and runs sort and export, and a student exports only their own', async () => {
  const campus = await startCampus({ now: '2027-03-01T10:00:00Z' });
  const { admin } = campus;
  const ann = await campus.person('student', { name: 'Ann Ames' });
  const ben = await campus.person('student', { name: 'Ben Bell' });
  for (const [name, student, amount] of [
    ['Tuition', ann, 90_050],
    ['Library', ben, 100_000],
  ]) {
    await admin.call(feeRunsApi.run, {
      name,
      everyone: true,
      items: [{ label: name, amount }],
      dueDates: ['2027-04-01'],
    });
    const { id } = await take(campus, student, amount);
    const refund = await admin.call(refundsApi.create, { id, amount, method: 'cash', reason: 'Agreed' });
    if (student === ben) await admin.call(refundsApi.reverse, { id: refund.id, reason: 'Never paid out' });
  }
  const rowsOf = async (person, route, sort?) =>
    (await person.send(route, { sort, format: 'csv' })).bytes.toString().trim().split('\r\n').slice(1);

  for (const [route, field, least, most] of [
    [invoicesApi.list, 'total', '900.50', '1000.00'],
    [paymentsApi.list, 'amount', '900.50', '1000.00'],
    [refundsApi.list, 'amount', '900.50', '1000.00'],
    [feeRunsApi.list, 'billed', '1801.00', '2000.00'],
  ]) {
    expect((await rowsOf(admin, route, field))[0]).toContain(least);
    expect((await rowsOf(admin, route, `-${field}`))[0]).toContain(most);
    expect((await admin.send(route, { format: 'xlsx' })).bytes.subarray(0, 2).toString()).toBe('PK');
  }
  expect((await admin.call(collectionApi.report, {})).totals.billed).toBe(180_100 + 200_000);
  expect(await rowsOf(admin, refundsApi.list, 'amount')).toEqual([
    expect.stringMatching(/Ann Ames.*,Refunded/),
    expect.stringMatching(/Ben Bell.*,Reversed/),
  ]);
  expect((await rowsOf(admin, paymentsApi.list, 'status'))[0]).toMatch(/Ben Bell.*,Received/);
  for (const route of [invoicesApi.list, paymentsApi.list, refundsApi.list])
    expect(new Set((await rowsOf(ann, route)).map((row) => row.split(',')[0]))).toEqual(new Set(['Ann Ames']));
});
