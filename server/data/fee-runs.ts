import { sql } from 'kysely';
import type { Reply } from '#models/contract';
import type { FeePlan, Instalment } from '#models/fee-run';
import type { Paging } from '#models/fields';
import type { feeRunsApi } from '#models/invoices.api';
import { fold } from '#models/search';
import type { Db } from '../storage/database';
import { inChunks } from './bulk';
import { invoiceSearch } from './invoices';
import { integerAt, jsonRows, textAt } from './json-rows';
import { matches, paged } from './paging';

type Terms = Omit<FeePlan, 'name' | 'cohortId'>;

export interface Member {
  id: string;
  name: string;
  studentNo: string | null;
}

export function termsText({ items, dueDates, discounts }: Terms): string {
  return JSON.stringify({ items, dueDates, discounts });
}

export async function listFeeRuns(db: Db, today: string, paging: Paging): Promise<Reply<typeof feeRunsApi.list>> {
  const ofRun = sql`from invoices where "runId" = "feeRuns".id`;
  const runs = db
    .selectFrom('feeRuns')
    .innerJoin('cohorts', 'cohorts.id', 'cohortId')
    .select(['feeRuns.id', 'feeRuns.name', 'cohortId', 'cohorts.name as cohortName', 'terms', 'createdAt', 'voidedAt'])
    .select([
      sql<number>`(select count(*) ${ofRun})`.as('invoices'),
      sql<number>`(select count(*) filter (where state = 'issued' and "dueDate" >= ${today}) ${ofRun})`.as('voidable'),
      sql<number>`(select coalesce(sum(total), 0) ${ofRun} and state <> 'void')`.as('billed'),
      sql<number>`(select coalesce(sum(case when state = 'issued' then total end), 0) ${ofRun})`.as('outstanding'),
      sql<number>`(select count(*) from users where users."cohortId" = cohorts.id and active and role = 'student'
        and not exists (select 1 ${ofRun} and "studentId" = users.id))`.as('newcomers'),
    ])
    .where(matches(paging.q, 'feeRuns.search', 'cohorts.search'))
    .orderBy('feeRuns.id', 'desc');
  const { items, total } = await paged(runs, paging);
  return { items: items.map(({ terms, ...run }) => ({ ...run, ...(JSON.parse(terms) as Terms) })), total };
}

export function findFeeRun(
  db: Db,
  { cohortId, name }: FeePlan,
): Promise<{ id: string; terms: string; voidedAt: string | null } | undefined> {
  return db
    .selectFrom('feeRuns')
    .select(['id', 'terms', 'voidedAt'])
    .where('cohortId', '=', cohortId)
    .where('search', '=', fold(name))
    .executeTakeFirst();
}

export async function insertFeeRun(db: Db, plan: FeePlan, createdAt: string): Promise<string> {
  const row = { cohortId: plan.cohortId, name: plan.name, search: fold(plan.name), terms: termsText(plan), createdAt };
  return (await db.insertInto('feeRuns').values(row).returning('id').executeTakeFirstOrThrow()).id;
}

export function findRunById(db: Db, id: string): Promise<{ name: string; cohortId: string } | undefined> {
  return db.selectFrom('feeRuns').select(['name', 'cohortId']).where('id', '=', id).executeTakeFirst();
}

/** Voids the run and those of its invoices that are issued and not overdue, and gives them. */
export async function voidFeeRun(
  db: Db,
  id: string,
  { today, now }: { today: string; now: string },
): Promise<{ id: string; studentId: string; total: number }[]> {
  await db.updateTable('feeRuns').set({ voidedAt: now }).where('id', '=', id).execute();
  return db
    .updateTable('invoices')
    .set({ state: 'void' })
    .where('runId', '=', id)
    .where('state', '=', 'issued')
    .where('dueDate', '>=', today)
    .returning(['id', 'studentId', 'total'])
    .execute();
}

export function billableMembers(db: Db, cohortId: string): Promise<Member[]> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'studentNo'])
    .where('cohortId', '=', cohortId)
    .where('active', '=', true)
    .where('role', '=', 'student')
    .orderBy('search')
    .execute();
}

export async function studentsBilledBy(db: Db, runId: string): Promise<Set<string>> {
  const rows = await db.selectFrom('invoices').select('studentId').distinct().where('runId', '=', runId).execute();
  return new Set(rows.map(({ studentId }) => studentId));
}

export function insertRunInvoices(
  db: Db,
  run: { runId: string; cohortId: string; currency: string; today: string; now: string },
  invoices: readonly (Instalment & { studentId: string; number: string })[],
): Promise<void> {
  return inChunks(invoices, (chunk) => {
    const rows = chunk.map(({ studentId, instalment, total, number, title, items, dueDate }) => [
      ...[studentId, instalment, total, run.runId, run.cohortId],
      ...[
        number,
        title,
        invoiceSearch(title, number),
        JSON.stringify(items),
        dueDate,
        run.currency,
        run.today,
        run.now,
      ],
      ...(total === 0 ? ['paid', run.now] : ['issued', null]),
    ]);
    const integers = ['studentId', 'instalment', 'total', 'runId', 'cohortId'] as const;
    const texts = [
      'number',
      'title',
      'search',
      'items',
      'dueDate',
      'currency',
      'issuedOn',
      'createdAt',
      'state',
      'paidAt',
    ] as const;
    const values = [
      ...integers.map((name, index) => integerAt(index).as(name)),
      ...texts.map((name, index) => textAt(integers.length + index).as(name)),
    ];
    return db
      .insertInto('invoices')
      .columns([...integers, ...texts])
      .expression(db.selectFrom(jsonRows(db, JSON.stringify(rows))).select(values))
      .execute();
  });
}
