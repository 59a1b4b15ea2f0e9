import type { Db } from '../database';

export async function createSecurityTables(db: Db): Promise<void> {}
