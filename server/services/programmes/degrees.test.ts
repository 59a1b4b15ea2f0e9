import { expect, test } from 'vitest';
import { idsOf } from '#models/base/ids';
import { subjectsApi } from '#models/courses/subjects.api';
import { groupsApi } from '#models/people/groups.api';
import { peopleApi } from '#models/people/people.api';
import { studentsApi } from '#models/people/students.api';
import { advancementApi } from '#models/programmes/advancement.api';
import { programmesApi } from '#models/programmes/programmes.api';
import { progressApi } from '#models/programmes/progress.api';
import { resultsApi } from '#models/results/results.api';
import { useCampus } from '../../campus.testing';
import { publishedExam } from '../results/results.testing';

const campus = useCampus();
let count = 0;
const subject = () =>
  campus.admin.call(subjectsApi.create, { code: `S${++count}`, title: `Subject ${count}`, credits: 4 });
const reasons = async ({ id }) => (await campus.admin.call(progressApi.read, { id })).missing.map(({ kind }) => kind);

async function programmeOf(students, rules) {
  const programme = await campus.admin.call(programmesApi.create, {
    name: `Programme ${++count}`,
    credits: 0,
    ...rules,
  });
  await campus.admin.call(programmesApi.addStudents, { id: programme.id, studentIds: idsOf(students) });
  return programme;
}

async function examined(students, marks) {
  const course = await campus.course({ students });
  await publishedExam(campus, students, [{ courseId: course.id, maxMarks: 100, marks }]);
  return course;
}

test('a student keeps the version that they joined, unless the change is a correction', async () => {
  const { admin } = campus;
  const [early, one, two] = [await campus.person('student'), await subject(), await subject()];
  expect(await reasons(early)).toEqual(['programme']);
  const programme = await programmeOf([early], { subjectIds: [one.id] });
  await admin.call(programmesApi.update, { ...programme, subjectIds: [one.id, two.id] });
  const late = await admin.call(peopleApi.create, {
    email: 'late@college.example',
    name: 'Late',
    role: 'student',
    programmeId: programme.id,
    invite: true,
  });
  expect([await reasons(early), await reasons(late)]).toEqual([['subject'], ['subject', 'subject']]);
  const { versions } = await admin.call(programmesApi.update, { ...programme, subjectIds: [], correction: true });
  expect([versions.length, await reasons(early), await reasons(late)]).toEqual([2, ['subject'], []]);
  expect((await admin.send(programmesApi.remove, programme)).status).toBe(409);
  await admin.call(programmesApi.remove, await admin.call(programmesApi.create, { name: 'Mistake', credits: 1 }));
});

test('a basket that nobody could fill is refused', async () => {
  const baskets = [{ name: 'Options', credits: 8, subjectIds: [(await subject()).id] }];
  expect((await campus.admin.send(programmesApi.create, { name: 'BSc', credits: 8, baskets })).body.fields).toEqual({
    'baskets.0.credits': 'The subjects of Options carry only 4 credits.',
  });
});

test('transfer credit earns credits outside the GPA, and a waiver earns none', async () => {
  const { admin } = campus;
  const student = await campus.person('student');
  const [sat, transferred, waived] = [await examined([student], [65]), await subject(), await subject()];
  await programmeOf([student], { credits: 7, minimumGpa: 7, subjectIds: [sat.subjectId, transferred.id, waived.id] });
  const credit = await admin.call(progressApi.addTransfer, {
    id: student.id,
    subjectId: transferred.id,
    source: 'Harbour College',
  });
  expect(
    (await admin.send(progressApi.addException, { id: student.id, subjectId: waived.id })).body.fields,
  ).toHaveProperty('reason');
  const waiver = await admin.call(progressApi.addException, {
    id: student.id,
    subjectId: waived.id,
    reason: 'Known from work',
  });
  expect(await student.call(progressApi.read, student)).toMatchObject({
    eligible: true,
    missing: [],
    creditsEarned: 7,
    gpa: 7,
  });
  await admin.call(progressApi.removeTransfer, { id: student.id, creditId: credit.id });
  await admin.call(progressApi.removeException, { id: student.id, exceptionId: waiver.id });
  expect(await reasons(student)).toEqual(['subject', 'subject', 'credits']);
});

test('graduation is refused while anything is unmet, and a mistaken one can be taken back', async () => {
  const { admin } = campus;
  const students = await campus.people('student', 2);
  const [ready, failing] = students;
  const { id: programmeId } = await programmeOf(students, {
    credits: 3,
    subjectIds: [(await examined(students, [70, 20])).subjectId],
  });
  expect(await admin.call(advancementApi.graduands, { programmeId })).toMatchObject({
    eligibleCount: 1,
    items: [{ id: ready.id }, { id: failing.id, creditsRemaining: 3 }],
  });
  expect((await admin.send(advancementApi.graduate, { studentIds: idsOf(students) })).body.message).toContain(
    `${failing.user.name} cannot graduate.`,
  );
  for (const graduated of [1, 0])
    expect(await admin.call(advancementApi.graduate, { studentIds: [ready.id] })).toEqual({ graduated });
  expect(await ready.call(studentsApi.read, ready)).toMatchObject({ status: 'graduated' });
  const undo = { studentIds: [ready.id], status: 'studying', from: campus.clock.now().slice(0, 10) };
  expect(await admin.call(studentsApi.setStatus, undo)).toMatchObject({ degrees: 1 });
  expect((await ready.call(progressApi.read, ready)).degrees).toEqual([]);
});

test('promotion holds back with reasons, asks before joining two years, and leaves past results with the old cohort', async () => {
  const { admin } = campus;
  const [first, second] = await Promise.all(
    ['Year 1', 'Year 2'].map((name) => admin.call(groupsApi.create, { kind: 'cohorts', name })),
  );
  const students = [];
  for (const cohortId of [first.id, first.id, first.id]) students.push(await campus.person('student', { cohortId }));
  await campus.person('student', { cohortId: second.id });
  const { code } = await examined(students, [70, 20, 25]);
  const resultsOf = async ({ id }) =>
    (await admin.call(resultsApi.report, { cohortId: id })).items.map(({ candidates }) => candidates);

  const rule = { id: first.id, toId: second.id, mostFailed: 0 };
  const preview = await admin.call(advancementApi.previewPromotion, rule);
  expect(preview).toMatchObject({ moving: 1, held: 2, alreadyThere: 1 });
  expect(preview.items[0].reasons).toEqual([`Has yet to pass ${code}.`]);
  const promote = async (more) => (await admin.send(advancementApi.promote, { ...rule, moving: 1, ...more })).body;
  expect((await promote({ moving: 3 })).code).toBe('changed');
  expect((await promote({})).message).toContain('Year 2 still has 1 student');
  expect(await promote({ confirmed: true, exceptIds: [students[2].id], reason: 'The board allowed it' })).toEqual({
    moved: 2,
    held: 1,
  });
  expect(idsOf((await admin.call(studentsApi.list, { cohortId: first.id })).items)).toEqual([students[1].id]);
  expect([await resultsOf(first), await resultsOf(second)]).toEqual([[3], []]);
});
