import { can } from '#models/access/who';
import { groupBy } from '#models/base/group-by';
import { conflict, found, invalid } from '#models/base/refusal';
import type { certificatesApi, IssueOutcome } from '#models/documents/certificates.api';
import {
  DOCUMENT_TITLES,
  type CertificateKind,
  type IssuedDocument,
  type Standing,
  type Statement,
} from '#models/documents/document';
import {
  certificatesWithIds,
  findRequestId,
  insertRequest,
  listCertificates,
  updateRequests,
  type CertificateRow,
} from '../../data/documents/certificates';
import {
  findDocument,
  findDocumentSaying,
  insertDocument,
  revokeDocument,
  type DocumentRow,
} from '../../data/documents/documents';
import { findStudent, studentsWithIds } from '../../data/people/students';
import { inChunks } from '../../data/query/bulk';
import { lockName } from '../../data/query/locks';
import { randomToken } from '../../providers/accounts/tokens';
import { audit } from '../engine/audit';
import type { Context, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { notify } from '../engine/notify';
import { tell, transact } from '../engine/transaction';
import { draftCertificate } from './certificate-drafts';
import { cardsPdf, certificatePdf } from './certificate-pdf';
import { judgeOf } from './verify';

type Held = IssuedDocument & { studentId: string };

const lockCertificates = ({ db }: Tx): Promise<void> => lockName(db, 'certificates');

function shown({ runtime }: Context, row: DocumentRow): Held {
  return {
    ...row,
    statement: JSON.parse(row.statement) as Statement,
    link: `${runtime.settings.publicUrl}/verify/${row.token}`,
  };
}

/** Someone who already holds one that says the same keeps it, with its serial number. A request that waits is answered. */
async function issueTo(
  tx: Tx,
  kind: CertificateKind,
  studentIds: string[],
): Promise<IssueOutcome & { documents: Held[] }> {
  const { db, now } = tx;
  const outcome = { issued: 0, leftOut: [] as IssueOutcome['leftOut'], documents: [] as Held[] };
  const students = await studentsWithIds(tx, studentIds);
  if (students.length < studentIds.length) throw invalid({ studentIds: 'Choose only students.' });
  const told: string[] = [];
  await inChunks(
    students,
    async (chunk) => {
      for (const student of chunk) {
        const { id: studentId, name } = student;
        const draft = await draftCertificate(tx, kind, student);
        if (typeof draft === 'string') {
          outcome.leftOut.push({ name, reason: draft });
          continue;
        }
        const [subject, said] = [
          { kind, studentId, examId: null },
          { facts: draft.facts, statement: JSON.stringify(draft.statement) },
        ];
        const held = await findDocumentSaying(db, subject, said);
        const document =
          held ?? (await insertDocument(db, { ...subject, ...said, token: randomToken(), issuedAt: now }));
        outcome.documents.push(shown(tx, document));
        const [id, answer] = [
          await findRequestId(db, { studentId, kind, status: 'requested' }),
          { status: 'issued', documentId: document.id } as const,
        ];
        if (held && !id) continue;
        await (id
          ? updateRequests(db, { id }, answer)
          : insertRequest(db, { studentId, kind, requestedAt: now, ...answer }));
        await audit(tx, {
          action: 'certificate.issue',
          recordId: document.id,
          personId: studentId,
          summary: `Issued ${document.serial} to ${name}: ${DOCUMENT_TITLES[kind]}`,
        });
        told.push(studentId);
      }
    },
    50,
  );
  await notify(tx, {
    to: { userIds: told },
    topic: 'classes',
    title: `Issued to you: ${DOCUMENT_TITLES[kind]}`,
    link: '/certificates',
  });
  return { ...outcome, issued: told.length };
}

async function readCertificate(
  context: Context,
  id: string,
): Promise<CertificateRow & { document: (Held & { standing: Standing }) | null }> {
  const certificate = found((await certificatesWithIds(context, [id]))[0], 'certificate');
  const { documentId, kind } = certificate;
  const isOpen = kind !== 'fees-paid' || can(context.user, ['student', 'desk']);
  const row = isOpen && documentId && (await findDocument(context.db, { id: documentId }));
  return { ...certificate, document: row ? { ...shown(context, row), standing: await judgeOf(context)(row) } : null };
}

export const certificatesHandlers: Handlers<typeof certificatesApi> = {
  list: listCertificates,
  read: (context, { id }) => readCertificate(context, id),

  async pdf(context, { id }) {
    const { kind, document } = await readCertificate(context, id);
    if (found(document, 'document').standing !== 'valid')
      throw conflict('not_valid', 'This one no longer holds. A new one has to be issued.');
    return certificatePdf(context, kind, found(document, 'document'));
  },

  async request(tx, { kind, purpose = null }) {
    const { db, user } = tx;
    await lockCertificates(tx);
    const draft = await draftCertificate(tx, kind, found(await findStudent(tx, user.id), 'student'));
    if (typeof draft === 'string') throw invalid({ kind: draft }, 'not_entitled');
    if (await findRequestId(db, { studentId: user.id, kind, status: 'requested' }))
      throw invalid({ kind: 'You have already asked for this one.' }, 'duplicate');
    const id = await insertRequest(db, { studentId: user.id, kind, purpose, requestedAt: tx.now, status: 'requested' });
    const notice = {
      title: 'Students have asked for certificates',
      link: '/certificates?status=requested',
      onceKey: `certificates:${tx.today}`,
    };
    await notify(tx, { ...notice, to: { duty: 'records' }, topic: 'classes' });
    return readCertificate(tx, id);
  },

  async approve(tx, { ids }) {
    await lockCertificates(tx);
    const waiting = (await certificatesWithIds(tx, ids)).filter(({ status }) => status === 'requested');
    const all: IssueOutcome = { issued: 0, leftOut: [] };
    for (const [kind, requests] of groupBy(waiting, (request) => request.kind)) {
      const { issued, leftOut } = await issueTo(tx, kind, [...new Set(requests.map(({ studentId }) => studentId))]);
      all.issued += issued;
      all.leftOut.push(...leftOut);
    }
    return all;
  },

  async refuse(tx, { ids, reason }) {
    await lockCertificates(tx);
    const open = (await certificatesWithIds(tx, ids)).filter(
      ({ status }) => status === 'requested' || status === 'issued',
    );
    for (const { id, documentId, kind, studentId, studentName } of open) {
      if (documentId) await revokeDocument(tx.db, documentId, tx.now);
      await updateRequests(tx.db, documentId ? { documentId } : { id }, {
        status: documentId ? 'revoked' : 'refused',
        answer: reason,
      });
      const title = documentId ? `Revoked: ${DOCUMENT_TITLES[kind]}` : `Refused: ${DOCUMENT_TITLES[kind]}`;
      await audit(tx, {
        action: 'certificate.refuse',
        recordId: id,
        personId: studentId,
        summary: `${title} of ${studentName}`,
        details: { reason },
      });
      await notify(tx, { to: { userIds: [studentId] }, topic: 'classes', title, link: `/certificates/${id}` });
    }
    return { refused: open.length };
  },

  async issue(tx, { kind, studentIds }) {
    await lockCertificates(tx);
    return issueTo(tx, kind, studentIds);
  },

  cards: {
    async staged(context, { studentIds }) {
      const { documents, leftOut } = await transact(context, async (tx) => {
        await lockCertificates(tx);
        tell(tx, 'overseers');
        return issueTo(tx, 'id-card', studentIds);
      });
      if (documents.length === 0) throw invalid({ studentIds: leftOut[0]?.reason ?? '' }, 'not_entitled');
      return cardsPdf(context, documents);
    },
  },
};
