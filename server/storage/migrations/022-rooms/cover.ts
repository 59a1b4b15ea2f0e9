import type { Db } from '../../database';
import { addColumns, createTable } from '../../schema';

const substituteId = { references: 'users', optional: true } as const;

export async function addCover(db: Db): Promise<void> {
  await addColumns(
    db,
    'leaveRequests',
    {
      fromMidday: 'flag',
      toMidday: 'flag',
      workingWeek: 'text?',
      giveBackFrom: 'text?',
      giveBackReason: 'text?',
    },
    { index: [['giveBackFrom']] },
  );
  // It always equalled the calendar days, and is now worked out from the dates.
  await db.schema.alterTable('leaveRequests').dropColumn('days').execute();
  await createTable(db, 'leaveRules', { id: 'key', workingWeek: 'text?', halfDays: 'flag' });
  await addColumns(db, 'sessions', { substituteId }, { index: [['substituteId', 'day']] });
  await createTable(
    db,
    'covers',
    {
      id: 'key',
      leaveId: { references: 'leaveRequests', onDelete: 'cascade' },
      sessionId: { references: 'sessions', onDelete: 'cascade' },
      substituteId,
    },
    { unique: [['leaveId', 'sessionId']], index: [['sessionId'], ['substituteId']] },
  );
}
