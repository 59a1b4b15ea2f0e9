import { sql, type SelectQueryBuilder } from 'kysely';
import type { StandingNote } from '#models/fees/account';
import type { CreditNote, Entry, NewEntry } from '#models/fees/entry';
import type { Heads } from '#models/fees/heads';
import type { CardMode } from '#models/fees/payment';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { insertMany } from '../query/many-rows';

export type EntryRow = NewEntry & { studentId: string; cohortId: string | null };

export async function insertEntries(
  db: Db,
  entries: EntryRow[],
  day: string,
  recordedBy: string | null,
): Promise<void> {
  await insertMany(
    db,
    'accountEntries',
    {
      ...{ studentId: 'integer', cohortId: 'integer', day: 'text', kind: 'text', amount: 'integer', heads: 'text' },
      ...{ number: 'text', description: 'text', method: 'text', invoiceId: 'integer', paymentId: 'integer' },
      ...{ refundId: 'integer', undoesId: 'integer', recordedBy: 'integer' },
    },
    entries.map((entry) => ({ ...entry, heads: JSON.stringify(entry.heads), day, recordedBy })),
  );
}

/** Enters the charge of each of these invoices, which have just been issued. */
export async function enterCharges(db: Db, numbers: string[], recordedBy: string | null): Promise<void> {
  const charges = db
    .selectFrom('invoices')
    .select(['studentId', 'cohortId', 'issuedOn', sql.lit('charge').as('kind'), 'total', 'heads', 'number', 'title'])
    .select(['id', sql`cast(${recordedBy} as bigint)`.as('recordedBy')])
    .where('number', 'in', numbers)
    .where((eb) => eb('kind', '<>', 'repayment'))
    .orderBy('id');
  await db
    .insertInto('accountEntries')
    .columns([
      'studentId',
      'cohortId',
      'day',
      'kind',
      'amount',
      'heads',
      'number',
      'description',
      'invoiceId',
      'recordedBy',
    ])
    .expression(charges)
    .execute();
}

type Stored = Omit<Entry, 'test'> & { mode: CardMode | null };

export const MODE_OF_ENTRY = sql<CardMode | null>`(select mode from payments where payments.id = "paymentId")`;

export function withTestFlag<Row extends { mode: CardMode | null }>(row: Row): Row & { test: boolean } {
  return { ...row, test: row.mode === 'test' };
}

function statementOf(db: Db, studentId: string): SelectQueryBuilder<Tables, 'accountEntries', Stored> {
  return db
    .selectFrom('accountEntries')
    .select(['id', 'day', 'kind', 'amount', 'number', 'description', 'method', 'invoiceId', 'paymentId'])
    .select(MODE_OF_ENTRY.as('mode'))
    .where('studentId', '=', studentId)
    .where('kind', '<>', 'settlement');
}

const selectLatest = prepared((db, { studentId, most }: { studentId: string; most: number }) =>
  statementOf(db, studentId).orderBy('id', 'desc').limit(most),
);

export async function latestEntries(db: Db, studentId: string, most: number): Promise<Entry[]> {
  return (await selectLatest(db, { studentId, most })).map(withTestFlag);
}

/** The oldest first. */
export async function entriesUpTo(db: Db, studentId: string, to: string): Promise<Entry[]> {
  return (await statementOf(db, studentId).where('day', '<=', to).orderBy('id').execute()).map(withTestFlag);
}

export type StoredNote = CreditNote & StandingNote;

function notes(db: Db): SelectQueryBuilder<Tables, 'accountEntries', Omit<StoredNote, 'heads'> & { heads: string }> {
  const undoing = sql<string | null>`(select undoing.day from "accountEntries" as undoing
    where undoing."invoiceId" = "accountEntries"."invoiceId" and undoing."undoesId" = "accountEntries".id)`;
  return db
    .selectFrom('accountEntries')
    .select(['id', 'number', 'studentId', 'invoiceId', 'refundId', 'description as reason', 'day as issuedOn', 'heads'])
    .select([sql<number>`-amount`.as('amount'), undoing.as('cancelledOn')])
    .where('kind', '=', 'credit-note')
    .orderBy('id')
    .$narrowType<{ number: string }>();
}

function toNote(row: Omit<StoredNote, 'heads'> & { heads: string }): StoredNote {
  return { ...row, heads: JSON.parse(row.heads) as Heads };
}

const selectNotes = prepared((db, { invoiceId }: { invoiceId: string }) =>
  notes(db).where('invoiceId', '=', invoiceId),
);

export async function notesOfInvoice(db: Db, invoiceId: string): Promise<StoredNote[]> {
  return (await selectNotes(db, { invoiceId })).map(toNote);
}

export async function notesOfRefund(db: Db, studentId: string, refundId: string): Promise<StoredNote[]> {
  const rows = await notes(db).where('studentId', '=', studentId).where('refundId', '=', refundId).execute();
  return rows.map(toNote).filter(({ cancelledOn }) => !cancelledOn);
}

export async function findNote(db: Db, id: string): Promise<StoredNote | undefined> {
  return (await notes(db).where('id', '=', id).execute()).map(toNote)[0];
}
