import type { Letterhead } from '#models/documents/letterhead.api';
import type { Db } from '../../storage/database';

const BLANK: Letterhead = { address: '', signatoryName: '', signatoryTitle: '', crest: null };

export async function readLetterhead(db: Db): Promise<Letterhead> {
  return (
    (await db
      .selectFrom('letterhead')
      .select(['address', 'signatoryName', 'signatoryTitle', 'crest'])
      .executeTakeFirst()) ?? BLANK
  );
}

export async function saveLetterhead(db: Db, letterhead: Letterhead): Promise<void> {
  await db
    .insertInto('letterhead')
    .values({ id: '1', ...letterhead })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(letterhead))
    .execute();
}
