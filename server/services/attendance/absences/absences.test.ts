import fc from 'fast-check';
import { expect, test } from 'vitest';
import { absencesApi } from '#models/attendance/absences.api';
import { attendanceReportApi } from '#models/attendance/attendance-report.api';
import { standingIn } from '#models/attendance/attendance-book';
import { attendanceApi, attendanceBookApi } from '#models/attendance/attendance.api';
import { addDays } from '#models/base/days';
import { enrolmentsApi, coursesApi } from '#models/courses/courses.api';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { holdsApi } from '#models/fees/holds/holds.api';
import { filesApi } from '#models/files/files.api';
import { dashboardApi } from '#models/insights/dashboard.api';
import { notificationsApi } from '#models/messages/notifications.api';
import { institutionApi } from '#models/people/institution.api';
import { peopleApi } from '#models/people/people.api';
import { importsApi } from '#models/imports/imports.api';
import { registrationApi, registrationOfficeApi } from '#models/programmes/registration.api';
import { startCampus } from '../../../campus.testing';
import { twoSections } from '../../courses/teaching.testing';
import { upload } from '../../stage/actor';
import { teaching } from '../attendance.testing';

const day = (offset) => addDays('2027-03-22', offset);
const days = (from, to) => ({ from: day(from), to: day(to), reason: 'Glandular fever' });

/** Present at two classes, then absent from three; one is tomorrow, and two are later. */
async function illness() {
  const campus = await startCampus({ now: '2027-03-22T09:00:00Z', institution: { timeZone: 'Europe/Warsaw' } });
  const course = await teaching(campus, 2);
  const classes = [];
  for (const ahead of [-7, -6, -3, -2, -1, 1, 9, 10]) classes.push(await course.addClass(ahead));
  for (const [index, id] of classes.slice(0, 5).entries())
    await course.mark(id, [index < 2 ? 'present' : 'absent', 'present']);
  const [student] = course.students;
  const { head, department } = await campus.head();
  await campus.admin.call(peopleApi.update, { id: student.id, departmentId: department.id });
  const figures = async () => (await student.call(attendanceApi.summary, {})).items[0];
  const setWork = (dueAt) =>
    course.lecturer.call(assignmentsApi.create, {
      id: course.course.id,
      title: 'Essay',
      brief: 'Write.',
      dueAt,
      maxMarks: 10,
    });
  const dueFor = async ({ id }) =>
    (
      await campus.db
        .selectFrom('extensions')
        .select('dueAt')
        .where('assignmentId', '=', id)
        .where('studentId', '=', student.id)
        .executeTakeFirst()
    )?.dueAt;
  return { ...course, campus, classes, student, head, figures, setWork, dueFor };
}

test('one approval does what its preview said, and the lecturer learns only the dates', async () => {
  const { campus, course, lecturer, student, head, classes, figures, setWork, dueFor, statuses } = await illness();
  const essay = await setWork('2027-03-23T22:59:00Z');
  const fileId = await upload(student, 'note.txt', 'Unfit for study');
  const { id } = await student.call(absencesApi.create, { ...days(-3, 1), fileId });
  expect(await figures()).toMatchObject({ percent: 40, flagged: true, remaining: 3 });
  expect((await head.call(dashboardApi.read, {})).approvals.absences).toBe(1);
  // Five days on, at 23:59 still, though the clocks change.
  const movedTo = '2027-03-28T21:59:00.000Z';
  expect(await head.call(absencesApi.preview, { id })).toMatchObject({
    students: [
      { courses: [{ absences: 3, unmarked: 1, before: 40, after: 100, flagged: false }], deadlines: [{ movedTo }] },
    ],
    lecturers: [lecturer.user.name],
  });

  await head.call(absencesApi.decide, { id, status: 'approved' });
  expect(await figures()).toMatchObject({
    held: 2,
    percent: 100,
    flagged: false,
    excused: 3,
    rawPercent: 40,
    remaining: 2,
  });
  expect(await dueFor(essay)).toBe(movedTo);
  expect(await statuses(classes[2])).toEqual(['absent', 'present']);
  expect((await lecturer.call(attendanceBookApi.read, { id: classes[5] })).items.map(({ excused }) => excused)).toEqual(
    [true, false],
  );
  expect(await campus.admin.call(attendanceReportApi.read, {})).toMatchObject({
    percent: 100,
    rawPercent: 70,
    excused: 3,
  });
  const told = await lecturer.call(notificationsApi.list, {});
  expect(told.items[0].title).toBe(`${student.user.name} is excused for 19 Mar 2027 to 23 Mar 2027`);
  expect(JSON.stringify([told, await lecturer.call(attendanceBookApi.book, course)])).not.toContain('fever');
  for (const [reader, status] of [
    [lecturer, 404],
    [head, 200],
    [await campus.clerk('records'), 200],
    [await campus.clerk('hr'), 404],
  ])
    expect((await reader.send(filesApi.download, { id: fileId })).status).toBe(status);

  await head.call(absencesApi.withdraw, { id, reason: 'The note was for another week' });
  expect(await figures()).toMatchObject({ percent: 40, flagged: true, excused: 0 });
  expect(await dueFor(essay)).toBeUndefined();
});

test('an approval lifts an attendance hold, and withdrawing it brings the hold back', async () => {
  const { campus, student, head } = await illness();
  await campus.admin.call(holdsApi.setRules, { attendance: ['hall-ticket'] });
  const holds = async () => (await student.call(holdsApi.ofStudent, { id: student.id })).items;
  const { id } = await student.call(absencesApi.create, days(-3, 1));
  expect(await holds()).toHaveLength(1);
  await head.call(absencesApi.decide, { id, status: 'approved' });
  expect(await holds()).toEqual([]);
  await head.call(absencesApi.withdraw, { id, reason: 'The note was for another week' });
  expect(await holds()).toHaveLength(1);
});

test('requests may not overlap, and only a pending one is cancelled or decided', async () => {
  const { student, head, figures } = await illness();
  const first = await student.call(absencesApi.create, days(-3, -2));
  expect((await student.send(absencesApi.create, days(-2, 0))).body.code).toBe('overlap');
  expect((await student.send(absencesApi.create, days(2, 1))).status).toBe(422);
  await student.call(absencesApi.cancel, first);
  expect((await head.send(absencesApi.decide, { id: first.id, status: 'approved' })).status).toBe(409);
  const { id } = await student.call(absencesApi.create, days(-2, 0));
  await head.call(absencesApi.decide, { id, status: 'rejected', note: 'No certificate' });
  expect((await head.send(absencesApi.withdraw, { id, reason: 'None' })).status).toBe(409);
  expect((await figures()).percent).toBe(40);
});

test("a team is previewed and excused, and withdrawing gives back a lecturer's own extension", async () => {
  const { campus, lecturer, students, student, setWork, dueFor } = await illness();
  const essay = await setWork('2027-03-23T11:00:00Z');
  await lecturer.call(assignmentsApi.extend, { id: essay.id, studentId: student.id, dueAt: '2027-03-24T11:00:00Z' });
  const trip = {
    ...days(1, 2),
    studentIds: students.map(({ id }) => id),
    fileId: await upload(campus.admin, 'team.txt', 'Names'),
  };
  const preview = await campus.admin.call(absencesApi.grant, trip);
  expect((await student.call(absencesApi.list, {})).total).toBe(0);
  expect(await campus.admin.call(absencesApi.grant, { ...trip, apply: true })).toEqual(preview);
  expect(await dueFor(essay)).toBe('2027-03-26T11:00:00.000Z');
  expect((await campus.noticesOf(lecturer)).at(-1)).toBe('2 students are excused for 23 Mar 2027 to 24 Mar 2027');
  const [own] = (await student.call(absencesApi.list, {})).items;
  expect(own).toMatchObject({ status: 'approved', file: null });
  await campus.admin.call(absencesApi.withdraw, { id: own.id, reason: 'Stayed behind' });
  expect(await dueFor(essay)).toBe('2027-03-24T11:00:00.000Z');
});

test.each([
  ['earlier', 'earlier', undefined],
  ['earlier', 'later', '2027-03-25T11:00:00.000Z'],
  ['later', 'earlier', undefined],
  ['later', 'later', '2027-03-25T11:00:00.000Z'],
])('a deadline passes two absences, the %s approved first, and returns without the %s', async (first, gone, left) => {
  const { student, head, setWork, dueFor } = await illness();
  const essay = await setWork('2027-03-23T11:00:00Z');
  const asked = {
    earlier: await student.call(absencesApi.create, days(0, 1)),
    later: await student.call(absencesApi.create, days(3, 4)),
  };
  for (const which of new Set([first, 'earlier', 'later']))
    await head.call(absencesApi.decide, { id: asked[which].id, status: 'approved' });
  expect(await dueFor(essay)).toBe('2027-03-27T11:00:00.000Z');
  await head.call(absencesApi.withdraw, { id: asked[gone].id, reason: 'The note was for another week' });
  expect(await dueFor(essay)).toBe(left);
});

test('an edit of the work neither moves a deadline again nor brings back one that the lecturer removed', async () => {
  const { lecturer, student, head, setWork, dueFor } = await illness();
  await head.call(absencesApi.decide, { ...(await student.call(absencesApi.create, days(0, 1))), status: 'approved' });
  const { id } = await setWork('2027-03-23T11:00:00Z');
  await lecturer.call(assignmentsApi.update, { id, title: 'Long essay' });
  expect(await dueFor({ id })).toBe('2027-03-25T11:00:00.000Z');
  await lecturer.call(assignmentsApi.removeExtension, { id, studentId: student.id });
  await lecturer.call(assignmentsApi.update, { id, title: 'Short essay' });
  expect(await dueFor({ id })).toBeUndefined();
});

test('the work of a new group or course does not fall due while the student is excused', async () => {
  const campus = await startCampus();
  const { course, ana, b, place, set } = await twoSections(campus);
  const { id } = await set({ groupId: b.id });
  const away = { from: '2027-01-11', to: '2027-01-12', reason: 'Regatta' };
  await campus.admin.call(absencesApi.grant, { ...away, studentIds: [ana.id], apply: true });
  await place('Section B', ana);
  expect((await ana.call(assignmentsApi.read, { id })).dueAt).toBe('2027-01-13T12:00:00.000Z');

  const [latecomer, forAll] = [await campus.person('student'), await set()];
  await campus.admin.call(absencesApi.grant, { ...away, studentIds: [latecomer.id], apply: true });
  await campus.admin.call(enrolmentsApi.add, { id: course.id, studentIds: [latecomer.id] });
  expect((await latecomer.call(assignmentsApi.read, { id: forAll.id })).dueAt).toBe('2027-01-13T12:00:00.000Z');

  const [imported, registered] = await campus.people('student', 2);
  await campus.admin.call(absencesApi.grant, { ...away, studentIds: [imported.id, registered.id], apply: true });
  const file = new File([`student,course,term\n${imported.user.email},${course.code},${campus.term.name}`], 'late.csv');
  await campus.admin.call(importsApi.importRoster, { kind: 'enrolments', apply: true }, { file });
  await campus.admin.call(coursesApi.update, { id: course.id, seats: 50 });
  const window = { id: campus.term.id, opens: '2020-01-01T00:00:00Z', closes: '2099-01-01T00:00:00Z' };
  await campus.admin.call(registrationOfficeApi.setWindow, window);
  await registered.call(registrationApi.register, { id: course.id });
  for (const student of [imported, registered])
    expect((await student.call(assignmentsApi.read, { id: forAll.id })).dueAt).toBe('2027-01-13T12:00:00.000Z');
});

test('the threshold is a setting, which a request without it leaves alone', async () => {
  const { campus, lecturer, students, classes, mark, figures } = await illness();
  await mark(classes[5], [undefined, 'absent']);
  const institution = { name: 'Test College', timeZone: 'Europe/Warsaw', currency: 'USD' };
  const below = async (attendanceThreshold) => {
    await campus.admin.call(institutionApi.update, { ...institution, attendanceThreshold });
    return [(await figures()).flagged, (await lecturer.call(attendanceApi.below, {})).total];
  };
  expect([await below(85), await below(undefined), await below(null), await below(41), await below(40)]).toEqual([
    [true, students.length],
    [true, 2],
    [true, 1],
    [true, 1],
    [false, 0],
  ]);
});

test('granting and withdrawing changes no mark, whenever marks arrive, and every figure follows from both', async () => {
  const campus = await startCampus({ now: '2027-03-22T09:00:00Z' });
  const step = fc.oneof(
    fc.record({ mark: fc.nat(3), status: fc.constantFrom('present', 'absent', 'absent', null) }),
    fc.record({ grant: fc.nat(3), length: fc.nat(2) }),
    fc.record({ withdraw: fc.nat(2) }),
  );
  const run = async (steps) => {
    const {
      course,
      lecturer,
      students: [student],
      addClass,
      mark,
    } = await teaching(campus, 1);
    const classes = [await addClass(0), await addClass(1), await addClass(2), await addClass(3)];
    const [marks, approvals] = [classes.map(() => null), []];
    for (const each of steps) {
      campus.later(1);
      if ('mark' in each) await mark(classes[each.mark], [(marks[each.mark] = each.status)]);
      else if ('grant' in each) {
        await campus.admin.call(absencesApi.grant, {
          ...days(each.grant, each.grant + each.length),
          studentIds: [student.id],
          apply: true,
        });
        approvals.push((await student.call(absencesApi.list, {})).items[0]);
      } else
        for (const { id } of approvals.splice(each.withdraw, 1))
          await campus.admin.call(absencesApi.withdraw, { id, reason: 'No' });

      const isExcused = (index) => approvals.some(({ from, to }) => from <= day(index) && day(index) <= to);
      const excused = marks.filter((status, index) => status === 'absent' && isExcused(index)).length;
      const expected = { held: marks.filter(Boolean).length - excused, excused };
      const book = await lecturer.call(attendanceBookApi.book, course);
      expect(book.sessions.map((session) => session.marks || '-')).toEqual(
        marks.map((status) => status?.[0].toUpperCase() ?? '-'),
      );
      expect(standingIn(book, 0, 75)).toMatchObject(expected);
      expect((await student.call(attendanceApi.summary, {})).items).toMatchObject([expected]);
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 10 }), run), { seed: 23, numRuns: 12 });
});
