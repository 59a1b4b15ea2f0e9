import type { Db } from '../database';
import { createTable } from '../schema';

export async function createHrTables(db: Db): Promise<void> {
  await createTable(
    db,
    'leaveRequests',
    {
      id: 'key',
      userId: { references: 'users' },
      type: 'text',
      from: 'text',
      to: 'text',
      days: 'integer',
      reason: 'text',
      status: 'text',
      decidedBy: { references: 'users', optional: true },
      note: 'text',
      createdAt: 'text',
    },
    { index: [['userId', 'status'], ['status', 'to'], ['from']] },
  );
  await createTable(db, 'leaveAllowances', { type: 'text', days: 'integer?' }, { primaryKey: ['type'] });
}
