import pLimit from 'p-limit';
import { idsOf } from '#models/base/ids';
import type { Preferences } from '#models/accounts/preferences';
import { HOUR } from '../../config/lifetimes';
import { deleteDevices, listPushTargets, recipientDeviceIds, type PushTarget } from '../../data/messages/devices';
import type { PushOutcome } from '../../providers/messages/fcm';
import type { SystemTx } from '../engine/context';
import { enqueue, type Job } from '../engine/jobs';
import { perRuntime } from '../engine/runtime';
import { secondsBetween } from '../engine/time';
import { transact } from '../engine/transaction';

const DEVICES_PER_JOB = 100;
const SENDS_AT_ONCE = 20;
const FIRST_RETRY_SECONDS = 10;

interface Batch {
  noticeId: string;
  deviceIds: string[];
  /** When the notice was made. FCM's guidance is to give up after an hour. */
  since: string;
  retries: number;
}

/** Ends a job for good, which shows it to administrators on the status page. */
class PushFailed extends Error {}

const senderOf = perRuntime(
  async ({ settings }) =>
    settings.push && (await import('../../providers/messages/fcm')).createPushSender(settings.push),
);

function wantsTopic({ preferences, topic }: PushTarget): boolean {
  return (JSON.parse(preferences ?? '{}') as Partial<Preferences>).topics?.includes(topic) ?? true;
}

export const sendPush: Job<Batch> = {
  kind: 'push.send',
  retryAfter: (attempt, error) =>
    error instanceof PushFailed || attempt > 5 ? undefined : FIRST_RETRY_SECONDS * attempt,

  async run(context, batch) {
    const send = await senderOf(context.runtime);
    if (!send) return;
    const targets = (await listPushTargets(context.db, batch.noticeId, batch.deviceIds)).filter(wantsTopic);
    const push = async ({ id, token, title, link }: PushTarget): Promise<PushOutcome & { id: string }> => {
      context.stopping.throwIfAborted();
      return { id, ...(await send(token, { id: batch.noticeId, title: context.institution.name, body: title, link })) };
    };
    const limit = pLimit(SENDS_AT_ONCE);
    const outcomes = await Promise.all(targets.map((target) => limit(push, target)));

    const dead = outcomes.filter(({ kind }) => kind === 'deadToken');
    const delayed = outcomes.filter((outcome) => outcome.kind === 'retry');
    const mayRetry = secondsBetween(batch.since, context.now) < HOUR;
    if (dead.length > 0) await deleteDevices(context.db, idsOf(dead));
    if (delayed.length > 0 && mayRetry) {
      const backOff = FIRST_RETRY_SECONDS * 2 ** batch.retries * (1 + Math.random() / 2);
      const delaySeconds = Math.max(backOff, ...delayed.map(({ afterSeconds = 0 }) => afterSeconds));
      const rest = { ...batch, deviceIds: idsOf(delayed), retries: batch.retries + 1 };
      await transact(context, (tx) => enqueue(tx, sendPush, [rest], { delaySeconds }));
    }
    const failure = outcomes.find((outcome) => outcome.kind === 'refused') ?? (mayRetry ? undefined : delayed[0]);
    if (failure) throw new PushFailed(failure.reason);
  },
};

export async function queuePush(tx: SystemTx, noticeId: string): Promise<void> {
  if (!tx.runtime.settings.push) return;
  const ids = await recipientDeviceIds(tx.db, noticeId);
  const batches: Batch[] = [];
  for (let start = 0; start < ids.length; start += DEVICES_PER_JOB) {
    batches.push({ noticeId, deviceIds: ids.slice(start, start + DEVICES_PER_JOB), since: tx.now, retries: 0 });
  }
  if (batches.length > 0) await enqueue(tx, sendPush, batches);
}
