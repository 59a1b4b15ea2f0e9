import type { Generated } from 'kysely';
import type { Run } from '#models/exams/timetabler.api';

export interface TimetablerTables {
  /** Each exam's latest search. Every text but `state` is JSON. */
  timetablerRuns: {
    id: Generated<string>;
    examId: string;
    plan: string;
    state: Run['state'];
    progress: number;
    /** Each paper's slot, by its id. */
    placements: string | null;
    crowding: string | null;
    blockage: string | null;
  };
}
