import { expect, test } from 'vitest';
import { coursesApi, enrolmentsApi } from '#models/courses/courses.api';
import { useCampus } from '../../campus.testing';

const campus = useCampus({ now: '2027-02-10T12:00:00.000Z' });

test('a lecturer finds only those who are now in a course of theirs', async () => {
  const lecturer = await campus.person('faculty');
  const [own, withdrawn, past, stranger] = await campus.people('student', 4);
  const course = await campus.course({ faculty: [lecturer], students: [own, withdrawn] });
  const archived = await campus.course({ faculty: [lecturer], students: [past] });
  await campus.course({ faculty: [await campus.person('faculty')], students: [own, stranger] });
  await campus.admin.call(enrolmentsApi.withdraw, { id: course.id, studentIds: [withdrawn.id] });
  await campus.admin.call(coursesApi.update, { id: archived.id, archived: true });

  const find = async (q?: string) => (await lecturer.call(enrolmentsApi.search, { q })).items;
  const [found, ...others] = await find();
  expect([found, others]).toMatchObject([{ studentId: own.id, courseId: course.id, courseCode: course.code }, []]);
  expect(await find(found.name.toUpperCase())).toHaveLength(1);
  expect(await find('nobody')).toEqual([]);
});
