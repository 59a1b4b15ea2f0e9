import type { Db } from '../database';

export async function addTeaching(_db: Db): Promise<void> {}
