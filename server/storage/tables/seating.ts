import type { Generated } from 'kysely';
import type { RoomNeed } from '#models/exams/seating/floor';
import type { HallStatus, PrintKind } from '#models/exams/seating/seating';

export interface SeatingTables {
  /** An exam that has been seated, and so seats its latecomers by itself. */
  seatings: { examId: string; candidatesEach: number };
  seatingRooms: { examId: string; roomId: string };
  /** Faculty who are given no invigilation in an exam. */
  seatingExemptions: { examId: string; userId: string };
  /** What a student is owed in every exam. */
  examArrangements: { studentId: string; extraPercent: number; need: RoomNeed };
  /** A room, for the papers of one exam that start together. It ends when its last candidate does. */
  halls: { id: Generated<string>; examId: string; roomId: string; start: string; end: string };
  seats: {
    paperId: string;
    studentId: string;
    hallId: string;
    seat: number;
    /** With any extra time. */
    end: string;
    need: RoomNeed;
    status: HallStatus | null;
    /** The status came from "Rest absent", and so gives way to any other. */
    filled: boolean;
    markedMs: number | null;
  };
  invigilators: { hallId: string; userId: string };
  /** One file of a batch: `total` documents, after the first `skipped`. */
  examPrints: {
    id: Generated<string>;
    examId: string;
    kind: PrintKind;
    skipped: number;
    total: number;
    done: number;
    failed: boolean;
    fileId: string | null;
  };
  /** A paper that was added when forms had been sent, whose senders could not have chosen it. */
  latePapers: { paperId: string; addedAt: string };
}
