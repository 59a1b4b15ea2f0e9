import { expect, test } from 'vitest';
import { collectionApi, creditNotesApi, invoicesApi } from '#models/fees/invoices.api';
import { paymentsApi } from '#models/fees/payments.api';
import { RECORDED, upgradedCampus } from '../operations/upgrade/upgrade.testing';
import { accountOf } from './fees.testing';

test('every account of 1.0.0 adds up to the balance that it had, and goes on from there', async () => {
  const campus = await upgradedCampus();
  const { admin, db } = campus;
  const invoices = await db.selectFrom('invoices').selectAll().execute();
  for (const id of new Set(invoices.map(({ studentId }) => studentId))) {
    const unpaid = invoices.filter(({ studentId, state }) => studentId === id && state === 'issued');
    expect((await accountOf(campus, id)).toPay).toBe(unpaid.reduce((sum, { total }) => sum + total, 0));
  }
  const before = RECORDED.answers.find(({ url }) => url === '/reports/fees').content.totals;
  const { totals } = await admin.call(collectionApi.report, {});
  expect(totals).toEqual({ ...before, collected: before.collected + 12_000, reversed: 12_000, credited: 32_000 });

  const [surplus] = (await admin.call(paymentsApi.list, { only: 'to-refund' })).items;
  expect(surplus).toMatchObject({ receiptNumber: 'RCT-000073', held: 7500, mode: 'unknown' });
  expect(await admin.call(invoicesApi.read, { id: '98' })).toMatchObject({
    status: 'paid',
    creditNotes: [{ amount: 2500, reason: 'One day was cancelled' }],
  });
  // PostgreSQL is reached by a restore, which begins a new series.
  const { number } = await admin.call(creditNotesApi.create, { id: '98', amount: 1, reason: 'Later' });
  expect(number).toMatch(/^CRN-(000004|R\w{6}-000001)$/);
  const intents = await db
    .selectFrom('cardIntents')
    .innerJoin('cardIntentInvoices', 'intentId', 'id')
    .selectAll()
    .execute();
  expect(intents.find(({ id }) => id === '1')).toMatchObject({ invoiceId: '7', status: 'succeeded', amount: 262_500 });
});
