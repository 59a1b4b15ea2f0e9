import { sql, type SelectQueryBuilder, type SqlBool, type Updateable } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { DateSpan } from '#models/base/days';
import type { Page } from '#models/base/fields';
import { idsOf } from '#models/base/ids';
import {
  HOLDING,
  LEAVE_TYPES,
  type Absence,
  type Allowances,
  type HeldLeave,
  type LeaveRequest,
  type LeaveRules,
  type LeaveStatus,
} from '#models/hr/leave-request';
import type { leaveApi } from '#models/hr/leave.api';
import type { User } from '#models/people/user';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { fromNewRow } from '../query/bulk';
import { departmentName } from './staff';
import { matches, paged } from '../query/paging';
import { EVERY_ROW, ownedBy, type Viewer } from '../query/scopes';
import { leaveDays } from '#models/hr/leave';
import type { LeavePeriod } from '#models/hr/leave-days';
import { listHolidays } from '../timetable/holidays';

type LeaveRow = Omit<LeaveRequest, 'days' | 'workingWeek'> & { workingWeek: string | null };

/** Written as a range, so that both halves can use an index. */
const AWAITING = sql<SqlBool>`("leaveRequests".status = 'pending' or "giveBackFrom" > '')`;

function visibleLeave(viewer: Viewer): SelectQueryBuilder<Tables, 'leaveRequests' | 'users', LeaveRow> {
  return viewer.db
    .selectFrom('leaveRequests')
    .innerJoin('users', 'users.id', 'leaveRequests.userId')
    .selectAll('leaveRequests')
    .select((eb) => [
      'users.name as userName',
      departmentName('users.departmentId'),
      eb
        .selectFrom('users as decider')
        .select('decider.name')
        .whereRef('decider.id', '=', 'leaveRequests.decidedBy')
        .as('deciderName'),
    ])
    .where(ownedBy(viewer, 'leaveRequests.userId'));
}

function withWeek<Row extends { workingWeek: string | null }>(
  row: Row,
): Omit<Row, 'workingWeek'> & Pick<LeaveRules, 'workingWeek'> {
  return { ...row, workingWeek: row.workingWeek ? [...row.workingWeek].map(Number) : null };
}

async function withDays(db: Db, rows: LeaveRow[]): Promise<LeaveRequest[]> {
  const holidays = rows.some(({ workingWeek }) => workingWeek) ? await listHolidays(db) : [];
  return rows.map(withWeek).map((request) => ({ ...request, days: leaveDays(request, holidays) }));
}

export async function findLeave(viewer: Viewer, ids: string[]): Promise<LeaveRequest[]> {
  return withDays(viewer.db, await visibleLeave(viewer).where('leaveRequests.id', 'in', ids).execute());
}

/** With `awaiting`, those that need a decision, the soonest first. */
export async function listLeave(
  viewer: Viewer,
  { status, type, departmentId, userId, mine, awaiting, ...paging }: Parsed<typeof leaveApi.list> & { awaiting?: true },
): Promise<Page<LeaveRequest>> {
  const order = awaiting ? 'asc' : 'desc';
  const query = visibleLeave(viewer)
    .where((eb) => eb.and({ status, type, departmentId, userId: mine ? viewer.user.id : userId }))
    .where(awaiting ? AWAITING : EVERY_ROW)
    .where(matches(paging.q, 'users.search'));
  const { items, total } = await paged(query.orderBy('from', order).orderBy('leaveRequests.id', order), paging);
  return { items: await withDays(viewer.db, items), total };
}

const pendingOf = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom('leaveRequests')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where(AWAITING),
);

/** One person's requests that await a decision. */
export async function countOwnPendingLeave(db: Db, userId: string): Promise<number> {
  return (await pendingOf(db, { userId }))[0]?.count ?? 0;
}

/** The pending requests of others within the viewer's reach. */
export async function countPendingLeave(viewer: Viewer): Promise<number> {
  const query = viewer.db
    .selectFrom('leaveRequests')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(AWAITING)
    .where('userId', '!=', viewer.user.id)
    .where(ownedBy(viewer, 'userId'));
  return (await query.executeTakeFirstOrThrow()).count;
}

const PERIOD = ['from', 'to', 'fromMidday', 'toMidday'] as const;

const selectHeld = prepared((db, { userIds }: { userIds: string[] }) =>
  db
    .selectFrom('leaveRequests')
    .select(['id', 'userId', 'type', ...PERIOD, 'workingWeek', 'status'])
    .where('userId', 'in', userIds)
    .where('status', 'in', HOLDING)
    .orderBy('from'),
);

export async function leaveHeldBy(db: Db, userIds: string[]): Promise<(HeldLeave & { userId: string })[]> {
  return (await selectHeld(db, { userIds })).map(withWeek);
}

export function approvedLeaveIn(
  db: Db,
  { from, to }: DateSpan,
  userIds?: readonly string[],
): Promise<(LeavePeriod & { id: string; userId: string })[]> {
  return db
    .selectFrom('leaveRequests')
    .select(['id', 'userId', ...PERIOD])
    .where('status', '=', 'approved')
    .where('to', '>=', from)
    .where('from', '<=', to)
    .$if(userIds !== undefined, (query) => query.where('userId', 'in', userIds ?? []))
    .execute();
}

export async function insertLeave(
  db: Db,
  request: Omit<HeldLeave, 'id' | 'status'> & Pick<LeaveRequest, 'userId' | 'reason' | 'createdAt'>,
): Promise<string> {
  const row = { ...request, workingWeek: request.workingWeek?.join(''), status: 'pending' as const, note: '' };
  return (await db.insertInto('leaveRequests').values(row).returning('id').executeTakeFirstOrThrow()).id;
}

/** Changes those that are still in the state `was`, and gives their ids. Of two changes at once, one finds none. */
export async function moveLeave(
  db: Db,
  ids: string[],
  was: LeaveStatus,
  change: Updateable<Tables['leaveRequests']>,
): Promise<string[]> {
  const update = db.updateTable('leaveRequests').set(change).where('id', 'in', ids).where('status', '=', was);
  return idsOf(await update.returning('id').execute());
}

export function listAbsences(
  viewer: Viewer & { user: User },
  { from, to }: DateSpan,
  departmentId?: string,
): Promise<Absence[]> {
  const { db, user } = viewer;
  return db
    .selectFrom('leaveRequests')
    .innerJoin('users', 'users.id', 'leaveRequests.userId')
    .select(['leaveRequests.id', 'name as userName', ...PERIOD, 'status'])
    .where('status', 'in', HOLDING)
    .where('to', '>=', from)
    .where('from', '<=', to)
    .where((eb) => {
      if (viewer.reach === 'campus') return eb.and({ departmentId });
      const colleagues = user.departmentId ? [eb.and({ departmentId: user.departmentId, status: 'approved' })] : [];
      return eb.or([ownedBy(viewer, 'userId'), ...colleagues]);
    })
    .orderBy('users.search')
    .orderBy('from')
    .execute();
}

/** For each of these requests, the leave of others in the same department that shares a day with it. */
export function listColleaguesAway(db: Db, ids: string[]): Promise<(Absence & { requestId: string })[]> {
  return db
    .selectFrom('leaveRequests as request')
    .innerJoin('users as asker', 'asker.id', 'request.userId')
    .innerJoin('users as colleague', 'colleague.departmentId', 'asker.departmentId')
    .innerJoin('leaveRequests as other', 'other.userId', 'colleague.id')
    .select([
      'request.id as requestId',
      'other.id',
      'colleague.name as userName',
      'other.from',
      'other.to',
      'other.fromMidday',
      'other.toMidday',
      'other.status',
    ])
    .where('request.id', 'in', ids)
    .whereRef('colleague.id', '!=', 'asker.id')
    .where('other.status', 'in', HOLDING)
    .whereRef('other.to', '>=', 'request.from')
    .whereRef('other.from', '<=', 'request.to')
    .orderBy('other.from')
    .orderBy('other.id')
    .execute();
}

export async function findAllowances(db: Db): Promise<Allowances> {
  const rows = await db.selectFrom('leaveAllowances').selectAll().execute();
  return Object.fromEntries(rows.map(({ type, days }) => [type, days]));
}

export async function saveAllowances(db: Db, allowances: Allowances): Promise<void> {
  await db
    .insertInto('leaveAllowances')
    .values(LEAVE_TYPES.map((type) => ({ type, days: allowances[type] ?? null })))
    .onConflict((conflict) => conflict.column('type').doUpdateSet(fromNewRow(['days'])))
    .execute();
}

export async function findLeaveRules(db: Db): Promise<LeaveRules> {
  const row = await db.selectFrom('leaveRules').select(['workingWeek', 'halfDays']).executeTakeFirst();
  return withWeek(row ?? { workingWeek: null, halfDays: false });
}

export async function saveLeaveRules(db: Db, { workingWeek, halfDays }: LeaveRules): Promise<void> {
  await db.deleteFrom('leaveRules').execute();
  await db
    .insertInto('leaveRules')
    .values({ workingWeek: workingWeek?.join(''), halfDays })
    .execute();
}
