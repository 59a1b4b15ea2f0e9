import { sql } from 'kysely';
import { currentFrom, figuresOf, pooledStanding, thresholdOf, type Standing } from '#models/attendance/attendance';
import { prepared } from '../../storage/prepared';
import { SESSION_COLUMNS } from './attendance-book';
import { enrolmentTallies } from './attendance-tallies';
import { classIsFor } from '../courses/group-scopes';
import { isStudying } from '../people/statuses';
import { enrolledOn, type Viewer } from '../query/scopes';
import { ON_TIMETABLE } from '../timetable/classes';
import type { Institution } from '#models/people/institution';
import { EXCUSED_DATES, excusedOn } from './excused';

interface OfStudent {
  studentId: string;
  today: string;
}

export interface CourseStanding extends Standing {
  courseId: string;
  code: string;
  title: string;
  termName: string;
  current: boolean;
  present: number;
  late: number;
  absent: number;
  excused: number;
  rawPercent: number | null;
}

const selectTallies = prepared((db, { studentId, today }: OfStudent) =>
  enrolmentTallies(db, today)
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .select(['code', 'title', 'terms.name as termName', 'terms.end'])
    .where('enrolments.studentId', '=', studentId)
    .where('archived', '=', false)
    .orderBy('terms.start', 'desc')
    .orderBy('codeKey')
    .orderBy('courses.id'),
);

/** A student's figures in one statement. `overall` pools the current courses. */
export async function studentStanding(
  { db, today, institution }: Pick<Viewer, 'db' | 'today'> & { institution: Institution },
  studentId: string,
): Promise<{ courses: CourseStanding[]; overall: Standing }> {
  const rows = await selectTallies(db, { studentId, today });
  const termEnds = rows.map(({ end }) => end);
  const from = currentFrom(today, termEnds);
  const courses = rows.map(({ courseId, code, title, termName, end, present, late, absent, excused }) => {
    const tally = { present, late, absent, excused };
    return {
      courseId,
      code,
      title,
      termName,
      current: end >= from,
      ...tally,
      ...figuresOf(tally, thresholdOf(institution)),
    };
  });
  return { courses, overall: pooledStanding(courses.filter(({ current }) => current)) };
}

/** For each course, the classes that the student can still attend: not over, not cancelled, not excused and not yet marked. */
export const remainingClasses = prepared(
  (db, { studentId, courseIds, now }: { studentId: string; courseIds: string[]; now: string }) =>
    db
      .selectFrom('enrolments')
      .select('courseId')
      .select(
        sql<number>`(select count(*) from sessions
          where sessions."courseId" = enrolments."courseId" and sessions."end" > ${now} and not cancelled
            and ${enrolledOn(sql.ref('sessions.day'))} and ${classIsFor(studentId)}
            and ${isStudying('enrolments.studentId', sql.ref('sessions.day'))}
            and not ${excusedOn('enrolments.studentId', sql.ref('sessions.day'))}
            and not exists (select 1 from attendance where "sessionId" = sessions.id
              and attendance."studentId" = enrolments."studentId" and status is not null))`.as('remaining'),
      )
      .where('studentId', '=', studentId)
      .where('courseId', 'in', courseIds),
);

export const ownMarks = prepared((db, { studentId, courseId }: { studentId: string; courseId: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('enrolments', 'enrolments.courseId', 'sessions.courseId')
    .leftJoin('attendance', (join) =>
      join.onRef('sessionId', '=', 'sessions.id').onRef('attendance.studentId', '=', 'enrolments.studentId'),
    )
    .select([...SESSION_COLUMNS, 'status', EXCUSED_DATES.as('excusedDates')])
    .where('sessions.courseId', '=', courseId)
    .where('enrolments.studentId', '=', studentId)
    .where((eb) =>
      eb.or([eb('status', 'is not', null), eb.and([enrolledOn(sql.ref('sessions.day')), classIsFor(studentId)])]),
    )
    .where(ON_TIMETABLE)
    .orderBy('start')
    .orderBy('sessions.id'),
);
