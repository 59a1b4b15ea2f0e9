import type { Db } from '../database';

export async function addSafeguards(_db: Db): Promise<void> {}
