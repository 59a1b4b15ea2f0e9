import type { Generated } from 'kysely';
import type { CertificateStatus } from '#models/documents/certificates.api';
import type { CertificateKind } from '#models/documents/document';

export interface CertificatesTables {
  /** One that the office issued unasked has a row too. */
  certificateRequests: {
    id: Generated<string>;
    studentId: string;
    kind: CertificateKind;
    purpose: string | null;
    requestedAt: string;
    status: CertificateStatus;
    answer: string | null;
    documentId: string | null;
  };
}
