import { sql } from 'kysely';
import type { Db } from '../../database';
import { createTable } from '../../schema';

const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe', ı: 'i', '’': "'" };

/** How names were compared when this migration was written. */
function keyOf(name: string): string {
  return name
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđßæœı’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Each name in use becomes a room of unknown size, under its commonest spelling. */
export async function addRoomList(db: Db): Promise<void> {
  await createTable(
    db,
    'rooms',
    { id: 'key', name: 'text', search: 'text', seats: 'integer?', examSeats: 'integer?' },
    { unique: [['search']] },
  );
  const { rows } = await sql<{ room: string }>`select room from (
      select room from sessions union all select room from patterns union all select room from papers
    ) as used where room is not null group by room order by count(*) desc, room`.execute(db);
  for (const { room } of rows) {
    const [name, search] = [room.replace(/\s+/g, ' ').trim(), keyOf(room)];
    if (search)
      await sql`insert into rooms (name, search) values (${name}, ${search}) on conflict do nothing`.execute(db);
  }
}
