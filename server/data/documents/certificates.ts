import type { Insertable, SelectQueryBuilder, Updateable } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import type { Certificate, certificatesApi } from '#models/documents/certificates.api';
import type { CertificateKind } from '#models/documents/document';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { matches, paged } from '../query/paging';
import { ownedBy, type Viewer } from '../query/scopes';

export type CertificateRow = Certificate & { documentId: string | null };

function ownCertificates(viewer: Viewer): SelectQueryBuilder<Tables, 'certificateRequests' | 'users', CertificateRow> {
  return viewer.db
    .selectFrom('certificateRequests')
    .innerJoin('users', 'users.id', 'certificateRequests.studentId')
    .selectAll('certificateRequests')
    .select(['name as studentName', 'studentNo'])
    .select(({ selectFrom }) =>
      selectFrom('documents').select('serial').whereRef('documents.id', '=', 'documentId').as('serial'),
    )
    .where(ownedBy(viewer, 'certificateRequests.studentId'));
}

export function listCertificates(
  viewer: Viewer,
  filter: Parsed<typeof certificatesApi.list>,
): Promise<Page<CertificateRow>> {
  const { status, kind, studentId, q } = filter;
  const certificates = ownCertificates(viewer)
    .where((eb) => eb.and({ status, kind, studentId }))
    .where(matches(q, 'users.search'));
  return paged(certificates.orderBy('certificateRequests.id', 'desc'), filter);
}

export function certificatesWithIds(viewer: Viewer, ids: string[]): Promise<CertificateRow[]> {
  return ownCertificates(viewer).where('certificateRequests.id', 'in', ids).orderBy('users.search').execute();
}

export async function findRequestId(
  db: Db,
  where: { studentId: string; kind: CertificateKind; status: 'requested' } | { documentId: string },
): Promise<string | undefined> {
  return (
    await db
      .selectFrom('certificateRequests')
      .select('id')
      .where((eb) => eb.and(where))
      .executeTakeFirst()
  )?.id;
}

export async function insertRequest(db: Db, request: Insertable<Tables['certificateRequests']>): Promise<string> {
  return (await db.insertInto('certificateRequests').values(request).returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateRequests(
  db: Db,
  where: { id: string } | { documentId: string },
  changes: Updateable<Tables['certificateRequests']>,
): Promise<void> {
  await db
    .updateTable('certificateRequests')
    .set(changes)
    .where((eb) => eb.and(where))
    .execute();
}

/** In the order in which they were paid, each with what was paid for it. */
export async function paidInvoices(
  db: Db,
  studentId: string,
): Promise<{ number: string; title: string; amount: number; currency: string }[]> {
  const rows = await db
    .selectFrom('invoices')
    .select(['number', 'title', 'total', 'credited', 'currency'])
    .where('studentId', '=', studentId)
    .where('state', '=', 'paid')
    .orderBy('paidAt')
    .orderBy('id')
    .execute();
  return rows
    .map(({ number, title, total, credited, currency }) => ({
      number: number ?? '',
      title,
      amount: total - credited,
      currency,
    }))
    .filter(({ amount }) => amount > 0);
}
