import { setImmediate as pause } from 'node:timers/promises';
import { XMLParser } from 'fast-xml-parser';
import { sumOf } from '#models/base/sum';
import { scaled } from '#models/sheets/decimals';
import { tooManyRows, unusable } from '#models/sheets/sheet';
import { MOST_LINES, type RawCredit, type Statement } from './statement';

/** ISO 20022 allows five decimals. */
const PLACES = 5;
const ENTRIES_PER_STEP = 200;

const parser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
});

/** Everything at this path, however many times each step of it occurs. */
function all(node: unknown, path: string): unknown[] {
  return path
    .split('/')
    .reduce((nodes, name) => nodes.flatMap((each) => (each as Record<string, unknown> | null)?.[name] ?? []), [node]);
}

function texts(node: unknown, ...paths: string[]): string[] {
  return paths
    .flatMap((path) => all(node, path))
    .map((each) => (typeof each === 'string' ? each : all(each, '#text')[0]))
    .filter((each): each is string => typeof each === 'string' && each !== '');
}

const first = (node: unknown, ...paths: string[]): string | undefined => texts(node, ...paths)[0];

/** A statement is cut into these and parsed one at a time, so that a long one keeps nobody waiting. */
function elements(xml: string, name: string): string[] {
  const opening = new RegExp(`<(\\w+:)?${name}[\\s>]`);
  const found: string[] = [];
  let from = 0;
  for (const { index, 0: closing } of xml.matchAll(new RegExp(`</(\\w+:)?${name}>`, 'g'))) {
    const piece = xml.slice(from, (from = index + closing.length));
    found.push(piece.slice(Math.max(0, piece.search(opening))));
  }
  return found;
}

function parse(element: string, name: string): unknown {
  try {
    return all(parser.parse(element, true), name)[0];
  } catch {
    throw unusable('This camt.053 file is damaged. Download it from your bank again.');
  }
}

const signed = (node: unknown): number =>
  scaled(first(node, 'Amt') ?? '0', PLACES) * (first(node, 'CdtDbtInd') === 'DBIT' ? -1 : 1);

function partiesOf(details: unknown[]): Pick<RawCredit, 'payer' | 'texts'> {
  const of = (...paths: string[]): string[] => details.flatMap((each) => texts(each, ...paths));
  return {
    payer: of('RltdPties/Dbtr/Nm', 'RltdPties/Dbtr/Pty/Nm')[0],
    texts: of(
      'RmtInf/Ustrd',
      'RmtInf/Strd/CdtrRefInf/Ref',
      'RmtInf/Strd/RfrdDocInf/Nb',
      'RmtInf/Strd/AddtlRmtInf',
      'AddtlTxInf',
      'Refs/EndToEndId',
    ).filter((text) => text !== 'NOTPROVIDED'),
  };
}

/** A batch is split only when its details add up to it: some have none, and a detail's amount can be 0. */
function creditsOf(entry: unknown, row: number): RawCredit[] {
  const whole = {
    row,
    date: (first(entry, 'BookgDt/Dt', 'BookgDt/DtTm', 'ValDt/Dt', 'ValDt/DtTm') ?? '').slice(0, 10),
    amount: first(entry, 'Amt') ?? '',
    currency: first(entry, 'Amt/@_Ccy'),
    bankRef: first(entry, 'AcctSvcrRef'),
  };
  const details = all(entry, 'NtryDtls/TxDtls');
  const amountOf = (detail: unknown): string => first(detail, 'Amt', 'AmtDtls/TxAmt/Amt') ?? '0';
  const addsUp = sumOf(details, (detail) => scaled(amountOf(detail), PLACES)) === scaled(whole.amount, PLACES);
  if (details.length > 1 && addsUp && details.every((detail) => first(detail, 'CdtDbtInd') !== 'DBIT')) {
    return details.map((detail) => ({
      ...whole,
      ...partiesOf([detail]),
      amount: amountOf(detail),
      bankRef: first(detail, 'Refs/AcctSvcrRef') ?? whole.bankRef,
    }));
  }
  const { payer, texts: own } = partiesOf(details);
  return [{ ...whole, payer, texts: [...own, first(entry, 'AddtlNtryInf')] }];
}

export async function readCamt(xml: string, statement: Statement): Promise<void> {
  if (!/<\/(\w+:)?BkToCstmrStmt>/.test(xml))
    throw unusable('This camt.053 file is cut short. Download it from your bank again.');
  const entries = elements(xml, 'Ntry');
  if (entries.length > MOST_LINES) throw tooManyRows(MOST_LINES);
  let moved = 0;
  for (const [index, element] of entries.entries()) {
    if (index % ENTRIES_PER_STEP === 0) await pause();
    const entry = parse(element, 'Ntry');
    const isBooked = first(entry, 'Sts/Cd', 'Sts') === 'BOOK';
    if (isBooked) moved += signed(entry);
    if (!isBooked) statement.skip('pending');
    else if (first(entry, 'CdtDbtInd') !== 'CRDT') statement.skip('debit');
    else if (['true', '1'].includes(first(entry, 'RvslInd') ?? '')) statement.skip('reversal');
    else for (const credit of creditsOf(entry, index + 1)) statement.add(credit);
  }
  const balances = elements(xml, 'Bal').map((element) => parse(element, 'Bal'));
  const typed = (code: string): unknown[] => balances.filter((balance) => first(balance, 'Tp/CdOrPrtry/Cd') === code);
  const [opening, closing] = [typed('OPBD').length > 0 ? typed('OPBD') : typed('PRCD'), typed('CLBD')];
  if (opening.length > 0 && closing.length > 0 && sumOf(opening, signed) + moved !== sumOf(closing, signed))
    statement.remarks.push(
      'The statement’s lines do not lead from its opening to its closing balance, so it may be incomplete.',
    );
}
