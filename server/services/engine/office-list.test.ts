import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { coursesApi } from '#models/courses/courses.api';
import { payrollApi, payslipsApi } from '#models/hr/payroll.api';
import { peopleApi } from '#models/people/people.api';
import { useCampus } from '../../campus.testing';
import { AREAS } from '../../routes/areas';

const campus = useCampus();

test('a list sorts across its pages as people would, with empty cells last', async () => {
  for (const [name, studentNo] of [
    ['Émile', 'B10'],
    ['zara', null],
    ['=Bo', '00731'],
    ['Eve', 'b2'],
  ])
    await campus.person('student', { name, studentNo });
  const names = async (sort: string, more = {}) =>
    (await campus.admin.call(peopleApi.list, { role: 'student', sort, ...more })).items.map(({ name }) => name);
  expect(await names('studentNo')).toEqual(['=Bo', 'Eve', 'Émile', 'zara']);
  expect(await names('-studentNo')).toEqual(['Émile', 'Eve', '=Bo', 'zara']);
  expect(await names('-name', { limit: 2, offset: 1 })).toEqual(['Eve', 'Émile']);
  expect((await campus.admin.send(peopleApi.list, { sort: 'passwordHash' })).status).toBe(422);
});

test('an export holds every row that the filters leave, and text stays text', async () => {
  const filter = { role: 'student', limit: 1, sort: 'studentNo' };
  const lines = String((await campus.admin.send(peopleApi.list, { ...filter, format: 'csv' })).bytes)
    .trim()
    .split('\r\n');
  expect(lines).toHaveLength(5);
  expect(lines[1]).toMatch(/^"'=Bo",Student,00731,/);
  const workbook = unzipSync((await campus.admin.send(peopleApi.list, { ...filter, format: 'xlsx' })).bytes);
  expect(Buffer.concat(Object.values(workbook)).toString()).toMatch(/>=Bo<.*>00731</s);
});

test('money is exported in its currency, and an export is scoped as its list is', async () => {
  const lecturer = await campus.person('faculty');
  await campus.admin.call(payslipsApi.create, { userId: lecturer.id, month: '2026-03', gross: 100_045 });
  const payslips = await campus.admin.send(payrollApi.review, { month: '2026-03', format: 'csv' });
  expect(String(payslips.bytes)).toContain(',1000.45,0.00,1000.45');
  await campus.course({ faculty: [lecturer], title: 'Own' });
  await campus.course({ title: 'Other' });
  const courses = String((await lecturer.send(coursesApi.list, { format: 'csv' })).bytes);
  expect([courses.includes('Own'), courses.includes('Other')]).toEqual([true, false]);
});

test('every column of every table reads a field of its rows', () => {
  const routes = AREAS.flatMap(({ endpoints }) => endpoints.map(({ route }) => route)).filter(({ table }) => table);
  const strays = routes.flatMap(({ path, table, reply }) => {
    const fields = (reply as never)['shape'].items.def.element.shape;
    return Object.entries(table!.columns).flatMap(([field, { value }]) =>
      value || field in fields ? [] : `${path} ${field}`,
    );
  });
  expect(strays).toEqual([]);
  expect(routes.length).toBeGreaterThan(5);
});
