import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { coursesApi } from '#models/courses/courses.api';
import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import { filesApi } from '#models/files/files.api';
import { dashboardApi } from '#models/insights/dashboard.api';
import { notificationsApi } from '#models/messages/notifications.api';
import { personExportApi } from '#models/operations/operations.api';
import { useCampus } from '../../campus.testing';
import { told, twoSections, upload } from '../courses/teaching.testing';

const campus = useCampus();
const download = async (person, id: string) => (await person.send(filesApi.download, { id })).status;

test('a program in three files is one submission, and the class downloads as a ZIP', async () => {
  const { ana, ben, lecturer, tutor, a, b, set } = await twoSections(campus);
  const sheet = await upload(lecturer, 'task.txt');
  const { id } = await set({ fileIds: [sheet] });
  await tutor.call(assignmentsApi.update, { id, fileIds: [await upload(tutor, 'data.csv'), sheet] });
  expect((await ana.call(assignmentsApi.read, { id })).files.map(({ name }) => name)).toEqual(['data.csv', 'task.txt']);
  const forA = await upload(lecturer, 'a.txt');
  const ofA = await set({ fileIds: [forA], groupId: a.id });
  expect([await download(ben, sheet), await download(ben, forA)]).toEqual([200, 404]);
  await lecturer.call(assignmentsApi.remove, { id: ofA.id });
  expect(await download(ana, forA)).toBe(404);

  const fileIds = [await upload(ana, 'main.c'), await upload(ana, 'Main.c'), await upload(ana, '../a?.h')];
  await ana.call(submissionsApi.submit, { id, text: 'Old' });
  expect(await ana.call(submissionsApi.submit, { id, fileIds })).toMatchObject({ fileIds, fileId: fileIds[0] });
  await ben.call(submissionsApi.submit, { id, text: 'Typed' });
  const eleven = Array.from({ length: 10 }, (_, index) => String(900 + index));
  expect(
    (await ana.send(submissionsApi.submit, { id, fileId: fileIds[0], fileIds: eleven })).body.fields.fileIds,
  ).toContain('at most 10');
  expect([await download(tutor, fileIds[2]), await download(ben, fileIds[2])]).toEqual([200, 404]);

  const zip = async (more = {}) =>
    Object.entries(unzipSync((await lecturer.send(assignmentsApi.exportWork, { id, ...more })).bytes)).map(
      ([name, bytes]) => [name.split('/').slice(1).join('/'), strFromU8(bytes)],
    );
  expect(await zip()).toEqual(
    expect.arrayContaining([
      ['main.c', 'main.c'],
      ['Main (2).c', 'Main.c'],
      [expect.stringMatching(/^[^/]*a_\.h$/), '../a?.h'],
      ['Answer.txt', 'Typed'],
    ]),
  );
  expect(await zip({ groupId: b.id })).toEqual([['Answer.txt', 'Typed']]);
});

test('nothing of a held grade reaches its student until all are released', async () => {
  const { id: courseId, ana, ben, lecturer, set } = await twoSections(campus);
  const { id } = await set({
    gradesHeld: true,
    rubric: [
      { name: 'Method', outOf: 20 },
      { name: 'Style', outOf: 30 },
    ],
  });
  const work = await ana.call(submissionsApi.submit, { id, text: 'Mine' });
  const everything = (student) =>
    Promise.all([
      student.call(assignmentsApi.read, { id }),
      student.call(submissionsApi.list, { id }),
      ...['due', 'submitted', 'graded'].map((status) => student.call(assignmentsApi.list, { status })),
      student.call(coursesApi.read, { id: courseId }),
      student.call(dashboardApi.read, {}),
      student.call(notificationsApi.list, {}),
      campus.admin
        .send(personExportApi.download, { id: student.id })
        .then(({ bytes }) => JSON.parse(strFromU8(unzipSync(bytes)['data.json'])).submissions),
    ]);
  const before = [await everything(ana), await everything(ben)];

  const grade = { id: work.id, marks: 41.5, feedback: 'Good', feedbackFileId: await upload(lecturer, 'notes.txt') };
  expect((await lecturer.send(submissionsApi.grade, { ...grade, rubricMarks: [21, 20.5] })).status).toBe(422);
  expect((await lecturer.send(submissionsApi.grade, { ...grade, rubricMarks: [20, 20] })).status).toBe(422);
  await lecturer.call(submissionsApi.grade, { ...grade, rubricMarks: [18, 23.5] });
  await lecturer.call(submissionsApi.gradeStudent, { id, studentId: ben.id, marks: 0 });
  expect([await everything(ana), await everything(ben)]).toEqual(before);
  expect(await download(ana, grade.feedbackFileId)).toBe(404);

  await lecturer.call(assignmentsApi.update, { id, gradesHeld: false });
  expect((await ana.call(assignmentsApi.read, { id })).versions).toMatchObject([
    { marks: 41.5, feedbackFile: { name: 'notes.txt' }, rubric: [{ name: 'Method', marks: 18 }, { marks: 23.5 }] },
  ]);
  expect((await told(ben)).filter((title) => title.startsWith('Graded'))).toHaveLength(1);
  expect([await download(ana, grade.feedbackFileId), await download(ben, grade.feedbackFileId)]).toEqual([200, 404]);
});

test('a grade without a submission is never late, and taking it back leaves nothing', async () => {
  const { ana, lecturer, set } = await twoSections(campus);
  const { id } = await set({ dueAt: '2027-01-01T00:00:00Z' });
  const given = await lecturer.call(submissionsApi.gradeStudent, { id, studentId: ana.id, marks: 30 });
  expect(given).toMatchObject({ direct: true, late: false, status: 'graded' });
  await lecturer.call(submissionsApi.removeGrade, { id: given.id });
  expect(await ana.call(submissionsApi.submit, { id, text: 'Here' })).toMatchObject({ version: 1, late: true });
});

test('when 50 should have been 40, the marks are rescaled or kept', async () => {
  const { ana, ben, lecturer, set } = await twoSections(campus);
  const { id } = await set();
  const marks = () =>
    Promise.all([ana, ben].map(async (student) => (await student.call(assignmentsApi.read, { id })).submission.marks));
  await lecturer.call(submissionsApi.gradeStudent, { id, studentId: ana.id, marks: 45 });
  await lecturer.call(submissionsApi.gradeStudent, { id, studentId: ben.id, marks: 33.33 });
  expect((await lecturer.send(assignmentsApi.update, { id, maxMarks: 40 })).body.fields.maxMarks).toContain('45');
  await lecturer.call(assignmentsApi.update, { id, maxMarks: 40, rescale: true });
  expect(await marks()).toEqual([36, 26.66]);
  await lecturer.call(assignmentsApi.update, { id, maxMarks: 36, rescale: false });
  expect(await marks()).toEqual([36, 26.66]);
});

test("a lecturer accepts the device's time, and excuses a student", async () => {
  const { ana, ben, lecturer, set } = await twoSections(campus);
  const { id } = await set();
  campus.clock.set('2027-01-12T08:00:00Z');
  const work = await ana.call(submissionsApi.submit, { id, text: 'Mine', deviceTime: '2027-01-11T11:50:00Z' });
  expect(await lecturer.call(submissionsApi.acceptDeviceTime, { id: work.id })).toMatchObject({
    late: false,
    receivedAt: work.submittedAt,
  });
  expect((await ana.call(assignmentsApi.list, {})).items[0].submission.late).toBe(false);
  expect(await lecturer.call(submissionsApi.acceptDeviceTime, { id: work.id, accepted: false })).toEqual(work);

  const missing = async () => [
    (await lecturer.call(assignmentsApi.list, {})).items[0].counts.missing,
    (await ben.call(assignmentsApi.list, { status: 'due' })).total,
  ];
  await lecturer.call(assignmentsApi.excuse, { id, studentId: ben.id, reason: 'Ill' });
  expect(await missing()).toEqual([0, 0]);
  await lecturer.call(assignmentsApi.removeExcusal, { id, studentId: ben.id });
  expect(await missing()).toEqual([1, 1]);
});
