import { sql, type Expression, type Insertable, type RawBuilder, type SqlBool, type Updateable } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import { idsOf } from '#models/base/ids';
import type { peopleApi, Person, PersonStatus } from '#models/people/people.api';
import { STAFF, type Role } from '#models/access/roles';
import { fold } from '#models/base/search';
import type { User } from '#models/people/user';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { matches, paged } from '../query/paging';
import { EVERY_ROW } from '../query/scopes';

export const USER_COLUMNS = [
  'users.id',
  'users.email',
  'users.name',
  'users.role',
  'users.departmentId',
  'users.studentNo',
  'users.active',
  'users.createdAt',
] as const;

export type NewUser = Omit<Insertable<Tables['users']>, 'search' | 'createdAt' | 'active'> & { active?: boolean };

export function userSearchText({ name, studentNo, email }: Pick<NewUser, 'name' | 'studentNo' | 'email'>): string {
  return fold(name, studentNo, email);
}

export function insertUser(db: Db, user: NewUser, now: string): Promise<User> {
  return db
    .insertInto('users')
    .values({ active: true, ...user, search: userSearchText(user), createdAt: now })
    .returning(['id', 'email', 'name', 'role', 'departmentId', 'studentNo', 'active', 'createdAt'])
    .executeTakeFirstOrThrow();
}

export async function updateUser(db: Db, before: User, changes: Updateable<Tables['users']>): Promise<void> {
  const search = userSearchText({ ...before, ...changes });
  await db
    .updateTable('users')
    .set({ ...changes, search })
    .where('id', '=', before.id)
    .execute();
}

/** Gives those whom it changes. */
export function setUsersActive(db: Db, ids: string[], active: boolean): Promise<Pick<User, 'id' | 'name'>[]> {
  return db
    .updateTable('users')
    .set({ active })
    .where('id', 'in', ids)
    .where('active', '=', !active)
    .returning(['id', 'name'])
    .execute();
}

export async function deleteUser(db: Db, id: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', id).execute();
}

export function findUser(db: Db, column: 'id' | 'email' | 'studentNo', value: string): Promise<User | undefined> {
  return db.selectFrom('users').select(USER_COLUMNS).where(column, '=', value).executeTakeFirst();
}

/** What decides who has a way in: the single sign-on provider that is in use, and the time. */
export interface Access {
  issuer: string | undefined;
  now: string;
}

/** A link to any other provider than `issuer`, the one in use, lets nobody in. */
function passwordState(issuer = ''): RawBuilder<Person['passwordState']> {
  return sql`case
    when "passwordHash" is not null then (case when "temporaryUntil" is null then 'chosen' else 'temporary' end)
    when exists (select 1 from "signOnLinks" where "userId" = users.id and issuer = ${issuer}) then 'sign-on'
    else 'none' end`;
}

/** Null for anyone who can sign in, whose link would be for a forgotten password. */
function invitedUntil({ issuer, now }: Access): RawBuilder<string | null> {
  return sql`case when ${passwordState(issuer)} = 'none' then
    (select max("expiresAt") from "passwordLinks" where "userId" = users.id and "expiresAt" > ${now}) end`;
}

function hasStatus(access: Access, status: PersonStatus | undefined): Expression<SqlBool> {
  if (!status) return EVERY_ROW;
  return {
    active: sql<SqlBool>`active and ${passwordState(access.issuer)} <> 'none'`,
    invited: sql<SqlBool>`active and (${invitedUntil(access)}) is not null`,
    uninvited: sql<SqlBool>`active and ${passwordState(access.issuer)} = 'none' and (${invitedUntil(access)}) is null`,
    deactivated: sql<SqlBool>`not active`,
  }[status];
}

export function listPeople(
  db: Db,
  filter: Parsed<typeof peopleApi.list> & { id?: string },
  access: Access,
): Promise<Page<Person>> {
  const { id, role, staff, active, canSignIn, status, departmentId, cohortId, q } = filter;
  let people = db
    .selectFrom('users')
    .leftJoin('departments', 'departments.id', 'users.departmentId')
    .leftJoin('cohorts', 'cohorts.id', 'users.cohortId')
    .select([...USER_COLUMNS, 'cohortId', 'departments.name as departmentName', 'cohorts.name as cohortName'])
    .select([passwordState(access.issuer).as('passwordState'), invitedUntil(access).as('invitedUntil')])
    .where((eb) => eb.and({ 'users.id': id, role, active, departmentId, cohortId }))
    .where(hasStatus(access, status))
    .where(matches(q, 'users.search'));
  if (staff !== undefined) people = people.where('role', staff ? 'in' : 'not in', STAFF);
  if (canSignIn !== undefined) people = people.where(passwordState(access.issuer), canSignIn ? '<>' : '=', 'none');
  return paged(people.orderBy('users.search').orderBy('users.id'), filter);
}

/** Those of `ids` that are people in one of these roles. */
export async function idsWithRole(db: Db, ids: readonly string[], roles: readonly Role[]): Promise<string[]> {
  const rows = await db.selectFrom('users').select('id').where('id', 'in', ids).where('role', 'in', roles).execute();
  return idsOf(rows);
}

export function listUninvited(
  db: Db,
  { userIds, q, role, departmentId, cohortId, status }: Parsed<typeof peopleApi.invite>,
  access: Access,
): Promise<User[]> {
  const people = db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where((eb) => eb.and({ active: true, role, departmentId, cohortId }))
    .where(matches(q, 'search'))
    .where(hasStatus(access, status))
    .where(passwordState(access.issuer), '=', 'none');
  return (userIds ? people.where('id', 'in', userIds) : people).orderBy('search').execute();
}
