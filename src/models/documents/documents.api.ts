import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { issuedDocument, standing, statement } from './document';
import { id, nothing, pageOf, paging, text, token } from '../base/fields';

const heading = z.extend(z.pick(issuedDocument, { kind: true, serial: true, issuedAt: true }), { standing });

export const documentsApi = {
  verify: {
    method: 'GET',
    path: '/verify/:token',
    summary: 'Check a hall ticket, transcript, certificate or ID card. A revoked one gives nothing of what it said',
    who: 'public',
    offline: 'online',
    tags: [],
    input: z.object({ token }),
    reply: z.extend(heading, { institution: z.string(), timeZone: z.string(), statement: z.nullable(statement) }),
  },
  list: {
    method: 'GET',
    path: '/documents',
    summary: 'The hall tickets and transcripts issued for a student, the latest first',
    who: ['exams'],
    offline: 'cache',
    tags: ['documents', 'exams', 'results'],
    input: z.object({ ...paging, studentId: id }),
    reply: pageOf(z.extend(heading, { id, examName: z.nullable(z.string()) })),
  },
  revoke: {
    method: 'POST',
    path: '/documents/:id/revoke',
    summary: 'Revoke a document, so that its link no longer confirms it',
    who: ['exams'],
    offline: 'queue',
    tags: ['exams', 'results'],
    input: z.object({ id, reason: text(500) }),
    reply: nothing,
  },
} satisfies Api;
