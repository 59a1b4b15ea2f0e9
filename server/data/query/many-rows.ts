import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { inChunks } from './bulk';
import { integerAt, jsonRows, textAt } from './json-rows';

// One parameter carries a chunk of rows, so thousands cost one statement's building and not a node for every value.

type Types<Name extends string> = Record<Name, 'integer' | 'text'>;
type Row<Name extends string> = Partial<Record<Name, string | number | null>>;

const CHUNK_ROWS = 2000;

function valuesOf<Name extends string>(types: Types<Name>): [Name, RawBuilder<unknown>][] {
  return (Object.keys(types) as Name[]).map((name, index) => [
    name,
    types[name] === 'integer' ? integerAt(index) : textAt(index),
  ]);
}

async function eachChunk<Name extends string>(
  db: Db,
  types: Types<Name>,
  rows: readonly Row<Name>[],
  statement: (given: RawBuilder<unknown>) => RawBuilder<unknown>,
): Promise<{ id: string }[]> {
  const names = Object.keys(types) as Name[];
  const returned: { id: string }[] = [];
  const run = async (chunk: Row<Name>[]): Promise<void> => {
    const json = JSON.stringify(chunk.map((row) => names.map((name) => row[name] ?? null)));
    const { rows: ids } = await statement(sql`${jsonRows(db, json).expression} as given`).execute(db);
    returned.push(...(ids as { id: string }[]));
  };
  await inChunks(rows, run, CHUNK_ROWS);
  return returned;
}

/** The rows take their ids in the order given. `ending` is an `on conflict` clause, or `returning id`. */
export function insertMany<Table extends keyof Tables, Name extends keyof Tables[Table] & string>(
  db: Db,
  table: Table,
  types: Types<Name>,
  rows: readonly Row<NoInfer<Name>>[],
  ending: RawBuilder<unknown> = sql``,
): Promise<{ id: string }[]> {
  const values = valuesOf(types);
  return eachChunk(
    db,
    types,
    rows,
    (given) => sql`insert into ${sql.table(table)} (${sql.join(values.map(([name]) => sql.id(name)))})
      select ${sql.join(values.map(([, value]) => value))} from ${given} where true ${ending}`,
  );
}

/** Sets these columns of each row, which is found by its `id`. */
export async function updateMany<Table extends keyof Tables, Name extends keyof Tables[Table] & string>(
  db: Db,
  table: Table,
  types: Types<Name>,
  rows: readonly Row<NoInfer<Name> | 'id'>[],
): Promise<void> {
  const withId: Types<Name | 'id'> = { id: 'integer', ...types };
  const changes = valuesOf(withId)
    .slice(1)
    .map(([name, value]) => sql`${sql.id(name)} = ${value}`);
  await eachChunk(
    db,
    withId,
    rows,
    (given) =>
      sql`update ${sql.table(table)} set ${sql.join(changes)} from ${given} where ${sql.table(table)}.id = ${integerAt(0)}`,
  );
}
