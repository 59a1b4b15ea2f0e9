import { tablesMadeBy, type TableShape } from '../blueprint';
import type { Db } from '../database';
import { applyMigrations, peekMigrations } from '../migrate';
import { emptyTable } from './table-rows';

/** A server that was started here and never set up has left empty tables, which may be newer than the backup's. */
export async function makeTables(tx: Db, migrations: string[]): Promise<TableShape[]> {
  const present = await peekMigrations(tx);
  if (present.length > 0) {
    for (const { name } of (await tablesMadeBy(present)).reverse()) await tx.schema.dropTable(name).execute();
    await tx.deleteFrom('migrations').execute();
  }
  await applyMigrations(tx, migrations);
  const tables = await tablesMadeBy(migrations);
  for (const table of [...tables].reverse()) await emptyTable(tx, table);
  return tables;
}
