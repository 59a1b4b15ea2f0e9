import { expect, test } from 'vitest';
import { coursesApi, enrolmentsApi } from '#models/courses/courses.api';
import { importsApi, SHEET_KINDS } from '#models/imports/imports.api';
import { peopleApi } from '#models/people/people.api';
import { startCampus } from '../../campus.testing';
import { workbook } from '../../providers/sheets/workbook.testing';
import { enrolments, everyone, importFile } from './imports.testing';

const where = ({ problems }) => problems.map(({ row, column }) => `${row} ${column}`);

test('the templates import in order, and change nothing when repeated', async () => {
  const campus = await startCampus();
  for (const [kind, rows] of SHEET_KINDS.map((kind, index) => [kind, [3, 2, 3][index]] as const)) {
    const { bytes } = await campus.admin.send(importsApi.importTemplate, { kind });
    const preview = await importFile(campus, kind, bytes, { apply: undefined });
    expect(preview).toMatchObject({ applied: false, created: rows, problems: [] });
    expect(await importFile(campus, kind, bytes)).toEqual({ ...preview, applied: true });
    expect(await importFile(campus, kind, bytes)).toMatchObject({ created: 0, updated: 0, unchanged: rows, notes: [] });
  }
  expect((await campus.admin.call(coursesApi.list, { q: 'optics' })).items).toMatchObject([
    { code: 'PHY102', credits: 2.5, termName: 'Example term', faculty: [{ name: 'Noor Haddad' }], studentCount: 1 },
  ]);
  expect((await campus.admin.call(peopleApi.list, { q: 'garcia' })).items).toMatchObject([
    { studentNo: 'S00732', departmentName: 'Physics', cohortName: 'Physics, first year', passwordState: 'none' },
  ]);
  const log = await campus.db.selectFrom('auditLog').select('action').where('action', 'like', 'import.%').execute();
  expect(log).toHaveLength(3);
});

test('a BOM, CRLF and semicolons give one user with the name whole', async () => {
  const campus = await startCampus();
  await importFile(campus, 'people', '\ufeffemail,name,role\r\nz@x.edu,"Test, Zoë",student\r\n');
  const again = await importFile(campus, 'people', '\ufeffemail;name;role\r\nZ@X.edu;"Test, Zoë";Student\r\n');
  expect(again.unchanged).toBe(1);
  expect(await everyone(campus)).toMatchObject([{ email: 'z@x.edu', name: 'Test, Zoë' }]);
});

test('people: good rows go in, and no row touches an administrator, a role or a password', async () => {
  const campus = await startCampus();
  await campus.person('student', { email: 'ann@x.edu', name: 'Ann', studentNo: '00731' });
  await campus.person('student', { email: 'bob@x.edu', studentNo: '00732' });
  await campus.person('faculty', { email: 'gone@x.edu', name: 'Gone Away', active: false });
  const report = await importFile(
    campus,
    'people',
    `First name,Surname,Email,Role,Roll No,Password
     Ann,Lee,ann@x.edu,student,,a new long password
     New,One,new@x.edu,student,731,a new long password
     Eve,Root,eve@x.edu,admin,,
     Ada,Changed,admin@college.example,faculty,,
     Bob,Ray,bob@x.edu,teacher,,
     Bob,Ray,bob@x.edu,student,732,
     New,Twice,NEW@x.edu,student,,
     Cy,Taken,cy@x.edu,student,00731,
     Gone,Away,gone@x.edu,faculty,,
     Di,Chef,di@x.edu,cook,,`,
  );
  expect(report).toMatchObject({ created: 1, updated: 1, unchanged: 1, problemCount: 7 });
  expect(where(report)).toEqual(['4 Role', '5 Role', '6 Role', '7 Roll No', '8 Email', '9 Roll No', '11 Role']);
  expect(report.changes).toEqual([{ row: 2, message: 'ann@x.edu: name from “Ann” to “Ann Lee”' }]);
  expect(await everyone(campus)).toMatchObject([
    { name: 'Ann Lee', studentNo: '00731' },
    { role: 'student', studentNo: '00732' },
    { active: false },
    { name: 'New One', studentNo: '731', passwordHash: null },
  ]);
  expect(await campus.db.selectFrom('jobs').select('kind').where('kind', 'like', 'mail%').execute()).toEqual([]);
});

test('courses: teachers are added and never dropped, and a missing term needs dates', async () => {
  const campus = await startCampus();
  const [present, joining] = await campus.people('faculty', 2);
  const student = await campus.person('student');
  const { id } = await campus.course({ code: 'CS 101', faculty: [present] });
  const report = await importFile(
    campus,
    'courses',
    `code;title;term;credits;faculty;termStart;termEnd
     cs101;Logic;this term;4,5;Jo Lee <${joining.user.email}>;;
     B1;Bees;Spring;2;;;
     B2;Bats;Spring;2;;01/02/2031;20/06/2031
     B1;Other;Spring;2;;;
     C1;Cats;Autumn;2;;;
     D1;Dogs;Spring;2;nobody@x.edu;;
     E1;Eels;Spring;2;${student.user.email};;
     F1;Frogs;Spring;-1;;;`,
  );
  expect(report).toMatchObject({ created: 2, updated: 1, notes: ['New term: “Spring”, 2031-02-01 to 2031-06-20.'] });
  expect(where(report)).toEqual(['5 code', '6 term', '7 faculty', '8 faculty', '9 credits']);
  const course = await campus.admin.call(coursesApi.read, { id });
  expect(course).toMatchObject({ code: 'CS 101', title: 'Logic', credits: 4.5 });
  expect(course.facultyIds.sort()).toEqual([present.id, joining.id]);
});

test('enrolments: nobody is dropped by omission, and a withdrawal stands', async () => {
  const campus = await startCampus();
  const [stays, left, joins] = await campus.people('student', 3);
  const { id } = await campus.course({ code: 'A1', students: [stays, left] });
  await campus.admin.call(enrolmentsApi.withdraw, { id, studentIds: [left.id] });
  const report = await importFile(
    campus,
    'enrolments',
    `student,course,term
     ${left.user.studentNo},A1,This term
     ${joins.user.studentNo},a1,This term
     ${joins.user.email},A1,This term
     1,A1,This term
     ${joins.user.email},B9,This term
     ${joins.user.email},A1,Next term`,
  );
  expect(report).toMatchObject({ created: 1, updated: 0, unchanged: 1 });
  expect(where(report)).toEqual(['5 student', '6 course', '7 term']);
  expect(report.problems[0].message).toContain('“0001”');
  expect((await enrolments(campus)).map(({ to }) => to === null)).toEqual([true, false, true]);
});

test('one workbook serves all three imports, and each of many rows keeps its own record', async () => {
  const campus = await startCampus();
  const numbers = Array.from({ length: 1200 }, (_, i) => 1000 + i);
  const file = workbook({
    People: [['email', 'name', 'role', 'studentNo'], ...numbers.map((n) => [`s${n}@x.edu`, `S ${n}`, 'student', n])],
    Courses: [
      ['code', 'title', 'term', 'credits'],
      ['C0', 'Even', 'This term', 3],
      ['C1', 'Odd', 'This term', 3],
    ],
    Enrolments: [['student', 'course', 'term'], ...numbers.map((n) => [n, `C${n % 2}`, 'This term'])],
  });
  for (const kind of SHEET_KINDS) expect((await importFile(campus, kind, file)).problems).toEqual([]);
  expect(await enrolments(campus)).toMatchObject(numbers.map((n) => ({ email: `s${n}@x.edu`, code: `C${n % 2}` })));
});

test('two imports of one file at once create each person once', async () => {
  const campus = await startCampus();
  const send = () => importFile(campus, 'people', 'email,name,role,cohort\na@x.edu,A,student,First');
  expect((await Promise.all([send(), send()])).map(({ created }) => created).sort()).toEqual([0, 1]);
});

test('an unusable file is refused, and changes nothing', async () => {
  const campus = await startCampus();
  const broken = importFile(campus, 'people', 'email,name,role\na@x.edu,A,student\nb@x.edu,"B,student');
  await expect(broken).rejects.toMatchObject({ status: 422, code: 'unusable_file' });
  expect(await everyone(campus)).toEqual([]);
});

test('a name in two columns is joined, whichever of them is headed "Name"', async () => {
  const campus = await startCampus();
  const withSurname = `Name,Surname,Email,Role
    Julia,Li,a@x.edu,student
    Angela,Ng,b@x.edu,student
    Ann Lee,Lee,c@x.edu,student
    Dara O’Brien,O'Brien,d@x.edu,student
    王小明,王,e@x.edu,student
    Wei,Wei,f@x.edu,student`;
  await importFile(campus, 'people', withSurname);
  await importFile(
    campus,
    'people',
    'Name,First name,Email,Role\nRao,Asha,g@x.edu,student\nRobert Ray,Bob,h@x.edu,student',
  );
  const names = ['Julia Li', 'Angela Ng', 'Ann Lee', 'Dara O’Brien', '王小明', 'Wei Wei', 'Asha Rao', 'Robert Ray'];
  expect((await everyone(campus)).map(({ name }) => name)).toEqual(names);
});

test('a "Name" column of surnames keeps the given name beside a surname of several words', async () => {
  const campus = await startCampus();
  const file = `Name,First name,Email,Role
    van der Berg,Anna,a@x.edu,student
    Rao,Asha,b@x.edu,student
    García López,Mateo,c@x.edu,student
    Okafor,Ada,d@x.edu,student
    Wei,Wei,e@x.edu,student`;
  await importFile(campus, 'people', file);
  const names = ['Anna van der Berg', 'Asha Rao', 'Mateo García López', 'Ada Okafor', 'Wei Wei'];
  expect((await everyone(campus)).map(({ name }) => name)).toEqual(names);
});
