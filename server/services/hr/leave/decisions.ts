import { STAFF } from '#models/access/roles';
import { addDays, covers } from '#models/base/days';
import { idsOf } from '#models/base/ids';
import { conflict, invalid, notFound } from '#models/base/refusal';
import { describeSpan } from '#models/hr/leave';
import { givenBack, type LeaveRequest } from '#models/hr/leave-request';
import type { leaveApi } from '#models/hr/leave.api';
import { dutiesDuring } from '../../../data/exams/seating/invigilators';
import { findLeave, moveLeave } from '../../../data/hr/leave';
import { audit } from '../../engine/audit';
import type { Tx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { notify } from '../../engine/notify';
import { tell } from '../../engine/transaction';
import { handOnDuties } from '../../exams/seating/staffing';
import { leaveInterval } from '../../timetable/commitments';
import { lockRooms } from '../../timetable/rooms/room-rules';
import { decidableBy, entryFor, oneRequest, requestToDecide, tellApprovers } from './approvers';
import { arrangeCover, followCover, undoCover } from './cover';

interface Decision {
  status: 'approved' | 'rejected';
  note: string;
}

const OUTCOMES = {
  approved: { action: 'approve', verb: 'Approved', title: 'Your leave request was approved' },
  rejected: { action: 'reject', verb: 'Rejected', title: 'Your leave request was rejected' },
  reversed: { action: 'reverse', verb: 'Reversed the approval of', title: 'The approval of your leave was reversed' },
};
const NO_GIVE_BACK = { giveBackFrom: null, giveBackReason: null };

function tellOwner(tx: Tx, { userId }: LeaveRequest, title: string, body: string): Promise<void> {
  return notify(tx, { to: { userIds: [userId] }, topic: 'hr', title, body: body.trim(), link: '/leave' });
}

/** Gives how many of the requests were still in the state `was`. */
async function decide(
  tx: Tx,
  requests: LeaveRequest[],
  was: 'pending' | 'approved',
  { status, note }: Decision,
): Promise<number> {
  const moved = new Set(
    await moveLeave(tx.db, idsOf(requests), was, { status, note, decidedBy: tx.user.id, ...NO_GIVE_BACK }),
  );
  const decided = requests.filter(({ id }) => moved.has(id));
  if (decided.length === 0) return 0;
  const { action, verb, title } = OUTCOMES[was === 'approved' ? 'reversed' : status];
  await audit(
    tx,
    decided.map((request) => entryFor(action, verb, request, note ? { note } : undefined)),
  );
  const duties = [];
  for (const request of decided) {
    await tellOwner(tx, request, title, `${describeSpan(request)}. ${note}`);
    if (was === 'approved') await undoCover(tx, request.id);
    if (status === 'approved')
      duties.push(...(await dutiesDuring(tx.db, leaveInterval(tx, request), [request.userId])));
  }
  await handOnDuties(tx, duties);
  if (status === 'approved' || was === 'approved') tell(tx, { roles: STAFF });
  return decided.length;
}

/** Approved leave decides who may cover or invigilate, so it changes under the same lock. */
async function lockRequest(tx: Tx, id: string, status: LeaveRequest['status']): Promise<LeaveRequest> {
  await lockRooms(tx);
  const request = await requestToDecide(tx, id);
  if (request.status !== status) throw conflict(`not_${status}`, `This request is ${request.status}, not ${status}.`);
  return request;
}

type Decisions = 'decide' | 'decideMany' | 'reverse' | 'setCover' | 'giveBack' | 'decideGiveBack';

export const decisionHandlers: Handlers<Pick<typeof leaveApi, Decisions>> = {
  async decide(tx, { id, cover, ...decision }) {
    const request = await lockRequest(tx, id, 'pending');
    if ((await decide(tx, [request], 'pending', decision)) === 0)
      throw conflict('not_pending', 'This request has just been cancelled.');
    if (decision.status === 'approved') await arrangeCover(tx, request, cover);
    return oneRequest(tx, id);
  },

  async decideMany(tx, { ids, ...decision }) {
    await lockRooms(tx);
    const requests = (await findLeave(tx, ids)).filter(await decidableBy(tx));
    const decided = await decide(tx, requests, 'pending', decision);
    return { decided, skipped: ids.length - decided };
  },

  async reverse(tx, { id, reason }) {
    await decide(tx, [await lockRequest(tx, id, 'approved')], 'approved', { status: 'rejected', note: reason });
    return oneRequest(tx, id);
  },

  async setCover(tx, { id, cover }) {
    const request = await lockRequest(tx, id, 'approved');
    await arrangeCover(tx, request, cover);
    await audit(tx, entryFor('cover', 'Arranged cover of', request, { cover }));
    return {};
  },

  async giveBack(tx, { id, from, reason, withdraw }) {
    await lockRooms(tx);
    const request = await oneRequest(tx, id);
    if (request.userId !== tx.user.id) throw notFound('request');
    const giveBackFrom = from ?? request.from;
    if (!covers(request, giveBackFrom))
      throw invalid({ from: `Choose a day of this leave, ${describeSpan(request)}.` });
    const change = withdraw ? NO_GIVE_BACK : { giveBackFrom, giveBackReason: reason };
    if ((await moveLeave(tx.db, [id], 'approved', change)).length === 0)
      throw conflict('not_approved', 'Only approved leave can be given back.');
    await audit(
      tx,
      entryFor('give-back', withdraw ? 'Withdrew the offer to give back' : 'Asked to give back', request, change),
    );
    const title = withdraw
      ? `${request.userName} is keeping their leave`
      : `${request.userName} asks to give back leave`;
    await tellApprovers(tx, title, `${describeSpan(withdraw ? request : givenBack({ ...request, giveBackFrom }))}.`);
    return { ...request, ...change };
  },

  async decideGiveBack(tx, { id, from, status, note }) {
    const request = await lockRequest(tx, id, 'approved');
    const { giveBackFrom } = request;
    if (giveBackFrom !== from) throw conflict('not_asked', 'They have since withdrawn or changed what they asked.');
    const span = describeSpan(givenBack(request));
    if (status === 'rejected') {
      await moveLeave(tx.db, [id], 'approved', NO_GIVE_BACK);
      await audit(tx, entryFor('keep', 'Refused to take back', request, { note }));
      await tellOwner(tx, request, 'Your leave stands', `${span} cannot be given back. ${note}`);
      return oneRequest(tx, id);
    }
    const isWhole = from === request.from;
    const change = isWhole ? { status: 'cancelled' as const } : { to: addDays(from, -1), toMidday: false };
    await moveLeave(tx.db, [id], 'approved', { ...change, ...NO_GIVE_BACK });
    await (isWhole ? undoCover(tx, id) : followCover(tx, { leaveIds: [id] }));
    await audit(tx, entryFor('take-back', 'Took back', request, { from, reason: request.giveBackReason }));
    await tellOwner(tx, request, 'Your leave has been given back', `${span}. ${note}`);
    tell(tx, { roles: STAFF });
    return oneRequest(tx, id);
  },
};
