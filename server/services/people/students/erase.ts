import { conflict, found } from '#models/base/refusal';
import { hasGone } from '#models/people/student';
import { deleteFilesHeldByNone } from '../../../data/files/files';
import { eraseEverywhere, filesAbout } from '../../../data/people/erase';
import { statusesOf } from '../../../data/people/statuses';
import { findStudent, saveRecords } from '../../../data/people/students';
import { updateUser } from '../../../data/people/users';
import { lockRow } from '../../../data/query/locks';
import { referrersTo } from '../../../storage/referrers';
import { audit } from '../../engine/audit';
import type { Tx } from '../../engine/context';
import { enqueue } from '../../engine/jobs';
import { tell } from '../../engine/transaction';
import { removeFileBytes } from '../../files/files';

export async function erase(tx: Tx, { id }: { id: string }): Promise<Record<string, never>> {
  const { db } = tx;
  await lockRow(db, 'users', id);
  const student = found(await findStudent(tx, id), 'student');
  const [latest] = await statusesOf(db, id);
  if (!hasGone(student.status) || !latest || !hasGone(latest.status))
    throw conflict('not_a_leaver', `${student.name} has not left. Change their status first.`);

  const fileIds = await filesAbout(db, id);
  await eraseEverywhere(db, id);
  await saveRecords(db, [{ studentId: id, erasedAt: tx.now }]);
  // No mail can reach the top-level domain "invalid".
  await updateUser(db, student, {
    studentNo: student.studentNo,
    email: `erased-${id}@erased.invalid`,
    active: false,
    passwordHash: null,
    temporaryUntil: null,
  });
  await enqueue(tx, removeFileBytes, await deleteFilesHeldByNone(db, await referrersTo(db, 'files'), fileIds));
  await audit(tx, {
    action: 'student.erase',
    recordId: id,
    personId: id,
    summary: `Erased the personal details of ${student.name}`,
  });
  tell(tx, { userIds: [id] });
  return {};
}
