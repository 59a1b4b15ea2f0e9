import { sql, type AliasedRawBuilder } from 'kysely';
import type { Page, Paging } from '#models/base/fields';
import type { GroupKind } from '#models/people/groups.api';
import { fold } from '#models/base/search';
import type { Db } from '../../storage/database';
import { matches, paged } from '../query/paging';

export interface Group {
  id: string;
  name: string;
}

export type HeadedGroup = Group & { headId: string | null; headName: string | null };

/** For a query on groups named `g`. A cohort has no head. */
function headColumns(
  kind: GroupKind,
): [AliasedRawBuilder<string | null, 'headId'>, AliasedRawBuilder<string | null, 'headName'>] {
  const head = sql`from "departmentHeads" join users as head on head.id = "departmentHeads"."userId"
    where "departmentHeads"."departmentId" = g.id and ${sql.lit(kind === 'departments')}`;
  return [
    sql<string | null>`(select head.id ${head})`.as('headId'),
    sql<string | null>`(select head.name ${head})`.as('headName'),
  ];
}

const MEMBER_COLUMN = { departments: 'departmentId', cohorts: 'cohortId' } as const;

export function listGroups(
  db: Db,
  kind: GroupKind,
  paging: Paging,
): Promise<Page<HeadedGroup & { memberCount: number }>> {
  const groups = db
    .selectFrom(`${kind as 'cohorts'} as g`)
    .leftJoin('users', (join) => join.onRef(`users.${MEMBER_COLUMN[kind]}`, '=', 'g.id').on('users.active', '=', true))
    .select((eb) => ['g.id', 'g.name', eb.fn.count<number>('users.id').as('memberCount')])
    .select(headColumns(kind))
    .where(matches(paging.q, 'g.search'))
    .groupBy('g.id')
    .orderBy('g.search');
  return paged(groups, paging);
}

export function findGroup(db: Db, kind: GroupKind, id: string): Promise<HeadedGroup | undefined> {
  return db
    .selectFrom(`${kind as 'cohorts'} as g`)
    .select(['id', 'name', ...headColumns(kind)])
    .where('id', '=', id)
    .executeTakeFirst();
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

type Member = { id: string; name: string };

/** Gives those who were not in it before. */
export function moveIntoGroup(db: Db, kind: GroupKind, id: string, userIds: string[]): Promise<Member[]> {
  const newcomers = db
    .updateTable('users')
    .set(MEMBER_COLUMN[kind], id)
    .where(MEMBER_COLUMN[kind], 'is distinct from', id)
    .where('id', 'in', userIds);
  return newcomers.returning(['id', 'name']).execute();
}

export function moveOutOfGroup(db: Db, kind: GroupKind, id: string, userIds: string[]): Promise<Member[]> {
  const members = db
    .updateTable('users')
    .set(MEMBER_COLUMN[kind], null)
    .where(MEMBER_COLUMN[kind], '=', id)
    .where('id', 'in', userIds);
  return members.returning(['id', 'name']).execute();
}
