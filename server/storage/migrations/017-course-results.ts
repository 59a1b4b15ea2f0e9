import type { Db } from '../database';
import { deriveSubjects } from './017-course-results/subjects';

export async function addCourseResults(db: Db): Promise<void> {
  await deriveSubjects(db);
}
