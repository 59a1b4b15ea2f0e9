import {
  DOCUMENT_TITLES,
  EXAM_DOCUMENT_KINDS,
  type DocumentKind,
  type Standing,
  type Statement,
} from '#models/documents/document';
import type { documentsApi } from '#models/documents/documents.api';
import { found, notFound } from '#models/base/refusal';
import { findDocument, listDocuments, revokeDocument, type DocumentRow } from '../../data/documents/documents';
import { audit } from '../engine/audit';
import type { SystemContext } from '../engine/context';
import { draftHallTicket } from '../exams/hall-ticket';
import type { Handlers } from '../engine/handlers';
import { draftTranscript } from '../results/transcript';
import { tell } from '../engine/transaction';
import type { Drafter } from './issue';
import { certificateDrafter } from './certificate-drafts';

const DRAFTERS: Record<DocumentKind, Drafter> = {
  'hall-ticket': draftHallTicket,
  transcript: draftTranscript,
  enrolment: certificateDrafter('enrolment'),
  'fees-paid': certificateDrafter('fees-paid'),
  leaving: certificateDrafter('leaving'),
  degree: certificateDrafter('degree'),
  'id-card': certificateDrafter('id-card'),
};

/**
 * Judges one student's documents against the records at each check, so no change to them can leave a stale document
 * looking valid. Each subject is drafted once, however many times it was issued.
 */
export function judgeOf(context: SystemContext): (document: DocumentRow) => Promise<Standing> {
  const drafts = new Map<string, ReturnType<Drafter>>();
  return async (document) => {
    if (document.revokedAt) return 'revoked';
    const subject = `${document.kind} ${document.examId}`;
    if (!drafts.has(subject)) drafts.set(subject, DRAFTERS[document.kind](context, document));
    const current = await drafts.get(subject);
    if (!current) return 'revoked';
    return [current.facts, ...(current.alsoTrue ?? [])].some((facts) => facts === document.facts)
      ? 'valid'
      : 'superseded';
  };
}

export const documentsHandlers: Handlers<typeof documentsApi> = {
  async verify(context, { token }) {
    const document = found(await findDocument(context.db, { token }), 'document');
    const standing = await judgeOf(context)(document);
    const statement = standing === 'revoked' ? null : (JSON.parse(document.statement) as Statement);
    const { name: institution, timeZone } = context.institution;
    return { ...document, standing, statement, institution, timeZone };
  },

  async list(context, { studentId, ...paging }) {
    const { items, total } = await listDocuments(context.db, studentId, paging);
    const standingOf = judgeOf(context);
    const judged = items.map(async (document) => ({ ...document, standing: await standingOf(document) }));
    return { items: await Promise.all(judged), total };
  },

  async revoke(tx, { id, reason }) {
    const { kind, studentId, revokedAt } = found(await findDocument(tx.db, { id }), 'document');
    if (!EXAM_DOCUMENT_KINDS.some((own) => own === kind)) throw notFound('document');
    if (revokedAt) return {};
    await revokeDocument(tx.db, id, tx.now);
    const summary = `Revoked a ${DOCUMENT_TITLES[kind].toLowerCase()}`;
    await audit(tx, { action: 'document.revoke', recordId: id, personId: studentId, summary, details: { reason } });
    tell(tx, { userIds: [studentId] });
    return {};
  },
};
