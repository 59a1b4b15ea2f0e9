import { sql, type SelectQueryBuilder } from 'kysely';
import { groupBy } from '#models/base/group-by';
import type { Countable, DatedAttempt } from '#models/results/academic-record';
import type { Scheme } from '#models/results/rule/scheme';
import type { Scale } from '#models/results/scale';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { inChunks } from '../query/bulk';

export type OwnedAttempt = DatedAttempt & { studentId: string };

/** Still as they are stored: see `asAttempt`. */
function selectAttempts(db: Db): SelectQueryBuilder<Tables, 'courseResults' | 'resultSheets', OwnedAttempt> {
  return db
    .selectFrom('courseResults')
    .innerJoin('resultSheets', 'resultSheets.id', 'courseResults.sheetId')
    .leftJoin('terms', 'terms.id', 'resultSheets.termId')
    .select(['studentId', 'sheetId', 'outcome', 'reason', 'percent', 'grade', 'gradePoint', 'note', 'revisedFrom'])
    .select(['revisionReason', 'subjectId', 'subjectCode', 'courseId', 'courseCode', 'courseTitle', 'termId', 'examId'])
    .select(['examName', 'date', 'credits', 'paperCount', 'resit', 'carriedOver', 'source'])
    .select(['terms.name as termName', 'terms.start as termStart', 'terms.end as termEnd'])
    .orderBy(sql`upper("courseCode")`)
    .orderBy('sheetId');
}

function asAttempt(row: OwnedAttempt): OwnedAttempt {
  row.percent &&= row.percent / 100;
  row.gradePoint &&= row.gradePoint / 100;
  return row;
}

const ofStudents = prepared((db, { ids }: { ids: string[] }) => selectAttempts(db).where('studentId', 'in', ids));

export async function attemptsOfStudent(db: Db, studentId: string): Promise<OwnedAttempt[]> {
  return (await ofStudents(db, { ids: [studentId] })).map(asAttempt);
}

/** Of these students, or of all. Those who have none are left out. `standingOf` says what each one's come to. */
export async function attemptsOfStudents(db: Db, studentIds?: string[]): Promise<Map<string, OwnedAttempt[]>> {
  const everyone = db.selectFrom('courseResults').select('studentId').distinct();
  const ids = studentIds ?? (await everyone.execute()).map(({ studentId }) => studentId);
  const attempts = new Map<string, OwnedAttempt[]>();
  await inChunks(ids, async (chunk) => {
    const rows = (await ofStudents(db, { ids: chunk })).map(asAttempt);
    for (const [studentId, own] of groupBy(rows, (row) => row.studentId)) attempts.set(studentId, own);
  });
  return attempts;
}

export async function attemptsAtSubjects(db: Db, subjectIds: string[], studentId?: string): Promise<OwnedAttempt[]> {
  const rows = selectAttempts(db)
    .where('subjectId', 'in', subjectIds)
    .where((eb) => eb.and({ studentId }));
  return (await rows.execute()).map(asAttempt);
}

export async function attemptsInTerm(db: Db, termId: string): Promise<OwnedAttempt[]> {
  return (await selectAttempts(db).where('resultSheets.termId', '=', termId).execute()).map(asAttempt);
}

const COUNTABLE = [
  'subjectId',
  'examId',
  'date',
  'credits',
  'outcome',
  'grade',
  'gradePoint',
  'resit',
  'carriedOver',
  'revisedFrom',
] as const;

const selectBrief = prepared((db, { studentId }: { studentId: string }) =>
  db
    .selectFrom('courseResults')
    .innerJoin('resultSheets', 'resultSheets.id', 'courseResults.sheetId')
    .select(COUNTABLE)
    .where('studentId', '=', studentId),
);

/** No more than a GPA needs, since result day asks for it most. */
export async function briefAttempts(db: Db, studentId: string): Promise<Countable[]> {
  const rows = await selectBrief(db, { studentId });
  for (const row of rows) row.gradePoint &&= row.gradePoint / 100;
  return rows;
}

/** The same for many students, by student. */
export async function briefAttemptsOf(db: Db, studentIds: string[]): Promise<Map<string, Countable[]>> {
  const rows = await db
    .selectFrom('courseResults')
    .innerJoin('resultSheets', 'resultSheets.id', 'courseResults.sheetId')
    .select(['studentId', ...COUNTABLE])
    .where('studentId', 'in', studentIds)
    .orderBy('studentId')
    .orderBy('sheetId')
    .execute();
  for (const row of rows) row.gradePoint &&= row.gradePoint / 100;
  return groupBy(rows, ({ studentId }) => studentId);
}

/** The scale of each of these sheets, the earliest first. */
export async function scalesOfSheets(db: Db, sheetIds: string[]): Promise<Map<string, Scale>> {
  const rows = await db
    .selectFrom('resultSheets')
    .select(['id', 'scheme'])
    .where('id', 'in', sheetIds)
    .orderBy('date')
    .execute();
  return new Map(rows.flatMap(({ id, scheme }) => (scheme ? [[id, (JSON.parse(scheme) as Scheme).scale]] : [])));
}
