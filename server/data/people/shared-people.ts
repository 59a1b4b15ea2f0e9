import { groupBy } from '#models/base/group-by';
import type { Whose } from '#models/timetable/timetable';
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

type OfCourse = Whose & { courseId: string };

/** Gives a function from one of these classes to its people: its course's, narrowed to its group and its teacher. */
export async function peopleByClass(
  db: Db,
  classes: OfCourse[],
  today: string,
  sharedWith?: string,
): Promise<(given: OfCourse) => CoursePeople | undefined> {
  const courses = await peopleByCourse(db, [...new Set(classes.map(({ courseId }) => courseId))], today, sharedWith);
  const groupIds = [...new Set(classes.flatMap(({ groupId }) => groupId ?? []))];
  const spells = db
    .selectFrom('groupMembers')
    .select(['groupId', 'studentId'])
    .where('groupId', 'in', groupIds)
    .where('until', 'is', null);
  const members = groupBy(groupIds.length > 0 ? await spells.execute() : [], ({ groupId }) => groupId);
  return ({ courseId, groupId, teacherId }) => {
    const course = courses.get(courseId);
    if (!course || !(groupId || teacherId)) return course;
    const inGroup = members.get(groupId ?? '')?.map(({ studentId }) => studentId) ?? [];
    return {
      lecturers: teacherId ? new Map([...course.lecturers].filter(([id]) => id === teacherId)) : course.lecturers,
      students: groupId ? new Set(inGroup.filter((id) => course.students.has(id))) : course.students,
    };
  };
}
