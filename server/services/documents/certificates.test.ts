import { expect, test } from 'vitest';
import { idsOf } from '#models/base/ids';
import { certificatesApi } from '#models/documents/certificates.api';
import { documentsApi } from '#models/documents/documents.api';
import { invoicesApi } from '#models/fees/invoices.api';
import { studentsApi } from '#models/people/students.api';
import { advancementApi } from '#models/programmes/advancement.api';
import { programmesApi } from '#models/programmes/programmes.api';
import { useCampus } from '../../campus.testing';
import { pdfText } from '../../providers/pdf/read-pdf.testing';
import { PNG } from '../people/students/students.testing';
import { upload } from '../stage/actor';

const campus = useCampus();
const today = () => campus.clock.now().slice(0, 10);

async function obtain(student, kind) {
  const { id } = await student.call(certificatesApi.request, { kind });
  await campus.admin.call(certificatesApi.approve, { ids: [id] });
  const { document } = await student.call(certificatesApi.read, { id });
  const check = () => campus.visitor.call(documentsApi.verify, { token: document.link.split('/').at(-1) });
  return { id, document, check, standing: async () => (await check()).standing };
}

test('a certificate of enrolment holds until the student leaves, and then a leaving certificate does', async () => {
  const student = await campus.person('student');
  expect((await student.send(certificatesApi.request, { kind: 'leaving' })).body.code).toBe('not_entitled');
  const enrolment = await obtain(student, 'enrolment');
  expect(await enrolment.check()).toMatchObject({ standing: 'valid', serial: expect.stringMatching(/^EN-\d{6}$/) });
  expect(await pdfText((await student.send(certificatesApi.pdf, enrolment)).bytes)).toContain(
    `${student.user.name} is enrolled`,
  );
  await campus.admin.call(studentsApi.setStatus, { studentIds: [student.id], status: 'left', from: today() });
  expect([await enrolment.standing(), (await student.send(certificatesApi.pdf, enrolment)).status]).toEqual([
    'revoked',
    409,
  ]);

  const leaving = await obtain(student, 'leaving');
  expect(
    (await (await campus.clerk('exams')).send(documentsApi.revoke, { id: leaving.document.id, reason: 'No' })).status,
  ).toBe(404);
  await campus.admin.call(certificatesApi.refuse, { ids: [leaving.id], reason: 'Issued in error' });
  expect(await leaving.check()).toMatchObject({ standing: 'revoked', statement: null });
});

test('a first degree stays genuine after a second', async () => {
  const { admin } = campus;
  const student = await campus.person('student');
  const earn = async (name, on) => {
    const { id } = await admin.call(programmesApi.create, { name, credits: 0 });
    await admin.call(programmesApi.addStudents, { id, studentIds: [student.id] });
    await admin.call(advancementApi.graduate, { studentIds: [student.id], on });
    return obtain(student, 'degree');
  };
  const first = await earn('BA', '2024-06-30');
  await admin.call(studentsApi.setStatus, { studentIds: [student.id], status: 'studying', from: '2024-09-01' });
  const second = await earn('MA', '2026-06-30');
  expect([await first.standing(), await second.standing()]).toEqual(['valid', 'valid']);
  expect(second.document.statement.facts).toContainEqual({ label: 'Degree', value: 'MA' });
});

test('a certificate of fees is not shown to the clerk who issues it, and outlasts the next payment', async () => {
  const student = await campus.person('student');
  const payOne = async () => {
    const { id } = await campus.admin.call(invoicesApi.create, {
      studentId: student.id,
      items: [{ label: 'Tuition', amount: 50_000 }],
      dueDate: today(),
    });
    await campus.admin.call(invoicesApi.issue, { id });
    await campus.admin.send({ method: 'POST', path: '/invoices/:id/payments' } as never, { id, method: 'cash' });
  };
  await payOne();
  const certificate = await obtain(student, 'fees-paid');
  expect(certificate.document.statement.totals).toEqual([{ label: 'Total paid', value: '$500.00' }]);
  const clerk = await campus.clerk('records');
  expect([
    (await clerk.call(certificatesApi.read, certificate)).document,
    (await clerk.send(certificatesApi.pdf, certificate)).status,
  ]).toEqual([null, 404]);
  await payOne();
  expect(await certificate.standing()).toBe('valid');
});

test('cards print ten to a sheet, keep their serial numbers, and survive a damaged photo', async () => {
  const { admin } = campus;
  const students = await campus.people('student', 11);
  const damaged = Buffer.from(PNG).fill(0xff, 43, 52);
  for (const [index, bytes] of [PNG, damaged].entries())
    await admin.call(studentsApi.setPhoto, { id: students[index].id, fileId: await upload(admin, 'photo.png', bytes) });
  const print = async () => (await admin.send(certificatesApi.cards, { studentIds: idsOf(students) })).bytes;
  const sheets = await print();
  expect(sheets.toString('latin1')).toMatch(/\/Count 2\b/);
  const text = await pdfText(sheets);
  expect(text.match(/ID-\d{6}/g)).toHaveLength(11);
  expect(await pdfText(await print())).toBe(text);
  expect(await admin.call(certificatesApi.issue, { kind: 'degree', studentIds: [students[0].id] })).toMatchObject({
    issued: 0,
    leftOut: [{ reason: 'No degree has been conferred yet.' }],
  });
  expect(await admin.call(certificatesApi.issue, { kind: 'enrolment', studentIds: idsOf(students) })).toMatchObject({
    issued: 11,
  });
});
