import { DOCUMENT_TITLES, type IssuedDocument, type Statement } from '#models/documents/document';
import { findDocumentSaying, insertDocument, type Subject } from '../../data/documents/documents';
import { lockRow } from '../../data/query/locks';
import type { Block } from '../../providers/pdf/document';
import { PDF_TYPE } from '../../providers/pdf/renderer';
import { randomToken } from '../../providers/accounts/tokens';
import type { SystemContext } from '../engine/context';
import { Download } from '../engine/handlers';
import { dateIn, describeDate } from '../engine/time';
import { tell, transact } from '../engine/transaction';

/**
 * What a document would say if it were issued now, or undefined when the student is no longer entitled to it.
 * It is compared with what was issued, so it must not hold the date of the day.
 */
export type Drafter = (context: SystemContext, subject: Subject) => Promise<Statement | undefined>;

/** Gives the document that says this. It is stored the first time, and keeps its link for as long as it holds. */
export async function issueDocument(
  context: SystemContext,
  subject: Subject,
  statement: Statement,
): Promise<IssuedDocument> {
  const text = JSON.stringify(statement);
  const { id, kind, issuedAt, token } =
    (await findDocumentSaying(context.db, subject, text)) ??
    (await transact(context, async (tx) => {
      const { db, now } = tx;
      tell(tx, 'overseers', ['documents']);
      await lockRow(db, 'users', subject.studentId);
      const row = { ...subject, token: randomToken(), statement: text, issuedAt: now };
      return (await findDocumentSaying(db, subject, text)) ?? insertDocument(db, row);
    }));
  return { id, kind, issuedAt, statement, link: `${context.runtime.settings.publicUrl}/verify/${token}` };
}

/** `closing` follows the statement and the QR code: notes, or lines to sign on. */
export async function documentPdf(
  { runtime, institution }: SystemContext,
  { kind, issuedAt, link, statement }: IssuedDocument,
  fileName: string,
  closing: Block[] = [],
): Promise<Download> {
  const title = DOCUMENT_TITLES[kind];
  const blocks: Block[] = [
    { kind: 'facts', facts: statement.facts },
    ...statement.tables.map((table) => ({ kind: 'table' as const, ...table })),
    ...(statement.totals.length > 0 ? [{ kind: 'totals' as const, totals: statement.totals }] : []),
    { kind: 'qr', value: link, caption: `Scan to check that this ${title.toLowerCase()} is genuine and still holds.` },
    ...closing,
  ];
  const reference = `Issued ${describeDate(dateIn(institution.timeZone, issuedAt))}`;
  const person = statement.facts[0]?.value;
  return new Download(fileName, PDF_TYPE, await runtime.pdf.render({ institution, title, reference, person, blocks }));
}
