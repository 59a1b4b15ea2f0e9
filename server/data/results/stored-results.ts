import { sql, type Selectable } from 'kysely';
import { groupBy } from '#models/base/group-by';
import { hundredths } from '#models/results/mark';
import type { Verdict } from '#models/results/rule/outcome';
import type { Entry, Scheme } from '#models/results/rule/scheme';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { inChunks } from '../query/bulk';
import { integerAt, jsonRows, textAt } from '../query/json-rows';

/** It has no id until it is stored. */
export type Sheet = Omit<Selectable<Tables['resultSheets']>, 'id' | 'scheme'> & { id?: string; scheme: Scheme };

/** One student's attempt with all its working. Those that were made together share one sheet object. */
export interface StoredResult extends Verdict {
  studentId: string;
  sheet: Sheet;
  entries: Entry[];
  hadLeft: boolean;
  note: string | null;
  revisedFrom: string | null;
  revisionReason: string | null;
}

const ROWS_AT_A_TIME = 2000;
const SHEETS_AT_A_TIME = 25;

/** By course, the earliest attempts first. */
export async function storedResults(
  db: Db,
  courseIds: string[],
  studentId?: string,
): Promise<Map<string | null, StoredResult[]>> {
  const stored = await db
    .selectFrom('resultSheets')
    .selectAll()
    .where('courseId', 'in', courseIds)
    .orderBy('date')
    .orderBy('id')
    .execute();
  if (stored.length === 0) return new Map();
  const rows = await db
    .selectFrom('courseResults')
    .selectAll()
    .where(
      'sheetId',
      'in',
      stored.map(({ id }) => id),
    )
    .where((eb) => eb.and({ studentId }))
    .execute();
  const bySheet = groupBy(rows, ({ sheetId }) => sheetId);
  const results = stored.flatMap((row) => {
    const sheet = { ...row, scheme: JSON.parse(row.scheme ?? '') as Scheme };
    // In place, since a publication may read a whole campus's.
    return (bySheet.get(row.id) ?? []).map((result): StoredResult => {
      result.percent &&= result.percent / 100;
      result.gradePoint &&= result.gradePoint / 100;
      return Object.assign(result as Omit<typeof result, 'entries'>, {
        sheet,
        entries: JSON.parse(result.entries) as Entry[],
      });
    });
  });
  return groupBy(results, ({ sheet }) => sheet.courseId);
}

const insertRows = prepared((db, { json }: { json: string }) =>
  db
    .insertInto('courseResults')
    .columns([
      'studentId',
      'sheetId',
      'percent',
      'gradePoint',
      'hadLeft',
      'outcome',
      'grade',
      'entries',
      'reason',
      'note',
      'revisedFrom',
      'revisionReason',
    ])
    .expression(
      sql`select ${sql.join([0, 1, 2, 3].map(integerAt))}, ${integerAt(4)} = 1,
        ${sql.join([5, 6, 7, 8, 9, 10, 11].map(textAt))} from ${jsonRows(db, json)}`,
    ),
);

export async function insertSheet(db: Db, sheet: Omit<Sheet, 'scheme'> & { scheme: Scheme | null }): Promise<string> {
  const row = { ...sheet, scheme: sheet.scheme && JSON.stringify(sheet.scheme) };
  return (await db.insertInto('resultSheets').values(row).returning('id').executeTakeFirstOrThrow()).id;
}

/** Their sheets are stored with them, and given their ids. */
export async function insertResults(
  db: Db,
  results: (Omit<StoredResult, 'sheet'> & { sheet: Sheet | { id: string } })[],
): Promise<void> {
  const store = async (sheets: (typeof results)[number]['sheet'][]): Promise<void> => {
    for (const sheet of sheets) if ('scheme' in sheet) sheet.id ??= await insertSheet(db, sheet);
  };
  await inChunks([...new Set(results.map(({ sheet }) => sheet))], store, SHEETS_AT_A_TIME);
  const write = (chunk: typeof results): Promise<unknown> => {
    const rows = chunk.map((each) => [
      each.studentId,
      each.sheet.id,
      each.percent && hundredths(each.percent),
      each.gradePoint && hundredths(each.gradePoint),
      Number(each.hadLeft),
      each.outcome,
      each.grade,
      JSON.stringify(each.entries),
      each.reason,
      each.note,
      each.revisedFrom,
      each.revisionReason,
    ]);
    return insertRows(db, { json: JSON.stringify(rows) });
  };
  // In the table's own order, so that each of its pages is written once.
  const inOrder = [...groupBy(results, ({ studentId }) => studentId)]
    .sort(([a], [b]) => Number(a) - Number(b))
    .flatMap(([, own]) => own);
  await inChunks(inOrder, write, ROWS_AT_A_TIME);
}

const deleteRows = prepared((db, { sheetId, ids }: { sheetId: string; ids: string[] }) =>
  db.deleteFrom('courseResults').where('sheetId', '=', sheetId).where('studentId', 'in', ids),
);

export async function deleteResults(db: Db, results: { studentId: string; sheet: { id?: string } }[]): Promise<void> {
  const remove = async (sheets: [string | undefined, typeof results][]): Promise<void> => {
    for (const [sheetId = '', own] of sheets)
      await deleteRows(db, { sheetId, ids: own.map(({ studentId }) => studentId) });
  };
  await inChunks([...groupBy(results, ({ sheet }) => sheet.id)], remove, SHEETS_AT_A_TIME);
}

export async function deleteEmptySheets(db: Db, sheetIds: string[]): Promise<void> {
  await db
    .deleteFrom('resultSheets')
    .where('id', 'in', sheetIds)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('courseResults').select('sheetId').whereRef('sheetId', '=', 'resultSheets.id'))),
    )
    .execute();
}

export async function courseHasResults(db: Db, courseId: string): Promise<boolean> {
  return !!(await db
    .selectFrom('resultSheets')
    .select('id')
    .where('courseId', '=', courseId)
    .limit(1)
    .executeTakeFirst());
}
