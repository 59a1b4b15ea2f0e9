import { describe, expect, test } from 'vitest';
import { coursesApi } from '#models/courses/courses.api';
import { patternsApi } from '#models/timetable/timetable.api';
import { useCampus } from '../../campus.testing';
import { taughtCourse } from './timetable.testing';

// The term runs from 9 January to 9 May 2027.
const campus = useCampus({ now: '2027-03-10T12:00:00Z', institution: { timeZone: 'Europe/Warsaw' } });

test('a sheet previews, imports its good rows once, and warns of clashes', async () => {
  const [first, second] = [await taughtCourse(campus, { code: 'IM1' }), await taughtCourse(campus, { code: 'IM2' })];
  const csv =
    'Module;Weekday;Start time;End time;Venue\nim1;Tue;2:00 pm;15:00;Lab 9\nIM2;tuesday;14:30;16:00;Lab 9\nIM3;Tue;09:00;10:00;\nIM1;Wed;10:00;09:00;\n';
  const send = (apply: boolean, text = csv) =>
    campus.admin.call(patternsApi.import, { apply }, { file: new File([text], 'timetable.csv') });

  const preview = await send(false);
  expect(preview).toMatchObject({ created: 2, problems: [{ row: 4, message: 'There is no course IM3.' }, { row: 5 }] });
  expect(preview.notes).toContain('IM1 and IM2 clash on Tuesdays at 14:30 (rows 2 and 3). They share Lab 9.');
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
    const { student, classes } = await taughtCourse(campus, { code: 'SP1' });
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
    const { id } = await taughtCourse(campus, { code: '6.001' });
    expect(await send('6.001,Mon/Wed,06:00,07:00,1.105,,', '6.001,Fri,06:00,07:00,TBA,,')).toMatchObject({
      created: 3,
    });
    expect((await campus.admin.call(patternsApi.list, { id })).items).toMatchObject([
      { weekday: 1, room: '1.105' },
      { weekday: 3, room: '1.105' },
      { weekday: 5, room: null },
    ]);
  });

  test('says that a new time moves nothing, and leaves an archived course alone', async () => {
    const { id } = await taughtCourse(campus, { code: 'SP2' });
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

test('two courses that clash all week get one note, and a file full of such pairs a short list', async () => {
  const [lecturer, student] = [await campus.person('faculty', { name: 'Ines Vale' }), await campus.person('student')];
  const codes = Array.from({ length: 8 }, (_, index) => `WK${index}`);
  for (const code of codes) await campus.course({ code, faculty: [lecturer], students: [student] });
  const notesOn = async (some: string[]) => {
    const csv = ['course,day,start,end,room', ...some.map((code) => `${code},Mon/Wed/Fri,20:00,21:00,Hall`)].join('\n');
    return (await campus.admin.call(patternsApi.import, {}, { file: new File([csv], 't.csv') })).notes.filter((note) =>
      note.includes('clash'),
    );
  };

  expect(await notesOn(codes.slice(0, 2))).toEqual([
    'WK0 and WK1 clash on Mondays, Wednesdays and Fridays at 20:00 (rows 2 and 3). They share Hall, Ines Vale and 1 student.',
  ]);
  expect((await notesOn(codes)).slice(20)).toEqual(['There are clashes in 8 more pairs of courses.']);
});

test('a sheet in which everything clashes stops counting the clashes, and an overlong one is refused', async () => {
  await taughtCourse(campus, { code: 'IM4' });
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

  expect((await send(rows)).body.notes.at(-1)).toMatch(/later rows were not checked/);
  expect(await send(Array(20_001).fill(rows[0]))).toMatchObject({ status: 413 });
});

test('a class before dawn is exported so that it imports again unchanged', async () => {
  const { id } = await campus.course({ code: 'ROW1' });
  await campus.admin.call(patternsApi.create, { id, weekday: 1, startTime: '05:00', endTime: '05:45' });
  const file = new File([(await campus.admin.send(patternsApi.template)).bytes], 'timetable.csv');
  expect(await campus.admin.call(patternsApi.import, {}, { file })).toMatchObject({ updated: 0, problems: [] });
});
