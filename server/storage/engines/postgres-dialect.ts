import {
  type CompiledQuery,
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
import { PostgresWatch } from './postgres-watch';
import { rowReader, type RowReader } from '../rows';
import { forgetPlanning, sendTogether, SharedLine, type Statement } from './postgres-line';
import { WrittenRows } from './postgres-statistics';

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
  /** Held only for a transaction. */
  client: pg.PoolClient | undefined;
  readonly written = new WrittenRows();
  /** A transaction's `begin` travels with its first statement. */
  opening: string | undefined;

  constructor(
    private readonly shared: SharedLine,
    private readonly watch: PostgresWatch,
  ) {}

  send(query: Omit<pg.QueryArrayConfig, 'rowMode'>, hasFixedPlan = false): Promise<pg.QueryArrayResult> {
    const { client, opening } = this;
    const statement: Statement = { query: { ...query, rowMode: 'array' }, hasFixedPlan };
    this.opening = undefined;
    return this.watch.over(async () => {
      if (!client) return this.shared.send(statement);
      const before: Statement[] = opening ? [{ query: { text: opening, rowMode: 'array' }, hasFixedPlan }] : [];
      return (await Promise.all(sendTogether(client, [...before, statement]))).pop() as pg.QueryArrayResult;
    });
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const { sql, parameters } = query;
    const name = parameters.length > 0 ? nameFor(sql) : undefined;
    const result = await this.send({ name, text: sql, values: [...parameters] }, 'hasFixedPlan' in query);
    if (this.client) this.written.note(result.command, sql, result.rowCount ?? 0);
    const read = readers.memo(result.fields.map((field) => field.name).join());
    return { rows: result.rows.map(read) as Row[], numAffectedRows: BigInt(result.rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('Read long results a page at a time.');
  }
}

/** Transactions can wait for each other's locks, so they have a pool of their own, and cannot hold up a read. */
class PooledDriver implements Driver {
  private readonly clients = new Set<pg.PoolClient>();
  private readonly singleQueries: pg.Pool;
  private readonly shared: SharedLine;
  private readonly transactions: pg.Pool;
  private readonly watch: PostgresWatch;

  constructor(config: pg.ClientConfig) {
    this.singleQueries = this.openPool(config, 8);
    this.shared = new SharedLine(this.singleQueries);
    this.transactions = this.openPool(config, 10);
    this.watch = new PostgresWatch(config, () => this.clients.forEach((client) => client.connection.stream.destroy()));
  }

  async init(): Promise<void> {
    // The pool connects on demand.
  }

  async acquireConnection(): Promise<Connection> {
    return new Connection(this.shared, this.watch);
  }

  async beginTransaction(connection: Connection, { isolationLevel }: TransactionSettings): Promise<void> {
    connection.client = await this.watch.over(() => this.transactions.connect());
    connection.opening = isolationLevel ? `begin isolation level ${isolationLevel}` : 'begin';
  }

  async commitTransaction(connection: Connection): Promise<void> {
    const refresh = connection.written.refresh();
    if (refresh) await connection.send({ text: refresh });
    const { command } = await connection.send({ text: 'commit' });
    // After a statement has failed, PostgreSQL answers a commit by rolling back, without an error.
    if (command !== 'COMMIT') throw new Error('The transaction had failed, and was rolled back.');
  }

  async rollbackTransaction(connection: Connection): Promise<void> {
    if (!connection.client) return;
    forgetPlanning(connection.client);
    await connection.send({ text: 'rollback' });
  }

  async releaseConnection(connection: Connection): Promise<void> {
    // One that is let go in the middle of a transaction must serve nobody else.
    connection.client?.release(this.watch.isFrozen);
  }

  async destroy(): Promise<void> {
    await Promise.all([this.singleQueries.end(), this.transactions.end()]);
    this.watch.stop();
  }

  private openPool(config: pg.ClientConfig, max: number): pg.Pool {
    // Compiling a large report's plan takes several times as long as running it.
    const onConnect = (client: pg.ClientBase): unknown => client.query('set jit = off');
    // A lost connection fails its query and leaves the pool. Unheard, its error event would end the process.
    return new pg.Pool({ ...config, types, max, onConnect, pipeline: true })
      .on('error', () => undefined)
      .on('connect', (client) => this.clients.add(client.on('error', () => undefined)))
      .on('remove', (client) => this.clients.delete(client));
  }
}

export function postgresDialect(config: pg.ClientConfig): Dialect {
  return {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new PooledDriver(config),
    createIntrospector: (db) => new PostgresIntrospector(db),
    createQueryCompiler: () => new Compiler(),
  };
}
