import { sql } from 'kysely';
import { isOnRegister, UNMARKED, type Book } from '#models/attendance/attendance-book';
import type { attendanceBookApi } from '#models/attendance/attendance.api';
import type { Reply } from '#models/base/contract';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import { currentTermsFrom } from './attendance-figures';
import type { ClassRow } from './attendance-marks';
import type { Viewer } from '../query/scopes';
import { GROUP_NAME, isNotAColleagues } from '../courses/group-scopes';
import { studyChanges } from '../people/statuses';
import { ON_TIMETABLE, takesClass } from '../timetable/classes';
import { EXCUSED_DATES } from './excused';

export const SESSION_COLUMNS = [
  'sessions.id',
  'sessions.start',
  'sessions.end',
  'day',
  'room',
  'cancelled',
  'groupId',
  GROUP_NAME,
] as const;

const SPELLS = sql<string | null>`(select string_agg("groupId" || ' ' || since || ' ' || coalesce(until, ''), ',')
  from "groupMembers" join "courseGroups" on "courseGroups".id = "groupId"
  where "groupMembers"."studentId" = users.id and "courseGroups"."courseId" = enrolments."courseId")`.as('spells');

const selectRegister = prepared((db, { id, courseId }: { id: string; courseId: string }) =>
  db
    .selectFrom('enrolments')
    .innerJoin('users', 'users.id', 'enrolments.studentId')
    .leftJoin('attendance', (join) => join.on('sessionId', '=', id).onRef('attendance.studentId', '=', 'users.id'))
    .select(['enrolments.studentId', 'name', 'studentNo', 'active', 'from', 'to', 'status', 'markedBy', 'markedMs'])
    .select([studyChanges('users.id').as('studyChanges'), EXCUSED_DATES.as('excusedDates'), SPELLS])
    .where('courseId', '=', courseId)
    .orderBy('search')
    .orderBy('users.id'),
);

export async function registerRows(db: Db, session: ClassRow): ReturnType<typeof selectRegister> {
  const { id, courseId } = session;
  return (await selectRegister(db, { id, courseId })).filter((row) => isOnRegister(row, session, row.status));
}

const selectStudents = prepared((db, { courseId }: { courseId: string }) =>
  db
    .selectFrom('enrolments')
    .innerJoin('users', 'users.id', 'enrolments.studentId')
    .select(['id', 'name', 'studentNo', 'active', 'from', 'to', studyChanges('users.id').as('studyChanges')])
    .select([EXCUSED_DATES.as('excusedDates'), SPELLS])
    .where('courseId', '=', courseId)
    .orderBy('search')
    .orderBy('id'),
);

// A class's marks come as one text, such as "p12,a15": a row object for each would cost several times as much.
const selectSessions = prepared((db, { courseId }: { courseId: string }) =>
  db
    .selectFrom('sessions')
    .select(SESSION_COLUMNS)
    .select(
      sql<string | null>`(select string_agg(substr(status, 1, 1) || "studentId", ',')
        from attendance where "sessionId" = sessions.id)`.as('packed'),
    )
    .where('courseId', '=', courseId)
    .where(ON_TIMETABLE)
    .orderBy('start')
    .orderBy('id'),
);

export async function readBook(db: Db, course: { id: string; code: string; title: string }): Promise<Book> {
  const { id: courseId, code, title } = course;
  const students = await selectStudents(db, { courseId });
  const places = new Map(students.map(({ id }, place) => [Number(id), place]));
  const sessions = (await selectSessions(db, { courseId })).map(({ packed, ...session }) => {
    const letters = new Array<string>(packed ? students.length : 0).fill(UNMARKED);
    for (const mark of packed?.toUpperCase().split(',') ?? []) {
      const place = places.get(Number(mark.slice(1)));
      if (place !== undefined) letters[place] = mark.charAt(0);
    }
    return { ...session, marks: letters.join('') };
  });
  return { courseId, code, title, students, sessions };
}

const selectTaught = prepared((db, { userId, from }: { userId: string; from: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('courses', 'courses.id', 'sessions.courseId')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .select([...SESSION_COLUMNS, 'sessions.courseId', 'code', 'title', 'substituteId'])
    .select(sql<number>`(select count(status) from attendance where "sessionId" = sessions.id)`.as('marked'))
    .where(takesClass({ user: { id: userId, role: 'faculty' }, reach: 'own', today: '' }))
    .where(isNotAColleagues({ user: { id: userId, role: 'faculty' }, reach: 'own' }))
    .where('archived', '=', false)
    .where('terms.end', '>=', from)
    .where(ON_TIMETABLE)
    .orderBy('sessions.start')
    .orderBy('sessions.id'),
);

export async function taughtClasses(viewer: Viewer): Promise<Reply<typeof attendanceBookApi.classes>['items']> {
  return selectTaught(viewer.db, { userId: viewer.user.id, from: await currentTermsFrom(viewer) });
}
