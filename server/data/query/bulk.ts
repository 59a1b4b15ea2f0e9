import { type RawBuilder, sql } from 'kysely';
import { setImmediate as yieldToOthers } from 'node:timers/promises';

const CHUNK_ROWS = 500;

/** Runs `work` on 500 rows at a time. Awaiting SQLite never yields, so other requests get a turn between chunks. */
export async function inChunks<Row>(
  rows: readonly Row[],
  work: (chunk: Row[]) => Promise<unknown>,
  size = CHUNK_ROWS,
): Promise<void> {
  for (let start = 0; start < rows.length; start += size) {
    if (start > 0) await yieldToOthers();
    await work(rows.slice(start, start + size));
  }
}

/** For an upsert's `doUpdateSet`: these columns take the values of the row that was to be inserted. */
export function fromNewRow<Column extends string>(columns: readonly Column[]): Record<Column, RawBuilder<never>> {
  const updates = columns.map((column) => [column, sql.ref(`excluded.${column}`)]);
  return Object.fromEntries(updates) as Record<Column, RawBuilder<never>>;
}
