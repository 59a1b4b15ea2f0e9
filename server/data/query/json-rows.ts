import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';
import { engineOf, type Db } from '../../storage/database';

/**
 * A JSON array of arrays, as a table to select from. One parameter then carries any number of rows, so that an insert
 * can be `prepared`. SQLite needs a `where` between it and an `on conflict`.
 */
export function jsonRows(db: Db, json: string): AliasedRawBuilder<object, 'given'> {
  const rows =
    engineOf(db) === 'sqlite' ? sql<object>`jsonb_each(${json})` : sql<object>`jsonb_array_elements(${json})`;
  return rows.as('given');
}

export function textAt(index: number): RawBuilder<string> {
  return sql<string>`given.value ->> ${sql.lit(index)}`;
}

export function integerAt(index: number): RawBuilder<number> {
  return sql<number>`cast(${textAt(index)} as bigint)`;
}
