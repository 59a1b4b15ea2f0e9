import { GROUP_NOUNS, type GroupKind, type groupsApi } from '#models/people/groups.api';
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
import { idsWithRole } from '../../data/people/users';
import type { Db } from '../../storage/database';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';

async function checkNameIsFree({ db }: Tx, kind: GroupKind, name: string, ownId?: string): Promise<void> {
  const other = await findGroupNamed(db, kind, name);
  if (other && other.id !== ownId)
    throw invalid({ name: `There is already a ${GROUP_NOUNS[kind]} named ${other.name}.` }, 'duplicate');
}

export async function checkDepartment(db: Db, departmentId: string | null | undefined): Promise<void> {
  if (departmentId && !(await findGroup(db, 'departments', departmentId)))
    throw invalid({ departmentId: 'That department no longer exists.' });
}

export const groupsHandlers: Handlers<typeof groupsApi> = {
  list: ({ db }, { kind, ...paging }) => listGroups(db, kind, paging),
  read: async ({ db }, { kind, id }) => found(await findGroup(db, kind, id), GROUP_NOUNS[kind]),

  async create(tx, { kind, name }) {
    await checkNameIsFree(tx, kind, name);
    return insertGroup(tx.db, kind, name);
  },

  async rename(tx, { kind, id, name }) {
    found(await findGroup(tx.db, kind, id), GROUP_NOUNS[kind]);
    await checkNameIsFree(tx, kind, name, id);
    await renameGroup(tx.db, kind, { id, name });
    return { id, name };
  },

  async remove({ db }, { kind, id }) {
    const { name } = found(await findGroup(db, kind, id), GROUP_NOUNS[kind]);
    if (await hasMembers(db, kind, id))
      throw conflict('has_members', `${name} still has members, counting deactivated ones. Remove them from it first.`);
    await deleteGroup(db, kind, id);
    return {};
  },

  async addMembers({ db }, { kind, id, userIds }) {
    found(await findGroup(db, kind, id), GROUP_NOUNS[kind]);
    const eligible = await idsWithRole(db, userIds, kind === 'cohorts' ? STUDENT : ROLES);
    if (eligible.length < userIds.length) {
      throw invalid({
        userIds: kind === 'cohorts' ? 'Only students can be in a cohort.' : 'One of these people no longer exists.',
      });
    }
    await moveIntoGroup(db, kind, id, eligible);
    return { moved: eligible.length };
  },

  async removeMembers({ db }, { kind, id, userIds }) {
    found(await findGroup(db, kind, id), GROUP_NOUNS[kind]);
    return { removed: await moveOutOfGroup(db, kind, id, userIds) };
  },
};
