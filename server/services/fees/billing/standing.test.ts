import { expect, test } from 'vitest';
import { termsApi } from '#models/courses/terms.api';
import { booksApi } from '#models/fees/books/books.api';
import { feeRunsApi, invoicesApi } from '#models/fees/invoices.api';
import { paymentsApi } from '#models/fees/payments.api';
import { feeHeadsApi, feeRulesApi, standingApi } from '#models/fees/setup.api';
import { groupsApi } from '#models/people/groups.api';
import { studentsApi, studentSettingsApi } from '#models/people/students.api';
import { startCampus } from '../../../campus.testing';
import { accountOf, bill, take, wait } from '../fees.testing';

async function college() {
  const campus = await startCampus({ now: '2029-03-01T10:00:00Z' });
  const { admin } = campus;
  await admin.call(termsApi.create, { name: 'Spring 29', start: '2029-02-01', end: '2029-06-30' });
  await admin.call(termsApi.create, { name: 'Autumn 29', start: '2029-09-01', end: '2029-12-20' });
  const { id: tuition } = await admin.call(feeHeadsApi.create, { name: 'Tuition', code: '4000' });
  const items = [
    { label: 'Tuition', amount: 10_001, headId: tuition },
    { label: 'Library', amount: 500 },
  ];
  const plan = { name: 'Fees', everyone: true, items, dueDates: ['2029-04-01'] };
  const owed = async ({ id }) => (await accountOf(campus, id)).toPay;
  const upload = (route, text, more = {}) =>
    admin.call(route, { apply: true, ...more }, { file: new File([text], 'sheet.csv') });
  return { campus, admin, tuition, plan, owed, upload };
}

test('a percentage applies in every run, and a charge or a fixed concession once a term', async () => {
  const { campus, admin, plan, owed, upload } = await college();
  const [half, hostel, award] = [
    await campus.person('student', { studentNo: '001' }),
    await campus.person('student', { studentNo: '002' }),
    await campus.person('student', { studentNo: '003' }),
  ];
  const sheet =
    'Roll No;Type;Description;Amount;Percent;Fee head\n001;Scholarship;Merit;;50%;tuition\n002;charge;Hostel;30,00;;\n003;waiver;Award;110;;\n3;charge;Bus;5;;\n';
  expect(await upload(standingApi.import, sheet)).toMatchObject({
    created: 3,
    problems: [{ row: 5, message: expect.stringContaining('003') }],
  });
  expect(await upload(standingApi.import, sheet)).toMatchObject({ created: 0, unchanged: 3 });
  const all = async () => [await owed(half), await owed(hostel), await owed(award)];

  const { id } = await admin.call(feeRunsApi.run, plan);
  expect(await all()).toEqual([5500, 13_501, 0]);
  await admin.call(feeRunsApi.void, { id, reason: 'Again' });
  await admin.call(feeRunsApi.run, plan);
  await admin.call(feeRunsApi.run, { ...plan, name: 'More' });
  expect(await all()).toEqual([11_000, 24_002, 10_002]);
  await admin.call(feeRunsApi.run, { ...plan, dueDates: ['2029-08-15'] });
  expect(await all()).toEqual([16_500, 37_503, 10_002]);
});

test('a changed or ended item shapes only later runs, and a fee head in use can be renamed but not deleted', async () => {
  const { campus, admin, tuition, plan, owed } = await college();
  const student = await campus.person('student');
  const merit = { kind: 'concession', label: 'Merit', studentId: student.id, headIds: [tuition] };
  const { id } = await admin.call(standingApi.create, { ...merit, percent: 100 });
  await admin.call(feeRunsApi.run, plan);
  await admin.call(standingApi.update, { ...merit, id, percent: 50 });
  await admin.call(feeRunsApi.run, { ...plan, name: 'Second' });
  expect(await admin.call(standingApi.remove, { ids: [id] })).toEqual({ removed: 1 });
  await admin.call(feeRunsApi.run, { ...plan, name: 'Third' });
  expect(await owed(student)).toBe(500 + 5500 + 10_501);

  await admin.call(feeHeadsApi.update, { id: tuition, name: 'Teaching', code: '4100' });
  expect((await admin.call(booksApi.journal, { from: '2029-03-01', to: '2029-03-01' })).accounts).toContainEqual({
    account: 'Teaching',
    code: '4100',
    debit: 0,
    credit: 15_001,
  });
  expect((await admin.send(feeHeadsApi.remove, { id: tuition })).body.code).toBe('has_history');
  await admin.call(feeHeadsApi.remove, await admin.call(feeHeadsApi.create, { name: 'Unused' }));
  expect((await admin.call(feeHeadsApi.list, {})).items.map(({ name }) => name)).not.toContain('Unused');
});

test('a college’s own field aims a charge, and only those who study are billed', async () => {
  const { campus, admin, plan, owed } = await college();
  const [rider, walker, leaver] = await campus.people('student', 3);
  const field = await admin.call(studentSettingsApi.addField, { name: 'Bus', kind: 'yes-no' });
  await admin.call(studentsApi.update, { id: rider.id, fields: { [field.id]: 'Yes' } });
  await campus.db
    .insertInto('studentStatuses')
    .values({ studentId: leaver.id, status: 'left', from: '2029-02-01', reason: '' })
    .execute();
  await admin.call(standingApi.create, {
    kind: 'charge',
    label: 'Bus',
    amount: 700,
    fieldId: field.id,
    fieldValue: 'yes',
  });
  await admin.call(feeRunsApi.run, plan);
  expect([await owed(rider), await owed(walker), await owed(leaver)]).toEqual([11_201, 10_501, 0]);
});

test('a field or a choice that aims a charge stays until the charge has ended', async () => {
  const { admin } = await college();
  const field = await admin.call(studentSettingsApi.addField, { name: 'Hall', kind: 'choice', choices: ['East'] });
  const charge = { kind: 'charge', label: 'Hostel', amount: 700, fieldId: field.id, fieldValue: 'East' };
  const { id } = await admin.call(standingApi.create, charge);
  const edit = async (choices) => (await admin.send(studentSettingsApi.editField, { ...field, choices })).status;
  expect([await edit(['West']), await edit(['EAST', 'West'])]).toEqual([422, 200]);
  expect((await admin.send(studentSettingsApi.removeField, { id: field.id })).body.code).toBe('in_use');
  await admin.call(standingApi.remove, { ids: [id] });
  await admin.call(studentSettingsApi.removeField, { id: field.id });
});

test('a student who changes cohort is not billed twice; a late newcomer gets a concession, and instalments in order', async () => {
  const { campus, admin, plan, owed } = await college();
  const [a, b] = [
    await admin.call(groupsApi.create, { kind: 'cohorts', name: 'A' }),
    await admin.call(groupsApi.create, { kind: 'cohorts', name: 'B' }),
  ];
  const mover = await campus.person('student', { cohortId: a.id });
  await campus.person('student', { cohortId: b.id });
  const of = ({ id }) => ({
    ...plan,
    everyone: false,
    cohortId: id,
    dueDates: ['2029-03-05', '2029-03-15', '2029-05-01'],
  });
  for (const cohort of [a, b]) await admin.call(feeRunsApi.run, of(cohort));
  await admin.call(groupsApi.addMembers, { kind: 'cohorts', id: b.id, userIds: [mover.id] });
  expect((await admin.call(feeRunsApi.list, {})).items.map(({ newcomers }) => newcomers)).toEqual([0, 0]);

  campus.clock.set('2029-03-10T10:00:00Z');
  const late = await campus.person('student', { cohortId: b.id });
  await admin.call(feeRunsApi.run, {
    ...of(b),
    discounts: [{ label: 'Late start', amount: 501, studentIds: [late.id] }],
  });
  expect([await owed(mover), await owed(late)]).toEqual([10_501, 10_000]);
  const { schedule } = await late.call(invoicesApi.read, { id: (await accountOf(campus, late.id)).unpaid[0].id });
  expect(schedule.map(({ dueDate, total }) => `${dueDate} ${total}`)).toEqual([
    '2029-03-24 3334',
    '2029-03-24 3333',
    '2029-05-01 3333',
  ]);
});

test('opening balances come in once, and credit among them is no collection', async () => {
  const { campus, admin, upload } = await college();
  const [debtor, saver] = [
    await campus.person('student', { studentNo: 'A1' }),
    await campus.person('student', { studentNo: 'A2' }),
  ];
  await expect(upload(feeRulesApi.importOpening, 'Student no,Balance,Hostel dues\nA1,5,7\n')).rejects.toThrow(
    'would be left out',
  );
  const sheet = 'Student no,Opening balance\nA1,"1,200.50"\nA2,(30.00)\n';
  expect(await upload(feeRulesApi.importOpening, sheet)).toMatchObject({ created: 2 });
  expect(await upload(feeRulesApi.importOpening, sheet)).toMatchObject({ created: 0, unchanged: 2 });
  expect([await accountOf(campus, debtor.id), await accountOf(campus, saver.id)]).toMatchObject([
    { owed: 120_050 },
    { credit: 3000 },
  ]);
  const period = { from: '2029-03-01', to: '2029-03-01' };
  expect((await admin.call(booksApi.dayBook, period)).net).toBe(0);
  expect((await admin.call(booksApi.journal, period)).accounts).toContainEqual({
    account: 'Brought forward',
    code: null,
    debit: 3000,
    credit: 120_050,
  });
});

test('a late fee is off at first, charged once after the grace, and credited back if the money came in time', async () => {
  const { campus, admin, owed } = await college();
  const [old, late, inTime, twice] = await campus.people('student', 4);
  await bill(campus, old, 1000, '2029-03-02');
  for (const student of [late, inTime, twice]) await bill(campus, student, 10_000, '2029-03-20');
  await take(campus, late, 9000);
  await wait(campus, 10 * 86_400);
  await admin.call(feeRulesApi.setLateFee, { rule: { graceDays: 3, percent: 10, cap: 500 } });
  await wait(campus, 12 * 86_400);
  expect(await owed(inTime)).toBe(10_000);
  for (const days of [1, 30]) await wait(campus, days * 86_400);
  expect([await owed(old), await owed(late), await owed(inTime)]).toEqual([1000, 1100, 10_500]);

  await take(campus, late, 1000);
  await take(campus, twice, 10_500);
  for (const student of [inTime, twice])
    await take(campus, student, 10_000, { method: 'transfer', receivedOn: '2029-03-23' });
  expect([await owed(late), await owed(inTime), (await accountOf(campus, twice.id)).credit]).toEqual([100, 0, 10_500]);
  expect((await admin.call(paymentsApi.list, { studentId: inTime.id })).total).toBe(1);
});
