import type { Insertable } from 'kysely';
import type { GuardianLink } from '#models/insights/track.api';
import type { GuardianPart } from '#models/insights/track';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';

/** Those that still work: they have not run out, and their student's account is active. */
export async function liveLinks(
  db: Db,
  today: string,
  of: { studentId: string } | { tokenHash: string },
): Promise<(GuardianLink & { studentId: string })[]> {
  const rows = await db
    .selectFrom('guardianLinks')
    .innerJoin('users', 'users.id', 'studentId')
    .select(['guardianLinks.id', 'studentId', 'label', 'parts', 'lastDay', 'openedAt'])
    .where((eb) => eb.and({ ...of, active: true, role: 'student' }))
    .where('lastDay', '>=', today)
    .orderBy('guardianLinks.id')
    .execute();
  return rows.map((row) => ({ ...row, parts: row.parts.split(' ') as GuardianPart[] }));
}

export function insertLink(db: Db, link: Insertable<Tables['guardianLinks']>): Promise<{ id: string }> {
  return db.insertInto('guardianLinks').values(link).returning('id').executeTakeFirstOrThrow();
}

export async function noteOpening(db: Db, id: string, openedAt: string): Promise<void> {
  await db.updateTable('guardianLinks').set({ openedAt }).where('id', '=', id).execute();
}

export async function deleteLink(db: Db, id: string): Promise<void> {
  await db.deleteFrom('guardianLinks').where('id', '=', id).execute();
}
