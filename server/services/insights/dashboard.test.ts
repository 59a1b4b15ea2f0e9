import { beforeAll, describe, expect, test } from 'vitest';
import { announcementsApi } from '#models/messages/announcements.api';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { attendanceReportApi } from '#models/attendance/attendance-report.api';
import { attendanceApi } from '#models/attendance/attendance.api';
import { peopleApi } from '#models/people/people.api';
import { dashboardApi } from '#models/insights/dashboard.api';
import { earlyWarningApi } from '#models/insights/early-warning.api';
import { examsApi } from '#models/exams/exams.api';
import { collectionApi, invoicesApi } from '#models/fees/invoices.api';
import { leaveApi } from '#models/hr/leave.api';
import { notificationsApi } from '#models/messages/notifications.api';
import { tilesFor } from '#models/insights/tiles';
import { timetableApi } from '#models/timetable/timetable.api';
import { fullStandingOf } from '#models/access/who';
import { startCampus } from '../../campus.testing';
import { openDemo } from '../../demo';
import { scratchStorage } from '../../storage/scratch.testing';
import type { College } from '../demo/college';

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
const ids = (items: { id: string }[]) => items.map(({ id }) => id);

test('an empty campus has quiet tiles, and a checklist that ticks itself', async () => {
  const campus = await startCampus();
  expect((await campus.admin.call(dashboardApi.read, {})).setup).toEqual({
    term: true,
    people: false,
    courses: false,
    timetable: false,
    invitations: false,
  });
  const student = await campus.person('student');
  expect((await campus.admin.call(dashboardApi.read, {})).setup).toMatchObject({ people: true, invitations: false });
  await campus.admin.call(peopleApi.invite, { by: 'link' });
  expect((await campus.admin.call(dashboardApi.read, {})).setup.invitations).toBe(true);
  expect(await student.call(dashboardApi.read, {})).toMatchObject({
    classes: [],
    attendance: { percent: null, flagged: false },
    nextExam: null,
  });

  const lecturer = await campus.person('faculty');
  await campus.course({ faculty: [lecturer], students: [student] });
  expect(await lecturer.call(earlyWarningApi.list, {})).toMatchObject({ items: [], levels: { too_early: 1 } });
});

describe('in the sample college', () => {
  let college: College;

  beforeAll(async () => {
    const storage = await scratchStorage();
    const demo = await openDemo(storage.environment);
    college = demo.college;
    return () => demo.server.close().finally(storage.remove);
  }, 120_000);

  test('each role gets its own tiles and no others', async () => {
    for (const person of [college.student, college.lecturer, college.admin]) {
      const names = Object.keys(await person.call(dashboardApi.read, {})).filter(
        (name) => name !== 'today' && name !== 'setup',
      );
      expect(names.sort()).toEqual([...tilesFor({ id: '', ...fullStandingOf(person.user.role) })].sort());
    }
  });

  test("every student's tiles equal their screens", async () => {
    for (const student of college.students.slice(0, 8)) {
      const home = await student.call(dashboardApi.read, {});
      const summary = await student.call(attendanceApi.summary, {});
      const unpaid = await student.call(invoicesApi.list, { status: 'unpaid' });
      expect(home.classes).toEqual((await student.call(timetableApi.list, { from: home.today, to: home.today })).items);
      expect(home.assignments.total).toBe((await student.call(assignmentsApi.list, { status: 'due' })).total);
      expect(home.attendance).toMatchObject({ percent: summary.overall.percent, flagged: summary.overall.flagged });
      expect(summary.items.find(({ code }) => code === home.attendance.weakest.code)).toMatchObject(
        home.attendance.weakest,
      );
      expect(home.balance.balance).toBe(sum(unpaid.items.map(({ outstanding }) => outstanding)));
      expect(ids(home.announcements)).toEqual(ids((await student.call(announcementsApi.list, { limit: 3 })).items));
      const coming = (await student.call(examsApi.schedule, {})).items.filter(
        ({ date }) => date >= new Date().toISOString(),
      );
      expect(home.nextExam?.date).toBe(coming[0]?.date);
    }
  });

  test("staff's tiles equal their screens", async () => {
    const { lecturer, admin } = college;
    const teaching = await lecturer.call(dashboardApi.read, {});
    const toGrade = (await lecturer.call(assignmentsApi.list, { status: 'submitted' })).items.map(
      ({ counts }) => counts.toGrade,
    );
    expect(teaching.grading.waiting).toBe(sum(toGrade));
    expect(teaching.grading.waiting).toBeGreaterThan(0);
    expect(teaching.leave.pending).toBe((await lecturer.call(leaveApi.list, { status: 'pending' })).total);

    const { collection, lowAttendance, approvals } = await admin.call(dashboardApi.read, {});
    expect(lowAttendance.students).toBe((await admin.call(attendanceApi.below, {})).students);
    expect(approvals.leave).toBe((await admin.call(leaveApi.list, { status: 'pending' })).total);
    expect(collection.outstanding).toBe((await admin.call(collectionApi.report, {})).totals.outstanding);
    expect(collection.collected).toBe(
      (await admin.call(collectionApi.report, { from: collection.month })).totals.collected,
    );
  });

  test("the attendance report has each course's own figures, on screen and in the export", async () => {
    const { items } = await college.admin.call(attendanceReportApi.read, {});
    const courses = (await college.admin.call(attendanceApi.courses, {})).items;
    expect(items).toEqual(courses.toSorted((a, b) => a.percent - b.percent));
    const lines = (await college.admin.send(attendanceReportApi.read, { format: 'csv' })).bytes
      .toString()
      .trim()
      .split('\r\n');
    expect(lines.slice(1).map((line) => Number(line.split(',').at(-4)))).toEqual(items.map(({ percent }) => percent));
  });

  test("early warning ranks a lecturer's own students, with reasons, and a message reaches only one", async () => {
    const { lecturer, current, students } = college;
    const own = current.courses.filter((taught) => taught.lecturer === lecturer).map(({ course }) => course.id);
    const { items } = await lecturer.call(earlyWarningApi.list, {});
    expect(items.map(({ risk }) => risk)).toEqual(items.map(({ risk }) => risk).sort((a, b) => b - a));
    expect(items.filter(({ courseId, reasons }) => !own.includes(courseId) || reasons.length === 0)).toEqual([]);
    const everyone = (await college.admin.call(earlyWarningApi.list, { limit: 500 })).items;
    expect(everyone.flatMap(({ courses }) => courses)).toEqual(
      expect.arrayContaining(items.flatMap(({ courses }) => courses)),
    );

    const [{ courseId, studentId }] = items;
    await lecturer.call(earlyWarningApi.message, { id: courseId, studentId, body: 'Come and see me.' });
    const told = [];
    for (const student of students)
      if ((await student.call(notificationsApi.list, { q: 'come and see me' })).total) told.push(student.id);
    expect(told).toEqual([studentId]);
    expect((await lecturer.call(earlyWarningApi.list, {})).items[0].messagedAt).not.toBeNull();
  });
});
