import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { STATUSES, type Status } from '#models/attendance/attendance';
import { IS_BELOW } from './below-threshold';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { integerAt, jsonRows } from '../query/json-rows';
import { stillEnrolled } from '../query/scopes';

export type TallyRow = Tables['attendanceTallies'];

const TALLY_COLUMNS = ['courseId', 'studentId', ...STATUSES] as const;

const add = prepared((db, { json }: { json: string }) =>
  db
    .insertInto('attendanceTallies')
    .columns(TALLY_COLUMNS)
    .expression(
      db
        .selectFrom(jsonRows(db, json))
        .select(TALLY_COLUMNS.map((name, index) => integerAt(index).as(name)))
        .where(sql.lit(true)),
    )
    .onConflict((conflict) =>
      conflict.columns(['courseId', 'studentId']).doUpdateSet({
        present: sql`"attendanceTallies".present + excluded.present`,
        late: sql`"attendanceTallies".late + excluded.late`,
        absent: sql`"attendanceTallies".absent + excluded.absent`,
      }),
    ),
);

/** Each student and course may occur once. A difference may be negative. */
export async function addToTallies(db: Db, differences: TallyRow[]): Promise<void> {
  if (differences.length === 0) return;
  await add(db, { json: JSON.stringify(differences.map((row) => TALLY_COLUMNS.map((name) => row[name]))) });
}

/** Every enrolment that has not ended, with its tally: zeros until a register is taken. */
export function enrolmentTallies(db: Db, today: string): SelectQueryBuilder<Tables, 'enrolments', TallyRow> {
  return db
    .selectFrom('enrolments')
    .leftJoin('attendanceTallies as tally', (join) =>
      join.onRef('tally.courseId', '=', 'enrolments.courseId').onRef('tally.studentId', '=', 'enrolments.studentId'),
    )
    .select(['enrolments.courseId', 'enrolments.studentId'])
    .select(STATUSES.map((status) => sql<number>`coalesce(${sql.ref(status)}, 0)`.as(status)))
    .where(stillEnrolled(today));
}

export const flaggedTallies = prepared((db, { courseIds }: { courseIds: string[] }) =>
  db.selectFrom('attendanceTallies').select(TALLY_COLUMNS).where('courseId', 'in', courseIds).where(IS_BELOW),
);

/** Counts a course's marks afresh. The course must be locked. */
export async function recountAttendance(db: Db, courseId: string): Promise<void> {
  const count = (status: Status): RawBuilder<number> => sql`(
    select count(*) from sessions cross join attendance
    where sessions."courseId" = "attendanceTallies"."courseId" and not cancelled
      and "sessionId" = sessions.id and attendance."studentId" = "attendanceTallies"."studentId" and status = ${status})`;
  await db
    .updateTable('attendanceTallies')
    .set({ present: count('present'), late: count('late'), absent: count('absent') })
    .where('courseId', '=', courseId)
    .execute();
}
