import { describe, expect, test } from 'vitest';
import { announcementsApi } from '#models/messages/announcements.api';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { coursesApi } from '#models/courses/courses.api';
import { examsApi, papersApi } from '#models/exams/exams.api';
import { institutionApi } from '#models/people/institution.api';
import { invoicesApi } from '#models/fees/invoices.api';
import { leaveApi } from '#models/hr/leave.api';
import { newTermApi } from '#models/timetable/new-term.api';
import { notificationsApi } from '#models/messages/notifications.api';
import { auditApi } from '#models/operations/operations.api';
import { peopleApi } from '#models/people/people.api';
import { openingsApi } from '#models/hr/recruitment.api';
import { resultsApi } from '#models/results/results.api';
import { termsApi } from '#models/courses/terms.api';
import { patternsApi, timetableApi } from '#models/timetable/timetable.api';
import { startCampus, useCampus } from '../../campus.testing';
import { examWith } from '../exams/exams.testing';
import { publishedExam } from '../results/results.testing';

// A Wednesday.
const NOW = '2027-03-10T12:00:00Z';
const MONDAYS = { weekday: 1, startTime: '09:00', endTime: '10:00' };
const campus = useCampus({ now: NOW });

let terms = 0;
const addTerm = (start, end) => campus.admin.call(termsApi.create, { name: `Term ${++terms}`, start, end });
const classesOf = async ({ admin }, courseId) => (await admin.call(timetableApi.list, { courseId })).items;
const daysOf = async (courseId) => (await classesOf(campus, courseId)).map(({ day }) => day.slice(5));

describe('weekly classes', () => {
  test('follow the end of their term both ways, unless they had dates of their own', async () => {
    const term = await addTerm('2027-03-01', '2027-03-23');
    const [whole, part] = [await campus.course({ termId: term.id }), await campus.course({ termId: term.id })];
    await campus.admin.call(patternsApi.create, { id: whole.id, ...MONDAYS });
    await campus.admin.call(patternsApi.create, { id: part.id, ...MONDAYS, to: '2027-03-15' });

    await campus.admin.call(termsApi.update, { ...term, end: '2027-04-06' });
    expect(await daysOf(whole.id)).toEqual(['03-01', '03-08', '03-15', '03-22', '03-29', '04-05']);
    await campus.admin.call(termsApi.update, { ...term, end: '2027-03-16' });
    expect(await daysOf(whole.id)).toEqual(['03-01', '03-08', '03-15']);
    expect(await daysOf(part.id)).toEqual(['03-01', '03-08', '03-15']);
  });

  test('move with a course that was put in the wrong term', async () => {
    const [wrong, right] = [await addTerm('2027-04-01', '2027-04-13'), await addTerm('2027-09-01', '2027-09-14')];
    const { id } = await campus.course({ termId: wrong.id });
    await campus.admin.call(patternsApi.create, { id, ...MONDAYS });
    await campus.admin.call(coursesApi.update, { id, termId: right.id });
    expect(await daysOf(id)).toEqual(['09-06', '09-13']);
  });

  test('keep their time on the clock in a new zone, and can still be changed', async () => {
    const own = await startCampus({ now: NOW });
    const { id } = await own.course();
    const pattern = await own.admin.call(patternsApi.create, { id, ...MONDAYS, from: '2027-03-08', to: '2027-03-22' });
    await own.admin.call(timetableApi.createSession, {
      id,
      start: '2027-03-23T20:00:00Z',
      end: '2027-03-23T21:00:00Z',
    });
    const before = await classesOf(own, id);
    await own.admin.call(timetableApi.cancelSession, { id: before[2].id, cancelled: true });

    const institution = { name: 'Test College', timeZone: 'Asia/Kolkata', currency: 'USD', accent: 'forest' } as const;
    await own.admin.call(institutionApi.update, institution);
    expect(await classesOf(own, id)).toMatchObject([
      { id: before[0].id, start: '2027-03-08T09:00:00.000Z' },
      { id: before[1].id, start: '2027-03-15T03:30:00.000Z', end: '2027-03-15T04:30:00.000Z' },
      { id: before[2].id, start: '2027-03-22T03:30:00.000Z', cancelled: true },
      { start: '2027-03-23T20:00:00.000Z', day: '2027-03-24' },
    ]);

    await own.admin.call(patternsApi.update, { ...pattern, room: 'Hall' });
    expect((await classesOf(own, id)).map(({ room }) => room)).toEqual([null, 'Hall', 'Hall', null]);
  });
});

describe('a change of role', () => {
  test('takes away what an administrator was told of other people', async () => {
    const [clerk, lecturer] = [await campus.person('admin'), await campus.person('faculty')];
    await lecturer.call(leaveApi.create, { type: 'sick', from: '2027-03-11', to: '2027-03-12' });
    expect(await campus.noticesOf(clerk)).toHaveLength(1);
    await campus.admin.call(peopleApi.update, { id: clerk.id, role: 'faculty' });
    expect(await clerk.call(notificationsApi.list, {})).toMatchObject({ items: [], unread: 0 });
  });

  test('is refused during a long course, even if a shorter one that began later is over', async () => {
    const student = await campus.person('student');
    const short = await addTerm('2027-02-01', '2027-02-28');
    await campus.course({ students: [student] });
    await campus.course({ students: [student], termId: short.id });
    expect(await campus.admin.send(peopleApi.update, { id: student.id, role: 'faculty' })).toMatchObject({
      status: 422,
    });
  });

  test("ends the news of old courses, and leaves a graduate's record readable", async () => {
    const [lecturer, graduate, classmate] = [await campus.person('faculty'), ...(await campus.people('student', 2))];
    const past = await addTerm('2026-09-01', '2026-12-15');
    const { id } = await campus.course({ faculty: [lecturer], students: [graduate, classmate], termId: past.id });
    await publishedExam(campus, [graduate, classmate], [{ courseId: id, marks: [30, 20] }]);
    await campus.admin.call(peopleApi.update, { id: lecturer.id, role: 'student' });
    await campus.admin.call(peopleApi.update, { id: graduate.id, role: 'faculty' });
    const heard = () => Promise.all([lecturer, graduate].map((person) => campus.noticesOf(person)));
    const before = await heard();

    const audience = { type: 'course', value: id } as const;
    await campus.admin.call(announcementsApi.create, { title: 'Resit', body: 'In May.', audience });
    await examWith(campus, [{ courseId: id, retake: true }], 'evaluating');
    expect(await heard()).toEqual(before);
    expect(await campus.noticesOf(classmate)).toContain('Resit');
    expect(await campus.admin.call(resultsApi.transcript, { studentId: graduate.id })).toMatchObject({
      creditsAttempted: 3,
    });

    const next = await addTerm('2028-01-10', '2028-04-30');
    await campus.admin.call(newTermApi.copyCourses, { id: next.id, courseIds: [id], keepFaculty: true });
    expect((await campus.admin.call(coursesApi.list, { termId: next.id })).items).toMatchObject([{ facultyIds: [] }]);
  });
});

test('someone named in the audit log is not deleted, even once their password is temporary again', async () => {
  const clerk = await campus.person('admin');
  await clerk.call(coursesApi.create, { code: 'X1', title: 'Optics', termId: campus.term.id, credits: 3 });
  await campus.admin.call(peopleApi.issueTemporaryPassword, { id: clerk.id });
  expect(await campus.admin.send(peopleApi.remove, { id: clerk.id })).toMatchObject({ status: 409 });
});

test('two edits of a course at once both stand', async () => {
  const { id } = await campus.course();
  const edits = [{ credits: 5 }, { title: 'Renamed' }, { archived: true }];
  await Promise.all(edits.map((edit) => campus.admin.call(coursesApi.update, { id, ...edit })));
  expect(await campus.admin.call(coursesApi.read, { id })).toMatchObject(Object.assign({}, ...edits));
});

test('the audit log has each change to a draft invoice, and credits before and after', async () => {
  const student = await campus.person('student');
  const draft = { studentId: student.id, items: [{ label: 'Tuition', amount: 100 }], dueDate: '2027-04-01' };
  const invoice = await campus.admin.call(invoicesApi.create, draft);
  await campus.admin.call(invoicesApi.update, { ...draft, id: invoice.id, dueDate: '2027-05-01' });
  const { items } = await campus.admin.call(auditApi.list, { kind: 'fees', personId: student.id });
  expect(items.map(({ summary }) => summary)).toEqual(['Edited a draft invoice', 'Drafted an invoice']);

  const { id } = await campus.course();
  await campus.admin.call(coursesApi.update, { id, credits: 4 });
  const [latest] = (await campus.admin.call(auditApi.list, { kind: 'courses' })).items;
  const { details } = await campus.admin.call(auditApi.read, { id: latest.id });
  expect(details).toEqual([{ label: 'Credits', before: '3', value: '4' }]);
});

test('no notification leads to something that has been deleted, and a cancelled exam is announced', async () => {
  const [lecturer, student] = [await campus.person('faculty'), await campus.person('student')];
  const [course, other] = [await campus.course({ faculty: [lecturer], students: [student] }), await campus.course()];
  const inbox = async (person) =>
    (await person.call(notificationsApi.list, {})).items.map(({ title, link }) => [title, link]);
  const essay = { id: course.id, title: 'Essay', brief: '', dueAt: '2027-04-01T12:00:00Z', maxMarks: 10 };
  await lecturer.call(assignmentsApi.remove, { id: (await lecturer.call(assignmentsApi.create, essay)).id });
  const opening = await campus.admin.call(openingsApi.create, { title: 'Dean', closesAt: '2027-04-01' });
  await campus.admin.call(openingsApi.remove, { id: opening.id });
  await campus.admin.call(examsApi.remove, { id: (await examWith(campus, [{ courseId: course.id }])).id });
  for (const person of [student, lecturer])
    expect(await inbox(person)).toEqual([['Finals has been cancelled', '/exams']]);

  const exam = await examWith(campus, [{ courseId: course.id }, { courseId: other.id }]);
  await campus.admin.call(papersApi.remove, { id: exam.paperIds[0] });
  expect((await inbox(student))[0]).toEqual([expect.stringContaining('has been removed'), '/exams']);
});
