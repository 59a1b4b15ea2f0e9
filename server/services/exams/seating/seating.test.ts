import { expect, test } from 'vitest';
import { hallsApi, printsApi } from '#models/exams/seating/halls.api';
import { arrangementsApi, seatingApi } from '#models/exams/seating/seating.api';
import { filesApi } from '#models/files/files.api';
import { leaveApi } from '#models/hr/leave.api';
import { calendarApi } from '#models/timetable/calendar.api';
import { timetableApi } from '#models/timetable/timetable.api';
import { startCampus } from '../../../campus.testing';
import { pdfText } from '../../../providers/pdf/read-pdf.testing';
import { addSeconds } from '../../engine/time';
import { seatedExam } from './seating.testing';

const open = () => startCampus({ now: '2027-03-01T09:00:00Z' });
const placeOf = ({ roomId, seat }) => `${roomId} ${seat}`;

test('one step seats everyone, alternating papers, and assigns and tells an invigilator', async () => {
  const campus = await open();
  const exam = await seatedExam(campus, { rooms: [6, 40] });
  const seats = await exam.seats();
  expect(seats.map(({ seat, roomId, paperId }) => [seat, roomId, paperId])).toEqual(
    [1, 2, 3, 4, 5, 6].map((seat) => [seat, exam.roomIds[0], exam.paperIds[(seat + 1) % 2]]),
  );
  expect(await campus.admin.call(seatingApi.summary, exam)).toMatchObject({
    ...{ seated: 6, unseated: 0, neighbours: 5, alikeNeighbours: 0, shortHalls: 0, mostDuties: 1 },
  });
  expect((await campus.noticesOf(exam.students[0][0])).at(-1)).toBe('You have a seat for Finals');
  expect((await campus.noticesOf(exam.lecturer)).at(-1)).toBe('You are invigilating in Finals');
  expect((await exam.lecturer.call(hallsApi.own, {})).items).toMatchObject([{ start: exam.date, candidates: 6 }]);
  const { url } = await exam.lecturer.call(calendarApi.create, {});
  expect((await campus.app.inject(new URL(url).pathname)).body).toContain('Invigilate: Finals');
  expect(await campus.admin.call(seatingApi.seat, exam)).toEqual({ placed: 0 });
});

test('seats of another exam and rooms with a class are counted, and what does not fit stores nothing', async () => {
  const campus = await open();
  const first = await seatedExam(campus, { rooms: [8] });
  const second = await seatedExam(campus, { papers: [3], rooms: [9], seat: false });
  const time = { start: addSeconds(second.date, 3600), end: addSeconds(second.date, 9000) };
  const lesson = await campus.admin.call(timetableApi.createSession, {
    id: first.courses[0].id,
    ...time,
    room: second.rooms[0].name,
  });
  const seat = () =>
    campus.admin.send(seatingApi.seat, { id: second.id, roomIds: [...first.roomIds, ...second.roomIds] });
  expect(await seat()).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('1 seat short on Thu 11 Mar') },
  });
  expect(await second.seats()).toEqual([]);
  await campus.admin.call(timetableApi.cancelSession, { id: lesson.id });
  expect((await seat()).status).toBe(200);
  expect(new Set([...(await first.seats()), ...(await second.seats())].map(placeOf)).size).toBe(9);
});

test('two exams that want the last seats at once cannot both have them', async () => {
  const campus = await open();
  const exams = [await seatedExam(campus, { seat: false }), await seatedExam(campus, { seat: false })];
  const answers = await Promise.all(
    exams.map(({ id }) => campus.admin.send(seatingApi.seat, { id, roomIds: exams[0].roomIds })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('extra time and a room alone are honoured, also when granted late, and nobody else moves', async () => {
  const campus = await open();
  const exam = await seatedExam(campus, { rooms: [6, 2] });
  const [before, [student]] = [await exam.seats(), exam.students[0]];
  await campus.admin.call(arrangementsApi.save, { studentId: student.id, extraPercent: 25 });
  expect(await exam.seats()).toEqual(before);
  await campus.admin.call(arrangementsApi.save, { studentId: student.id, extraPercent: 25, need: 'alone' });
  expect((await exam.seats()).slice(0, 5)).toEqual(before.filter(({ studentId }) => studentId !== student.id));
  const apart = (await exam.halls()).find(({ roomId }) => roomId === exam.roomIds[1]);
  expect(apart.end).toBe(addSeconds(exam.date, 150 * 60));
  expect((await campus.admin.call(hallsApi.read, apart)).seats).toMatchObject([
    { studentId: student.id, extraMinutes: 30 },
  ]);
  const intruder = { id: exam.paperIds[0], studentId: exam.students[0][1].id, roomId: apart.roomId };
  expect((await campus.admin.send(seatingApi.move, intruder)).body.message).toMatch(/separate room/);
});

test('a candidate is moved by hand to a free seat, or changes places', async () => {
  const campus = await open();
  const exam = await seatedExam(campus);
  const [first, second] = await exam.seats();
  const move = (more) =>
    campus.admin.send(seatingApi.move, {
      id: first.paperId,
      studentId: first.studentId,
      roomId: first.roomId,
      ...more,
    });
  for (const seat of [second.seat, 9]) expect((await move({ seat })).status).toBe(422);
  await move({ seat: second.seat, swap: true });
  expect((await exam.seats()).slice(0, 2)).toMatchObject([
    { studentId: second.studentId },
    { studentId: first.studentId },
  ]);
  expect((await campus.noticesOf({ id: second.studentId })).at(-1)).toBe('Your seat for Finals has changed');
  expect((await move({ seat: 8 })).body).toEqual({ seat: 8 });
});

test('invigilation spares classes and the exempt, passes on with leave, and can be chosen by hand', async () => {
  const campus = await open();
  const { admin } = campus;
  const exam = await seatedExam(campus, { seat: false });
  const [exempt, ...free] = await campus.people('faculty', 3);
  await admin.call(timetableApi.createSession, {
    id: exam.courses[0].id,
    start: exam.date,
    end: addSeconds(exam.date, 60),
  });
  await admin.call(seatingApi.seat, { id: exam.id, roomIds: exam.roomIds, exemptIds: [exempt.id] });
  const watching = async () => (await exam.halls())[0].invigilators.map(({ id }) => id);
  expect(await watching()).toEqual([free[0].id]);
  const leave = await free[0].call(leaveApi.create, { type: 'sick', from: '2027-03-11', to: '2027-03-11' });
  expect((await admin.call(leaveApi.approvals, {})).items).toMatchObject([{ hallCount: 1 }]);
  await admin.call(leaveApi.decide, { id: leave.id, status: 'approved' });
  expect(await watching()).toEqual([free[1].id]);

  const [{ id }] = await exam.halls();
  const offered = (await admin.call(hallsApi.freeStaff, { id })).items.map((person) => person.id);
  expect(offered).toEqual([admin.id, exempt.id, free[1].id]);
  expect((await admin.send(hallsApi.setInvigilators, { id, userIds: [free[0].id] })).body.message).toMatch(/on leave/);
  await admin.call(hallsApi.setInvigilators, { id, userIds: [exempt.id] });
  expect(await watching()).toEqual([exempt.id]);
  expect((await free[1].send(hallsApi.read, { id })).status).toBe(404);
});

test('door lists name nobody, signature sheets everyone, and a change of seat withdraws them', async () => {
  const campus = await open();
  const { admin } = campus;
  const exam = await seatedExam(campus, { rooms: [3, 3] });
  for (const kind of ['door-lists', 'signature-sheets']) await admin.call(printsApi.start, { id: exam.id, kind });
  await campus.runJobs();
  const { items } = await admin.call(printsApi.list, exam);
  expect(items).toMatchObject([
    { done: 2, total: 2 },
    { done: 2, total: 2 },
  ]);
  const colleague = await campus.clerk('exams');
  const [doors, sheets] = await Promise.all(
    items.map(async ({ file }) => pdfText((await colleague.send(filesApi.download, file)).bytes)),
  );
  for (const { user } of exam.students.flat()) {
    expect(doors).toContain(user.studentNo);
    expect([doors.includes(user.name), sheets.includes(user.name)]).toEqual([false, true]);
  }
  await admin.call(seatingApi.seat, { id: exam.id, roomIds: exam.roomIds, afresh: true });
  expect((await admin.call(printsApi.list, exam)).total).toBe(0);
});
