import { DOCUMENT_TITLES, type DocumentKind, type Standing, type Statement } from '#models/document';
import type { documentsApi } from '#models/documents.api';
import { found } from '#models/refusal';
import { findDocument, listDocuments, revokeDocument, type DocumentRow } from '../../data/documents';
import { audit } from '../audit';
import type { SystemContext } from '../context';
import { draftHallTicket } from '../exams/hall-ticket';
import type { Handlers } from '../handlers';
import { draftTranscript } from '../results/transcript';
import { tell } from '../transaction';
import type { Drafter } from './issue';

const DRAFTERS: Record<DocumentKind, Drafter> = { 'hall-ticket': draftHallTicket, transcript: draftTranscript };

/** Judged against the records at each check, so no change to them can leave a stale document looking valid. */
async function standingOf(context: SystemContext, document: DocumentRow): Promise<Standing> {
  const current = document.revokedAt ? undefined : await DRAFTERS[document.kind](context, document);
  if (!current) return 'revoked';
  return JSON.stringify(current) === document.statement ? 'valid' : 'superseded';
}

export const documentsHandlers: Handlers<typeof documentsApi> = {
  async verify(context, { token }) {
    const document = found(await findDocument(context.db, { token }), 'document');
    const standing = await standingOf(context, document);
    const statement = standing === 'revoked' ? null : (JSON.parse(document.statement) as Statement);
    const { name: institution, timeZone } = context.institution;
    return { ...document, standing, statement, institution, timeZone };
  },

  async list(context, { studentId, ...paging }) {
    const { items, total } = await listDocuments(context.db, studentId, paging);
    const judged = items.map(async (document) => ({ ...document, standing: await standingOf(context, document) }));
    return { items: await Promise.all(judged), total };
  },

  async revoke(tx, { id, reason }) {
    const { kind, studentId, revokedAt } = found(await findDocument(tx.db, { id }), 'document');
    if (revokedAt) return {};
    await revokeDocument(tx.db, id, tx.now);
    const summary = `Revoked a ${DOCUMENT_TITLES[kind].toLowerCase()}`;
    await audit(tx, { action: 'document.revoke', recordId: id, personId: studentId, summary, details: { reason } });
    tell(tx, { userIds: [studentId] });
    return {};
  },
};
