import { expect, test } from 'vitest';
import { examFormsApi } from '#models/exams/exam-forms.api';
import { examsApi, papersApi } from '#models/exams/exams.api';
import { holdsApi } from '#models/fees/holds/holds.api';
import { resultsApi } from '#models/results/results.api';
import { startCampus, useCampus } from '../../../campus.testing';
import { examWith } from '../../exams/exams.testing';
import { publishedExam } from '../../results/results.testing';
import { bill, take } from '../fees.testing';

const campus = useCampus({ now: '2027-03-01T10:00:00Z' });

test('a hold is off at first, says how to lift it, hides the amount from the exam office, and lifts itself', async () => {
  const { admin } = campus;
  const [student, officer] = [await campus.person('student'), await campus.clerk('exams')];
  const course = await campus.course({ students: [student] });
  const window = { formOpen: '2027-02-01T00:00:00Z', formClose: '2027-03-20T00:00:00Z' };
  const { id } = await admin.call(examsApi.create, { name: 'Finals', termId: course.termId, ...window });
  const paper = await admin.call(papersApi.create, {
    id,
    courseId: course.id,
    maxMarks: 100,
    date: '2027-04-01T09:00:00Z',
  });
  await admin.call(examsApi.setStatus, { id, status: 'scheduled' });
  await bill(campus, student, 12_345, '2027-02-01');
  const submit = () => student.send(examFormsApi.submit, { id, paperIds: [paper.id] });
  expect((await submit()).status).toBeLessThan(300);
  expect((await officer.call(examFormsApi.list, { id })).items[0].warnings).toMatchObject({
    hasOverdueFees: true,
    overdueFees: null,
  });
  await admin.call(examFormsApi.registerEnrolled, { id });

  expect((await officer.send(holdsApi.setRules, { dues: ['exam-form'] })).status).toBe(403);
  await admin.call(holdsApi.setRules, { dues: ['exam-form', 'hall-ticket'], tolerated: 100 });
  expect(await submit()).toMatchObject({
    status: 422,
    body: { code: 'on_hold', message: expect.stringContaining('$123.45') },
  });
  const refused = await officer.send(examFormsApi.ticket, { id, studentId: student.id });
  expect(refused.body.code).toBe('on_hold');
  expect(JSON.stringify([refused.body, await officer.call(holdsApi.ofStudent, { id: student.id })])).not.toMatch(/123/);

  const exception = {
    studentId: student.id,
    cause: 'dues',
    target: 'hall-ticket',
    until: '2027-03-01',
    reason: 'Loan agreed',
  };
  expect((await officer.send(holdsApi.except, exception)).status).toBe(403);
  const granted = await admin.call(holdsApi.except, exception);
  expect((await officer.call(holdsApi.exceptions, {})).items).toMatchObject([{ reason: null }]);
  expect([(await student.send(examFormsApi.ticket, { id })).status, (await submit()).status]).toEqual([200, 422]);
  await admin.call(holdsApi.endException, granted);
  await take(campus, student, 12_245);
  expect((await student.call(holdsApi.ofStudent, { id: student.id })).items).toEqual([]);
});

test('low attendance holds until it recovers', async () => {
  const student = await campus.person('student');
  const { id: courseId, code } = await campus.course({ students: [student] });
  await campus.admin.call(holdsApi.setRules, { attendance: ['registration'] });
  await campus.db
    .insertInto('attendanceTallies')
    .values({ courseId, studentId: student.id, present: 1, late: 0, absent: 1 })
    .execute();
  const holds = async () => (await student.call(holdsApi.ofStudent, { id: student.id })).items;
  expect(await holds()).toEqual([{ on: 'registration', cause: 'attendance', message: expect.stringContaining(code) }]);
  await campus.db.updateTable('attendanceTallies').set({ present: 3 }).execute();
  expect(await holds()).toEqual([]);
});

test('registering everyone leaves out a form on hold until it lifts, but a mid-term enters all', async () => {
  const own = await startCampus();
  const [debtor, other] = await own.people('student', 2);
  const { id: courseId } = await own.course({ students: [debtor, other] });
  await bill(own, debtor, 5000, '2020-01-01');
  await own.admin.call(holdsApi.setRules, { dues: ['exam-form'] });
  const { id } = await examWith(own, [{ courseId }]);
  const register = () => own.admin.call(examFormsApi.registerEnrolled, { id });
  expect(await register()).toEqual({ registered: 1, leftRejected: 0, leftOnHold: 1 });
  expect((await own.admin.call(examFormsApi.list, { id })).items).toMatchObject([{ studentId: other.id }]);

  const midTerm = await examWith(own, [{ courseId }], 'evaluating', { name: 'Mid-term', kind: 'interim' });
  expect((await own.admin.call(examFormsApi.list, { id: midTerm.id })).total).toBe(2);

  await take(own, debtor, 5000);
  await bill(own, other, 5000, '2020-01-01');
  expect(await register()).toEqual({ registered: 1, leftRejected: 0, leftOnHold: 0 });
});

test('a transcript on hold is issued to nobody until the fees are paid, and the results stay readable', async () => {
  const own = await startCampus();
  const [student, officer] = [await own.person('student'), await own.clerk('exams')];
  const { id: courseId } = await own.course({ students: [student] });
  await publishedExam(own, [student], [{ courseId, marks: [80] }]);
  await bill(own, student, 12_345, '2020-01-01');
  await own.admin.call(holdsApi.setRules, { dues: ['transcript'] });
  expect((await student.send(resultsApi.transcriptPdf)).body).toMatchObject({
    code: 'on_hold',
    message: expect.stringContaining('$123.45'),
  });
  expect((await officer.send(resultsApi.transcriptPdf, { studentId: student.id })).body).toMatchObject({
    code: 'on_hold',
    message: expect.not.stringContaining('123'),
  });
  expect(await own.db.selectFrom('documents').select('id').where('kind', '=', 'transcript').execute()).toEqual([]);
  expect((await student.send(resultsApi.transcript)).status).toBe(200);
  await take(own, student, 12_345);
  expect((await student.send(resultsApi.transcriptPdf)).status).toBe(200);
});
