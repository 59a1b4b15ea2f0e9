import type { Db } from '../database';

export async function createFeesTables(db: Db): Promise<void> {}
