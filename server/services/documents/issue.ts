import { DOCUMENT_TITLES, type IssuedDocument, type Statement } from '#models/documents/document';
import type { User } from '#models/people/user';
import { findDocumentSaying, insertDocument, type Subject } from '../../data/documents/documents';
import { readLetterhead } from '../../data/documents/letterhead';
import { lockRow } from '../../data/query/locks';
import { randomToken } from '../../providers/accounts/tokens';
import type { Block, PdfDocument } from '../../providers/pdf/document';
import { PDF_TYPE } from '../../providers/pdf/renderer';
import type { SystemContext } from '../engine/context';
import { Download } from '../engine/handlers';
import { dateIn, describeDate } from '../engine/time';
import { tell, transact } from '../engine/transaction';

export interface Draft {
  /** What it certifies, from `factsAbout`. A check compares only this, so the wording is free to change. */
  facts: string;
  /** The facts of earlier documents that this one adds to, and so does not supersede. */
  alsoTrue?: string[];
  statement: Statement;
  /** Goes before the random part of its link. */
  linkStart?: string;
}

/** What a document would say if it were issued now, or undefined when the student is no longer entitled to it. */
export type Drafter = (context: SystemContext, subject: Subject) => Promise<Draft | undefined>;

/**
 * A holder and lines of plain values, in any order: no labels, no formatted dates, and not the date of the day. These are
 * stored, so a change to what a kind puts in a line supersedes every document of that kind.
 */
export function factsAbout(
  { name, studentNo }: Pick<User, 'name' | 'studentNo'>,
  lines: (string | number | boolean | null)[][],
): string {
  return JSON.stringify([name, studentNo, ...lines.map((line) => JSON.stringify(line)).sort()]);
}

/** Gives the document that says this. It is stored the first time, and keeps its link and serial number for as long as it holds. */
export async function issueDocument(
  context: SystemContext,
  subject: Subject,
  { facts, statement, linkStart = '' }: Draft,
): Promise<IssuedDocument> {
  const said = { facts, statement: JSON.stringify(statement) };
  const { id, kind, serial, issuedAt, token } =
    (await findDocumentSaying(context.db, subject, said)) ??
    (await transact(context, async (tx) => {
      const { db, now } = tx;
      tell(tx, 'overseers', ['documents']);
      await lockRow(db, 'users', subject.studentId);
      const row = { ...subject, ...said, token: linkStart + randomToken(), issuedAt: now };
      return (await findDocumentSaying(db, subject, said)) ?? insertDocument(db, row);
    }));
  return { id, kind, serial, issuedAt, statement, link: `${context.runtime.settings.publicUrl}/verify/${token}` };
}

export interface Finish {
  /** A sentence in large type, before the facts. */
  opening?: string;
  /** Small print beside the QR code. */
  note?: string;
  /** With a line for the college's signatory. */
  signed?: boolean;
  compact?: boolean;
  /** Follows the QR code. */
  closing?: Block[];
}

/** On the college's letterhead. */
export async function layOutDocument(
  { db, institution }: SystemContext,
  { kind, serial, issuedAt, link, statement }: IssuedDocument,
  { opening, note, signed, compact, closing = [] }: Finish = {},
): Promise<PdfDocument> {
  const title = DOCUMENT_TITLES[kind];
  const { address, crest, signatoryName, signatoryTitle } = await readLetterhead(db);
  const issued = { label: 'Issued', value: describeDate(dateIn(institution.timeZone, issuedAt)) };
  const caption = `Scan to check that this ${title.toLowerCase()} is genuine and still holds.`;
  const signatory = signed
    ? [signatoryName, signatoryTitle || (signatoryName ? '' : 'Registrar')].filter(Boolean).join('\n')
    : undefined;
  const blocks: Block[] = [
    ...(opening ? [{ kind: 'note' as const, text: opening, formal: true }] : []),
    { kind: 'facts', facts: [...statement.facts, issued] },
    ...statement.tables.map((table) => ({ kind: 'table' as const, ...table })),
    ...(statement.totals.length > 0 ? [{ kind: 'totals' as const, totals: statement.totals }] : []),
    { kind: 'qr', value: link, caption, note, signatory },
    ...closing,
  ];
  const letterhead = { address, crest: crest ? Buffer.from(crest, 'base64') : undefined };
  return {
    institution,
    letterhead,
    title,
    compact,
    reference: serial ?? undefined,
    person: statement.facts[0]?.value,
    blocks,
  };
}

export async function documentPdf(
  context: SystemContext,
  document: IssuedDocument,
  fileName: string,
  finish?: Finish,
): Promise<Download> {
  return new Download(
    fileName,
    PDF_TYPE,
    await context.runtime.pdf.render(await layOutDocument(context, document, finish)),
  );
}
