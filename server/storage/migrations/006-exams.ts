import type { Db } from '../database';

export async function createExamsTables(db: Db): Promise<void> {}
