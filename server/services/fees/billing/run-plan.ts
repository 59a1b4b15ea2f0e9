import { addDays } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import { MOST_AMOUNT, totalOf } from '#models/base/money';
import { counted } from '#models/base/plural';
import { invalid } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import {
  dueDatesOn,
  type FeePlan,
  type Instalment,
  instalmentsOf,
  linesFor,
  MOST_RUN_INVOICES,
} from '#models/fees/fee-run';
import type { Billing } from '#models/fees/invoices.api';
import { type StandingItem, standingKey, withStanding } from '#models/fees/standing';
import { findTerm } from '../../../data/courses/terms';
import { listHeads } from '../../../data/fees/fee-heads';
import {
  type Audience,
  billableMembers,
  type Member,
  standingNamesakes,
  studentsBilledBy,
  termOfDay,
} from '../../../data/fees/fee-runs';
import { allItems, studentsWithValue, usesInTerm } from '../../../data/fees/standing-items';
import { findGroup } from '../../../data/people/groups';
import { inChunks } from '../../../data/query/bulk';
import type { Db } from '../../../storage/database';
import type { Context } from '../../engine/context';
import { checkHeads } from './fee-heads';

const SAMPLE_SIZE = 8;
/** How long before a term its fees may fall due, and still be taken for that term's. */
const DAYS_AHEAD_OF_TERM = 90;

interface Bill extends Member {
  total: number;
  instalments: Instalment[];
  /** The lines that standing items added. */
  own: { amount: number }[];
  uses: ReadonlyMap<string, number>;
}

export interface RunPlan {
  /** The run that this one repeats, for its newcomers. */
  runId?: string;
  termId: string | null;
  bills: Bill[];
  billing: Billing;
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

async function termOf(
  db: Db,
  { termId, dueDates: [due = ''] }: FeePlan,
): Promise<{ id: string; name: string } | undefined> {
  if (!termId) return termOfDay(db, due, addDays(due, DAYS_AHEAD_OF_TERM));
  const term = await findTerm(db, termId);
  if (!term) throw invalid({ termId: 'Choose a term.' });
  return term;
}

function chargesText({ items, dueDates }: Pick<FeePlan, 'items' | 'dueDates'>): string {
  return JSON.stringify([dueDates, items.map(({ label, amount, headId }) => [label, amount, headId ?? null])]);
}

/** Each student's items. One that they have by name takes the place of its namesake for a field. */
async function standingByStudent(db: Db, firstDue: string): Promise<Map<string, StandingItem[]>> {
  const current = (await allItems(db)).filter(({ until }) => !until || until >= firstDue);
  const aimed: [string, StandingItem][] = [];
  for (const item of current) {
    const { fieldId, fieldValue } = item;
    for (const id of fieldId ? await studentsWithValue(db, fieldId, fieldValue ?? '') : []) aimed.push([id, item]);
  }
  for (const item of current) if (item.studentId) aimed.push([item.studentId, item]);
  const distinct = (pairs: typeof aimed): StandingItem[] => [
    ...new Map(pairs.map(([, item]) => [standingKey(item), item])).values(),
  ];
  return new Map(
    Array.from(
      groupBy(aimed, ([id]) => id),
      ([id, pairs]) => [id, distinct(pairs)],
    ),
  );
}

async function billsFor(
  db: Db,
  plan: FeePlan,
  termId: string | null,
  members: Member[],
  dueDates: string[],
): Promise<Bill[]> {
  const standing = await standingByStudent(db, plan.dueDates[0] ?? '');
  const appliesOnce = ({ id }: Member): boolean => standing.get(id)?.some(({ amount }) => amount) ?? false;
  if (!termId && members.some(appliesOnce))
    throw invalid({
      termId: 'Choose a term. Some of these students have charges or concessions that apply once a term.',
    });
  const used = groupBy(termId && standing.size > 0 ? await usesInTerm(db, termId) : [], ({ studentId }) => studentId);
  const names = new Map((await listHeads(db)).map(({ id, name }) => [id, name]));
  const discounted = new Set(plan.discounts.flatMap(({ studentIds }) => studentIds));
  const instalments = instalmentsOf(plan.name, plan.items, dueDates);
  const usual = { total: totalOf(plan.items), instalments, own: [], uses: new Map<string, number>() };

  const billOf = (member: Member): Bill => {
    const items = standing.get(member.id);
    if (!items && !discounted.has(member.id)) return { ...member, ...usual };
    const usedUp = new Map(used.get(member.id)?.map(({ item, amount }) => [item, amount]));
    const given = discounted.has(member.id) ? linesFor(plan, member.id) : plan.items;
    if (totalOf(given) < 0) throw invalid({ discounts: `The discounts for ${member.name} are more than the charges.` });
    const { lines, uses } = withStanding(given, items ?? [], usedUp, (id) => names.get(id) ?? '');
    const total = totalOf(lines);
    if (total > MOST_AMOUNT) throw invalid({ items: `The total for ${member.name} is too large.` });
    return {
      ...member,
      total,
      uses,
      own: lines.slice(given.length),
      instalments: instalmentsOf(plan.name, lines, dueDates),
    };
  };
  const bills: Bill[] = [];
  await inChunks(members, async (chunk) => bills.push(...chunk.map(billOf)));
  return bills;
}

export async function planRun(context: Context, plan: FeePlan): Promise<RunPlan> {
  const { db, today } = context;
  const audience = await audienceOf(context, plan);
  await checkHeads(db, plan.items);
  const term = await termOf(db, plan);
  const termId = term?.id ?? null;
  const namesakes = await standingNamesakes(db, plan.name, termId, plan.dueDates);
  const earlier = namesakes.find(
    (run) => run.cohortId === audience.cohortId && run.departmentId === audience.departmentId,
  );
  if (earlier && chargesText(earlier) !== chargesText(plan))
    throw invalid(
      { name: 'They have a run of that name with other lines or dates. Void it, or choose another name.' },
      'duplicate',
    );
  // Invoices that were overdue from the start could not even be voided.
  if (!earlier && plan.dueDates.some((due) => due < today))
    throw invalid({ dueDates: 'Choose today or a later date.' });

  const members = await billableMembers(db, audience, today);
  if (!earlier && members.length === 0) {
    const field = audience.cohortId ? 'cohortId' : audience.departmentId ? 'departmentId' : 'everyone';
    throw invalid({ [field]: 'Nobody here is studying, so there is nobody to bill.' });
  }
  const billed = await studentsBilledBy(db, idsOf(namesakes));
  const newcomers = members.filter(({ id }) => !billed.has(id));
  const known = new Set([...idsOf(members), ...(earlier?.discounts.flatMap(({ studentIds }) => studentIds) ?? [])]);
  const stray = plan.discounts.findIndex(({ studentIds }) => studentIds.some((id) => !known.has(id)));
  if (stray >= 0) throw invalid({ [`discounts.${stray}.studentIds`]: 'Choose only students whom this run bills.' });
  const invoices = newcomers.length * plan.dueDates.length;
  if (invoices > MOST_RUN_INVOICES)
    throw invalid({ dueDates: `A run makes at most ${counted(MOST_RUN_INVOICES, 'invoice')}. Use fewer instalments.` });

  const dueDates = dueDatesOn(today, plan.dueDates);
  const bills = await billsFor(db, plan, termId, newcomers, dueDates);
  const total = sumOf(bills, (bill) => bill.total);
  if (!Number.isSafeInteger(total)) throw invalid({ items: 'The total for all of them is too large.' });
  const own = bills.flatMap((bill) => bill.own);
  const usual = totalOf(plan.items);
  const billing = {
    students: bills.length,
    alreadyBilled: members.length - bills.length,
    invoices,
    total,
    termName: term?.name ?? null,
    standingCharges: sumOf(own, ({ amount }) => Math.max(0, amount)),
    concessions: sumOf(own, ({ amount }) => Math.max(0, -amount)),
    instalments: instalmentsOf(plan.name, plan.items, dueDates),
    sample: bills.toSorted((a, b) => Number(a.total === usual) - Number(b.total === usual)).slice(0, SAMPLE_SIZE),
  };
  return { runId: earlier?.id, termId, bills, billing };
}
