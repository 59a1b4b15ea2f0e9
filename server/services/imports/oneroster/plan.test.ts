import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { coursesApi } from '#models/courses/courses.api';
import { termsApi } from '#models/courses/terms.api';
import { startCampus } from '../../../campus.testing';
import { enrolments, everyone, importFile } from '../imports.testing';

const NOW = '2030-10-01T09:00:00.000Z';

const SET = {
  academicSessions: `sourcedId,title,startDate,endDate
    t2,Spring,2031-01-06,2031-05-30
    t1,Fall,2030-09-02,2030-12-20`,
  users: `sourcedId,status,enabledUser,role,username,givenName,familyName,identifier,email,password
    u1,,true,student,ann,Ann,Lee,007,Ann@x.edu,secret
    u2,,FALSE,student,bob@x.edu,Bob,Ray,,,
    u3,,true,teacher,cy,Cy,Fox,T1,cy@x.edu,
    u4,,true,guardian,di,Di,Lee,,di@x.edu,
    u5,,true,administrator,ed,Ed,Boss,,ed@x.edu,`,
  classes: `sourcedId,status,title,classCode,termSourcedIds
    c1,,Algebra,ALG,"t2,t1"
    c2,,Algebra (evening),ALG,t1`,
  enrollments: `status,classSourcedId,userSourcedId,role,beginDate,endDate
    ,c1,u1,student,2030-09-02,2030-12-20
    ,c1,u1,student,2031-01-06,2031-05-30
    ,c2,u1,student,2030-09-16,2030-11-01
    ,c1,u3,teacher,,
    ,c2,u3,student,,`,
};

const zip = (files: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [`export/${name}.csv`, strToU8(text)])));
const created = ({ parts }) => parts.map((part) => part.created);

test('a 1.1 set becomes people, courses, enrolments and teaching posts, once', async () => {
  const campus = await startCampus({ now: NOW });
  const report = await importFile(campus, 'oneroster', zip(SET));
  expect(created(report)).toEqual([2, 1, 2, 2, 1]);
  expect(report.problems).toMatchObject([
    { file: 'users.csv', row: 6, message: expect.stringContaining('administrator') },
    { file: 'enrollments.csv', row: 6, column: 'role' },
  ]);
  expect(report.notes.join()).toContain('credits');
  expect(await everyone(campus)).toMatchObject([
    { email: 'ann@x.edu', name: 'Ann Lee', studentNo: '007', passwordHash: null },
    { email: 'bob@x.edu', active: false },
    { email: 'cy@x.edu', role: 'faculty', studentNo: null },
  ]);
  expect(await enrolments(campus)).toMatchObject([
    { code: 'ALG', from: null, to: null },
    { code: 'ALG-2', from: '2030-09-16', to: '2030-10-31' },
  ]);
  expect((await campus.admin.call(coursesApi.list, {})).items[0]).toMatchObject({ termName: 'Fall', credits: null });

  const [headings, ...classes] = SET.classes.split('\n');
  const reordered = { ...SET, classes: [headings, ...classes.reverse()].join('\n') };
  expect(await importFile(campus, 'oneroster', zip(reordered))).toMatchObject({ created: 0, updated: 0, unchanged: 8 });
});

test('a 1.2 set takes its roles from roles.csv', async () => {
  const campus = await startCampus();
  const users = 'sourcedId,enabledUser,givenName,familyName,email\nu1,true,A,B,a@x.edu\nu2,true,C,D,c@x.edu';
  const roles = 'userSourcedId,roleType,role\nu1,primary,student\nu2,primary,siteAdministrator\nu2,secondary,teacher';
  await importFile(campus, 'oneroster', zip({ users, roles }));
  expect(await everyone(campus)).toMatchObject([{ role: 'student' }, { role: 'faculty' }]);
});

test('classes that name an unknown term go into the one that is chosen', async () => {
  const campus = await startCampus();
  const file = zip({ ...SET, classes: SET.classes.replaceAll(/t\d/g, 'lost') });
  const preview = await importFile(campus, 'oneroster', file, { apply: false });
  expect(preview.problems.filter((problem) => problem.file === 'classes.csv')).toHaveLength(2);
  expect(preview.termChoices).toEqual(['This term', 'Spring', 'Fall']);
  await expect(importFile(campus, 'oneroster', file, { term: 'Never' })).rejects.toMatchObject({ status: 422 });
  expect(created(await importFile(campus, 'oneroster', file, { term: 'Spring' }))).toEqual([2, 1, 2, 2, 1]);
  expect(await importFile(campus, 'oneroster', file)).toMatchObject({ created: 0, unchanged: 8 });
});

test('a delta deactivates, withdraws and ends a post, and deletes no history', async () => {
  const campus = await startCampus({ now: NOW });
  await importFile(campus, 'oneroster', zip(SET));
  const delta = zip({
    users: 'sourcedId,status,givenName,familyName,email\nu3,tobedeleted,,,\nu2,active,Bob,Ray,other@x.edu',
    enrollments:
      'status,classSourcedId,userSourcedId,role\ntobedeleted,c1,u1,\ntobedeleted,c2,u1,\ntobedeleted,c1,u3,teacher',
  });
  const report = await importFile(campus, 'oneroster', delta);
  expect(report).toMatchObject({ created: 0, updated: 4, problems: [{ file: 'users.csv', row: 3 }] });
  expect((await everyone(campus)).map(({ active }) => active)).toEqual([true, false, false]);
  expect(await enrolments(campus)).toMatchObject([{ to: '2030-09-30' }, { to: '2030-09-30' }]);
  expect(await campus.db.selectFrom('courseFaculty').selectAll().execute()).toEqual([]);
  expect(await importFile(campus, 'oneroster', delta)).toMatchObject({ created: 0, updated: 0 });
  const log = await campus.db.selectFrom('auditLog').select('action').where('summary', 'like', 'By import%').execute();
  expect(log).toHaveLength(4);
});

test('next year’s term of the same name is another term', async () => {
  const campus = await startCampus({ now: NOW });
  await importFile(campus, 'oneroster', zip(SET));
  const academicSessions = SET.academicSessions.replaceAll('2031', '2032').replaceAll('2030', '2031');
  const report = await importFile(campus, 'oneroster', zip({ academicSessions, classes: SET.classes }));
  expect(report.created).toBe(2);
  expect(report.notes[0]).toContain('Fall (2031-09)');
});

test.each([
  ['a CSV file', strToU8(SET.users), 'one ZIP file'],
  ['other files', zip({ notes: 'a' }), 'not a OneRoster set'],
  ['two sets', zip({ users: SET.users, 'old/users': SET.users }), 'more than one'],
  [
    'a file that the manifest misses',
    zip({ manifest: 'propertyName,value\nfile.classes,bulk', users: SET.users }),
    'lists classes.csv',
  ],
  ['a file without its ids', zip({ users: 'givenName,familyName\nA,B' }), 'users.csv: There is no sourcedId column'],
])('%s is refused', async (_, file, words) => {
  const refusal = importFile(await startCampus(), 'oneroster', file);
  await expect(refusal).rejects.toMatchObject({ status: 422, message: expect.stringContaining(words) });
});

test('enrollments that span the term of the set are no withdrawals when the term here is longer', async () => {
  const campus = await startCampus({ now: NOW });
  const fall = await campus.admin.call(termsApi.create, { name: 'Fall', start: '2030-08-26', end: '2030-12-20' });
  const file = zip({ ...SET, enrollments: SET.enrollments.split('\n').slice(0, 2).join('\n') });
  await importFile(campus, 'oneroster', file);
  await campus.admin.call(termsApi.update, { ...fall, end: '2031-01-03' });
  await importFile(campus, 'oneroster', file);
  expect(await enrolments(campus)).toMatchObject([{ code: 'ALG', from: null, to: null }]);
});
