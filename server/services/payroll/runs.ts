import { idsOf } from '#models/ids';
import type { payrollApi } from '#models/payroll.api';
import { sumPay, type Payslip } from '#models/payslip';
import { counted } from '#models/plural';
import { invalid } from '#models/refusal';
import { deletePayslips, monthOfRunBefore, payslipsOfMonth, reviewPayslips } from '../../data/payslips';
import { listStaff } from '../../data/staff';
import { audit } from '../audit';
import type { Context } from '../context';
import { csvDownload, type Handlers } from '../handlers';
import { importInTurn } from '../imports/in-turn';
import { describeMonth } from '../time';
import { commit } from '../transaction';
import { draftsOf, lockPayroll, storeRun } from './changes';
import { planRun, runAsCsv, templateCsv } from './sheet';
import { readPaySheet } from './sheet-columns';

interface Runs {
  current: Payslip[];
  previous: Payslip[];
  /** The previous run's payslips of people who have none in the current one. */
  missing: (Payslip & { active: boolean })[];
}

async function runAndRunBefore(context: Context, month: string): Promise<Runs> {
  const current = await payslipsOfMonth(context, month);
  const previous = await payslipsOfMonth(context, await monthOfRunBefore(context.db, month));
  const paid = new Set(current.map(({ userId }) => userId));
  const active = new Set((await listStaff(context.db)).flatMap((person) => (person.active ? [person.userId] : [])));
  const missing = previous.filter(({ userId }) => !paid.has(userId));
  return { current, previous, missing: missing.map((slip) => ({ ...slip, active: active.has(slip.userId) })) };
}

export const payrollHandlers: Handlers<typeof payrollApi> = {
  async summary(context, { month }) {
    const { current, previous, missing } = await runAndRunBefore(context, month);
    const drafts = current.filter(({ releasedAt }) => !releasedAt);
    return {
      ...sumPay(current),
      count: current.length,
      drafts: { count: drafts.length, net: sumPay(drafts).net },
      previous: previous[0] ? { month: previous[0].month, net: sumPay(previous).net } : null,
      missing,
    };
  },

  review: reviewPayslips,

  async copy(tx, { month }) {
    await lockPayroll(tx);
    const { previous, missing } = await runAndRunBefore(tx, month);
    if (previous.length === 0) throw invalid({ month: 'No earlier month has payslips to copy.' });
    const drafts = missing.filter(({ active }) => active);
    await storeRun(tx, month, 'Copied', drafts);
    return { count: drafts.length };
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
    staged: (context, { month, apply }) =>
      importInTurn(context, async (bytes) => {
        const source = await readPaySheet(bytes, context.institution.currency);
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
    const { current, previous } = await runAndRunBefore(context, month);
    const staff = (await listStaff(context.db)).filter(({ active }) => active);
    const csv = templateCsv(staff, [...previous, ...current], context.institution.currency);
    return csvDownload(`payroll-${month}-to-fill-in`, csv);
  },
};
