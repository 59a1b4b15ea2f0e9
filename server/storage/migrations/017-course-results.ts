import type { Db } from '../database';
import { carryResultsOver } from './017-course-results/carry-over';
import { giveDocumentsFacts } from './017-course-results/documents';
import { deriveSubjects } from './017-course-results/subjects';
import { createResultTables } from './017-course-results/tables';

export async function addCourseResults(db: Db): Promise<void> {
  await deriveSubjects(db);
  await createResultTables(db);
  await carryResultsOver(db);
  await giveDocumentsFacts(db);
}
