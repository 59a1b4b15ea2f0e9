import type { Db } from '../database';

export async function createAttendanceTables(db: Db): Promise<void> {}
