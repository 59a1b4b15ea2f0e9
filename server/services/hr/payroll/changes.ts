import type { Pay, Payslip } from '#models/hr/payslip';
import { lockName } from '../../../data/query/locks';
import { payslipsOfMonth, saveDrafts, type Draft } from '../../../data/hr/payslips';
import { audit } from '../../engine/audit';
import type { Context, Tx } from '../../engine/context';
import { describeMonth } from '../../engine/time';

/** Payroll changes take turns, so that nothing is edited as a draft while it is being released. */
export function lockPayroll({ db }: Tx): Promise<void> {
  return lockName(db, 'payroll');
}

export function titleOf({ userName, month }: Pick<Payslip, 'userName' | 'month'>): string {
  return `payslip of ${userName} for ${describeMonth(month)}`;
}

export function amountsOf({ gross, deductions, net, earningLines, deductionLines }: Pay): Pay {
  return { gross, deductions, net, earningLines, deductionLines };
}

export async function draftsOf(context: Context, month: string): Promise<Payslip[]> {
  return (await payslipsOfMonth(context, month)).filter(({ releasedAt }) => !releasedAt);
}

/** Stores a run, with an audit entry for each person in it. */
export async function storeRun(
  tx: Tx,
  month: string,
  how: 'Copied' | 'Imported',
  drafts: (Draft & { userName: string; replaces?: Payslip })[],
): Promise<void> {
  await saveDrafts(tx.db, month, tx.institution.currency, drafts);
  const period = describeMonth(month);
  await audit(
    tx,
    drafts.map(({ userId, userName, replaces, ...pay }) => ({
      action: how === 'Copied' ? 'payslip.copy' : 'payslip.import',
      personId: userId,
      summary: `${how} the payslip of ${userName} for ${period}`,
      details: { from: replaces && amountsOf(replaces), to: amountsOf(pay) },
    })),
  );
}
