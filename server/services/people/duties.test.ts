import { expect, test } from 'vitest';
import { authApi } from '#models/accounts/auth.api';
import { securityApi } from '#models/accounts/security.api';
import { absencesApi } from '#models/attendance/absences.api';
import { attendanceReportApi } from '#models/attendance/attendance-report.api';
import { attendanceApi, attendanceBookApi } from '#models/attendance/attendance.api';
import { coursesApi } from '#models/courses/courses.api';
import { examsApi } from '#models/exams/exams.api';
import { filesApi } from '#models/files/files.api';
import { leaveApi } from '#models/hr/leave.api';
import { payslipsApi } from '#models/hr/payroll.api';
import { applicantsApi, openingsApi } from '#models/hr/recruitment.api';
import { importsApi } from '#models/imports/imports.api';
import { dashboardApi } from '#models/insights/dashboard.api';
import { auditApi } from '#models/operations/operations.api';
import { groupsApi } from '#models/people/groups.api';
import { peopleApi } from '#models/people/people.api';
import { earlyWarningApi } from '#models/insights/early-warning.api';
import { courseResultsApi, outlookApi } from '#models/results/course-results.api';
import { gradebookApi } from '#models/results/gradebook.api';
import { resultsApi } from '#models/results/results.api';
import { startCampus, useCampus } from '../../campus.testing';
import { upgradedCampus } from '../operations/upgrade/upgrade.testing';
import { publishedExam } from '../results/results.testing';
import { upload } from '../stage/actor';

const campus = useCampus();
const SIX = ['records', 'exams', 'fees', 'desk', 'hr', 'system'];
const JUNE = { type: 'sick', from: '2027-06-03', to: '2027-06-04', reason: 'Surgery' } as const;

test('the first administrator and those of 1.0.0 hold all six duties, and a new one none', async () => {
  expect((await campus.admin.call(authApi.me, {})).user.duties).toEqual(SIX);
  expect((await (await upgradedCampus()).admin.call(authApi.me, {})).user.duties).toEqual(SIX);
  const added = await campus.admin.call(peopleApi.create, { name: 'New', email: 'new@c.example', role: 'admin' });
  expect(added.duties).toEqual([]);
  const lecturer = { name: 'L', email: 'l@c.example', role: 'faculty', duties: ['hr'] };
  expect((await campus.admin.send(peopleApi.create, lecturer)).status).toBe(422);
});

test('a change of duties counts on the next request, is audited, and is told to the other holders of system', async () => {
  const [clerk, other] = [await campus.clerk('hr'), await campus.clerk('system')];
  await (await campus.person('faculty')).call(leaveApi.create, JUNE);
  expect(await campus.noticesOf(clerk)).toHaveLength(1);
  await campus.admin.call(peopleApi.update, { id: clerk.id, duties: ['desk'] });

  expect((await clerk.send(leaveApi.approvals)).status).toBe(403);
  expect(await campus.noticesOf(clerk)).toEqual(['Your duties have changed']);
  expect(await campus.noticesOf(other)).toEqual([`Ada Admin changed the duties of ${clerk.user.name}`]);
  const [entry] = (await other.call(auditApi.list, { personId: clerk.id })).items;
  expect((await other.call(auditApi.read, { id: entry!.id })).details).toMatchObject([{ before: 'hr', value: 'desk' }]);
});

test('one active holder of system stays, and giving it up needs a confirmation', async () => {
  const { admin, clerk } = await startCampus();
  await clerk('records');
  const giveUp = { id: admin.id, duties: ['fees'] };
  expect((await admin.send(peopleApi.update, { ...giveUp, confirmed: true })).body).toMatchObject({
    code: 'last_admin',
  });
  await clerk('system');
  for (const change of [giveUp, { id: admin.id, role: 'faculty' }])
    expect(await admin.send(peopleApi.update, change)).toMatchObject({
      status: 409,
      body: { code: 'needs_confirming' },
    });
  expect((await admin.send(peopleApi.update, { ...giveUp, confirmed: true })).body).toMatchObject({ duties: ['fees'] });
});

test.each([
  ['records', 'student'],
  ['hr', 'faculty'],
  ['system', 'admin'],
] as const)('%s can touch the account of no role but %s', async (duty, kept) => {
  const clerk = await campus.clerk(duty);
  for (const role of ['student', 'faculty', 'admin'] as const) {
    const { id } = await campus.person(role);
    const answers = [
      await clerk.send(peopleApi.issueTemporaryPassword, { id }),
      await clerk.send(peopleApi.update, { id, email: `taken${id}@c.example` }),
      await clerk.send(securityApi.ofPerson, { id }),
      await clerk.send(securityApi.endDevicesOf, { id }),
      await clerk.send(peopleApi.create, { name: 'N', email: `made${id}@c.example`, role, invite: true }),
    ];
    expect(
      answers.map(({ status }) => status),
      role,
    ).toEqual(role === kept ? [200, 200, 200, 200, 201] : Array(5).fill(403));
    if (role === kept)
      expect(await campus.noticesOf({ id })).toEqual([
        'You were given a temporary password',
        'Your e-mail address was changed',
      ]);
  }
});

test('no duty gains another through invitations, roles, imports or teaching', async () => {
  const [registrar, recruiter] = [await campus.clerk('records'), await campus.clerk('hr')];
  const waiting = { name: 'W', email: 'waiting@c.example', role: 'admin', duties: ['fees'], invite: true } as const;
  const { id } = await campus.admin.call(peopleApi.create, { ...waiting, duties: ['fees'] });
  expect(await registrar.call(peopleApi.invite, { by: 'link', userIds: [id] })).toEqual({ invited: 0, links: [] });
  expect(await registrar.call(peopleApi.read, { id })).not.toHaveProperty('passwordState');

  const lecturer = await campus.person('faculty');
  expect((await recruiter.send(peopleApi.update, { id: lecturer.id, role: 'admin' })).status).toBe(403);
  expect((await recruiter.send(peopleApi.update, { id: recruiter.id, duties: SIX })).status).toBe(403);
  const file = new File([`email,name,role\n${lecturer.user.email},Renamed,faculty`], 'people.csv');
  const report = await registrar.call(importsApi.importRoster, { kind: 'people', apply: true }, { file });
  expect(report).toMatchObject({ updated: 0, problems: [{ message: expect.stringContaining('HR duty') }] });

  const course = await campus.course();
  expect((await registrar.send(coursesApi.update, { id: course.id, facultyIds: [registrar.id] })).status).toBe(422);
});

test('a cashier who teaches reaches that course alone, and their own pay', async () => {
  const cashier = await campus.clerk('desk');
  const [own, other] = [await campus.course({ faculty: [cashier] }), await campus.course()];
  expect((await cashier.send(coursesApi.read, { id: own.id })).status).toBe(200);
  expect((await cashier.send(coursesApi.read, { id: other.id })).status).toBe(404);
  for (const userId of [cashier.id, campus.admin.id])
    await campus.admin.call(payslipsApi.create, { userId, month: '2026-02', gross: 100 });
  await campus.admin.call(payslipsApi.release, { month: '2026-02' });
  expect((await cashier.call(payslipsApi.list, {})).items).toMatchObject([{ userId: cashier.id }]);
});

test("a head decides their department's leave and reads its attendance, until another is named", async () => {
  const { head, department } = await campus.head();
  const [member, outsider] = [
    await campus.person('faculty', { departmentId: department.id }),
    await campus.person('faculty'),
  ];
  const course = await campus.course({ faculty: [member] });
  await campus.course({ faculty: [outsider] });
  const [request, own] = [await member.call(leaveApi.create, JUNE), await head.call(leaveApi.create, JUNE)];
  await outsider.call(leaveApi.create, JUNE);

  expect((await head.call(dashboardApi.read, {})).approvals).toMatchObject({ leave: 1 });
  expect(await campus.noticesOf(head)).toContain(`${member.user.name} has requested leave`);
  expect((await head.send(leaveApi.decide, { id: own.id, status: 'approved' })).status).toBe(422);
  expect(await head.call(leaveApi.decide, { id: request.id, status: 'approved' })).toMatchObject({
    status: 'approved',
  });
  expect((await head.call(attendanceApi.courses, {})).items).toMatchObject([{ courseId: course.id }]);
  expect((await head.send(coursesApi.read, { id: course.id })).status).toBe(404);

  const student = await campus.person('student', { departmentId: department.id });
  await student.call(absencesApi.create, { from: campus.term.start, to: campus.term.start, reason: 'Fever' });
  expect((await campus.noticesOf(head)).join()).toContain(student.user.name);

  await campus.admin.call(groupsApi.setHead, { id: department.id, userId: member.id });
  expect((await campus.noticesOf(head)).join()).not.toContain(student.user.name);
  expect((await head.send(leaveApi.approvals)).status).toBe(403);
  expect(await campus.noticesOf(head)).not.toContain(`${member.user.name} has requested leave`);
});

test('someone in HR who has applied sees nothing of their rivals, and cannot judge them', async () => {
  const [insider, rival] = [await campus.clerk('hr'), await campus.person('faculty')];
  const { id: departmentId } = await campus.admin.call(groupsApi.create, { kind: 'departments', name: 'Bursary' });
  const { id } = await campus.admin.call(openingsApi.create, { title: 'Dean', departmentId, closesAt: '2099-01-01' });
  await insider.call(openingsApi.apply, { id, fileId: await upload(insider, 'own.txt', 'Own') });
  const fileId = await upload(rival, 'rival.txt', 'Rival');
  const card = await rival.call(openingsApi.apply, { id, fileId });
  await campus.admin.call(applicantsApi.move, { id: card.id, stage: 'shortlisted' });

  expect((await insider.call(applicantsApi.list, { id })).items).toEqual([]);
  expect((await insider.send(applicantsApi.move, { id: card.id, stage: 'rejected' })).status).toBe(404);
  expect((await insider.send(filesApi.download, { id: fileId })).status).toBe(404);
  expect((await insider.send(openingsApi.update, { id, status: 'closed' })).status).toBe(403);
  expect((await insider.call(auditApi.list, { kind: 'staff', personId: rival.id })).items).toEqual([]);
  expect(await campus.noticesOf(insider)).not.toContain('New application for Dean');
  expect((await campus.admin.call(auditApi.list, { kind: 'staff', personId: rival.id })).total).toBeGreaterThan(0);
});

test("a head reads the marks and figures of their department's courses, and of no other", async () => {
  const { head, department } = await campus.head();
  const [member, students] = [
    await campus.person('faculty', { departmentId: department.id }),
    await campus.people('student', 2),
  ];
  const [own, other] = [await campus.course({ faculty: [member], students }), await campus.course({ students })];
  const exam = await publishedExam(campus, students, [
    { courseId: own.id, marks: [90, 10] },
    { courseId: other.id, marks: [80, 70] },
  ]);

  const reports = [resultsApi.report, attendanceReportApi.read];
  const reads = [
    ...[...reports, resultsApi.list, attendanceApi.courses, gradebookApi.list].map((route) => head.send(route, {})),
    ...reports.map((route) => head.send(route, { format: 'csv' })),
    head.send(outlookApi.board, { id: exam.id }),
  ];
  for (const { bytes } of await Promise.all(reads)) {
    expect(bytes.toString()).toContain(own.code);
    expect(bytes.toString()).not.toContain(other.code);
  }
  expect((await head.call(examsApi.list, { withDepartment: true })).items).toMatchObject([{ paperCount: 1 }]);
  expect((await head.call(resultsApi.report, {})).overall).toMatchObject({ sat: 2, passRate: 50 });
  expect((await head.call(dashboardApi.read, {})).departmentResults).toMatchObject({
    latest: { examId: exam.id, passRate: 50 },
  });
  for (const route of [gradebookApi.read, gradebookApi.export, courseResultsApi.working, attendanceBookApi.book])
    expect((await head.send(route, { id: other.id })).status, route.path).toBe(404);
  expect((await head.send(earlyWarningApi.list, { courseId: other.id })).status).toBe(404);

  const taught = await campus.course({ faculty: [head] });
  expect((await head.call(attendanceBookApi.book, { id: own.id })).isReadOnly).toBe(true);
  expect((await head.call(attendanceBookApi.book, { id: taught.id })).isReadOnly).toBeUndefined();
});

test("whoever filed an applicant's CV loses it with the duty", async () => {
  const clerk = await campus.clerk('hr');
  const { id: departmentId } = await campus.admin.call(groupsApi.create, { kind: 'departments', name: 'Library' });
  const { id } = await clerk.call(openingsApi.create, { title: 'Librarian', departmentId, closesAt: '2099-01-01' });
  const [fileId, ownId] = [await upload(clerk, 'cv.txt', 'A life'), await upload(clerk, 'notes.txt', 'Own notes')];
  await clerk.call(applicantsApi.create, { id, name: 'Outsider', email: 'outsider@elsewhere.example', fileId });
  const opens = async (file: string) => (await clerk.send(filesApi.download, { id: file })).status;
  expect(await opens(fileId)).toBe(200);
  await campus.admin.call(peopleApi.update, { id: clerk.id, duties: [] });
  expect([await opens(fileId), await opens(ownId)]).toEqual([404, 200]);
});
