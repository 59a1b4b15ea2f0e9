import type { Db } from '../database';

export async function addOperations(_db: Db): Promise<void> {}
