import { expect, test } from 'vitest';
import { coursesApi, enrolmentsApi } from '#models/courses/courses.api';
import { groupsApi } from '#models/people/groups.api';
import { peopleApi } from '#models/people/people.api';
import { termsApi } from '#models/courses/terms.api';
import { useCampus } from '../../campus.testing';

const campus = useCampus({ now: '2027-02-10T12:00:00.000Z' });
const codesOf = async (person, filter = {}) =>
  (await person.call(coursesApi.list, filter)).items.map(({ code }) => code);

test('each role sees its own courses, and a student never sees who else is in one', async () => {
  const [student, lecturer] = [await campus.person('student'), await campus.person('faculty')];
  const { id, code } = await campus.course({ faculty: [lecturer], students: [student] });
  await campus.course();
  expect([
    await codesOf(student),
    await codesOf(lecturer),
    await codesOf(campus.admin, { personId: student.id }),
  ]).toEqual([[code], [code], [code]]);
  expect(await student.call(coursesApi.read, { id })).not.toHaveProperty('studentIds');
  expect(await lecturer.call(coursesApi.read, { id })).toMatchObject({ studentIds: [student.id] });

  await campus.admin.call(coursesApi.update, { id, archived: true });
  expect([await codesOf(student), await codesOf(student, { archived: true })]).toEqual([[], [code]]);
});

test('a code is unique within its term only', async () => {
  const course = { code: 'MA 101', title: 'Algebra', credits: 3, termId: campus.term.id };
  await campus.admin.call(coursesApi.create, course);
  expect(await campus.admin.send(coursesApi.create, { ...course, code: 'ma101' })).toMatchObject({
    status: 422,
    body: { code: 'duplicate' },
  });
  const next = await campus.admin.call(termsApi.create, { name: 'Next', start: '2027-09-01', end: '2027-12-20' });
  expect(await campus.admin.send(coursesApi.create, { ...course, termId: next.id })).toMatchObject({ status: 201 });
  expect(await campus.admin.send(termsApi.remove, { id: next.id })).toMatchObject({ status: 409 });
});

test('only staff teach and only students enrol; a refused course leaves nothing behind', async () => {
  const student = await campus.person('student');
  const course = { code: 'NO1', title: 'Refused', credits: 3, termId: campus.term.id };
  expect(await campus.admin.send(coursesApi.create, { ...course, facultyIds: [student.id] })).toMatchObject({
    status: 422,
  });
  expect(await campus.admin.send(coursesApi.create, { ...course, studentIds: [campus.admin.id] })).toMatchObject({
    status: 422,
  });
  expect(await codesOf(campus.admin, { q: 'NO1' })).toEqual([]);
});

test('enrolling a cohort again adds its newcomers, and does not undo a withdrawal', async () => {
  const { id: cohortId } = await campus.admin.call(groupsApi.create, { kind: 'cohorts', name: 'Year one' });
  const [stays, leaves] = [await campus.person('student', { cohortId }), await campus.person('student', { cohortId })];
  const { id } = await campus.course();
  expect(await campus.admin.call(enrolmentsApi.add, { id, cohortId })).toEqual({ enrolled: 2 });
  await campus.admin.call(enrolmentsApi.withdraw, { id, studentIds: [leaves.id] });
  const joins = await campus.person('student', { cohortId });

  expect(await campus.admin.call(enrolmentsApi.add, { id, cohortId })).toEqual({ enrolled: 1 });
  expect(await campus.admin.call(coursesApi.read, { id })).toMatchObject({ studentIds: [stays.id, joins.id] });
  expect(await campus.admin.call(enrolmentsApi.add, { id, studentIds: [leaves.id] })).toEqual({ enrolled: 1 });
});

test('a cohort joins several courses at once, each student once, and is kept while it has members', async () => {
  const { id: cohortId } = await campus.admin.call(groupsApi.create, { kind: 'cohorts', name: 'Year two' });
  const [one, other] = [await campus.person('student', { cohortId }), await campus.person('student', { cohortId })];
  const courseIds = [(await campus.course({ students: [one] })).id, (await campus.course()).id];
  const enrol = (ids: string[]) =>
    campus.admin.send(enrolmentsApi.addToCourses, { courseIds: ids, cohortId, studentIds: [other.id] });
  expect(await enrol([...courseIds, '999999'])).toMatchObject({ status: 422 });
  expect((await enrol(courseIds)).body).toEqual({ enrolled: 3 });
  for (const student of [one, other]) expect(await codesOf(student)).toHaveLength(2);
  expect(await campus.admin.send(groupsApi.remove, { kind: 'cohorts', id: cohortId })).toMatchObject({
    status: 409,
    body: { code: 'has_members' },
  });
});

test('a withdrawal keeps its date when repeated, and one dated today leaves the student in for the day', async () => {
  const [gone, going] = await campus.people('student', 2);
  const { id } = await campus.course({ students: [gone, going] });
  await campus.admin.call(enrolmentsApi.withdraw, { id, studentIds: [gone.id], to: '2027-01-20' });
  expect(
    await campus.admin.call(enrolmentsApi.withdraw, { id, studentIds: [gone.id, going.id], to: '2027-02-10' }),
  ).toEqual({ withdrawn: 1 });
  expect((await campus.admin.call(enrolmentsApi.list, { id, withdrawn: true })).items).toMatchObject([
    { studentId: gone.id, to: '2027-01-20' },
  ]);
  expect([
    (await gone.send(coursesApi.read, { id })).status,
    (await going.send(coursesApi.read, { id })).status,
  ]).toEqual([404, 200]);
});

test('a student in a running course cannot be made staff', async () => {
  const student = await campus.person('student');
  const { code } = await campus.course({ students: [student] });
  expect(await campus.admin.send(peopleApi.update, { id: student.id, role: 'faculty' })).toMatchObject({
    status: 422,
    body: { fields: { role: expect.stringContaining(code) } },
  });
});
