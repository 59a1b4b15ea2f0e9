import { sql } from 'kysely';
import type { Term } from '#models/courses/course';
import type { Page, Paging } from '#models/base/fields';
import { fold } from '#models/base/search';
import type { Db } from '../../storage/database';
import { matches, paged } from '../query/paging';

const TERM_COLUMNS = ['id', 'name', 'start', 'end'] as const;

export function listTerms(db: Db, paging: Paging): Promise<Page<Term & { courseCount: number }>> {
  const terms = db
    .selectFrom('terms')
    .select(TERM_COLUMNS)
    .select(sql<number>`(select count(*) from courses where "termId" = terms.id)`.as('courseCount'))
    .where(matches(paging.q, 'terms.search'))
    .orderBy('start', 'desc')
    .orderBy('terms.id');
  return paged(terms, paging);
}

export function findTerm(db: Db, id: string): Promise<Term | undefined> {
  return db.selectFrom('terms').select(TERM_COLUMNS).where('id', '=', id).executeTakeFirst();
}

export function findTermNamed(db: Db, name: string): Promise<Term | undefined> {
  return db.selectFrom('terms').select(TERM_COLUMNS).where('search', '=', fold(name)).executeTakeFirst();
}

export function insertTerm(db: Db, term: Omit<Term, 'id'>): Promise<Term> {
  return db
    .insertInto('terms')
    .values({ ...term, search: fold(term.name) })
    .returning(TERM_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function updateTerm(db: Db, { id, ...term }: Term): Promise<void> {
  await db
    .updateTable('terms')
    .set({ ...term, search: fold(term.name) })
    .where('id', '=', id)
    .execute();
}

export async function deleteTerm(db: Db, id: string): Promise<void> {
  await db.deleteFrom('terms').where('id', '=', id).execute();
}
