import type { Generated } from 'kysely';
import type { Role } from '#models/access/roles';

export interface PeopleTables {
  departments: { id: Generated<string>; name: string; search: string };
  departmentHeads: { departmentId: string; userId: string };
  cohorts: { id: Generated<string>; name: string; search: string };
  users: {
    id: Generated<string>;
    /** Lower case. */
    email: string;
    name: string;
    role: Role;
    /** An administrator's, with spaces between. Here, because every request reads them with the sign-in. */
    duties: Generated<string>;
    departmentId: string | null;
    cohortId: string | null;
    studentNo: string | null;
    active: boolean;
    /** Folded name, number and address. It also sorts by name. */
    search: string;
    /** Null until an invitation is accepted. */
    passwordHash: string | null;
    /** Set while the password is a temporary one, which must be changed. */
    temporaryUntil: string | null;
    createdAt: string;
  };
  terms: { id: Generated<string>; name: string; search: string; start: string; end: string };
  courses: {
    id: Generated<string>;
    termId: string;
    code: string;
    /** The code in the form in which two codes are compared. */
    codeKey: string;
    title: string;
    subjectId: string;
    /** Null until someone has entered them. No result is published without them. */
    credits: number | null;
    archived: boolean;
    /** With seats, it is on offer while its term's registration is open. */
    seats: number | null;
    search: string;
  };
  courseFaculty: { courseId: string; userId: string };
  enrolments: {
    courseId: string;
    studentId: string;
    /** Null means from the start of the term. */
    from: string | null;
    /** The last day enrolled, for a student who has withdrawn. */
    to: string | null;
  };
}
