import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { STATUSES, type Status } from '#models/attendance/attendance';
import { isBelow } from './below-threshold';
import { excusedOn } from './excused';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { integerAt, jsonRows } from '../query/json-rows';
import { stillEnrolled } from '../query/scopes';

export type TallyRow = Tables['attendanceTallies'];

export const COUNTS = [...STATUSES, 'excused'] as const;
const TALLY_COLUMNS = ['courseId', 'studentId', ...COUNTS] as const;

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
        excused: sql`"attendanceTallies".excused + excluded.excused`,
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
    .select(COUNTS.map((status) => sql<number>`coalesce(${sql.ref(status)}, 0)`.as(status)))
    .where(stillEnrolled(today));
}

const flaggedQueries = new Map<number, (db: Db, values: { courseIds: string[] }) => Promise<TallyRow[]>>();

export function flaggedTallies(db: Db, courseIds: string[], threshold: number): Promise<TallyRow[]> {
  const query =
    flaggedQueries.get(threshold) ??
    prepared((own, values: { courseIds: string[] }) =>
      own
        .selectFrom('attendanceTallies')
        .select(TALLY_COLUMNS)
        .where('courseId', 'in', values.courseIds)
        .where(isBelow(threshold)),
    );
  flaggedQueries.set(threshold, query);
  return query(db, { courseIds });
}

/** Counts a course's marks afresh, or only those of some students. The course must be locked. */
export async function recountAttendance(db: Db, courseId: string, studentIds?: string[]): Promise<void> {
  const isExcused = excusedOn('attendance.studentId', sql.ref('sessions.day'));
  const count = (status: Status, test = sql<boolean>`true`): RawBuilder<number> => sql`(
    select count(*) from sessions cross join attendance
    where sessions."courseId" = "attendanceTallies"."courseId" and not cancelled
      and "sessionId" = sessions.id and attendance."studentId" = "attendanceTallies"."studentId" and status = ${status} and ${test})`;
  await db
    .updateTable('attendanceTallies')
    .set({
      present: count('present'),
      late: count('late'),
      absent: count('absent', sql`not ${isExcused}`),
      excused: count('absent', isExcused),
    })
    .where('courseId', '=', courseId)
    .$if(studentIds !== undefined, (query) => query.where('studentId', 'in', studentIds ?? []))
    .execute();
}
