import { sql } from 'kysely';
import { engineOf, type Db } from '../database';
import { createTable } from '../schema';

const userId = { references: 'users', onDelete: 'cascade' } as const;

export async function createCoreTables(db: Db): Promise<void> {
  await createTable(db, 'secrets', { name: 'text', value: 'text' }, { primaryKey: ['name'] });
  await createTable(
    db,
    'institution',
    { id: 'integer', campusId: 'text', name: 'text', timeZone: 'text', currency: 'text', accent: 'text' },
    { primaryKey: ['id'] },
  );
  await createTable(
    db,
    'signIns',
    {
      id: 'key',
      userId,
      proofHash: 'text',
      generation: 'integer',
      attemptHash: 'text?',
      userAgent: 'text',
      createdAt: 'text',
      refreshedAt: 'text',
    },
    { unique: [['proofHash']], index: [['userId']] },
  );
  await createTable(
    db,
    'passwordLinks',
    { tokenHash: 'text', userId, expiresAt: 'text' },
    { primaryKey: ['tokenHash'], index: [['userId']] },
  );
  await createTable(
    db,
    'throttles',
    { key: 'text', failures: 'integer', lastFailedAt: 'text' },
    { primaryKey: ['key'] },
  );
  await createTable(db, 'preferences', { userId, json: 'text' }, { primaryKey: ['userId'] });
  await createTable(
    db,
    'receipts',
    { userId, requestHash: 'text', reply: 'text', createdAt: 'text' },
    { unique: [['userId', 'requestHash']] },
  );
  await createTable(
    db,
    'jobs',
    {
      id: 'key',
      kind: 'text',
      payload: 'text',
      onceKey: 'text?',
      runAt: 'text?',
      attempts: 'integer',
      lastError: 'text?',
      createdAt: 'text',
    },
    { unique: [['onceKey']], index: [['runAt']] },
  );
  await createTable(
    db,
    'notices',
    { id: 'key', topic: 'text', title: 'text', body: 'text', link: 'text', onceKey: 'text?', createdAt: 'text' },
    { unique: [['onceKey']] },
  );
  await createTable(
    db,
    'inbox',
    { userId, noticeId: { references: 'notices', onDelete: 'cascade' }, readAt: 'text?' },
    { primaryKey: ['userId', 'noticeId'], index: [['noticeId']] },
  );
  await createAuditLog(db);
}

async function createAuditLog(db: Db): Promise<void> {
  await createTable(
    db,
    'auditLog',
    {
      id: 'key',
      at: 'text',
      actorId: 'integer?',
      kind: 'text',
      action: 'text',
      recordId: 'integer?',
      personId: 'integer?',
      summary: 'text',
      search: 'text',
      details: 'text?',
    },
    { index: [['at'], ['kind', 'at'], ['personId', 'at'], ['actorId', 'at']] },
  );
  const statements =
    engineOf(db) === 'sqlite'
      ? ['update', 'delete'].map(
          (event) =>
            `create trigger "auditLog_no_${event}" before ${event} on "auditLog"
             begin select raise(abort, 'The audit log is append-only'); end`,
        )
      : [
          `create or replace function refuse_audit_change() returns trigger language plpgsql
           as $$ begin raise exception 'The audit log is append-only'; end $$`,
          `create trigger append_only before update or delete on "auditLog" execute function refuse_audit_change()`,
        ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}
