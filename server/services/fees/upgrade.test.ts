import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { collectionApi, creditNotesApi, invoicesApi } from '#models/fees/invoices.api';
import { paymentsApi } from '#models/fees/payments.api';
import { TEST_CARDS } from '../../providers/stand-ins/stripe/account';
import { readSettings } from '../../config/settings';
import { openServer } from '../../serve';
import { openDatabase } from '../../storage/database';
import { RECORDED, releasedFolder, upgradedCampus } from '../operations/upgrade/upgrade.testing';
import { accountOf, startCardCampus } from './fees.testing';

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

test('a failed card refund stays owed, and a cheque that bounced after a refund leaves the balance as it was', async () => {
  const dataDir = releasedFolder();
  const old = await openDatabase({ dataDir, databaseUrl: undefined });
  for (const statement of [
    `update payments set "stillOwed" = 1000 where id = 71`,
    `insert into refunds ("paymentId", amount, method, status, reason, "refundedOn", "reversedOn", "madeGood") values
      (71, 1000, 'card', 'failed', 'Agreed', '2026-11-13', '2026-11-14', 0),
      (74, 700, 'cash', 'succeeded', 'Agreed', '2026-11-18', null, 0)`,
    `update payments set refunded = 700 where id = 74`,
  ])
    await sql.raw(statement).execute(old);
  await old.destroy();
  const server = await openServer(readSettings({ DATA_DIR: dataDir, LOG_LEVEL: 'error' }));
  onTestFinished(server.close);
  const db = server.runtime.database;

  const { rows } = await sql`select
    (select sum(amount) from "accountEntries" where "studentId" = users.id) as entered,
    (select total(total - credited) from invoices where "studentId" = users.id and state = 'issued')
      - (select total(unspent) from payments where "studentId" = users.id) as standing
    from users where id in (select "studentId" from payments where id in (71, 74))`.execute(db);
  expect(rows.map(({ entered, standing }) => entered - standing)).toEqual([0, 0]);
  const payments = await db.selectFrom('payments').selectAll().where('id', 'in', ['71', '74']).orderBy('id').execute();
  expect(payments).toMatchObject([{ unspent: 1000, held: 1000 }, { unspent: 0 }]);
  const invoices = await db.selectFrom('invoices').selectAll().where('id', 'in', ['94', '97']).orderBy('id').execute();
  expect(invoices).toMatchObject([
    { state: 'paid', credited: 1000 },
    { total: 12_000, credited: 0 },
  ]);
});

test('a script written for 1.0.0 bills, takes money and reads the report by the same addresses and fields', async () => {
  const { campus, stripe, deliverLast } = await startCardCampus();
  const student = await campus.person('student');
  const http = async (person, line: string, payload?: object) => {
    const [method, path] = line.split(' ');
    const headers = { authorization: `Bearer ${person.accessToken()}` };
    return campus.app.inject({ method, url: `/api${path}`, headers, payload });
  };
  const office = async (line: string, payload?: object) => (await http(campus.admin, line, payload)).json();
  const issued = async () => {
    const draft = { studentId: student.id, items: [{ label: 'Tuition', amount: 5000 }], dueDate: '2099-01-01' };
    return office(`POST /invoices/${(await office('POST /invoices', draft)).id}/issue`, {});
  };
  const [byCheque, byCard, mistake] = [await issued(), await issued(), await issued()];
  expect(await office('GET /invoices?status=issued')).toMatchObject({ total: 3 });
  expect(await office(`POST /invoices/${mistake.id}/void`, {})).toMatchObject({ status: 'void' });
  expect(await office(`POST /invoices/${byCheque.id}/payments`, { method: 'cheque', reference: '77' })).toMatchObject({
    invoiceId: byCheque.id,
    amount: 5000,
    status: 'succeeded',
    reference: '77',
  });
  const { client_secret } = (await http(student, `POST /invoices/${byCard.id}/payment-intent`, {})).json();
  stripe.account.confirm(client_secret, TEST_CARDS.succeeds.number);
  expect(await deliverLast()).toBe(200);
  expect(await office(`GET /invoices/${byCard.id}`)).toMatchObject({ status: 'paid', payments: [{ amount: 5000 }] });
  expect((await http(student, `GET /invoices/${byCard.id}/receipt`)).body).toMatch(/^%PDF/);
  expect((await office('GET /reports/fees')).totals).toMatchObject({ billed: 10_000, collected: 10_000, refunded: 0 });
  expect((await http(campus.admin, 'GET /reports/fees?format=csv')).body).toContain(
    'Month,Billed,Collected,Refunded,Outstanding,Currency',
  );
});
