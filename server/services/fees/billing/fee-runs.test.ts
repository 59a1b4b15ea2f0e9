import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instalmentsOf } from '#models/fees/fee-run';
import { groupsApi } from '#models/people/groups.api';
import { documentNumber } from '#models/fees/invoice';
import { feeRunsApi, invoicesApi } from '#models/fees/invoices.api';
import { MOST_AMOUNT, sumAmounts, totalOf } from '#models/base/money';
import { peopleApi } from '#models/people/people.api';
import { useCampus } from '../../../campus.testing';
import { bill } from '../fees.testing';

const campus = useCampus({ now: '2027-03-01T10:00:00Z' });

async function cohortOf(name: string, size: number) {
  const { id: cohortId } = await campus.admin.call(groupsApi.create, { kind: 'cohorts', name });
  const join = () => campus.person('student', { cohortId });
  const students = [];
  while (students.length < size) students.push(await join());
  const plan = { name: 'Spring', cohortId, items: [{ label: 'Tuition', amount: 10_000 }], dueDates: ['2027-04-01'] };
  const invoices = async () => (await campus.admin.call(invoicesApi.list, { cohortId })).items.reverse();
  return { students, plan, join, invoices };
}

test('running a cohort’s fees twice, even at once, bills it once and nobody else', async () => {
  const [a, b] = [await cohortOf('A', 3), await cohortOf('B', 2)];
  await campus.person('student', { cohortId: a.plan.cohortId, active: false });
  expect(await campus.admin.call(feeRunsApi.preview, a.plan)).toMatchObject({ students: 3, total: 30_000 });
  expect(await a.invoices()).toEqual([]);
  const outsider = await campus.person('student');
  await Promise.all([
    campus.admin.call(feeRunsApi.run, a.plan),
    campus.admin.call(feeRunsApi.run, a.plan),
    bill(campus, outsider),
  ]);
  expect([(await a.invoices()).length, (await b.invoices()).length]).toEqual([3, 0]);
  const numbers = (await campus.admin.call(invoicesApi.list, {})).items.map(({ number }) => number).sort();
  expect(numbers).toEqual([1, 2, 3, 4].map((serial) => documentNumber('invoice', serial)));
  expect((await campus.admin.send(feeRunsApi.run, { ...a.plan, dueDates: ['2027-05-01'] })).status).toBe(422);
});

test('10000 in three instalments is 3334, 3333, 3333, and a full scholarship is paid on issue', async () => {
  const { plan, students, invoices } = await cohortOf('C', 2);
  const dueDates = ['2027-04-01', '2027-05-01', '2027-06-01'];
  const discount = (amount: number, studentId = students[1].id) => ({
    ...plan,
    dueDates,
    discounts: [{ label: 'Award', amount, studentIds: [studentId] }],
  });
  for (const bad of [
    discount(10_001),
    discount(1, campus.admin.id),
    { ...plan, dueDates: ['2027-02-28'] },
    { ...plan, dueDates: dueDates.toReversed() },
  ]) {
    expect((await campus.admin.send(feeRunsApi.run, bad)).status).toBe(422);
  }
  await campus.admin.call(feeRunsApi.run, discount(10_000));
  expect((await invoices()).map(({ total, status }) => `${total} ${status}`)).toEqual([
    '3334 issued',
    '3333 issued',
    '3333 issued',
    '0 paid',
    '0 paid',
    '0 paid',
  ]);
});

test('a later run bills only newcomers, who are not overdue from the start', async () => {
  const { plan, join, invoices } = await cohortOf('D', 1);
  await campus.admin.call(feeRunsApi.run, plan);
  campus.clock.set('2027-04-10T10:00:00Z');
  const newcomer = await join();
  const [listed] = (await campus.admin.call(feeRunsApi.list, {})).items;
  expect(listed).toMatchObject({ newcomers: 1, invoices: 1, billed: 10_000 });
  expect(await campus.admin.call(feeRunsApi.run, listed)).toMatchObject({ students: 1, alreadyBilled: 1 });
  expect((await invoices())[1]).toMatchObject({ studentId: newcomer.id, status: 'issued', dueDate: '2027-04-24' });
});

test('instalments sum exactly, differ by one unit at most, and each equals its lines', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: MOST_AMOUNT }),
    fc.integer({ min: 1, max: 12 }),
    (amount, count) => {
      const parts = instalmentsOf('Fees', [{ label: 'Tuition', amount }], Array(count).fill('2027-04-01'));
      const totals = parts.map(({ total }) => total);
      expect(sumAmounts(totals)).toBe(amount);
      expect(Math.max(...totals) - Math.min(...totals)).toBeLessThanOrEqual(1);
      expect(parts.map(({ items }) => totalOf(items))).toEqual(totals);
    },
  );
  fc.assert(property, { seed: 5 });
});

test('a run bills a department or every student, with or without a cohort, and never by leaving the cohort out', async () => {
  const { plan: ofCohort } = await cohortOf('Wide', 1);
  const { id: departmentId } = await campus.admin.call(groupsApi.create, { kind: 'departments', name: 'Music' });
  const { cohortId, ...terms } = { ...ofCohort, name: 'Levy', dueDates: ['2030-01-01'] };
  await campus.person('student', { departmentId, cohortId });
  await campus.person('student', { departmentId });
  await campus.person('faculty', { departmentId });
  for (const whom of [{}, { cohortId: null }, { cohortId, everyone: true }, { departmentId: '999' }])
    expect((await campus.admin.send(feeRunsApi.run, { ...terms, ...whom })).status).toBe(422);

  expect(await campus.admin.call(feeRunsApi.run, { ...terms, departmentId })).toMatchObject({ students: 2 });
  expect((await campus.admin.call(invoicesApi.list, { cohortId })).total).toBe(1);
  expect(await campus.admin.call(feeRunsApi.preview, { ...terms, everyone: true })).toMatchObject({ alreadyBilled: 2 });

  const { total } = await campus.admin.call(peopleApi.list, { role: 'student', active: true });
  const toAll = { ...terms, name: 'Library', everyone: true };
  expect(await campus.admin.call(feeRunsApi.run, toAll)).toMatchObject({ students: total });
  await campus.person('student');
  const [all, music] = (await campus.admin.call(feeRunsApi.list, {})).items;
  expect([all, music]).toMatchObject([
    { billedTo: 'All students', newcomers: 1 },
    { billedTo: 'Music', newcomers: 0 },
  ]);
  expect(await campus.admin.call(feeRunsApi.run, all)).toMatchObject({ students: 1, alreadyBilled: total });
  expect((await campus.admin.call(feeRunsApi.list, { q: 'music' })).total).toBe(1);
});
