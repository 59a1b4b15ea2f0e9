import { expect, test } from 'vitest';
import { bankApi } from '#models/fees/bank/bank.api';
import { paymentsApi } from '#models/fees/payments.api';
import { useCampus } from '../../../campus.testing';
import { workbook } from '../../../providers/sheets/workbook.testing';
import { accountOf, bill, take } from '../fees.testing';

const campus = useCampus({ now: '2027-03-20T10:00:00Z' });
const upload = (text, input = {}) =>
  campus.admin.call(bankApi.import, { apply: true, ...input }, { file: new File([text], 'statement') });
const csv = (...rows) => ['Date,Name,Description,Amount', ...rows].join('\n');
const waiting = async (q) => (await campus.admin.call(bankApi.lines, { q })).items;

async function debtor(details = {}, amount = 10_000) {
  const student = await campus.person('student', details);
  const { number } = await bill(campus, student, amount);
  return { student, number, account: () => accountOf(campus, student.id) };
}

test('an invoice number posts any amount, a student number only one that fits, and whole words alone count', async () => {
  const [a, b] = [await debtor(), await debtor({ studentNo: 'CS/00731', name: 'Ines Okonkwo' })];
  const file = csv(
    `2027-03-02,Parent,fees ${a.number.toLowerCase().replace('-', ' ')},25.00`,
    `2027-03-02,Parent,fees ${a.number.toLowerCase().replace('-', ' ')},25.00`,
    '2027-03-02,Someone,cs/00731 part,40.00',
    '2027-03-02,Someone,cs/00731,100.00',
    '2027-03-02,Someone,cs/00731 again,100.00',
    `2027-03-02,T Okonkwo,CS/007310 ${a.number}9,100.00`,
    `2027-03-02,Sponsor,${a.number} ${b.number},200.00`,
    `2027-03-02,Bank,Reversal ${a.number},9.00`,
    `2027-03-02,Shop,${a.number},-9.00`,
  );
  const counts = { total: 59_000, matched: 3, waiting: 4, known: 0 };
  expect(await upload(file, { apply: false })).toMatchObject(counts);
  expect((await a.account()).credit).toBe(0);
  expect(await upload(file)).toMatchObject(counts);
  expect(await upload(`${file}\n2027-03-03,Parent,${a.number},1.00`)).toMatchObject({
    matched: 1,
    waiting: 0,
    known: 7,
  });
  expect([(await a.account()).toPay, (await b.account()).toPay]).toEqual([4900, 0]);
  expect((await waiting('okonkwo'))[0].suggestions).toMatchObject([{ id: b.student.id }]);
});

test('what the desk recorded is not posted again, once', async () => {
  const { student, number, account } = await debtor();
  await take(campus, student, 3000, { method: 'transfer', receivedOn: '2027-03-05' });
  const line = `2027-03-06,Parent,${number},30.00`;
  expect(await upload(csv(line, line))).toMatchObject({ known: 1, matched: 1 });
  expect((await account()).credit).toBe(6000);
});

test('the transfer that makes good a bounced cheque is posted, and the cheque’s own line is not', async () => {
  const { student, number, account } = await debtor();
  const { id } = await take(campus, student, 10_000, {
    method: 'cheque',
    reference: '778899',
    receivedOn: '2027-03-05',
  });
  await campus.admin.call(paymentsApi.reverse, { id, reason: 'No funds', kind: 'bounced' });
  expect(await upload(csv(`2027-03-07,Parent,${number},100.00`, '2027-03-06,,Cheque 778899,100.00'))).toMatchObject({
    matched: 1,
    known: 1,
  });
  expect(await account()).toMatchObject({ owed: 0, credit: 0 });
});

test('a waiting line is posted once, and comes back if that was a mistake', async () => {
  const { student, account } = await debtor();
  await upload(csv('2027-03-08,Nobody,unsure,100.00'));
  const [{ id }] = await waiting('unsure');
  const post = () => campus.admin.send(bankApi.post, { id, studentId: student.id });
  expect((await Promise.all([post(), post()])).map(({ status }) => status).sort()).toEqual([200, 409]);
  await campus.admin.call(paymentsApi.reverse, { id: (await account()).entries[0].paymentId, reason: 'Wrong student' });
  await campus.admin.call(bankApi.ignore, { id });
  expect(await waiting('unsure')).toEqual([]);
  await campus.admin.call(bankApi.reopen, { id });
  expect(await waiting('unsure')).toHaveLength(1);
});

test('camt.053: batches, pending lines, reversals and another currency; the same day as CSV posts nothing twice', async () => {
  const [a, b] = [await debtor(), await debtor()];
  const detail = (amount, text) =>
    `<TxDtls><Amt Ccy="USD">${amount}</Amt><RmtInf><Ustrd>${text}</Ustrd></RmtInf></TxDtls>`;
  const entry = (amount, details, { status = 'BOOK', more = '', currency = 'USD' } = {}) =>
    `<Ntry><Amt Ccy="${currency}">${amount}</Amt><CdtDbtInd>CRDT</CdtDbtInd>${more}<Sts><Cd>${status}</Cd></Sts><BookgDt><Dt>2027-03-10</Dt></BookgDt><NtryDtls>${details}</NtryDtls></Ntry>`;
  const xml = `<?xml version="1.0"?><Document><BkToCstmrStmt><Stmt>${[
    entry('130.5', detail('100', `A &amp; co ${a.number}`) + detail('30.50', b.number)),
    entry('5', detail('5', b.number), { status: 'PDNG' }),
    entry('6', detail('6', b.number), { more: '<RvslInd>true</RvslInd>' }),
    entry('7', detail('7', b.number), { currency: 'EUR' }),
  ].join('')}</Stmt></BkToCstmrStmt></Document>`;
  expect(await upload(xml)).toMatchObject({ total: 13_050, matched: 2, problems: [{ row: 4 }] });
  expect(await upload(csv(`2027-03-10,Parent,SEPA ${b.number},30.50`))).toMatchObject({ matched: 0, waiting: 1 });
  expect([(await a.account()).toPay, (await b.account()).toPay]).toEqual([0, 6950]);
  await expect(upload(xml.slice(0, -60))).rejects.toThrow('cut short');
});

test('OFX, and a sheet that needs its columns matched', async () => {
  const { number, account } = await debtor();
  const ofx = `OFXHEADER:100\n\n<OFX>\n<BANKMSGSRSV1>\n<STMTTRNRS>\n<STMTRS>\n<CURDEF>USD\n<BANKTRANLIST>\n<STMTTRN>\n<DTPOSTED>20270311\n<TRNAMT>12.50\n<FITID>7\n<MEMO>${number}\n</STMTTRN>\n</BANKTRANLIST>\n</STMTRS>\n</STMTTRNRS>\n</BANKMSGSRSV1>\n</OFX>`;
  expect(await upload(ofx)).toMatchObject({ total: 1250, matched: 1 });
  const sheet = `Date;Details;Amount;Way\n13.03.2027;${number};10,00;CR\n13.03.2027;${number};4,00;DR\n`;
  await expect(upload(sheet)).rejects.toThrow('credit or a debit');
  expect(await upload(sheet, { columns: JSON.stringify({ direction: { heading: 'Way' } }) })).toMatchObject({
    total: 1000,
  });
  expect((await account()).credit).toBe(2250);
});

test('a workbook with a title, date cells and a total posts what its CSV would, and the CSV then nothing', async () => {
  const { number, account } = await debtor();
  const march15 = { n: 46_461, format: 'dd/mm/yyyy' };
  const file = workbook({
    Statement: [
      ['Account 1234, March'],
      [],
      ['Txn Date', 'Narration', 'Withdrawal Amt', 'Deposit Amt', 'Closing Balance'],
      [march15, `NEFT ${number}`, '', 40.1 + 0.2, 1040.3],
      [march15, `Charges ${number}`, 5, '', 1035.3],
      [march15, 'A workbook’s stranger', '', 19.99, 1055.29],
      ['Total', '', 5, 60.29],
    ],
  });
  expect(await upload(file)).toMatchObject({ total: 6029, matched: 1, waiting: 1, problemCount: 0 });
  expect(await upload(csv(`2027-03-15,,NEFT ${number},40.30`))).toMatchObject({ matched: 0, waiting: 0, known: 1 });
  expect((await account()).toPay).toBe(5970);
});
