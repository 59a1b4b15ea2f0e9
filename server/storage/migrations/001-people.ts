import type { Db } from '../database';
import { createTable } from '../schema';

export async function createPeopleTables(db: Db): Promise<void> {
  for (const table of ['departments', 'cohorts']) {
    await createTable(db, table, { id: 'key', name: 'text', search: 'text' }, { unique: [['search']] });
  }
  await createTable(
    db,
    'users',
    {
      id: 'key',
      email: 'text',
      name: 'text',
      role: 'text',
      departmentId: { references: 'departments', optional: true },
      cohortId: { references: 'cohorts', optional: true },
      studentNo: 'text?',
      active: 'flag',
      search: 'text',
      passwordHash: 'text?',
      temporaryUntil: 'text?',
      createdAt: 'text',
    },
    { unique: [['email'], ['studentNo']], index: [['search'], ['role', 'search'], ['cohortId'], ['departmentId']] },
  );
  await createTable(
    db,
    'terms',
    { id: 'key', name: 'text', search: 'text', start: 'text', end: 'text' },
    { unique: [['search']] },
  );
  await createTable(
    db,
    'courses',
    {
      id: 'key',
      termId: { references: 'terms' },
      code: 'text',
      codeKey: 'text',
      title: 'text',
      credits: 'real',
      archived: 'flag',
      search: 'text',
    },
    { unique: [['termId', 'codeKey']] },
  );
  await createTable(
    db,
    'courseFaculty',
    { courseId: { references: 'courses', onDelete: 'cascade' }, userId: { references: 'users', onDelete: 'cascade' } },
    { primaryKey: ['courseId', 'userId'], index: [['userId']] },
  );
  await createTable(
    db,
    'enrolments',
    {
      courseId: { references: 'courses', onDelete: 'cascade' },
      studentId: { references: 'users', onDelete: 'cascade' },
      from: 'text?',
      to: 'text?',
    },
    { primaryKey: ['courseId', 'studentId'], index: [['studentId', 'to']] },
  );
}
