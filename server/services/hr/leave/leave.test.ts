import { expect, test } from 'vitest';
import { groupsApi } from '#models/people/groups.api';
import { leaveApi } from '#models/hr/leave.api';
import { timetableApi } from '#models/timetable/timetable.api';
import { dashboardApi } from '#models/insights/dashboard.api';
import { startCampus, useCampus } from '../../../campus.testing';
import { countOwnPendingLeave } from '../../../data/hr/leave';

const campus = useCampus({ now: '2027-05-20T09:00:00Z' });
const june = (from, to, type = 'casual') => ({
  type,
  from: `2027-06-0${from}`,
  to: `2027-06-0${to}`,
  reason: 'Private',
});

test('an overlap is refused by name, and a neighbouring request is not', async () => {
  const lecturer = await campus.person('faculty');
  expect(await lecturer.call(leaveApi.create, june(3, 5))).toMatchObject({ days: 3, status: 'pending' });
  for (const request of [june(4, 6), june(5, 6), june(1, 9)]) {
    expect(await lecturer.send(leaveApi.create, request)).toMatchObject({
      status: 422,
      body: { code: 'overlap', fields: { from: expect.stringContaining('3 Jun 2027 to 5 Jun 2027') } },
    });
  }
  await lecturer.call(leaveApi.create, june(6, 7));
  expect((await lecturer.send(leaveApi.create, june(9, 8))).status).toBe(422);
  const today = { type: 'sick', from: '2027-05-20', to: '2027-05-20' };
  expect((await lecturer.call(leaveApi.create, today)).days).toBe(1);
  expect((await lecturer.send(leaveApi.create, today)).status).toBe(422);
  expect(await countOwnPendingLeave(campus.db, lecturer.id)).toBe(3);
});

test('of overlapping requests at once, one is stored', async () => {
  const lecturer = await campus.person('faculty');
  const answers = await Promise.all([3, 3, 4, 5, 2, 1].map((from) => lecturer.send(leaveApi.create, june(from, 5))));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 422, 422, 422, 422, 422]);
  expect((await lecturer.call(leaveApi.list, {})).total).toBe(1);
});

test('only pending leave is cancelled or decided, and a reversal frees its days', async () => {
  const lecturer = await campus.person('faculty');
  await lecturer.call(leaveApi.cancel, await lecturer.call(leaveApi.create, june(3, 5)));
  const { id } = await lecturer.call(leaveApi.create, june(3, 5));
  expect((await campus.admin.send(leaveApi.reverse, { id, reason: 'Early' })).status).toBe(409);
  expect(await campus.admin.call(leaveApi.decide, { id, status: 'approved' })).toMatchObject({
    decidedBy: campus.admin.id,
  });
  expect((await lecturer.send(leaveApi.cancel, { id })).status).toBe(409);
  expect((await campus.admin.send(leaveApi.decide, { id, status: 'rejected' })).status).toBe(409);
  expect(await campus.admin.call(leaveApi.reverse, { id, reason: 'Exams' })).toMatchObject({
    status: 'rejected',
    note: 'Exams',
  });
  await lecturer.call(leaveApi.create, june(3, 5));
  expect(await campus.db.selectFrom('inbox').selectAll().where('userId', '=', lecturer.id).execute()).toHaveLength(2);
});

test('an administrator decides their own request only when there is no other', async () => {
  const { admin, person } = await startCampus();
  await admin.call(leaveApi.decide, { id: (await admin.call(leaveApi.create, june(1, 1))).id, status: 'approved' });
  const other = await person('admin');
  const [own, theirs] = [await admin.call(leaveApi.create, june(2, 2)), await other.call(leaveApi.create, june(2, 2))];
  expect((await admin.send(leaveApi.decide, { id: own.id, status: 'approved' })).status).toBe(422);
  expect(await admin.call(leaveApi.decideMany, { ids: [own.id, theirs.id], status: 'approved' })).toEqual({
    decided: 1,
    skipped: 1,
  });
  expect((await other.call(dashboardApi.read, {})).approvals.leave).toBe(1);
  expect((await admin.call(dashboardApi.read, {})).approvals.leave).toBe(0);
});

test('the queue shows colleagues, classes and the allowance; the calendar gives colleagues no reason', async () => {
  const { admin } = campus;
  const { id: departmentId } = await admin.call(groupsApi.create, { kind: 'departments', name: 'Physics' });
  const [asker, colleague] = [
    await campus.person('faculty', { departmentId }),
    await campus.person('faculty', { departmentId }),
  ];
  const course = await campus.course({ faculty: [asker] });
  for (const day of [4, 8])
    await admin.call(timetableApi.createSession, {
      id: course.id,
      start: `2027-06-0${day}T09:00:00Z`,
      end: `2027-06-0${day}T10:00:00Z`,
    });
  await admin.call(leaveApi.setAllowances, { casual: 2 });
  const away = await colleague.call(leaveApi.create, june(5, 7, 'sick'));
  await admin.call(leaveApi.decide, { id: away.id, status: 'approved' });
  await asker.call(leaveApi.create, june(3, 5));

  expect((await admin.call(leaveApi.approvals, { departmentId })).items).toMatchObject([
    { classCount: 1, alsoAway: [{ id: away.id }], allowance: [{ year: 2027, used: 3, allowed: 2 }] },
  ]);
  const seen = await asker.call(leaveApi.calendar, { month: '2027-06' });
  expect(seen.total).toBe(2);
  expect(JSON.stringify(seen)).not.toMatch(/Private|sick/);
  expect((await colleague.call(leaveApi.calendar, { month: '2027-06' })).total).toBe(1);
  expect((await asker.call(leaveApi.list, { userId: colleague.id })).total).toBe(0);
});
