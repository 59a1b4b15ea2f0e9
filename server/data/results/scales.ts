import { sql, type RawBuilder } from 'kysely';
import { TEN_POINT_SCALE, type Scale } from '#models/results/scale';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';

const DEFAULT_TEXT = JSON.stringify(TEN_POINT_SCALE);

/** A campus has a handful of scales, and every published mark names one. */
const parsed = new Map<string, Scale>();

export function scaleFrom(text: string): Scale {
  const scale = parsed.get(text) ?? (JSON.parse(text) as Scale);
  parsed.set(text, scale);
  return scale;
}

/** For a query on `courses`: the text of the scale that holds in the course's term. */
export const SCALE_OF_COURSE: RawBuilder<string> = sql<string>`coalesce((select bands from "gradeScales"
  left join terms as since on since.id = "gradeScales"."termId"
  where since.id is null or since.start <= (select own.start from terms as own where own.id = courses."termId")
  order by coalesce(since.start, '') desc, "gradeScales".id desc limit 1), ${sql.lit(DEFAULT_TEXT)})`;

export interface DatedScale {
  termId: string | null;
  termName: string | null;
  bands: Scale;
}

const selectScales = prepared((db) =>
  db
    .selectFrom('gradeScales')
    .leftJoin('terms', 'terms.id', 'gradeScales.termId')
    .select(['termId', 'terms.name as termName', 'bands'])
    .orderBy('terms.start', (order) => order.asc().nullsFirst())
    .orderBy('gradeScales.id'),
);

/** The earliest first. The first has no term. */
export async function listScales(db: Db): Promise<DatedScale[]> {
  const rows = await selectScales(db, {});
  const all = rows[0]?.termId === null ? rows : [{ termId: null, termName: null, bands: DEFAULT_TEXT }, ...rows];
  return all.map((row) => ({ ...row, bands: scaleFrom(row.bands) }));
}

/** Every scale that a paper can have, as it is stored. */
export async function scaleTexts(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('publishedPapers')
    .select('scale')
    .union(db.selectFrom('gradeScales').select('bands as scale'))
    .execute();
  return [...new Set([DEFAULT_TEXT, ...rows.map(({ scale }) => scale)])];
}

/** It replaces those that would have begun with or after it. Without a term, that is all of them. */
export async function setScale(db: Db, from: { id: string; start: string } | undefined, bands: Scale): Promise<void> {
  const later = db
    .selectFrom('terms')
    .select('id')
    .where('start', '>=', from?.start ?? '');
  await db
    .deleteFrom('gradeScales')
    .$if(!!from, (all) => all.where('termId', 'in', later))
    .execute();
  await db
    .insertInto('gradeScales')
    .values({ termId: from?.id ?? null, bands: JSON.stringify(bands) })
    .execute();
}

/** The latest term that has a published result. */
export function lastTermWithResults(db: Db): Promise<{ name: string; start: string } | undefined> {
  return db
    .selectFrom('terms')
    .select(['name', 'start'])
    .where(
      'id',
      'in',
      db.selectFrom('resultSheets').innerJoin('courses', 'courses.id', 'courseId').select('courses.termId'),
    )
    .orderBy('start', 'desc')
    .executeTakeFirst();
}
