import { expect, test, vi } from 'vitest';
import { examFormsApi } from '#models/exams/exam-forms.api';
import { examsApi, papersApi } from '#models/exams/exams.api';
import { timetablerApi as api } from '#models/exams/timetabler.api';
import { useCampus } from '../../../campus.testing';
import { examWith } from '../exams.testing';

const campus = useCampus({ now: '2027-03-01T09:00:00Z' });
const DAYS = ['2027-04-05', '2027-04-06', '2027-04-07'];
const MORNINGS = { days: DAYS, sittings: [{ time: '09:00' }], seconds: 1 };

/** One student sits all three papers, which start at once. The other sits only the first. */
async function threeAtOnce() {
  const [busy, other] = await campus.people('student', 2);
  const courses = [];
  for (const students of [[busy, other], [busy], [busy]]) courses.push(await campus.course({ students }));
  const exam = await examWith(
    campus,
    courses.map(({ id }) => ({ courseId: id, date: '2027-04-05T09:00:00Z' })),
  );
  return { ...exam, courses, busy, other };
}

async function search(id: string, plan: object) {
  await campus.admin.call(api.start, { id, ...MORNINGS, ...plan });
  await campus.runJobs();
  const { run } = await campus.admin.call(api.progress, { id });
  return { run, at: { id, runId: run.id } };
}

test('it keeps pins, shows a move by hand, and applies no clash that was not agreed to', async () => {
  const { admin } = campus;
  const { id, paperIds, busy, other } = await threeAtOnce();
  const { run, at } = await search(id, { pins: [{ paperId: paperIds[0], day: DAYS[0], time: '09:00' }] });
  expect(run).toMatchObject({ state: 'found', progress: 1 });
  const preview = await admin.call(api.preview, at);
  expect(preview).toMatchObject({ current: { atOnce: 1 }, proposed: { atOnce: 0, oneDay: 0, nextDay: 1 } });
  expect(preview.slots.map(({ used }) => used)).toEqual([2, 1, 1]);

  const { id: paperId, slot } = preview.papers.find((paper) => paper.id === paperIds[1]);
  expect((await admin.call(api.options, { ...at, paperId })).clashing).toEqual(
    [0, 1, 2].map((place) => Number(place !== slot)),
  );
  await admin.call(api.move, { ...at, paperId, slot: 0 });
  expect((await admin.call(api.preview, at)).clashes.items).toMatchObject([{ students: [{ id: busy.id }] }]);
  await expect(admin.call(api.apply, at)).rejects.toMatchObject({ code: 'clashes' });

  await admin.call(api.move, { ...at, paperId, slot });
  expect(await admin.call(api.apply, at)).toEqual({ moved: 2 });
  expect((await busy.call(examsApi.schedule, {})).items.map(({ date }) => date)).toEqual(
    DAYS.map((day) => `${day}T09:00:00.000Z`),
  );
  expect(await campus.noticesOf(busy)).toContain('Your timetable for Finals has changed');
  expect(await campus.noticesOf(other)).toEqual(['Exams scheduled: Finals']);
});

test('with too few slots it names who is in the way and how many would do, and forms count over enrolments', async () => {
  const { id, paperIds, busy } = await threeAtOnce();
  const { run, at } = await search(id, { days: DAYS.slice(1) });
  expect(run).toMatchObject({ state: 'blocked', blockage: { isImpossible: true, slotsNeeded: 3 } });
  expect(run.blockage.causes[0]).toContain(busy.user.name);
  await expect(campus.admin.call(api.apply, at)).rejects.toMatchObject({ code: 'clashes' });

  await busy.call(examFormsApi.submit, { id, paperIds: paperIds.slice(1) });
  expect((await search(id, { days: DAYS.slice(1) })).run.state).toBe('found');
});

test('it works around seats and the papers of another exam', async () => {
  const { id, courses } = await threeAtOnce();
  await examWith(campus, [{ courseId: courses[1].id, date: '2027-04-06T10:00:00Z' }]);
  const { at } = await search(id, { days: [...DAYS, '2027-04-08'], sittings: [{ time: '09:00', seats: 2 }] });
  expect(await campus.admin.call(api.preview, at)).toMatchObject({
    clashes: { total: 0 },
    slots: [{}, { used: 0 }, {}, {}],
  });

  const tight = await search(id, {
    days: ['2027-05-03', '2027-05-04', '2027-05-05'],
    sittings: [{ time: '09:00', seats: 1 }],
  });
  expect(tight.run.blockage.causes.join()).toContain(`No slot has enough seats for ${courses[0].code}`);
  await expect(campus.admin.call(api.apply, { ...tight.at, clashingStudents: 9 })).rejects.toMatchObject({
    code: 'overfull',
  });
});

test('a stop through the database ends the search with the best so far', async () => {
  const { id, courses } = await threeAtOnce();
  const { id: runId } = await campus.admin.call(api.start, { id, ...MORNINGS, seconds: 600 });
  await campus.admin.call(api.stop, { id, runId });
  await campus.runJobs();
  expect((await campus.admin.call(api.progress, { id })).run.state).toBe('stopped');

  for (let part = 0; part < 20; part++)
    await campus.admin.call(papersApi.create, { id, courseId: courses[1].id, name: `${part}`, maxMarks: 5 });
  const days = Array.from({ length: 20 }, (_, day) => `2027-04-${10 + day}`);
  const long = await campus.admin.call(api.start, {
    id,
    days,
    sittings: [{ time: '09:00' }, { time: '14:00' }],
    seconds: 600,
  });
  const running = campus.runJobs();
  await vi.waitUntil(async () => (await campus.admin.call(api.progress, { id })).run.crowding, { timeout: 10_000 });
  await campus.admin.call(api.stop, { id, runId: long.id });
  await running;
  expect((await campus.admin.call(api.preview, { id, runId: long.id })).clashes.total).toBe(0);
});

test('a plan that could not be kept is refused with its cause', async () => {
  const { id, paperIds } = await threeAtOnce();
  const refusal = async (plan: object) =>
    (await campus.admin.send(api.start, { id, ...MORNINGS, ...plan })).body.fields;
  expect((await refusal({ sittings: [{ time: '10:30' }, { time: '09:00' }] })).sittings).toMatch(
    /lasts 2 h, so the 09:00 slot/,
  );
  expect(await refusal({ days: ['2027-02-01'] })).toHaveProperty('days');
  expect(await refusal({ pins: [{ paperId: paperIds[0], day: DAYS[0], time: '11:00' }] })).toHaveProperty('pins');
});
