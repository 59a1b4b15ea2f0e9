import { STUDENT } from '#models/access/roles';
import { can } from '#models/access/who';
import { found, invalid, Refusal } from '#models/base/refusal';
import { CAUSE_KEEPERS, CAUSE_LABELS, type HoldCause, TARGET_LABELS } from '#models/fees/holds/holds';
import type { holdsApi } from '#models/fees/holds/holds.api';
import { findPayer } from '../../../data/fees/accounts';
import { holdRulesOf, setHoldRules } from '../../../data/fees/fee-settings';
import { deleteException, insertException, listExceptions } from '../../../data/fees/holds';
import { lockName } from '../../../data/query/locks';
import { audit, type AuditEntry, changedFields } from '../../engine/audit';
import type { Context, Tx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { notify } from '../../engine/notify';
import { describeDate } from '../../engine/time';
import { tell } from '../../engine/transaction';
import { payerInReach } from '../records';
import { holdsOf } from './holds';

/** Each cause's entries are read by the office that keeps it. */
const ACTIONS: Record<HoldCause, AuditEntry['action']> = { dues: 'fees.hold', attendance: 'attendance.hold' };

function checkKeeps({ user }: Context, cause: HoldCause): void {
  if (can(user, CAUSE_KEEPERS[cause])) return;
  const message =
    cause === 'dues'
      ? 'Holds for fees belong to the fees office.'
      : 'Holds for attendance belong to the records and exam offices.';
  throw new Refusal(403, 'forbidden', message);
}

function tellStudent(tx: Tx, studentId: string, title: string, body: string): Promise<void> {
  return notify(tx, { to: { userIds: [studentId] }, topic: 'fees', title, body, link: '/fees' });
}

export const holdsHandlers: Handlers<typeof holdsApi> = {
  ofStudent: async (context, { id }) => ({ items: await holdsOf(context, (await payerInReach(context, id)).id) }),
  rules: ({ db }) => holdRulesOf(db),

  async setRules(tx, { dues, attendance, tolerated }) {
    await lockName(tx.db, 'hold rules');
    const before = await holdRulesOf(tx.db);
    const changes = {
      dues: changedFields(before, { dues, tolerated }),
      attendance: changedFields(before, { attendance }),
    };
    for (const cause of ['dues', 'attendance'] as const) {
      if (Object.keys(changes[cause]).length === 0) continue;
      checkKeeps(tx, cause);
      await audit(tx, {
        action: ACTIONS[cause],
        summary: `Changed the holds for: ${CAUSE_LABELS[cause]}`,
        details: changes[cause],
      });
    }
    const rules = {
      dues: dues ?? before.dues,
      attendance: attendance ?? before.attendance,
      tolerated: tolerated ?? before.tolerated,
    };
    await setHoldRules(tx.db, rules);
    tell(tx, { roles: STUDENT });
    return rules;
  },

  async exceptions({ db, today, user }, paging) {
    const { items, total } = await listExceptions(db, today, paging);
    // A reason may tell of hardship or illness.
    return {
      total,
      items: items.map((item) => (can(user, CAUSE_KEEPERS[item.cause]) ? item : { ...item, reason: null })),
    };
  },

  async except(tx, { studentId, cause, target = null, until, reason }) {
    checkKeeps(tx, cause);
    if (!(await findPayer(tx.db, studentId))) throw invalid({ studentId: 'Choose a student.' });
    if (until < tx.today) throw invalid({ until: 'Choose today or a later date.' });
    const { id } = await insertException(tx.db, { studentId, cause, target, until, reason, grantedBy: tx.user.id });
    const what = `${CAUSE_LABELS[cause]}: ${target ? TARGET_LABELS[target] : 'Every hold'}, until ${describeDate(until)}`;
    await audit(tx, {
      action: ACTIONS[cause],
      recordId: id,
      personId: studentId,
      summary: `Lifted a hold. ${what}`,
      details: { reason },
    });
    await tellStudent(tx, studentId, 'A hold has been lifted for you', `${what}.`);
    return { id };
  },

  async endException(tx, { id }) {
    const { studentId, cause, ...details } = found(await deleteException(tx.db, id), 'exception');
    checkKeeps(tx, cause);
    const summary = `Ended an exception to the hold for: ${CAUSE_LABELS[cause]}`;
    await audit(tx, { action: ACTIONS[cause], recordId: id, personId: studentId, summary, details });
    await tellStudent(tx, studentId, 'An exception to a hold has ended', `${CAUSE_LABELS[cause]}.`);
    return {};
  },
};
