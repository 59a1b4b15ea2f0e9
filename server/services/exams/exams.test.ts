import { expect, test } from 'vitest';
import { enrolmentsApi } from '#models/courses/courses.api';
import { examFormsApi } from '#models/exams/exam-forms.api';
import { examsApi, papersApi } from '#models/exams/exams.api';
import { termsApi } from '#models/courses/terms.api';
import { useCampus } from '../../campus.testing';
import { examWith } from './exams.testing';

const campus = useCampus({ now: '2027-03-01T09:00:00Z' });

test('status moves one step forward, and only administrators see a draft', async () => {
  const [student, lecturer] = [await campus.person('student'), await campus.person('faculty')];
  const course = await campus.course({ students: [student], faculty: [lecturer] });
  const { id } = await examWith(campus, [{ courseId: course.id, maxMarks: 39.6 }], 'draft');
  expect((await student.send(examsApi.read, { id })).status).toBe(404);
  expect((await lecturer.call(examsApi.list, {})).total).toBe(0);
  expect((await student.call(examsApi.schedule, {})).total).toBe(0);
  expect((await campus.admin.send(examsApi.setStatus, { id, status: 'evaluating' })).status).toBe(409);

  await campus.admin.call(examsApi.setStatus, { id, status: 'scheduled' });
  expect((await student.call(examsApi.read, { id })).papers).toMatchObject([{ maxMarks: 39.6, weight: null }]);
  expect((await lecturer.call(examsApi.schedule, {})).items).toMatchObject([{ examName: 'Finals' }]);
  expect(await campus.noticesOf(student)).toEqual(['Exams scheduled: Finals']);
  for (const status of ['draft', 'scheduled'])
    expect((await campus.admin.send(examsApi.setStatus, { id, status })).status).toBe(409);
});

test("one step adds a paper for each of the term's courses, once, and marking waits for their times", async () => {
  const { admin } = campus;
  const term = await admin.call(termsApi.create, { name: 'Next', start: '2027-06-01', end: '2027-09-01' });
  const first = await campus.course({ termId: term.id });
  await campus.course({ termId: term.id });
  const { id } = await examWith(campus, [{ courseId: first.id }], 'scheduled', { termId: term.id });
  expect(await admin.call(papersApi.createForTerm, { id, maxMarks: 50 })).toEqual({ added: 1 });
  expect(await admin.call(papersApi.createForTerm, { id, maxMarks: 50 })).toEqual({ added: 0 });
  expect((await admin.call(papersApi.list, { id })).items).toMatchObject([
    { maxMarks: 100 },
    { maxMarks: 50, date: null },
  ]);
  await expect(admin.call(examsApi.setStatus, { id, status: 'evaluating' })).rejects.toMatchObject({
    code: 'undated_papers',
  });
});

test('a clash names the students who sit both papers, in one exam or in two', async () => {
  const [both, one] = await campus.people('student', 2);
  const a = await campus.course({ code: 'A1', title: 'Optics', students: [both, one] });
  const b = await campus.course({ code: 'B1', title: 'Logic', students: [both] });
  const { id, paperIds } = await examWith(campus, [
    { courseId: a.id, date: '2027-04-01T09:00:00Z', durationMinutes: 120 },
    { courseId: b.id, date: '2027-04-01T10:59:00Z' },
  ]);
  const clashes = () => campus.admin.call(examsApi.clashes, { id });
  expect(await clashes()).toMatchObject({
    studentCount: 1,
    items: [{ papers: ['A1 Optics', 'B1 Logic'], students: [{ id: both.id }] }],
  });

  await campus.admin.call(papersApi.update, { id: paperIds[1], date: '2027-04-01T11:00:00Z', maxMarks: 100 });
  expect((await clashes()).total).toBe(0);
  expect(await campus.noticesOf(both)).toContain('B1 Logic has a new time or room');
  expect(await campus.noticesOf(one)).toEqual(['Exams scheduled: Finals']);

  await examWith(campus, [{ courseId: b.id, date: '2027-04-01T08:00:00Z' }]);
  expect((await clashes()).items).toMatchObject([{ papers: ['B1 Logic (another exam)', 'A1 Optics'] }]);
});

test("a student's schedule follows their form, and drops a course that they leave", async () => {
  const student = await campus.person('student');
  const courses = [];
  while (courses.length < 3) courses.push(await campus.course({ students: [student] }));
  const { id, paperIds } = await examWith(
    campus,
    courses.map((course) => ({ courseId: course.id })),
  );
  const schedule = async (range = {}) => (await student.call(examsApi.schedule, range)).items.map((paper) => paper.id);
  expect(await schedule()).toEqual(paperIds);
  expect(await schedule({ from: '2027-03-12', to: '2027-03-12' })).toEqual([paperIds[1]]);
  await student.call(examFormsApi.submit, { id, paperIds: paperIds.slice(1) });
  await campus.admin.call(enrolmentsApi.withdraw, { id: courses[2].id, studentIds: [student.id] });
  expect(await schedule()).toEqual([paperIds[1]]);
});

test('a paper cannot be added twice, and an exam with forms cannot be deleted', async () => {
  const course = await campus.course({ students: await campus.people('student', 1) });
  const { id, papers } = await examWith(campus, [{ courseId: course.id }]);
  const again = { id, courseId: course.id, date: papers[0].date, maxMarks: 100 };
  await expect(campus.admin.call(papersApi.create, again)).rejects.toMatchObject({ status: 422, code: 'duplicate' });
  await campus.admin.call(examFormsApi.registerEnrolled, { id });
  await expect(campus.admin.call(examsApi.remove, { id })).rejects.toMatchObject({ status: 409 });
});
