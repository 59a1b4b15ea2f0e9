import type { Db } from '../database';

export async function createOperationsTables(db: Db): Promise<void> {}
