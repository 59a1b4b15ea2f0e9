import type { Parsed } from '#models/base/contract';
import type { Page, Paging } from '#models/base/fields';
import type { arrangementsApi } from '#models/exams/seating/seating.api';
import type { Db } from '../../../storage/database';
import type { Tables } from '../../../storage/tables';
import { fromNewRow, inChunks } from '../../query/bulk';
import { matches, paged } from '../../query/paging';

/** What the office chose when it seated an exam. */
export interface SeatingChoices {
  roomIds: string[];
  candidatesEach: number;
  exemptIds: string[];
}

export async function findSeating(db: Db, examId: string): Promise<SeatingChoices | undefined> {
  const seating = await db
    .selectFrom('seatings')
    .select('candidatesEach')
    .where('examId', '=', examId)
    .executeTakeFirst();
  if (!seating) return undefined;
  const rooms = await db.selectFrom('seatingRooms').select('roomId').where('examId', '=', examId).execute();
  const exempt = await db.selectFrom('seatingExemptions').select('userId').where('examId', '=', examId).execute();
  return { ...seating, roomIds: rooms.map(({ roomId }) => roomId), exemptIds: exempt.map(({ userId }) => userId) };
}

export async function saveSeating(db: Db, examId: string, choices: SeatingChoices): Promise<void> {
  await db
    .insertInto('seatings')
    .values({ examId, candidatesEach: choices.candidatesEach })
    .onConflict((conflict) => conflict.column('examId').doUpdateSet(fromNewRow(['candidatesEach'])))
    .execute();
  await db.deleteFrom('seatingRooms').where('examId', '=', examId).execute();
  await db.deleteFrom('seatingExemptions').where('examId', '=', examId).execute();
  const rooms = choices.roomIds.map((roomId) => ({ examId, roomId }));
  const exempt = choices.exemptIds.map((userId) => ({ examId, userId }));
  await inChunks(rooms, (chunk) => db.insertInto('seatingRooms').values(chunk).execute());
  await inChunks(exempt, (chunk) => db.insertInto('seatingExemptions').values(chunk).execute());
}

/** The unpublished exams that have been seated, and in which the student has a paper, in the order for locking. */
export async function seatedExamsOf(db: Db, studentId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('seatings')
    .innerJoin('exams', 'exams.id', 'seatings.examId')
    .innerJoin('papers', 'papers.examId', 'exams.id')
    .innerJoin('enrolments', 'enrolments.courseId', 'papers.courseId')
    .select('exams.id')
    .distinct()
    .where('status', '<>', 'published')
    .where('studentId', '=', studentId)
    .orderBy('exams.id')
    .execute();
  return rows.map(({ id }) => id);
}

export type Arrangement = Tables['examArrangements'];

/** Few students have one. */
export async function allArrangements(db: Db): Promise<Map<string, Arrangement>> {
  return new Map((await db.selectFrom('examArrangements').selectAll().execute()).map((row) => [row.studentId, row]));
}

export function listArrangements(
  db: Db,
  paging: Paging,
): Promise<Page<Arrangement & { name: string; studentNo: string | null }>> {
  const rows = db
    .selectFrom('examArrangements')
    .innerJoin('users', 'users.id', 'studentId')
    .select(['studentId', 'name', 'studentNo', 'extraPercent', 'need'])
    .where(matches(paging.q, 'users.search'));
  return paged(rows.orderBy('users.search').orderBy('studentId'), paging);
}

/** One that gives nothing is not kept. */
export async function saveArrangement(db: Db, row: Omit<Parsed<typeof arrangementsApi.save>, 'opened'>): Promise<void> {
  await db.deleteFrom('examArrangements').where('studentId', '=', row.studentId).execute();
  if (row.extraPercent > 0 || row.need !== 'any') await db.insertInto('examArrangements').values(row).execute();
}
