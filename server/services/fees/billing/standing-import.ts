import { exponentOf } from '#models/base/currency';
import { fieldErrors } from '#models/base/refusal';
import { fold } from '#models/base/search';
import type { standingApi } from '#models/fees/setup.api';
import {
  standingErrors,
  type StandingItem,
  standingKey,
  type StandingTerms,
  standingTerms,
} from '#models/fees/standing';
import { type ImportReport, reportOf } from '#models/imports/import-report';
import { quoted } from '#models/sheets/cells';
import type { Columns } from '#models/sheets/columns';
import { scaled } from '#models/sheets/decimals';
import type { Sheet } from '#models/sheets/sheet';
import { listHeads } from '../../../data/fees/fee-heads';
import { allItems, insertItems, type NewItem, updateItem } from '../../../data/fees/standing-items';
import { lockName } from '../../../data/query/locks';
import { readSheet } from '../../../providers/sheets/read-sheet';
import { audit } from '../../engine/audit';
import type { Context } from '../../engine/context';
import type { Handler } from '../../engine/handlers';
import { commit } from '../../engine/transaction';
import { importInTurn } from '../../imports/in-turn';
import { money } from '../records';
import { askAboutStrayAmounts, STUDENT_COLUMN, studentFinder } from './student-sheets';

export const STANDING_LOCK = 'standing items';
const MOST_ROWS = 100_000;

type Key = 'student' | 'kind' | 'label' | 'amount' | 'percent' | 'heads' | 'until';

function columnsFor(currency: string): Columns<Key> {
  return {
    student: STUDENT_COLUMN,
    kind: {
      type: 'choice',
      required: true,
      synonyms: ['type'],
      words: {
        charge: ['fee', 'charges'],
        concession: ['discount', 'scholarship', 'waiver', 'bursary', 'concessions'],
      },
    },
    label: { required: true, label: 'name on the invoice', synonyms: ['item', 'description', 'scheme', 'particulars'] },
    amount: {
      type: 'decimal',
      places: exponentOf(currency),
      currency,
      required: 'heading',
      unless: 'percent',
      synonyms: ['amount per term', 'sum'],
    },
    percent: { label: 'percentage', synonyms: ['percentage', 'per cent', 'pct'] },
    heads: { label: 'fee heads', synonyms: ['head', 'fee head', 'fee heads'] },
    until: { type: 'date', synonyms: ['end', 'end date', 'valid until', 'last day'] },
  };
}

function describe(context: Context, { amount, percent }: StandingTerms): string {
  return amount ? money(context, amount) : `${percent}%`;
}

const termsText = ({ amount, percent, headIds, until }: StandingTerms): string =>
  JSON.stringify([amount ?? null, percent ?? null, headIds.toSorted(), until ?? null]);

async function plan(
  context: Context,
  sheet: Sheet<Key>,
  applied: boolean,
): Promise<{ added: NewItem[]; changed: StandingItem[]; report: ImportReport }> {
  const { db, institution } = context;
  const studentOf = await studentFinder(db, sheet);
  const heads = new Map((await listHeads(db)).map(({ id, name }) => [fold(name), id]));
  const stored = new Map((await allItems(db)).map((item) => [`${item.studentId} ${standingKey(item)}`, item]));
  const [added, changed, rowOf]: [NewItem[], StandingItem[], Map<string, number>] = [[], [], new Map()];
  let unchanged = 0;

  for (const row of sheet.rows) {
    const { kind, label, amount, percent, until } = row.cells;
    const student = studentOf(row);
    if (!student) continue;
    const names = heads.has(fold(row.cells.heads))
      ? [row.cells.heads]
      : row.cells.heads.split(/[;,|+]/).filter((name) => name.trim());
    const unknown = names.find((name) => !heads.has(fold(name)));
    if (unknown) {
      sheet.reject(row, 'heads', `There is no fee head ${quoted(unknown.trim())}. Add it first.`);
      continue;
    }
    const read = standingTerms.safeParse({
      ...{ kind, label, until: until || null, headIds: names.map((name) => heads.get(fold(name))) },
      amount: amount ? scaled(amount, exponentOf(institution.currency)) : null,
      percent: percent ? Number(percent.replace(/\s*%$/, '').replace(',', '.')) : null,
    });
    const [field, message] =
      Object.entries((read.success ? standingErrors(read.data) : fieldErrors(read.error)) ?? {})[0] ?? [];
    if (!read.success || message) {
      sheet.reject(row, field === 'headIds' ? 'heads' : (field as Key), message ?? '');
      continue;
    }
    // A cell formatted as a percentage can arrive as its fraction.
    if (read.data.percent && read.data.percent <= 1 && !percent.includes('%')) {
      sheet.reject(
        row,
        'percent',
        `${quoted(percent)} could be ${percent}% or a fraction of the whole. Write it with a % sign.`,
      );
      continue;
    }
    const key = `${student.id} ${standingKey(read.data)}`;
    if (rowOf.has(key)) {
      sheet.reject(row, 'label', `${student.name} already has ${quoted(label)} in row ${rowOf.get(key)}.`);
      continue;
    }
    rowOf.set(key, row.row);
    const before = stored.get(key);
    // A column that the file lacks changes nothing.
    const kept = before && {
      ...(!sheet.headings.heads && { headIds: before.headIds }),
      ...(!sheet.headings.until && { until: before.until }),
    };
    const item = { ...read.data, ...kept, studentId: student.id, fieldId: null, fieldValue: null };
    if (!before) added.push(item);
    else if (termsText(before) === termsText(item)) unchanged++;
    else {
      changed.push({ ...item, id: before.id });
      sheet.change(row, `${student.name}, ${label}: ${describe(context, before)} becomes ${describe(context, item)}`);
    }
  }
  return {
    added,
    changed,
    report: reportOf(applied, { created: added.length, updated: changed.length, unchanged }, sheet),
  };
}

export const importStanding: Handler<typeof standingApi.import> = {
  staged: (context, { apply, columns: matching }) =>
    importInTurn(context, async (bytes, name) => {
      const sheet = await readSheet(bytes, columnsFor(context.institution.currency), { matching, mostRows: MOST_ROWS });
      askAboutStrayAmounts(sheet, matching);
      if (!apply) return (await plan(context, sheet, false)).report;
      return commit(context, async (tx) => {
        await lockName(tx.db, STANDING_LOCK);
        const { added, changed, report } = await plan(tx, sheet, true);
        await insertItems(tx.db, added);
        for (const item of changed) await updateItem(tx.db, item);
        const summary = `Imported standing items from ${quoted(name)}: ${added.length} added, ${changed.length} changed`;
        if (added.length + changed.length > 0) await audit(tx, { action: 'fees.standing', summary });
        return report;
      });
    }),
};
