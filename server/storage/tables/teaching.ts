import type { Generated } from 'kysely';

export interface TeachingTables {
  /** A section or a lab batch. A student is in at most one group of each `kind` at a time. */
  courseGroups: { id: Generated<string>; courseId: string; kind: string; name: string; teacherId: string | null };
  /** One row for each spell in a group, so that a move leaves earlier classes and work as they were. */
  groupMembers: {
    groupId: string;
    studentId: string;
    /** An instant. Empty means from the start. */
    since: string;
    /** The instant of leaving, which is never in the future. */
    until: string | null;
  };
  units: { id: Generated<string>; courseId: string; title: string; position: number; appearsAt: string | null };
  /** The assignment neither counts for this student nor is asked of them. */
  excusedWork: { assignmentId: string; studentId: string; reason: string | null };
  /** A later due time for one group. It reaches its students as rows of `extensions`. */
  groupDueTimes: { assignmentId: string; groupId: string; dueAt: string };
  materialPictures: { materialId: string; fileId: string };
  assignmentFiles: { assignmentId: string; position: number; fileId: string };
  submissionFiles: { submissionId: string; position: number; fileId: string };
  threads: {
    id: Generated<string>;
    courseId: string;
    assignmentId: string | null;
    authorId: string;
    /** Set when it is private: the student who asked the lecturers, or to whom the author wrote. */
    studentId: string | null;
    title: string;
    search: string;
    createdAt: string;
    lastPostAt: string;
  };
  /** A thread's first post is its question. */
  posts: {
    id: Generated<string>;
    threadId: string;
    authorId: string;
    isAnswer: boolean;
    createdAt: string;
    body: string;
  };
}
