import type { Generated } from 'kysely';
import type { FieldKind } from '#models/people/student-fields';
import type { StudyStatus } from '#models/people/student';

export interface StudentsTables {
  /** A student of whom nothing more is known has no row. */
  studentRecords: {
    studentId: string;
    /** The version of the programme that they follow. */
    versionId: string | null;
    photoFileId: string | null;
    phone: string | null;
    birthDate: string | null;
    address: string | null;
    guardianName: string | null;
    guardianPhone: string | null;
    guardianEmail: string | null;
    /** The college's own fields, as a JSON object of text by field id. */
    fields: string | null;
    /** The same with its values folded. */
    search: string | null;
    erasedAt: string | null;
  };
  /** `choices` is a JSON list. */
  studentFields: { id: Generated<string>; name: string; search: string; kind: FieldKind; choices: string };
  /** Before their first row a student is studying. */
  studentStatuses: { studentId: string; from: string; status: StudyStatus; reason: string | null };
  /** Where a student belonged while they took a course, kept once they have moved on. */
  pastPlacements: {
    courseId: string;
    studentId: string;
    cohortId: string | null;
    departmentId: string | null;
    programmeId: string | null;
  };
  /** One row, with id 1, while student numbers are generated. `last` is the latest number given. */
  studentNumbering: { id: string; prefix: string; digits: number; last: string | null };
  guardianLinks: {
    id: Generated<string>;
    studentId: string;
    tokenHash: string;
    /** Whom it was given to. */
    label: string;
    /** Separated by spaces. */
    parts: string;
    createdAt: string;
    lastDay: string;
    openedAt: string | null;
  };
}
