import { counted, listed, listedFew } from '#models/base/plural';
import { conflict, type Refusal } from '#models/base/refusal';
import { dependantsOf, type Dependants } from '../../data/engine/dependants';
import type { Db } from '../../storage/database';

/** What people call the rows of the tables whose own names would not do. Null is only ever beside another. */
const NOUNS: Record<string, string | null> = {
  attendance: 'attendance mark',
  attendanceTallies: 'attendance figure',
  pastAttendance: null,
  papers: 'exam paper',
  sessions: 'class',
  users: 'person',
};

function describe({ table, count, rows }: Dependants): string[] {
  if (NOUNS[table] === null) return [];
  const words = table.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  const kind = counted(count, NOUNS[table] ?? words.replace(/ies$/, 'y').replace(/s$/, ''));
  const names = rows.flatMap((row) => row['code'] ?? row['name'] ?? row['title'] ?? []).map(String);
  return [names.length > 0 ? `${kind} (${listedFew(names, count)})` : kind];
}

/** For a DELETE that a foreign key refused: names what is in the way, if the address ends in a table and an id. */
export async function heldByDependants(db: Db, url: string): Promise<Refusal | undefined> {
  const [, plural, id] = /\/([a-z-]+)\/(\d+)(?:\?|$)/.exec(url) ?? [];
  if (!plural || !id) return undefined;
  const table = plural.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase());
  const names = (await dependantsOf(db, table, id)).flatMap(describe);
  return names.length > 0
    ? conflict('has_history', `This cannot be deleted while it has ${listed(names)}.`)
    : undefined;
}
