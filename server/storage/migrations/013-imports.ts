import type { Db } from '../database';
import { createTable } from '../schema';

export async function createImportsTables(db: Db): Promise<void> {
  await createTable(
    db,
    'oneRosterUsers',
    { source: 'text', userId: { references: 'users', onDelete: 'cascade' } },
    { primaryKey: ['source'], index: [['userId']] },
  );
  await createTable(
    db,
    'oneRosterClasses',
    { source: 'text', courseId: { references: 'courses', onDelete: 'cascade' } },
    { primaryKey: ['source'], index: [['courseId']] },
  );
}
