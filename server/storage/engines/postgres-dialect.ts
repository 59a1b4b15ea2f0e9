import {
  CompiledQuery,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type BinaryOperationNode,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import { inList } from './in-list';
import { rowReader, type RowReader } from '../rows';

const MOST_NAMED_STATEMENTS = 1000;
/** Longer statements are multi-row inserts, whose text seldom repeats. */
const LONGEST_NAMED_STATEMENT = 4000;

class Compiler extends PostgresQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = inList(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(list.negated ? ' <> all(' : ' = any(');
    this.appendValue(list.values);
    this.append(')');
  }
}

function exactNumber(text: string): number {
  const value = Number(text);
  if (Math.abs(value) > Number.MAX_SAFE_INTEGER) throw new RangeError(`${text} is too large to hold exactly`);
  return value;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, exactNumber);
types.setTypeParser(pg.types.builtins.NUMERIC, exactNumber);

const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once for each connection. */
function nameFor(sql: string): string | undefined {
  if (!statementNames.has(sql) && statementNames.size < MOST_NAMED_STATEMENTS && sql.length < LONGEST_NAMED_STATEMENT) {
    statementNames.set(sql, `s${statementNames.size}`);
  }
  return statementNames.get(sql);
}

/** By the list of column names. */
const readers = new LRUCache<string, RowReader>({
  max: MOST_NAMED_STATEMENTS,
  memoMethod: (names) => rowReader(names.split(',').map((name) => ({ name, isFlag: false }))),
});

class Connection implements DatabaseConnection {
  constructor(readonly client: pg.PoolClient) {}

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const name = parameters.length > 0 ? nameFor(sql) : undefined;
    const result = await this.client.query({ name, text: sql, values: [...parameters], rowMode: 'array' });
    const read = readers.memo(result.fields.map((field) => field.name).join());
    return { rows: result.rows.map(read) as Row[], numAffectedRows: BigInt(result.rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('Read long results a page at a time.');
  }
}

class PooledDriver implements Driver {
  private readonly pool: pg.Pool;

  constructor(connectionString: string) {
    // Compiling a large report's plan takes several times as long as running it.
    const onConnect = (client: pg.ClientBase): unknown => client.query('set jit = off');
    this.pool = new pg.Pool({
      connectionString,
      types,
      max: 10,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      onConnect,
    });
    // A lost connection fails its query and leaves the pool. Unheard, its error event would end the process.
    this.pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  }

  async init(): Promise<void> {
    // The pool connects on demand.
  }

  async acquireConnection(): Promise<Connection> {
    return new Connection(await this.pool.connect());
  }

  async beginTransaction(connection: Connection, { isolationLevel }: TransactionSettings): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(isolationLevel ? `begin isolation level ${isolationLevel}` : 'begin'),
    );
  }

  async commitTransaction(connection: Connection): Promise<void> {
    const { command } = await connection.client.query('commit');
    // After a statement has failed, PostgreSQL answers a commit by rolling back, without an error.
    if (command !== 'COMMIT') throw new Error('The transaction had failed, and was rolled back.');
  }

  async rollbackTransaction(connection: Connection): Promise<void> {
    await connection.client.query('rollback');
  }

  async releaseConnection(connection: Connection): Promise<void> {
    connection.client.release();
  }

  destroy(): Promise<void> {
    return this.pool.end();
  }
}

export function postgresDialect(url: string): Dialect {
  return {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new PooledDriver(url),
    createIntrospector: (db) => new PostgresIntrospector(db),
    createQueryCompiler: () => new Compiler(),
  };
}
