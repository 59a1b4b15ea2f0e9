import * as z from 'zod/mini';
import { date, id, instant } from '../base/fields';
import { storedFile } from '../files/files.api';

export const STAGES = ['applied', 'shortlisted', 'interview', 'offered', 'hired', 'rejected'] as const;
export type Stage = (typeof STAGES)[number];
export const STAGE_LABELS: Record<Stage, string> = {
  applied: 'Applied',
  shortlisted: 'Shortlisted',
  interview: 'Interview',
  offered: 'Offered',
  hired: 'Hired',
  rejected: 'Rejected',
};

/** The stages from application to hire. A rejection can follow any of them. */
export const PATH_TO_HIRE = STAGES.filter((stage) => stage !== 'rejected');

export function nextStage(stage: Stage): Stage | undefined {
  return stage === 'rejected' ? undefined : PATH_TO_HIRE[PATH_TO_HIRE.indexOf(stage) + 1];
}

export const OPENING_STATUSES = ['open', 'closed'] as const;
export type OpeningStatus = (typeof OPENING_STATUSES)[number];

/** An opening takes applications through its closing date, unless it was closed early. */
export function openingStatus(
  { closed, closesAt }: { closed: boolean; closesAt: string },
  today: string,
): OpeningStatus {
  return closed || closesAt < today ? 'closed' : 'open';
}

export const opening = z.object({
  id,
  title: z.string(),
  description: z.string(),
  departmentId: z.nullable(id),
  departmentName: z.nullable(z.string()),
  closesAt: date,
  status: z.enum(OPENING_STATUSES),
  /** The stage of the caller's own application. */
  ownStage: z.nullable(z.enum(STAGES)),
  /** For administrators only. */
  applicantCount: z.optional(z.number()),
});
export type Opening = z.output<typeof opening>;

/** What applicants see of themselves. */
export const application = z.object({
  id,
  openingId: id,
  stage: z.enum(STAGES),
  statement: z.string(),
  cv: z.nullable(storedFile),
  createdAt: instant,
});

export const applicant = z.extend(application, {
  name: z.string(),
  email: z.string(),
  notes: z.string(),
  /** The account of a member of staff who applied, or of a hire. */
  userId: z.nullable(id),
  /** It is the office's to correct or delete: they neither applied by themselves nor have an account as a hire. */
  correctable: z.boolean(),
});
export type Applicant = z.output<typeof applicant>;
