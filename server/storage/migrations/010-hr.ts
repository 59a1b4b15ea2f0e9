import type { Db } from '../database';

export async function createHrTables(db: Db): Promise<void> {}
