import { expect, test } from 'vitest';
import { documentsApi } from '#models/documents/documents.api';
import { examFormsApi } from '#models/exams/exam-forms.api';
import { examsApi, papersApi } from '#models/exams/exams.api';
import { hallsApi, printsApi } from '#models/exams/seating/halls.api';
import { passIn } from '#models/exams/seating/seating';
import { seatingApi } from '#models/exams/seating/seating.api';
import { timetablerApi } from '#models/exams/timetabler.api';
import { filesApi } from '#models/files/files.api';
import { marksApi } from '#models/results/marks.api';
import { timetableApi } from '#models/timetable/timetable.api';
import { startCampus } from '../../../campus.testing';
import { pdfPages } from '../../../providers/pdf/read-pdf.testing';
import { addSeconds } from '../../engine/time';
import { examWith } from '../exams.testing';
import { addRooms, seatedExam } from './seating.testing';

const open = () => startCampus({ now: '2027-03-01T09:00:00Z' });

test('the seat is on the ticket and in the schedule, and the ticket can be known offline', async () => {
  const campus = await open();
  const exam = await seatedExam(campus, { seat: false });
  const [student] = exam.students[1];
  const unseated = await student.call(examFormsApi.ticket, exam);
  await campus.admin.call(seatingApi.seat, exam);
  const ticket = await student.call(examFormsApi.ticket, exam);
  const { room, seat, hallId } = (await exam.seats()).find(({ studentId }) => studentId === student.id);
  expect(ticket.statement.tables[0].rows[0].slice(-2)).toEqual([room, String(seat)]);
  expect((await student.call(examsApi.schedule, {})).items).toMatchObject([{ room }]);
  expect((await campus.visitor.call(documentsApi.verify, { token: unseated.link.split('/').pop() })).standing).toBe(
    'superseded',
  );
  const { seats } = await exam.lecturer.call(hallsApi.read, { id: hallId });
  for (const { link } of [unseated, ticket])
    expect(seats.filter(({ pass }) => pass === passIn(link))).toMatchObject([{ studentId: student.id }]);

  await campus.admin.call(printsApi.start, { id: exam.id, kind: 'tickets' });
  await campus.runJobs();
  const [{ file }] = (await campus.admin.call(printsApi.list, exam)).items;
  const { bytes } = await campus.admin.send(filesApi.download, file);
  const pages = (await pdfPages(bytes)).map((page) => page.map(({ text }) => text).join(' '));
  expect(pages).toEqual(exam.students.flat().map(({ user }) => expect.stringContaining(user.name)));
  expect(pages[3]).toContain(ticket.serial);
});

test('a late candidate gets a seat without moving anyone, and a moved paper shares no seat', async () => {
  const campus = await open();
  const { admin } = campus;
  const exam = await seatedExam(campus, { rooms: [7] });
  const before = await exam.seats();
  const course = await campus.course({ students: await campus.people('student', 2) });
  const later = addSeconds(exam.date, 5 * 3600);
  const paper = await admin.call(papersApi.create, { id: exam.id, courseId: course.id, date: later, maxMarks: 10 });
  await admin.call(examFormsApi.registerEnrolled, exam);
  expect(await exam.seats()).toMatchObject([...before, { paperId: paper.id }, { paperId: paper.id }]);

  await admin.call(papersApi.update, { id: paper.id, maxMarks: 10, date: addSeconds(exam.date, 3600) });
  expect(await exam.seats()).toMatchObject([...before, { paperId: paper.id }]);
  expect(new Set((await exam.seats()).map(({ seat }) => seat)).size).toBe(7);
  expect((await admin.call(seatingApi.summary, exam)).unseated).toBe(1);
});

test('absentees reach the marks as AB, whenever the attendance arrives, and never replace a mark', async () => {
  const campus = await open();
  const { admin } = campus;
  const exam = await seatedExam(campus, { papers: [4] });
  const [{ id }] = await exam.halls();
  const [paperId] = exam.paperIds;
  const send = (by, statuses, more = {}) => {
    const markedAt = campus.clock.now();
    const all = exam.students[0].map((student, index) => ({
      paperId,
      studentId: student.id,
      status: statuses[index],
      markedAt,
      ...more,
    }));
    campus.later(1);
    return by.send(hallsApi.mark, { id, sentAt: campus.clock.now(), records: all.filter(({ status }) => status) });
  };
  const marks = async () =>
    (await exam.lecturer.call(marksApi.grid, { id: paperId })).items.map((row) => row.code ?? row.marks);
  expect((await send(exam.lecturer, ['absent'])).body.code).toBe('too_early');
  campus.clock.set(exam.date);
  await send(exam.lecturer, ['present', 'present', 'present']);
  // A colleague, who has not seen those marks, fills in the rest.
  await send(admin, ['absent', 'absent', 'absent', 'absent'], { filled: true });
  await admin.call(examsApi.setStatus, { id: exam.id, status: 'evaluating' });
  expect(await marks()).toEqual([null, null, null, 'AB']);

  await exam.lecturer.call(marksApi.save, {
    id: paperId,
    marks: [{ studentId: exam.students[0][0].id, marks: 61, was: null }],
  });
  const { body } = await send(exam.lecturer, ['absent', 'absent', undefined, 'present']);
  expect(body.results.map(({ outcome }) => outcome)).toEqual(['superseded', 'saved', 'saved']);
  expect(await marks()).toEqual([61, 'AB', null, null]);
  await send(admin, [undefined, 'present'], { markedAt: exam.date });
  expect(await marks()).toEqual([61, 'AB', null, null]);
});

test('papers that overfill a room, or meet a class in it, are clashes', async () => {
  const campus = await open();
  const [{ name: room }] = await addRooms(campus, [5]);
  const courses = [];
  for (const size of [3, 3, 1, 1])
    courses.push(await campus.course({ students: await campus.people('student', size) }));
  const date = '2027-03-15T09:00:00Z';
  const exam = await examWith(
    campus,
    courses.map(({ id }, index) => ({ courseId: id, date, room: index < 2 ? room : 'Marquee' })),
  );
  await campus.admin.call(timetableApi.createSession, {
    id: courses[3].id,
    start: date,
    end: addSeconds(date, 60),
    room,
  });
  expect((await campus.admin.call(examsApi.clashes, exam)).rooms.sort()).toEqual([
    expect.stringMatching(/^Marquee has 2 candidates .* is not known/),
    expect.stringContaining(`${room} has 5 exam seats for 6 candidates`),
    expect.stringContaining(`${courses[3].code} has a class there`),
  ]);
});

test('a class that is added while its lecturer invigilates is a clash', async () => {
  const campus = await open();
  const { lecturer, courses, date } = await seatedExam(campus);
  const meeting = { id: courses[0].id, start: date, end: addSeconds(date, 3600) };
  expect((await lecturer.call(timetableApi.createSession, meeting)).clashes).toEqual([
    { kind: 'lecturer', message: `${lecturer.user.name} invigilates on Thu 11 Mar 2027, 09:00.` },
  ]);
});

test('the timetabler counts free rooms, and the students of a paper added after their forms', async () => {
  const campus = await open();
  const { admin } = campus;
  const students = await campus.people('student', 3);
  const [first, second] = [await campus.course({ students }), await campus.course({ students })];
  const [hall] = await addRooms(campus, [3, 2]);
  const exam = await examWith(campus, [{ courseId: first.id }]);
  for (const student of students) await student.call(examFormsApi.submit, { id: exam.id, paperIds: exam.paperIds });
  campus.later(6 * 86_400);
  await admin.call(papersApi.create, { id: exam.id, courseId: second.id, date: exam.papers[0].date, maxMarks: 10 });
  expect((await admin.call(examsApi.clashes, exam)).studentCount).toBe(3);

  await admin.call(timetableApi.createSession, {
    id: first.id,
    start: '2027-03-23T10:00:00Z',
    end: '2027-03-23T11:00:00Z',
    room: hall.name,
  });
  const plan = { days: ['2027-03-22', '2027-03-23', '2027-03-24'], sittings: [{ time: '09:00' }], seconds: 1 };
  const { id: runId } = await admin.call(timetablerApi.start, { id: exam.id, ...plan });
  await campus.runJobs();
  expect(await admin.call(timetablerApi.preview, { id: exam.id, runId })).toMatchObject({
    slots: [
      { seats: 5, used: 3 },
      { seats: 2, used: 0 },
      { seats: 5, used: 3 },
    ],
    clashes: { studentCount: 0 },
  });
});
