import { idsOf } from '#models/base/ids';
import type { Db } from '../../storage/database';
import { currentTermsFrom } from '../attendance/attendance-figures';
import { enrolmentTallies, type TallyRow } from '../attendance/attendance-tallies';
import { inOwnCourse, type Viewer } from '../query/scopes';
import { assignmentIsFor } from './group-scopes';

/** All that early warning reads: coursework and attendance, and of the student only what is needed to name them. */
export interface CourseRecords {
  students: (TallyRow & { name: string; studentNo: string | null; search: string; from: string | null })[];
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

export async function courseRecords({ db, today }: Viewer, courseIds: string[]): Promise<CourseRecords> {
  const students = await enrolmentTallies(db, today)
    .innerJoin('users', 'users.id', 'enrolments.studentId')
    .select(['name', 'studentNo', 'search', 'from'])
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
    .select(['assignmentId', 'studentId', 'submittedAt', 'marks', 'direct'])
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

/** When staff wrote to these students about a course, the oldest first. */
export function messagesTo(
  db: Db,
  studentIds: string[],
): Promise<{ courseId: string | null; studentId: string | null; at: string }[]> {
  return db
    .selectFrom('auditLog')
    .select(['recordId as courseId', 'personId as studentId', 'at'])
    .where('personId', 'in', studentIds)
    .where('action', '=', 'course.message')
    .orderBy('id')
    .execute();
}
