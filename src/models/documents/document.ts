import * as z from 'zod/mini';
import { id, instant } from '../base/fields';

/** The exam office's. */
export const EXAM_DOCUMENT_KINDS = ['hall-ticket', 'transcript'] as const;
/** The records office's, which are issued only once it has approved. */
export const CERTIFICATE_KINDS = ['enrolment', 'fees-paid', 'leaving', 'degree', 'id-card'] as const;
export type CertificateKind = (typeof CERTIFICATE_KINDS)[number];

const DOCUMENT_KINDS = [...EXAM_DOCUMENT_KINDS, ...CERTIFICATE_KINDS] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_TITLES: Record<DocumentKind, string> = {
  'hall-ticket': 'Hall ticket',
  transcript: 'Transcript',
  enrolment: 'Certificate of enrolment',
  'fees-paid': 'Certificate of fees paid',
  leaving: 'Leaving certificate',
  degree: 'Degree certificate',
  'id-card': 'ID card',
};

/** How each kind's serial numbers begin. */
export const SERIAL_PREFIXES: Record<DocumentKind, string> = {
  'hall-ticket': 'HT',
  transcript: 'TR',
  enrolment: 'EN',
  'fees-paid': 'FP',
  leaving: 'LV',
  degree: 'DG',
  'id-card': 'ID',
};

const labelled = z.object({ label: z.string(), value: z.string() });

/** All that a document says, as text for its reader. The screen, the PDF and the public check each show this. */
export const statement = z.object({
  facts: z.array(labelled),
  tables: z.array(
    z.object({
      heading: z.optional(z.string()),
      columns: z.array(z.object({ heading: z.string(), figures: z.optional(z.boolean()) })),
      rows: z.array(z.array(z.string())),
      totals: z.optional(z.array(labelled)),
    }),
  ),
  totals: z.array(labelled),
});
export type Statement = z.output<typeof statement>;

export const standing = z.enum(['valid', 'superseded', 'revoked']);
export type Standing = z.output<typeof standing>;

export const issuedDocument = z.object({
  id,
  kind: z.enum(DOCUMENT_KINDS),
  /** Null for one that 1.0.0 issued. */
  serial: z.nullable(z.string()),
  issuedAt: instant,
  /** The public page that confirms it. */
  link: z.string(),
  statement,
});
export type IssuedDocument = z.output<typeof issuedDocument>;
