import type { Db } from '../database';

export async function addStudentRecords(_db: Db): Promise<void> {}
