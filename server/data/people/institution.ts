import type { Institution } from '#models/people/institution';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';

export interface Campus {
  campusId: string;
  institution: Institution;
}

/** The id of the only row. */
const INSTITUTION_ID = '1';

const selectInstitution = prepared((db) =>
  db.selectFrom('institution').select(['campusId', 'name', 'timeZone', 'currency', 'accent', 'attendanceThreshold']),
);

export async function findCampus(db: Db): Promise<Campus | undefined> {
  const [row] = await selectInstitution(db, {});
  if (!row) return undefined;
  const { campusId, ...institution } = row;
  return { campusId, institution };
}

/** False when the campus has been set up already. */
export async function insertCampus(db: Db, { campusId, institution }: Campus): Promise<boolean> {
  const inserted = await db
    .insertInto('institution')
    .values({ id: INSTITUTION_ID, campusId, ...institution })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

export async function updateInstitution(db: Db, institution: Institution): Promise<void> {
  await db.updateTable('institution').set(institution).execute();
}
