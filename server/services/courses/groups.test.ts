import { expect, test } from 'vitest';
import { attendanceApi, attendanceBookApi } from '#models/attendance/attendance.api';
import { checkInApi } from '#models/attendance/check-in.api';
import { coursesApi } from '#models/courses/courses.api';
import { courseGroupsApi } from '#models/courses/groups.api';
import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import { patternsApi, timetableApi } from '#models/timetable/timetable.api';
import { useCampus } from '../../campus.testing';
import { told, twoSections } from './teaching.testing';

const campus = useCampus();
const MONDAYS = { weekday: 1, startTime: '09:00', endTime: '10:00', from: '2027-01-04', to: '2027-01-18' };
const classesOf = async (person) =>
  (await person.call(timetableApi.list, {})).items.map(({ day, groupName }) => `${day.slice(8)} ${groupName.at(-1)}`);

test('two sections meet at once without a clash, and each person sees their own', async () => {
  const { id, ana, ben, lecturer, tutor, a, b } = await twoSections(campus);
  await lecturer.call(courseGroupsApi.update, { id: a.id, teacherId: lecturer.id });
  await lecturer.call(patternsApi.create, { id, ...MONDAYS, groupId: a.id });
  const second = await lecturer.call(patternsApi.create, { id, ...MONDAYS, groupId: b.id });
  expect(second.clashes.map(({ kind }) => kind)).toEqual(['lecturer']);
  await lecturer.call(courseGroupsApi.update, { id: b.id, teacherId: tutor.id });
  // As a phone that knows nothing of groups would send it.
  expect(await lecturer.call(patternsApi.update, { id: second.id, ...MONDAYS, room: 'Hall' })).toMatchObject({
    clashes: [],
    groupId: b.id,
    teacherId: tutor.id,
  });

  for (const person of [ana, lecturer]) expect(await classesOf(person)).toEqual(['04 A', '11 A', '18 A']);
  for (const person of [ben, tutor]) expect(await classesOf(person)).toEqual(['04 B', '11 B', '18 B']);
  expect((await told(ana)).filter((title) => title.includes('Hall'))).toEqual([]);
  expect(await ana.call(coursesApi.read, { id })).toMatchObject({
    groups: [{ name: 'Section A' }],
    sessions: { length: 3 },
  });
  expect((await lecturer.send(courseGroupsApi.remove, { id: a.id })).status).toBe(409);

  await campus.admin.call(coursesApi.update, { id, facultyIds: [lecturer.id] });
  expect(await classesOf(lecturer)).toHaveLength(6);
  await campus.admin.call(coursesApi.remove, { id });
});

test('a student who changes section has one attendance figure, and keeps their work', async () => {
  const { id, ana, ben, lecturer, a, b, place, set } = await twoSections(campus);
  for (const group of [a, b]) await lecturer.call(patternsApi.create, { id, ...MONDAYS, groupId: group.id });
  const [a1, b1, a2, b2] = (await lecturer.call(timetableApi.list, { courseId: id })).items;
  const register = async (session) =>
    (await lecturer.call(attendanceBookApi.read, { id: session.id })).items.map(({ studentId }) => studentId).sort();
  const mark = (session, status) => {
    const now = campus.clock.now();
    return lecturer.call(attendanceBookApi.sync, {
      sentAt: now,
      records: [{ sessionId: session.id, studentId: ana.id, status, markedAt: now }],
    });
  };
  const early = { dueAt: '2027-01-05T12:00:00Z' };
  await set({ ...early, title: 'A missed', groupId: a.id });
  const others = await set({ ...early, title: 'B before', groupId: b.id });
  const handed = await set({ title: 'A handed in', groupId: a.id });
  await set({ title: 'A later', groupId: a.id });
  await set({ title: 'B later', groupId: b.id });
  await ana.call(submissionsApi.submit, { id: handed.id, text: 'Mine' });
  await mark(a1, 'absent');
  const { open } = await lecturer.call(checkInApi.open, { id: b1.id, marksAs: 'present' });
  expect((await ana.send(checkInApi.enter, { code: open.code })).status).toBe(422);

  campus.clock.set('2027-01-11T09:10:00Z');
  await place('Section B', ana);
  expect(await told(ana)).toContainEqual(expect.stringContaining('You are now in Section B'));
  expect(await classesOf(ana)).toEqual(['04 A', '11 B', '18 B']);
  expect(await Promise.all([a1, b1, a2, b2].map(register))).toEqual([[ana.id], [ben.id], [], [ana.id, ben.id].sort()]);
  await mark(b2, 'present');
  expect((await ana.call(attendanceApi.summary, {})).items).toMatchObject([{ held: 2, percent: 50, remaining: 1 }]);
  const titles = async () => (await ana.call(assignmentsApi.list, {})).items.map(({ title }) => title).sort();
  expect(await titles()).toEqual(['A handed in', 'A missed', 'B later']);
  expect((await ana.send(submissionsApi.submit, { id: others.id, text: 'Not mine' })).status).toBe(404);

  await place('Section B', ana, { fromTheStart: true });
  expect(await titles()).toEqual(['A handed in', 'B before', 'B later']);
});

test("a group's due time follows its students, under any extension, and never turns work late", async () => {
  const { ana, ben, lecturer, b, place, set } = await twoSections(campus);
  const [monday, wednesday, friday] = [11, 13, 15].map((day) => `2027-01-${day}T12:00:00.000Z`);
  const { id } = await set({ groupDueTimes: [{ groupId: b.id, dueAt: wednesday }] });
  const due = async (student) => {
    const { dueAt, extended } = await student.call(assignmentsApi.read, { id });
    return [dueAt, extended];
  };
  expect([await due(ana), await due(ben)]).toEqual([
    [monday, false],
    [wednesday, false],
  ]);
  await lecturer.call(assignmentsApi.extend, { id, studentId: ben.id, dueAt: friday });
  await place('Section B', ana);
  expect([await due(ana), await due(ben)]).toEqual([
    [wednesday, false],
    [friday, true],
  ]);
  await lecturer.call(assignmentsApi.removeExtension, { id, studentId: ben.id });
  await place('Section A', ana);
  campus.clock.set('2027-01-12T12:00:00Z');
  await place('Section A', ben);
  expect([await due(ana), await due(ben)]).toEqual([
    [monday, false],
    [wednesday, false],
  ]);
  expect((await lecturer.send(assignmentsApi.update, { id, dueAt: friday })).body.fields).toHaveProperty(
    'groupDueTimes',
  );
});

test('a sheet makes groups of another kind after a preview, and changes nothing when repeated', async () => {
  const { id, ana, ben, lecturer } = await twoSections(campus);
  const file = new File(
    [
      `Lab list\r\nE-mail;Lab batch\r\n${ana.user.email.toUpperCase()};1\r\n${ben.user.email};Lab batch 1\r\nnobody;2\r\n`,
    ],
    'labs.csv',
  );
  const send = (apply: boolean) => lecturer.call(courseGroupsApi.import, { id, kind: 'Lab batch', apply }, { file });
  expect(await send(false)).toMatchObject({ created: 2, problems: [{ row: 5 }], notes: ['New groups: Lab batch 1.'] });
  expect((await lecturer.call(courseGroupsApi.list, { id })).total).toBe(2);
  await send(true);
  expect(await send(true)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  const { groups } = await ana.call(coursesApi.read, { id });
  expect(groups.map(({ name }) => name)).toEqual(['Lab batch 1', 'Section A']);
  await lecturer.call(courseGroupsApi.remove, { id: groups[0].id });

  const timetable = `course,day,start,end,group\n${(await ana.call(coursesApi.read, { id })).code},Fri,09:00,10:00,`;
  const importing = (group: string) =>
    campus.admin.call(patternsApi.import, { apply: true }, { file: new File([timetable + group], 'a.csv') });
  expect([(await importing('section a')).created, (await importing('Section B')).created]).toEqual([1, 1]);
  expect((await importing('Section C')).problems).toHaveLength(1);
});
