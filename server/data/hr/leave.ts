import type { Insertable, SelectQueryBuilder } from 'kysely';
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
  type LeaveStatus,
} from '#models/hr/leave-request';
import type { AwaitingLeave, leaveApi } from '#models/hr/leave.api';
import type { User } from '#models/people/user';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { fromNewRow } from '../query/bulk';
import { departmentName } from './staff';
import { matches, paged } from '../query/paging';
import { ownedBy, type Viewer } from '../query/scopes';

function visibleLeave(viewer: Viewer): SelectQueryBuilder<Tables, 'leaveRequests' | 'users', LeaveRequest> {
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

export function findLeave(viewer: Viewer, ids: string[]): Promise<LeaveRequest[]> {
  return visibleLeave(viewer).where('leaveRequests.id', 'in', ids).execute();
}

export function listLeave(
  viewer: Viewer,
  { status, type, departmentId, userId, mine, ...paging }: Parsed<typeof leaveApi.list>,
  order: 'asc' | 'desc' = 'desc',
): Promise<Page<LeaveRequest>> {
  const query = visibleLeave(viewer)
    .where((eb) => eb.and({ status, type, departmentId, userId: mine ? viewer.user.id : userId }))
    .where(matches(paging.q, 'users.search'));
  return paged(query.orderBy('from', order).orderBy('leaveRequests.id', order), paging);
}

const pendingOf = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom('leaveRequests')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('status', '=', 'pending'),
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
    .where('status', '=', 'pending')
    .where('userId', '!=', viewer.user.id)
    .where(ownedBy(viewer, 'userId'));
  return (await query.executeTakeFirstOrThrow()).count;
}

export const leaveHeldBy: (db: Db, of: { userIds: string[] }) => Promise<(HeldLeave & { userId: string })[]> = prepared(
  (db, { userIds }) =>
    db
      .selectFrom('leaveRequests')
      .select(['id', 'userId', 'type', 'from', 'to', 'status'])
      .where('userId', 'in', userIds)
      .where('status', 'in', HOLDING)
      .orderBy('from'),
);

export async function insertLeave(db: Db, request: Insertable<Tables['leaveRequests']>): Promise<string> {
  return (await db.insertInto('leaveRequests').values(request).returning('id').executeTakeFirstOrThrow()).id;
}

/** Changes those that are still in the state `was`, and gives their ids. Of two changes at once, one finds none. */
export async function moveLeave(
  db: Db,
  ids: string[],
  was: LeaveStatus,
  change: { status: LeaveStatus; decidedBy?: string; note?: string },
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
    .select(['leaveRequests.id', 'name as userName', 'from', 'to', 'status'])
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

/** For each of these requests, the classes that its owner teaches on its days. */
export function listAffectedClasses(
  db: Db,
  ids: string[],
): Promise<(AwaitingLeave['classes'][number] & { requestId: string })[]> {
  return db
    .selectFrom('leaveRequests as request')
    .innerJoin('courseFaculty', 'courseFaculty.userId', 'request.userId')
    .innerJoin('courses', 'courses.id', 'courseFaculty.courseId')
    .innerJoin('sessions', 'sessions.courseId', 'courses.id')
    .select(['request.id as requestId', 'sessions.id', 'code', 'title', 'start'])
    .where('request.id', 'in', ids)
    .whereRef('day', '>=', 'request.from')
    .whereRef('day', '<=', 'request.to')
    .where('cancelled', '=', false)
    .where('archived', '=', false)
    .orderBy('start')
    .orderBy('sessions.id')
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
