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
};
