import type { Replica } from '#models/exams/timetabler/population';
import type { Timetable, TimetableProblem } from '#models/exams/timetabler/problem';
import type { Solution } from '#models/exams/timetabler/solve';

export interface SearchOrder {
  problem: TimetableProblem;
  seed: number;
  /** Epoch milliseconds, so that searches which start a moment apart still cool in step. */
  startedAt: number;
  endsAt: number;
}

/** From a search to the main thread. The only messages that go the other way are other searches' replicas. */
export type SearchMessage =
  { kind: 'better'; timetable: Timetable } | { kind: 'offer'; replica: Replica } | { kind: 'done'; solution: Solution };
