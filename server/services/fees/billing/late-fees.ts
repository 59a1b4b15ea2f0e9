import { addDays } from '#models/base/days';
import { counted } from '#models/base/plural';
import { sumOf } from '#models/base/sum';
import { BUILT_IN_HEADS } from '#models/fees/heads';
import { lateFeeOn } from '#models/fees/late-fee';
import { HOUR } from '../../../config/lifetimes';
import { lockAllAccounts } from '../../../data/fees/accounts';
import { lateFeeSetting } from '../../../data/fees/fee-settings';
import { invoicesWithoutLateFee, type NewInvoice } from '../../../data/fees/invoices';
import { audit } from '../../engine/audit';
import type { SystemContext } from '../../engine/context';
import type { Job } from '../../engine/jobs';
import { notify } from '../../engine/notify';
import { transact } from '../../engine/transaction';
import { DAYS_TO_PAY, issueInvoices } from '../ledger';
import { money } from '../records';

/** Nothing whose grace had run out before late fees were turned on is charged, nor while its card is being confirmed. */
async function lateFeesDue({ db, today }: SystemContext): Promise<NewInvoice[]> {
  const rule = await lateFeeSetting(db);
  if (!rule) return [];
  const span = { from: addDays(rule.since, -rule.graceDays), to: addDays(today, -rule.graceDays - 1) };
  return (await invoicesWithoutLateFee(db, span)).flatMap(
    ({ id, number, studentId, cohortId, outstanding, startsOn, pending }) => {
      const [total, title, headId] = [lateFeeOn(outstanding, rule), `Late fee on ${number}`, BUILT_IN_HEADS.lateFees];
      if (total === 0 || pending > 0) return [];
      const lines = { title, total, items: [{ label: title, amount: total, headId }], heads: { [headId]: total } };
      const dates = { dueDate: addDays(today, DAYS_TO_PAY), graceEnd: addDays(startsOn, rule.graceDays) };
      return [{ kind: 'late-fee' as const, studentId, cohortId, lateForId: id, ...lines, ...dates }];
    },
  );
}

export const chargeLateFees: Job = {
  kind: 'fees.charge-late-fees',
  everySeconds: HOUR,
  async run(context) {
    if ((await lateFeesDue(context)).length === 0) return;
    await transact({ ...context, tags: ['fees' as const] }, async (tx) => {
      await lockAllAccounts(tx.db);
      const fees = await lateFeesDue(tx);
      const numbers = await issueInvoices(tx, fees);
      if (numbers.length === 0) return;
      const summary = `Charged ${counted(fees.length, 'late fee')}, for ${money(
        tx,
        sumOf(fees, ({ total }) => total),
      )}`;
      await audit(tx, { action: 'invoice.late-fee', summary, details: { first: numbers[0], last: numbers.at(-1) } });
      const to = { userIds: [...new Set(fees.map(({ studentId }) => studentId))] };
      const body = 'If you paid in time, it is taken off again once your payment has been matched.';
      await notify(tx, { to, topic: 'fees', title: 'A late fee was added', body, link: '/fees' });
    });
  },
};
