import type { Insertable } from 'kysely';
import type { Parsed, Reply } from '#models/base/contract';
import { fold } from '#models/base/search';
import type { Question } from '#models/coursework/quizzes/question';
import type { questionsApi } from '#models/coursework/quizzes/questions.api';
import { hundredths } from '#models/results/mark';
import type { Db } from '../../../storage/database';
import type { Tables } from '../../../storage/tables';
import { inChunks } from '../../query/bulk';
import { matches, paged } from '../../query/paging';
import { inOwnCourse, type Viewer } from '../../query/scopes';

const SEARCHED_LENGTH = 1000;
/** Rows with pictures are large. */
const ROWS_AT_A_TIME = 100;

export interface BankQuestion {
  id: string;
  question: Question;
}

/** The row check behind every route on a bank. */
export async function subjectOfOwnCourse(viewer: Viewer, courseId: string): Promise<string | undefined> {
  const course = viewer.db.selectFrom('courses').select('subjectId').where('id', '=', courseId);
  return (await course.where(inOwnCourse(viewer, 'courses.id')).executeTakeFirst())?.subjectId;
}

export async function listBank(
  db: Db,
  subjectId: string,
  filter: Parsed<typeof questionsApi.list>,
): Promise<Reply<typeof questionsApi.list>> {
  const bank = db.selectFrom('bankQuestions').where('subjectId', '=', subjectId).orderBy('category');
  const wanted = bank
    .select(['id', 'kind', 'name', 'category', 'marks'])
    .where((eb) => eb.and({ category: filter.category, kind: filter.kind }))
    .where(matches(filter.q, 'search'));
  const { items, total } = await paged(wanted.orderBy('id'), filter);
  const categories = await bank.select('category').distinct().where('category', '<>', '').execute();
  return {
    items: items.map((row) => ({ ...row, marks: row.marks / 100 })),
    total,
    categories: categories.map(({ category }) => category),
  };
}

export async function bankQuestions(
  db: Db,
  subjectId: string,
  only: { ids: string[] } | { categories: string[] },
): Promise<BankQuestion[]> {
  const rows = await db
    .selectFrom('bankQuestions')
    .select(['id', 'content'])
    .where('subjectId', '=', subjectId)
    .where((eb) => ('ids' in only ? eb('id', 'in', only.ids) : eb('category', 'in', only.categories)))
    .orderBy('id')
    .execute();
  return rows.map(({ id, content }) => ({ id, question: JSON.parse(content) as Question }));
}

function stored(question: Question): Omit<Insertable<Tables['bankQuestions']>, 'subjectId'> {
  const { category, name, kind, marks, text } = question;
  const words = [...text.replace(/<[^<>]*>/g, ' ')].slice(0, SEARCHED_LENGTH).join('');
  return {
    category,
    name,
    kind,
    marks: hundredths(marks),
    search: fold(`${name} ${category} ${words}`),
    content: JSON.stringify(question),
  };
}

export async function insertBankQuestion(db: Db, subjectId: string, question: Question): Promise<string> {
  const row = db.insertInto('bankQuestions').values({ ...stored(question), subjectId });
  return (await row.returning('id').executeTakeFirstOrThrow()).id;
}

export function insertBankQuestions(db: Db, subjectId: string, questions: Question[]): Promise<void> {
  const insert = (chunk: Question[]): Promise<unknown> =>
    db
      .insertInto('bankQuestions')
      .values(chunk.map((question) => ({ ...stored(question), subjectId })))
      .execute();
  return inChunks(questions, insert, ROWS_AT_A_TIME);
}

export async function updateBankQuestion(db: Db, { id, question }: BankQuestion): Promise<void> {
  await db.updateTable('bankQuestions').set(stored(question)).where('id', '=', id).execute();
}

/** Gives how many there were. */
export async function deleteBankQuestions(db: Db, subjectId: string, ids: string[]): Promise<number> {
  const rows = db.deleteFrom('bankQuestions').where('subjectId', '=', subjectId).where('id', 'in', ids);
  return (await rows.returning('id').execute()).length;
}
