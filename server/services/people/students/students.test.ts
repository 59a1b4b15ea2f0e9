import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { attendanceBookApi } from '#models/attendance/attendance.api';
import { addDays } from '#models/base/days';
import { enrolmentsApi } from '#models/courses/courses.api';
import { filesApi } from '#models/files/files.api';
import { peopleApi } from '#models/people/people.api';
import { studentsApi, studentSettingsApi } from '#models/people/students.api';
import { timetableApi } from '#models/timetable/timetable.api';
import { startCampus, useCampus } from '../../../campus.testing';
import { upload } from '../../stage/actor';
import { PNG } from './students.testing';

const campus = useCampus();
const today = () => campus.clock.now().slice(0, 10);

test("the college's own fields are checked, filter and export", async () => {
  const { admin } = campus;
  const hostel = await admin.call(studentSettingsApi.addField, {
    name: 'Hostel',
    kind: 'choice',
    choices: ['North', 'South'],
  });
  const note = await admin.call(studentSettingsApi.addField, { name: 'Note', kind: 'text' });
  const [one, other] = await campus.people('student', 2);
  await admin.call(studentsApi.update, { id: one.id, phone: '+44 20 7946 0000', fields: { [hostel.id]: 'north' } });
  await admin.call(studentsApi.update, {
    id: other.id,
    fields: { [hostel.id]: 'South', [note.id]: `"${hostel.id}":"north"` },
  });
  expect((await admin.send(studentsApi.update, { id: one.id, fields: { [hostel.id]: 'East' } })).body.fields).toEqual({
    [`fields.${hostel.id}`]: 'The choices are North and South.',
  });

  const having = `${hostel.id}=North`;
  expect((await admin.call(studentsApi.list, { having })).items).toMatchObject([
    { id: one.id, fields: { [hostel.id]: 'North' } },
  ]);
  const [headings, row] = (await admin.send(studentsApi.list, { having, format: 'csv' })).bytes
    .toString()
    .trim()
    .split('\r\n');
  expect(headings).toMatch(/Hostel,Note$/);
  expect(row).toMatch(/7946 0000.*North,$/);

  expect((await admin.send(studentSettingsApi.editField, { ...hostel, choices: ['South'] })).status).toBe(422);
  await admin.call(studentSettingsApi.editField, { ...hostel, choices: ['NORTH', 'South'] });
  await admin.call(studentSettingsApi.removeField, note);
  expect((await admin.call(studentsApi.list, {})).items.map(({ fields }) => fields)).toEqual([
    { [hostel.id]: 'NORTH' },
    { [hostel.id]: 'South' },
  ]);
});

test('a student keeps their own phone and address, and nothing else', async () => {
  const student = await campus.person('student');
  await campus.admin.call(studentsApi.update, { id: student.id, birthDate: '2005-04-03' });
  await student.call(studentsApi.updateContact, { phone: '555 0100', address: '1 Quay Road', birthDate: '2000-01-01' });
  expect(await student.call(studentsApi.read, student)).toMatchObject({ phone: '555 0100', birthDate: '2005-04-03' });
});

test('someone on leave is off the registers of those days, and leaving withdraws after a preview', async () => {
  const { admin } = campus;
  const student = await campus.person('student');
  const course = await campus.course({ students: [student] });
  const onRegister = async (days) => {
    const day = addDays(today(), days);
    const { id } = await admin.call(timetableApi.createSession, {
      id: course.id,
      start: `${day}T09:00:00Z`,
      end: `${day}T10:00:00Z`,
    });
    return (await admin.call(attendanceBookApi.read, { id })).total;
  };
  const change = (status, days) => ({ studentIds: [student.id], status, from: addDays(today(), days) });
  await admin.call(studentsApi.setStatus, { ...change('on-leave', -10), reason: 'Surgery' });
  await admin.call(studentsApi.setStatus, change('studying', -5));
  expect([await onRegister(-11), await onRegister(-10), await onRegister(-5)]).toEqual([1, 0, 1]);
  expect(JSON.stringify(await student.call(studentsApi.read, student))).not.toContain('Surgery');

  expect(await admin.call(studentsApi.previewStatus, change('left', 0))).toMatchObject({
    changed: 1,
    courses: [{ code: course.code }],
  });
  expect((await admin.call(enrolmentsApi.list, course)).total).toBe(1);
  await admin.call(studentsApi.setStatus, change('left', 0));
  expect((await admin.call(enrolmentsApi.list, course)).total).toBe(0);
  expect(await student.call(studentsApi.read, student)).toMatchObject({ status: 'left' });
  expect((await admin.send(enrolmentsApi.add, { id: course.id, studentIds: [student.id] })).body.message).toContain(
    'is not studying',
  );
});

test('photos come singly or in a ZIP, and only their own lecturers see them', async () => {
  const { admin } = campus;
  const [lecturer, stranger] = await campus.people('faculty', 2);
  const [one, other] = [await campus.person('student', { studentNo: '21/CS/007' }), await campus.person('student')];
  await campus.course({ faculty: [lecturer], students: [one] });
  expect(
    (await admin.send(studentsApi.setPhoto, { id: other.id, fileId: await upload(admin, 'a.png', 'words') })).status,
  ).toBe(422);
  await admin.call(studentsApi.setPhoto, { id: other.id, fileId: await upload(admin, 'a.png', PNG) });

  const file = new File(
    [zipSync({ 'class/21-cs-007.PNG': PNG, 'class/nobody.png': PNG, '__MACOSX/._x.png': PNG })],
    'photos.zip',
  );
  const bring = (apply) => admin.call(studentsApi.importPhotos, { apply }, { file });
  expect(await bring(false)).toMatchObject({ created: 1, problems: [{ file: 'class/nobody.png' }] });
  await bring(true);
  expect(await bring(true)).toMatchObject({ created: 0, unchanged: 1 });
  const { photoId: id } = await one.call(studentsApi.read, one);
  const statuses = await Promise.all(
    [one, lecturer, stranger, other].map(async (viewer) => (await viewer.send(filesApi.download, { id })).status),
  );
  expect(statuses).toEqual([200, 200, 404, 404]);
});

test('student numbers are generated in order, and never twice', async () => {
  const { admin, person } = await startCampus({ now: '2027-03-01T09:00:00Z' });
  await person('student', { studentNo: 'S2027-0041' });
  const unnumbered = await person('student', { studentNo: null });
  expect(await admin.call(studentSettingsApi.setNumbering, { numbering: { prefix: 'S{year}-', digits: 4 } })).toEqual({
    numbered: 1,
  });
  expect((await admin.call(peopleApi.read, unnumbered)).studentNo).toBe('S2027-0042');
  const add = (email) => admin.call(peopleApi.create, { email, name: 'New', role: 'student', invite: true });
  await admin.call(peopleApi.remove, await add('a@college.example'));
  expect((await add('b@college.example')).studentNo).toBe('S2027-0044');
});
