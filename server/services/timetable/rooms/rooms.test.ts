import { expect, test } from 'vitest';
import { examsApi } from '#models/exams/exams.api';
import { groupsApi } from '#models/people/groups.api';
import { roomsApi } from '#models/timetable/rooms.api';
import { timetableApi } from '#models/timetable/timetable.api';
import { startCampus } from '../../../campus.testing';
import { examWith } from '../../exams/exams.testing';
import { seatedExam } from '../../exams/seating/seating.testing';
import { upgradedCampus } from '../../operations/upgrade/upgrade.testing';

const now = '2027-03-01T08:00:00Z';
const hour = (start) => ({ start: `2027-03-08T${start}:00:00Z`, end: `2027-03-08T${start}:59:00Z` });

test('a class is warned of a room that is small, or taken by a class or a paper, and a free one can be found', async () => {
  const campus = await startCampus({ now });
  const { admin } = campus;
  expect(await admin.call(roomsApi.create, { name: 'Hall A', seats: 2 })).toMatchObject({ examSeats: 2 });
  await admin.call(roomsApi.create, { name: 'Hall B', seats: 90, examSeats: 40 });
  await admin.call(roomsApi.create, { name: 'Hall C', seats: 30 });
  expect((await admin.send(roomsApi.create, { name: ' hall  a', seats: 5 })).body.code).toBe('duplicate');
  expect((await admin.send(roomsApi.create, { name: 'Loft', seats: 5, examSeats: 6 })).status).toBe(422);
  const [course, other] = [await campus.course({ students: await campus.people('student', 3) }), await campus.course()];
  await examWith(campus, [{ courseId: other.id, date: hour(14).start, room: 'hall b' }]);
  await admin.call(timetableApi.createSession, { id: other.id, ...hour(10), room: 'HALL A' });

  const clashes = async (start, room) =>
    (await admin.call(timetableApi.createSession, { id: course.id, ...hour(start), room })).clashes.map(
      ({ message }) => message,
    );
  expect(await clashes(10, 'Hall A')).toEqual([
    `Hall A is taken by ${other.code} on Mon 8 Mar 2027, 10:00.`,
    'Hall A has 2 seats for 3 students.',
  ]);
  expect(await clashes(15, 'Hall B')).toEqual([`Hall B is taken by the ${other.code} paper on Mon 8 Mar 2027, 14:00.`]);
  const free = async (startTime, endTime, seats) =>
    (await admin.call(roomsApi.free, { day: '2027-03-08', startTime, endTime, seats })).items.map(({ name }) => name);
  expect(await free('10:30', '11:30')).toEqual(['Hall C', 'Hall B']);
  expect(await free('13:00', '14:30', 3)).toEqual(['Hall C']);
});

test('a new name reaches classes and papers, however they spelled the old one', async () => {
  const campus = await startCampus({ now });
  const { admin } = campus;
  const [room, course] = [await admin.call(roomsApi.create, { name: 'Hall A', seats: 9 }), await campus.course()];
  await admin.call(timetableApi.createSession, { id: course.id, ...hour(10), room: 'hall a' });
  await admin.call(timetableApi.createSession, { id: course.id, ...hour(12), room: 'Online' });
  const exam = await examWith(campus, [{ courseId: course.id, room: 'HALL A' }]);
  await admin.call(roomsApi.update, { ...room, name: 'Curie Hall' });
  const { items } = await admin.call(timetableApi.list, { courseId: course.id });
  expect(items.map((each) => each.room)).toEqual(['Curie Hall', 'Online']);
  expect((await admin.call(examsApi.read, exam)).papers[0].room).toBe('Curie Hall');
  await admin.call(roomsApi.remove, room);
  expect((await admin.call(roomsApi.unlisted, {})).names).toEqual(['Curie Hall', 'Online']);
});

test("a class to be moved is shown when its students and each room are taken, and a cohort's timetable is its members'", async () => {
  const campus = await startCampus({ now });
  const { admin } = campus;
  const [lecturer, student] = [await campus.person('faculty'), await campus.person('student')];
  const own = await campus.course({ faculty: [lecturer], students: [student] });
  const [shared, other] = [await campus.course({ students: [student] }), await campus.course()];
  const { id } = await admin.call(timetableApi.createSession, { id: own.id, ...hour(10), room: 'Hall A' });
  await admin.call(timetableApi.createSession, { id: shared.id, ...hour(12) });
  await admin.call(timetableApi.createSession, { id: other.id, ...hour(14), room: 'Hall A' });
  expect(await lecturer.call(timetableApi.obstacles, { id, week: '2027-03-08' })).toMatchObject({
    size: 1,
    people: [{ start: '2027-03-08T12:00:00.000Z' }],
    rooms: [{ start: '2027-03-08T14:00:00.000Z' }],
  });

  const cohort = await admin.call(groupsApi.create, { kind: 'cohorts', name: 'First years' });
  await admin.call(groupsApi.addMembers, { kind: 'cohorts', id: cohort.id, userIds: [student.id] });
  const { items } = await admin.call(timetableApi.list, { cohortId: cohort.id, from: '2027-03-08', to: '2027-03-14' });
  expect(items.map(({ courseId }) => courseId)).toEqual([own.id, shared.id]);
});

test('a room keeps the seats that have been given', async () => {
  const campus = await startCampus({ now });
  const [room] = (await seatedExam(campus, { rooms: [6] })).rooms;
  expect((await campus.admin.send(roomsApi.update, { ...room, examSeats: 5 })).body.message).toMatch(/^Seat 6 in/);
  expect((await campus.admin.send(roomsApi.remove, room)).status).toBe(409);
});

test('an import names bad rows, applies the others, and changes nothing when repeated', async () => {
  const { admin } = await startCampus();
  await admin.call(roomsApi.create, { name: 'Hall A', seats: 100, examSeats: 50 });
  const rows = [
    'Room No;Capacity;Exam seats',
    'hall a;120;',
    '1.105;30;15',
    'Loft;10;11',
    '1.105;8;',
    'Gym;-4;',
    'Yard;;',
  ];
  const send = (apply) => admin.call(roomsApi.import, { apply }, { file: new File([rows.join('\r\n')], 'rooms.csv') });
  expect(await send(false)).toMatchObject({ created: 2, updated: 1, problems: [{ row: 4 }, { row: 5 }, { row: 6 }] });
  expect((await admin.call(roomsApi.list, {})).total).toBe(1);
  await send(true);
  expect((await admin.call(roomsApi.all, {})).items).toMatchObject([
    { name: '1.105', seats: 30, examSeats: 15 },
    { name: 'Hall A', seats: 120, examSeats: 50 },
    { name: 'Yard', seats: null },
  ]);
  expect(await send(true)).toMatchObject({ created: 0, updated: 0, unchanged: 3 });
  const file = new File([(await admin.send(roomsApi.template)).bytes], 'rooms.csv');
  expect(await admin.call(roomsApi.import, {}, { file })).toMatchObject({ unchanged: 3, problems: [] });
});

test('the names that 1.0.0 used are rooms of unknown size', async () => {
  const { admin, db } = await upgradedCampus();
  const used = await db.selectFrom('sessions').select('room').union(db.selectFrom('papers').select('room')).execute();
  const { items } = await admin.call(roomsApi.all, {});
  expect(items.length).toBeGreaterThan(2);
  expect(items.map(({ name }) => name)).toEqual(expect.arrayContaining(used.flatMap(({ room }) => room || [])));
  expect(items.every(({ seats }) => seats === null)).toBe(true);
});
