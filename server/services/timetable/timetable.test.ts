import ical from 'node-ical';
import { describe, expect, test } from 'vitest';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { calendarApi } from '#models/timetable/calendar.api';
import { coursesApi } from '#models/courses/courses.api';
import { newTermApi } from '#models/timetable/new-term.api';
import { peopleApi } from '#models/people/people.api';
import { termsApi } from '#models/courses/terms.api';
import { holidaysApi, patternsApi, timetableApi } from '#models/timetable/timetable.api';
import { useCampus } from '../../campus.testing';
import { examWith } from '../exams/exams.testing';
import { taughtCourse } from './timetable.testing';

// The term runs from 9 January to 9 May 2027. Warsaw's clocks go forward on 28 March.
const campus = useCampus({ now: '2027-03-10T12:00:00Z', institution: { timeZone: 'Europe/Warsaw' } });

describe('a weekly class', () => {
  test('keeps its wall-clock time when the clocks change', async () => {
    const { id, lecturer, classes } = await taughtCourse(campus);
    await lecturer.call(patternsApi.create, {
      id,
      weekday: 7,
      startTime: '09:00',
      endTime: '10:00',
      from: '2027-03-21',
      to: '2027-03-28',
    });
    expect((await classes()).map(({ start }) => start)).toEqual([
      '2027-03-21T08:00:00.000Z',
      '2027-03-28T07:00:00.000Z',
    ]);
  });

  test('gives way to a holiday, and comes back when that is deleted', async () => {
    const { id, lecturer, classes } = await taughtCourse(campus);
    const days = async () => (await classes()).filter(({ cancelled }) => !cancelled).map(({ day }) => day);
    await lecturer.call(patternsApi.create, {
      id,
      weekday: 6,
      startTime: '09:00',
      endTime: '10:00',
      from: '2027-04-01',
      to: '2027-04-20',
    });
    const holiday = await campus.admin.call(holidaysApi.create, {
      name: 'Open day',
      from: '2027-04-10',
      to: '2027-04-10',
    });
    expect(await days()).toEqual(['2027-04-03', '2027-04-17']);
    await campus.admin.call(holidaysApi.remove, { id: holiday.id });
    expect(await days()).toEqual(['2027-04-03', '2027-04-10', '2027-04-17']);
  });

  test('is announced when a holiday is called off, and stays cancelled if it was', async () => {
    const { id, lecturer, student, classes } = await taughtCourse(campus);
    const days = { from: '2027-04-22', to: '2027-04-29' };
    await lecturer.call(patternsApi.create, { id, weekday: 4, startTime: '09:00', endTime: '10:00', ...days });
    await lecturer.call(timetableApi.cancelSession, { id: (await classes())[0].id });
    const holiday = await campus.admin.call(holidaysApi.create, { name: 'Strike', ...days });
    await campus.admin.call(holidaysApi.remove, { id: holiday.id });
    expect(await classes()).toMatchObject([{ cancelled: true }, { cancelled: false }]);
    expect(await campus.noticesOf(student)).toContainEqual(
      expect.stringMatching(/^Weekly classes are back .*: Strike is called off$/),
    );
  });

  test('that was a mistake goes with its past classes', async () => {
    const { id, lecturer, classes } = await taughtCourse(campus);
    const pattern = await lecturer.call(patternsApi.create, { id, weekday: 1, startTime: '09:00', endTime: '10:00' });
    await lecturer.call(patternsApi.remove, { id: pattern.id, withPast: true });
    expect(await classes()).toEqual([]);
  });

  test('changes from now on, and leaves the past and a class moved by hand', async () => {
    const { id, lecturer, student, course, classes } = await taughtCourse(campus);
    const weekly = {
      weekday: 1,
      startTime: '09:00',
      endTime: '10:00',
      room: 'Old',
      from: '2027-03-08',
      to: '2027-03-22',
    };
    const pattern = await lecturer.call(patternsApi.create, { id, ...weekly });
    const before = await classes();
    await lecturer.call(timetableApi.moveSession, { ...before[2], room: 'By hand' });
    await lecturer.call(patternsApi.update, { ...weekly, id: pattern.id, room: 'New' });

    const after = await classes();
    expect(after.map(({ room }) => room)).toEqual(['Old', 'New', 'By hand']);
    expect(after.map((session) => session.id)).toEqual(before.map((session) => session.id));
    expect(await campus.noticesOf(student)).toContain(`${course.code} now meets on Mondays at 09:00 in New`);

    await lecturer.call(patternsApi.remove, { id: pattern.id });
    expect((await classes()).map(({ day }) => day)).toEqual(['2027-03-08']);
  });
});

test('cancelling a class tells its students once, and nobody else', async () => {
  const { id, lecturer, student, course } = await taughtCourse(campus);
  const outsider = await campus.person('student');
  const session = await lecturer.call(timetableApi.createSession, {
    id,
    start: '2027-03-12T09:00:00+01:00',
    end: '2027-03-12T10:00:00+01:00',
  });
  await lecturer.call(timetableApi.cancelSession, { id: session.id });
  await lecturer.call(timetableApi.cancelSession, { id: session.id });
  expect((await campus.noticesOf(student)).slice(1)).toEqual([`${course.code} on Fri 12 Mar 2027, 09:00 is cancelled`]);
  expect(await campus.noticesOf(outsider)).toEqual([]);
  expect((await student.call(timetableApi.list, {})).items).toMatchObject([{ id: session.id, cancelled: true }]);
  expect((await outsider.call(timetableApi.list, { personId: student.id })).items).toEqual([]);
});

test('a clash of room, lecturer or students is named, and does not block', async () => {
  const { id, lecturer, student, course } = await taughtCourse(campus);
  const other = await campus.course({ faculty: [lecturer], students: [student] });
  const at = (start: string, end: string) => ({ start: `2027-03-11T${start}:00Z`, end: `2027-03-11T${end}:00Z` });
  await lecturer.call(timetableApi.createSession, { id, ...at('13:00', '14:00'), room: 'Hall A' });

  const { clashes } = await lecturer.call(timetableApi.createSession, {
    id: other.id,
    ...at('13:30', '14:00'),
    room: 'hall a',
  });
  expect(clashes.map(({ kind }) => kind)).toEqual(['room', 'lecturer', 'students']);
  expect(clashes[2].message).toBe(`1 student has ${course.code} on Thu 11 Mar 2027, 14:00.`);
  expect(
    (await lecturer.call(timetableApi.createSession, { id: other.id, ...at('14:00', '15:00'), room: 'Hall A' }))
      .clashes,
  ).toEqual([]);
});

test('a single class is warned of a clash on a holiday too', async () => {
  const [first, second] = [await taughtCourse(campus), await taughtCourse(campus)];
  const day = '2027-06-01';
  await campus.admin.call(holidaysApi.create, { name: 'Bank holiday', from: day });
  await campus.admin.call(timetableApi.createSession, {
    id: first.id,
    start: `${day}T07:00:00Z`,
    end: `${day}T08:00:00Z`,
    room: 'Gym',
  });
  const plan = { id: second.id, weekday: 2, startTime: '09:00', endTime: '10:00', room: 'Gym', from: day, to: day };
  expect((await campus.admin.call(timetableApi.clashes, plan)).clashes).toMatchObject([
    { kind: 'term' },
    { kind: 'room' },
  ]);
});

test('a parser reads the calendar feed, until it is revoked', async () => {
  const { id, lecturer, student } = await taughtCourse(campus, {
    code: 'ÉT1',
    title: `Commas, semicolons; and ${'a long title '.repeat(8)}end`,
  });
  await lecturer.call(timetableApi.createSession, {
    id,
    start: '2027-03-15T08:00:00Z',
    end: '2027-03-15T09:00:00Z',
    room: 'Hall; A',
  });
  await lecturer.call(assignmentsApi.create, {
    id,
    title: 'Essay',
    brief: 'Write',
    dueAt: '2027-03-20T22:59:00Z',
    maxMarks: 10,
  });
  await examWith(campus, [{ courseId: id, maxMarks: 50, date: '2027-04-20T07:00:00Z' }], 'scheduled');
  const fetchFeed = (url: string) => campus.app.inject(new URL(url).pathname);
  const { url } = await student.call(calendarApi.create, {});

  const events = Object.values(ical.sync.parseICS((await fetchFeed(url)).body)).filter(
    (part) => part.type === 'VEVENT',
  );
  expect(
    events.map(({ summary, location = null, start }) => [summary, location, start.toISOString().replace('.000', '')]),
  ).toEqual([
    [`ÉT1 Commas, semicolons; and ${'a long title '.repeat(8)}end`, 'Hall; A', '2027-03-15T08:00:00Z'],
    [expect.stringContaining(': ÉT1 Commas'), null, '2027-04-20T07:00:00Z'],
    ['Due: Essay (ÉT1)', null, '2027-03-20T22:59:00Z'],
  ]);

  const replaced = await student.call(calendarApi.create, {});
  expect((await fetchFeed(url)).statusCode).toBe(404);
  await campus.admin.call(peopleApi.update, { id: student.id, active: false });
  expect((await fetchFeed(replaced.url)).statusCode).toBe(404);
});

test('a new term copies courses with their weekly classes and without their students, once', async () => {
  const { id, lecturer, course } = await taughtCourse(campus);
  await lecturer.call(patternsApi.create, { id, weekday: 3, startTime: '07:00', endTime: '08:00' });
  const term = await campus.admin.call(termsApi.create, { name: 'Autumn', start: '2027-10-04', end: '2027-10-17' });
  const copy = () => campus.admin.call(newTermApi.copyCourses, { id: term.id, courseIds: [id] });
  expect([await copy(), await copy()]).toEqual([
    { copied: 1, alreadyThere: [] },
    { copied: 0, alreadyThere: [course.code] },
  ]);

  const [copied] = (await lecturer.call(coursesApi.list, { termId: term.id })).items;
  expect(await lecturer.call(coursesApi.read, { id: copied.id })).toMatchObject({
    studentIds: [],
    sessions: [{ day: '2027-10-06' }, { day: '2027-10-13' }],
  });
});

test('a new term takes the latest run of a code, with its parts in the same weeks of term', async () => {
  const term = (name: string, start: string, end: string) => campus.admin.call(termsApi.create, { name, start, end });
  const [first, second, third] = [
    await term('T1', '2028-01-03', '2028-01-30'),
    await term('T2', '2028-05-01', '2028-05-28'),
    await term('T3', '2028-09-04', '2028-10-08'),
  ];
  const runIn = ({ id }, title: string) =>
    campus.admin.call(coursesApi.create, { code: 'RUN1', title, termId: id, credits: 1 });
  const [older, newer] = [await runIn(first, 'Older'), await runIn(second, 'Newer')];
  const hour = { id: newer.id, startTime: '09:00', endTime: '10:00' };
  await campus.admin.call(patternsApi.create, { ...hour, weekday: 1, to: '2028-05-14' });
  await campus.admin.call(patternsApi.create, { ...hour, weekday: 2, from: '2028-05-15' });

  await campus.admin.call(newTermApi.copyCourses, { id: third.id, courseIds: [older.id, newer.id] });
  const { items } = await campus.admin.call(coursesApi.list, { termId: third.id });
  expect(items).toMatchObject([{ title: 'Newer' }]);
  const { sessions } = await campus.admin.call(coursesApi.read, { id: items[0].id });
  expect(sessions.map(({ day }) => day.slice(5))).toEqual(['09-04', '09-11', '09-19', '09-26', '10-03']);
});
