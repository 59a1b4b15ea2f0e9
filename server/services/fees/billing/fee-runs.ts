import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import { counted } from '#models/base/plural';
import { conflict, found, invalid } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import { statusOn } from '#models/fees/invoice';
import type { feeRunsApi } from '#models/fees/invoices.api';
import { dueOf } from '#models/fees/settlement';
import { lockAllAccounts } from '../../../data/fees/accounts';
import { findRunById, insertFeeRun, listFeeRuns, voidFeeRun } from '../../../data/fees/fee-runs';
import { insertUses } from '../../../data/fees/standing-items';
import { inChunks } from '../../../data/query/bulk';
import { audit } from '../../engine/audit';
import type { Handlers } from '../../engine/handlers';
import { notify } from '../../engine/notify';
import { reporting } from '../../engine/reporting';
import { changeAccounts, issueInvoices } from '../ledger';
import { money } from '../records';
import { planRun } from './run-plan';

export const feeRunsHandlers: Handlers<typeof feeRunsApi> = {
  list: async (context, paging) => listFeeRuns((await reporting(context)).db, context.today, paging),
  preview: { staged: async (context, plan) => (await planRun(context, plan)).billing },

  async run(tx, plan) {
    await lockAllAccounts(tx.db);
    const { bills, billing, termId, runId: earlier } = await planRun(tx, plan);
    if (bills.length === 0) {
      if (earlier) return { ...billing, id: earlier };
      throw invalid({ name: 'A run of that name has billed all of these students this term.' }, 'duplicate');
    }
    const runId = earlier ?? (await insertFeeRun(tx.db, { ...plan, termId }, tx.now));
    const numbers = await issueInvoices(
      tx,
      bills.flatMap(({ id: studentId, cohortId, instalments }) =>
        instalments.map((part) => ({ ...part, kind: 'fee' as const, runId, studentId, cohortId })),
      ),
    );
    const uses = bills.flatMap(({ id, uses }) =>
      Array.from(uses, ([item, amount]) => ({ studentId: id, item, amount })),
    );
    await insertUses(tx.db, runId, uses);
    await audit(tx, {
      action: 'feeRun.bill',
      recordId: runId,
      summary: `Billed ${money(tx, billing.total)} to ${counted(bills.length, 'student')} for ${plan.name}`,
      details: { first: numbers[0], last: numbers.at(-1) },
    });
    await notify(tx, {
      to: { userIds: idsOf(bills) },
      topic: 'fees',
      title: plan.dueDates.length > 1 ? 'You have new invoices' : 'You have a new invoice',
      body: plan.name,
      link: '/fees',
    });
    return { ...billing, id: runId };
  },

  async void(tx, { id, reason }) {
    await lockAllAccounts(tx.db);
    const { name, voidedAt } = found(await findRunById(tx.db, id), 'fee run');
    const invoices = await voidFeeRun(tx.db, id, voidedAt ?? tx.now);
    // One that 1.0.0 voided kept its paid and overdue invoices, and can be finished now.
    if (voidedAt && invoices.length === 0) throw conflict('already_void', 'This run has been voided already.');
    const byStudent = groupBy(invoices, ({ studentId }) => studentId);
    await inChunks([...byStudent], (chunk) => {
      const reach = {
        studentIds: chunk.map(([studentId]) => studentId),
        invoiceIds: chunk.flatMap(([, own]) => idsOf(own)),
      };
      return changeAccounts(tx, reach, (accountOf) => {
        for (const [studentId, own] of chunk)
          accountOf(studentId).cancel(idsOf(own), tx.today, `${name} was withdrawn`);
      });
    });
    const voided = invoices.filter((invoice) => statusOn(tx.today, invoice) === 'issued').length;
    const credited = invoices.length - voided;
    await audit(tx, {
      action: 'feeRun.void',
      recordId: id,
      summary: `Voided ${name}, for ${money(tx, sumOf(invoices, dueOf))}`,
      details: { reason, voided, credited },
    });
    await notify(tx, {
      to: { userIds: [...byStudent.keys()] },
      topic: 'fees',
      title: 'An invoice was cancelled',
      body: `You no longer need to pay ${name}. Whatever you paid for it is credit on your account.`,
      link: '/fees',
    });
    return { voided, credited };
  },
};
