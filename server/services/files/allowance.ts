import { invalid } from '#models/base/refusal';
import { UPLOADS } from '../../config/uploads';
import { unattachedBytes } from '../../data/files/files';
import { spaceOf } from '../../data/files/space';
import { lockName } from '../../data/query/locks';
import { referrersTo } from '../../storage/referrers';
import type { Context, Tx } from '../engine/context';
import type { Runtime } from '../engine/runtime';
import { addSeconds } from '../engine/time';

const MB = 2 ** 20;

export function inMegabytes(bytes: number): string {
  return `${Math.ceil(bytes / MB).toLocaleString('en')} MB`;
}

export function allowedBytes({ settings }: Runtime, ownMegabytes: number | null): number {
  return (ownMegabytes ?? settings.studentMegabytes) * MB;
}

async function checkStudentSpace({ db, user, runtime }: Context, comingBytes: number): Promise<void> {
  const { usedBytes, megabytes } = await spaceOf(db, user.id);
  const allowed = allowedBytes(runtime, megabytes);
  if (usedBytes + comingBytes <= allowed) return;
  const file = `That would take your uploads past their ${inMegabytes(allowed)}. Ask the office to free some space, or to allow you more.`;
  throw invalid({ file }, 'allowance_used');
}

/** Before any bytes are taken. */
export async function checkAllowance(context: Context): Promise<void> {
  const { db, user, now } = context;
  if (user.role === 'student') return checkStudentSpace(context, 1);
  const since = addSeconds(now, -UPLOADS.unattachedSeconds);
  if ((await unattachedBytes(db, await referrersTo(db, 'files'), user.id, since)) < UPLOADS.unattachedBytes) return;
  throw invalid({ file: 'You have 2 GB of uploads that were never attached. They are cleared after a week.' });
}

/** Once the file's row is made, so that uploads which arrive together cannot pass the allowance between them. */
export async function keepWithinAllowance(tx: Tx): Promise<void> {
  if (tx.user.role !== 'student') return;
  await lockName(tx.db, `space ${tx.user.id}`);
  await checkStudentSpace(tx, 0);
}
