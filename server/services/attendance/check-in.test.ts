import { beforeEach, expect, test } from 'vitest';
import { attendanceApi, attendanceBookApi } from '#models/attendance/attendance.api';
import { checkInApi } from '#models/attendance/check-in.api';
import { studentsApi } from '#models/people/students.api';
import { timetableApi } from '#models/timetable/timetable.api';
import { useCampus } from '../../campus.testing';
import { teaching } from './attendance.testing';

const at = (time: string) => `2027-03-08T${time}.000Z`;
const campus = useCampus({ now: at('09:00:00') });
beforeEach(() => campus.clock.set(at('09:00:00')));

async function opened(howMany: number) {
  const taught = await teaching(campus, howMany);
  const id = await taught.addClass();
  const { open } = await taught.lecturer.call(checkInApi.open, { id });
  const enter = async (student, code = open!.code) => (await student.send(checkInApi.enter, { code })).status;
  return { ...taught, id, open: open!, code: open!.code, enter };
}

test('it fills only unmarked rows, and closing it marks the rest absent', async () => {
  const { lecturer, students, id, open, code, mark, statuses, enter } = await opened(4);
  expect(open.link).toMatch(new RegExp(`^http.*/check-in\\?code=${code}$`));
  await mark(id, ['absent']);
  expect(await students[0].call(checkInApi.enter, { code })).toMatchObject({ status: 'absent', alreadyMarked: true });
  const typed = ` ${code.slice(0, 3)} ${code.slice(3)}`;
  expect(await students[1].call(checkInApi.enter, { code: typed })).toMatchObject({ alreadyMarked: false });
  await lecturer.call(checkInApi.open, { id, marksAs: 'late' });
  await enter(students[1]);
  await enter(students[2]);
  expect(await statuses(id)).toEqual(['absent', 'present', 'late', null]);

  expect(await lecturer.call(checkInApi.close, { id })).toEqual({ markedAbsent: 1 });
  expect(await statuses(id)).toEqual(['absent', 'present', 'late', 'absent']);
  expect(await lecturer.call(checkInApi.show, { id })).toEqual({ open: null });
  expect(await enter(students[3])).toBe(422);
  expect((await lecturer.send(checkInApi.close, { id })).status).toBe(409);
});

test('it can be closed without marking anyone', async () => {
  const { lecturer, id, statuses } = await opened(1);
  await lecturer.call(checkInApi.close, { id, markAbsent: false });
  expect(await statuses(id)).toEqual([null]);
});

test('a code works for a moment after it changes, and then never', async () => {
  const { lecturer, students, id, code, enter } = await opened(2);
  campus.clock.set(at('09:00:29'));
  expect((await lecturer.call(checkInApi.show, { id })).open?.code).not.toBe(code);
  expect(await enter(students[0])).toBe(200);
  campus.clock.set(at('09:00:30'));
  expect(await enter(students[1])).toBe(422);
});

test('the code is no use to an outsider, or once the class is cancelled', async () => {
  const { lecturer, students, id, enter } = await opened(1);
  expect(await enter(await campus.person('student'))).toBe(422);
  await lecturer.call(timetableApi.cancelSession, { id });
  expect(await enter(students[0])).toBe(422);
  expect((await lecturer.send(checkInApi.open, { id })).status).toBe(409);
});

test('a student on leave cannot check in, is not among "the rest", and has no class to come', async () => {
  const { lecturer, students, id, enter } = await opened(2);
  const leave = { status: 'on-leave', from: '2027-03-08', reason: 'Surgery' };
  await campus.admin.call(studentsApi.setStatus, { ...leave, studentIds: [students[0].id] });
  expect(await enter(students[0])).toBe(422);
  const markedAt = campus.clock.now();
  const records = students.map((each) => ({
    sessionId: id,
    studentId: each.id,
    status: 'absent',
    markedAt,
    rest: true,
  }));
  const { results } = await lecturer.call(attendanceBookApi.sync, { sentAt: markedAt, records });
  expect(results.map(({ outcome }) => outcome)).toEqual(['refused', 'saved']);
  expect((await students[0].call(attendanceApi.summary, {})).items).toMatchObject([{ held: 0, remaining: 0 }]);
});

test('guessing slows the guesser, and nobody else', async () => {
  const { students, code, enter } = await opened(2);
  const wrong = String((Number(code) + 1) % 1_000_000).padStart(6, '0');
  for (let guess = 0; guess < 5; guess++) expect(await enter(students[0], wrong)).toBe(422);
  expect(await enter(students[0])).toBe(429);
  expect(await enter(students[1])).toBe(200);
  campus.clock.set(at('09:00:05'));
  expect(await enter(students[0])).toBe(200);
});

test("a lecturer's marks that were still on their way replace what check-in filled", async () => {
  const { lecturer, students, id, mark, statuses, enter } = await opened(2);
  await enter(students[0]);
  await lecturer.call(checkInApi.close, { id });
  await mark(id, ['absent', 'present'], { markedAt: at('08:58:00'), sentAt: at('09:00:00') });
  expect(await statuses(id)).toEqual(['absent', 'present']);
  const { items } = await lecturer.call(attendanceBookApi.history, { id, studentId: students[0].id });
  expect(items).toMatchObject([
    { status: 'absent', source: 'register', markerName: lecturer.user.name },
    { status: 'present', source: 'check-in', markerName: students[0].user.name },
  ]);
});

test("a row that a lecturer's phone cleared while offline keeps the check-in that came later", async () => {
  const { students, id, mark, statuses, enter } = await opened(1);
  campus.clock.set(at('09:00:10'));
  await enter(students[0]);
  campus.clock.set(at('09:20:00'));
  await mark(id, [null], { markedAt: at('09:00:05'), sentAt: campus.clock.now() });
  expect(await statuses(id)).toEqual(['present']);
  await mark(id, [null]);
  expect(await statuses(id)).toEqual([null]);
});
