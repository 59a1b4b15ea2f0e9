import type { Generated } from 'kysely';
import type { DocumentKind } from '#models/documents/document';
import type { ExamStatus, FormStatus } from '#models/exams/exam';

export interface ExamsTables {
  exams: {
    id: Generated<string>;
    termId: string;
    name: string;
    search: string;
    formOpen: string;
    formClose: string;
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
    issuedAt: string;
    revokedAt: string | null;
  };
}
