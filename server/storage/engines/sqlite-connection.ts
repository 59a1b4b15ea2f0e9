import { statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import type { CompiledQuery, QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';
import { checkAlias, rowReader, type RowReader } from '../rows';
import { isStrict } from '../strict';

interface CachedStatement {
  statement: Sqlite.Statement<unknown[], unknown[]>;
  read: RowReader | undefined;
}

/** The pages in use are a steady share of the file. The operating system holds the rest. */
function cacheKbFor(file: string): number {
  return Math.min(Math.max(Math.round(statSync(file).size / 1024 / 16), 4000), 32_000);
}

/** One open handle on the database file, with its prepared statements. */
export class SqliteConnection {
  readonly handle: Sqlite.Database;
  private readonly statements = new LRUCache<string, CachedStatement>({
    max: 400,
    maxSize: 1_000_000,
    sizeCalculation: (_, sql) => sql.length,
  });

  constructor(file: string, readonly: boolean, cacheKb = cacheKbFor(file)) {
    this.handle = new Sqlite(file, { readonly, timeout: 10_000 });
    this.handle.pragma(`cache_size = -${cacheKb}`);
    if (readonly) return;
    this.handle.pragma('journal_mode = WAL');
    // WAL's default does not sync at commit, so a power cut could lose an acknowledged write.
    this.handle.pragma('synchronous = FULL');
    this.handle.pragma('foreign_keys = ON');
    this.handle.pragma('journal_size_limit = 67108864');
  }

  run<Row>({ sql, parameters }: Pick<CompiledQuery, 'sql' | 'parameters'>): QueryResult<Row> {
    const { statement, read } = this.prepare(sql);
    const values = parameters.map(bindable);
    if (read) return { rows: statement.all(values).map(read) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(values).changes) };
  }

  /** The columns of a cached `select *` are out of date once a table has changed. */
  forgetStatements(): void {
    this.statements.clear();
  }

  private prepare(sql: string): CachedStatement {
    let cached = this.statements.get(sql);
    if (!cached) {
      const statement = this.handle.prepare<unknown[], unknown[]>(sql);
      cached = { statement, read: statement.reader ? readerFor(statement.raw().columns()) : undefined };
      this.statements.set(sql, cached);
    }
    return cached;
  }
}

/** The schema declares flags as INT, and keys and numbers as INTEGER. */
function readerFor(columns: Sqlite.ColumnDefinition[]): RowReader {
  for (const { column, name, type } of isStrict() ? columns : []) {
    if (column && type === 'INTEGER') checkAlias(column, name);
  }
  return rowReader(columns.map(({ name, type }) => ({ name, isFlag: type === 'INT' })));
}

function bindable(value: unknown): unknown {
  if (typeof value === 'boolean') return value ? 1 : 0;
  return Array.isArray(value) ? JSON.stringify(value) : value;
}
