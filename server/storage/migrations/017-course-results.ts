import type { Db } from '../database';

export async function addCourseResults(_db: Db): Promise<void> {}
