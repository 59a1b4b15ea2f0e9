import { sql, type Expression, type Insertable, type RawBuilder, type SqlBool } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import { idsOf } from '#models/base/ids';
import type { peopleApi, Person, PersonStatus } from '#models/people/people.api';
import { STAFF, type Role } from '#models/access/roles';
import { fold } from '#models/base/search';
import { studentNoKey, type User } from '#models/people/user';
import type { Duty } from '#models/access/duties';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { matches, paged } from '../query/paging';
import { EVERY_ROW } from '../query/scopes';
import { readDuties, storedDuties } from './duties';
import { programmeOf } from './placements';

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

export type NewUser = Omit<Insertable<Tables['users']>, 'search' | 'createdAt' | 'active' | 'duties'> & {
  active?: boolean;
  duties?: readonly Duty[];
};

export function userSearchText({ name, studentNo, email }: Pick<NewUser, 'name' | 'studentNo' | 'email'>): string {
  return fold(name, studentNo, email);
}

export function insertUser(db: Db, user: NewUser, now: string): Promise<User> {
  return db
    .insertInto('users')
    .values({
      active: true,
      ...user,
      duties: storedDuties(user.duties ?? []),
      search: userSearchText(user),
      createdAt: now,
    })
    .returning(['id', 'email', 'name', 'role', 'departmentId', 'studentNo', 'active', 'createdAt'])
    .executeTakeFirstOrThrow();
}

export async function updateUser(
  db: Db,
  before: Pick<User, 'id' | 'name' | 'email'>,
  { duties, ...changes }: Partial<NewUser>,
): Promise<void> {
  const search = userSearchText({ ...before, ...changes });
  await db
    .updateTable('users')
    .set({ ...changes, duties: duties && storedDuties(duties), search })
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

/** Whoever has this number in any letter case. That can be two people only if 1.0.0 stored both. */
export async function holdersOfStudentNo(db: Db, studentNo: string): Promise<User[]> {
  const alike = await db.selectFrom('users').select(USER_COLUMNS).where(matches(studentNo, 'search')).execute();
  return alike.filter((user) => user.studentNo && studentNoKey(user.studentNo) === studentNoKey(studentNo));
}

/** What decides who has a way in: the single sign-on provider that is in use, and the time. */
export interface Access {
  issuer: string | undefined;
  now: string;
  /** The roles whose sign-ins the viewer looks after. Of anyone else they see only the directory entry. */
  kept: readonly Role[];
}

/** A link to any other provider than `issuer`, the one in use, lets nobody in. */
function passwordState(issuer = ''): RawBuilder<NonNullable<Person['passwordState']>> {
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

export async function listPeople(
  db: Db,
  filter: Parsed<typeof peopleApi.list> & { id?: string },
  access: Access,
): Promise<Page<Person>> {
  const { id, role, staff, active, canSignIn, status, departmentId, cohortId, q } = filter;
  let people = db
    .selectFrom('users')
    .leftJoin('departments', 'departments.id', 'users.departmentId')
    .leftJoin('cohorts', 'cohorts.id', 'users.cohortId')
    .select([...USER_COLUMNS, 'cohortId', 'duties', 'departments.name as departmentName', 'cohorts.name as cohortName'])
    .select(programmeOf('users.id').as('programmeId'))
    .select([passwordState(access.issuer).as('passwordState'), invitedUntil(access).as('invitedUntil')])
    .where((eb) => eb.and({ 'users.id': id, role, active, departmentId, cohortId }))
    .where(hasStatus(access, status))
    .where(matches(q, 'users.search'));
  if (staff !== undefined) people = people.where('role', staff ? 'in' : 'not in', STAFF);
  if (canSignIn !== undefined) people = people.where(passwordState(access.issuer), canSignIn ? '<>' : '=', 'none');
  if (status ?? canSignIn !== undefined) people = people.where('role', 'in', access.kept);
  const { items, total } = await paged(people.orderBy('users.search').orderBy('users.id'), filter);
  const shown = items.map(({ passwordState, invitedUntil, ...person }) => ({
    ...person,
    duties: readDuties(person.duties),
    ...(access.kept.includes(person.role) && { passwordState, invitedUntil }),
  }));
  return { items: shown, total };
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
    .where('role', 'in', access.kept)
    .where(matches(q, 'users.search'))
    .where(hasStatus(access, status))
    .where(passwordState(access.issuer), '=', 'none');
  return (userIds ? people.where('id', 'in', userIds) : people).orderBy('search').execute();
}
