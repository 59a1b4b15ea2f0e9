import { unusable } from '#models/sheets/sheet';
import type { Statement } from './statement';

type Node = Record<string, unknown>;
type Transaction = Partial<
  Record<'DTPOSTED' | 'TRNAMT' | 'FITID' | 'NAME' | 'MEMO' | 'REFNUM' | 'CORRECTFITID', string>
> & {
  CURRENCY?: { CURSYM?: string };
};

const ENTITIES: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&apos;': "'", '&quot;': '"' };
const plain = (text: unknown): string =>
  typeof text === 'string' ? text.replace(/&\w+;/g, (entity) => ENTITIES[entity] ?? entity) : '';

/** A file may hold several accounts, of a bank and of cards. */
function accountsIn(node: unknown): Node[] {
  if (typeof node !== 'object' || node === null) return [];
  return 'CURDEF' in node ? [node as Node] : Object.values(node).flatMap(accountsIn);
}

export async function readOfx(text: string, statement: Statement): Promise<void> {
  const { Ofx } = await import('ofx-data-extractor');
  const damaged = unusable('This OFX file is damaged or cut short. Download it from your bank again.');
  let accounts: Node[];
  try {
    accounts = accountsIn(new Ofx(text, { nativeTypes: false }).getContent());
  } catch {
    throw damaged;
  }
  const lines = accounts.flatMap((account) => {
    const list = (account['BANKTRANLIST'] ?? {}) as Node;
    return [list['STRTTRN'] ?? list['STMTTRN'] ?? []]
      .flat()
      .map((line) => ({ ...(line as Transaction), currency: plain(account['CURDEF']) }));
  });
  // A line that the library passed over would be money lost without a word.
  if (accounts.length === 0 || !/<\/OFX>/i.test(text) || lines.length !== text.split(/<STMTTRN>/i).length - 1)
    throw damaged;
  for (const [index, line] of lines.entries()) {
    const amount = plain(line.TRNAMT);
    if (amount.startsWith('-')) statement.skip('debit');
    else if (line.CORRECTFITID) statement.skip('reversal');
    else {
      const words = {
        payer: plain(line.NAME),
        texts: [plain(line.MEMO), plain(line.REFNUM)],
        bankRef: plain(line.FITID),
      };
      statement.add({
        row: index + 1,
        date: plain(line.DTPOSTED),
        amount,
        currency: line.CURRENCY?.CURSYM ?? line.currency,
        ...words,
      });
    }
  }
}
