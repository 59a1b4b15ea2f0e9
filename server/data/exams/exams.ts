import {
  expressionBuilder,
  sql,
  type Expression,
  type Insertable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Exam, ExamStatus } from '#models/exams/exam';
import type { ExamSummary, examsApi } from '#models/exams/exams.api';
import type { Page } from '#models/base/fields';
import { fold } from '#models/base/search';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { matches, paged } from '../query/paging';
import { concerns } from './papers';
import { EVERY_ROW, type Viewer } from '../query/scopes';

function selectExams(db: Db): SelectQueryBuilder<Tables, 'exams' | 'terms', Exam> {
  return db
    .selectFrom('exams')
    .innerJoin('terms', 'terms.id', 'exams.termId')
    .select(['exams.id', 'exams.name', 'exams.kind', 'termId', 'terms.name as termName'])
    .select(['formOpen', 'formClose', 'exams.status', 'publishedAt']);
}

function among(viewer: Viewer, paperIds?: string[]): Expression<SqlBool> {
  return paperIds ? expressionBuilder<Tables, 'papers'>()('papers.id', 'in', paperIds) : concerns(viewer);
}

/** The exam office sees every exam. Others see one that has left draft and has a paper in a course of theirs. */
function visibleTo(viewer: Viewer, paperIds?: string[]): Expression<SqlBool> {
  if (viewer.reach === 'campus') return EVERY_ROW;
  return sql<SqlBool>`(exams.status <> 'draft' and exams.id in (select "examId" from papers where ${among(viewer, paperIds)}))`;
}

export function findExam(db: Db, id: string): Promise<Exam | undefined> {
  return selectExams(db).where('exams.id', '=', id).executeTakeFirst();
}

export function findOwnExam(viewer: Viewer, id: string): Promise<Exam | undefined> {
  return selectExams(viewer.db).where('exams.id', '=', id).where(visibleTo(viewer)).executeTakeFirst();
}

/** `paperIds` narrows the viewer's papers further, to those that a student sits or may sit. */
export function listExams(
  viewer: Viewer,
  filter: Parsed<typeof examsApi.list>,
  paperIds?: string[],
): Promise<Page<Exam>> {
  const exams = selectExams(viewer.db)
    .where(visibleTo(viewer, paperIds))
    .where((eb) => eb.and({ termId: filter.termId, 'exams.status': filter.status }))
    .where(matches(filter.q, 'exams.search', 'terms.search'))
    .orderBy('terms.start', 'desc')
    .orderBy('formClose', 'desc')
    .orderBy('exams.id', 'desc');
  return paged(exams, filter);
}

type PaperSpan = Pick<ExamSummary, 'paperCount' | 'firstPaper' | 'lastPaper'>;

export async function paperSpans(
  viewer: Viewer,
  examIds: string[],
  paperIds?: string[],
): Promise<Map<string, PaperSpan>> {
  const rows = await viewer.db
    .selectFrom('papers')
    .select(({ fn }) => [
      'examId',
      fn.countAll<number>().as('paperCount'),
      fn.min('date').as('firstPaper'),
      fn.max('date').as('lastPaper'),
    ])
    .where('examId', 'in', examIds)
    .where(among(viewer, paperIds))
    .groupBy('examId')
    .execute();
  return new Map(rows.map(({ examId, ...span }) => [examId, span]));
}

/** Scheduled exams whose forms are being taken at that instant. */
export function examsTakingForms(db: Db, now: string): Promise<Exam[]> {
  return selectExams(db)
    .where('exams.status', '=', 'scheduled')
    .where('formOpen', '<=', now)
    .where('formClose', '>=', now)
    .execute();
}

type ExamDetails = Pick<Insertable<Tables['exams']>, 'name' | 'kind' | 'formOpen' | 'formClose'>;

export async function insertExam(db: Db, exam: ExamDetails & { termId: string }): Promise<string> {
  const row = { ...exam, search: fold(exam.name), status: 'draft' as const };
  return (await db.insertInto('exams').values(row).returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateExam(db: Db, id: string, details: ExamDetails): Promise<void> {
  await db
    .updateTable('exams')
    .set({ ...details, search: fold(details.name) })
    .where('id', '=', id)
    .execute();
}

export async function setExamStatus(db: Db, id: string, status: ExamStatus, now: string): Promise<void> {
  const publishedAt = status === 'published' ? now : null;
  await db.updateTable('exams').set({ status, publishedAt }).where('id', '=', id).execute();
}

export async function deleteExam(db: Db, id: string): Promise<void> {
  await db.deleteFrom('exams').where('id', '=', id).execute();
}
