import { expect, test } from 'vitest';
import { coursesApi } from '#models/courses/courses.api';
import { subjectsApi } from '#models/courses/subjects.api';
import { importsApi } from '#models/imports/imports.api';
import { useCampus } from '../../campus.testing';
import { upgradedCampus } from '../operations/upgrade/upgrade.testing';

const campus = useCampus();

test('a course has the subject of its own code unless it names another', async () => {
  const own = await campus.course({ code: 'ST101', title: 'Statistics' });
  const section = await campus.course({ code: 'ST101-B', title: 'Statistics, evening', subjectCode: 'st 101' });
  expect(section).toMatchObject({ subjectId: own.subjectId, subjectCode: 'ST101' });
  expect(await campus.admin.call(subjectsApi.read, { id: own.subjectId })).toMatchObject({
    title: 'Statistics',
    credits: 3,
    courseCount: 2,
  });
});

test('a subject follows the corrections of its only course', async () => {
  const { id, subjectId } = await campus.course({ code: 'OP1', title: 'Optcs' });
  await campus.admin.call(coursesApi.update, { id, code: 'OP101', title: 'Optics', credits: 4 });
  expect(await campus.admin.call(subjectsApi.read, { id: subjectId })).toMatchObject({
    code: 'OP101',
    title: 'Optics',
    credits: 4,
  });
});

test('prerequisites cannot run in a circle', async () => {
  const [a, b, c] = [await campus.course(), await campus.course(), await campus.course()].map((each) => each.subjectId);
  const requiring = (id, prerequisiteIds) => campus.admin.send(subjectsApi.update, { id, prerequisiteIds });
  expect((await requiring(b, [a])).body.prerequisiteIds).toEqual([a]);
  await requiring(c, [b]);
  expect((await requiring(a, [c])).status).toBe(422);
  expect((await requiring(a, [a])).status).toBe(422);
  expect((await requiring(a, ['999999'])).status).toBe(422);
});

test('the course import takes a subject column, and changes nothing when repeated', async () => {
  const csv =
    'code,title,term,credits,subject\nGE1-A,Geology,This term,4,GE1\nGE1-B,Geology,This term,4,GE1\nGE2,Maps,This term,2,';
  const run = () =>
    campus.admin.call(importsApi.importRoster, { kind: 'courses', apply: true }, { file: new File([csv], 'c.csv') });
  expect(await run()).toMatchObject({ created: 3 });
  expect(await run()).toMatchObject({ created: 0, updated: 0, unchanged: 3 });
  expect((await campus.admin.call(subjectsApi.list, { q: 'ge' })).items).toMatchObject([
    { code: 'GE1', courseCount: 2 },
    { code: 'GE2', courseCount: 1 },
  ]);
});

test('a title that an import corrects reaches a subject that has no other course', async () => {
  const { subjectId: id } = await campus.course({ code: 'AC1', title: 'Acustics' });
  const file = new File(['code,title,term,credits\nAC1,Acoustics,This term,3'], 'c.csv');
  await campus.admin.call(importsApi.importRoster, { kind: 'courses', apply: true }, { file });
  expect((await campus.admin.call(subjectsApi.read, { id })).title).toBe('Acoustics');
});

test('each course code of 1.0.0 becomes one subject', async () => {
  const { db } = await upgradedCampus();
  const courses = await db.selectFrom('courses').select(['codeKey', 'subjectId']).execute();
  const subjects = await db.selectFrom('subjects').select(['codeKey', 'id as subjectId']).execute();
  expect(subjects).toHaveLength(new Set(courses.map(({ codeKey }) => codeKey)).size);
  expect(subjects).toEqual(expect.arrayContaining(courses));
});
