import { describe, expect, test } from 'vitest';
import { twoStepApi } from '#models/accounts/two-step.api';
import { coursesApi } from '#models/courses/courses.api';
import { termsApi } from '#models/courses/terms.api';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { materialsApi } from '#models/coursework/materials.api';
import { filesApi } from '#models/files/files.api';
import { developmentApi } from '#models/hr/development.api';
import { leaveApi } from '#models/hr/leave.api';
import { applicantsApi, openingsApi } from '#models/hr/recruitment.api';
import { announcementsApi } from '#models/messages/announcements.api';
import { notificationsApi } from '#models/messages/notifications.api';
import { auditApi } from '#models/operations/operations.api';
import { groupsApi } from '#models/people/groups.api';
import { peopleApi } from '#models/people/people.api';
import { startCampus, useCampus } from '../../campus.testing';
import { teaching } from '../attendance/attendance.testing';
import { upload } from '../stage/actor';

const campus = useCampus({ now: '2027-03-10T12:00:00Z' });
const addOpening = () => campus.admin.call(openingsApi.create, { title: 'Dean', closesAt: '2027-04-01' });

describe('two people who edit', () => {
  const changed = { status: 409, body: { code: 'changed' } };

  test("an applicant keep each other's fields, and are asked about the same one", async () => {
    const { admin } = campus;
    const card = { name: 'Ines Roy', email: 'ines@else.example', notes: '' };
    const { id } = await admin.call(applicantsApi.create, { id: (await addOpening()).id, ...card });
    await admin.call(applicantsApi.update, { id, name: 'Inès Roy', opened: card });
    const noted = await admin.call(applicantsApi.update, { id, ...card, notes: 'Strong', opened: card });
    expect(noted).toMatchObject({ name: 'Inès Roy', notes: 'Strong' });
    expect(await admin.send(applicantsApi.update, { id, name: 'I. Roy', opened: card })).toMatchObject(changed);
  });

  test("a group's name are asked", async () => {
    const { id, name } = await campus.admin.call(groupsApi.create, { kind: 'cohorts', name: 'First' });
    const rename = (to) => campus.admin.send(groupsApi.rename, { kind: 'cohorts', id, name: to, opened: { name } });
    expect([await rename('Second'), await rename('Third')]).toMatchObject([{ status: 200 }, changed]);
  });

  test('a development entry keep both changes', async () => {
    const lecturer = await campus.person('faculty');
    const opened = { title: 'First aid', hours: 2, date: '2027-01-10', fileId: null };
    const { id } = await lecturer.call(developmentApi.create, opened);
    await lecturer.call(developmentApi.update, { id, ...opened, hours: 3, opened });
    const edited = await lecturer.call(developmentApi.update, { id, ...opened, title: 'Fire drill', opened });
    expect(edited).toMatchObject({ title: 'Fire drill', hours: 3 });
    expect(await lecturer.send(developmentApi.update, { id, ...opened, hours: 4, opened })).toMatchObject(changed);
  });

  test("one student's extension are asked", async () => {
    const { lecturer, course, students } = await teaching(campus, 1);
    const opened = { dueAt: '2027-04-01T12:00:00Z' };
    const { id } = await lecturer.call(assignmentsApi.create, {
      id: course.id,
      title: 'Essay',
      brief: '',
      maxMarks: 10,
      ...opened,
    });
    const extend = (by, dueAt) => by.send(assignmentsApi.extend, { id, studentId: students[0].id, dueAt, opened });
    expect(await extend(lecturer, '2027-04-09T12:00:00Z')).toMatchObject({ status: 200 });
    expect(await extend(campus.admin, '2027-04-02T12:00:00Z')).toMatchObject(changed);
  });

  test("a material's title are asked", async () => {
    const { lecturer, course } = await teaching(campus, 0);
    const fileId = await upload(lecturer, 'notes.txt', 'Notes');
    const { id, title } = await lecturer.call(materialsApi.add, { id: course.id, title: 'Notes', fileId });
    const rename = (by, to) => by.send(materialsApi.update, { id, title: to, opened: { title } });
    expect([await rename(lecturer, 'Week 1'), await rename(campus.admin, 'Optics')]).toMatchObject([
      { status: 200 },
      changed,
    ]);
  });

  test('the two-step policy keep both changes', async () => {
    const { admin } = await startCampus();
    await admin.call(twoStepApi.setPolicy, { roles: ['student'], opened: { roles: [] } });
    const { roles } = await admin.call(twoStepApi.setPolicy, { roles: ['faculty'], opened: { roles: [] } });
    expect(roles).toEqual(['student', 'faculty']);
  });
});

test("an applicant entered under a lecturer's address is a question, and the card can be mended", async () => {
  const [{ admin }, lecturer] = [campus, await campus.person('faculty')];
  const fileId = await upload(admin, 'cv.txt', 'Private');
  const card = { id: (await addOpening()).id, name: 'Ines Roy', email: lecturer.user.email, fileId };
  const cvStatus = async () => (await lecturer.send(filesApi.download, { id: fileId })).status;
  expect((await admin.send(applicantsApi.create, card)).body).toMatchObject({
    code: 'needs_confirming',
    message: expect.stringContaining(lecturer.user.name),
  });
  expect(await cvStatus()).toBe(404);

  const { id } = await admin.call(applicantsApi.create, { ...card, confirmed: true });
  expect(await cvStatus()).toBe(200);
  expect(await admin.call(applicantsApi.update, { id, email: 'ines@else.example' })).toMatchObject({ userId: null });
  expect(await cvStatus()).toBe(404);
  await admin.call(applicantsApi.remove, { id });
});

test('a lecturer who is taken off a course can no longer change its announcement', async () => {
  const lecturer = await campus.person('faculty');
  const course = await campus.course({ faculty: [lecturer] });
  const audience = { type: 'course', value: course.id } as const;
  const { id } = await lecturer.call(announcementsApi.create, { title: 'Room', body: 'Hall A', audience });
  await campus.admin.call(coursesApi.update, { id: course.id, facultyIds: [] });
  expect((await lecturer.send(announcementsApi.update, { id, body: 'Stay home', pinned: true })).status).toBe(404);
  expect(await campus.noticesOf(lecturer)).toEqual([]);
});

test('a refusal to delete names what is in the way', async () => {
  const { admin } = campus;
  const refusal = async (route, { id }) => (await admin.send(route, { id })).body.message;
  const lecturer = await campus.person('faculty');
  const term = await admin.call(termsApi.create, { name: 'Summer', start: '2027-06-01', end: '2027-08-01' });
  for (const code of ['A1', 'A2', 'A3', 'A4']) await campus.course({ code, faculty: [lecturer], termId: term.id });
  expect(await refusal(peopleApi.remove, lecturer)).toContain('teaches 4 courses: A1, A2, A3 and 1 more');
  expect(await refusal(termsApi.remove, term)).toMatch(/while it has 4 courses \(A\d, A\d, A\d and 1 more\)/);

  const { course, addClass, mark } = await teaching(campus, 2);
  await mark(await addClass(), ['present', 'late']);
  expect(await refusal(coursesApi.remove, course)).toContain('2 attendance marks');
  await admin.call(coursesApi.remove, await campus.course());
});

test('approvers hear of cancelled leave, and a bulk decision gives each person their dates', async () => {
  const [clerk, { head, department }] = [await campus.clerk('hr'), await campus.head()];
  const lecturer = await campus.person('faculty', { departmentId: department.id });
  const ask = async (day) => (await lecturer.call(leaveApi.create, { type: 'sick', from: day, to: day })).id;
  await lecturer.call(leaveApi.cancel, { id: await ask('2027-06-01') });
  for (const approver of [clerk, head]) expect((await campus.noticesOf(approver)).at(-1)).toContain('has cancelled');

  await clerk.call(leaveApi.decideMany, {
    ids: [await ask('2027-06-03'), await ask('2027-06-07')],
    status: 'approved',
  });
  const bodies = (await lecturer.call(notificationsApi.list, {})).items.map(({ body }) => body).sort();
  expect(bodies).toEqual([expect.stringContaining('3 Jun'), expect.stringContaining('7 Jun')]);
});

test('the log has each move between cohorts, and each term that is added or deleted', async () => {
  const [{ admin }, { id: personId, user }] = [campus, await campus.person('student')];
  const { id } = await admin.call(groupsApi.create, { kind: 'cohorts', name: 'Evening' });
  for (const route of [groupsApi.addMembers, groupsApi.addMembers, groupsApi.removeMembers])
    await admin.call(route, { kind: 'cohorts', id, userIds: [personId] });
  await admin.call(
    termsApi.remove,
    await admin.call(termsApi.create, { name: 'Slip', start: '2028-01-01', end: '2028-02-01' }),
  );
  expect((await admin.call(auditApi.list, { limit: 4 })).items.map(({ summary }) => summary)).toEqual([
    'Deleted the term Slip',
    'Added the term Slip',
    `Moved ${user.name} out of Evening`,
    `Moved ${user.name} into Evening`,
  ]);
});
