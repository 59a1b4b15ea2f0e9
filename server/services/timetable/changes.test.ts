import { describe, expect, test } from 'vitest';
import { attendanceApi, attendanceBookApi } from '#models/attendance/attendance.api';
import { checkInApi } from '#models/attendance/check-in.api';
import { enrolmentsApi } from '#models/courses/courses.api';
import { holidaysApi, patternsApi, timetableApi } from '#models/timetable/timetable.api';
import { startCampus } from '../../campus.testing';
import { addSeconds } from '../engine/time';

// A Wednesday, in a term that ends on 9 May.
const NOW = '2027-03-10T12:00:00.000Z';
const MONDAYS = {
  weekday: 1,
  startTime: '09:00',
  endTime: '10:00',
  room: 'Hall',
  from: '2027-03-15',
  to: '2027-04-11',
};

async function optics() {
  const campus = await startCampus({ now: NOW });
  const [lecturer, colleague] = await campus.people('faculty', 2);
  const students = await campus.people('student', 2);
  const { id } = await campus.course({ code: 'PH1', faculty: [lecturer, colleague], students });
  const pattern = await lecturer.call(patternsApi.create, { id, ...MONDAYS });
  const classes = async () => (await lecturer.call(timetableApi.list, { courseId: id })).items;
  const mark = async (by, sessionId, status, { markedAt = campus.clock.now(), ...more } = {}) => {
    const records = students.map((student) => ({ sessionId, studentId: student.id, status, markedAt, ...more }));
    return (await by.call(attendanceBookApi.sync, { sentAt: markedAt, records })).results;
  };
  const statuses = async (id) =>
    (await lecturer.call(attendanceBookApi.read, { id })).items.map(({ status }) => status);
  const held = async () => (await students[0].call(attendanceApi.summary, {})).overall.held;
  return { ...campus, id, lecturer, colleague, students, pattern, classes, mark, statuses, held };
}

describe('a register that waited on a phone', () => {
  test('is kept through a holiday, and counts once the holiday is called off', async () => {
    const { admin, lecturer, classes, mark, statuses, held } = await optics();
    const [{ id, day }] = await classes();
    const holiday = await admin.call(holidaysApi.create, { name: 'Snow', from: day });
    expect(await mark(lecturer, id, 'present')).toMatchObject([{ outcome: 'saved' }, { outcome: 'saved' }]);
    expect([(await classes())[0].cancelled, await statuses(id), await held()]).toEqual([
      true,
      ['present', 'present'],
      0,
    ]);

    await admin.call(holidaysApi.remove, { id: holiday.id });
    expect([(await classes())[0], await held()]).toMatchObject([{ id, cancelled: false }, 1]);
  });

  test('brings back, as cancelled, a class whose weekly slot was stopped', async () => {
    const { admin, lecturer, pattern, classes, mark, held } = await optics();
    const [{ id }] = await classes();
    await admin.call(patternsApi.remove, { id: pattern.id });
    expect(await classes()).toEqual([]);
    await mark(lecturer, id, 'late');
    expect(await classes()).toMatchObject([{ id, cancelled: true }]);
    await lecturer.call(timetableApi.cancelSession, { id, cancelled: false });
    expect(await held()).toBe(1);
  });

  test('leaves a check-in alone with "the rest", and replaces it with a mark on that row', async () => {
    const { lecturer, colleague, students, classes, mark, statuses, later } = await optics();
    const [{ id }] = await classes();
    const { open } = await colleague.call(checkInApi.open, { id });
    await students[0].call(checkInApi.enter, { code: open.code });
    later(60);
    expect(await mark(lecturer, id, 'absent', { rest: true })).toMatchObject([
      { outcome: 'superseded', message: 'They had checked in, so Present was kept.' },
      { outcome: 'saved' },
    ]);
    expect(await statuses(id)).toEqual(['present', 'absent']);
    later(60);
    await mark(lecturer, id, 'absent');
    expect(await statuses(id)).toEqual(['absent', 'absent']);
  });

  test.each([2, 14, 29])("loses to a colleague's later mark, though its request took %i seconds", async (seconds) => {
    const { lecturer, colleague, classes, mark, statuses, later } = await optics();
    const [{ id }] = await classes();
    later(1);
    await mark(colleague, id, 'present');
    later(seconds - 1);
    await mark(lecturer, id, 'absent', { markedAt: NOW });
    expect(await statuses(id)).toEqual(['present', 'present']);
  });

  test("replaces a mark that was stored while the server's clock was ahead", async () => {
    const { lecturer, colleague, classes, mark, statuses, clock } = await optics();
    const [{ id }] = await classes();
    clock.set('2027-03-20T12:00:00Z');
    await mark(colleague, id, 'absent');
    clock.set(NOW);
    await mark(lecturer, id, 'present');
    expect(await statuses(id)).toEqual(['present', 'present']);
  });
});

test('a new weekly day and time keep what was set for single classes', async () => {
  const { lecturer, pattern, classes } = await optics();
  const [moved, cancelled, roomed, plain] = await classes();
  const start = '2027-03-19T15:00:00.000Z';
  await lecturer.call(timetableApi.moveSession, { ...moved, start, end: addSeconds(start, 3600) });
  await lecturer.call(timetableApi.cancelSession, { id: cancelled.id });
  await lecturer.call(timetableApi.moveSession, { ...roomed, room: 'Lab' });

  await lecturer.call(patternsApi.update, { ...pattern, weekday: 2, startTime: '11:00', endTime: '12:00' });
  expect(await classes()).toMatchObject([
    { id: moved.id, start, cancelled: false },
    { id: cancelled.id, day: '2027-03-23', cancelled: true },
    { id: roomed.id, start: '2027-03-30T11:00:00.000Z', room: 'Lab' },
    { id: plain.id, start: '2027-04-06T11:00:00.000Z', room: 'Hall' },
  ]);
});

test('a note outlives a change of room, and everyone but the author hears of each change', async () => {
  const { id, lecturer, colleague, students, pattern, classes, noticesOf } = await optics();
  const [first, second] = await classes();
  const { start, end } = first;
  await lecturer.call(timetableApi.moveSession, { ...first, note: 'Bring a calculator' });
  const moved = await lecturer.call(timetableApi.moveSession, { id: first.id, start, end, room: 'Lab' });
  expect(moved.note).toBe('Bring a calculator');
  await lecturer.call(timetableApi.cancelSession, { id: second.id });
  await lecturer.call(patternsApi.update, { ...pattern, weekday: 3 });
  const when = { start: '2027-03-12T09:00:00Z', end: '2027-03-12T10:00:00Z' };
  const extra = await lecturer.call(timetableApi.createSession, { id, ...when });
  await lecturer.call(timetableApi.removeSession, { id: extra.id });
  await lecturer.call(patternsApi.remove, { id: pattern.id });

  const news = [
    'a new class',
    'a new note',
    'to Lab',
    'cancelled',
    'Wednesdays',
    'extra class',
    'off the',
    'no longer',
  ];
  for (const person of [colleague, students[0]])
    expect(await noticesOf(person)).toEqual(news.map((words) => expect.stringContaining(words)));
  expect(await noticesOf(lecturer)).toEqual([]);
});

test('a class that was moved within its day keeps that time through a holiday and a new weekly day', async () => {
  const { admin, lecturer, pattern, classes } = await optics();
  const [first] = await classes();
  const start = `${first.day}T18:00:00.000Z`;
  await lecturer.call(timetableApi.moveSession, { ...first, start, end: addSeconds(start, 3600) });
  const holiday = await admin.call(holidaysApi.create, { name: 'Snow', from: first.day });
  await lecturer.call(patternsApi.update, { ...pattern, weekday: 3 });
  await admin.call(holidaysApi.remove, { id: holiday.id });
  expect((await classes()).slice(0, 2)).toMatchObject([
    { id: first.id, start, cancelled: false },
    { day: '2027-03-24' },
  ]);
});

test('a cancelled class that a stopped weekly class left behind keeps no new one out', async () => {
  const { id, lecturer, pattern, classes, mark } = await optics();
  const [first] = await classes();
  await lecturer.call(patternsApi.remove, { id: pattern.id });
  await mark(lecturer, first.id, 'present');
  await lecturer.call(patternsApi.create, { id, ...MONDAYS });
  expect((await classes()).filter(({ cancelled }) => !cancelled)).toHaveLength(4);
});

test('a class can end at midnight', async () => {
  const { id, lecturer, classes } = await optics();
  await lecturer.call(patternsApi.create, { id, ...MONDAYS, startTime: '22:00', endTime: '00:00' });
  expect((await classes())[1]).toMatchObject({ start: '2027-03-15T22:00:00.000Z', end: '2027-03-16T00:00:00.000Z' });
});

test('a date in the wrong year is refused, and one just after the term is warned of', async () => {
  const { id, admin, students } = await optics();
  const refusals = [
    await admin.send(timetableApi.createSession, { id, start: '2026-03-12T09:00:00Z', end: '2026-03-12T10:00:00Z' }),
    await admin.send(patternsApi.create, { id, ...MONDAYS, weekday: 2, to: '2028-04-11' }),
    await admin.send(enrolmentsApi.add, { id, studentIds: [students[0].id], from: '2027-05-20' }),
    await admin.send(enrolmentsApi.withdraw, { id, studentIds: [students[0].id], to: '2028-03-10' }),
  ];
  for (const { body } of refusals)
    expect(body).toMatchObject({ code: 'outside_term', message: expect.stringContaining('9 May 2027') });
  const { clashes } = await admin.call(timetableApi.clashes, { id, ...MONDAYS, from: '2027-05-10', to: '2027-05-10' });
  expect(clashes).toMatchObject([{ kind: 'term' }]);
});

test('a student who is enrolled again starts on the day given, and hears of both changes', async () => {
  const { id, admin, students, noticesOf } = await optics();
  const studentIds = [students[0].id];
  await admin.call(enrolmentsApi.withdraw, { id, studentIds });
  await admin.call(enrolmentsApi.add, { id, studentIds, from: '2027-03-22' });
  expect((await admin.call(enrolmentsApi.list, { id })).items[0]).toMatchObject({ from: '2027-03-22', to: null });
  expect((await noticesOf(students[0])).slice(1)).toEqual(['You were withdrawn from PH1', 'You were enrolled in PH1']);
});
