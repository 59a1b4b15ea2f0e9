import { beforeEach, expect, test } from 'vitest';
import { enrolmentsApi } from '#models/courses/courses.api';
import { documentsApi } from '#models/documents/documents.api';
import { examFormsApi as api } from '#models/exams/exam-forms.api';
import { examsApi, papersApi } from '#models/exams/exams.api';
import { invoicesApi } from '#models/fees/invoices.api';
import { useCampus } from '../../campus.testing';
import { addToTallies } from '../../data/attendance/attendance-tallies';
import { pdfText } from '../../providers/pdf/read-pdf.testing';
import { addSeconds } from '../engine/time';
import { examWith } from './exams.testing';

const NOW = '2027-03-01T09:00:00Z';
const campus = useCampus({ now: NOW });
beforeEach(() => campus.clock.set(NOW));

async function twoPapers(count = 1) {
  const students = await campus.people('student', count);
  const courses = [await campus.course({ students }), await campus.course({ students })];
  const exam = await examWith(
    campus,
    courses.map(({ id }) => ({ courseId: id })),
  );
  return { ...exam, courses, students, student: students[0] };
}

const check = ({ link }: { link: string }) =>
  campus.visitor.call(documentsApi.verify, { token: link.split('/').at(-1) });

test('forms are taken from the opening instant to the closing one, and can be changed until then', async () => {
  const { id, paperIds, student, formOpen, formClose } = await twoPapers();
  const submitAt = (now: string, chosen = paperIds) => (
    campus.clock.set(now),
    student.send(api.submit, { id, paperIds: chosen })
  );
  expect(await submitAt(addSeconds(formOpen, -1))).toMatchObject({ status: 422, body: { code: 'form_closed' } });
  const first = await submitAt(formOpen);
  expect(first).toMatchObject({ status: 201, body: { status: 'submitted', paperIds } });
  expect((await submitAt(formClose, [paperIds[0]])).body).toMatchObject({ id: first.body.id });
  expect((await submitAt(addSeconds(formClose, 1))).status).toBe(422);
  expect((await student.call(examsApi.read, { id })).form.paperIds).toEqual([paperIds[0]]);
});

test("a form holds only papers of the student's own courses in that exam", async () => {
  const { id, student, courses } = await twoPapers();
  const foreign = await campus.admin.call(papersApi.create, { id, courseId: (await campus.course()).id, maxMarks: 10 });
  const elsewhere = await examWith(campus, [{ courseId: courses[0].id }]);
  for (const paperIds of [[], [foreign.id], elsewhere.paperIds])
    expect((await student.send(api.submit, { id, paperIds })).status).toBe(422);
});

test('a rejection needs a reason, and a form that changes is decided again', async () => {
  const { id, paperIds, students } = await twoPapers(2);
  const formIds = [];
  for (const student of students) formIds.push((await student.call(api.submit, { id, paperIds })).id);
  expect((await campus.admin.send(api.decide, { id, formIds, status: 'rejected' })).status).toBe(422);
  expect(await campus.admin.call(api.decide, { id, formIds, status: 'rejected', reason: 'No photo' })).toEqual({
    decided: 2,
  });
  expect((await students[1].call(examsApi.read, { id })).form).toMatchObject({
    status: 'rejected',
    reason: 'No photo',
  });

  const [student] = students;
  expect((await student.call(api.submit, { id, paperIds })).status).toBe('submitted');
  expect(await campus.admin.call(api.acceptClear, { id })).toEqual({ decided: 1 });
  expect((await student.call(api.submit, { id, paperIds })).status).toBe('accepted');
  expect((await student.call(api.submit, { id, paperIds: [paperIds[0]] })).status).toBe('submitted');
  expect((await campus.noticesOf(student)).slice(1)).toEqual([
    'Your form for Finals was not accepted',
    'Your hall ticket for Finals is ready',
  ]);
});

test('registering everyone fills in forms, leaves rejections and leavers alone, and does nothing twice', async () => {
  const { id, paperIds, students, courses } = await twoPapers(4);
  const [partial, rejected, leaver] = students;
  await partial.call(api.submit, { id, paperIds: [paperIds[0]] });
  const formIds = [(await rejected.call(api.submit, { id, paperIds })).id];
  await campus.admin.call(api.decide, { id, formIds, status: 'rejected', reason: 'Suspended' });
  await campus.admin.call(enrolmentsApi.withdraw, { id: courses[1].id, studentIds: [leaver.id] });

  expect(await campus.admin.call(api.registerEnrolled, { id })).toEqual({
    registered: 3,
    leftRejected: 1,
    leftOnHold: 0,
  });
  expect(await campus.admin.call(api.registerEnrolled, { id })).toEqual({
    registered: 0,
    leftRejected: 1,
    leftOnHold: 0,
  });
  expect((await campus.admin.call(papersApi.list, { id })).items).toMatchObject([
    { candidateCount: 3 },
    { candidateCount: 2 },
  ]);

  await campus.admin.call(examsApi.setStatus, { id, status: 'evaluating' });
  const accepted = (await campus.admin.call(api.list, { id, status: 'accepted' })).items.map((form) => form.id);
  expect(
    (await campus.admin.send(api.decide, { id, formIds: accepted, status: 'rejected', reason: 'Late' })).status,
  ).toBe(409);
});

test('low attendance and overdue fees warn the student and the office, and block nothing', async () => {
  const { admin } = campus;
  const { id, paperIds, students, courses } = await twoPapers(3);
  const [absentee, debtor] = students;
  const courseId = courses[0].id;
  await addToTallies(campus.db, [
    { courseId, studentId: absentee.id, present: 3, late: 1, absent: 4, excused: 0 },
    { courseId, studentId: debtor.id, present: 3, late: 0, absent: 1, excused: 0 },
  ]);
  const invoice = await admin.call(invoicesApi.create, {
    studentId: debtor.id,
    items: [{ label: 'Tuition', amount: 5000 }],
    dueDate: '2027-03-01',
  });
  await admin.call(invoicesApi.issue, { id: invoice.id });
  campus.clock.set('2027-03-02T09:00:00Z');
  for (const student of students) await student.call(api.submit, { id, paperIds });

  const warnings = [
    {
      lowAttendance: [{ courseId, courseCode: courses[0].code, percent: 50 }],
      hasOverdueFees: false,
      overdueFees: null,
    },
    { lowAttendance: [], hasOverdueFees: true, overdueFees: 5000 },
  ];
  expect([await absentee.call(api.warnings, { id }), await debtor.call(api.warnings, { id })]).toEqual(warnings);
  expect((await admin.call(api.list, { id, warned: true })).items.map((form) => form.warnings)).toEqual(warnings);
  expect(await admin.call(api.acceptClear, { id })).toEqual({ decided: 1 });
});

test('only those without a form are reminded, once', async () => {
  const { id, paperIds, students, formClose } = await twoPapers(2);
  await students[0].call(api.submit, { id, paperIds });
  for (const hoursLeft of [72, 47, 20]) {
    campus.clock.set(addSeconds(formClose, -3600 * hoursLeft));
    await campus.runJobs();
  }
  expect(await campus.noticesOf(students[0])).toEqual(['Exams scheduled: Finals']);
  expect(await campus.noticesOf(students[1])).toEqual(['Exams scheduled: Finals', 'Send your form for Finals']);
});

test("a hall ticket's link confirms what it says, until the paper moves or the form is rejected", async () => {
  const { id, paperIds, student, courses } = await twoPapers();
  const form = await student.call(api.submit, { id, paperIds });
  expect((await student.send(api.ticket, { id })).status).toBe(404);
  await campus.admin.call(api.acceptClear, { id });

  const first = await student.call(api.ticket, { id });
  expect((await campus.admin.call(api.ticket, { id, studentId: student.id })).link).toBe(first.link);
  const { kind, issuedAt, statement } = first;
  expect(await check(first)).toEqual({
    kind,
    serial: expect.stringMatching(/^HT-\d{6}$/),
    issuedAt,
    statement,
    standing: 'valid',
    institution: 'Test College',
    timeZone: 'UTC',
  });
  const text = await pdfText((await student.send(api.ticketPdf, { id })).bytes);
  for (const words of [student.user.name, courses[1].code, '11 Mar 2027, 09:00']) expect(text).toContain(words);

  await campus.admin.call(papersApi.update, { id: paperIds[0], date: '2027-03-20T09:00:00Z', maxMarks: 100 });
  expect(await check(first)).toMatchObject({ standing: 'superseded', statement });
  const second = await student.call(api.ticket, { id });
  expect((await check(second)).standing).toBe('valid');

  await campus.admin.call(api.decide, { id, formIds: [form.id], status: 'rejected', reason: 'Suspended' });
  expect(await check(second)).toMatchObject({ standing: 'revoked', statement: null });
  await expect(check({ link: `${second.link}x` })).rejects.toMatchObject({ status: 404 });
});

test('a revoked document stays revoked, and its replacement has a new link', async () => {
  const { id, student } = await twoPapers();
  await campus.admin.call(api.registerEnrolled, { id });
  const [lost, same] = await Promise.all([student.call(api.ticket, { id }), student.call(api.ticket, { id })]);
  expect(same.link).toBe(lost.link);
  await campus.admin.call(documentsApi.revoke, { id: lost.id, reason: 'Lost' });
  expect((await student.call(api.ticket, { id })).link).not.toBe(lost.link);
  const { items } = await campus.admin.call(documentsApi.list, { studentId: student.id });
  expect(items.map(({ standing }) => standing)).toEqual(['valid', 'revoked']);
});

test("a course's papers are sat together, also one that is added after the form was accepted", async () => {
  const { id, paperIds, students, courses } = await twoPapers(2);
  const [both, other] = students;
  await both.call(api.submit, { id, paperIds });
  await other.call(api.submit, { id, paperIds: [paperIds[1]] });
  await campus.admin.call(api.acceptClear, { id });
  const details = { id, courseId: courses[0].id, name: 'Practical', maxMarks: 20 };
  const practical = await campus.admin.call(papersApi.create, details);

  const formOf = async (student) => (await student.call(examsApi.read, { id })).form;
  expect(await formOf(both)).toMatchObject({ status: 'accepted', paperIds: expect.arrayContaining([practical.id]) });
  expect((await formOf(other)).paperIds).toEqual([paperIds[1]]);
  expect((await other.send(api.submit, { id, paperIds: [practical.id] })).body.fields.paperIds).toMatch(/one grade/);
});

test('a student who has sent a form is told of a paper that is added', async () => {
  const { id, paperIds, student } = await twoPapers();
  await student.call(api.submit, { id, paperIds });
  const { id: courseId } = await campus.course({ code: 'LATE1', title: 'Optics', students: [student] });
  await campus.admin.call(papersApi.create, { id, courseId, maxMarks: 20 });
  expect(await campus.noticesOf(student)).toContain('LATE1 Optics has been added to Finals');
});
