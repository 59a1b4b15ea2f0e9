import type { CoreTables } from './tables/core';
import type { PeopleTables } from './tables/people';
import type { SubjectsTables } from './tables/subjects';
import type { TimetableTables } from './tables/timetable';
import type { AttendanceTables } from './tables/attendance';
import type { CourseworkTables } from './tables/coursework';
import type { TeachingTables } from './tables/teaching';
import type { ExamsTables } from './tables/exams';
import type { ResultsTables } from './tables/results';
import type { TimetablerTables } from './tables/timetabler';
import type { FeesTables } from './tables/fees';
import type { HrTables } from './tables/hr';
import type { MessagesTables } from './tables/messages';
import type { SecurityTables } from './tables/security';
import type { ImportsTables } from './tables/imports';
import type { StudentsTables } from './tables/students';
import type { ProgrammesTables } from './tables/programmes';
import type { SeatingTables } from './tables/seating';
import type { CertificatesTables } from './tables/certificates';

/** Ids are strings, instants are ISO 8601 in UTC, and dates are `YYYY-MM-DD`, just as in the API. */
export interface Tables
  extends
    CoreTables,
    PeopleTables,
    StudentsTables,
    CertificatesTables,
    ProgrammesTables,
    SubjectsTables,
    TimetableTables,
    AttendanceTables,
    CourseworkTables,
    TeachingTables,
    ExamsTables,
    SeatingTables,
    ResultsTables,
    TimetablerTables,
    FeesTables,
    HrTables,
    MessagesTables,
    SecurityTables,
    ImportsTables {}
