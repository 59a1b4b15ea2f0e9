import { expect, test } from 'vitest';
import { developmentApi } from '#models/hr/development.api';
import { groupsApi } from '#models/people/groups.api';
import { startCampus } from '../../campus.testing';

test('entries are private, past and positive, and sum exactly by year and department', async () => {
  const { admin, person } = await startCampus({ now: '2027-05-20T09:00:00Z' });
  const { id: departmentId } = await admin.call(groupsApi.create, { kind: 'departments', name: 'Physics' });
  const [lecturer, colleague] = [await person('faculty', { departmentId }), await person('faculty', { departmentId })];
  const entry = { title: 'First aid', hours: 0.1, date: '2027-05-20' };
  for (const wrong of [{ hours: 0 }, { hours: 0.001 }, { date: '2027-05-21' }])
    expect((await lecturer.send(developmentApi.create, { ...entry, ...wrong })).status).toBe(422);
  for (const change of [{}, { hours: 0.2 }, { hours: 7, date: '2026-12-31' }])
    await lecturer.call(developmentApi.create, { ...entry, ...change });

  expect((await lecturer.call(developmentApi.years, {})).items).toEqual([
    { year: 2027, entries: 2, hours: 0.3 },
    { year: 2026, entries: 1, hours: 7 },
  ]);
  expect((await colleague.call(developmentApi.list, {})).total).toBe(0);
  expect((await admin.call(developmentApi.list, { year: 2027, departmentId })).total).toBe(2);
  expect(String((await admin.send(developmentApi.summary, { year: 2027, format: 'csv' })).bytes)).toContain(
    'Physics,2,1,2,0.3',
  );
});
