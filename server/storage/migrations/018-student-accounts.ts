import type { Db } from '../database';
import { enterHistory } from './018-student-accounts/history';
import { createAccountTables, dropOldColumns } from './018-student-accounts/tables';

export async function addStudentAccounts(db: Db): Promise<void> {
  await createAccountTables(db);
  await enterHistory(db);
  await dropOldColumns(db);
}
