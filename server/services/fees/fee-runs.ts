import { addDays } from '#models/days';
import {
  instalmentsOf,
  linesFor,
  MOST_RUN_INVOICES,
  NEWCOMER_DAYS,
  type FeePlan,
  type Instalment,
} from '#models/fee-run';
import { idsOf } from '#models/ids';
import { totalOf } from '#models/invoice';
import type { Billing, feeRunsApi } from '#models/invoices.api';
import { formatMoney } from '#models/money';
import { counted } from '#models/plural';
import { found, invalid } from '#models/refusal';
import { sumOf } from '#models/sum';
import { retireLiveIntents } from '../../data/card-intents';
import { takeNumbers } from '../../data/fee-numbers';
import {
  billableMembers,
  findFeeRun,
  findRunById,
  insertFeeRun,
  insertRunInvoices,
  listFeeRuns,
  studentsBilledBy,
  termsText,
  voidFeeRun,
  type Member,
} from '../../data/fee-runs';
import { findGroup } from '../../data/groups';
import { lockName } from '../../data/locks';
import { audit } from '../audit';
import type { Context } from '../context';
import type { Handlers } from '../handlers';
import { notify } from '../notify';
import { reporting } from '../reporting';

const SAMPLE_SIZE = 8;

interface Bill extends Member {
  total: number;
  instalments: Instalment[];
}

async function earlierRunId({ db, today }: Context, plan: FeePlan): Promise<string | undefined> {
  if (!(await findGroup(db, 'cohorts', plan.cohortId))) throw invalid({ cohortId: 'Choose a cohort.' });
  const earlier = await findFeeRun(db, plan);
  if (earlier?.voidedAt)
    throw invalid({ name: 'This cohort’s run of that name was voided. Choose another name.' }, 'duplicate');
  if (earlier && earlier.terms !== termsText(plan)) {
    throw invalid(
      { name: 'This cohort has a run of that name with other lines or dates. Choose another name.' },
      'duplicate',
    );
  }
  // Invoices that were overdue from the start could not even be voided.
  if (!earlier && plan.dueDates.some((due) => due < today))
    throw invalid({ dueDates: 'Choose today or a later date.' });
  return earlier?.id;
}

function checkDiscounts({ discounts }: FeePlan, members: Member[]): void {
  const memberIds = new Set(idsOf(members));
  const stray = discounts.findIndex(({ studentIds }) => studentIds.some((id) => !memberIds.has(id)));
  if (stray >= 0) throw invalid({ [`discounts.${stray}.studentIds`]: 'Choose only students of this cohort.' });
}

async function workOut(context: Context, plan: FeePlan): Promise<{ runId?: string; bills: Bill[]; billing: Billing }> {
  const { db, today } = context;
  const runId = await earlierRunId(context, plan);
  const members = await billableMembers(db, plan.cohortId);
  if (!runId && members.length === 0) throw invalid({ cohortId: 'This cohort has no active students.' });
  if (!runId) checkDiscounts(plan, members);
  const billed = runId ? await studentsBilledBy(db, runId) : new Set<string>();
  const newcomers = members.filter(({ id }) => !billed.has(id));
  const invoices = newcomers.length * plan.dueDates.length;
  if (invoices > MOST_RUN_INVOICES) {
    throw invalid({ dueDates: `A run makes at most ${counted(MOST_RUN_INVOICES, 'invoice')}. Use fewer instalments.` });
  }

  const dueDates = plan.dueDates.map((due) => (due < today ? addDays(today, NEWCOMER_DAYS) : due));
  const usual = { total: totalOf(plan.items), instalments: instalmentsOf(plan.name, plan.items, dueDates) };
  const discounted = new Set(plan.discounts.flatMap(({ studentIds }) => studentIds));
  const bills = newcomers.map((member): Bill => {
    if (!discounted.has(member.id)) return { ...member, ...usual };
    const lines = linesFor(plan, member.id);
    if (totalOf(lines) < 0) throw invalid({ discounts: `The discounts for ${member.name} are more than the charges.` });
    return { ...member, total: totalOf(lines), instalments: instalmentsOf(plan.name, lines, dueDates) };
  });
  const total = sumOf(bills, (bill) => bill.total);
  if (!Number.isSafeInteger(total)) throw invalid({ items: 'The total for the cohort is too large.' });

  const sample = [...bills].sort((a, b) => a.total - b.total).slice(0, SAMPLE_SIZE);
  const counts = { students: bills.length, alreadyBilled: members.length - bills.length, invoices };
  return { runId, bills, billing: { ...counts, total, instalments: usual.instalments, sample } };
}

export const feeRunsHandlers: Handlers<typeof feeRunsApi> = {
  list: async (context, paging) => listFeeRuns((await reporting(context)).db, context.today, paging),
  preview: { staged: async (context, plan) => (await workOut(context, plan)).billing },

  async run(tx, plan) {
    await lockName(tx.db, `fee-run ${plan.cohortId}`);
    const { bills, billing, runId: earlier } = await workOut(tx, plan);
    const runId = earlier ?? (await insertFeeRun(tx.db, plan, tx.now));
    if (bills.length === 0) return { ...billing, id: runId };

    const { currency } = tx.institution;
    const numberAt = await takeNumbers(tx.db, 'invoice', billing.invoices);
    const invoices = bills
      .flatMap(({ id, instalments }) => instalments.map((instalment) => ({ ...instalment, studentId: id })))
      .map((invoice, index) => ({ ...invoice, number: numberAt(index) }));
    await insertRunInvoices(
      tx.db,
      { runId, cohortId: plan.cohortId, currency, today: tx.today, now: tx.now },
      invoices,
    );
    await audit(tx, {
      action: 'feeRun.bill',
      recordId: runId,
      summary: `Billed ${formatMoney(billing.total, currency)} to ${counted(bills.length, 'student')} for ${plan.name}`,
      details: { first: numberAt(0), last: numberAt(billing.invoices - 1) },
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
    const { name, cohortId } = found(await findRunById(tx.db, id), 'fee run');
    await lockName(tx.db, `fee-run ${cohortId}`);
    const voided = await voidFeeRun(tx.db, id, tx);
    await retireLiveIntents(tx.db, idsOf(voided), tx.now);
    const amount = formatMoney(
      sumOf(voided, ({ total }) => total),
      tx.institution.currency,
    );
    await audit(tx, {
      action: 'feeRun.void',
      recordId: id,
      summary: `Voided ${counted(voided.length, 'invoice')} of ${name}, for ${amount}`,
      details: { reason },
    });
    await notify(tx, {
      to: { userIds: [...new Set(voided.map(({ studentId }) => studentId))] },
      topic: 'fees',
      title: 'An invoice was cancelled',
      body: `You no longer need to pay ${name}, unless it is already overdue.`,
      link: '/fees',
    });
    return { voided: voided.length };
  },
};
