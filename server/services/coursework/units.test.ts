import { expect, test } from 'vitest';
import { coursesApi } from '#models/courses/courses.api';
import { newAndDue, outlineOf } from '#models/courses/outline';
import { termsApi } from '#models/courses/terms.api';
import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import { materialsApi, unitsApi } from '#models/coursework/materials.api';
import { threadsApi } from '#models/coursework/threads.api';
import { filesApi } from '#models/files/files.api';
import { newTermApi } from '#models/timetable/new-term.api';
import { patternsApi } from '#models/timetable/timetable.api';
import { useCampus } from '../../campus.testing';
import { told, twoSections, upload } from '../courses/teaching.testing';
import { systemContext } from '../engine/context';
import { remindOfDeadlines } from './assignment-notices';

const campus = useCampus({ institution: { timeZone: 'Europe/Warsaw' } });
const outline = async (person, id: string) =>
  outlineOf(await person.call(coursesApi.read, { id })).map(({ unit, items, work }) =>
    [unit?.title, ...[...items, ...work].map(({ title }) => title)].join(),
  );

test('content keeps its order, and what has yet to appear reaches a student by no route', async () => {
  const { id, ana, lecturer, set } = await twoSections(campus);
  const appearsAt = '2027-01-20T08:00:00.000Z';
  const one = await lecturer.call(unitsApi.create, { id, title: 'One' });
  const two = await lecturer.call(unitsApi.create, { id, title: 'Two' });
  await lecturer.call(unitsApi.update, { id: two.id, appearsAt });
  const [fileId, picture] = [await upload(lecturer, 'answers.txt'), await upload(lecturer, 'lens.png')];
  const answers = await lecturer.call(materialsApi.add, { id, unitId: one.id, title: 'Answers', fileId, appearsAt });
  const link = await lecturer.call(materialsApi.addLink, {
    id,
    unitId: one.id,
    title: 'Link',
    url: 'college.example/a',
  });
  const page = await lecturer.call(materialsApi.addPage, {
    id,
    unitId: two.id,
    title: 'Page',
    body: `![](/api/files/${picture})`,
  });
  await set({ unitId: one.id });
  expect(link.url).toBe('https://college.example/a');
  expect((await lecturer.send(materialsApi.addLink, { id, title: 'A', url: 'javascript:alert(1)' })).status).toBe(422);
  const stolen = `![](/api/files/${await upload(ana, 'private.png')})`;
  expect((await lecturer.send(materialsApi.update, { id: page.id, body: stolen })).status).toBe(422);

  await lecturer.call(unitsApi.arrange, { id, unitIds: [two.id, one.id], materialIds: [link.id, answers.id] });
  expect(await outline(lecturer, id)).toEqual(['', 'Two,Page', 'One,Link,Answers,Essay']);
  expect(await outline(ana, id)).toEqual(['', 'One,Link,Essay']);
  const reads = [
    [filesApi.download, fileId],
    [filesApi.download, picture],
    [materialsApi.read, page.id],
  ];
  const statuses = () => Promise.all(reads.map(async ([route, id]) => (await ana.send(route, { id })).status));
  await lecturer.call(unitsApi.remove, { id: two.id });
  expect(await statuses()).toEqual([404, 404, 404]);

  campus.clock.set(appearsAt);
  expect(await statuses()).toEqual([200, 200, 200]);
  const { due, fresh } = newAndDue(await ana.call(coursesApi.read, { id }), appearsAt);
  expect([...due, ...fresh].map(({ title }) => title)).toEqual(['Essay', 'Answers', 'Page']);
});

test('work in a unit that has yet to appear is hidden with it, and announced once when it appears', async () => {
  const { id, ana, lecturer, set } = await twoSections(campus);
  const appearsAt = '2027-01-06T08:00:00.000Z';
  const unit = await lecturer.call(unitsApi.create, { id, title: 'One', appearsAt });
  const fileId = await upload(lecturer, 'paper.txt');
  const paper = await set({ title: 'Take-home', unitId: unit.id, fileIds: [fileId] });
  const thread = await lecturer.call(threadsApi.ask, { id, assignmentId: paper.id, title: 'Hint', body: 'Use Snell.' });
  await lecturer.call(assignmentsApi.extend, { id: paper.id, studentId: ana.id, dueAt: '2027-01-12T12:00:00Z' });
  await set({ title: 'Due sooner', unitId: unit.id, dueAt: '2027-01-05T12:00:00Z' });
  const seen = async () => ({
    statuses: [
      (await ana.send(assignmentsApi.read, { id: paper.id })).status,
      (await ana.send(filesApi.download, { id: fileId })).status,
      (await ana.send(threadsApi.read, { id: thread.id })).status,
    ],
    listed: (await ana.call(assignmentsApi.list, { courseId: id })).total,
    inCourse: (await ana.call(coursesApi.read, { id })).assignments.length,
    notices: (await told(ana)).filter((title) => /Take-home|thread/.test(title)),
  });
  expect(await seen()).toEqual({ statuses: [404, 404, 404], listed: 1, inCourse: 1, notices: [] });
  expect((await lecturer.send(unitsApi.remove, { id: unit.id })).status).toBe(409);

  campus.clock.set(appearsAt);
  for (let run = 0; run < 2; run++)
    await remindOfDeadlines.run({
      ...(await systemContext(campus.runtime)),
      attempt: 1,
      stopping: AbortSignal.any([]),
    });
  const notices = [expect.stringMatching(/^New assignment: Take-home/)];
  expect(await seen()).toEqual({ statuses: [200, 200, 200], listed: 2, inCourse: 2, notices });

  const later = await lecturer.call(unitsApi.create, { id, title: 'Two', appearsAt: '2027-01-08T08:00:00Z' });
  await set({ title: 'Brought forward', unitId: later.id });
  await lecturer.call(unitsApi.update, { id: later.id, appearsAt: null });
  expect((await told(ana)).filter((title) => title.includes('Brought forward'))).toHaveLength(1);
});

test('a copy has the units, groups and assignments, at the same times of the same weeks, and nothing of the students', async () => {
  const { course, id, ana, lecturer, b, set } = await twoSections(campus);
  await campus.admin.call(termsApi.update, {
    id: course.termId,
    name: 'Winter',
    start: '2027-01-04',
    end: '2027-03-19',
    confirmed: true,
  });
  const unit = await lecturer.call(unitsApi.create, { id, title: 'One', appearsAt: '2027-01-05T08:00:00Z' });
  await lecturer.call(materialsApi.addPage, { id, unitId: unit.id, title: 'Page', body: 'Text' });
  const parts = { fileIds: [await upload(lecturer, 'task.txt')], rubric: [{ name: 'All', outOf: 50 }] };
  const essay = await set({
    ...parts,
    unitId: unit.id,
    groupDueTimes: [{ groupId: b.id, dueAt: '2027-01-13T12:00:00Z' }],
  });
  campus.clock.set(unit.appearsAt);
  await ana.call(submissionsApi.submit, { id: essay.id, text: 'Mine' });
  await lecturer.call(patternsApi.create, {
    id,
    weekday: 1,
    startTime: '09:00',
    endTime: '10:00',
    groupId: b.id,
    teacherId: lecturer.id,
  });

  const term = await campus.admin.call(termsApi.create, { name: 'Summer', start: '2027-04-06', end: '2027-06-30' });
  await campus.admin.call(newTermApi.copyCourses, { id: term.id, courseIds: [id] });
  const [{ id: copyId }] = (await lecturer.call(coursesApi.list, { termId: term.id })).items;
  const copy = await lecturer.call(coursesApi.read, { id: copyId });
  expect(await outline(lecturer, copyId)).toEqual(['', 'One,Page,Essay']);
  expect(copy.units[0].appearsAt).toBe('2027-04-06T07:00:00.000Z');
  expect(copy.sessions[0]).toMatchObject({ groupId: copy.groups[1].id, teacherId: lecturer.id });
  expect(await lecturer.call(assignmentsApi.read, { id: copy.assignments[0].id })).toMatchObject({
    ...parts,
    dueAt: '2027-04-12T11:00:00.000Z',
    groupDueTimes: [{ groupId: copy.groups[1].id, dueAt: '2027-04-14T11:00:00.000Z' }],
  });
  expect((await lecturer.call(submissionsApi.list, { id: copy.assignments[0].id })).total).toBe(0);

  const empty = await campus.course({ faculty: [lecturer] });
  const foreign = await campus.course({});
  expect((await lecturer.send(unitsApi.copyFrom, { id: empty.id, fromCourseId: foreign.id })).status).toBe(422);
  await lecturer.call(unitsApi.copyFrom, { id: empty.id, fromCourseId: id });
  expect(await outline(lecturer, empty.id)).toEqual(['', 'One,Page,Essay']);
  expect((await lecturer.send(unitsApi.copyFrom, { id: empty.id, fromCourseId: id })).status).toBe(409);
});
