import { timetableApi } from '#models/timetable/timetable.api';
import type { useCampus } from '../../campus.testing';

export async function taughtCourse(campus: ReturnType<typeof useCampus>, details = {}) {
  const [lecturer, student] = [await campus.person('faculty'), await campus.person('student')];
  const course = await campus.course({ faculty: [lecturer], students: [student], ...details });
  const classes = async () => (await campus.admin.call(timetableApi.list, { courseId: course.id })).items;
  return { course, id: course.id, lecturer, student, classes };
}
