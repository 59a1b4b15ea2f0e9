import type { Generated } from 'kysely';
import type { DocumentKind } from '#models/documents/document';
import type { ExamKind, ExamStatus, FormStatus } from '#models/exams/exam';

export interface ExamsTables {
  exams: {
    id: Generated<string>;
    termId: string;
    name: string;
    search: string;
    formOpen: string;
    formClose: string;
    kind: ExamKind;
    /** It was unpublished at the upgrade from 1.0.0, when a second exam of a course replaced the first. */
    upgraded: Generated<boolean>;
    status: ExamStatus;
    publishedAt: string | null;
  };
  papers: {
    id: Generated<string>;
    examId: string;
    courseId: string;
    /** Tells a course's papers apart, such as "Practical". Usually empty. */
    name: string;
    /** When it starts. Null until it has been given a time. */
    date: string | null;
    durationMinutes: number;
    room: string;
    /** In hundredths. */
    maxMarks: number;
    /** In hundredths. Null means the same as `maxMarks`. */
    weight: number | null;
    /** Only for students who have yet to pass the course. */
    retake: boolean;
    /** The ids of the papers that a resit names, between spaces. */
    replaces: string | null;
    /** The office has said that it joins the course's earlier papers. */
    furtherPart: Generated<boolean>;
    /** Moderation, in hundredths: marks for everyone, and percentage points within which a result is lifted to a pass. */
    addedMarks: number | null;
    liftWithin: number | null;
    /** Its day in the institution's zone, from when marking starts. */
    satOn: string | null;
  };
  examForms: {
    id: Generated<string>;
    examId: string;
    studentId: string;
    status: FormStatus;
    /** The administrator's words to the student. */
    reason: string;
    submittedAt: string;
    decidedAt: string | null;
    decidedBy: string | null;
  };
  formPapers: { formId: string; paperId: string };
  documents: {
    id: Generated<string>;
    token: string;
    kind: DocumentKind;
    studentId: string;
    /** For a hall ticket. */
    examId: string | null;
    /** What it says, as the JSON of a `Statement`. */
    statement: string;
    /** What it certifies, in no language. This is what a check compares. */
    facts: string;
    /** Null for one that 1.0.0 issued. */
    serial: string | null;
    issuedAt: string;
    revokedAt: string | null;
  };
  /** At most one row. The crest is a JPEG in base64. */
  letterhead: { id: string; address: string; signatoryName: string; signatoryTitle: string; crest: string | null };
}
