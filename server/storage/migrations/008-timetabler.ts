import type { Db } from '../database';

export async function createTimetablerTables(db: Db): Promise<void> {}
