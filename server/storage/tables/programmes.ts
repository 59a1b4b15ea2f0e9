import type { Generated } from 'kysely';

export interface ProgrammesTables {
  programmes: { id: Generated<string>; name: string; search: string };
  /** A programme's latest version is the one in force. */
  programmeVersions: {
    id: Generated<string>;
    programmeId: string;
    inForceFrom: string;
    credits: number;
    minimumGpa: number;
    /** A JSON list of names and credits. */
    baskets: string;
  };
  /** `basket` counts from 1. A required subject has 0. */
  programmeSubjects: { versionId: string; basket: number; subjectId: string };
  studyExceptions: {
    id: Generated<string>;
    studentId: string;
    subjectId: string | null;
    basket: string | null;
    substituteId: string | null;
    reason: string;
    createdAt: string;
  };
  /** As it stood on the day. */
  degrees: {
    id: Generated<string>;
    studentId: string;
    versionId: string;
    programmeName: string;
    conferredOn: string;
    credits: number;
    gpa: number | null;
  };
  registrationWindows: { termId: string; opens: string; closes: string; creditLimit: number | null };
  /** The lowest id is first in line. */
  waitingPlaces: { id: Generated<string>; courseId: string; studentId: string; joinedAt: string };
}
