import { expect, test } from 'vitest';
import { studentsApi, studentSettingsApi } from '#models/people/students.api';
import { programmesApi } from '#models/programmes/programmes.api';
import { startCampus } from '../../campus.testing';
import { importFile } from './imports.testing';

const match = (columns) => ({ columns: JSON.stringify(columns) });
const allStudents = { role: { value: 'student' } };

test('a class list with no role, and one with German headings, go in once their columns are matched', async () => {
  const campus = await startCampus();
  const list = 'Roll No,Student Name,Email\n007,Asha Rao,asha@college.example\n';
  await expect(importFile(campus, 'people', list)).rejects.toMatchObject({ status: 422 });
  expect(await importFile(campus, 'people', list, { ...match(allStudents), apply: false })).toMatchObject({
    additions: [{ row: 2, message: 'Asha Rao · asha@college.example · 007 · Student' }],
  });
  const german = 'Matrikelnummer;Nachname;Vorname;E-Mail\n4711;Müller;Jörg;joerg@college.example\n';
  const headings = {
    studentNo: { heading: 'Matrikelnummer' },
    familyName: { heading: 'Nachname' },
    givenName: { heading: 'Vorname' },
  };
  await importFile(campus, 'people', german, match({ ...allStudents, ...headings }));
  expect((await campus.admin.call(studentsApi.list, {})).items).toMatchObject([
    { name: 'Jörg Müller', studentNo: '4711' },
  ]);
});

test('details, the programme and own fields are imported, and an export brought back changes nothing', async () => {
  const campus = await startCampus();
  const { admin } = campus;
  const hostel = await admin.call(studentSettingsApi.addField, { name: 'Hostel', kind: 'choice', choices: ['North'] });
  const bus = await admin.call(studentSettingsApi.addField, { name: 'Bus pass', kind: 'yes-no' });
  await admin.call(studentSettingsApi.setNumbering, { numbering: { prefix: 'S', digits: 3 } });
  await admin.call(programmesApi.create, { name: 'BSc Physics', credits: 120 });
  const sheet = [
    'Email,Name,Role,Roll No,DOB,Mobile,Parent Name,Program,HOSTEL,Bus pass',
    'a@college.example,Asha,student,,23/04/2005,+91 98765 43210,Meera Rao,bsc physics,north,y',
    'b@college.example,Ben,student,S007,03/04/2005,n/a,,Alchemy,-,',
    'c@college.example,Cy,student,,,,,,East,',
  ].join('\n');
  expect(await importFile(campus, 'people', sheet)).toMatchObject({
    created: 2,
    problems: [{ row: 4, column: 'HOSTEL' }],
    notes: [expect.stringContaining('There is no programme “Alchemy”')],
  });
  expect((await admin.call(studentsApi.list, {})).items).toMatchObject([
    {
      studentNo: 'S008',
      birthDate: '2005-04-23',
      phone: '+91 98765 43210',
      guardianName: 'Meera Rao',
      programmeName: 'BSc Physics',
      fields: { [hostel.id]: 'North', [bus.id]: 'Yes' },
    },
    { studentNo: 'S007', birthDate: '2005-04-03', phone: null, programmeName: null },
  ]);
  for (const format of ['csv', 'xlsx']) {
    const { bytes } = await admin.send(studentsApi.list, { format });
    expect(await importFile(campus, 'people', bytes, match(allStudents))).toMatchObject({
      unchanged: 2,
      problemCount: 0,
      notes: ['Columns that are not imported: “Status”.'],
    });
  }
  expect(await importFile(campus, 'people', sheet.replace('Meera', 'Mira'))).toMatchObject({
    updated: 1,
    unchanged: 1,
  });
  expect(JSON.stringify(await campus.db.selectFrom('auditLog').selectAll().execute())).not.toMatch(/Meera|Mira/);
});

test('an import of enrolments fills no more than the seats', async () => {
  const campus = await startCampus();
  const students = await campus.people('student', 2);
  await importFile(campus, 'courses', 'code,title,term,credits,seats\nOP1,Optics,This term,3,1\n');
  const rows = students.map(({ user }) => `${user.studentNo},OP1,This term`);
  expect(await importFile(campus, 'enrolments', ['student,course,term', ...rows].join('\n'))).toMatchObject({
    created: 1,
    problems: [{ row: 3, message: 'OP1 has no seat left. Give it more seats first.' }],
  });
});
