import { GROUP_NOUNS, type GroupKind, groupsApi } from '#models/people/groups.api';
import { conflict, found, invalid } from '#models/base/refusal';
import { ROLES, STUDENT } from '#models/access/roles';
import {
  deleteGroup,
  findGroup,
  findGroupNamed,
  hasMembers,
  insertGroup,
  listGroups,
  moveIntoGroup,
  moveOutOfGroup,
  renameGroup,
} from '../../data/people/groups';
import { idsWithRole, findUser } from '../../data/people/users';
import type { Db } from '../../storage/database';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { checkKeeps, checkKeepsAll } from './keepers';
import { lockRow } from '../../data/query/locks';
import { setDepartmentHead } from '../../data/people/duties';
import { audit } from '../engine/audit';
import { notify } from '../engine/notify';
import { deleteNoticesOf } from '../../data/messages/inbox';
import { keepPlacements } from '../../data/people/placements';
import { mergeEdit } from '../engine/merge-edit';

async function checkNameIsFree({ db }: Tx, kind: GroupKind, name: string, ownId?: string): Promise<void> {
  const other = await findGroupNamed(db, kind, name);
  if (other && other.id !== ownId)
    throw invalid({ name: `There is already a ${GROUP_NOUNS[kind]} named ${other.name}.` }, 'duplicate');
}

export async function checkDepartment(db: Db, departmentId: string | null | undefined): Promise<void> {
  if (departmentId && !(await findGroup(db, 'departments', departmentId)))
    throw invalid({ departmentId: 'That department no longer exists.' });
}

/** Departments hold students and staff alike, so every keeper of accounts edits them. */
function checkKeepsGroups(tx: Tx, kind: GroupKind): void {
  if (kind === 'cohorts') checkKeeps(tx, 'student');
}

function auditMoves(
  tx: Tx,
  recordId: string,
  people: { id: string; name: string }[],
  summaryFor: (name: string) => string,
): Promise<void> {
  return audit(
    tx,
    people.map(({ id, name }) => ({
      action: 'group.move' as const,
      recordId,
      personId: id,
      summary: summaryFor(name),
    })),
  );
}

export const groupsHandlers: Handlers<typeof groupsApi> = {
  list: ({ db }, { kind, ...paging }) => listGroups(db, kind, paging),
  read: async ({ db }, { kind, id }) => found(await findGroup(db, kind, id), GROUP_NOUNS[kind]),

  async create(tx, { kind, name }) {
    checkKeepsGroups(tx, kind);
    await checkNameIsFree(tx, kind, name);
    return insertGroup(tx.db, kind, name);
  },

  async rename(tx, edit) {
    const { kind, id } = edit;
    checkKeepsGroups(tx, kind);
    await lockRow(tx.db, kind, id);
    const { name } = mergeEdit(tx, groupsApi.rename, edit, found(await findGroup(tx.db, kind, id), GROUP_NOUNS[kind]));
    await checkNameIsFree(tx, kind, name, id);
    await renameGroup(tx.db, kind, { id, name });
    return { id, name };
  },

  async remove(tx, { kind, id }) {
    const { db } = tx;
    checkKeepsGroups(tx, kind);
    const { name } = found(await findGroup(db, kind, id), GROUP_NOUNS[kind]);
    if (await hasMembers(db, kind, id))
      throw conflict('has_members', `${name} still has members, counting deactivated ones. Remove them from it first.`);
    await deleteGroup(db, kind, id);
    return {};
  },

  async setHead(tx, { id, userId }) {
    await lockRow(tx.db, 'departments', id);
    const before = found(await findGroup(tx.db, 'departments', id), 'department');
    if (userId === before.headId) return before;
    const head = userId ? await findUser(tx.db, 'id', userId) : undefined;
    if (userId && !(head?.role === 'faculty' && head.active))
      throw invalid({ userId: 'Choose an active member of the faculty.' });
    await setDepartmentHead(tx.db, id, userId);
    const summary = head ? `Made ${head.name} head of ${before.name}` : `Left ${before.name} without a head`;
    await audit(tx, { action: 'group.head', recordId: id, personId: userId ?? before.headId ?? undefined, summary });
    for (const [personId, title] of [
      [before.headId, `You are no longer head of ${before.name}`],
      [userId, `You are now head of ${before.name}`],
    ] as const) {
      if (!personId) continue;
      // A head's notices name their colleagues' leave and their students' absences.
      if (personId === before.headId) await deleteNoticesOf(tx.db, personId, ['/leave/approvals', '/absences']);
      await notify(tx, { to: { userIds: [personId] }, topic: 'hr', title, link: '/home' });
    }
    return { ...before, headId: userId, headName: head?.name ?? null };
  },

  async addMembers(tx, { kind, id, userIds }) {
    const { db } = tx;
    await checkKeepsAll(tx, userIds);
    const group = found(await findGroup(db, kind, id), GROUP_NOUNS[kind]);
    const eligible = await idsWithRole(db, userIds, kind === 'cohorts' ? STUDENT : ROLES);
    if (eligible.length < userIds.length) {
      throw invalid({
        userIds: kind === 'cohorts' ? 'Only students can be in a cohort.' : 'One of these people no longer exists.',
      });
    }
    await keepPlacements(db, eligible, tx.today);
    await auditMoves(tx, id, await moveIntoGroup(db, kind, id, eligible), (name) => `Moved ${name} into ${group.name}`);
    return { moved: eligible.length };
  },

  async removeMembers(tx, { kind, id, userIds }) {
    const { db } = tx;
    await checkKeepsAll(tx, userIds);
    const group = found(await findGroup(db, kind, id), GROUP_NOUNS[kind]);
    await keepPlacements(db, userIds, tx.today);
    const removed = await moveOutOfGroup(db, kind, id, userIds);
    await auditMoves(tx, id, removed, (name) => `Moved ${name} out of ${group.name}`);
    return { removed: removed.length };
  },
};
