import { sql, type RawBuilder } from 'kysely';
import { LAPSE_CLASSES } from '#models/insights/early-warning';
import { MESSAGE_LINK } from '#models/messages/notifications.api';
import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import type { Db } from '../../storage/database';
import { currentTermsFrom } from '../attendance/attendance-figures';
import { enrolmentTallies, type TallyRow } from '../attendance/attendance-tallies';
import { inOwnCourse, type Viewer } from '../query/scopes';
import { assignmentIsFor } from './group-scopes';
import { excusedOn } from '../attendance/excused';

/** All that early warning reads: coursework and attendance, and of the student only what is needed to name them. */
export interface CourseRecords {
  students: (TallyRow & {
    name: string;
    studentNo: string | null;
    search: string;
    from: string | null;
    lastAbsences: number;
  })[];
  assignments: { id: string; courseId: string; dueAt: string; maxMarks: number; gradesHeld: boolean }[];
  /** Pairs of an assignment and a student for whom it was not set, or who is excused from it. */
  unasked: { assignmentId: string; studentId: string }[];
  submissions: {
    assignmentId: string;
    studentId: string;
    submittedAt: string;
    marks: number | null;
    direct: boolean;
  }[];
  extensions: { assignmentId: string; studentId: string; dueAt: string }[];
}

export async function currentCourses(viewer: Viewer): Promise<{ id: string; code: string }[]> {
  return viewer.db
    .selectFrom('courses')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .select(['courses.id', 'code'])
    .where('terms.end', '>=', await currentTermsFrom(viewer))
    .where('archived', '=', false)
    .where(inOwnCourse(viewer, 'courses.id'))
    .orderBy('courses.id')
    .execute();
}

/** For a query on `submissions`. Improving work after its deadline does not make it late. */
const FIRST_HANDED_IN = sql<string>`case when version = 1 then "submittedAt" else coalesce((
  select min(earlier."submittedAt") from submissions as earlier
  where earlier."assignmentId" = submissions."assignmentId" and earlier."studentId" = submissions."studentId"
    and not earlier.direct), "submittedAt") end`;

/** For a query on `enrolmentTallies`: how many of the student's last few marks are absences, leaving out the excused. */
function absencesAmongLast(classes: number, today: string): RawBuilder<number> {
  return sql`case when tally.absent >= ${sql.lit(classes)} then (
    select count(*) from (
      select status from sessions cross join attendance
      where sessions."courseId" = enrolments."courseId" and day <= ${today} and not cancelled
        and "sessionId" = sessions.id and attendance."studentId" = enrolments."studentId" and status is not null
        and not (status = 'absent' and ${excusedOn('attendance.studentId', sql.ref('sessions.day'))})
      order by day desc, sessions.start desc limit ${sql.lit(classes)}
    ) as latest where status = 'absent') else 0 end`;
}

export async function courseRecords({ db, today }: Viewer, courseIds: string[]): Promise<CourseRecords> {
  const students = await enrolmentTallies(db, today)
    .innerJoin('users', 'users.id', 'enrolments.studentId')
    .select(['name', 'studentNo', 'search', 'from'])
    .select(absencesAmongLast(LAPSE_CLASSES, today).as('lastAbsences'))
    .where('enrolments.courseId', 'in', courseIds)
    .where('active', '=', true)
    .execute();
  const assignments = await db
    .selectFrom('assignments')
    .select(['id', 'courseId', 'dueAt', 'maxMarks', 'gradesHeld'])
    .where('courseId', 'in', courseIds)
    .where('practice', '=', false)
    .execute();
  const ids = idsOf(assignments);
  const submissions = await db
    .selectFrom('submissions')
    .select(['assignmentId', 'studentId', 'marks', 'direct'])
    .select(FIRST_HANDED_IN.as('submittedAt'))
    .where('assignmentId', 'in', ids)
    .where('newest', '=', true)
    .execute();
  const extensions = await db.selectFrom('extensions').selectAll().where('assignmentId', 'in', ids).execute();
  const excused = await db
    .selectFrom('excusedWork')
    .select(['assignmentId', 'studentId'])
    .where('assignmentId', 'in', ids)
    .execute();
  const ofOtherGroups = await db
    .selectFrom('assignments')
    .innerJoin('enrolments', 'enrolments.courseId', 'assignments.courseId')
    .select(['id as assignmentId', 'studentId'])
    .where('id', 'in', ids)
    .where('groupId', 'is not', null)
    .where((eb) => eb.not(assignmentIsFor(eb.ref('enrolments.studentId'))))
    .execute();
  return { students, assignments, unasked: [...excused, ...ofOtherGroups], submissions, extensions };
}

export interface SentMessage {
  studentId: string | null;
  at: string;
  senderName: string;
  code: string;
  body: string | null;
}

/** What staff wrote to these students about these courses, the latest first. The log says who and when, and holds no text. */
export async function messagesTo(db: Db, studentIds: string[], courseIds: string[]): Promise<SentMessage[]> {
  const sent = await db
    .selectFrom('auditLog')
    .innerJoin('users', 'users.id', 'actorId')
    .leftJoin('courses', 'courses.id', 'recordId')
    .select(['personId as studentId', 'at', 'users.name as senderName', 'courses.id as courseId', 'code'])
    .where('personId', 'in', studentIds)
    .where('action', '=', 'course.message')
    .orderBy('auditLog.id', 'desc')
    .execute();
  const written = [...new Set(sent.flatMap(({ studentId }) => studentId ?? []))];
  const inThreads = await db
    .selectFrom('threads')
    .innerJoin('posts', (join) =>
      join.onRef('threadId', '=', 'threads.id').onRef('posts.createdAt', '=', 'threads.createdAt'),
    )
    .select(['studentId as userId', 'threads.createdAt', 'body'])
    .where('studentId', 'in', written)
    .whereRef('threads.authorId', '<>', 'studentId')
    .whereRef('posts.authorId', '=', 'threads.authorId')
    .orderBy('threads.id', 'desc')
    .execute();
  // 1.0.0 kept a message only as a notification.
  const inNotices = await db
    .selectFrom('inbox')
    .innerJoin('notices', 'notices.id', 'noticeId')
    .select(['userId', 'createdAt', 'body'])
    .where('userId', 'in', written)
    .where('link', '=', MESSAGE_LINK)
    .execute();
  const texts = [...inThreads, ...inNotices];
  const byMoment = groupBy(texts, ({ userId, createdAt }) => `${userId} ${createdAt}`);
  const inView = new Set<string | null>(courseIds);
  return sent
    .map((one) => ({
      ...one,
      code: one.code ?? '',
      body: byMoment.get(`${one.studentId} ${one.at}`)?.shift()?.body ?? null,
    }))
    .filter(({ courseId }) => inView.has(courseId));
}
