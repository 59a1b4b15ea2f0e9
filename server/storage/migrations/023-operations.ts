import type { Db } from '../database';
import { addColumns, createTable } from '../schema';

export async function addOperations(db: Db): Promise<void> {
  await addColumns(db, 'signIns', { shared: 'flag' });
  await addColumns(db, 'files', { removedAt: 'text?' });
  await createTable(
    db,
    'storageAllowances',
    { userId: { references: 'users', onDelete: 'cascade' }, megabytes: 'integer' },
    { primaryKey: ['userId'] },
  );
  await createTable(
    db,
    'passkeys',
    {
      id: 'key',
      userId: { references: 'users', onDelete: 'cascade' },
      credentialKey: 'text',
      publicKey: 'text',
      counter: 'integer',
      name: 'text',
      createdAt: 'text',
      usedAt: 'text?',
    },
    { unique: [['credentialKey']], index: [['userId']] },
  );
}
