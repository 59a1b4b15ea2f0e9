import type { Db } from '../../storage/database';
import { stillEnrolled } from '../query/scopes';

/** Who belongs to a course, for finding those who would have to be in two rooms. */
export interface CoursePeople {
  lecturers: Map<string, string>;
  students: Set<string>;
}

/** @param sharedWith Reads only the students who also take this course, which is far fewer on a large campus. */
export async function peopleByCourse(
  db: Db,
  courseIds: string[],
  today: string,
  sharedWith?: string,
): Promise<Map<string, CoursePeople>> {
  const people = new Map(
    courseIds.map((id): [string, CoursePeople] => [id, { lecturers: new Map(), students: new Set() }]),
  );
  const lecturers = await db
    .selectFrom('courseFaculty')
    .innerJoin('users', 'users.id', 'courseFaculty.userId')
    .select(['courseId', 'id', 'name'])
    .where('courseId', 'in', courseIds)
    .execute();
  const enrolled = db.selectFrom('enrolments').select(['courseId', 'studentId']).where(stillEnrolled(today));
  const students = await (
    sharedWith
      ? enrolled.where(
          'studentId',
          'in',
          db.selectFrom('enrolments').select('studentId').where('courseId', '=', sharedWith),
        )
      : enrolled.where('courseId', 'in', courseIds)
  ).execute();
  for (const { courseId, id, name } of lecturers) people.get(courseId)?.lecturers.set(id, name);
  for (const { courseId, studentId } of students) people.get(courseId)?.students.add(studentId);
  return people;
}
