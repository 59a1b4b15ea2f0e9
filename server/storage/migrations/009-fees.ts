import type { Db } from '../database';
import { createTable } from '../schema';

export async function createFeesTables(db: Db): Promise<void> {
  await createBillingTables(db);
  await createPaymentTables(db);
}

async function createBillingTables(db: Db): Promise<void> {
  await createTable(db, 'feeCounters', { series: 'text', last: 'integer' }, { primaryKey: ['series'] });
  await createTable(db, 'feeSettings', { instructions: 'text' });
  await db.insertInto('feeSettings').values({ instructions: '' }).execute();
  await createTable(
    db,
    'feeRuns',
    {
      id: 'key',
      cohortId: { references: 'cohorts' },
      name: 'text',
      search: 'text',
      terms: 'text',
      createdAt: 'text',
      voidedAt: 'text?',
    },
    { unique: [['cohortId', 'search']] },
  );
  await createTable(
    db,
    'invoices',
    {
      id: 'key',
      studentId: { references: 'users' },
      cohortId: { references: 'cohorts', optional: true },
      runId: { references: 'feeRuns', optional: true },
      instalment: 'integer?',
      number: 'text?',
      title: 'text',
      search: 'text',
      items: 'text',
      total: 'integer',
      currency: 'text',
      dueDate: 'text',
      state: 'text',
      issuedOn: 'text?',
      paidAt: 'text?',
      reminded: 'text?',
      createdAt: 'text',
    },
    {
      unique: [['number'], ['runId', 'studentId', 'instalment']],
      // The last two hold all that the college's balance and the report read.
      index: [
        ['studentId', 'state'],
        ['cohortId'],
        ['state', 'dueDate', 'total'],
        ['issuedOn', 'cohortId', 'state', 'total'],
      ],
    },
  );
}

async function createPaymentTables(db: Db): Promise<void> {
  await createTable(
    db,
    'payments',
    {
      id: 'key',
      invoiceId: { references: 'invoices' },
      method: 'text',
      amount: 'integer',
      status: 'text',
      processorRef: 'text?',
      reference: 'text?',
      failure: 'text?',
      receiptNumber: 'text?',
      receivedAt: 'text?',
      receivedOn: 'text?',
      recordedBy: { references: 'users', optional: true },
      surplus: 'flag',
      refunded: 'integer',
      reversed: 'integer',
      reversedOn: 'text?',
      stillOwed: 'integer',
      dispute: 'text?',
      search: 'text?',
      createdAt: 'text',
    },
    {
      unique: [['processorRef'], ['receiptNumber']],
      index: [['invoiceId', 'status'], ['receivedOn'], ['receivedAt'], ['surplus'], ['stillOwed'], ['dispute']],
    },
  );
  await createTable(
    db,
    'refunds',
    {
      id: 'key',
      paymentId: { references: 'payments' },
      amount: 'integer',
      method: 'text',
      status: 'text',
      reason: 'text',
      failure: 'text?',
      refundedOn: 'text',
      reversedOn: 'text?',
      madeGood: 'integer',
      requestKey: 'text?',
      processorRef: 'text?',
      recordedBy: { references: 'users', optional: true },
    },
    { unique: [['processorRef']], index: [['paymentId'], ['refundedOn'], ['status']] },
  );
  await createTable(
    db,
    'cardIntents',
    {
      id: 'key',
      invoiceId: { references: 'invoices' },
      live: 'integer?',
      requestKey: 'text',
      processorRef: 'text?',
      usedAt: 'text',
      checkAt: 'text?',
    },
    { unique: [['invoiceId', 'live'], ['processorRef']], index: [['checkAt']] },
  );
  await createTable(db, 'stripeEvents', { processorRef: 'text', receivedAt: 'text' }, { primaryKey: ['processorRef'] });
}
