import { groupBy } from '#models/base/group-by';
import { fold } from '#models/base/search';
import type { Db } from '../../storage/database';

export interface TitledSubject {
  id: string;
  code: string;
  title: string;
}

/** Each set of two or more subjects that share a title. */
export async function subjectsSharingTitles(db: Db): Promise<TitledSubject[][]> {
  const subjects = await db.selectFrom('subjects').select(['id', 'code', 'title']).orderBy('id').execute();
  return [...groupBy(subjects, ({ title }) => fold(title)).values()].filter(({ length }) => length > 1);
}

/** As `id otherId`, both ways round. */
export async function distinctPairs(db: Db): Promise<Set<string>> {
  const rows = await db.selectFrom('distinctSubjects').selectAll().execute();
  return new Set(rows.flatMap(({ subjectId, otherId }) => [`${subjectId} ${otherId}`, `${otherId} ${subjectId}`]));
}

export async function markDistinct(db: Db, subjectId: string, otherId: string): Promise<void> {
  await db
    .insertInto('distinctSubjects')
    .values({ subjectId, otherId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
