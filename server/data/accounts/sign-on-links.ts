import type { Insertable } from 'kysely';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';

export type SignOnLink = Tables['signOnLinks'];

export function findSignOnLink(
  db: Db,
  issuer: string,
  column: 'userId' | 'subject' | 'ticketHash',
  value: string,
): Promise<SignOnLink | undefined> {
  return db
    .selectFrom('signOnLinks')
    .selectAll()
    .where('issuer', '=', issuer)
    .where(column, '=', value)
    .executeTakeFirst();
}

export async function insertSignOnLink(db: Db, link: Insertable<SignOnLink>): Promise<void> {
  await db.insertInto('signOnLinks').values(link).execute();
}

export async function saveTicket(
  db: Db,
  { userId, issuer }: Pick<SignOnLink, 'userId' | 'issuer'>,
  ticket: Pick<SignOnLink, 'ticketHash' | 'ticketUntil'>,
): Promise<void> {
  await db.updateTable('signOnLinks').set(ticket).where('userId', '=', userId).where('issuer', '=', issuer).execute();
}

/** False if there were none. */
export async function deleteSignOnLinksOf(db: Db, userId: string): Promise<boolean> {
  return (await db.deleteFrom('signOnLinks').where('userId', '=', userId).returning('userId').execute()).length > 0;
}
