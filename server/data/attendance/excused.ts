import { sql, type Expression, type RawBuilder } from 'kysely';
import { prepared } from '../../storage/prepared';

const APPROVED = sql`from absences where absences.status = 'approved'`;

/** The student in the one column has an approved absence on the day in the other. */
export function excusedOn(studentColumn: string, day: Expression<unknown>): RawBuilder<boolean> {
  return sql`exists (select 1 ${APPROVED}
    and absences."studentId" = ${sql.ref(studentColumn)} and absences."from" <= ${day} and absences."to" >= ${day})`;
}

/** For a query on `enrolments`: the approved dates that hold a class of the course, as `isExcusedOn` reads them. */
export const EXCUSED_DATES = sql<string | null>`(select string_agg(absences."from" || absences."to", ',') ${APPROVED}
  and absences."studentId" = enrolments."studentId" and exists (select 1 from sessions as held
    where held."courseId" = enrolments."courseId" and held.day between absences."from" and absences."to"))`;

export const approvedAbsencesOf = prepared((db, { studentIds }: { studentIds: string[] }) =>
  db
    .selectFrom('absences')
    .select(['id', 'studentId', 'from', 'to'])
    .where('studentId', 'in', studentIds)
    .where('status', '=', 'approved'),
);
