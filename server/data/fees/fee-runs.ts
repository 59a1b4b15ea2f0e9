import { sql } from 'kysely';
import type { Reply } from '#models/base/contract';
import type { FeePlan } from '#models/fees/fee-run';
import type { Paging } from '#models/base/fields';
import type { feeRunsApi } from '#models/fees/invoices.api';
import type { InvoiceState } from '#models/fees/invoice';
import { daysBetween } from '#models/base/days';
import { fold } from '#models/base/search';
import type { Db } from '../../storage/database';
import { isStudying } from '../people/statuses';
import { matches, paged } from '../query/paging';

const USUAL_TERM_DAYS = 120;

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

export async function listFeeRuns(db: Db, today: string, paging: Paging): Promise<Reply<typeof feeRunsApi.list>> {
  const ofRun = sql`from invoices where "runId" = "feeRuns".id`;
  const billedByNamesake = sql`select 1 from "feeRuns" as namesake cross join invoices
    where namesake.search = "feeRuns".search and namesake."termId" is not distinct from "feeRuns"."termId"
    and namesake."voidedAt" is null and invoices."runId" = namesake.id and invoices."studentId" = users.id`;
  const unbilled = sql`select count(*) from users
    where active and role = 'student' and not exists (${billedByNamesake}) and ${isStudying('users.id', today)}`;
  const isVoidable = sql`state = 'issued' and "dueDate" >= ${today}`;
  const runs = db
    .selectFrom('feeRuns')
    .leftJoin('cohorts', 'cohorts.id', 'cohortId')
    .leftJoin('departments', 'departments.id', 'departmentId')
    .leftJoin('terms', 'terms.id', 'termId')
    .select(['feeRuns.id', 'feeRuns.name', 'cohortId', 'departmentId', 'feeRuns.terms', 'createdAt', 'voidedAt'])
    .select(['termId', 'terms.name as termName'])
    .select([
      sql<string>`coalesce(cohorts.name, departments.name, 'All students')`.as('billedTo'),
      sql<number>`(select count(*) ${ofRun})`.as('invoices'),
      sql<number>`(select count(*) filter (where ${isVoidable}) ${ofRun})`.as('voidable'),
      sql<number>`(select count(*) ${ofRun} and state <> 'void' and credited < total and not (${isVoidable}))`.as(
        'creditable',
      ),
      sql<number>`(select coalesce(sum(total), 0) ${ofRun} and state <> 'void')`.as('billed'),
      sql<number>`(select coalesce(sum(outstanding), 0) ${ofRun})`.as('outstanding'),
      sql<number>`case
        when "voidedAt" is not null then 0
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

/** Those of this name and term that have not been voided. Where either has no term, falling due close together counts. */
export async function standingNamesakes(
  db: Db,
  name: string,
  termId: string | null,
  [firstDue = '']: string[],
): Promise<(Audience & Terms & { id: string })[]> {
  const rows = await db
    .selectFrom('feeRuns')
    .select(['id', 'cohortId', 'departmentId', 'termId', 'terms'])
    .where('search', '=', fold(name))
    .where('voidedAt', 'is', null)
    .execute();
  return rows
    .map(({ terms, ...run }) => ({ ...run, ...(JSON.parse(terms) as Terms) }))
    .filter(
      (run) =>
        run.termId === termId ||
        (!(run.termId && termId) && Math.abs(daysBetween(run.dueDates[0] ?? '', firstDue)) <= USUAL_TERM_DAYS),
    );
}

export async function insertFeeRun(db: Db, plan: FeePlan, createdAt: string): Promise<string> {
  const { cohortId, departmentId, termId, name, items, dueDates, discounts } = plan;
  const terms = JSON.stringify({ items, dueDates, discounts });
  const row = { cohortId, departmentId, termId, name, search: fold(name), terms, createdAt };
  return (await db.insertInto('feeRuns').values(row).returning('id').executeTakeFirstOrThrow()).id;
}

export function findRunById(db: Db, id: string): Promise<{ name: string; voidedAt: string | null } | undefined> {
  return db.selectFrom('feeRuns').select(['name', 'voidedAt']).where('id', '=', id).executeTakeFirst();
}

/** Marks the run, and gives those of its invoices on which anything is still charged. */
export async function voidFeeRun(
  db: Db,
  id: string,
  now: string,
): Promise<{ id: string; studentId: string; state: InvoiceState; dueDate: string; total: number; credited: number }[]> {
  await db.updateTable('feeRuns').set({ voidedAt: now }).where('id', '=', id).execute();
  return db
    .selectFrom('invoices')
    .select(['id', 'studentId', 'state', 'dueDate', 'total', 'credited'])
    .where('runId', '=', id)
    .where('state', '<>', 'void')
    .whereRef('credited', '<', 'total')
    .orderBy('id')
    .execute();
}

export function billableMembers(db: Db, { cohortId, departmentId }: Audience, today: string): Promise<Member[]> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'studentNo', 'cohortId'])
    .where((eb) => eb.and({ cohortId: cohortId ?? undefined, departmentId: departmentId ?? undefined }))
    .where('active', '=', true)
    .where('role', '=', 'student')
    .where(isStudying('users.id', today))
    .orderBy('search')
    .execute();
}

export async function studentsBilledBy(db: Db, runIds: string[]): Promise<Set<string>> {
  const rows = await db.selectFrom('invoices').select('studentId').distinct().where('runId', 'in', runIds).execute();
  return new Set(rows.map(({ studentId }) => studentId));
}

/** The term that holds this day. Fees often fall due before their term starts, so failing that, the next to start. */
export function termOfDay(db: Db, day: string, latestStart: string): Promise<{ id: string; name: string } | undefined> {
  return db
    .selectFrom('terms')
    .select(['id', 'name'])
    .where('end', '>=', day)
    .where('start', '<=', latestStart)
    .orderBy(sql`case when start <= ${day} then start else '' end`, 'desc')
    .orderBy('start')
    .orderBy('id', 'desc')
    .executeTakeFirst();
}
