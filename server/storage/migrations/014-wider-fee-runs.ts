import { sql } from 'kysely';
import { engineOf, type Db } from '../database';

/** A run may bill a department, or with neither that nor a cohort, every student. */
export async function widenFeeRuns(db: Db): Promise<void> {
  const integer = sql.raw(engineOf(db) === 'sqlite' ? 'INTEGER' : 'bigint');
  await sql`alter table "feeRuns" alter column "cohortId" drop not null`.execute(db);
  await sql`alter table "feeRuns" add column "departmentId" ${integer} references departments (id)`.execute(db);
  // Holds all that the list of runs adds up.
  await sql`create index "invoices_runId_state_dueDate_total" on invoices ("runId", state, "dueDate", total)`.execute(
    db,
  );
}
