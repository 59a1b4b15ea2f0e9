import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { STATUSES } from '#models/attendance/attendance';
import { attendanceApi, attendanceBookApi } from '#models/attendance/attendance.api';
import { enrolmentsApi } from '#models/courses/courses.api';
import { timetableApi } from '#models/timetable/timetable.api';
import { useCampus } from '../../campus.testing';
import { teaching } from './attendance.testing';

const at = (time: string, year = 2027) => `${year}-03-08T${time}.000Z`;
const outcomes = (results) => results.map(({ outcome }) => outcome);
const campus = useCampus({ now: at('09:00:00') });
beforeEach(() => campus.clock.set(at('09:00:00')));

async function summaryOf(student) {
  return (await student.call(attendanceApi.summary, {})).items[0];
}

test('one class saved as absent, absent, present is one record, with its history and audit trail', async () => {
  const { lecturer, students, addClass, mark, statuses } = await teaching(campus, 2);
  const id = await addClass();
  for (const [minute, status] of ['absent', 'absent', 'present'].entries()) {
    campus.clock.set(at(`09:0${minute}:00`));
    expect(outcomes(await mark(id, [status]))).toEqual(['saved']);
  }
  expect(await statuses(id)).toEqual(['present', null]);
  expect(await summaryOf(students[0])).toMatchObject({ held: 1, percent: 100, flagged: false });
  expect(await summaryOf(students[1])).toMatchObject({ held: 0, percent: null, flagged: false });

  const { items } = await lecturer.call(attendanceBookApi.history, { id, studentId: students[0].id });
  expect(items.map(({ status, markedAt }) => [status, markedAt])).toEqual([
    ['present', at('09:02:00')],
    ['absent', at('09:01:00')],
    ['absent', at('09:00:00')],
  ]);
  const log = campus.db.selectFrom('auditLog').select('summary').where('recordId', '=', id);
  expect(await log.where('action', 'like', 'attendance.%').orderBy('id').execute()).toEqual([
    { summary: expect.stringMatching(/^Marked 1 student in C\d+ on 8 Mar 2027$/) },
    { summary: expect.stringMatching(/^Changed absent to present in /) },
  ]);
});

test('300 marks sent three times, with and without their key, are 300 records', async () => {
  const { lecturer, students, addClass, statuses } = await teaching(campus, 300);
  const sessionId = await addClass();
  const records = students.map(({ id }) => ({ sessionId, studentId: id, status: 'present', markedAt: at('09:00:00') }));
  for (const headers of [{ 'idempotency-key': 'one' }, { 'idempotency-key': 'one' }, {}]) {
    const { results } = await lecturer.call(attendanceBookApi.sync, { sentAt: at('09:00:00'), records }, { headers });
    expect(outcomes(results)).toEqual(Array(300).fill('saved'));
  }
  expect(await statuses(sessionId)).toEqual(Array(300).fill('present'));
  expect(await summaryOf(students[299])).toMatchObject({ held: 1 });
  expect((await lecturer.call(attendanceBookApi.history, { id: sessionId, studentId: students[0].id })).total).toBe(1);
});

test.each([
  ['wrong', 'right', ['saved', 'saved']],
  ['right', 'wrong', ['saved', 'superseded']],
])('a phone set a year ahead loses to a later mark, arriving %s then %s', async (first, second, expected) => {
  const { addClass, mark, statuses } = await teaching(campus, 1);
  const id = await addClass();
  campus.clock.set(at('09:20:00'));
  const phones = {
    wrong: () => mark(id, ['absent'], { markedAt: at('09:05:00', 2028), sentAt: at('09:20:00', 2028) }),
    right: () => mark(id, ['present'], { markedAt: at('09:10:00'), sentAt: at('09:20:00') }),
  };
  expect(outcomes([...(await phones[first]()), ...(await phones[second]())])).toEqual(expected);
  expect(await statuses(id)).toEqual(['present']);
});

test('a mark dated after it was sent counts from its arrival', async () => {
  const { addClass, mark, statuses } = await teaching(campus, 1);
  const id = await addClass();
  await mark(id, ['absent'], { markedAt: at('09:00:00', 2030), sentAt: at('09:00:00') });
  campus.clock.set(at('09:01:00'));
  await mark(id, ['present']);
  expect(await statuses(id)).toEqual(['present']);
});

test.each(['09:00:00', '10:00:00'])('a retry an hour later, stamped %s, does not renew its mark', async (sentAt) => {
  const { addClass, mark, statuses } = await teaching(campus, 1);
  const id = await addClass();
  await mark(id, ['absent']);
  campus.clock.set(at('09:05:00'));
  await mark(id, ['present'], { by: campus.admin });
  campus.clock.set(at('10:00:00'));
  expect(await mark(id, ['absent'], { markedAt: at('09:00:00'), sentAt: at(sentAt) })).toMatchObject([
    { outcome: 'superseded', message: 'A later mark, Present, was kept.' },
  ]);
  expect(await statuses(id)).toEqual(['present']);
});

test('a slow request does not reorder two marks from one phone', async () => {
  const { addClass, mark, statuses } = await teaching(campus, 1);
  const id = await addClass();
  campus.clock.set(at('09:00:09'));
  await mark(id, ['absent'], { markedAt: at('09:00:00') });
  campus.clock.set(at('09:00:10'));
  await mark(id, ['present'], { markedAt: at('09:00:02'), sentAt: at('09:00:10') });
  expect(await statuses(id)).toEqual(['present']);
});

test('each row is answered on its own, with its reason', async () => {
  const { course, students, addClass, mark, statuses } = await teaching(campus);
  const [id, cancelled] = [await addClass(), await addClass(1)];
  await campus.admin.call(enrolmentsApi.withdraw, { id: course.id, studentIds: [students[1].id] });
  await campus.admin.call(timetableApi.cancelSession, { id: cancelled });

  expect(await mark(id, ['present', 'present', 'late'])).toMatchObject([
    { outcome: 'saved' },
    { outcome: 'refused', studentId: students[1].id, message: 'Withdrew from the course before this class.' },
    { outcome: 'saved' },
  ]);
  expect(await mark(cancelled, ['absent'])).toMatchObject([{ outcome: 'saved' }]);
  expect(outcomes(await mark(id, ['absent'], { by: await campus.person('faculty') }))).toEqual(['refused']);
  expect(outcomes(await mark('987654321', ['absent']))).toEqual(['refused']);
  expect(await statuses(id)).toEqual(['present', 'late']);
});

test('a bad or oversized batch is refused whole', async () => {
  const { lecturer, students, addClass, statuses } = await teaching(campus, 1);
  const sentAt = at('09:00:00');
  const good = { sessionId: await addClass(), studentId: students[0].id, status: 'present', markedAt: sentAt };
  for (const records of [[good, { ...good, status: 'excused' }], Array(2001).fill(good)])
    expect((await lecturer.send(attendanceBookApi.sync, { sentAt, records })).status).toBe(422);
  expect(await statuses(good.sessionId)).toEqual([null]);
});

test('batches that arrive together are each counted once', async () => {
  const { students, addClass, mark } = await teaching(campus, 1);
  const id = await addClass();
  const sentAt = at('09:00:00');
  await Promise.all(
    [0, 1, 2, 3, 4, 5].map((n) => mark(id, [STATUSES[n % 3]], { markedAt: at(`08:0${n}:00`), sentAt })),
  );
  expect(await summaryOf(students[0])).toMatchObject({ present: 0, late: 0, absent: 1 });
});

test('in any order, batching and repetition, the latest marks stand and the tallies agree with them', async () => {
  const status = fc.constantFrom(...STATUSES, null);
  const made = fc.uniqueArray(fc.record({ session: fc.nat(1), student: fc.nat(1), status, minute: fc.nat(59) }), {
    selector: ({ minute }) => minute,
    minLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(made, fc.integer({ min: 1, max: 4 }), async (marks, size) => {
      const { lecturer, students, addClass, statuses } = await teaching(campus, 2);
      const ids = [await addClass(), await addClass()];
      const records = [...marks, ...marks.toReversed()].map(({ session, student, status, minute }) => {
        const markedAt = at(`08:${String(minute).padStart(2, '0')}:00`);
        return { sessionId: ids[session], studentId: students[student].id, status, markedAt };
      });
      while (records.length > 0)
        await lecturer.call(attendanceBookApi.sync, { sentAt: at('09:00:00'), records: records.splice(0, size) });

      const latestFirst = marks.toSorted((a, b) => b.minute - a.minute);
      const kept = (session, student) =>
        latestFirst.find((mark) => mark.session === session && mark.student === student)?.status ?? null;
      for (const index of [0, 1]) {
        expect(await statuses(ids[index])).toEqual([kept(index, 0), kept(index, 1)]);
        const count = (wanted) => [0, 1].filter((session) => kept(session, index) === wanted).length;
        expect(await summaryOf(students[index])).toMatchObject(Object.fromEntries(STATUSES.map((s) => [s, count(s)])));
      }
    }),
    { seed: 3, numRuns: 15 },
  );
});
