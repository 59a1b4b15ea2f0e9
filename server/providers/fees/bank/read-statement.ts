import { unusable } from '#models/sheets/sheet';
import { checkFitsInMemory } from '../../sheets/markup-limit';
import { readOfx } from './ofx';
import { readStatementSheet } from './sheet';
import { Statement } from './statement';

const OPENING_BYTES = 2048;

function decode(bytes: Uint8Array): string {
  checkFitsInMemory(bytes);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unusable('This file is not UTF-8 text. Download it from your bank as UTF-8, or save it so in a text editor.');
  }
}

/** Reads camt.053, OFX, CSV or XLSX, whatever the file is called. `matching` is the route's `columns`. */
export async function readStatement(bytes: Buffer, currency: string, matching = ''): Promise<Statement> {
  const statement = new Statement(currency);
  const opening = bytes.subarray(0, OPENING_BYTES).toString().trimStart();
  if (/^OFXHEADER|<\?OFX|<OFX>/i.test(opening)) await readOfx(decode(bytes), statement);
  else if (opening.startsWith('<')) {
    if (!bytes.includes('BkToCstmrStmt')) throw unusable('This XML file is not a camt.053 statement.');
    await (await import('./camt')).readCamt(decode(bytes), statement);
  } else await readStatementSheet(bytes, currency, matching, statement);
  return statement;
}
