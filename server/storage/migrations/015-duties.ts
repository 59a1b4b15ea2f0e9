import { sql } from 'kysely';
import { engineOf, type Db } from '../database';
import { createTable } from '../schema';

/** Administrators stored before there were duties could do everything, so they hold all six. */
export async function addDuties(db: Db): Promise<void> {
  const text = sql.raw(engineOf(db) === 'sqlite' ? 'TEXT' : 'text collate "C"');
  await sql`alter table users add column duties ${text} not null default ''`.execute(db);
  await sql`update users set duties = 'records exams fees desk hr system' where role = 'admin'`.execute(db);
  await createTable(
    db,
    'departmentHeads',
    {
      departmentId: { references: 'departments', onDelete: 'cascade' },
      userId: { references: 'users', onDelete: 'cascade' },
    },
    { primaryKey: ['departmentId'], index: [['userId']] },
  );
}
