import type { Db } from '../database';
import { createTable } from '../schema';

const courseId = { references: 'courses', onDelete: 'cascade' } as const;

export async function createTimetableTables(db: Db): Promise<void> {
  await createTable(
    db,
    'patterns',
    {
      id: 'key',
      courseId,
      weekday: 'integer',
      startTime: 'text',
      endTime: 'text',
      room: 'text?',
      from: 'text',
      to: 'text',
    },
    { index: [['courseId']] },
  );
  await createTable(
    db,
    'sessions',
    {
      id: 'key',
      courseId,
      start: 'text',
      end: 'text',
      day: 'text',
      room: 'text?',
      cancelled: 'flag',
      note: 'text?',
      patternId: { references: 'patterns', optional: true, onDelete: 'set null' },
      patternDay: 'text?',
    },
    {
      unique: [['patternId', 'patternDay']],
      index: [
        ['courseId', 'day'],
        ['day', 'start', 'end'],
      ],
    },
  );
  await createTable(db, 'holidays', { id: 'key', name: 'text', from: 'text', to: 'text' });
  await createTable(
    db,
    'calendarFeeds',
    { userId: { references: 'users', onDelete: 'cascade' }, tokenHash: 'text', createdAt: 'text' },
    { primaryKey: ['userId'], unique: [['tokenHash']] },
  );
}
