import { sql, type ColumnDefinitionBuilder, type CreateTableBuilder } from 'kysely';
import { engineOf, type Db, type Engine } from './database';

type ColumnType = 'text' | 'integer' | 'real' | 'flag';

/** `key` is a generated id. A trailing `?` allows null. Instants and dates are ISO text. */
export type Column =
  'key' | ColumnType | `${ColumnType}?` | { references: string; optional?: true; onDelete?: 'cascade' | 'set null' };

export interface Constraints<Name extends string> {
  primaryKey?: Name[];
  unique?: Name[][];
  index?: Name[][];
}

// "C" makes PostgreSQL compare text bytewise, as SQLite does.
const SQL_TYPES: Record<Engine, Record<ColumnType, string>> = {
  sqlite: { text: 'TEXT', integer: 'INTEGER', real: 'REAL', flag: 'INT' },
  postgres: { text: 'text collate "C"', integer: 'bigint', real: 'double precision', flag: 'boolean' },
};

/** Creates a table that behaves alike on both engines. Released migrations call it, so what it makes for them must never change. */
export async function createTable<Name extends string>(
  db: Db,
  table: string,
  columns: Record<Name, Column>,
  { primaryKey, unique = [], index = [] }: Constraints<NoInfer<Name>> = {},
): Promise<void> {
  const engine = engineOf(db);
  let builder: CreateTableBuilder<string, string> = db.schema.createTable(table);
  for (const [name, column] of Object.entries<Column>(columns)) {
    builder = builder.addColumn(name, sql.raw(SQL_TYPES[engine][typeOf(column)]), (definition) =>
      constrain(definition, column, engine),
    );
  }
  if (primaryKey) builder = builder.addPrimaryKeyConstraint(`${table}_key`, primaryKey);
  if (engine === 'sqlite') builder = builder.modifyEnd(primaryKey ? sql`strict, without rowid` : sql`strict`);
  await builder.execute();

  for (const names of [...unique, ...index]) {
    const plain = db.schema
      .createIndex([table, ...names].join('_'))
      .on(table)
      .columns<string>(names);
    await (unique.includes(names) ? plain.unique() : plain).execute();
  }
}

/** Adds columns that allow null, and flags, which start false. `index` is as for `createTable`. */
export async function addColumns<Name extends string>(
  db: Db,
  table: string,
  columns: Record<Name, `${ColumnType}?` | 'flag' | (Extract<Column, object> & { optional: true })>,
  { index = [] }: { index?: string[][] } = {},
): Promise<void> {
  const engine = engineOf(db);
  for (const [name, column] of Object.entries<Column>(columns)) {
    await db.schema
      .alterTable(table)
      .addColumn(name, sql.raw(SQL_TYPES[engine][typeOf(column)]), (definition) =>
        constrain(column === 'flag' ? definition.defaultTo(sql`false`) : definition, column, engine),
      )
      .execute();
  }
  for (const names of index)
    await db.schema
      .createIndex([table, ...names].join('_'))
      .on(table)
      .columns(names)
      .execute();
}

function typeOf(column: Column): ColumnType {
  return column === 'key' || typeof column === 'object' ? 'integer' : (column.replace('?', '') as ColumnType);
}

function constrain(definition: ColumnDefinitionBuilder, column: Column, engine: Engine): ColumnDefinitionBuilder {
  if (column === 'key') {
    // Ids are never used twice: a write queued on a phone must not land on a newer record.
    return (engine === 'sqlite' ? definition.autoIncrement() : definition.generatedByDefaultAsIdentity()).primaryKey();
  }
  if (typeof column === 'string') return column.endsWith('?') ? definition : definition.notNull();
  const reference = definition.references(`${column.references}.id`).onDelete(column.onDelete ?? 'no action');
  return column.optional ? reference : reference.notNull();
}
