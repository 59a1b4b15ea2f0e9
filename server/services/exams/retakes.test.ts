import { expect, test } from 'vitest';
import { examFormsApi } from '#models/exams/exam-forms.api';
import { examsApi, papersApi } from '#models/exams/exams.api';
import { resultsApi } from '#models/results/results.api';
import { termsApi } from '#models/courses/terms.api';
import { startCampus } from '../../campus.testing';
import { publishedExam } from '../results/results.testing';
import { examWith } from './exams.testing';

test('a retake is open to those who failed or were absent, and they count in clashes and registration', async () => {
  const campus = await startCampus();
  const students = await campus.people('student', 3);
  const [passed, failed] = students;
  const [earlier, current] = [await campus.course({ students }), await campus.course({ students })];
  await publishedExam(campus, students, [{ courseId: earlier.id, marks: [40, 39.99, 'AB'] }]);
  const date = new Date(Date.now() + 40 * 86_400_000).toISOString();
  const { id, paperIds } = await examWith(campus, [
    { courseId: earlier.id, retake: true, date },
    { courseId: current.id, date },
  ]);

  const resits = await examWith(campus, [{ courseId: earlier.id, retake: true }], 'scheduled', { name: 'Resits' });
  const listed = async (student) => (await student.call(examsApi.list, { status: 'scheduled' })).items;
  expect(await listed(passed)).toMatchObject([{ id, paperCount: 1 }]);
  expect(await listed(failed)).toMatchObject([{ id: resits.id }, { id, paperCount: 2 }]);
  expect((await passed.call(examsApi.read, { id })).papers).toMatchObject([{ retake: false }]);
  expect((await passed.send(examFormsApi.submit, { id, paperIds })).status).toBe(422);
  expect((await failed.send(examFormsApi.submit, { id, paperIds })).status).toBe(201);
  expect((await campus.admin.call(examsApi.clashes, { id })).studentCount).toBe(2);

  await campus.admin.call(examFormsApi.registerEnrolled, { id });
  const { items } = await campus.admin.call(examFormsApi.list, { id });
  expect(items.map((form) => form.paperIds.length)).toEqual([1, 2, 2]);
});

test('a repeated course and its retake in one exam are two attempts, so missing one does not halve the other', async () => {
  const campus = await startCampus();
  const students = [await campus.person('student')];
  const past = await campus.admin.call(termsApi.create, { name: 'Autumn', start: '2020-09-01', end: '2020-12-15' });
  const failed = await campus.course({ code: 'CS101', students, termId: past.id });
  const repeated = await campus.course({ code: 'CS101', students });
  const sat = { courseId: failed.id, date: '2020-12-10T09:00:00Z', marks: [30] };
  await publishedExam(campus, students, [sat], { termId: past.id });
  const { id } = await publishedExam(campus, students, [
    { courseId: repeated.id, marks: [80] },
    { courseId: failed.id, retake: true, marks: ['AB'] },
  ]);

  expect(await students[0].call(resultsApi.list, { examId: id })).toMatchObject({ gpa: 9, exams: [{ gpa: 9 }] });
  const { cumulativeGpa, creditsEarned, terms } = await students[0].call(resultsApi.transcript, {});
  expect([cumulativeGpa, creditsEarned]).toEqual([9, 3]);
  expect(terms[1].attempts).toMatchObject([
    { grade: 'A', counts: true },
    { code: 'AB', counts: false },
  ]);
});

test('a paper that was ticked as a retake by mistake joins its course on every form once it is corrected', async () => {
  const campus = await startCampus();
  const students = await campus.people('student', 2);
  const { id: courseId } = await campus.course({ students });
  const { id, papers, paperIds } = await examWith(campus, [
    { courseId, name: 'Theory' },
    { courseId, name: 'Practical', retake: true },
  ]);
  for (const [index, student] of students.entries())
    await student.call(examFormsApi.submit, { id, paperIds: [paperIds[index]] });

  await campus.admin.call(papersApi.update, { ...papers[1], retake: false });
  const { items } = await campus.admin.call(examFormsApi.list, { id });
  expect(items.map((form) => form.paperIds)).toEqual([paperIds, paperIds]);
});
