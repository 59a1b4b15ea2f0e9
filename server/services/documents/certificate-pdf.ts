import { DOCUMENT_TITLES, type CertificateKind, type IssuedDocument } from '#models/documents/document';
import { readLetterhead } from '../../data/documents/letterhead';
import { photoKeysOf } from '../../data/people/students';
import type { Card } from '../../providers/pdf/draw-cards';
import { PDF_TYPE } from '../../providers/pdf/renderer';
import type { SystemContext } from '../engine/context';
import { Download } from '../engine/handlers';
import { dateIn, describeDate } from '../engine/time';
import { storedBytes } from '../people/students/photos';
import { documentPdf } from './issue';
import { contentTypeOf } from '../../providers/files/content-type';
import { isSoundPng } from '../../providers/files/png';

const WORDING: Record<Exclude<CertificateKind, 'id-card'>, (name: string, college: string) => string> = {
  enrolment: (name, college) => `This is to certify that ${name} is enrolled as a student of ${college}.`,
  'fees-paid': (name, college) => `This is to certify that ${name} has paid the fees below to ${college}.`,
  leaving: (name, college) => `This is to certify that ${name} was a student of ${college}, and has left it.`,
  degree: (name, college) =>
    `This is to certify that ${name} has met every requirement of the programme below, and that ${college} has conferred its degree.`,
};

async function canBeDrawn(photo: Buffer): Promise<boolean> {
  return (await contentTypeOf(photo)) !== 'image/png' || isSoundPng(photo);
}

export async function cardsPdf(
  context: SystemContext,
  documents: (IssuedDocument & { studentId: string })[],
): Promise<Download> {
  const { db, institution, runtime } = context;
  const photoKeys = await photoKeysOf(
    db,
    documents.map(({ studentId }) => studentId),
  );
  async function* cards(): AsyncGenerator<Card> {
    for (const { studentId, statement, link, serial, issuedAt } of documents) {
      const [name = '', ...lines] = statement.facts.map(({ value }) => value);
      const foot = `${serial} · Issued ${describeDate(dateIn(institution.timeZone, issuedAt))}`;
      const photo = await storedBytes(context, photoKeys.get(studentId) ?? null);
      yield { name, lines, link, foot, photo: photo && (await canBeDrawn(photo)) ? photo : undefined };
    }
  }
  const { crest } = await readLetterhead(db);
  const bytes = await runtime.pdf.renderCards({
    institution,
    crest: crest ? Buffer.from(crest, 'base64') : undefined,
    cards: cards(),
  });
  return new Download('ID cards.pdf', PDF_TYPE, bytes);
}

export function certificatePdf(
  context: SystemContext,
  kind: CertificateKind,
  document: IssuedDocument & { studentId: string },
): Promise<Download> {
  if (kind === 'id-card') return cardsPdf(context, [document]);
  const opening = WORDING[kind](document.statement.facts[0]?.value ?? '', context.institution.name);
  return documentPdf(context, document, `${DOCUMENT_TITLES[kind]} ${document.serial}.pdf`, { opening, signed: true });
}
