import { sql, type Selectable } from 'kysely';
import type { DateSpan } from '#models/base/days';
import type { Page, Paging } from '#models/base/fields';
import { fold } from '#models/base/search';
import type { BankCredit, BankLineStatus, Doubt } from '#models/fees/bank/bank';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { insertMany } from '../query/many-rows';
import { matches, paged } from '../query/paging';

export type LineRow = Selectable<Tables['bankLines']>;
export type StoredLine = LineRow & {
  studentId: string | null;
  studentName: string | null;
  receiptNumber: string | null;
};
export type NewLine = BankCredit & { status: BankLineStatus; doubt?: Doubt; suggested: string[]; paymentId?: string };

export function listLines(
  db: Db,
  { status, ...paging }: Paging & { status: BankLineStatus },
): Promise<Page<StoredLine>> {
  const order = status === 'waiting' ? 'asc' : 'desc';
  const query = db
    .selectFrom('bankLines')
    .leftJoin('payments', 'payments.id', 'paymentId')
    .leftJoin('users', 'users.id', 'payments.studentId')
    .selectAll('bankLines')
    .select(['studentId', 'users.name as studentName', 'receiptNumber'])
    .where('bankLines.status', '=', status)
    .where(matches(paging.q, 'bankLines.search'))
    .orderBy('date', order)
    .orderBy('bankLines.id', order);
  return paged(query, paging);
}

export function linesDated(db: Db, { from, to }: DateSpan): Promise<(LineRow & { studentId: string | null })[]> {
  return db
    .selectFrom('bankLines')
    .leftJoin('payments', 'payments.id', 'paymentId')
    .selectAll('bankLines')
    .select('studentId')
    .where((eb) => eb.between('date', from, to))
    .orderBy('bankLines.id')
    .execute();
}

export function findLine(db: Db, id: string): Promise<LineRow | undefined> {
  return db.selectFrom('bankLines').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function insertLines(db: Db, lines: NewLine[], fileName: string): Promise<void> {
  await insertMany(
    db,
    'bankLines',
    {
      ...{ date: 'text', amount: 'integer', payer: 'text', text: 'text', search: 'text', bankRef: 'text' },
      ...{ status: 'text', doubt: 'text', suggested: 'text', paymentId: 'integer', fileName: 'text' },
    },
    lines.map((line) => ({
      ...line,
      search: fold(line.payer, line.text),
      suggested: JSON.stringify(line.suggested),
      fileName,
    })),
  );
}

export async function setLineStatus(
  db: Db,
  id: string,
  status: BankLineStatus,
  paymentId: string | null,
): Promise<void> {
  await db.updateTable('bankLines').set({ status, paymentId }).where('id', '=', id).execute();
}

/** The money did reach the bank, so a line that was given to the wrong student waits for the right one. */
export async function reopenLineOf(db: Db, paymentId: string): Promise<void> {
  await db
    .updateTable('bankLines')
    .set({ status: 'waiting', doubt: 'reversed', paymentId: null })
    .where('paymentId', '=', paymentId)
    .execute();
}

export interface DeskPayment {
  id: string;
  studentId: string;
  invoiceId: string | null;
  amount: number;
  method: string;
  /** More than zero if it has bounced. */
  reversed: number;
  reference: string | null;
  receivedOn: string;
}

/** Transfers and cheques that were entered by hand, and that no line of a statement stands for yet. */
export function unmatchedDeskPayments(db: Db, { from, to }: DateSpan, studentId?: string): Promise<DeskPayment[]> {
  return db
    .selectFrom('payments')
    .select(['id', 'studentId', 'invoiceId', 'amount', 'method', 'reversed', 'reference', 'receivedOn'])
    .where('recordedOn', '>=', from)
    .where((eb) => eb.between('receivedOn', from, to).and(eb.and({ studentId })))
    .where('method', 'in', ['transfer', 'cheque'])
    .where('reversal', 'is distinct from', 'mistaken')
    .where(sql<boolean>`not exists (select 1 from "bankLines" where "paymentId" = payments.id)`)
    .orderBy('id')
    .$narrowType<{ receivedOn: string }>()
    .execute();
}

export function invoicesNumbered(
  db: Db,
  numbers: string[],
): Promise<{ id: string; number: string | null; studentId: string }[]> {
  return db.selectFrom('invoices').select(['id', 'number', 'studentId']).where('number', 'in', numbers).execute();
}

export function allStudents(
  db: Db,
): Promise<{ id: string; name: string; studentNo: string | null; email: string; cohortId: string | null }[]> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'studentNo', 'email', 'cohortId'])
    .where('role', '=', 'student')
    .execute();
}
