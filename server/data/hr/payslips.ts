import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import type { AmountLine } from '#models/base/money';
import type { payrollApi, payslipsApi } from '#models/hr/payroll.api';
import type { Pay, Payslip, PayTotals } from '#models/hr/payslip';
import { isStaff } from '#models/access/roles';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { fromNewRow, inChunks } from '../query/bulk';
import { matches, paged } from '../query/paging';
import type { Viewer } from '../query/scopes';
import { departmentName } from './staff';

type Row = Selectable<Tables['payslips']> & Pick<Payslip, 'userName' | 'email' | 'departmentName'>;
type Stored = Pick<Row, keyof Pay>;

export type Draft = Pay & { userId: string };

function storedPay({ gross, deductions, net, earningLines, deductionLines }: Pay): Stored {
  return {
    gross,
    deductions,
    net,
    earningLines: JSON.stringify(earningLines),
    deductionLines: JSON.stringify(deductionLines),
  };
}

function payslipOf(row: Row): Payslip {
  return {
    ...row,
    earningLines: JSON.parse(row.earningLines) as AmountLine[],
    deductionLines: JSON.parse(row.deductionLines) as AmountLine[],
    fileUrl: `/api/payslips/${row.id}/pdf`,
  };
}

/** HR sees all. Others see their own once released, and so does someone in HR who asks for `mine`. */
function visiblePayslips(
  { db, user, reach }: Viewer,
  mine = false,
): SelectQueryBuilder<Tables, 'payslips' | 'users', Row> {
  const all = db
    .selectFrom('payslips')
    .innerJoin('users', 'users.id', 'payslips.userId')
    .selectAll('payslips')
    .select(['users.name as userName', 'users.email', departmentName('users.departmentId')]);
  if (reach === 'campus' && !mine) return all;
  return all.where('userId', '=', user.id).where('releasedAt', 'is not', null);
}

export async function findPayslip(viewer: Viewer, id: string): Promise<Payslip | undefined> {
  const row = await visiblePayslips(viewer).where('payslips.id', '=', id).executeTakeFirst();
  return row && payslipOf(row);
}

export async function listPayslips(
  viewer: Viewer,
  { month, userId, mine, ...paging }: Parsed<typeof payslipsApi.list>,
): Promise<Page<Payslip>> {
  const query = visiblePayslips(viewer, mine)
    .where((eb) => eb.and({ month, userId }))
    .where(matches(paging.q, 'users.search'));
  const { items, total } = await paged(query.orderBy('month', 'desc').orderBy('users.search'), paging);
  return { items: items.map(payslipOf), total };
}

export async function payslipsOfMonth(viewer: Viewer, month: string): Promise<Payslip[]> {
  return (await visiblePayslips(viewer).where('month', '=', month).orderBy('users.search').execute()).map(payslipOf);
}

export function totalsOfMonth(
  db: Db,
  month: string,
): Promise<PayTotals & { count: number; draftCount: number; draftNet: number }> {
  return db
    .selectFrom('payslips')
    .select([
      sql<number>`count(*)`.as('count'),
      sql<number>`coalesce(sum(gross), 0)`.as('gross'),
      sql<number>`coalesce(sum(deductions), 0)`.as('deductions'),
      sql<number>`coalesce(sum(net), 0)`.as('net'),
      sql<number>`count(*) filter (where "releasedAt" is null)`.as('draftCount'),
      sql<number>`coalesce(sum(net) filter (where "releasedAt" is null), 0)`.as('draftNet'),
    ])
    .where('month', '=', month)
    .executeTakeFirstOrThrow();
}

/** The payslips of `earlier` whose people have none in `month`, and whether those are still active staff. */
export async function payslipsLeftOut(
  viewer: Viewer,
  month: string,
  earlier: string,
): Promise<(Payslip & { active: boolean })[]> {
  const rows = await visiblePayslips(viewer)
    .select(['users.active', 'users.role'])
    .where('month', '=', earlier)
    .where('userId', 'not in', viewer.db.selectFrom('payslips').select('userId').where('month', '=', month))
    .orderBy('users.search')
    .execute();
  return rows.map(({ role, ...row }) => ({ ...payslipOf(row), active: row.active && isStaff(role) }));
}

/** The latest earlier month that has payslips. */
export async function monthOfRunBefore(db: Db, month: string): Promise<string | null> {
  const earlier = db.selectFrom('payslips').select('month').where('month', '<', month);
  return (await earlier.orderBy('month', 'desc').limit(1).executeTakeFirst())?.month ?? null;
}

export async function reviewPayslips(
  viewer: Viewer,
  { month, departmentId, show, ...paging }: Parsed<typeof payrollApi.review>,
): Promise<Page<Payslip & { previousNet: number | null }>> {
  const monthBefore = (await monthOfRunBefore(viewer.db, month)) ?? '';
  let query = visiblePayslips(viewer)
    .leftJoin('payslips as previous', (join) =>
      join.onRef('previous.userId', '=', 'users.id').on('previous.month', '=', monthBefore),
    )
    .select('previous.net as previousNet')
    .where((eb) => eb.and({ 'payslips.month': month, departmentId }))
    .where(matches(paging.q, 'users.search'));
  if (show === 'changed') {
    query = query.where((eb) =>
      eb('previous.id', 'is', null)
        .or('previous.gross', '!=', eb.ref('payslips.gross'))
        .or('previous.net', '!=', eb.ref('payslips.net')),
    );
  } else if (show) query = query.where('payslips.releasedAt', show === 'draft' ? 'is' : 'is not', null);
  const { items, total } = await paged(query.orderBy('users.search'), paging);
  return { items: items.map((row) => ({ ...payslipOf(row), previousNet: row.previousNet })), total };
}

/** The person's released payslips from January to the month before this one. */
export function releasedEarlierInYear(db: Db, { userId, month }: Payslip): Promise<PayTotals[]> {
  return db
    .selectFrom('payslips')
    .select(['gross', 'deductions', 'net'])
    .where('userId', '=', userId)
    .where('month', '>=', `${month.slice(0, 4)}-01`)
    .where('month', '<', month)
    .where('releasedAt', 'is not', null)
    .execute();
}

export async function hasPayslips(db: Db): Promise<boolean> {
  return (await db.selectFrom('payslips').select('id').limit(1).executeTakeFirst()) !== undefined;
}

/** Makes or replaces unreleased payslips. A released one is never touched. */
export function saveDrafts(db: Db, month: string, currency: string, drafts: readonly Draft[]): Promise<void> {
  return inChunks(drafts, (chunk) =>
    db
      .insertInto('payslips')
      .values(
        chunk.map((draft) => ({
          ...storedPay(draft),
          userId: draft.userId,
          month,
          currency,
          revision: 0,
          revisionReason: '',
        })),
      )
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'month'])
          .doUpdateSet(fromNewRow(['gross', 'deductions', 'net', 'earningLines', 'deductionLines']))
          .where('payslips.releasedAt', 'is', null),
      )
      .execute(),
  );
}

export async function updatePayslip(
  db: Db,
  id: string,
  pay: Pay,
  revision?: Pick<Payslip, 'revision' | 'revisionReason'>,
): Promise<void> {
  await db
    .updateTable('payslips')
    .set({ ...storedPay(pay), ...revision })
    .where('id', '=', id)
    .execute();
}

export async function releasePayslips(db: Db, ids: string[], releasedAt: string): Promise<void> {
  await db.updateTable('payslips').set({ releasedAt }).where('id', 'in', ids).execute();
}

export async function deletePayslips(db: Db, ids: string[]): Promise<void> {
  await db.deleteFrom('payslips').where('id', 'in', ids).execute();
}
