import { sql, type Nullable, type SelectQueryBuilder } from 'kysely';
import { fieldsOf, hundredths, markOf, type Mark, type MarkCode, type MarkFields } from '#models/results/mark';
import type { GridRow, MarkedPaper } from '#models/results/marks.api';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { fromNewRow, inChunks } from '../query/bulk';
import { candidates } from '../exams/candidates';
import { integerAt, jsonRows, textAt } from '../query/json-rows';

/** The columns of `MarkFields`. `marks` is still in hundredths: see `withMarks`. */
export const MARK = ['marks.hundredths as marks', 'marks.code'] as const;
export const STUDENT = ['users.id as studentId', 'users.name as studentName', 'users.studentNo'] as const;

export function withMarks<Row extends MarkFields>(row: Row): Row {
  return { ...row, marks: row.marks && row.marks / 100 };
}

export function storedMark(mark: Mark): { hundredths: number | null; code: MarkCode | null } {
  const { marks, code } = fieldsOf(mark);
  return { hundredths: marks && hundredths(marks), code };
}

type CandidateMarks = SelectQueryBuilder<
  Omit<Tables, 'marks'> & { marks: Nullable<Tables['marks']> },
  'formPapers' | 'examForms' | 'papers' | 'enrolments' | 'marks',
  object
>;

/** Every candidate in every paper, with their mark unless it is blank. */
export function candidateMarks(db: Db, today: string): CandidateMarks {
  return candidates(db, today).leftJoin('marks', (join) =>
    join.onRef('marks.paperId', '=', 'formPapers.paperId').onRef('marks.studentId', '=', 'examForms.studentId'),
  ) as CandidateMarks;
}

export type CandidateRow = GridRow & { email: string };

const candidateRows = prepared((db, { paperId, today }: { paperId: string; today: string }) =>
  candidateMarks(db, today)
    .innerJoin('users', 'users.id', 'examForms.studentId')
    .select([...STUDENT, 'users.email', ...MARK])
    .where('formPapers.paperId', '=', paperId)
    .orderBy('users.studentNo', (order) => order.asc().nullsLast())
    .orderBy('users.search'),
);

const publishedRows = prepared((db, { paperId }: { paperId: string }) =>
  db
    .selectFrom('marks')
    .innerJoin('users', 'users.id', 'marks.studentId')
    .select([...STUDENT, 'users.email', ...MARK])
    .where('marks.paperId', '=', paperId)
    .orderBy('users.studentNo', (order) => order.asc().nullsLast())
    .orderBy('users.search'),
);

/** By student number, as scripts are bundled. Once published, it is whoever was given a result. */
export async function sheetRows(db: Db, today: string, { paperId, status }: MarkedPaper): Promise<CandidateRow[]> {
  const rows = await (status === 'published' ? publishedRows(db, { paperId }) : candidateRows(db, { paperId, today }));
  return rows.map(withMarks);
}

const marksAmong = prepared((db, { paperId, today, ids }: { paperId: string; today: string; ids: string[] }) =>
  candidateMarks(db, today)
    .innerJoin('users', 'users.id', 'examForms.studentId')
    .select([...STUDENT, ...MARK])
    .where('formPapers.paperId', '=', paperId)
    .where('examForms.examId', '=', sql.ref<string>('papers.examId'))
    .where('examForms.studentId', 'in', ids),
);

/** Those of the students who are candidates in the paper. */
export async function candidatesAmong(db: Db, today: string, paperId: string, ids: string[]): Promise<GridRow[]> {
  return (await marksAmong(db, { paperId, today, ids })).map(withMarks);
}

const upsertMarks = prepared((db, { json }: { json: string }) =>
  db
    .insertInto('marks')
    .columns(['paperId', 'studentId', 'hundredths', 'code'])
    .expression(
      db
        .selectFrom(jsonRows(db, json))
        .select([
          integerAt(0).as('paperId'),
          integerAt(1).as('studentId'),
          integerAt(2).as('hundredths'),
          textAt(3).as('code'),
        ])
        .where(sql.lit(true)),
    )
    .onConflict((conflict) =>
      conflict.columns(['paperId', 'studentId']).doUpdateSet(fromNewRow(['hundredths', 'code'])),
    ),
);

export async function writeMarks(db: Db, paperId: string, marks: { studentId: string; to: Mark }[]): Promise<void> {
  const rows = marks
    .filter(({ to }) => to !== null)
    .map(({ studentId, to }) => [paperId, studentId, ...Object.values(storedMark(to))]);
  await inChunks(rows, (chunk) => upsertMarks(db, { json: JSON.stringify(chunk) }));
  const cleared = marks.filter(({ to }) => to === null).map(({ studentId }) => studentId);
  if (cleared.length > 0)
    await db.deleteFrom('marks').where('paperId', '=', paperId).where('studentId', 'in', cleared).execute();
}

/** Each mark times `to / from`, rounded half up. */
export async function rescaleMarks(db: Db, paperId: string, from: number, to: number): Promise<void> {
  const [before, after] = [sql.lit(hundredths(from)), sql.lit(hundredths(to))];
  await db
    .updateTable('marks')
    .set({ hundredths: sql<number>`(2 * hundredths * ${after} + ${before}) / (2 * ${before})` })
    .where('paperId', '=', paperId)
    .execute();
}

/** Null for a blank. It need not be a candidate's. */
export async function findMark(db: Db, paperId: string, studentId: string): Promise<Mark> {
  const row = await db
    .selectFrom('marks')
    .select(MARK)
    .where((eb) => eb.and({ paperId, studentId }))
    .executeTakeFirst();
  return row ? markOf(withMarks(row)) : null;
}
