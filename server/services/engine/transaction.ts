import type { Tag } from '#models/base/tags';
import { lockName } from '../../data/query/locks';
import { findStoredReply, storeReply } from '../../data/engine/idempotency';
import type { PublicContext, SystemContext, SystemTx, Tx } from './context';
import type { Change } from './live-events';

/** Unwinds a request whose `Idempotency-Key` has succeeded before. */
export class AlreadyDone extends Error {
  constructor(readonly reply: string) {
    super('This request has been carried out before.');
  }
}

/** Runs `work` in one transaction. It must wait for nothing but the database: no network call, no password hash. */
export async function transact<Outer extends SystemContext, Result>(
  context: Outer,
  work: (tx: Tx<Outer>) => Promise<Result>,
): Promise<Result> {
  const changes: Change[] = [];
  const actions: (() => void)[] = [];
  const afterCommit = (action: () => void): void => void actions.push(action);
  const result = await context.db.transaction().execute((db) => work({ ...context, db, changes, afterCommit }));
  context.runtime.live.publish(changes, context.today);
  for (const action of actions) action();
  return result;
}

/** Tags that concern only the person who changed them. */
const PERSONAL_TAGS: readonly Tag[] = ['preferences', 'notifications', 'security'];

/**
 * The transaction that finishes a request: its result is the reply, and is stored with the change for a repeat.
 * The caller's other devices and those who oversee them are told of the route's tags.
 */
export function commit<Outer extends PublicContext, Reply>(
  context: Outer,
  work: (tx: Tx<Outer>) => Promise<Reply>,
): Promise<Reply> {
  const { idempotency, user, tags } = context;
  return transact(context, async (tx) => {
    if (idempotency) {
      await lockName(tx.db, idempotency.key.requestHash);
      const stored = await findStoredReply(tx.db, idempotency.key);
      if (stored !== undefined) throw new AlreadyDone(stored);
    }
    const reply = await work(tx);
    if (idempotency)
      await storeReply(tx.db, { ...idempotency.key, reply: idempotency.serialize(reply), createdAt: tx.now });
    if (user) tell(tx, { userIds: [user.id] });
    tell(
      tx,
      'overseers',
      tags.filter((tag) => !PERSONAL_TAGS.includes(tag)),
    );
    return reply;
  });
}

/** Has these people's open screens refresh, once the transaction commits. */
export function tell(tx: SystemTx, to: Change['to'], tags: readonly Tag[] = tx.tags): void {
  if (tags.length > 0) tx.changes.push({ to, tags });
}
