import { sql } from 'kysely';
import type { Debt, Fund, Settlement } from '#models/fees/allocation';
import type { Page, Paging } from '#models/base/fields';
import type { Payer } from '#models/fees/accounts.api';
import type { Heads } from '#models/fees/heads';
import { statusOfReceived } from '#models/fees/payment';
import { engineOf, type Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import { lockName } from '../query/locks';
import { insertMany, updateMany } from '../query/many-rows';
import { matches, paged } from '../query/paging';

const ALL_ACCOUNTS = 'student accounts';

/** For a change to many accounts at once. It waits for every other change, and they for it. */
export function lockAllAccounts(db: Db): Promise<void> {
  return lockName(db, ALL_ACCOUNTS);
}

/** Every change to a student's invoices, payments or card intents starts here, so they happen one at a time. */
export async function lockAccount(db: Db, studentId: string): Promise<void> {
  if (engineOf(db) === 'sqlite') return;
  await sql`select pg_advisory_xact_lock_shared(hashtextextended(current_schema() || ${ALL_ACCOUNTS}, 0))`.execute(db);
  await lockName(db, `account ${studentId}`);
}

export type StoredDebt = Debt & {
  studentId: string;
  cohortId: string | null;
  outstanding: number;
  paidAt: string | null;
};
export type StoredFund = Fund & { studentId: string };

/** The students whose accounts are to change, and the paid invoices and spent payments that the change is about. */
export interface Reach {
  studentIds: readonly string[];
  invoiceIds?: readonly string[];
  paymentIds?: readonly string[];
}

const selectDebts = prepared((db, { studentIds, invoiceIds, paymentIds }: Required<Reach>) => {
  const own = db.selectFrom('invoices').where('studentId', 'in', studentIds);
  const lateFees = own.where('kind', '=', 'late-fee').whereRef('credited', '<', 'total');
  // `or` would have both engines read the whole table. The plus keeps SQLite off the index that starts with the state.
  const wanted = own
    .select('id')
    .where(engineOf(db) === 'sqlite' ? sql`+state` : 'state', '=', 'issued')
    .union(db.selectFrom('invoices').select('id').where('id', 'in', invoiceIds))
    .union(db.selectFrom('settlements').select('invoiceId as id').where('paymentId', 'in', paymentIds))
    .union(lateFees.select('id'))
    .union(lateFees.select(sql<string>`"lateForId"`.as('id')));
  return db
    .selectFrom('invoices')
    .select(['id', 'studentId', 'cohortId', 'number', 'title', 'dueDate', 'state', 'total', 'credited', 'outstanding'])
    .select(['heads', 'paidAt', 'lateForId', 'graceEnd'])
    .where('id', 'in', wanted);
});

const selectSettlements = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('settlements').selectAll().where('invoiceId', 'in', ids).where('amount', '>', 0),
);

const selectFunds = prepared((db, { studentIds, ids }: { studentIds: readonly string[]; ids: string[] }) => {
  const payments = db.selectFrom('payments');
  const unspent = payments.select('id').where('studentId', 'in', studentIds).where('unspent', '>', 0);
  return payments
    .select(['id', 'studentId', 'receiptNumber', 'method', 'receivedOn', 'amount', 'refunded', 'reversed'])
    .select(['unspent', 'held'])
    .where('id', 'in', unspent.union(payments.select('id').where('id', 'in', ids)))
    .$narrowType<{ receivedOn: string }>();
});

/** The part of these accounts that a change can touch. It does not grow with their history. */
export async function openRecords(
  db: Db,
  { studentIds, invoiceIds = [], paymentIds = [] }: Reach,
): Promise<{ debts: StoredDebt[]; funds: StoredFund[]; settlements: Settlement[] }> {
  const rows = await selectDebts(db, { studentIds, invoiceIds, paymentIds });
  const debts = rows.map((row) => ({ ...row, heads: JSON.parse(row.heads) as Heads }));
  const paid = debts.filter(({ state }) => state === 'paid').map(({ id }) => id);
  const settlements = paid.length > 0 ? await selectSettlements(db, { ids: paid }) : [];
  const ids = [...paymentIds, ...settlements.map(({ paymentId }) => paymentId)];
  return { debts, settlements, funds: await selectFunds(db, { studentIds, ids }) };
}

export async function saveRecords(
  db: Db,
  changed: { debts: StoredDebt[]; funds: Fund[]; settlements: Settlement[] },
): Promise<void> {
  await updateMany(
    db,
    'invoices',
    { state: 'text', credited: 'integer', outstanding: 'integer', heads: 'text', paidAt: 'text' },
    changed.debts.map((debt) => ({ ...debt, heads: JSON.stringify(debt.heads) })),
  );
  await updateMany(
    db,
    'payments',
    { status: 'text', refunded: 'integer', reversed: 'integer', unspent: 'integer', held: 'integer' },
    changed.funds.map((fund) => ({ ...fund, status: statusOfReceived(fund) })),
  );
  await insertMany(
    db,
    'settlements',
    { invoiceId: 'integer', paymentId: 'integer', amount: 'integer' },
    changed.settlements,
    sql`on conflict ("invoiceId", "paymentId") do update set amount = excluded.amount`,
  );
}

const selectCredit = prepared((db, { studentId }: { studentId: string }) =>
  db
    .selectFrom('payments')
    .select([sql<number>`coalesce(sum(unspent), 0)`.as('credit'), sql<number>`coalesce(sum(held), 0)`.as('held')])
    .where('studentId', '=', studentId)
    .where('unspent', '>', 0),
);

/** `free` is the part that can settle invoices. */
export async function creditOf(db: Db, studentId: string): Promise<{ credit: number; held: number; free: number }> {
  const [{ credit, held } = { credit: 0, held: 0 }] = await selectCredit(db, { studentId });
  return { credit, held, free: credit - held };
}

export async function studentsWithFreeCredit(db: Db, studentIds: readonly string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('payments')
    .select('studentId')
    .distinct()
    .where('studentId', 'in', studentIds)
    .where('unspent', '>', 0)
    .whereRef('unspent', '>', 'held')
    .execute();
  return rows.map(({ studentId }) => studentId);
}

export type StoredPayer = Payer & { active: boolean; cohortId: string | null };

const selectPayers = prepared((db, { ids }: { ids: readonly string[] }) =>
  db
    .selectFrom('users')
    .select(['id', 'name', 'studentNo', 'email', 'active', 'cohortId', 'role'])
    .where('id', 'in', ids),
);

/** Whatever their role is now, since an account outlives it. */
export function payersWithIds(db: Db, ids: readonly string[]): Promise<StoredPayer[]> {
  return selectPayers(db, { ids });
}

/** A student, or someone who had an account while they were one. */
export async function findPayer(db: Db, id: string): Promise<StoredPayer | undefined> {
  const [person] = await selectPayers(db, { ids: [id] });
  if (!person || person.role === 'student') return person;
  const billed = await db.selectFrom('invoices').select('id').where('studentId', '=', id).limit(1).execute();
  return billed.length > 0 ? person : undefined;
}

export async function searchPayers(db: Db, paging: Paging): Promise<Page<Payer>> {
  const number = paging.q?.toUpperCase() ?? '';
  const people = db.selectFrom('users').select(['id', 'name', 'studentNo', 'email']);
  const named = db
    .selectFrom('invoices')
    .select('studentId')
    .where('number', '=', number)
    .union(db.selectFrom('payments').select('studentId').where('receiptNumber', '=', number));
  const byNumber = number ? await people.where('id', 'in', named).execute() : [];
  if (byNumber.length > 0) return { items: byNumber, total: byNumber.length };
  const students = people.where('role', '=', 'student').where(matches(paging.q, 'search'));
  // Enter takes the first match, and S12 is also part of S120.
  const exactFirst = number
    ? students.orderBy(sql`case when upper("studentNo") = ${number} then 0 else 1 end`)
    : students;
  return paged(exactFirst.orderBy('search').orderBy('id'), paging);
}

/** What stands of each student's balance brought forward. Credit is negative. */
export async function openingBalances(db: Db): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('invoices')
    .select(['studentId', sql<number>`total`.as('amount')])
    .where('kind', '=', 'opening')
    .where('state', '<>', 'void')
    .unionAll(
      db
        .selectFrom('payments')
        .select(['studentId', sql<number>`-amount`.as('amount')])
        .where('method', '=', 'opening')
        .where('reversed', '=', 0),
    )
    .execute();
  return new Map(rows.map(({ studentId, amount }) => [studentId, amount]));
}
