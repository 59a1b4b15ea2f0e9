import { expect, test } from 'vitest';
import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import { enrolmentsApi } from '#models/courses/courses.api';
import { leaveApi } from '#models/hr/leave.api';
import { dashboardApi } from '#models/insights/dashboard.api';
import { earlyWarningApi } from '#models/insights/early-warning.api';
import { announcementsApi } from '#models/messages/announcements.api';
import { startCampus } from '../../campus.testing';
import { DAY } from '../../config/lifetimes';
import { teaching } from '../attendance/attendance.testing';

const NOW = '2027-03-10T12:00:00Z';

test('good marks hide neither low attendance nor a run of absences, and an on-time first version is not late', async () => {
  const campus = await startCampus({ now: NOW });
  const { lecturer, students, course, addClass, mark } = await teaching(campus, 3);
  const essay = { id: course.id, title: 'Essay', brief: '', dueAt: '2027-03-11T12:00:00Z', maxMarks: 10 };
  const { id } = await lecturer.call(assignmentsApi.create, essay);
  for (const student of students) await student.call(submissionsApi.submit, { id, text: 'On time' });
  campus.later(2 * DAY);
  for (const student of students) {
    const improved = await student.call(submissionsApi.submit, { id, text: 'Improved' });
    await lecturer.call(submissionsApi.grade, { id: improved.id, marks: 10 });
  }
  for (let ago = 14; ago >= 1; ago--)
    await mark(await addClass(-ago), [
      ago % 4 === 2 ? 'absent' : 'present',
      ago <= 3 ? 'absent' : 'present',
      'present',
    ]);

  const { items } = await lecturer.call(earlyWarningApi.list, {});
  expect(items.map(({ studentId, reasons }) => [studentId, reasons])).toEqual([
    [students[0].id, ['attendance 71.4%']],
    [students[1].id, ['attendance 78.6%', 'absent from the last 3 classes']],
  ]);
});

test('a student shows once, with what was sent to them and by whom, for the courses in view', async () => {
  const campus = await startCampus({ now: NOW });
  const [first, second] = [await teaching(campus, 1), await teaching(campus, 0)];
  const [student] = first.students;
  await campus.admin.call(enrolmentsApi.add, { id: second.course.id, studentIds: [student.id] });
  second.students.push(student);
  for (const { lecturer, course, addClass, mark } of [first, second]) {
    await mark(await addClass(), ['absent']);
    await lecturer.call(earlyWarningApi.message, {
      id: course.id,
      studentId: student.id,
      body: `About ${course.code}`,
    });
  }
  const from = ({ lecturer, course }) => ({ senderName: lecturer.user.name, body: `About ${course.code}` });
  expect(await campus.admin.call(earlyWarningApi.list, {})).toMatchObject({
    levels: { medium: 1 },
    items: [{ courses: [{}, {}], messages: [from(second), from(first)] }],
  });
  expect((await first.lecturer.call(earlyWarningApi.list, {})).items).toMatchObject([{ messages: [from(first)] }]);
});

test.each([3, 9])('Home shows the news beside %i pins, and counts only requests that can be decided', async (pins) => {
  const { admin, clerk } = await startCampus({ now: NOW });
  const post = (title, pinned) =>
    admin.call(announcementsApi.create, { title, body: 'Text', pinned, audience: { type: 'all' } });
  for (let pin = 0; pin < pins; pin++) await post('Pin', true);
  await post('Urgent', false);
  await clerk('hr');
  await admin.call(leaveApi.create, { type: 'sick', from: '2027-03-11', to: '2027-03-11' });
  const { announcements, approvals } = await admin.call(dashboardApi.read, {});
  expect(announcements.map(({ title }) => title)).toEqual(['Pin', 'Pin', 'Pin', 'Urgent']);
  expect(approvals.leave).toBe(0);
});
