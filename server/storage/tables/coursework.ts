import type { Generated } from 'kysely';
import type { QuizzesTables } from './quizzes';

export interface CourseworkTables extends QuizzesTables {
  files: {
    id: Generated<string>;
    name: string;
    mimeType: string;
    sizeBytes: number;
    storageKey: string;
    uploadedBy: string;
    /** Of the whole file, for one that was sent in parts and for each of those parts. */
    sha256: string | null;
    /** Set on a part, which is deleted once they are joined. */
    partOffset: number | null;
    /** Set when the office freed its space. The row stays, so that its records can still name it. */
    removedAt: string | null;
    createdAt: string;
  };
  /** For a student who may keep more, or less, than the usual. */
  storageAllowances: { userId: string; megabytes: number };
  /** A file, a link or a page, by which of `fileId`, `url` and `body` it has. */
  materials: {
    id: Generated<string>;
    courseId: string;
    unitId: string | null;
    /** Null until its unit is rearranged. Its id then stands in, which puts it after those that have one. */
    position: number | null;
    appearsAt: string | null;
    title: string;
    fileId: string | null;
    url: string | null;
    body: string | null;
    createdAt: string;
  };
  assignments: {
    id: Generated<string>;
    courseId: string;
    /** Null when it is for the whole course. */
    groupId: string | null;
    unitId: string | null;
    /** It is taken as a quiz, and nothing is handed in. */
    isQuiz: Generated<boolean>;
    /** It counts in no result. */
    practice: Generated<boolean>;
    /** While set, nothing of its grades reaches a student. */
    gradesHeld: Generated<boolean>;
    title: string;
    brief: string;
    /** The brief is Markdown. */
    formatted: Generated<boolean>;
    /** Its criteria, as JSON. */
    rubric: string | null;
    dueAt: string;
    /** In hundredths. */
    maxMarks: number;
    search: string;
    createdAt: string;
  };
  /** One student's own due time. It counts only while it is later than the assignment's. */
  extensions: {
    assignmentId: string;
    studentId: string;
    /** The later of the next two. */
    dueAt: string;
    ownDueAt: string | null;
    groupDueAt: string | null;
  };
  submissions: {
    id: Generated<string>;
    assignmentId: string;
    studentId: string;
    /** Counted from 1 for each student. */
    version: number;
    /** The version that counts. */
    newest: boolean;
    text: string | null;
    /** It holds a grade for which nothing was handed in, and is never late. */
    direct: Generated<boolean>;
    /** When the server received it, or the device's time once accepted. Lateness is derived from this. */
    submittedAt: string;
    /** When the server received it. Set only while the device's time is accepted. */
    receivedAt: string | null;
    /** When Submit was pressed, by the device's own clock. */
    deviceTime: string | null;
    /** In hundredths, and null until it is graded. */
    marks: number | null;
    /** What a quiz's attempts come to. `marks` differs from it where a lecturer has graded by hand. */
    quizMarks: number | null;
    feedback: string | null;
    feedbackFileId: string | null;
    /** The criteria as they stood when it was graded, with their marks, as JSON. */
    rubric: string | null;
    gradedAt: string | null;
  };
}
