import type { Db } from '../database';
import { createTable } from '../schema';

const userId = { references: 'users', onDelete: 'cascade' } as const;

export async function createSecurityTables(db: Db): Promise<void> {
  await createTable(
    db,
    'twoSteps',
    { userId, key: 'text', lastStep: 'integer', since: 'text' },
    { primaryKey: ['userId'] },
  );
  await createTable(db, 'recoveryCodes', { userId, codeHash: 'text' }, { primaryKey: ['userId', 'codeHash'] });
  await createTable(db, 'twoStepRoles', { requiredRole: 'text' }, { primaryKey: ['requiredRole'] });
  await createTable(
    db,
    'signOnLinks',
    {
      // No cascade: a linked account has been used, so it is deactivated and not deleted.
      userId: { references: 'users' },
      issuer: 'text',
      subject: 'text',
      label: 'text',
      linkedAt: 'text',
      ticketHash: 'text?',
      ticketUntil: 'text?',
    },
    { primaryKey: ['userId', 'issuer'], unique: [['issuer', 'subject'], ['ticketHash']] },
  );
}
