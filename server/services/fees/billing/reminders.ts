import { addDays } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import { HOUR } from '../../../config/lifetimes';
import { claimReminders } from '../../../data/fees/invoices';
import type { Job } from '../../engine/jobs';
import { notify } from '../../engine/notify';
import { describeDate } from '../../engine/time';
import { transact } from '../../engine/transaction';

const REMINDERS = [
  { when: 'before', dueWithinDays: 3, title: 'Fees are due soon', verb: 'is', link: '/fees' },
  { when: 'after', dueWithinDays: -1, title: 'Fees are overdue', verb: 'was', link: '/fees?status=overdue' },
] as const;

export const feeReminders: Job = {
  kind: 'fees.remind',
  everySeconds: HOUR,
  run: (context) =>
    transact({ ...context, tags: ['fees' as const] }, async (tx) => {
      for (const { when, dueWithinDays, title, verb, link } of REMINDERS) {
        const due = await claimReminders(tx.db, tx.today, when, addDays(tx.today, dueWithinDays));
        for (const [date, invoices] of groupBy(due, ({ dueDate }) => dueDate)) {
          const userIds = invoices.map(({ studentId }) => studentId);
          const body = `An invoice ${verb} due on ${describeDate(date)}.`;
          await notify(tx, { to: { userIds }, topic: 'fees', title, body, link });
        }
      }
    }),
};
