import type { Insertable, Selectable } from 'kysely';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { inChunks } from '../query/bulk';

/** The id of each original record, and of its copy. */
export type Copies = Map<string, string>;

export function copyOf(copies: Copies, id: string | null): string | null {
  return copies.get(id ?? '') ?? null;
}

type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/**
 * Copies the rows of a table that belong to copied records, whole, so that a new column is copied too. `change` gives
 * what differs in a copy, or undefined to leave it out. The answer is empty for a table without ids.
 */
export async function copyRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  [column, owners]: [keyof Row<Table> & string, Copies],
  change: (row: Row<Table>) => Partial<Insertable<Tables[Table]>> | undefined = () => ({}),
): Promise<Copies> {
  // Kysely cannot type a query on a table that is itself a parameter.
  const [name, owner] = [table as 'units', column as 'courseId'];
  const originals = await db
    .selectFrom(name)
    .selectAll()
    .where(owner, 'in', [...owners.keys()])
    .execute();
  const wanted = originals
    .sort((a, b) => Number(a.id) - Number(b.id) || 0)
    .flatMap(({ id, ...row }) => {
      const changes = change({ id, ...row } as Row<Table>);
      return changes ? [{ id, copy: { ...row, ...changes, [owner]: owners.get(row[owner]) } }] : [];
    });
  const copies: Copies = new Map();
  await inChunks(wanted, async (chunk) => {
    const insert = db.insertInto(name).values(chunk.map(({ copy }) => copy));
    if (!chunk[0]?.id) return void (await insert.execute());
    // Ids are given in the order of the rows, though they may come back in another.
    const made = (await insert.returning('id').execute()).map(({ id }) => id).sort((a, b) => Number(a) - Number(b));
    chunk.forEach(({ id }, index) => copies.set(id, made[index] ?? id));
  });
  return copies;
}
