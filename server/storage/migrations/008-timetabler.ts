import type { Db } from '../database';
import { createTable } from '../schema';

export async function createTimetablerTables(db: Db): Promise<void> {
  await createTable(
    db,
    'timetablerRuns',
    {
      id: 'key',
      examId: { references: 'exams', onDelete: 'cascade' },
      plan: 'text',
      state: 'text',
      progress: 'real',
      placements: 'text?',
      crowding: 'text?',
      blockage: 'text?',
    },
    { unique: [['examId']] },
  );
}
