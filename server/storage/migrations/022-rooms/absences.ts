import { sql } from 'kysely';
import { engineOf, type Db } from '../../database';
import { addColumns, createTable } from '../../schema';

export async function addAbsences(db: Db): Promise<void> {
  await createTable(
    db,
    'absences',
    {
      id: 'key',
      studentId: { references: 'users' },
      from: 'text',
      to: 'text',
      reason: 'text',
      fileId: { references: 'files', optional: true },
      byOffice: 'flag',
      status: 'text',
      note: 'text',
      decidedBy: { references: 'users', optional: true },
      createdAt: 'text',
    },
    { index: [['studentId', 'status'], ['status', 'to'], ['fileId']] },
  );
  await createTable(
    db,
    'movedDeadlines',
    {
      absenceId: { references: 'absences', onDelete: 'cascade' },
      assignmentId: { references: 'assignments', onDelete: 'cascade' },
      formerDueAt: 'text?',
      dueAt: 'text',
    },
    { primaryKey: ['absenceId', 'assignmentId'], index: [['assignmentId']] },
  );
  const integer = sql.raw(engineOf(db) === 'sqlite' ? 'INTEGER' : 'bigint');
  await sql`alter table "attendanceTallies" add column excused ${integer} not null default 0`.execute(db);
  await addColumns(db, 'institution', { attendanceThreshold: 'integer?' });
}
