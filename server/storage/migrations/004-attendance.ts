import { sql, type SqlBool } from 'kysely';
import type { Db } from '../database';
import { createTable } from '../schema';

// People are not foreign keys here, or deleting one would read every mark. A student's tally keeps them instead.
const MARK = {
  sessionId: { references: 'sessions' },
  studentId: 'integer',
  status: 'text?',
  source: 'text',
  markedBy: 'integer',
  markedMs: 'integer',
  deviceMs: 'integer',
} as const;

export async function createAttendanceTables(db: Db): Promise<void> {
  await createTable(db, 'attendance', MARK, { primaryKey: ['sessionId', 'studentId'] });
  await createTable(db, 'pastAttendance', { id: 'key', ...MARK }, { index: [['sessionId', 'deviceMs']] });
  await createTable(
    db,
    'attendanceTallies',
    {
      courseId: { references: 'courses' },
      studentId: { references: 'users' },
      present: 'integer',
      late: 'integer',
      absent: 'integer',
    },
    { primaryKey: ['courseId', 'studentId'], index: [['studentId']] },
  );
  await db.schema
    .createIndex('attendanceTallies_below')
    .on('attendanceTallies')
    .columns(['courseId', 'studentId', 'present', 'late', 'absent'])
    .where(sql<SqlBool>`2000 * (present + late) < 1499 * (present + late + absent)`)
    .execute();
  await createTable(
    db,
    'checkIns',
    { sessionId: { references: 'sessions', onDelete: 'cascade' }, secret: 'text', marksAs: 'text', expiresAt: 'text' },
    { primaryKey: ['sessionId'] },
  );
}
