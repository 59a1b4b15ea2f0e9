import type { Generated } from 'kysely';
import type { MarkCode } from '#models/results/mark';
import type { Outcome, Reason } from '#models/results/rule/outcome';
import type { ReEvaluationStatus } from '#models/results/result';

export interface ResultsTables {
  /** A blank has no row. A paper's grade is derived from its mark and its scale. */
  marks: {
    paperId: string;
    studentId: string;
    /** Null when there is a code. */
    hundredths: number | null;
    code: MarkCode | null;
    /** As the marker gave it, if publication moderated it. */
    rawHundredths: number | null;
    /** Of the latest revision. The audit log has them all. */
    revisedFrom: string | null;
    revisionReason: string | null;
  };
  /** What publication fixes. The paper's own row cannot change from then on. */
  publishedPapers: {
    paperId: string;
    courseCode: string;
    courseKey: string;
    courseTitle: string;
    /** The JSON of a `Scale`. */
    scale: string;
    credits: number | null;
    /** In hundredths. Null when too few sat the paper for students to be shown it. */
    classAverage: number | null;
  };
  /** What the results that were made together share. A revision makes a new sheet. */
  resultSheets: {
    id: Generated<string>;
    subjectId: string;
    courseId: string | null;
    termId: string | null;
    examId: string | null;
    date: string;
    credits: number;
    resit: boolean;
    carriedOver: boolean;
    examName: string | null;
    subjectCode: string;
    courseCode: string;
    courseTitle: string;
    paperCount: number;
    source: string | null;
    publishedAt: string;
    /** The JSON of a `Scheme`. Null for transfer credit. */
    scheme: string | null;
  };
  /** One student's attempt. Only a revision changes it. */
  courseResults: {
    studentId: string;
    sheetId: string;
    outcome: Outcome;
    reason: Reason | null;
    /** In hundredths, as is `gradePoint`. */
    percent: number | null;
    grade: string | null;
    gradePoint: number | null;
    hadLeft: boolean;
    /** The JSON of an `Entry` for each piece of the sheet's scheme. */
    entries: string;
    note: string | null;
    revisedFrom: string | null;
    revisionReason: string | null;
  };
  /** Courses whose results from 1.0.0 the office has yet to revise or keep. */
  resultReviews: { courseId: string };
  /** `components` and `placements` are the JSON of a `Plan`'s. A lecturer cannot replace one that the office gave. */
  coursePlans: { courseId: string; components: string; placements: string; fromOffice: boolean };
  savedPlans: { id: Generated<string>; name: string; search: string; components: string };
  /** The digest is of the gradebook as it was signed, so that a later change shows. */
  signOffs: { courseId: string; signedBy: string; signedAt: string; digest: string };
  /** Each holds from its term on, or with none from the start. `bands` is the JSON of a `Scale`. */
  gradeScales: { id: Generated<string>; termId: string | null; bands: string };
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
