import { randomUUID } from 'node:crypto';
import { statfs } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Status, statusApi } from '#models/operations/operations.api';
import { counted } from '#models/base/plural';
import { conflict, Refusal } from '#models/base/refusal';
import { VERSION } from '../../config/version';
import { lastBackupAt } from '../../data/operations/audit';
import { countDueJobs, discardJobs, listFailedJobs, retryJobs } from '../../data/operations/failed-jobs';
import { countRows, databaseBytes, lastStripeEventAt, uploadedBytes } from '../../data/operations/operations';
import { engineOf } from '../../storage/database';
import { lastDailyCopyAt } from '../../storage/engines/embedded-copies';
import type { FileStore } from '../../storage/files/file-store';
import { audit } from '../engine/audit';
import type { Context } from '../engine/context';
import { fileStoreOf } from '../files/files';
import type { Handlers } from '../engine/handlers';
import { mailerOf } from '../messages/mailer';

const PROBE_MS = 4000;
/** The app stops waiting after 15 seconds. */
const TEST_MAIL_MS = 12_000;

/** What went wrong with `work`, or null if it finished in time. */
function problemWith(work: Promise<unknown>, limitMs: number): Promise<string | null> {
  const outcome = work.then(
    () => null,
    (error: Error) => error.message,
  );
  return Promise.race([outcome, sleep(limitMs, `No answer came within ${limitMs / 1000} seconds.`, { ref: false })]);
}

async function probe(store: FileStore): Promise<void> {
  const key = `probe-${randomUUID()}`;
  await store.put(key, Readable.from([Buffer.from('probe')]));
  await store.remove(key);
}

async function readStatus({ db, now, today, runtime }: Context): Promise<Status> {
  const { dataDir, s3, mail, push, stripe, signOn } = runtime.settings;
  const problem = await problemWith(probe(fileStoreOf(runtime)), PROBE_MS);
  const disk = await statfs(dataDir).catch(() => undefined);
  const engine = engineOf(db);
  return {
    version: VERSION,
    now,
    database: { engine, bytes: await databaseBytes(db) },
    freeBytes: disk ? disk.bavail * disk.bsize : null,
    files: { bucket: s3?.bucket ?? null, count: await countRows(db, 'files'), bytes: await uploadedBytes(db), problem },
    backup: {
      lastAt: await lastBackupAt(db),
      copiedAt: (engine === 'sqlite' && (await lastDailyCopyAt(dataDir, today))) || null,
    },
    mail: mail ? { host: `${mail.host}:${mail.port}`, from: mail.from } : null,
    push: push ? { project: push.projectId, browsers: !!push.web, devices: await countRows(db, 'devices') } : null,
    stripe: stripe ? { live: stripe.secretKey.includes('_live_'), lastEventAt: await lastStripeEventAt(db) } : null,
    signOn: signOn?.name ?? null,
    dueJobs: await countDueJobs(db, now),
  };
}

export const statusHandlers: Handlers<typeof statusApi> = {
  read: readStatus,

  testMail: {
    async staged({ user, institution, runtime }) {
      const mailer = mailerOf(runtime);
      if (!mailer) throw conflict('no_mail', 'Mail is not set up. Set SMTP_URL and MAIL_FROM on the server.');
      const text = `This is the test message that you asked for at ${runtime.settings.publicUrl}/status. Mail works.\n`;
      const sending = mailer.send({
        to: user.email,
        subject: `Test message from ${institution.name}`,
        text,
      });
      const problem = await problemWith(sending, TEST_MAIL_MS);
      if (problem) throw new Refusal(502, 'mail_unreachable', `The message was not sent: ${problem}`);
      return { to: user.email };
    },
  },

  failedJobs: ({ db }, paging) => listFailedJobs(db, paging),

  async retryJobs(tx, { ids }) {
    const count = await retryJobs(tx.db, ids, tx.now);
    if (count > 0) await audit(tx, { action: 'job.retry', summary: `Retried ${counted(count, 'failed job')}` });
    tx.afterCommit(() => tx.runtime.wake.emit('job'));
    return { count };
  },

  async discardJobs(tx, { ids }) {
    const count = await discardJobs(tx.db, ids);
    if (count > 0) await audit(tx, { action: 'job.discard', summary: `Discarded ${counted(count, 'failed job')}` });
    return { count };
  },
};
