import type { Db } from '../database';
import { createTable } from '../schema';

export async function createTimetableTables(db: Db): Promise<void> {
  await createTable(
    db,
    'sessions',
    {
      id: 'key',
      courseId: { references: 'courses', onDelete: 'cascade' },
      start: 'text',
      end: 'text',
      day: 'text',
      room: 'text?',
      cancelled: 'flag',
    },
    { index: [['courseId', 'start'], ['start']] },
  );
}
