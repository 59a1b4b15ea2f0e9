import type { Generated } from 'kysely';
import type { Kind } from '#models/coursework/quizzes/question';
import type { QuizSettings } from '#models/coursework/quizzes/quiz';

/** Marks are in hundredths, and `content` is a whole question as JSON. */
export interface QuizzesTables {
  bankQuestions: {
    id: Generated<string>;
    subjectId: string;
    category: string;
    name: string;
    kind: Kind;
    marks: number;
    search: string;
    content: string;
  };
  quizzes: QuizSettings & {
    assignmentId: string;
    /** Changes with its questions, so that each process knows when to read them again. */
    revision: string;
  };
  /** A quiz keeps its own copies, so that next year's edits to the bank leave its marks alone. */
  quizQuestions: {
    id: Generated<string>;
    assignmentId: string;
    bankId: string | null;
    /** All of one part have the same `draw` and `marks`. */
    part: number;
    draw: number;
    marks: number;
    content: string;
  };
  quizAllowances: { assignmentId: string; studentId: string; extraMinutes: number; extraAttempts: number };
  /** Its end is derived, so an extension or extra time reaches an attempt that is under way. */
  quizAttempts: {
    id: Generated<string>;
    assignmentId: string;
    studentId: string;
    number: number;
    startedAt: string;
    finishedAt: string | null;
    marks: number | null;
    /** A lecturer's marks and comments by position, as JSON. */
    handMarks: string | null;
    /** What was drawn and how it was shuffled, as JSON. */
    slots: string;
  };
  /** For each question, the answer that counts and the latest that came after the end. */
  quizAnswers: {
    attemptId: string;
    late: boolean;
    position: number;
    declined: boolean;
    givenAt: string;
    receivedAt: string;
    response: string;
  };
}
