import type { Page, Paging } from '#models/base/fields';
import type { GroupKind } from '#models/people/groups.api';
import { fold } from '#models/base/search';
import type { Db } from '../../storage/database';
import { matches, paged } from '../query/paging';

export interface Group {
  id: string;
  name: string;
}

const MEMBER_COLUMN = { departments: 'departmentId', cohorts: 'cohortId' } as const;

export function listGroups(db: Db, kind: GroupKind, paging: Paging): Promise<Page<Group & { memberCount: number }>> {
  const groups = db
    .selectFrom(`${kind as 'cohorts'} as g`)
    .leftJoin('users', (join) => join.onRef(`users.${MEMBER_COLUMN[kind]}`, '=', 'g.id').on('users.active', '=', true))
    .select((eb) => ['g.id', 'g.name', eb.fn.count<number>('users.id').as('memberCount')])
    .where(matches(paging.q, 'g.search'))
    .groupBy('g.id')
    .orderBy('g.search');
  return paged(groups, paging);
}

export function findGroup(db: Db, kind: GroupKind, id: string): Promise<Group | undefined> {
  return db.selectFrom(kind).select(['id', 'name']).where('id', '=', id).executeTakeFirst();
}

export function findGroupNamed(db: Db, kind: GroupKind, name: string): Promise<Group | undefined> {
  return db.selectFrom(kind).select(['id', 'name']).where('search', '=', fold(name)).executeTakeFirst();
}

export async function hasMembers(db: Db, kind: GroupKind, id: string): Promise<boolean> {
  return !!(await db.selectFrom('users').select('id').where(MEMBER_COLUMN[kind], '=', id).limit(1).executeTakeFirst());
}

export function insertGroup(db: Db, kind: GroupKind, name: string): Promise<Group> {
  return db
    .insertInto(kind)
    .values({ name, search: fold(name) })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
}

export async function renameGroup(db: Db, kind: GroupKind, { id, name }: Group): Promise<void> {
  await db
    .updateTable(kind)
    .set({ name, search: fold(name) })
    .where('id', '=', id)
    .execute();
}

export async function deleteGroup(db: Db, kind: GroupKind, id: string): Promise<void> {
  await db.deleteFrom(kind).where('id', '=', id).execute();
}

export async function moveIntoGroup(db: Db, kind: GroupKind, id: string, userIds: string[]): Promise<void> {
  await db.updateTable('users').set(MEMBER_COLUMN[kind], id).where('id', 'in', userIds).execute();
}

export async function moveOutOfGroup(db: Db, kind: GroupKind, id: string, userIds: string[]): Promise<number> {
  const members = db
    .updateTable('users')
    .set(MEMBER_COLUMN[kind], null)
    .where(MEMBER_COLUMN[kind], '=', id)
    .where('id', 'in', userIds);
  return (await members.returning('id').execute()).length;
}
