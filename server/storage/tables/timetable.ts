import type { Generated } from 'kysely';

export interface TimetableTables {
  /** A class that meets every week, in the institution's wall-clock time. */
  patterns: {
    id: Generated<string>;
    courseId: string;
    /** Null when it is for the whole course. */
    groupId: string | null;
    /** Null when any of the course's lecturers takes it. */
    teacherId: string | null;
    /** 1 is Monday. */
    weekday: number;
    startTime: string;
    endTime: string;
    room: string | null;
    from: string;
    to: string;
  };
  sessions: {
    id: Generated<string>;
    courseId: string;
    /** Null when it is for the whole course. */
    groupId: string | null;
    /** Null when any of the course's lecturers takes it. */
    teacherId: string | null;
    start: string;
    end: string;
    /** The date of `start` in the institution's zone. */
    day: string;
    room: string | null;
    cancelled: boolean;
    /**
     * What cancelled it, if nobody did by hand. After a `change` of the timetable it is no longer shown, but it is never
     * deleted, since a phone may hold its register.
     */
    displacement: 'holiday' | 'change' | null;
    /** Why it was moved or cancelled. */
    note: string | null;
    patternId: string | null;
    /** The date that its pattern gave it, which stays when the class is moved. */
    patternDay: string | null;
    /** Who takes it while its teacher is on leave: a copy of its latest row in `covers`. */
    substituteId: string | null;
  };
  /** `search` is the room's key: its name, folded. */
  rooms: { id: Generated<string>; name: string; search: string; seats: number | null; examSeats: number | null };
  holidays: { id: Generated<string>; name: string; from: string; to: string };
  calendarFeeds: { userId: string; tokenHash: string; createdAt: string };
}
