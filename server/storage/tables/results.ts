import type { Generated } from 'kysely';
import type { MarkCode } from '#models/results/mark';
import type { ReEvaluationStatus } from '#models/results/result';

export interface ResultsTables {
  /** A blank has no row. Grades are never stored: `src/models/results/grades.ts` derives them. */
  marks: {
    paperId: string;
    studentId: string;
    /** Null when there is a code. */
    hundredths: number | null;
    code: MarkCode | null;
    /** Of the latest revision. The audit log has them all. */
    revisedFrom: string | null;
    revisionReason: string | null;
  };
  /** What publication fixes. The paper's own row cannot change from then on. */
  publishedPapers: {
    paperId: string;
    credits: number;
    /** In hundredths. Null when too few sat the paper for students to be shown it. */
    classAverage: number | null;
  };
  reEvaluations: {
    id: Generated<string>;
    paperId: string;
    studentId: string;
    reason: string;
    requestedAt: string;
    status: ReEvaluationStatus;
    answer: string | null;
  };
}
