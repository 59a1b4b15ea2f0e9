import { expect, test } from 'vitest';
import { institutionApi } from '#models/people/institution.api';
import { payrollApi, payslipsApi } from '#models/hr/payroll.api';
import { peopleApi } from '#models/people/people.api';
import { startCampus, useCampus } from '../../../campus.testing';
import { pdfText } from '../../../providers/pdf/read-pdf.testing';

const campus = useCampus();
const importing = (month, text, apply = true) =>
  campus.admin.call(payrollApi.import, { month, apply }, { file: new File([text], 'pay.csv') });

test('a payslip needs staff, a net of at least zero and a month of its own', async () => {
  const [lecturer, student] = [await campus.person('faculty'), await campus.person('student')];
  const slip = { userId: lecturer.id, month: '2020-01', gross: 50_000, deductions: 50_000 };
  expect(await campus.admin.send(payslipsApi.create, { ...slip, deductions: 60_000 })).toMatchObject({
    status: 422,
    body: { fields: { deductions: expect.stringContaining('below zero') } },
  });
  for (const wrong of [
    { userId: student.id },
    { deductions: -1 },
    { gross: 0.5 },
    { earningLines: [{ label: 'Pay', amount: 1 }] },
  ])
    expect((await campus.admin.send(payslipsApi.create, { ...slip, ...wrong })).status).toBe(422);
  const answers = await Promise.all([1, 2, 3].map(() => campus.admin.send(payslipsApi.create, slip)));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 422, 422]);
  expect(
    (await campus.admin.send(institutionApi.update, { name: 'Test', timeZone: 'UTC', currency: 'JPY' })).status,
  ).toBe(422);
});

test('a run is hidden until released, copied for active staff, and then only revised', async () => {
  const { admin, people, db } = await startCampus();
  const [ann, bob] = await people('faculty', 2);
  const { id } = await admin.call(payslipsApi.create, {
    userId: ann.id,
    month: '2027-01',
    gross: 110_045,
    deductions: 10_000,
  });
  await admin.call(payslipsApi.create, { userId: bob.id, month: '2027-01', gross: 200_042 });
  expect((await ann.call(payslipsApi.list, {})).total).toBe(0);
  for (const route of [payslipsApi.read, payslipsApi.pdf]) expect((await ann.send(route, { id })).status).toBe(404);
  expect((await admin.call(payrollApi.summary, { month: '2027-01' })).net).toBe(300_087);
  expect(String((await admin.send(payrollApi.export, { month: '2027-01' })).bytes)).toMatch(/Total,.*,3000\.87\r\n$/);

  expect((await admin.send(payslipsApi.release, { month: '2027-01', reviewed: { count: 2, net: 1 } })).status).toBe(
    409,
  );
  await admin.call(payslipsApi.release, { month: '2027-01' });
  expect((await ann.call(payslipsApi.list, {})).items).toMatchObject([{ id, net: 100_045, currency: 'USD' }]);
  expect((await ann.call(payslipsApi.list, { userId: bob.id })).total).toBe(0);
  expect((await admin.send(payslipsApi.remove, { id })).status).toBe(409);
  expect((await admin.send(payslipsApi.update, { id, gross: 5 })).status).toBe(422);

  await admin.call(peopleApi.update, { id: bob.id, active: false });
  expect(await admin.call(payrollApi.copy, { month: '2027-02' })).toMatchObject({ count: 1 });
  expect(await admin.call(payrollApi.copy, { month: '2027-02' })).toMatchObject({ count: 0 });
  expect((await admin.call(payrollApi.review, { month: '2027-02', show: 'changed' })).total).toBe(0);
  await admin.call(payslipsApi.release, { month: '2027-02' });
  expect((await admin.call(payslipsApi.update, { id, gross: 120_000, reason: 'Back pay' })).revision).toBe(1);
  expect((await admin.call(payrollApi.review, { month: '2027-02', show: 'changed' })).items).toMatchObject([
    { previousNet: 120_000 },
  ]);
  const [february] = (await ann.call(payslipsApi.list, {})).items;
  expect((await ann.call(payslipsApi.read, { id: february.id })).yearToDate.net).toBe(220_045);
  expect(await pdfText((await ann.send(payslipsApi.pdf, { id })).bytes)).toMatch(/\$1,200\.00[^]*Back pay/);
  const [revision] = await db.selectFrom('auditLog').selectAll().where('action', '=', 'payslip.revise').execute();
  expect(JSON.parse(revision.details)).toMatchObject({
    from: { net: 100_045 },
    to: { net: 120_000 },
    reason: 'Back pay',
  });
});

test.each([
  ['email,gross,deductions\n@,51234.50,1200', '2019-04'],
  ['Deductions;Gross pay;E-mail\n1.200,00;51.234,50;@', '2019-03'],
  ['email,Basic pay,Income tax,Net\n@,"$51,234.50","1,200","50,034.50"', '2019-02'],
  ['Payroll\n\nemail\tStaff no\tEarning: Pay\tEarning: Duty\tDeduction: Loan\n@\t17\t50 000\t1 234,5\t1200', '2019-01'],
])('the sheet %j gives the same amounts, once', async (text, month) => {
  const { user } = await campus.person('faculty');
  const sheet = text.replace('@', user.email.toUpperCase());
  expect(await importing(month, sheet, false)).toMatchObject({ created: 1, problems: [] });
  expect(await importing(month, sheet)).toMatchObject({ created: 1 });
  expect(await campus.admin.call(payrollApi.summary, { month })).toMatchObject({
    gross: 5_123_450,
    deductions: 120_000,
  });
  for (const again of [
    sheet,
    (await campus.admin.send(payrollApi.export, { month })).bytes,
    (await campus.admin.send(payrollApi.template, { month })).bytes,
  ])
    expect(await importing(month, again)).toMatchObject({ created: 0, updated: 0, unchanged: 1, problems: [] });
});

test('a doubtful amount is a problem that names its cell', async () => {
  const [a, b, c, d, e] = (await campus.people('faculty', 5)).map(({ user }) => user.email);
  const rows = [
    `${a};1.234;0;`,
    `${b};100;200;`,
    `${c};100;10;95`,
    `${d};100;-10;`,
    `${e};1;0;`,
    `${e};2;0;`,
    'who@college.example;1;0;',
  ];
  const report = await importing('2022-01', ['email;gross;deductions;net', ...rows].join('\n'));
  expect(report.created).toBe(0);
  expect(report.problems.map(({ row, column }) => `${row} ${column}`)).toEqual([
    '2 gross',
    '3 deductions',
    '4 net',
    '5 deductions',
    '6 email',
    '8 email',
  ]);
  await expect(importing('2022-01', `email,gross,Loan\n${a},100,20`)).rejects.toThrow('“Deduction: Loan”');

  await importing('2022-01', `email,gross\n${a},100`);
  await campus.admin.call(payslipsApi.release, { month: '2022-01' });
  expect((await importing('2022-01', `email,gross\n${a},200`)).problems).toMatchObject([
    { message: expect.stringContaining('released') },
  ]);
});

test('no column of amounts is dropped unasked, and the preview shows them', async () => {
  const { user } = await campus.person('faculty');
  const headings = 'email,Staff no,Grade,Basic pay,Grade pay,Phone allowance,Year-end bonus,Income tax';
  const sheet = `${headings}\n${user.email},17,4,3000,400,45,500,600`;
  expect((await importing('2018-01', sheet, false)).additions[0].message).toMatch(/Net \$3,345\.00.*Grade pay \$400/);

  const file = new File([`email,gross,deductions,Phone loan\n${user.email},100,,20`], 'pay.csv');
  const answering = (value) =>
    campus.admin.send(
      payrollApi.import,
      { month: '2018-01', columns: JSON.stringify({ 'Phone loan': { value } }) },
      { file },
    );
  expect(await answering(undefined)).toMatchObject({
    status: 422,
    body: {
      outline: { fields: expect.arrayContaining([expect.objectContaining({ key: 'Phone loan', missing: true })]) },
    },
  });
  expect((await answering('deduction')).body.additions[0].message).toContain('Net $80.00');
  expect((await answering('leave out')).body.additions[0].message).toContain('Net $100.00');
});

test('a sheet with unknown headings is read once its columns are matched', async () => {
  const { user } = await campus.person('faculty');
  const file = new File([`Postfach;Brutto;Abzüge;Darlehen\n${user.email};3.000,50;400,00;20,00`], 'pay.csv');
  const matching = (match) =>
    campus.admin.send(payrollApi.import, { month: '2018-03', columns: JSON.stringify(match) }, { file });
  const missing = async (match) =>
    (await matching(match)).body.outline.fields.filter(({ missing }) => missing).map(({ key }) => key);
  expect(await missing({})).toEqual(['email']);
  const match = { email: { heading: 'Postfach' }, gross: { heading: 'Brutto' }, deductions: { heading: 'Abzüge' } };
  expect(await missing(match)).toEqual(['Darlehen']);
  const { body } = await matching({ ...match, Darlehen: { value: 'leave out' } });
  expect(body.additions[0].message).toContain('Net $2,600.50');
});

test.each([
  ['€3000', 1],
  ['3000 EUR', 1],
  ['CA$3000', 1],
  ['US$3000', 0],
  ['USD 3000', 0],
])('where pay is in dollars, %s gives %i problems', async (amount, problemCount) => {
  const { user } = await campus.person('faculty');
  expect(await importing('2018-02', `email,gross\n${user.email},${amount}`, false)).toMatchObject({ problemCount });
});

test('a copy takes the month that is chosen, without its one-off lines', async () => {
  const { admin, people } = await startCampus();
  const [ann, guest] = await people('faculty', 2);
  const sheet = `email,Basic pay,Bonus (one-off)\n${ann.user.email},3000,500\n${guest.user.email},,200`;
  await admin.call(payrollApi.import, { month: '2026-10', apply: true }, { file: new File([sheet], 'pay.csv') });
  await admin.call(payslipsApi.create, { userId: ann.id, month: '2026-11', gross: 100 });
  expect(await admin.call(payrollApi.copy, { month: '2026-12', from: '2026-10' })).toEqual({
    count: 1,
    leftOut: [guest.user.name],
  });
  expect((await admin.call(payrollApi.review, { month: '2026-12' })).items).toMatchObject([
    { net: 300_000, earningLines: [{ label: 'Basic pay' }] },
  ]);
  expect(await admin.call(payrollApi.discard, { month: '2026-12' })).toEqual({ count: 1 });
  await admin.call(payslipsApi.remove, { id: (await admin.call(payslipsApi.list, { month: '2026-11' })).items[0].id });
  expect((await admin.send(payrollApi.copy, { month: '2026-12', from: '2026-11' })).status).toBe(422);
});
