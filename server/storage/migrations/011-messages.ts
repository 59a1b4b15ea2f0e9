import type { Db } from '../database';
import { createTable } from '../schema';

export async function createMessagesTables(db: Db): Promise<void> {
  await createTable(
    db,
    'announcements',
    {
      id: 'key',
      authorId: { references: 'users' },
      title: 'text',
      body: 'text',
      audienceType: 'text',
      audienceRole: 'text?',
      courseId: { references: 'courses', optional: true },
      pinned: 'flag',
      search: 'text',
      createdAt: 'text',
      editedAt: 'text?',
      withdrawnAt: 'text?',
    },
    { index: [['pinned'], ['audienceType'], ['audienceRole'], ['authorId'], ['courseId']] },
  );
  await createTable(
    db,
    'devices',
    {
      id: 'key',
      signInId: { references: 'signIns', onDelete: 'cascade' },
      userId: { references: 'users', onDelete: 'cascade' },
      token: 'text',
      platform: 'text',
    },
    { unique: [['token'], ['signInId']], index: [['userId']] },
  );
}
