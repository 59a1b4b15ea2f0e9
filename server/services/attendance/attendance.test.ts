import { expect, test } from 'vitest';
import { isFlagged } from '#models/attendance/attendance';
import { attendanceApi, attendanceBookApi } from '#models/attendance/attendance.api';
import { coursesApi, enrolmentsApi } from '#models/courses/courses.api';
import { termsApi } from '#models/courses/terms.api';
import { timetableApi } from '#models/timetable/timetable.api';
import { useCampus } from '../../campus.testing';
import { addToTallies } from '../../data/attendance/attendance-tallies';
import { teaching } from './attendance.testing';

const campus = useCampus({ now: '2027-03-08T09:00:00Z' });

/** The first student has 3 present, 1 late and 4 absent; the second is always present. */
async function halfAttended() {
  const taught = await teaching(campus, 2);
  const ids: string[] = [];
  for (const status of ['present', 'present', 'present', 'late', 'absent', 'absent', 'absent', 'absent']) {
    ids.push(await taught.addClass(ids.length - 8));
    await taught.mark(ids.at(-1), [status, 'present']);
  }
  return { ...taught, ids };
}

test('a student sees their percentage, each class, what is left, and one alert', async () => {
  const { course, students, addClass, mark } = await halfAttended();
  const [, , cancelled, markedEarly] = [await addClass(-20), await addClass(1), await addClass(2), await addClass(3)];
  await campus.admin.call(timetableApi.cancelSession, { id: cancelled });
  await mark(markedEarly, [undefined, 'present']);

  const { items, overall } = await students[0].call(attendanceApi.summary, {});
  expect(items).toMatchObject([{ courseId: course.id, held: 8, percent: 50, flagged: true, remaining: 2 }]);
  expect(overall).toEqual({ held: 8, attended: 4, percent: 50, flagged: true });
  expect((await students[1].call(attendanceApi.summary, {})).items).toMatchObject([{ held: 9, remaining: 1 }]);

  const own = await students[0].call(attendanceApi.own, { id: course.id });
  expect(own.items.map(({ status }) => status?.[0] ?? '-').join('')).toBe('-ppplaaaa---');
  const alerts = campus.db.selectFrom('notices').select('title').where('link', '=', `/attendance/${course.id}`);
  expect(await alerts.execute()).toEqual([{ title: `Check your attendance in ${course.code}` }]);
});

test('cancelling a class takes its marks out of the figures, and restoring it puts them back', async () => {
  const { students, ids } = await halfAttended();
  const percent = async () => (await students[0].call(attendanceApi.summary, {})).overall.percent;
  await campus.admin.call(timetableApi.cancelSession, { id: ids[7] });
  expect(await percent()).toBe(57.1);
  await campus.admin.call(timetableApi.cancelSession, { id: ids[7], cancelled: false });
  expect(await percent()).toBe(50);
  expect((await campus.admin.send(timetableApi.removeSession, { id: ids[7] })).status).toBe(409);
});

test('a late joiner is on no earlier register, and loses nothing by them', async () => {
  const { course, ids, lecturer } = await halfAttended();
  const joiner = await campus.person('student');
  await campus.admin.call(enrolmentsApi.add, { id: course.id, studentIds: [joiner.id], from: '2027-03-07' });
  expect((await lecturer.call(attendanceBookApi.read, { id: ids[6] })).total).toBe(2);
  expect((await lecturer.call(attendanceBookApi.read, { id: ids[7] })).total).toBe(3);
  expect((await joiner.call(attendanceApi.summary, {})).overall).toMatchObject({ percent: null, flagged: false });
  expect((await joiner.call(attendanceApi.own, { id: course.id })).total).toBe(1);
});

test('staff see their courses and who is below, leaving out those who have withdrawn', async () => {
  const { course, students, lecturer } = await halfAttended();
  expect(await lecturer.call(attendanceApi.courses, {})).toMatchObject({
    total: 1,
    items: [{ courseId: course.id, students: 2, held: 16, percent: 75, flagged: false, below: 1 }],
  });
  const below = { total: 1, students: 1, items: [{ studentId: students[0].id, courseId: course.id, percent: 50 }] };
  expect(await lecturer.call(attendanceApi.below, {})).toMatchObject(below);
  expect(await campus.admin.call(attendanceApi.below, { q: students[0].user.studentNo })).toMatchObject(below);
  expect((await (await campus.person('faculty')).call(attendanceApi.below, { courseId: course.id })).total).toBe(0);
  expect((await lecturer.call(attendanceBookApi.classes, {})).items.map(({ marked }) => marked)).toEqual(
    Array(8).fill(2),
  );

  await campus.admin.call(enrolmentsApi.withdraw, { id: course.id, studentIds: [students[0].id] });
  expect(await lecturer.call(attendanceApi.below, {})).toEqual({ items: [], total: 0, students: 0 });
});

test("the staff's list and the student's flag draw the line in the same place", async () => {
  const { course, students, lecturer } = await teaching(campus, 5);
  const present = [1497, 1498, 1499, 1500, 0];
  const tallies = students.map(({ id }, index) => {
    const tally = { present: present[index], late: 0, excused: 0, absent: present[index] && 2000 - present[index] };
    return { courseId: course.id, studentId: id, ...tally };
  });
  await addToTallies(campus.db, tallies);
  const flagged = tallies.filter((tally) => isFlagged(tally.present, tally.present + tally.absent, 75));
  const { items } = await lecturer.call(attendanceApi.below, {});
  expect(items.map(({ studentId }) => studentId)).toEqual(flagged.map(({ studentId }) => studentId));
  expect(items).toHaveLength(2);
});

test('a finished term is listed, and no longer flags anyone', async () => {
  const { course, students, lecturer } = await halfAttended();
  const term = await campus.admin.call(termsApi.create, { name: 'Last', start: '2026-09-01', end: '2026-12-18' });
  await campus.admin.call(coursesApi.update, { id: course.id, termId: term.id });
  await campus.course({ students });
  const { items, overall } = await students[0].call(attendanceApi.summary, {});
  expect(items).toMatchObject([{ current: true }, { current: false, flagged: true }]);
  expect(overall.flagged).toBe(false);
  expect((await lecturer.call(attendanceApi.below, {})).total).toBe(0);
  expect((await lecturer.call(attendanceApi.below, { termId: term.id })).total).toBe(1);
});

test('next term’s courses stay out of the running term’s figures', async () => {
  const { course, lecturer } = await teaching(campus, 1);
  expect((await lecturer.call(attendanceApi.courses, {})).total).toBe(1);
  const term = await campus.admin.call(termsApi.create, { name: 'Next', start: '2027-09-01', end: '2027-12-18' });
  await campus.admin.call(coursesApi.update, { id: course.id, termId: term.id });
  expect((await lecturer.call(attendanceApi.courses, {})).total).toBe(0);
  expect((await lecturer.call(attendanceApi.courses, { termId: term.id })).total).toBe(1);
});

test('the grid and its export hold each mark, and a name that looks like a formula stays text', async () => {
  const { course, lecturer, addClass, mark } = await teaching(campus, 2);
  const odd = await campus.person('student', { name: '=1+1', studentNo: 'X1' });
  await campus.admin.call(enrolmentsApi.add, { id: course.id, studentIds: [odd.id] });
  await mark(await addClass(-1), ['late', 'absent']);
  await addClass(1);

  const book = await lecturer.call(attendanceBookApi.book, { id: course.id });
  expect(book.sessions.map(({ marks }) => marks)).toEqual(['-LA', '']);
  const { bytes } = await lecturer.send(attendanceBookApi.export, { id: course.id });
  expect(bytes.toString().split('\r\n')).toEqual([
    '\ufeffStudent number,Name,Attended,Held,Percent,2027-03-07 09:00',
    `X1,"'=1+1",0,0,,`,
    expect.stringMatching(/,1,1,100\.0,Late$/),
    expect.stringMatching(/,0,1,0\.0,Absent$/),
    '',
  ]);
});

test('a student who is below 75% on attending the fourth class is alerted, once', async () => {
  const { students, course, addClass, mark } = await teaching(campus, 1);
  const counts = [];
  for (const status of ['absent', 'absent', 'present', 'present', 'absent']) {
    await mark(await addClass(counts.length - 5), [status]);
    counts.push((await campus.noticesOf(students[0], 'classes')).length);
  }
  expect(counts).toEqual([0, 0, 0, 1, 1]);
  expect(await campus.noticesOf(students[0], 'classes')).toEqual([`Check your attendance in ${course.code}`]);
});

test.each(['cancelled', 'cleared'])('a student is alerted when a class that they attended is %s', async (how) => {
  const { students, addClass, mark } = await teaching(campus, 1);
  const ids: string[] = [];
  for (const status of ['present', 'present', 'present', 'present', 'present', 'present', 'absent', 'absent']) {
    ids.push(await addClass(ids.length - 9));
    await mark(ids.at(-1), [status]);
  }
  expect(await campus.noticesOf(students[0], 'classes')).toEqual([]);
  if (how === 'cancelled') await campus.admin.call(timetableApi.cancelSession, { id: ids[0] });
  else await mark(ids[0], [null]);
  expect(await campus.noticesOf(students[0], 'classes')).toHaveLength(1);
});
