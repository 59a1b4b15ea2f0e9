import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import { describeSpan, leaveDays, leaveErrors, monthSpan, useOfAllowance } from '#models/hr/leave';
import type { LeaveRequest } from '#models/hr/leave-request';
import { leaveApi } from '#models/hr/leave.api';
import { counted } from '#models/base/plural';
import { conflict, found, invalid, notFound } from '#models/base/refusal';
import { STAFF } from '#models/access/roles';
import {
  findAllowances,
  findLeave,
  insertLeave,
  leaveHeldBy,
  listAbsences,
  listAffectedClasses,
  listColleaguesAway,
  listLeave,
  moveLeave,
  saveAllowances,
  countOwnPendingLeave,
  countPendingLeave,
} from '../../data/hr/leave';
import { lockName, lockRow } from '../../data/query/locks';
import { wholeList } from '../../data/query/paging';
import { recipientIds } from '../../data/messages/recipients';
import { audit, type AuditEntry } from '../engine/audit';
import type { Context, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { notify } from '../engine/notify';
import { tell } from '../engine/transaction';
import { mergeEdit } from '../engine/merge-edit';
import { headIdsOver } from '../../data/people/duties';

const CLASSES_LISTED = 20;

interface Decision {
  status: 'approved' | 'rejected';
  note: string;
}

async function oneRequest(context: Context, id: string): Promise<LeaveRequest> {
  return found((await findLeave(context, [id]))[0], 'request');
}

/** Those who may decide the caller's own request: HR, and the head of their department. */
async function otherApprovers({ db, today, user }: Context): Promise<string[]> {
  const approvers = [...(await recipientIds(db, { duty: 'hr' }, today)), ...(await headIdsOver(db, user.id))];
  return approvers.filter((id) => id !== user.id);
}

/** Nobody decides their own request, unless nobody else may. */
async function decidableBy(context: Context): Promise<(request: LeaveRequest) => boolean> {
  const isAlone = (await otherApprovers(context)).length === 0;
  return ({ userId }) => isAlone || userId !== context.user.id;
}

function entryFor(action: string, verb: string, request: LeaveRequest, details?: object): AuditEntry {
  const summary = `${verb} leave for ${request.userName}, ${describeSpan(request)}`;
  return { action: `leave.${action}`, recordId: request.id, personId: request.userId, summary, details };
}

const OUTCOMES = {
  approved: { action: 'approve', verb: 'Approved', title: 'Your leave request was approved' },
  rejected: { action: 'reject', verb: 'Rejected', title: 'Your leave request was rejected' },
  reversed: { action: 'reverse', verb: 'Reversed the approval of', title: 'The approval of your leave was reversed' },
};

/** Gives how many of the requests were still in the state `was`. */
async function decide(
  tx: Tx,
  requests: LeaveRequest[],
  was: 'pending' | 'approved',
  { status, note }: Decision,
): Promise<number> {
  const ids = idsOf(requests);
  const moved = new Set(await moveLeave(tx.db, ids, was, { status, note, decidedBy: tx.user.id }));
  const decided = requests.filter(({ id }) => moved.has(id));
  if (decided.length === 0) return 0;
  const { action, verb, title } = OUTCOMES[was === 'approved' ? 'reversed' : status];
  await audit(
    tx,
    decided.map((request) => entryFor(action, verb, request, note ? { note } : undefined)),
  );
  for (const request of decided) {
    const body = `${describeSpan(request)}. ${note}`.trim();
    await notify(tx, { to: { userIds: [request.userId] }, topic: 'hr', title, body, link: '/leave' });
  }
  if (status === 'approved' || was === 'approved') tell(tx, { roles: STAFF });
  return decided.length;
}

async function decideOne(tx: Tx, id: string, was: 'pending' | 'approved', decision: Decision): Promise<LeaveRequest> {
  const request = await oneRequest(tx, id);
  if (!(await decidableBy(tx))(request))
    throw invalid({ status: 'Someone else must decide your own request.' }, 'own_request');
  const count = await decide(tx, [request], was, decision);
  const after = await oneRequest(tx, id);
  if (count === 0) throw conflict(`not_${was}`, `This request is ${after.status}, not ${was}.`);
  return after;
}

/** For Home: how many requests the caller could decide now. */
export async function countDecidableLeave(context: Context): Promise<number> {
  const own = await countOwnPendingLeave(context.db, context.user.id);
  const isAlone = own > 0 && (await otherApprovers(context)).length === 0;
  return (await countPendingLeave(context)) + (isAlone ? own : 0);
}

export const leaveHandlers: Handlers<typeof leaveApi> = {
  list: (context, filter) => listLeave(context, filter),

  async balance({ db, user }) {
    return { allowances: await findAllowances(db), held: await leaveHeldBy(db, { userIds: [user.id] }) };
  },

  async calendar(context, { month, departmentId }) {
    const items = await listAbsences(context, monthSpan(month), departmentId);
    return wholeList(items);
  },

  async approvals(context, filter) {
    const { db } = context;
    const { items, total } = await listLeave(context, { ...filter, status: 'pending' }, 'asc');
    const [ids, userIds] = [idsOf(items), items.map(({ userId }) => userId)];
    const mayDecide = await decidableBy(context);
    const allowances = await findAllowances(db);
    const held = groupBy(await leaveHeldBy(db, { userIds }), ({ userId }) => userId);
    const away = groupBy(await listColleaguesAway(db, ids), ({ requestId }) => requestId);
    const classes = groupBy(await listAffectedClasses(db, ids), ({ requestId }) => requestId);
    return {
      total,
      items: items.map((request) => ({
        ...request,
        mayDecide: mayDecide(request),
        allowance: useOfAllowance(
          request,
          held.get(request.userId)?.filter(({ id }) => id !== request.id) ?? [],
          allowances,
        ),
        alsoAway: away.get(request.id) ?? [],
        classCount: classes.get(request.id)?.length ?? 0,
        classes: classes.get(request.id)?.slice(0, CLASSES_LISTED) ?? [],
      })),
    };
  },

  async create(tx, details) {
    const userId = tx.user.id;
    await lockRow(tx.db, 'users', userId);
    const errors = leaveErrors(details, await leaveHeldBy(tx.db, { userIds: [userId] }));
    if (errors) throw invalid(errors, 'from' in errors ? 'overlap' : 'invalid');
    const row = { ...details, userId, days: leaveDays(details), note: '', createdAt: tx.now };
    const request = await oneRequest(tx, await insertLeave(tx.db, { ...row, status: 'pending' }));
    await audit(tx, entryFor('request', 'Requested', request));
    await notify(tx, {
      to: { userIds: await otherApprovers(tx) },
      topic: 'hr',
      title: `${request.userName} has requested leave`,
      body: `${describeSpan(request)}, ${counted(request.days, 'day')}.`,
      link: '/leave/approvals',
    });
    return request;
  },

  async cancel(tx, { id }) {
    const request = await oneRequest(tx, id);
    if (request.userId !== tx.user.id) throw notFound('request');
    const moved = await moveLeave(tx.db, [id], 'pending', { status: 'cancelled' });
    if (moved.length === 0) throw conflict('not_pending', 'Only a pending request can be cancelled.');
    await audit(tx, entryFor('cancel', 'Cancelled', request));
    await notify(tx, {
      to: { userIds: await otherApprovers(tx) },
      topic: 'hr',
      title: `${request.userName} has cancelled their leave request`,
      body: `${describeSpan(request)}.`,
      link: '/leave/approvals',
    });
    return { ...request, status: 'cancelled' };
  },

  decide: (tx, { id, ...decision }) => decideOne(tx, id, 'pending', decision),

  reverse: (tx, { id, reason }) => decideOne(tx, id, 'approved', { status: 'rejected', note: reason }),

  async decideMany(tx, { ids, ...decision }) {
    const requests = (await findLeave(tx, ids)).filter(await decidableBy(tx));
    const decided = await decide(tx, requests, 'pending', decision);
    return { decided, skipped: ids.length - decided };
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
};
