import { idsOf } from '#models/base/ids';
import { counted } from '#models/base/plural';
import { found, invalid, notFound } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import type { storageApi } from '#models/operations/storage.api';
import { UPLOADS } from '../../config/uploads';
import { findTerm } from '../../data/courses/terms';
import { freeableFiles, listSpaceUsers, markRemoved, saveAllowance, spaceOf } from '../../data/files/space';
import { uploadedBytes } from '../../data/operations/operations';
import { findUser } from '../../data/people/users';
import { lockName } from '../../data/query/locks';
import { referrersTo } from '../../storage/referrers';
import { audit } from '../engine/audit';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { enqueue } from '../engine/jobs';
import { notify } from '../engine/notify';
import { allowedBytes, inMegabytes } from './allowance';
import { removeFileBytes } from './files';

async function nameOfStudent({ db }: Tx, id: string): Promise<string> {
  const student = await findUser(db, 'id', id);
  if (student?.role !== 'student') throw notFound('student');
  return student.name;
}

async function nameOfEndedTerm({ db, today }: Tx, id: string): Promise<string> {
  const { name, end } = found(await findTerm(db, id), 'term');
  if (end >= today) throw invalid({ termId: `${name} has not ended yet.` });
  return name;
}

export const storageHandlers: Handlers<typeof storageApi> = {
  async list({ db, runtime }, paging) {
    const { items, total } = await listSpaceUsers(db, paging);
    return {
      items: items.map((each) => ({
        ...each,
        allowedBytes: each.role === 'student' ? allowedBytes(runtime, each.megabytes) : null,
      })),
      total,
      usedBytes: await uploadedBytes(db),
      usualBytes: allowedBytes(runtime, null),
    };
  },

  async setAllowance(tx, { id, megabytes }) {
    const name = await nameOfStudent(tx, id);
    await lockName(tx.db, `space ${id}`);
    const before = (await spaceOf(tx.db, id)).megabytes;
    if (before === megabytes) return {};
    await saveAllowance(tx.db, id, megabytes);
    const details = { megabytes: { from: before, to: megabytes } };
    await audit(tx, {
      action: 'storage.allow',
      personId: id,
      summary: `Changed the space for uploads of ${name}`,
      details,
    });
    const title = `You can now keep ${inMegabytes(allowedBytes(tx.runtime, megabytes))} of uploads`;
    await notify(tx, { to: { userIds: [id] }, topic: 'assignments', title, link: '/assignments' });
    return {};
  },

  async free(tx, { studentId, termId, apply }) {
    const details = {
      student: studentId && (await nameOfStudent(tx, studentId)),
      term: termId && (await nameOfEndedTerm(tx, termId)),
    };
    const files = await freeableFiles(tx.db, await referrersTo(tx.db, 'files'), { studentId, termId });
    const bytes = sumOf(files, ({ sizeBytes }) => sizeBytes);
    if (apply && files.length > 0) {
      await markRemoved(tx.db, idsOf(files), tx.now);
      const keys = files.map(({ storageKey }) => storageKey);
      await enqueue(tx, removeFileBytes, keys, { delaySeconds: UPLOADS.deletedBytesSeconds });
      const summary = `Removed ${counted(files.length, 'file')} to free ${inMegabytes(bytes)}`;
      await audit(tx, { action: 'storage.free', personId: studentId, summary, details });
    }
    return { files: files.length, bytes };
  },
};
