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
  await createTable(
    db,
    'payslips',
    {
      id: 'key',
      userId: { references: 'users' },
      month: 'text',
      currency: 'text',
      gross: 'integer',
      deductions: 'integer',
      net: 'integer',
      earningLines: 'text',
      deductionLines: 'text',
      releasedAt: 'text?',
      revision: 'integer',
      revisionReason: 'text',
    },
    { unique: [['userId', 'month']], index: [['month']] },
  );
  await createTable(db, 'openings', {
    id: 'key',
    title: 'text',
    search: 'text',
    description: 'text',
    departmentId: { references: 'departments', optional: true },
    closesAt: 'text',
    closed: 'flag',
  });
  await createTable(
    db,
    'applicants',
    {
      id: 'key',
      openingId: { references: 'openings' },
      userId: { references: 'users', optional: true },
      name: 'text',
      email: 'text',
      statement: 'text',
      fileId: { references: 'files', optional: true },
      stage: 'text',
      notes: 'text',
      createdAt: 'text',
    },
    {
      unique: [
        ['openingId', 'email'],
        ['userId', 'openingId'],
      ],
      index: [['fileId']],
    },
  );
  await createTable(
    db,
    'developmentEntries',
    {
      id: 'key',
      userId: { references: 'users' },
      title: 'text',
      search: 'text',
      hundredths: 'integer',
      date: 'text',
      fileId: { references: 'files', optional: true },
    },
    { index: [['userId', 'date'], ['date'], ['fileId']] },
  );
}
