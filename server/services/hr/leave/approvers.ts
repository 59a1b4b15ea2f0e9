import { found, invalid } from '#models/base/refusal';
import { describeSpan } from '#models/hr/leave';
import type { LeaveRequest } from '#models/hr/leave-request';
import { countOwnPendingLeave, countPendingLeave, findLeave } from '../../../data/hr/leave';
import { recipientIds } from '../../../data/messages/recipients';
import { headIdsOver } from '../../../data/people/duties';
import type { AuditEntry } from '../../engine/audit';
import type { Context, Tx } from '../../engine/context';
import { notify } from '../../engine/notify';

export async function oneRequest(context: Context, id: string): Promise<LeaveRequest> {
  return found((await findLeave(context, [id]))[0], 'request');
}

/** Those who may decide the caller's own request: HR, and the head of their department. */
async function otherApprovers({ db, today, user }: Context): Promise<string[]> {
  const approvers = [...(await recipientIds(db, { duty: 'hr' }, today)), ...(await headIdsOver(db, user.id))];
  return approvers.filter((id) => id !== user.id);
}

export async function tellApprovers(tx: Tx, title: string, body: string): Promise<void> {
  await notify(tx, { to: { userIds: await otherApprovers(tx) }, topic: 'hr', title, body, link: '/leave/approvals' });
}

/** Nobody decides their own request, unless nobody else may. */
export async function decidableBy(context: Context): Promise<(request: LeaveRequest) => boolean> {
  const isAlone = (await otherApprovers(context)).length === 0;
  return ({ userId }) => isAlone || userId !== context.user.id;
}

export async function requestToDecide(context: Context, id: string): Promise<LeaveRequest> {
  const request = await oneRequest(context, id);
  if ((await decidableBy(context))(request)) return request;
  throw invalid({ status: 'Someone else must decide your own request.' }, 'own_request');
}

/** For Home: how many requests the caller could decide now. */
export async function countDecidableLeave(context: Context): Promise<number> {
  const own = await countOwnPendingLeave(context.db, context.user.id);
  const isAlone = own > 0 && (await otherApprovers(context)).length === 0;
  return (await countPendingLeave(context)) + (isAlone ? own : 0);
}

export function entryFor(action: string, verb: string, request: LeaveRequest, details?: object): AuditEntry {
  const summary = `${verb} leave for ${request.userName}, ${describeSpan(request)}`;
  return { action: `leave.${action}`, recordId: request.id, personId: request.userId, summary, details };
}
