import type { Db } from '../database';

export async function createResultsTables(db: Db): Promise<void> {}
