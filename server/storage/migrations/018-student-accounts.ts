import type { Db } from '../database';

export async function addStudentAccounts(_db: Db): Promise<void> {}
