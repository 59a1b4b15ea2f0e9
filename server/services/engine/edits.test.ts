import { expect, test } from 'vitest';
import { announcementsApi } from '#models/messages/announcements.api';
import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import { authApi } from '#models/accounts/auth.api';
import { coursesApi } from '#models/courses/courses.api';
import { examsApi, papersApi } from '#models/exams/exams.api';
import { institutionApi } from '#models/people/institution.api';
import { invoicesApi } from '#models/fees/invoices.api';
import { leaveApi } from '#models/hr/leave.api';
import { waysToPayApi } from '#models/fees/payments.api';
import { payslipsApi } from '#models/hr/payroll.api';
import { peopleApi } from '#models/people/people.api';
import { openingsApi } from '#models/hr/recruitment.api';
import { termsApi } from '#models/courses/terms.api';
import { patternsApi, timetableApi } from '#models/timetable/timetable.api';
import { useCampus } from '../../campus.testing';
import { examWith } from '../exams/exams.testing';

const campus = useCampus({ now: '2027-03-10T12:00:00Z' });

/** What a form sends: the record as it was opened, with these edits. */
const edited = (opened, edits) => ({ ...opened, ...edits, opened });
const lines = (label, amount) => [{ label, amount }];
const term = (name) => campus.admin.call(termsApi.create, { name, start: '2027-04-01', end: '2027-06-30' });
const exam = async () => examWith(campus, [{ courseId: (await campus.course()).id }]);
const pattern = async () =>
  campus.admin.call(patternsApi.create, {
    id: (await campus.course()).id,
    weekday: 1,
    startTime: '09:00',
    endTime: '10:00',
  });
const session = async () =>
  campus.admin.call(timetableApi.createSession, {
    id: (await campus.course()).id,
    start: '2027-04-02T09:00:00Z',
    end: '2027-04-02T10:00:00Z',
  });
const invoice = async () =>
  campus.admin.call(invoicesApi.create, {
    studentId: (await campus.person('student')).id,
    items: lines('Tuition', 900),
    dueDate: '2027-04-01',
  });
async function payslip() {
  const { id: userId } = await campus.person('faculty');
  const { id, earningLines, deductionLines } = await campus.admin.call(payslipsApi.create, {
    userId,
    month: '2027-03',
    gross: 5000,
  });
  return { id, earningLines, deductionLines };
}

const assignment = async (course?) =>
  campus.admin.call(assignmentsApi.create, {
    id: (course ?? (await campus.course())).id,
    title: 'Essay',
    brief: 'Write',
    dueAt: '2027-04-01T12:00:00Z',
    maxMarks: 20,
  });
async function submission() {
  const student = await campus.person('student');
  const { id } = await assignment(await campus.course({ students: [student] }));
  return student.call(submissionsApi.submit, { id, text: 'Mine' });
}
const announcement = () =>
  campus.admin.call(announcementsApi.create, { title: 'Snow', body: 'Open', audience: { type: 'all' } });
const person = async () => campus.admin.call(peopleApi.read, { id: (await campus.person('student')).id });
const opening = () => campus.admin.call(openingsApi.create, { title: 'Tutor', closesAt: '2027-04-01' });

test.each([
  ['term', termsApi.update, () => term('Summer'), { end: '2027-07-15' }, { name: 'Summer term' }],
  ['exam', examsApi.update, exam, { formClose: '2027-03-19T12:00:00.000Z' }, { name: 'March finals' }],
  [
    'paper',
    papersApi.update,
    async () => (await exam()).papers[0],
    { date: '2027-03-25T09:00:00.000Z' },
    { room: 'Hall' },
  ],
  ['weekly class', patternsApi.update, pattern, { weekday: 2 }, { room: 'Hall' }],
  ['class', timetableApi.moveSession, session, { room: 'Hall' }, { end: '2027-04-02T11:00:00.000Z' }],
  ['draft invoice', invoicesApi.update, invoice, { items: lines('Tuition', 700) }, { dueDate: '2027-05-01' }],
  ['payslip', payslipsApi.update, payslip, { deductionLines: lines('Tax', 400) }, { earningLines: lines('Pay', 6000) }],
  ['allowances', leaveApi.setAllowances, async () => ({ sick: null, casual: null }), { sick: 10 }, { casual: 8 }],
  [
    'institution',
    institutionApi.update,
    async () => (await campus.admin.call(authApi.me, {})).institution,
    { name: 'New College' },
    { accent: 'plum' },
  ],
])("%s: an edit keeps a colleague's change to another field", async (_, route, open, theirs, mine) => {
  const opened = await open();
  await campus.admin.call(route, edited(opened, theirs));
  expect(await campus.admin.call(route, edited(opened, mine))).toMatchObject({ ...theirs, ...mine });
});

test('edits that do not fit together, or of the same lines, are refused and change nothing', async () => {
  const { admin } = campus;
  const autumn = await term('Autumn');
  await admin.call(termsApi.update, edited(autumn, { start: '2027-06-01' }));
  const refusal = { status: 409, body: { code: 'changed' } };
  expect(await admin.send(termsApi.update, edited(autumn, { end: '2027-05-01' }))).toMatchObject(refusal);

  const slip = await payslip();
  await admin.call(payslipsApi.update, edited(slip, { earningLines: [...slip.earningLines, ...lines('Bonus', 300)] }));
  expect(await admin.send(payslipsApi.update, edited(slip, { earningLines: lines('Pay', 6000) }))).toMatchObject(
    refusal,
  );
  expect(await admin.call(payslipsApi.read, { id: slip.id })).toMatchObject({ gross: 5300 });
});

test.each([
  ['term', termsApi.update, () => term('Winter'), 'end', '2027-07-15', '2027-07-20', 'the end to 15 Jul 2027'],
  ['paper', papersApi.update, async () => (await exam()).papers[0], 'room', 'Hall', 'Gym', 'the room to “Hall”'],
  ['grade', submissionsApi.grade, submission, 'marks', 12.5, 9, 'the marks to 12.5'],
  ['person', peopleApi.update, person, 'studentNo', 'S1', 'S2', 'the student number to “S1”'],
  ['course', coursesApi.update, () => campus.course(), 'credits', 4, 2, 'the credits to 4'],
  ['announcement', announcementsApi.update, announcement, 'body', 'Closed', 'Late start', 'the text to “Closed”'],
  ['opening', openingsApi.update, opening, 'description', 'Part time', 'Full time', 'the description to “Part time”'],
  [
    'assignment',
    assignmentsApi.update,
    () => assignment(),
    'dueAt',
    '2027-04-02T12:00:00.000Z',
    '2027-04-03T12:00:00.000Z',
    'the due time to Fri 2 Apr 2027, 12:00',
  ],
  [
    'ways to pay',
    waysToPayApi.update,
    () => campus.admin.call(waysToPayApi.read, {}),
    'instructions',
    'At the desk',
    'By transfer',
    'the instructions to “At the desk”',
  ],
])(
  '%s: of two edits of one field the first stands, until the second editor has been told of it',
  async (_, route, open, field, theirs, mine, told) => {
    const { admin } = campus;
    const opened = await open();
    await admin.call(route, edited(opened, { [field]: theirs }));
    expect(await admin.send(route, edited(opened, { [field]: mine }))).toMatchObject({
      status: 409,
      body: { code: 'changed', fields: { [field]: expect.stringContaining(told) } },
    });
    expect(await admin.call(route, edited(opened, { [field]: theirs }))).toMatchObject({ [field]: theirs });

    const insisted = { ...opened, [field]: mine, opened: { ...opened, [field]: undefined } };
    expect(await admin.call(route, insisted)).toMatchObject({ [field]: mine });
  },
);

test('two administrators who each add a lecturer do not take off the other one', async () => {
  const { admin } = campus;
  const [{ id }, [one, other]] = [await campus.course(), await campus.people('faculty', 2)];
  const opened = { facultyIds: [], title: 'As it was opened' };
  await admin.call(coursesApi.update, { id, facultyIds: [one.id], opened });
  expect(await admin.send(coursesApi.update, { id, facultyIds: [other.id], opened })).toMatchObject({ status: 409 });
  expect(await admin.call(coursesApi.update, { id, credits: 5, opened })).toMatchObject({ facultyIds: [one.id] });
});

test('the order in which lecturers were picked is no change', async () => {
  const { admin } = campus;
  const [{ id }, lecturers] = [await campus.course(), await campus.people('faculty', 2)];
  const { facultyIds } = await admin.call(coursesApi.update, { id, facultyIds: lecturers.map((one) => one.id) });
  const edit = { id, facultyIds: [], opened: { facultyIds: facultyIds.toReversed() } };
  expect(await admin.call(coursesApi.update, edit)).toMatchObject({ facultyIds: [] });
});

test('two changes of a weekly class at once leave its classes at the time that it shows', async () => {
  const { admin } = campus;
  const weekly = await pattern();
  await Promise.all(
    ['11:00', '12:00', '13:00'].map((endTime) => admin.call(patternsApi.update, { ...weekly, endTime })),
  );
  const [{ endTime }] = (await admin.call(patternsApi.list, { id: weekly.courseId })).items;
  const { items } = await admin.call(timetableApi.list, { courseId: weekly.courseId, from: '2027-03-11' });
  expect(new Set(items.map(({ end }) => end.slice(11, 16)))).toEqual(new Set([endTime]));
});

test('pinning an announcement as it is reworded keeps both changes', async () => {
  const { admin } = campus;
  const { id } = await announcement();
  const edits = [{ pinned: true }, { body: 'Closed' }, { title: 'Snow day' }];
  await Promise.all(edits.map((edit) => admin.call(announcementsApi.update, { id, ...edit })));
  expect(await admin.call(announcementsApi.read, { id })).toMatchObject(Object.assign({}, ...edits));
});

test('a long text is quoted from where the colleague changed it', async () => {
  const start = 'Write six hundred words on thin lenses, and say how you measured the focal length.';
  const opened = await campus.admin.call(assignmentsApi.create, {
    id: (await campus.course()).id,
    title: 'Lenses',
    brief: `${start} Bring it on Monday.`,
    dueAt: '2027-04-01T12:00:00Z',
    maxMarks: 20,
  });
  const save = (brief) => campus.admin.call(assignmentsApi.update, { id: opened.id, brief, opened });
  await save(`${start} Bring it on Friday.`);
  await expect(save(start)).rejects.toThrow('someone changed the brief to “…Bring it on Friday.”.');
});
