import type { Db } from '../database';
import { createTable } from '../schema';

export async function createCourseworkTables(db: Db): Promise<void> {
  await createTable(db, 'files', {
    id: 'key',
    name: 'text',
    mimeType: 'text',
    sizeBytes: 'integer',
    storageKey: 'text',
    uploadedBy: { references: 'users' },
    createdAt: 'text',
  });
  await createTable(
    db,
    'materials',
    {
      id: 'key',
      courseId: { references: 'courses' },
      title: 'text',
      fileId: { references: 'files' },
      createdAt: 'text',
    },
    { index: [['courseId'], ['fileId']] },
  );
  await createTable(
    db,
    'assignments',
    {
      id: 'key',
      courseId: { references: 'courses' },
      title: 'text',
      brief: 'text',
      dueAt: 'text',
      maxMarks: 'integer',
    },
    { index: [['courseId', 'dueAt']] },
  );
}
