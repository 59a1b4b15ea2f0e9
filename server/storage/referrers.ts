import { sql } from 'kysely';
import { engineOf, type Db } from './database';

export interface Referrer {
  table: string;
  column: string;
  onDelete: 'cascade' | 'set null' | 'no action';
}

/** Every column with a foreign key to `table`, as the database itself knows them. */
export async function referrersTo(db: Db, table: string): Promise<Referrer[]> {
  const query =
    engineOf(db) === 'sqlite'
      ? sql<Referrer>`select tables.name as "table", keys."from" as "column", lower(keys.on_delete) as "onDelete"
          from sqlite_schema as tables, pragma_foreign_key_list(tables.name) as keys
          where tables.type = 'table' and keys."table" = ${table}`
      : sql<Referrer>`select relname::text as "table", attname::text as "column",
            case confdeltype when 'c' then 'cascade' when 'n' then 'set null' else 'no action' end as "onDelete"
          from pg_constraint
          join pg_class on pg_class.oid = conrelid
          join pg_attribute on attrelid = conrelid and attnum = conkey[1]
          where contype = 'f' and confrelid = quote_ident(${table})::regclass`;
  return (await query.execute(db)).rows;
}
