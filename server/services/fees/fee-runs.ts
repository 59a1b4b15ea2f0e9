import { addDays } from '#models/base/days';
import {
  instalmentsOf,
  linesFor,
  MOST_RUN_INVOICES,
  NEWCOMER_DAYS,
  type FeePlan,
  type Instalment,
} from '#models/fees/fee-run';
import { idsOf } from '#models/base/ids';
import type { Billing, feeRunsApi } from '#models/fees/invoices.api';
import { formatMoney, totalOf } from '#models/base/money';
import { counted } from '#models/base/plural';
import { found, invalid, type Refusal } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import { retireLiveIntents } from '../../data/fees/card-intents';
import { takeNumbers } from '../../data/fees/fee-numbers';
import {
  billableMembers,
  findRunById,
  findRunsNamed,
  insertFeeRun,
  insertRunInvoices,
  listFeeRuns,
  studentsBilledBy,
  termsText,
  voidFeeRun,
  type Audience,
  type Member,
} from '../../data/fees/fee-runs';
import { findGroup } from '../../data/people/groups';
import { lockName } from '../../data/query/locks';
import { audit } from '../engine/audit';
import type { Context } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { notify } from '../engine/notify';
import { reporting } from '../engine/reporting';

const SAMPLE_SIZE = 8;
const LOCK = 'fee runs';

interface Bill extends Member {
  total: number;
  instalments: Instalment[];
}

/** The field that says whom a run bills. */
function fieldOf({ cohortId, departmentId }: Audience): 'cohortId' | 'departmentId' | 'everyone' {
  return cohortId ? 'cohortId' : departmentId ? 'departmentId' : 'everyone';
}

async function audienceOf({ db }: Context, plan: FeePlan): Promise<Audience> {
  const { cohortId = null, departmentId = null, everyone } = plan;
  if ([cohortId, departmentId, everyone].filter(Boolean).length !== 1)
    throw invalid({ cohortId: 'Choose one cohort, one department, or all students.' });
  if (cohortId && !(await findGroup(db, 'cohorts', cohortId))) throw invalid({ cohortId: 'Choose a cohort.' });
  if (departmentId && !(await findGroup(db, 'departments', departmentId)))
    throw invalid({ departmentId: 'Choose a department.' });
  return { cohortId, departmentId };
}

async function earlierRunId({ db, today }: Context, plan: FeePlan, audience: Audience): Promise<string | undefined> {
  const namesakes = await findRunsNamed(db, plan.name);
  const earlier = namesakes.find(
    (run) => run.cohortId === audience.cohortId && run.departmentId === audience.departmentId,
  );
  const taken = (why: string): Refusal => invalid({ name: `${why} Choose another name.` }, 'duplicate');
  if (earlier?.voidedAt) throw taken('Their run of that name was voided.');
  if (earlier && earlier.terms !== termsText(plan))
    throw taken('They have a run of that name with other lines or dates.');
  // Two cohorts share no students, but a cohort and a department may.
  if (namesakes.some((run) => !run.voidedAt && fieldOf(run) !== fieldOf(audience)))
    throw taken('A run of that name may have billed some of these students already.');
  // Invoices that were overdue from the start could not even be voided.
  if (!earlier && plan.dueDates.some((due) => due < today))
    throw invalid({ dueDates: 'Choose today or a later date.' });
  return earlier?.id;
}

function checkDiscounts({ discounts }: FeePlan, members: Member[]): void {
  const memberIds = new Set(idsOf(members));
  const stray = discounts.findIndex(({ studentIds }) => studentIds.some((id) => !memberIds.has(id)));
  if (stray >= 0) throw invalid({ [`discounts.${stray}.studentIds`]: 'Choose only students whom this run bills.' });
}

async function workOut(context: Context, plan: FeePlan): Promise<{ runId?: string; bills: Bill[]; billing: Billing }> {
  const { db, today } = context;
  const audience = await audienceOf(context, plan);
  const runId = await earlierRunId(context, plan, audience);
  const members = await billableMembers(db, audience);
  if (!runId && members.length === 0)
    throw invalid({ [fieldOf(audience)]: 'There are no active students to bill here.' });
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
  if (!Number.isSafeInteger(total)) throw invalid({ items: 'The total for all of them is too large.' });

  const sample = [...bills].sort((a, b) => a.total - b.total).slice(0, SAMPLE_SIZE);
  const counts = { students: bills.length, alreadyBilled: members.length - bills.length, invoices };
  return { runId, bills, billing: { ...counts, total, instalments: usual.instalments, sample } };
}

export const feeRunsHandlers: Handlers<typeof feeRunsApi> = {
  list: async (context, paging) => listFeeRuns((await reporting(context)).db, context.today, paging),
  preview: { staged: async (context, plan) => (await workOut(context, plan)).billing },

  async run(tx, plan) {
    await lockName(tx.db, LOCK);
    const { bills, billing, runId: earlier } = await workOut(tx, plan);
    const runId = earlier ?? (await insertFeeRun(tx.db, plan, tx.now));
    if (bills.length === 0) return { ...billing, id: runId };

    const { currency } = tx.institution;
    const numberAt = await takeNumbers(tx.db, 'invoice', billing.invoices);
    const invoices = bills
      .flatMap(({ id, cohortId, instalments }) => instalments.map((part) => ({ ...part, studentId: id, cohortId })))
      .map((invoice, index) => ({ ...invoice, number: numberAt(index) }));
    await insertRunInvoices(tx.db, { runId, currency, today: tx.today, now: tx.now }, invoices);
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
    const { name } = found(await findRunById(tx.db, id), 'fee run');
    await lockName(tx.db, LOCK);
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
