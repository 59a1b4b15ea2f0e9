const ROWS_THAT_CHANGE_PLANS = 2000;
const WRITTEN_TABLE = /\b(?:insert into|update|delete from)\s+("?\w+"?)/i;

/**
 * PostgreSQL notices a bulk write only after a minute or so. Until then it plans for the table as it was, and a join on
 * the new rows can take minutes. So a transaction counts what it writes, and refreshes those tables' statistics itself.
 */
export class WrittenRows {
  private readonly counts = new Map<string, number>();

  note(command: string, sql: string, rows: number): void {
    const table = rows > 0 && command !== 'SELECT' && WRITTEN_TABLE.exec(sql)?.[1];
    if (table) this.counts.set(table, (this.counts.get(table) ?? 0) + rows);
  }

  /** The statement to run before the commit, if any. It waits for no other transaction that is doing the same. */
  refresh(): string | undefined {
    const tables = [...this.counts].flatMap(([table, rows]) => (rows >= ROWS_THAT_CHANGE_PLANS ? table : []));
    return tables.length > 0 ? `analyze (skip_locked) ${tables.join(', ')}` : undefined;
  }
}
