import {
  SelectQueryNode,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type BinaryOperationNode,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type LimitNode,
  type QueryResult,
} from 'kysely';
import { inList } from './in-list';
import { SqliteConnection } from './sqlite-connection';

class Compiler extends SqliteQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = inList(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(`${list.negated ? ' not' : ''} in (select value from json_each(`);
    this.appendValue(list.values);
    this.append('))');
  }

  /** SQLite plans a statement afresh on every run if its limit is a bare parameter. */
  protected override visitLimit(node: LimitNode): void {
    this.append('limit cast(');
    this.visitNode(node.limit);
    this.append(' as integer)');
  }
}

/** The second connection loses its cache at every commit. */
const STAND_BY_CACHE_KB = 1000;

/**
 * Writers take turns on one connection. While a transaction is open there, other requests read the last committed
 * state through a second one, so a long write that yields between chunks holds up no reader.
 */
class TakingTurnsDriver implements Driver {
  private readonly writer: SqliteConnection;
  private readonly reader: SqliteConnection;
  private lastTurn: Promise<void> = Promise.resolve();
  private transaction: { owner: DatabaseConnection; endTurn: () => void } | undefined;

  constructor(file: string, readonly: boolean) {
    this.writer = new SqliteConnection(file, readonly);
    this.reader = new SqliteConnection(file, true, STAND_BY_CACHE_KB);
  }

  async init(): Promise<void> {
    // The constructor has opened the file.
  }

  async acquireConnection(): Promise<DatabaseConnection> {
    const connection: DatabaseConnection = {
      executeQuery: (query) => this.execute(connection, query),
      streamQuery: () => {
        throw new Error('Read long results a page at a time.');
      },
    };
    return connection;
  }

  async beginTransaction(owner: DatabaseConnection): Promise<void> {
    const endTurn = await this.turn();
    try {
      // A deferred transaction could fail half way, when it first writes.
      this.writer.run({ sql: this.writer.handle.readonly ? 'begin' : 'begin immediate', parameters: [] });
    } catch (error) {
      endTurn();
      throw error;
    }
    this.transaction = { owner, endTurn };
  }

  async commitTransaction(): Promise<void> {
    this.writer.run({ sql: 'commit', parameters: [] });
  }

  async rollbackTransaction(owner: DatabaseConnection): Promise<void> {
    // SQLite rolls back by itself on a full disk.
    if (this.transaction?.owner === owner && this.writer.handle.inTransaction) this.writer.handle.exec('rollback');
  }

  async releaseConnection(connection: DatabaseConnection): Promise<void> {
    if (this.transaction?.owner !== connection) return;
    const { endTurn } = this.transaction;
    this.transaction = undefined;
    endTurn();
  }

  async destroy(): Promise<void> {
    const endTurn = await this.turn();
    this.reader.handle.close();
    this.writer.handle.close();
    endTurn();
  }

  private async execute<Row>(connection: DatabaseConnection, query: CompiledQuery): Promise<QueryResult<Row>> {
    if (query.sql.startsWith('alter table')) [this.writer, this.reader].forEach((open) => open.forgetStatements());
    if (!this.transaction || this.transaction.owner === connection) return this.writer.run(query);
    if (SelectQueryNode.is(query.query)) return this.reader.run(query);
    const endTurn = await this.turn();
    try {
      return this.writer.run(query);
    } finally {
      endTurn();
    }
  }

  private turn(): Promise<() => void> {
    const previous = this.lastTurn;
    return new Promise((begin) => {
      this.lastTurn = new Promise((end) => void previous.then(() => begin(end)));
    });
  }
}

export function sqliteDialect(file: string, readonly: boolean): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => new TakingTurnsDriver(file, readonly),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new Compiler(),
  };
}
