import type { Db } from '../storage/database';
import { stillEnrolled } from './scopes';

/** Who belongs to a course, for finding those who would have to be in two rooms. */
export interface CoursePeople {
  lecturers: Map<string, string>;
  students: Set<string>;
}

export async function peopleByCourse(db: Db, courseIds: string[], today: string): Promise<Map<string, CoursePeople>> {
  const people = new Map(
    courseIds.map((id): [string, CoursePeople] => [id, { lecturers: new Map(), students: new Set() }]),
  );
  const lecturers = await db
    .selectFrom('courseFaculty')
    .innerJoin('users', 'users.id', 'courseFaculty.userId')
    .select(['courseId', 'id', 'name'])
    .where('courseId', 'in', courseIds)
    .execute();
  const students = await db
    .selectFrom('enrolments')
    .select(['courseId', 'studentId'])
    .where('courseId', 'in', courseIds)
    .where(stillEnrolled(today))
    .execute();
  for (const { courseId, id, name } of lecturers) people.get(courseId)?.lecturers.set(id, name);
  for (const { courseId, studentId } of students) people.get(courseId)?.students.add(studentId);
  return people;
}
