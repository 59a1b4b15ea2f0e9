import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import { coursesApi, enrolmentsApi } from '#models/courses/courses.api';
import { filesApi } from '#models/files/files.api';
import { peopleApi } from '#models/people/people.api';
import { instantOfWallClock } from '#models/base/wall-clock';
import { startCampus, useCampus } from '../../campus.testing';
import { countAwaitingGrading } from '../../data/coursework/assignments';
import { dueDatesFrom } from './assignment-lists';
import { remindOfDeadlines } from './assignment-notices';
import { systemContext } from '../engine/context';

const START = '2026-10-25T12:00:00.000Z';
const DUE = instantOfWallClock('2026-11-02T23:59', 'America/New_York');
const campus = useCampus({ institution: { timeZone: 'America/New_York' }, now: START });
const viewer = async ({ user }) => ({ ...(await systemContext(campus.runtime)), user });

async function setEssay(classSize = 3) {
  campus.clock.set(START);
  const [lecturer, students] = [await campus.person('faculty'), await campus.people('student', classSize)];
  const course = await campus.course({ faculty: [lecturer], students });
  const set = (details = {}) =>
    lecturer.call(assignmentsApi.create, {
      id: course.id,
      title: 'Essay',
      brief: '',
      dueAt: DUE,
      maxMarks: 20,
      ...details,
    });
  return { lecturer, students, course, set, id: (await set()).id };
}

const noticeKinds = async (person) =>
  (await campus.noticesOf(person, 'assignments')).map((title) => title.split(':')[0]);

test('due 23:59 in New York after the clocks change: 23:30 and the due time are on time, a second later is late', async () => {
  const { id, students } = await setEssay(1);
  expect(DUE).toBe('2026-11-03T04:59:00.000Z');
  const late = [];
  for (const time of ['23:30:00', '23:59:00', '23:59:01']) {
    campus.clock.set(`2026-11-02T${time}-05:00`);
    late.push((await students[0].call(submissionsApi.submit, { id, text: time, deviceTime: START })).late);
  }
  expect(late).toEqual([false, false, true]);
});

test('an extension moves one student, also after they submitted, and never brings a deadline forward', async () => {
  const { id, lecturer, students } = await setEssay(2);
  const [first] = students;
  const lateness = async () => (await lecturer.call(submissionsApi.list, { id })).items.map(({ late }) => late);
  campus.clock.set('2026-11-04T12:00:00Z');
  for (const student of students) await student.call(submissionsApi.submit, { id, text: 'Answer' });
  expect((await lecturer.send(assignmentsApi.extend, { id, studentId: first.id, dueAt: DUE })).status).toBe(422);

  const dueAt = '2026-11-05T00:00:00.000Z';
  await lecturer.call(assignmentsApi.extend, { id, studentId: first.id, dueAt });
  expect(await lateness()).toEqual([false, true]);
  expect(await first.call(assignmentsApi.read, { id })).toMatchObject({ dueAt, extended: true });
  expect(await dueDatesFrom(await viewer(first), '2026-11-04')).toMatchObject([{ id, dueAt }]);
  expect(await dueDatesFrom(await viewer(lecturer), '2026-11-01')).toMatchObject([{ id, dueAt: DUE }]);

  await lecturer.call(assignmentsApi.update, { id, dueAt: '2026-11-09T00:00:00Z' });
  expect(await first.call(assignmentsApi.read, { id })).toMatchObject({
    dueAt: '2026-11-09T00:00:00.000Z',
    extended: false,
  });
  await lecturer.call(assignmentsApi.update, { id, dueAt: DUE });
  await lecturer.call(assignmentsApi.removeExtension, { id, studentId: first.id });
  expect(await lateness()).toEqual([true, true]);
});

test('the newest version counts, until it is graded', async () => {
  const { id, lecturer, students } = await setEssay(2);
  const [student, classmate] = students;
  const file = await student.call(filesApi.upload, {}, { file: new File(['Essay'], 'essay.txt') });
  expect((await student.send(submissionsApi.submit, { id, text: '  ' })).status).toBe(422);
  expect((await classmate.send(submissionsApi.submit, { id, fileId: file.id })).status).toBe(422);
  const draft = await student.call(submissionsApi.submit, { id, text: 'Draft' });
  const final = await student.call(submissionsApi.submit, { id, fileId: file.id });
  expect((await lecturer.send(filesApi.download, { id: file.id })).bytes.toString()).toBe('Essay');
  expect((await lecturer.call(submissionsApi.list, { id })).items).toMatchObject([{ id: final.id, version: 2, file }]);
  expect(await classmate.call(submissionsApi.list, { id })).toEqual({ items: [], total: 0 });

  const grade = async (submission, marks) =>
    (await lecturer.send(submissionsApi.grade, { id: submission.id, marks, feedback: 'Clear' })).status;
  expect([await grade(draft, 5), await grade(final, 20.01), await grade(final, -1), await grade(final, 1.005)]).toEqual(
    [409, 422, 422, 422],
  );
  expect([await grade(final, 0), await grade(final, 17.35), await grade(final, 17.35)]).toEqual([200, 200, 200]);
  expect((await student.call(assignmentsApi.read, { id })).versions).toMatchObject([
    { status: 'graded', marks: 17.35, feedback: 'Clear' },
    { status: 'submitted', text: 'Draft', marks: null },
  ]);
  expect((await student.send(submissionsApi.submit, { id, text: 'More' })).status).toBe(409);
  expect((await lecturer.send(assignmentsApi.update, { id, maxMarks: 17 })).status).toBe(422);
  expect((await lecturer.send(assignmentsApi.remove, { id })).status).toBe(409);

  await lecturer.call(submissionsApi.removeGrade, { id: final.id });
  expect(await student.call(submissionsApi.submit, { id, text: 'More' })).toMatchObject({ version: 3 });
  expect(await noticeKinds(student)).toEqual(['New assignment', 'Graded', 'Grade updated', 'Grade removed']);
});

test('of a resubmission and a grade that arrive together, exactly one succeeds', async () => {
  const { id, lecturer, students } = await setEssay(4);
  const races = students.map(async (student) => {
    const first = await student.call(submissionsApi.submit, { id, text: 'First' });
    const answers = await Promise.all([
      lecturer.send(submissionsApi.grade, { id: first.id, marks: 10 }),
      student.send(submissionsApi.submit, { id, text: 'Second' }),
    ]);
    return answers.filter(({ status }) => status === 409).length;
  });
  expect(await Promise.all(races)).toEqual([1, 1, 1, 1]);
});

test('lists, counts and the export agree, and keep the work of a student who left', async () => {
  const { id, lecturer, students, course, set } = await setEssay(4);
  const [graded, leaver, idle, gone] = students;
  const past = await set({ title: 'Quiz', dueAt: '2026-10-20T00:00:00Z', maxMarks: 7.5 });
  const sooner = await set({ title: 'Lab', dueAt: '2026-10-28T00:00:00Z' });
  const work = await graded.call(submissionsApi.submit, { id, text: 'Answer' });
  await lecturer.call(submissionsApi.grade, { id: work.id, marks: 12.5, feedback: '=SUM(A1), "good"' });
  await leaver.call(submissionsApi.submit, { id, text: 'Answer' });
  await campus.admin.call(enrolmentsApi.withdraw, { id: course.id, studentIds: [leaver.id, gone.id] });

  const listed = async (person, filter = {}) =>
    (await person.call(assignmentsApi.list, filter)).items.map((item) => item.id);
  expect([await listed(lecturer), await listed(idle)]).toEqual(Array(2).fill([sooner.id, id, past.id]));
  expect(await listed(graded, { status: 'due' })).toEqual([sooner.id, past.id]);
  expect(await listed(graded, { status: 'graded', q: 'ess' })).toEqual([id]);
  expect(await listed(lecturer, { status: 'graded' })).toEqual([past.id]);
  expect(await listed(leaver)).toEqual([]);
  expect((await lecturer.call(assignmentsApi.list, { status: 'submitted' })).items).toMatchObject([
    { id, counts: { submitted: 2, toGrade: 1, missing: 1 } },
  ]);
  expect(await countAwaitingGrading(await viewer(lecturer))).toBe(1);
  expect((await idle.call(coursesApi.read, { id: course.id })).assignments[0]).toMatchObject({ maxMarks: 7.5 });
  expect((await lecturer.call(assignmentsApi.students, { id })).items.map(({ withdrawn }) => withdrawn)).toEqual([
    false,
    true,
    false,
  ]);

  const csv = (await lecturer.send(assignmentsApi.exportMarks, { id })).bytes.toString();
  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Name: graded.user.name, Marks: '12.5', Due: '2026-11-02 23:59', Late: 'No', Feedback: `'=SUM(A1), "good"` },
    { Name: leaver.user.name, Status: 'Submitted', Marks: '' },
    { Name: idle.user.name, Status: 'Not submitted', Late: '' },
  ]);
});

test('those who have not submitted are reminded once, a day before their own deadline', async () => {
  const { id, lecturer, students } = await setEssay();
  await students[0].call(submissionsApi.submit, { id, text: 'Early' });
  await lecturer.call(assignmentsApi.extend, { id, studentId: students[2].id, dueAt: '2026-11-06T00:00:00Z' });
  const remindersAt = async (now: string) => {
    campus.clock.set(now);
    await remindOfDeadlines.run({
      ...(await systemContext(campus.runtime)),
      attempt: 1,
      stopping: AbortSignal.any([]),
    });
    return Promise.all(
      students.map(async (student) => (await noticeKinds(student)).filter((news) => news === 'Due soon').length),
    );
  };
  expect(await remindersAt('2026-11-02T04:00:00Z')).toEqual([0, 0, 0]);
  expect(await remindersAt('2026-11-02T05:00:00Z')).toEqual([0, 1, 0]);
  expect(await remindersAt('2026-11-02T06:00:00Z')).toEqual([0, 1, 0]);
  expect(await remindersAt('2026-11-05T06:00:00Z')).toEqual([0, 1, 1]);
});

test('a deactivated student is not missing, and stays listed only for work that they sent', async () => {
  const { id, lecturer, students, course } = await setEssay(3);
  await students[0].call(submissionsApi.submit, { id, text: 'Done' });
  await campus.admin.call(peopleApi.deactivate, { userIds: [students[0].id, students[1].id] });
  const { items } = await lecturer.call(assignmentsApi.students, { id });
  expect(items.map(({ studentId }) => studentId)).toEqual([students[0].id, students[2].id]);
  const listed = await lecturer.call(assignmentsApi.list, { courseId: course.id });
  expect(listed.items).toMatchObject([{ counts: { submitted: 1, missing: 1 } }]);
});

test('east of Greenwich, work that is due this morning is still listed once its term has ended', async () => {
  const auckland = await startCampus({ institution: { timeZone: 'Pacific/Auckland' }, now: START });
  const student = await auckland.person('student');
  const { id } = await auckland.course({ students: [student] });
  const dueAt = instantOfWallClock('2027-01-15T12:00', 'Pacific/Auckland');
  await auckland.admin.call(assignmentsApi.create, { id, title: 'Thesis', brief: '', dueAt, maxMarks: 20 });
  auckland.clock.set(instantOfWallClock('2027-01-15T09:00', 'Pacific/Auckland'));
  expect((await student.call(assignmentsApi.list, { status: 'due' })).items).toMatchObject([{ title: 'Thesis' }]);
});
