import { expect, test } from 'vitest';
import { enrolmentsApi } from '#models/courses/courses.api';
import { invoicesApi } from '#models/fees/invoices.api';
import { peopleApi } from '#models/people/people.api';
import { preferencesApi } from '#models/accounts/preferences.api';
import { termsApi } from '#models/courses/terms.api';
import { tilesFor } from '#models/insights/tiles';
import { holidaysApi, patternsApi, timetableApi } from '#models/timetable/timetable.api';
import { fullStandingOf } from '#models/access/who';
import { DUTIES } from '#models/access/duties';
import { useCampus } from '../../campus.testing';
import { readHoldings } from '../../data/operations/person-holdings';
import { teaching } from '../attendance/attendance.testing';
import { importFile } from '../imports/imports.testing';

// A Wednesday.
const campus = useCampus({ now: '2027-03-10T12:00:00Z' });

test('a class that was moved off a holiday, or cancelled on it, outlasts a new room and a longer term', async () => {
  const { admin } = campus;
  const term = await admin.call(termsApi.create, { name: 'Spring', start: '2027-04-01', end: '2027-04-20' });
  const { id } = await campus.course({ termId: term.id });
  const classes = async () => (await admin.call(timetableApi.list, { courseId: id })).items;
  const pattern = await admin.call(patternsApi.create, { id, weekday: 1, startTime: '09:00', endTime: '10:00' });
  const [moved, cancelled] = await classes();
  await admin.call(timetableApi.moveSession, {
    id: moved.id,
    start: '2027-04-02T09:00:00Z',
    end: '2027-04-02T10:00:00Z',
  });
  await admin.call(timetableApi.cancelSession, { id: cancelled.id });
  await admin.call(holidaysApi.create, { name: 'Spring break', from: '2027-04-05', to: '2027-04-12' });

  await admin.call(patternsApi.update, { ...pattern, room: 'Hall' });
  await admin.call(termsApi.update, { ...term, end: '2027-04-27' });
  expect(await classes()).toMatchObject([
    { id: moved.id, day: '2027-04-02', room: null },
    { id: cancelled.id, cancelled: true },
    { day: '2027-04-19', room: 'Hall' },
    { day: '2027-04-26', room: 'Hall' },
  ]);
});

test('a weekly class that is stopped and added again does not double the classes already held', async () => {
  const { course, lecturer, mark } = await teaching(campus, 1);
  const weekly = {
    id: course.id,
    weekday: 1,
    startTime: '09:00',
    endTime: '10:00',
    from: '2027-03-01',
    to: '2027-03-15',
  };
  const classes = async () => (await lecturer.call(timetableApi.list, { courseId: course.id })).items;
  const pattern = await lecturer.call(patternsApi.create, weekly);
  const [taken, untaken] = await classes();
  await mark(taken.id, ['present']);
  await lecturer.call(patternsApi.remove, { id: pattern.id });
  await lecturer.call(patternsApi.create, weekly);
  expect(await classes()).toMatchObject([{ id: taken.id }, { id: untaken.id }, { day: '2027-03-15' }]);
});

test('a class whose register was taken by mistake and cleared follows the timetable again', async () => {
  const { course, lecturer, mark, addClass } = await teaching(campus, 1);
  const weekly = {
    id: course.id,
    weekday: 2,
    startTime: '09:00',
    endTime: '10:00',
    from: '2027-03-16',
    to: '2027-03-23',
  };
  const classes = async () => (await lecturer.call(timetableApi.list, { courseId: course.id })).items;
  const pattern = await lecturer.call(patternsApi.create, weekly);
  const [cleared, marked] = await classes();
  const [single, markedSingle] = [await addClass(20), await addClass(21)];
  for (const id of [cleared.id, marked.id, single, markedSingle]) await mark(id, ['present']);
  for (const id of [cleared.id, single]) await mark(id, [null]);

  await lecturer.call(patternsApi.update, { ...pattern, room: 'Hall' });
  expect((await classes()).map(({ room }) => room)).toEqual(['Hall', null, null, null]);
  await lecturer.call(patternsApi.remove, { id: pattern.id });
  await lecturer.call(timetableApi.removeSession, { id: single });
  expect((await lecturer.send(timetableApi.removeSession, { id: markedSingle })).status).toBe(409);
  expect(await classes()).toMatchObject([{ id: marked.id }, { id: markedSingle }]);
});

test('a first day that was too late is put right by enrolling again, which makes it later only after a withdrawal', async () => {
  const { course, addClass, statuses } = await teaching(campus, 0);
  const studentIds = [(await campus.person('student')).id];
  const enrolFrom = async (from) =>
    (await campus.admin.call(enrolmentsApi.add, { id: course.id, studentIds, from })).enrolled;
  const today = await addClass();
  await enrolFrom('2027-05-01');
  expect(await statuses(today)).toEqual([]);

  expect([await enrolFrom('2027-03-01'), await enrolFrom('2027-04-01'), await enrolFrom(null)]).toEqual([1, 0, 0]);
  expect(await statuses(today)).toEqual([null]);
  await campus.admin.call(enrolmentsApi.withdraw, { id: course.id, studentIds });
  await enrolFrom('2027-04-01');
  expect((await campus.admin.call(enrolmentsApi.list, { id: course.id })).items).toMatchObject([
    { from: '2027-04-01', to: null },
  ]);
});

test("an import does not give a leaver's account to a newcomer with the same address", async () => {
  const leaver = await campus.person('student', {
    email: 'j.smith@x.edu',
    name: 'Jo Smith',
    studentNo: 'A1',
    active: false,
  });
  const rowOf = (name, number) =>
    importFile(campus, 'people', `email,name,role,studentNo\nj.smith@x.edu,${name},student,${number}`);
  for (const number of ['B2', ''])
    expect(await rowOf('Jay Smith', number)).toMatchObject({
      updated: 0,
      problems: [{ row: 2, message: expect.stringContaining('Jo Smith') }],
    });
  expect(await campus.admin.call(peopleApi.read, { id: leaver.id })).toMatchObject({
    name: 'Jo Smith',
    studentNo: 'A1',
  });
  expect(await rowOf('Jo Smith-Lee', 'A1')).toMatchObject({ updated: 1, problems: [] });
});

test('a new role brings its own tiles, and keeps the theme', async () => {
  const lecturer = await campus.person('faculty');
  await lecturer.call(preferencesApi.save, {
    theme: 'dark',
    tiles: tilesFor({ id: '', ...fullStandingOf('faculty') }).toReversed(),
  });
  await campus.admin.call(peopleApi.update, { id: lecturer.id, role: 'faculty', name: 'Renamed' });
  expect((await lecturer.call(preferencesApi.read, {})).tiles).toEqual(
    tilesFor({ id: '', ...fullStandingOf('faculty') }).toReversed(),
  );
  await campus.admin.call(peopleApi.update, { id: lecturer.id, role: 'admin', duties: [...DUTIES] });
  expect(await lecturer.call(preferencesApi.read, {})).toMatchObject({
    theme: 'dark',
    tiles: tilesFor({ id: '', ...fullStandingOf('admin') }),
  });
});

test("a draft invoice that was discarded is not in its student's export", async () => {
  const student = await campus.person('student');
  const draft = { studentId: student.id, items: [{ label: 'Meant for another', amount: 100 }], dueDate: '2027-04-01' };
  await campus.admin.call(invoicesApi.void, { id: (await campus.admin.call(invoicesApi.create, draft)).id });
  expect(
    (await readHoldings(campus.db, student.id, { id: campus.admin.id, ...fullStandingOf('admin') })).invoices,
  ).toEqual([]);
});
