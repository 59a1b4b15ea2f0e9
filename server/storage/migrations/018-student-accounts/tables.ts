import { sql } from 'kysely';
import { engineOf, type Db } from '../../database';
import { addColumns, createTable } from '../../schema';

export async function runAll(db: Db, statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

export async function createAccountTables(db: Db): Promise<void> {
  await widenTables(db);
  await createLedger(db);
  await createRuleTables(db);
}

async function widenTables(db: Db): Promise<void> {
  const [integer, text] = engineOf(db) === 'sqlite' ? ['INTEGER', 'TEXT'] : ['bigint', 'text collate "C"'];
  await runAll(db, [
    `drop index "feeRuns_cohortId_search"`,
    `drop index "invoices_state_dueDate_total"`,
    `drop index "invoices_issuedOn_cohortId_state_total"`,
    `drop index "invoices_runId_state_dueDate_total"`,
    `drop index "payments_receivedOn"`,
    `alter table invoices add column kind ${text} not null default 'fee'`,
    `alter table invoices add column credited ${integer} not null default 0`,
    `alter table invoices add column outstanding ${integer} not null default 0`,
    `alter table invoices add column heads ${text} not null default '{}'`,
    `alter table payments alter column "invoiceId" drop not null`,
    `alter table payments add column unspent ${integer} not null default 0`,
    `alter table payments add column held ${integer} not null default 0`,
    `alter table "cardIntents" add column status ${text} not null default 'creating'`,
    `alter table "cardIntents" add column amount ${integer} not null default 0`,
    `alter table "feeCounters" add column prefix ${text} not null default ''`,
  ]);
  const student = { references: 'users', optional: true } as const;
  await addColumns(db, 'feeSettings', { lateFee: 'text?', holds: 'text?' });
  await addColumns(db, 'feeRuns', { termId: { references: 'terms', optional: true, onDelete: 'set null' } });
  await addColumns(
    db,
    'invoices',
    { lateForId: { references: 'invoices', optional: true }, graceEnd: 'text?' },
    {
      // Each of the first three holds all that the balance, the report or the list of runs adds up.
      index: [
        ['state', 'dueDate', 'outstanding'],
        ['state', 'issuedOn', 'cohortId', 'outstanding'],
        ['runId', 'state', 'dueDate', 'total', 'credited', 'outstanding'],
        ['studentId', 'kind'],
        ['lateForId'],
      ],
    },
  );
  await addColumns(
    db,
    'payments',
    { studentId: student, recordedOn: 'text?', reversal: 'text?', disputes: 'text?', mode: 'text?' },
    { index: [['studentId', 'unspent'], ['recordedOn'], ['held'], ['mode']] },
  );
  await addColumns(db, 'cardIntents', { studentId: student }, { index: [['studentId', 'status']] });
}

async function createLedger(db: Db): Promise<void> {
  await createTable(
    db,
    'accountEntries',
    {
      id: 'key',
      studentId: { references: 'users' },
      cohortId: { references: 'cohorts', optional: true },
      day: 'text',
      kind: 'text',
      amount: 'integer',
      heads: 'text',
      number: 'text?',
      description: 'text',
      method: 'text?',
      invoiceId: { references: 'invoices', optional: true },
      paymentId: { references: 'payments', optional: true },
      refundId: { references: 'refunds', optional: true },
      undoesId: { references: 'accountEntries', optional: true },
      recordedBy: { references: 'users', optional: true },
    },
    { index: [['studentId', 'id'], ['day', 'kind', 'method', 'cohortId', 'amount'], ['invoiceId']] },
  );
  // An entry may pass to another student's id when two records of one person merge, and nothing else may change.
  const facts = 'day, kind, amount, heads, number, method';
  await runAll(
    db,
    engineOf(db) === 'sqlite'
      ? [`update of ${facts}`, 'delete'].map(
          (event) => `create trigger "accountEntries_no_${event.slice(0, 6)}" before ${event} on "accountEntries"
            begin select raise(abort, 'Account entries are never edited'); end`,
        )
      : [
          `create or replace function refuse_entry_change() returns trigger language plpgsql
           as $$ begin raise exception 'Account entries are never edited'; end $$`,
          `create trigger never_edited before update of ${facts} or delete on "accountEntries"
           execute function refuse_entry_change()`,
        ],
  );
  await createTable(
    db,
    'settlements',
    { invoiceId: { references: 'invoices' }, paymentId: { references: 'payments' }, amount: 'integer' },
    { primaryKey: ['invoiceId', 'paymentId'], index: [['paymentId']] },
  );
  await createTable(
    db,
    'cardIntentInvoices',
    { invoiceId: { references: 'invoices' }, intentId: { references: 'cardIntents', onDelete: 'cascade' } },
    { primaryKey: ['invoiceId', 'intentId'], index: [['intentId']] },
  );
  await createTable(
    db,
    'bankLines',
    {
      id: 'key',
      date: 'text',
      amount: 'integer',
      payer: 'text',
      text: 'text',
      search: 'text',
      bankRef: 'text?',
      status: 'text',
      doubt: 'text?',
      suggested: 'text',
      paymentId: { references: 'payments', optional: true },
      fileName: 'text',
    },
    { index: [['date'], ['status', 'date'], ['paymentId']] },
  );
}

async function createRuleTables(db: Db): Promise<void> {
  await createTable(
    db,
    'feeHeads',
    { id: 'key', name: 'text', search: 'text', code: 'text?' },
    { unique: [['search']] },
  );
  // These four take the ids 1 to 4.
  for (const name of ['General', 'Brought forward', 'Late fees', 'Refunds to repay']) {
    await sql`insert into "feeHeads" (name, search) values (${name}, ${name.toLowerCase()})`.execute(db);
  }
  await createTable(
    db,
    'standingItems',
    {
      id: 'key',
      kind: 'text',
      label: 'text',
      search: 'text',
      studentId: { references: 'users', optional: true, onDelete: 'cascade' },
      // The table of fields is made later, so this cannot refer to it.
      fieldId: 'integer?',
      fieldValue: 'text?',
      amount: 'integer?',
      percent: 'real?',
      headIds: 'text',
      until: 'text?',
    },
    { index: [['studentId']] },
  );
  await createTable(
    db,
    'standingUses',
    { runId: { references: 'feeRuns' }, studentId: { references: 'users' }, item: 'text', amount: 'integer' },
    { primaryKey: ['runId', 'studentId', 'item'] },
  );
  await createTable(
    db,
    'holdExceptions',
    {
      id: 'key',
      studentId: { references: 'users', onDelete: 'cascade' },
      cause: 'text',
      target: 'text?',
      until: 'text',
      reason: 'text',
      grantedBy: { references: 'users' },
    },
    { index: [['studentId']] },
  );
}

export function dropOldColumns(db: Db): Promise<void> {
  return runAll(db, [
    `alter table payments alter column "studentId" set not null`,
    `alter table "cardIntents" alter column "studentId" set not null`,
    `drop index payments_surplus`,
    `drop index "payments_stillOwed"`,
    `drop index "cardIntents_invoiceId_live"`,
    `alter table payments drop column surplus`,
    `alter table payments drop column "stillOwed"`,
    `alter table "cardIntents" drop column live`,
    `alter table "cardIntents" drop column "invoiceId"`,
  ]);
}
