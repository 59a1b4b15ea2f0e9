import { sql } from 'kysely';
import type { Reply } from '#models/base/contract';
import type { FeePlan, Instalment } from '#models/fees/fee-run';
import type { Paging } from '#models/base/fields';
import type { feeRunsApi } from '#models/fees/invoices.api';
import { fold } from '#models/base/search';
import type { Db } from '../../storage/database';
import { inChunks } from '../query/bulk';
import { invoiceSearch } from './invoices';
import { integerAt, jsonRows, textAt } from '../query/json-rows';
import { matches, paged } from '../query/paging';

type Terms = Pick<FeePlan, 'items' | 'dueDates' | 'discounts'>;

/** With neither, every student. */
export interface Audience {
  cohortId: string | null;
  departmentId: string | null;
}

export interface Member {
  id: string;
  name: string;
  studentNo: string | null;
  cohortId: string | null;
}

export function termsText({ items, dueDates, discounts }: Terms): string {
  return JSON.stringify({ items, dueDates, discounts });
}

export async function listFeeRuns(db: Db, today: string, paging: Paging): Promise<Reply<typeof feeRunsApi.list>> {
  const ofRun = sql`from invoices where "runId" = "feeRuns".id`;
  const unbilled = sql`select count(*) from users
    where active and role = 'student' and not exists (select 1 ${ofRun} and "studentId" = users.id)`;
  const runs = db
    .selectFrom('feeRuns')
    .leftJoin('cohorts', 'cohorts.id', 'cohortId')
    .leftJoin('departments', 'departments.id', 'departmentId')
    .select(['feeRuns.id', 'feeRuns.name', 'cohortId', 'departmentId', 'terms', 'createdAt', 'voidedAt'])
    .select([
      sql<string>`coalesce(cohorts.name, departments.name, 'All students')`.as('billedTo'),
      sql<number>`(select count(*) ${ofRun})`.as('invoices'),
      sql<number>`(select count(*) filter (where state = 'issued' and "dueDate" >= ${today}) ${ofRun})`.as('voidable'),
      sql<number>`(select coalesce(sum(total), 0) ${ofRun} and state <> 'void')`.as('billed'),
      sql<number>`(select coalesce(sum(case when state = 'issued' then total end), 0) ${ofRun})`.as('outstanding'),
      sql<number>`case
        when cohorts.id is not null then (${unbilled} and users."cohortId" = cohorts.id)
        when departments.id is not null then (${unbilled} and users."departmentId" = departments.id)
        else (${unbilled}) end`.as('newcomers'),
    ])
    .where(matches(paging.q, 'feeRuns.search', 'cohorts.search', 'departments.search'))
    .orderBy('feeRuns.id', 'desc');
  const { items, total } = await paged(runs, paging);
  const plans = items.map(({ terms, ...run }) => ({
    ...run,
    ...(JSON.parse(terms) as Terms),
    everyone: !run.cohortId && !run.departmentId,
  }));
  return { items: plans, total };
}

export function findRunsNamed(
  db: Db,
  name: string,
): Promise<(Audience & { id: string; terms: string; voidedAt: string | null })[]> {
  return db
    .selectFrom('feeRuns')
    .select(['id', 'cohortId', 'departmentId', 'terms', 'voidedAt'])
    .where('search', '=', fold(name))
    .execute();
}

export async function insertFeeRun(db: Db, plan: FeePlan, createdAt: string): Promise<string> {
  const { cohortId, departmentId, name } = plan;
  const row = { cohortId, departmentId, name, search: fold(name), terms: termsText(plan), createdAt };
  return (await db.insertInto('feeRuns').values(row).returning('id').executeTakeFirstOrThrow()).id;
}

export function findRunById(db: Db, id: string): Promise<{ name: string } | undefined> {
  return db.selectFrom('feeRuns').select('name').where('id', '=', id).executeTakeFirst();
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

export function billableMembers(db: Db, { cohortId, departmentId }: Audience): Promise<Member[]> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'studentNo', 'cohortId'])
    .where((eb) => eb.and({ cohortId: cohortId ?? undefined, departmentId: departmentId ?? undefined }))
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
  run: { runId: string; currency: string; today: string; now: string },
  invoices: readonly (Instalment & { studentId: string; cohortId: string | null; number: string })[],
): Promise<void> {
  return inChunks(invoices, (chunk) => {
    const rows = chunk.map(({ studentId, cohortId, instalment, total, number, title, items, dueDate }) => [
      ...[studentId, instalment, total, run.runId, cohortId],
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
