import { sql, type Expression, type SqlBool, type Insertable, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { type AuditKind, ACCOUNT_KINDS, auditKindsReadBy } from '#models/operations/audit';
import type { Page, Paging } from '#models/base/fields';
import type { AuditLine } from '#models/operations/operations.api';
import { searchWords } from '#models/base/search';
import { keepsAccountsOf, type Standing } from '#models/access/who';
import { ROLES } from '#models/access/roles';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { inChunks } from '../query/bulk';
import { matches, paged } from '../query/paging';

export function appendToAuditLog(db: Db, entries: Insertable<Tables['auditLog']>[]): Promise<void> {
  return inChunks(entries, (chunk) => db.insertInto('auditLog').values(chunk).execute());
}

export interface AuditFilter extends Paging {
  kind?: AuditKind;
  personId?: string;
  actorId?: string;
  since?: string;
  before?: string;
}

/** Each word is tried on every entry. */
const MOST_WORDS = 8;

/** A subquery and not a join, so that counting the entries reads no names. */
function nameOf(column: 'actorId' | 'personId'): RawBuilder<string | null> {
  return sql`(select name from users where users.id = ${sql.id('auditLog', column)})`;
}

/** For a query on `auditLog`: the entries that this person's duties cover, less those on an opening that they applied for. */
export function auditReadBy(reader: Standing): Expression<SqlBool> {
  const kinds = auditKindsReadBy(reader);
  const kept = ROLES.filter((role) => keepsAccountsOf(reader, role));
  const keptPeople = sql`select id from users where role in (${sql.join(['', ...kept])})`;
  const covered = sql`kind in (${sql.join(kinds)}) or (kind in (${sql.join(ACCOUNT_KINDS)})
    and ("personId" in (${keptPeople}) or "actorId" = ${reader.id}))`;
  const rivals = sql`select id from applicants
    where "openingId" in (select "openingId" from applicants where "userId" = ${reader.id})`;
  return sql<SqlBool>`((${covered}) and not (action like 'applicant.%' and exists (${rivals} and applicants.id = "auditLog"."recordId")))`;
}

function lines(db: Db, reader: Standing): SelectQueryBuilder<Tables, 'auditLog', AuditLine> {
  return db
    .selectFrom('auditLog')
    .where(auditReadBy(reader))
    .select(['id', 'at', 'kind', 'summary', 'actorId', 'personId'])
    .select([nameOf('actorId').as('actorName'), nameOf('personId').as('personName')]);
}

/** Each word must be in the summary, or in the name, number or address of either person. */
export function listAuditLog(db: Db, reader: Standing, filter: AuditFilter): Promise<Page<AuditLine>> {
  let query = lines(db, reader);
  for (const column of ['kind', 'personId', 'actorId'] as const) {
    const value = filter[column];
    if (value) query = query.where(column, '=', value);
  }
  if (filter.since) query = query.where('at', '>=', filter.since);
  if (filter.before) query = query.where('at', '<', filter.before);
  for (const word of searchWords(filter.q).slice(0, MOST_WORDS)) {
    const people = db.selectFrom('users').select('id').where(matches(word, 'users.search'));
    query = query.where((eb) =>
      eb.or([matches(word, 'auditLog.search'), eb('personId', 'in', people), eb('actorId', 'in', people)]),
    );
  }
  return paged(query.orderBy('at', 'desc').orderBy('id', 'desc'), filter);
}

export function findAuditEntry(
  db: Db,
  reader: Standing,
  id: string,
): Promise<(AuditLine & { details: string | null }) | undefined> {
  return lines(db, reader).select('details').where('id', '=', id).executeTakeFirst();
}

export async function lastBackupAt(db: Db): Promise<string | null> {
  const backups = db.selectFrom('auditLog').where('kind', '=', 'server').where('action', '=', 'backup.create');
  return (await backups.select('at').orderBy('at', 'desc').limit(1).executeTakeFirst())?.at ?? null;
}

/** Whether the log names this person as having done anything. */
export async function hasActed(db: Db, actorId: string): Promise<boolean> {
  return (await db.selectFrom('auditLog').select('id').where('actorId', '=', actorId).limit(1).execute()).length > 0;
}
