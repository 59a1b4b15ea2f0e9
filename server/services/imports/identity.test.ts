import { expect, test } from 'vitest';
import { peopleApi } from '#models/people/people.api';
import { startCampus } from '../../campus.testing';
import { reportTwinNumbers } from '../../storage/migrations/016-safeguards';
import { enrolments, everyone, importFile } from './imports.testing';

test('a corrected address, in the portal or in the sheet, makes no second person', async () => {
  const campus = await startCampus();
  const sheet = (email) => `email,name,role\n${email},Noor Haddad,faculty`;
  await importFile(campus, 'people', sheet('nor@college.example'));
  const [{ id }] = await everyone(campus);
  const problems = [{ message: expect.stringContaining('Noor Haddad is already here') }];
  expect(await importFile(campus, 'people', sheet('noor@college.example'))).toMatchObject({ created: 0, problems });
  await campus.admin.call(peopleApi.update, { id, email: 'noor@college.example' });
  expect(await importFile(campus, 'people', sheet('nor@college.example'))).toMatchObject({ created: 0, problems });

  const namesakes = `${sheet('noor@college.example')}\nnoor2@college.example,Noor Haddad,faculty`;
  expect(await importFile(campus, 'people', namesakes)).toMatchObject({ created: 1, problems: [] });
});

test('an enrolment goes by number and address together, and never to someone deactivated', async () => {
  const campus = await startCampus();
  const { code } = await campus.course();
  const [ann, ben, cy] = (await campus.people('student', 3)).map(({ user }) => user);
  const gone = (await campus.person('student', { active: false })).user;
  const rows = [
    ['', ann.email],
    [ben.studentNo, cy.email],
    [gone.studentNo, gone.email],
  ].map((cells) => [...cells, code, campus.term.name].join());
  const { problems } = await importFile(campus, 'enrolments', ['Student No,Email,Course,Term', ...rows].join('\n'));
  expect(problems).toMatchObject([
    { row: 3, message: expect.stringContaining(cy.name) },
    { row: 4, message: expect.stringContaining('deactivated') },
  ]);
  expect(await enrolments(campus)).toMatchObject([{ email: ann.email }]);
});

test('a student number is one number in any letter case', async () => {
  const campus = await startCampus();
  const { code } = await campus.course();
  const { user } = await campus.person('student', { studentNo: 'ÄB-17' });
  const twin = { email: 'twin@college.example', name: 'Twin', role: 'student', studentNo: 'äb-17', invite: true };
  expect((await campus.admin.send(peopleApi.create, twin)).body).toMatchObject({ code: 'duplicate' });
  const sheet = `email,name,role,studentNo\n${twin.email},Twin,student,äb-17`;
  expect(await importFile(campus, 'people', sheet)).toMatchObject({ created: 0, problemCount: 1 });
  await importFile(campus, 'enrolments', `student,course,term\näb-17,${code},${campus.term.name}`);
  expect(await enrolments(campus)).toMatchObject([{ email: user.email }]);
});

test('two numbers that 1.0.0 kept apart are reported by the upgrade, and can still be edited', async () => {
  const { admin, db, person, noticesOf } = await startCampus();
  const [, { id }] = [await person('student', { studentNo: 'ab-17' }), await person('student', { studentNo: 'AB-17' })];
  await reportTwinNumbers(db);
  expect(await noticesOf(admin)).toEqual(['Students share a number']);
  expect(await admin.call(peopleApi.update, { id, name: 'Renamed' })).toMatchObject({ studentNo: 'AB-17' });
});

test('an edit that is made during an import of people is kept, with the import', async () => {
  const campus = await startCampus();
  const { id, user } = await campus.person('student');
  const others = Array.from({ length: 600 }, (_, index) => `s${index}@college.example,Student ${index},student`);
  for (let round = 0; round < 5; round++) {
    const sheet = [
      'email,name,role',
      ...others.map((row) => row.replace(',', `,${round} `)),
      `${user.email},Name ${round},student`,
    ];
    let [isImporting, edits] = [true, 0];
    const importing = importFile(campus, 'people', sheet.join('\n')).finally(() => (isImporting = false));
    do {
      const studentNo = `N${round}-${++edits}`;
      await campus.admin.call(peopleApi.update, { id, studentNo });
      await new Promise((resolve) => setTimeout(resolve, 15));
      expect(await campus.admin.call(peopleApi.read, { id })).toMatchObject({ studentNo });
    } while (isImporting);
    await importing;
    expect(await campus.admin.call(peopleApi.read, { id })).toMatchObject({
      name: `Name ${round}`,
      studentNo: `N${round}-${edits}`,
    });
  }
});
