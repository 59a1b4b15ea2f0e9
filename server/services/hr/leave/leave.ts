import { STAFF } from '#models/access/roles';
import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import { extentOf, overlaps } from '#models/base/intervals';
import { counted } from '#models/base/plural';
import { conflict, invalid, notFound } from '#models/base/refusal';
import { daysOver, describeSpan, leaveAheadOf, leaveErrors, monthSpan, useOfAllowance } from '#models/hr/leave';
import { HOLDING, type AllowanceUse, type LeaveRequest } from '#models/hr/leave-request';
import { leaveApi } from '#models/hr/leave.api';
import {
  findAllowances,
  findLeaveRules,
  insertLeave,
  leaveHeldBy,
  listAbsences,
  listColleaguesAway,
  listLeave,
  moveLeave,
  saveAllowances,
  saveLeaveRules,
} from '../../../data/hr/leave';
import { lockName, lockRow } from '../../../data/query/locks';
import { wholeList } from '../../../data/query/paging';
import { listHolidays } from '../../../data/timetable/holidays';
import { classesTakenDuring } from '../../../data/timetable/taught-classes';
import { dutiesDuring } from '../../../data/exams/seating/invigilators';
import { audit, changedFields } from '../../engine/audit';
import type { Context } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { mergeEdit } from '../../engine/merge-edit';
import { tell } from '../../engine/transaction';
import { leaveInterval } from '../../timetable/commitments';
import { decidableBy, entryFor, oneRequest, tellApprovers } from './approvers';
import { coverOptions } from './cover';
import { decisionHandlers } from './decisions';

const CLASSES_LISTED = 20;

/** Tells how much of its allowance each of these requests brings the person to. */
async function allowanceUseOf(
  { db }: Context,
  requests: LeaveRequest[],
): Promise<(request: LeaveRequest) => AllowanceUse[]> {
  const [allowances, holidays] = [await findAllowances(db), await listHolidays(db)];
  const held = groupBy(
    await leaveHeldBy(
      db,
      requests.map(({ userId }) => userId),
    ),
    ({ userId }) => userId,
  );
  return (request) =>
    useOfAllowance(request, leaveAheadOf(request, held.get(request.userId) ?? []), allowances, holidays);
}

export const leaveHandlers: Handlers<typeof leaveApi> = {
  ...decisionHandlers,
  cover: async (context, { id }) => coverOptions(context, await oneRequest(context, id)),
  calendar: async (context, { month, departmentId }) =>
    wholeList(await listAbsences(context, monthSpan(month), departmentId)),

  async list(context, filter) {
    const { items, total } = await listLeave(context, filter);
    const useOf = await allowanceUseOf(context, items);
    const isOver = (request: LeaveRequest): boolean =>
      HOLDING.some((status) => status === request.status) && useOf(request).some(daysOver);
    return { items: items.map((request) => ({ ...request, overAllowance: isOver(request) })), total };
  },

  async balance({ db, user }) {
    const rules = await findLeaveRules(db);
    return {
      rules,
      allowances: await findAllowances(db),
      held: await leaveHeldBy(db, [user.id]),
      holidays: await listHolidays(db),
    };
  },

  async approvals(context, filter) {
    const { db } = context;
    const { items, total } = await listLeave(context, { ...filter, awaiting: true });
    const [mayDecide, useOf] = [await decidableBy(context), await allowanceUseOf(context, items)];
    const away = groupBy(await listColleaguesAway(db, idsOf(items)), ({ requestId }) => requestId);
    const userIds = items.map(({ userId }) => userId);
    const time = extentOf(items.map((request) => leaveInterval(context, request)));
    const classes = groupBy(time ? await classesTakenDuring(db, time, userIds) : [], ({ userId }) => userId);
    const duties = groupBy(time ? await dutiesDuring(db, time, userIds) : [], ({ userId }) => userId);
    const awaiting = items.map((request) => {
      const hours = leaveInterval(context, request);
      const own = classes.get(request.userId)?.filter((session) => overlaps(session, hours)) ?? [];
      return {
        ...request,
        mayDecide: mayDecide(request),
        allowance: useOf(request),
        alsoAway: away.get(request.id) ?? [],
        classCount: own.length,
        classes: own.slice(0, CLASSES_LISTED),
        hallCount: duties.get(request.userId)?.filter((hall) => overlaps(hall, hours)).length ?? 0,
      };
    });
    return { items: awaiting, total };
  },

  async create(tx, details) {
    const userId = tx.user.id;
    await lockRow(tx.db, 'users', userId);
    const { workingWeek, halfDays } = await findLeaveRules(tx.db);
    if ((details.fromMidday || details.toMidday) && !halfDays)
      throw invalid({ to: 'This college counts whole days only.' });
    const period = { ...details, workingWeek };
    const errors = leaveErrors(period, await leaveHeldBy(tx.db, [userId]), await listHolidays(tx.db));
    if (errors) throw invalid(errors, 'from' in errors ? 'overlap' : 'invalid');
    const request = await oneRequest(tx, await insertLeave(tx.db, { ...period, userId, createdAt: tx.now }));
    await audit(tx, entryFor('request', 'Requested', request));
    await tellApprovers(
      tx,
      `${request.userName} has requested leave`,
      `${describeSpan(request)}, ${counted(request.days, 'day')}.`,
    );
    return request;
  },

  async cancel(tx, { id }) {
    const request = await oneRequest(tx, id);
    if (request.userId !== tx.user.id) throw notFound('request');
    const moved = await moveLeave(tx.db, [id], 'pending', { status: 'cancelled' });
    if (moved.length === 0) throw conflict('not_pending', 'Only a pending request can be cancelled.');
    await audit(tx, entryFor('cancel', 'Cancelled', request));
    await tellApprovers(tx, `${request.userName} has cancelled their leave request`, `${describeSpan(request)}.`);
    return { ...request, status: 'cancelled' };
  },

  async setAllowances(tx, edit) {
    await lockName(tx.db, 'leave allowances');
    const before = await findAllowances(tx.db);
    const allowances = mergeEdit(tx, leaveApi.setAllowances, edit, before);
    const details = { from: before, to: allowances };
    await saveAllowances(tx.db, allowances);
    await audit(tx, { action: 'leave.allowances', summary: 'Changed the yearly leave allowances', details });
    tell(tx, { roles: STAFF });
    return allowances;
  },

  async setRules(tx, edit) {
    await lockName(tx.db, 'leave rules');
    const before = await findLeaveRules(tx.db);
    const rules = mergeEdit(tx, leaveApi.setRules, edit, before);
    await saveLeaveRules(tx.db, rules);
    await audit(tx, {
      action: 'leave.rules',
      summary: 'Changed how leave is counted',
      details: changedFields(before, rules),
    });
    tell(tx, { roles: STAFF });
    return rules;
  },
};
