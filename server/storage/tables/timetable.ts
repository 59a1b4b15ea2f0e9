import type { Generated } from 'kysely';

export interface TimetableTables {
  sessions: {
    id: Generated<string>;
    courseId: string;
    start: string;
    end: string;
    /** The date of `start` in the institution's zone. */
    day: string;
    room: string | null;
    cancelled: boolean;
  };
}
