import type { Db } from './database';
import { createPeopleTables } from './migrations/001-people';
import { createCoreTables } from './migrations/002-core';
import { createTimetableTables } from './migrations/003-timetable';
import { createAttendanceTables } from './migrations/004-attendance';
import { createCourseworkTables } from './migrations/005-coursework';
import { createExamsTables } from './migrations/006-exams';
import { createResultsTables } from './migrations/007-results';
import { createTimetablerTables } from './migrations/008-timetabler';
import { createFeesTables } from './migrations/009-fees';
import { createHrTables } from './migrations/010-hr';
import { createMessagesTables } from './migrations/011-messages';
import { createSecurityTables } from './migrations/012-security';
import { createImportsTables } from './migrations/013-imports';
import { widenFeeRuns } from './migrations/014-wider-fee-runs';
import { addDuties } from './migrations/015-duties';
import { addSafeguards } from './migrations/016-safeguards';
import { addCourseResults } from './migrations/017-course-results';
import { addStudentAccounts } from './migrations/018-student-accounts';
import { addTeaching } from './migrations/019-teaching';
import { addQuizzes } from './migrations/020-quizzes';
import { addStudentRecords } from './migrations/021-student-records';
import { addRooms } from './migrations/022-rooms';
import { addOperations } from './migrations/023-operations';
import { widenAnnouncements } from './migrations/024-announcement-audiences';

/** In order. A released migration is never edited: add a new one. */
export const MIGRATIONS: Record<string, (db: Db) => Promise<void>> = {
  '001-people': createPeopleTables,
  '002-core': createCoreTables,
  '003-timetable': createTimetableTables,
  '004-attendance': createAttendanceTables,
  '005-coursework': createCourseworkTables,
  '006-exams': createExamsTables,
  '007-results': createResultsTables,
  '008-timetabler': createTimetablerTables,
  '009-fees': createFeesTables,
  '010-hr': createHrTables,
  '011-messages': createMessagesTables,
  '012-security': createSecurityTables,
  '013-imports': createImportsTables,
  '014-wider-fee-runs': widenFeeRuns,
  '015-duties': addDuties,
  '016-safeguards': addSafeguards,
  '017-course-results': addCourseResults,
  '018-student-accounts': addStudentAccounts,
  '019-teaching': addTeaching,
  '020-quizzes': addQuizzes,
  '021-student-records': addStudentRecords,
  '022-rooms': addRooms,
  '023-operations': addOperations,
  '024-announcement-audiences': widenAnnouncements,
};
