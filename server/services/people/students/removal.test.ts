import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { attendanceApi, attendanceBookApi } from '#models/attendance/attendance.api';
import { accountsApi } from '#models/fees/accounts.api';
import { peopleApi } from '#models/people/people.api';
import { studentRemovalApi } from '#models/people/student-removal.api';
import { studentsApi } from '#models/people/students.api';
import { progressApi } from '#models/programmes/progress.api';
import { timetableApi } from '#models/timetable/timetable.api';
import { startCampus } from '../../../campus.testing';
import { PERSON_HOLDINGS } from '../../../data/operations/person-holdings';
import { STAFF_PLACES, STUDENT_PLACES } from '../../../data/people/student-places';
import { useDemo } from '../../../demo.testing';
import { engineOf } from '../../../storage/database';
import { publishedExam } from '../../results/results.testing';
import { upload } from '../../stage/actor';
import { PNG } from './students.testing';

test('one student entered twice, with records under both, becomes one and loses nothing', async () => {
  const campus = await startCampus();
  const { admin } = campus;
  const [kept, other] = [await campus.person('student', { studentNo: null }), await campus.person('student')];
  const [shared, own] = [await campus.course({ students: [kept, other] }), await campus.course({ students: [other] })];
  const now = campus.clock.now();
  const { id: sessionId } = await admin.call(timetableApi.createSession, {
    id: shared.id,
    start: `${now.slice(0, 10)}T00:00:00Z`,
    end: `${now.slice(0, 10)}T00:30:00Z`,
  });
  const records = [
    [kept, 'absent'],
    [other, 'present'],
  ].map(([{ id }, status]) => ({ sessionId, studentId: id, status, markedAt: now }));
  await admin.call(attendanceBookApi.sync, { sentAt: now, records });
  await publishedExam(
    campus,
    [other, kept],
    [
      { courseId: shared.id, maxMarks: 100, marks: [65, 'AB'] },
      { courseId: own.id, maxMarks: 100, marks: [95] },
    ],
  );
  await admin.call(studentsApi.update, { id: kept.id, phone: '555 0100' });
  await admin.call(studentsApi.update, { id: other.id, phone: '555 0199', address: '1 Quay Road' });

  const pair = { id: kept.id, otherId: other.id };
  expect((await admin.call(studentRemovalApi.previewMerge, pair)).notes).toContain(
    'Phone: “555 0100” stays, and “555 0199” goes.',
  );
  await admin.call(studentRemovalApi.merge, pair);
  expect((await admin.send(peopleApi.read, other)).status).toBe(404);
  expect(await kept.call(studentsApi.read, kept)).toMatchObject({
    studentNo: other.user.studentNo,
    phone: '555 0100',
    address: '1 Quay Road',
  });
  expect(await kept.call(progressApi.read, kept)).toMatchObject({ creditsEarned: 6, gpa: 8.5 });
  expect((await kept.call(attendanceApi.summary, {})).overall).toMatchObject({ held: 1, percent: 100 });
});

test('two different marks for one paper stop a merge', async () => {
  const campus = await startCampus();
  const students = await campus.people('student', 2);
  await publishedExam(campus, students, [
    { courseId: (await campus.course({ students })).id, maxMarks: 100, marks: [65, 70] },
  ]);
  expect(
    (await campus.admin.send(studentRemovalApi.merge, { id: students[0].id, otherId: students[1].id })).body.message,
  ).toContain('disagree on 1 exam mark');
});

describe('on the sample campus', () => {
  const demo = useDemo();
  const db = () => demo.server.runtime.database;
  const rowsAt = async (place, id) =>
    (
      await sql`select * from ${sql.table(place.split('.')[0])} where ${sql.id(place.split('.')[1])} = ${id}`.execute(
        db(),
      )
    ).rows;

  test('every column that holds a person is provided for, with the unique keys that it is in', async () => {
    expect([...Object.keys(STUDENT_PLACES), ...STAFF_PLACES].sort()).toEqual(Object.keys(PERSON_HOLDINGS).sort());
    if (engineOf(db()) !== 'sqlite') return;
    for (const [place, { merge }] of Object.entries(STUDENT_PLACES).filter(
      ([, each]) => typeof each.merge !== 'string',
    )) {
      const [table, column] = place.split('.');
      const { rows } =
        await sql`select (select group_concat(name) from pragma_index_info(list.name)) as names from pragma_index_list(${table}) as list where "unique"`.execute(
          db(),
        );
      const keys = rows.map(({ names }) => names?.split(',') ?? []).filter((names) => names.includes(column));
      expect(merge ? [[column, ...merge.key].sort()] : [], place).toEqual(keys.map((names) => names.sort()));
    }
  });

  test('two classmates merge with all their work and money', async () => {
    const { admin, students } = demo.college;
    const [kept, other] = students.slice(4);
    for (const table of ['marks', 'courseResults'])
      await db().deleteFrom(table).where('studentId', '=', kept.id).execute();
    const totals = async (...people) => {
      const sums = { balance: 0, submissions: 0, payments: 0, marks: 0 };
      for (const { id } of people) {
        const { owed, credit } = await admin.call(accountsApi.read, { id });
        sums.balance += owed - credit;
        for (const table of ['submissions', 'payments', 'marks'])
          sums[table] += (await rowsAt(`${table}.studentId`, id)).length;
      }
      return sums;
    };
    const before = await totals(kept, other);
    await admin.call(studentRemovalApi.merge, { id: kept.id, otherId: other.id });
    expect(await totals(kept)).toEqual(before);
    const newest = (await rowsAt('submissions.studentId', kept.id)).filter((row) => row.newest);
    expect(new Set(newest.map(({ assignmentId }) => assignmentId)).size).toBe(newest.length);
    for (const place of Object.keys(PERSON_HOLDINGS).filter((each) => !each.startsWith('auditLog')))
      expect(await rowsAt(place, other.id), place).toEqual([]);
  });

  test('erasing a leaver takes their details, words and files, and keeps their results and money', async () => {
    const { admin, student, today } = demo.college;
    const { id } = student;
    expect((await admin.send(studentRemovalApi.erase, { id })).status).toBe(409);
    await admin.call(studentsApi.setStatus, { studentIds: [id], status: 'left', from: today, reason: 'Moved abroad' });
    const photo = { id: await upload(admin, 'photo.png', PNG) };
    await admin.call(studentsApi.setPhoto, { id, fileId: photo.id });
    await upload(student, 'essay.txt', 'My own words');
    const kept = async () => [
      (await admin.call(progressApi.read, { id })).passed,
      (await admin.call(accountsApi.read, { id })).entries,
    ];
    const held = async () => {
      const places = Object.keys(PERSON_HOLDINGS).filter((place) => !place.startsWith('auditLog'));
      return JSON.stringify(await Promise.all(places.map((place) => rowsAt(place, id))));
    };
    const { email, phone, guardianName, birthDate } = await admin.call(studentsApi.read, { id });
    const written = (await rowsAt('submissions.studentId', id))
      .flatMap(({ text, feedback }) => [text, feedback])
      .filter(Boolean);
    const personal = [
      email,
      phone,
      guardianName,
      birthDate,
      'Moved abroad',
      'rail card',
      ...written.map((text) => JSON.stringify(text).slice(1, 30)),
    ];
    const [before, text] = [await kept(), await held()];
    expect(personal.filter((word) => !text.includes(word))).toEqual([]);

    await admin.call(studentRemovalApi.erase, { id });
    const after = await held();
    expect(personal.filter((word) => after.includes(word))).toEqual([]);
    expect([await rowsAt('files.uploadedBy', id), await kept()]).toEqual([[], before]);
    expect(await rowsAt('files.id', photo.id)).toEqual([]);
    expect((await student.send(studentsApi.read, { id })).status).toBe(401);
  });
});
