import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { byId, id, ids, instant, nothing, pageOf, paging, text } from '../base/fields';
import { officeList } from '../sheets/office-list';
import { CERTIFICATE_KINDS, DOCUMENT_TITLES, issuedDocument, standing } from './document';

/** Ten to a sheet. Their photos are all held in memory while the file is made. */
export const CARDS_A_BATCH = 100;

const STATUSES = ['requested', 'issued', 'refused', 'revoked'] as const;
export type CertificateStatus = (typeof STATUSES)[number];
export const CERTIFICATE_STATUS_LABELS: Record<CertificateStatus, string> = {
  requested: 'Waiting',
  issued: 'Issued',
  refused: 'Refused',
  revoked: 'Revoked',
};

const kind = z.enum(CERTIFICATE_KINDS);

const certificate = z.object({
  id,
  studentId: id,
  studentName: z.string(),
  studentNo: z.nullable(z.string()),
  kind,
  purpose: z.nullable(z.string()),
  requestedAt: instant,
  status: z.enum(STATUSES),
  /** Why it was refused or revoked. */
  answer: z.nullable(z.string()),
  serial: z.nullable(z.string()),
});
export type Certificate = z.output<typeof certificate>;

const outcome = z.object({
  issued: z.number(),
  /** Those who are not entitled to it. Their requests go on waiting. */
  leftOut: z.array(z.object({ name: z.string(), reason: z.string() })),
});
export type IssueOutcome = z.output<typeof outcome>;

const some = (most: number): z.ZodMiniArray<typeof id> => ids(most).check(z.minLength(1, 'Choose at least one.'));
const read = { method: 'GET', who: ['student', 'records'], offline: 'cache', tags: ['documents'] } as const;
const office = { method: 'POST', who: ['records'], offline: 'online', tags: ['documents'] } as const;

export const certificatesApi = {
  list: officeList(
    {
      ...read,
      path: '/certificates',
      summary: 'Certificates and ID cards that were asked for or issued, the latest first',
      input: z.object({
        ...paging,
        status: z.optional(certificate.shape.status),
        kind: z.optional(kind),
        studentId: z.optional(id),
      }),
      reply: pageOf(certificate),
    },
    'Certificates',
    {
      studentName: 'Student',
      studentNo: 'Number',
      kind: { heading: 'Document', labels: DOCUMENT_TITLES },
      purpose: 'Purpose',
      requestedAt: { heading: 'Asked', kind: 'instant' },
      serial: 'Serial',
      status: { heading: 'Status', labels: CERTIFICATE_STATUS_LABELS },
    },
  ),
  read: {
    ...read,
    path: '/certificates/:id',
    summary: 'One of them. What a certificate of fees says is only for its holder and the cash desk',
    tags: ['documents', 'people'],
    input: byId,
    reply: z.extend(certificate, { document: z.nullable(z.extend(issuedDocument, { standing })) }),
  },
  pdf: {
    ...read,
    path: '/certificates/:id/pdf',
    summary: 'The same as a PDF',
    offline: 'online',
    download: 'application/pdf',
    input: byId,
    reply: nothing,
  },
  request: {
    method: 'POST',
    path: '/certificates',
    summary: 'Ask for a certificate or an ID card',
    who: ['student'],
    offline: 'queue',
    tags: ['documents'],
    status: 201,
    input: z.object({ kind, purpose: z.nullish(text()) }),
    reply: certificate,
  },
  approve: {
    ...office,
    path: '/certificates/approvals',
    summary: 'Issue what was asked for',
    input: z.object({ ids: some(2000) }),
    reply: outcome,
  },
  refuse: {
    ...office,
    path: '/certificates/refusals',
    summary: 'Refuse requests that wait, or revoke what was issued',
    input: z.object({ ids: some(2000), reason: text(500) }),
    reply: z.object({ refused: z.number() }),
  },
  issue: {
    ...office,
    path: '/certificates/issues',
    summary: 'Issue one kind to students who have not asked',
    input: z.object({ kind, studentIds: some(2000) }),
    reply: outcome,
  },
  cards: {
    ...office,
    path: '/id-cards',
    summary: 'Issue ID cards to those who are entitled and have none that holds, and lay them all out on A4 sheets',
    download: 'application/pdf',
    input: z.object({ studentIds: some(CARDS_A_BATCH) }),
    reply: nothing,
  },
} satisfies Api;
