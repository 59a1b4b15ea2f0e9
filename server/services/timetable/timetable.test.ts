import ical from 'node-ical';
import { describe, expect, test } from 'vitest';
import { assignmentsApi } from '#models/assignments.api';
import { calendarApi } from '#models/calendar.api';
import { coursesApi } from '#models/courses.api';
import { newTermApi } from '#models/new-term.api';
import { peopleApi } from '#models/people.api';
import { termsApi } from '#models/terms.api';
import { holidaysApi, patternsApi, timetableApi } from '#models/timetable.api';
import { useCampus } from '../../campus.testing';
import { examWith } from '../exams/exams.testing';

// The term runs from 9 January to 9 May 2027. Warsaw's clocks go forward on 28 March.
const campus = useCampus({ now: '2027-03-10T12:00:00Z', institution: { timeZone: 'Europe/Warsaw' } });

async function taughtCourse(details = {}) {
  const [lecturer, student] = [await campus.person('faculty'), await campus.person('student')];
  const course = await campus.course({ faculty: [lecturer], students: [student], ...details });
  const classes = async () => (await campus.admin.call(timetableApi.list, { courseId: course.id })).items;
  return { course, id: course.id, lecturer, student, classes };
}

describe('a weekly class', () => {
  test('keeps its wall-clock time when the clocks change', async () => {
    const { id, lecturer, classes } = await taughtCourse();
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
    const { id, lecturer, classes } = await taughtCourse();
    const days = async () => (await classes()).map(({ day }) => day);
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
    const { id, lecturer, student, classes } = await taughtCourse();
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
    const { id, lecturer, classes } = await taughtCourse();
    const pattern = await lecturer.call(patternsApi.create, { id, weekday: 1, startTime: '09:00', endTime: '10:00' });
    await lecturer.call(patternsApi.remove, { id: pattern.id, withPast: true });
    expect(await classes()).toEqual([]);
  });

  test('changes from now on, and leaves the past and a class moved by hand', async () => {
    const { id, lecturer, student, course, classes } = await taughtCourse();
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
  const { id, lecturer, student, course } = await taughtCourse();
  const outsider = await campus.person('student');
  const session = await lecturer.call(timetableApi.createSession, {
    id,
    start: '2027-03-12T09:00:00+01:00',
    end: '2027-03-12T10:00:00+01:00',
  });
  await lecturer.call(timetableApi.cancelSession, { id: session.id });
  await lecturer.call(timetableApi.cancelSession, { id: session.id });
  expect(await campus.noticesOf(student)).toEqual([`${course.code} on Fri 12 Mar 2027, 09:00 is cancelled`]);
  expect(await campus.noticesOf(outsider)).toEqual([]);
  expect((await student.call(timetableApi.list, {})).items).toMatchObject([{ id: session.id, cancelled: true }]);
  expect((await outsider.call(timetableApi.list, { personId: student.id })).items).toEqual([]);
});

test('a clash of room, lecturer or students is named, and does not block', async () => {
  const { id, lecturer, student, course } = await taughtCourse();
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
  const [first, second] = [await taughtCourse(), await taughtCourse()];
  const day = '2027-06-01';
  await campus.admin.call(holidaysApi.create, { name: 'Bank holiday', from: day });
  await campus.admin.call(timetableApi.createSession, {
    id: first.id,
    start: `${day}T07:00:00Z`,
    end: `${day}T08:00:00Z`,
    room: 'Gym',
  });
  const plan = { id: second.id, weekday: 2, startTime: '09:00', endTime: '10:00', room: 'Gym', from: day, to: day };
  expect((await campus.admin.call(timetableApi.clashes, plan)).clashes).toMatchObject([{ kind: 'room' }]);
});

test('a sheet previews, imports its good rows once, and warns of clashes', async () => {
  const [first, second] = [await taughtCourse({ code: 'IM1' }), await taughtCourse({ code: 'IM2' })];
  const csv =
    'Module;Weekday;Start time;End time;Venue\nim1;Tue;2:00 pm;15:00;Lab 9\nIM2;tuesday;14:30;16:00;Lab 9\nIM3;Tue;09:00;10:00;\nIM1;Wed;10:00;09:00;\n';
  const send = (apply: boolean, text = csv) =>
    campus.admin.call(patternsApi.import, { apply }, { file: new File([text], 'timetable.csv') });

  const preview = await send(false);
  expect(preview).toMatchObject({ created: 2, problems: [{ row: 4, message: 'There is no course IM3.' }, { row: 5 }] });
  expect(preview.notes).toContain('Row 2 (IM1) clashes: Lab 9 is taken by IM2 on Tuesdays at 14:30.');
  expect(await first.classes()).toEqual([]);

  await send(true);
  expect(await send(true)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  expect(await second.classes()).toHaveLength(17);
  expect(await send(false, 'course,day,start,end\nIM1,Tue,14:00,15:00')).toMatchObject({ updated: 0, unchanged: 1 });
  const exported = (await campus.admin.send(patternsApi.template)).bytes.toString();
  expect(await send(false, exported)).toMatchObject({ created: 0, updated: 0, problems: [] });
});

describe('a sheet about stored weekly classes', () => {
  const send = (...rows: string[]) =>
    campus.admin.call(
      patternsApi.import,
      { apply: true },
      { file: new File([['course,day,start,end,room,firstDay,lastDay', ...rows].join('\n')], 't.csv') },
    );

  test('splits one between two rooms, tells the students, and refuses a row that would overlap the other part', async () => {
    const { student, classes } = await taughtCourse({ code: 'SP1' });
    await send('SP1,Fri,08:00,09:00,Old,2027-03-12,2027-03-26');
    const halves = ['SP1,Fri,08:00,09:00,East,2027-03-12,2027-03-19', 'SP1,Fri,08:00,09:00,West,2027-03-20,2027-03-26'];
    expect(await send(...halves)).toMatchObject({ created: 1, updated: 1 });
    expect(await send(...halves.toReversed())).toMatchObject({ unchanged: 2 });
    expect(await campus.noticesOf(student)).toEqual(['SP1 now meets on Fridays at 08:00 in East']);
    expect(await send('SP1,Fri,08:00,09:00,East,2027-03-12,2027-03-26')).toMatchObject({
      updated: 0,
      problems: [{ message: 'SP1 already meets at this time from 2027-03-20 to 2027-03-26.' }],
    });
    expect((await classes()).map(({ room }) => room)).toEqual(['East', 'East', 'West']);
  });

  test('takes several days in a row, and a room that looks like a number or stands for none', async () => {
    const { id } = await taughtCourse({ code: '6.001' });
    expect(await send('6.001,Mon/Wed,05:00,06:00,1.105,,', '6.001,Fri,05:00,06:00,TBA,,')).toMatchObject({
      created: 3,
    });
    expect((await campus.admin.call(patternsApi.list, { id })).items).toMatchObject([
      { weekday: 1, room: '1.105' },
      { weekday: 3, room: '1.105' },
      { weekday: 5, room: null },
    ]);
  });

  test('says that a new time moves nothing, and leaves an archived course alone', async () => {
    const { id } = await taughtCourse({ code: 'SP2' });
    await send('SP2,Fri,06:00,07:00,,,');
    expect((await send('SP2,Fri,07:00,08:00,,,')).notes).toContainEqual(
      expect.stringContaining('also keep one that the file leaves out'),
    );
    await campus.admin.call(coursesApi.update, { id, archived: true });
    expect((await send('SP2,Mon,07:00,08:00,,,')).problems).toMatchObject([
      { message: expect.stringContaining('SP2 is archived') },
    ]);
  });
});

test('a parser reads the calendar feed, until it is revoked', async () => {
  const { id, lecturer, student } = await taughtCourse({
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
  const { id, lecturer, course } = await taughtCourse();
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

test('a sheet in which everything clashes stops counting the clashes, and an overlong one is refused', async () => {
  await taughtCourse({ code: 'IM4' });
  const send = (rows: string[]) =>
    campus.admin.send(
      patternsApi.import,
      {},
      { file: new File([['course,day,start,end,room', ...rows].join('\n')], 't.csv') },
    );
  const rows = Array.from(
    { length: 200 },
    (_, index) => `IM4,Sun,${10 + (index % 8)}:${10 + Math.floor(index / 8)},20:00,Hall`,
  );

  expect((await send(rows)).body.notes.at(-1)).toMatch(/^There are at least \d{4,5} more clashes/);
  expect(await send(Array(20_001).fill(rows[0]))).toMatchObject({ status: 413 });
});
