import type { Generated } from 'kysely';

export interface CourseworkTables {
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
    createdAt: string;
  };
  materials: { id: Generated<string>; courseId: string; title: string; fileId: string; createdAt: string };
  assignments: {
    id: Generated<string>;
    courseId: string;
    /** Null when it is for the whole course. */
    groupId: string | null;
    unitId: string | null;
    /** It counts in no result. */
    practice: Generated<boolean>;
    /** While set, nothing of its grades reaches a student. */
    gradesHeld: Generated<boolean>;
    title: string;
    brief: string;
    dueAt: string;
    /** In hundredths. */
    maxMarks: number;
    search: string;
    createdAt: string;
  };
  /** One student's own due time. It counts only while it is later than the assignment's. */
  extensions: { assignmentId: string; studentId: string; dueAt: string };
  submissions: {
    id: Generated<string>;
    assignmentId: string;
    studentId: string;
    /** Counted from 1 for each student. */
    version: number;
    /** The version that counts. */
    newest: boolean;
    text: string | null;
    fileId: string | null;
    /** When the server received it. Lateness is derived from this, so a later extension puts it right. */
    submittedAt: string;
    /** When Submit was pressed, by the device's own clock. */
    deviceTime: string | null;
    /** In hundredths, and null until it is graded. */
    marks: number | null;
    feedback: string | null;
    gradedAt: string | null;
  };
}
