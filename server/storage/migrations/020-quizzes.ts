import type { Db } from '../database';

export async function addQuizzes(_db: Db): Promise<void> {}
