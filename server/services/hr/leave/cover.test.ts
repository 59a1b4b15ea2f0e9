import { expect, test, vi } from 'vitest';
import { attendanceBookApi } from '#models/attendance/attendance.api';
import { checkInApi } from '#models/attendance/check-in.api';
import { coursesApi, enrolmentsApi } from '#models/courses/courses.api';
import { courseGroupsApi } from '#models/courses/groups.api';
import { leaveApi } from '#models/hr/leave.api';
import { holidaysApi, timetableApi } from '#models/timetable/timetable.api';
import { startCampus } from '../../../campus.testing';

const at = (day, hour) => `2027-06-0${day}T${String(hour).padStart(2, '0')}:00:00.000Z`;
const june = (from, to, more = {}) => ({ type: 'casual', from: `2027-06-0${from}`, to: `2027-06-0${to}`, ...more });

/** A lecturer with classes on 2, 3 and 7 June asks for 2 to 4 June. */
async function leaveAsked() {
  const campus = await startCampus({ now: '2027-06-01T08:00:00Z' });
  const { head, department } = await campus.head();
  const [asker, stranger] = [
    await campus.person('faculty', { departmentId: department.id }),
    await campus.person('faculty'),
  ];
  const student = await campus.person('student');
  const course = await campus.course({ faculty: [asker], students: [student] });
  const addClass = async (id, day) =>
    (await campus.admin.call(timetableApi.createSession, { id, start: at(day, 9), end: at(day, 10) })).id;
  const classes = [await addClass(course.id, 2), await addClass(course.id, 3), await addClass(course.id, 7)];
  const { id } = await asker.call(leaveApi.create, june(2, 4));
  const seen = async () => (await student.call(timetableApi.list, {})).items;
  return { campus, head, asker, stranger, student, course, classes, addClass, id, seen };
}

test('colleagues who are free are offered, the closest first, and one who is not free is refused', async () => {
  const { campus, head, stranger, course, classes, addClass, id } = await leaveAsked();
  const veteran = await campus.person('faculty');
  await campus.course({ faculty: [veteran], subjectCode: course.code });
  await addClass((await campus.course({ faculty: [stranger] })).id, 3);
  const { items } = await head.call(leaveApi.cover, { id });
  expect(items.map(({ colleagues }) => colleagues.map((each) => [each.id, each.tie]))).toEqual([
    [
      [veteran.id, 'subject'],
      [head.id, 'department'],
      [stranger.id, 'none'],
    ],
    [
      [veteran.id, 'subject'],
      [head.id, 'department'],
    ],
  ]);
  const approve = (cover) => head.send(leaveApi.decide, { id, status: 'approved', cover });
  expect((await approve([{ sessionId: classes[1], substituteId: stranger.id }])).body.message).toContain('has a class');
  expect((await approve([{ sessionId: classes[2], cancel: true }])).status).toBe(422);
  expect((await head.call(leaveApi.approvals, {})).items).toMatchObject([{ id, status: 'pending', classCount: 2 }]);
});

test('the substitute gets that register and nothing else, students are told, and a reversal undoes it all', async () => {
  const { campus, head, stranger, student, course, classes, id, seen } = await leaveAsked();
  const cover = [
    { sessionId: classes[0], substituteId: stranger.id },
    { sessionId: classes[1], cancel: true },
  ];
  await head.call(leaveApi.decide, { id, status: 'approved', cover });
  expect(await seen()).toMatchObject([
    { substituteName: stranger.user.name },
    { cancelled: true },
    { substituteId: null },
  ]);
  expect((await campus.noticesOf(student)).at(-1)).toBe(`2 classes of ${course.code} have changed`);
  expect(await campus.noticesOf(stranger)).toEqual([`You are covering ${course.code} on Wed 2 Jun 2027, 09:00`]);

  for (const route of [timetableApi.list, attendanceBookApi.classes])
    expect((await stranger.call(route, {})).items).toMatchObject([{ id: classes[0] }]);
  const now = campus.clock.now();
  const records = classes.map((sessionId) => ({ sessionId, studentId: student.id, status: 'present', markedAt: now }));
  const { results } = await stranger.call(attendanceBookApi.sync, { sentAt: now, records });
  expect(results.map(({ outcome }) => outcome)).toEqual(['saved', 'refused', 'refused']);
  expect((await stranger.call(attendanceBookApi.classBook, { id: classes[0] })).sessions).toMatchObject([
    { marks: 'P' },
  ]);
  for (const [route, input] of [
    [coursesApi.read, { id: course.id }],
    [attendanceBookApi.book, { id: course.id }],
    [attendanceBookApi.classBook, { id: classes[2] }],
    [timetableApi.cancelSession, { id: classes[0] }],
  ])
    expect((await stranger.send(route, input)).status).toBe(404);

  await head.call(leaveApi.reverse, { id, reason: 'Needed after all' });
  expect(await seen()).toMatchObject(classes.map(() => ({ substituteId: null, cancelled: false })));
  expect((await stranger.send(attendanceBookApi.classBook, { id: classes[0] })).status).toBe(404);
  expect((await campus.noticesOf(stranger)).at(-1)).toMatch(/no longer covering/);
});

test("a substitute's register fills as students check in, and takes nobody from another group", async () => {
  const { campus, head, asker, stranger, student, course, classes, id } = await leaveAsked();
  const other = await campus.person('student');
  await campus.admin.call(enrolmentsApi.add, { id: course.id, studentIds: [other.id] });
  const groups = [{ name: 'Section A', studentIds: [student.id] }];
  const [group] = (await asker.call(courseGroupsApi.arrange, { id: course.id, kind: 'Section', groups })).items;
  const [sessionId] = classes;
  await asker.call(timetableApi.moveSession, { id: sessionId, start: at(2, 9), end: at(2, 10), groupId: group.id });
  await head.call(leaveApi.decide, { id, status: 'approved', cover: [{ sessionId, substituteId: stranger.id }] });

  const now = campus.clock.now();
  const records = [{ sessionId, studentId: other.id, status: 'present', markedAt: now }];
  expect((await stranger.call(attendanceBookApi.sync, { sentAt: now, records })).results[0].outcome).toBe('refused');

  const { open } = await stranger.call(checkInApi.open, { id: sessionId });
  const publish = vi.spyOn(campus.runtime.live, 'publish');
  await student.call(checkInApi.enter, { code: open.code });
  expect(publish.mock.calls.flatMap(([changes]) => changes.flatMap(({ to }) => to.userIds ?? []))).toContain(
    stranger.id,
  );
});

test('a class that is added while its lecturer covers another is a clash', async () => {
  const { campus, head, stranger, course, classes, id } = await leaveAsked();
  const cover = [{ sessionId: classes[0], substituteId: stranger.id }];
  await head.call(leaveApi.decide, { id, status: 'approved', cover });
  const own = await campus.course({ faculty: [stranger] });
  const { clashes } = await stranger.call(timetableApi.createSession, { id: own.id, start: at(2, 9), end: at(2, 10) });
  expect(clashes).toEqual([
    { kind: 'lecturer', message: `${stranger.user.name} covers ${course.code} on Wed 2 Jun 2027, 09:00.` },
  ]);
});

test('cover passes on when the substitute goes on leave, and ends when the class moves out of the leave', async () => {
  const { campus, head, asker, stranger, classes, id, seen } = await leaveAsked();
  await head.call(leaveApi.decide, { id, status: 'approved' });
  await head.call(leaveApi.setCover, { id, cover: [{ sessionId: classes[0], substituteId: stranger.id }] });
  const second = await stranger.call(leaveApi.create, june(2, 2));
  const cover = [{ sessionId: classes[0], substituteId: head.id }];
  await campus.admin.call(leaveApi.decide, { id: second.id, status: 'approved', cover });
  expect((await seen())[0].substituteId).toBe(head.id);
  await campus.admin.call(leaveApi.reverse, { id: second.id, reason: 'Recovered' });
  expect((await seen())[0].substituteId).toBe(stranger.id);
  await asker.call(timetableApi.moveSession, { id: classes[0], start: at(8, 9), end: at(8, 10) });
  expect((await seen()).map(({ substituteId }) => substituteId)).toEqual([null, null, null]);
});

test('leave is given back from a day on or whole, with its classes, once someone else agrees', async () => {
  const { head, asker, classes, id, seen } = await leaveAsked();
  expect((await asker.send(leaveApi.giveBack, { id })).status).toBe(409);
  const cover = classes.slice(0, 2).map((sessionId) => ({ sessionId, cancel: true }));
  await head.call(leaveApi.decide, { id, status: 'approved', cover });
  expect((await asker.send(leaveApi.giveBack, { id, from: '2027-06-05' })).status).toBe(422);
  await asker.call(leaveApi.giveBack, { id, from: '2027-06-03', reason: 'Back early' });
  expect((await head.call(leaveApi.approvals, {})).items).toMatchObject([{ id, giveBackFrom: '2027-06-03', days: 3 }]);
  const agree = (from) => head.send(leaveApi.decideGiveBack, { id, from, status: 'approved' });
  expect((await agree('2027-06-02')).status).toBe(409);
  expect((await agree('2027-06-03')).body).toMatchObject({ status: 'approved', to: '2027-06-02', days: 1 });
  expect((await seen()).map(({ cancelled }) => cancelled)).toEqual([true, false, false]);
  await asker.call(leaveApi.giveBack, { id });
  expect((await agree('2027-06-02')).body).toMatchObject({ status: 'cancelled', giveBackFrom: null });
  expect((await seen()).map(({ cancelled }) => cancelled)).toEqual([false, false, false]);
  expect((await head.call(leaveApi.approvals, {})).total).toBe(0);
});

test('working days: Friday to Tuesday, with Monday a holiday and Tuesday a half day, is 1.5', async () => {
  const { campus, asker, stranger, id } = await leaveAsked();
  const request = june(4, 8, { toMidday: true });
  expect((await stranger.send(leaveApi.create, request)).status).toBe(422);
  await campus.admin.call(leaveApi.setRules, { workingWeek: [1, 2, 3, 4, 5], halfDays: true });
  await campus.admin.call(holidaysApi.create, { name: 'Founders’ day', from: '2027-06-07' });
  expect((await stranger.call(leaveApi.create, request)).days).toBe(1.5);
  expect((await stranger.call(leaveApi.create, june(8, 8, { fromMidday: true }))).days).toBe(0.5);
  expect((await stranger.send(leaveApi.create, june(8, 9, { fromMidday: true }))).body.code).toBe('overlap');
  expect((await asker.send(leaveApi.create, june(5, 7))).body.message).toMatch(/working day/);
  expect((await asker.call(leaveApi.list, {})).items).toMatchObject([{ id, days: 3, workingWeek: null }]);
});

test('"over allowance" is on the request that crossed it', async () => {
  const { campus, asker, id } = await leaveAsked();
  await campus.admin.call(leaveApi.setAllowances, { casual: 4 });
  const crossing = await asker.call(leaveApi.create, { type: 'casual', from: '2027-05-10', to: '2027-05-11' });
  expect((await asker.call(leaveApi.list, {})).items).toMatchObject([
    { id, overAllowance: false },
    { id: crossing.id, overAllowance: true },
  ]);
  const { items } = await campus.admin.call(leaveApi.approvals, {});
  expect(items.map(({ allowance }) => allowance[0].used)).toEqual([5, 3]);
});
