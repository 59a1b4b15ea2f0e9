import type { Db } from '../database';

export async function createMessagesTables(db: Db): Promise<void> {}
