import { idsOf } from '#models/base/ids';
import type { payrollApi } from '#models/hr/payroll.api';
import { recurringPay, sumPay } from '#models/hr/payslip';
import { counted } from '#models/base/plural';
import { invalid } from '#models/base/refusal';
import {
  deletePayslips,
  monthOfRunBefore,
  payslipsLeftOut,
  payslipsOfMonth,
  reviewPayslips,
  totalsOfMonth,
} from '../../../data/hr/payslips';
import { listStaff } from '../../../data/hr/staff';
import { audit } from '../../engine/audit';
import { csvDownload, type Handlers } from '../../engine/handlers';
import { importInTurn } from '../../imports/in-turn';
import { describeMonth } from '../../engine/time';
import { commit } from '../../engine/transaction';
import { draftsOf, lockPayroll, storeRun } from './changes';
import { planRun } from './sheet';
import { readPaySheet } from './sheet-columns';
import { runAsCsv, templateCsv } from './sheet-export';

export const payrollHandlers: Handlers<typeof payrollApi> = {
  async summary(context, { month }) {
    const { db } = context;
    const { draftCount, draftNet, ...totals } = await totalsOfMonth(db, month);
    const earlier = await monthOfRunBefore(db, month);
    return {
      ...totals,
      drafts: { count: draftCount, net: draftNet },
      previous: earlier ? { month: earlier, net: (await totalsOfMonth(db, earlier)).net } : null,
      missing: earlier ? await payslipsLeftOut(context, month, earlier) : [],
    };
  },

  review: reviewPayslips,

  async copy(tx, { month, from }) {
    await lockPayroll(tx);
    const source = from ?? (await monthOfRunBefore(tx.db, month));
    if (!source) throw invalid({ month: 'No earlier month has payslips to copy.' });
    if ((await totalsOfMonth(tx.db, source)).count === 0)
      throw invalid({ from: `There are no payslips for ${describeMonth(source)}.` });
    const copies = (await payslipsLeftOut(tx, month, source))
      .filter(({ active }) => active)
      .map((slip) => ({ ...slip, ...recurringPay(slip), hadEarnings: slip.earningLines.length > 0 }));
    const drafts = copies.filter(
      ({ net, earningLines, hadEarnings }) => net >= 0 && (earningLines.length > 0 || !hadEarnings),
    );
    await storeRun(tx, month, 'Copied', drafts);
    const leftOut = copies.filter((copy) => !drafts.includes(copy)).map(({ userName }) => userName);
    return { count: drafts.length, leftOut };
  },

  async discard(tx, { month }) {
    await lockPayroll(tx);
    const drafts = await draftsOf(tx, month);
    if (drafts.length === 0) return { count: 0 };
    await deletePayslips(tx.db, idsOf(drafts));
    const summary = `Deleted ${counted(drafts.length, 'unreleased payslip')} for ${describeMonth(month)}`;
    await audit(tx, { action: 'payroll.discard', summary, details: sumPay(drafts) });
    return { count: drafts.length };
  },

  import: {
    staged: (context, { month, apply, columns }) =>
      importInTurn(context, async (bytes) => {
        const source = await readPaySheet(bytes, context.institution.currency, columns);
        if (!apply) return (await planRun(context, month, source, false)).report;
        return commit(context, async (tx) => {
          await lockPayroll(tx);
          const { drafts, report } = await planRun(tx, month, source, true);
          await storeRun(tx, month, 'Imported', drafts);
          return report;
        });
      }),
  },

  async export(context, { month }) {
    const csv = runAsCsv(await payslipsOfMonth(context, month), context.institution.currency);
    return csvDownload(`payroll-${month}`, csv);
  },

  async template(context, { month }) {
    const earlier = await monthOfRunBefore(context.db, month);
    const leftOut = earlier ? await payslipsLeftOut(context, month, earlier) : [];
    const slips = [
      ...leftOut.map((slip) => ({ ...slip, ...recurringPay(slip) })),
      ...(await payslipsOfMonth(context, month)),
    ];
    const staff = (await listStaff(context.db)).filter(({ active }) => active);
    const csv = templateCsv(staff, slips, context.institution.currency);
    return csvDownload(`payroll-${month}-to-fill-in`, csv);
  },
};
