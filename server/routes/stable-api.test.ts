import { afterAll, beforeAll, expect, test } from 'vitest';
import { openStage } from '../campus.testing';

// The routes of docs/api.md, called as an operator's script would: by address, and without the contracts, so that
// renaming a path or a field there fails here. The tests tell one story, in order.

const PASSWORD = 'quiet harbour kettle';
const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();
const inDays = (days: number) => inHours(days * 24).slice(0, 10);

let opened, admin, lecturer, student, term, course;

beforeAll(async () => void (opened = await openStage({ environment: { SETUP_TOKEN: 'unattended' } })));
afterAll(() => opened.close());

function client({ accessToken = '', user = { id: '' } } = {}) {
  const send = async (status: number, request: string, payload?: object) => {
    const [method, path] = request.split(' ');
    const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
    const response = await opened.server.app.inject({ method, url: `/api${path}`, headers, payload });
    expect(response.statusCode, `${request}: ${response.body.slice(0, 200)}`).toBe(status);
    return String(response.headers['content-type']).includes('json') ? response.json() : response.body;
  };
  return Object.assign(send, { id: user.id });
}

function upload(name: string, text: string) {
  const form = new FormData();
  form.set('file', new File([text], name));
  return form;
}

const visitor = client();

async function newcomer(details) {
  const { email, temporaryPassword: password } = await admin(201, 'POST /users', details);
  const first = await visitor(200, 'POST /auth/login', { email, password });
  expect(first.mustChangePassword).toBe(true);
  const changed = await client(first)(200, 'POST /auth/change-password', {
    currentPassword: password,
    newPassword: PASSWORD,
  });
  return client(await visitor(200, 'POST /auth/refresh', { refreshToken: changed.refreshToken }));
}

test('set-up, people and courses', async () => {
  await visitor(200, 'GET /health');
  admin = client(
    await visitor(201, 'POST /setup', {
      token: 'unattended',
      institution: { name: 'College', timeZone: 'UTC', currency: 'USD' },
      admin: { name: 'Ada', email: 'ada@college.example', password: PASSWORD },
    }),
  );
  lecturer = await newcomer({ email: 'lee@college.example', name: 'Lee', role: 'faculty' });
  student = await newcomer({ email: 'sam@college.example', name: 'Sam', role: 'student', studentNo: '00731' });
  await visitor(200, 'POST /auth/reset', { email: 'nobody@college.example' });
  expect(await admin(200, 'GET /users?role=student&limit=10&offset=0&q=sam')).toMatchObject({
    total: 1,
    items: [{ studentNo: '00731' }],
  });

  term = await admin(201, 'POST /terms', { name: 'Spring', start: inDays(-30), end: inDays(60) });
  const people = { facultyIds: [lecturer.id], studentIds: [student.id] };
  course = await admin(201, 'POST /courses', { code: 'PH1', title: 'Optics', termId: term.id, credits: 4, ...people });
  expect(course).toMatchObject(people);
  expect((await student(200, 'GET /courses')).items).toMatchObject([{ id: course.id, code: 'PH1' }]);
});

test('imports', async () => {
  const file = () => upload('people.csv', 'email,name,role\nkim@college.example,Kim,student\nbroken,Bo,student\n');
  expect(await admin(200, 'POST /imports/people', file())).toMatchObject({
    created: 1,
    problems: [{ row: 3, message: expect.any(String) }],
  });
  await admin(200, 'POST /imports/people?apply=true', file());
  expect(await admin(200, 'POST /imports/people?apply=true', file())).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 1,
  });
  await admin(422, 'POST /imports/people', upload('people.csv', 'colour\nred\n'));

  const [kim] = (await admin(200, 'GET /users?q=kim')).items;
  expect(await admin(200, `POST /users/${kim.id}/temporary-password`, {})).toEqual({
    temporaryPassword: expect.any(String),
  });
  expect(await admin(200, `PATCH /users/${kim.id}`, { active: false })).toMatchObject({ active: false, name: 'Kim' });
});

test('attendance', async () => {
  const session = await admin(201, `POST /courses/${course.id}/sessions`, { start: inHours(-2), end: inHours(-1) });
  expect((await lecturer(200, `GET /sessions/${session.id}/attendance`)).items).toMatchObject([
    { studentId: student.id, status: null },
  ]);
  const mark = { sessionId: session.id, studentId: student.id };
  const synced = await lecturer(200, 'POST /sync/attendance', {
    sentAt: inHours(0),
    records: [{ ...mark, status: 'late', markedAt: inHours(-1) }],
  });
  expect(synced.results).toEqual([{ ...mark, outcome: 'saved' }]);
  expect((await student(200, 'GET /attendance/summary')).items).toMatchObject([
    { courseId: course.id, held: 1, percent: 100, flagged: false },
  ]);
});

test('materials and assignments', async () => {
  const file = await lecturer(201, 'POST /files', upload('notes.txt', 'Light bends.'));
  expect(file).toMatchObject({ name: 'notes.txt', mimeType: 'text/plain', sizeBytes: 12 });
  const material = await lecturer(201, `POST /courses/${course.id}/materials`, { title: 'Notes', fileId: file.id });
  expect(material).toMatchObject({
    courseId: course.id,
    title: 'Notes',
    fileUrl: `/api/files/${file.id}`,
    uploadedBy: lecturer.id,
  });
  expect(await student(200, `GET /files/${file.id}`)).toBe('Light bends.');

  const { id } = await lecturer(201, `POST /courses/${course.id}/assignments`, {
    title: 'Essay',
    brief: 'Write',
    dueAt: inHours(-24),
    maxMarks: 20,
  });
  const submission = await student(201, `POST /assignments/${id}/submissions`, { text: 'Done' });
  expect(submission).toMatchObject({
    assignmentId: id,
    studentId: student.id,
    late: true,
    status: 'submitted',
    marks: null,
  });
  expect((await lecturer(200, `GET /assignments/${id}/submissions`)).items).toMatchObject([
    { id: submission.id, text: 'Done' },
  ]);
  expect(await lecturer(200, `PUT /submissions/${submission.id}/grade`, { marks: 17.5 })).toMatchObject({
    marks: 17.5,
    status: 'graded',
  });
  await student(409, `POST /assignments/${id}/submissions`, { text: 'Again' });
  expect(await student(200, `GET /courses/${course.id}`)).toMatchObject({
    materials: [{ title: 'Notes' }],
    sessions: [{}],
    assignments: [{ maxMarks: 20 }],
  });
});

test('exams and results', async () => {
  const exam = await admin(201, 'POST /exams', {
    name: 'Finals',
    termId: term.id,
    formOpen: inHours(-1),
    formClose: inHours(1),
  });
  expect(exam.status).toBe('draft');
  const paper = await admin(201, `POST /exams/${exam.id}/papers`, {
    courseId: course.id,
    date: inHours(48),
    maxMarks: 50,
  });
  await admin(409, `POST /exams/${exam.id}/status`, { status: 'published' });
  await admin(200, `POST /exams/${exam.id}/status`, { status: 'scheduled' });
  const form = await student(201, `POST /exams/${exam.id}/forms`, { paperIds: [paper.id] });
  expect(form).toMatchObject({ examId: exam.id, studentId: student.id, paperIds: [paper.id], status: 'submitted' });
  await admin(200, `POST /exams/${exam.id}/register-enrolled`, {});
  await admin(200, `POST /exams/${exam.id}/status`, { status: 'evaluating' });
  await student(422, `POST /exams/${exam.id}/forms`, { paperIds: [paper.id] });

  const enter = (status, marks, was) =>
    lecturer(status, `PUT /papers/${paper.id}/marks`, { marks: [{ studentId: student.id, marks, was }] });
  await enter(422, 51, null);
  expect((await enter(200, 45, null)).results).toMatchObject([{ studentId: student.id, outcome: 'saved' }]);
  expect((await enter(200, 30, null)).results).toMatchObject([{ outcome: 'conflict' }]);
  expect(await student(200, `GET /results?examId=${exam.id}`)).toMatchObject({ items: [], gpa: null });

  await admin(200, `POST /exams/${exam.id}/status`, { status: 'published' });
  const result = { paperId: paper.id, studentId: student.id, marks: 45, grade: 'A+', gradePoint: 10 };
  expect(await student(200, `GET /results?examId=${exam.id}`)).toMatchObject({ items: [result], gpa: 10 });
  expect((await admin(200, `GET /results?examId=${exam.id}`)).items).toMatchObject([result]);
  expect((await student(200, 'GET /transcript')).cumulativeGpa).toBe(10);
});

test('fees', async () => {
  const draft = () =>
    admin(201, 'POST /invoices', {
      studentId: student.id,
      items: [{ label: 'Tuition', amount: 120_050 }],
      dueDate: inDays(7),
    });
  const invoice = await draft();
  expect(invoice).toMatchObject({ status: 'draft', total: 120_050, currency: 'USD', paidAt: null });
  await student(404, `GET /invoices/${invoice.id}`);
  expect((await admin(200, `POST /invoices/${invoice.id}/issue`, {})).status).toBe('issued');
  expect((await student(200, 'GET /invoices?status=issued')).items).toMatchObject([
    { id: invoice.id, items: [{ label: 'Tuition' }] },
  ]);
  const payment = await admin(201, `POST /invoices/${invoice.id}/payments`, { method: 'cheque', reference: '42' });
  expect(payment).toMatchObject({ invoiceId: invoice.id, amount: 120_050, status: 'succeeded' });
  expect(await student(200, `GET /invoices/${invoice.id}`)).toMatchObject({
    status: 'paid',
    payments: [{ id: payment.id }],
  });
  expect(await student(200, `GET /invoices/${invoice.id}/receipt`)).toMatch(/^%PDF/);
  await admin(409, `POST /invoices/${invoice.id}/void`, {});
  expect((await admin(200, `POST /invoices/${(await draft()).id}/void`, {})).status).toBe('void');
});

test('leave and pay', async () => {
  const ask = (status, from, to) => lecturer(status, 'POST /leave', { type: 'casual', from, to, reason: 'Family' });
  const request = await ask(201, '2027-06-03', '2027-06-05');
  expect(request).toMatchObject({ userId: lecturer.id, days: 3, status: 'pending' });
  expect((await ask(422, '2027-06-04', '2027-06-06')).fields).toBeDefined();
  expect(await admin(200, `POST /leave/${request.id}/decide`, { status: 'approved' })).toMatchObject({
    status: 'approved',
    decidedBy: admin.id,
  });
  const second = await ask(201, '2027-06-06', '2027-06-07');
  expect((await lecturer(200, `POST /leave/${second.id}/cancel`, {})).status).toBe('cancelled');
  expect((await lecturer(200, 'GET /leave')).total).toBe(2);

  const slip = { userId: lecturer.id, month: '2027-01', gross: 50_000 };
  await admin(422, 'POST /payslips', { ...slip, deductions: 60_000 });
  expect((await admin(201, 'POST /payslips', { ...slip, deductions: 10_000 })).net).toBe(40_000);
  expect((await lecturer(200, 'GET /payslips')).items).toEqual([]);
  await admin(200, 'POST /payslips/release', { month: '2027-01' });
  expect((await lecturer(200, 'GET /payslips')).items).toMatchObject([{ ...slip, net: 40_000 }]);
});

test('announcements, preferences, the dashboard and reports', async () => {
  await lecturer(201, 'POST /announcements', {
    title: 'Hello',
    body: 'Welcome',
    audience: { type: 'course', value: course.id },
  });
  expect((await student(200, 'GET /announcements')).items).toMatchObject([{ title: 'Hello', authorId: lecturer.id }]);
  expect((await student(200, 'GET /notifications')).items[0].title).toBe('Hello');
  await student(201, 'POST /devices', { token: 'opaque', platform: 'android' });

  const preferences = { theme: 'dark', textScale: 1.2, tiles: ['balance'], topics: ['results'] };
  await student(200, 'PUT /preferences', preferences);
  expect(await student(200, 'GET /preferences')).toEqual(preferences);
  expect((await student(200, 'GET /dashboard')).attendance.percent).toBe(100);
  for (const report of ['attendance', 'results', 'fees']) {
    await admin(200, `GET /reports/${report}`);
    expect(await admin(200, `GET /reports/${report}?format=csv`)).toMatch(/^\ufeff.+\r\n.+/);
  }
});
