import { courseGroupsApi } from '#models/courses/groups.api';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { filesApi } from '#models/files/files.api';
import { notificationsApi } from '#models/messages/notifications.api';
import type { Campus } from '../../campus.testing';

export const upload = async (person, name: string, content = name) =>
  (await person.call(filesApi.upload, {}, { file: new File([content], name) })).id;

export const told = async (person) => (await person.call(notificationsApi.list, {})).items.map(({ title }) => title);

/** Ana is in Section A and Ben in Section B, on Monday 4 January 2027. */
export async function twoSections(campus: Campus) {
  campus.clock.set('2027-01-04T08:00:00Z');
  const [ana, ben] = await campus.people('student', 2);
  const [lecturer, tutor] = await campus.people('faculty', 2);
  const course = await campus.course({ faculty: [lecturer, tutor], students: [ana, ben] });
  const place = (name: string, student, more = {}) =>
    lecturer.call(courseGroupsApi.arrange, {
      id: course.id,
      kind: 'Section',
      groups: [{ name, studentIds: [student.id] }],
      ...more,
    });
  await place('Section A', ana);
  const [a, b] = (await place('Section B', ben)).items;
  const set = (details = {}) =>
    lecturer.call(assignmentsApi.create, {
      id: course.id,
      title: 'Essay',
      brief: '',
      dueAt: '2027-01-11T12:00:00.000Z',
      maxMarks: 50,
      ...details,
    });
  return { course, id: course.id, ana, ben, lecturer, tutor, a, b, place, set };
}
